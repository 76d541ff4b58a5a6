export default function WatchSection() {
  return null;
}
