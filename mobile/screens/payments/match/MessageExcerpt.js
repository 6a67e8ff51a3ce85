import { StyleSheet } from "react-native";

import Text from "../../../components/display/Text";
import { colors, space } from "../../../theme";

/** A pasted message in its own words, which tell who sent the money and when. */
export default function MessageExcerpt({ message }) {
  if (!message?.excerpt) return null;
  return (
    <Text variant="caption" color="textSecondary" style={styles.quote}>
      {message.excerpt}
    </Text>
  );
}

const styles = StyleSheet.create({
  quote: { paddingLeft: space.sm, borderLeftWidth: 2, borderLeftColor: colors.borderStrong },
});
