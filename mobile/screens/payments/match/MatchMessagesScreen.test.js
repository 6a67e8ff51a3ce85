import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";
import { getStringAsync } from "expo-clipboard";

import { confirmClaims } from "../../../api/treasury";
import { answerRequests, renderScreen, settle, signIn, toasts } from "../../../testing";
import MatchMessagesScreen from "./MatchMessagesScreen";
import {
  BEKELE,
  CHALTU,
  claim,
  confirmed,
  paymentsReply,
  receivedMessage,
} from "../manage/samples";

jest.mock("expo-clipboard", () => ({ getStringAsync: jest.fn() }));

const CONFIRM = "POST /contributions/confirm";
const [FIRST, SECOND] = [claim(1, BEKELE, { version: 3 }), claim(2, CHALTU)];
const confirmAll = ({ body }) => ({ items: body.items.map(({ id }) => ({ id, confirmed: true })) });

const show = (replies) =>
  renderScreen(MatchMessagesScreen, {
    params: { groupId: "g1" },
    replies: { "GET /groups/g1/payments": paymentsReply([FIRST, SECOND]), ...replies },
  });

async function press(name, clipboard) {
  getStringAsync.mockResolvedValue(clipboard);
  fireEvent.press(screen.getByRole("button", { name }));
  await settle();
}

test("only the exact match is confirmed, and the text is not saved", async () => {
  const server = await show({ [CONFIRM]: confirmAll });
  await press("Paste messages", receivedMessage("5,000.00", FIRST.reference));
  expect(screen.getByText("Not found (1)")).toBeTruthy();
  await press("Paste more", receivedMessage("4,985.00", SECOND.reference));
  expect(screen.getByText("Your message says 4,985.00 ETB arrived.")).toBeTruthy();
  await press("Confirm 1 exact match");
  expect(server.sent(CONFIRM)).toEqual([{ items: [{ id: "c1", version: 3 }] }]);
  const saved = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(saved)).not.toMatch(/23,918|4,?985/);
});

test("a claim that the server refuses is named", async () => {
  const items = [
    { id: "c1", confirmed: true },
    { id: "c2", confirmed: false, error: { code: "claim_retracted" } },
  ];
  await show({ [CONFIRM]: { items } });
  const inbox = [FIRST, SECOND].map(({ reference }) => receivedMessage("5,000.00", reference));
  await press("Paste messages", inbox.join("\n"));
  await press("Confirm 2 exact matches");
  expect(toasts()).toContain("1 payment confirmed");
  expect(screen.getByText("1 claim was not confirmed")).toBeTruthy();
  expect(screen.getByText(/^Sample Chaltu: /)).toBeTruthy();
});

test("a payer's own message counts for nothing, and earlier messages stay", async () => {
  await show();
  await press("Paste messages", receivedMessage("5,000.00", FIRST.reference));
  const sent = `You have transferred ETB 5,000.00 to Sample Abel. Your transaction number is ${SECOND.reference}. Thank you for using telebirr`;
  await press("Paste more", sent);
  expect(screen.getByText(/Only money that you received counts/)).toBeTruthy();
  expect(screen.getByText("Exact matches (1)")).toBeTruthy();
});

test("a refused clipboard leads to pasting by hand", async () => {
  await show();
  await press("Paste messages", "");
  expect(screen.getByText(/Nothing could be read from the clipboard/)).toBeTruthy();
  await press("Paste by hand");
  const message = receivedMessage("5,000.00", FIRST.reference);
  fireEvent.changeText(screen.getByLabelText("Messages"), message);
  await press("Match");
  expect(screen.getByText("Exact matches (1)")).toBeTruthy();
});

test("a payment on a later page is known as already confirmed", async () => {
  const old = confirmed(3, BEKELE, 500_000);
  await show({
    "GET /groups/g1/payments": ({ query }) =>
      query.cursor ? paymentsReply([old]) : { ...paymentsReply([SECOND]), nextCursor: "2" },
  });
  await press("Paste messages", receivedMessage("5,000.00", old.reference));
  expect(await screen.findByText("Already confirmed (1)")).toBeTruthy();
});

test("more claims than one request takes are confirmed in several", async () => {
  const server = answerRequests({ [CONFIRM]: confirmAll });
  await signIn();
  const results = await confirmClaims(Array.from({ length: 120 }, (_, n) => claim(n, BEKELE)));
  expect(results).toHaveLength(120);
  expect(server.sent(CONFIRM).map(({ items }) => items.length)).toEqual([100, 20]);
});
