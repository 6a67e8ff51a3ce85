import { deliveryFeeFor } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import { editMembership } from "../../../api/memberships";
import ActionSheet from "../../../components/sheets/ActionSheet";
import FormChoice from "../../../components/fields/FormChoice";
import { useFormat } from "../../../utils/format";
import CollectionChoice from "../CollectionChoice";

export default function CollectionSheet({ group, membership, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const feeChange = ({ collection }) =>
    deliveryFeeFor(group, collection) - deliveryFeeFor(group, membership.collection);
  return (
    <ActionSheet
      title={t("members.collection.title")}
      rows={({ values }) => [
        { label: t("members.collection.change"), value: format.signedBirr(feeChange(values)) },
      ]}
      confirmLabel={t("ui.save")}
      onClose={onClose}
      form={{
        initial: { collection: membership.collection ?? "delivery" },
        submit: (input) => editMembership(membership.id, input),
        success: t("groups.saved"),
      }}
    >
      {(form) => <FormChoice form={form} name="collection" as={CollectionChoice} group={group} />}
    </ActionSheet>
  );
}
