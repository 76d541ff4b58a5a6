import * as z from 'zod';
import {
  ACTIVE_STATUSES,
  ALL_MINUTES,
  DECISIONS,
  EARLY_REASONS,
  EXPERIMENT_STATES,
  FEELINGS,
  FINISHED_STATUSES,
  GUIDANCE_MODES,
  OUTCOMES,
  PLAN_PAUSE_REASONS,
  SOUNDS,
  SOURCES,
} from '../variables/enums.js';
import {TEXT_LIMITS} from '../variables/limits.js';
import {weekStartOf} from './calendar.js';
import {fitsLimit, storable} from './text.js';

const id = z.string().min(1).max(100);
const day = z.iso.date({abort: true});
const epochMs = z.number().min(0).lt(Date.UTC(10_000, 0));
const instant = z.codec(z.iso.datetime({offset: true}), epochMs, {
  decode: (iso) => Date.parse(iso),
  encode: (atMs) => new Date(atMs).toISOString(),
});
const text = (field) =>
  z
    .string()
    .overwrite(storable)
    .refine((typed) => fitsLimit(typed, TEXT_LIMITS[field]));
const record = (fields) => z.object({...fields, updatedAt: instant});

/**
 * Each list of an export, by its table's name. Decoding a record gives what is
 * stored, and encoding gives what is in the file. Either drops any other field.
 */
export const RECORD_SHAPES = {
  sessions: record({
    id,
    actionId: id,
    startedAt: instant,
    endedAt: instant.nullish(),
    plannedMin: z.literal(ALL_MINUTES),
    actualSec: z.int().min(0),
    status: z.enum([...ACTIVE_STATUSES, ...FINISHED_STATUSES]),
    guidance: z.enum(GUIDANCE_MODES),
    sound: z.enum(SOUNDS),
    source: z.enum(SOURCES),
    experimentId: id.nullish(),
    localDay: day,
  }).refine(({actualSec, plannedMin}) => actualSec <= plannedMin * 60, {
    path: ['actualSec'],
  }),
  feedback: record({
    id,
    sessionId: id,
    feeling: z.enum(FEELINGS),
    earlyReason: z.enum(EARLY_REASONS).nullish(),
    note: text('note'),
    createdAt: instant,
  }),
  experiments: record({
    id,
    barrier: text('barrier'),
    concern: text('concern'),
    prediction: text('prediction').nullish(),
    outcome: z.enum(OUTCOMES).nullish(),
    observation: text('observation').nullish(),
    sessionId: id.nullish(),
    state: z.enum(EXPERIMENT_STATES),
    createdAt: instant,
  }).refine(({state, outcome}) => state !== 'observed' || outcome, {
    path: ['outcome'],
  }),
  decisions: record({
    actionId: id,
    weekStart: day.refine((date) => date === weekStartOf(date)),
    decision: z.enum(DECISIONS),
  }),
  planPauses: record({date: day, reason: z.enum(PLAN_PAUSE_REASONS)}),
  reminders: record({
    actionId: id,
    enabled: z.boolean(),
    time: z.iso.time({precision: -1}),
    weekdays: z
      .array(z.int().min(1).max(7))
      .min(1)
      .refine((days) => new Set(days).size === days.length),
  }),
};
