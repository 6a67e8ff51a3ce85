import { LIMITS, previewHeap } from "@kircha/rules";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import useLatestCallback from "use-latest-callback";

import Banner from "../../../components/feedback/Banner";
import FormControl from "../../../components/fields/FormControl";
import FormField from "../../../components/fields/FormField";
import Stack from "../../../components/layout/Stack";
import CutPicker from "./CutPicker";
import HeapPreview from "./HeapPreview";
import RankedChoices from "./RankedChoices";

/** `context` is "named" when the cuts are chosen for a named member. */
export default function PortionsForm({ form, group, shares, demand, context }) {
  const { animal, shareCount } = group;
  const { t } = useTranslation();
  const wishes = form.values.cuts;
  // A steady handler, so that typing the note does not redraw the animal.
  const setWishes = useLatestCallback((cuts) => form.set("cuts", cuts));
  const heap = useMemo(
    () => previewHeap({ animal, shareCount, shares, wishes, demand }),
    [animal, shareCount, shares, wishes, demand],
  );

  return (
    <>
      <FormControl form={form} name="cuts">
        <Stack>
          {form.errorFor("cuts") ? <Banner tone="error" message={form.errorFor("cuts")} /> : null}
          <CutPicker animal={animal} counts={demand.counts} value={wishes} onChange={setWishes} />
          {wishes.length > 0 ? (
            <RankedChoices value={wishes} preview={heap} onChange={setWishes} />
          ) : (
            <Banner tone="neutral" message={t("portions.choose.none", { context })} />
          )}
        </Stack>
      </FormControl>

      <HeapPreview animal={animal} heap={heap} context={context} />

      <FormField
        form={form}
        name="note"
        label={t("portions.choose.note", { context })}
        placeholder={t("portions.choose.notePlaceholder")}
        optional
        multiline
        rows={3}
        counter={LIMITS.noteLength}
      />
    </>
  );
}
