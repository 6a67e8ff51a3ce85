import * as SecureStore from "expo-secure-store";

const KEY = "kircha.refreshToken";

// Some phones' keystores fail. Their owners then sign in at every start, and are not locked out.
let held = null;
const ignore = () => null;

export const readCredential = async () => held ?? SecureStore.getItemAsync(KEY).catch(ignore);

export function saveCredential(refreshToken) {
  held = refreshToken;
  return SecureStore.setItemAsync(KEY, refreshToken).catch(ignore);
}

export function forgetCredential() {
  held = null;
  return SecureStore.deleteItemAsync(KEY).catch(ignore);
}
