import { StyleSheet, View } from "react-native";
import { colors, radius, tones } from "../../theme";
import ListRow from "../layout/ListRow";

/** The whole row is the switch, so that it is one large target with one name. */
export default function SwitchRow({ label, hint, value, onChange, ...props }) {
  return (
    <ListRow
      role="switch"
      aria-label={label}
      aria-checked={Boolean(value)}
      accessibilityHint={hint}
      title={label}
      subtitle={hint}
      chevron={false}
      onPress={() => onChange(!value)}
      right={
        <View style={[styles.track, value && styles.on]}>
          <View style={styles.thumb} />
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 48,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: tones.neutral.solid,
  },
  on: { alignItems: "flex-end", backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.card },
});
