import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {Circle} from 'react-native-progress';
import {useDispatch} from 'react-redux';

import {downloadAsked, downloadCancelled} from '../../data/store/downloads';
import IconAction from '../buttons/IconAction';
import useStrings from '../hooks/useStrings';

/** Download, update or cancel; nothing when the Bible is here and current. */
export default function DownloadControl(props) {
  const {download, translation} = props;
  const {id, name} = translation;
  const dispatch = useDispatch();
  const {colors} = useTheme();
  const {t} = useStrings();

  if (download.progress !== undefined) {
    return (
      <View>
        <View aria-hidden style={styles.ring}>
          <Circle
            animated={false}
            borderWidth={0}
            color={colors.accent}
            progress={download.progress}
            size={34}
            unfilledColor={colors.divider}
          />
        </View>
        <IconAction
          icon="close"
          label={t('downloadsPage.cancel', {name})}
          onPress={() => dispatch(downloadCancelled(id))}
          size={18}
        />
      </View>
    );
  }
  if (download.installed && !download.outdated) {
    return null;
  }
  const verb = download.outdated ? 'update' : 'download';
  return (
    <IconAction
      icon={download.outdated ? 'update' : 'download-outline'}
      label={t(`downloadsPage.${verb}`, {name})}
      onPress={() => dispatch(downloadAsked(id))}
    />
  );
}

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    inset: 0,
    justifyContent: 'center',
    position: 'absolute',
  },
});
