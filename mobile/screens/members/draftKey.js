/** Names preset under this key are offered until they are added. */
export const addMembersDraftKey = (groupId) => `addMembers:${groupId}`;
