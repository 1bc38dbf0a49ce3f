import {useCallback, useMemo, useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useSelector} from 'react-redux';

import UnavailableNotice from '../../components/bibles/UnavailableNotice';
import useStrings from '../../components/hooks/useStrings';
import Page, {pageContent} from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import EmptyState from '../../components/states/EmptyState';
import ErrorNotice from '../../components/states/ErrorNotice';
import LoadingState from '../../components/states/LoadingState';
import NoticeBanner from '../../components/states/NoticeBanner';
import Caption from '../../components/text/Caption';
import {selectSettings} from '../../data/store/settings';
import {placeOfRange} from '../../logic/bible/places';
import {TESTAMENTS} from '../../logic/bible/testaments';
import {findTranslation} from '../../logic/bible/translations';
import {formatNumber} from '../../logic/localization/formats';
import {parseReference} from '../../logic/references/parse';
import {MAX_QUERY_LENGTH, isQueryTooLong} from '../../logic/search/query';
import {SPACING} from '../../styles/metrics';
import {scriptureFont} from '../../styles/theme';
import ReferenceOffer from './ReferenceOffer';
import ResultRow from './ResultRow';
import SearchBox from './SearchBox';
import SearchFilters from './SearchFilters';
import useSearch from './useSearch';

const pageId = 'searchPage';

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

export default function SearchPage(props) {
  const {navigation, route} = props;
  const {t, locale} = useStrings();
  const {defaultTranslationId} = useSelector(selectSettings);
  const [translationId, setTranslationId] = useState(
    findTranslation(route.params?.translationId)?.id ?? defaultTranslationId,
  );
  const [typed, setTyped] = useState('');
  const [scope, setScope] = useState('all');

  const textLocale = findTranslation(translationId).locale;
  const tooLong = isQueryTooLong(typed.trim());
  const query = tooLong ? '' : typed.trim();
  const books = useMemo(
    () => (typeof scope === 'number' ? [scope, scope] : TESTAMENTS[scope]),
    [scope],
  );
  const reference = useMemo(
    () => parseReference(query, {locales: [textLocale, locale], translationId}),
    [query, textLocale, locale, translationId],
  );
  const search = useSearch(translationId, query, books);
  const look = useResultLook(textLocale);

  const openIn = useCallback(
    (id, range) => navigation.push('Passage', placeOfRange(id, range)),
    [navigation],
  );
  const openReference = (range) => openIn(translationId, range);
  // Results of the last translation may still be in view.
  const foundIn = search.translationId;
  const renderResult = useMemo(() => {
    const onOpen = (range) => openIn(foundIn, range);
    return ({item}) => <ResultRow look={look} onOpen={onOpen} result={item} />;
  }, [foundIn, look, openIn]);

  function status() {
    if (tooLong) {
      return (
        <NoticeBanner
          message={t(`${pageId}.tooLong`, {limit: MAX_QUERY_LENGTH})}
        />
      );
    }
    if (query === '') {
      return <EmptyState icon="text-search" message={t(`${pageId}.hint`)} />;
    }
    if (search.error) {
      return (
        <UnavailableNotice
          error={search.error}
          onChoose={setTranslationId}
          onRetry={search.reload}
          translationId={translationId}
        />
      );
    }
    if (search.total > 0) {
      return (
        <Caption aria-live="polite" testID={`${pageId}.total`}>
          {t(`${pageId}.total`, {
            count: search.total,
            number: formatNumber(search.total, locale),
          })}
        </Caption>
      );
    }
    if (reference && reference.kind !== 'book') {
      return null;
    }
    return search.loading ? (
      <LoadingState />
    ) : (
      <EmptyState icon="text-search" message={t(`${pageId}.nothing`)} />
    );
  }

  return (
    <>
      <PageHeader onBack={navigation.goBack}>
        <SearchBox
          onChange={setTyped}
          onSubmit={() =>
            reference?.ranges && openReference(reference.ranges[0])
          }
          value={typed}
        />
      </PageHeader>
      <Page scrolls={false} testID={pageId}>
        <FlatList
          ListFooterComponent={
            search.moreError && (
              <ErrorNotice error={search.moreError} onRetry={search.loadMore} />
            )
          }
          ListHeaderComponent={
            <View aria-busy={search.loading} style={styles.head}>
              <SearchFilters
                onScope={setScope}
                onTranslation={setTranslationId}
                scope={scope}
                translationId={translationId}
              />
              {reference && (
                <ReferenceOffer onOpen={openReference} reference={reference} />
              )}
              {status()}
            </View>
          }
          contentContainerStyle={pageContent}
          data={search.results}
          initialNumToRender={7}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          onEndReached={search.loadMore}
          renderItem={renderResult}
          windowSize={3}
        />
      </Page>
    </>
  );
}

const styles = StyleSheet.create({
  head: {gap: SPACING},
});
