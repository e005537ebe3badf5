import { ageBands, type Ageing } from '@dms/domain/receivables';
import { useFormat } from '../../platform';
import { Inline, Stack, Text, textScale } from '../../ui';

/** The four ages side by side, for a board. Two to a row on a phone. */
export function AgeBands({ ageing }: { ageing: Ageing }) {
  const f = useFormat();
  return (
    <Inline wrap align="flex-start">
      {ageBands.map(({ key, name }) => (
        <Stack key={key} gap="none" style={band}>
          <Text variant="small">{f.phrase(name)}</Text>
          <Text variant="strong">{ageing[key] > 0 ? f.rupees(ageing[key]) : '–'}</Text>
        </Stack>
      ))}
    </Inline>
  );
}

const band = { flexGrow: 1, flexBasis: 120 * textScale };
