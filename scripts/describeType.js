const ONE_LINE_WIDTH = 72;

// zod bounds every integer by the largest safe one, which tells a reader nothing.
const isStated = (bound) => Math.abs(bound) < Number.MAX_SAFE_INTEGER;

function bounds(low, high) {
  const ends = [low, high].map((bound) => (isStated(bound) ? bound : ''));
  return ends.join('') === '' ? '' : `(${ends.join('..')})`;
}

function describeObject({properties = {}, required = [], ...schema}) {
  const fields = Object.entries(properties).map(([name, field]) => {
    const mark = required.includes(name) ? '' : '?';
    const fallback =
      'default' in field ? ` = ${JSON.stringify(field.default)}` : '';
    return `${name}${mark}: ${describeType(field)}${fallback}`;
  });
  if (schema.additionalProperties) {
    fields.push('...');
  }
  const oneLine = `{${fields.join(', ')}}`;
  return oneLine.length <= ONE_LINE_WIDTH
    ? oneLine
    : `{\n${fields.join(',\n').replace(/^/gm, '  ')}\n}`;
}

/** A JSON Schema as a short, readable type. */
export function describeType(schema) {
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) {
    return choices.map(describeType).join(' | ');
  }
  if (schema.enum || 'const' in schema) {
    const values = schema.enum ?? [schema.const];
    return values.map((value) => JSON.stringify(value)).join(' | ');
  }
  if (schema.prefixItems) {
    return `[${schema.prefixItems.map(describeType).join(', ')}]`;
  }
  switch (schema.type) {
    case 'object':
      return describeObject(schema);
    case 'array':
      return `[${describeType(schema.items)}, ...]${bounds(schema.minItems, schema.maxItems)}`;
    case 'string':
      return (
        schema.format ?? `string${bounds(schema.minLength, schema.maxLength)}`
      );
    default:
      return (
        [schema.type ?? 'any'].flat().join(' | ') +
        bounds(schema.minimum, schema.maximum)
      );
  }
}
