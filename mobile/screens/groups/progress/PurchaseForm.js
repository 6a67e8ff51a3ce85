import { expectedTopUp, readBirr, settlementOf } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import SummaryRows from "../../../components/display/SummaryRows";
import Text from "../../../components/display/Text";
import AmountField from "../../../components/fields/AmountField";
import FormField from "../../../components/fields/FormField";
import Card from "../../../components/layout/Card";
import FormScreen from "../../../components/pages/FormScreen";
import { useFormat } from "../../../utils/format";
import { readApiKg } from "../../../utils/readers";
import { outcomeOf, settlementRows } from "../../payments/statement/settlementRows";
import ExpectedPrice from "./ExpectedPrice";
import { birrText, lineProblems, readLines, typedLines } from "./figures";
import LiveWeightField from "./LiveWeightField";
import MoneyLines from "./MoneyLines";
import StageSteps from "./StageSteps";
import { useStageForm } from "./useStageForm";

const readable = (typed) => readLines(typed).filter((line) => line.amountCents > 0);

/** Records the purchase, or with `correcting` mends its price, costs and income. */
export default function PurchaseForm({ resource, correcting }) {
  const { t } = useTranslation();
  const format = useFormat();
  const group = resource.data;
  const form = useStageForm(group, "purchased", correcting, {
    initial: {
      actualPriceCents: birrText(group.actualPriceCents),
      ...(!correcting && { liveWeightKg: "" }),
      costs: typedLines(group.costs),
      income: typedLines(group.income),
    },
    read: { actualPriceCents: readBirr, ...(!correcting && { liveWeightKg: readApiKg }) },
    toInput: ({ actualPriceCents, liveWeightKg, costs, income }) => ({
      actualPriceCents,
      ...(!correcting && { liveWeightKg }),
      costs: readLines(costs),
      income: readLines(income),
    }),
    check: (values) => ({ ...lineProblems(values, "costs"), ...lineProblems(values, "income") }),
  });

  const actualPriceCents = readBirr(form.values.actualPriceCents).value;
  const [costs, income] = [readable(form.values.costs), readable(form.values.income)];
  const live = actualPriceCents > 0 && settlementOf({ ...group, actualPriceCents, costs, income });
  const label = t(correcting ? "groups.progress.saveCorrection" : "groups.step.recordPurchase");
  const note = (settlement) =>
    [
      t(`groups.progress.${outcomeOf(settlement)}Note`, {
        context: correcting ? "correcting" : undefined,
      }),
      !correcting && expectedTopUp(group) > 0 && t("ledger.expected.replaced"),
    ]
      .filter(Boolean)
      .join(" ");

  function review(input) {
    const settlement = settlementOf({ ...group, ...input });
    return {
      title: label,
      message: note(settlement),
      rows: [
        !correcting && {
          label: t("groups.progress.liveWeight"),
          value: format.apiKg(input.liveWeightKg),
        },
        ...settlementRows(settlement, t, format),
      ],
    };
  }

  return (
    <FormScreen form={form} resource={resource} submitLabel={label} review={review}>
      {!correcting && <StageSteps group={group} />}
      {!correcting && <ExpectedPrice group={group} />}
      <FormField
        form={form}
        name="actualPriceCents"
        as={AmountField}
        label={t("groups.progress.actualPrice")}
        hint={t("groups.progress.collected", {
          amount: format.birr(group.shareCount * group.sharePriceCents),
        })}
      />
      {!correcting && <LiveWeightField form={form} />}
      <MoneyLines form={form} name="costs" />
      <MoneyLines form={form} name="income" />
      {live && (
        <Card>
          <SummaryRows rows={settlementRows(live, t, format)} />
          <Text variant="caption" color="textSecondary">
            {note(live)}
          </Text>
        </Card>
      )}
    </FormScreen>
  );
}
