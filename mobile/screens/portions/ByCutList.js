import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Card from "../../components/layout/Card";
import IconButton from "../../components/buttons/IconButton";
import ListScreen from "../../components/pages/ListScreen";
import Row from "../../components/layout/Row";
import Stack from "../../components/layout/Stack";
import StatusPill from "../../components/display/StatusPill";
import Text from "../../components/display/Text";
import { space } from "../../theme";
import { useFormat } from "../../utils/format";
import { compareCut, COMPARED } from "./comparison";
import HeapLine from "./HeapLine";
import { heapsOf, keyOfMember } from "./sheetRows";
import { useCutNames } from "./useCutNames";

/** For the cutting table: one cut at a time, and how much of it goes on each numbered heap. */
export default function ByCutList({ portions }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, otherName } = useCutNames();
  const { sheet } = portions.data;
  const cuts = sheet.cuts.filter((cut) => cut.kg > 0);
  const [turn, setTurn] = useState(0);
  const index = turn % cuts.length;
  const cut = cuts[index];
  const position = t("portions.sheet.position", { number: index + 1, total: cuts.length });
  const heaps = heapsOf(sheet, t).filter((heap) => heap.heap || heap.cuts[cut.id] > 0);
  const allEqual = heaps.every((heap) => compareCut(heap, cut.id) === "same");

  function drawHeap(heap) {
    const compared = compareCut(heap, cut.id);
    const { tone, icon } = COMPARED[compared];
    const pill = <StatusPill tone={tone} icon={icon} label={t(`portions.compared.${compared}`)} />;
    return (
      <Card style={styles.line}>
        <HeapLine heap={heap} kg={heap.cuts[cut.id]} mark={pill} />
      </Card>
    );
  }

  return (
    <ListScreen
      list={portions}
      items={heaps}
      keyOf={keyOfMember}
      top={
        <Row>
          <IconButton
            variant="filled"
            icon="chevron-back"
            label={t("portions.sheet.previousCut")}
            onPress={() => setTurn(index + cuts.length - 1)}
          />
          <Stack gap={0} flex aria-live="polite">
            <Text variant="title" align="center">
              {name(cut.id)}
            </Text>
            <Text variant="caption" color="textSecondary" align="center">
              {`${otherName(cut.id)} · ${position}`}
            </Text>
          </Stack>
          <IconButton
            variant="filled"
            icon="chevron-forward"
            label={t("portions.sheet.nextCut")}
            onPress={() => setTurn(index + 1)}
          />
        </Row>
      }
      above={
        <Card gap="xs" tone="neutral">
          <Row between>
            <Text variant="title" role={undefined}>
              {format.apiKg(cut.kg)}
            </Text>
            <Text variant="label" color="textSecondary">
              {t(cut.estimated ? "portions.sheet.estimated" : "portions.sheet.weighed")}
            </Text>
          </Row>
          <Text variant="small" color="textSecondary">
            {t(allEqual ? "portions.sheet.allEqual" : "portions.sheet.noScale")}
          </Text>
        </Card>
      }
      renderItem={drawHeap}
    />
  );
}

const styles = StyleSheet.create({
  line: { padding: space.md },
});
