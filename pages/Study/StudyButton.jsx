export default function StudyButton() {
  return null;
}
