// Draws every icon and both splash screens from icon.svg and the palettes.
import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {chromium} from '@playwright/test';
import {launchOptions} from './browser.js';
import {androidFiles} from './icons/android.js';
import {appleFiles} from './icons/apple.js';

const ROOT = new URL('..', import.meta.url);
const icon = readFileSync(new URL('src/assets/images/icon.svg', ROOT), 'utf8');

const browser = await chromium.launch(launchOptions());
const page = await browser.newPage();
await page.setContent(`<body style="margin: 0">${icon}</body>`);
const files = {...(await androidFiles(page)), ...(await appleFiles(page))};
await browser.close();

for (const [path, content] of Object.entries(files)) {
  const file = new URL(path, ROOT);
  mkdirSync(new URL('.', file), {recursive: true});
  writeFileSync(file, content);
  console.log(path);
}
