import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { currentRoute, renderScreen, settle, USER } from "../../testing";
import OrderDetailScreen from "./OrderDetailScreen";
import OrdersScreen from "./OrdersScreen";
import { orderSteps } from "./orderState";
import ShopScreen from "./ShopScreen";

const LINE = { name: "Sample goat", unit: "head", animal: "goat", priceCents: 900000, qty: 1 };
const ORDER = {
  id: "o1",
  userId: USER.id,
  displayName: "Sample Abel",
  status: "placed",
  createdAt: "2027-01-04T06:00:00.000Z",
  items: [LINE],
  totalCents: 900000,
  owedCents: 900000,
  paidCents: 0,
  pendingCents: 0,
  rejectedCount: 0,
  remainingCents: 900000,
  refundDueCents: 0,
  charges: [{ kind: "order", amountCents: 900000 }],
  payee: { acceptedMethods: ["cash"], receivingAccounts: {} },
  contributions: [],
  refunds: [],
  history: [],
  fulfilment: null,
};
const PAID = { ...ORDER, status: "paid", paidCents: 900000, remainingCents: 0 };

async function press(name) {
  fireEvent.press(await screen.findByRole("button", { name }));
  await settle();
}

const openOrder = (order, user) =>
  renderScreen(OrderDetailScreen, {
    user,
    params: { orderId: "o1" },
    replies: { "GET /orders/o1": order, "POST /orders/o1/advance": order },
  });

test("the shop opens on livestock, and an item leads to checkout", async () => {
  const items = [{ ...LINE, id: "i1", weightRange: "22–28 kg" }];
  await renderScreen(ShopScreen, {
    replies: {
      "GET /catalog-items": ({ query }) => ({ items: query.category === "livestock" ? items : [] }),
    },
  });
  await press(/Goat · 22–28 kg/);
  expect(currentRoute()).toEqual({ name: "Checkout", params: { itemId: "i1" } });
});

test("the list says what is unpaid and opens the order", async () => {
  await renderScreen(OrdersScreen, { replies: { "GET /orders": { items: [ORDER] } } });
  await press(/9,000.00 ETB still to pay/);
  expect(currentRoute()).toEqual({ name: "OrderDetail", params: { orderId: "o1" } });
});

test("an unpaid order can be cancelled or paid", async () => {
  await openOrder(ORDER);
  expect(await screen.findByRole("button", { name: "Cancel order" })).toBeEnabled();
  await press("Pay 9,000.00 ETB");
  expect(currentRoute()).toEqual({ name: "Pay", params: { orderId: "o1" } });
});

test("its buyer can neither cancel nor advance a paid order", async () => {
  await openOrder(PAID);
  expect(await screen.findByText("Sample goat")).toBeTruthy();
  expect(screen.queryByRole("button", { name: /Cancel order|Start preparing/ })).toBeNull();
});

test("an operator advances another's order", async () => {
  const server = await openOrder({ ...PAID, userId: "u2" }, { role: "operator" });
  await press("Start preparing");
  await press("Confirm");
  await waitFor(() =>
    expect(server.sent("POST /orders/o1/advance")).toEqual([{ to: "preparing" }]),
  );
});

test.each([
  ["placed", [], "current todo todo todo todo"],
  ["placed", ["placed", "paid"], "current todo todo todo todo"],
  ["delivered", ["delivered", "ready", "preparing", "paid"], "done done done done done"],
  ["cancelled", ["cancelled"], "done failed"],
  ["cancelled", ["cancelled", "preparing", "paid"], "done done done failed"],
])("the timeline of an order that is %s after %j", (status, moves, states) => {
  const history = moves.map((move) => ({ type: "order_updated", data: { status: move } }));
  expect(orderSteps({ status, history }).map((step) => step.state)).toEqual(states.split(" "));
});
