import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { goOffline, refusal, renderScreen, settle } from "../../testing";
import { sampleReplies } from "../../testing/samples";
import FulfilmentScreen from "./FulfilmentScreen";

const { organizer, shares } = sampleReplies("handover");
const { booked, unbooked, named, early } = shares;
const DELIVERY = booked.slots.find(({ kind }) => kind === "delivery");

const open = (share, replies, language) =>
  renderScreen(FulfilmentScreen, {
    language,
    user: { id: share.membership.userId ?? organizer.id },
    params: { membershipId: share.membership.id },
    replies: { [`GET /memberships/${share.membership.id}/fulfilment`]: share, ...replies },
  });

async function press(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

test("a full slot can be tried, and is refused", async () => {
  const server = await open(unbooked, { "POST /fulfilments": refusal(409, "slot_full") });
  await press("radio", /9:00–11:00/);
  expect(screen.getByText("Slot full")).toBeTruthy();
  await press("button", "Book pickup");
  await press("button", "Confirm");
  await waitFor(() => expect(screen.getAllByText("Slot full")).toHaveLength(2));
  expect(server.sent("POST /fulfilments")).toHaveLength(1);
});

test("delivery shows its fee first and starts from the holder's phone", async () => {
  const server = await open(booked, { "POST /fulfilments": booked.fulfilment });
  await press("button", "Change booking");
  expect(screen.getByText("Your current booking")).toBeTruthy();
  expect(screen.queryByText("Slot full")).toBeNull();
  await press("radio", "Delivery");
  await press("radio", /9:00–11:00/);
  fireEvent.changeText(screen.getByLabelText("Delivery address"), " Sample  street ");
  await press("button", "Book delivery");
  expect(await screen.findByText("+150.00 ETB")).toBeTruthy();
  await press("button", "Confirm");
  await waitFor(() =>
    expect(server.sent("POST /fulfilments")).toEqual([
      {
        membershipId: booked.membership.id,
        kind: "delivery",
        slotId: DELIVERY.id,
        address: "Sample street",
        phone: booked.membership.phone,
      },
    ]),
  );
});

test("the code keeps its leading zero and stays offline, in Amharic too", async () => {
  await open({ ...booked, confirmationCode: "012345" }, {}, "am");
  await goOffline();
  expect(screen.getByLabelText("የርክክብ ኮድ 0 1 2 3 4 5")).toBeTruthy();
  expect(screen.getByRole("button", { name: "ቀጠሮ ቀይር" })).toBeDisabled();
});

test("a named member's booking has no code, and does not start from the organizer's phone", async () => {
  await open(named);
  expect(await screen.findByText("How will Sample Elder get the meat?")).toBeTruthy();
  expect(screen.queryByTestId("handover-code")).toBeNull();
  await press("radio", "Delivery");
  expect(screen.getByLabelText("Phone").props.value).toBe("");
});

test("there is nothing to book before the group is funded", async () => {
  await open(early);
  expect(await screen.findByText("Booking opens once the group is funded")).toBeTruthy();
});
