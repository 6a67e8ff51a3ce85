import { StyleSheet } from "react-native";

import Card from "../../components/Card";
import Icon from "../../components/Icon";
import ListRow from "../../components/ListRow";
import { space } from "../../theme";
import BookRow from "./BookRow";
import ClaimCard from "./ClaimCard";
import ClaimFlags from "./ClaimFlags";
import MessageExcerpt from "./MessageExcerpt";
import Remark from "./Remark";
import { useWords } from "./useWords";

/** One row of the review. Only a claim that needs a look gets a full card with its buttons. */
export default function MatchRow({ book, row, onOpen }) {
  const { t, format } = useWords();
  const { kind, item } = row;
  if (kind === "heading") return <BookRow row={row} />;

  const nameOf = (id) => book.accountOf(book.payment(id)).displayName;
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
        {line("help-circle", "warningText", t("treasury.match.unknownSender"), item.message)}
        <MessageExcerpt message={item.message} />
        {item.rejectedId ? (
          <Remark
            tone="warning"
            text={t("treasury.match.wasRejected", { name: nameOf(item.rejectedId) })}
          />
        ) : null}
      </Card>
    );
  }

  const payment = book.payment(item.id);
  if (kind === "alreadyConfirmed") {
    const differs = item.message.amountCents !== payment.receivedCents;
    return (
      <Card gap="xs" style={styles.line}>
        {line("checkmark-done", "textSecondary", nameOf(item.id), item.message)}
        {item.reason !== "reference" && (
          <Remark tone="neutral" text={t("treasury.match.probably")} />
        )}
        {differs && (
          <Remark
            tone="warning"
            text={t("treasury.match.confirmedAs", { amount: format.birr(payment.receivedCents) })}
          />
        )}
      </Card>
    );
  }
  if (kind === "exact") {
    return (
      <Card gap="xs" style={styles.line}>
        {line("checkmark-circle", "accent", nameOf(item.id), payment)}
        <ClaimFlags payment={payment} />
      </Card>
    );
  }
  return <ClaimCard book={book} payment={payment} verdict={item} onOpen={onOpen} />;
}

const styles = StyleSheet.create({
  line: { paddingVertical: space.sm, paddingHorizontal: space.md },
});
