import {use} from 'react';

import useStrings from '../../components/hooks/useStrings';
import SurfaceCard from '../../components/layout/SurfaceCard';
import ListRow from '../../components/rows/ListRow';
import NoticeBanner from '../../components/states/NoticeBanner';
import {bookName} from '../../logic/bible/bookNames';
import {chapterRange} from '../../logic/bible/verseIds';
import {formatReference} from '../../logic/references/format';
import {FiltersContext, OutcomeContext} from './SearchState';

/** What the query means when read as a reference. */
export default function ReferenceOffer() {
  const {translationId} = use(FiltersContext);
  const {onOpen, reference} = use(OutcomeContext);
  const {t, locale} = useStrings();

  if (!reference) {
    return null;
  }
  if (reference.kind === 'outsideCanon') {
    return (
      <NoticeBanner
        message={t('searchPage.outsideCanon', {name: reference.name})}
      />
    );
  }
  const offers =
    reference.kind === 'book'
      ? [[bookName(reference.book, locale), chapterRange(reference.book, 1)]]
      : reference.ranges.map((range) => [
          formatReference([range], locale),
          range,
        ]);

  return (
    <SurfaceCard flush testID="searchPage.references">
      {offers.map(([name, range], index) => (
        <ListRow
          icon="book-open-variant"
          key={index}
          onPress={() => onOpen(translationId, range)}
          title={t('searchPage.open', {name})}
        />
      ))}
    </SurfaceCard>
  );
}
