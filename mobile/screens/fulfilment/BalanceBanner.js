import { amountToPay, isNamed } from "@kircha/rules";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Banner from "../../components/feedback/Banner";
import { useFormat } from "../../utils/format";
import { debtText } from "./words";

/** What a member still owes or is owed, leading to their payments. */
export default function BalanceBanner({ membership }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { id, remainingCents, refundDueCents } = membership;
  const open = () => navigation.navigate("MyPayments", { membershipId: id });

  if (isNamed(membership)) {
    return remainingCents > 0 && <Banner title={debtText(membership, t, format)} onPress={open} />;
  }
  if (refundDueCents > 0) {
    const title = t("fulfilment.dueBack", { amount: format.birr(refundDueCents) });
    return <Banner tone="info" title={title} onPress={open} />;
  }
  if (remainingCents === 0) return null;
  const toPay = amountToPay(membership);
  return (
    <Banner
      title={toPay > 0 && t("fulfilment.youOwe", { amount: format.birr(toPay) })}
      message={t(toPay > 0 ? "fulfilment.payIt" : "fulfilment.paymentWaits")}
      onPress={open}
    />
  );
}
