import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text, TouchableRipple} from 'react-native-paper';
import {useDispatch, useSelector} from 'react-redux';

import IconAction from '../../components/buttons/IconAction';
import useIsCramped from '../../components/hooks/useIsCramped';
import useStrings from '../../components/hooks/useStrings';
import Caption from '../../components/text/Caption';
import Glyph from '../../components/text/Glyph';
import {coverageNeeded, selectHasAudio} from '../../data/store/audio/coverage';
import {
  played,
  selectIsPlaying,
  selectLoaded,
  selectTrack,
  trackChosen,
} from '../../data/store/audio/playback';
import {selectIsPaid} from '../../data/store/session';
import {chapterTitle} from '../../logic/audio/playback';
import {chapterKey} from '../../logic/bible/places';
import {RADIUS, SPACING, TOUCH_TARGET} from '../../styles/metrics';
import PlayButton from './PlayButton';
import usePaidPress from './usePaidPress';

/** The track that has played since this chapter was opened, paused or not. */
function useHeardTrack(place) {
  const track = useSelector(selectTrack);
  const playing = useSelector(selectIsPlaying);
  const [heardAt, setHeardAt] = useState(null);
  const key = chapterKey(place);
  if (playing ? heardAt !== key : heardAt && heardAt !== key) {
    setHeardAt(playing ? key : null);
  }
  return track && [heardAt, chapterKey(track)].includes(key) ? track : null;
}

export default function AudioBar(props) {
  const {place} = props;
  const {translationId} = place;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const ifPaid = usePaidPress();
  const {t} = useStrings();
  const hasAudio = useSelector((state) => selectHasAudio(state, place));
  const isPaid = useSelector(selectIsPaid);
  const loaded = useSelector(selectLoaded);
  const track = useHeardTrack(place);
  const hasRoomForWords = !useIsCramped();

  useEffect(() => {
    dispatch(coverageNeeded(translationId));
  }, [dispatch, translationId]);

  const isElsewhere = track && chapterKey(track) !== chapterKey(place);
  if (!hasAudio && !isElsewhere && !(track && loaded)) {
    return (
      hasAudio === false && (
        <Caption style={styles.absent}>{t('errors.audio_unavailable')}</Caption>
      )
    );
  }

  const openPlayer = ifPaid(() => {
    dispatch(trackChosen(track ?? place));
    navigation.navigate('Player');
  });
  const title = track ? chapterTitle(track) : t('audioPage.listen');
  const voice = track && loaded?.synthetic && t('audioPage.synthetic');

  return (
    <View style={styles.row} testID="audioBar">
      <PlayButton place={track ?? place} size={36} />
      <TouchableRipple
        aria-label={[title, voice, t('audioPage.open')]
          .filter(Boolean)
          .join(', ')}
        borderless
        onPress={openPlayer}
        role="button"
        style={styles.opener}>
        <View style={styles.row}>
          {hasRoomForWords && (
            <View style={styles.texts}>
              <Text variant="titleSmall">{title}</Text>
              {voice && <Caption variant="bodySmall">{voice}</Caption>}
            </View>
          )}
          <Glyph
            name={isPaid ? 'chevron-up' : 'lock-outline'}
            size={hasRoomForWords ? 18 : 28}
          />
        </View>
      </TouchableRipple>
      {isElsewhere && hasAudio && (
        <IconAction
          icon="headphones"
          label={t('audioPage.listenTo', {name: chapterTitle(place)})}
          onPress={ifPaid(() => dispatch(played(place)))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  absent: {textAlign: 'center'},
  opener: {
    borderRadius: RADIUS,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: SPACING / 2,
  },
  row: {alignItems: 'center', flexDirection: 'row', justifyContent: 'center'},
  texts: {flexShrink: 1, marginRight: SPACING / 2},
});
