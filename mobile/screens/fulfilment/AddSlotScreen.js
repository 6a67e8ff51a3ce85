import Permitted from "../../components/pages/Permitted";
import SlotForm from "./SlotForm";

export default function AddSlotScreen({ route }) {
  const { groupId } = route.params;
  return (
    <Permitted action="runGroup" groupId={groupId}>
      {({ data }) => <SlotForm group={data} />}
    </Permitted>
  );
}
