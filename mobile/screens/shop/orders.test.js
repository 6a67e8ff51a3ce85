import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { currentRoute, renderScreen, settle } from "../../testing";
import { sampleReplies } from "../../testing/samples";
import OrderDetailScreen from "./OrderDetailScreen";
import OrdersScreen from "./OrdersScreen";
import { orderSteps } from "./orderState";
import ShopScreen from "./ShopScreen";

const { buyer, goat, placed, paid, orders } = sampleReplies("shop");
const orderId = placed.id;
const ADVANCE = `POST /orders/${orderId}/advance`;

async function press(name) {
  fireEvent.press(await screen.findByRole("button", { name }));
  await settle();
}

const openOrder = (order, user = buyer) =>
  renderScreen(OrderDetailScreen, {
    user,
    params: { orderId },
    replies: { [`GET /orders/${orderId}`]: order, [ADVANCE]: order },
  });

test("the shop opens on livestock, and an item leads to checkout", async () => {
  const items = [goat];
  await renderScreen(ShopScreen, {
    replies: {
      "GET /catalog-items": ({ query }) => ({ items: query.category === "livestock" ? items : [] }),
    },
  });
  await press(/Goat · 22–28 kg/);
  expect(currentRoute()).toEqual({ name: "Checkout", params: { itemId: goat.id } });
});

test("the list says what is unpaid and opens the order", async () => {
  await renderScreen(OrdersScreen, { replies: { "GET /orders": orders } });
  await press(/9,000.00 ETB still to pay/);
  expect(currentRoute()).toEqual({ name: "OrderDetail", params: { orderId } });
});

test("an unpaid order can be cancelled or paid", async () => {
  await openOrder(placed);
  expect(await screen.findByRole("button", { name: "Cancel order" })).toBeEnabled();
  expect(screen.getByText(/^Pay by .* to keep this time/)).toBeTruthy();
  await press("Pay 9,000.00 ETB");
  expect(currentRoute()).toEqual({ name: "Pay", params: { orderId } });
});

test("its buyer can neither cancel nor advance a paid order", async () => {
  await openOrder(paid);
  expect(await screen.findByText("Sample goat")).toBeTruthy();
  expect(screen.queryByRole("button", { name: /Cancel order|Start preparing/ })).toBeNull();
});

test("an operator advances another's order", async () => {
  const server = await openOrder(paid, { role: "operator" });
  await press("Start preparing");
  await press("Confirm");
  await waitFor(() => expect(server.sent(ADVANCE)).toEqual([{ to: "preparing" }]));
});

test.each([
  ["unpaid", placed, true],
  ["paid", paid, false],
])("the operator is offered Not paid only as a true reason: %s", async (_, order, offered) => {
  await openOrder(order, { role: "operator" });
  await press("Cancel order");
  expect(screen.getByText("Out of stock")).toBeTruthy();
  expect(Boolean(screen.queryByText("Not paid"))).toBe(offered);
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
