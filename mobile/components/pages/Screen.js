import { useMemo, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { space } from "../../theme";
import Entrance from "../layout/Entrance";
import ResourceState from "./ResourceState";
import { ScrollContext } from "./screenContexts";
import ScreenFrame from "./ScreenFrame";

/**
 * A scrolling page. With a `resource`, the children, `top`, `footer` and `headerRight` wait for its
 * data, and each may be a function of that data.
 */
export default function Screen({ resource, children, top, footer, headerRight, ...frame }) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const refreshControl = usePullToRefresh(resource);
  const scroller = useMemo(
    () => ({ contentRef, scrollTo: (y) => scrollRef.current?.scrollTo({ y: Math.max(0, y) }) }),
    [],
  );

  const waiting = Boolean(resource) && resource.data === undefined;

  function draw(part) {
    if (waiting) return null;
    return typeof part === "function" ? part(resource?.data) : part;
  }

  return (
    <ScreenFrame {...frame} top={draw(top)} footer={draw(footer)} headerRight={draw(headerRight)}>
      <Entrance key={waiting} testID={waiting ? undefined : "page-content"}>
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={styles.grow}
        >
          <View ref={contentRef} collapsable={false} style={[styles.grow, styles.content]}>
            {resource && <ResourceState resource={resource} />}
            <ScrollContext value={scroller}>{draw(children)}</ScrollContext>
          </View>
        </ScrollView>
      </Entrance>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  content: {
    paddingHorizontal: space.page,
    paddingTop: space.sm,
    paddingBottom: space.xxl,
    gap: space.lg,
  },
});
