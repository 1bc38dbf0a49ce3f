import {useSelector} from 'react-redux';

import {selectDownloads} from '../../data/store/downloads';
import {formatMegabytes} from '../../logic/localization/formats';
import useStrings, {errorKey} from '../hooks/useStrings';

function statusKey({error, installed, outdated, progress}) {
  if (error) {
    return errorKey(error);
  }
  if (progress !== undefined) {
    return 'downloadsPage.downloading';
  }
  if (installed) {
    return outdated ? 'downloadsPage.outdated' : 'downloadsPage.installed';
  }
  return null;
}

/** Where one translation's download stands, with a line that says so. */
export default function useDownload(id) {
  const {t, locale} = useStrings();
  const part = (name) => (state) => selectDownloads(state)[name][id];
  const offer = useSelector(part('offered'));
  const installed = useSelector(part('installed'));
  const transfer = useSelector(part('transfers'));

  const outdated = Boolean(
    installed && offer && offer.sha256 !== installed.sha256,
  );
  const download = {installed, outdated, ...transfer};
  const size = (installed ?? offer)?.sizeBytes;
  const key = statusKey(download);
  const percent = Math.round(download.progress * 100);
  const summary = [
    size && formatMegabytes(size, locale),
    key && t(key, {percent}),
  ]
    .filter(Boolean)
    .join(' · ');
  return {...download, summary};
}
