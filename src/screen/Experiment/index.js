export default function Experiment() {
  return null;
}
