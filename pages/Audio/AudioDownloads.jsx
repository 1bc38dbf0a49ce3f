export default function AudioDownloads() {
  return null;
}
