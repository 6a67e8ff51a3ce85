import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { groupUrl } from "../../api/groups";
import { primeResource } from "../../api/resources";
import { drawnReply } from "../../outbox/overlay";
import { currentRoute, goOffline, NO_REPLY, refusal, renderScreen, settle } from "../../testing";
import { sampleReplies } from "../../testing/samples";
import SlotsScreen from "./SlotsScreen";

const { organizer, detail, rosters } = sampleReplies("handover");
const [ALMAZ, DAWIT, ELDER] = ["Almaz", "Dawit", "Elder"].map(
  (name) => rosters.ready.members.find(({ displayName }) => displayName.endsWith(name)).id,
);
const ROSTER = `GET /groups/${detail.id}/roster`;
const step = (id, verb) => `POST /memberships/${id}/${verb}`;

const open = (roster, replies) =>
  renderScreen(SlotsScreen, {
    user: organizer,
    params: { groupId: detail.id },
    replies: { [ROSTER]: roster, ...replies },
  });

async function press(name, role = "button") {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

test("a code is sent with the pickup, and a wrong one gives the tries left", async () => {
  const route = step(DAWIT, "handover");
  const server = await open(rosters.ready, {
    [route]: refusal(400, "wrong_handover_code", { params: { left: 3 } }),
  });
  await press(/Sample Dawit/);
  expect(screen.getByText(/This first handover locks the weights/)).toBeTruthy();
  fireEvent.changeText(screen.getByLabelText("Handover code"), "012 345");
  await press("Collected in person", "checkbox");
  await press("Hand over");
  expect(await screen.findByText(/Tries left: 3/)).toBeTruthy();
  expect(server.sent(route)).toEqual([{ code: "012345", asPickup: true, timesPassed: 0 }]);
});

test("a named member is handed over by name, and never asked for a code", async () => {
  const route = step(ELDER, "handover");
  const server = await open(rosters.ready, { [route]: {} });
  await press(/Sample Elder/);
  expect(screen.queryByText(/code/i)).toBeNull();
  await press("Hand over");
  await waitFor(() =>
    expect(server.sent(route)).toEqual([{ collectedBy: "Sample Elder", timesPassed: 0 }]),
  );
});

test("marking missed warns before the slot has ended, whatever code was begun", async () => {
  const far = { end: "2099-01-01T00:00:00.000Z" };
  const members = rosters.ready.members.map((line) =>
    line.id === ALMAZ ? { ...line, fulfilment: { ...line.fulfilment, ...far } } : line,
  );
  const server = await open({ ...rosters.ready, members }, { [step(ALMAZ, "missed")]: {} });
  await press(/Sample Almaz/);
  await press("Hand over");
  await press("They did not come");
  expect(screen.getByText("Their slot has not ended yet")).toBeTruthy();
  await press("Mark as missed");
  await waitFor(() => expect(server.sent(step(ALMAZ, "missed"))).toHaveLength(1));
});

test("a sum that waits for confirmation is not asked for again", async () => {
  await open(rosters.owing);
  await press(/Sample Dawit/);
  expect(screen.getAllByText("300.00 ETB waits for confirmation")).toHaveLength(2);
  expect(screen.queryByRole("button", { name: "Record a payment" })).toBeNull();
  await press("Check the payment");
  expect(currentRoute()).toMatchObject({ name: "MemberPayments", params: { membershipId: DAWIT } });
});

test("before Ready only a named member can be tapped, to book for them", async () => {
  await open(rosters.butchered);
  expect(await screen.findByText("Sample Almaz")).toBeTruthy();
  expect(screen.queryByRole("button", { name: /Sample Almaz/ })).toBeNull();
  expect(screen.getAllByRole("button", { name: /Remove slot/ })).toHaveLength(1);
  await press(/Sample Elder/);
  expect(currentRoute()).toMatchObject({ name: "Fulfilment", params: { membershipId: ELDER } });
});

test("steps taken with no signal complete the saved group, and undoing one takes that back", async () => {
  const server = await open(rosters.ready);
  primeResource(groupUrl(detail.id), detail);
  // The check of the connection stays out, so that it leaves no timer behind.
  server.reply({ [ROSTER]: NO_REPLY, "HEAD /health": () => new Promise(() => {}) });
  await goOffline();
  await press(/Sample Elder/);
  await press("Hand over");
  for (const name of [/Sample Almaz/, /Sample Dawit/])
    for (const button of [name, "They did not come", "Mark as missed"]) await press(button);
  expect(await screen.findByText("Completed")).toBeTruthy();
  expect(drawnReply(groupUrl(detail.id))).toMatchObject({
    status: "completed",
    firstHandoverAt: expect.any(String),
  });

  for (const button of [/Sample Dawit/, "Undo missed", "Undo missed"]) await press(button);
  expect(await screen.findByText("Ready")).toBeTruthy();
  expect(drawnReply(groupUrl(detail.id))).toMatchObject({ status: "ready", completedAt: null });
});
