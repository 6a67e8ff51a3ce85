import { hasReached, isOver } from "@kircha/rules";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Section from "../../../components/layout/Section";
import { useOnline } from "../../../hooks/useOnline";
import { useFormat } from "../../../utils/format";
import { activeMembership, canAddShares, canJoin } from "../../members/standing";
import { STEPS, stepWords } from "../steps";
import ActionRows from "../../../components/layout/ActionRows";

/** What a member can do besides the main action, which is not repeated here. */
export default function MemberActions({ group, now, step, act }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const navigation = useNavigation();
  const own = activeMembership(group);
  const butchered = hasReached(group.status, "butchered");
  const beforeButchering = !butchered && !isOver(group.status);

  function stepRow(name, subtitle) {
    if (name === step) return null;
    const { label, reason } = stepWords(name, group, t, format);
    return {
      icon: STEPS[name].icon,
      title: label,
      subtitle: subtitle ?? reason,
      disabled: STEPS[name].online && !online,
      onPress: () => act(name),
    };
  }

  const chosen = own?.requestedCuts ? t("groups.detail.preferencesSaved") : undefined;
  const handedOver = own?.fulfilmentStatus === "handed_over";
  const rows = [
    canJoin(group, now) && stepRow("join"),
    own?.mustAcceptAgreement && stepRow("acceptAgreement"),
    own && beforeButchering && stepRow("setPreferences", chosen),
    own && butchered && stepRow("viewAllocation"),
    own && butchered && !handedOver && stepRow(own.fulfilmentStatus ? "collect" : "book"),
    group.membership && {
      icon: "receipt-outline",
      title: t("groups.detail.myPayments"),
      subtitle: t("groups.detail.myPaymentsHint"),
      onPress: () => navigation.navigate("MyPayments", { membershipId: group.membership.id }),
    },
    canAddShares(group, now) && {
      icon: "add-circle-outline",
      title: t("members.addShares.title"),
      subtitle: t("members.addShares.held", { count: own.shares }),
      onPress: () => act("addShares"),
    },
    own &&
      beforeButchering &&
      group.deliveryFeeCents > 0 && {
        icon: "bicycle-outline",
        title: t("members.collection.title"),
        subtitle: t(`members.collection.${own.collection ?? "delivery"}`),
        onPress: () => act("collection"),
      },
  ].filter(Boolean);

  if (rows.length === 0) return null;
  return (
    <Section title={t("groups.detail.myShare")}>
      <ActionRows rows={rows} />
    </Section>
  );
}
