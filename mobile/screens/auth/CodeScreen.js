import { verifySchema } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import { requestCode, verifyCode } from "../../api/auth";
import ActionError from "../../components/feedback/ActionError";
import Button from "../../components/buttons/Button";
import Card from "../../components/layout/Card";
import CodeField from "../../components/fields/CodeField";
import FormField from "../../components/fields/FormField";
import FormScreen from "../../components/pages/FormScreen";
import IconTile from "../../components/art/IconTile";
import Row from "../../components/layout/Row";
import Stack from "../../components/layout/Stack";
import Text from "../../components/display/Text";
import { useAction } from "../../hooks/useAction";
import { useForm } from "../../hooks/useForm";

export default function CodeScreen({ route }) {
  const { t, i18n } = useTranslation();
  const { contact } = route.params;
  const form = useForm({
    initial: { code: "" },
    toInput: ({ code }) => ({ contact, code }),
    schema: verifySchema,
    submit: verifyCode,
  });
  const resend = useAction(() => requestCode({ contact, language: i18n.language }), {
    success: t("auth.resent"),
    onSuccess: form.reset,
  });

  return (
    <FormScreen form={form} submitLabel={t("auth.signIn")}>
      <Stack gap="xs" align="center">
        <IconTile icon="chatbubble-ellipses-outline" tone="success" size={64} />
        <Text color="textSecondary" align="center">
          {t("auth.codeSentTo")}
        </Text>
        <Text variant="strong" align="center">
          {contact}
        </Text>
      </Stack>
      <Card>
        <FormField
          form={form}
          name="code"
          as={CodeField}
          label={t("auth.code")}
          autoFocus
          onComplete={() => form.submit()}
        />
      </Card>
      <Row justify="center" gap={0} wrap>
        <Text variant="small" color="textSecondary">
          {t("auth.noCode")}
        </Text>
        <Button
          compact
          variant="quiet"
          label={t("auth.resend")}
          busy={resend.busy}
          onPress={() => resend.run()}
        />
      </Row>
      <ActionError action={resend} />
    </FormScreen>
  );
}
