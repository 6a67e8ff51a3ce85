import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Logo from "../../components/art/Logo";
import Row from "../../components/layout/Row";
import Text from "../../components/display/Text";
import { space } from "../../theme";
import LanguageSwitch from "../profile/LanguageSwitch";

export default function BrandBar() {
  const { t } = useTranslation();
  return (
    <Row between wrap style={styles.bar}>
      <Row>
        <Logo size={32} />
        <Text variant="heading">{t("common.appName")}</Text>
      </Row>
      <LanguageSwitch />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.page, paddingVertical: space.sm },
});
