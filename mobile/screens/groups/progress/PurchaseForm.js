import { readBirr, settlementOf } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import AmountField from "../../../components/fields/AmountField";
import Card from "../../../components/layout/Card";
import FormField from "../../../components/fields/FormField";
import FormScreen from "../../../components/pages/FormScreen";
import SummaryRows from "../../../components/display/SummaryRows";
import Text from "../../../components/display/Text";
import { useFormat } from "../../../utils/format";
import { readApiKg } from "../../../utils/readers";
import CostFields from "./CostFields";
import { costProblems, purchaseValues, readCosts, settlementNote, settlementRows } from "./figures";
import StageSteps from "./StageSteps";
import { useStageForm } from "./useStageForm";

export default function PurchaseForm({ resource, correcting }) {
  const { t } = useTranslation();
  const format = useFormat();
  const group = resource.data;
  const form = useStageForm(group, "purchased", correcting, {
    initial: purchaseValues(group),
    read: { actualPriceCents: readBirr, liveWeightKg: readApiKg },
    toInput: (values) => ({ ...values, costs: readCosts(values.costs) }),
    check: (values) => costProblems(values.costs),
  });

  const actualPriceCents = readBirr(form.values.actualPriceCents).value;
  const costs = readCosts(form.values.costs).filter((cost) => cost.amountCents > 0);
  const live = actualPriceCents > 0 && settlementOf({ ...group, actualPriceCents, costs });
  const label = t(correcting ? "groups.progress.saveCorrection" : "groups.step.recordPurchase");

  function review(input) {
    const settlement = settlementOf({ ...group, ...input });
    return {
      title: label,
      message: settlementNote(settlement, t),
      rows: [
        { label: t("groups.progress.liveWeight"), value: format.apiKg(input.liveWeightKg) },
        ...settlementRows(settlement, t, format),
      ],
    };
  }

  return (
    <FormScreen form={form} resource={resource} submitLabel={label} review={review}>
      {!correcting && <StageSteps group={group} />}
      <FormField
        form={form}
        name="actualPriceCents"
        as={AmountField}
        label={t("groups.progress.actualPrice")}
        hint={t("groups.progress.collected", {
          amount: format.birr(group.shareCount * group.sharePriceCents),
        })}
      />
      <FormField
        form={form}
        name="liveWeightKg"
        label={t("groups.progress.liveWeight")}
        hint={t("groups.progress.liveWeightHint")}
        keypad="decimal"
        suffix={format.words.kg}
      />
      <CostFields form={form} />
      {live && (
        <Card>
          <SummaryRows rows={settlementRows(live, t, format)} />
          <Text variant="caption" color="textSecondary">
            {settlementNote(live, t)}
          </Text>
        </Card>
      )}
    </FormScreen>
  );
}
