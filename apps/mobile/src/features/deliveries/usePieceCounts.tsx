import { useRef, useState } from 'react';
import { toast, useFormat } from '../../platform';
import { PiecesInput, Stack, Text, useLeaveGuard } from '../../ui';
import { useText } from './strings';

interface Line {
  productId: string;
  batchNo?: string;
  name: string;
  caseSize: number;
}

export const lineKey = <L extends Line>({ productId, batchNo = '' }: L) => `${productId} ${batchNo}`;

/** What a line's inputs are called. */
export const lineName = ({ name, batchNo }: Line) => (batchNo ? `${name} ${batchNo}` : name);

interface Options<L> {
  /** The most that it may be, unless given. */
  startOf?: (line: L) => number | null;
  keyOf?: (line: L) => string;
}

/** A count in cases and pieces for each line. */
export function usePieceCounts<L extends Line>(
  lines: readonly L[],
  mostOf: (line: L) => number,
  { startOf = mostOf, keyOf = lineKey }: Options<L> = {},
) {
  const t = useText();
  const f = useFormat();
  const [typed, setTyped] = useState<Record<string, number | null>>({});
  const valueOf = (line: L) => (keyOf(line) in typed ? (typed[keyOf(line)] ?? null) : startOf(line));
  const countOf = (line: L) => valueOf(line) ?? 0;
  const set = (line: L, count: number | null) => setTyped((before) => ({ ...before, [keyOf(line)]: count }));

  function problemOf(line: L) {
    if (!(countOf(line) >= 0)) return t('notANumber');
    return countOf(line) > mostOf(line) ? t('atMost', { most: f.pieces(mostOf(line), line.caseSize) }) : undefined;
  }

  return {
    countOf,
    set,
    isChanged: lines.some((line) => valueOf(line) !== startOf(line)),
    /** Names the first line at fault, which may be far down the list. */
    areValid(isIncomplete: (line: L) => boolean = () => false) {
      const wrong = lines.find((line) => problemOf(line) ?? isIncomplete(line));
      if (wrong) toast.error(t('checkLine', { name: lineName(wrong) }));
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
          onChange={(count) => set(line, count)}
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

/** Asks before typed counts are lost. Wrap the step that leaves after a save in what it returns. */
export function useKeepTyped(isChanged: boolean) {
  const isSaved = useRef(false);
  useLeaveGuard(isChanged, () => isSaved.current);
  return (leave: () => void) => {
    isSaved.current = true;
    leave();
  };
}
