import {useCallback, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import useAfterPaint from '../../components/hooks/useAfterPaint';
import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import {selectSettings} from '../../data/store/settings';
import {placeOfRange} from '../../logic/bible/places';
import {TESTAMENTS} from '../../logic/bible/testaments';
import {findTranslation} from '../../logic/bible/translations';
import {tablesFor} from '../../logic/references/names';
import {parseReference} from '../../logic/references/parse';
import {isQueryTooLong} from '../../logic/search/query';
import SearchBox from './SearchBox';
import SearchFilters from './SearchFilters';
import SearchOutcome from './SearchOutcome';
import useSearch from './useSearch';

/** What `query` means as a reference, in a translation's language or the app's. */
function useReference(query, translationId, uiLanguage) {
  const locales = useMemo(
    () => [findTranslation(translationId).locale, uiLanguage],
    [translationId, uiLanguage],
  );
  // The book names are indexed before the first keystroke needs them.
  useAfterPaint(useCallback(() => tablesFor(locales), [locales]));
  return useMemo(
    () => (query ? parseReference(query, {locales, translationId}) : null),
    [query, locales, translationId],
  );
}

export default function SearchPage(props) {
  const {navigation, route} = props;
  const {defaultTranslationId, uiLanguage} = useSelector(selectSettings);
  const [translationId, setTranslationId] = useState(
    findTranslation(route.params?.translationId)?.id ?? defaultTranslationId,
  );
  const [typed, setTyped] = useState('');
  const [scope, setScope] = useState('all');

  const tooLong = isQueryTooLong(typed.trim());
  const query = tooLong ? '' : typed.trim();
  const books = useMemo(
    () => (typeof scope === 'number' ? [scope, scope] : TESTAMENTS[scope]),
    [scope],
  );
  const reference = useReference(query, translationId, uiLanguage);
  const {loading, search} = useSearch(translationId, query, books);

  const open = useCallback(
    (id, range) => navigation.push('Passage', placeOfRange(id, range)),
    [navigation],
  );
  const filters = useMemo(
    () => (
      <SearchFilters
        onScope={setScope}
        onTranslation={setTranslationId}
        scope={scope}
        translationId={translationId}
      />
    ),
    [scope, translationId],
  );

  return (
    <>
      <PageHeader onBack={navigation.goBack}>
        <SearchBox
          onChange={setTyped}
          onSubmit={() =>
            reference?.ranges && open(translationId, reference.ranges[0])
          }
          value={typed}
        />
      </PageHeader>
      <Page scrolls={false} testID="searchPage">
        <View aria-busy={loading} style={styles.fill}>
          <SearchOutcome
            filters={filters}
            onOpen={open}
            onTranslation={setTranslationId}
            reference={reference}
            search={search}
            tooLong={tooLong}
            translationId={translationId}
          />
        </View>
      </Page>
    </>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
