import {useDispatch, useSelector} from 'react-redux';

import useStrings from '../../components/hooks/useStrings';
import ListRow from '../../components/rows/ListRow';
import SwitchRow from '../../components/rows/SwitchRow';
import {toastShown} from '../../data/store/appStatus';
import {
  consentWithdrawn,
  selectSettings,
  settingsChanged,
} from '../../data/store/settings';
import {localMoment} from '../../logic/localization/formats';

export default function AiRows() {
  const dispatch = useDispatch();
  const {aiConsentAt, aiEnabled} = useSelector(selectSettings);
  const {t, locale} = useStrings();

  const withdraw = () => {
    dispatch(consentWithdrawn());
    dispatch(toastShown('consent.withdrawn'));
  };

  return (
    <>
      <SwitchRow
        detail={t('ai.switchDetail')}
        icon="creation-outline"
        onChange={(value) => dispatch(settingsChanged({aiEnabled: value}))}
        title={t('ai.switch')}
        value={aiEnabled}
      />
      {aiConsentAt && (
        <ListRow
          detail={t('consent.givenOn', {
            date: localMoment(aiConsentAt, locale).format('LL'),
          })}
          icon="shield-off-outline"
          onPress={withdraw}
          title={t('consent.withdrawNow')}
          trailing={false}
        />
      )}
    </>
  );
}
