/** GST's unit quantity codes for packed goods: the official name, then other spellings that people use. */
const units: Record<string, [name: string, ...spellings: string[]]> = {
  BAG: ['BAGS', 'SACK'],
  BDL: ['BUNDLES', 'BUNDLE'],
  BOX: ['BOX', 'BOXES'],
  BTL: ['BOTTLES', 'BOTTLE'],
  BUN: ['BUNCHES', 'BUNCH'],
  CAN: ['CANS', 'TIN'],
  CTN: ['CARTONS', 'CARTON', 'CASE', 'CS'],
  DOZ: ['DOZENS', 'DOZEN'],
  DRM: ['DRUMS', 'DRUM'],
  GMS: ['GRAMMES', 'G', 'GM', 'GRAM', 'GRAMS'],
  KGS: ['KILOGRAMS', 'KG', 'KILOGRAM'],
  LTR: ['LITRES', 'L', 'LITRE'],
  MLT: ['MILILITRE', 'ML'],
  MTR: ['METERS', 'M', 'METRE'],
  NOS: ['NUMBERS', 'NO', 'EACH', 'EA'],
  PAC: ['PACKS', 'PACK', 'PACKET', 'PKT', 'POUCH'],
  PCS: ['PIECES', 'PC', 'PIECE'],
  PRS: ['PAIRS', 'PAIR'],
  QTL: ['QUINTAL'],
  ROL: ['ROLLS', 'ROLL'],
  SET: ['SETS'],
  TBS: ['TABLETS', 'TABLET'],
  TON: ['TONNES', 'TONNE'],
  TUB: ['TUBES', 'TUBE'],
  UNT: ['UNITS', 'UNIT'],
};

const bySpelling = new Map(
  Object.entries(units).flatMap(([code, names]) =>
    [code, ...names].map((spelling) => [spelling, { code, label: `${code}-${names[0]}` }] as const),
  ),
);

/** A product's unit as the GST portals know it: "pkt" → `PAC`, labelled "PAC-PACKS". */
export const gstUnitOf = (unit: string): { code: string; label: string } =>
  bySpelling.get(unit.toUpperCase().replace(/\.$/, '')) ?? { code: 'OTH', label: 'OTH-OTHERS' };
