/** The shares that the caller paid towards and has since passed on, those paid last first. */
export const sharesPassedOn = ({ db, userId }) =>
  db
    .selectFrom("contributions")
    .innerJoin("groups", "groups.id", "contributions.groupId")
    .select(["membershipId", "title"])
    .where("userId", "=", userId)
    .where("formerHolder", "is not", null)
    .groupBy(["membershipId", "title"])
    .orderBy((eb) => eb.fn.max("contributions.createdAt"), "desc")
    .execute();
