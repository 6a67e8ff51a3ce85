import { acceptSchema } from "@kircha/rules";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { acceptAgreement } from "../../../api/memberships";
import Banner from "../../../components/feedback/Banner";
import FormScreen from "../../../components/pages/FormScreen";
import { useForm } from "../../../hooks/useForm";
import AcceptanceBox, { isAccepted } from "./AcceptanceBox";
import AgreementChanges from "./AgreementChanges";
import AgreementText from "./AgreementText";

/** Accepts a changed agreement for the user, or for the named member with `namedId`. */
export default function AcceptForm({ resource, namedId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const group = resource.data;
  const form = useForm({
    initial: { agreementVersionHash: "" },
    schema: acceptSchema,
    submit: (input) => acceptAgreement(namedId ?? group.membership.id, input),
    success: t("members.agreement.accepted"),
    onSuccess: () => navigation.goBack(),
  });
  const named = group.members?.find(({ id }) => id === namedId);
  const hint = group.status === "open" ? "changedHintOpen" : "changedHint";
  return (
    <FormScreen
      form={form}
      resource={resource}
      submitLabel={t("members.agreement.acceptNew")}
      disabled={!isAccepted(form, group)}
    >
      {named && (
        <Banner
          tone="info"
          icon="person"
          title={t("members.agreement.acceptingFor", { name: named.displayName })}
        />
      )}
      {!namedId && (
        <>
          <Banner title={t("members.agreement.changed")} message={t(`members.agreement.${hint}`)} />
          <AgreementChanges
            accepted={group.membership.acceptedText}
            current={group.agreementText}
          />
        </>
      )}
      <AgreementText group={group} />
      <AcceptanceBox form={form} group={group} forOthers={Boolean(namedId)} />
    </FormScreen>
  );
}
