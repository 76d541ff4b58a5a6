import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {dark, light} from '../../src/assets/styles/palettes.js';
import {ROOT} from './folders.js';

const each = (items, line) => items.map(line).join('\n');
const preload = (file) => `<link rel="modulepreload" href="/${file}">`;

const renderPage = ({atLaunch, later, fonts}) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content">
<meta name="color-scheme" content="light dark">
<title>Workday Break</title>
<link rel="icon" href="/icon.svg">
<script type="module" src="/${atLaunch[0]}"></script>
${each(atLaunch, preload)}
${each(fonts, ([, file]) => `<link rel="preload" as="font" crossorigin href="/${file}">`)}
<template id="later">
${each(later, preload)}
</template>
<style>
${each(fonts, ([family, file]) => `@font-face { font-family: ${family}; src: url(/${file}); }`)}
html, body, #root { height: 100%; margin: 0; overflow: hidden; }
body { background: light-dark(${light.background}, ${dark.background}); }
#root { display: flex; }
:focus-visible { outline-offset: -2px; }
input:focus-within { outline-style: auto; }
[tabindex="-1"]:focus-visible { outline: none; }
</style>
<div id="root"></div>
</html>
`;

function sortScripts(bundle) {
  const chunks = Object.values(bundle).filter(({type}) => type === 'chunk');
  const atLaunch = new Set([chunks.find(({isEntry}) => isEntry).fileName]);
  for (const file of atLaunch) {
    bundle[file].imports.forEach((needed) => atLaunch.add(needed));
  }
  const later = chunks
    .map(({fileName}) => fileName)
    .filter((file) => !atLaunch.has(file));
  return {atLaunch: [...atLaunch], later};
}

/**
 * A plugin that writes index.html, with its icon and fonts.
 *
 * @param {Object<string, Buffer>} fontSources by family
 */
export const page = (fontSources) => ({
  name: 'page',
  generateBundle(options, bundle) {
    const fonts = Object.entries(fontSources).map(([family, source]) => [
      family,
      this.getFileName(
        this.emitFile({type: 'asset', name: `${family}.ttf`, source}),
      ),
    ]);
    const files = {
      'index.html': renderPage({...sortScripts(bundle), fonts}),
      'icon.svg': readFileSync(join(ROOT, 'src/assets/images/icon.svg')),
    };
    for (const [fileName, source] of Object.entries(files)) {
      this.emitFile({type: 'asset', fileName, source});
    }
  },
});
