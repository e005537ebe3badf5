import { phrase, type Language, type Phrase } from '../core';

/** Each command as the audit log words it. */
const deeds: Record<string, Phrase> = {
  'POST /sessions': phrase('Signed in', 'साइन इन किया'),
  'DELETE /sessions/current': phrase('Signed out', 'साइन आउट किया'),
  'POST /me/password': phrase('Changed own password', 'अपना पासवर्ड बदला'),
  'POST /me/deletion-request': phrase('Asked to be erased', 'डेटा मिटाने का अनुरोध किया'),
  'POST /users': phrase('Issued an account', 'खाता जारी किया'),
  'PATCH /users/:id': phrase('Changed an account', 'खाता बदला'),
  'POST /users/:id/reset-password': phrase('Reset a password', 'पासवर्ड रीसेट किया'),
  'POST /users/:id/erase': phrase('Erased a user', 'यूज़र का डेटा मिटाया'),
  'POST /company/setup': phrase('Set up the company', 'कंपनी सेट की'),
  'POST /orgs': phrase('Added a partner', 'पार्टनर जोड़ा'),
  'PATCH /orgs/:id': phrase('Changed business details', 'कारोबार का विवरण बदला'),
  'POST /orgs/:id/credit-terms': phrase('Set credit terms', 'उधार की शर्तें तय कीं'),
  'POST /orgs/:id/move': phrase('Moved a partner to another seller', 'पार्टनर का विक्रेता बदला'),
  'POST /proposals': phrase('Proposed a partner', 'पार्टनर का प्रस्ताव रखा'),
  'POST /proposals/:id/approve': phrase('Approved a proposed partner', 'प्रस्तावित पार्टनर स्वीकृत किया'),
  'POST /proposals/:id/reject': phrase('Rejected a proposed partner', 'प्रस्तावित पार्टनर अस्वीकार किया'),
  'POST /uploads': phrase('Uploaded a file', 'फ़ाइल अपलोड की'),
  'POST /me/kyc': phrase('Submitted KYC', 'KYC जमा किया'),
  'POST /kyc/:orgId/approve': phrase('Approved KYC', 'KYC स्वीकृत किया'),
  'POST /kyc/:orgId/reject': phrase('Rejected KYC', 'KYC अस्वीकार किया'),
  'POST /kyc/:orgId/verify-on-paper': phrase('Verified KYC on paper', 'काग़ज़ पर KYC सत्यापित किया'),

  'POST /products': phrase('Added a product', 'उत्पाद जोड़ा'),
  'PATCH /products/:id': phrase('Changed a product', 'उत्पाद बदला'),
  'PUT /products/:id/prices': phrase('Set tier prices', 'स्तर के दाम तय किए'),
  'PATCH /stock/:productId': phrase('Set a reorder level', 'रीऑर्डर स्तर तय किया'),
  'POST /schemes': phrase('Started a scheme', 'स्कीम शुरू की'),
  'PATCH /schemes/:id': phrase('Changed a scheme', 'स्कीम बदली'),
  'POST /stock/adjustments': phrase('Adjusted stock', 'स्टॉक समायोजित किया'),

  'POST /orders': phrase('Placed an order', 'ऑर्डर दिया'),
  'POST /orders/:id/approve': phrase('Approved an order', 'ऑर्डर स्वीकृत किया'),
  'POST /orders/:id/reject': phrase('Rejected an order', 'ऑर्डर अस्वीकार किया'),
  'POST /orders/:id/cancel': phrase('Cancelled an order', 'ऑर्डर रद्द किया'),
  'POST /orders/:id/close': phrase('Closed an order short', 'ऑर्डर अधूरा बंद किया'),
  'POST /orders/:id/delivery-notes': phrase('Dispatched goods', 'माल भेजा'),
  'POST /delivery-notes/:id/grn': phrase('Received goods', 'माल प्राप्त किया'),
  'POST /invoices/:id/returns': phrase('Entered a return', 'वापसी दर्ज की'),

  'POST /invoices/:id/payments': phrase('Recorded a payment', 'भुगतान दर्ज किया'),
  'POST /payments/:id/reverse': phrase('Reversed a payment', 'भुगतान पलटा'),
  'PUT /tax-documents/:id/irn': phrase('Entered an IRN', 'IRN दर्ज किया'),
  'PUT /tax-documents/:id/transport': phrase('Entered transport details', 'परिवहन का विवरण दर्ज किया'),

  'POST /incentive-rules': phrase('Started an incentive rule', 'प्रोत्साहन नियम शुरू किया'),
  'PUT /incentive-rules/:id': phrase('Changed an incentive rule', 'प्रोत्साहन नियम बदला'),
  'POST /incentive-rules/:id/withdraw': phrase('Withdrew an incentive rule', 'प्रोत्साहन नियम वापस लिया'),
  'POST /incentives/:id/approve': phrase('Approved an incentive', 'प्रोत्साहन स्वीकृत किया'),
  'POST /incentives/:id/pay': phrase('Paid an incentive', 'प्रोत्साहन का भुगतान किया'),
  'POST /incentive-approvals': phrase("Approved a month's incentives", 'महीने के प्रोत्साहन स्वीकृत किए'),
  'POST /incentive-payouts': phrase("Paid a month's incentives", 'महीने के प्रोत्साहनों का भुगतान किया'),
  'POST /claims/:id/approve': phrase('Approved a claim', 'क्लेम स्वीकृत किया'),
  'POST /claims/:id/settle': phrase('Settled a claim', 'क्लेम निपटाया'),
};

/** A command that has no wording reads as its path: `POST /claims/:id/settle` as "Claims: settle". */
export function describeDeed(action: string, language: Language): string {
  const words = action.split('/').filter((segment, index) => index > 0 && !segment.startsWith(':'));
  const path = words.join(': ').replace(/-/g, ' ');
  return deeds[action]?.[language] ?? path.charAt(0).toUpperCase() + path.slice(1);
}

/** The commands whose wording, in any language, holds a word. */
export const deedsMentioning = (word: string): string[] =>
  Object.entries(deeds)
    .filter(([, { en, hi }]) => `${en} ${hi}`.toLowerCase().includes(word.toLowerCase()))
    .map(([action]) => action);
