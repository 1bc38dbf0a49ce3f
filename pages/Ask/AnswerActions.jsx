import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useDispatch} from 'react-redux';

import ReportButton from '../../components/ai/ReportButton';
import TileButton from '../../components/buttons/TileButton';
import useReferenceLabel from '../../components/hooks/useReferenceLabel';
import useSharing from '../../components/hooks/useSharing';
import useStrings from '../../components/hooks/useStrings';
import SurfaceCard from '../../components/layout/SurfaceCard';
import WrapRow from '../../components/layout/WrapRow';
import ConfirmPopup from '../../components/popups/ConfirmPopup';
import {answerDeleted} from '../../data/store/ask';
import {findTranslation} from '../../logic/bible/translations';
import {fromWire} from '../../logic/references/wire';

export default function AnswerActions(props) {
  const {answer} = props;
  const {id, passages, question, traditionsNote, translationId} = answer;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const labelOf = useReferenceLabel();
  const {copy, share} = useSharing();
  const {t} = useStrings();
  const [deletion, setDeletion] = useState(null);

  const {shortName} = findTranslation(translationId);
  const asText = () =>
    [
      question,
      answer.answer,
      traditionsNote && `${t('answerPage.traditions')}\n${traditionsNote}`,
      ...passages.map(
        ({reference, text}) =>
          `${text}\n${labelOf(fromWire(reference), translationId)} (${shortName})`,
      ),
      t('ai.disclaimer'),
    ]
      .filter(Boolean)
      .join('\n\n');

  const afterSheet = () => {
    if (deletion === 'confirmed') {
      navigation.goBack();
      dispatch(answerDeleted(id));
    }
  };

  return (
    <SurfaceCard>
      <WrapRow>
        <TileButton
          icon="content-copy"
          label={t('common.copy')}
          onPress={() => copy(asText())}
        />
        <TileButton
          icon="share-variant-outline"
          label={t('common.share')}
          onPress={() => share(asText())}
        />
        <ReportButton id={id} kind="answer" />
        <TileButton
          icon="delete-outline"
          label={t('common.delete')}
          onPress={() => setDeletion('asked')}
        />
        <ConfirmPopup
          confirmLabel={t('answerPage.delete')}
          message={t('common.cannotUndo')}
          onClose={() => setDeletion(null)}
          onConfirm={() => setDeletion('confirmed')}
          onHidden={afterSheet}
          title={t('answerPage.deleteTitle')}
          visible={deletion === 'asked'}
        />
      </WrapRow>
    </SurfaceCard>
  );
}
