import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import useStrings from '../../components/hooks/useStrings';
import ChoiceChips from '../../components/inputs/ChoiceChips';
import Page from '../../components/layout/Page';
import SurfaceCard from '../../components/layout/SurfaceCard';
import EmptyState from '../../components/states/EmptyState';
import ErrorNotice from '../../components/states/ErrorNotice';
import SectionTitle from '../../components/text/SectionTitle';
import {coverageNeeded, selectHasAudio} from '../../data/store/audio/coverage';
import {
  played,
  selectPlayback,
  selectTrack,
  speedChosen,
} from '../../data/store/audio/playback';
import {selectIsPaid} from '../../data/store/session';
import {SPEEDS, chapterTitle} from '../../logic/audio/playback';
import {chapterCount} from '../../logic/bible/books';
import BookDownloadRow from './BookDownloadRow';
import DownloadRow from './DownloadRow';
import SeekBar from './SeekBar';
import TrackHeading from './TrackHeading';
import Transport from './Transport';

const pageId = 'audioPage';
const NOT_PAID = {code: 'paid_tier_required', status: 402};

function Player(props) {
  const {track} = props;
  const {translationId, book} = track;
  const dispatch = useDispatch();
  const {t, locale} = useStrings();
  const speed = useSelector((state) => selectPlayback(state).speed);
  const code = useSelector((state) => selectPlayback(state).error);
  const hasAudio = useSelector((state) => selectHasAudio(state, track));
  const isPaid = useSelector(selectIsPaid);

  useEffect(() => {
    dispatch(coverageNeeded(translationId));
  }, [dispatch, translationId]);

  const error = isPaid ? code && {code} : NOT_PAID;
  const speeds = SPEEDS.map((value) => ({
    value,
    label: `${value.toLocaleString(locale)}×`,
  }));

  return (
    <>
      <SurfaceCard>
        <TrackHeading track={track} />
        <SeekBar />
        <Transport track={track} />
      </SurfaceCard>
      {error && (
        <ErrorNotice
          error={error}
          onRetry={hasAudio !== false && (() => dispatch(played(track)))}
        />
      )}
      <SectionTitle>{t(`${pageId}.speed`)}</SectionTitle>
      <ChoiceChips
        label={t(`${pageId}.speed`)}
        onChange={(value) => dispatch(speedChosen(value))}
        options={speeds}
        value={speed}
      />
      <SectionTitle>{t(`${pageId}.offline`)}</SectionTitle>
      <SurfaceCard flush>
        {hasAudio !== false && (
          <DownloadRow
            hint={t(`${pageId}.thisChapter`)}
            name={chapterTitle(track)}
            places={[track]}
          />
        )}
        {chapterCount(book) > 1 && (
          <BookDownloadRow book={book} translationId={translationId} />
        )}
      </SurfaceCard>
    </>
  );
}

export default function PlayerPage() {
  const {t} = useStrings();
  const track = useSelector(selectTrack);
  return (
    <Page testID={pageId}>
      {track ? (
        <Player track={track} />
      ) : (
        <EmptyState icon="headphones" message={t(`${pageId}.empty`)} />
      )}
    </Page>
  );
}
