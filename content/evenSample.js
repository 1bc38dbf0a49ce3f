/** At most `count` of the items, spread from the first to the last. */
export const evenSample = (items, count) =>
  items.length <= count
    ? items
    : Array.from(
        {length: count},
        (_, index) => items[Math.floor((index * items.length) / count)],
      );
