import { isOver, organizerCanCancel } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import Button from "../../../components/Button";
import Stack from "../../../components/Stack";
import { useUser } from "../../../hooks/useUser";
import { activeMembership, organizes } from "../standing";

export default function LeaveActions({ group, act }) {
  const { t } = useTranslation();
  const isOperator = useUser()?.role === "operator";
  const canWithdraw = group.status === "open" && activeMembership(group);
  const canCancel = isOperator
    ? !isOver(group.status)
    : organizes(group) && organizerCanCancel(group.status);
  if (!canWithdraw && !canCancel) return null;
  return (
    <Stack gap={0}>
      {canWithdraw && (
        <Button
          compact
          variant="dangerQuiet"
          label={t("groups.withdraw.action")}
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
