import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import AnimalArt from "../../../components/art/AnimalArt";
import Card from "../../../components/layout/Card";
import Row from "../../../components/layout/Row";
import Stack from "../../../components/layout/Stack";
import Text from "../../../components/display/Text";
import { useFormat } from "../../../utils/format";
import { closingText, daysToClosing } from "../closing";
import { meetingLeads } from "../meeting";
import MeetingLines from "../MeetingLines";
import SharesBar from "../SharesBar";

/** What the cards of both Home tabs have in common. `summary` stands under the group's name. */
export default function GroupCard({ group, now, summary, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate("GroupDetail", { groupId: group.id })}>
      <Row gap="md">
        <AnimalArt animal={group.animal} size={72} radius={16} />
        <Stack gap="xs" flex>
          <Stack gap={0}>
            <Text variant="strong" numberOfLines={2}>
              {group.title}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {`${t(`ui.animal.${group.animal}`)} · ${format.city(group.city)}`}
            </Text>
            {group.status === "open" && (
              <Text
                variant="caption"
                color={daysToClosing(group, now) <= 1 ? "warningText" : "textSecondary"}
              >
                {closingText(group, now, t, format)}
              </Text>
            )}
          </Stack>
          {summary}
        </Stack>
      </Row>
      {meetingLeads(group) && <MeetingLines group={group} />}
      {!group.restricted && <SharesBar group={group} />}
      {children}
    </Card>
  );
}
