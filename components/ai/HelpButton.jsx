import {useState} from 'react';
import {Text} from 'react-native-paper';

import ActionButton from '../buttons/ActionButton';
import useStrings from '../hooks/useStrings';
import SheetPopup from '../popups/SheetPopup';
import Helplines from './Helplines';

/** The way to help that is always there, since no check sees every danger. */
export default function HelpButton() {
  const {t} = useStrings();
  const [open, setOpen] = useState(false);

  return (
    <>
      <ActionButton
        icon="hand-heart-outline"
        label={t('care.getHelp')}
        look="text"
        onPress={() => setOpen(true)}
      />
      <SheetPopup
        onClose={() => setOpen(false)}
        testID="help"
        title={t('care.helpTitle')}
        visible={open}>
        <Text variant="bodyLarge">{t('care.helpWord')}</Text>
        <Helplines />
      </SheetPopup>
    </>
  );
}
