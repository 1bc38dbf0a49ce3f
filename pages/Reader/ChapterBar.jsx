import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import IconAction from '../../components/buttons/IconAction';
import useStrings from '../../components/hooks/useStrings';
import {SPACING, column} from '../../styles/metrics';
import AudioBar from '../Audio/AudioBar';
import OfflineStatus from './OfflineStatus';

/** Previous and next, within reach of a thumb. */
function ChapterBar(props) {
  const {atScreenEdge, onNext, onPrevious, place} = props;
  const {colors} = useTheme();
  const {t} = useStrings();
  const {bottom} = useSafeAreaInsets();
  const surface = {
    backgroundColor: colors.tint,
    paddingBottom: atScreenEdge ? bottom : 0,
  };

  return (
    <View style={surface}>
      <OfflineStatus translationId={place.translationId} />
      <View style={styles.row}>
        <IconAction
          disabled={!onPrevious}
          icon="chevron-left"
          label={t('readerPage.previous')}
          onPress={onPrevious}
          size={30}
        />
        <View style={styles.middle}>
          <AudioBar place={place} />
        </View>
        <IconAction
          disabled={!onNext}
          icon="chevron-right"
          label={t('readerPage.next')}
          onPress={onNext}
          size={30}
        />
      </View>
    </View>
  );
}

export default memo(ChapterBar);

const styles = StyleSheet.create({
  middle: {flex: 1},
  row: {
    ...column,
    alignItems: 'center',
    flexDirection: 'row',
    paddingHorizontal: SPACING,
    paddingVertical: 2,
  },
});
