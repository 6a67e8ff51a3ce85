import { MAX_REQUESTED_CUTS } from "@kircha/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import Button from "../../../components/buttons/Button";
import Card from "../../../components/layout/Card";
import Icon from "../../../components/art/Icon";
import Row from "../../../components/layout/Row";
import Text from "../../../components/display/Text";
import { gradeColors, space } from "../../../theme";
import { showToast } from "../../../utils/toast";
import CutDiagram from "./CutDiagram";
import CutDot from "../CutDot";
import CutList from "./CutList";

const LARGE_TEXT = 1.3;

/** The animal's cuts as a drawing or as a list. A tap adds a cut as the last choice, or removes it. */
export default function CutPicker({ animal, counts, value, onChange }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [asList, setAsList] = useState(fontScale >= LARGE_TEXT);
  const Cuts = asList ? CutList : CutDiagram;

  function toggle(id) {
    if (value.includes(id)) onChange(value.filter((chosen) => chosen !== id));
    else if (value.length < MAX_REQUESTED_CUTS) onChange([...value, id]);
    else showToast(t("portions.choose.full"), { type: "info" });
  }

  return (
    <Card padded={false} gap={0}>
      <Row between style={styles.head}>
        <Text variant="label">{t("portions.choose.prompt")}</Text>
        <Button
          compact
          variant="quiet"
          icon={asList ? "image-outline" : "list"}
          label={t(asList ? "portions.choose.drawing" : "portions.choose.list")}
          onPress={() => setAsList(!asList)}
        />
      </Row>
      <Cuts animal={animal} chosen={value} counts={counts} onToggle={toggle} />
      {!asList && (
        <Row wrap justify="center" gap="lg" aria-hidden style={styles.legend}>
          <Row gap="xs">
            <CutDot color={`${gradeColors.prime}55`} />
            <Text variant="caption" color="textSecondary">
              {t("portions.grade.prime")}
            </Text>
          </Row>
          <Row gap="xs">
            <Icon name="people" size={13} color="textSecondary" />
            <Text variant="caption" color="textSecondary">
              {t("portions.choose.legend")}
            </Text>
          </Row>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { paddingLeft: space.lg, paddingRight: space.xs, paddingVertical: space.sm },
  legend: { padding: space.sm, rowGap: 0 },
});
