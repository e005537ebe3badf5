import { formatCount } from './figures';
import { phrase, type Language, type Phrase } from './phrase';

export type RefusalStatus = 400 | 401 | 403 | 404 | 409 | 413 | 429 | 503;

export interface FieldProblem {
  /** The input's path, such as `amount` or `lines.2.qty`. */
  field: string;
  message: string;
}

export interface ErrorBody {
  code: string;
  message: string;
  fields?: FieldProblem[];
  details?: Record<string, unknown>;
}

/** The product saying no, in a sentence for the user. Any other error is a fault. */
export class Refusal extends Error {
  private readonly fields: { field: string; sentence: Phrase }[] = [];
  details?: Record<string, unknown>;

  constructor(
    readonly status: RefusalStatus,
    readonly code: string,
    readonly sentence: Phrase,
  ) {
    super(sentence.en);
  }

  /** Names an input at fault, so that a form can show the sentence beside it. */
  at(field: string, sentence = this.sentence): this {
    this.fields.push({ field, sentence });
    return this;
  }

  with(details: Record<string, unknown>): this {
    this.details = details;
    return this;
  }

  toBody(language: Language): ErrorBody {
    const fields = this.fields.map(({ field, sentence }) => ({ field, message: sentence[language] }));
    return {
      code: this.code,
      message: this.sentence[language],
      ...(fields.length > 0 && { fields }),
      ...(this.details && { details: this.details }),
    };
  }
}

type Sentences = Record<string, (...facts: never[]) => Phrase>;
type Refusals<S extends Sentences> = { [Code in keyof S]: (...facts: Parameters<S[Code]>) => Refusal };

/** A closed list of refusals. Each key is the error's `code`. */
export function refusals<S extends Sentences>(status: RefusalStatus, sentences: S): Refusals<S> {
  const entries = Object.entries(sentences).map(([code, say]) => [
    code,
    (...facts: never[]) => new Refusal(status, code, say(...facts)),
  ]);
  return Object.fromEntries(entries) as Refusals<S>;
}

export const refuse = {
  ...refusals(400, {
    invalid: (sentence: Phrase) => sentence,
    malformed: () => phrase('The request could not be read', 'अनुरोध पढ़ा नहीं जा सका'),
  }),
  ...refusals(401, {
    notSignedIn: () => phrase('Your session has ended. Sign in again', 'आपका सत्र समाप्त हो गया। फिर से साइन इन करें'),
    /** The device must forget all that it holds. */
    sessionRevoked: () => phrase('You were signed out. Sign in again', 'आपको साइन आउट कर दिया गया। फिर से साइन इन करें'),
  }),
  ...refusals(403, {
    notAllowed: () => phrase('Not allowed', 'अनुमति नहीं है'),
    kycNotApproved: () => phrase('Your KYC is not approved yet', 'आपका KYC अभी स्वीकृत नहीं हुआ है'),
    passwordNotChanged: () => phrase('Choose your own password first', 'पहले अपना पासवर्ड चुनें'),
  }),
  ...refusals(404, { noSuchRoute: () => phrase('There is nothing at this address', 'इस पते पर कुछ नहीं है') }),
  ...refusals(409, {
    keyReused: () =>
      phrase('This idempotency key was used for another request', 'यह कुंजी किसी और अनुरोध में इस्तेमाल हो चुकी है'),
    stockChanged: () => phrase('Stock changed, review quantities', 'स्टॉक बदल गया है, मात्रा जाँचें'),
  }),
  ...refusals(413, { tooLarge: () => phrase('The request is too large', 'अनुरोध बहुत बड़ा है') }),
  ...refusals(429, {
    tooFast: (perMinute: number) =>
      phrase(
        `The limit is ${formatCount(perMinute)} requests a minute`,
        `सीमा एक मिनट में ${formatCount(perMinute)} अनुरोधों की है`,
      ),
  }),
  ...refusals(503, {
    unavailable: () =>
      phrase(
        'The server cannot reach its database. Try again soon',
        'सर्वर अपने डेटाबेस तक नहीं पहुँच पा रहा। थोड़ी देर में फिर कोशिश करें',
      ),
    diskFull: () =>
      phrase("The server's disk is full. Tell your company admin", 'सर्वर की डिस्क भर गई है। अपने कंपनी एडमिन को बताएँ'),
  }),
};

/** A missing record and someone else's record get the same answer. */
export function found<T>(record: T | null | undefined): T {
  if (record == null) throw refuse.notAllowed();
  return record;
}
