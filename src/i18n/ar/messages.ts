const messages = {
  emergencyNotice: "الرسائل ليست للحالات الطارئة.",
  readOnly: "ملف هذا المريض مؤرشف. استعِده لتتمكن من مراسلته.",
  photo: "صورة",
  ownPrefix: "أنت:",
  scrollToLatest: "الانتقال إلى أحدث رسالة",
  olderFailed: "تعذّر تحميل الرسائل السابقة.",
  empty: {
    title: "لا توجد رسائل بعد",
    patient: "اسأل معالجك عن تمارينك، أو أرسل إليه صورة.",
    therapist: "أرسل ملاحظة أو صورة. لن يراها أحد غيرك وغير هذا المريض.",
  },
  inbox: {
    emptyMessage: "تظهر هنا محادثاتك مع مرضاك. افتح ملف مريض لتكتب أول رسالة.",
    openPatients: "الانتقال إلى المرضى",
    queued: "بانتظار الإرسال",
    archived: "مؤرشف",
    unreadCount_zero: "لا رسائل غير مقروءة",
    unreadCount_one: "رسالة واحدة غير مقروءة",
    unreadCount_two: "رسالتان غير مقروءتين",
    unreadCount_few: "{{count}} رسائل غير مقروءة",
    unreadCount_many: "{{count}} رسالة غير مقروءة",
    unreadCount_other: "{{count}} رسالة غير مقروءة",
  },
  composer: {
    label: "رسالة",
    addPhoto: "إضافة صورة",
    takePhoto: "التقاط صورة",
    choosePhoto: "اختيار من الصور",
    photoAttached: "صورة مرفقة",
    removePhoto: "إزالة الصورة",
    photoFailed: "تعذّرت إضافة هذه الصورة. جرّب صورة أخرى.",
  },
  viewer: {
    open: "فتح الصورة",
    zoomIn: "تكبير",
    zoomOut: "تصغير",
    unavailable: "تعذّر تحميل الصورة",
  },
};

export { messages };
