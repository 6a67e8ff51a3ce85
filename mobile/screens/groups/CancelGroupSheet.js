import { reasonSchema } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import { cancelGroup, cancellationUrl } from "../../api/groups";
import Banner from "../../components/feedback/Banner";
import ReasonField from "../../components/fields/ReasonField";
import ResourceState from "../../components/pages/ResourceState";
import ActionSheet from "../../components/sheets/ActionSheet";
import { usePermissions } from "../../hooks/usePermissions";
import { useResource } from "../../hooks/useResource";
import { useFormat } from "../../utils/format";

const REASONS = { organizer: ["tooFew", "price", "animal"], operator: ["rules"] };

export default function CancelGroupSheet({ group, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { can } = usePermissions(group);
  const effect = useResource(cancellationUrl(group.id));
  const { refundDueCents, pendingCents, spentCents, handedOverCount } = effect.data ?? {};
  const sum = (label, cents) => cents > 0 && { label: t(label), value: format.birr(cents) };
  const reasons = REASONS[can("editTerms") ? "organizer" : "operator"];
  return (
    <ActionSheet
      danger
      title={t("groups.cancel.title", { title: group.title })}
      message={t("groups.cancel.message")}
      rows={[
        sum("groups.cancel.toRefund", refundDueCents),
        sum("groups.cancel.pending", pendingCents),
        sum("groups.cancel.spent", spentCents),
        handedOverCount > 0 && {
          label: t("groups.cancel.handedOver"),
          value: t("groups.cancel.members", { count: handedOverCount }),
        },
      ]}
      confirmLabel={t("groups.cancel.action")}
      cancelLabel={t("groups.cancel.keep")}
      disabled={!effect.data}
      onClose={onClose}
      form={{
        draft: `cancel-group:${group.id}`,
        initial: { reason: "" },
        schema: reasonSchema,
        submit: (input) => cancelGroup(group.id, input),
      }}
    >
      {(form) => (
        <>
          {!effect.data && <ResourceState resource={effect} />}
          {spentCents > 0 && (
            <Banner
              message={t(
                `groups.cancel.${handedOverCount > 0 ? "afterHandover" : "afterPurchase"}`,
              )}
            />
          )}
          <ReasonField form={form} reasons={reasons.map((id) => t(`groups.cancel.reason.${id}`))} />
        </>
      )}
    </ActionSheet>
  );
}
