import {useState} from 'react';
import {TextInput} from 'react-native-paper';

import useStrings from '../hooks/useStrings';
import FormikField from './FormikField';

export default function PasswordField(props) {
  const {isNew, ...fieldProps} = props;
  const {t} = useStrings();
  const [shown, setShown] = useState(false);

  return (
    <FormikField
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCorrect={false}
      hint={isNew ? t('signInPage.passwordHint') : undefined}
      right={
        <TextInput.Icon
          accessibilityLabel={t(`signInPage.${shown ? 'hide' : 'show'}`)}
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          onPress={() => setShown(!shown)}
        />
      }
      secureTextEntry={!shown}
      {...fieldProps}
    />
  );
}
