import { cutWeights, readKg, toHundredths } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import AmountField from "../../../components/fields/AmountField";
import Banner from "../../../components/feedback/Banner";
import FormControl from "../../../components/fields/FormControl";
import FormField from "../../../components/fields/FormField";
import FormScreen from "../../../components/pages/FormScreen";
import { useFormat } from "../../../utils/format";
import { readApiKg } from "../../../utils/readers";
import CutWeightsFields from "../../portions/CutWeightsFields";
import { readCutWeights, readTypedWeights, typedCutWeights } from "../../portions/cutWeightsText";
import { kgText } from "./figures";
import RecordedFigures from "./RecordedFigures";
import StageSteps from "./StageSteps";
import { useStageForm } from "./useStageForm";

function cutWeightsProblem(animal, { meatKg, cutWeights: typed }) {
  const { error } = readCutWeights(typed);
  if (error) return { code: error };
  return (
    meatKg > 0 && cutWeights(animal, toHundredths(meatKg), readTypedWeights(typed).weights).problem
  );
}

export default function ButcheringForm({ resource, correcting }) {
  const { t } = useTranslation();
  const format = useFormat();
  const group = resource.data;
  const form = useStageForm(group, "butchered", correcting, {
    initial: { meatKg: kgText(group.meatKg), cutWeights: typedCutWeights(group.cutWeights) },
    read: { meatKg: readApiKg },
    toInput: (values) => ({ ...values, cutWeights: readCutWeights(values.cutWeights).value }),
    check: (values) => ({ cutWeights: cutWeightsProblem(group.animal, values) }),
  });

  const meat = readKg(form.values.meatKg).value;
  const perShare = (weight) => format.kg(Math.floor(weight / group.shareCount));
  const label = t(correcting ? "groups.progress.saveCorrection" : "groups.step.recordButchering");
  const review = ({ meatKg, cutWeights: weighed }) => ({
    title: label,
    message: t(
      correcting ? "groups.progress.meatCorrectionNote" : "groups.progress.butcheringNote",
    ),
    rows: [
      { label: t("groups.progress.meat"), value: format.apiKg(meatKg) },
      { label: t("groups.progress.perShare"), value: perShare(toHundredths(meatKg)) },
      ...Object.entries(weighed).map(([id, kg]) => ({
        label: t(`portions.cut.${id}`),
        value: format.apiKg(kg),
      })),
    ],
  });

  return (
    <FormScreen form={form} resource={resource} submitLabel={label} review={review}>
      {!correcting && <StageSteps group={group} />}
      <FormField
        form={form}
        name="meatKg"
        as={AmountField}
        // The cuts may have been refused only because this weight was wrong.
        onChangeText={(meatKg) => form.update({ meatKg, cutWeights: form.values.cutWeights })}
        unit={format.words.kg}
        label={t("groups.progress.meat")}
        hint={
          meat > 0
            ? t("groups.progress.eachShare", { kg: perShare(meat) })
            : t("groups.progress.meatHint")
        }
      />
      {meat > toHundredths(group.liveWeightKg) && (
        <Banner
          message={t("groups.progress.overLiveWeight", { kg: format.apiKg(group.liveWeightKg) })}
        />
      )}
      <FormControl form={form} name="cutWeights">
        <CutWeightsFields
          animal={group.animal}
          meatKgText={form.values.meatKg}
          value={form.values.cutWeights}
          onChange={(typed) => form.set("cutWeights", typed)}
          error={form.errorFor("cutWeights")}
        />
      </FormControl>
      {!correcting && <RecordedFigures group={group} />}
    </FormScreen>
  );
}
