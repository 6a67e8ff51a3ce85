import { LIMITS } from "@kircha/rules";
import { getLocales } from "expo-localization";
import { create } from "zustand";
import { persist } from "zustand/middleware";

import { newId } from "../utils/newId";
import { persistedStorage } from "./disk";

const phoneLanguage = () =>
  getLocales().find(({ languageCode }) => ["en", "am"].includes(languageCode))?.languageCode ??
  "en";

/** Settings of the phone itself, which apply before anyone signs in. */
export const useSettings = create(
  persist(() => ({ language: phoneLanguage(), codeSent: null }), {
    name: "kircha:settings",
    version: 1,
    storage: persistedStorage,
    skipHydration: true,
  }),
);

export const setLanguage = (language) => useSettings.setState({ language });

/**
 * Remembers whom a sign-in code was just sent to; null forgets. With the same `id`, the server
 * takes a code again whose first reply was lost.
 */
export const awaitCode = (contact) =>
  useSettings.setState({ codeSent: contact && { contact, at: Date.now(), id: newId() } });

export function awaitedContact() {
  const { codeSent } = useSettings.getState();
  return codeSent && Date.now() - codeSent.at < LIMITS.codeLifetime ? codeSent.contact : null;
}
