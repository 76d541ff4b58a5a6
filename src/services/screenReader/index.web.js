/** A browser reads live regions by itself. */
export function announce() {}

export const moveFocusTo = (view) => view.focus({preventScroll: true});
