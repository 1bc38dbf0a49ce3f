import {darkColors, lightColors} from '../../styles/colors';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hex.slice(index, index + 2), 16) / 255)
    .map((value) =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const [dark, light] = pair.map(luminance).sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('every %s text pair has a contrast of 4.5', (_name, colors) => {
  const {page, card, tint, notice, selection, highlights} = colors;
  const grounds = [
    page,
    card,
    tint,
    notice,
    selection,
    ...Object.values(highlights),
  ];
  const pairs = [
    [colors.ink, colors.bar],
    [colors.onAccent, colors.accent],
    ...['ink', 'softInk', 'link', 'danger', 'wordsOfJesus'].flatMap((role) =>
      grounds.map((ground) => [colors[role], ground]),
    ),
  ];
  expect(pairs.filter((pair) => contrast(...pair) < 4.5)).toEqual([]);
});
