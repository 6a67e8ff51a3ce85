import { useTranslation } from "react-i18next";

import Button from "../../../components/buttons/Button";
import { useOnline } from "../../../hooks/useOnline";

export default function RecordCashButton({ bill, onOpen, ...button }) {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <Button
      compact
      icon="cash-outline"
      label={t("ledger.cash.action")}
      disabled={!online}
      onPress={() => onOpen({ kind: "cash", bill })}
      {...button}
    />
  );
}
