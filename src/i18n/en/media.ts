const media = {
  cameraDenied: {
    title: "Allow the camera",
    message:
      "Muruna can’t use the camera. You can allow it in your phone’s settings.",
  },
  playVideo: "Play video",
  pauseVideo: "Pause video",
  soundOn: "Turn the video’s sound on",
  soundOff: "Turn the video’s sound off",
  previousImage: "Previous picture",
  nextImage: "Next picture",
  imagePosition: "Picture {{position}} of {{total}}",
};

export { media };
