import { useNavigation } from "@react-navigation/native";
import { memo, useEffect } from "react";
import { useTranslation } from "react-i18next";

import Card from "../../components/layout/Card";
import IconTile from "../../components/art/IconTile";
import Row from "../../components/layout/Row";
import Stack from "../../components/layout/Stack";
import StatusPill from "../../components/display/StatusPill";
import Text from "../../components/display/Text";
import { useFormat } from "../../utils/format";
import { describeNotice } from "./describeNotice";

export default memo(function NoticeCard({ notice, isNew, onShown }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { icon, tone, headline, subject, explanation, target } = describeNotice(notice, t, format);
  useEffect(() => {
    if (!notice.read) onShown(notice.id);
  }, [notice, onShown]);
  return (
    <Card onPress={() => navigation.navigate(...target)}>
      <Row gap="md" align="flex-start">
        <IconTile icon={icon} tone={tone} />
        <Stack gap="xs" flex>
          <Text variant="strong">{headline}</Text>
          <Text variant="small">{subject}</Text>
          {explanation && (
            <Text variant="small" color="textSecondary">
              {explanation}
            </Text>
          )}
          <Row between wrap>
            <Text variant="caption" color="textSecondary">
              {format.dateTime(notice.createdAt)}
            </Text>
            {isNew && <StatusPill tone="success" label={t("notices.unread")} />}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
});
