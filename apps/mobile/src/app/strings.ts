import { defineStrings } from '../platform';

export const useGroupText = defineStrings('menu', {
  trade: ['Trade', 'व्यापार'],
  stock: ['Goods', 'माल'],
  money: ['Money', 'पैसा'],
  growth: ['Growth', 'बढ़त'],
  company: ['Manage', 'प्रबंधन'],
  account: ['Account', 'खाता'],
});
