import pLimit from 'p-limit';

/** Exchanges take turns with each other and with the start of a generation. */
export const inTurn = pLimit(1);
