import {useCallback, useMemo, useState} from 'react';
import {useStore} from 'react-redux';
import useLatestCallback from 'use-latest-callback';

import useAfterPaint from '../../components/hooks/useAfterPaint';
import useStrings from '../../components/hooks/useStrings';
import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import EmptyState from '../../components/states/EmptyState';
import {selectLastPlace} from '../../data/store/reading';
import {chapterKey, linkedPlace, placePath} from '../../logic/bible/places';
import ReaderView from './ReaderView';

/** A reloaded link to a whole chapter goes on where the reader had got to. */
function resumingMove({params, path}, lastPlace) {
  const resumes =
    path &&
    !params.verse &&
    lastPlace &&
    chapterKey(lastPlace) === chapterKey(params);
  return resumes ? {from: params, to: lastPlace, keepsRoute: true} : null;
}

/** The reader, opened by a reference or a link above another screen. */
export default function PassagePage(props) {
  const {navigation, route} = props;
  const {t} = useStrings();
  const store = useStore();

  // A turn shows first, and the route follows: changing it redraws the navigators.
  const [ownMove, setOwnMove] = useState(() =>
    resumingMove(route, selectLastPlace(store.getState())),
  );
  const move = useLatestCallback((to) => setOwnMove({from: route.params, to}));
  useAfterPaint(
    useCallback(
      () =>
        ownMove && !ownMove.keepsRoute && navigation.replaceParams(ownMove.to),
      [navigation, ownMove],
    ),
  );
  const goBack = useLatestCallback(() => navigation.goBack());

  const {translationId, book, chapter, verse, endVerse} =
    ownMove?.from === route.params ? ownMove.to : route.params;
  const place = useMemo(
    () => linkedPlace({translationId, book, chapter, verse, endVerse}),
    [translationId, book, chapter, verse, endVerse],
  );

  if (!place) {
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
