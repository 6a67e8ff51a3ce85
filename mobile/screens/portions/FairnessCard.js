import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Card from "../../components/layout/Card";
import Icon from "../../components/art/Icon";
import Row from "../../components/layout/Row";
import Section from "../../components/layout/Section";
import Text from "../../components/display/Text";

const GUARANTEES = ["weight", "half", "first", "bone", "prime", "same"];

export default function FairnessCard() {
  const { t } = useTranslation();
  return (
    <Section title={t("portions.fair.title")} subtitle={t("portions.fair.intro")}>
      <Card gap="sm">
        {GUARANTEES.map((guarantee) => (
          <Row key={guarantee} align="flex-start">
            <Icon name="checkmark-circle" size={18} color="accent" style={styles.tick} />
            <Text variant="small">{t(`portions.fair.${guarantee}`)}</Text>
          </Row>
        ))}
        <Text variant="caption" color="textSecondary">
          {t("portions.fair.rounding")}
        </Text>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  tick: { marginTop: 1 },
});
