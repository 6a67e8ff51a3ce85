import { compareWithEqual } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import Text from "../../components/display/Text";
import { useFormat } from "../../utils/format";
import { COMPARED } from "./comparison";

/** What a previewed heap holds of a chosen cut. A lower choice can come to less than equal. */
export default function CutEstimate({ heap, cut }) {
  const { t } = useTranslation();
  const format = useFormat();
  const compared = compareWithEqual(heap.cuts[cut], heap.equal[cut]);
  return (
    <Text variant="caption" weight="semibold" color={COMPARED[compared].color}>
      {t(compared === "less" ? "portions.aboutLess" : "portions.about", {
        kg: format.kg(heap.cuts[cut]),
      })}
    </Text>
  );
}
