export const SPACING = 10;
export const RADIUS = 10;
export const TOUCH_TARGET = 44;

/** Keeps the content a centred column on tablets and wide windows. */
export const column = {alignSelf: 'center', maxWidth: 680, width: '100%'};

export const SCRIPTURE_FONTS = {
  regular: 'Literata-Regular',
  italic: 'Literata-Italic',
  bold: 'Literata-SemiBold',
  hebrew: 'NotoSerifHebrew-Regular',
};
