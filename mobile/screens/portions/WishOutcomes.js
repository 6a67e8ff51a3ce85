import { Fragment } from "react";
import { useTranslation } from "react-i18next";

import Card from "../../components/layout/Card";
import Divider from "../../components/layout/Divider";
import Row from "../../components/layout/Row";
import Stack from "../../components/layout/Stack";
import Text from "../../components/display/Text";
import { useFormat } from "../../utils/format";
import { compareCut, COMPARED } from "./comparison";
import NumberDisc from "./NumberDisc";

/** For each cut that a member asked for: what they got, and why. */
export default function WishOutcomes({ heap }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      {heap.request.outcomes.map(({ cut, askers, reason }, index) => (
        <Fragment key={cut}>
          {index > 0 && <Divider />}
          <Row gap="md" align="flex-start">
            <NumberDisc number={index + 1} />
            <Stack gap={2} flex>
              <Row between wrap>
                <Text variant="strong">{t(`portions.cut.${cut}`)}</Text>
                <Text variant="strong" weight="bold" color={COMPARED[compareCut(heap, cut)].color}>
                  {format.apiKg(heap.cuts[cut])}
                </Text>
              </Row>
              <Text variant="small">
                {t(`portions.reason.${reason}`, {
                  askers,
                  cut: t(`portions.shortCut.${cut}`).toLowerCase(),
                })}
              </Text>
              <Text variant="caption" color="textSecondary">
                {t("portions.mine.equalWas", { kg: format.apiKg(heap.equalCuts[cut]) })}
              </Text>
            </Stack>
          </Row>
        </Fragment>
      ))}
    </Card>
  );
}
