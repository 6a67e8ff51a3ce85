import * as SecureStore from "expo-secure-store";

import { ApiError } from "../api/ApiError";

const KEY = "kircha.refreshToken";
const RETRY_DELAYS_MS = [100, 400];

// Some phones' keystores cannot save. Their owners then sign in at every start, and are not locked out.
let held = null;
const ignore = () => null;

/**
 * The credential, or null if there is none. A keystore can be busy or locked for a moment, which
 * says nothing of the session, so that fails like a lost connection and can be tried again.
 */
export async function readCredential(attempt = 0) {
  try {
    return held ?? (await SecureStore.getItemAsync(KEY));
  } catch {
    if (attempt === RETRY_DELAYS_MS.length) throw new ApiError({ code: "keystore" });
    await new Promise((retry) => setTimeout(retry, RETRY_DELAYS_MS[attempt]));
    return readCredential(attempt + 1);
  }
}

export function saveCredential(refreshToken) {
  held = refreshToken;
  return SecureStore.setItemAsync(KEY, refreshToken).catch(ignore);
}

export function forgetCredential() {
  held = null;
  return SecureStore.deleteItemAsync(KEY).catch(ignore);
}
