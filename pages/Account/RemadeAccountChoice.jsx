import {useState} from 'react';
import {Text} from 'react-native-paper';
import {useDispatch} from 'react-redux';

import ActionButton from '../../components/buttons/ActionButton';
import useStrings from '../../components/hooks/useStrings';
import Headline from '../../components/layout/Headline';
import SurfaceCard from '../../components/layout/SurfaceCard';
import ErrorNotice from '../../components/states/ErrorNotice';
import {openRemadeAccount} from '../../data/store/session';

const partId = 'remadeAccount';

const CHOICES = {keep: 'filled', erase: 'danger'};

/**
 * Only the reader knows whether the earlier account was deleted on purpose, or
 * lost with this device holding the last copy.
 */
export default function RemadeAccountChoice(props) {
  const {onDone, session} = props;
  const dispatch = useDispatch();
  const {t} = useStrings();
  const [{chosen, error}, setAttempt] = useState({});

  async function choose(choice) {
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
      {Object.entries(CHOICES).map(([choice, look]) => (
        <ActionButton
          busy={chosen === choice}
          disabled={Boolean(chosen)}
          key={choice}
          label={t(`${partId}.${choice}`)}
          look={look}
          onPress={() => choose(choice)}
        />
      ))}
    </SurfaceCard>
  );
}
