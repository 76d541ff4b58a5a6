/** On a phone the navigator already hears the back button and gesture. */
export const catchBrowserBack = () => () => {};
