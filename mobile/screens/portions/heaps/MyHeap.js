import { useTranslation } from "react-i18next";

import MoneyCard from "../../../components/display/MoneyCard";
import StatusPill from "../../../components/display/StatusPill";
import Text from "../../../components/display/Text";
import Section from "../../../components/layout/Section";
import { useFormat } from "../../../utils/format";
import Note from "../Note";
import RequestBanners from "../requests/RequestBanners";
import WishOutcomes from "./WishOutcomes";

export default function MyHeap({ sheet, heap }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { request } = heap;
  const kg = (amount) => format.apiKg(amount, sheet.meatEstimated);
  const working = heap.isOrganizer && sheet.remainderKg > 0 ? "workingWithRemainder" : "working";
  const number = heap.heap
    ? t("portions.heapNumber", { number: heap.heap })
    : t("portions.mine.numberByLot");
  return (
    <>
      <MoneyCard
        label={t(sheet.meatEstimated ? "portions.mine.labelEstimated" : "portions.mine.label")}
        amount={kg(heap.kg)}
        badge={<StatusPill label={number} />}
        caption={t(`portions.mine.${working}`, {
          meat: kg(sheet.meatKg),
          shares: heap.shares,
          shareCount: sheet.group.shareCount,
          remainder: kg(sheet.remainderKg),
        })}
      />
      <Section title={t("portions.mine.request")}>
        <RequestBanners request={request} />
        {request?.outcomes.length > 0 ? (
          <WishOutcomes sheet={sheet} heap={heap} />
        ) : (
          <Text color="textSecondary">{t("portions.mine.nothingAsked")}</Text>
        )}
        <Note text={request?.note} />
      </Section>
    </>
  );
}
