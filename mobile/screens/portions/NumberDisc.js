import { StyleSheet, View } from "react-native";

import Text from "../../components/display/Text";
import { colors, radius } from "../../theme";

/** A choice's rank or, with `heap`, the number that is chalked beside a heap. */
export default function NumberDisc({ number, heap }) {
  return (
    <View style={[styles.disc, heap ? styles.heap : styles.rank]}>
      <Text
        variant={heap ? "strong" : "label"}
        weight="bold"
        color="onDark"
        maxFontSizeMultiplier={1.2}
      >
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center" },
  rank: { width: 26, height: 26, borderRadius: radius.round, backgroundColor: colors.primary },
  heap: { width: 38, height: 38, borderRadius: radius.control, backgroundColor: colors.slateLight },
});
