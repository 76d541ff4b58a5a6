// Instants are milliseconds since the epoch. Days are local dates, YYYY-MM-DD.
export default `
CREATE TABLE sessions (
  id TEXT PRIMARY KEY NOT NULL,
  actionId TEXT NOT NULL,
  startedAt INTEGER NOT NULL,
  endedAt INTEGER,
  plannedMin INTEGER NOT NULL,
  actualSec INTEGER NOT NULL CHECK (actualSec BETWEEN 0 AND plannedMin * 60),
  status TEXT NOT NULL,
  guidance TEXT NOT NULL,
  sound TEXT NOT NULL,
  source TEXT NOT NULL,
  experimentId TEXT REFERENCES experiments ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
  localDay TEXT NOT NULL,
  bankedMs INTEGER NOT NULL,
  runningSince INTEGER,
  updatedAt INTEGER NOT NULL
);
CREATE INDEX sessionsByDay ON sessions (localDay);
CREATE INDEX sessionsByExperiment ON sessions (experimentId) WHERE experimentId IS NOT NULL;
CREATE UNIQUE INDEX oneActiveSession ON sessions (source) WHERE status IN ('running', 'paused');

CREATE TABLE feedback (
  id TEXT PRIMARY KEY NOT NULL,
  sessionId TEXT NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
  feeling TEXT NOT NULL,
  earlyReason TEXT,
  note TEXT NOT NULL,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL
);
CREATE INDEX worseFeelings ON feedback (createdAt) WHERE feeling = 'worse';

CREATE TABLE experiments (
  id TEXT PRIMARY KEY NOT NULL,
  barrier TEXT NOT NULL,
  concern TEXT NOT NULL,
  prediction TEXT,
  outcome TEXT,
  observation TEXT,
  sessionId TEXT REFERENCES sessions ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
  state TEXT NOT NULL,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL
);
CREATE INDEX experimentsByAge ON experiments (createdAt);
CREATE INDEX experimentsBySession ON experiments (sessionId);

CREATE TABLE decisions (
  weekStart TEXT NOT NULL,
  actionId TEXT NOT NULL,
  decision TEXT NOT NULL,
  updatedAt INTEGER NOT NULL,
  PRIMARY KEY (weekStart, actionId)
);

CREATE TABLE planPauses (
  date TEXT PRIMARY KEY NOT NULL,
  reason TEXT NOT NULL,
  updatedAt INTEGER NOT NULL
);

CREATE TABLE reminders (
  actionId TEXT PRIMARY KEY NOT NULL,
  enabled INTEGER NOT NULL,
  time TEXT NOT NULL, -- HH:mm
  weekdays TEXT NOT NULL, -- a JSON array; Monday is 1
  updatedAt INTEGER NOT NULL
);

CREATE TABLE marks (
  name TEXT PRIMARY KEY NOT NULL,
  value TEXT NOT NULL
);
`;
