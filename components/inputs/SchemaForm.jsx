import {Formik} from 'formik';

import {fieldErrors} from '../../logic/api/common';
import ActionButton from '../buttons/ActionButton';
import {errorKey} from '../hooks/useStrings';
import ErrorNotice from '../states/ErrorNotice';

const asKeys = (codes) =>
  Object.fromEntries(
    Object.entries(codes).map(([field, code]) => [field, errorKey(code)]),
  );

/**
 * A Formik form checked by the server's own schema. `children` is a function
 * of the form. `fieldOf` puts a refusal, by its code, beside a field.
 */
export default function SchemaForm(props) {
  const {children, fieldOf = {}, initialValues, onSubmit, schema} = props;
  const {submitLabel, submitLook} = props;

  async function submit(values, form) {
    form.setStatus(undefined);
    try {
      await onSubmit(values, form);
    } catch (error) {
      if (fieldOf[error.code]) {
        form.setFieldError(fieldOf[error.code], errorKey(error));
      } else {
        form.setStatus(error);
      }
    }
  }

  return (
    <Formik
      initialValues={initialValues}
      onSubmit={submit}
      validate={(values) => asKeys(fieldErrors(schema, values))}
      validateOnBlur={false}>
      {(form) => (
        <>
          {children(form)}
          {form.status && <ErrorNotice error={form.status} />}
          <ActionButton
            busy={form.isSubmitting}
            label={submitLabel}
            look={submitLook}
            onPress={form.submitForm}
          />
        </>
      )}
    </Formik>
  );
}
