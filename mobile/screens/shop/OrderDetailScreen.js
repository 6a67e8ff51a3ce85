import { orderUrl } from "../../api/orders";
import Screen from "../../components/pages/Screen";
import { useResource } from "../../hooks/useResource";
import { useUser } from "../../hooks/useUser";
import ManagedOrder from "./ManagedOrder";
import OwnOrder from "./OwnOrder";

export default function OrderDetailScreen({ route }) {
  const user = useUser();
  const resource = useResource(orderUrl(route.params.orderId));
  if (!resource.data) return <Screen resource={resource} />;
  // Only an operator is sent another's order. Their notices lead here.
  const Order = resource.data.userId === user.id ? OwnOrder : ManagedOrder;
  return <Order resource={resource} />;
}
