import { cutWeights, readKg, toHundredths, toKg } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import Banner from "../../../components/feedback/Banner";
import AmountField from "../../../components/fields/AmountField";
import FormControl from "../../../components/fields/FormControl";
import FormField from "../../../components/fields/FormField";
import { useFormat } from "../../../utils/format";
import { readApiKg } from "../../../utils/readers";
import CutWeightsFields from "../../portions/cutting/CutWeightsFields";
import { readCutWeights, readTypedWeights } from "../../portions/cutting/cutWeightsText";

const perShare = (group, meat) => Math.floor(meat / group.shareCount);

/** How a form reads and checks these fields. */
export const meatOptions = (group) => ({
  toInput: (typed) => ({
    meatKg: readApiKg(typed.meatKg).value,
    cutWeights: readCutWeights(typed.cutWeights).value,
  }),
  check(typed) {
    const meat = readKg(typed.meatKg);
    const { error } = readCutWeights(typed.cutWeights);
    const { weights } = readTypedWeights(typed.cutWeights);
    return {
      meatKg: meat.error && { code: meat.error },
      cutWeights: error
        ? { code: error }
        : meat.value > 0 && cutWeights(group.animal, meat.value, weights).problem,
    };
  },
});

/** The weights of a request, for its review. */
export const meatRows = (group, { meatKg, meatEstimated, cutWeights: weighed }, t, format) => [
  { label: t("groups.progress.meat"), value: format.apiKg(meatKg, meatEstimated) },
  {
    label: t("groups.progress.perShare"),
    value: format.apiKg(toKg(perShare(group, toHundredths(meatKg))), meatEstimated),
  },
  ...Object.entries(weighed).map(([id, kg]) => ({
    label: t(`portions.cut.${id}`),
    value: format.apiKg(kg),
  })),
];

/** The weight of all the meat and, if they were weighed, of single cuts. */
export default function MeatFields({ form, group }) {
  const { t } = useTranslation();
  const format = useFormat();
  const meat = readKg(form.values.meatKg).value;
  return (
    <>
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
            ? t("groups.progress.eachShare", { kg: format.kg(perShare(group, meat)) })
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
    </>
  );
}
