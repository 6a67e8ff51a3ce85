import { useTranslation } from "react-i18next";

import AnimalArt from "../../../components/art/AnimalArt";
import Card from "../../../components/layout/Card";
import Divider from "../../../components/layout/Divider";
import Figures from "../../../components/display/Figures";
import Row from "../../../components/layout/Row";
import Stack from "../../../components/layout/Stack";
import Text from "../../../components/display/Text";
import { useFormat } from "../../../utils/format";
import { closingText } from "../closing";
import GroupStatusPill from "../../../components/display/GroupStatusPill";
import SharePrice from "../../../components/display/SharePrice";
import SharesBar from "../SharesBar";

export default function GroupHero({ group, now }) {
  const { t } = useTranslation();
  const format = useFormat();
  const taken = t("groups.outOf", { part: group.sharesTaken, total: group.shareCount });
  return (
    <Card>
      <Row gap="md">
        <AnimalArt animal={group.animal} size={88} />
        <Stack gap="xs" flex>
          <GroupStatusPill status={group.status} />
          <Text variant="small" color="textSecondary">
            {`${t(`ui.animal.${group.animal}`)} · ${format.city(group.city)}`}
          </Text>
          <SharePrice variant="heading" amount={format.birr(group.sharePriceCents)} />
        </Stack>
      </Row>
      <SharesBar
        group={group}
        aside={group.status === "open" && closingText(group, now, t, format)}
      />
      <Divider />
      <Figures
        items={[
          { label: t("groups.form.target"), value: format.birr(group.targetPriceCents) },
          group.meatKg
            ? { label: t("groups.progress.meat"), value: format.apiKg(group.meatKg) }
            : { label: t("groups.detail.sharesTaken"), value: taken },
        ]}
      />
    </Card>
  );
}
