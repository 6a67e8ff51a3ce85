import { confirmationEffect } from "@kircha/rules";

import { useUser } from "../../../hooks/useUser";
import CashSheet from "../collect/CashSheet";
import ConfirmPaymentSheet from "../decide/ConfirmPaymentSheet";
import MoveSheet from "../refund/MoveSheet";
import RefundSheet from "../refund/RefundSheet";
import RejectSheet from "../decide/RejectSheet";
import ReverseSheet from "../decide/ReverseSheet";
import VoidSheet from "../refund/VoidSheet";
import { moveTargets } from "./ledger";

const SHEETS = {
  confirm: ConfirmPaymentSheet,
  reject: RejectSheet,
  reverse: ReverseSheet,
  cash: CashSheet,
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

  /** When money has come in that is more than `bill` owed, it may be meant for another share too. */
  function offerMove(bill, receivedCents) {
    const { refundDueCents } = confirmationEffect(bill, receivedCents);
    const overpaid = { ...bill, refundDueCents };
    const targets = moveTargets(ledger, overpaid, user);
    if (targets.length > 0) onChange({ kind: "move", bill: overpaid, targets, offered: true });
  }

  const { kind, ...subject } = sheet;
  const Sheet = SHEETS[kind];
  return (
    <Sheet
      {...subject}
      ledger={ledger}
      onClose={() => onChange(null)}
      onReceived={offerMove}
      onReview={(payment) => onChange({ kind, payment })}
    />
  );
}
