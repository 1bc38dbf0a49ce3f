const formats = new Map();

function formatIn(timeZone) {
  const name = timeZone.toLowerCase();
  if (!formats.has(name)) {
    const parts = {year: 'numeric', month: '2-digit', day: '2-digit'};
    formats.set(name, new Intl.DateTimeFormat('en', {timeZone, ...parts}));
  }
  return formats.get(name);
}

/** A phone may know a zone that we don't; it is then counted by UTC. */
export function knownTimeZone(name = 'UTC') {
  try {
    formatIn(name);
    return name;
  } catch {
    return 'UTC';
  }
}

/** The date, as YYYY-MM-DD, that clocks in `timeZone` show at `instant`. */
export function localDay(instant, timeZone) {
  const parts = formatIn(timeZone).formatToParts(instant);
  const part = (name) => parts.find(({type}) => type === name).value;
  return `${part('year')}-${part('month')}-${part('day')}`;
}
