import useStrings from '../hooks/useStrings';
import FormikField from './FormikField';

export default function EmailField() {
  const {t} = useStrings();
  return (
    <FormikField
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      inputMode="email"
      label={t('signInPage.email')}
      name="email"
    />
  );
}
