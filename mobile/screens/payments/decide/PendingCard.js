import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Avatar from "../../../components/art/Avatar";
import Button from "../../../components/buttons/Button";
import Card from "../../../components/layout/Card";
import ListRow from "../../../components/layout/ListRow";
import Row from "../../../components/layout/Row";
import Stack from "../../../components/layout/Stack";
import Text from "../../../components/display/Text";
import { useOnline } from "../../../hooks/useOnline";
import { useUser } from "../../../hooks/useUser";
import { colors, radius, space } from "../../../theme";
import { useFormat } from "../../../utils/format";
import { shownReference } from "../paymentState";
import ReceiptThumb from "../receipts/ReceiptThumb";
import PaymentFlags from "./PaymentFlags";
import { describeConfirming } from "./effects";
import Remark from "./Remark";

/** A pending payment with what confirming will do. `quiet` leaves the filled button to another. */
export default function PendingCard({ ledger, payment, quiet, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const user = useUser();
  const bill = ledger.billOf(payment);
  const reference = shownReference(payment);
  const name = ledger.nameOn(payment);
  const effect = describeConfirming({ t, format }, bill, payment.amountCents, ledger.group);
  const open = (kind) => onOpen({ kind, payment });

  return (
    <Card testID={`pending-${payment.id}`}>
      <ListRow
        left={<Avatar name={name} />}
        title={name}
        subtitle={format.dateTime(payment.createdAt)}
      />
      <Row gap="md" style={styles.slip}>
        <Stack gap={2} flex>
          <Text variant="heading" role={undefined} weight="bold">
            {format.birr(payment.amountCents)}
          </Text>
          <Text variant="small" color="textSecondary" selectable>
            {[t(`payments.method.${payment.method}`), reference].filter(Boolean).join(" · ")}
          </Text>
        </Stack>
        {payment.receiptUrl ? <ReceiptThumb url={payment.receiptUrl} size={48} /> : null}
      </Row>
      <Stack gap={6}>
        {name !== bill.displayName && (
          <Remark tone="neutral" text={t("ledger.payment.passedOn", { name: bill.displayName })} />
        )}
        <PaymentFlags ledger={ledger} payment={payment} />
        {bill.userId === user.id && !payment.formerHolder && (
          <Remark tone="neutral" text={t("ledger.payment.own")} />
        )}
        {!quiet && (
          <Remark
            tone={effect.tone}
            icon="arrow-forward"
            text={t("ledger.effect.ifConfirmed", { effect: effect.text })}
          />
        )}
      </Stack>
      <Row>
        <Button
          compact
          variant="dangerQuiet"
          label={t("ledger.payment.reject")}
          disabled={!online}
          onPress={() => open("reject")}
          style={styles.lesser}
        />
        <Button
          compact
          variant={quiet ? "secondary" : "primary"}
          label={t("ledger.payment.confirm")}
          disabled={!online}
          onPress={() => open("confirm")}
          style={styles.main}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  slip: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.page },
  lesser: { flex: 2 },
  main: { flex: 3 },
});
