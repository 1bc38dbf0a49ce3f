import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import ActionButton from '../../components/buttons/ActionButton';
import useLoad from '../../components/hooks/useLoad';
import useStrings from '../../components/hooks/useStrings';
import Headline from '../../components/layout/Headline';
import Page from '../../components/layout/Page';
import SurfaceCard from '../../components/layout/SurfaceCard';
import ListRow from '../../components/rows/ListRow';
import ErrorNotice from '../../components/states/ErrorNotice';
import LoadingState from '../../components/states/LoadingState';
import NoticeBanner from '../../components/states/NoticeBanner';
import Caption from '../../components/text/Caption';
import Billing from '../../data/api/Billing';
import {toastShown} from '../../data/store/appStatus';
import {
  entitlementLoaded,
  selectEntitlement,
  selectIsPaid,
  selectIsSignedIn,
} from '../../data/store/session';
import {localMoment} from '../../logic/localization/formats';
import {SPACING} from '../../styles/metrics';

const pageId = 'paywallPage';

const FEATURE_ICONS = {
  ask: 'comment-question-outline',
  create: 'creation-outline',
  library: 'hands-pray',
  study: 'school-outline',
  audio: 'headphones',
};

export default function PaywallPage(props) {
  const {navigation} = props;
  const dispatch = useDispatch();
  const {t, locale} = useStrings();
  const isSignedIn = useSelector(selectIsSignedIn);
  const isPaid = useSelector(selectIsPaid);
  const {expiresAt, source} = useSelector(selectEntitlement);
  const {data: offer, error, loading, reload} = useLoad(Billing.getProducts);
  const [request, setRequest] = useState({});

  const ask = (id, call) => ({
    busy: request.busy === id,
    disabled: Boolean(request.busy) && request.busy !== id,
    onPress: async () => {
      if (!isSignedIn) {
        navigation.navigate('SignIn');
        return;
      }
      setRequest({busy: id});
      try {
        const entitlement = await call();
        dispatch(entitlementLoaded(entitlement));
        const outcome =
          entitlement.source === 'none' ? 'noneFound' : 'unlocked';
        dispatch(toastShown(`${pageId}.${outcome}`));
        setRequest({});
      } catch (failure) {
        setRequest({error: failure});
      }
    },
  });

  return (
    <Page testID={pageId}>
      {isPaid && (
        <NoticeBanner
          icon="check-circle-outline"
          message={t(`${pageId}.active.${source}`, {
            date: localMoment(expiresAt, locale).format('LL'),
          })}
        />
      )}
      <Headline style={styles.aside}>{t(`${pageId}.heading`)}</Headline>
      <SurfaceCard flush>
        {Object.entries(FEATURE_ICONS).map(([feature, icon]) => (
          <ListRow
            icon={icon}
            key={feature}
            title={t(`${pageId}.features.${feature}`)}
          />
        ))}
      </SurfaceCard>
      <Caption style={styles.aside}>{t(`${pageId}.free`)}</Caption>
      {loading && <LoadingState />}
      {error && <ErrorNotice error={error} onRetry={reload} />}
      {offer && (
        <NoticeBanner message={t(`${pageId}.billing.${offer.billing}`)} />
      )}
      {offer?.billing === 'local' &&
        offer.products.map(({id}) => (
          <ActionButton
            key={id}
            label={t(`${pageId}.products.${id}`)}
            look={id === 'yearly' ? 'filled' : 'outlined'}
            {...ask(id, () => Billing.purchase(id))}
          />
        ))}
      {request.error && <ErrorNotice error={request.error} />}
      <ActionButton
        icon="church-outline"
        label={t(`${pageId}.church`)}
        look="outlined"
        onPress={() => navigation.navigate('Church')}
      />
      <ActionButton
        label={t(`${pageId}.restore`)}
        look="text"
        {...ask('restore', Billing.restore)}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  aside: {padding: SPACING / 2},
});
