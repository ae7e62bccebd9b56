export async function listAlerts(member) {
  return (await member.api.get('/alerts')).body.items;
}
