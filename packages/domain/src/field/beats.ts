import * as z from 'zod';
import { field, listQuery, noInput, pageOf, phrase, route, who, type Phrase } from '../core';
import { suggestedLine } from '../suggestions';
import { visitOutcomes } from './visits';

export const weekdays = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export type Weekday = (typeof weekdays)[number];

export const weekdayNames: Record<Weekday, Phrase> = {
  mon: phrase('Mon', 'सोम'),
  tue: phrase('Tue', 'मंगल'),
  wed: phrase('Wed', 'बुध'),
  thu: phrase('Thu', 'गुरु'),
  fri: phrase('Fri', 'शुक्र'),
  sat: phrase('Sat', 'शनि'),
  sun: phrase('Sun', 'रवि'),
};

export const weekdaysInWords = (days: readonly Weekday[]): Phrase =>
  phrase(days.map((day) => weekdayNames[day].en).join(', '), days.map((day) => weekdayNames[day].hi).join(', '));

/** Reads "Mon, Thu", "monday/thursday" or "सोमवार", into the week's order. */
export function parseWeekdays(text: string): Weekday[] | undefined {
  const named = (text.toLowerCase().match(/[^\s,;/&+.]+/g) ?? []).map((word) =>
    weekdays.find((day) => new RegExp(`^(${day}(s|rs?|(s|nes|rs|ur)?day)?|${weekdayNames[day].hi}(वार)?)$`).test(word)),
  );
  return named.length === 0 || named.includes(undefined) ? undefined : weekdays.filter((day) => named.includes(day));
}

export const weekdayOf = (date: string): Weekday => weekdays[(new Date(date).getUTCDay() + 6) % 7] as Weekday;

const shopBeats = z.object({
  id: z.string(),
  name: z.string(),
  territory: z.string().nullable(),
  weekdays: z.array(z.enum(weekdays)),
});
export type ShopBeats = z.infer<typeof shopBeats>;

const stop = z.object({
  id: z.string(),
  name: z.string(),
  address: z.string().nullable(),
  phone: z.string().nullable(),
  /** False for a shop that was visited today off its beat. */
  isPlanned: z.boolean(),
  outstanding: z.int(),
  overdue: z.int(),
  lastOrder: z.object({ id: z.string(), number: z.string(), total: z.int(), createdAt: z.string() }).nullable(),
  suggested: z.array(suggestedLine),
  /** Null until it is visited. */
  outcome: z.enum(visitOutcomes).nullable(),
});
export type Stop = z.infer<typeof stop>;

const planners = [...who.admin, ...who.rep];

export const beatRoutes = {
  list: route({
    method: 'GET',
    path: '/beats',
    summary: "Shops with the weekdays on which they are visited: a rep's territory, or all for the admin",
    roles: planners,
    input: listQuery({ weekday: z.enum(weekdays).optional(), territory: field.text(60).optional() }),
    output: pageOf(shopBeats),
    topics: ['visits', 'partners'],
  }),
  set: route({
    method: 'PUT',
    path: '/beats/:id',
    summary: 'Set the weekdays on which a shop is visited',
    deed: phrase("Set a shop's beat", 'दुकान की बीट तय की'),
    roles: planners,
    input: z.object({ weekdays: z.array(z.enum(weekdays)).max(weekdays.length) }),
    output: shopBeats,
  }),
  today: route({
    method: 'GET',
    path: '/today',
    summary: "A rep's shops for today, each with its dues, last order and suggested order",
    roles: who.rep,
    input: noInput,
    output: z.object({ date: z.string(), stops: z.array(stop) }),
    topics: ['visits', 'orders', 'receivables', 'partners'],
  }),
};
