const media = {
  permission: {
    camera: {
      title: "السماح باستخدام الكاميرا",
      message:
        "لا يمكن لتطبيق مرونة استخدام الكاميرا. يمكنك السماح بذلك من إعدادات هاتفك.",
    },
    library: {
      title: "السماح بالوصول إلى الصور",
      message:
        "لا يمكن لتطبيق مرونة فتح صورك. يمكنك السماح بذلك من إعدادات هاتفك.",
    },
    openSettings: "فتح الإعدادات",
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
