export default function PlanPause() {
  return null;
}
