import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {basename, dirname, join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {build} from 'rolldown';
import {findIconsInUse, loadFonts} from './fonts.js';
import {renderPage} from './page.js';

const require = createRequire(import.meta.url);
const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const packageFolder = (name) =>
  dirname(require.resolve(`${name}/package.json`));

/** An imported media file becomes its address. */
const media = {
  name: 'media',
  load: {
    filter: {id: /\.(m4a|png|ttf|wasm)$/},
    handler(id) {
      const asset = this.emitFile({
        type: 'asset',
        name: basename(id),
        source: readFileSync(id),
      });
      return {
        code: `export default '/${this.getFileName(asset)}';`,
        moduleType: 'js',
      };
    },
  },
};

const replacing = (id, code) => ({
  name: 'replacing',
  load: {filter: {id}, handler: () => code},
});

// Parts of libraries that the app never reaches, and that cannot be bundled for a browser.
const LEFT_OUT = [
  // Requires every icon set that @rneui knows.
  replacing(
    /@rneui.base.dist.helpers.getIconType\.js$/,
    'export default null; export const registerCustomIconType = null;',
  ),
  // The page declares its own fonts.
  replacing(/expo-font.build.index\.js$/, ''),
  // Types only.
  replacing(/expo-modules-core.src.ts-declarations/, ''),
];

const page = (fontSources) => ({
  name: 'page',
  generateBundle(options, bundle) {
    const entry = Object.values(bundle).find((file) => file.isEntry);
    const fonts = Object.entries(fontSources).map(([family, source]) => [
      family,
      this.getFileName(
        this.emitFile({type: 'asset', name: `${family}.ttf`, source}),
      ),
    ]);
    const files = {
      'index.html': renderPage({
        scripts: [entry.fileName, ...entry.imports],
        fonts,
      }),
      'icon.svg': readFileSync(join(ROOT, 'src/assets/images/icon.svg')),
    };
    for (const [fileName, source] of Object.entries(files)) {
      this.emitFile({type: 'asset', fileName, source});
    }
  },
});

const bundleOf = (input, plugins, output) => ({
  input,
  cwd: ROOT,
  platform: 'browser',
  tsconfig: false,
  checks: {eval: false, moduleLevelDirective: false, pluginTimings: false},
  preserveEntrySignatures: false,
  plugins: [media, ...LEFT_OUT, ...plugins],
  moduleTypes: {'.js': 'jsx'},
  resolve: {
    // The rest of `expo` serves Metro's runtime.
    alias: {'react-native': 'react-native-web', expo: 'expo-modules-core'},
    extensions: [
      '.web.tsx',
      '.web.ts',
      '.web.js',
      '.tsx',
      '.ts',
      '.js',
      '.json',
    ],
  },
  transform: {
    jsx: {runtime: 'automatic'},
    define: {
      __DEV__: 'false',
      global: 'globalThis',
      'process.env.NODE_ENV': '"production"',
      'process.env.EXPO_OS': '"web"',
      'process.env': '{}',
    },
  },
  output: {
    minify: true,
    sourcemap: Boolean(process.env.SOURCE_MAPS),
    assetFileNames: 'static/[name]-[hash][extname]',
    chunkFileNames: 'static/[name]-[hash].js',
    ...output,
  },
});

/** Writes the production browser build into a folder. */
export async function buildWeb(dir) {
  const icons = findIconsInUse(join(ROOT, 'src'));
  await build([
    bundleOf(
      './index.web.js',
      [
        replacing(/MaterialDesignIcons\.json$/, JSON.stringify(icons)),
        page(await loadFonts(icons)),
      ],
      {
        dir,
        entryFileNames: 'static/app-[hash].js',
      },
    ),
    bundleOf(join(packageFolder('expo-sqlite'), 'web/worker.ts'), [], {
      dir,
      format: 'iife',
      entryFileNames: 'worker.js',
    }),
  ]);
}
