import type { SchemeType, Slab } from '@dms/domain/pricing';
import { defineStrings, useFormat } from '../../platform';

export const useText = defineStrings('schemes', {
  discountTerms: ['{{value}} off {{minQty}} or more', '{{minQty}} या ज़्यादा पर {{value}} छूट'],
  buyXgetYTerms: ['Buy {{minQty}} get {{freeQty}} free', '{{minQty}} पर {{freeQty}} मुफ़्त'],
  percent: ['Percent off', 'प्रतिशत छूट'],
  flat: ['Amount off', 'रक़म की छूट'],
  buyXgetY: ['Free pieces', 'मुफ़्त नग'],
  name: ['Name', 'नाम'],
  terms: ['Offer', 'ऑफ़र'],
  minQty: ['Minimum quantity', 'कम से कम मात्रा'],
  discount: ['Discount', 'छूट'],
  freeQty: ['Free for each minimum', 'हर न्यूनतम मात्रा पर मुफ़्त'],
  products: ['Products', 'उत्पाद'],
  tiers: ['For', 'किसके लिए'],
  firstDay: ['First day', 'पहला दिन'],
  lastDay: ['Last day', 'आख़िरी दिन'],
  add: ['Add scheme', 'स्कीम जोड़ें'],
  saved: ['Scheme saved', 'स्कीम सहेजी गई'],
  none: ['No schemes are running', 'कोई स्कीम नहीं चल रही'],
  noneHint: [
    'The best scheme is applied to each line of an order by itself.',
    'ऑर्डर की हर पंक्ति पर सबसे अच्छी स्कीम अपने आप लगती है।',
  ],
});

export function useTermsInWords() {
  const t = useText();
  const f = useFormat();
  return ({ type, minQty, value, freeQty }: Slab & { type: SchemeType }) =>
    type === 'buyXgetY'
      ? t('buyXgetYTerms', { minQty, freeQty })
      : t('discountTerms', { minQty, value: type === 'flat' ? f.rupees(value) : f.percent(value) });
}
