import { createGroupSchema } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import { createGroup } from "../../api/groups";
import FormScreen from "../../components/pages/FormScreen";
import { useForm } from "../../hooks/useForm";
import { useUser } from "../../hooks/useUser";
import { payeeProblems } from "../payments/payee/payeeForm";
import TermsFields from "./terms/TermsFields";
import { TERMS_READERS, newTerms, newTermsInput } from "./terms/termsForm";
import { useNow } from "../../hooks/useNow";

export default function CreateGroupScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const now = useNow();
  const form = useForm({
    draft: "create-group",
    initial: newTerms(useUser(), i18n.language),
    read: TERMS_READERS,
    toInput: newTermsInput,
    schema: createGroupSchema,
    check: payeeProblems,
    creates: true,
    submit: createGroup,
    success: t("groups.form.created"),
    onSuccess: (group) => navigation.replace("GroupDetail", { groupId: group.id }),
  });
  return (
    <FormScreen form={form} submitLabel={t("ui.save")}>
      <TermsFields form={form} now={now} />
    </FormScreen>
  );
}
