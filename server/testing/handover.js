import { noticeTypes, useServer } from "./suite.js";

/** A test file's `server`, and `scene(stage, options)`: a group whose members are named by index. */
export function useHandoverScene() {
  const server = useServer();

  async function scene(stage, options) {
    const made = await server.groupAt(stage, options);
    const { group, organizer, members, memberships } = made;
    const own = (index) => members[index].get(`/memberships/${memberships[index].id}/fulfilment`);
    return {
      ...made,
      own,
      slot: (more) => server.addSlot(organizer, group, more),
      book: (index, { id, kind }, more) =>
        members[index].try.post("/fulfilments", {
          membershipId: memberships[index].id,
          kind,
          slotId: id,
          ...more,
        }),
      codeOf: async (index) => (await own(index)).confirmationCode,
      act: (index, verb, body) =>
        organizer.try.post(`/memberships/${memberships[index].id}/${verb}`, body),
      roster: () => organizer.get(`/groups/${group.id}/roster`),
    };
  }

  return { server, scene };
}

/** Gives a function that lists, for each client, the kinds of notice since it was last called. */
export async function newNotices(...clients) {
  const list = () =>
    Promise.all(clients.map(async (client) => (await noticeTypes(client)).reverse()));
  let seen = await list();
  return async () => {
    const before = seen;
    seen = await list();
    return seen.map((types, at) => types.slice(before[at].length));
  };
}
