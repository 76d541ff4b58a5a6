import * as z from 'zod';
import {FINISHED_STATUSES} from '../../variables/enums.js';
import {
  BATCH_SIZE,
  MESSAGE_VERSION,
  WATCH_FEELINGS,
  WATCH_MINUTES,
} from './protocol.js';

/** In UTF-16 units. A full report takes under a third of it. */
const LONGEST_MESSAGE = 65_536;

const count = z.int().min(0).max(Date.UTC(9999, 0));
const id = z.guid().toLowerCase();
const batch = z.array(z.unknown()).max(BATCH_SIZE);

const REPORT = z.object({
  version: z.literal(MESSAGE_VERSION),
  type: z.literal('report'),
  generation: count,
  stateAt: count,
  breaks: batch,
  feelings: batch,
});

const lengthFits = ({actionId, plannedMin, actualSec, status}) =>
  plannedMin === WATCH_MINUTES[actionId] &&
  (status === 'completed'
    ? actualSec === plannedMin * 60
    : actualSec <= plannedMin * 60);

const RECORDS = {
  breaks: z
    .object({
      id,
      actionId: z.enum(Object.keys(WATCH_MINUTES)),
      plannedMin: count,
      localDay: z.iso.date(),
      startedAt: count,
      endedAt: count,
      actualSec: count,
      status: z.enum(FINISHED_STATUSES),
      updatedAt: count,
    })
    .refine(lengthFits)
    .refine(({startedAt, endedAt}) => startedAt <= endedAt),
  feelings: z.object({
    id,
    sessionId: id,
    feeling: z.enum(WATCH_FEELINGS),
    updatedAt: count,
  }),
};

function readReport(text) {
  try {
    return text.length > LONGEST_MESSAGE
      ? null
      : REPORT.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/**
 * Sorts what came from watches. Each record is checked alone. Records of a
 * category that is off, or of another generation, are passed over with no
 * receipt, so the watch keeps them.
 *
 * @param {string[]} texts
 * @param {{generation: number, sync: Object<string, boolean>}} phone
 */
export function sortInbox(texts, {generation, sync}) {
  const inbox = {
    reports: [],
    breaks: [],
    feelings: [],
    receipts: [],
    unreadable: new Set(),
  };
  const sortRecord = (text, category, record) => {
    const {success, data} = RECORDS[category].safeParse(record);
    if (success) {
      inbox[category].push(data);
    } else {
      inbox.unreadable.add(text);
    }
    // A bad record gets a receipt too, or it would head the watch's outbox for ever.
    if (id.safeParse(record?.id).success) {
      inbox.receipts.push(record.id);
    }
  };
  for (const text of texts) {
    const report = readReport(text);
    if (!report) {
      inbox.unreadable.add(text.slice(0, LONGEST_MESSAGE));
      continue;
    }
    inbox.reports.push(report);
    for (const category of Object.keys(RECORDS)) {
      if (sync[category] && report.generation === generation) {
        report[category].forEach((record) =>
          sortRecord(text, category, record),
        );
      }
    }
  }
  return inbox;
}
