import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { currentRoute, renderScreen, settle } from "../../testing";
import CatalogItemScreen from "./CatalogItemScreen";
import OperatorScreen from "./OperatorScreen";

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

test("freeing a confirmed claim says that its payment stands", async () => {
  const claim = {
    id: "c1",
    method: "telebirr",
    reference: "DA41SAMPLE",
    amountCents: 100000,
    status: "confirmed",
    displayName: "Sample Dawit",
    createdAt: "2027-01-04T06:00:00.000Z",
  };
  const server = await renderScreen(OperatorScreen, {
    user,
    params: { tab: "references" },
    replies: { "GET /references": { items: [claim] }, "POST /contributions/c1/free": claim },
  });
  fireEvent.changeText(screen.getByLabelText("Reference"), "DA41SAMPLE");
  await press("button", "Find");
  await press("button", "Free the reference");
  expect(screen.getByText(/The payment by Sample Dawit stays confirmed/)).toBeTruthy();
  fireEvent.changeText(screen.getByLabelText("Reason"), "Sample reason");
  fireEvent.press(screen.getAllByRole("button", { name: "Free the reference" }).at(-1));
  await settle();
  await waitFor(() =>
    expect(server.sent("POST /contributions/c1/free")).toEqual([{ reason: "Sample reason" }]),
  );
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
