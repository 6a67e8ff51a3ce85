import { useTranslation } from "react-i18next";

import { updateMe } from "../../api/users";
import ActionError from "../../components/feedback/ActionError";
import SwitchRow from "../../components/fields/SwitchRow";
import { useAction } from "../../hooks/useAction";
import { useOnline } from "../../hooks/useOnline";
import { useUser } from "../../hooks/useUser";

/** Whether unread notices also go to the user's sign-in contact, on a server that can send them. */
export default function MessagesSwitch() {
  const { t } = useTranslation();
  const online = useOnline();
  const { authId, wantsMessages, messagesOffered } = useUser();
  const choose = useAction((wanted) => updateMe({ wantsMessages: wanted }));
  return (
    <>
      <SwitchRow
        label={t("notices.messages.label")}
        hint={t(`notices.messages.${messagesOffered ? "hint" : "notOffered"}`, { contact: authId })}
        value={messagesOffered && wantsMessages}
        disabled={!messagesOffered || !online || choose.busy}
        onChange={choose.run}
      />
      <ActionError action={choose} />
    </>
  );
}
