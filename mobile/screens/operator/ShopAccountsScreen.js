import { shopSchema } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import { saveShop, shopUrl } from "../../api/shop";
import FormField from "../../components/fields/FormField";
import FormScreen from "../../components/pages/FormScreen";
import Text from "../../components/display/Text";
import { useForm } from "../../hooks/useForm";
import { useResource } from "../../hooks/useResource";
import PayeeFields from "../payments/payee/PayeeFields";
import { payeeInput, payeeProblems, payeeValues } from "../payments/payee/payeeForm";
import { payeeReview } from "../payments/payee/payeeReview";
import OperatorOnly from "./OperatorOnly";

export default function ShopAccountsScreen({ navigation }) {
  const { t } = useTranslation();
  const resource = useResource(shopUrl());
  const form = useForm({
    draft: "shop-accounts",
    resume: "ask",
    initial: { ...payeeValues(resource.data), pickupPoint: resource.data?.pickupPoint ?? "" },
    toInput: (values) => ({ ...payeeInput(values), pickupPoint: values.pickupPoint }),
    schema: shopSchema,
    check: payeeProblems,
    submit: saveShop,
    success: t("operator.setup.saved"),
    onSuccess: () => navigation.popTo("Operator", { tab: "setup" }),
  });
  const review = payeeReview(resource.data, form.values, t);
  return (
    <OperatorOnly>
      <FormScreen form={form} resource={resource} review={review} submitLabel={t("ui.save")}>
        <Text variant="small" color="textSecondary">
          {t("operator.setup.intro")}
        </Text>
        <PayeeFields form={form} />
        <FormField form={form} name="pickupPoint" label={t("operator.setup.pickupPoint")} />
      </FormScreen>
    </OperatorOnly>
  );
}
