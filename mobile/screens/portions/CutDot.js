import { StyleSheet, View } from "react-native";

import { cutColors } from "../../theme";

export default function CutDot({ cut, color = cutColors[cut] }) {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: 3 },
});
