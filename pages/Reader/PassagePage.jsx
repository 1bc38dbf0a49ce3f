import {useMemo, useState} from 'react';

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
  const [ownMove, setOwnMove] = useState(null);
  const place = useMemo(() => {
    const {translationId, book, chapter, verse, endVerse} = route.params;
    return {
      translationId,
      book,
      chapter,
      verse: verseNumber(verse),
      endVerse: verseNumber(endVerse),
    };
  }, [route.params]);

  if (!isValidPlace(place)) {
    return (
      <>
        <PageHeader onBack={navigation.goBack} title={t('tabs.bible')} />
        <Page>
          <EmptyState icon="link-off" message={t('readerPage.badLink')} />
        </Page>
      </>
    );
  }

  const move = (next) => {
    setOwnMove(placePath(next));
    navigation.replaceParams(next);
  };

  return (
    <ReaderView
      host="passage"
      onBack={navigation.goBack}
      onMove={move}
      place={place}
      pointsToVerse={ownMove !== placePath(place)}
    />
  );
}
