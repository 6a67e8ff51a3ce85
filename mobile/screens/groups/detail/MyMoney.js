import { useTranslation } from "react-i18next";

import Button from "../../../components/Button";
import MoneyCard from "../../../components/MoneyCard";
import StatusPill from "../../../components/StatusPill";
import { useOnline } from "../../../hooks/useOnline";
import { useFormat } from "../../../utils/format";
import { MEMBER_TONES } from "./MemberList";

/** Which of the balance's amounts matters most now. */
function headline({ refundDueCents, remainingCents, paidCents, pendingCents }) {
  if (refundDueCents > 0) return ["refundDue", refundDueCents];
  if (remainingCents > pendingCents) return ["remaining", remainingCents - pendingCents];
  if (pendingCents > 0) return ["awaiting", pendingCents];
  return ["youPaid", paidCents];
}

export default function MyMoney({ group, step, act }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const own = group.membership;
  if (!own) return null;
  const [lead, cents] = headline(own);
  if (cents === 0) return null;

  const figure = (name, amount) => ({
    label: t(`groups.money.${name}`),
    value: format.birr(amount),
  });
  const figures = own.paidCents + own.pendingCents > 0 &&
    lead !== "youPaid" && [
      figure("owed", own.owedCents),
      figure("paid", own.paidCents),
      own.pendingCents > 0 && lead !== "awaiting" && figure("pending", own.pendingCents),
    ];
  const why = own.charges.map(({ kind }) =>
    t(`groups.money.charge.${kind}`, { count: own.shares }),
  );
  const offersPay = own.remainingCents > 0 && step !== "pay" && !own.mustAcceptAgreement;

  return (
    <MoneyCard
      label={t(`groups.money.${lead}`)}
      amount={format.birr(cents)}
      caption={lead === "refundDue" ? t("groups.money.refundHint") : why.join(" · ")}
      badge={
        <StatusPill
          label={t(`groups.memberStatus.${own.status}`)}
          tone={MEMBER_TONES[own.status]}
        />
      }
      figures={figures || undefined}
    >
      {offersPay && (
        <Button
          compact
          variant="light"
          label={t("groups.step.pay")}
          disabled={!online}
          onPress={() => act("pay")}
        />
      )}
    </MoneyCard>
  );
}
