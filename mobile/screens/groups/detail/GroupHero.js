import { roundingSurplus } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import AnimalArt from "../../../components/art/AnimalArt";
import Figures from "../../../components/display/Figures";
import GroupStatusPill from "../../../components/display/GroupStatusPill";
import SharePrice from "../../../components/display/SharePrice";
import Text from "../../../components/display/Text";
import Card from "../../../components/layout/Card";
import Row from "../../../components/layout/Row";
import Stack from "../../../components/layout/Stack";
import { useFormat } from "../../../utils/format";
import { closingText } from "../closing";
import SharesBar from "../SharesBar";

function figuresOf(group, t, format) {
  const { targetPriceCents, shareCount, sharesTaken, meatKg, settlement } = group;
  const figure = (key, value) => ({ label: t(`groups.${key}`), value });
  return [
    settlement
      ? figure("detail.price", format.birr(settlement.actualPriceCents))
      : figure("form.target", format.birr(targetPriceCents)),
    meatKg
      ? figure("detail.meat", format.apiKg(meatKg, group.meatEstimated))
      : figure("detail.sharesTaken", t("groups.outOf", { part: sharesTaken, total: shareCount })),
  ];
}

export default function GroupHero({ group, now }) {
  const { t } = useTranslation();
  const format = useFormat();
  const surplus = group.settlement ? 0 : roundingSurplus(group.targetPriceCents, group.shareCount);
  return (
    <Card>
      <Row gap="md">
        <AnimalArt animal={group.animal} size={72} />
        <Stack gap="xs" flex>
          <Row wrap>
            <GroupStatusPill status={group.status} />
            {group.status === "open" && (
              <Text variant="caption" color="textSecondary">
                {closingText(group, now, t, format)}
              </Text>
            )}
          </Row>
          <Text variant="small" color="textSecondary">
            {`${t(`ui.animal.${group.animal}`)} · ${format.city(group.city)}`}
          </Text>
          <SharePrice amount={format.birr(group.sharePriceCents)} />
        </Stack>
      </Row>
      {!group.restricted && (
        <>
          <SharesBar group={group} />
          <Figures items={figuresOf(group, t, format)} />
          {surplus > 0 && (
            <Text variant="caption" color="textSecondary">
              {t("groups.detail.surplus", { amount: format.birr(surplus) })}
            </Text>
          )}
        </>
      )}
    </Card>
  );
}
