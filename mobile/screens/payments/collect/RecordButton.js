import { useTranslation } from "react-i18next";

import Button from "../../../components/buttons/Button";
import { useOnline } from "../../../hooks/useOnline";

export default function RecordButton({ bill, onOpen, ...button }) {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <Button
      compact
      icon="add"
      label={t("ledger.record.open")}
      disabled={!online}
      onPress={() => onOpen({ kind: "record", bill })}
      {...button}
    />
  );
}
