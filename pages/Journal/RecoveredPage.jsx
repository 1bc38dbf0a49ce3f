import {useCallback, useState} from 'react';
import {Text} from 'react-native-paper';
import {useDispatch, useSelector} from 'react-redux';

import ActionButton from '../../components/buttons/ActionButton';
import useAttempt from '../../components/hooks/useAttempt';
import useLoad from '../../components/hooks/useLoad';
import useReferenceLabel from '../../components/hooks/useReferenceLabel';
import useStrings from '../../components/hooks/useStrings';
import Page from '../../components/layout/Page';
import SurfaceCard from '../../components/layout/SurfaceCard';
import WrapRow from '../../components/layout/WrapRow';
import ConfirmPopup from '../../components/popups/ConfirmPopup';
import EmptyState from '../../components/states/EmptyState';
import ErrorNotice from '../../components/states/ErrorNotice';
import LoadingState from '../../components/states/LoadingState';
import Caption from '../../components/text/Caption';
import SerifText from '../../components/text/SerifText';
import {readRecovered} from '../../data/database/journal';
import {discardRecovered, keepRecovered} from '../../data/store/sync/journal';
import {selectRevision} from '../../data/store/sync/records';
import {localMoment} from '../../logic/localization/formats';
import {fromWire} from '../../logic/references/wire';
import OwnerOnly from './OwnerOnly';

const pageId = 'recoveredPage';
// More come into view as these are dealt with.
const SHOWN_AT_ONCE = 30;

function RecoveredTexts() {
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const labelOf = useReferenceLabel();
  const {t, locale} = useStrings();
  const revision = useSelector((state) => selectRevision(state, 'recovered'));
  const [unwanted, setUnwanted] = useState(null);
  const {error, latest, reload} = useLoad(
    useCallback(
      async () => ({revision, texts: await readRecovered(SHOWN_AT_ONCE)}),
      [revision],
    ),
  );

  function titleOf({source, title}) {
    const range = source === 'marks' && fromWire(title);
    return range ? labelOf(range) : title;
  }

  const keep = (text) =>
    attempt(
      () => dispatch(keepRecovered({...text, title: titleOf(text)})),
      'common.saved',
    );

  function discard() {
    setUnwanted(null);
    attempt(() => unwanted && dispatch(discardRecovered(unwanted)));
  }

  return (
    <Page testID={pageId}>
      {error && <ErrorNotice error={error} onRetry={reload} />}
      {!error && !latest && <LoadingState />}
      {latest?.texts.length === 0 && (
        <EmptyState
          icon="check-circle-outline"
          message={t(`${pageId}.empty`)}
        />
      )}
      {latest?.texts.map((text) => (
        <SurfaceCard key={text.id} testID={`${pageId}.text`}>
          <Caption>{localMoment(text.updatedAt, locale).format('lll')}</Caption>
          {text.title !== '' && (
            <Text variant="titleMedium">{titleOf(text)}</Text>
          )}
          <SerifText locale={locale} selectable size={16}>
            {text.body}
          </SerifText>
          <WrapRow>
            <ActionButton
              label={t(`${pageId}.keep`)}
              look="outlined"
              onPress={() => keep(text)}
            />
            <ActionButton
              label={t('common.discard')}
              look="text"
              onPress={() => setUnwanted(text)}
            />
          </WrapRow>
        </SurfaceCard>
      ))}
      <ConfirmPopup
        confirmLabel={t('common.delete')}
        message={t('common.cannotUndo')}
        onClose={() => setUnwanted(null)}
        onConfirm={discard}
        title={t(`${pageId}.discardTitle`)}
        visible={unwanted !== null}
      />
    </Page>
  );
}

export default function RecoveredPage() {
  return (
    <OwnerOnly>
      <RecoveredTexts />
    </OwnerOnly>
  );
}
