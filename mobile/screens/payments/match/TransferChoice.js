import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Button from "../../../components/buttons/Button";
import Row from "../../../components/layout/Row";
import { useOnline } from "../../../hooks/useOnline";
import { useFormat } from "../../../utils/format";
import { describeConfirming, describeDouble } from "../decide/effects";
import PaymentFlags from "../decide/PaymentFlags";
import Remark from "../decide/Remark";

// These have a sentence of their own further down.
const SAID_BELOW = ["maybe_counted", "more_than_owed", "probably"];

/** The organizer's decision on one transfer: the member guessed or picked, and a tap to count it. */
export default function TransferChoice({
  ledger,
  transfer,
  desk: { counting, inbox, picks, pick },
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const { key, verdict, reason, amountCents, choices } = transfer;
  const membershipId = picks[key] ?? transfer.membershipId;
  const choice = choices.find((each) => each.membershipId === membershipId);
  const bill = choice && ledger.billOf(choice);
  const [report, twin] = [choice?.contributionId, choice?.twinId].map(ledger.payment);
  const effect = bill && describeConfirming({ t, format }, bill, amountCents, ledger.group);
  const doubt = verdict === "unknown" ? "unknown" : !SAID_BELOW.includes(reason) && reason;

  const count = (label, chosen) => (
    <Button
      compact
      variant="secondary"
      label={label}
      busy={counting.isOn(key)}
      disabled={!online || (counting.busy && !counting.isOn(key))}
      onPress={() => counting.one(transfer, chosen)}
    />
  );
  const quiet = (label, onPress) => (
    <Button compact variant="quiet" label={label} onPress={onPress} style={styles.quiet} />
  );

  return (
    <>
      {doubt && !picks[key] ? <Remark tone="warning" text={t(`match.doubt.${doubt}`)} /> : null}
      {twin && (
        <>
          <Remark tone="error" icon="flag" text={describeDouble({ t, format }, ledger, twin)} />
          {count(t("match.sameMoney"), { membershipId, contributionId: twin.id })}
        </>
      )}
      {report && !twin && <PaymentFlags ledger={ledger} payment={report} />}
      {bill ? (
        <>
          <Remark
            tone={effect.tone}
            icon="arrow-forward"
            text={t(twin ? "match.ifOther" : "ledger.effect.ifConfirmed", { effect: effect.text })}
          />
          {count(
            t(report ? "match.confirmFor" : "match.recordFor", {
              name: report ? ledger.nameOn(report) : bill.displayName,
              amount: report && format.birr(report.amountCents),
            }),
            choice,
          )}
        </>
      ) : (
        <Button
          compact
          variant="secondary"
          label={t("match.choose")}
          onPress={() => pick(transfer)}
        />
      )}
      <Row wrap gap={0}>
        {bill && quiet(t("match.someoneElse"), () => pick(transfer))}
        {verdict !== "counted" && quiet(t("match.setAside"), () => inbox.setAside(transfer))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  quiet: { flexGrow: 1, paddingHorizontal: 0 },
});
