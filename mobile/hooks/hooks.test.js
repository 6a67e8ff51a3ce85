import { readBirr } from "@kircha/rules";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { ScrollView, View } from "react-native";

import { forgetTokens, post, send } from "../api/client";
import FormField from "../components/fields/FormField";
import FormScreen from "../components/pages/FormScreen";
import ListScreen from "../components/pages/ListScreen";
import Text from "../components/display/Text";
import { endSession } from "../store/session";
import { refreshVisible } from "../store/visible";
import { NO_REPLY, refusal, renderScreen, settle, toasts } from "../testing";
import { useForm } from "./useForm";
import { usePagedList } from "./usePagedList";
import { useResource } from "./useResource";

function AmountScreen() {
  const form = useForm({
    draft: "amount",
    initial: { amountCents: "" },
    read: { amountCents: readBirr },
    creates: true,
    submit: (input) => post("/things", input),
  });
  return (
    <FormScreen form={form} submitLabel="Send">
      <FormField form={form} name="amountCents" label="Amount" />
    </FormScreen>
  );
}

function RowsScreen({ route }) {
  const list = usePagedList("/rows", route.params);
  return <ListScreen list={list} renderItem={({ name }) => <Text>{name}</Text>} />;
}

const type = (text) => fireEvent.changeText(screen.getByLabelText("Amount"), text);

async function press(name) {
  fireEvent.press(screen.getByRole("button", { name }));
  await settle();
}

describe("a form", () => {
  test("says why text cannot be read, scrolls to it, and sends nothing", async () => {
    const server = await renderScreen(AmountScreen);
    View.prototype.measureLayout.mockImplementationOnce((_, measured) => measured(0, 900));
    View.prototype.measureLayout.mockImplementationOnce((_, measured) => measured(0, 900));
    type("30.000");
    await press("Send");
    expect(screen.getByText(/Is the full stop for thousands/)).toBeOnTheScreen();
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 896 });
    expect(server.requests).toEqual([]);
  });

  test("keeps its text and id through a lost reply and a restart, then renews both", async () => {
    const before = await renderScreen(AmountScreen, { replies: { "POST /things": NO_REPLY } });
    type("4,285.72");
    await press("Send");
    await press("Retry");
    const [sent, retried] = before.sent("POST /things");
    expect(sent).toEqual({
      amountCents: 428572,
      id: expect.stringMatching(/^.{8}-.{4}-4.{3}-[89ab]/),
    });
    expect(retried).toEqual(sent);

    screen.unmount();
    const after = await renderScreen(AmountScreen, { replies: { "POST /things": {} } });
    expect(screen.getByLabelText("Amount")).toHaveDisplayValue("4,285.72");
    await press("Send");
    expect(after.sent("POST /things")).toEqual([sent]);
    expect(screen.getByLabelText("Amount")).toHaveDisplayValue("");

    await settle();
    type("5");
    await press("Send");
    expect(after.sent("POST /things")[1].id).not.toBe(sent.id);
  });

  test("that is changed after a lost reply still goes while nobody is signed in", async () => {
    function ContactScreen() {
      const form = useForm({
        creates: true,
        submit: (data) => send({ method: "post", url: "/auth/things", data }),
      });
      return (
        <FormScreen form={form} submitLabel="Send">
          <FormField form={form} name="amount" label="Amount" />
        </FormScreen>
      );
    }
    const server = await renderScreen(ContactScreen, {
      replies: { "POST /auth/things": NO_REPLY },
    });
    await act(() => Promise.all([endSession(), forgetTokens()]));
    for (const text of ["1", "2"]) {
      type(text);
      await press("Send");
    }
    expect(server.sent("POST /auth/things").map(({ amount }) => amount)).toEqual(["1", "2"]);
  });

  test("ignores a second tap while the first is out", async () => {
    const server = await renderScreen(AmountScreen, { replies: { "POST /things": {} } });
    type("5");
    fireEvent.press(screen.getByRole("button", { name: "Send" }));
    await press("Send");
    expect(server.sent("POST /things")).toHaveLength(1);
  });

  test("warns that an earlier attempt was saved before it sends a new record", async () => {
    const server = await renderScreen(AmountScreen, {
      replies: { "POST /things": refusal(409, "id_reused") },
    });
    type("5");
    await press("Send");
    expect(screen.getByText(/Your earlier attempt was saved/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Retry" })).toBeNull();
    expect(screen.queryByRole("button", { name: "Send" })).toBeNull();
    await press("Keep this as a second one");
    await press("Send");
    const [first, second] = server.sent("POST /things");
    expect(second.id).not.toBe(first.id);
  });

  test("shows the server's field errors in Amharic, also for a field that is not drawn", async () => {
    const fields = { amountCents: "not_positive", hidden: "required" };
    await renderScreen(AmountScreen, {
      language: "am",
      replies: { "POST /things": refusal(400, "invalid", { fields }) },
    });
    type("0");
    await press("Send");
    expect(screen.getByText("ከዜሮ በላይ ያስገቡ።")).toBeOnTheScreen();
    expect(screen.getByText("ይህን ይሙሉ።")).toBeOnTheScreen();
  });
});

describe("an edit of a saved record", () => {
  function NoteScreen({ route }) {
    const resource = useResource("/note");
    const form = useForm({
      draft: "note",
      resume: route.params?.resume,
      initial: { amount: "", remark: "", ...resource.data },
      submit: (input) => post("/note", input),
      success: "Note saved",
    });
    return (
      <FormScreen form={form} submitLabel="Send" review={() => ({ title: "Sure?" })}>
        <FormField form={form} name="amount" label="Amount" />
        <FormField form={form} name="remark" label="Remark" />
      </FormScreen>
    );
  }

  const SAVED = { amount: "1", remark: "old" };
  const open = (replies, params) =>
    renderScreen(NoteScreen, { params, replies: { "GET /note": SAVED, ...replies } });
  const amount = () => screen.getByLabelText("Amount");

  async function loseReply() {
    const server = await open({ "POST /note": NO_REPLY });
    type("2");
    await press("Send");
    await press("Confirm");
    const id = server.requests.find(({ route }) => route === "POST /note").headers["Request-Id"];
    return { server, asked: `GET /requests/${id}` };
  }

  test("is sent as it was reviewed, also by Retry, whatever has changed since", async () => {
    const server = await open({ "POST /note": NO_REPLY });
    type("2");
    await press("Send");
    server.reply({ "GET /note": { amount: "1", remark: "new" } });
    await act(refreshVisible);
    await press("Confirm");
    expect(screen.getByLabelText("Remark")).toHaveDisplayValue("old");
    await press("Retry");
    const reviewed = { amount: "2", remark: "old" };
    expect(server.sent("POST /note")).toEqual([reviewed, reviewed]);

    type("3");
    await press("Send");
    expect(screen.getByText("Sure?")).toBeOnTheScreen();
  });

  test("counts as done when Retry is refused because the first attempt was saved", async () => {
    const { server, asked } = await loseReply();
    server.reply({ "POST /note": refusal(409, "wrong_stage"), [asked]: { saved: true } });
    await press("Retry");
    expect(toasts()).toEqual(["Note saved"]);
    expect(screen.queryByRole("alert")).toBeNull();
  });

  test.each([
    [true, "1"],
    [false, "2"],
  ])("is looked into on the next visit (saved: %s)", async (saved, shown) => {
    const { asked } = await loseReply();
    screen.unmount();
    await open({ [asked]: { saved } });
    expect(amount()).toHaveDisplayValue(shown);
    expect(Boolean(screen.queryByText("These changes are not saved yet."))).toBe(!saved);
    expect(toasts()).toEqual(saved ? ["Note saved"] : []);
  });

  test("comes back announced, or only on request", async () => {
    await open();
    type("2");
    expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
    screen.unmount();
    await open({}, { resume: "ask" });
    expect(amount()).toHaveDisplayValue("1");
    await press("Bring them back");
    expect(amount()).toHaveDisplayValue("2");

    screen.unmount();
    const server = await open({ "POST /note": refusal(409, "wrong_stage") }, { resume: "ask" });
    fireEvent.changeText(screen.getByLabelText("Remark"), "new");
    await press("Send");
    await press("Confirm");
    expect(server.sent("POST /note")).toEqual([{ amount: "1", remark: "new" }]);

    screen.unmount();
    await open();
    await press("Undo");
    expect(screen.getByLabelText("Remark")).toHaveDisplayValue("old");
  });

  test("that is only offered is not sent by an untouched form", async () => {
    await open();
    type("2");
    screen.unmount();
    const server = await open({ "POST /note": refusal(409, "wrong_stage") }, { resume: "ask" });
    await press("Send");
    await press("Confirm");
    expect(server.sent("POST /note")).toEqual([SAVED]);
  });
});

describe("a list", () => {
  const page = (names, nextCursor = null) => ({
    items: names.map((name) => ({ id: name[0], name })),
    nextCursor,
  });

  test("adds pages without repeats, and refreshes those already shown", async () => {
    const server = await renderScreen(RowsScreen, {
      replies: { "GET /rows": page(["a1", "b1"], "2"), "GET /rows?cursor=2": page(["b1", "c1"]) },
    });
    expect(server.requests).toHaveLength(1);
    await press("Show more");
    const names = () => screen.getAllByText(/^[abc]\d$/).map(({ children }) => children[0]);
    expect(names()).toEqual(["a1", "b1", "c1"]);

    server.reply({ "GET /rows?cursor=2": page(["c2"]) });
    await act(refreshVisible);
    expect(names()).toEqual(["a1", "b1", "c2"]);
    expect(server.requests).toHaveLength(4);
  });

  test("that is wanted whole asks for each page once, and again after a failure", async () => {
    const server = await renderScreen(RowsScreen, {
      params: { whole: true },
      replies: {
        "GET /rows": page(["a1"], "2"),
        "GET /rows?cursor=2": page(["b1"], "3"),
        "GET /rows?cursor=3": refusal(500, "server_error"),
      },
    });
    await screen.findByRole("button", { name: "Retry" });
    expect(server.requests).toHaveLength(3);

    server.reply({ "GET /rows?cursor=3": page(["c1"]) });
    await press("Retry");
    expect(screen.getAllByText(/^[abc]1$/)).toHaveLength(3);
    expect(server.requests).toHaveLength(5);
  });

  test("offers Retry on a failure, and keeps saved rows through a later one", async () => {
    const failure = refusal(500, "server_error");
    const server = await renderScreen(RowsScreen, { replies: { "GET /rows": failure } });
    server.reply({ "GET /rows": page(["a1"]) });
    await press("Retry");
    server.reply({ "GET /rows": failure });
    await act(refreshVisible);
    expect(screen.getByText("a1")).toBeOnTheScreen();
    expect(screen.getByText("Could not update. Showing saved data.")).toBeOnTheScreen();
  });
});
