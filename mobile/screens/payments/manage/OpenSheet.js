import CashSheet from "../collect/CashSheet";
import ConfirmPaymentSheet from "../decide/ConfirmPaymentSheet";
import RefundSheet from "../refund/RefundSheet";
import RejectSheet from "../decide/RejectSheet";
import ReverseSheet from "../decide/ReverseSheet";
import VoidRefundSheet from "../refund/VoidRefundSheet";

const SHEETS = {
  confirm: ConfirmPaymentSheet,
  reject: RejectSheet,
  reverse: ReverseSheet,
  cash: CashSheet,
  refund: RefundSheet,
  void: VoidRefundSheet,
};

/**
 * The sheet that is open, if any. `sheet` is its `kind` with the payment, refund or bill as the
 * confirmer saw it. It is drawn outside the list, so that it outlives the row that opened it.
 */
export default function OpenSheet({ ledger, sheet, onChange }) {
  if (!sheet || !ledger) return null;
  const { kind, ...subject } = sheet;
  const Sheet = SHEETS[kind];
  return (
    <Sheet
      {...subject}
      ledger={ledger}
      onClose={() => onChange(null)}
      onReview={(payment) => onChange({ kind, payment })}
    />
  );
}
