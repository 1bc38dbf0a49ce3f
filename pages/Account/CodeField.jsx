import FormikField from '../../components/inputs/FormikField';

/** A church or reset code. */
export default function CodeField(props) {
  return (
    <FormikField
      autoCapitalize="characters"
      autoComplete="one-time-code"
      autoCorrect={false}
      name="code"
      {...props}
    />
  );
}
