import { toHundredths } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import Text from "../../../components/display/Text";
import BottomSheet from "../../../components/sheets/BottomSheet";
import HeapComparison from "./HeapComparison";
import Note from "../Note";

const inHundredths = (kgByCut) =>
  Object.fromEntries(Object.entries(kgByCut).map(([id, kg]) => [id, toHundredths(kg)]));

function footnoteOf(sheet) {
  if (sheet.meatEstimated) return "allEstimated";
  if (sheet.cutBy === "pieces") return "byPieces";
  return sheet.cuts.some((cut) => cut.estimated) && "cutsEstimated";
}

/** The table of every cut of one of the API's heaps. */
export default function HeapSheet({ title, sheet, heap, onClose }) {
  const { t } = useTranslation();
  const footnote = footnoteOf(sheet);
  return (
    <BottomSheet visible title={title} onClose={onClose}>
      <HeapComparison
        heap={{ ...heap, cuts: inHundredths(heap.cuts), equal: inHundredths(heap.equalCuts) }}
        estimated={sheet.meatEstimated}
      />
      {footnote && (
        <Text variant="caption" color="textSecondary">
          {t(`portions.table.${footnote}`)}
        </Text>
      )}
      <Note text={heap.request?.note} />
    </BottomSheet>
  );
}
