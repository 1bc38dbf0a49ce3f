const CUV = [
  [13, '22:1', '21:31'],
  [13, '22:2-19', '22:1-18'],
];

/** `[book, KJV verses, own verses]` wherever the two differ. */
export const RENUMBERED = {
  web: [[45, '16:25-27', '14:24-26']],
  rv1909: [
    [32, '1:17', '2:1'],
    [32, '2:1-9', '2:2-10'],
    [32, '2:10', '2:10'],
  ],
  cuvs: CUV,
  cuvt: CUV,
};
