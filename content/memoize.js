/** Remembers the answers of a function of one string; none may be null. */
export function memoize(compute) {
  const known = new Map();
  return (text) => known.get(text) ?? known.set(text, compute(text)).get(text);
}
