import {useState} from 'react';
import {Text} from 'react-native-paper';
import {useDispatch} from 'react-redux';

import {postReport} from '../../data/api/ask';
import {toastShown} from '../../data/store/appStatus';
import {MAX_REPORT_REASON_LENGTH} from '../../logic/api/ask';
import {formatNumber} from '../../logic/localization/formats';
import ActionButton from '../buttons/ActionButton';
import TileButton from '../buttons/TileButton';
import useStrings, {errorKey} from '../hooks/useStrings';
import LabelledField from '../inputs/LabelledField';
import SheetPopup from '../popups/SheetPopup';
import NoticeBanner from '../states/NoticeBanner';

const pageId = 'report';

/** Reports an `answer` or a `prayer` to the operator. */
export default function ReportButton(props) {
  const {id, kind} = props;
  const dispatch = useDispatch();
  const {t, locale} = useStrings();
  const [open, setOpen] = useState(false);
  const [reason, setReason] = useState('');
  const [sending, setSending] = useState({});
  const tooLong = reason.trim().length > MAX_REPORT_REASON_LENGTH;
  const limit = formatNumber(MAX_REPORT_REASON_LENGTH, locale);

  async function send() {
    setSending({busy: true});
    try {
      await postReport({kind, id, reason});
      setSending({});
      setReason('');
      setOpen(false);
      dispatch(toastShown(`${pageId}.sent`));
    } catch (error) {
      setSending({error});
    }
  }

  return (
    <>
      <TileButton
        icon="flag-outline"
        label={t(`${pageId}.title`)}
        onPress={() => setOpen(true)}
      />
      <SheetPopup
        onClose={() => setOpen(false)}
        title={t(`${pageId}.title`)}
        visible={open}>
        <Text variant="bodyLarge">{t(`${pageId}.explanation`)}</Text>
        <LabelledField
          error={tooLong && t('common.tooLong', {limit})}
          label={t(`${pageId}.reason`)}
          multiline
          onChangeText={setReason}
          value={reason}
        />
        {sending.error && <NoticeBanner message={t(errorKey(sending.error))} />}
        <ActionButton
          busy={sending.busy}
          disabled={tooLong}
          label={t(`${pageId}.send`)}
          onPress={send}
        />
      </SheetPopup>
    </>
  );
}
