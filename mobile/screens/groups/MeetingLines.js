import { useTranslation } from "react-i18next";
import { Linking, StyleSheet } from "react-native";

import Icon from "../../components/art/Icon";
import Touchable from "../../components/buttons/Touchable";
import Text from "../../components/display/Text";
import Row from "../../components/layout/Row";
import Stack from "../../components/layout/Stack";
import { TOUCH, space } from "../../theme";
import { useFormat } from "../../utils/format";
import { meetingLines } from "./meeting";

/** With `callable` the phone dials. Leave it out inside a card that is itself a button. */
export default function MeetingLines({ group, callable }) {
  const { t } = useTranslation();
  const format = useFormat();
  const call = () => Linking.openURL(`tel:${group.contactPhone}`).catch(() => {});

  function draw({ key, icon, text }) {
    const dials = callable && key === "phone";
    const line = (
      <Row key={key} gap="md">
        <Icon name={icon} size={18} color="primary" />
        <Stack flex>
          <Text variant={callable ? "label" : "small"} color={dials ? "primary" : "text"}>
            {text}
          </Text>
        </Stack>
      </Row>
    );
    if (!dials) return line;
    return (
      <Touchable key={key} role="link" onPress={call} style={styles.call}>
        {line}
      </Touchable>
    );
  }

  return <Stack gap={callable ? "md" : "xs"}>{meetingLines(group, t, format).map(draw)}</Stack>;
}

const styles = StyleSheet.create({
  call: { minHeight: TOUCH, justifyContent: "center", marginVertical: -space.md },
});
