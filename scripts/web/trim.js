import {readdirSync} from 'node:fs';
import {join} from 'node:path';
import {packageFolder} from './folders.js';

/** A plugin that gives a module other code. */
export const replacing = (id, code) => ({
  name: 'replacing',
  load: {filter: {id}, handler: () => code},
});

const emptied = (id, ...names) =>
  replacing(
    id,
    `const none = () => null; export {${names.map((name) => `none as ${name}`)}};`,
  );

// Parts of libraries that the app never reaches. Metro leaves them unrun on a
// phone; here each would run at launch, or fail to bundle.
const UNREACHED = [
  // Every icon set that @rneui knows.
  emptied(
    /@rneui.base.dist.helpers.getIconType\.js$/,
    'default',
    'registerCustomIconType',
  ),
  // The page declares its own fonts.
  emptied(/dynamicLoading.dynamic-font-loading\.js$/, 'dynamicLoader'),
  emptied(/get-image-source\.js$/, 'getImageSource', 'getImageSourceSync'),
  emptied(/expo-font.build.index\.js$/),
  // The app draws its own header and tab bar.
  emptied(
    /stack.lib.module.views.Header.HeaderContainer\.js$/,
    'HeaderContainer',
  ),
  emptied(/elements.lib.module.Header.Header\.js$/, 'Header'),
  emptied(/views.BottomTabBar\.js$/, 'BottomTabBar', 'getTabBarHeight'),
  // Nothing animates a list, and ids come from react-native-uuid.
  emptied(/components.Animated(Flat|Section)List\.js$/, 'default'),
  emptied(/expo-modules-core.src.uuid.index/, 'default'),
  // Types only.
  emptied(/expo-modules-core.src.ts-declarations/),
];

const PARTS = readdirSync(
  join(packageFolder('react-native-web'), 'dist/exports'),
);

function importOf(specifier) {
  const [name, local = name] = specifier.split(/\s+as\s+/);
  return PARTS.includes(name)
    ? `import ${local} from 'react-native-web/dist/exports/${name}';`
    : `import {${specifier}} from 'react-native';`;
}

// Through the package's index, a part that only a later screen uses would load at launch.
const partByPart = {
  name: 'part-by-part',
  transform: {
    filter: {code: /from ['"]react-native['"]/},
    handler: (code) => ({
      code: code.replace(
        /^import \{([\w\s,]+)\} from ['"]react-native['"];?/gm,
        (_, names) =>
          names
            .match(/\w[\w ]*\w/g)
            .map(importOf)
            .join(''),
      ),
      map: null,
    }),
  },
};

// This one require of the whole package has the same effect.
const videoWithoutIndex = {
  name: 'video-without-index',
  resolveId: {
    filter: {id: /^react-native(-web)?$/},
    handler: (id, importer) => (/Video\.web/.test(importer) ? '\0view' : null),
  },
  load: {
    filter: {id: /^\0view$/},
    handler: () =>
      "export {default as unstable_createElement} from 'react-native-web/dist/exports/createElement';",
  },
};

// react-native-web spreads plain objects through this slow helper in every render.
const quickSpread = replacing(
  /helpers.esm.objectSpread2\.js$/,
  'export default Object.assign;',
);

/** Plugins that cut the cost of libraries in the browser. */
export const TRIM = [...UNREACHED, partByPart, videoWithoutIndex, quickSpread];
