import * as Keychain from 'react-native-keychain';

const service = 'session';

export async function readToken() {
  const stored = await Keychain.getGenericPassword({service});
  return stored ? stored.password : null;
}

export async function storeToken(token) {
  await Keychain.setGenericPassword(service, token, {
    service,
    accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
}

export async function forgetToken() {
  await Keychain.resetGenericPassword({service});
}
