import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import { currentRoute, goOffline, refusal, renderScreen, settle, toasts } from "../../../testing";
import { sampleReplies } from "../../../testing/samples";
import BillPayments from "./BillPayments";
import PaymentsScreen from "./PaymentsScreen";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: jest.fn(function (folder, name) {
    Object.assign(this, { uri: `${folder}/${name}`, write: jest.fn() });
  }),
}));

const { user, ledgers, order } = sampleReplies("ledgers");
const { pending } = ledgers;
const groupRoute = ({ group }, rest) => `GET /groups/${group.id}/${rest}`;
const decision = ([payment], verb) => `POST /contributions/${payment.id}/${verb}`;
const button = (name) => screen.getAllByRole("button", { name }).at(-1);

async function press(name) {
  fireEvent.press(button(name));
  await settle();
}

const show = (ledger, { replies, params } = {}) =>
  renderScreen(PaymentsScreen, {
    user,
    params: { groupId: ledger.group.id, ...params },
    replies: { [groupRoute(ledger, "payments")]: ledger, ...replies },
  });

test("a decision names the version that was seen, until the change is reviewed", async () => {
  const CONFIRM = decision(pending.items, "confirm");
  const server = await show(pending);
  await press("Confirm");
  server.reply({
    [groupRoute(pending, "payments")]: ledgers.edited,
    [CONFIRM]: ({ body }) => (body.version === 2 ? {} : refusal(409, "claim_changed")),
  });
  await press("Confirm payment");
  expect(await screen.findByText("Sample Bekele has changed this payment")).toBeTruthy();
  expect(button("Confirm payment")).toBeDisabled();
  await press("Review the change");
  await press("Confirm payment");
  expect(server.sent(CONFIRM)).toEqual([{ version: 1 }, { version: 2 }]);
});

test("rejecting needs a reason", async () => {
  const REJECT = decision(pending.items, "reject");
  const server = await show(pending, { replies: { [REJECT]: {} } });
  await press("Reject");
  await press("Reject payment");
  expect(screen.getByText("Fill this in.")).toBeTruthy();
  fireEvent.press(screen.getByRole("radio", { name: "Wrong reference" }));
  await press("Reject payment");
  expect(server.sent(REJECT)).toEqual([{ reason: "Wrong reference", version: 1 }]);
});

test("offline, the queue is shown and nothing can be decided", async () => {
  await show(pending);
  await goOffline();
  for (const name of ["Confirm", "Reject", "Export CSV"]) expect(button(name)).toBeDisabled();
});

test("with nothing pending it opens on the refunds that are due", async () => {
  const server = await show(ledgers.overpaid, { replies: { "POST /refunds": {} } });
  await press("Record refund");
  fireEvent.changeText(screen.getByLabelText("Reference"), "RFD0000001");
  await press("Mark as refunded");
  expect(server.sent("POST /refunds")).toEqual([
    {
      id: expect.any(String),
      membershipId: ledgers.overpaid.members[0].id,
      amountCents: 50_000,
      method: "telebirr",
      reference: "RFD0000001",
    },
  ]);
});

test("one reference for two members' refunds gets a warning", async () => {
  await show(ledgers.otherRefunded);
  await press("Record refund");
  fireEvent.changeText(
    screen.getByLabelText("Reference"),
    ledgers.otherRefunded.refunds[0].reference.toLowerCase(),
  );
  expect(screen.getByText(/refund to Sample Chaltu has this reference too/)).toBeTruthy();
});

test("Match is one tap away with nothing pending", async () => {
  await show(ledgers.overpaid);
  await press("Match");
  expect(currentRoute().name).toBe("MatchMessages");
});

test("the reminder goes to the share sheet and leaves out those whose money is pending", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  await show(pending, { params: { tab: "members" } });
  await press("Remind 1 member who owes");
  const [{ message }] = share.mock.lastCall;
  expect(message).toMatch(/Sample Chaltu[^]*telebirr: 0900000000[^]*\/app\/group\/[\w-]+$/);
  expect(message).not.toMatch("Bekele");
});

test("only a screenful of a thousand payments is drawn", async () => {
  const [payment] = ledgers.open.items;
  const items = Array.from({ length: 1000 }, (_, id) => ({ ...payment, id }));
  await show({ ...ledgers.open, items }, { params: { tab: "decided" } });
  expect(screen.getAllByText("Sample Bekele").length).toBeLessThan(50);
});

test("the export reaches the share sheet byte for byte", async () => {
  const bytes = Uint8Array.from([0xef, 0xbb, 0xbf, 0x61]);
  await show(pending, { replies: { [groupRoute(pending, "ledger.csv")]: () => bytes.buffer } });
  await press("Export CSV");
  expect(File.mock.instances.at(-1).write).toHaveBeenCalledWith(bytes);
  expect(shareAsync).toHaveBeenCalledWith(
    "file:///cache/kircha-የገና-ox.csv",
    expect.objectContaining({ mimeType: "text/csv" }),
  );
});

test("a failed export says so", async () => {
  await show(pending, {
    replies: { [groupRoute(pending, "ledger.csv")]: refusal(500, "server_error") },
  });
  await press("Export CSV");
  await waitFor(() => expect(toasts()).toContain("The export failed"));
});

test("an order's claim is confirmed, and its cash recorded, with the same sheets", async () => {
  const CONFIRM = decision(order.contributions, "confirm");
  const server = await renderScreen(() => <BillPayments bill={order} />, {
    replies: { "POST /contributions": {}, [CONFIRM]: {} },
  });
  await press("Confirm");
  await press("Confirm payment");
  await press("Record a payment");
  await press("Record payment");
  expect(server.sent(CONFIRM)).toEqual([{ version: 1 }]);
  expect(server.sent("POST /contributions")).toEqual([
    { id: expect.any(String), orderId: order.id, amountCents: 300_000, method: "cash" },
  ]);
});
