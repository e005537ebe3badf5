import { defineStrings } from '../../platform';

export const useText = defineStrings('audit', {
  searchHint: ['Action, number or person', 'काम, नंबर या व्यक्ति'],
  what: ['What', 'क्या'],
  record: ['Record', 'रिकॉर्ड'],
  who: ['Who', 'किसने'],
  organisation: ['Organisation', 'संस्था'],
  when: ['When', 'कब'],
  onePartner: ['One partner', 'एक पार्टनर'],
  oneUser: ['One user', 'एक यूज़र'],
  oneRecord: ['One record', 'एक रिकॉर्ड'],
  none: ['Nothing has been done yet', 'अभी कुछ नहीं हुआ है'],
  noneHint: ['Every change to your records is listed here.', 'आपके रिकॉर्ड का हर बदलाव यहाँ दिखेगा।'],
});
