import {useState} from 'react';
import {useDispatch} from 'react-redux';

import IconAction from '../../components/buttons/IconAction';
import useStrings from '../../components/hooks/useStrings';
import ConfirmPopup from '../../components/popups/ConfirmPopup';
import ListRow from '../../components/rows/ListRow';
import {
  chaptersDropped,
  chaptersWanted,
} from '../../data/store/audio/downloads';
import useChapterDownloads from './useChapterDownloads';
import usePaidPress from './usePaidPress';

/** Downloads, cancels or removes `places`, which are chapters of one book. */
export default function DownloadRow(props) {
  const {hint, name, onOpen, places} = props;
  const dispatch = useDispatch();
  const ifPaid = usePaidPress();
  const {t} = useStrings();
  const [isConfirming, setConfirming] = useState(false);
  const {files, queued, problem, isWhole, summary} =
    useChapterDownloads(places);

  const isIdle = queued.length === 0;
  const labelOf = (verb) => t(`downloadsPage.${verb}`, {name});
  const want = (chapters) => ifPaid(() => dispatch(chaptersWanted(chapters)));
  const remove = () => {
    setConfirming(false);
    dispatch(chaptersDropped(files));
  };
  const actions = [
    problem && ['refresh', t('common.retry'), want(queued)],
    !isIdle && [
      'close',
      labelOf('cancel'),
      () => dispatch(chaptersDropped(queued)),
    ],
    isIdle &&
      !isWhole && ['download-outline', labelOf('download'), want(places)],
    isIdle &&
      files.length > 0 && [
        'delete-outline',
        labelOf('remove'),
        files.length > 1 ? () => setConfirming(true) : remove,
      ],
  ].filter(Boolean);

  return (
    <>
      <ListRow
        action={actions.map(([icon, label, onPress]) => (
          <IconAction icon={icon} key={icon} label={label} onPress={onPress} />
        ))}
        detail={summary || hint}
        icon={isWhole ? 'check-circle' : 'headphones'}
        onPress={onOpen && files.length > 0 ? () => onOpen(files) : undefined}
        title={name}
      />
      <ConfirmPopup
        confirmLabel={t('common.delete')}
        message={t('audioPage.removeWarning')}
        onClose={() => setConfirming(false)}
        onConfirm={remove}
        title={labelOf('remove')}
        visible={isConfirming}
      />
    </>
  );
}
