import { useState } from "react";
import { RefreshControl } from "react-native";

import { colors } from "../theme";

/** A scroll view's `refreshControl`. Its spinner shows for a pull, not for background reloads. */
export function usePullToRefresh(resource) {
  const [refreshing, setRefreshing] = useState(false);
  if (!resource) return undefined;

  async function onRefresh() {
    setRefreshing(true);
    await resource.refresh();
    setRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={onRefresh}
      colors={[colors.primary]}
      tintColor={colors.primary}
    />
  );
}
