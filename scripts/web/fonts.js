import {readdirSync, readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {join} from 'node:path';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const ICONS = '@react-native-vector-icons/material-design-icons';
const GLYPH_MAP = `${ICONS}/glyphmaps/MaterialDesignIcons.json`;

/** The icons whose names stand as strings in the app's source, with their code points. */
export function findIconsInUse(folder) {
  const strings = new Set(
    readdirSync(folder, {recursive: true})
      .filter((file) => file.endsWith('.js') && !file.endsWith('.test.js'))
      .flatMap(
        (file) =>
          readFileSync(join(folder, file), 'utf8').match(
            /(?<=['"])[a-z0-9-]+(?=['"])/g,
          ) ?? [],
      ),
  );
  return Object.fromEntries(
    Object.entries(require(GLYPH_MAP)).filter(([name]) => strings.has(name)),
  );
}

const fontFile = (path) => readFileSync(require.resolve(path));

/** The fonts that the page needs, by family name. */
export async function loadFonts(icons) {
  return {
    'Figtree-Regular': fontFile(
      '@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf',
    ),
    'Figtree-Bold': fontFile(
      '@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf',
    ),
    MaterialDesignIcons: await subsetFont(
      fontFile(`${ICONS}/fonts/MaterialDesignIcons.ttf`),
      String.fromCodePoint(...Object.values(icons)),
    ),
  };
}
