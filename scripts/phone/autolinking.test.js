import {existsSync, readdirSync} from 'node:fs';
import {findLinked} from './autolinking.js';
import {capture, findFiles, read} from './files.js';

const linked = {ios: findLinked('ios'), android: findLinked('android')};
const ownModules = readdirSync('modules').filter((name) =>
  existsSync(`modules/${name}/android`),
);
const nativeDependencies = Object.keys(
  JSON.parse(read('package.json')).dependencies,
).filter((name) => existsSync(`node_modules/${name}/android/src`));

const resolved = (platform, name) =>
  linked[platform].modules.find(({packageName}) => packageName === name);
const sources = (name, extension) =>
  findFiles(extension, [`modules/${name}`]).map(read);

test.each(['ios', 'android'])(
  '%s links every native dependency and every module of our own',
  (platform) => {
    const {modules, libraries} = linked[platform];
    const names = [
      ...modules.map(({packageName}) => packageName),
      ...libraries.map(({name}) => name),
    ];
    expect(nativeDependencies).toContain('@notifee/react-native');
    expect(names).toEqual(
      expect.arrayContaining([...nativeDependencies, ...ownModules]),
    );
  },
);

describe.each(ownModules)('the %s module', (name) => {
  test('registers Swift classes that exist and are public', () => {
    const {modules, appDelegateSubscribers} = resolved('ios', name);
    const swift = sources(name, /\.swift$/).join('\n');
    expect(modules).toHaveLength(1);
    expect(capture(swift, /^public (?:final )?class (\w+)/gm)).toEqual(
      expect.arrayContaining([modules[0].class, ...appDelegateSubscribers]),
    );
  });

  test('registers a Kotlin class that exists', () => {
    const [{modules}] = resolved('android', name).projects;
    const classes = sources(name, /\.kt$/).flatMap((kotlin) =>
      capture(kotlin, /^class (\w+) : Module\(\)/gm).map(
        (own) => `${capture(kotlin, /^package (\S+)/gm)}.${own}`,
      ),
    );
    expect(classes).toHaveLength(1);
    expect(modules.map(({classifier}) => classifier)).toEqual(classes);
  });
});
