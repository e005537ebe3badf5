import * as z from 'zod';
import type { Topic } from './live';
import type { Phrase } from './phrase';
import type { Role } from './roles';

export const API_PREFIX = '/api/v1';

export interface Route<
  Path extends string = string,
  In extends z.ZodObject = z.ZodObject,
  Out extends z.ZodType = z.ZodType,
> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: Path;
  summary: string;
  /** A command as the audit log words it. */
  deed?: Phrase;
  /** Who may call it. Which rows they then see is the handler's business. */
  roles: readonly Role[] | 'public';
  /** Refuses a partner's staff logins. */
  ownerOnly?: true;
  /** Open before KYC is approved or, earlier still, before an issued password is changed. */
  openBefore?: 'kyc' | 'password';
  /** The query of a GET or of an upload, else the JSON body. */
  input: In;
  /** The body is the bytes of one file, of at most this size. */
  upload?: { maxBytes: number };
  /** `fileOutput` for a download. */
  output: Out;
  /** Inputs and outputs that must never be stored with an idempotency key or an audit entry. */
  secrets?: readonly string[];
  /** The changes after which the app reads this again. */
  topics?: readonly Topic[];
}

export const noInput = z.object({});
export const done = z.object({});
export const fileOutput = z.file();

export const route = <const Path extends string, In extends z.ZodObject, Out extends z.ZodType>(
  definition: Route<Path, In, Out>,
): Route<Path, In, Out> => definition;

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

type WithParams<R extends Route, Fields> = Record<ParamNames<R['path']>, string> &
  (string extends keyof Fields ? unknown : Fields);

/** What a caller sends: the path's parameters and the input, in one flat object. */
export type Request<R extends Route> = WithParams<R, z.input<R['input']>>;
/** The same once it is validated, as a handler gets it. */
export type Input<R extends Route> = WithParams<R, z.output<R['input']>>;
export type Output<R extends Route> = z.output<R['output']>;

/** How the audit log and the logs name a route. */
export const nameOf = ({ method, path }: Route): string => `${method} ${path}`;

export const takesJsonBody = ({ method, upload }: Route): boolean => method !== 'GET' && method !== 'DELETE' && !upload;

/** Where a request goes, and the JSON that it carries. */
export function addressOf<R extends Route>(target: R, request: Request<R>): { url: string; json?: string } {
  const rest: Record<string, unknown> = { ...request };
  const path = target.path.replace(/:(\w+)/g, (_, name: string) => {
    const value = String(rest[name]);
    delete rest[name];
    return encodeURIComponent(value);
  });
  if (takesJsonBody(target)) return { url: API_PREFIX + path, json: JSON.stringify(rest) };
  const query = Object.entries(rest)
    .filter(([, value]) => value != null && value !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
  return { url: API_PREFIX + path + (query && `?${query}`) };
}
