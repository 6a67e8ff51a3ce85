import { takeSchema } from "@kircha/rules";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { takeShare } from "../../../api/memberships";
import AnimalArt from "../../../components/art/AnimalArt";
import SharePrice from "../../../components/display/SharePrice";
import Text from "../../../components/display/Text";
import Banner from "../../../components/feedback/Banner";
import FormChoice from "../../../components/fields/FormChoice";
import SwitchRow from "../../../components/fields/SwitchRow";
import Row from "../../../components/layout/Row";
import Stack from "../../../components/layout/Stack";
import FormScreen from "../../../components/pages/FormScreen";
import { useForm } from "../../../hooks/useForm";
import { usePermissions } from "../../../hooks/usePermissions";
import { useFormat } from "../../../utils/format";
import AcceptanceBox, { isAccepted } from "../join/AcceptanceBox";
import AgreementText from "../join/AgreementText";
import NameFields from "../NameFields";
import ShareCard from "../share/ShareCard";

export default function TakeShareForm({ offer, token }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { group, membership, whyNot } = offer.data;
  const runs = usePermissions(group).can("runGroup");
  const form = useForm({
    initial: { forName: runs, name: "", phone: "", agreementVersionHash: "" },
    toInput: ({ forName, name, phone, agreementVersionHash }) => ({
      token,
      agreementVersionHash,
      ...(forName && { name, phone: phone.trim() || null }),
    }),
    schema: takeSchema,
    submit: (input) => takeShare(membership.id, input),
    success: t("members.take.done"),
    onSuccess: ({ restricted }) =>
      restricted
        ? navigation.popTo("Tabs")
        : navigation.popTo("GroupDetail", { groupId: group.id }),
    onError: (error) => error.status === 409 && offer.refresh(),
  });
  const { forName } = form.values;
  const refusal = !forName && whyNot;

  return (
    <FormScreen
      form={form}
      resource={offer}
      submitLabel={t(forName ? "members.take.give" : "members.take.action")}
      disabled={Boolean(refusal) || !isAccepted(form, group)}
    >
      {refusal && <Banner tone="error" message={t(`errors.${refusal}`)} />}
      <Row gap="md">
        <AnimalArt animal={group.animal} size={56} />
        <Stack gap={0} flex>
          <Text variant="strong">{group.title}</Text>
          <SharePrice amount={format.birr(group.sharePriceCents)} />
          <Text variant="caption" color="textSecondary">
            {[t(`groups.status.${group.status}`), format.city(group.city), group.pickupPoint].join(
              " · ",
            )}
          </Text>
          {group.slaughterAt && (
            <Text variant="caption" color="textSecondary">
              {format.dateTime(group.slaughterAt)}
            </Text>
          )}
        </Stack>
      </Row>
      <ShareCard membership={membership} />
      <Banner
        title={t("members.pass.settle")}
        message={t("members.take.effect", { name: membership.displayName })}
      />
      {runs && !whyNot && (
        <FormChoice form={form} name="forName" as={SwitchRow} label={t("members.take.forName")} />
      )}
      {forName && <NameFields form={form} />}
      <AgreementText group={group} />
      <AcceptanceBox form={form} group={group} forOthers={forName} />
    </FormScreen>
  );
}
