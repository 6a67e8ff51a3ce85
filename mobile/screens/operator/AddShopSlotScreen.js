import SlotForm from "../fulfilment/SlotForm";
import OperatorOnly from "./OperatorOnly";

export default function AddShopSlotScreen() {
  return (
    <OperatorOnly>
      <SlotForm />
    </OperatorOnly>
  );
}
