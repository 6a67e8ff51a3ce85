import { useTranslation } from "react-i18next";

import Card from "../../../components/layout/Card";
import ListRow from "../../../components/layout/ListRow";
import Section from "../../../components/layout/Section";

const STEPS = [
  { key: "copy", icon: "copy-outline" },
  { key: "paste", icon: "lock-closed-outline" },
  { key: "confirm", icon: "checkmark-done" },
];

export default function MatchIntro({ pendingCount }) {
  const { t } = useTranslation();
  return (
    <Section title={t("match.waiting", { count: pendingCount })}>
      <Card gap="lg">
        {STEPS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            tone="success"
            title={t(`match.steps.${key}`)}
            subtitle={t(`match.steps.${key}Hint`)}
          />
        ))}
      </Card>
    </Section>
  );
}
