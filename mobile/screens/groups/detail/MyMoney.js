import { amountToPay } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import Button from "../../../components/buttons/Button";
import Row from "../../../components/layout/Row";
import Stack from "../../../components/layout/Stack";
import Text from "../../../components/display/Text";
import { useOnline } from "../../../hooks/useOnline";
import BalanceCard from "../../payments/track/BalanceCard";

/** The viewer's balance until it is settled, with Pay on it unless that is the main action. */
export default function MyMoney({ group: { membership }, step, act }) {
  const { t } = useTranslation();
  const online = useOnline();
  if (!membership) return null;
  const { pendingCents, remainingCents, refundDueCents } = membership;
  if (remainingCents === 0 && refundDueCents === 0 && pendingCents === 0) return null;
  if (remainingCents === 0 || step === "pay" || membership.leftAt || membership.mustAcceptAgreement)
    return <BalanceCard bill={membership} />;

  const pay = (
    <Button
      compact
      variant="light"
      label={t("groups.step.pay")}
      disabled={!online}
      onPress={() => act("pay")}
    />
  );
  if (amountToPay(membership) > 0) return <BalanceCard bill={membership}>{pay}</BalanceCard>;
  // Pending payments cover it all. Pay stays in reach, but must not read as a call to pay twice.
  return (
    <BalanceCard bill={membership}>
      <Row gap="md">
        <Stack flex>
          <Text variant="small" color="onDarkSecondary">
            {t("groups.detail.nothingToSend")}
          </Text>
        </Stack>
        {pay}
      </Row>
    </BalanceCard>
  );
}
