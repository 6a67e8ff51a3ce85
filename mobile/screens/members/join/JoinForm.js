import { joinSchema, membershipCharges, readCount, sharesProblem, sum } from "@kircha/rules";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { joinGroup } from "../../../api/memberships";
import AnimalArt from "../../../components/art/AnimalArt";
import FormChoice from "../../../components/fields/FormChoice";
import FormScreen from "../../../components/pages/FormScreen";
import Row from "../../../components/layout/Row";
import Stack from "../../../components/layout/Stack";
import SummaryRows from "../../../components/display/SummaryRows";
import Text from "../../../components/display/Text";
import { useForm } from "../../../hooks/useForm";
import { useFormat } from "../../../utils/format";
import AcceptanceBox, { isAccepted } from "./AcceptanceBox";
import AgreementText from "./AgreementText";
import CollectionChoice from "../CollectionChoice";
import SharePrice from "../../../components/display/SharePrice";
import SharesField, { chosenShares } from "../SharesField";

export default function JoinForm({ resource }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const group = resource.data;
  const hasFee = group.deliveryFeeCents > 0;
  // No saved draft: a tick must be given afresh, and a kept id would make a later rejoin a retry.
  const form = useForm({
    initial: { shares: "1", agreementVersionHash: "" },
    read: { shares: readCount },
    schema: joinSchema,
    check: ({ shares, collection }) => ({
      shares: shares > 0 && sharesProblem(group, shares),
      collection: hasFee && !collection && t("members.collection.required"),
    }),
    creates: true,
    submit: (input) => joinGroup(group.id, input),
    onSuccess: (membership) => navigation.replace("Pay", { membershipId: membership.id }),
  });

  const accepted = isAccepted(form, group);
  const shares = chosenShares(form, group);
  const charges = membershipCharges(group, {
    shares,
    collection: form.values.collection ?? "pickup",
    settlementCents: 0,
  });
  const total = shares ? format.birr(sum(charges, (charge) => charge.amountCents)) : "—";

  return (
    <FormScreen
      form={form}
      resource={resource}
      submitLabel={t("groups.step.join")}
      disabled={!accepted}
      footer={
        <Stack gap={2}>
          <SummaryRows
            rows={[{ label: t("members.agreement.total"), value: total, strong: true }]}
          />
          {!accepted && (
            <Text variant="caption" color="textSecondary">
              {t("members.agreement.tickFirst")}
            </Text>
          )}
        </Stack>
      }
    >
      <Row gap="md">
        <AnimalArt animal={group.animal} size={56} />
        <Stack gap={0} flex>
          <Text variant="strong">{group.title}</Text>
          <SharePrice amount={format.birr(group.sharePriceCents)} />
        </Stack>
      </Row>
      <SharesField form={form} group={group} label={t("members.agreement.shares")} />
      {hasFee && (
        <FormChoice
          form={form}
          name="collection"
          as={CollectionChoice}
          group={group}
          label={t("members.collection.title")}
        />
      )}
      <AgreementText group={group} />
      <AcceptanceBox form={form} group={group} />
    </FormScreen>
  );
}
