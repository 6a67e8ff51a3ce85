import { LIMITS, previewHeap, TYPICAL_MEAT } from "@kircha/rules";
import { useDeferredValue, useMemo } from "react";
import { useTranslation } from "react-i18next";

import Banner from "../../../components/feedback/Banner";
import Card from "../../../components/layout/Card";
import FormControl from "../../../components/fields/FormControl";
import FormField from "../../../components/fields/FormField";
import Row from "../../../components/layout/Row";
import Stack from "../../../components/layout/Stack";
import StatusPill from "../../../components/display/StatusPill";
import Text from "../../../components/display/Text";
import { useFormat } from "../../../utils/format";
import CutPicker from "./CutPicker";
import HeapComparison from "../heaps/HeapComparison";
import RankedChoices from "./RankedChoices";

/** `context` is "named" when the cuts are chosen for a named member. */
export default function PortionsForm({ form, group, shares, demand, context }) {
  const { animal, shareCount } = group;
  const { t } = useTranslation();
  const format = useFormat();
  const wishes = form.values.cuts;
  const setWishes = (cuts) => form.set("cuts", cuts);
  const heap = useMemo(
    () => previewHeap({ animal, shareCount, shares, wishes, demand }),
    [animal, shareCount, shares, wishes, demand],
  );
  // The table is redrawn just after the tap is answered.
  const compared = useDeferredValue(heap);
  const basis = t("portions.preview.basis", { meat: format.kg(TYPICAL_MEAT[animal]) });

  return (
    <>
      <FormControl form={form} name="cuts">
        <Stack>
          {form.errorFor("cuts") ? <Banner tone="error" message={form.errorFor("cuts")} /> : null}
          <CutPicker animal={animal} counts={demand.counts} value={wishes} onChange={setWishes} />
          {wishes.length > 0 ? (
            <RankedChoices value={wishes} preview={heap} onChange={setWishes} />
          ) : (
            <Banner tone="neutral" message={t("portions.choose.none", { context })} />
          )}
        </Stack>
      </FormControl>

      <Card>
        <Row between align="flex-start">
          <Stack gap={0} flex>
            <Text variant="small" color="textSecondary">
              {t("portions.preview.title", { context })}
            </Text>
            <Text variant="title" role={undefined}>
              {t("portions.about", { kg: format.kg(heap.weight) })}
            </Text>
          </Stack>
          <StatusPill label={t("portions.preview.estimate")} />
        </Row>
        <HeapComparison heap={compared} estimated />
        <Text variant="caption" color="textSecondary">
          {`${t("portions.preview.tradeOff", { context })} ${basis}`}
        </Text>
      </Card>

      <FormField
        form={form}
        name="note"
        label={t("portions.choose.note", { context })}
        placeholder={t("portions.choose.notePlaceholder")}
        optional
        multiline
        rows={3}
        counter={LIMITS.noteLength}
      />
    </>
  );
}
