import { formatDecimal, parseDecimal, parsePieces } from '@dms/domain/core';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useFormat } from '../../platform';
import { Input, type InputProps } from './Input';

export interface NumberInputProps extends Omit<InputProps, 'value' | 'onChange' | 'onChangeText'> {
  value: number | null | undefined;
  /** Gives `null` for an empty input, and `NaN` for text that is not a number. */
  onChange(value: number | null): void;
}

interface Spelling {
  parse(text: string): number | undefined;
  spell(value: number): string;
}

/** Keeps the user's own spelling, such as "12." or "3+", for as long as it means the value. */
function NumberInput({ value, onChange, parse, spell, invalid, onBlur, ...rest }: NumberInputProps & Spelling) {
  const [typed, setTyped] = useState<string>();
  const read = (text: string) => (text.trim() === '' ? null : (parse(text) ?? NaN));
  const meant = typed === undefined ? undefined : read(typed);
  // A caller may keep an empty or unreadable input as 0.
  const stillMeant = typed !== undefined && (meant === value || (!meant && !value));
  const text = stillMeant ? typed : value == null || Number.isNaN(value) ? '' : spell(value);
  const unreadable = stillMeant && Number.isNaN(meant);
  return (
    <Input
      selectTextOnFocus
      autoCorrect={false}
      autoComplete="off"
      maxLength={18}
      {...rest}
      value={text}
      invalid={invalid || unreadable}
      onChangeText={(next) => {
        setTyped(next);
        onChange(read(next));
      }}
      onBlur={(event) => {
        if (!unreadable) setTyped(undefined);
        onBlur?.(event);
      }}
    />
  );
}

const spellRupees = (paise: number) => formatDecimal(paise).replace(/\.00$/, '');
const spellPercent = (rateBps: number) => formatDecimal(rateBps).replace(/\.?0+$/, '');
const parseCount = (text: string) => (/^-?\d[\d,]*$/.test(text.trim()) ? Number(text.replace(/,/g, '')) : undefined);

// The plain number pads have neither a plus nor a minus.
const signedKeyboard = Platform.select({ ios: 'numbers-and-punctuation', default: 'phone-pad' } as const);

/** Rupees typed, paise kept. */
export const MoneyInput = (props: NumberInputProps) => (
  <NumberInput inputMode="decimal" before="₹" parse={parseDecimal} spell={spellRupees} {...props} />
);

/** A percent typed, basis points kept. */
export const PercentInput = (props: NumberInputProps) => (
  <NumberInput inputMode="decimal" after="%" parse={parseDecimal} spell={spellPercent} {...props} />
);

export const CountInput = ({ signed, ...props }: NumberInputProps & { signed?: boolean }) => (
  <NumberInput keyboardType={signed ? signedKeyboard : 'number-pad'} parse={parseCount} spell={String} {...props} />
);

/** "40", "3+4" or "3 cs + 4" typed, pieces kept. */
export function PiecesInput({ caseSize = 1, ...props }: NumberInputProps & { caseSize?: number }) {
  const format = useFormat();
  return (
    <NumberInput
      keyboardType={caseSize > 1 ? signedKeyboard : 'number-pad'}
      parse={(text) => parsePieces(text, caseSize)}
      spell={(pieces) => format.pieces(pieces, caseSize)}
      {...props}
    />
  );
}
