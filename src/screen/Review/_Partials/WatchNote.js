export default function WatchNote() {
  return null;
}
