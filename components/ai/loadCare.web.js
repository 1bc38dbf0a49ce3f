/** An eighth of the app's script. The service worker stores it for offline use. */
export default function loadCare() {
  return import('../../logic/ask/care');
}
