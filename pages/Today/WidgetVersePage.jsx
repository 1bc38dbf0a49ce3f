import {useEffect} from 'react';
import {useDispatch} from 'react-redux';

import useAttempt from '../../components/hooks/useAttempt';
import {countToday} from '../../data/store/daily/habit';

/** Where a widget leads: it counts the day, and gives way to the reader. */
export default function WidgetVersePage(props) {
  const {navigation, route} = props;
  const dispatch = useDispatch();
  const attempt = useAttempt();
  useEffect(() => {
    attempt(() => dispatch(countToday()));
    navigation.replace('Passage', route.params);
  }, [attempt, dispatch, navigation, route.params]);
  return null;
}
