import {execFileSync} from 'node:child_process';

const AUTOLINKING = 'node_modules/expo/bin/autolinking';

const ask = (command, platform) =>
  JSON.parse(
    execFileSync(process.execPath, [
      AUTOLINKING,
      command,
      '--json',
      '--platform',
      platform,
    ]),
  );

/** What Gradle or CocoaPods will be told to link: Expo's modules and React Native's libraries. */
export const findLinked = (platform) => ({
  modules: ask('resolve', platform === 'ios' ? 'apple' : platform).modules,
  libraries: Object.values(ask('react-native-config', platform).dependencies),
});
