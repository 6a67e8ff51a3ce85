import { Fragment } from "react";
import { useTranslation } from "react-i18next";

import Card from "../../components/layout/Card";
import Divider from "../../components/layout/Divider";
import ProgressBar from "../../components/display/ProgressBar";
import Row from "../../components/layout/Row";
import Stack from "../../components/layout/Stack";
import StatusPill from "../../components/display/StatusPill";
import Text from "../../components/display/Text";
import { useFormat } from "../../utils/format";

/** The requested cuts against a typical animal's, the most wanted first. */
export default function DemandCard({ demand }) {
  const { t } = useTranslation();
  const format = useFormat();
  const asked = demand.filter((cut) => cut.askers > 0).sort((a, b) => b.askers - a.askers);
  const unasked = demand.filter((cut) => cut.askers === 0);

  return (
    <Card>
      {asked.map(({ id, askers, firstChoices, neededKg, typicalKg }, index) => {
        const short = neededKg > typicalKg;
        const tone = short ? "warning" : "success";
        const need = t("portions.demand.need", {
          needed: format.apiKg(neededKg),
          typical: format.apiKg(typicalKg),
        });
        return (
          <Fragment key={id}>
            {index > 0 && <Divider />}
            <Stack gap={6}>
              <Row between align="flex-start">
                <Stack gap={0} flex>
                  <Text variant="strong">{t(`portions.cut.${id}`)}</Text>
                  <Text variant="caption" color="textSecondary">
                    {t("portions.demand.askers", { askers })}
                    {firstChoices > 0 &&
                      ` · ${t("portions.demand.firstChoices", { first: firstChoices })}`}
                  </Text>
                </Stack>
                <StatusPill
                  tone={tone}
                  label={t(short ? "portions.demand.short" : "portions.demand.enough")}
                />
              </Row>
              <ProgressBar value={neededKg} max={typicalKg} tone={tone} height={6} label={need} />
              <Text variant="caption" color="textSecondary">
                {need}
              </Text>
            </Stack>
          </Fragment>
        );
      })}
      {asked.length > 0 && unasked.length > 0 && <Divider />}
      {unasked.length > 0 && (
        <Stack gap={0}>
          <Text variant="caption" color="textSecondary">
            {t("portions.demand.unasked")}
          </Text>
          <Text variant="small">
            {unasked.map(({ id }) => t(`portions.shortCut.${id}`)).join(" · ")}
          </Text>
        </Stack>
      )}
    </Card>
  );
}
