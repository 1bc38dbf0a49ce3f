import {useState} from 'react';

import IconAction from '../buttons/IconAction';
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
        <IconAction
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={t(`signInPage.${shown ? 'hide' : 'show'}`)}
          onPress={() => setShown(!shown)}
        />
      }
      secureTextEntry={!shown}
      {...fieldProps}
    />
  );
}
