import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { goOffline, refusal, renderScreen, settle, USER } from "../../testing";
import FulfilmentScreen from "./FulfilmentScreen";

const MEMBERSHIP = "00000000-0000-4000-8000-0000000000a1";
const slot = (digit, kind, booked) => ({
  id: `00000000-0000-4000-8000-0000000000b${digit}`,
  kind,
  capacity: 2,
  booked,
  start: "2027-01-07T04:00:00.000Z",
  end: "2027-01-07T06:00:00.000Z",
});
const [FULL, DELIVERY] = [slot(1, "pickup", 2), slot(2, "delivery", 0)];
const BOOKING = { ...FULL, slotId: FULL.id, status: "scheduled", address: null, phone: null };

const open = (more, replies, language) =>
  renderScreen(FulfilmentScreen, {
    language,
    params: { membershipId: MEMBERSHIP },
    replies: {
      [`GET /memberships/${MEMBERSHIP}/fulfilment`]: {
        group: { title: "Sample ox", animal: "ox", status: "ready", deliveryFeeCents: 15000 },
        membership: {
          id: MEMBERSHIP,
          collection: "pickup",
          heap: 2,
          kg: 33.33,
          owedCents: 100000,
          paidCents: 100000,
          pendingCents: 0,
          remainingCents: 0,
          refundDueCents: 0,
        },
        confirmationCode: "012345",
        fulfilment: null,
        slots: [FULL, DELIVERY],
        ...more,
      },
      ...replies,
    },
  });

async function press(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

test("a full slot can be tried, and is refused", async () => {
  const server = await open({}, { "POST /fulfilments": refusal(409, "slot_full") });
  await press("radio", /7:00–9:00/);
  expect(screen.getByText("Slot full")).toBeTruthy();
  await press("button", "Book pickup");
  await waitFor(() => expect(screen.getAllByText("Slot full")).toHaveLength(2));
  expect(server.sent("POST /fulfilments")).toHaveLength(1);
});

test("delivery shows its fee first and starts from the profile's phone", async () => {
  const server = await open({}, { "POST /fulfilments": BOOKING });
  await press("radio", "Delivery");
  await press("radio", /7:00–9:00/);
  fireEvent.changeText(screen.getByLabelText("Delivery address"), " Sample  street ");
  await press("button", "Book delivery");
  expect(await screen.findByText("+150.00 ETB")).toBeTruthy();
  await press("button", "Confirm");
  await waitFor(() =>
    expect(server.sent("POST /fulfilments")).toEqual([
      {
        membershipId: MEMBERSHIP,
        kind: "delivery",
        slotId: DELIVERY.id,
        address: "Sample street",
        phone: USER.phone,
      },
    ]),
  );
});

test("the member's own place in a full slot is not refused", async () => {
  await open({ fulfilment: BOOKING });
  await press("button", "Change booking");
  expect(screen.getByText("Your current booking")).toBeTruthy();
  expect(screen.queryByText("Slot full")).toBeNull();
});

test("the code keeps its leading zero and stays offline, in Amharic too", async () => {
  await open({ fulfilment: BOOKING }, {}, "am");
  await goOffline();
  expect(screen.getByLabelText("የማረጋገጫ ኮድ 0 1 2 3 4 5")).toBeTruthy();
  expect(screen.getByRole("button", { name: "ቀጠሮ ቀይር" })).toBeDisabled();
});

test("there is nothing to book before there is a code", async () => {
  await open({ confirmationCode: null });
  expect(await screen.findByText("Booking opens once the animal is butchered")).toBeTruthy();
});
