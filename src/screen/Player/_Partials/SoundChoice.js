export default function SoundChoice() {
  return null;
}
