import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { useState } from "react";
import { Share } from "react-native";

import { listSteps } from "../../outbox/queue";
import { currentRoute, goOffline, renderScreen, settle } from "../../testing";
import { sampleReplies } from "../../testing/samples";
import ProgressScreen from "../groups/ProgressScreen";
import AllocationScreen from "./AllocationScreen";
import CuttingScreen from "./cutting/CuttingScreen";
import CutWeightsFields from "./cutting/CutWeightsFields";
import { readCutWeights, typedCutWeights } from "./cutting/cutWeightsText";
import MyAllocationScreen from "./heaps/MyAllocationScreen";

const { organizer, ids, purchased, butchered } = sampleReplies("portions");
const groupId = purchased.group.id;
const PATH = `/groups/${groupId}`;
const MARK = `POST ${PATH}/portions/marks`;
const ADVANCE = `POST ${PATH}/advance`;

const open = (Screen, { group, portions, allocations }) =>
  renderScreen(Screen, {
    user: organizer,
    params: { groupId },
    replies: {
      [`GET ${PATH}`]: group,
      [`GET ${PATH}/portions`]: portions,
      [`GET ${PATH}/allocations`]: allocations,
      [MARK]: {},
      [ADVANCE]: butchered.group,
    },
  });

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
async function press(name, role = "button") {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

test("before butchering the organizer reads what is short, and chooses for a named member", async () => {
  await open(AllocationScreen, purchased);
  expect(screen.getByText("2 of 3 members have chosen")).toBeTruthy();
  expect(screen.getByTestId("demand-short")).toHaveTextContent(/will be short.*Tenderloin2 asked/);
  expect(screen.getByTestId("demand-enough")).toHaveTextContent(/Liver, kidney, tripe1 asked/);
  await press(/Sample Elder/);
  expect(currentRoute()).toEqual({ name: "Portions", params: { membershipId: ids[2] } });
});

test("the butchering refuses cuts that outweigh the meat, then sends what it worked from", async () => {
  const server = await open(ProgressScreen, purchased);
  type("Meat weight", "10");
  await press("Add real weights of cuts");
  type("Ribs", "12,5");
  await press("Record the butchering");
  expect(screen.getByText("The cuts weigh 2.50 kg more than all the meat.")).toBeTruthy();

  type("Meat weight", "100");
  await press("Record the butchering");
  await press("Confirm");
  await waitFor(() => expect(currentRoute().name).toBe("Cutting"));
  expect(server.sent(ADVANCE)).toEqual([
    {
      to: "butchered",
      cutBy: "pieces",
      meatKg: 100,
      meatEstimated: false,
      cutWeights: { ribs: 12.5 },
      chance: expect.any(String),
      requestsVersion: 2,
    },
  ]);
});

test("the heaps label a named member, and the leftover has its own line", async () => {
  await open(AllocationScreen, butchered);
  expect(screen.getByTestId(`heap-${ids[2]}`)).toHaveTextContent(/Added by the organizer.*10\.00/);
  expect(screen.getByTestId("heap-rest")).toHaveTextContent(/Leftover.*0\.01 kg/);
});

test("the cutting shows numbers and notes, and names only after lots drawn offline", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  await open(CuttingScreen, butchered);
  await goOffline();
  for (let page = 0; page < 10; page += 1) {
    await screen.findByText(/^Heap \d: “A private note”/);
    expect(screen.queryByText(/Sample/)).toBeNull();
    await press("Next");
  }
  await press("Draw the lots");
  await screen.findByText("Sample Elder");
  expect(listSteps().map((step) => step.kind)).toEqual(["lots"]);

  await press("Share the plan");
  const [[{ message }]] = share.mock.calls;
  expect(message).toContain("Bones and marrow: Cut into 6 equal pieces. Every heap: 2.\n");
  expect(message).toMatch(/By lot: 1 Sample \w+ · 2 Sample \w+ · 3 Sample \w+$/);
  expect(message).not.toContain("private");
});

test("accepting suggestions leaves marked requests and bare notes alone", async () => {
  const server = await open(AllocationScreen, butchered);
  await press(/Requests/, "tab");
  await press("Accept 1 suggestion");
  await press("Accept");
  await waitFor(() => expect(screen.queryByText("Accept the suggestions?")).toBeNull());
  expect(server.sent(MARK)).toEqual([{ marks: [{ membershipId: ids[0], met: true }] }]);
});

test("a request with no suggestion waits for an answer, which shows while offline", async () => {
  await open(AllocationScreen, butchered);
  await goOffline();
  await press(/Requests/, "tab");
  await press("Mark: Sample Elder");
  await press("Save mark");
  await screen.findByText("Choose met or not met.");
  await press("Not met", "radio");
  type("Reason", "It was a fat ox");
  await press("Save mark");
  await screen.findByText("Reason: It was a fat ox");
  expect(screen.getByText("Waiting to be sent: 1")).toBeTruthy();
});

test("a member reads their pieces, the reason and the mark, then books", async () => {
  await open(MyAllocationScreen, butchered);
  const { pieces } = butchered.allocations.items[1];
  expect(screen.getByText("30.01 kg × 1 ÷ 3 shares, rounded down")).toBeTruthy();
  expect(screen.getByText(`${pieces.tenderloin} pieces`)).toBeTruthy();
  expect(screen.getByText(/^≈ 0\.\d0 kg · Equal heap: 2 pieces/)).toBeTruthy();
  expect(screen.getByText(/^2 members asked for tenderloin, so it was divided/)).toBeTruthy();
  expect(screen.getByText("Too small")).toBeTruthy();
  await press("Pickup or delivery");
  expect(currentRoute()).toEqual({ name: "Fulfilment", params: { membershipId: ids[1] } });
});

test("before butchering a member is led to their preferences", async () => {
  await open(MyAllocationScreen, purchased);
  await press("Set preferences");
  expect(currentRoute()).toEqual({ name: "Portions", params: { membershipId: ids[1] } });
});

test("typed cut weights rescale the estimates, or name the difference", async () => {
  function Form() {
    const [value, onChange] = useState({});
    return <CutWeightsFields animal="ox" meatKgText="100" value={value} onChange={onChange} />;
  }
  await renderScreen(Form);
  await press("Add real weights of cuts");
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
