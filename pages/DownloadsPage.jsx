import {useDispatch, useSelector} from 'react-redux';

import DownloadControl from '../components/bibles/DownloadControl';
import TranslationList from '../components/bibles/TranslationList';
import useDownload from '../components/bibles/useDownload';
import IconAction from '../components/buttons/IconAction';
import useStrings from '../components/hooks/useStrings';
import Page from '../components/layout/Page';
import ListRow from '../components/rows/ListRow';
import NoticeBanner from '../components/states/NoticeBanner';
import Caption from '../components/text/Caption';
import {selectStorageProblem} from '../data/store/appStatus';
import {downloadRemoved, selectInstalled} from '../data/store/downloads';
import {formatMegabytes} from '../logic/localization/formats';
import AudioDownloads from './Audio/AudioDownloads';

const pageId = 'downloadsPage';

function DownloadRow(props) {
  const {translation} = props;
  const {id, locale, name} = translation;
  const dispatch = useDispatch();
  const download = useDownload(id);
  const {t} = useStrings();

  return (
    <ListRow
      action={
        <>
          <DownloadControl download={download} translation={translation} />
          {download.installed && download.progress === undefined && (
            <IconAction
              icon="delete-outline"
              label={t(`${pageId}.remove`, {name})}
              onPress={() => dispatch(downloadRemoved(id))}
            />
          )}
        </>
      }
      detail={download.summary}
      icon={download.installed ? 'check-circle' : 'cloud-outline'}
      lang={locale}
      title={name}
    />
  );
}

export default function DownloadsPage() {
  const {t, locale} = useStrings();
  const storageProblem = useSelector(selectStorageProblem);
  const usedBytes = Object.values(useSelector(selectInstalled)).reduce(
    (sum, {sizeBytes}) => sum + sizeBytes,
    0,
  );

  return (
    <Page testID={pageId}>
      {storageProblem ? (
        <NoticeBanner message={t('errors.storage_unavailable')} />
      ) : (
        <Caption>
          {t(`${pageId}.intro`, {size: formatMegabytes(usedBytes, locale)})}
        </Caption>
      )}
      <AudioDownloads />
      <TranslationList
        renderRow={(translation) => (
          <DownloadRow key={translation.id} translation={translation} />
        )}
      />
    </Page>
  );
}
