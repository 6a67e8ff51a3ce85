import { useTranslation } from "react-i18next";

import Card from "../../../components/layout/Card";
import Figures from "../../../components/display/Figures";
import Text from "../../../components/display/Text";
import { withResult } from "./matching";

/** What was read and how it came out, so that what lies further down the list is not missed. */
export default function MatchSummary({ match }) {
  const { t } = useTranslation();
  const exact = withResult(match, "exact").length;
  const missing = withResult(match, "not_found").length;
  const figure = (key, count, color) => ({
    label: t(`match.tally.${key}`),
    value: String(count),
    color: count > 0 ? color : "textSecondary",
  });
  const read = ["receivedCount", "sentCount", "repeatCount"]
    .filter((key) => match[key] > 0)
    .map((key) => t(`match.${key}`, { count: match[key] }));
  return (
    <Card gap="sm">
      <Figures
        gap="xs"
        items={[
          figure("exact", exact, "primary"),
          figure("check", match.claims.length - exact - missing, "warningText"),
          figure("missing", missing, "text"),
          figure("unclaimed", match.unclaimed.length, "warningText"),
        ]}
      />
      <Text variant="caption" color="textSecondary">
        {read.join(" · ")}
      </Text>
    </Card>
  );
}
