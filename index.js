// First: it gives Hermes structuredClone and TextDecoder.
import 'expo';

import {AppRegistry} from 'react-native';

import App from './App';
import app from './app.json';
import {registerReminders} from './data/device/notifications';
import {registerWidgets} from './data/device/widgets';

AppRegistry.registerComponent(app.name, () => App);
registerReminders();
registerWidgets();
