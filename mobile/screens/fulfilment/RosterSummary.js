import { hasReached } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import Card from "../../components/layout/Card";
import Figures from "../../components/display/Figures";
import Row from "../../components/layout/Row";
import Stack from "../../components/layout/Stack";
import Text from "../../components/display/Text";
import GroupStatusPill from "../../components/display/GroupStatusPill";

const BOOKING_STAGES = ["funded", "purchased", "butchered"];

export default function RosterSummary({ roster: { group, members } }) {
  const { t } = useTranslation();
  const count = (status) => members.filter((line) => line.fulfilment?.status === status).length;
  const [handed, missed] = [count("handed_over"), count("missed")];
  const stage = BOOKING_STAGES.includes(group.status) ? "booking" : group.status;
  return (
    <Card>
      <Row align="flex-start">
        <Stack flex>
          <Text variant="strong">{group.title}</Text>
        </Stack>
        <GroupStatusPill status={group.status} />
      </Row>
      {hasReached(group.status, "ready") && (
        <Figures
          items={[
            { label: t("fulfilment.roster.waiting"), value: members.length - handed - missed },
            { label: t("fulfilment.status.handed_over"), value: handed, color: "primary" },
            { label: t("fulfilment.status.missed"), value: missed },
          ]}
        />
      )}
      <Text variant="small" color="textSecondary">
        {t(`fulfilment.roster.guide.${stage}`)}
      </Text>
    </Card>
  );
}
