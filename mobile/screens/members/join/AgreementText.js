import { useTranslation } from "react-i18next";

import Card from "../../../components/layout/Card";
import Section from "../../../components/layout/Section";
import Text from "../../../components/display/Text";

export default function AgreementText({ group }) {
  const { t } = useTranslation();
  const subtitle = t("members.agreement.source", {
    name: group.organizerName,
    version: group.agreementVersion,
  });
  return (
    <Section title={t("members.agreement.heading")} subtitle={subtitle}>
      <Card>
        <Text variant="small" selectable>
          {group.agreementText}
        </Text>
      </Card>
    </Section>
  );
}
