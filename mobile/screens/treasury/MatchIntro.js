import { useTranslation } from "react-i18next";

import Card from "../../components/Card";
import ListRow from "../../components/ListRow";
import Section from "../../components/Section";

const STEPS = [
  { key: "copy", icon: "copy-outline" },
  { key: "paste", icon: "lock-closed-outline" },
  { key: "confirm", icon: "checkmark-done" },
];

export default function MatchIntro({ pendingCount }) {
  const { t } = useTranslation();
  return (
    <Section title={t("treasury.match.waiting", { count: pendingCount })}>
      <Card gap="lg">
        {STEPS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            tone="success"
            title={t(`treasury.match.steps.${key}`)}
            subtitle={t(`treasury.match.steps.${key}Hint`)}
          />
        ))}
      </Card>
    </Section>
  );
}
