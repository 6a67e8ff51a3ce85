import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as Clipboard from "expo-clipboard";

import { drafts } from "../../../store/userData";
import { currentRoute, goOffline, refusal, renderScreen, settle } from "../../../testing";
import { sampleReplies } from "../../../testing/samples";
import PayScreen from "./PayScreen";

jest.mock("expo-clipboard", () => ({ getStringAsync: jest.fn() }));

const SENT =
  "You have transferred ETB 1,500.00 to Sample Organizer (2519****0000) on 04/01/2027. Your transaction number is EA47CKG7T3. Your current E-Money Account balance is ETB 11,630.41. Thank you for using telebirr";
const DEBITED =
  "Dear Selam your Account 1*****1234 has been debited with ETB 4,297.22. Your Current Balance is ETB 900.00. Thank you for Banking with CBE! https://apps.cbe.com.et:100/?id=FT27004DVCLV12341234";

const { user, bills } = sampleReplies("bills");

const open = (bill = bills.unpaid, replies = {}) =>
  renderScreen(PayScreen, {
    user,
    params: { membershipId: bill.id },
    replies: {
      [`GET /memberships/${bill.id}`]: bill,
      "POST /contributions": ({ body }) => body,
      ...replies,
    },
  });

async function press(name) {
  fireEvent.press(await screen.findByRole("button", { name }));
  await settle();
}

async function paste(text) {
  Clipboard.getStringAsync.mockResolvedValueOnce(text);
  await press("Paste the bank's message");
}

async function submit() {
  await press("Submit payment");
  await press("Confirm");
}

test("a pasted message is submitted as its three fields, and Group detail follows", async () => {
  const server = await open();
  await paste(SENT);
  await submit();
  expect(server.sent("POST /contributions")).toEqual([
    {
      id: expect.any(String),
      membershipId: bills.unpaid.id,
      amountCents: 150000,
      method: "telebirr",
      reference: "EA47CKG7T3",
    },
  ]);
  expect(currentRoute()).toEqual({
    name: "GroupDetail",
    params: { groupId: bills.unpaid.groupId },
  });
});

test("an order is paid in cash with no reference, and Order detail follows", async () => {
  const order = bills.cashOrder;
  const server = await renderScreen(PayScreen, {
    params: { orderId: order.id },
    replies: { [`GET /orders/${order.id}`]: order, "POST /contributions": ({ body }) => body },
  });
  expect(await screen.findByText("Pay the shop in cash.")).toBeTruthy();
  await submit();
  expect(server.sent("POST /contributions")).toMatchObject([
    { orderId: order.id, method: "cash", amountCents: 428572 },
  ]);
  expect(currentRoute()).toEqual({ name: "OrderDetail", params: { orderId: order.id } });
});

test("a debit that may include fees is flagged until its amount is changed", async () => {
  await open();
  await paste(DEBITED);
  expect(screen.getByLabelText("Reference")).toHaveDisplayValue("FT27004DVCLV");
  expect(screen.getByText(/may include bank fees/)).toBeTruthy();
  fireEvent.changeText(screen.getByLabelText("Amount"), "4285.72");
  expect(screen.queryByText(/may include bank fees/)).toBeNull();
});

test("a bare reference leaves the method for the member to choose", async () => {
  const server = await open();
  await paste("EA47CKG7T3");
  expect(screen.getByText(/Choose the method/)).toBeTruthy();
  await press("Submit payment");
  expect(screen.queryByRole("button", { name: "Confirm" })).toBeNull();
  expect(server.sent("POST /contributions")).toEqual([]);
});

test("other text says so and leaves what was typed", async () => {
  await open();
  fireEvent.changeText(await screen.findByLabelText("Reference"), "EA47");
  await paste("See you at 7, bring 500 birr");
  expect(screen.getByText(/not a message about a transfer/)).toBeTruthy();
  expect(screen.getByLabelText("Reference")).toHaveDisplayValue("EA47");
});

test("a refused clipboard offers a field to paste into", async () => {
  await open();
  Clipboard.getStringAsync.mockRejectedValueOnce(new Error("denied"));
  await press("Paste the bank's message");
  fireEvent.changeText(screen.getByLabelText("The bank's message"), SENT);
  await press("Fill in from this");
  expect(screen.getByLabelText("Amount")).toHaveDisplayValue("1500.00");
  expect(screen.queryByLabelText("The bank's message")).toBeNull();
});

test("a duplicate is refused and the form keeps its data", async () => {
  await open(bills.unpaid, { "POST /contributions": refusal(409, "duplicate_reference") });
  await paste(SENT);
  await submit();
  expect(await screen.findByText("This reference was already submitted.")).toBeTruthy();
  expect(screen.getByLabelText("Reference")).toHaveDisplayValue("EA47CKG7T3");
});

test("when a waiting payment covers everything, the form is behind a tap", async () => {
  await open(bills.allWaiting);
  expect(await screen.findByText(/Do not pay again/)).toBeTruthy();
  expect(screen.queryByLabelText("Amount")).toBeNull();
  await press("Report another payment");
  expect(screen.getByLabelText("Amount")).toHaveDisplayValue("");
});

test("a cancelled group shows no account to pay into, and still takes a report", async () => {
  const server = await open(bills.cancelled);
  expect(await screen.findByText("This group is cancelled")).toBeTruthy();
  expect(screen.queryByRole("button", { name: "Copy CBE" })).toBeNull();
  await paste(SENT);
  await submit();
  expect(server.sent("POST /contributions")).toHaveLength(1);
});

test("a changed agreement leads to Agreement", async () => {
  await open(bills.newAgreement);
  await press("Read the new agreement");
  expect(currentRoute()).toEqual({
    name: "Agreement",
    params: { groupId: bills.newAgreement.groupId, membershipId: bills.newAgreement.id },
  });
});

test("submitting is disabled offline", async () => {
  await open();
  await goOffline();
  await waitFor(() =>
    expect(screen.getByRole("button", { name: "Submit payment" })).toBeDisabled(),
  );
});

test("a whole message pasted into Reference is read, and its text is not saved", async () => {
  await open();
  fireEvent.changeText(await screen.findByLabelText("Reference"), DEBITED);
  expect(screen.getByLabelText("Reference")).toHaveDisplayValue("FT27004DVCLV");
  expect(screen.getByLabelText("Amount")).toHaveDisplayValue("4297.22");
  expect(screen.getByRole("button", { name: "Method: CBE" })).toBeTruthy();
  expect(JSON.stringify(drafts.get(`pay:${bills.unpaid.id}`))).not.toContain("900.00");

  screen.unmount();
  await open();
  expect(await screen.findByText(/may include bank fees/)).toBeTruthy();
});

test("a message about a method that has since been dropped still fills the form", async () => {
  await open(bills.methodDropped);
  await paste(SENT);
  expect(screen.getByRole("button", { name: "Method: telebirr" })).toBeTruthy();
});
