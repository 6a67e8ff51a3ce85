import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { currentRoute, renderScreen, settle } from "../../testing";
import { sampleReplies } from "../../testing/samples";
import CatalogItemScreen from "./CatalogItemScreen";
import OperatorScreen from "./OperatorScreen";

const { goat, reference, references } = sampleReplies("shop");
const user = { role: "operator" };
async function press(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

test("a member sees a refusal in place of the panel", async () => {
  await renderScreen(OperatorScreen);
  expect(screen.getByText("This is for Kircha staff only")).toBeTruthy();
  expect(screen.queryByRole("tab")).toBeNull();
});

test("an unknown tab opens the order queue", async () => {
  await renderScreen(OperatorScreen, {
    user,
    params: { tab: "nothing" },
    replies: { "GET /orders": { items: [], shop: { pickupPoint: "", slots: [] } } },
  });
  expect(await screen.findByText("Nothing is waiting")).toBeTruthy();
  expect(screen.getByText("Buyers cannot collect yet")).toBeTruthy();
});

test("freeing a confirmed payment's reference says that the payment stands", async () => {
  const [payment] = references.items;
  const free = `POST /contributions/${payment.id}/free`;
  const server = await renderScreen(OperatorScreen, {
    user,
    params: { tab: "references" },
    replies: { "GET /references": references, [free]: payment },
  });
  fireEvent.changeText(screen.getByLabelText("Reference"), reference);
  await press("button", "Find");
  await press("button", "Free the reference");
  expect(screen.getByText(/The payment by Sample Member stays confirmed/)).toBeTruthy();
  fireEvent.changeText(screen.getByLabelText("Reason"), "Sample reason");
  fireEvent.press(screen.getAllByRole("button", { name: "Free the reference" }).at(-1));
  await settle();
  await waitFor(() => expect(server.sent(free)).toEqual([{ reason: "Sample reason" }]));
});

test("a processed item is saved by the kg, without what was typed for livestock", async () => {
  const server = await renderScreen(CatalogItemScreen, {
    user,
    replies: { "POST /catalog-items": {} },
  });
  fireEvent.changeText(screen.getByLabelText("Weight range"), "25–30 kg");
  await press("radio", "Processed");
  fireEvent.changeText(screen.getByLabelText("Name"), "ቋንጣ");
  fireEvent.changeText(screen.getByLabelText("Price per kg"), "2,400.50");
  await press("button", "Save");
  await waitFor(() => expect(currentRoute().name).toBe("Operator"));
  expect(server.sent("POST /catalog-items")).toEqual([
    { id: expect.any(String), category: "processed", unit: "kg", name: "ቋንጣ", priceCents: 240050 },
  ]);
});

test("a search keeps its text, and its result goes once the text changes", async () => {
  const server = await renderScreen(OperatorScreen, {
    user,
    params: { tab: "references" },
    replies: { "GET /references": references },
  });
  const field = () => screen.getByLabelText("Reference");
  fireEvent.changeText(field(), reference);
  await press("button", "Find");
  expect(await screen.findByText("Sample Member")).toBeTruthy();
  expect(field().props.value).toBe(reference);

  server.reply({ "GET /references": { items: [] } });
  await press("button", "Find");
  expect(await screen.findByText("Nobody holds this reference")).toBeTruthy();
  fireEvent.changeText(field(), "DA41");
  expect(screen.queryByText("Nobody holds this reference")).toBeNull();
});

test("an archived item goes back on sale at the price typed", async () => {
  const address = `/catalog-items/${goat.id}`;
  const server = await renderScreen(CatalogItemScreen, {
    user,
    params: { itemId: goat.id },
    replies: { [`GET ${address}`]: { ...goat, active: false }, [`PATCH ${address}`]: goat },
  });
  fireEvent.changeText(await screen.findByLabelText("Price per animal"), "9,500");
  await press("button", "Put back on sale");
  await waitFor(() => expect(currentRoute().name).toBe("Operator"));
  expect(server.sent(`PATCH ${address}`)).toMatchObject([{ active: true, priceCents: 950_000 }]);
});
