import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, renderHook, waitFor } from "@testing-library/react-native";

import { useStorageFailed } from "./disk";
import { createSavedStore } from "./savedStore";
import { useSession } from "./session";
import { setLanguage } from "./settings";
import { drafts } from "./userData";

async function opened(options) {
  const store = createSavedStore({ name: "test", version: 1, ...options });
  await store.open("u1");
  return store;
}

test("values outlive a restart; damaged ones and those of another version do not", async () => {
  (await opened()).set("a", { name: "ቅርጫ" });
  await AsyncStorage.setItem("kircha:test:u1:damaged", "{");
  const restarted = await opened();
  expect(restarted.get("a")).toEqual({ name: "ቅርጫ" });
  expect(restarted.get("damaged")).toBeUndefined();

  expect((await opened({ version: 2 })).get("a")).toBeUndefined();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test.each([{ maxEntries: 2 }, { maxChars: 2500 }])(
  "the least recently used goes beyond %j",
  async (limit) => {
    const store = await opened(limit);
    store.set("a", "a".repeat(1000));
    store.set("b", "b".repeat(1000));
    store.touch("a");
    store.set("c", "c".repeat(1000));
    expect(store.get("b")).toBeUndefined();
    expect((await AsyncStorage.getAllKeys()).sort()).toEqual([
      "kircha:test:u1:a",
      "kircha:test:u1:c",
    ]);
  },
);

test("a write that the disk refuses is told, kept in memory, and made again later", async () => {
  const store = await opened();
  const { result } = renderHook(useStorageFailed);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("Disk full"));
  await act(() => store.set("a", 1));
  expect([store.get("a"), result.current]).toEqual([1, true]);

  await act(() => store.set("b", 2));
  await waitFor(() => expect(result.current).toBe(false));
  expect((await opened()).get("a")).toBe(1);
});

test("a refused write is also made again when another store's write works", async () => {
  const store = await opened();
  await drafts.open("u1");
  const { result } = renderHook(useStorageFailed);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("Disk full"));
  await act(() => store.set("a", 1));
  await act(() => drafts.set("b", 2));
  await waitFor(() => expect(result.current).toBe(false));
  expect((await opened()).get("a")).toBe(1);
  drafts.remove("b");
});

test.each([
  ["kircha:settings", () => setLanguage("am"), { language: "am" }],
  ["kircha:session", () => useSession.setState({ user: { id: "u1" } }), { user: { id: "u1" } }],
])("a refused write of %s is told and made again", async (key, change, state) => {
  const store = await opened();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("Disk full"));
  await change();
  expect(useStorageFailed.getState()).toBe(true);

  await store.set("a", 1);
  await waitFor(() => expect(useStorageFailed.getState()).toBe(false));
  expect(JSON.parse(await AsyncStorage.getItem(key))).toMatchObject({ state });
});

test.each(["remove", "erase"])("a refused write does not come back after %s", async (ending) => {
  const store = await opened();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("Disk full"));
  await store.set("a", 1);
  await store[ending]("a");
  expect(useStorageFailed.getState()).toBe(false);
  await setLanguage("en");
  expect(await AsyncStorage.getItem("kircha:test:u1:a")).toBeNull();
});

test("drafts are never dropped to make room", async () => {
  await drafts.open("u1");
  for (let count = 0; count < 300; count += 1) drafts.set(`d${count}`, "x".repeat(10_000));
  await drafts.open("u1");
  expect(Object.keys(drafts.all())).toHaveLength(300);
});
