import { useTranslation } from "react-i18next";

import { pastGroupsUrl } from "../../api/users";
import AnimalArt from "../../components/art/AnimalArt";
import Card from "../../components/layout/Card";
import EmptyState from "../../components/feedback/EmptyState";
import Icon from "../../components/art/Icon";
import ListScreen from "../../components/pages/ListScreen";
import ListRow from "../../components/layout/ListRow";
import Row from "../../components/layout/Row";
import Stack from "../../components/layout/Stack";
import Text from "../../components/display/Text";
import { usePagedList } from "../../hooks/usePagedList";
import { useFormat } from "../../utils/format";
import GroupStatusPill from "../../components/display/GroupStatusPill";

export default function PastGroupsScreen({ navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const list = usePagedList(pastGroupsUrl());
  const passedOn = list.data?.passedOn ?? [];

  function renderGroup(group) {
    return (
      <Card onPress={() => navigation.navigate("GroupDetail", { groupId: group.id })}>
        <Row gap="md">
          <AnimalArt animal={group.animal} size={56} />
          <Stack gap="xs" align="flex-start" flex>
            <Text variant="strong">{group.title}</Text>
            <Text variant="small" color="textSecondary">
              {format.date(group.completedAt ?? group.cancelledAt)}
            </Text>
            <GroupStatusPill status={group.status} />
          </Stack>
          <Icon name="chevron-forward" color="textSecondary" />
        </Row>
      </Card>
    );
  }

  const renderPassedOn = ({ membershipId, title }) => (
    <Card key={membershipId}>
      <ListRow
        icon="receipt-outline"
        title={title}
        subtitle={t("profile.passedOn")}
        onPress={() => navigation.navigate("EarlierPayments", { membershipId })}
      />
    </Card>
  );

  return (
    <ListScreen
      list={list}
      renderItem={renderGroup}
      above={passedOn.length > 0 && <Stack>{passedOn.map(renderPassedOn)}</Stack>}
      empty={
        passedOn.length === 0 && (
          <EmptyState
            animal="sheep"
            title={t("profile.noPastGroups")}
            message={t("profile.noPastGroupsHint")}
          />
        )
      }
    />
  );
}
