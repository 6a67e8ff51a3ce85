import { createGroupSchema } from "@kircha/rules";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { createGroup } from "../../api/groups";
import Banner from "../../components/feedback/Banner";
import FormScreen from "../../components/pages/FormScreen";
import Permitted from "../../components/pages/Permitted";
import { presetDraft } from "../../hooks/useDraft";
import { useForm } from "../../hooks/useForm";
import { useNow } from "../../hooks/useNow";
import { useUser } from "../../hooks/useUser";
import { addMembersDraftKey } from "../members/draftKey";
import TermsFields from "./terms/TermsFields";
import {
  TERMS_READERS,
  newTerms,
  repeatedTerms,
  termsInput,
  termsProblems,
} from "./terms/termsForm";

/** A member as a line of the list that readMemberList reads. */
const listLine = ({ displayName, phone, shares }) =>
  [displayName, phone, shares > 1 && `x${shares}`].filter(Boolean).join(" ");

function CreateForm({ earlier }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const now = useNow();
  const named = earlier?.members.filter((member) => member.isNamed) ?? [];

  // The organizer must say anew that they have heard the agreement, so they are added next.
  function open(groupId) {
    navigation.replace("GroupDetail", { groupId });
    if (named.length === 0) return;
    presetDraft(addMembersDraftKey(groupId), { items: named.map(listLine).join("\n") });
    navigation.navigate("AddMembers", { groupId });
  }

  const form = useForm({
    draft: earlier ? `repeat-group:${earlier.id}` : "create-group",
    initial: earlier ? repeatedTerms(earlier) : newTerms(user),
    read: TERMS_READERS,
    toInput: (values) => ({ ...termsInput(values), ...(earlier && { repeats: earlier.id }) }),
    schema: createGroupSchema,
    check: (values) => termsProblems(values, t),
    creates: true,
    submit: createGroup,
    success: t("groups.form.created"),
    onSuccess: (group) => open(group.id),
    openSaved: open,
  });

  const names = named.map((member) => member.displayName).join(", ");
  return (
    <FormScreen form={form} submitLabel={t("ui.save")}>
      {earlier && (
        <Banner
          tone="info"
          title={t("groups.repeat.from", { title: earlier.title })}
          message={[t("groups.repeat.hint"), names && t("groups.repeat.named", { names })]
            .filter(Boolean)
            .join(" ")}
        />
      )}
      <TermsFields form={form} now={now} />
    </FormScreen>
  );
}

/** With `repeats`, the id of an earlier group, it starts from that group's terms. */
export default function CreateGroupScreen({ route }) {
  const repeats = route.params?.repeats;
  if (!repeats) return <CreateForm />;
  return (
    <Permitted action="repeatGroup" groupId={repeats}>
      {(resource) => <CreateForm earlier={resource.data} />}
    </Permitted>
  );
}
