export function registerBackgroundWork() {}
