import { defineStrings } from '../../platform';

export const useText = defineStrings('cart', {
  orderingFor: ['Ordering for {{name}}', '{{name}} के लिए ऑर्डर'],
  chooseBuyer: ['Choose a buyer', 'ख़रीदार चुनें'],
  orderForBuyer: ['Order for a buyer', 'ख़रीदार के लिए ऑर्डर'],
  orderForSelf: ['Order for myself', 'अपने लिए ऑर्डर'],
  place: ['Place order', 'ऑर्डर दें'],
  placed: ['Order {{number}} placed', 'ऑर्डर {{number}} दे दिया गया'],
  empty: ['The cart is empty', 'कार्ट ख़ाली है'],
  emptyHint: ['Type quantities in the catalog.', 'कैटलॉग में मात्रा लिखें।'],
  catalog: ['Open the catalog', 'कैटलॉग खोलें'],
  scheme: ['Scheme', 'स्कीम'],
  free: ['{{scheme}}: {{pieces}} free', '{{scheme}}: {{pieces}} मुफ़्त'],
  off: ['{{scheme}}: {{amount}} off', '{{scheme}}: {{amount}} की छूट'],
  onlyAvailable: ['Only {{pieces}} available', 'केवल {{pieces}} उपलब्ध'],
  taxNote: ['{{subtotal}} + {{tax}} tax', '{{subtotal}} + {{tax}} कर'],
  credit: ['Credit used with this order', 'इस ऑर्डर के साथ इस्तेमाल हुआ क्रेडिट'],
  creditNote: ['{{used}} of {{limit}}', '{{limit}} में से {{used}}'],
  override: ['Enter over the limit', 'सीमा से ऊपर दर्ज करें'],
  quantityOf: ['Quantity of {{name}}', '{{name}} की मात्रा'],
});
