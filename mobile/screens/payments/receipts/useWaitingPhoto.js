import { useStep } from "../../../hooks/useStep";
import { receiptKey } from "../../../store/receipts";

/** The photo that is on its way to a payment. */
export function useWaitingPhoto(paymentId) {
  const step = useStep(receiptKey(paymentId));
  return step?.refusal ? undefined : step?.data.photo;
}
