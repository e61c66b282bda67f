const exerciseEditor = {
  editTitle: "تعديل التمرين",
  fields: {
    nameEn: "الاسم بالإنجليزية",
    nameAr: "الاسم بالعربية",
    instructionsEn: "التعليمات بالإنجليزية",
    instructionsAr: "التعليمات بالعربية",
    instructionsHint: "كل خطوة في سطر مستقل.",
    bodyRegion: "منطقة الجسم",
    chooseRegion: "اختيار",
  },
  media: {
    title: "توضيح الحركة",
    limits: "فيديو واحد لا يتجاوز 60 ثانية، أو 4 صور على الأكثر.",
    add: { video: "إضافة فيديو", image: "إضافة صور" },
    camera: { video: "تصوير فيديو", image: "التقاط صورة" },
    library: { video: "اختيار فيديو", image: "اختيار صور" },
    removeVideo: "إزالة الفيديو",
    removeImage: "إزالة الصورة {{position}}",
    preparing: { video: "جارٍ ضغط الفيديو", image: "جارٍ تجهيز الصور" },
  },
  usage_zero: "غير مستخدم في أي برنامج نشط.",
  usage_one: "مستخدم في برنامج نشط واحد. ستظهر تعديلاتك للمريض فورًا.",
  usage_two: "مستخدم في برنامجين نشطين. ستظهر تعديلاتك للمريضين فورًا.",
  usage_few: "مستخدم في {{count}} برامج نشطة. ستظهر تعديلاتك للمرضى فورًا.",
  usage_many: "مستخدم في {{count}} برنامجًا نشطًا. ستظهر تعديلاتك للمرضى فورًا.",
  usage_other: "مستخدم في {{count}} برنامج نشط. ستظهر تعديلاتك للمرضى فورًا.",
  save: "حفظ التمرين",
  saved: "حُفظ التمرين",
  uploading: "جارٍ الرفع",
  errors: {
    noRegion: "يُرجى اختيار منطقة الجسم.",
    videoTooLong: "مدة هذا الفيديو {{seconds}} ث، والحدّ الأقصى 60 ثانية.",
    unreadableMedia:
      "تعذّر تجهيز هذا الملف. يمكنك إعادة المحاولة أو اختيار ملف آخر.",
  },
  draft: {
    title: "لم يُرفع بعد",
    kept: "حُفظ مسودةً على هذا الهاتف ضمن «تماريني».",
    localOnly: "محفوظ على هذا الهاتف فقط.",
    discard: "تجاهل المسودة",
    discardTitle: "تجاهل هذه المسودة؟",
    discardMessage: "نصها ووسائطها موجودة على هذا الهاتف فقط.",
  },
};

export { exerciseEditor };
