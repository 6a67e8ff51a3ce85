import { referenceQuery } from "@kircha/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "../../components/buttons/Button";
import FormField from "../../components/fields/FormField";
import Screen from "../../components/pages/Screen";
import { useForm } from "../../hooks/useForm";
import { useOnline } from "../../hooks/useOnline";
import ReferenceClaims from "./ReferenceClaims";

export default function ReferencesTab() {
  const { t } = useTranslation();
  const online = useOnline();
  const [sought, setSought] = useState(null);
  const form = useForm({
    initial: { reference: "" },
    schema: referenceQuery,
    submit: ({ reference }) => setSought(reference),
  });

  return (
    <Screen>
      <FormField
        form={form}
        name="reference"
        label={t("payments.field.reference")}
        hint={t("operator.reference.hint")}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        onSubmitEditing={() => form.submit()}
      />
      <Button
        icon="search"
        label={t("operator.reference.find")}
        disabled={!online}
        onPress={() => form.submit()}
      />
      {sought && <ReferenceClaims reference={sought} />}
    </Screen>
  );
}
