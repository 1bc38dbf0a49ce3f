export default function DailyRows() {
  return null;
}
