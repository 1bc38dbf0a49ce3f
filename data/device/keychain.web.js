// Browsers have no keychain. The server's content security policy lets no
// other script run on this origin.
const KEY = 'sessionToken';

export const readToken = async () => localStorage.getItem(KEY);

export const storeToken = async (token) => localStorage.setItem(KEY, token);

export const forgetToken = async () => localStorage.removeItem(KEY);
