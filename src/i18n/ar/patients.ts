const patients = {
  search: "البحث عن مريض",
  invitePatient: "دعوة مريض",
  noProgram: "لا يوجد برنامج نشط",
  programEnded: "انتهى البرنامج في {{date}}",
  adherenceLabel: "الالتزام في آخر 7 أيام: {{percent}}",
  groups: {
    all: "الكل",
    toReview: "للمراجعة",
    invited: "المدعوون",
    archived: "الأرشيف",
    others: "بقية المرضى",
  },
  statuses: { invited: "دعوة معلّقة", archived: "مؤرشف" },
  flags: {
    painToday: "الألم {{pain}} اليوم",
    painYesterday: "الألم {{pain}} أمس",
    painOnDate: "الألم {{pain}} في {{date}}",
    missedDays_zero: "لا أيام دون تقييم",
    missedDays_one: "يوم دون تقييم",
    missedDays_two: "يومان دون تقييم",
    missedDays_few: "{{count}} أيام دون تقييم",
    missedDays_many: "{{count}} يومًا دون تقييم",
    missedDays_other: "{{count}} يوم دون تقييم",
    endsToday: "ينتهي البرنامج اليوم",
    endsTomorrow: "ينتهي البرنامج غدًا",
    endsOnDate: "ينتهي البرنامج في {{date}}",
    unread_zero: "لا رسائل جديدة",
    unread_one: "رسالة جديدة",
    unread_two: "رسالتان جديدتان",
    unread_few: "{{count}} رسائل جديدة",
    unread_many: "{{count}} رسالة جديدة",
    unread_other: "{{count}} رسالة جديدة",
  },
  empty: {
    all: {
      title: "لا يوجد مرضى بعد. يمكنك دعوة أول مريض.",
      message: "ينضم المريض برمز دعوة، ويمكنك إعداد برنامجه فورًا.",
    },
    toReview: {
      title: "لا شيء للمراجعة",
      message:
        "يظهر هنا الألم المرتفع وانقطاع التقييم والبرامج التي توشك أن تنتهي والرسائل غير المقروءة.",
    },
    invited: {
      title: "لا توجد دعوات معلّقة",
      message: "يظهر المرضى هنا إلى أن ينضموا.",
    },
    archived: {
      title: "لا يوجد مرضى مؤرشفون",
      message: "تُنهي الأرشفة وصول المريض وتحفظ سجله هنا.",
    },
    search: {
      title: "لا يوجد مريض مطابق",
      message: "يُرجى التحقق من الإملاء أو البحث بجزء من الاسم.",
      searchAll: "البحث في كل المرضى",
      searchArchived: "البحث في الأرشيف",
    },
  },
  tabs: {
    profile: "الملف",
    programs: "البرامج",
    progress: "التقدم",
    messages: "الرسائل",
  },
  deleted: {
    title: "لم يعد ملف هذا المريض موجودًا",
    message: "حُذف الملف مع حذف حساب المريض.",
  },
  form: {
    name: "الاسم الكامل",
    dob: "تاريخ الميلاد",
    dobRequired: "يُرجى اختيار تاريخ الميلاد.",
    email: "البريد الإلكتروني",
    emailHint:
      "تُرسل رموز الدعوة إلى هذا العنوان، وعند تغييره يُستبدل الرمز غير المستخدم.",
    phone: "الهاتف",
    phoneInvalid: "يُرجى إدخال رقم هاتف من 6 إلى 15 خانة.",
    language: "اللغة",
    create: "إنشاء الدعوة",
  },
  invite: {
    join: {
      title: "دعوة مريض",
      greeting:
        "مرحبًا {{name}}، وصلتك دعوة من {{therapistName}} إلى تطبيق مرونة لمتابعة تمارينك المنزلية.",
      instructions: "يمكن للمريض مسح الرمز بالكاميرا أو كتابته.",
      accepted: "تم الانضمام",
    },
    recovery: {
      title: "استرداد الحساب",
      greeting:
        "مرحبًا {{name}}، وصلك رمز جديد من {{therapistName}} لتعيين كلمة مرور جديدة.",
      instructions: "بهذا الرمز يعيّن المريض كلمة مرور جديدة ويحتفظ بسجله.",
      accepted: "تم استرداد الحساب",
    },
    textInstructions:
      "يُرجى فتح تطبيق مرونة، والضغط على «لديّ رمز دعوة»، ثم إدخال الرمز:",
    textExpiry:
      "يُستخدم الرمز مرة واحدة وتنتهي صلاحيته في {{date}}. ويمكنك أيضًا فتح هذا الرابط على هاتفك:",
    born: "مواليد {{date}}",
    added: "تمت الإضافة",
    code: "رمز الدعوة",
    qrCode: "رمز QR للدعوة",
    expiry: "يُستخدم مرة واحدة · ينتهي في {{date}}",
    show: "عرض الدعوة",
    share: "مشاركة الدعوة",
    copied: "تم نسخ الرمز",
    resend: "إعادة الإرسال",
    resent: "أُرسلت الدعوة إلى {{email}}",
    revoke: "إبطال",
    revokeTitle: "إبطال هذا الرمز؟",
    revokeMessage:
      "سيتوقف الرمز عن العمل فورًا، ويمكنك إنشاء رمز جديد في أي وقت.",
    reissue: "إنشاء رمز جديد",
    acceptedMessage: "يظهر البرنامج للمريض فور إسناده.",
    expired: "انتهت صلاحية هذا الرمز",
    revoked: "أُبطل هذا الرمز",
    invalidMessage: "يبقى الرمز الجديد صالحًا 14 يومًا.",
    buildProgram: "إعداد برنامج المريض",
  },
  profile: {
    edit: "تعديل البيانات",
    age: "العمر {{age}}",
    access: "الوصول إلى التطبيق",
    signInId: "معرّف الدخول",
    joined: "تاريخ الانضمام",
    noCode: "لا يوجد رمز صالح",
    recover: "استرداد الحساب",
    recoverHint: "عند نسيان كلمة المرور أو فقدان الهاتف",
    recoverTitle: "إنشاء رمز جديد لحساب {{name}}؟",
    recoverMessage:
      "عند استخدامه يعيّن المريض كلمة مرور جديدة، ويحصل على معرّف دخول جديد، ويُسجَّل خروجه من الهواتف الأخرى. ويبقى سجله محفوظًا.",
    archive: "أرشفة الملف",
    archiveTitle: "أرشفة ملف {{name}}؟",
    archiveMessage:
      "سينتهي وصول المريض ويُؤرشف برنامجه النشط. يبقى سجله لديك، ويمكنك استعادته لاحقًا.",
    archiveConfirm: "أرشفة",
    archived: "تمت أرشفة الملف",
    archivedOn:
      "أُرشف في {{date}}. لا يمكن للمريض استخدام التطبيق، وسجله محفوظ هنا.",
    restore: "استعادة الملف",
    restored: "تمت استعادة الملف",
  },
  review: {
    introduction: "يظهر المريض ضمن «للمراجعة» عندما يبلغ إحدى هاتين القيمتين.",
    painThreshold: {
      label: "درجة الألم ابتداءً من",
      hint: "من 1 إلى 10. يزول التنبيه عند فتح ذلك التقييم.",
    },
    missedDaysThreshold: {
      label: "أيام دون تقييم",
      hint: "أيام مقررة متتالية، ولا تُحتسب أيام الراحة.",
    },
    increase: "زيادة: {{label}}",
    decrease: "إنقاص: {{label}}",
    otherReasons:
      "تُدرج دائمًا الرسائل غير المقروءة والبرامج التي تنتهي خلال 3 أيام.",
  },
};

export { patients };
