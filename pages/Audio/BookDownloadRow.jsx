import {useSelector} from 'react-redux';

import useStrings from '../../components/hooks/useStrings';
import {selectHasAudio} from '../../data/store/audio/coverage';
import {chaptersOf} from '../../logic/audio/coverage';
import {bookName} from '../../logic/bible/bookNames';
import {findTranslation} from '../../logic/bible/translations';
import DownloadRow from './DownloadRow';

const sameChapters = (a, b) => JSON.stringify(a) === JSON.stringify(b);

/** The chapters of a book that have audio. */
export default function BookDownloadRow(props) {
  const {book, onOpen, translationId} = props;
  const {t} = useStrings();
  const {locale, shortName} = findTranslation(translationId);
  const places = useSelector(
    (state) =>
      chaptersOf(book)
        .map((place) => ({translationId, ...place}))
        .filter((place) => selectHasAudio(state, place) !== false),
    sameChapters,
  );

  return (
    places.length > 0 && (
      <DownloadRow
        hint={t('audioPage.wholeBook')}
        name={`${bookName(book, locale)} (${shortName})`}
        onOpen={onOpen}
        places={places}
      />
    )
  );
}
