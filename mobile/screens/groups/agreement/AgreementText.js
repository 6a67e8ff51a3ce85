import { useTranslation } from "react-i18next";

import Card from "../../../components/Card";
import Section from "../../../components/Section";
import Text from "../../../components/Text";

export default function AgreementText({ group }) {
  const { t } = useTranslation();
  const subtitle = t("groups.agreement.source", {
    name: group.organizerName,
    version: group.agreementVersion,
  });
  return (
    <Section title={t("groups.agreement.heading")} subtitle={subtitle}>
      <Card>
        <Text variant="small" selectable>
          {group.agreementText}
        </Text>
      </Card>
    </Section>
  );
}
