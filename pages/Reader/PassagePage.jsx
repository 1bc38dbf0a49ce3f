import {useCallback, useMemo, useState} from 'react';
import useLatestCallback from 'use-latest-callback';

import useAfterPaint from '../../components/hooks/useAfterPaint';
import useStrings from '../../components/hooks/useStrings';
import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import EmptyState from '../../components/states/EmptyState';
import {isValidPlace, placePath} from '../../logic/bible/places';
import ReaderView from './ReaderView';

const verseNumber = (value) =>
  Number.isInteger(value) && value > 0 && value < 1000 ? value : undefined;

/** The reader, opened by a reference or a link above another screen. */
export default function PassagePage(props) {
  const {navigation, route} = props;
  const {t} = useStrings();

  // A turn shows first, and the route follows: changing it redraws the navigators.
  const [ownMove, setOwnMove] = useState(null);
  const move = useLatestCallback((to) => setOwnMove({from: route.params, to}));
  useAfterPaint(
    useCallback(
      () => ownMove && navigation.replaceParams(ownMove.to),
      [navigation, ownMove],
    ),
  );
  const goBack = useLatestCallback(() => navigation.goBack());

  const {translationId, book, chapter, verse, endVerse} =
    ownMove?.from === route.params ? ownMove.to : route.params;
  const place = useMemo(
    () => ({
      translationId,
      book,
      chapter,
      verse: verseNumber(verse),
      endVerse: verseNumber(endVerse),
    }),
    [translationId, book, chapter, verse, endVerse],
  );

  if (!isValidPlace(place)) {
    return (
      <>
        <PageHeader onBack={goBack} title={t('tabs.bible')} />
        <Page>
          <EmptyState icon="link-off" message={t('readerPage.badLink')} />
        </Page>
      </>
    );
  }

  return (
    <ReaderView
      host="passage"
      onBack={goBack}
      onMove={move}
      place={place}
      pointsToVerse={!ownMove || placePath(ownMove.to) !== placePath(place)}
    />
  );
}
