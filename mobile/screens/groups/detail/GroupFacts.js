import { roundingSurplus } from "@kircha/rules";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Card from "../../../components/layout/Card";
import Section from "../../../components/layout/Section";
import SummaryRows from "../../../components/display/SummaryRows";
import { useFormat } from "../../../utils/format";
import { closingDateLines } from "../closing";
import { differenceRow } from "../../payments/statement/settlementRows";
import { activeMembership, organizes } from "../../members/standing";
import ActionRows from "../../../components/layout/ActionRows";

export default function GroupFacts({ group }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const open = (screen) => () => navigation.navigate(screen, { groupId: group.id });
  const { settlement, deliveryFeeCents } = group;
  const surplus = roundingSurplus(group.targetPriceCents, group.shareCount);
  const fact = (key, value) => ({ label: t(`groups.${key}`), value });

  const purchase = settlement && [
    fact("progress.actualPrice", format.birr(settlement.actualPriceCents)),
    settlement.costsCents > 0 && fact("progress.costs", format.birr(settlement.costsCents)),
    { ...differenceRow(settlement, t, format), strong: false },
  ];

  return (
    <Section title={t("groups.detail.facts")}>
      <Card>
        <SummaryRows
          rows={[
            fact("organizer", group.organizerName),
            fact("form.closing", closingDateLines(group, format)),
            fact("form.pickupPoint", group.pickupPoint),
            deliveryFeeCents > 0 && fact("form.deliveryFee", format.birr(deliveryFeeCents)),
            fact(
              "detail.payBy",
              group.acceptedMethods.map((id) => t(`payments.method.${id}`)).join(" · "),
            ),
            ...(purchase ?? [surplus > 0 && fact("form.surplus", format.birr(surplus))]),
          ]}
        />
      </Card>
      <ActionRows
        rows={[
          {
            icon: "document-text-outline",
            title: t("members.agreement.title"),
            subtitle: t("members.agreement.version", { version: group.agreementVersion }),
            onPress: open("Agreement"),
          },
          (activeMembership(group) || organizes(group)) && {
            icon: "list-outline",
            title: t("groups.detail.statement"),
            subtitle: t("groups.detail.statementHint"),
            onPress: open("Statement"),
          },
        ]}
      />
    </Section>
  );
}
