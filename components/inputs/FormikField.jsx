import {useField} from 'formik';

import useStrings from '../hooks/useStrings';
import LabelledField from './LabelledField';

/** A field of the enclosing Formik form. Its error is the key of a string. */
export default function FormikField(props) {
  const {name, ...fieldProps} = props;
  const [{value}, {error, touched}, {setTouched, setValue}] = useField(name);
  const {t} = useStrings();

  return (
    <LabelledField
      error={touched && error ? t(error) : undefined}
      onBlur={() => value !== '' && setTouched(true, !error)}
      onChangeText={setValue}
      value={value}
      {...fieldProps}
    />
  );
}
