/** Always 24-hour: asking the browser means starting Intl, which takes longer than a tap may. */
export const showTime = (time) => time;
