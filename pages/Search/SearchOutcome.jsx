import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import UnavailableNotice from '../../components/bibles/UnavailableNotice';
import useStrings from '../../components/hooks/useStrings';
import EmptyState from '../../components/states/EmptyState';
import ErrorNotice from '../../components/states/ErrorNotice';
import LoadingState from '../../components/states/LoadingState';
import NoticeBanner from '../../components/states/NoticeBanner';
import Caption from '../../components/text/Caption';
import {formatNumber} from '../../logic/localization/formats';
import {MAX_QUERY_LENGTH} from '../../logic/search/query';
import {SPACING} from '../../styles/metrics';
import ReferenceOffer from './ReferenceOffer';
import ResultList from './ResultList';

const pageId = 'searchPage';

function Status(props) {
  const {onTranslation, reference, search, tooLong, translationId} = props;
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
  const key = search.query === '' ? 'hint' : 'nothing';
  return <EmptyState icon="text-search" message={t(`${pageId}.${key}`)} />;
}

/** All that lies under the search box. A keystroke alone doesn't redraw it. */
function SearchOutcome(props) {
  const {filters, onOpen, reference, search, translationId} = props;

  return (
    <ResultList
      foot={
        search.moreError && (
          <ErrorNotice error={search.moreError} onRetry={search.loadMore} />
        )
      }
      head={
        <View style={styles.head}>
          {filters}
          {reference && (
            <ReferenceOffer
              onOpen={(range) => onOpen(translationId, range)}
              reference={reference}
            />
          )}
          <Status {...props} />
        </View>
      }
      onMore={search.loadMore}
      onOpen={onOpen}
      query={search.query}
      results={search.results}
      // Results of the last translation may still be in view.
      translationId={search.translationId ?? translationId}
    />
  );
}

export default memo(SearchOutcome);

const styles = StyleSheet.create({
  head: {gap: SPACING},
});
