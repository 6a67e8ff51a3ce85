import CashSheet from "./CashSheet";
import ConfirmClaimSheet from "./ConfirmClaimSheet";
import RefundSheet from "./RefundSheet";
import RejectSheet from "./RejectSheet";
import ReleaseSheet from "./ReleaseSheet";
import ReverseSheet from "./ReverseSheet";
import VoidRefundSheet from "./VoidRefundSheet";

const SHEETS = {
  confirm: ConfirmClaimSheet,
  reject: RejectSheet,
  reverse: ReverseSheet,
  cash: CashSheet,
  refund: RefundSheet,
  void: VoidRefundSheet,
  release: ReleaseSheet,
};

/**
 * The sheet that is open, if any. `sheet` is its `kind` with the payment, refund or account as the
 * confirmer saw it. It is drawn outside the list, so that it outlives the row that opened it.
 */
export default function OpenSheet({ book, sheet, onChange }) {
  if (!sheet || !book) return null;
  const { kind, ...subject } = sheet;
  const Sheet = SHEETS[kind];
  return (
    <Sheet
      {...subject}
      book={book}
      onClose={() => onChange(null)}
      onReview={(payment) => onChange({ kind, payment })}
    />
  );
}
