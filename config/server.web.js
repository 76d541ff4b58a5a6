/** The browser build is served together with its API. */
export const findServer = () => ({url: location.origin});
