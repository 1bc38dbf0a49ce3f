import {useMemo, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

const TURN_DISTANCE = 60;
// The screen's edges belong to the system's Back gesture.
const EDGE = 24;

export default function SwipeArea(props) {
  const {children, onNext, onPrevious} = props;
  const turns = useRef();
  turns.current = {onNext, onPrevious};

  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .withTestId('readerPage.swipe')
        .hitSlop({horizontal: -EDGE})
        .activeOffsetX([-20, 20])
        .failOffsetY([-15, 15])
        .onEnd(({translationX}, completed) => {
          if (completed && Math.abs(translationX) >= TURN_DISTANCE) {
            turns.current[translationX < 0 ? 'onNext' : 'onPrevious']?.();
          }
        }),
    [],
  );

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} role="main" style={styles.fill}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1, overflow: 'hidden'},
});
