import { allocationsUrl } from "../../../api/portions";
import Screen from "../../../components/pages/Screen";
import { useResource } from "../../../hooks/useResource";
import HeapList from "./HeapList";
import NoSheet from "../NoSheet";

export default function HeapsScreen({ route }) {
  const allocations = useResource(allocationsUrl(route.params.groupId));
  const sheet = allocations.data;
  if (!sheet?.items.length) {
    return <Screen resource={allocations}>{({ group }) => <NoSheet group={group} />}</Screen>;
  }
  return <HeapList resource={allocations} group={sheet.group} sheet={sheet} />;
}
