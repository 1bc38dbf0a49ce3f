import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import ActionButton from '../../components/buttons/ActionButton';
import useAttempt from '../../components/hooks/useAttempt';
import useSharing from '../../components/hooks/useSharing';
import useStrings from '../../components/hooks/useStrings';
import SurfaceCard from '../../components/layout/SurfaceCard';
import ConfirmPopup from '../../components/popups/ConfirmPopup';
import {postNewCode} from '../../data/api/church';
import {RADIUS, SPACING} from '../../styles/metrics';
import PlanEnd from './PlanEnd';

const pageId = 'churchAdminPage';

export default function AdministeredCard(props) {
  const {church, onChanged} = props;
  const {activeUntil, id, memberCount, name, seatLimit} = church;
  const attempt = useAttempt();
  const {share} = useSharing();
  const {colors} = useTheme();
  const {t} = useStrings();
  const [replacing, setReplacing] = useState(false);
  const code = `${church.code.slice(0, 4)} ${church.code.slice(4)}`;

  async function replaceCode() {
    setReplacing(false);
    await attempt(() => postNewCode(id));
    // Also after a failure: the code may have changed and the reply been lost.
    onChanged();
  }

  return (
    <SurfaceCard>
      <Text variant="titleLarge">{name}</Text>
      <PlanEnd activeUntil={activeUntil} />
      <Text
        selectable
        style={[styles.code, {backgroundColor: colors.tint}]}
        testID={`${pageId}.code`}
        variant="headlineMedium">
        {code}
      </Text>
      <Text variant="bodyLarge">
        {t(`${pageId}.seats`, {memberCount, seatLimit})}
      </Text>
      <ActionButton
        icon="share-variant-outline"
        label={t('common.share')}
        look="outlined"
        onPress={() => share(t(`${pageId}.invitation`, {code, name}))}
      />
      <ActionButton
        label={t(`${pageId}.newCode`)}
        look="text"
        onPress={() => setReplacing(true)}
      />
      <ConfirmPopup
        confirmLabel={t(`${pageId}.confirmNewCode`)}
        message={t(`${pageId}.newCodeWarning`)}
        onClose={() => setReplacing(false)}
        onConfirm={replaceCode}
        title={t(`${pageId}.newCode`)}
        visible={replacing}
      />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  code: {
    borderRadius: RADIUS,
    fontWeight: '600',
    letterSpacing: 3,
    padding: SPACING * 1.5,
    textAlign: 'center',
  },
});
