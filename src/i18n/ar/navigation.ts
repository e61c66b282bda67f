const navigation = {
  patients: "المرضى",
  library: "المكتبة",
  messages: "الرسائل",
  settings: "الإعدادات",
  today: "اليوم",
  program: "البرنامج",
  unreadTab: "{{label}}، غير المقروءة: {{unreadCount}}",
};

export { navigation };
