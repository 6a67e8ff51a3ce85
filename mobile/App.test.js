import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Share } from "react-native";

import { forgetTokens } from "./api/client";
import { linking } from "./navigation/linking";
import { ROUTES } from "./navigation/routes";
import { readCredential, saveCredential } from "./store/credential";
import { currentRoute, reply, settle, signIn, toasts, USER } from "./testing";
import { launch, NEVER, notices } from "./testing/launch";
import { shareText } from "./utils/share";

jest.mock("./utils/fonts", () => ({
  ...jest.requireActual("./utils/fonts"),
  useAppFonts: () => true,
}));

const FUNDED = {
  id: 1,
  type: "group_funded",
  groupId: "g1",
  data: { title: "Sample ox" },
  read: false,
  createdAt: "2027-01-04T06:00:00Z",
};

test("screens have their own names and addresses", () => {
  expect(new Set(ROUTES.map(({ name }) => name)).size).toBe(ROUTES.length);
  const shapes = ROUTES.map(({ path }) => path.replace(/:\w+/g, ":"));
  expect(new Set(shapes).size).toBe(ROUTES.length);
  expect(linking.config.screens.GroupDetail.path).toBe("app/group/:groupId");
});

test("signing in opens the waiting link, and only the keychain gets the credential", async () => {
  const server = await launch("kircha://app/profile/past-groups", {
    "POST /auth/request-code": reply(204),
    "POST /auth/verify": { token: "bearer-9", refreshToken: "refresh-9", user: USER },
  });
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: "/health", useNativeReachability: false }),
  );
  expect(screen.queryByText("E-mail")).toBeNull();
  fireEvent.changeText(screen.getByLabelText("Phone number"), "0911 00 00 01");
  fireEvent.press(screen.getByRole("button", { name: "Send code" }));
  fireEvent.changeText(await screen.findByLabelText("6-digit code"), "012 345");

  expect(await screen.findByText("No past groups yet")).toBeOnTheScreen();
  expect(server.sent("POST /auth/verify")).toEqual([
    { contact: "+251911000001", code: "012345", id: expect.any(String) },
  ]);
  expect(await readCredential()).toBe("refresh-9");
  const saved = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(saved)).not.toMatch(/bearer-9|refresh-9/);

  fireEvent.press(screen.getByRole("button", { name: "Back" }));
  await settle();
  expect(currentRoute().name).toBe("MyGroups");
});

test("a restart needs no code, and toasts a missed notice once", async () => {
  await signIn();
  await forgetTokens();
  await saveCredential("refresh-1");
  const replies = {
    "POST /auth/refresh": { token: "bearer-2", refreshToken: "refresh-1", user: USER },
    "GET /notices": notices([FUNDED]),
    "POST /notices/read": NEVER,
  };
  const server = await launch(null, replies);
  await waitFor(() => expect(toasts()).toEqual(["The group is funded"]));
  expect(server.sent("POST /auth/refresh")).toEqual([{ refreshToken: "refresh-1" }]);
  expect(server.sent("PATCH /users/me")).toContainEqual({
    pushToken: expect.stringContaining(USER.id),
  });

  screen.unmount();
  const again = await launch("kircha://app/notices", replies);
  fireEvent.press(await screen.findByText("The group is funded"));
  await settle();
  expect(toasts()).toHaveLength(1);
  expect(again.sent("POST /notices/read")).toHaveLength(1);
  expect(currentRoute()).toEqual({ name: "GroupDetail", params: { groupId: "g1" } });
});

test("losing the connection shows the banner, and regaining it reloads the screen", async () => {
  await signIn();
  const server = await launch(null);
  const [report] = NetInfo.addEventListener.mock.lastCall;
  act(() => report({ isInternetReachable: false }));
  act(() => report({ isInternetReachable: null }));
  expect(screen.getByText("Offline — showing saved data")).toBeOnTheScreen();

  const loads = server.sent("GET /groups").length;
  act(() => report({ isInternetReachable: true }));
  await settle();
  expect(server.sent("GET /groups")).toHaveLength(loads + 1);
});

test("a network that Android distrusts counts as online while the server answers", async () => {
  await signIn();
  const server = await launch(null);
  const [report] = NetInfo.addEventListener.mock.lastCall;
  report({ isConnected: true, isInternetReachable: false });
  await settle();
  expect(server.sent("HEAD /health")).toHaveLength(1);
  expect(screen.queryByText("Offline — showing saved data")).toBeNull();
});

test("text is shared through the phone's share sheet", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  await shareText("የገና ቅርጫ");
  expect(share).toHaveBeenCalledWith({ message: "የገና ቅርጫ" });
  expect(toasts()).toEqual([]);

  share.mockRejectedValue(new Error("No app can take it"));
  await shareText("የገና ቅርጫ");
  expect(toasts()).toHaveLength(1);
});
