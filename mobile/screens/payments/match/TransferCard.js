import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Icon from "../../../components/art/Icon";
import Button from "../../../components/buttons/Button";
import Text from "../../../components/display/Text";
import Card from "../../../components/layout/Card";
import ListRow from "../../../components/layout/ListRow";
import { useOnline } from "../../../hooks/useOnline";
import { colors, space } from "../../../theme";
import { errorText } from "../../../utils/errorText";
import { useFormat } from "../../../utils/format";
import Remark from "../decide/Remark";
import TransferChoice from "./TransferChoice";

const MARKS = {
  sure: ["checkmark-circle", "accent"],
  likely: ["help-circle", "warningText"],
  unknown: ["help-circle", "warningText"],
  counted: ["checkmark-done", "textSecondary"],
};
const NO_MONEY = ["close-circle-outline", "textSecondary"];

/** What a settled transfer came to, in a few words. */
function outcomeOf(t, { verdict, reason, membershipId }, ledger) {
  const name = membershipId && ledger.billOf({ membershipId }).displayName;
  if (verdict !== "counted") return t(`match.outcome.${verdict}`, { name });
  if (!name) return t("match.outcome.elsewhere");
  return t(`match.outcome.${reason ?? "counted"}`, { name });
}

/** One received transfer: its sender and message, and whose it is or what must be decided. */
export default function TransferCard({ ledger, transfer, desk }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const [unfolded, setUnfolded] = useState(false);
  const { verdict, reason, amountCents, key } = transfer;
  const isOpen = verdict === "likely" || verdict === "unknown";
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
        title={transfer.name ?? t("match.noSender")}
        subtitle={isOpen ? undefined : outcomeOf(t, transfer, ledger)}
        value={format.birr(amountCents)}
        right={unfolds && <Icon name="chevron-down" size={18} color="textSecondary" />}
        chevron={false}
        aria-expanded={unfolds ? unfolded : undefined}
        onPress={unfolds ? () => setUnfolded(!unfolded) : undefined}
      />
      <Text variant="caption" color="textSecondary" style={styles.quote}>
        {transfer.excerpt}
      </Text>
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
  card: { paddingVertical: space.sm, paddingHorizontal: space.md },
  quote: {
    marginBottom: space.xs,
    paddingLeft: space.sm,
    borderLeftWidth: 2,
    borderLeftColor: colors.borderStrong,
  },
});
