import { billUrl } from "../../../api/payments";
import Screen from "../../../components/pages/Screen";
import { useResource } from "../../../hooks/useResource";
import PayForm from "./PayForm";

/** Reports a payment towards `{ membershipId }` or `{ orderId }`. */
export default function PayScreen({ route }) {
  const resource = useResource(billUrl(route.params ?? {}));
  return resource.data ? <PayForm resource={resource} /> : <Screen resource={resource} />;
}
