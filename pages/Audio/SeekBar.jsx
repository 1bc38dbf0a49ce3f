import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useDispatch, useSelector} from 'react-redux';

import useStrings from '../../components/hooks/useStrings';
import Caption from '../../components/text/Caption';
import {
  selectLoaded,
  selectPosition,
  skipAsked,
  sought,
} from '../../data/store/audio/playback';
import {formatClock} from '../../logic/audio/playback';
import {TOUCH_TARGET} from '../../styles/metrics';

const THUMB = 16;
const ACTIONS = [{name: 'increment'}, {name: 'decrement'}];
const DIRECTIONS = {increment: 1, decrement: -1, ArrowRight: 1, ArrowLeft: -1};

export default function SeekBar() {
  const dispatch = useDispatch();
  const {colors} = useTheme();
  const {t} = useStrings();
  const position = useSelector(selectPosition);
  const duration = useSelector(selectLoaded)?.duration;
  const [width, setWidth] = useState(1);
  const [dragged, setDragged] = useState(null);

  const shown = dragged ?? position;
  const filled = `${duration ? Math.min(shown / duration, 1) * 100 : 0}%`;
  const secondsAt = ({nativeEvent: {locationX}}) =>
    Math.min(Math.max(locationX / width, 0), 1) * duration;
  const drag = (event) => setDragged(secondsAt(event));
  const drop = (event) => {
    dispatch(sought(secondsAt(event)));
    setDragged(null);
  };
  const nudge = (name) =>
    DIRECTIONS[name] && dispatch(skipAsked(DIRECTIONS[name]));
  const accent = {backgroundColor: colors.accent};

  return (
    <View>
      <View
        accessibilityActions={ACTIONS}
        accessible
        aria-label={t('audioPage.position')}
        aria-valuemax={Math.ceil(duration ?? shown)}
        aria-valuemin={0}
        aria-valuenow={Math.floor(shown)}
        aria-valuetext={formatClock(shown)}
        onAccessibilityAction={({nativeEvent}) => nudge(nativeEvent.actionName)}
        onKeyDown={({key}) => nudge(key)}
        onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
        onResponderGrant={drag}
        onResponderMove={drag}
        onResponderRelease={drop}
        onResponderTerminate={() => setDragged(null)}
        onResponderTerminationRequest={() => false}
        onStartShouldSetResponder={() => Boolean(duration)}
        role="slider"
        style={styles.touchArea}
        tabIndex={0}>
        <View style={[styles.rail, {backgroundColor: colors.divider}]}>
          <View style={[styles.rail, accent, {width: filled}]} />
          <View style={[styles.thumb, accent, {left: filled}]} />
        </View>
      </View>
      <View aria-hidden style={styles.times}>
        <Caption style={styles.time}>{formatClock(shown)}</Caption>
        <Caption style={styles.time}>
          {duration ? formatClock(duration) : '–:––'}
        </Caption>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: {borderRadius: 2, height: 4, pointerEvents: 'none'},
  thumb: {
    borderRadius: THUMB,
    height: THUMB,
    marginLeft: -THUMB / 2,
    position: 'absolute',
    top: 2 - THUMB / 2,
    width: THUMB,
  },
  time: {fontVariant: ['tabular-nums']},
  times: {flexDirection: 'row', justifyContent: 'space-between'},
  touchArea: {justifyContent: 'center', minHeight: TOUCH_TARGET},
});
