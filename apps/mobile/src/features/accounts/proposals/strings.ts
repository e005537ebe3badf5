import { defineStrings } from '../../../platform';

export const useText = defineStrings('proposals', {
  propose: ['Propose a shop', 'नई दुकान का प्रस्ताव'],
  intro: ['The company admin approves it before it can order.', 'ऑर्डर देने से पहले कंपनी एडमिन इसे स्वीकृत करेगा।'],
  send: ['Send for approval', 'स्वीकृति के लिए भेजें'],
  sent: ['Sent to the company admin', 'कंपनी एडमिन को भेजा गया'],
  searchHint: ['Name or phone', 'नाम या फ़ोन'],
  proposedBy: ['Proposed by', 'प्रस्तावक'],
  byOn: ['Proposed by {{name}} on {{date}}', '{{name}} ने {{date}} को प्रस्ताव रखा'],
  none: ['No proposals', 'कोई प्रस्ताव नहीं'],
  noneHint: [
    'Sellers and reps propose new shops here, for the company admin to approve.',
    'विक्रेता और प्रतिनिधि यहाँ कंपनी एडमिन की स्वीकृति के लिए नई दुकानों का प्रस्ताव रखते हैं।',
  ],
  rejectTitle: ['Reject {{name}}?', '{{name}} को अस्वीकार करें?'],
  duplicate: ['Already a partner', 'पहले से पार्टनर है'],
  rejected: ['Proposal rejected', 'प्रस्ताव अस्वीकृत'],
  openPartner: ['Open partner', 'पार्टनर खोलें'],
});
