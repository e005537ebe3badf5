import { useState } from 'react';
import { toast } from '../../platform';
import { PiecesInput, Stack, Text } from '../../ui';
import { useText } from './strings';

interface Line {
  productId: string;
  name: string;
  caseSize: number;
}

/** A count for each line, which starts at the most that it may be. */
export function usePieceCounts<L extends Line>(lines: readonly L[], mostOf: (line: L) => number) {
  const t = useText();
  const [typed, setTyped] = useState<Record<string, number | null>>({});
  const valueOf = (line: L) => (line.productId in typed ? (typed[line.productId] ?? null) : mostOf(line));
  const countOf = (line: L) => valueOf(line) ?? 0;

  function problemOf(line: L) {
    if (Number.isNaN(countOf(line))) return t('notANumber');
    return countOf(line) > mostOf(line) ? t('atMost', { most: mostOf(line) }) : undefined;
  }

  return {
    countOf,
    /** Names the first line at fault, which may be far down the list. */
    areValid(isIncomplete: (line: L) => boolean = () => false) {
      const wrong = lines.find((line) => problemOf(line) ?? isIncomplete(line));
      if (wrong) toast.error(t('checkLine', { name: wrong.name }));
      return !wrong;
    },
    inputFor: (line: L, label: string) => (
      <Stack gap="none">
        <PiecesInput
          width={110}
          align="right"
          label={label}
          caseSize={line.caseSize}
          value={valueOf(line)}
          onChange={(count) => setTyped((before) => ({ ...before, [line.productId]: count }))}
        />
        {problemOf(line) && (
          <Text variant="small" tone="bad">
            {problemOf(line)}
          </Text>
        )}
      </Stack>
    ),
  };
}
