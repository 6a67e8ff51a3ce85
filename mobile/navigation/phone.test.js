// What only a phone does to the app: ends it, hands it links, and locks its keystore.
import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { act, fireEvent, screen } from "@testing-library/react-native";
import * as SecureStore from "expo-secure-store";
import { AppState, Linking, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { forgetTokens, get } from "../api/client";
import { readCredential } from "../store/credential";
import { forgetLinks } from "../store/keptLinks";
import { holdLink } from "../store/link";
import { useSession } from "../store/session";
import { cache } from "../store/userData";
import { answerRequests, currentRoute, goOffline, reply, settle, signIn, USER } from "../testing";
import { launch } from "../testing/launch";
import { sampleReplies } from "../testing/samples";
import { navigationRef } from "./navigationRef";

jest.mock("../utils/fonts", () => ({
  ...jest.requireActual("../utils/fonts"),
  useAppFonts: () => true,
}));
jest.mock("../api/address", () => ({
  ...jest.requireActual("../api/address"),
  API_URL: "https://kircha.example.org",
}));

const SITE = "https://kircha.example.org/app";
const SHARE_LINK = `${SITE}/share/m1/sample-token`;
const TAKE_SHARE = { name: "TakeShare", params: { membershipId: "m1", token: "sample-token" } };
const SIGN_IN = {
  "POST /auth/request-code": reply(204),
  "POST /auth/verify": { token: "bearer-9", refreshToken: "refresh-9", user: USER },
};

/** Keeps the listeners of a system module, and gives the function that calls them. */
function emitterOf(module, type) {
  const listeners = new Set();
  module.addEventListener.mockImplementation((event, listener) => {
    if (event === type) listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return async (value) => {
    act(() => listeners.forEach((listener) => listener(value)));
    await settle();
  };
}
const becomes = emitterOf(AppState, "change");
const tapLink = emitterOf(Linking, "url");

let clock;
afterEach(async () => {
  clock?.mockRestore();
  holdLink(null);
  await forgetLinks();
});

async function putAwayAndEnd({ minutes = 0 } = {}) {
  await becomes("background");
  screen.unmount();
  holdLink(null);
  clock = jest.spyOn(Date, "now").mockImplementation(() => new Date().getTime() + minutes * 60_000);
}

async function open(...target) {
  act(() => navigationRef.navigate(...target));
  await settle();
}

async function askForCode() {
  fireEvent.changeText(screen.getByLabelText("Phone number"), "0911000001");
  fireEvent.press(screen.getByRole("button", { name: "Send code" }));
  await screen.findByLabelText("6-digit code");
}

async function giveCode() {
  fireEvent.changeText(screen.getByLabelText("6-digit code"), "012345");
  await settle();
  await settle();
}

const plainStorage = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

describe("after the system has ended the app", () => {
  const PAY = { name: "Pay", params: { membershipId: "m1" } };

  test.each([
    ["from its icon", null, null],
    ["with the link that first launched it", `${SITE}/group/g1`, `${SITE}/group/g1`],
  ])("a start %s returns to the same screen", async (_, first, second) => {
    await signIn();
    await launch(first);
    await open(PAY.name, PAY.params);
    await putAwayAndEnd({ minutes: 29 });
    await launch(second);
    expect(currentRoute()).toEqual(PAY);
    expect(navigationRef.canGoBack()).toBe(true);
  });

  test("a start after half an hour opens Home", async () => {
    await signIn();
    await launch(null);
    await open(PAY.name, PAY.params);
    await putAwayAndEnd({ minutes: 31 });
    await launch(null);
    expect(currentRoute().name).toBe("MyGroups");
  });

  test("a new link wins over the screen that was open", async () => {
    await signIn();
    await launch(null);
    await open(PAY.name, PAY.params);
    await putAwayAndEnd();
    await launch(`${SITE}/group/g2`);
    expect(currentRoute()).toEqual({ name: "GroupDetail", params: { groupId: "g2" } });
  });

  test("a share's link outlives the trip for the sign-in code, outside plain storage", async () => {
    await launch(null, SIGN_IN);
    await tapLink({ url: SHARE_LINK });
    expect(screen.getByText(/A share is being passed to you/)).toBeOnTheScreen();
    await askForCode();
    await putAwayAndEnd({ minutes: 2 });
    expect(await plainStorage()).not.toContain("sample-token");

    await launch(null, SIGN_IN);
    await giveCode();
    expect(currentRoute()).toEqual(TAKE_SHARE);
    await becomes("background");
    expect(await plainStorage()).not.toContain("sample-token");
  });
});

describe("links", () => {
  test("an invitation shows its group above the sign-in form, then opens it", async () => {
    const { invitation } = sampleReplies("invitation");
    const { id } = invitation;
    await launch(`${SITE}/group/${id}`, {
      ...SIGN_IN,
      [`GET /groups/${id}/invitation`]: invitation,
    });
    expect(await screen.findByText("Sample Genna ox")).toBeOnTheScreen();
    expect(screen.getByText("10,000.00 ETB")).toBeOnTheScreen();
    await askForCode();
    await giveCode();
    expect(currentRoute()).toEqual({ name: "GroupDetail", params: { groupId: id } });
  });

  test("a link that is tapped while the app runs opens its screen", async () => {
    await signIn();
    await launch(null);
    await tapLink({ url: SHARE_LINK });
    expect(currentRoute()).toEqual(TAKE_SHARE);
  });
});

test("coming back to the app checks the connection again", async () => {
  await signIn();
  await launch(null);
  await becomes("background");
  await goOffline();
  NetInfo.refresh.mockClear();
  await becomes("active");
  expect(NetInfo.refresh).toHaveBeenCalled();
  expect(screen.queryByText("Offline — showing saved data")).toBeNull();
});

test.each([
  ["Sign in", "Send code", () => {}],
  ["Welcome", "Continue", () => signIn({ displayName: null, city: null })],
])("%s keeps its button clear of the home bar", async (_, button, prepare) => {
  const usual = useSafeAreaInsets.getMockImplementation();
  useSafeAreaInsets.mockImplementation(() => ({ top: 24, bottom: 37, left: 0, right: 0 }));
  await prepare();
  await launch(null);
  await screen.findByRole("button", { name: button });
  const heights = screen.root
    .findAllByType("View")
    .map(({ props }) => StyleSheet.flatten(props.style)?.height);
  useSafeAreaInsets.mockImplementation(usual);
  expect(heights.filter((height) => height === 37)).toHaveLength(1);
});

describe("a keystore that cannot be read", () => {
  async function restartWithFailures(count) {
    await signIn();
    cache.set("/groups", { data: "saved" });
    await forgetTokens();
    await SecureStore.setItemAsync("kircha.refreshToken", "refresh-1");
    for (let left = count; left > 0; left -= 1)
      SecureStore.getItemAsync.mockRejectedValueOnce(new Error("Keystore busy"));
    return answerRequests({
      "POST /auth/refresh": ({ body }) =>
        body.refreshToken
          ? { token: "b", ...body, user: USER }
          : reply(401, { code: "signed_out" }),
      "GET /users/me": USER,
    });
  }

  test("once is read again, and nobody notices", async () => {
    await restartWithFailures(1);
    expect(await get("/users/me")).toEqual(USER);
  });

  test("for longer fails the request, and keeps the session and the saved data", async () => {
    const server = await restartWithFailures(3);
    await expect(get("/users/me")).rejects.toMatchObject({ code: "keystore", retryable: true });
    expect(server.sent("POST /auth/refresh")).toEqual([]);
    expect(useSession.getState().user).toEqual(USER);
    expect(cache.get("/groups")).toEqual({ data: "saved" });
    expect(await readCredential()).toBe("refresh-1");
    expect(await get("/users/me")).toEqual(USER);
  });
});
