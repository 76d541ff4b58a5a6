// Only the browser build has a sample watch.
export default {};
