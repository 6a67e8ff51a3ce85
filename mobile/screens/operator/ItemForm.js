import { ANIMALS, UNITS } from "@kircha/rules";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { editItem } from "../../api/shop";
import ActionError from "../../components/feedback/ActionError";
import AmountField from "../../components/fields/AmountField";
import Button from "../../components/buttons/Button";
import Chips from "../../components/buttons/Chips";
import FormChoice from "../../components/fields/FormChoice";
import FormField from "../../components/fields/FormField";
import FormScreen from "../../components/pages/FormScreen";
import { useAction } from "../../hooks/useAction";
import { useOnline } from "../../hooks/useOnline";
import { useItemForm } from "./useItemForm";

export default function ItemForm({ resource }) {
  const { t } = useTranslation();
  const online = useOnline();
  const navigation = useNavigation();
  const item = resource?.data;
  const leave = () => navigation.popTo("Operator", { tab: "catalog" });
  const form = useItemForm(item, leave);
  const shelve = useAction((input) => editItem(item.id, input), {
    success: t(item?.active ? "operator.item.archived" : "operator.item.restored"),
    onSuccess(_item, { active }) {
      if (active) form.reset();
      leave();
    },
  });

  // An item goes back on sale as the form shows it.
  function restore() {
    const input = form.check();
    if (input) shelve.run({ ...input, active: true });
  }

  const { category } = form.values;
  const field = (name) => ({ form, name, label: t(`operator.item.${name}`) });
  const options = (values, words) =>
    values.map((value) => ({ value, label: t(`${words}.${value}`) }));

  return (
    <FormScreen
      form={form}
      resource={resource}
      title={t(item ? "operator.item.edit" : "operator.item.add")}
      submitLabel={t("ui.save")}
    >
      {!item && (
        <FormChoice
          {...field("category")}
          as={Chips}
          columns={2}
          options={options(Object.keys(UNITS), "shop.category")}
        />
      )}
      <FormField {...field("name")} />
      {category === "livestock" && (
        <>
          <FormChoice
            {...field("animal")}
            as={Chips}
            columns={3}
            options={options(ANIMALS, "ui.animal")}
          />
          <FormField {...field("weightRange")} hint={t("operator.item.weightHint")} />
        </>
      )}
      <FormField
        form={form}
        name="priceCents"
        as={AmountField}
        label={t(`operator.item.price.${UNITS[category]}`)}
        hint={item && t("operator.item.priceHint")}
      />
      <ActionError action={shelve} />
      {item && (
        <Button
          variant={item.active ? "dangerQuiet" : "secondary"}
          label={t(item.active ? "operator.item.archive" : "operator.item.restore")}
          busy={shelve.busy}
          disabled={!online}
          onPress={item.active ? () => shelve.run({ active: false }) : restore}
        />
      )}
    </FormScreen>
  );
}
