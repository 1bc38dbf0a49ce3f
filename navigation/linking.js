import {STACK_SCREENS, TAB_SCREENS} from './screens';

const linksOf = (screens) =>
  Object.fromEntries(screens.map(({name, link}) => [name, link]));

export default {
  prefixes: ['biblereadingprayer://'],
  config: {
    // The tabs lie under a linked screen, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {Tabs: {screens: linksOf(TAB_SCREENS)}, ...linksOf(STACK_SCREENS)},
  },
};
