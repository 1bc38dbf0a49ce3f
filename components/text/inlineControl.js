import {Platform} from 'react-native';

/**
 * Props that make a nested Text a control. In the browser it takes `webRole`,
 * since a real button would break the line, and so needs its own keys.
 */
export const inlineControl = (webRole, label, onPress) => ({
  'aria-label': label,
  onPress,
  role: webRole === 'link' ? 'link' : 'button',
  ...(Platform.OS === 'web' && {
    role: webRole,
    onKeyDown: (event) => {
      if (event.key === 'Enter' || event.key === ' ') {
        event.preventDefault();
        onPress();
      }
    },
  }),
});
