import { profileSchema } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import { updateMe } from "../../api/users";
import FormField from "../../components/fields/FormField";
import FormScreen from "../../components/pages/FormScreen";
import { useForm } from "../../hooks/useForm";
import { useUser } from "../../hooks/useUser";
import NameAndCityFields from "./NameAndCityFields";

export default function EditProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const form = useForm({
    draft: "profile",
    initial: { displayName: user.displayName, city: user.city ?? "", phone: user.phone ?? "" },
    toInput: (values) => ({ ...values, phone: values.phone.trim() || null }),
    schema: profileSchema,
    submit: updateMe,
    success: t("profile.saved"),
    onSuccess: () => navigation.goBack(),
  });
  return (
    <FormScreen form={form} submitLabel={t("ui.save")}>
      <NameAndCityFields form={form} />
      <FormField
        form={form}
        name="phone"
        label={t("profile.phone")}
        hint={t("profile.phoneHint")}
        keypad="phone"
        autoComplete="tel"
        optional
      />
    </FormScreen>
  );
}
