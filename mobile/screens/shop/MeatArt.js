import { StyleSheet, View } from "react-native";
import Svg, { Circle, Ellipse, G, Path } from "react-native-svg";

import { animalColors, cutColors, gradeColors } from "../../theme";

const { tile, sun, ground, horn, patch, muzzle } = animalColors.ox;

const STRIP =
  "M-6 0Q0-6 6 0C9 9 4 15 7 24S6 38 7 45Q6 55 0 57C-5 53-4 46-6 39S-4 26-7 18S-7 6-6 0Z";
const MARBLING = "M0 8C-2 14 2 19 1 25M0 32C1 37 2 41 1 46";
const STRIPS = [
  { place: "translate(30 33) scale(1 0.8)", fill: cutColors.ribs },
  { place: "translate(49 35) scale(-1 1)", fill: cutColors.tenderloin },
  { place: "translate(69 35) scale(1 0.92)", fill: gradeColors.prime },
  { place: "translate(88 33) scale(-1 0.74)", fill: cutColors.tenderloin },
];

/** Strips of quanta drying on a line, in the manner of the animals' drawings. */
export default function MeatArt({ size, radius = Math.min(20, size / 4) }) {
  return (
    <View aria-hidden style={[styles.art, { width: size, height: size, borderRadius: radius }]}>
      <Svg width="100%" height="100%" viewBox="0 0 118 118">
        <Circle cx={59} cy={56} r={40} fill={sun} />
        <Ellipse cx={59} cy={103} rx={38} ry={4} fill={ground} />
        <Path d="M-2 26Q59 42 120 26" fill="none" stroke={horn} strokeWidth={2.5} />
        {STRIPS.map(({ place, fill }, index) => (
          <G key={place} transform={place}>
            <Path d={STRIP} fill={fill} />
            <Path
              d={MARBLING}
              fill="none"
              stroke={index % 2 ? muzzle : patch}
              strokeWidth={1.6}
              strokeLinecap="round"
            />
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  art: { overflow: "hidden", backgroundColor: tile },
});
