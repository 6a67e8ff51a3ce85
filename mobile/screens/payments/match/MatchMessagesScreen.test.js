import { keyDigest, readPaste } from "@kircha/rules";
import { abyssinia, telebirr } from "@kircha/rules/messages/samples/inbox";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";
import { getStringAsync } from "expo-clipboard";

import { confirmPayments } from "../../../api/inbox";
import { answerRequests, renderScreen, settle, signIn, toasts } from "../../../testing";
import { sampleReplies } from "../../../testing/samples";
import MatchMessagesScreen from "./MatchMessagesScreen";

jest.mock("expo-clipboard", () => ({ getStringAsync: jest.fn() }));
jest.mock("@kircha/rules", () => {
  const rules = jest.requireActual("@kircha/rules");
  return { ...rules, readPaste: jest.fn(rules.readPaste) };
});

const sample = sampleReplies("inbox");
const [meron, almaz] = sample.reports;
const groupId = sample.reported.group.id;
const [CONFIRM, RECORD] = ["POST /contributions/confirm", "POST /contributions/record"];
const LEDGER = `GET /groups/${groupId}/payments`;

const from = (name, reference, more) => telebirr(name, reference, { on: "05/01/2099", ...more });
const acceptAll = ({ body }) => ({ items: body.items.map(({ id }) => ({ id, confirmed: true })) });

const show = (replies) =>
  renderScreen(MatchMessagesScreen, {
    params: { groupId },
    user: sample.user,
    replies: { [LEDGER]: sample.reported, ...replies },
  });

async function press(name, clipboard) {
  getStringAsync.mockResolvedValue(clipboard);
  fireEvent.press(screen.getByRole("button", { name }));
  await settle();
}

test("each paste is read once, only the sure are confirmed, and no text is saved", async () => {
  readPaste.mockClear();
  const server = await show({ [CONFIRM]: acceptAll, [RECORD]: acceptAll });
  await press("Paste messages", from("Meron Alemu", meron.reference));
  expect(screen.getByText("Reported, with no message here (1)")).toBeTruthy();
  await press("Paste more", abyssinia("KASSA ROBA"));
  await press("Not for this group");
  await press("Paste more", abyssinia("DAWIT HAILE DESTA"));
  await press("Confirm 2 payments");

  expect(readPaste).toHaveBeenCalledTimes(3);
  expect(server.sent(CONFIRM)).toEqual([
    { items: [{ id: meron.id, version: 1, receivedCents: 900_000, messageKey: meron.reference }] },
  ]);
  expect(server.sent(RECORD)[0].items).toEqual([
    {
      id: expect.any(String),
      membershipId: sample.memberships[2].id,
      amountCents: 900_000,
      method: "abyssinia",
      messageKey: expect.stringMatching(/^~/),
    },
  ]);
  const saved = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(saved)).not.toMatch(/23,918|21,310|KASSA/);
});

test("a refused transfer says why, and one whose reference is taken goes again without it", async () => {
  const refuseAll = ({ body }) => ({
    items: body.items.map(({ id }) => ({ id, error: { code: "duplicate_reference" } })),
  });
  const server = await show({ [CONFIRM]: acceptAll, [RECORD]: refuseAll });
  const inbox = [from("Dawit Haile", "EA9SAMPLE9"), from("Almaz Tadesse", almaz.reference)];
  await press("Paste messages", inbox.join("\n"));
  await press("Confirm 2 payments");
  expect(toasts()).toContain("1 payment confirmed");
  expect(screen.getByText(/^1 was not confirmed/)).toBeTruthy();
  expect(screen.getByText(/^Somebody has reported this reference/)).toBeTruthy();
  await press("Confirm 2 payments");
  expect(server.sent(RECORD).map(({ items }) => items[0].reference)).toEqual([
    "EA9SAMPLE9",
    undefined,
  ]);
});

test("a sure transfer that is given to someone else is no longer confirmed with the rest", async () => {
  await show();
  await press("Paste messages", abyssinia("DAWIT HAILE DESTA"));
  await press(/Dawit Haile/);
  await press("Someone else");
  fireEvent.press(screen.getByRole("radio", { name: /Almaz Tadesse/ }));
  await settle();
  expect(screen.getByRole("button", { name: /^Confirm for Almaz Tadesse/ })).toBeTruthy();
  expect(screen.queryByRole("button", { name: "Confirm 1 payment" })).toBeNull();
});

test("a sure transfer that pays for two offers the rest to those who still owe", async () => {
  await show({ [LEDGER]: sample.forTwo, [CONFIRM]: acceptAll, [RECORD]: acceptAll });
  const inbox = [
    from("Almaz Tadesse", almaz.reference, { cents: 1_800_000 }),
    abyssinia("DAWIT HAILE"),
  ];
  await press("Paste messages", inbox.join("\n"));
  await press("Confirm 2 payments");
  expect(await screen.findByText("Is the rest for someone else?")).toBeTruthy();
  expect(screen.getByRole("button", { name: /^For whom.*Meron Alemu/ })).toBeTruthy();
});

test("a refused clipboard leads to pasting by hand, and a payer's message adds nothing", async () => {
  await show();
  await press("Paste messages", "");
  expect(screen.getByText(/Nothing could be read from the clipboard/)).toBeTruthy();
  await press("Paste by hand");
  fireEvent.changeText(screen.getByLabelText("Messages"), from("Meron Alemu", meron.reference));
  await press("Match");
  await press("Paste more", `You have sent ETB 9,000.00 to Abel. Txn ID ${almaz.reference}.`);
  expect(screen.getByText(/Only money that you received counts/)).toBeTruthy();
  expect(screen.getByText("Sure (1)")).toBeTruthy();
});

test("a payment on a later page is known as counted", async () => {
  await show({ [LEDGER]: ({ query }) => (query.cursor ? sample.secondPage : sample.firstPage) });
  await press("Paste messages", from("Meron Alemu", meron.reference));
  expect(await screen.findByText("Counted · From Meron Alemu")).toBeTruthy();
});

test("one request also tells what the organizer's other groups have counted", async () => {
  const countedElsewhere = [keyDigest("EA9SAMPLE9")];
  const server = await show({ [LEDGER]: { ...sample.reported, countedElsewhere } });
  await press("Paste messages", from("Dawit Haile", "EA9SAMPLE9"));
  expect(screen.getByText("Counted (1)")).toBeTruthy();
  expect(server.requests.map(({ route }) => route)).toEqual([LEDGER]);
});

test("more payments than one request takes are confirmed in several", async () => {
  const server = answerRequests({ [CONFIRM]: acceptAll });
  await signIn();
  expect(await confirmPayments(Array.from({ length: 120 }, (_, id) => ({ id })))).toHaveLength(120);
  expect(server.sent(CONFIRM).map(({ items }) => items.length)).toEqual([100, 20]);
});
