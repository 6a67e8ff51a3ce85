import {
  MAX_SHARES,
  MIN_SHARES,
  readBirr,
  readCount,
  roundingSurplus,
  sharePrice,
} from "@kircha/rules";
import { useTranslation } from "react-i18next";

import AmountField from "../../../components/fields/AmountField";
import FormChoice from "../../../components/fields/FormChoice";
import FormField from "../../../components/fields/FormField";
import MoneyCard from "../../../components/display/MoneyCard";
import Stack from "../../../components/layout/Stack";
import Stepper from "../../../components/fields/Stepper";
import { useFormat } from "../../../utils/format";

/** The terms that freeze at the first join, but for the animal, with the share price they give. */
export default function PriceFields({ form }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { value: target, error } = readBirr(form.values.targetPriceCents);
  const count = readCount(form.values.shareCount).value;
  const known = target > 0 && count >= MIN_SHARES && count <= MAX_SHARES;

  function explain() {
    if (!known) return t("groups.form.priceUnknown");
    const surplus = roundingSurplus(target, count);
    if (surplus === 0) return t("groups.form.noSurplus");
    return t("groups.form.surplusNote", { amount: format.birr(surplus) });
  }

  return (
    <Stack gap="lg">
      <FormField
        form={form}
        name="targetPriceCents"
        as={AmountField}
        label={t("groups.form.target")}
        warning={error === "ambiguous_number" ? t("errors.ambiguous_number") : undefined}
      />
      <FormChoice
        form={form}
        name="shareCount"
        as={Stepper}
        label={t("groups.form.shareCount")}
        hint={t("groups.form.shareCountHint", { min: MIN_SHARES, max: MAX_SHARES })}
        min={MIN_SHARES}
        max={MAX_SHARES}
      />
      <MoneyCard
        label={t("groups.form.sharePrice")}
        amount={known ? format.birr(sharePrice(target, count)) : "—"}
        caption={explain()}
      />
      <FormField
        form={form}
        name="deliveryFeeCents"
        label={t("groups.form.deliveryFee")}
        hint={t("groups.form.deliveryFeeHint")}
        optional
        keypad="decimal"
        suffix={format.currency}
      />
    </Stack>
  );
}
