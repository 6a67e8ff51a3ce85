import { useTranslation } from "react-i18next";

import ProgressBar from "../../components/display/ProgressBar";
import Row from "../../components/layout/Row";
import Stack from "../../components/layout/Stack";
import Text from "../../components/display/Text";

/** Paid shares, with those taken but unpaid in a lighter green. `aside` stands at the right. */
export default function SharesBar({ group, aside, asideColor = "textSecondary" }) {
  const { t } = useTranslation();
  const { sharesPaid, sharesTaken, shareCount } = group;
  const paid = t("groups.sharesPaid", { paid: sharesPaid, total: shareCount });
  return (
    <Stack gap="sm">
      <ProgressBar
        value={sharesPaid}
        pending={sharesTaken - sharesPaid}
        max={shareCount}
        tone={group.status === "cancelled" ? "neutral" : "success"}
        label={paid}
      />
      <Row between wrap gap="xs">
        <Text variant="caption" weight="semibold">
          {paid}
        </Text>
        {aside ? (
          <Text variant="caption" color={asideColor}>
            {aside}
          </Text>
        ) : null}
      </Row>
    </Stack>
  );
}
