import {
  catalogItemSchema,
  editCatalogItemSchema,
  readBirr,
  toDecimal,
  UNITS,
} from "@kircha/rules";
import { useTranslation } from "react-i18next";

import { addItem, editItem } from "../../api/shop";
import { useForm } from "../../hooks/useForm";

const REQUIRED = { code: "required" };

/** The form that edits `item`, or with none adds one. A category is fixed once it is saved. */
export function useItemForm(item, onSuccess) {
  const { t } = useTranslation();
  return useForm({
    draft: `item:${item?.id ?? "new"}`,
    initial: {
      category: item?.category ?? "livestock",
      animal: item?.animal ?? null,
      name: item?.name ?? "",
      weightRange: item?.weightRange ?? "",
      priceCents: item ? toDecimal(item.priceCents) : "",
    },
    read: { priceCents: readBirr },
    toInput: ({ category, animal, name, weightRange, priceCents }) => ({
      name,
      priceCents,
      ...(category === "livestock" && { animal, weightRange }),
      ...(!item && { category, unit: UNITS[category] }),
    }),
    schema: item ? editCatalogItemSchema : catalogItemSchema,
    check: ({ category, animal, weightRange }) =>
      category === "livestock"
        ? { animal: !animal && REQUIRED, weightRange: !weightRange.trim() && REQUIRED }
        : {},
    creates: !item,
    submit: (input) => (item ? editItem(item.id, input) : addItem(input)),
    success: t("operator.item.saved"),
    onSuccess,
  });
}
