export default function ReminderLinks() {
  return null;
}
