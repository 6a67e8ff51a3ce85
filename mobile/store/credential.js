import * as SecureStore from "expo-secure-store";

const KEY = "kircha.refreshToken";

export const readCredential = () => SecureStore.getItemAsync(KEY);

export const saveCredential = (refreshToken) => SecureStore.setItemAsync(KEY, refreshToken);

export const forgetCredential = () => SecureStore.deleteItemAsync(KEY);
