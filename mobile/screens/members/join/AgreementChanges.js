import { useTranslation } from "react-i18next";

import Card from "../../../components/layout/Card";
import Text from "../../../components/display/Text";

function linesOnlyIn(text, other) {
  const known = new Set(other.split("\n"));
  return text.split("\n").filter((line) => line.trim() && !known.has(line));
}

/** The lines that differ between the version that the member accepted and the current one. */
export default function AgreementChanges({ accepted, current }) {
  const { t } = useTranslation();
  const changes = {
    added: linesOnlyIn(current, accepted),
    removed: linesOnlyIn(accepted, current),
  };
  return Object.entries(changes)
    .filter(([, lines]) => lines.length > 0)
    .map(([kind, lines]) => (
      <Card
        key={kind}
        gap="xs"
        tone={kind === "added" ? "info" : "neutral"}
        testID={`lines-${kind}`}
      >
        <Text variant="label">{t(`members.agreement.${kind}`)}</Text>
        <Text variant="small">{lines.join("\n")}</Text>
      </Card>
    ));
}
