import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, MAX_WIDTH, radius, shadow, space } from "../../theme";
import Badge from "../display/Badge";
import Icon from "../art/Icon";
import navigatorTabs from "./navigatorTabs";
import Text from "../display/Text";
import Touchable from "../buttons/Touchable";

export default function TabBar({ insets, ...navigator }) {
  const { t } = useTranslation();
  const { options, value, onChange } = navigatorTabs(navigator);
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {options.map(({ value: key, label, badge, icons: [activeIcon, idleIcon] }) => {
          const selected = key === value;
          const color = selected ? "primary" : "textSecondary";
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={selected}
              aria-label={badge ? t("ui.withCount", { label, number: badge }) : label}
              onPress={() => onChange(key)}
              style={styles.tab}
            >
              {selected ? <View style={styles.indicator} /> : null}
              <Icon name={selected ? activeIcon : idleIcon} size={24} color={color} />
              <Text
                variant="caption"
                weight="semibold"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {label}
              </Text>
              <Badge count={badge} style={styles.badge} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    ...shadow.upward,
  },
  tabs: {
    flexDirection: "row",
    width: "100%",
    maxWidth: MAX_WIDTH,
    alignSelf: "center",
    paddingHorizontal: space.sm,
  },
  tab: { flex: 1, alignItems: "center", gap: 3, paddingTop: 14, paddingBottom: 10 },
  indicator: {
    position: "absolute",
    top: 4,
    width: 20,
    height: 3,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  badge: { position: "absolute", top: 9, left: "50%", marginLeft: 3 },
});
