import OrganizerOnly from "../groups/OrganizerOnly";
import SlotForm from "./SlotForm";

export default function AddSlotScreen({ route }) {
  const { groupId } = route.params;
  return <OrganizerOnly groupId={groupId}>{({ data }) => <SlotForm group={data} />}</OrganizerOnly>;
}
