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
import {RADIUS, SPACING, TOUCH_TARGET} from '../../styles/metrics';

const pageId = 'readerPage';

function MenuButton(props) {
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
        <Text style={styles.menuText} variant="titleMedium">
          {text}
        </Text>
        <Glyph name="menu-down" size={20} />
      </View>
    </TouchableRipple>
  );
}

export default function ReaderHeader(props) {
  const {onBack, onBooks, onSearch, onTextSettings, onTranslations, place} =
    props;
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
  menuText: {flexShrink: 1, fontWeight: '600'},
  menus: {flex: 1, gap: 4, paddingHorizontal: 4, paddingVertical: 6},
});
