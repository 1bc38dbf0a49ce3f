import {useNavigation} from '@react-navigation/native';
import {useFormik} from 'formik';
import {useEffect} from 'react';
import {useDispatch} from 'react-redux';

import useAttempt from '../../components/hooks/useAttempt';
import {dropDraft, keepDraft} from '../../data/database/drafts';
import {toastShown} from '../../data/store/appStatus';
import {
  deleteJournalEntry,
  saveJournalEntry,
} from '../../data/store/sync/journal';
import {entryProblems, isBlank} from '../../logic/journal/entry';

const NEW_ENTRY = {kind: 'prayer', title: '', body: '', answered: false};

const differs = (values, entry) =>
  entry
    ? Object.keys(NEW_ENTRY).some((field) => values[field] !== entry[field])
    : !isBlank(values);

/** The editor's form. Every change is kept as a draft until it is saved. */
export default function useEntryForm({draft, entry, id}) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const attempt = useAttempt();

  async function finish(action, doneKey) {
    const isDone = await attempt(async () => {
      await (action && dispatch(action));
      await dropDraft(id);
    }, doneKey);
    if (isDone) {
      navigation.goBack();
    }
  }

  // The values carry the version that was opened, so that an edit from another
  // device that arrives meanwhile is not overwritten unseen.
  const form = useFormik({
    initialValues: draft ?? entry ?? {...NEW_ENTRY, id},
    onSubmit: (values) =>
      finish(
        differs(values, entry) && saveJournalEntry(values),
        'common.saved',
      ),
    validate: entryProblems,
    validateOnMount: true,
  });
  const {values} = form;
  const isChanged = differs(values, entry);

  useEffect(() => {
    attempt(() => (isChanged ? keepDraft(values) : dropDraft(values.id)));
  }, [attempt, isChanged, values]);

  function save() {
    // The field's own message may be pages away from the button.
    if (Object.values(entryProblems(values)).includes('tooLong')) {
      dispatch(toastShown('errors.text_too_long'));
    }
    return form.submitForm();
  }

  return {
    form,
    isChanged,
    save,
    discard: () => finish(),
    remove: () => finish(deleteJournalEntry(entry)),
  };
}
