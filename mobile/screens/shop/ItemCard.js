import { useTranslation } from "react-i18next";

import Card from "../../components/layout/Card";
import Row from "../../components/layout/Row";
import Stack from "../../components/layout/Stack";
import Text from "../../components/display/Text";
import { useFormat } from "../../utils/format";
import ItemArt from "./ItemArt";

export default function ItemCard({ item, artSize = 88, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const weight = item.weightRange?.replace(/\d$/, (digit) => `${digit} ${format.words.kg}`);
  const facts = [item.animal && t(`ui.animal.${item.animal}`), weight].filter(Boolean);
  return (
    <Card onPress={onPress}>
      <Row gap="lg">
        <ItemArt item={item} size={artSize} />
        <Stack gap="xs" flex>
          <Stack gap={0}>
            <Text variant="strong">{item.name}</Text>
            {facts.length > 0 && (
              <Text variant="small" color="textSecondary">
                {facts.join(" · ")}
              </Text>
            )}
          </Stack>
          <Row gap="xs" align="baseline" wrap>
            <Text weight="bold" color="primary">
              {format.birr(item.priceCents)}
            </Text>
            <Text variant="caption" color="textSecondary">
              {t(`shop.per.${item.unit}`)}
            </Text>
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}
