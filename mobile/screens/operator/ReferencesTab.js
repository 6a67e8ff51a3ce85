import { referenceQuery, validate } from "@kircha/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import Button from "../../components/buttons/Button";
import Field from "../../components/fields/Field";
import Screen from "../../components/pages/Screen";
import { useOnline } from "../../hooks/useOnline";
import { errorText } from "../../utils/errorText";
import ReferencePayments from "./ReferencePayments";

export default function ReferencesTab() {
  const { t } = useTranslation();
  const online = useOnline();
  const [reference, setReference] = useState("");
  // What was sought, or why it could not be. It lasts only while the field still holds that text.
  const [search, setSearch] = useState(null);

  function type(text) {
    setReference(text);
    setSearch(null);
  }

  function find() {
    Keyboard.dismiss();
    setSearch({ ...validate(referenceQuery, { reference }), round: (search?.round ?? 0) + 1 });
  }

  return (
    <Screen>
      <Field
        value={reference}
        onChangeText={type}
        label={t("payments.field.reference")}
        hint={t("operator.reference.hint")}
        error={search?.fields && errorText(t, search.fields.reference)}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        onSubmitEditing={find}
      />
      <Button
        icon="search"
        label={t("operator.reference.find")}
        disabled={!online}
        onPress={find}
      />
      {search?.value && <ReferencePayments key={search.round} reference={search.value.reference} />}
    </Screen>
  );
}
