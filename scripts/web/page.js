import {dark, light} from '../../src/assets/styles/palettes.js';

const each = (items, line) => items.map(line).join('\n');

/**
 * @param {object} files
 * @param {string[]} files.scripts the entry, then what it imports
 * @param {[string, string][]} files.fonts family and file name
 */
export const renderPage = ({
  scripts: [entry, ...imports],
  fonts,
}) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content">
<meta name="color-scheme" content="light dark">
<title>Workday Break</title>
<link rel="icon" href="/icon.svg">
<script type="module" src="/${entry}"></script>
${each(imports, (file) => `<link rel="modulepreload" href="/${file}">`)}
${each(fonts, ([, file]) => `<link rel="preload" as="font" crossorigin href="/${file}">`)}
<style>
${each(fonts, ([family, file]) => `@font-face { font-family: ${family}; src: url(/${file}); }`)}
html, body, #root { height: 100%; margin: 0; overflow: hidden; }
body { background: light-dark(${light.background}, ${dark.background}); }
#root { display: flex; }
:focus-visible { outline-offset: -2px; }
[tabindex="-1"]:focus-visible { outline: none; }
</style>
<div id="root"></div>
</html>
`;
