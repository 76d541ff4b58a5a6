/** Only the browser build has one. */
export default function SampleWatch() {
  return null;
}
