import { addisDay } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import Banner from "../../../components/feedback/Banner";
import CityField from "../../../components/fields/CityField";
import DateField from "../../../components/fields/DateField";
import FormChoice from "../../../components/fields/FormChoice";
import FormField from "../../../components/fields/FormField";
import Section from "../../../components/layout/Section";
import Stack from "../../../components/layout/Stack";
import PayeeFields from "../../payments/payee/PayeeFields";
import AgreementFields from "./AgreementFields";
import AnimalChoice from "./AnimalChoice";
import DayFields from "./DayFields";
import FrozenTerms from "./FrozenTerms";
import ListingChoice from "./ListingChoice";
import PriceFields from "./PriceFields";

/** A new group's fields, or those of `group`. `closing` stands in for a date that is no longer free. */
export default function TermsFields({ form, now, group, closing }) {
  const { t } = useTranslation();
  const joined = Boolean(group?.firstJoinAt);
  const stillOpen = !group || group.status === "open";
  const agreementHint = joined ? "groups.edit.agreementHint" : "groups.form.agreementHint";

  return (
    <Stack gap="xxl">
      <Stack gap="lg">
        <FormField
          form={form}
          name="title"
          label={t("groups.form.title")}
          placeholder={t("groups.form.titleExample")}
        />
        {joined ? (
          <FrozenTerms group={group} />
        ) : (
          <>
            <FormChoice
              form={form}
              name="animal"
              as={AnimalChoice}
              label={t("groups.form.animal")}
            />
            <PriceFields form={form} />
          </>
        )}
        {stillOpen && <FormChoice form={form} name="listed" as={ListingChoice} />}
      </Stack>

      <Section title={t("groups.form.whereWhen")} gap="lg">
        <FormChoice form={form} name="city" as={CityField} label={t("groups.form.city")} />
        <FormField
          form={form}
          name="pickupPoint"
          label={t("groups.form.pickupPoint")}
          placeholder={t("groups.form.pickupExample")}
        />
        {closing || (
          <FormChoice
            form={form}
            name="closesAt"
            as={DateField}
            label={t("groups.form.closing")}
            hint={t("groups.form.closingHint")}
            min={addisDay(now)}
          />
        )}
        <DayFields form={form} now={now} />
      </Section>

      <Section
        title={t("groups.form.payments")}
        subtitle={t(joined ? "groups.edit.paymentsHint" : "groups.form.paymentsHint")}
      >
        <PayeeFields form={form} />
      </Section>

      <Section title={t("members.agreement.title")} subtitle={stillOpen && t(agreementHint)}>
        {!stillOpen ? (
          <Banner
            tone="neutral"
            icon="lock-closed-outline"
            message={t("errors.agreement_frozen")}
          />
        ) : (
          <AgreementFields form={form} />
        )}
      </Section>
    </Stack>
  );
}
