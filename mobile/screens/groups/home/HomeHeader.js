import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Avatar from "../../../components/art/Avatar";
import Stack from "../../../components/layout/Stack";
import Text from "../../../components/display/Text";
import { useUser } from "../../../hooks/useUser";
import { gradients, space, TOUCH } from "../../../theme";
import NoticeBell from "../../notices/NoticeBell";

export default function HomeHeader() {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const name = useUser()?.displayName ?? "";
  // The frame keeps clear of the status bar; the gradient alone reaches up behind it.
  const behindStatusBar = { marginTop: -top, paddingTop: top + space.lg };

  return (
    <LinearGradient colors={gradients.header} style={[styles.header, behindStatusBar]}>
      <Avatar name={name} size={TOUCH} />
      <Stack gap={0} flex>
        <Text variant="small" color="textSecondary">
          {t("groups.home.greeting")}
        </Text>
        <Text variant="heading" numberOfLines={1}>
          {name}
        </Text>
      </Stack>
      <NoticeBell />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingLeft: space.page,
    paddingRight: space.md,
    paddingBottom: space.lg,
  },
});
