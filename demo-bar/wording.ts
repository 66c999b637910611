import type { Language } from "@driver-shifts/domain/wire/driver";

const en = {
  title: "Demo",
  invitation: "Invitation {code} for {phone}",
  phone: "The sample driver is activated. Sign in with {phone}.",
  code: "No SMS is sent. The code is {code}.",
  fill: "Fill it in",
  position: "Demo: where are you?",
  inside: "Inside a zone",
  outside: "Outside",
  device: "Real location",
};

export type Wording = typeof en;

export const WORDING: Record<Language, Wording> = {
  en,
  ar: {
    title: "نسخة تجريبية",
    invitation: "الدعوة {code} للرقم {phone}",
    phone: "السائق التجريبي مفعّل. سجّل الدخول بالرقم {phone}.",
    code: "لن تُرسل رسالة نصية. الرمز هو {code}.",
    fill: "تعبئة",
    position: "تجربة: أين أنت؟",
    inside: "داخل منطقة",
    outside: "خارجها",
    device: "الموقع الحقيقي",
  },
  ur: {
    title: "ڈیمو",
    invitation: "{phone} کے لیے دعوتی کوڈ {code}",
    phone: "نمونے کا ڈرائیور چالو ہے۔ {phone} سے سائن اِن کریں۔",
    code: "ایس ایم ایس نہیں جائے گا۔ کوڈ {code} ہے۔",
    fill: "بھر دیں",
    position: "ڈیمو: آپ کہاں ہیں؟",
    inside: "علاقے کے اندر",
    outside: "باہر",
    device: "اصل لوکیشن",
  },
  hi: {
    title: "डेमो",
    invitation: "{phone} के लिए आमंत्रण {code}",
    phone: "नमूना ड्राइवर चालू है। {phone} से साइन इन करें।",
    code: "SMS नहीं जाएगा। कोड {code} है।",
    fill: "भर दें",
    position: "डेमो: आप कहाँ हैं?",
    inside: "इलाके के अंदर",
    outside: "बाहर",
    device: "असली लोकेशन",
  },
  bn: {
    title: "ডেমো",
    invitation: "{phone} নম্বরের আমন্ত্রণ {code}",
    phone: "নমুনা ড্রাইভার চালু আছে। {phone} দিয়ে সাইন ইন করুন।",
    code: "এসএমএস যাবে না। কোড হলো {code}।",
    fill: "বসিয়ে দিন",
    position: "ডেমো: আপনি কোথায়?",
    inside: "এলাকার ভেতরে",
    outside: "বাইরে",
    device: "আসল লোকেশন",
  },
};
