import {Text} from 'react-native-paper';

import ActionButton from '../buttons/ActionButton';
import useStrings from '../hooks/useStrings';
import SheetPopup from './SheetPopup';

/** Asks before something that can't be undone. */
export default function ConfirmPopup(props) {
  const {confirmLabel, message, onClose, onConfirm, ...sheetProps} = props;
  const {t} = useStrings();
  return (
    <SheetPopup onClose={onClose} {...sheetProps}>
      <Text variant="bodyLarge">{message}</Text>
      <ActionButton label={confirmLabel} look="danger" onPress={onConfirm} />
      <ActionButton label={t('common.cancel')} look="text" onPress={onClose} />
    </SheetPopup>
  );
}
