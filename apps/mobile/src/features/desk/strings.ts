import { defineStrings } from '../../platform';

export const useText = defineStrings('desk', {
  search: ['Search by number or buyer', 'नंबर या ख़रीदार से खोजें'],
  send: ['Approve and dispatch', 'स्वीकृत करें और भेजें'],
  approveOnly: ['Approve only', 'केवल स्वीकृत करें'],
  dispatch: ['Dispatch and invoice', 'भेजें और बिल बनाएँ'],
  sendQuestion_one: ['Dispatch {{count}} order?', '{{count}} ऑर्डर भेजें?'],
  sendQuestion_other: ['Dispatch {{count}} orders?', '{{count}} ऑर्डर भेजें?'],
  sendWarning: [
    'Each is sent whole and gets its invoice. One that is short of stock is left as it is.',
    'हर ऑर्डर पूरा भेजा जाएगा और उसका बिल बनेगा। जिसका स्टॉक कम है, वह जैसा है वैसा रहेगा।',
  ],
  none: ['Nothing is waiting', 'कुछ बाक़ी नहीं है'],
  noneHint: [
    'Orders to approve or dispatch show on the billing desk.',
    'स्वीकृत करने या भेजने वाले ऑर्डर बिलिंग डेस्क पर दिखते हैं।',
  ],
  lastRun: ['Last run', 'पिछला दौर'],
  noRun: ['No run yet', 'अभी कोई दौर नहीं'],
  order: ['Order', 'ऑर्डर'],
  result: ['Result', 'नतीजा'],
  approved: ['Approved', 'स्वीकृत'],
  dispatched: ['Dispatched', 'भेजा गया'],
  notDone: ['Not done', 'नहीं हुआ'],
  approvedOf: ['{{done}} of {{all}} approved', '{{all}} में से {{done}} स्वीकृत'],
  dispatchedOf: ['{{done}} of {{all}} dispatched', '{{all}} में से {{done}} भेजे गए'],
  leftOver_one: ['{{count}} needs a look. It is first in the list.', '{{count}} ऑर्डर देखना है। वह सूची में सबसे ऊपर है।'],
  leftOver_other: ['{{count}} need a look. They are first in the list.', '{{count}} ऑर्डर देखने हैं। वे सूची में सबसे ऊपर हैं।'],
  pickList: ['Pick list', 'पिक लिस्ट'],
  loadSheet: ['Load sheet', 'लोड शीट'],
  invoices: ['Print invoices', 'बिल प्रिंट करें'],
});
