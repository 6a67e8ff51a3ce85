import { useTranslation } from "react-i18next";

import Avatar from "../../../components/art/Avatar";
import Button from "../../../components/buttons/Button";
import Card from "../../../components/layout/Card";
import ListRow from "../../../components/layout/ListRow";
import { useOnline } from "../../../hooks/useOnline";
import { useFormat } from "../../../utils/format";
import { refundCause } from "../manage/ledger";
import Remark from "../decide/Remark";

export default function RefundDueCard({ ledger, bill, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  return (
    <Card testID={`refund-due-${bill.id}`}>
      <ListRow
        left={<Avatar name={bill.displayName} />}
        title={bill.displayName}
        subtitle={t(`ledger.refund.cause.${refundCause(bill, ledger.group)}`)}
        value={format.birr(bill.refundDueCents)}
        valueColor="warningText"
      />
      {bill.pendingCents > 0 && (
        <Remark
          tone="neutral"
          text={t("ledger.refund.morePending", { amount: format.birr(bill.pendingCents) })}
        />
      )}
      <Button
        compact
        variant="secondary"
        label={t("ledger.refund.open")}
        disabled={!online}
        onPress={() => onOpen({ kind: "refund", bill })}
      />
    </Card>
  );
}
