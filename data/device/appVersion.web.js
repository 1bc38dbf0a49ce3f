// In a browser, react-native-device-info answers "unknown".
import {version} from '../../package.json';

export const appVersion = () => version;
