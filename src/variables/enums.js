export const FREE_MINUTES = [1, 2, 3, 5];
export const LONG_MINUTES = [10, 15, 20, 30];
export const ALL_MINUTES = [...FREE_MINUTES, ...LONG_MINUTES];

export const CONTEXTS = [
  'desk',
  'conversation',
  'lateWork',
  'shift',
  'caregiving',
  'beforeBed',
];
export const ACTION_KINDS = [
  'eyes',
  'neck',
  'hands',
  'back',
  'standing',
  'breath',
  'senses',
  'attention',
  'task',
];

export const GUIDANCE_MODES = ['text', 'voice', 'silent'];
export const SOUNDS = ['none', 'rain', 'water'];
export const SOURCES = ['phone', 'watch'];
export const ACTIVE_STATUSES = ['running', 'paused'];
export const FINISHED_STATUSES = ['completed', 'endedEarly'];

export const FEELINGS = ['better', 'same', 'worse', 'unclear'];
export const EARLY_REASONS = [
  'interrupted',
  'uncomfortable',
  'noTime',
  'other',
];

export const DECISIONS = ['keep', 'shorten', 'pause'];
export const PLAN_PAUSE_REASONS = ['time', 'caregiving', 'other'];

export const EXPERIMENT_STATES = [
  'draft',
  'running',
  'observed',
  'skippedReflection',
];
export const OUTCOMES = ['changed', 'noChange', 'unclear'];

export const SCREEN_BREAK_ID = 'screen-break';
export const WIND_DOWN_ID = 'wind-down';
export const WIND_DOWN_SCRIPTS = ['dayEnd', 'lateWork', 'shift', 'caregiving'];
export const WIND_DOWN_PHASES = ['close', 'release', 'breathe', 'turn'];
