import { addDays, addisDay, addisInstant } from "@kircha/rules";
import { fireEvent, screen } from "@testing-library/react-native";

import { renderScreen, settle } from "../../testing";
import { sampleReplies } from "../../testing/samples";
import SlotForm from "./SlotForm";

const { detail } = sampleReplies("handover");
const day = addDays(addisDay(Date.now()), 5);

test.each([
  ["at dawn", 6, addisInstant(day, 9)],
  ["in the evening", 17, addisInstant(addDays(day, 1), 7)],
])("a new slot starts after a slaughter that is planned %s", async (_, hour, start) => {
  const group = { ...detail, status: "funded", slaughterAt: addisInstant(day, hour) };
  const server = await renderScreen(() => <SlotForm group={group} />, {
    replies: { "POST /slots": ({ body }) => body },
  });
  fireEvent.press(screen.getByRole("button", { name: "Save slot" }));
  await settle();
  expect(server.sent("POST /slots")).toMatchObject([{ start }]);
});
