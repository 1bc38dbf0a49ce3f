import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

import ErrorNotice from '../../components/states/ErrorNotice';
import LoadingState from '../../components/states/LoadingState';

/** Stands in for what `useLibrary` hasn't got. A 402 becomes the paywall. */
export default function LibraryStatus(props) {
  const {content, error, message, reload} = props;
  const navigation = useNavigation();
  const needsPaidTier = error?.status === 402;

  useEffect(() => {
    if (needsPaidTier && navigation.isFocused()) {
      navigation.dispatch(StackActions.replace('Paywall'));
    }
  }, [navigation, needsPaidTier]);

  if (error) {
    return <ErrorNotice error={error} message={message} onRetry={reload} />;
  }
  return !content && <LoadingState />;
}
