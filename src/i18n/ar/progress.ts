const progress = {
  lastDays_zero: "آخر {{count}} يوم",
  lastDays_one: "آخر يوم",
  lastDays_two: "آخر يومين",
  lastDays_few: "آخر {{count}} أيام",
  lastDays_many: "آخر {{count}} يومًا",
  lastDays_other: "آخر {{count}} يوم",
  range: "الفترة",
  dailyAdherence: "الالتزام اليومي",
  average: "المتوسط {{percent}}",
  pain: "الألم",
  chartLabel:
    "رسم بياني للالتزام اليومي والألم. يمكنك التنقل بين الأيام بالزرين أدناه.",
  previousDay: "اليوم السابق",
  nextDay: "اليوم التالي",
  completed: "أُنجز {{completedCount}} من {{scheduledCount}}",
  painScore: "الألم {{pain}} من 10",
  difficultyScore: "الصعوبة {{difficulty}} من 5",
  dayKinds: {
    missed: "لا تقييم",
    pending: "لا تقييم بعد",
    rest: "لا تمارين مقررة",
  },
  reportedZero: "لم يُنجز شيء",
  programChanged: "تغيّر البرنامج",
  lists: { feedback: "التقييمات", exercises: "حسب التمرين" },
  noFeedback:
    "لا توجد تقييمات بعد. ستظهر هنا درجتا الألم والصعوبة وتعليق كل يوم.",
  noExercises: "لم تكن هناك تمارين مقررة في هذه الفترة.",
  empty: {
    title: "لا توجد بيانات تقدم بعد",
    invited: "تظهر هنا بعد أن ينضم المريض ويرسل تقييمه.",
    active: "تظهر هنا عندما تكون لدى المريض تمارين مقررة.",
    archived: "لم يرسل هذا المريض أي تقييم.",
    openPrograms: "الانتقال إلى البرامج",
  },
  share: {
    title: "مشاركة التقدم",
    copy: "نسخ الملخص",
    copyHint: "نص عادي لسجلات العيادة",
    copied: "تم نسخ الملخص",
    pdf: "تقرير التقدم بصيغة PDF",
    pdfHint: "صفحة واحدة للطباعة أو المشاركة",
  },
  summary: {
    title: "ملخص التمارين المنزلية: {{name}}",
    period: "الفترة: من {{start}} إلى {{end}}",
    adherence: "الالتزام: {{percent}}",
    feedbackDays:
      "الأيام المقررة التي ورد فيها تقييم: {{reportedDayCount}} من {{dueDayCount}}",
    pain: "الألم (من 0 إلى 10): المتوسط {{average}}، الأعلى {{highest}}، الأحدث {{latest}}",
    difficulty:
      "الصعوبة (من 1 إلى 5): المتوسط {{average}}، الأعلى {{highest}}، الأحدث {{latest}}",
    programChanges: "إسناد البرنامج أو تعديله: {{dates}}",
    exercise: "- {{name}}: أُنجز {{completedCount}} من {{scheduledCount}}",
    source: "وفق ما أفاد به المريض في تطبيق مرونة.",
  },
};

export { progress };
