import { allocationsUrl } from "../../api/portions";
import { useResource } from "../../hooks/useResource";
import ByHeapList from "./ByHeapList";

export default function HeapsScreen({ route }) {
  const allocations = useResource(allocationsUrl(route.params.groupId));
  return <ByHeapList portions={allocations} sheetOf={(sheet) => sheet} />;
}
