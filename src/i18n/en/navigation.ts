const navigation = {
  patients: "Patients",
  library: "Library",
  messages: "Messages",
  settings: "Settings",
  today: "Today",
  program: "Program",
  unreadTab: "{{label}}, {{unreadCount}} unread",
};

export { navigation };
