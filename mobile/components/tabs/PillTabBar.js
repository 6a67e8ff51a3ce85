import { StyleSheet, View } from "react-native";
import { MAX_WIDTH, space } from "../../theme";
import navigatorTabs from "./navigatorTabs";
import PillSwitch from "./PillSwitch";

export default function PillTabBar(props) {
  return (
    <View style={styles.bar}>
      <PillSwitch {...navigatorTabs(props)} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: "100%",
    maxWidth: MAX_WIDTH,
    alignSelf: "center",
    paddingHorizontal: space.page,
    paddingBottom: space.sm,
  },
});
