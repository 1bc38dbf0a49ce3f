export default function PrayPage() {
  return null;
}
