export default function AiRows() {
  return null;
}
