import { formatBirr } from "@kircha/rules";
import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Figures from "../../../components/display/Figures";
import Row from "../../../components/layout/Row";
import Text from "../../../components/display/Text";
import { gradients, radius, space } from "../../../theme";
import { useFormat } from "../../../utils/format";
import { totalOf } from "./ledger";

/** The group's money in one line. The unit is said once, so that six-figure sums fit. */
export default function Totals({ ledger: { bills, group } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const figure = (key, field) => ({
    label: t(`ledger.figures.${key}`),
    value: formatBirr(totalOf(bills, field)),
  });
  const onlyRefunds = !totalOf(bills, "remainingCents") && totalOf(bills, "refundDueCents");
  return (
    <LinearGradient colors={gradients.money} style={styles.card}>
      <Row between>
        <Text variant="label" color="onDark" numberOfLines={1}>
          {group.title}
        </Text>
        <Text variant="caption" color="onDarkSecondary" style={styles.unit}>
          {format.currency}
        </Text>
      </Row>
      <Figures
        onDark
        gap="xs"
        items={[
          figure("collected", "paidCents"),
          figure("pending", "pendingCents"),
          onlyRefunds ? figure("toRefund", "refundDueCents") : figure("owed", "remainingCents"),
        ]}
      />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
  },
  unit: { flexShrink: 0 },
});
