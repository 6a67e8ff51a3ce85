import Avatar from "../../../components/art/Avatar";
import Button from "../../../components/buttons/Button";
import Card from "../../../components/layout/Card";
import ListRow from "../../../components/layout/ListRow";
import { useOnline } from "../../../hooks/useOnline";
import { refundCause } from "../manage/ledger";
import Remark from "../decide/Remark";
import { useWords } from "../manage/useWords";

export default function RefundDueCard({ book, account, onOpen }) {
  const { t, format } = useWords();
  const online = useOnline();
  return (
    <Card testID={`refund-due-${account.id}`}>
      <ListRow
        left={<Avatar name={account.displayName} />}
        title={account.displayName}
        subtitle={t(`ledger.refund.cause.${refundCause(account, book.group)}`)}
        value={format.birr(account.refundDueCents)}
        valueColor="warningText"
      />
      {account.pendingCents > 0 && (
        <Remark
          tone="neutral"
          text={t("ledger.refund.morePending", { amount: format.birr(account.pendingCents) })}
        />
      )}
      <Button
        compact
        variant="secondary"
        label={t("ledger.refund.open")}
        disabled={!online}
        onPress={() => onOpen({ kind: "refund", account })}
      />
    </Card>
  );
}
