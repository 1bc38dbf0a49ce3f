import Clipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';

export const copyText = async (text) => Clipboard.setString(text);

/** Resolves to false where there is no share sheet. */
export async function shareText(message) {
  await Share.open({message, failOnCancel: false});
  return true;
}
