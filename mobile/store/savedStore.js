import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";

import { dropWrites, writeToDisk } from "./disk";

const ignore = () => {};

function parseRecord(text, version) {
  try {
    const record = JSON.parse(text);
    return record.version === version ? record : null;
  } catch {
    return null;
  }
}

/**
 * A zustand store of one user's values by key. Each key is its own record on disk, so saving one
 * never rewrites the rest. Records of another version are dropped, as are the least recently used
 * ones beyond `maxEntries` or `maxChars`.
 */
export function createSavedStore({ name, version, maxEntries = Infinity, maxChars = Infinity }) {
  const useStore = create(() => ({}));
  // Key → characters on disk, least recently used first.
  const sizes = new Map();
  let prefix = null;

  const savedKeys = async (start) =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(start));

  function remove(key) {
    sizes.delete(key);
    dropWrites((savedKey) => savedKey === prefix + key);
    useStore.setState(({ [key]: _removed, ...rest }) => rest, true);
    if (prefix) AsyncStorage.removeItem(prefix + key).catch(ignore);
  }

  function markUsed(key, size) {
    sizes.delete(key);
    sizes.set(key, size);
  }

  function trim() {
    let total = [...sizes.values()].reduce((sum, size) => sum + size, 0);
    for (const [key, size] of sizes) {
      if (sizes.size === 1 || (sizes.size <= maxEntries && total <= maxChars)) return;
      total -= size;
      remove(key);
    }
  }

  /** Resolves once the disk has answered. */
  async function set(key, value) {
    useStore.setState({ [key]: value });
    if (!prefix) return;
    const text = JSON.stringify({ version, savedAt: Date.now(), value });
    const writing = writeToDisk(prefix + key, text);
    markUsed(key, text.length);
    trim();
    await writing;
  }

  /** Forgets the values in memory and leaves those on disk. */
  function close() {
    dropWrites((savedKey) => prefix && savedKey.startsWith(prefix));
    prefix = null;
    sizes.clear();
    useStore.setState({}, true);
  }

  async function open(userId) {
    close();
    prefix = `kircha:${name}:${userId}:`;
    const rows = await AsyncStorage.multiGet(await savedKeys(prefix));
    const records = [];
    for (const [savedKey, text] of rows) {
      const record = parseRecord(text, version);
      if (record) records.push({ ...record, key: savedKey.slice(prefix.length), text });
      else AsyncStorage.removeItem(savedKey).catch(ignore);
    }
    records
      .sort((a, b) => a.savedAt - b.savedAt)
      .forEach(({ key, text }) => markUsed(key, text.length));
    useStore.setState(Object.fromEntries(records.map(({ key, value }) => [key, value])), true);
  }

  async function erase() {
    const start = prefix;
    close();
    if (start) await AsyncStorage.multiRemove(await savedKeys(start));
  }

  return {
    useValue: (key) => useStore((values) => (key ? values[key] : undefined)),
    useAll: () => useStore(),
    get: (key) => useStore.getState()[key],
    all: useStore.getState,
    subscribe: useStore.subscribe,
    touch: (key) => sizes.has(key) && markUsed(key, sizes.get(key)),
    set,
    remove,
    open,
    close,
    erase,
  };
}
