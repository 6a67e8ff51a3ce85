import { profileSchema } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import { signOut } from "../../api/auth";
import { updateMe } from "../../api/users";
import Button from "../../components/buttons/Button";
import FormScreen from "../../components/pages/FormScreen";
import Stack from "../../components/layout/Stack";
import Text from "../../components/display/Text";
import { useForm } from "../../hooks/useForm";
import NameAndCityFields from "../profile/NameAndCityFields";
import BrandBar from "./BrandBar";

export default function WelcomeScreen() {
  const { t } = useTranslation();
  const form = useForm({
    draft: "welcome",
    initial: { displayName: "", city: "" },
    schema: profileSchema,
    submit: updateMe,
  });
  return (
    <FormScreen form={form} header={<BrandBar />} submitLabel={t("auth.continue")}>
      <Stack gap="xs">
        <Text variant="title">{t("auth.welcome")}</Text>
        <Text color="textSecondary">{t("auth.aboutYou")}</Text>
      </Stack>
      <NameAndCityFields form={form} />
      <Button variant="quiet" label={t("auth.otherAccount")} onPress={() => signOut()} />
    </FormScreen>
  );
}
