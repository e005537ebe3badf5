import type * as z from 'zod';
import { formatCount } from './figures';
import { phrase, type Phrase } from './phrase';
import { refuse, type Refusal } from './refusal';

/** Gives a `refine` its sentence, and optionally the field that it concerns. */
export const because = (en: string, hi: string, field?: string) => ({
  params: { sentence: phrase(en, hi) },
  ...(field && { path: [field] }),
});

const required = phrase('This is required', 'यह ज़रूरी है');

/** What is wrong with one input, in words for a shopkeeper. Forms and the server share it. */
export function describeProblem(issue: z.core.$ZodIssue | z.core.$ZodRawIssue): Phrase {
  switch (issue.code) {
    case 'custom':
      return (issue.params?.sentence as Phrase | undefined) ?? phrase('This is not valid', 'यह मान्य नहीं है');
    case 'invalid_type':
      if (issue.input == null) return required;
      if (issue.expected === 'int') return phrase('Enter a whole number', 'पूरी संख्या लिखें');
      if (issue.expected === 'number') return phrase('Enter a number', 'संख्या लिखें');
      return phrase(`Expected ${issue.expected}`, `${issue.expected} होना चाहिए`);
    case 'too_small': {
      const least = formatCount(Number(issue.minimum));
      if (issue.origin === 'array') return phrase(`Add at least ${least}`, `कम से कम ${least} जोड़ें`);
      if (issue.origin !== 'string') {
        return issue.inclusive
          ? phrase(`Must be at least ${least}`, `कम से कम ${least} होना चाहिए`)
          : phrase(`Must be more than ${least}`, `${least} से ज़्यादा होना चाहिए`);
      }
      return least === '1' ? required : phrase(`Use at least ${least} characters`, `कम से कम ${least} अक्षर लिखें`);
    }
    case 'too_big': {
      const most = formatCount(Number(issue.maximum));
      if (issue.origin === 'array') return phrase(`The limit is ${most} entries`, `सीमा ${most} प्रविष्टियों की है`);
      if (issue.origin === 'string') return phrase(`Use at most ${most} characters`, `अधिकतम ${most} अक्षर लिखें`);
      return phrase(`The limit is ${most}`, `सीमा ${most} है`);
    }
    case 'invalid_value':
      if (issue.input == null) return required;
      return phrase(`Choose one of: ${issue.values.join(', ')}`, `इनमें से एक चुनें: ${issue.values.join(', ')}`);
    case 'invalid_format':
      if (issue.format === 'email') return phrase('Enter an e-mail address', 'सही ई-मेल पता लिखें');
      if (issue.format === 'date') return phrase('Enter a date as YYYY-MM-DD', 'तारीख़ YYYY-MM-DD रूप में लिखें');
      return phrase('This is not in the expected form', 'यह सही रूप में नहीं है');
    default:
      return phrase('This is not valid', 'यह मान्य नहीं है');
  }
}

const MAX_PROBLEMS_LISTED = 20;

function refusalOf(issues: z.core.$ZodIssue[]): Refusal {
  const problems = issues
    .slice(0, MAX_PROBLEMS_LISTED)
    .map((issue) => ({ field: issue.path.join('.'), sentence: describeProblem(issue) }));
  const [first] = problems;
  if (!first?.field) return first ? refuse.invalid(first.sentence) : refuse.malformed();
  const refusal = refuse.invalid(
    phrase(`${first.field}: ${first.sentence.en}`, `${first.field}: ${first.sentence.hi}`),
  );
  for (const { field, sentence } of problems) refusal.at(field, sentence);
  return refusal;
}

/** Parses an input, or refuses it field by field. */
export function accept<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input, { reportInput: true });
  if (!result.success) throw refusalOf(result.error.issues);
  return result.data;
}
