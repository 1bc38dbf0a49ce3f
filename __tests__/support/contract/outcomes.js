/** The code that a promise is refused with, or 'accepted'. */
export const outcomeOf = (promise) =>
  promise.then(
    () => 'accepted',
    (error) => error.code,
  );

export const liveSignal = () => new AbortController().signal;

export function abortedSignal() {
  const abort = new AbortController();
  abort.abort();
  return abort.signal;
}
