import {useSyncExternalStore} from 'react';

import {currentDate, watchDate} from '../../data/store/daily/calendar';

/** The local date, 'YYYY-MM-DD'. It turns at midnight and on foreground. */
export default function useToday() {
  return useSyncExternalStore(watchDate, currentDate);
}
