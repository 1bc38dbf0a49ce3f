import moment from 'moment';
import {useState} from 'react';

import ActionButton from '../../components/buttons/ActionButton';
import useAttempt from '../../components/hooks/useAttempt';
import useStrings from '../../components/hooks/useStrings';
import {getAccountExport} from '../../data/api/accounts';
import {offerExportFile} from '../../data/device/exportFile';

async function exportAccount() {
  const everything = await getAccountExport();
  await offerExportFile(
    `bible-reading-prayer-${moment().format('YYYY-MM-DD')}.json`,
    JSON.stringify(everything, null, 2),
  );
}

export default function ExportButton() {
  const attempt = useAttempt();
  const {t} = useStrings();
  const [busy, setBusy] = useState(false);

  async function save() {
    setBusy(true);
    await attempt(exportAccount);
    setBusy(false);
  }

  return (
    <ActionButton
      busy={busy}
      icon="tray-arrow-down"
      label={t('accountPage.export')}
      look="outlined"
      onPress={save}
    />
  );
}
