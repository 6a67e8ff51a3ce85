import { requestCodeSchema } from "@kircha/rules";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { getSignInOptions, requestCode } from "../../api/auth";
import Banner from "../../components/feedback/Banner";
import FormField from "../../components/fields/FormField";
import FormScreen from "../../components/pages/FormScreen";
import PillSwitch from "../../components/tabs/PillSwitch";
import { useForm } from "../../hooks/useForm";
import { useOnline } from "../../hooks/useOnline";
import { useSession } from "../../store/session";
import { useSettings } from "../../store/settings";
import BrandBar from "./BrandBar";
import Greeting from "./Greeting";

const KINDS = ["phone", "email"];

/** Both kinds until the server says otherwise; it refuses one that it does not offer anyway. */
function useOfferedKinds() {
  const online = useOnline();
  const [offered, setOffered] = useState(KINDS);
  useEffect(() => {
    if (!online) return;
    getSignInOptions().then(
      (options) => setOffered(KINDS.filter((kind) => options[kind])),
      () => {},
    );
  }, [online]);
  return offered;
}

export default function SignInScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const expired = useSession((state) => state.expired);
  const offered = useOfferedKinds();
  const lastContact = useSettings(({ codeSent }) => codeSent?.contact ?? "");
  const [chosen, setChosen] = useState(lastContact.includes("@") ? "email" : "phone");
  const kind = offered.includes(chosen) ? chosen : (offered[0] ?? chosen);

  const form = useForm({
    // Coming back from the code screen to mend a digit finds the number still there.
    initial: { contact: lastContact },
    toInput: ({ contact }) => ({ contact, language: i18n.language }),
    schema: requestCodeSchema,
    submit: requestCode,
    onSuccess: (_, { contact }) => navigation.navigate("Code", { contact }),
  });

  return (
    <FormScreen form={form} header={<BrandBar />} submitLabel={t("auth.sendCode")}>
      {expired ? <Banner tone="info" message={t("auth.expired")} /> : null}
      <Greeting />
      {offered.length > 1 && (
        <PillSwitch
          options={offered.map((value) => ({ value, label: t(`auth.kind.${value}`) }))}
          value={kind}
          onChange={setChosen}
        />
      )}
      <FormField
        key={kind}
        form={form}
        name="contact"
        label={t(`auth.contact.${kind}`)}
        placeholder={t(`auth.example.${kind}`)}
        hint={t("auth.hint")}
        keypad={kind}
        autoComplete={kind === "phone" ? "tel" : "email"}
        returnKeyType="send"
        onSubmitEditing={() => form.submit()}
      />
    </FormScreen>
  );
}
