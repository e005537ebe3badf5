import { userRefusals } from '@dms/domain/accounts';
import { phrase, type Role } from '@dms/domain/core';
import { importRefusals } from '@dms/domain/imports';
import type { Command } from '../../../platform/commands';
import { anyOf, type Db } from '../../../platform/database';
import { newId } from '../../../platform/ids';
import { hashMadeUpPassword, makeUpPassword } from '../../accounts';
import { BYTE_ORDER_MARK, csvOf } from '../../sheets';
import type { ReportProgress } from '../progress';
import type { Entry, Review } from '../review';

interface NewLogin {
  org: { id: string; name: string };
  role: Role;
  /** A rep's. */
  territory: string | null;
  name: string;
  login: string;
  email: string | null;
  password: string;
  passwordHash: string;
}

const sheetHeaders = [
  phrase('Partner', 'पार्टनर'),
  phrase('Name', 'नाम'),
  phrase('User ID', 'यूज़र आईडी'),
  phrase('Password', 'पासवर्ड'),
];

/** The logins that a sheet of partners asks for. Existing users are never changed, and keep their passwords. */
export class Logins {
  readonly wanted: NewLogin[] = [];

  private constructor(
    private readonly review: Review<'partners'>,
    /** User IDs and e-mails share one space, since either signs in. */
    private readonly users: Map<string, { orgId: string; role: Role; territory: string | null }>,
  ) {}

  static async load(db: Db, review: Review<'partners'>): Promise<Logins> {
    const users = await db.selectFrom('users').select(['orgId', 'role', 'territory', 'login', 'email']).execute();
    return new Logins(
      review,
      new Map(
        users.flatMap(({ login, email, ...user }) => [
          [login, user],
          [email ?? login, user],
        ]),
      ),
    );
  }

  userOf({ values: { login, email } }: Entry<'partners'>) {
    return this.users.get(login ?? email ?? '');
  }

  /** Whether the row gets a new login. It is refused if someone else signs in with its names. */
  ask(entry: Entry<'partners'>, org: NewLogin['org'], role: Role, territory: string | null = null): boolean {
    const { person, email = null, login = email } = entry.values;
    const name = person ?? entry.values.name ?? org.name;
    const user = this.userOf(entry);
    if (!login || (user?.orgId === org.id && user.role === role)) return false;
    for (const field of ['login', 'email'] as const) {
      const typed = entry.values[field];
      if (typed && this.users.has(typed)) this.review.refuse(entry, field, userRefusals.loginTaken().sentence);
      else if (typed) this.review.isFirstWith(entry, field, typed, 'sign-in');
    }
    this.wanted.push({ org, role, territory, name, login, email, password: '', passwordHash: '' });
    return true;
  }

  /** Hashes one at a time on this thread, leaving free the shared threads that sign-ins hash on. */
  async makePasswords(report: ReportProgress): Promise<void> {
    for (const [index, user] of this.wanted.entries()) {
      await report('passwords', index, this.wanted.length);
      user.password = makeUpPassword();
      user.passwordHash = hashMadeUpPassword(user.password);
    }
  }

  async issue(tx: Command): Promise<{ passwordSheet?: string }> {
    const { db, now: createdAt, language } = tx;
    if (this.wanted.length === 0) return {};
    const names = this.wanted.flatMap(({ login, email }) => [login, email ?? login]);
    const taken = db
      .selectFrom('users')
      .select('id')
      .where((eb) => eb.or([anyOf('login', names), anyOf('email', names)]));
    if (await taken.limit(1).executeTakeFirst()) throw importRefusals.changedMeanwhile();
    const issued = { mustChangePassword: true, staff: false, active: true, createdAt };
    await db.insertRows(
      'users',
      this.wanted.map(({ org, role, territory, name, login, email, passwordHash }) => ({
        id: newId(),
        orgId: org.id,
        role,
        territory,
        name,
        login,
        email,
        passwordHash,
        ...issued,
      })),
    );
    const rows = this.wanted.map(({ org, name, login, password }) => [org.name, name, login, password]);
    return {
      passwordSheet: BYTE_ORDER_MARK + (await csvOf([sheetHeaders.map((header) => header[language]), ...rows])),
    };
  }
}
