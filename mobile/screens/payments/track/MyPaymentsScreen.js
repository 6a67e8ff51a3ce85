import { amountToPay } from "@kircha/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { billUrl } from "../../../api/payments";
import Button from "../../../components/buttons/Button";
import Card from "../../../components/layout/Card";
import Divider from "../../../components/layout/Divider";
import EmptyState from "../../../components/feedback/EmptyState";
import ListRow from "../../../components/layout/ListRow";
import Screen from "../../../components/pages/Screen";
import { useOnline } from "../../../hooks/useOnline";
import { useResource } from "../../../hooks/useResource";
import { useFormat } from "../../../utils/format";
import WithdrawSheet from "../../members/WithdrawSheet";
import BalanceCard from "./BalanceCard";
import PaymentRecords from "./PaymentRecords";
import { leadsToPay } from "../paymentState";
import StandingBanners from "./StandingBanners";

export default function MyPaymentsScreen({ route, navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const { membershipId } = route.params;
  const resource = useResource(billUrl({ membershipId }));
  const [leaving, setLeaving] = useState(false);
  const pay = () => navigation.navigate("Pay", { membershipId });

  return (
    <Screen resource={resource}>
      {(account) => (
        <>
          <BalanceCard account={account}>
            {leadsToPay(account) && (
              <Button
                variant="light"
                label={t("payments.mine.pay", { amount: format.birr(amountToPay(account)) })}
                disabled={!online}
                onPress={pay}
              />
            )}
          </BalanceCard>
          <StandingBanners account={account} />
          <PaymentRecords account={account} />
          {account.contributions.length === 0 && (
            <EmptyState
              icon="receipt-outline"
              title={t("payments.mine.empty")}
              message={t("payments.mine.emptyWhy")}
            />
          )}
          <Card>
            <ListRow
              icon="people-outline"
              title={account.group.title}
              subtitle={t("payments.mine.group")}
              onPress={() => navigation.popTo("GroupDetail", { groupId: account.groupId })}
            />
            {!leadsToPay(account) && (
              <>
                <Divider />
                <ListRow
                  icon="add"
                  title={t("payments.mine.report")}
                  subtitle={t("payments.mine.reportWhy")}
                  disabled={!online}
                  onPress={pay}
                />
              </>
            )}
          </Card>
          {account.group.status === "open" && !account.leftAt && (
            <Button
              variant="dangerQuiet"
              label={t("payments.mine.withdraw")}
              disabled={!online}
              onPress={() => setLeaving(true)}
            />
          )}
          {leaving && <WithdrawSheet membership={account} onClose={() => setLeaving(false)} />}
        </>
      )}
    </Screen>
  );
}
