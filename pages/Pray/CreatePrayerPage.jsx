import {useEffect, useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import CareNotice from '../../components/ai/CareNotice';
import ActionButton from '../../components/buttons/ActionButton';
import useAttempt from '../../components/hooks/useAttempt';
import useStrings from '../../components/hooks/useStrings';
import SchemaForm from '../../components/inputs/SchemaForm';
import Page from '../../components/layout/Page';
import SurfaceCard from '../../components/layout/SurfaceCard';
import ConfirmPopup from '../../components/popups/ConfirmPopup';
import EmptyState from '../../components/states/EmptyState';
import Caption from '../../components/text/Caption';
import {deleteCreatedPrayers} from '../../data/api/prayers';
import {
  creatingCleared,
  selectCreatedPrayer,
  selectWish,
} from '../../data/store/pray/creating';
import {selectSettings} from '../../data/store/settings';
import {createPrayerSchema} from '../../logic/api/prayers';
import {CREATED_PRAYERS_A_DAY} from '../../logic/pray/rules';
import CreatedPrayer from './CreatedPrayer';
import useCreating from './useCreating';
import WishFields from './WishFields';

const pageId = 'createPrayerPage';

export default function CreatePrayerPage(props) {
  const {navigation} = props;
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const {t} = useStrings();
  const {aiEnabled} = useSelector(selectSettings);
  const wish = useSelector(selectWish);
  const prayer = useSelector(selectCreatedPrayer);
  const {consentPopup, create} = useCreating();
  const [erasure, setErasure] = useState(null);
  const scrollRef = useRef();

  useEffect(() => {
    scrollRef.current?.scrollTo({y: 0});
  }, [prayer?.id]);

  if (!aiEnabled) {
    return <EmptyState icon="power-off" message={t('ai.off')} />;
  }

  async function eraseIfConfirmed() {
    if (
      erasure === 'confirmed' &&
      (await attempt(deleteCreatedPrayers, `${pageId}.erased`))
    ) {
      if (navigation.isFocused()) {
        navigation.goBack();
      }
      dispatch(creatingCleared());
    }
  }

  return (
    <Page scrollRef={scrollRef} testID={pageId}>
      <CareNotice text={wish.note} />
      {prayer && <CreatedPrayer prayer={prayer} />}
      <SurfaceCard>
        <SchemaForm
          initialValues={wish}
          onSubmit={(values) => {
            Keyboard.dismiss();
            return create(values);
          }}
          schema={createPrayerSchema}
          submitLabel={t(`${pageId}.${prayer ? 'regenerate' : 'create'}`)}
          submitLook={prayer ? 'outlined' : 'filled'}>
          {() => <WishFields />}
        </SchemaForm>
        <Caption>{t(`${pageId}.cap`, {limit: CREATED_PRAYERS_A_DAY})}</Caption>
      </SurfaceCard>
      <ActionButton
        label={t(`${pageId}.erase`)}
        look="text"
        onPress={() => setErasure('asked')}
      />
      <ConfirmPopup
        confirmLabel={t('common.delete')}
        message={t(`${pageId}.eraseWarning`)}
        onClose={() => setErasure(null)}
        onConfirm={() => setErasure('confirmed')}
        onHidden={eraseIfConfirmed}
        title={t(`${pageId}.erase`)}
        visible={erasure === 'asked'}
      />
      {consentPopup}
    </Page>
  );
}
