import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';

import ActionButton from '../../components/buttons/ActionButton';
import useAttempt from '../../components/hooks/useAttempt';
import useStrings from '../../components/hooks/useStrings';
import LabelledField from '../../components/inputs/LabelledField';
import ConfirmPopup from '../../components/popups/ConfirmPopup';
import {saveMarks} from '../../data/store/marks';
import {formatNumber} from '../../logic/localization/formats';
import {removed} from '../../logic/marks/editing';
import {MAX_NOTE_LENGTH, isNoteTooLong} from '../../logic/marks/mark';

const pageId = 'notePage';
const TYPING_PAUSE_MS = 500;

/** Saves as the reader types, and on leaving. An emptied note is deleted. */
export default function NoteEditor(props) {
  const {note} = props;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const {t, locale} = useStrings();
  const [text, setText] = useState(note.noteText);
  const [savedText, setSavedText] = useState(text);
  const [heldExit, setHeldExit] = useState(null);
  const tooLong = isNoteTooLong(text);

  async function save() {
    if (text === savedText || tooLong) {
      return !tooLong;
    }
    const mark = text.trim() === '' ? removed(note) : {...note, noteText: text};
    const stored = await attempt(() => dispatch(saveMarks([mark])));
    if (stored) {
      setSavedText(text);
    }
    return stored;
  }

  const latestSave = useRef();
  latestSave.current = save;
  useEffect(() => {
    const timer = setTimeout(() => latestSave.current(), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  usePreventRemove(text !== savedText, async ({data: {action}}) =>
    (await save()) ? navigation.dispatch(action) : setHeldExit(action),
  );

  return (
    <>
      <LabelledField
        autoFocus
        error={
          tooLong &&
          t('common.tooLong', {limit: formatNumber(MAX_NOTE_LENGTH, locale)})
        }
        hint={text === savedText && text !== '' ? t('common.saved') : ' '}
        label={t(`${pageId}.label`)}
        multiline
        onChangeText={setText}
        value={text}
      />
      <ActionButton label={t('common.done')} onPress={navigation.goBack} />
      <ConfirmPopup
        confirmLabel={t('common.discard')}
        message={t(`${pageId}.unsaved`)}
        onClose={() => setHeldExit(null)}
        onConfirm={() => navigation.dispatch(heldExit)}
        title={t('common.discardTitle')}
        visible={heldExit !== null}
      />
    </>
  );
}
