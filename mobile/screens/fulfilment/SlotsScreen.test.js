import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { renderScreen, settle } from "../../testing";
import SlotsScreen from "./SlotsScreen";

const SLOT = {
  id: "s1",
  kind: "pickup",
  capacity: 2,
  booked: 1,
  start: "2027-01-07T04:00:00.000Z",
  end: "2027-01-07T06:00:00.000Z",
};
const member = (heap, displayName, fulfilment) => ({
  id: `m${heap}`,
  displayName,
  heap,
  kg: 50,
  remainingCents: 0,
  fulfilment,
});
const MEMBERS = [
  member(1, "Sample Almaz", { id: "f1", slotId: "s1", status: "scheduled" }),
  member(2, "Sample Dawit", null),
];

const open = (status, replies) =>
  renderScreen(SlotsScreen, {
    params: { groupId: "g1" },
    replies: {
      "GET /groups/g1/roster": {
        group: { title: "Sample ox", status },
        slots: [SLOT],
        members: MEMBERS,
      },
      ...replies,
    },
  });

async function press(name) {
  fireEvent.press(await screen.findByRole("button", { name }));
  await settle();
}

test.each([
  [/Sample Almaz/, "POST /fulfilments/f1/handover"],
  [/Sample Dawit/, "POST /memberships/m2/handover"],
])("the code of %s goes to %s", async (name, route) => {
  const server = await open("ready", { [route]: {} });
  await press(name);
  fireEvent.changeText(screen.getByLabelText("Confirmation code"), "012 345");
  await press("Hand over");
  await waitFor(() => expect(server.sent(route)).toEqual([{ code: "012345" }]));
});

test("an unfinished code does not stand in the way of marking missed", async () => {
  const server = await open("ready", { "POST /memberships/m2/missed": {} });
  await press(/Sample Dawit/);
  await press("Hand over");
  await press("They did not come");
  expect(screen.queryByText("Fill this in.")).toBeNull();
  await press("Mark as missed");
  await waitFor(() => expect(server.sent("POST /memberships/m2/missed")).toHaveLength(1));
});

test("nothing is handed over before Ready, and a booked slot cannot be removed", async () => {
  await open("butchered");
  expect(await screen.findByText("Sample Almaz")).toBeTruthy();
  expect(screen.queryByRole("button", { name: /Sample Almaz|Remove slot/ })).toBeNull();
});
