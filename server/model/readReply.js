const MAX_REPLY_LENGTH = 60_000;

/** Some templates open the block in the prompt, so only its end is seen. */
const THINKING =
  /^\s*<think(?:ing)?>[^]*?<\/think(?:ing)?>|^[^]*?\n<\/think(?:ing)?>/i;
const UNFINISHED_THINKING = /^\s*<think(?:ing)?>/i;
const STRING_OR_BRACE = /"(?:[^"\\]|\\[^])*"?|[{}]/g;

/** Each outermost `{...}` of a text, in one pass. */
function* objectsIn(text) {
  const tokens = new RegExp(STRING_OR_BRACE);
  for (let start = text.indexOf('{'); start >= 0;) {
    tokens.lastIndex = start;
    let depth = 0;
    do {
      const token = tokens.exec(text)?.[0];
      if (!token) {
        return;
      }
      depth += Number(token === '{') - Number(token === '}');
    } while (depth > 0);
    yield text.slice(start, tokens.lastIndex);
    start = text.indexOf('{', tokens.lastIndex);
  }
}

/** Text that every database stores and every screen can draw. */
const cleanStrings = (key, value) =>
  typeof value === 'string'
    ? value.toWellFormed().replace(/[^\P{Cc}\n]|[\u202a-\u202e]/gu, ' ')
    : value;

function parseJson(text) {
  try {
    return JSON.parse(text, cleanStrings);
  } catch {
    return undefined;
  }
}

/**
 * The last object that a model's message holds, checked by a zod schema, or null.
 * Thinking, code fences and remarks around the object are passed over.
 */
export function readReply(content, schema) {
  if (typeof content !== 'string' || content.length > MAX_REPLY_LENGTH) {
    return null;
  }
  const spoken = content.replace(THINKING, '');
  if (UNFINISHED_THINKING.test(spoken)) {
    return null;
  }
  for (const candidate of [...objectsIn(spoken)].reverse()) {
    const {success, data} = schema.safeParse(parseJson(candidate));
    if (success) {
      return data;
    }
  }
  return null;
}
