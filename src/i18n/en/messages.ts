const messages = {
  emergencyNotice: "Messages are not for emergencies.",
  readOnly: "This patient is archived. Restore them to send messages.",
  photo: "Photo",
  ownPrefix: "You:",
  scrollToLatest: "Go to the latest message",
  olderFailed: "Earlier messages didn’t load.",
  empty: {
    title: "No messages yet",
    patient: "Ask your therapist about your exercises, or send a photo.",
    therapist: "Send a note or a photo. Only you and this patient can see it.",
  },
  inbox: {
    emptyMessage:
      "Conversations with your patients appear here. Open a patient to write the first message.",
    openPatients: "Go to patients",
    queued: "Waiting to send",
    archived: "Archived",
    unreadCount_one: "{{count}} unread message",
    unreadCount_other: "{{count}} unread messages",
  },
  composer: {
    label: "Message",
    addPhoto: "Add a photo",
    takePhoto: "Take a photo",
    choosePhoto: "Choose from your photos",
    photoAttached: "Photo attached",
    removePhoto: "Remove photo",
    photoFailed: "This photo couldn’t be added. Try another one.",
  },
  viewer: {
    open: "Open photo",
    zoomIn: "Zoom in",
    zoomOut: "Zoom out",
    unavailable: "This photo didn’t load",
  },
};

export { messages };
