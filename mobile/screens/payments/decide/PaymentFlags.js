import { useTranslation } from "react-i18next";

import Remark from "./Remark";

export default function PaymentFlags({ payment }) {
  const { t } = useTranslation();
  return (payment.flags ?? []).map((flag) => (
    <Remark key={flag} tone="error" icon="flag" text={t(`ledger.flag.${flag}`)} />
  ));
}
