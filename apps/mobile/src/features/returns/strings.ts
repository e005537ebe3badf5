import { defineStrings } from '../../platform';

export const useText = defineStrings('returns', {
  saleable: ['Saleable', 'बिकने लायक़'],
  damaged: ['Damaged', 'ख़राब'],
  expired: ['Expired', 'एक्सपायर्ड'],
  returnable: ['Can be returned', 'लौटाए जा सकते हैं'],
  piecesOf: ['Pieces of {{name}} returned', '{{name}} के लौटाए गए नग'],
  credit: ['Issue credit note', 'क्रेडिट नोट बनाएँ'],
  credited: ['{{number}} issued', '{{number}} बन गया'],
});
