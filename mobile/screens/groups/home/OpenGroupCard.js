import { isActive } from "@kircha/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Divider from "../../../components/layout/Divider";
import Row from "../../../components/layout/Row";
import StatusPill from "../../../components/display/StatusPill";
import Text from "../../../components/display/Text";
import { useFormat } from "../../../utils/format";
import GroupCard from "./GroupCard";
import SharePrice from "../../../components/display/SharePrice";
import { sharesLeft } from "../closing";

function availability(group, t) {
  if (group.membership && isActive(group.membership))
    return { label: t("groups.discover.joined"), tone: "info" };
  const count = sharesLeft(group);
  if (count === 0) return { label: t("groups.discover.full"), tone: "neutral" };
  return { label: t("groups.why.join", { count }), tone: "success" };
}

export default function OpenGroupCard({ group, now }) {
  const { t } = useTranslation();
  const format = useFormat();
  const price = <SharePrice amount={format.birr(group.sharePriceCents)} />;
  return (
    <GroupCard group={group} now={now} summary={price}>
      <Divider />
      <Row>
        <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.name}>
          {t("groups.organizedBy", { name: group.organizerName })}
        </Text>
        <StatusPill {...availability(group, t)} />
      </Row>
    </GroupCard>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
});
