/**
 * A position counts tokens from the start of the Bible. Every verse starts on
 * a multiple of BLOCK_SIZE, so a small table leads from a position to its verse.
 */
const BLOCK_BITS = 5;
export const BLOCK_SIZE = 1 << BLOCK_BITS;

export const blockOf = (position) => position >> BLOCK_BITS;

/** Rising positions as the steps between them, seven bits to a byte. */
export function packPositions(positions) {
  const bytes = [];
  let previous = 0;
  for (const position of positions) {
    let step = position - previous;
    for (; step > 127; step >>= 7) {
      bytes.push((step & 127) | 128);
    }
    bytes.push(step);
    previous = position;
  }
  return Uint8Array.from(bytes);
}

export function unpackPositions(bytes) {
  const positions = new Int32Array(bytes.length);
  let count = 0;
  let position = 0;
  let shift = 0;
  for (let index = 0; index < bytes.length; index++) {
    const byte = bytes[index];
    position += (byte & 127) << shift;
    if (byte > 127) {
      shift += 7;
    } else {
      positions[count++] = position;
      shift = 0;
    }
  }
  return positions.subarray(0, count);
}

/** The index of the first of the rising `values` that is at least `value`. */
export function firstAtLeast(values, value) {
  let low = 0;
  let high = values.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (values[middle] < value) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}
