import { eq } from 'drizzle-orm';
import { members } from '../../src/db/tables/members';

export async function overwriteMember(server, member, values) {
  await server.context.db.update(members).set(values).where(eq(members.id, member.id));
}
