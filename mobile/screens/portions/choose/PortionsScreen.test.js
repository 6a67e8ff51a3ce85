import { cutsOf, summariseDemand } from "@kircha/rules";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { currentRoute, goOffline, NO_REPLY, renderScreen, toasts } from "../../../testing";
import { DIAGRAMS, WIDTH } from "./diagramShapes";
import PortionsScreen from "./PortionsScreen";

const READ = "GET /memberships/m1/portions";
const SAVE = "PUT /memberships/m1/portions";

function open({ animal = "ox", language, fontScale = 1, save = ({ body }) => body, ...more } = {}) {
  Dimensions.set({ window: { width: 360, height: 740, scale: 2, fontScale } });
  const others = Array(4).fill({ shares: 1, wishes: ["tenderloin"] });
  const portions = {
    group: { id: "g1", animal, shareCount: 10, status: "funded" },
    shares: 1,
    lockedBy: null,
    request: null,
    demand: summariseDemand(
      cutsOf(animal).map((cut) => cut.id),
      others,
    ),
    ...more,
  };
  const replies = { [READ]: portions, [SAVE]: save };
  return renderScreen(PortionsScreen, { params: { membershipId: "m1" }, replies, language });
}

const patch = (cut) => screen.queryByTestId(`diagram-${cut}`, { includeHiddenElements: true });
const press = (name) => fireEvent.press(screen.getByRole("button", { name }));

test("ranks three cuts from the drawing, refuses a fourth and saves", async () => {
  const server = await open();
  for (const cut of ["ribs", "offal", "hump", "leg"]) fireEvent.press(patch(cut));
  expect(toasts()).toEqual(["You have three already. Remove one to choose another."]);
  press("Move Hump up");
  press("Remove Ribs");
  fireEvent.changeText(screen.getByLabelText("Note to the organizer"), " For tibs ");
  press("Save preferences");
  await waitFor(() => expect(currentRoute().name).toBe("Tabs"));
  expect(server.sent(SAVE)).toEqual([{ cuts: ["hump", "offal"], note: "For tibs" }]);
});

test("the preview follows each tap with no request to the server", async () => {
  const server = await open();
  fireEvent.press(patch("leg"));
  expect(screen.getByLabelText("Loin: 0.60 kg, against 1.20 kg in the equal heap")).toBeTruthy();
  expect(screen.getByLabelText(/^Leg: [67]\.\d\d kg, against 3\.75 kg/)).toBeTruthy();
  expect(server.sent(READ)).toHaveLength(1);
});

test("the list offers a sheep's cuts, with their counts, in Amharic", async () => {
  await open({ animal: "sheep", language: "am" });
  expect(patch("hump")).toBeNull();
  press("ዝርዝር");
  expect(screen.getAllByRole("checkbox")).toHaveLength(8);
  fireEvent.press(screen.getByRole("checkbox", { name: "ጭቅና, ሌሎች 4 ሰዎች ይፈልጉታል" }));
  expect(screen.getByRole("checkbox", { name: /ጭቅና.*1ኛ ምርጫ/ })).toBeChecked();
});

test("large text starts on the list", async () => {
  await open({ fontScale: 1.5 });
  expect(screen.getAllByRole("checkbox")).toHaveLength(9);
});

test("a failed save keeps the choices, and offline nothing can be saved", async () => {
  await open({ save: NO_REPLY });
  fireEvent.press(patch("ribs"));
  press("Save preferences");
  await screen.findByRole("button", { name: "Retry" });
  expect(screen.getByTestId("choice-1")).toHaveTextContent(/Ribs/);
  await goOffline();
  expect(screen.getByRole("button", { name: "Retry" })).toBeDisabled();
});

test("from Butchered on the choices can only be read", async () => {
  await open({ lockedBy: "portions_locked", request: { cuts: ["leg"], note: "Lean", met: null } });
  expect(screen.getByTestId("choice-1")).toHaveTextContent(/Leg/);
  expect(screen.queryByRole("button", { name: /Save|Remove/ })).toBeNull();
  press("View my allocation");
  expect(currentRoute()).toEqual({ name: "MyAllocation", params: { groupId: "g1" } });
});

test.each(Object.keys(DIAGRAMS))("every cut of the %s has its own 44 pt to tap", (animal) => {
  const narrowestCard = 280;
  const boxes = cutsOf(animal).map((cut) => DIAGRAMS[animal].patches[cut.id].box);
  for (const box of boxes) {
    const [x, y, width, height] = box;
    expect((Math.min(width, height) * narrowestCard) / WIDTH).toBeGreaterThanOrEqual(44);
    const touched = boxes.filter(
      ([left, top, w, h]) => left < x + width && x < left + w && top < y + height && y < top + h,
    );
    expect(touched).toEqual([box]);
  }
});
