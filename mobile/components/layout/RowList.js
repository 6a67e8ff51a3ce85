import { memo, useDeferredValue, useLayoutEffect, useRef, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { space } from "../../theme";

// Not a `gap`: when the edge of its window falls between two rows, FlatList draws every row.
const Separator = () => <View style={styles.spaced} />;

const Cell = memo(function Cell({ renderItem, item, index }) {
  return renderItem(item, index);
});

// In a browser, a screen that lies under another has no height.
const hasRoom = ({ content, list }) => list > 0 && content - space.xxl < list;

/** Gives `measured(part, height)`, which calls `addRows` when a list that is cut short has room. */
function useFilling(cutShort, addRows) {
  const heights = useRef({});
  // FlatList hands heights to the props of a render that may not be on screen yet.
  const drawn = useRef(null);
  useLayoutEffect(() => {
    drawn.current = cutShort ? addRows : null;
  });
  return (part, height) => {
    heights.current[part] = height;
    const add = drawn.current;
    // Both heights can change at once, and each is told on its own.
    if (add) setTimeout(() => hasRoom(heights.current) && add());
  };
}

/**
 * The FlatList of a ListScreen. Its rows are redrawn after whatever else a tap or a keystroke
 * changes, and `rowsInView` at a time, so that a long list never holds up the answer. With
 * `onlyInView`, nothing below the screen is drawn until the list is first scrolled.
 */
export default function RowList({
  items,
  renderItem,
  keyOf,
  empty,
  rowsInView = 6,
  onlyInView,
  header,
  footer,
  onEndReached,
  ...list
}) {
  const rows = useDeferredValue({ items, renderItem, keyOf, empty });
  const [atRest, setAtRest] = useState(Boolean(onlyInView));
  // Left to itself, FlatList draws a batch below the screen before it finds that none is needed.
  const [inView, setInView] = useState(rowsInView);
  const cutShort = atRest && rows.items.length > inView;
  const measured = useFilling(cutShort, () => setInView(inView + 2));
  const wake = atRest ? () => setAtRest(false) : undefined;

  return (
    <FlatList
      {...list}
      data={cutShort ? rows.items.slice(0, inView) : rows.items}
      keyExtractor={(item, index) => String(rows.keyOf(item, index))}
      renderItem={({ item, index }) => (
        <Cell renderItem={rows.renderItem} item={item} index={index} />
      )}
      ListEmptyComponent={rows.empty}
      ListHeaderComponent={header}
      ListFooterComponent={cutShort ? null : footer}
      ItemSeparatorComponent={Separator}
      ListHeaderComponentStyle={styles.spaced}
      ListFooterComponentStyle={styles.footer}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={inView}
      maxToRenderPerBatch={rowsInView}
      windowSize={5}
      onLayout={({ nativeEvent }) => measured("list", nativeEvent.layout.height)}
      onContentSizeChange={(width, height) => measured("content", height)}
      onEndReached={cutShort ? undefined : onEndReached}
      onScroll={wake}
      onTouchMove={wake}
      contentContainerStyle={[styles.content, !cutShort && styles.fill]}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: space.page,
    paddingTop: space.sm,
    paddingBottom: space.xxl,
  },
  fill: { flexGrow: 1 },
  spaced: { paddingBottom: space.md },
  footer: { paddingTop: space.md },
});
