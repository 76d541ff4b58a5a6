import {existsSync} from 'node:fs';
import {chromium} from '@playwright/test';
import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** CHROME_PATH, else Chromium on the PATH, else Playwright's own. Undefined if there is none. */
export const findBrowser = () =>
  [
    process.env.CHROME_PATH,
    ...NAMES.map((name) => which.sync(name, {nothrow: true})),
    chromium.executablePath(),
  ].find((path) => path && existsSync(path));

export const launchOptions = () => ({
  executablePath: findBrowser(),
  args: ['--disable-quic', '--disable-gpu'],
});
