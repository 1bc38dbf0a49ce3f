import {useNavigation} from '@react-navigation/native';
import {createContext, useCallback, useMemo, useState} from 'react';
import {useSelector} from 'react-redux';

import useAfterPaint from '../../components/hooks/useAfterPaint';
import {selectSettings} from '../../data/store/settings';
import {placeOfRange} from '../../logic/bible/places';
import {TESTAMENTS} from '../../logic/bible/testaments';
import {findTranslation} from '../../logic/bible/translations';
import {tablesFor} from '../../logic/references/names';
import {parseReference} from '../../logic/references/parse';
import {isQueryTooLong} from '../../logic/search/query';
import useSearch from './useSearch';

// Each changes at its own moment, so a keystroke redraws only the box.
export const TypingContext = createContext();
export const BusyContext = createContext();
export const OutcomeContext = createContext();
export const FiltersContext = createContext();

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

export default function SearchState(props) {
  const {children, firstTranslationId} = props;
  const navigation = useNavigation();
  const {defaultTranslationId, uiLanguage} = useSelector(selectSettings);
  const [translationId, onTranslation] = useState(
    findTranslation(firstTranslationId)?.id ?? defaultTranslationId,
  );
  const [typed, onChange] = useState('');
  const [scope, onScope] = useState('all');

  const tooLong = isQueryTooLong(typed.trim());
  const query = tooLong ? '' : typed.trim();
  const books = useMemo(
    () => (typeof scope === 'number' ? [scope, scope] : TESTAMENTS[scope]),
    [scope],
  );
  const reference = useReference(query, translationId, uiLanguage);
  const {loading, search} = useSearch(translationId, query, books);

  const onOpen = useCallback(
    (id, range) => navigation.push('Passage', placeOfRange(id, range)),
    [navigation],
  );
  const typing = useMemo(
    () => ({
      onChange,
      onSubmit: () =>
        reference?.ranges && onOpen(translationId, reference.ranges[0]),
      typed,
    }),
    [onOpen, reference, translationId, typed],
  );
  const filters = useMemo(
    () => ({onScope, onTranslation, scope, translationId}),
    [scope, translationId],
  );
  const outcome = useMemo(
    () => ({onOpen, reference, search, tooLong}),
    [onOpen, reference, search, tooLong],
  );

  return (
    <FiltersContext value={filters}>
      <OutcomeContext value={outcome}>
        <BusyContext value={loading}>
          <TypingContext value={typing}>{children}</TypingContext>
        </BusyContext>
      </OutcomeContext>
    </FiltersContext>
  );
}
