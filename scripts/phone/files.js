import {existsSync, readdirSync, readFileSync} from 'node:fs';

const BUILD_OUTPUT = /^(\..*|build|Pods)$/;

export const read = (path) => readFileSync(path, 'utf8');

const walk = (folder) =>
  readdirSync(folder, {withFileTypes: true})
    .filter(({name}) => !BUILD_OUTPUT.test(name))
    .flatMap((entry) => {
      const path = `${folder}/${entry.name}`;
      return entry.isDirectory() ? walk(path) : path;
    });

/** Source files whose path, from the project's root, fits the pattern. */
export const findFiles = (pattern, folders = ['android', 'ios', 'modules']) =>
  folders
    .filter(existsSync)
    .flatMap(walk)
    .filter((path) => pattern.test(path));

/** The first group of every match, each value once. */
export const capture = (text, pattern) => [
  ...new Set([...text.matchAll(pattern)].map((match) => match[1])),
];
