import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { useState } from "react";
import { Share } from "react-native";

import { currentRoute, goOffline, renderScreen, settle } from "../../testing";
import AllocationScreen from "./AllocationScreen";
import CutWeightsFields from "./cutting/CutWeightsFields";
import { readCutWeights, typedCutWeights } from "./cutting/cutWeightsText";
import MyAllocationScreen from "./heaps/MyAllocationScreen";

const MARK = "POST /groups/g1/portions/marks";
const idOf = (heap) => `00000000-0000-4000-8000-00000000010${heap}`;
const group = { id: "g1", title: "Sample ox", animal: "ox", shareCount: 3, status: "butchered" };

const heap = (number, displayName, [tenderloin, leg], request) => ({
  membershipId: idOf(number),
  heap: number,
  displayName,
  shares: 1,
  isOrganizer: false,
  kg: 10,
  cuts: { tenderloin, leg },
  equalCuts: { tenderloin: 1, leg: 9 },
  request: { cuts: [], outcomes: [], note: "", met: null, suggestedMet: null, ...request },
});
const wantsTenderloin = {
  cuts: ["tenderloin"],
  outcomes: [{ cut: "tenderloin", askers: 2, reason: "divided" }],
  suggestedMet: true,
};
const sheet = {
  meatKg: 30.01,
  cuts: [
    { id: "tenderloin", kg: 3, estimated: false },
    { id: "leg", kg: 27.01, estimated: true },
  ],
  items: [
    heap(1, "Almaz", [1.25, 8.75], wantsTenderloin),
    heap(2, "Bekele", [1.25, 8.75], { ...wantsTenderloin, met: false, metReason: "Too small" }),
    heap(3, "Chaltu", [0.5, 9.5], { note: "A private note" }),
  ],
  remainderKg: 0,
  leftoverKg: 0.01,
  leftover: {
    kg: 0.01,
    cuts: { tenderloin: 0, leg: 0.01 },
    equalCuts: { tenderloin: 0, leg: 0.01 },
  },
};

const openAsOrganizer = (more) =>
  renderScreen(AllocationScreen, {
    params: { groupId: "g1" },
    replies: { "GET /groups/g1/portions": { group, sheet, ...more }, [MARK]: {} },
  });
const openAsMember = (more) =>
  renderScreen(MyAllocationScreen, {
    params: { groupId: "g1" },
    replies: { "GET /groups/g1/allocations": { ...sheet, group, membershipId: idOf(2), ...more } },
  });

const press = (name) => fireEvent.press(screen.getByRole("button", { name }));
async function showTab(name) {
  fireEvent.press(screen.getByRole("tab", { name }));
  await settle();
}

test("before butchering the organizer sees the demand and who has not chosen", async () => {
  await openAsOrganizer({
    group: { ...group, status: "purchased" },
    sheet: { items: [] },
    demand: [{ id: "tenderloin", askers: 1, firstChoices: 1, neededKg: 3.75, typicalKg: 3 }],
    members: [sheet.items[0], { ...sheet.items[1], request: null }],
  });
  expect(screen.getByText("1 of 2 members have chosen")).toBeTruthy();
  expect(screen.getByText("Bekele")).toBeTruthy();
  expect(screen.getByText(/takes 3.75 kg in all. The animal gives about 3.00 kg/)).toBeTruthy();
});

test("the leftover has its own line, and the sheet goes out as text without notes", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  await openAsOrganizer();
  expect(screen.getByTestId("heap-rest")).toHaveTextContent(/Leftover.*0\.01 kg/);
  await showTab("By cut");
  expect(screen.getByTestId("heap-3")).toHaveTextContent(/Chaltu.*Less.*0\.50 kg/);
  press("Next cut");
  expect(screen.getByTestId("heap-3")).toHaveTextContent(/Chaltu.*More.*9\.50 kg/);
  press("Share the sheet");
  await showTab("By heap");
  press("Share the sheet");

  const [byCut, byHeap] = share.mock.calls.map(([{ message }]) => message);
  expect(byCut).toContain("Tenderloin — 3.00 kg\n▲ 1. Almaz: 1.25 kg\n▲ 2. Bekele: 1.25 kg\n▼ 3.");
  expect(byHeap).toContain("3. Chaltu — 10.00 kg\n▼ Tenderloin: 0.50 kg\n▲ Leg: 9.50 kg");
  expect(byCut + byHeap).not.toContain("private");
});

test("accepting suggestions leaves marked requests and bare notes alone", async () => {
  const server = await openAsOrganizer();
  await showTab(/Requests/);
  press("Accept 1 suggestion");
  press("Accept");
  await waitFor(() => expect(screen.queryByText("Accept the suggestions?")).toBeNull());
  expect(server.sent(MARK)).toEqual([{ marks: [{ membershipId: idOf(1), met: true }] }]);
  await goOffline();
  expect(screen.getByRole("button", { name: "Mark: Chaltu" })).toBeDisabled();
});

test("a request with no suggestion waits for the organizer's answer", async () => {
  const server = await openAsOrganizer();
  await showTab(/Requests/);
  press("Mark: Chaltu");
  press("Save mark");
  await screen.findByText("Choose met or not met.");
  fireEvent.press(screen.getByRole("radio", { name: "Not met" }));
  fireEvent.changeText(screen.getByLabelText("Reason"), "It was a fat ox");
  press("Save mark");
  await waitFor(() => expect(screen.queryByText("Save mark")).toBeNull());
  expect(server.sent(MARK)).toEqual([
    { marks: [{ membershipId: idOf(3), met: false, reason: "It was a fat ox" }] },
  ]);
});

test("a member reads their kg, the reason and the mark, then books", async () => {
  await openAsMember();
  expect(screen.getByText("30.01 kg × 1 ÷ 3 shares, rounded down")).toBeTruthy();
  expect(screen.getByText(/^2 members asked for tenderloin, so it was divided/)).toBeTruthy();
  expect(screen.getByText("Too small")).toBeTruthy();
  press("Pickup or delivery");
  expect(currentRoute()).toEqual({ name: "Fulfilment", params: { membershipId: idOf(2) } });
});

test("before butchering a member is led to their preferences", async () => {
  await openAsMember({ group: { ...group, status: "funded" }, items: [] });
  press("Set preferences");
  expect(currentRoute()).toEqual({ name: "Portions", params: { membershipId: idOf(2) } });
});

test("typed cut weights rescale the estimates, or name the difference", async () => {
  function Form() {
    const [value, onChange] = useState({});
    return <CutWeightsFields animal="ox" meatKgText="100" value={value} onChange={onChange} />;
  }
  await renderScreen(Form);
  press("Add real weights of cuts");
  expect(screen.getByLabelText("Ribs")).toHaveProp("placeholder", "≈ 12.00");
  fireEvent.changeText(screen.getByLabelText("Leg"), "62,5 kg");
  expect(screen.getByLabelText("Ribs")).toHaveProp("placeholder", "≈ 6.00");
  fireEvent.changeText(screen.getByLabelText("Ribs"), "40");
  expect(screen.getByText("The cuts weigh 2.50 kg more than all the meat.")).toBeTruthy();
});

test("a blank cut weight is left out, and a zero is kept", () => {
  expect(readCutWeights({ leg: "24,5", ribs: " ", hump: "0" })).toEqual({
    value: { leg: 24.5, hump: 0 },
  });
  expect(readCutWeights({ leg: "some" })).toEqual({ error: "not_a_number" });
  expect(typedCutWeights({ leg: 24.5 })).toEqual({ leg: "24.50" });
});
