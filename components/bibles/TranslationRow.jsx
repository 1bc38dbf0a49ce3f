import ChoiceRow from '../rows/ChoiceRow';
import DownloadControl from './DownloadControl';
import useDownload from './useDownload';

export default function TranslationRow(props) {
  const {chosen, onChoose, translation} = props;
  const download = useDownload(translation.id);
  return (
    <ChoiceRow
      action={<DownloadControl download={download} translation={translation} />}
      chosen={chosen}
      detail={download.summary}
      lang={translation.locale}
      onPress={() => onChoose(translation.id)}
      title={translation.name}
    />
  );
}
