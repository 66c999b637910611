import { formatFor } from "./locale-format";
import type { Certificate } from "./wire/career";
import type { Language } from "./wire/driver";

const ENGLISH = {
  title: "Certificate of experience",
  statement:
    "The company certifies that the person named below worked for it in this role and for this period.",
  name: "Name",
  company: "Company",
  role: "Role",
  from: "From",
  to: "To",
  code: "Verification code",
  howToVerify: "To check this certificate, scan the QR code or open this address:",
};

export const CERTIFICATE_WORDING: Record<Language, typeof ENGLISH> = {
  en: ENGLISH,
  ar: {
    title: "شهادة خبرة",
    statement: "تشهد الشركة بأن الشخص المذكور أدناه عمل لديها في هذه الوظيفة وخلال هذه المدة.",
    name: "الاسم",
    company: "الشركة",
    role: "الوظيفة",
    from: "من",
    to: "إلى",
    code: "رمز التحقق",
    howToVerify: "للتحقق من هذه الشهادة، امسح رمز الاستجابة السريعة أو افتح هذا العنوان:",
  },
  ur: {
    title: "تجربے کا سرٹیفکیٹ",
    statement:
      "کمپنی تصدیق کرتی ہے کہ درج ذیل شخص نے اس عہدے پر اور اس مدت کے دوران اس کے ہاں کام کیا۔",
    name: "نام",
    company: "کمپنی",
    role: "عہدہ",
    from: "آغاز",
    to: "اختتام",
    code: "تصدیقی کوڈ",
    howToVerify: "اس سرٹیفکیٹ کی تصدیق کے لیے کیو آر کوڈ اسکین کریں یا یہ پتا کھولیں:",
  },
  hi: {
    title: "अनुभव प्रमाणपत्र",
    statement: "कंपनी प्रमाणित करती है कि नीचे लिखे व्यक्ति ने इस पद पर और इस अवधि में उसके लिए काम किया।",
    name: "नाम",
    company: "कंपनी",
    role: "पद",
    from: "आरंभ",
    to: "समाप्ति",
    code: "सत्यापन कोड",
    howToVerify: "इस प्रमाणपत्र की जाँच के लिए QR कोड स्कैन करें या यह पता खोलें:",
  },
  bn: {
    title: "অভিজ্ঞতার সনদ",
    statement: "কোম্পানি প্রত্যয়ন করছে যে নিচে উল্লিখিত ব্যক্তি এই পদে এবং এই মেয়াদে এখানে কাজ করেছেন।",
    name: "নাম",
    company: "কোম্পানি",
    role: "পদ",
    from: "শুরু",
    to: "শেষ",
    code: "যাচাই কোড",
    howToVerify: "এই সনদ যাচাই করতে QR কোড স্ক্যান করুন অথবা এই ঠিকানাটি খুলুন:",
  },
};

export interface Fact {
  label: string;
  value: string;
}

/** What a certificate says, the same on the phone's PDF, the server's PDF and the verification page. */
export function certificateFacts(
  certificate: Pick<Certificate, "fullName" | "companyName" | "role" | "fromDate" | "toDate">,
  language: Language,
): { headline: Fact; facts: Fact[] } {
  const words = CERTIFICATE_WORDING[language];
  const { date } = formatFor(language);
  return {
    headline: { label: words.name, value: certificate.fullName },
    facts: [
      { label: words.company, value: certificate.companyName },
      { label: words.role, value: certificate.role },
      { label: words.from, value: date(certificate.fromDate) },
      { label: words.to, value: date(certificate.toDate) },
    ],
  };
}
