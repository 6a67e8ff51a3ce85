import { useTranslation } from "react-i18next";

import { downloadLedger } from "../../../api/payments";
import IconButton from "../../../components/buttons/IconButton";
import { useAction } from "../../../hooks/useAction";
import { useOnline } from "../../../hooks/useOnline";
import { errorText } from "../../../utils/errorText";
import { shareFile } from "../../../utils/shareFile";
import { showToast } from "../../../utils/toast";

const CSV = { mimeType: "text/csv", uti: "public.comma-separated-values-text" };

/** The title's Latin and Ethiopic words, which every file system and chat app takes as a name. */
const fileName = (title) =>
  `${["kircha", ...(title.match(/[A-Za-z0-9\u1200-\u135A]+/g) ?? [])].join("-")}.csv`;

export default function ExportButton({ group }) {
  const { t } = useTranslation();
  const online = useOnline();
  const exporting = useAction(
    async () => shareFile(await downloadLedger(group.id), { ...CSV, name: fileName(group.title) }),
    {
      onError: (error) =>
        showToast(t("ledger.export.failed"), { type: "error", message: errorText(t, error) }),
    },
  );
  return (
    <IconButton
      color="primary"
      icon="download-outline"
      label={t("ledger.export.action")}
      disabled={!online || exporting.busy}
      onPress={() => exporting.run()}
    />
  );
}
