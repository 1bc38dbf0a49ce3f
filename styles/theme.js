import {Platform} from 'react-native';
import {MD3DarkTheme, MD3LightTheme} from 'react-native-paper';

import {darkColors, lightColors} from './colors';
import {FONT_SCALE} from './fontScale';
import {RADIUS, SCRIPTURE_FONTS} from './metrics';

const scaledFont = (font) => ({
  ...font,
  letterSpacing: 0,
  ...(Platform.OS === 'web' && {fontFamily: 'System'}),
  ...(font.fontSize && {
    fontSize: font.fontSize * FONT_SCALE,
    lineHeight: font.lineHeight * FONT_SCALE,
  }),
});

const themeFrom = (base, colors) => ({
  ...base,
  roundness: RADIUS,
  fonts: Object.fromEntries(
    Object.entries(base.fonts).map(([name, font]) => [name, scaledFont(font)]),
  ),
  colors: {
    ...base.colors,
    ...colors,
    primary: colors.accent,
    onPrimary: colors.onAccent,
    background: colors.card,
    surface: colors.card,
    surfaceVariant: colors.tint,
    onSurface: colors.ink,
    onSurfaceVariant: colors.softInk,
    outline: colors.border,
    outlineVariant: colors.divider,
    error: colors.danger,
    inverseSurface: colors.ink,
    inverseOnSurface: colors.card,
    inversePrimary: colors.page,
  },
});

export const lightTheme = themeFrom(MD3LightTheme, lightColors);
export const darkTheme = themeFrom(MD3DarkTheme, darkColors);

/** Type for Scripture and prayers. Literata has no Hangul or Han. */
export function scriptureFont(locale, size) {
  const isLatin = !/^(ko|zh)/.test(locale);
  const fontSize = size * FONT_SCALE;
  return {
    fontSize,
    lineHeight: Math.round(fontSize * (isLatin ? 1.6 : 1.8)),
    ...(isLatin && {fontFamily: SCRIPTURE_FONTS.regular}),
  };
}
