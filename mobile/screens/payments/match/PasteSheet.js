import { useState } from "react";
import { useTranslation } from "react-i18next";

import BottomSheet from "../../../components/sheets/BottomSheet";
import Button from "../../../components/buttons/Button";
import Field from "../../../components/fields/Field";

/** Pasting by hand, for when the clipboard is refused. */
export default function PasteSheet({ inbox, onClose }) {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const { problem } = inbox;

  function change(typed) {
    setText(typed);
    if (problem) inbox.clearProblem();
  }

  return (
    <BottomSheet
      visible
      title={t("match.byHand")}
      onClose={onClose}
      footer={
        <Button
          label={t("match.run")}
          disabled={text.trim() === ""}
          onPress={() => inbox.add(text) && onClose()}
        />
      }
    >
      <Field
        multiline
        rows={6}
        label={t("match.field")}
        hint={t("match.fieldHint")}
        error={problem && t(`match.problem.${problem}`)}
        value={text}
        onChangeText={change}
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
      />
    </BottomSheet>
  );
}
