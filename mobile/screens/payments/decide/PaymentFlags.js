import { likelyDouble } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../../utils/format";
import { describeDouble } from "./effects";
import Remark from "./Remark";

/** Why a payment may be money that is counted elsewhere too. */
export default function PaymentFlags({ ledger, payment }) {
  const { t } = useTranslation();
  const format = useFormat();
  const double = payment.status === "pending" && likelyDouble(payment, ledger.payments);
  const texts = (payment.flags ?? []).map((flag) => t(`ledger.flag.${flag}`));
  if (double) texts.push(describeDouble({ t, format }, ledger, double));
  return texts.map((text) => <Remark key={text} tone="error" icon="flag" text={text} />);
}
