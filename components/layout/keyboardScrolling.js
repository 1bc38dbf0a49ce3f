import {Platform} from 'react-native';

/** Props that let a browser's arrow keys scroll a view with no control in it. */
export const keyboardScrolling = Platform.OS === 'web' ? {tabIndex: 0} : {};
