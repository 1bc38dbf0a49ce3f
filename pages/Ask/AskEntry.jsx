export default function AskEntry() {
  return null;
}
