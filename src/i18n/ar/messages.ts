const messages = {
  emergencyNotice: "الرسائل ليست للحالات الطارئة.",
  readOnly: "ملف هذا المريض مؤرشف. يمكنك المراسلة بعد استعادته.",
  photo: "صورة",
  ownPrefix: "أنت:",
  scrollToLatest: "الانتقال إلى أحدث رسالة",
  olderFailed: "تعذّر تحميل الرسائل السابقة.",
  empty: {
    title: "لا توجد رسائل بعد",
    patient: "يمكنك سؤال معالجك عن تمارينك أو إرسال صورة.",
    therapist: "يمكنك إرسال ملاحظة أو صورة، ولن يراها أحد سواكما.",
  },
  inbox: {
    emptyMessage:
      "تظهر هنا محادثاتك مع مرضاك. يمكنك كتابة أول رسالة من ملف المريض.",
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
    photoFailed: "تعذّرت إضافة هذه الصورة. يُرجى اختيار صورة أخرى.",
  },
  viewer: {
    open: "فتح الصورة",
    zoomIn: "تكبير",
    zoomOut: "تصغير",
    unavailable: "تعذّر تحميل الصورة",
  },
};

export { messages };
