import {AccessibilityInfo} from 'react-native';

const SLIDE_MS = 180;
// The modal takes 0 for its default of a second.
const AT_ONCE_MS = 1;

// Kept here because a sheet slides as it mounts, before it could ask.
let isMotionReduced = false;
const remember = (isReduced) => {
  isMotionReduced = isReduced;
};
AccessibilityInfo.isReduceMotionEnabled().then(remember);
AccessibilityInfo.addEventListener('reduceMotionChanged', remember);

export const slideTime = () => (isMotionReduced ? AT_ONCE_MS : SLIDE_MS);
