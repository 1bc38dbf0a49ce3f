import {useEffect, useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';

import {createStore} from './data/store/createStore';
import AppShell from './navigation/AppShell';

// One for the process: Android remounts the app when it recreates its window.
let opening;

export default function App(props) {
  const [store, setStore] = useState(props.store);

  useEffect(() => {
    if (!store) {
      (opening ??= createStore()).then(setStore);
    }
  }, [store]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        {store && (
          <Provider store={store}>
            <AppShell />
          </Provider>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
