import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { currentRoute, renderScreen, settle } from "../../../testing";
import CorrectPaymentScreen from "../pay/CorrectPaymentScreen";
import MyPaymentsScreen from "./MyPaymentsScreen";
import { BILL_ROUTE, MEMBERSHIP_ID, sampleMembership, samplePayment } from "../samples";
import StatementScreen from "../statement/StatementScreen";

async function press(name) {
  fireEvent.press(await screen.findByRole("button", { name }));
  await settle();
}

const open = (Screen, payment, more) =>
  renderScreen(Screen, {
    params: { membershipId: MEMBERSHIP_ID, paymentId: "p1" },
    replies: {
      [BILL_ROUTE]: sampleMembership({ contributions: [samplePayment(payment)], ...more }),
      "POST /contributions/p1/resubmit": samplePayment(),
    },
  });

test("a rejected payment shows its reason and leads to its correction", async () => {
  await open(MyPaymentsScreen, { status: "rejected", rejectReason: "Not found" });
  expect(await screen.findByText("Not found")).toBeTruthy();
  await press("Correct and resubmit");
  expect(currentRoute()).toEqual({
    name: "CorrectPayment",
    params: { membershipId: MEMBERSHIP_ID, paymentId: "p1" },
  });
});

test("a waiting payment being corrected does not count against itself", async () => {
  const server = await open(CorrectPaymentScreen, {}, { pendingCents: 200000 });
  fireEvent.changeText(await screen.findByLabelText("Amount"), "4,285.72");
  expect(screen.getByText("This covers everything that you owe.")).toBeTruthy();
  await press("Resubmit");
  await press("Confirm");
  await waitFor(() => expect(currentRoute().name).toBe("Tabs"));
  expect(server.sent("POST /contributions/p1/resubmit")).toEqual([
    { amountCents: 428572, method: "telebirr", reference: "EA47CKG7T3" },
  ]);
});

test("a payment that was confirmed meanwhile cannot be corrected", async () => {
  await open(CorrectPaymentScreen, { status: "confirmed", receivedCents: 200000 });
  expect(await screen.findByText("Nothing to correct")).toBeTruthy();
});

test("the statement shows a surplus, each member's part and older pages of history", async () => {
  const entry = (id, subjectName) => ({
    id,
    type: "member_joined",
    subjectName,
    createdAt: "2027-01-04T06:00:00.000Z",
    data: { shares: 1 },
  });
  const statement = {
    group: { title: "Sample ox", animal: "ox", shareCount: 2, sharePriceCents: 500000 },
    settlement: { shareMoneyCents: 1e6, actualPriceCents: 9e5, costs: [], differenceCents: 1e5 },
    totals: { confirmedCents: 1e6, spentCents: 9e5, refundedCents: 0, heldCents: 1e5 },
    members: [{ ...sampleMembership(), displayName: "Selam", settlementCents: -50000 }],
    items: [entry(2, "Selam")],
    nextCursor: "2",
  };
  await renderScreen(StatementScreen, {
    params: { groupId: "g1" },
    replies: {
      "GET /groups/g1/statement": statement,
      "GET /groups/g1/statement?cursor=2": { items: [entry(1, "Dawit")], nextCursor: null },
    },
  });
  expect(await screen.findByText("Surplus")).toBeTruthy();
  expect(screen.getByText(/Credit 500.00 ETB/)).toBeTruthy();
  fireEvent.press(screen.getByText("History"));
  await press("Show more");
  expect(await screen.findByText("Dawit joined with 1 share.")).toBeTruthy();
});
