import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import DownloadControl from '../../components/bibles/DownloadControl';
import useDownload from '../../components/bibles/useDownload';
import useStrings from '../../components/hooks/useStrings';
import Caption from '../../components/text/Caption';
import {selectStorageProblem} from '../../data/store/appStatus';
import {findTranslation} from '../../logic/bible/translations';
import {SPACING} from '../../styles/metrics';

/** Shows, until the Bible being read is on the device, why it is not. */
export default function OfflineStatus(props) {
  const {translationId} = props;
  const download = useDownload(translationId);
  const storageProblem = useSelector(selectStorageProblem);
  const {t} = useStrings();

  if (download.installed) {
    return null;
  }
  if (storageProblem) {
    return (
      <Caption style={styles.text}>{t('errors.storage_unavailable')}</Caption>
    );
  }
  const started = download.error || download.progress !== undefined;
  return (
    <View style={styles.row}>
      <Caption style={styles.text}>
        {started ? download.summary : t('readerPage.downloadHint')}
      </Caption>
      <DownloadControl
        download={download}
        translation={findTranslation(translationId)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: SPACING,
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'center',
  },
  text: {flexShrink: 1, textAlign: 'center'},
});
