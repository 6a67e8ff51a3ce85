import Button from "../../../components/buttons/Button";
import Text from "../../../components/display/Text";
import { tones } from "../../../theme";
import { wordingFor } from "../paymentState";
import { isSameTransfer } from "./transfer";

// Each of these is ended by taking a payment back.
const QUOTAS = ["too_many_pending", "too_many_edits"];

function duplicateKey({ failure, values }, bill) {
  if (failure.params?.counted) return "referenceCounted";
  const own = bill.contributions.find(
    (other) => !other.retractedAt && isSameTransfer(other, values),
  );
  if (!own) return "referenceTaken";
  return own.status === "confirmed" ? "referenceCounted" : "referenceOwn";
}

/** What the payer can do about the server's refusal, to show under it. */
export function adviceOn(form, bill, { t, openRecords }) {
  const code = form.failure?.code;
  if (code === "duplicate_reference") {
    return (
      <Text variant="small" color={tones.error.text}>
        {t(`payments.pay.${duplicateKey(form, bill)}`, wordingFor(bill))}
      </Text>
    );
  }
  if (!QUOTAS.includes(code)) return null;
  const label = t("payments.pay.seeRecords");
  return <Button compact variant="secondary" label={label} onPress={() => openRecords()} />;
}
