import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Card from "../../components/Card";
import Chips from "../../components/Chips";
import ListScreen from "../../components/ListScreen";
import Row from "../../components/Row";
import Stack from "../../components/Stack";
import StatusPill from "../../components/StatusPill";
import Text from "../../components/Text";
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
  const [chosen, setChosen] = useState(null);
  const cut = cuts.find(({ id }) => id === chosen) ?? cuts[0];
  const heaps = heapsOf(sheet, t).filter((heap) => heap.heap || heap.cuts[cut.id] > 0);
  const allEqual = heaps.every((heap) => compareCut(heap, cut.id) === "same");

  function drawHeap(heap) {
    const compared = compareCut(heap, cut.id);
    const { tone, icon } = COMPARED[compared];
    const pill = <StatusPill tone={tone} icon={icon} label={t(`portions.compared.${compared}`)} />;
    return (
      <Card style={styles.line}>
        <HeapLine heap={heap} kg={heap.cuts[cut.id]} detail={pill} />
      </Card>
    );
  }

  return (
    <ListScreen
      list={portions}
      items={heaps}
      keyOf={keyOfMember}
      top={
        <Chips
          scroll
          accessibilityLabel={t("portions.sheet.whichCut")}
          options={cuts.map(({ id }) => ({ value: id, label: t(`portions.shortCut.${id}`) }))}
          value={cut.id}
          onChange={setChosen}
        />
      }
      above={
        <Stack gap="xs">
          <Row between align="flex-start">
            <Stack gap={0} flex>
              <Text variant="title">{name(cut.id)}</Text>
              <Text variant="small" color="textSecondary">
                {otherName(cut.id)}
              </Text>
            </Stack>
            <Stack gap={0} align="flex-end">
              <Text variant="title" role={undefined}>
                {format.apiKg(cut.kg)}
              </Text>
              <Text variant="small" color="textSecondary">
                {t(cut.estimated ? "portions.sheet.estimated" : "portions.sheet.weighed")}
              </Text>
            </Stack>
          </Row>
          <Text variant="small" color="textSecondary">
            {t(allEqual ? "portions.sheet.allEqual" : "portions.sheet.noScale")}
          </Text>
        </Stack>
      }
      renderItem={drawHeap}
    />
  );
}

const styles = StyleSheet.create({
  line: { padding: space.md },
});
