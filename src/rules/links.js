/** `workdaybreak://wind-down` on a phone, `/wind-down` in the browser. */
export const isWindDownLink = (link) =>
  /^(workdaybreak:)?\/*wind-down\/?([?#].*)?$/i.test(link.trim());
