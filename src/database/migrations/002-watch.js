export default `
-- Ids of watch records that are stored, and that the watch has yet to be told of.
CREATE TABLE watchReceipts (
  id TEXT PRIMARY KEY NOT NULL
);

-- Feelings from a watch whose break has not arrived.
CREATE TABLE waitingFeelings (
  sessionId TEXT PRIMARY KEY NOT NULL,
  feeling TEXT NOT NULL,
  updatedAt INTEGER NOT NULL
);

-- The latest messages from a watch that could not be read, in whole or in part.
CREATE TABLE watchSetAside (
  text TEXT NOT NULL UNIQUE,
  receivedAt INTEGER NOT NULL
);
`;
