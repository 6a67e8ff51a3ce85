import { useTranslation } from "react-i18next";

import Card from "../../../components/layout/Card";
import Divider from "../../../components/layout/Divider";
import Icon from "../../../components/art/Icon";
import Row from "../../../components/layout/Row";
import Stack from "../../../components/layout/Stack";
import SummaryRows from "../../../components/display/SummaryRows";
import Text from "../../../components/display/Text";
import { useFormat } from "../../../utils/format";

export default function FrozenTerms({ group }) {
  const { t } = useTranslation();
  const format = useFormat();
  const row = (name, value) => ({ label: t(`groups.form.${name}`), value });
  return (
    <Card>
      <SummaryRows
        rows={[
          row("animal", t(`ui.animal.${group.animal}`)),
          row("target", format.birr(group.targetPriceCents)),
          row("shareCount", String(group.shareCount)),
          row("sharePrice", format.birr(group.sharePriceCents)),
          row("deliveryFee", format.birr(group.deliveryFeeCents)),
        ]}
      />
      <Divider />
      <Row align="flex-start">
        <Icon name="lock-closed-outline" size={16} color="textSecondary" />
        <Stack flex>
          <Text variant="caption" color="textSecondary">
            {t("errors.terms_frozen")}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}
