import {StatusBar} from 'react-native';

/** Makes what the system draws around the app suit its theme and language. */
export function matchWindow({dark}) {
  StatusBar.setBarStyle(dark ? 'light-content' : 'dark-content');
}
