import { paymentFromMessage, toDecimal } from "@kircha/rules";
import * as Clipboard from "expo-clipboard";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Banner from "../../components/Banner";
import BottomSheet from "../../components/BottomSheet";
import Button from "../../components/Button";
import Field from "../../components/Field";
import FormControl from "../../components/FormControl";
import Stack from "../../components/Stack";
import { pasteCautions, pasteProblemText } from "./pasteWords";

/**
 * Fills `form` from the bank's message. The message shows its owner's balance, so its text lives
 * only in this component's memory, and only what was read from it is kept.
 */
export default function PasteMessage({ form, payee, reading, onRead }) {
  const { t } = useTranslation();
  const [byHand, setByHand] = useState(null);

  function fill(next) {
    const { method, reference, amountCents } = next;
    const changes = {};
    if (amountCents !== null) changes.amountCents = toDecimal(amountCents);
    // An earlier message's reference, or a preset method, must not pass for this message's.
    if (reference !== null) changes.reference = reference;
    else if (form.values.reference === reading?.reference) changes.reference = "";
    changes.method = method;
    form.update(changes);
  }

  function show(next) {
    if (!next.problem) fill(next);
    setByHand(null);
    onRead(next);
    form.controls.get("message")?.reveal();
  }

  async function paste() {
    const text = await Clipboard.getStringAsync().catch(() => "");
    const next = paymentFromMessage(text, payee);
    if (next.problem === "empty") setByHand({ text: "" });
    else show(next);
  }

  function readByHand() {
    const next = paymentFromMessage(byHand.text, payee);
    if (next.problem) setByHand({ ...byHand, error: pasteProblemText(next, t) });
    else show(next);
  }

  const filled = reading && !reading.problem;
  const cautions = filled ? pasteCautions(reading, form.values, t) : [];
  return (
    <FormControl form={form} name="message">
      <Stack gap="sm">
        <Button
          variant="secondary"
          icon="clipboard-outline"
          label={t("payments.paste.action")}
          onPress={paste}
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
