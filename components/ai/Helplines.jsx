import {Linking, View} from 'react-native';
import {Text} from 'react-native-paper';

import ActionButton from '../buttons/ActionButton';
import useAttempt from '../hooks/useAttempt';
import useStrings from '../hooks/useStrings';

const DIRECTORY = 'https://findahelpline.com';

/** The numbers for these kinds of danger, and a directory for other countries. */
export default function Helplines(props) {
  const {kinds = ['selfHarm', 'abuse']} = props;
  const attempt = useAttempt();
  const {t} = useStrings();

  return (
    <>
      {kinds.map((kind) => (
        <View key={kind}>
          {kinds.length > 1 && (
            <Text variant="titleMedium">{t(`care.${kind}.title`)}</Text>
          )}
          <Text selectable variant="bodyLarge">
            {t(`care.${kind}.lines`)}
          </Text>
        </View>
      ))}
      <ActionButton
        icon="open-in-new"
        label={t('care.findHelpline')}
        look="outlined"
        onPress={() => attempt(() => Linking.openURL(DIRECTORY))}
      />
    </>
  );
}
