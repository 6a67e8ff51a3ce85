import { ANIMALS } from "@kircha/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AnimalArt from "../../../components/art/AnimalArt";
import Card from "../../../components/layout/Card";
import FieldFrame from "../../../components/fields/FieldFrame";
import Row from "../../../components/layout/Row";
import Text from "../../../components/display/Text";
import { radius, space } from "../../../theme";

export default function AnimalChoice({ label, value, onChange, error }) {
  const { t } = useTranslation();
  return (
    <FieldFrame label={label} error={error}>
      <Row role="radiogroup" aria-label={label} align="stretch">
        {ANIMALS.map((animal) => (
          <View key={animal} style={styles.third}>
            <Card
              gap="xs"
              selected={value === animal}
              onPress={() => onChange(animal)}
              style={styles.card}
            >
              <AnimalArt animal={animal} width="100%" height={72} radius={radius.control} />
              <Text variant="label" align="center" color={value === animal ? "primary" : "text"}>
                {t(`ui.animal.${animal}`)}
              </Text>
            </Card>
          </View>
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  third: { flex: 1 },
  card: { padding: space.xs, borderWidth: 2 },
});
