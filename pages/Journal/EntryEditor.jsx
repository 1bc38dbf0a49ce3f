import {useState} from 'react';
import {StyleSheet} from 'react-native';

import ActionButton from '../../components/buttons/ActionButton';
import useStrings from '../../components/hooks/useStrings';
import ChoiceChips from '../../components/inputs/ChoiceChips';
import LabelledField from '../../components/inputs/LabelledField';
import Page from '../../components/layout/Page';
import SurfaceCard from '../../components/layout/SurfaceCard';
import ConfirmPopup from '../../components/popups/ConfirmPopup';
import SwitchRow from '../../components/rows/SwitchRow';
import {ENTRY_KINDS, MAX_LENGTHS} from '../../logic/journal/entry';
import {formatNumber} from '../../logic/localization/formats';
import useEntryForm from './useEntryForm';

const pageId = 'entryPage';

export default function EntryEditor(props) {
  const {entry} = props;
  const {t, locale} = useStrings();
  const {discard, form, isChanged, remove, save} = useEntryForm(props);
  const {errors, setFieldValue, submitCount, values} = form;
  const [question, setQuestion] = useState({visible: false});

  function textField(name) {
    const limit = formatNumber(MAX_LENGTHS[name], locale);
    const messages = {
      tooLong: t('common.tooLong', {limit}),
      blank: submitCount > 0 && t(`${pageId}.blank`),
    };
    return {
      error: messages[errors[name]],
      label: t(`${pageId}.fields.${name}`),
      onChangeText: (text) => setFieldValue(name, text),
      value: values[name],
    };
  }

  const close = () => setQuestion({...question, visible: false});
  const asking = (title, confirmLabel, act) => () =>
    setQuestion({title, confirmLabel, act, visible: true});

  return (
    <Page
      footer={
        <ActionButton
          busy={form.isSubmitting}
          label={t('common.save')}
          onPress={save}
        />
      }
      testID={pageId}>
      <ChoiceChips
        label={t(`${pageId}.fields.kind`)}
        onChange={(kind) => setFieldValue('kind', kind)}
        options={ENTRY_KINDS.map((value) => ({
          value,
          label: t(`journalPage.kinds.${value}`),
        }))}
        value={values.kind}
      />
      <LabelledField {...textField('title')} />
      <LabelledField
        {...textField('body')}
        contentStyle={styles.body}
        hint={isChanged ? t(`${pageId}.draftKept`) : ' '}
        multiline
      />
      {values.kind === 'prayer' && (
        <SurfaceCard flush>
          <SwitchRow
            icon="check-circle-outline"
            onChange={(answered) => setFieldValue('answered', answered)}
            title={t(`${pageId}.answered`)}
            value={values.answered}
          />
        </SurfaceCard>
      )}
      {isChanged && (
        <ActionButton
          label={t(`${pageId}.discard`)}
          look="text"
          onPress={asking(
            t('common.discardTitle'),
            t('common.discard'),
            discard,
          )}
        />
      )}
      {entry && (
        <ActionButton
          icon="delete-outline"
          label={t(`${pageId}.delete`)}
          look="danger"
          onPress={asking(
            t(`${pageId}.deleteTitle`),
            t('common.delete'),
            remove,
          )}
        />
      )}
      <ConfirmPopup
        confirmLabel={question.confirmLabel}
        message={t('common.cannotUndo')}
        onClose={close}
        onConfirm={() => {
          close();
          question.act();
        }}
        title={question.title}
        visible={question.visible}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  body: {minHeight: 260},
});
