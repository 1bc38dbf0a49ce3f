/** A signal that aborts when the client leaves before it has had its reply. */
export function whileConnected(reply) {
  const controller = new AbortController();
  if (reply.raw.destroyed) {
    controller.abort();
  }
  reply.raw.once('close', () => {
    if (!reply.raw.writableEnded) {
      controller.abort();
    }
  });
  return controller.signal;
}
