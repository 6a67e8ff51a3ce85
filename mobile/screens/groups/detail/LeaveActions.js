import { useTranslation } from "react-i18next";

import Button from "../../../components/buttons/Button";
import Stack from "../../../components/layout/Stack";
import { usePermissions } from "../../../hooks/usePermissions";

export default function LeaveActions({ group, act }) {
  const { t } = useTranslation();
  const { can } = usePermissions(group);
  const canWithdraw = can("withdraw");
  const canCancel = can("cancel");
  if (!canWithdraw && !canCancel) return null;
  return (
    <Stack gap={0}>
      {canWithdraw && (
        <Button
          compact
          variant="dangerQuiet"
          label={t("members.withdraw.open")}
          onPress={() => act("withdraw")}
        />
      )}
      {canCancel && (
        <Button
          compact
          variant="dangerQuiet"
          label={t("groups.cancel.action")}
          onPress={() => act("cancel")}
        />
      )}
    </Stack>
  );
}
