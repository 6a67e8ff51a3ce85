import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Icon from "../../../components/art/Icon";
import Button from "../../../components/buttons/Button";
import Text from "../../../components/display/Text";
import Card from "../../../components/layout/Card";
import ListRow from "../../../components/layout/ListRow";
import Stack from "../../../components/layout/Stack";
import { useOnline } from "../../../hooks/useOnline";
import { colors, space } from "../../../theme";
import { errorText } from "../../../utils/errorText";
import { useFormat } from "../../../utils/format";
import PaymentFlags from "../decide/PaymentFlags";
import Remark from "../decide/Remark";
import TransferChoice from "./TransferChoice";

const MARKS = {
  sure: ["checkmark-circle", "accent"],
  likely: ["help-circle", "warningText"],
  unknown: ["help-circle", "warningText"],
  counted: ["checkmark-done", "textSecondary"],
};
const NO_MONEY = ["close-circle-outline", "textSecondary"];

/** Who sent a transfer and, once that is settled, what it came to. */
function outcomeOf(t, { verdict, reason, name }, member) {
  const from = name ? t("match.from", { name }) : t("match.noSender");
  if (verdict === "sure") return from;
  if (member) return `${t(`match.outcome.${reason ?? verdict}`)} · ${from}`;
  return t(`match.outcome.${reason === "probably" ? "probablyElsewhere" : (reason ?? verdict)}`);
}

/** One received transfer: its sender and message, and whose it is or what must be decided. */
export default function TransferCard({ ledger, transfer, desk }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const [unfolded, setUnfolded] = useState(false);
  const { verdict, reason, amountCents, key } = transfer;
  const isOpen = verdict === "likely" || verdict === "unknown";
  const member = !isOpen && transfer.membershipId ? ledger.billOf(transfer) : null;
  const unfolds = verdict === "sure" || reason === "probably";
  const [icon, color] = MARKS[verdict] ?? NO_MONEY;
  const refusal = verdict !== "counted" && desk.counting.refusalOf(key);
  const payment = ledger.payment(
    verdict === "reversed" ? transfer.twinId : transfer.contributionId,
  );
  const booked = payment && (payment.receivedCents ?? payment.amountCents);
  const differs = !isOpen && payment && booked !== amountCents;

  return (
    <Card gap="sm" style={styles.card} testID={`transfer-${verdict}`}>
      <ListRow
        left={<Icon name={icon} size={22} color={color} />}
        title={member?.displayName ?? transfer.name ?? t("match.noSender")}
        value={format.birr(amountCents)}
        right={unfolds && <Icon name="chevron-down" size={18} color="textSecondary" />}
        chevron={false}
        aria-expanded={unfolds ? unfolded : undefined}
        onPress={unfolds ? () => setUnfolded(!unfolded) : undefined}
        style={styles.head}
      />
      <Stack gap={2} style={styles.quote}>
        {!isOpen && <Text variant="caption">{outcomeOf(t, transfer, member)}</Text>}
        <Text variant="caption" color="textSecondary">
          {transfer.excerpt}
        </Text>
      </Stack>
      {verdict === "sure" && payment && !unfolded && (
        <PaymentFlags ledger={ledger} payment={payment} />
      )}
      {differs && (
        <Remark
          tone="warning"
          text={t(`match.differs.${payment.status}`, { amount: format.birr(booked) })}
        />
      )}
      {refusal && (
        <Remark
          tone="error"
          text={
            refusal.code === "duplicate_reference"
              ? t("match.referenceTaken")
              : errorText(t, refusal)
          }
        />
      )}
      {(isOpen || (unfolds && unfolded)) && (
        <TransferChoice ledger={ledger} transfer={transfer} desk={desk} />
      )}
      {verdict === "reversed" && payment && (
        <>
          <Remark tone="error" text={t("match.stillCounts", { name: ledger.nameOn(payment) })} />
          <Button
            compact
            variant="dangerQuiet"
            label={t("ledger.reverse.action")}
            disabled={!online}
            onPress={() => desk.open({ kind: "reverse", payment })}
          />
        </>
      )}
      {verdict === "aside" && (
        <Button
          compact
          variant="quiet"
          label={t("match.takeBack")}
          onPress={() => desk.inbox.takeBack(transfer)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xs, paddingBottom: space.sm, paddingHorizontal: space.md },
  head: { gap: space.sm, marginBottom: -space.xs },
  quote: {
    marginBottom: space.xs,
    paddingLeft: space.sm,
    borderLeftWidth: 2,
    borderLeftColor: colors.borderStrong,
  },
});
