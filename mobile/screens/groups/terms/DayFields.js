import { addisDay } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import Button from "../../../components/buttons/Button";
import DateField from "../../../components/fields/DateField";
import FormChoice from "../../../components/fields/FormChoice";
import FormField from "../../../components/fields/FormField";
import TimeField from "../../../components/fields/TimeField";

/** When the animal is slaughtered, and whom to call. Both may be left out. */
export default function DayFields({ form, now }) {
  const { t } = useTranslation();
  return (
    <>
      <FormChoice
        form={form}
        name="slaughterAt"
        as={DateField}
        label={t("groups.form.slaughterDay")}
        optional
        min={addisDay(now)}
      />
      {form.values.slaughterAt ? (
        <>
          <FormChoice
            form={form}
            name="slaughterTime"
            as={TimeField}
            label={t("groups.form.slaughterTime")}
            // A time that has passed is told at the day, so a new time must clear that too.
            onChange={(slaughterTime) =>
              form.update({ slaughterTime, slaughterAt: form.values.slaughterAt })
            }
          />
          <Button
            compact
            variant="quiet"
            label={t("groups.form.noDay")}
            onPress={() => form.set("slaughterAt", "")}
          />
        </>
      ) : null}
      <FormField
        form={form}
        name="contactPhone"
        label={t("groups.form.contactPhone")}
        hint={t("groups.form.contactPhoneHint")}
        optional
        keypad="phone"
      />
    </>
  );
}
