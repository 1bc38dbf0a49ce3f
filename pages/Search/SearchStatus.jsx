import {use} from 'react';

import UnavailableNotice from '../../components/bibles/UnavailableNotice';
import useStrings from '../../components/hooks/useStrings';
import EmptyState from '../../components/states/EmptyState';
import LoadingState from '../../components/states/LoadingState';
import NoticeBanner from '../../components/states/NoticeBanner';
import Caption from '../../components/text/Caption';
import {findTranslation} from '../../logic/bible/translations';
import {formatNumber} from '../../logic/localization/formats';
import {findReferences} from '../../logic/references/find';
import {MAX_QUERY_LENGTH} from '../../logic/search/query';
import {FiltersContext, OutcomeContext} from './SearchState';

const pageId = 'searchPage';

function emptyKey(query, locales) {
  if (query === '') {
    return 'hint';
  }
  const [cited] = findReferences(query, {locales});
  return cited?.ranges.length === 0 ? 'noPassage' : 'nothing';
}

/** The total, or why there is none. */
export default function SearchStatus() {
  const {onTranslation, translationId} = use(FiltersContext);
  const {reference, search, tooLong} = use(OutcomeContext);
  const {t, locale} = useStrings();

  if (tooLong) {
    return (
      <NoticeBanner
        message={t(`${pageId}.tooLong`, {limit: MAX_QUERY_LENGTH})}
      />
    );
  }
  if (search.error) {
    return (
      <UnavailableNotice
        error={search.error}
        onChoose={onTranslation}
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
  if (search.isAwaitingServer) {
    return <LoadingState />;
  }
  const locales = [findTranslation(translationId).locale, locale];
  const key = emptyKey(search.query, locales);
  return <EmptyState icon="text-search" message={t(`${pageId}.${key}`)} />;
}
