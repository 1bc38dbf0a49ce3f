import {useState} from 'react';
import {Text} from 'react-native-paper';
import {useDispatch} from 'react-redux';

import ActionButton from '../../components/buttons/ActionButton';
import useStrings from '../../components/hooks/useStrings';
import Headline from '../../components/layout/Headline';
import SurfaceCard from '../../components/layout/SurfaceCard';
import ConfirmPopup from '../../components/popups/ConfirmPopup';
import ErrorNotice from '../../components/states/ErrorNotice';
import {openRemadeAccount} from '../../data/store/session';

const partId = 'remadeAccount';

/**
 * Only the reader knows whether the earlier account was deleted on purpose, or
 * lost with this device holding the last copy.
 */
export default function RemadeAccountChoice(props) {
  const {onDone, session} = props;
  const dispatch = useDispatch();
  const {t} = useStrings();
  const [{chosen, error}, setAttempt] = useState({});
  const [isConfirming, setIsConfirming] = useState(false);

  async function choose(choice) {
    setIsConfirming(false);
    setAttempt({chosen: choice});
    try {
      await dispatch(openRemadeAccount(session, choice === 'keep'));
      onDone();
    } catch (failure) {
      setAttempt({error: failure});
    }
  }

  return (
    <SurfaceCard testID={partId}>
      <Headline variant="titleMedium">{t(`${partId}.title`)}</Headline>
      <Text variant="bodyLarge">{t(`${partId}.message`)}</Text>
      {error && <ErrorNotice error={error} />}
      <ActionButton
        busy={chosen === 'keep'}
        disabled={Boolean(chosen)}
        label={t(`${partId}.keep`)}
        onPress={() => choose('keep')}
      />
      <ActionButton
        disabled={Boolean(chosen)}
        label={t(`${partId}.erase`)}
        look="danger"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmPopup
        confirmLabel={t('common.delete')}
        message={t('common.cannotUndo')}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => choose('erase')}
        title={t(`${partId}.erase`)}
        visible={isConfirming}
      />
    </SurfaceCard>
  );
}
