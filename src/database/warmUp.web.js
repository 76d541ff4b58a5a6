import {read} from './connection';

// The page runs this first, so that SQLite starts in its worker while the
// app's code is still loading. Start-up tries again and reports any failure.
read(() => {}).catch(() => {});
