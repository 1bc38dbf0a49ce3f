import {useEffect} from 'react';

import {onReminderOpened} from '../../data/device/notifications';

/** Shows Today when a reminder is tapped. At a cold start it shows anyway. */
export default function ReminderLinks(props) {
  const {navigation} = props;
  useEffect(
    () =>
      onReminderOpened(() => {
        if (navigation.isReady()) {
          navigation.navigate('Tabs', {screen: 'Today'}, {pop: true});
        }
      }),
    [navigation],
  );
  return null;
}
