import { useTranslation } from "react-i18next";

import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import Button from "../buttons/Button";
import Entrance from "../layout/Entrance";
import ResourceState from "./ResourceState";
import RowList from "../layout/RowList";
import ScreenFrame from "./ScreenFrame";
import Stack from "../layout/Stack";

const idOf = (item) => item.id;

/**
 * A virtualised page for a usePagedList, or for a useResource with `items` given. `above`, `below`
 * and `empty` scroll with the rows; they, `items`, `footer` and `headerRight` wait for the data,
 * and each may be a function of it. `top` is pinned and always drawn, so that filters stay put.
 */
export default function ListScreen({
  list,
  items,
  renderItem,
  keyOf = idOf,
  rowsInView,
  onlyInView,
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
      <Entrance key={ready} testID={ready ? "page-content" : undefined}>
        <RowList
          items={draw(items ?? list.items) ?? []}
          renderItem={renderItem}
          keyOf={keyOf}
          rowsInView={rowsInView}
          onlyInView={onlyInView}
          header={
            stale || head ? (
              <Stack gap="lg">
                <ResourceState resource={list} />
                {head}
              </Stack>
            ) : null
          }
          empty={ready ? draw(empty) : <ResourceState resource={list} />}
          footer={
            more || tail ? (
              <Stack gap="lg">
                {more}
                {tail}
              </Stack>
            ) : null
          }
          onEndReached={() => !list.moreError && list.loadMore?.()}
          refreshControl={refreshControl}
        />
      </Entrance>
    </ScreenFrame>
  );
}
