import { memo, useDeferredValue, useRef, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { space } from "../../theme";

// Not a `gap`: when the edge of its window falls between two rows, FlatList draws every row.
const Separator = () => <View style={styles.spaced} />;

// More rows than any screen can show.
const FAR_DOWN = 50;

const Cell = memo(function Cell({ renderItem, item, index }) {
  return renderItem(item, index);
});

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
  // When the header leaves no row in view, FlatList cannot place its window, and draws every row.
  const [headerFills, setHeaderFills] = useState(false);
  const heights = useRef({});
  const hidesRows = atRest && Boolean(header) && headerFills;

  function measured(part, { nativeEvent }) {
    heights.current[part] = nativeEvent.layout.height;
    setHeaderFills(heights.current.header + space.sm + space.md >= heights.current.list);
  }

  return (
    <FlatList
      {...list}
      data={hidesRows ? rows.items.slice(0, rowsInView) : rows.items}
      keyExtractor={(item, index) => String(rows.keyOf(item, index))}
      renderItem={({ item, index }) => (
        <Cell renderItem={rows.renderItem} item={item} index={index} />
      )}
      ListEmptyComponent={rows.empty}
      ListHeaderComponent={
        header && <View onLayout={(event) => measured("header", event)}>{header}</View>
      }
      ListFooterComponent={atRest && items.length > FAR_DOWN ? null : footer}
      ItemSeparatorComponent={Separator}
      ListHeaderComponentStyle={styles.spaced}
      ListFooterComponentStyle={styles.footer}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={rowsInView}
      maxToRenderPerBatch={rowsInView}
      windowSize={atRest ? 1 : 5}
      onLayout={(event) => measured("list", event)}
      onEndReached={hidesRows ? undefined : onEndReached}
      onScroll={atRest ? () => setAtRest(false) : undefined}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: space.page,
    paddingTop: space.sm,
    paddingBottom: space.xxl,
  },
  spaced: { paddingBottom: space.md },
  footer: { paddingTop: space.md },
});
