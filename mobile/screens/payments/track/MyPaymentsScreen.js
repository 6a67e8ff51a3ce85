import { amountToPay } from "@kircha/rules";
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
  const pay = () => navigation.navigate("Pay", { membershipId });

  return (
    <Screen resource={resource}>
      {(bill) => (
        <>
          <BalanceCard bill={bill}>
            {leadsToPay(bill) && (
              <Button
                variant="light"
                label={t("payments.mine.pay", { amount: format.birr(amountToPay(bill)) })}
                disabled={!online}
                onPress={pay}
              />
            )}
          </BalanceCard>
          <StandingBanners bill={bill} />
          <PaymentRecords bill={bill} />
          {bill.contributions.length === 0 && (
            <EmptyState
              icon="receipt-outline"
              title={t("payments.mine.empty")}
              message={t("payments.mine.emptyWhy")}
            />
          )}
          <Card>
            <ListRow
              icon="people-outline"
              title={bill.group.title}
              subtitle={t("payments.mine.group")}
              onPress={() => navigation.popTo("GroupDetail", { groupId: bill.groupId })}
            />
            <Divider />
            <ListRow
              icon="person-outline"
              title={t("ledger.member.manage")}
              onPress={() => navigation.navigate("Member", { groupId: bill.groupId, membershipId })}
            />
            {!leadsToPay(bill) && (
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
        </>
      )}
    </Screen>
  );
}
