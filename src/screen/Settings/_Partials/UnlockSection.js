export default function UnlockSection() {
  return null;
}
