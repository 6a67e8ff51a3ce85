import { cleanText, closingIsFree, editGroupSchema } from "@kircha/rules";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { editGroup } from "../../../api/groups";
import Button from "../../../components/buttons/Button";
import Card from "../../../components/layout/Card";
import FormScreen from "../../../components/pages/FormScreen";
import ListRow from "../../../components/layout/ListRow";
import { useForm } from "../../../hooks/useForm";
import { useFormat } from "../../../utils/format";
import { extensionDays } from "../closing";
import ExtendSheet from "../ExtendSheet";
import { payeeProblems } from "../../payments/payee/payeeForm";
import { useNow } from "../../../hooks/useNow";
import TermsFields from "./TermsFields";
import { TERMS_READERS, editedTermsInput, termsOf } from "./termsForm";

export default function EditForm({ resource }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const now = useNow();
  const [extending, setExtending] = useState(false);
  const group = resource.data;
  const closingFree = closingIsFree(group, now);
  const form = useForm({
    draft: `edit-group:${group.id}`,
    initial: termsOf(group),
    read: group.firstJoinAt ? {} : TERMS_READERS,
    toInput: (values) => editedTermsInput(values, group, closingFree),
    schema: editGroupSchema,
    check: payeeProblems,
    submit: (input) => editGroup(group.id, input),
    success: t("groups.saved"),
    onSuccess: () => navigation.popTo("GroupDetail", { groupId: group.id }),
  });

  const membersMustAccept =
    group.status === "open" &&
    group.sharesTaken > 0 &&
    cleanText(form.values.agreementText) !== group.agreementText;
  const review = () => ({
    title: t("groups.edit.newVersion", { version: group.agreementVersion + 1 }),
    message: t("groups.edit.newVersionMessage"),
    confirmLabel: t("groups.edit.publish"),
  });

  const closing = !closingFree && (
    <Card>
      <ListRow
        icon="calendar-outline"
        title={t(group.extendedAt ? "groups.edit.extended" : "groups.form.closing")}
        subtitle={format.date(group.closesAt)}
      />
      {extensionDays(group, now) && (
        <Button
          compact
          variant="secondary"
          label={t("groups.step.extend")}
          onPress={() => setExtending(true)}
        />
      )}
    </Card>
  );

  return (
    <>
      <FormScreen
        form={form}
        resource={resource}
        submitLabel={t("ui.save")}
        disabled={!form.dirty}
        review={membersMustAccept ? review : undefined}
        headerRight={
          form.dirty && (
            <Button compact variant="quiet" label={t("groups.edit.undo")} onPress={form.reset} />
          )
        }
      >
        <TermsFields form={form} now={now} group={group} closing={closing} />
      </FormScreen>
      {extending && <ExtendSheet group={group} onClose={() => setExtending(false)} />}
    </>
  );
}
