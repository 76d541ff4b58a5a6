import {existsSync, readFileSync} from 'node:fs';
import {basename, dirname} from 'node:path';
import {parse} from '@bacons/xcode/json';
import {capture, findFiles, read} from './files.js';
import {findElements, readPlist} from './formats.js';

const PNG_COLOUR_TYPE_AT = 25;
const RGB_WITHOUT_ALPHA = 2;

const {objects} = parse(read('ios/WorkdayBreak.xcodeproj/project.pbxproj'));
const info = readPlist('ios/WorkdayBreak/Info.plist');

const byId = (id) => objects[id];
const all = (isa) => Object.values(objects).filter((each) => each.isa === isa);
const [phone, watch] = ['WorkdayBreak', 'WorkdayBreakWatch'].map((name) =>
  all('PBXNativeTarget').find((target) => target.name === name),
);
const settingsOf = (target) =>
  byId(target.buildConfigurationList).buildConfigurations.map(
    (id) => byId(id).buildSettings,
  );
const phasesOf = (target, kind) =>
  target.buildPhases
    .map(byId)
    .filter(({isa}) => isa === `PBX${kind}BuildPhase`);
const filesOf = (target, kind) =>
  phasesOf(target, kind)
    .flatMap(({files}) => files)
    .map((id) => byId(byId(id).fileRef).path);

test.each(findFiles(/\.(plist|entitlements|xcprivacy)$/))(
  '%s opens',
  (path) => {
    expect(findElements(read(path), 'plist')).toHaveLength(1);
    expect(readPlist(path)).not.toEqual({});
  },
);

test('every file that the Xcode project names exists', () => {
  const paths = [
    ...Object.values(objects)
      .filter(({sourceTree}) => sourceTree === '<group>')
      .map(({path}) => path),
    ...[phone, watch]
      .flatMap(settingsOf)
      .flatMap((each) => [each.INFOPLIST_FILE, each.CODE_SIGN_ENTITLEMENTS]),
    // CocoaPods adds its own, which exist only once it has run.
  ].filter((path) => path && !path.includes('Pods'));
  expect(paths.filter((path) => !existsSync(`ios/${path}`))).toEqual([]);
});

test('the scheme builds the phone app', () => {
  const [scheme] = findFiles(/\/WorkdayBreak\.xcscheme$/);
  const targets = capture(read(scheme), /BlueprintIdentifier = "(\w+)"/g);
  expect(targets.map(byId)).toEqual([phone]);
});

test('the phone app compiles each of its Swift files', () => {
  expect(filesOf(phone, 'Sources').map((path) => `ios/${path}`)).toEqual(
    expect.arrayContaining(findFiles(/\.swift$/, ['ios/WorkdayBreak'])),
  );
});

test('the phone app has a scene delegate, as the iOS 27 SDK demands', () => {
  const [{UISceneDelegateClassName}] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  const name = UISceneDelegateClassName.replace('$(PRODUCT_MODULE_NAME).', '');
  expect(read(`ios/WorkdayBreak/${name}.swift`)).toContain(
    `class ${name}: ExpoAppSceneDelegate`,
  );
});

test('every font that is copied into the phone app is registered', () => {
  const copied = [
    ...filesOf(phone, 'Resources').filter((path) => path.endsWith('.ttf')),
    ...findFiles(/\.ttf$/, ['node_modules/@react-native-vector-icons']),
  ];
  expect(info.UIAppFonts).toEqual(copied.map((path) => basename(path)));
});

test('the phone app builds and embeds its watch app', () => {
  expect(phone.dependencies.map((id) => byId(byId(id).target))).toEqual([
    watch,
  ]);
  expect(filesOf(phone, 'CopyFiles')).toEqual(['WorkdayBreakWatch.app']);
  const companions = settingsOf(phone).map(
    ({PRODUCT_BUNDLE_IDENTIFIER: id}) => ({
      INFOPLIST_KEY_WKCompanionAppBundleIdentifier: id,
      PRODUCT_BUNDLE_IDENTIFIER: `${id}.watchkitapp`,
      SDKROOT: 'watchos',
    }),
  );
  expect(settingsOf(watch)).toMatchObject(companions);
});

// `expo run:ios` finds the app to install in the variables that script phases print.
test('the watch app has no script phase to be mistaken for the phone app', () => {
  expect(phasesOf(watch, 'ShellScript')).toEqual([]);
});

test('every picture that an asset catalogue names exists, and no other', () => {
  const named = findFiles(/\.xcassets\/.*Contents\.json$/).flatMap((path) =>
    (JSON.parse(read(path)).images ?? []).map(
      ({filename}) => `${dirname(path)}/${filename}`,
    ),
  );
  expect(named.sort()).toEqual(findFiles(/\.xcassets\/.*\.png$/).sort());
});

test.each(findFiles(/\.appiconset\/.*\.png$/))(
  '%s has no alpha channel, which the App Store refuses',
  (path) => {
    expect(readFileSync(path)[PNG_COLOUR_TYPE_AT]).toBe(RGB_WITHOUT_ALPHA);
  },
);
