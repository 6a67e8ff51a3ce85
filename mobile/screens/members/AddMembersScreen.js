import {
  addMembersSchema,
  deliveryFeeFor,
  readMemberList,
  sharesProblem,
  sum,
} from "@kircha/rules";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { addMembers } from "../../api/memberships";
import Banner from "../../components/feedback/Banner";
import FormChoice from "../../components/fields/FormChoice";
import FormField from "../../components/fields/FormField";
import FormScreen from "../../components/pages/FormScreen";
import Permitted from "../../components/pages/Permitted";
import { useForm } from "../../hooks/useForm";
import { usePermissions } from "../../hooks/usePermissions";
import { errorText } from "../../utils/errorText";
import { useFormat } from "../../utils/format";
import CollectionChoice from "./CollectionChoice";
import { addMembersDraftKey } from "./draftKey";
import AcceptanceBox, { isAccepted } from "./join/AcceptanceBox";

const sharesIn = (members) => sum(members, (member) => member.shares);

/** Why the typed list cannot be added, in words; or null. */
function listProblem({ members, problem }, group, t) {
  if (problem) return `“${problem.line}”: ${errorText(t, problem)}`;
  if (members.length === 0) return t("errors.required");
  let { sharesTaken } = group;
  for (const { name, shares } of members) {
    const lack = sharesProblem({ ...group, sharesTaken }, shares);
    if (lack) return `“${name}”: ${errorText(t, lack)}`;
    sharesTaken += shares;
  }
  return null;
}

function AddMembersForm({ resource }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const group = resource.data;
  const refusal = usePermissions(group).whyNot("addMember");
  const hasFee = group.deliveryFeeCents > 0;
  const form = useForm({
    draft: addMembersDraftKey(group.id),
    initial: { items: "", collection: "pickup", agreementVersionHash: "" },
    toInput: ({ items, collection, agreementVersionHash }) => ({
      items: readMemberList(items).members ?? [],
      agreementVersionHash,
      ...(hasFee && { collection }),
    }),
    schema: addMembersSchema,
    check: ({ items }) => ({ items: listProblem(readMemberList(items), group, t) }),
    creates: true,
    submit: (input) => addMembers(group.id, input),
    success: t("members.add.done"),
    onSuccess: () => navigation.goBack(),
  });
  const { members = [] } = readMemberList(form.values.items);
  const taken = new Set(group.members.map((member) => member.displayName));

  const review = ({ items, collection = "pickup" }) => ({
    title: t("members.add.review", { count: items.length }),
    message: items.some(({ name }) => taken.has(name)) && t("members.add.sameName"),
    rows: items.map(({ name, shares, phone }) => ({
      label: [name, t("groups.shares", { count: shares }), format.spaced(phone)]
        .filter(Boolean)
        .join(" · "),
      value: format.birr(shares * group.sharePriceCents + deliveryFeeFor(group, collection)),
    })),
  });

  return (
    <FormScreen
      form={form}
      resource={resource}
      review={review}
      submitLabel={t("members.add.action")}
      disabled={!form.retry && (Boolean(refusal) || !isAccepted(form, group))}
    >
      {refusal && !form.busy && <Banner message={t(`errors.${refusal}`)} />}
      <FormField
        form={form}
        name="items"
        label={t("members.add.list")}
        placeholder={t("members.add.example")}
        hint={t("members.add.hint", {
          shares: sharesIn(members),
          left: group.shareCount - group.sharesTaken,
        })}
        multiline
        rows={8}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {hasFee && (
        <FormChoice
          form={form}
          name="collection"
          as={CollectionChoice}
          group={group}
          label={t("members.collection.title")}
        />
      )}
      <AcceptanceBox form={form} group={group} forOthers />
    </FormScreen>
  );
}

export default function AddMembersScreen({ route: { params } }) {
  return (
    <Permitted action="addMember" groupId={params.groupId}>
      {(resource) => <AddMembersForm resource={resource} />}
    </Permitted>
  );
}
