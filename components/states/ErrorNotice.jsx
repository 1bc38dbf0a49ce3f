import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';

import {selectIsPaid} from '../../data/store/session';
import ActionButton from '../buttons/ActionButton';
import useStrings, {errorKey} from '../hooks/useStrings';
import NoticeBanner from './NoticeBanner';

/** Says what went wrong and offers the way on: sign in, subscribe or retry. */
export default function ErrorNotice(props) {
  const {children, error, message, onRetry} = props;
  const navigation = useNavigation();
  const isPaid = useSelector(selectIsPaid);
  const {t} = useStrings();

  const go = (screen) => () => navigation.navigate(screen);
  const spent = error.code === 'daily_limit';
  let way = !spent && onRetry && {label: t('common.retry'), onPress: onRetry};
  if (error.code === 'sign_in_required') {
    way = {label: t('signInPage.signIn'), onPress: go('SignIn')};
  } else if (error.status === 402 || (spent && !isPaid)) {
    way = {label: t('paywallPage.see'), onPress: go('Paywall')};
  }

  return (
    <NoticeBanner
      icon={error.code === 'offline' ? 'wifi-off' : 'alert-circle-outline'}
      message={message ?? t(errorKey(error))}>
      {children}
      {way && <ActionButton look="outlined" {...way} />}
    </NoticeBanner>
  );
}
