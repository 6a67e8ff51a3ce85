import { useTranslation } from "react-i18next";

import Banner from "../../../components/feedback/Banner";
import FormScreen from "../../../components/pages/FormScreen";
import { useFormat } from "../../../utils/format";
import { typedCutWeights } from "../../portions/cutting/cutWeightsText";
import { kgText } from "./figures";
import MeatFields, { meatOptions, meatRows } from "./MeatFields";
import { useStageForm } from "./useStageForm";

export default function MeatCorrectionForm({ resource }) {
  const { t } = useTranslation();
  const format = useFormat();
  const group = resource.data;
  const form = useStageForm(group, "butchered", true, {
    // An estimate must not be saved again as if it had been weighed.
    initial: {
      meatKg: group.meatEstimated ? "" : kgText(group.meatKg),
      cutWeights: typedCutWeights(group.cutWeights),
    },
    ...meatOptions(group),
  });
  const label = t("groups.progress.saveCorrection");
  const review = (input) => ({
    title: label,
    message: t("portions.butchering.correctionNote"),
    rows: meatRows(group, input, t, format),
  });

  return (
    <FormScreen form={form} resource={resource} submitLabel={label} review={review}>
      {group.meatEstimated && (
        <Banner
          tone="info"
          message={t("portions.butchering.wasEstimated", { kg: format.apiKg(group.meatKg) })}
        />
      )}
      <MeatFields form={form} group={group} />
    </FormScreen>
  );
}
