import { cuttingPlan } from "@kircha/rules";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Button from "../../../components/buttons/Button";
import IconButton from "../../../components/buttons/IconButton";
import ProgressBar from "../../../components/display/ProgressBar";
import Text from "../../../components/display/Text";
import ActionError from "../../../components/feedback/ActionError";
import Row from "../../../components/layout/Row";
import Screen from "../../../components/pages/Screen";
import ScreenFrame from "../../../components/pages/ScreenFrame";
import { useAction } from "../../../hooks/useAction";
import { choices } from "../../../store/userData";
import { useFormat } from "../../../utils/format";
import CuttingPage from "./CuttingPage";
import HeapList from "../heaps/HeapList";
import { heapsName, stepWords } from "./planWords";
import SharePlanButton from "./SharePlanButton";
import { takeLots } from "../steps";
import { useCutNames } from "../useCutNames";

/** For the tarp: laying out the heaps, one cut to a page, and the lots. Until then, no names. */
export default function CuttingPages({ portions }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { name, otherName } = useCutNames();
  const { group, layout, sheet, members } = portions.data;
  const steps = cuttingPlan(layout);
  const last = steps.length + 1;

  // The place belongs to this very sheet, before or after its lots.
  const placeKey = `cutting:${group.id}`;
  const stamp = `${layout.chance} ${layout.lots}`;
  const place = choices.useValue(placeKey);
  const start = sheet.lotsDrawn ? last : 0;
  const page = place?.stamp === stamp ? Math.min(place.page, last) : start;
  const turnTo = (next) => choices.set(placeKey, { stamp, page: next });
  const lots = useAction(() => takeLots(group.id));

  const noteOf = ({ id }) => members.find((line) => line.membershipId === id).request?.note;
  const heaps = [...layout.heaps].sort((a, b) => a.number - b.number);
  const notes = heaps
    .filter(noteOf)
    .map((heap) => t("portions.cutting.note", { number: heap.number, note: noteOf(heap) }));

  function pageWords() {
    if (page === last) {
      return { title: t("portions.cutting.lots.title"), hint: t("portions.cutting.lots.hint") };
    }
    if (page === 0) {
      return {
        title: t("portions.cutting.start.title", { count: heaps.length }),
        instruction: t("portions.cutting.start.number", { count: heaps.length }),
        rows: heaps
          .filter((heap) => heap.shares > 1)
          .map(({ number, shares }) => ({
            heaps: heapsName([number], t),
            amount: t("portions.shares", { count: shares }),
          })),
        hint: t("portions.cutting.start.hint"),
        notes,
      };
    }
    const step = steps[page - 1];
    return {
      title: name(step.cut),
      subtitle: otherName(step.cut),
      ...stepWords(step, layout, t, format),
      notes,
    };
  }

  function mainAction() {
    if (page < last) return { label: t("portions.cutting.next"), onPress: () => turnTo(page + 1) };
    if (!sheet.lotsDrawn) {
      return { label: t("portions.cutting.lots.draw"), busy: lots.busy, onPress: () => lots.run() };
    }
    const [label, screen] =
      group.status === "butchered" ? ["markReady", "Progress"] : ["handOver", "Slots"];
    return {
      label: t(`groups.step.${label}`),
      onPress: () => navigation.navigate(screen, { groupId: group.id }),
    };
  }

  const position = t("portions.cutting.position", { number: page + 1, total: last + 1 });
  return (
    <ScreenFrame
      headerRight={<SharePlanButton portions={portions.data} />}
      top={<ProgressBar height={6} value={page + 1} max={last + 1} label={position} />}
      footer={
        <>
          <ActionError action={lots} />
          <Row>
            {page > 0 && (
              <IconButton
                variant="filled"
                icon="chevron-back"
                label={t("portions.cutting.previous")}
                onPress={() => turnTo(page - 1)}
              />
            )}
            <Button {...mainAction()} style={styles.main} />
          </Row>
        </>
      }
    >
      {page === last && sheet.lotsDrawn ? (
        <HeapList
          resource={portions}
          group={group}
          sheet={sheet}
          above={<Text variant="title">{t("portions.cutting.lots.whose")}</Text>}
        />
      ) : (
        // The key starts each page at its top.
        <Screen key={page}>
          <CuttingPage {...pageWords()} />
        </Screen>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  main: { flex: 1, minHeight: 64 },
});
