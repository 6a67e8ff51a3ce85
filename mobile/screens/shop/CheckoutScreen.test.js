import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { drafts } from "../../store/userData";
import { currentRoute, goOffline, renderScreen, settle } from "../../testing";
import { payDraftKey } from "../payments/pay/transfer";
import CheckoutScreen from "./CheckoutScreen";

const ITEM = {
  id: "00000000-0000-4000-8000-0000000000c1",
  name: "Dried meat",
  unit: "kg",
  priceCents: 240001,
  active: true,
  shop: { acceptedMethods: ["telebirr", "cash"], pickupPoint: "", slots: [] },
};
const SLOT = {
  id: "00000000-0000-4000-8000-0000000000b1",
  kind: "pickup",
  capacity: 2,
  booked: 0,
  start: "2027-01-07T04:00:00.000Z",
  end: "2027-01-07T06:00:00.000Z",
};

const open = (more) =>
  renderScreen(CheckoutScreen, {
    params: { itemId: ITEM.id },
    replies: {
      [`GET /catalog-items/${ITEM.id}`]: { ...ITEM, ...more },
      "POST /orders": { id: "o1" },
    },
  });

async function press(name) {
  fireEvent.press(await screen.findByRole("button", { name }));
  await settle();
}

test.each([
  ["kg", "Quantity in kg", "0.3", "Order at least 0.5 kg, in steps of 0.25 kg."],
  ["kg", "Quantity in kg", "0", "Order at least 0.5 kg, in steps of 0.25 kg."],
  ["head", "Number of animals", "0", "Order whole animals, at least 1."],
  ["head", "Number of animals", "1.5", "Order whole animals, at least 1."],
  ["kg", "Quantity in kg", "1/2", "Order at least 0.5 kg, in steps of 0.25 kg."],
  ["kg", "Quantity in kg", "1,250", "This number is too large."],
])("by the %s, %s of %s is refused", async (unit, label, typed, message) => {
  await open({ unit });
  fireEvent.changeText(await screen.findByLabelText(label), typed);
  await press("Review order");
  expect(screen.getByText(message)).toBeTruthy();
  expect(screen.queryByText("Place order")).toBeNull();
});

test("with no slot a cash order goes unbooked, at the total shown, and asks for no report yet", async () => {
  const server = await open();
  fireEvent.changeText(await screen.findByLabelText("Quantity in kg"), "0,5");
  await press(/^Pay by/);
  fireEvent.press(await screen.findByRole("radio", { name: /Cash/ }));
  await press("Review order");
  await press("Place order");
  await waitFor(() =>
    expect(currentRoute()).toEqual({ name: "OrderDetail", params: { orderId: "o1" } }),
  );
  expect(server.sent("POST /orders")).toEqual([
    { id: expect.any(String), items: [{ itemId: ITEM.id, qty: 0.5 }], expectedTotalCents: 120001 },
  ]);
  expect(drafts.get(payDraftKey({ id: "o1" })).edits).toEqual({ method: "cash" });
});

test("while a slot has room, one must be chosen", async () => {
  await open({ shop: { ...ITEM.shop, slots: [SLOT] } });
  await press("Review order");
  expect(screen.getByText("Choose a time.")).toBeTruthy();
});

test("nothing is ordered offline", async () => {
  await open();
  await goOffline();
  expect(screen.getByRole("button", { name: "Review order" })).toBeDisabled();
});

test("an archived item has no form", async () => {
  await open({ active: false });
  expect(await screen.findByText("This item is no longer sold.")).toBeTruthy();
});
