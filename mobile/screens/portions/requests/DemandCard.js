import { useTranslation } from "react-i18next";

import Text from "../../../components/display/Text";
import Card from "../../../components/layout/Card";
import Row from "../../../components/layout/Row";
import Stack from "../../../components/layout/Stack";

/** The requested cuts that will be short, or else those of which there is enough. */
export default function DemandCard({ demand, short }) {
  const { t } = useTranslation();
  const kind = short ? "short" : "enough";
  const cuts = demand
    .filter((cut) => cut.askers > 0 && cut.neededKg > cut.typicalKg === short)
    .sort((a, b) => b.askers - a.askers);
  if (cuts.length === 0) return null;

  return (
    <Card gap="sm" testID={`demand-${kind}`}>
      <Stack gap={0}>
        <Text variant="heading" color={short ? "warningText" : "primary"}>
          {t(`portions.demand.${kind}`)}
        </Text>
        <Text variant="small" color="textSecondary">
          {t(`portions.demand.${kind}Hint`)}
        </Text>
      </Stack>
      {cuts.map(({ id, askers }) => (
        <Row key={id} between>
          <Text variant="strong">{t(`portions.cut.${id}`)}</Text>
          <Text variant="small" color="textSecondary">
            {t("portions.demand.askers", { askers })}
          </Text>
        </Row>
      ))}
    </Card>
  );
}
