import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { drafts } from "../../store/userData";
import { currentRoute, goOffline, renderScreen, settle } from "../../testing";
import { sampleReplies } from "../../testing/samples";
import { payDraftKey } from "../payments/pay/transfer";
import CheckoutScreen from "./CheckoutScreen";

const { items, placed } = sampleReplies("shop");
const ITEM = items.noSlot;

const open = (more) =>
  renderScreen(CheckoutScreen, {
    params: { itemId: ITEM.id },
    replies: {
      [`GET /catalog-items/${ITEM.id}`]: { ...ITEM, ...more },
      "POST /orders": placed,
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
    expect(currentRoute()).toEqual({ name: "OrderDetail", params: { orderId: placed.id } }),
  );
  expect(server.sent("POST /orders")).toEqual([
    { id: expect.any(String), items: [{ itemId: ITEM.id, qty: 0.5 }], expectedTotalCents: 120001 },
  ]);
  expect(drafts.get(payDraftKey(placed)).presets).toEqual({ method: "cash" });
});

test("while a slot has room, one must be chosen", async () => {
  await open(items.withRoom);
  await press("Review order");
  expect(screen.getByText("Choose a time.")).toBeTruthy();
});

test("tapping the one slot, which is full, still lets the order go to be booked later", async () => {
  const server = await open(items.full);
  fireEvent.press(await screen.findByRole("radio", { name: /9:00–11:00/ }));
  expect(screen.getByText("Slot full")).toBeTruthy();
  expect(screen.getByText(/You can order now, and book a time/)).toBeTruthy();
  await press("Review order");
  expect(screen.getByText("To be booked later")).toBeTruthy();
  await press("Place order");
  await waitFor(() => expect(server.sent("POST /orders")).toHaveLength(1));
  expect(server.sent("POST /orders")[0].fulfilment).toBeUndefined();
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
