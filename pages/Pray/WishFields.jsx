import {useFormikContext} from 'formik';
import {useEffect} from 'react';
import {Text, useTheme} from 'react-native-paper';
import {useDispatch} from 'react-redux';

import useStrings from '../../components/hooks/useStrings';
import ChoiceChips from '../../components/inputs/ChoiceChips';
import FormikField from '../../components/inputs/FormikField';
import Caption from '../../components/text/Caption';
import {wishChanged} from '../../data/store/pray/creating';
import {countCharacters} from '../../logic/characters';
import {FEELINGS, MAX_NOTE_LENGTH} from '../../logic/pray/rules';

const pageId = 'createPrayerPage';

export default function WishFields() {
  const dispatch = useDispatch();
  const {errors, setFieldValue, touched, values} = useFormikContext();
  const {colors} = useTheme();
  const {t} = useStrings();

  useEffect(() => {
    dispatch(wishChanged(values));
  }, [dispatch, values]);

  return (
    <>
      <Text aria-hidden variant="titleSmall">
        {t(`${pageId}.feeling`)}
      </Text>
      <ChoiceChips
        label={t(`${pageId}.feeling`)}
        onChange={(feeling) => setFieldValue('feeling', feeling)}
        options={FEELINGS.map((value) => ({
          value,
          label: t(`feelings.${value}`),
        }))}
        value={values.feeling}
      />
      {touched.feeling && errors.feeling && (
        <Caption role="alert" style={{color: colors.danger}}>
          {t(errors.feeling)}
        </Caption>
      )}
      <FormikField
        hint={`${countCharacters(values.note.trim())} / ${MAX_NOTE_LENGTH}`}
        label={t(`${pageId}.note`)}
        multiline
        name="note"
      />
    </>
  );
}
