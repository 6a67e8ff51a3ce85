import { cutsOf } from "@kircha/rules";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { currentRoute, goOffline, NO_REPLY, renderScreen, toasts } from "../../../testing";
import { sampleReplies } from "../../../testing/samples";
import { DIAGRAMS, WIDTH } from "./diagramShapes";
import PortionsScreen from "./PortionsScreen";

const READ = "GET /memberships/m1/portions";
const SAVE = "PUT /memberships/m1/portions";

const { choosing, butchered, sheepRequest } = sampleReplies("portions");

function open({
  portions = choosing.request,
  language,
  fontScale = 1,
  save = ({ body }) => body,
} = {}) {
  Dimensions.set({ window: { width: 360, height: 740, scale: 2, fontScale } });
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

test("a named member's heap and kg are theirs, not yours", async () => {
  await open({ portions: { ...choosing.request, namedMember: "Sample Elder" } });
  expect(screen.getByText("Their heap would be")).toBeTruthy();
  expect(screen.queryByText(/\byour\b|You get/i)).toBeNull();
});

test("the preview follows each tap with no request to the server", async () => {
  const server = await open();
  fireEvent.press(patch("leg"));
  press("Compare with the equal heap");
  expect(screen.getByLabelText("Loin, ≈ kg: Equal 4.00, Here 2.00, Change −2.00")).toBeTruthy();
  expect(screen.getByLabelText(/^Leg, ≈ kg: Equal 12\.50, Here 2\d\.\d\d/)).toBeTruthy();
  expect(server.sent(READ)).toHaveLength(1);
});

test("the list offers a sheep's cuts, with their counts, in Amharic", async () => {
  await open({ portions: sheepRequest, language: "am" });
  expect(patch("hump")).toBeNull();
  press("ዝርዝር");
  expect(screen.getAllByRole("checkbox")).toHaveLength(8);
  fireEvent.press(screen.getByRole("checkbox", { name: "ጭቅና, ሌሎች 2 ሰዎች ይፈልጉታል" }));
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
  await open({ portions: butchered.request });
  expect(screen.getByTestId("choice-1")).toHaveTextContent(/Tenderloin/);
  expect(screen.queryByRole("button", { name: /Save|Remove/ })).toBeNull();
  press("View my allocation");
  expect(currentRoute()).toEqual({ name: "MyAllocation", params: { groupId: butchered.group.id } });
});

test("a named member's choices say whom they are for", async () => {
  await open({ portions: choosing.namedRequest });
  expect(screen.getByText("You are choosing for Sample Elder")).toBeTruthy();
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
