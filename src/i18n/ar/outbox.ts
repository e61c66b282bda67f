const outbox = {
  status: {
    waiting: "بانتظار الاتصال",
    pending: "جارٍ الإرسال…",
    sent: "أُرسلت",
    read: "قُرئت",
    failed: "لم تُرسل",
  },
  remove: {
    title: "إزالة هذه الرسالة؟",
    message: "لم تُرسل هذه الرسالة، وستُحذف من هذا الهاتف.",
  },
};

export { outbox };
