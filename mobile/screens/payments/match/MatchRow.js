import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Card from "../../../components/layout/Card";
import Icon from "../../../components/art/Icon";
import ListRow from "../../../components/layout/ListRow";
import { space } from "../../../theme";
import { useFormat } from "../../../utils/format";
import LedgerRow from "../manage/LedgerRow";
import PendingCard from "../decide/PendingCard";
import PaymentFlags from "../decide/PaymentFlags";
import MessageExcerpt from "./MessageExcerpt";
import Remark from "../decide/Remark";

/** One row of the review. Only a claim that needs a look gets a full card with its buttons. */
export default function MatchRow({ ledger, row, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, item } = row;
  if (kind === "heading") return <LedgerRow row={row} />;

  const nameOf = (id) => ledger.billOf(ledger.payment(id)).displayName;
  const line = (icon, color, title, { method, reference, amountCents }) => (
    <ListRow
      left={<Icon name={icon} size={22} color={color} />}
      title={title}
      subtitle={[method && t(`payments.method.${method}`), reference].filter(Boolean).join(" · ")}
      value={format.birr(amountCents)}
    />
  );

  if (kind === "unclaimed") {
    return (
      <Card gap="xs" style={styles.line}>
        {line("help-circle", "warningText", t("match.unknownSender"), item.message)}
        <MessageExcerpt message={item.message} />
        {item.rejectedId ? (
          <Remark tone="warning" text={t("match.wasRejected", { name: nameOf(item.rejectedId) })} />
        ) : null}
      </Card>
    );
  }

  const payment = ledger.payment(item.id);
  if (kind === "alreadyConfirmed") {
    const differs = item.message.amountCents !== payment.receivedCents;
    return (
      <Card gap="xs" style={styles.line}>
        {line("checkmark-done", "textSecondary", nameOf(item.id), item.message)}
        {item.reason !== "reference" && <Remark tone="neutral" text={t("match.probably")} />}
        {differs && (
          <Remark
            tone="warning"
            text={t("match.confirmedAs", { amount: format.birr(payment.receivedCents) })}
          />
        )}
      </Card>
    );
  }
  if (kind === "exact") {
    return (
      <Card gap="xs" style={styles.line}>
        {line("checkmark-circle", "accent", nameOf(item.id), payment)}
        <PaymentFlags payment={payment} />
      </Card>
    );
  }
  return <PendingCard ledger={ledger} payment={payment} verdict={item} onOpen={onOpen} />;
}

const styles = StyleSheet.create({
  line: { paddingVertical: space.sm, paddingHorizontal: space.md },
});
