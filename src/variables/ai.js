/** How many titles a request carries, and how many characters the reason may have. */
export const AI_LIMITS = {candidates: 5, reason: 400};

/** How long the app waits for the server. */
export const REQUEST_DEADLINE_MS = 15_000;

export const API_PATHS = {signIn: '/auth/signin', suggest: '/ai/suggest'};
