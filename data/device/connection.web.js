// NetInfo waits for `navigator.connection` to change, which not every browser
// that has it reports when the network returns.
export function onReconnect(listener) {
  const notify = () => listener();
  window.addEventListener('online', notify);
  return () => window.removeEventListener('online', notify);
}
