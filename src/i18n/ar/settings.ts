const settings = {
  title: "الإعدادات",
  yourTherapist: "بإشراف {{name}}",
  practice: "العمل",
  noClinic: "لست في عيادة",
  templates: "قوالب البرامج",
  reviewThresholds: "معايير المراجعة",
  preferences: "التفضيلات",
  language: "اللغة",
  reminders: "التذكيرات",
  messageEmails: "تنبيهات البريد",
  messageEmailsHint: "عند بقاء رسالة دون قراءة 30 دقيقة",
  messageEmailsUnavailable: "تتطلب بريدًا إلكترونيًا مؤكَّدًا",
  account: "الحساب",
  signInId: "معرّف الدخول",
  copySignInId: "نسخ معرّف الدخول",
  noEmail: "لم يُضف بعد",
  yourData: "بياناتك",
  version: "مرونة {{version}}",
};

export { settings };
