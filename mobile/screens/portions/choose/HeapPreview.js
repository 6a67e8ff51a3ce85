import { TYPICAL_MEAT } from "@kircha/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "../../../components/buttons/Button";
import StatusPill from "../../../components/display/StatusPill";
import Text from "../../../components/display/Text";
import Card from "../../../components/layout/Card";
import Row from "../../../components/layout/Row";
import Stack from "../../../components/layout/Stack";
import BottomSheet from "../../../components/sheets/BottomSheet";
import { useFormat } from "../../../utils/format";
import HeapComparison from "../heaps/HeapComparison";

/** What the chosen cuts would bring, with the table of every cut a tap away. */
export default function HeapPreview({ animal, heap, context }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [comparing, setComparing] = useState(false);
  const title = t("portions.preview.title", { context });
  return (
    <Card gap="sm">
      <Row between align="flex-start">
        <Stack gap={0} flex>
          <Text variant="small" color="textSecondary">
            {title}
          </Text>
          <Text variant="title" role={undefined}>
            {t("portions.about", { kg: format.kg(heap.weight) })}
          </Text>
        </Stack>
        <StatusPill label={t("portions.preview.estimate")} />
      </Row>
      <Text variant="caption" color="textSecondary">
        {t("portions.preview.tradeOff", { context })}
      </Text>
      <Button
        compact
        variant="secondary"
        label={t("portions.preview.compare")}
        onPress={() => setComparing(true)}
      />
      {comparing && (
        <BottomSheet visible title={title} onClose={() => setComparing(false)}>
          <HeapComparison heap={heap} estimated />
          <Text variant="caption" color="textSecondary">
            {t("portions.preview.basis", { meat: format.kg(TYPICAL_MEAT[animal]) })}
          </Text>
        </BottomSheet>
      )}
    </Card>
  );
}
