import {memo, use, useEffect, useMemo, useState} from 'react';
import {Dimensions, FlatList, StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useSelector} from 'react-redux';

import {pageContent} from '../../components/layout/Page';
import ErrorNotice from '../../components/states/ErrorNotice';
import {selectSettings} from '../../data/store/settings';
import {findTranslation} from '../../logic/bible/translations';
import {SPACING} from '../../styles/metrics';
import {scriptureFont} from '../../styles/theme';
import ReferenceOffer from './ReferenceOffer';
import ResultRow from './ResultRow';
import SearchFilters from './SearchFilters';
import {FiltersContext, OutcomeContext} from './SearchState';
import SearchStatus from './SearchStatus';

// A reference and two lines of text.
const USUAL_ROW_HEIGHT = 120;
// The box, the filters and the total.
const HEAD_HEIGHT = 150;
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
        text: {
          fontFamily: fonts.bodyLarge.fontFamily,
          ...scriptureFont(textLocale, 16 * textScale),
          color: colors.ink,
        },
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

function rowsOnScreen() {
  const free = Dimensions.get('window').height - HEAD_HEIGHT;
  return Math.max(1, Math.ceil(free / USUAL_ROW_HEIGHT));
}

const chunked = (items, size) =>
  Array.from({length: Math.ceil(items.length / size)}, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );

const ListHead = memo(function ListHead() {
  return (
    <View style={styles.spaced}>
      <SearchFilters />
      <ReferenceOffer />
      <SearchStatus />
    </View>
  );
});

export default function ResultList() {
  const filters = use(FiltersContext);
  const {onOpen, search} = use(OutcomeContext);
  const {loadMore, moreError, query, results} = search;
  // Results of the last translation may still be in view.
  const {translationId = filters.translationId} = search;
  const look = useResultLook(findTranslation(translationId).locale);
  const isSettled = useIsSettled(query);

  // The list's cells are costly, so each holds a screenful of results.
  const screenfuls = useMemo(() => chunked(results, rowsOnScreen()), [results]);
  const renderScreenful = useMemo(() => {
    const open = (range) => onOpen(translationId, range);
    return ({item}) => (
      <View style={styles.spaced}>
        {item.map((result, index) => (
          <ResultRow key={index} look={look} onOpen={open} result={result} />
        ))}
      </View>
    );
  }, [look, onOpen, translationId]);

  return (
    <FlatList
      ListFooterComponent={
        moreError && <ErrorNotice error={moreError} onRetry={loadMore} />
      }
      ListHeaderComponent={<ListHead />}
      contentContainerStyle={pageContent}
      // Rows below the screen would be drawn for nothing at each keystroke.
      data={isSettled ? screenfuls : screenfuls.slice(0, 1)}
      initialNumToRender={1}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maxToRenderPerBatch={1}
      onEndReached={isSettled ? loadMore : undefined}
      onEndReachedThreshold={1}
      renderItem={renderScreenful}
      strictMode
      windowSize={5}
    />
  );
}

const styles = StyleSheet.create({
  spaced: {gap: SPACING},
});
