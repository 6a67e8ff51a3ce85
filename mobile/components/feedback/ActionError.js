import { useTranslation } from "react-i18next";

import { useOnline } from "../../hooks/useOnline";
import Banner from "./Banner";
import Button from "../buttons/Button";

/** Why a useAction or useForm failed, with Retry where that could help. */
export default function ActionError({ action: { error, retry }, tone = "error" }) {
  const { t } = useTranslation();
  const online = useOnline();
  if (!error) return null;
  return (
    <Banner tone={tone} message={error}>
      {retry && (
        <Button
          compact
          variant="secondary"
          label={t("ui.retry")}
          disabled={!online}
          onPress={() => retry()}
        />
      )}
    </Banner>
  );
}
