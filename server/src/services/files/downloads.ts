import type { FileTicket } from '@shiftlark/domain/schemas/files';
import { MINUTE_MS, toInstant } from '@shiftlark/domain/time/units';
import type { Actor, Context } from '../../core/context';
import { ApiError, createNotFoundError } from '../../core/errors';
import { getScopedMember } from '../../core/scope';
import { areSecretsEqual, createSignature } from '../../core/secrets';
import { getActor, getValidSession, type Session } from '../../core/sessions';
import { findFile } from '../../db/queries/files';
import type { FileRow } from '../../db/tables/files';
import type { Download } from '../../http/route';

const TICKET_LIFETIME_MS = 5 * MINUTE_MS;

/** An attached file has its record's scope; an unattached one is its uploader's alone. */
async function getScopedFile(context: Context, actor: Actor, path: string): Promise<FileRow> {
  const file = await findFile(context.db, path);
  if (!file) throw createNotFoundError();
  if (file.memberId) await getScopedMember(context, actor, file.memberId);
  else if (file.uploadedBy !== actor.member.id) throw createNotFoundError();
  return file;
}

export async function downloadFile(
  context: Context,
  actor: Actor,
  path: string,
): Promise<Download> {
  const file = await getScopedFile(context, actor, path);
  const content = await context.fileStore.openFile(file.path);
  return { fileName: file.name, mime: file.mime, content, isInline: true };
}

/** `sessionId` is a hash, so a ticket does not reveal the session's token. */
function encodeTicket(
  context: Context,
  path: string,
  sessionId: string,
  expiryTime: number,
): string {
  const claims = `${sessionId}.${expiryTime}`;
  return `${claims}.${createSignature(context.settings, 'file_ticket', `${claims}.${path}`)}`;
}

export async function createFileTicket(
  context: Context,
  session: Session,
  path: string,
): Promise<FileTicket> {
  const file = await getScopedFile(context, getActor(session), path);
  const expiryTime = context.clock.getTime() + TICKET_LIFETIME_MS;
  const ticket = encodeTicket(context, file.path, session.id, expiryTime);
  return { url: `/files/${file.path}?ticket=${ticket}`, expiresAt: toInstant(expiryTime) };
}

/** Returns the session that created the ticket, so a ticket ends with its session. */
export async function authenticateTicket(
  context: Context,
  path: string,
  ticket: string,
): Promise<Session> {
  const [sessionId = '', expiryText] = ticket.split('.');
  const expiryTime = Number(expiryText);
  const isValid =
    areSecretsEqual(ticket, encodeTicket(context, path, sessionId, expiryTime)) &&
    context.clock.getTime() < expiryTime;
  if (!isValid) throw new ApiError(401, 'unauthenticated');
  return getValidSession(context, sessionId);
}
