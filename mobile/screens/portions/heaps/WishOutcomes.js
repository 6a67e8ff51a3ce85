import { Fragment } from "react";
import { useTranslation } from "react-i18next";

import Card from "../../../components/layout/Card";
import Divider from "../../../components/layout/Divider";
import Row from "../../../components/layout/Row";
import Stack from "../../../components/layout/Stack";
import Text from "../../../components/display/Text";
import { useFormat } from "../../../utils/format";
import NumberDisc from "../NumberDisc";
import { COMPARED_COLORS, cutWords } from "../sheetRows";

/** For each cut that a member asked for: what they got, and why. */
export default function WishOutcomes({ sheet, heap }) {
  const { t } = useTranslation();
  const format = useFormat();
  const wishes = heap.request.outcomes.map((wish) => ({
    ...wish,
    ...cutWords({ sheet, heap, cut: wish.cut }, t, format),
  }));
  return (
    <Card>
      {wishes.map(({ cut, askers, reason, amount, kg, equal }, index) => (
        <Fragment key={cut}>
          {index > 0 && <Divider />}
          <Row gap="md" align="flex-start">
            <NumberDisc number={index + 1} />
            <Stack gap={2} flex>
              <Row between wrap>
                <Text variant="strong">{t(`portions.cut.${cut}`)}</Text>
                <Text variant="strong" weight="bold" color={COMPARED_COLORS[heap.compared[cut]]}>
                  {amount}
                </Text>
              </Row>
              <Text variant="small">
                {t(`portions.reason.${reason}`, {
                  askers,
                  cut: t(`portions.shortCut.${cut}`).toLowerCase(),
                })}
              </Text>
              <Text variant="caption" color="textSecondary">
                {[kg, t("portions.mine.equalWas", { equal })].filter(Boolean).join(" · ")}
              </Text>
            </Stack>
          </Row>
        </Fragment>
      ))}
    </Card>
  );
}
