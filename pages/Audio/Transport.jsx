import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import IconAction from '../../components/buttons/IconAction';
import useStrings from '../../components/hooks/useStrings';
import {
  selectLoaded,
  skipAsked,
  stepAsked,
} from '../../data/store/audio/playback';
import {chapterBeside} from '../../logic/audio/playback';
import PlayButton from './PlayButton';

export default function Transport(props) {
  const {track} = props;
  const dispatch = useDispatch();
  const {t} = useStrings();
  const loaded = useSelector(selectLoaded);

  const step = (direction, icon, key) => (
    <IconAction
      disabled={!chapterBeside(track, direction)}
      icon={icon}
      label={t(key)}
      onPress={() => dispatch(stepAsked(direction))}
      size={32}
    />
  );
  const skip = (direction, icon, key) => (
    <IconAction
      disabled={!loaded}
      icon={icon}
      label={t(key)}
      onPress={() => dispatch(skipAsked(direction))}
      size={32}
    />
  );

  return (
    <View style={styles.row}>
      {step(-1, 'skip-previous', 'readerPage.previous')}
      {skip(-1, 'rewind-15', 'audioPage.skipBack')}
      <PlayButton place={track} size={80} />
      {skip(1, 'fast-forward-15', 'audioPage.skipForward')}
      {step(1, 'skip-next', 'readerPage.next')}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-evenly',
  },
});
