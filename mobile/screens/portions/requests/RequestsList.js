import { useState } from "react";
import { useTranslation } from "react-i18next";

import ActionSheet from "../../../components/sheets/ActionSheet";
import Button from "../../../components/buttons/Button";
import EmptyState from "../../../components/feedback/EmptyState";
import ListScreen from "../../../components/pages/ListScreen";
import MarkSheet from "./MarkSheet";
import RequestCard from "./RequestCard";
import { hasRequest, inHeapOrder, isUnmarked, keyOfMember } from "../sheetRows";
import { takeMarks } from "../steps";

/** The sheet's suggestions for the requests that have no mark yet. */
const suggestedMarks = (sheet) =>
  sheet.items
    .filter((heap) => isUnmarked(heap) && heap.request.suggestedMet !== null)
    .map(({ membershipId, request }) => ({ membershipId, met: request.suggestedMet }));

export default function RequestsList({ portions }) {
  const { t } = useTranslation();
  const { group, sheet } = portions.data;
  const [marking, setMarking] = useState(null);
  const [accepting, setAccepting] = useState(null);
  const suggestions = suggestedMarks(sheet);
  const countOf = (met) => String(accepting.filter((mark) => mark.met === met).length);

  return (
    <>
      <ListScreen
        list={portions}
        items={inHeapOrder(sheet).filter(hasRequest)}
        keyOf={keyOfMember}
        rowsInView={4}
        onlyInView
        renderItem={(heap) => (
          <RequestCard sheet={sheet} heap={heap} onMark={() => setMarking(heap)} />
        )}
        empty={
          <EmptyState
            icon="restaurant-outline"
            title={t("portions.mark.empty")}
            message={t("portions.mark.emptyHint")}
          />
        }
        footer={
          suggestions.length > 0 && (
            <Button
              label={t("portions.mark.acceptAll", { count: suggestions.length })}
              onPress={() => setAccepting(suggestions)}
            />
          )
        }
      />
      {marking && <MarkSheet groupId={group.id} heap={marking} onClose={() => setMarking(null)} />}
      {accepting && (
        <ActionSheet
          title={t("portions.mark.acceptTitle")}
          message={t("portions.mark.acceptHint")}
          rows={[
            { label: t("portions.mark.met"), value: countOf(true) },
            { label: t("portions.mark.unmet"), value: countOf(false) },
          ]}
          confirmLabel={t("portions.mark.accept")}
          onClose={() => setAccepting(null)}
          form={{
            offline: true,
            submit: () => takeMarks({ groupId: group.id, marks: accepting }),
            success: t("portions.mark.accepted"),
          }}
        />
      )}
    </>
  );
}
