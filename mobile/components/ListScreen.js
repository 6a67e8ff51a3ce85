import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { usePullToRefresh } from "../hooks/usePullToRefresh";
import { space } from "../theme";
import Button from "./Button";
import ResourceState from "./ResourceState";
import ScreenFrame from "./ScreenFrame";

/**
 * A virtualised page for a usePagedList, or for a useResource with `items` given. `above`, `below`
 * and `empty` scroll with the rows; they, `items`, `footer` and `headerRight` wait for the data,
 * and each may be a function of it. `top` is pinned and always drawn, so that filters stay put.
 */
export default function ListScreen({
  list,
  items = list.items,
  renderItem,
  keyOf = (item) => item.id,
  above,
  below,
  empty,
  footer,
  headerRight,
  ...frame
}) {
  const { t } = useTranslation();
  const refreshControl = usePullToRefresh(list);
  const ready = list.data !== undefined;

  function draw(part) {
    if (!ready) return null;
    return (typeof part === "function" ? part(list.data) : part) || null;
  }

  const stale = ready && list.error;
  const head = draw(above);
  const tail = draw(below);
  const more = list.hasMore && (
    <Button
      variant="quiet"
      label={list.moreError ? t("ui.retry") : t("common.loadMore")}
      busy={list.loadingMore}
      onPress={list.loadMore}
    />
  );

  return (
    <ScreenFrame {...frame} footer={draw(footer)} headerRight={draw(headerRight)}>
      <FlatList
        data={draw(items) ?? []}
        keyExtractor={(item, index) => String(keyOf(item, index))}
        renderItem={({ item, index }) => renderItem(item, index)}
        ListHeaderComponent={
          stale || head ? (
            <View style={styles.block}>
              <ResourceState resource={list} />
              {head}
            </View>
          ) : null
        }
        ListEmptyComponent={ready ? draw(empty) : <ResourceState resource={list} />}
        ListFooterComponent={
          more || tail ? (
            <View style={styles.block}>
              {more}
              {tail}
            </View>
          ) : null
        }
        onEndReached={() => !list.moreError && list.loadMore?.()}
        refreshControl={refreshControl}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={10}
        windowSize={7}
        contentContainerStyle={styles.content}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: space.page,
    paddingTop: space.sm,
    paddingBottom: space.xxl,
    gap: space.md,
  },
  block: { gap: space.lg },
});
