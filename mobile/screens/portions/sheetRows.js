/** The members' heaps and then the leftover, which has cuts but no number. */
export function heapsOf(sheet, t) {
  if (!sheet.leftover) return sheet.items;
  const leftover = { membershipId: "leftover", displayName: t("portions.leftover") };
  return [...sheet.items, { ...sheet.leftover, ...leftover }];
}

export const keyOfMember = (member) => member.membershipId;

/** Saving no cuts and no note says "no preference", which leaves nothing to meet. */
export const hasRequest = ({ request }) => Boolean(request?.cuts.length || request?.note);

export const isUnmarked = (heap) => hasRequest(heap) && heap.request.met === null;

/** The sheet's suggestions for the requests that the organizer has not marked. */
export const suggestedMarks = (sheet) =>
  sheet.items
    .filter((heap) => isUnmarked(heap) && heap.request.suggestedMet !== null)
    .map(({ membershipId, request }) => ({ membershipId, met: request.suggestedMet }));
