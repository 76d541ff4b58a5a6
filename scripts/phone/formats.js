import {DOMParser} from '@xmldom/xmldom';
import {parse} from 'plist';
import {read} from './files.js';

export const readPlist = (path) => parse(read(path));

/** The attributes of each element with this tag, without the prefix `android:`. Throws on faulty XML. */
export function findElements(xml, tag) {
  const parser = new DOMParser({
    errorHandler(level, message) {
      throw new Error(message);
    },
  });
  const found = parser.parseFromString(xml).getElementsByTagName(tag);
  return Array.from(found, ({attributes}) =>
    Object.fromEntries(
      Array.from(attributes, ({name, value}) => [
        name.replace('android:', ''),
        value,
      ]),
    ),
  );
}
