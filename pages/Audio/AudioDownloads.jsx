import {useNavigation} from '@react-navigation/native';
import {useDispatch, useSelector} from 'react-redux';

import useStrings from '../../components/hooks/useStrings';
import SurfaceCard from '../../components/layout/SurfaceCard';
import Caption from '../../components/text/Caption';
import SectionTitle from '../../components/text/SectionTitle';
import {bookKey, selectAudioBooks} from '../../data/store/audio/downloads';
import {selectTrack, trackChosen} from '../../data/store/audio/playback';
import {chapterKey} from '../../logic/bible/places';
import BookDownloadRow from './BookDownloadRow';
import usePaidPress from './usePaidPress';

/** The audio section of the downloads manager. */
export default function AudioDownloads() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const ifPaid = usePaidPress();
  const {t} = useStrings();
  const books = useSelector(selectAudioBooks);
  const track = useSelector(selectTrack);

  const open = (files) =>
    ifPaid(() => {
      const begun = files.find(
        (file) => track && chapterKey(file) === chapterKey(track),
      );
      dispatch(trackChosen(begun ?? files[0]));
      navigation.navigate('Player');
    })();

  return (
    <>
      <SectionTitle>{t('audioPage.title')}</SectionTitle>
      <SurfaceCard flush={books.length > 0} testID="audioDownloads">
        {books.length === 0 && <Caption>{t('audioPage.noDownloads')}</Caption>}
        {books.map((book) => (
          <BookDownloadRow {...book} key={bookKey(book)} onOpen={open} />
        ))}
      </SurfaceCard>
    </>
  );
}
