import {useState} from 'react';
import {useDispatch} from 'react-redux';

import AiDisclaimer from '../../components/ai/AiDisclaimer';
import ReportButton from '../../components/ai/ReportButton';
import ActionButton from '../../components/buttons/ActionButton';
import TileButton from '../../components/buttons/TileButton';
import useAttempt from '../../components/hooks/useAttempt';
import useSharing from '../../components/hooks/useSharing';
import useStrings from '../../components/hooks/useStrings';
import WrapRow from '../../components/layout/WrapRow';
import NoticeBanner from '../../components/states/NoticeBanner';
import {prayerJournalled} from '../../data/store/pray/creating';
import {saveJournalEntry} from '../../data/store/sync';
import PassageLink from './PassageLink';
import ProseCard from './ProseCard';

const pageId = 'createPrayerPage';

export default function CreatedPrayer(props) {
  const {prayer} = props;
  const {feeling, id, isJournalled, psalm, source, text} = prayer;
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const {copy} = useSharing();
  const {t} = useStrings();
  const [saving, setSaving] = useState(false);
  const title = t(`${pageId}.heading`, {feeling: t(`feelings.${feeling}`)});

  async function save() {
    setSaving(true);
    await attempt(async () => {
      await dispatch(saveJournalEntry({kind: 'prayer', title, body: text}));
      dispatch(prayerJournalled(id));
    });
    setSaving(false);
  }

  return (
    <>
      {source === 'library' && (
        <NoticeBanner message={t(`${pageId}.setPrayer`)} />
      )}
      <ProseCard heading={title} testID={`${pageId}.prayer`} text={text}>
        <AiDisclaimer />
        <ActionButton
          busy={saving}
          disabled={isJournalled}
          icon={isJournalled ? 'check' : 'notebook-plus-outline'}
          label={t(`${pageId}.${isJournalled ? 'saved' : 'save'}`)}
          onPress={save}
        />
        <WrapRow>
          <TileButton
            icon="content-copy"
            label={t('common.copy')}
            onPress={() => copy(text)}
          />
          <ReportButton id={id} key={id} kind="prayer" />
        </WrapRow>
      </ProseCard>
      <PassageLink reference={psalm} />
    </>
  );
}
