import {useEffect, useMemo, useState} from 'react';
import {Dimensions, FlatList, StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useSelector} from 'react-redux';

import {pageContent} from '../../components/layout/Page';
import {selectSettings} from '../../data/store/settings';
import {findTranslation} from '../../logic/bible/translations';
import {scriptureFont} from '../../styles/theme';
import ResultRow from './ResultRow';

// A reference and two lines of text.
const USUAL_ROW_HEIGHT = 120;
const TYPING_OVER_MS = 450;

function useResultLook(textLocale) {
  const {colors, fonts} = useTheme();
  const {textScale, uiLanguage} = useSelector(selectSettings);
  return useMemo(
    () => ({
      locale: uiLanguage,
      textLocale,
      ...StyleSheet.create({
        match: {backgroundColor: colors.highlights.yellow},
        pressed: {backgroundColor: colors.tint},
        reference: {...fonts.titleSmall, color: colors.link, fontWeight: '700'},
        row: {backgroundColor: colors.card},
        text: {...scriptureFont(textLocale, 16 * textScale), color: colors.ink},
      }),
    }),
    [colors, fonts, textLocale, textScale, uiLanguage],
  );
}

/** Whether `query` has stood long enough to be more than a step in typing. */
function useIsSettled(query) {
  const [settled, setSettled] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(query), TYPING_OVER_MS);
    return () => clearTimeout(timer);
  }, [query]);
  return settled === query;
}

/** The `results` of `query` in a translation, between a `head` and a `foot`. */
export default function ResultList(props) {
  const {foot, head, onMore, onOpen, query, results, translationId} = props;
  const look = useResultLook(findTranslation(translationId).locale);
  const isSettled = useIsSettled(query);
  // Rows below the screen would be drawn for nothing at each keystroke.
  const screenful = Math.ceil(
    Dimensions.get('window').height / USUAL_ROW_HEIGHT,
  );

  const renderResult = useMemo(() => {
    const open = (range) => onOpen(translationId, range);
    return ({item}) => <ResultRow look={look} onOpen={open} result={item} />;
  }, [look, onOpen, translationId]);

  return (
    <FlatList
      ListFooterComponent={foot}
      ListHeaderComponent={head}
      contentContainerStyle={pageContent}
      data={isSettled ? results : results.slice(0, screenful)}
      initialNumToRender={screenful}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReached={isSettled ? onMore : undefined}
      renderItem={renderResult}
      strictMode
      windowSize={5}
    />
  );
}
