import {days} from './days';
import {daysSaga} from './daysSaga';
import {habit} from './habit';
import {reminders} from './reminders';

export default [{...days, saga: daysSaga}, habit, reminders];
