import {isWindDownLink} from '../../src/rules/links.js';
import {read} from './files.js';
import {findElements, readPlist} from './formats.js';

const ANDROID = 'android/app/src/main';
const info = readPlist('ios/WorkdayBreak/Info.plist');

test.each([
  {
    platform: 'iOS',
    scheme: info.CFBundleURLTypes[0].CFBundleURLSchemes[0],
    shortcut: info.UIApplicationShortcutItems[0].UIApplicationShortcutItemType,
  },
  {
    platform: 'Android',
    scheme: findElements(read(`${ANDROID}/AndroidManifest.xml`), 'data')[0]
      .scheme,
    shortcut: findElements(
      read(`${ANDROID}/res/xml/shortcuts.xml`),
      'intent',
    )[0].data,
  },
])(
  '$platform registers the wind-down link and a home-screen shortcut to it',
  ({scheme, shortcut}) => {
    expect(shortcut).toBe(`${scheme}://wind-down`);
    expect(isWindDownLink(shortcut)).toBe(true);
  },
);
