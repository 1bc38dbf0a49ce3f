let stored = false;

export const ACCESSIBLE = {};

export const getGenericPassword = async () => stored;

export async function setGenericPassword(username, password) {
  stored = {username, password};
}

export async function resetGenericPassword() {
  stored = false;
}
