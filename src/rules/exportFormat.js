import {Failure} from './failure.js';
import {RECORD_SHAPES} from './recordShapes.js';

const FORMAT = 'workday-break';
const FORMAT_VERSION = 1;

const refusal = (code, values) => new Failure('data', code, {values});

const eachList = (convert) =>
  Object.fromEntries(
    Object.entries(RECORD_SHAPES).map(([list, shape]) => [
      list,
      convert(list, shape),
    ]),
  );

/** The text of an export, from stored records by table. */
export function writeExport(records, nowMs) {
  const file = {
    format: FORMAT,
    formatVersion: FORMAT_VERSION,
    exportedAt: new Date(nowMs).toISOString(),
    ...eachList((list, shape) => records[list].map((row) => shape.encode(row))),
  };
  // Escaped, so that a bare one can only mean bytes that were not UTF-8.
  return JSON.stringify(file, null, 2).replaceAll('\ufffd', '\\ufffd');
}

function parse(text) {
  if (text.includes('\ufffd') || text.includes('\0')) {
    throw refusal('encoding');
  }
  // Trimming takes off a byte order mark too.
  const json = text.trim();
  try {
    return JSON.parse(json);
  } catch {
    throw refusal(json ? 'notJson' : 'empty');
  }
}

/** One record at a time, so that a long damaged list is refused at its first fault. */
function readList(list, shape, records) {
  if (!Array.isArray(records)) {
    throw refusal('badPart', {part: list});
  }
  return records.map((record, index) => {
    const {data, error} = shape.safeDecode(record);
    if (error) {
      const [field = shape.keyof().options[0]] = error.issues[0].path;
      throw refusal('damaged', {list, number: index + 1, field});
    }
    return data;
  });
}

/** The records in an export's text, by table. Throws a Failure that names what is wrong. */
export function readExport(text) {
  const file = parse(text);
  if (file?.format !== FORMAT) {
    throw refusal('notAnExport');
  }
  if (file.formatVersion !== FORMAT_VERSION) {
    throw file.formatVersion > FORMAT_VERSION
      ? refusal('newer')
      : refusal('badPart', {part: 'formatVersion'});
  }
  return eachList((list, shape) => readList(list, shape, file[list]));
}
