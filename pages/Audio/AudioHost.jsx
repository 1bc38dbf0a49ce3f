export default function AudioHost() {
  return null;
}
