import { defineStrings } from '../../../platform';

export const useText = defineStrings('profile', {
  language: ['Language', 'भाषा'],
  business: ['Business details and credit', 'कारोबार का विवरण और उधार'],
  changePassword: ['Change password', 'पासवर्ड बदलें'],
  devices: ['Where you are signed in', 'आप कहाँ साइन इन हैं'],
  thisDevice: ['This device', 'यह डिवाइस'],
  otherDevice: ['Another device', 'दूसरा डिवाइस'],
  devicesHint: ['To sign out of the others, change your password.', 'बाक़ी जगहों से साइन आउट करने के लिए अपना पासवर्ड बदलें।'],
  signOutTitle: ['Sign out?', 'साइन आउट करें?'],
  signOutHint: ['Unsent carts and drafts on this device are removed.', 'इस डिवाइस के बिना भेजे कार्ट और ड्राफ़्ट हट जाएँगे।'],
  delete: ['Delete my data', 'मेरा डेटा मिटाएँ'],
  deleteTitle: ['Ask for your data to be deleted?', 'अपना डेटा मिटाने का अनुरोध करें?'],
  deleteHint: [
    "Your account stops working at once. The company admin then erases your name, user ID and e-mail. The business's details, invoices and ledgers stay, as tax law requires.",
    'आपका खाता तुरंत बंद हो जाएगा। फिर कंपनी एडमिन आपका नाम, यूज़र आईडी और ई-मेल मिटाएगा। कारोबार का विवरण, बिल और खाते कर क़ानून के अनुसार रहेंगे।',
  ],
  requested: ['Request sent. Your account is closed', 'अनुरोध भेजा गया। आपका खाता बंद है'],
});
