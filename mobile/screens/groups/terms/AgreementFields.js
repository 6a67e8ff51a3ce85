import { LIMITS } from "@kircha/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Chips from "../../../components/buttons/Chips";
import ConfirmSheet from "../../../components/sheets/ConfirmSheet";
import FormField from "../../../components/fields/FormField";
import Stack from "../../../components/layout/Stack";
import { LANGUAGES } from "../../../locales";
import {
  RITES,
  agreementTemplate,
  riteIn,
  templateLanguageOf,
  withRite,
} from "./agreementTemplate";

export default function AgreementFields({ form }) {
  const { t } = useTranslation();
  const [askingAbout, setAskingAbout] = useState(null);
  const text = form.values.agreementText;
  const language = templateLanguageOf(text);
  const rite = riteIn(text);

  function replaceWith(chosen) {
    form.set("agreementText", agreementTemplate(chosen, rite));
    setAskingAbout(null);
  }

  return (
    <Stack gap="lg">
      <Chips
        label={t("groups.template.language")}
        options={[...LANGUAGES, { value: "both", label: t("groups.template.both") }]}
        value={language}
        onChange={language || text.trim() === "" ? replaceWith : setAskingAbout}
      />
      {rite && (
        <Chips
          label={t("groups.template.riteLabel")}
          options={RITES.map((value) => ({ value, label: t(`groups.template.riteName.${value}`) }))}
          value={rite}
          onChange={(chosen) => form.set("agreementText", withRite(text, chosen))}
        />
      )}
      <FormField
        form={form}
        name="agreementText"
        label={t("groups.form.agreementText")}
        multiline
        rows={11}
        counter={LIMITS.agreementLength}
      />
      <ConfirmSheet
        danger
        visible={askingAbout !== null}
        title={t("groups.template.replaceTitle")}
        message={t("groups.template.replaceMessage")}
        confirmLabel={t("groups.template.replace")}
        cancelLabel={t("groups.template.keep")}
        onConfirm={() => replaceWith(askingAbout)}
        onClose={() => setAskingAbout(null)}
      />
    </Stack>
  );
}
