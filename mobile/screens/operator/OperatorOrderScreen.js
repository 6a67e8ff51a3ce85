import { orderUrl } from "../../api/orders";
import { useResource } from "../../hooks/useResource";
import ManagedOrder from "../shop/ManagedOrder";
import OperatorOnly from "./OperatorOnly";

export default function OperatorOrderScreen({ route }) {
  const resource = useResource(orderUrl(route.params.orderId));
  return (
    <OperatorOnly>
      <ManagedOrder resource={resource} />
    </OperatorOnly>
  );
}
