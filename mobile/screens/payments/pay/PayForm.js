import { amountToPay, isClosed, toDecimal } from "@kircha/rules";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { submitContribution } from "../../../api/payments";
import Banner from "../../../components/feedback/Banner";
import Button from "../../../components/buttons/Button";
import FormScreen from "../../../components/pages/FormScreen";
import Screen from "../../../components/pages/Screen";
import Section from "../../../components/layout/Section";
import { useFormat } from "../../../utils/format";
import BalanceCard from "../track/BalanceCard";
import PasteMessage from "./PasteMessage";
import PayeeAccounts from "./PayeeAccounts";
import ReceiptField from "../receipts/ReceiptField";
import StandingBanners from "../track/StandingBanners";
import { payDraftKey, usualMethod } from "./transfer";
import TransferFields from "./TransferFields";
import { useTransfer } from "./useTransfer";

export default function PayForm({ resource }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const bill = resource.data;
  const { id, groupId, payee } = bill;
  const [another, setAnother] = useState(false);
  const toPay = amountToPay(bill);
  const closed = isClosed(bill);

  const leave = () =>
    groupId
      ? navigation.popTo("GroupDetail", { groupId })
      : navigation.popTo("OrderDetail", { orderId: id });
  const openRecords = () =>
    groupId ? navigation.navigate("MyPayments", { membershipId: id }) : leave();

  const { form, screen, paste, receipt } = useTransfer(bill, {
    draft: payDraftKey(bill),
    initial: {
      amountCents: toPay > 0 ? toDecimal(toPay) : "",
      method: usualMethod(bill),
      reference: "",
    },
    creates: true,
    submit: submitContribution,
    onDone: leave,
    onArrived: () => setAnother(false),
    arrivedText: ({ amountCents }) =>
      t("payments.pay.recovered", { amount: format.birr(amountCents) }),
    openRecords,
  });

  const standing = (
    <>
      <BalanceCard bill={bill} />
      <StandingBanners bill={bill} onOpenRecords={openRecords} />
    </>
  );

  // With nothing to pay, an empty form would suggest otherwise.
  if (toPay === 0 && !closed && !another && !form.dirty && !form.busy) {
    return (
      <Screen resource={resource} footer={<Button label={t("ui.done")} onPress={leave} />}>
        {standing}
        <Button
          variant="quiet"
          label={t("payments.pay.another")}
          onPress={() => setAnother(true)}
        />
      </Screen>
    );
  }

  if (bill.mustAcceptAgreement) {
    const read = () => navigation.navigate("Agreement", { groupId, membershipId: id });
    return (
      <Screen
        resource={resource}
        footer={<Button label={t("payments.pay.readAgreement")} onPress={read} />}
      >
        {standing}
        <Banner
          icon="document-text-outline"
          title={t("payments.pay.agreementChanged")}
          message={t("payments.pay.agreementFirst")}
        />
      </Screen>
    );
  }

  const sends = toPay > 0;
  const name = payee.receivingAccountName;
  return (
    <FormScreen {...screen} resource={resource} submitLabel={t("payments.pay.submit")}>
      {standing}
      {sends && bill.isOrganizer && <Banner tone="info" message={t("payments.pay.ownShare")} />}
      {sends && (
        <Section title={t("payments.pay.send")} subtitle={name && t("payments.pay.to", { name })}>
          <PayeeAccounts bill={bill} />
        </Section>
      )}
      <Section gap="lg" title={t(sends ? "payments.pay.report" : "payments.pay.reportEarlier")}>
        {payee.acceptedMethods.some((method) => method !== "cash") && (
          <PasteMessage form={form} paste={paste} />
        )}
        <TransferFields form={form} paste={paste} bill={bill} />
        <ReceiptField {...receipt} />
      </Section>
    </FormScreen>
  );
}
