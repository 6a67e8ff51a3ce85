import { useTranslation } from "react-i18next";

import { recordPickup } from "../../api/fulfilment";
import ActionSheet from "../../components/sheets/ActionSheet";
import { useFormat } from "../../utils/format";

/** For a share that was charged for delivery, and has been handed over. */
export default function PickupSheet({ roster: { group }, member, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ActionSheet
      title={t("fulfilment.pickup.title", { name: member.displayName })}
      message={t("fulfilment.pickup.feeBack", { amount: format.birr(group.deliveryFeeCents) })}
      confirmLabel={t("fulfilment.pickup.record")}
      onClose={onClose}
      form={{ submit: () => recordPickup(member.id), success: t("fulfilment.pickup.recorded") }}
    />
  );
}
