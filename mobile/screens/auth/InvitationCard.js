import { describeInvitation } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import AnimalArt from "../../components/art/AnimalArt";
import SummaryRows from "../../components/display/SummaryRows";
import Text from "../../components/display/Text";
import Card from "../../components/layout/Card";
import Row from "../../components/layout/Row";
import Stack from "../../components/layout/Stack";

/** The same card that the server writes into an invitation's page. */
export default function InvitationCard({ invitation }) {
  const { i18n } = useTranslation();
  const { lead, rows } = describeInvitation(invitation, i18n.language);
  return (
    <Card>
      <Row gap="md">
        <Stack gap={2} flex>
          <Text variant="small" color="textSecondary">
            {lead}
          </Text>
          <Text variant="title">{invitation.title}</Text>
        </Stack>
        <AnimalArt animal={invitation.animal} size={52} />
      </Row>
      <SummaryRows rows={rows} />
    </Card>
  );
}
