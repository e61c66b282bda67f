const exerciseEditor = {
  editTitle: "Edit exercise",
  fields: {
    nameEn: "Name in English",
    nameAr: "Name in Arabic",
    instructionsEn: "Instructions in English",
    instructionsAr: "Instructions in Arabic",
    instructionsHint: "One step on each line.",
    bodyRegion: "Body region",
    chooseRegion: "Choose",
  },
  media: {
    title: "Show the movement",
    limits: "One video of up to 60 seconds, or up to 4 photos.",
    add: { video: "Add a video", image: "Add photos" },
    camera: { video: "Record a video", image: "Take a photo" },
    library: { video: "Choose a video", image: "Choose photos" },
    removeVideo: "Remove the video",
    removeImage: "Remove photo {{position}}",
    preparing: {
      video: "Compressing the video",
      image: "Preparing the photos",
    },
  },
  usage_one:
    "Used in {{count}} active program. That patient will see your changes right away.",
  usage_other:
    "Used in {{count}} active programs. Those patients will see your changes right away.",
  save: "Save exercise",
  saved: "Exercise saved",
  uploading: "Uploading",
  errors: {
    noRegion: "Choose a body region.",
    videoTooLong:
      "This video is {{seconds}} seconds long. The limit is 60 seconds.",
    unreadableMedia:
      "This file couldn’t be prepared. Retry, or choose another.",
  },
  draft: {
    title: "Not uploaded yet",
    kept: "Kept as a draft on this phone, under “Mine”.",
    localOnly: "Saved on this phone only.",
    discard: "Discard draft",
    discardTitle: "Discard this draft?",
    discardMessage: "Its text and media exist only on this phone.",
  },
};

export { exerciseEditor };
