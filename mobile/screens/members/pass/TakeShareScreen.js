import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

import { previewShare } from "../../../api/memberships";
import EmptyState from "../../../components/feedback/EmptyState";
import Screen from "../../../components/pages/Screen";
import { useOnline } from "../../../hooks/useOnline";
import { errorText } from "../../../utils/errorText";
import TakeShareForm from "./TakeShareForm";

/** The offer behind a link, in the shape of a resource. It is never saved on the phone. */
function useOffer({ membershipId, token }) {
  const online = useOnline();
  const [state, setState] = useState({});
  const refresh = useCallback(
    () =>
      previewShare(membershipId, token).then(
        (data) => setState({ data }),
        (error) => setState((old) => ({ data: error.retryable ? old.data : undefined, error })),
      ),
    [membershipId, token],
  );
  useFocusEffect(
    useCallback(() => {
      if (online) refresh();
    }, [online, refresh]),
  );
  return { ...state, error: state.error ?? (online ? null : { retryable: true }), refresh };
}

/** What the link that passes a share on opens. */
export default function TakeShareScreen({ route, navigation }) {
  const { t } = useTranslation();
  const offer = useOffer(route.params);
  if (offer.data) return <TakeShareForm offer={offer} token={route.params.token} />;
  if (!offer.error || offer.error.retryable) return <Screen resource={offer} />;

  const groupId = offer.error.params?.groupId;
  return (
    <Screen>
      <EmptyState
        icon={groupId ? "checkmark-circle-outline" : "lock-closed-outline"}
        title={groupId ? t("members.take.done") : errorText(t, offer.error)}
        actionLabel={t(groupId ? "members.take.openGroup" : "common.tabs.home")}
        onAction={() =>
          groupId ? navigation.replace("GroupDetail", { groupId }) : navigation.popTo("Tabs")
        }
      />
    </Screen>
  );
}
