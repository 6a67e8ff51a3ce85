import { cleanText, closingIsFree, editGroupSchema } from "@kircha/rules";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { editGroup } from "../../api/groups";
import Button from "../../components/buttons/Button";
import Checkbox from "../../components/fields/Checkbox";
import FormChoice from "../../components/fields/FormChoice";
import Card from "../../components/layout/Card";
import ListRow from "../../components/layout/ListRow";
import FormScreen from "../../components/pages/FormScreen";
import Permitted from "../../components/pages/Permitted";
import { useForm } from "../../hooks/useForm";
import { useNow } from "../../hooks/useNow";
import { useFormat } from "../../utils/format";
import { payeeReview } from "../payments/payee/payeeReview";
import { extensionDays } from "./closing";
import ExtendSheet from "./ExtendSheet";
import TermsFields from "./terms/TermsFields";
import {
  TERMS_READERS,
  blockedEdits,
  editedTermsInput,
  termsOf,
  termsProblems,
} from "./terms/termsForm";

const LABELS = { targetPriceCents: "target", deliveryFeeCents: "deliveryFee", closesAt: "closing" };

const namesOf = (edits, t) =>
  edits.map(({ name }) => t(`groups.form.${LABELS[name] ?? name}`)).join(", ");

function blockedMessage(edits, t) {
  if (edits.length === 0) return null;
  const reasons = new Set(edits.map(({ why }) => t(why)));
  return [t("groups.edit.blocked", { fields: namesOf(edits, t) }), ...reasons].join(" ");
}

/** The sheet before a change that members must act on: of the accounts, the agreement or both. */
function reviewOf(group, values, newVersion, t) {
  const accounts = payeeReview(group, values, t);
  if (!newVersion) return accounts;
  const title = t("groups.edit.newVersion", { version: group.agreementVersion + 1 });
  const message = t("groups.edit.newVersionMessage");
  return () => ({
    title,
    message: accounts ? `${message}\n\n${t("groups.edit.alsoAccounts")}` : message,
    rows: accounts?.().rows,
    confirmLabel: t("groups.edit.publish"),
  });
}

function EditForm({ resource }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const now = useNow();
  const [extending, setExtending] = useState(false);
  const group = resource.data;
  const form = useForm({
    draft: `edit-group:${group.id}`,
    resume: "ask",
    initial: { ...termsOf(group), namedMembersHeard: false },
    read: group.firstJoinAt ? {} : TERMS_READERS,
    toInput: (values) => editedTermsInput(values, group, now),
    schema: editGroupSchema,
    check: (values) => ({
      ...termsProblems(values, t),
      blocked: blockedMessage(blockedEdits(values, group, now), t),
    }),
    submit: (input) => editGroup(group.id, input),
    success: t("groups.saved"),
    onSuccess: () => navigation.popTo("GroupDetail", { groupId: group.id }),
  });

  const blocked = blockedEdits(form.values, group, now);
  function dropBlocked() {
    form.update(Object.fromEntries(blocked.map(({ name, saved }) => [name, saved])));
    form.check();
  }

  const newVersion =
    group.status === "open" &&
    group.sharesTaken > 0 &&
    cleanText(form.values.agreementText) !== group.agreementText;

  const closing = !closingIsFree(group, now) && (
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
        review={reviewOf(group, form.values, newVersion, t)}
        footer={
          blocked.length > 0 && (
            <Button
              compact
              variant="quiet"
              label={t("groups.edit.drop", { fields: namesOf(blocked, t) })}
              onPress={dropBlocked}
            />
          )
        }
      >
        <TermsFields form={form} now={now} group={group} closing={closing} />
        {newVersion && group.members.some((member) => member.isNamed) && (
          <FormChoice
            form={form}
            name="namedMembersHeard"
            as={Checkbox}
            label={t("groups.edit.namedHeard")}
            hint={t("groups.edit.namedHeardHint")}
          />
        )}
      </FormScreen>
      {extending && <ExtendSheet group={group} onClose={() => setExtending(false)} />}
    </>
  );
}

export default function EditGroupScreen({ route }) {
  return (
    <Permitted action="editTerms" groupId={route.params.groupId}>
      {(resource) => <EditForm resource={resource} />}
    </Permitted>
  );
}
