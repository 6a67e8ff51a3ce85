import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Ellipse, Path } from "react-native-svg";
import { animalColors } from "../../theme";
import shapes from "./animalShapes";

function AnimalArt({
  animal,
  size = 64,
  width = size,
  height = size,
  tile = true,
  radius = Math.min(20, height / 4),
  style,
}) {
  const palette = animalColors[animal];
  const frame = { width, height, borderRadius: radius };
  return (
    <View aria-hidden style={[styles.art, frame, tile && { backgroundColor: palette.tile }, style]}>
      <Svg width="100%" height="100%" viewBox="3 0 118 118">
        <Circle cx={58} cy={54} r={40} fill={palette.sun} />
        <Ellipse cx={56} cy={98} rx={44} ry={4.5} fill={palette.ground} />
        {shapes[animal].map(([color, path, strokeWidth]) => (
          <Path
            key={path}
            d={path}
            fill={strokeWidth ? "none" : palette[color]}
            stroke={strokeWidth ? palette[color] : undefined}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
          />
        ))}
      </Svg>
    </View>
  );
}

export default memo(AnimalArt);

const styles = StyleSheet.create({
  art: { overflow: "hidden" },
});
