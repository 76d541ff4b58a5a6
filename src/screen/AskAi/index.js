export default function AskAi() {
  return null;
}
