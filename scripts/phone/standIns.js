const STAND_IN =
  /\.(web|test)\.js$|standIns?\b|(^|\/)fixtures\/|^\/?(test|e2e|bench|server|scripts)\//i;
const NOT_FOR_PHONES =
  /node_modules\/(react-native-web|better-sqlite3|fast-check|@testing-library)\//;

/** The sources of a bundle's source map that belong to the browser build, the server or the tests. */
export const findStandIns = ({sources, sourcesContent}) =>
  sources.filter((path, index) =>
    path.includes('node_modules/')
      ? NOT_FOR_PHONES.test(path)
      : STAND_IN.test(path) ||
        sourcesContent[index]?.includes('globalThis.standIns'),
  );
