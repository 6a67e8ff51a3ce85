import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage } from "zustand/middleware";

/** By key, the latest `{text, refused}` that the disk has not taken yet. */
const unwritten = new Map();

/** Whether some value is in memory only, because the disk refused it. */
export const useStorageFailed = create(() => false);

const refusedWrites = () => [...unwritten].filter(([, { refused }]) => refused);
const tell = () => useStorageFailed.setState(refusedWrites().length > 0, true);

async function attempt(key, entry) {
  const written = await AsyncStorage.setItem(key, entry.text).then(
    () => true,
    () => false,
  );
  if (!written) entry.refused = true;
  else if (unwritten.get(key) === entry) unwritten.delete(key);
  tell();
  return written;
}

/** Resolves once the disk has answered. A write that works is the cue to repeat refused ones. */
export async function writeToDisk(key, text) {
  const entry = { text, refused: unwritten.get(key)?.refused };
  unwritten.set(key, entry);
  if (await attempt(key, entry)) for (const refused of refusedWrites()) attempt(...refused);
}

/** Gives up writing the keys that `matches` picks. */
export function dropWrites(matches) {
  for (const key of unwritten.keys()) if (matches(key)) unwritten.delete(key);
  tell();
}

/** The `storage` of zustand's `persist`. */
export const persistedStorage = createJSONStorage(() => ({
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: writeToDisk,
  removeItem: (key) => AsyncStorage.removeItem(key),
}));
