import {copyText, shareText} from '../../data/device/sharing';
import useAttempt from './useAttempt';

export default function useSharing() {
  const attempt = useAttempt();
  const copy = (text) => attempt(() => copyText(text), 'common.copied');
  const share = (text) =>
    attempt(async () => (await shareText(text)) || copy(text));
  return {copy, share};
}
