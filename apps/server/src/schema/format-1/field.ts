import type { VisitOutcome, Weekday } from '@dms/domain/field';
import { date, idOf, int, nullable, oneOf, table, text } from '../../platform/database/table';

export const fieldTables = {
  /** A beat belongs to the territory, so it outlasts a change of rep. */
  beats: table({ shopOrgId: idOf('orgs'), weekday: oneOf<Weekday>() }, { key: ['shopOrgId', 'weekday'] }),
  /** One for each shop, day and rep, however often the rep calls. */
  visits: table(
    {
      id: text,
      shopOrgId: idOf('orgs'),
      date,
      repUserId: text,
      territory: text,
      outcome: oneOf<VisitOutcome>(),
      note: nullable(text),
      orderId: nullable(text),
    },
    {
      indexes: [
        { on: ['shopOrgId', 'date', 'repUserId'], unique: true },
        { on: ['territory', 'date', 'id', 'outcome'] },
        { on: ['date', 'id'] },
      ],
    },
  ),
  targets: table(
    { territory: text, period: text, amount: int },
    { key: ['period', 'territory'], checks: ['amount > 0'] },
  ),
};
