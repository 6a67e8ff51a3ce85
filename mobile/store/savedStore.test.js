import AsyncStorage from "@react-native-async-storage/async-storage";

import { createSavedStore } from "./savedStore";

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

test("a full disk keeps the value in memory", async () => {
  const store = await opened();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("Disk full"));
  store.set("a", 1);
  expect(store.get("a")).toBe(1);
});
