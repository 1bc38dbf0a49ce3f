import JournalPage from '../../pages/Journal/JournalPage';
import MorePage from '../../pages/More/MorePage';
import PrayPage from '../../pages/Pray/PrayPage';
import BiblePage from '../../pages/Reader/BiblePage';
import TodayPage from '../../pages/Today/TodayPage';
import account from './account';
import ask from './ask';
import audio from './audio';
import daily from './daily';
import journal from './journal';
import pray from './pray';
import reader from './reader';
import study from './study';

// A screen is {name, component, title, link, ownHeader?}. `title` is the key
// of a string; `link` is its path, which must not be one of the API's.

const tab = (name, component, icon, link) => ({
  name,
  component,
  icon,
  link,
  title: `tabs.${name.toLowerCase()}`,
});

export const TAB_SCREENS = [
  tab('Today', TodayPage, 'white-balance-sunny', ''),
  {...tab('Bible', BiblePage, 'book-open-variant', 'bible'), ownHeader: true},
  tab('Pray', PrayPage, 'hands-pray', 'pray'),
  tab('Journal', JournalPage, 'notebook-outline', 'journal'),
  tab('More', MorePage, 'dots-horizontal', 'more'),
];

export const STACK_SCREENS = [
  ...reader,
  ...account,
  ...ask,
  ...journal,
  ...daily,
  ...pray,
  ...study,
  ...audio,
];
