import {existsSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {capture, findFiles, read} from './files.js';
import {findElements} from './formats.js';

const manifest = read('android/app/src/main/AndroidManifest.xml');
const projects = findFiles(/\/src\/main\/AndroidManifest\.xml$/).map(
  (path) => path.split('/src/')[0],
);

function resourcesIn(path) {
  const [, type, name] = path.match(/\/([a-z]+)[^/]*\/(\w+)\.xml$/);
  return type === 'values'
    ? [...read(path).matchAll(/(\w+) name="([\w.]+)"/g)].map(
        ([, tag, own]) => `${tag}/${own}`,
      )
    : `${type}/${name}`;
}

test.each(findFiles(/\.xml$/))('%s is well formed', (path) => {
  expect(findElements(read(path), '*')).not.toEqual([]);
});

test('every path that Gradle is given exists', () => {
  const included = capture(
    read('android/settings.gradle'),
    /^include ':(\w+)'/gm,
  );
  const paths = [
    ...included.map((name) => `android/${name}/build.gradle`),
    ...findFiles(/\.gradle$/).flatMap((script) =>
      capture(read(script), /'(\.\.?\/[^']+)'/g).map((path) =>
        join(dirname(script), path),
      ),
    ),
  ];
  expect(included).toEqual(['app', 'wear']);
  expect(paths.filter((path) => !existsSync(path))).toEqual([]);
});

describe.each(projects)('%s', (project) => {
  const gradle = read(`${project}/build.gradle`);
  const sharedResources = capture(gradle, /res\.srcDir '(.+)'/g).map((path) =>
    join(project, path),
  );
  const xmlFiles = findFiles(/\.xml$/, [project, ...sharedResources]);
  const xml = xmlFiles.map(read).join('\n');
  const kotlin = findFiles(/\.kt$/, [project]).map(read).join('\n');

  test('has every resource that it names', () => {
    const named = [
      ...capture(xml, /[">]@([a-z]+\/[\w.]+)/g),
      ...capture(kotlin, /(?<![\w.])R\.(\w+\.\w+)/g).map((id) =>
        id.replace('.', '/'),
      ),
    ];
    expect(xmlFiles.flatMap(resourcesIn)).toEqual(
      expect.arrayContaining(named),
    );
  });

  test('has every class that its manifest and shortcuts name', () => {
    const named = capture(
      xml.replace(/<activity-alias\s+android:name="\S+"/g, ''),
      /"(?:app\.workdaybreak[a-z.]*)?\.([A-Z]\w+)"/g,
    );
    expect(capture(kotlin, /^class (\w+)/gm)).toEqual(
      expect.arrayContaining(named),
    );
  });
});

test('records stay out of cloud backups and device transfers', () => {
  expect(findElements(manifest, 'application')).toMatchObject([
    {allowBackup: 'false', dataExtractionRules: '@xml/data_extraction_rules'},
  ]);
  const rules = read('android/app/src/main/res/xml/data_extraction_rules.xml');
  const domains = ['root', 'file', 'database', 'sharedpref'];
  for (const way of ['cloud-backup', 'device-transfer']) {
    const [section] = rules.match(new RegExp(`<${way}>.*</${way}>`, 's'));
    expect(findElements(section, 'exclude')).toEqual(
      domains.map((domain) => ({domain, path: '.'})),
    );
  }
});

test('no manifest allows plain HTTP in a release', () => {
  const manifests = findFiles(/AndroidManifest\.xml$/)
    .map(read)
    .join('\n');
  expect(capture(manifests, /usesCleartextTraffic="(.*?)"/g)).toEqual([
    '${usesCleartextTraffic}',
  ]);
});

test('a release is signed only with the key that the builder supplies', () => {
  const scripts = findFiles(/\.gradle$/)
    .map(read)
    .join('\n');
  expect(capture(scripts, /signingConfig[ =]+(\S+)/g)).toEqual([
    'signingConfigs.release',
  ]);
});

test('the service behind a locked-screen break may outlast three minutes', () => {
  expect(findElements(manifest, 'service')).toMatchObject([
    {
      name: 'app.notifee.core.ForegroundService',
      foregroundServiceType: 'mediaPlayback',
      'tools:replace': 'android:foregroundServiceType',
    },
  ]);
});
