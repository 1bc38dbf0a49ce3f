import {Text} from 'react-native-paper';

import ActionButton from '../buttons/ActionButton';
import useStrings from '../hooks/useStrings';
import SheetPopup from '../popups/SheetPopup';

const pageId = 'consent';

export default function ConsentPopup(props) {
  const {onDecide, status, visible} = props;
  const {t} = useStrings();
  const provider = status.providerName ?? t(`${pageId}.unnamedProvider`);

  return (
    <SheetPopup
      onClose={() => onDecide(false)}
      testID={pageId}
      title={t(`${pageId}.title`)}
      visible={visible}>
      {[status.source, 'kept', 'withdraw'].map((key) => (
        <Text key={key} variant="bodyLarge">
          {t(`${pageId}.${key}`, {provider})}
        </Text>
      ))}
      <ActionButton
        label={t(`${pageId}.allow`)}
        onPress={() => onDecide(true)}
      />
      <ActionButton
        label={t(`${pageId}.notNow`)}
        look="outlined"
        onPress={() => onDecide(false)}
      />
    </SheetPopup>
  );
}
