import { useUser } from "../../../hooks/useUser";
import RecordSheet from "../collect/RecordSheet";
import ConfirmPaymentSheet from "../decide/ConfirmPaymentSheet";
import MoveSheet from "../refund/MoveSheet";
import RefundSheet from "../refund/RefundSheet";
import RejectSheet from "../decide/RejectSheet";
import ReverseSheet from "../decide/ReverseSheet";
import VoidSheet from "../refund/VoidSheet";
import { moveOffer } from "./ledger";

const SHEETS = {
  confirm: ConfirmPaymentSheet,
  reject: RejectSheet,
  reverse: ReverseSheet,
  record: RecordSheet,
  refund: RefundSheet,
  move: MoveSheet,
  void: VoidSheet,
};

/**
 * The sheet that is open, if any. `sheet` is its `kind` with the payment, refund or bill as the
 * confirmer saw it. It is drawn outside the list, so that it outlives the row that opened it.
 */
export default function OpenSheet({ ledger, sheet, onChange }) {
  const user = useUser();
  if (!sheet || !ledger) return null;

  const { kind, ...subject } = sheet;
  const Sheet = SHEETS[kind];
  return (
    <Sheet
      {...subject}
      ledger={ledger}
      onClose={() => onChange(null)}
      onReceived={(bill, cents) => onChange(moveOffer(ledger, bill, cents, user))}
      onReview={(payment) => onChange({ kind, payment })}
    />
  );
}
