import { randomUUID } from 'node:crypto';
import { sessionRoutes } from '@dms/domain/accounts';
import { addressOf, limits, type ErrorBody, type Output, type Request, type Route } from '@dms/domain/core';

export class ApiError extends Error {
  readonly code: string;
  readonly fields: ErrorBody['fields'];
  readonly details: ErrorBody['details'];

  constructor(
    readonly status: number,
    body: ErrorBody,
  ) {
    super(body.message);
    ({ code: this.code, fields: this.fields, details: this.details } = body);
  }
}

interface SendOptions {
  /** A new one unless given. */
  key?: string;
  bytes?: Uint8Array;
  language?: string;
}

type ItemOf<R extends Route> = Output<R> extends { items: (infer Item)[] } ? Item : never;

/** The API as a program sees it, typed by the routes. The demo, the tools and the tests use it. */
export class Client {
  constructor(
    readonly url: string,
    readonly token = '',
  ) {}

  async send<R extends Route>(
    route: R,
    request: Request<R>,
    { key = randomUUID(), bytes, language = 'en' }: SendOptions = {},
  ): Promise<Response> {
    const { url, json } = addressOf(route, request);
    const response = await fetch(this.url + url, {
      method: route.method,
      body: json ?? bytes,
      headers: {
        authorization: `Bearer ${this.token}`,
        'accept-language': language,
        ...(route.method !== 'GET' && { 'idempotency-key': key }),
        ...((json ?? bytes) && { 'content-type': json ? 'application/json' : 'application/octet-stream' }),
      },
    });
    if (!response.ok) throw new ApiError(response.status, (await response.json()) as ErrorBody);
    return response;
  }

  async call<R extends Route>(route: R, request: Request<R>, options?: SendOptions): Promise<Output<R>> {
    return (await this.send(route, request, options)).json() as Promise<Output<R>>;
  }

  async download<R extends Route>(route: R, request: Request<R>): Promise<Buffer> {
    return Buffer.from(await (await this.send(route, request)).arrayBuffer());
  }

  /** Every page of a list. */
  async all<R extends Route>(route: R, request: Request<R>): Promise<ItemOf<R>[]> {
    const items: ItemOf<R>[] = [];
    let cursor: string | null = null;
    do {
      const page = (await this.call(route, { ...request, limit: limits.pageSize, cursor })) as {
        items: ItemOf<R>[];
        nextCursor: string | null;
      };
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return items;
  }
}

export const signIn = (url: string, login: string, password: string) =>
  new Client(url).call(sessionRoutes.signIn, { login, password });
export { seededRandom, type Random } from './random';
