import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";

import IconButton from "../../../components/buttons/IconButton";
import Row from "../../../components/layout/Row";
import { space } from "../../../theme";
import { FITTED, gripOf, MAX_SCALE, moveBetween, moveView } from "./zoom";

const STEP = 1.75;

/** Pinch and drag, with buttons for one hand, a mouse or a screen reader. */
export default function ZoomableImage({ uri, label }) {
  const { t } = useTranslation();
  const [view, setView] = useState(FITTED);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const grip = useRef(null);
  const move = (change) => setView((current) => moveView(current, frame, change));

  function hold({ nativeEvent }) {
    grip.current = nativeEvent.touches.length > 0 ? gripOf(nativeEvent.touches) : null;
  }

  function follow(event) {
    const from = grip.current;
    hold(event);
    if (grip.current) move(moveBetween(from, grip.current));
  }

  const transform = [{ translateX: view.x }, { translateY: view.y }, { scale: view.scale }];
  return (
    <>
      <View
        testID="zoom-frame"
        style={styles.frame}
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderStart={hold}
        onResponderMove={follow}
      >
        <View testID="zoom-picture" style={[styles.picture, { transform }]}>
          <Image
            accessible
            role="img"
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            style={styles.fill}
          />
        </View>
      </View>
      <Row gap="lg" justify="center" style={styles.buttons}>
        <IconButton
          variant="filled"
          icon="remove"
          label={t("payments.receipt.zoomOut")}
          disabled={view.scale === 1}
          onPress={() => move({ factor: 1 / STEP })}
        />
        <IconButton
          variant="filled"
          icon="add"
          label={t("payments.receipt.zoomIn")}
          disabled={view.scale === MAX_SCALE}
          onPress={() => move({ factor: STEP })}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  // touchAction keeps a browser from zooming the whole page.
  frame: { flex: 1, overflow: "hidden", touchAction: "none", userSelect: "none" },
  picture: { flex: 1, pointerEvents: "none" },
  fill: { flex: 1 },
  buttons: { padding: space.md },
});
