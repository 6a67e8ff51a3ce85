import * as Clipboard from "expo-clipboard";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Banner from "../../../components/feedback/Banner";
import BottomSheet from "../../../components/sheets/BottomSheet";
import Button from "../../../components/buttons/Button";
import Field from "../../../components/fields/Field";
import FormControl from "../../../components/fields/FormControl";
import Stack from "../../../components/layout/Stack";
import { pasteCautions, pasteProblemText } from "./pasteWords";

/** The button of a usePaste, and a field to paste into where the clipboard cannot be read. */
export default function PasteMessage({ form, paste }) {
  const { t } = useTranslation();
  const [byHand, setByHand] = useState(null);
  const { reading } = paste;

  function show(next) {
    setByHand(null);
    paste.show(next);
  }

  async function readClipboard() {
    const text = await Clipboard.getStringAsync().catch(() => "");
    const next = paste.read(text);
    if (next.problem === "empty") setByHand({ text: "" });
    else show(next);
  }

  function readByHand() {
    const next = paste.read(byHand.text);
    if (next.problem) setByHand({ ...byHand, error: pasteProblemText(next, t) });
    else show(next);
  }

  const filled = reading && !reading.problem;
  const cautions = filled ? pasteCautions(form.values, t) : [];
  return (
    <FormControl form={form} name="message">
      <Stack gap="sm">
        <Button
          variant="secondary"
          icon="clipboard-outline"
          label={t("payments.paste.action")}
          onPress={readClipboard}
        />
        {reading?.problem && <Banner aria-live="polite" message={pasteProblemText(reading, t)} />}
        {filled && (
          <Banner
            aria-live="polite"
            tone={cautions.length > 0 ? "warning" : "success"}
            title={t("payments.paste.filled")}
            message={cautions.join("\n") || t("payments.paste.private")}
          />
        )}
      </Stack>
      {byHand && (
        <BottomSheet
          visible
          title={t("payments.paste.byHandTitle")}
          onClose={() => setByHand(null)}
          footer={<Button label={t("payments.paste.read")} onPress={readByHand} />}
        >
          <Field
            multiline
            autoCorrect={false}
            autoComplete="off"
            spellCheck={false}
            label={t("payments.paste.field")}
            hint={t("payments.paste.byHandHint")}
            value={byHand.text}
            error={byHand.error}
            onChangeText={(text) => setByHand({ text })}
          />
        </BottomSheet>
      )}
    </FormControl>
  );
}
