import type { Language } from "@driver-shifts/domain/wire/driver";

export type CodeMessage = "activation" | "sign_in" | "deletion";

/**
 * Phones offer a code for autofill when it is the only number, in Latin digits, beside the word
 * for "code". Each text fits one SMS, which is 70 characters outside the Latin script.
 */
const TEXTS: Record<CodeMessage, Record<Language, string>> = {
  activation: {
    ar: "رمز تفعيل حسابك في Driver Shifts هو # فلا تشاركه مع أحد.",
    en: "Your Driver Shifts activation code is #. Do not share it.",
    ur: "Driver Shifts ایکٹیویشن کوڈ: # کسی کو نہ بتائیں۔",
    hi: "Driver Shifts ऐक्टिवेशन कोड: # इसे किसी को न बताएँ।",
    bn: "Driver Shifts চালু করার কোড: # কাউকে জানাবেন না।",
  },
  sign_in: {
    ar: "رمز الدخول إلى Driver Shifts هو # فلا تشاركه مع أحد.",
    en: "Your Driver Shifts sign-in code is #. Do not share it.",
    ur: "Driver Shifts سائن اِن کوڈ: # کسی کو نہ بتائیں۔",
    hi: "Driver Shifts साइन-इन कोड: # इसे किसी को न बताएँ।",
    bn: "Driver Shifts সাইন-ইন কোড: # কাউকে জানাবেন না।",
  },
  deletion: {
    ar: "رمز طلب حذف حساب Driver Shifts أو إلغائه: # لا تشاركه.",
    en: "Your code to request or cancel deletion of your Driver Shifts account is #. Do not share it.",
    ur: "Driver Shifts اکاؤنٹ حذف یا بحال کرنے کا کوڈ: # خفیہ رکھیں۔",
    hi: "Driver Shifts खाता हटाने या बनाए रखने का कोड: # गुप्त रखें।",
    bn: "Driver Shifts অ্যাকাউন্ট মোছা বা রাখার কোড: # গোপন রাখুন।",
  },
};

export function codeMessage(message: CodeMessage, language: Language, code: string): string {
  return TEXTS[message][language].replace("#", code);
}
