import type { Readable } from 'node:stream';
import type { Language, Module, Role } from '@shiftlark/domain/enums';
import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { Actor, Context } from '../core/context';
import type { Session } from '../core/sessions';

/** `public` needs no token, `account` needs no membership, and a role is the minimum one. */
type Access = 'public' | 'account' | Role;

interface CallerByAccess extends Record<Role, { session: Session; actor: Actor }> {
  public: object;
  account: { session: Session };
}
export type Caller = CallerByAccess[Access];

export interface Download {
  fileName: string;
  mime: string;
  content: Readable | Buffer | string;
  /** Shown in the browser instead of saved. */
  isInline?: boolean;
}

type ResponseType = z.ZodType | 'download' | 'empty';
type HandlerResult<Response> = Response extends z.ZodType
  ? z.output<Response>
  : Response extends 'download'
    ? Download
    : void;

export interface Route<
  RouteAccess extends Access = Access,
  Params extends z.ZodType = z.ZodType,
  Query extends z.ZodType = z.ZodType,
  Body extends z.ZodType = z.ZodType,
  Response extends ResponseType = ResponseType,
> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  summary: string;
  access: RouteAccess;
  /**
   * The module that must be on for a write; reads always pass, since the data is kept. With
   * `byRecord` it depends on the record, and the service calls `assertModuleEnabled`.
   */
  module: Module | 'none' | 'byRecord';
  params?: Params;
  query?: Query;
  body?: Body;
  /** The handler reads the body with `readUpload`. */
  isMultipart?: boolean;
  response: Response;
  /** Defaults to 200, or 204 for an `empty` response. */
  status?: 201 | 202;
  handler(
    input: CallerByAccess[RouteAccess] & {
      context: Context;
      params: z.output<Params>;
      query: z.output<Query>;
      body: z.output<Body>;
      language: Language;
      request: FastifyRequest;
    },
  ): Promise<HandlerResult<Response>>;
}

/** Types the handler's input and result from the route's access level and schemas. */
export function defineRoute<
  RouteAccess extends Access,
  Params extends z.ZodType,
  Query extends z.ZodType,
  Body extends z.ZodType,
  Response extends ResponseType,
>(route: Route<RouteAccess, Params, Query, Body, Response>): Route {
  return route;
}
