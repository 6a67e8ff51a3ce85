export default async function invitationSamples(server) {
  const group = await server.createGroup(await server.signIn());
  return { invitation: await server.anonymous.get(`/groups/${group.id}/invitation`) };
}
