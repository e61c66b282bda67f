const outbox = {
  status: {
    waiting: "Waiting for connection",
    pending: "Sending…",
    sent: "Sent",
    read: "Read",
    failed: "Not sent",
  },
  remove: {
    title: "Remove this message?",
    message: "It wasn’t sent, and it will be deleted from this phone.",
  },
};

export { outbox };
