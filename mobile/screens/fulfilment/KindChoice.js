import { useTranslation } from "react-i18next";

import Chips from "../../components/buttons/Chips";
import { KIND_ICONS, KINDS } from "./booking";

export default function KindChoice(props) {
  const { t } = useTranslation();
  const options = KINDS.map((kind) => ({
    value: kind,
    label: t(`fulfilment.kind.${kind}`),
    icon: KIND_ICONS[kind],
  }));
  return (
    <Chips columns={2} accessibilityLabel={t("fulfilment.title")} options={options} {...props} />
  );
}
