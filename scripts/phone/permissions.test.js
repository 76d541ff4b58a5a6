import {existsSync, readFileSync} from 'node:fs';
import {inflateRawSync} from 'node:zlib';
import {findLinked} from './autolinking.js';
import {capture, findFiles, read} from './files.js';
import {findElements, readPlist} from './formats.js';

const MANIFEST = 'AndroidManifest.xml';

/** The names that have a row with a reason under this heading of the manual. */
function explained(heading) {
  const section = read('docs/device.md')
    .split(/^#+ /m)
    .find((text) => text.startsWith(`${heading}\n`));
  return capture(section, /^\| `(\S+)` \| \S.* \|$/gm).sort();
}

// Notifee's core comes as a zip, where a file's data follows its name and an extra field.
function manifestInArchive(path) {
  const zip = readFileSync(path);
  const nameAt = zip.indexOf(MANIFEST);
  const dataAt = nameAt + MANIFEST.length + zip.readUInt16LE(nameAt - 2);
  return inflateRawSync(zip.subarray(dataAt)).toString();
}

function libraryManifests() {
  const {modules, libraries} = findLinked('android');
  const inSource = [
    ...modules.flatMap(({projects}) => projects),
    ...libraries.map(({platforms}) => platforms.android),
  ].map(({sourceDir}) => `${sourceDir}/src/main/${MANIFEST}`);
  return [
    ...inSource.filter(existsSync).map(read),
    ...findFiles(/\.aar$/, ['node_modules/@notifee']).map(manifestInArchive),
  ];
}

function mergedPermissions(manifests) {
  const entries = manifests.flatMap((xml) =>
    findElements(xml, 'uses-permission'),
  );
  const names = new Set(entries.map(({name}) => name));
  entries
    .filter((entry) => entry['tools:node'] === 'remove')
    .forEach(({name}) => names.delete(name));
  return [...names]
    .map((name) => name.replace('android.permission.', ''))
    .sort();
}

test('the Android app and its libraries ask only for permissions with a stated reason', () => {
  const own = read(`android/app/src/main/${MANIFEST}`);
  expect(mergedPermissions([own, ...libraryManifests()])).toEqual(
    explained('Android phone'),
  );
});

test('the Wear OS app asks only for permissions with a stated reason', () => {
  const own = read(`android/wear/src/main/${MANIFEST}`);
  expect(mergedPermissions([own])).toEqual(explained('Wear OS'));
});

describe('the Apple apps', () => {
  const info = readPlist('ios/WorkdayBreak/Info.plist');
  const usageKeys = Object.keys(info).filter((key) =>
    key.endsWith('UsageDescription'),
  );

  test('ask only for entitlements, background modes and data with a stated reason', () => {
    const asked = [
      ...usageKeys,
      ...info.UIBackgroundModes,
      ...readPlist('ios/WorkdayBreakWatch/Info.plist').WKBackgroundModes,
      ...findFiles(/\.entitlements$/)
        .map(readPlist)
        .flatMap(Object.keys),
    ];
    expect(asked.sort()).toEqual(explained('iPhone and Apple Watch'));
  });

  test.each(usageKeys)('explain %s in whole sentences', (key) => {
    expect(info[key]).toMatch(/^Workday Break .{20,}\.$/);
  });
});
