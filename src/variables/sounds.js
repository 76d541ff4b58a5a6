/** The length of each looping clip. Its second player starts halfway through. */
export const LOOP_SEC = {rain: 72, water: 72, bed: 24};

export const CHIME_MS = 4000;
