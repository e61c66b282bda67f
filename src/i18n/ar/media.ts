const media = {
  cameraDenied: {
    title: "السماح باستخدام الكاميرا",
    message:
      "لا يمكن لتطبيق مرونة استخدام الكاميرا. يمكنك السماح بذلك من إعدادات هاتفك.",
  },
  playVideo: "تشغيل الفيديو",
  pauseVideo: "إيقاف الفيديو مؤقتًا",
  soundOn: "تشغيل صوت الفيديو",
  soundOff: "كتم صوت الفيديو",
  previousImage: "الصورة السابقة",
  nextImage: "الصورة التالية",
  imagePosition: "الصورة {{position}} من {{total}}",
};

export { media };
