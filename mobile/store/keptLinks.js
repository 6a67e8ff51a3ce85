import * as SecureStore from "expo-secure-store";

// A link can hold the token of a share, so it is kept where the credential is. Losing one only
// means tapping it again.
const KEY = "kircha.links";

export const keepLinks = (links) =>
  SecureStore.setItemAsync(KEY, JSON.stringify(links)).catch(() => {});

export const forgetLinks = () => SecureStore.deleteItemAsync(KEY).catch(() => {});

export const readLinks = () =>
  SecureStore.getItemAsync(KEY)
    .then(JSON.parse)
    .catch(() => null);
