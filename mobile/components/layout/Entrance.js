import { StyleSheet } from "react-native";

import { useEntered } from "../../hooks/useEntered";
import { FadeIn } from "./motion";

/** A page's content, which rises in just after the frame around it. */
export default function Entrance(props) {
  return useEntered() && <FadeIn style={styles.fill} {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
