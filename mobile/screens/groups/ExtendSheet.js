import { MAX_EXTENSION_DAYS } from "@kircha/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { editGroup } from "../../api/groups";
import ActionSheet from "../../components/sheets/ActionSheet";
import DateField from "../../components/fields/DateField";
import FormChoice from "../../components/fields/FormChoice";
import { useFormat } from "../../utils/format";
import { closingDateLines, closingInstant, extensionDays } from "./closing";

export default function ExtendSheet({ group, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [days] = useState(() => extensionDays(group, Date.now()));
  return (
    <ActionSheet
      title={t("groups.extend.title")}
      message={t("groups.extend.message", { days: MAX_EXTENSION_DAYS })}
      rows={[{ label: t("groups.extend.current"), value: closingDateLines(group, format) }]}
      confirmLabel={t("groups.extend.confirm")}
      onClose={onClose}
      form={{
        initial: { closesAt: days?.max },
        submit: ({ closesAt }) => editGroup(group.id, { closesAt: closingInstant(closesAt) }),
        success: t("groups.extend.done"),
      }}
    >
      {(form) => (
        <FormChoice
          form={form}
          name="closesAt"
          as={DateField}
          label={t("groups.extend.date")}
          {...days}
        />
      )}
    </ActionSheet>
  );
}
