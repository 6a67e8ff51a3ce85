import { useTranslation } from "react-i18next";

import Row from "../layout/Row";
import Text from "./Text";

export default function SharePrice({ amount, variant = "strong" }) {
  const { t } = useTranslation();
  return (
    <Row gap={0} align="baseline" wrap style={{ columnGap: 6 }}>
      <Text role={undefined} variant={variant} weight="bold" color="primary">
        {amount}
      </Text>
      <Text variant="caption" color="textSecondary">
        {t("groups.perShare")}
      </Text>
    </Row>
  );
}
