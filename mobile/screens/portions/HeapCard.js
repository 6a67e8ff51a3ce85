import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Card from "../../components/layout/Card";
import Icon from "../../components/art/Icon";
import Row from "../../components/layout/Row";
import Stack from "../../components/layout/Stack";
import Text from "../../components/display/Text";
import { useFormat } from "../../utils/format";
import { compareCut, COMPARED } from "./comparison";
import CutDot from "./CutDot";
import HeapBar from "./HeapBar";
import HeapLine from "./HeapLine";
import Note from "./Note";

/** One heap's packing list. */
export default function HeapCard({ heap }) {
  const { t } = useTranslation();
  const format = useFormat();
  const cuts = Object.entries(heap.cuts).filter(([, kg]) => kg > 0);
  return (
    <Card>
      <HeapLine heap={heap} />
      <HeapBar cuts={heap.cuts} height={10} />
      <Stack gap="xs">
        {cuts.map(([id, kg]) => {
          const compared = compareCut(heap, id);
          const name = t(`portions.cut.${id}`);
          return (
            <Row
              key={id}
              accessible
              role="group"
              aria-label={`${name}, ${format.apiKg(kg)}, ${t(`portions.compared.${compared}`)}`}
            >
              <CutDot cut={id} />
              <Text style={styles.name}>{name}</Text>
              <Text variant="heading" role={undefined} style={styles.kg}>
                {format.apiKg(kg)}
              </Text>
              <Icon name={COMPARED[compared].icon} size={16} color={COMPARED[compared].color} />
            </Row>
          );
        })}
      </Stack>
      <Note text={heap.request?.note} />
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  kg: { fontVariant: ["tabular-nums"] },
});
