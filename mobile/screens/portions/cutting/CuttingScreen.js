import { groupPortionsUrl } from "../../../api/portions";
import Screen from "../../../components/pages/Screen";
import { useResource } from "../../../hooks/useResource";
import CuttingPages from "./CuttingPages";
import NoSheet from "../NoSheet";

export default function CuttingScreen({ route }) {
  const portions = useResource(groupPortionsUrl(route.params.groupId));
  if (portions.data?.layout) return <CuttingPages portions={portions} />;
  return <Screen resource={portions}>{({ group }) => <NoSheet group={group} />}</Screen>;
}
