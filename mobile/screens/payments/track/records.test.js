import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { currentRoute, refusal, renderScreen, settle } from "../../../testing";
import { sampleReplies } from "../../../testing/samples";
import CorrectPaymentScreen from "../pay/CorrectPaymentScreen";
import PayScreen from "../pay/PayScreen";
import StatementScreen from "../statement/StatementScreen";
import MyPaymentsScreen from "./MyPaymentsScreen";

const { user, bills, statement, older } = sampleReplies("bills");

async function press(name) {
  fireEvent.press(await screen.findByRole("button", { name }));
  await settle();
}

const paramsOf = (bill) => ({ membershipId: bill.id, paymentId: bill.contributions[0]?.id });

const open = (Screen, bill, replies) =>
  renderScreen(Screen, {
    user,
    params: paramsOf(bill),
    replies: { [`GET /memberships/${bill.id}`]: bill, ...replies },
  });

test("a rejected payment shows its reason and leads to its correction", async () => {
  await open(MyPaymentsScreen, bills.rejected);
  expect(await screen.findByText("Not found")).toBeTruthy();
  expect(screen.getByText(/Do not pay twice/)).toBeTruthy();
  await press("Correct and resubmit");
  expect(currentRoute()).toEqual({ name: "CorrectPayment", params: paramsOf(bills.rejected) });
});

test("a rejected payment that was paid again does not displace a later top-up", async () => {
  await open(MyPaymentsScreen, bills.topUp);
  expect(await screen.findByRole("button", { name: "Pay 1,000.00 ETB" })).toBeTruthy();
  expect(screen.queryByText(/Do not pay twice/)).toBeNull();
});

test("part of a top-up does not warn of being unpaid", async () => {
  await open(PayScreen, bills.topUp);
  fireEvent.changeText(await screen.findByLabelText("Amount"), "400");
  expect(screen.getByText("This leaves 600.00 ETB to pay.")).toBeTruthy();
});

test("a former member whose refunded payment is reversed is asked to pay it back", async () => {
  await open(MyPaymentsScreen, bills.refundedThenReversed);
  expect(await screen.findByText("To pay back")).toBeTruthy();
  expect(screen.getByText(/^3,000.00 ETB was refunded .* Return it/)).toBeTruthy();
  expect(screen.queryByText(/Send no more money|Remaining/)).toBeNull();
});

test("a freed reference reads as the staff's doing, and cannot be corrected", async () => {
  await open(MyPaymentsScreen, bills.freed);
  expect(await screen.findByText("Freed by staff")).toBeTruthy();
  expect(screen.getByText("The payment no longer counts. Reason: Not hers")).toBeTruthy();
  expect(screen.queryByText(/Taken back|organizer's reason|Correct and resubmit/)).toBeNull();
});

test("an earlier holder is led to their own payments", async () => {
  const { id } = bills.unpaid;
  await open(MyPaymentsScreen, bills.unpaid, {
    [`GET /memberships/${id}`]: refusal(403, "forbidden"),
  });
  await waitFor(() =>
    expect(currentRoute()).toEqual({ name: "EarlierPayments", params: { membershipId: id } }),
  );
});

test("a waiting payment being corrected does not count against itself", async () => {
  const [payment] = bills.waiting.contributions;
  const RESUBMIT = `POST /contributions/${payment.id}/resubmit`;
  const server = await open(CorrectPaymentScreen, bills.waiting, { [RESUBMIT]: payment });
  fireEvent.changeText(await screen.findByLabelText("Amount"), "4,285.72");
  expect(screen.getByText("This covers everything that you owe.")).toBeTruthy();
  await press("Resubmit");
  await press("Confirm");
  await waitFor(() => expect(currentRoute().name).toBe("Tabs"));
  expect(server.sent(RESUBMIT)).toEqual([
    { amountCents: 428572, method: "telebirr", reference: payment.reference },
  ]);
});

test("a payment that was confirmed meanwhile cannot be corrected", async () => {
  await open(CorrectPaymentScreen, bills.confirmed);
  expect(await screen.findByText("Nothing to correct")).toBeTruthy();
});

test("the statement shows income, delivery fees, each member's part and older history", async () => {
  const route = `GET /groups/${statement.group.id}/statement`;
  await renderScreen(StatementScreen, {
    user,
    params: { groupId: statement.group.id },
    replies: { [route]: statement, [`${route}?cursor=${statement.nextCursor}`]: older },
  });
  for (const text of ["Surplus", "Hide", /^Delivery fees/, "400.00 ETB"])
    expect(await screen.findByText(text)).toBeTruthy();
  expect(screen.getByText(/Added by the organizer[^]*Credit 500.00 ETB/)).toBeTruthy();
  fireEvent.press(screen.getByText("History"));
  await press("Show more");
  expect(await screen.findByText(/confirmed 5,200.00 ETB from Sample Selam/)).toBeTruthy();
});
