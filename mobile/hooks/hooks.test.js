import { readBirr } from "@kircha/rules";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { ScrollView, View } from "react-native";

import { post } from "../api/client";
import FormField from "../components/fields/FormField";
import FormScreen from "../components/pages/FormScreen";
import ListScreen from "../components/pages/ListScreen";
import Text from "../components/display/Text";
import { refreshVisible } from "../store/visible";
import { NO_REPLY, refusal, renderScreen, settle } from "../testing";
import { useForm } from "./useForm";
import { usePagedList } from "./usePagedList";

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

function RowsScreen() {
  return <ListScreen list={usePagedList("/rows")} renderItem={({ name }) => <Text>{name}</Text>} />;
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
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 884 });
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
