import {memo, useCallback} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text, TouchableRipple, useTheme} from 'react-native-paper';

import IconAction from '../../components/buttons/IconAction';
import useStrings from '../../components/hooks/useStrings';
import PageHeader from '../../components/layout/PageHeader';
import WrapRow from '../../components/layout/WrapRow';
import Glyph from '../../components/text/Glyph';
import {findTranslation} from '../../logic/bible/translations';
import {chapterRange} from '../../logic/bible/verseIds';
import {formatReference} from '../../logic/references/format';
import {FONT_SCALE} from '../../styles/fontScale';
import {RADIUS, SPACING, TOUCH_TARGET} from '../../styles/metrics';

const pageId = 'readerPage';

// The bar shares the screen with the text, so it grows less than the text does.
const MAX_MENU_SCALE = 1.3;

const MenuButton = memo(function MenuButton(props) {
  const {label, text, ...rest} = props;
  const {colors} = useTheme();
  return (
    <TouchableRipple
      aria-label={`${text}, ${label}`}
      borderless
      role="button"
      style={[styles.menu, {backgroundColor: colors.card}]}
      {...rest}>
      <View style={styles.menuContent}>
        <Text
          maxFontSizeMultiplier={MAX_MENU_SCALE}
          style={styles.menuText}
          variant="titleMedium">
          {text}
        </Text>
        <Glyph name="menu-down" size={20} />
      </View>
    </TouchableRipple>
  );
});

export default function ReaderHeader(props) {
  const {onBack, onBooks, onPopup, onSearch, place} = props;
  const onTextSettings = useCallback(() => onPopup('text'), [onPopup]);
  const onTranslations = useCallback(() => onPopup('translations'), [onPopup]);
  const {colors} = useTheme();
  const {t, locale} = useStrings();
  const title = formatReference(
    [chapterRange(place.book, place.chapter)],
    locale,
  );

  return (
    <PageHeader onBack={onBack}>
      <WrapRow style={styles.menus}>
        <MenuButton
          label={t(`${pageId}.chooseChapter`)}
          onPress={onBooks}
          testID={`${pageId}.books`}
          text={title}
        />
        <MenuButton
          label={t(`${pageId}.chooseTranslation`)}
          onPress={onTranslations}
          testID={`${pageId}.translations`}
          text={findTranslation(place.translationId).shortName}
        />
      </WrapRow>
      <IconAction
        color={colors.ink}
        icon="magnify"
        label={t('searchPage.title')}
        onPress={onSearch}
      />
      <IconAction
        color={colors.ink}
        icon="format-size"
        label={t(`${pageId}.textSettings`)}
        onPress={onTextSettings}
      />
    </PageHeader>
  );
}

const styles = StyleSheet.create({
  menu: {borderRadius: RADIUS, maxWidth: '100%'},
  menuContent: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: TOUCH_TARGET,
    paddingLeft: SPACING,
    paddingRight: 2,
  },
  menuText: {
    flexShrink: 1,
    fontSize: 16 * Math.min(FONT_SCALE, MAX_MENU_SCALE),
    fontWeight: '600',
    lineHeight: 24 * Math.min(FONT_SCALE, MAX_MENU_SCALE),
  },
  menus: {flex: 1, gap: 4, paddingHorizontal: 4, paddingVertical: 6},
});
