import Avatar from "../../components/Avatar";
import Button from "../../components/Button";
import Card from "../../components/Card";
import ListRow from "../../components/ListRow";
import { useOnline } from "../../hooks/useOnline";
import { refundCause } from "./book";
import Remark from "./Remark";
import { useWords } from "./useWords";

export default function RefundDueCard({ book, account, onOpen }) {
  const { t, format } = useWords();
  const online = useOnline();
  return (
    <Card testID={`refund-due-${account.id}`}>
      <ListRow
        left={<Avatar name={account.displayName} />}
        title={account.displayName}
        subtitle={t(`treasury.refund.cause.${refundCause(account, book.group)}`)}
        value={format.birr(account.refundDueCents)}
        valueColor="warningText"
      />
      {account.pendingCents > 0 && (
        <Remark
          tone="neutral"
          text={t("treasury.refund.morePending", { amount: format.birr(account.pendingCents) })}
        />
      )}
      <Button
        compact
        variant="secondary"
        label={t("treasury.refund.open")}
        disabled={!online}
        onPress={() => onOpen({ kind: "refund", account })}
      />
    </Card>
  );
}
