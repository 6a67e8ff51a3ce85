import { amountToPay } from "@kircha/rules";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { billUrl } from "../../../api/payments";
import Button from "../../../components/buttons/Button";
import EmptyState from "../../../components/feedback/EmptyState";
import ActionRows from "../../../components/layout/ActionRows";
import Screen from "../../../components/pages/Screen";
import { useOnline } from "../../../hooks/useOnline";
import { useResource } from "../../../hooks/useResource";
import { useUser } from "../../../hooks/useUser";
import { useFormat } from "../../../utils/format";
import { leadsToPay } from "../paymentState";
import MoveSheet from "../refund/MoveSheet";
import BalanceCard from "./BalanceCard";
import PaymentRecords from "./PaymentRecords";
import StandingBanners from "./StandingBanners";

export default function MyPaymentsScreen({ route, navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const user = useUser();
  const { membershipId } = route.params;
  const resource = useResource(billUrl({ membershipId }));
  const [moving, setMoving] = useState(false);
  const pay = () => navigation.navigate("Pay", { membershipId });

  // A share's notices also bring its earlier holder here, and those who run its group.
  const { groupId, userId } = resource.data ?? {};
  const passedOn = resource.error?.status === 403;
  const anothers = Boolean(groupId) && userId !== user?.id;
  useEffect(() => {
    if (passedOn) navigation.replace("EarlierPayments", { membershipId });
    else if (anothers) navigation.replace("MemberPayments", { groupId, membershipId });
  }, [passedOn, anothers, groupId, membershipId, navigation]);

  const links = (bill) => [
    bill.moveTargets?.length > 0 && {
      icon: "arrow-forward",
      title: t("ledger.move.open"),
      subtitle: t("ledger.move.openHint"),
      disabled: !online,
      onPress: () => setMoving(true),
    },
    !leadsToPay(bill) && {
      icon: "add",
      title: t("payments.mine.report"),
      subtitle: t("payments.mine.reportWhy"),
      disabled: !online,
      onPress: pay,
    },
    {
      icon: "people-outline",
      title: bill.group.title,
      subtitle: t("payments.mine.group"),
      onPress: () => navigation.popTo("GroupDetail", { groupId }),
    },
    !bill.leftAt && {
      icon: "person-outline",
      title: t("ledger.member.manage"),
      onPress: () => navigation.navigate("Member", { groupId, membershipId }),
    },
  ];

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
          {bill.contributions.length === 0 && !bill.moves?.length && (
            <EmptyState
              icon="receipt-outline"
              title={t("payments.mine.empty")}
              message={t("payments.mine.emptyWhy")}
            />
          )}
          <ActionRows rows={links(bill)} />
          {moving && (
            <MoveSheet bill={bill} targets={bill.moveTargets} onClose={() => setMoving(false)} />
          )}
        </>
      )}
    </Screen>
  );
}
