import { cutsOf } from "@kircha/rules";
import { useId } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { ClipPath, Defs, Ellipse, G, Path } from "react-native-svg";

import Icon from "../../../components/art/Icon";
import Row from "../../../components/layout/Row";
import Text from "../../../components/display/Text";
import Touchable from "../../../components/buttons/Touchable";
import { animalColors, colors, gradeColors, radius } from "../../../theme";
import { BONE_LEADERS, DIAGRAMS, HEIGHT, WIDTH } from "./diagramShapes";

const TINT = 0.26;

const place = ([x, y, width, height]) => ({
  left: `${(100 * x) / WIDTH}%`,
  top: `${(100 * y) / HEIGHT}%`,
  width: `${(100 * width) / WIDTH}%`,
  height: `${(100 * height) / HEIGHT}%`,
});

function CutLabel({ name, centre: [x, y], narrow, offBody, rank, count }) {
  const ink = rank ? "onDark" : "text";
  const half = narrow ? 25 : 40;
  const disc = rank > 0 && (
    <Text variant="caption" weight="bold" color="primary" {...FIXED} style={styles.rank}>
      {rank}
    </Text>
  );
  const others = count > 0 && (
    <Row gap={3}>
      <Icon name="people" size={11} color={ink} />
      <Text variant="caption" color={ink} {...FIXED}>
        {count}
      </Text>
    </Row>
  );
  const words = (
    <>
      <Text variant="caption" weight="semibold" color={ink} {...FIXED}>
        {name}
      </Text>
      {disc && others ? (
        <Row gap={4} style={narrow && styles.stacked}>
          {disc}
          {others}
        </Row>
      ) : (
        disc || others
      )}
    </>
  );
  return (
    <View style={[styles.spot, place([x - half, y - 45, 2 * half, 90])]}>
      {offBody && rank > 0 ? <View style={styles.offBody}>{words}</View> : words}
    </View>
  );
}

/**
 * A butcher's chart to tap. Screen readers and keyboards get the list of cuts instead, and so
 * does large text, which a drawing cannot hold.
 */
export default function CutDiagram({ animal, chosen, counts, onToggle }) {
  const { t } = useTranslation();
  const clip = `body${useId().replace(/\W/g, "")}`;
  const { body, behind, front, patches } = DIAGRAMS[animal];
  const palette = animalColors[animal];
  const cuts = cutsOf(animal).map((cut) => ({
    ...cut,
    ...patches[cut.id],
    rank: chosen.indexOf(cut.id) + 1,
  }));
  const paint = ([color, path]) => <Path key={path} d={path} fill={palette[color]} />;

  return (
    <View aria-hidden style={styles.chart}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Defs>
          <ClipPath id={clip}>
            <Path d={body} />
          </ClipPath>
        </Defs>
        <Ellipse cx={200} cy={240} rx={136} ry={5} fill={colors.fill} />
        {behind.map(paint)}
        <Path d={body} fill={animal === "sheep" ? palette.shade : palette.light} />
        <G clipPath={`url(#${clip})`}>
          <Path d={cuts.map(({ path }) => path).join("")} fill={colors.card} />
          {cuts.map(({ id, path, grade, rank }) => (
            <Path
              key={`${id} tint`}
              d={path}
              fill={rank ? colors.primary : gradeColors[grade]}
              fillOpacity={rank ? 1 : TINT}
              stroke={colors.card}
              strokeWidth={2.5}
            />
          ))}
        </G>
        <Path d={body} fill="none" stroke={palette.dark} strokeOpacity={0.5} strokeWidth={1.5} />
        <Path d={BONE_LEADERS} stroke={colors.textSecondary} strokeDasharray="2 4" />
        {front.map(paint)}
      </Svg>

      {cuts.map(({ id, label, narrow, rank }) => (
        <CutLabel
          key={id}
          name={t(`portions.shortCut.${id}`)}
          centre={label}
          narrow={narrow}
          offBody={id === "bones"}
          rank={rank}
          count={counts[id]}
        />
      ))}
      {cuts.map(({ id, box }) => (
        <Touchable
          key={id}
          testID={`diagram-${id}`}
          tabIndex={-1}
          onPress={() => onToggle(id)}
          style={[styles.spot, place(box)]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { width: "100%", aspectRatio: WIDTH / HEIGHT },
  spot: { position: "absolute", alignItems: "center", justifyContent: "center" },
  stacked: { flexDirection: "column", gap: 2, paddingTop: 2 },
  words: { fontSize: 11, lineHeight: 14 },
  offBody: {
    alignItems: "center",
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: radius.sm,
    backgroundColor: colors.primary,
  },
  rank: {
    width: 15,
    fontSize: 11,
    lineHeight: 15,
    overflow: "hidden",
    borderRadius: radius.sm,
    backgroundColor: colors.card,
  },
});

const FIXED = { allowFontScaling: false, align: "center", style: styles.words };
