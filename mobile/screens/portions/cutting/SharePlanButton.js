import { useTranslation } from "react-i18next";

import IconButton from "../../../components/buttons/IconButton";
import { useFormat } from "../../../utils/format";
import { shareText } from "../../../utils/share";
import { planText } from "./planWords";

export default function SharePlanButton({ portions }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <IconButton
      icon="share-social-outline"
      label={t("portions.cutting.share")}
      onPress={() => shareText(planText(portions, t, format))}
    />
  );
}
