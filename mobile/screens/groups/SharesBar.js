import { useTranslation } from "react-i18next";

import ProgressBar from "../../components/display/ProgressBar";
import Text from "../../components/display/Text";
import Row from "../../components/layout/Row";
import Stack from "../../components/layout/Stack";
import { useFormat } from "../../utils/format";

/** Paid shares, with those taken but unpaid in a lighter green, and the money that has come in. */
export default function SharesBar({ group }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { sharesPaid, sharesTaken, shareCount, collectedCents, status } = group;
  const paid = t("groups.sharesPaid", { paid: sharesPaid, total: shareCount });
  return (
    <Stack gap="sm">
      <ProgressBar
        value={sharesPaid}
        pending={sharesTaken - sharesPaid}
        max={shareCount}
        tone={status === "cancelled" ? "neutral" : "success"}
        label={paid}
      />
      <Row between wrap gap="xs">
        <Text variant="caption" weight="semibold">
          {paid}
        </Text>
        {collectedCents > 0 && status !== "cancelled" && (
          <Text variant="caption" color="textSecondary">
            {t("groups.collected", { amount: format.birr(collectedCents) })}
          </Text>
        )}
      </Row>
    </Stack>
  );
}
