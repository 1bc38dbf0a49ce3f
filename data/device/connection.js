import NetInfo from '@react-native-community/netinfo';

// By default NetInfo pings a Google address to test the connection.
NetInfo.configure({reachabilityShouldRun: () => false});

/** Calls `listener` each time a lost connection returns, until the result is called. */
export function onReconnect(listener) {
  let wasConnected = true;
  return NetInfo.addEventListener(({isConnected}) => {
    if (isConnected && !wasConnected) {
      listener();
    }
    wasConnected = isConnected !== false;
  });
}
