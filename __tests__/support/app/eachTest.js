import AsyncStorage from '@react-native-async-storage/async-storage';

import {removeFiles} from './filesStandIn';
import {resetGenericPassword} from './keychainStandIn';

beforeEach(async () => {
  await AsyncStorage.clear();
  await resetGenericPassword();
});

afterAll(removeFiles);
