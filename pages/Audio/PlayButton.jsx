import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useDispatch, useSelector} from 'react-redux';

import IconAction from '../../components/buttons/IconAction';
import useStrings from '../../components/hooks/useStrings';
import {
  paused,
  played,
  selectIsPlaying,
  selectLoaded,
} from '../../data/store/audio/playback';
import usePaidPress from './usePaidPress';

/** Plays `place`, or pauses whatever is playing. */
export default function PlayButton(props) {
  const {place, size} = props;
  const dispatch = useDispatch();
  const ifPaid = usePaidPress();
  const {colors} = useTheme();
  const {t} = useStrings();
  const playing = useSelector(selectIsPlaying);
  const isWaiting = !useSelector(selectLoaded) && playing;
  const icon = playing ? 'pause-circle' : 'play-circle';

  return (
    <View>
      <IconAction
        aria-busy={isWaiting}
        color={colors.accent}
        icon={isWaiting ? 'circle' : icon}
        label={t(playing ? 'audioPage.pause' : 'audioPage.play')}
        onPress={
          playing
            ? () => dispatch(paused())
            : ifPaid(() => dispatch(played(place)))
        }
        size={size}
      />
      {isWaiting && (
        <ActivityIndicator
          aria-hidden
          color={colors.onAccent}
          style={styles.spinner}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: {inset: 0, pointerEvents: 'none', position: 'absolute'},
});
