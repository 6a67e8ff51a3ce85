import { StyleSheet, View } from "react-native";
import { tones } from "../../theme";
import Icon from "./Icon";
import Text from "../display/Text";

export default function IconTile({ icon, initials, tone = "success", size = 40, style }) {
  const { soft, text } = tones[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.3, backgroundColor: soft };
  const letters = { fontSize: size * 0.36, lineHeight: size * 0.5 };
  return (
    <View aria-hidden style={[styles.tile, shape, style]}>
      {icon ? (
        <Icon name={icon} size={Math.round(size / 2)} color={text} />
      ) : (
        <Text weight="bold" color={text} allowFontScaling={false} style={letters}>
          {initials}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
