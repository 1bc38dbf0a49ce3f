import {useNavigation} from '@react-navigation/native';
import {useStore} from 'react-redux';

import {selectIsPaid} from '../../data/store/session';

/** Runs an action for a subscriber, and shows anyone else the paywall. */
export default function usePaidPress() {
  const navigation = useNavigation();
  const store = useStore();
  return (action) => () =>
    selectIsPaid(store.getState()) ? action() : navigation.navigate('Paywall');
}
