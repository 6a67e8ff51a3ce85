import { plainAccount } from "@kircha/rules";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";

import Card from "../../../components/layout/Card";
import CopyRow from "../../../components/buttons/CopyRow";
import Divider from "../../../components/layout/Divider";
import Text from "../../../components/display/Text";
import { wordingFor } from "../paymentState";

/** Every accepted method, with the account to copy into the bank's app. */
export default function PayeeAccounts({ bill }) {
  const { t } = useTranslation();
  const { acceptedMethods, receivingAccounts } = bill.payee;
  const banks = acceptedMethods.filter((method) => receivingAccounts[method]);
  return (
    <Card>
      {banks.map((method, index) => (
        <Fragment key={method}>
          {index > 0 && <Divider />}
          <CopyRow
            spaced
            label={t(`payments.method.${method}`)}
            value={plainAccount(receivingAccounts[method])}
          />
        </Fragment>
      ))}
      {acceptedMethods.includes("cash") && (
        <Text variant={banks.length > 0 ? "caption" : "small"} color="textSecondary">
          {t(`payments.pay.${banks.length > 0 ? "orCash" : "onlyCash"}`, wordingFor(bill))}
        </Text>
      )}
    </Card>
  );
}
