import * as z from 'zod';
import { field } from './fields';
import { limits } from './limits';

const paging = {
  limit: z.coerce.number().int().min(1).max(limits.pageSize).default(50),
  cursor: field.text(1_000).optional(),
};

/** A list's query: its filters, a search and the page wanted. */
export const listQuery = <Filters extends z.ZodRawShape>(filters: Filters) =>
  z.object({ ...filters, q: field.search.optional(), ...paging });

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface PageRequest {
  limit: number;
  cursor?: string;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
