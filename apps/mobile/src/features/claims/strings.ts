import { defineStrings } from '../../platform';

export const useText = defineStrings('claims', {
  month: ['Month', 'महीना'],
  document: ['Document', 'दस्तावेज़'],
  carry: ['Carried with {{month}}', '{{month}} से समायोजन'],
  none: ['No claims yet', 'अभी कोई क्लेम नहीं'],
  noneHint: ['A claim starts when a scheme is invoiced.', 'स्कीम का बिल बनते ही क्लेम शुरू होता है।'],
  approve: ['Approve claim', 'क्लेम स्वीकृत करें'],
  approveHint: [
    'This freezes it. Later credits go to the open month.',
    'यह स्थिर हो जाएगा। बाद के क्रेडिट चालू महीने में जाएँगे।',
  ],
  approveVerb: ['Approve', 'स्वीकृत करें'],
  settleVerb: ['Settle', 'निपटाएँ'],
  settle: ['Settle claim', 'क्लेम निपटाएँ'],
  settleHint: [
    'Credit notes are issued down the chain, and cannot be undone.',
    'हर स्तर पर क्रेडिट नोट बनेंगे, जो पलटे नहीं जा सकते।',
  ],
});
