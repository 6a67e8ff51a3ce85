import AsyncStorage from "@react-native-async-storage/async-storage";
import { waitFor } from "@testing-library/react-native";
import * as SecureStore from "expo-secure-store";

import { useConnection } from "../store/connection";
import { readCredential } from "../store/credential";
import { currentUserId, endSession } from "../store/session";
import { cache, drafts } from "../store/userData";
import { answerRequests, NO_REPLY, refusal, reply, signIn, USER } from "../testing";
import { signOut } from "./auth";
import { get, url } from "./client";
import { checkReachable } from "./reachability";
import { loadResource } from "./resources";

const SIGNED_OUT = refusal(401, "signed_out");
const RENEWED = { token: "bearer-2", refreshToken: "refresh-1", user: USER };

/** A reply that the test gives later. */
function held() {
  let give;
  const promise = new Promise((resolve) => (give = resolve));
  return { reply: () => promise, give };
}

beforeEach(() => signIn());

test("an address keeps typed text inside its own part", () => {
  expect(url("/groups/:id", { id: "../me?x", city: "A&B", animal: "" })).toBe(
    "/groups/..%2Fme%3Fx?city=A%26B",
  );
});

test("requests that meet an old token share one refresh", async () => {
  const server = answerRequests({
    "POST /auth/refresh": RENEWED,
    "GET /a": ({ headers }) =>
      headers.Authorization === "Bearer bearer-2" ? { ok: 1 } : SIGNED_OUT,
  });
  expect(await Promise.all([get("/a"), get("/a"), get("/a")])).toEqual(Array(3).fill({ ok: 1 }));
  expect(server.sent("POST /auth/refresh")).toEqual([{ refreshToken: "refresh-1" }]);
});

test.each([
  ["is refused", SIGNED_OUT],
  ["does not help", RENEWED],
])("when the refresh %s, the session ends and drafts stay", async (_, refresh) => {
  answerRequests({ "POST /auth/refresh": refresh, "GET /a": SIGNED_OUT });
  drafts.set("pay", { edits: { reference: "FT1" } });
  await expect(get("/a")).rejects.toMatchObject({ status: 401 });
  expect(currentUserId()).toBeUndefined();
  expect(await readCredential()).toBeNull();

  await signIn({ id: "someone-else" });
  expect(drafts.get("pay")).toBeUndefined();
  await signIn();
  expect(drafts.get("pay")).toEqual({ edits: { reference: "FT1" } });
});

test.each([
  [NO_REPLY, "network"],
  [reply(502, "<html>Bad gateway</html>"), "busy"],
  [reply(429, "<html>Slow down</html>"), "too_often"],
  [refusal(503, "busy"), "busy"],
])("a refresh that fails on the way signs nobody out", async (failure, code) => {
  answerRequests({ "POST /auth/refresh": failure, "GET /a": SIGNED_OUT });
  await expect(get("/a")).rejects.toMatchObject({ code, retryable: true });
  expect(currentUserId()).toBe(USER.id);
  expect(await readCredential()).toBe("refresh-1");
});

test("a failed request means offline only while the server cannot be reached", async () => {
  const server = answerRequests({ "GET /a": NO_REPLY, "HEAD /health": NO_REPLY });
  await expect(get("/a")).rejects.toMatchObject({ code: "network" });
  await waitFor(() => expect(useConnection.getState().online).toBe(false));
  server.reply({ "HEAD /health": reply(204) });
  await checkReachable();
  expect(useConnection.getState().online).toBe(true);
});

test("sign-out revokes the credential and leaves nothing of the user, even offline", async () => {
  const server = answerRequests({ "POST /auth/sign-out": NO_REPLY });
  cache.set("/a", { data: {} });
  drafts.set("pay", { edits: {} });
  await signOut();
  expect(server.sent("POST /auth/sign-out")).toEqual([{ refreshToken: "refresh-1" }]);
  expect(await readCredential()).toBeNull();
  const saved = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(saved)).not.toContain(USER.id);
});

test("unchanged data is a 304, and data that is no longer ours is dropped", async () => {
  const server = answerRequests({ "GET /a": reply(200, { n: 1 }, { etag: 'W/"1"' }) });
  await Promise.all([loadResource("/a"), loadResource("/a")]);
  const first = cache.get("/a");
  server.reply({ "GET /a": reply(304, "") });
  await loadResource("/a");
  expect(server.requests.map(({ headers }) => headers["If-None-Match"])).toEqual([
    undefined,
    'W/"1"',
  ]);
  expect(cache.get("/a")).toBe(first);

  server.reply({ "GET /a": reply(200, "<html>Wi-Fi login</html>") });
  await expect(loadResource("/a")).rejects.toMatchObject({ code: "unexpected" });
  expect(cache.get("/a")).toBe(first);

  server.reply({ "GET /a": refusal(403, "forbidden") });
  await expect(loadResource("/a")).rejects.toMatchObject({ code: "forbidden" });
  expect(cache.get("/a")).toBeUndefined();
});

test("a late reply replaces neither a newer one nor another user's data", async () => {
  const [late, outlived] = [held(), held()];
  const server = answerRequests({ "GET /a": late.reply, "GET /b": outlived.reply });
  const loads = [loadResource("/a"), loadResource("/b")];
  await waitFor(() => expect(server.requests).toHaveLength(2));
  server.reply({ "GET /a": { n: 2 } });
  await loadResource("/a");
  late.give({ n: 1 });
  await loads[0];
  expect(cache.get("/a").data).toEqual({ n: 2 });

  await endSession();
  await signIn({ id: "someone-else" });
  outlived.give({ n: 1 });
  await loads[1];
  expect(cache.get("/b")).toBeUndefined();
});

test("a phone whose keystore fails stays signed in until it is closed", async () => {
  await SecureStore.deleteItemAsync("kircha.refreshToken");
  SecureStore.setItemAsync.mockRejectedValueOnce(new Error("Could not encrypt the value"));
  await signIn();
  const server = answerRequests({
    "POST /auth/refresh": RENEWED,
    "GET /a": ({ headers }) => (headers.Authorization === "Bearer bearer-2" ? {} : SIGNED_OUT),
  });
  await get("/a");
  expect(server.sent("POST /auth/refresh")).toEqual([{ refreshToken: "refresh-1" }]);
  expect(server.requests.map(({ config }) => config.withCredentials)).toEqual([
    false,
    false,
    false,
  ]);
});
