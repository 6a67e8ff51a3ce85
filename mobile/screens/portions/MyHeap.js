import { useTranslation } from "react-i18next";

import Card from "../../components/layout/Card";
import MoneyCard from "../../components/display/MoneyCard";
import Section from "../../components/layout/Section";
import StatusPill from "../../components/display/StatusPill";
import Text from "../../components/display/Text";
import { useFormat } from "../../utils/format";
import { inHundredths } from "./comparison";
import HeapComparison from "./HeapComparison";
import MarkBanner from "./MarkBanner";
import Note from "./Note";
import { hasRequest } from "./sheetRows";
import WishOutcomes from "./WishOutcomes";

export default function MyHeap({ sheet, heap }) {
  const { t } = useTranslation();
  const format = useFormat();
  const working = heap.isOrganizer && sheet.remainderKg > 0 ? "workingWithRemainder" : "working";
  return (
    <>
      <MoneyCard
        label={t("portions.mine.label")}
        amount={format.apiKg(heap.kg)}
        badge={<StatusPill label={t("portions.heapNumber", { number: heap.heap })} />}
        caption={t(`portions.mine.${working}`, {
          meat: format.apiKg(sheet.meatKg),
          shares: heap.shares,
          shareCount: sheet.group.shareCount,
          remainder: format.apiKg(sheet.remainderKg),
        })}
      />
      {hasRequest(heap) && (
        <Section title={t("portions.mine.request")}>
          <MarkBanner request={heap.request} />
          {heap.request.outcomes.length > 0 && <WishOutcomes heap={heap} />}
          <Note text={heap.request.note} />
        </Section>
      )}
      <Section title={t("portions.mine.contents")}>
        <Card>
          <HeapComparison cuts={inHundredths(heap.cuts)} equal={inHundredths(heap.equalCuts)} />
          {sheet.cuts.some((cut) => cut.estimated) && (
            <Text variant="caption" color="textSecondary">
              {t("portions.mine.estimated")}
            </Text>
          )}
        </Card>
      </Section>
    </>
  );
}
