const player = {
  title: "التمرين {{number}} من {{total}}",
  set: "المجموعة {{number}} من {{total}}",
  rep: "التكرار {{number}} من {{total}}",
  phases: {
    ready: "مدة الثبات",
    prepare: "استعدّ",
    hold: "اثبُت",
    relax: "استرخِ",
    reps: "كرّر الحركة",
    rest: "استراحة",
    switchSides: "بدّل الجانب",
    finished: "أحسنت",
  },
  readyHint: "اضغط «ابدأ» عندما تستعدّ",
  repsHint: "ثم اضغط «أنهيت المجموعة»",
  repCount: "{{reps}} ×",
  start: "ابدأ",
  finishSet: "أنهيت المجموعة",
  pause: "إيقاف مؤقت",
  paused: "متوقف مؤقتًا",
  resume: "متابعة",
  back: "الرجوع خطوة",
  skip: "تخطي هذا التمرين",
  skipRest: "تخطي الانتظار",
  minimize: "تصغير المشغّل",
  mute: "كتم الإرشاد الصوتي",
  unmute: "تشغيل الإرشاد الصوتي",
  itemEdited: "حدّث معالجك برنامجك قبل قليل.",
  noVoice: {
    title: "الإرشاد الصوتي متوقف",
    message:
      "لا يتوفر صوت عربي على هذا الهاتف. يمكنك إضافته من إعدادات النطق في الهاتف.",
  },
  summary: {
    allDone: "أنجزت جميع التمارين",
    roundDone: "هذا كل شيء الآن",
    closed: "انتهى ذلك اليوم وقد أُرسل تقييمه، فلم يعد تعديله ممكنًا.",
    giveFeedback: "تقييم التمارين",
    close: "العودة إلى صفحة اليوم",
  },
  bar: {
    resume: "متابعة {{name}}",
    stop: "إنهاء التمارين",
    stopped: "تم الإنهاء، والتمارين المنجزة محفوظة.",
  },
};

export { player };
