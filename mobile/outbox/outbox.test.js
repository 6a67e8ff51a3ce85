import { act, fireEvent, screen } from "@testing-library/react-native";

import { post } from "../api/client";
import Text from "../components/display/Text";
import Screen from "../components/pages/Screen";
import { useResource } from "../hooks/useResource";
import OutboxScreen from "../screens/outbox/OutboxScreen";
import SignOut from "../screens/profile/SignOut";
import { setOnline } from "../store/connection";
import { expireSession, restoreSession } from "../store/session";
import { goOffline, NO_REPLY, refusal, renderScreen, settle, signIn } from "../testing";
import { listSteps } from "./queue";
import { sendWaiting } from "./sender";
import { defineStep } from "./steps";

const tick = defineStep("tick", {
  send: ({ name }, { takenAt }) => post(`/ticks/${name}`, { takenAt }),
  key: ({ name }) => name,
  needs: ({ after }) => (after ? [after] : []),
  label: ({ name }) => `Tick ${name}`,
  apply: ({ name }, { change }) =>
    change("/ticks", ({ names }) => ({ names: [...new Set([...names, name])] })),
});

function TicksScreen() {
  const resource = useResource("/ticks");
  return (
    <Screen resource={resource}>{({ names }) => <Text>{`Ticked: ${names.join()}`}</Text>}</Screen>
  );
}

const ACCEPTING = Object.fromEntries([..."abcd"].map((name) => [`POST /ticks/${name}`, {}]));
const open = (replies, Subject = TicksScreen) =>
  renderScreen(Subject, { replies: { "GET /ticks": { names: [] }, ...ACCEPTING, ...replies } });
const take = (name, more) => act(() => tick({ groupId: "g1", name, ...more }));
const posts = (server) => server.requests.filter(({ route }) => route.startsWith("POST /ticks"));
const sentNames = (server) =>
  posts(server)
    .map(({ route }) => route.at(-1))
    .join("");

async function reconnect() {
  await act(async () => {
    setOnline(true);
    await sendWaiting();
  });
  await settle();
}

async function press(name) {
  fireEvent.press(screen.getAllByRole("button", { name }).at(-1));
  await settle();
}

test("steps show at once offline, outlive a restart, and then go in order", async () => {
  const server = await open();
  await goOffline();
  for (const name of "bac") await take(name);
  await act(restoreSession);
  expect(screen.getByText("Ticked: b,a,c")).toBeOnTheScreen();
  expect(screen.getByText("Waiting to be sent: 3")).toBeOnTheScreen();

  // The signal goes again before the screen is reloaded.
  server.reply({ "GET /ticks": NO_REPLY });
  await reconnect();
  expect(sentNames(server)).toBe("bac");
  expect(posts(server)[0].body.takenAt).toMatch(/Z$/);
  expect(screen.getByText("Ticked: b,a,c")).toBeOnTheScreen();
  expect(screen.queryByText(/Waiting to be sent/)).toBeNull();
});

test("online, a refusal goes to the caller and nothing is kept", async () => {
  const server = await open({ "POST /ticks/a": refusal(409, "wrong_stage") });
  await act(() =>
    expect(tick({ groupId: "g1", name: "a" })).rejects.toMatchObject({ code: "wrong_stage" }),
  );
  expect(posts(server)[0].body).toEqual({});
  expect(listSteps()).toEqual([]);
});

test.each([
  [true, "ab"],
  [false, "aab"],
])("after a lost reply the server is asked first (saved: %s)", async (saved, sent) => {
  const server = await open({ "POST /ticks/a": NO_REPLY });
  expect(await take("a")).toEqual({ waiting: true });
  const id = posts(server)[0].headers["Request-Id"];
  await goOffline();
  await take("b");
  server.reply({ "POST /ticks/a": {}, [`GET /requests/${id}`]: { saved } });
  await reconnect();
  expect(sentNames(server)).toBe(sent);
  expect(listSteps()).toEqual([]);
});

test("a Wi-Fi login page and a failing server lose nothing, and hold only their own group", async () => {
  const server = await open({
    "POST /ticks/a": "<html>Sign in</html>",
    "POST /ticks/c": refusal(500, "server_error"),
  });
  await goOffline();
  await take("a");
  await take("b");
  await take("c", { groupId: "g2" });
  await take("d", { groupId: "g3" });
  await reconnect();
  expect(sentNames(server)).toBe("acd");
  expect(listSteps().map(({ key, refusal }) => refusal ?? key)).toEqual(["a", "b", "c"]);
});

describe("a refused step", () => {
  async function refuseFirst(Subject) {
    const server = await open({ "POST /ticks/a": refusal(409, "already_handed_over") }, Subject);
    await goOffline();
    await take("a");
    await take("b", { after: "a" });
    await take("c", { after: "b" });
    await take("d");
    server.reply({ "GET /ticks": { names: ["d"] } });
    await reconnect();
    return server;
  }

  test("holds back only what needs it, until a new step takes its place", async () => {
    const server = await refuseFirst();
    expect(sentNames(server)).toBe("ad");
    expect(screen.getByText("Ticked: d")).toBeOnTheScreen();
    expect(screen.getByText("Not accepted: 1. See why")).toBeOnTheScreen();

    server.reply(ACCEPTING);
    await take("a");
    await settle();
    expect(sentNames(server)).toBe("adabc");
    expect(listSteps()).toEqual([]);
  });

  test("is listed with its reason until the user removes it", async () => {
    const server = await refuseFirst(OutboxScreen);
    expect(screen.getByTestId("step-a")).toHaveTextContent(/Tick a.*already been handed over/);
    expect(screen.getByTestId("step-c")).toHaveTextContent(/Waits for a step above/);
    fireEvent.press(screen.getAllByRole("button", { name: "Remove" })[0]);
    await settle();
    await press("Remove");
    expect(sentNames(server)).toBe("adbc");
    expect(screen.getByText("Everything is sent")).toBeOnTheScreen();
  });
});

test("an expired sign-in keeps the steps for that user alone, and signing out warns", async () => {
  const server = await open({}, SignOut);
  await goOffline();
  await take("a");
  await act(expireSession);
  await act(() => signIn({ id: "someone-else" }));
  await reconnect();
  expect(sentNames(server)).toBe("");

  await act(expireSession);
  await act(() => signIn());
  await press("Sign out");
  expect(screen.getByText(/Not sent yet: 1/)).toBeOnTheScreen();
  expect(screen.getByText("Tick a")).toBeOnTheScreen();
  await reconnect();
  expect(sentNames(server)).toBe("a");
});
