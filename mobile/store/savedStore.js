import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";

const ignore = () => {};

/** By store, the keys whose latest value is in memory only, because the disk refused it. */
const useUnwritten = create(() => ({}));

/** By store, the function that writes a key's value again. */
const rewriters = {};

function repeatFailedWrites() {
  for (const [name, keys] of Object.entries(useUnwritten.getState())) keys.forEach(rewriters[name]);
}

export const useStorageFailed = () =>
  useUnwritten((stores) => Object.values(stores).some((keys) => keys.length > 0));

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

  function noteWrite(key, written) {
    const keys = useUnwritten.getState()[name] ?? [];
    if (keys.includes(key) !== written) return;
    useUnwritten.setState({ [name]: written ? keys.filter((k) => k !== key) : [...keys, key] });
  }

  function remove(key) {
    sizes.delete(key);
    noteWrite(key, true);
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

  async function write(key, value) {
    const text = JSON.stringify({ version, savedAt: Date.now(), value });
    const writing = AsyncStorage.setItem(prefix + key, text);
    markUsed(key, text.length);
    trim();
    const written = await writing.then(
      () => true,
      () => false,
    );
    if (useStore.getState()[key] === value) noteWrite(key, written);
    return written;
  }

  /** Resolves once the disk has answered. A write that works is the cue to repeat failed ones. */
  async function set(key, value) {
    useStore.setState({ [key]: value });
    if (prefix && (await write(key, value))) repeatFailedWrites();
  }
  rewriters[name] = (key) => write(key, useStore.getState()[key]);

  /** Forgets the values in memory and leaves those on disk. */
  function close() {
    prefix = null;
    sizes.clear();
    useUnwritten.setState({ [name]: [] });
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
