import {
  formatCount,
  formatDate,
  formatPercent,
  formatRupees,
  phrase,
  stateNames,
  type Language,
  type Phrase,
} from '../core';

type Show = (value: unknown, language: Language) => string | undefined;

const words: Show = (value) => (typeof value === 'string' ? value : undefined);
const figure =
  (format: (value: number) => string): Show =>
  (value) =>
    typeof value === 'number' ? format(value) : undefined;
const money = figure(formatRupees);
const day: Show = (value, language) => (typeof value === 'string' ? formatDate(value, language) : undefined);
const yesOrNo: Show = (value, language) => (value ? phrase('Yes', 'हाँ') : phrase('No', 'नहीं'))[language];
const howMany: Show = (value) => (Array.isArray(value) ? formatCount(value.length) : undefined);

/** The inputs worth reading back, in the order shown. Any other, such as an id, stays out of sight. */
const readable: Record<string, [label: Phrase, show: Show]> = {
  name: [phrase('Name', 'नाम'), words],
  businessName: [phrase('Business name', 'कारोबार का नाम'), words],
  login: [phrase('User ID', 'यूज़र आईडी'), words],
  email: [phrase('E-mail', 'ई-मेल'), words],
  active: [phrase('Active', 'सक्रिय'), yesOrNo],
  staff: [phrase('Staff login', 'स्टाफ़ लॉगिन'), yesOrNo],
  territory: [phrase('Territory', 'क्षेत्र'), words],
  stateCode: [phrase('State', 'राज्य'), (code) => stateNames[String(code)]],
  gstin: [phrase('GSTIN', 'GSTIN'), words],
  phone: [phrase('Phone', 'फ़ोन'), words],
  kycVerified: [phrase('Verified on paper', 'काग़ज़ पर सत्यापित'), yesOrNo],
  creditLimit: [phrase('Credit limit', 'उधार सीमा'), money],
  creditDays: [phrase('Credit days', 'उधार के दिन'), figure(formatCount)],
  sku: [phrase('SKU', 'SKU'), words],
  basePrice: [phrase('Base price', 'मूल क़ीमत'), money],
  mrp: [phrase('MRP', 'MRP'), money],
  taxRateBps: [phrase('Tax rate', 'कर दर'), figure(formatPercent)],
  amount: [phrase('Amount', 'राशि'), money],
  mode: [phrase('Mode', 'माध्यम'), words],
  reference: [phrase('Reference', 'संदर्भ'), words],
  date: [phrase('Date', 'तारीख़'), day],
  lines: [phrase('Lines', 'लाइनें'), howMany],
  docs: [phrase('Documents', 'दस्तावेज़'), howMany],
  reason: [phrase('Reason', 'कारण'), words],
  overrideReason: [phrase('Reason for passing the credit limit', 'उधार सीमा पार करने का कारण'), words],
};

export function describeInput(input: unknown, language: Language): { label: string; value: string }[] {
  const given = input as Record<string, unknown>;
  return Object.entries(readable).flatMap(([name, [label, show]]) => {
    if (given[name] === undefined) return [];
    const value = given[name] === null ? '—' : show(given[name], language);
    return value ? [{ label: label[language], value }] : [];
  });
}
