import { useTranslation } from "react-i18next";

import Button from "../../../components/Button";
import { useOnline } from "../../../hooks/useOnline";
import BalanceCard from "../../payments/BalanceCard";

/** The viewer's balance, with Pay on it whenever something remains and Pay is not the main action. */
export default function MyMoney({ group: { membership }, step, act }) {
  const { t } = useTranslation();
  const online = useOnline();
  if (!membership) return null;
  const { owedCents, paidCents, pendingCents, remainingCents } = membership;
  if (owedCents === 0 && paidCents === 0 && pendingCents === 0) return null;
  return (
    <BalanceCard account={membership}>
      {remainingCents > 0 && step !== "pay" && !membership.mustAcceptAgreement && (
        <Button
          compact
          variant="light"
          label={t("groups.step.pay")}
          disabled={!online}
          onPress={() => act("pay")}
        />
      )}
    </BalanceCard>
  );
}
