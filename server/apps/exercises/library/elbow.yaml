- id: elbow-bend
  name: { en: Elbow bend and straighten, ar: ثني المرفق وفرده }
  position: standing
  equipment: []
  aliases:
    en: [elbow flexion and extension, elbow AROM, active elbow flexion, arm bend, hand to shoulder]
    ar: [ثني ومد الكوع, تني وفرد الكوع, طعج الكوع, تحريك الكوع]
  steps:
    en:
      - Stand with your arm by your side, palm facing forward.
      - Bend your elbow to bring your hand toward your shoulder.
      - Lower your hand until your elbow is straight.
    ar:
      - قف وذراعك بجانبك وراحة يدك للأمام.
      - اثنِ مرفقك لتقرّب يدك من كتفك.
      - أنزل يدك حتى يستقيم المرفق.

- id: assisted-elbow-bend
  name: { en: Assisted elbow bend, ar: ثني المرفق بمساعدة اليد الأخرى }
  position: sitting
  equipment: [chair]
  aliases:
    en:
      [elbow flexion stretch, elbow AAROM, passive elbow flexion, self-assisted elbow flexion,
       elbow PROM]
    ar: [ثني الكوع بمساعدة, تني الكوع بالإيد التانية, إطالة ثني الكوع, تليين الكوع]
  steps:
    en:
      - Sit tall and hold your wrist with your other hand.
      - Gently guide your hand toward your shoulder.
      - Hold, then lower your arm slowly.
    ar:
      - اجلس معتدلًا وأمسك رسغك باليد الأخرى.
      - قرّب يدك من كتفك برفق.
      - اثبت، ثم أنزل ذراعك ببطء.

- id: elbow-extension-stretch
  name: { en: Elbow straightening stretch, ar: فرد المرفق بالجاذبية }
  position: supine
  equipment: [mat, towel]
  aliases:
    en:
      [elbow extension stretch, gravity-assisted elbow extension, passive elbow extension,
       elbow hang, LLLD elbow stretch]
    ar: [فرد الكوع على فوطة, مد الكوع, تمديد الكوع على بشكير, بسط المرفق بالجاذبية]
  steps:
    en:
      - Lie on your back with a rolled towel under your upper arm, just above the elbow.
      - Start with your elbow bent and your palm facing you.
      - Let your forearm sink slowly until your elbow is as straight as it will go.
      - Hold, then bend your elbow again.
    ar:
      - استلقِ على ظهرك وضع منشفة ملفوفة تحت عضدك فوق المرفق مباشرة.
      - ابدأ ومرفقك مثني وراحة يدك نحوك.
      - دَع ساعدك ينزل ببطء حتى يستقيم المرفق قدر الإمكان.
      - اثبت، ثم اثنِ مرفقك من جديد.

- id: forearm-rotation
  name: { en: "Palm up, palm down", ar: تقليب راحة اليد }
  position: sitting
  equipment: [chair]
  aliases:
    en:
      [pronation and supination, forearm rotation, pro sup, forearm turns, forearm twist,
       forearm AROM, wrist turning]
    ar: [كب واستلقاء الساعد, الكب والبسط, تدوير الساعد, قلب الكف, لف الإيد, برم الساعد]
  steps:
    en:
      - Sit with your elbow bent and tucked in at your side.
      - Turn your palm up toward the ceiling.
      - Turn your palm down toward the floor, keeping your elbow still.
    ar:
      - اجلس ومرفقك مثني وملاصق لجنبك.
      - أدِر راحة يدك نحو السقف.
      - أدِرها نحو الأرض مع إبقاء المرفق ثابتًا.

- id: dumbbell-forearm-rotation
  name: { en: Forearm turn with weight, ar: تدوير الساعد بالثقل }
  position: sitting
  equipment: [table, dumbbell]
  aliases:
    en:
      [resisted pronation and supination, hammer rotation, weighted forearm twist,
       supinator strengthening, pronator strengthening]
    ar: [الكب والاستلقاء بمقاومة, لف الساعد بالدمبل, لف الشاكوش, برم الإيد بوزن]
  steps:
    en:
      - Rest your forearm on a table and hold a weight upright over the edge.
      - Slowly turn your palm up.
      - Slowly turn your palm down, keeping your elbow still.
    ar:
      - أسند ساعدك إلى طاولة وأمسك ثقلًا عموديًا خارج الحافة.
      - أدِر راحة يدك للأعلى ببطء.
      - أدِرها للأسفل ببطء مع إبقاء المرفق ثابتًا.

- id: dumbbell-biceps-curl
  name: { en: Biceps curl with weight, ar: ثني المرفق بالثقل }
  position: standing
  equipment: [dumbbell]
  aliases:
    en: [bicep curl, arm curl, resisted elbow flexion, dumbbell curl, biceps strengthening]
    ar: [بايسبس بالدمبل, تمرين الباي, تقوية العضلة ذات الرأسين, تني الكوع بوزن]
  steps:
    en:
      - Stand holding a weight by your side, palm facing forward.
      - Bend your elbow to lift the weight toward your shoulder.
      - Lower it slowly, keeping your elbow at your side.
    ar:
      - قف وأمسك ثقلًا بجانبك وراحة يدك للأمام.
      - اثنِ مرفقك لترفع الثقل نحو كتفك.
      - أنزله ببطء مع إبقاء المرفق بجانبك.

- id: band-biceps-curl
  name: { en: Biceps curl with band, ar: ثني المرفق بشريط المقاومة }
  position: standing
  equipment: [resistance_band]
  aliases:
    en: [theraband bicep curl, banded arm curl, elastic elbow flexion, tubing curl]
    ar: [بايسبس بالمطاط, باي بالأستك, ثني الكوع بالثيراباند, تقوية الذراع بالمغيطة]
  steps:
    en:
      - Stand on one end of a band and hold the other end, palm facing forward.
      - Bend your elbow to bring your hand toward your shoulder.
      - Lower your hand slowly, keeping your elbow at your side.
    ar:
      - قف على طرف الشريط وأمسك طرفه الآخر وراحة يدك للأمام.
      - اثنِ مرفقك لتقرّب يدك من كتفك.
      - أنزل يدك ببطء مع إبقاء المرفق بجانبك.

- id: band-triceps-pushdown
  name: { en: Triceps push-down with band, ar: فرد المرفق بشريط المقاومة }
  position: standing
  equipment: [resistance_band]
  aliases:
    en: [tricep pressdown, resisted elbow extension, theraband triceps extension, triceps pull-down]
    ar: [ترايسبس بالمطاط, تراي بالأستك, مد الكوع بالثيراباند, تقوية العضلة ثلاثية الرؤوس]
  steps:
    en:
      - Fix a band firmly above head height and stand facing it.
      - Hold the band with your elbow bent at your side.
      - Push your hand down until your elbow is straight.
      - Let your elbow bend again slowly.
    ar:
      - ثبّت الشريط بإحكام أعلى من مستوى رأسك وقف مواجهًا له.
      - أمسك الشريط ومرفقك مثني بجانبك.
      - ادفع يدك للأسفل حتى يستقيم المرفق.
      - دَع مرفقك ينثني ببطء.

- id: lying-triceps-extension
  name: { en: Lying triceps extension, ar: فرد المرفق بالثقل أثناء الاستلقاء }
  position: supine
  equipment: [mat, dumbbell]
  aliases:
    en:
      [supine elbow extension, skull crusher, French press, overhead elbow extension,
       tricep strengthening]
    ar: [ترايسبس بالدمبل, تراي وانت نايم, مد الكوع وأنت منسدح, فرد الكوع بوزن]
  steps:
    en:
      - Lie on your back holding a weight, with your arm pointing at the ceiling.
      - Bend your elbow slowly to lower the weight beside your head.
      - Straighten your elbow, keeping your upper arm still.
    ar:
      - استلقِ على ظهرك وأمسك ثقلًا وذراعك ممدودة نحو السقف.
      - اثنِ مرفقك ببطء لتنزل الثقل بجانب رأسك.
      - افرد مرفقك مع إبقاء العضد ثابتًا.

- id: eccentric-wrist-extension
  name: { en: Slow wrist lowering with weight, ar: إنزال الرسغ ببطء بالثقل }
  position: sitting
  equipment: [table, dumbbell]
  aliases:
    en:
      [eccentric wrist extension, tennis elbow eccentrics, lateral epicondylitis exercise,
       ECRB loading, wrist drop negatives]
    ar: [بسط الرسغ اللامركزي, تمرين كوع التنس, مرفق لاعب التنس, تنزيل المعصم بالدمبل شوي شوي]
  steps:
    en:
      - Rest your forearm on a table, palm down, holding a weight over the edge.
      - Use your other hand to lift your wrist up.
      - Take that hand away, then lower the weight very slowly.
    ar:
      - أسند ساعدك إلى طاولة وراحة يدك للأسفل، وأمسك ثقلًا خارج الحافة.
      - ارفع رسغك بمساعدة اليد الأخرى.
      - أبعد اليد المساعدة، ثم أنزل الثقل ببطء شديد.

- id: ulnar-nerve-glide
  name: { en: Ulnar nerve glide, ar: انزلاق العصب الزندي }
  position: standing
  equipment: []
  aliases:
    en:
      [ulnar nerve flossing, ulnar nerve slider, cubital tunnel exercise, ULNT3, waiter's tray,
       ulnar neural mobilisation]
    ar: [تحريك العصب الزندي, تزليق عصب الكوع, تمرين النفق المرفقي, حركة الجرسون]
  steps:
    en:
      - Stand with your arm out to the side at shoulder height, palm down.
      - Bend your wrist back.
      - Bend your elbow and gently bring your fingers toward your ear, palm up.
      - Straighten your arm slowly and relax your wrist.
    ar:
      - قف وذراعك ممدودة إلى الجانب بمستوى الكتف وراحة يدك للأسفل.
      - اثنِ رسغك للخلف.
      - اثنِ مرفقك وقرّب أصابعك من أذنك برفق وراحة يدك للأعلى.
      - افرد ذراعك ببطء وأرخِ رسغك.

- id: radial-nerve-glide
  name: { en: Radial nerve glide, ar: انزلاق العصب الكعبري }
  position: standing
  equipment: []
  aliases:
    en:
      [radial nerve flossing, radial nerve slider, waiter's tip, radial tunnel exercise, ULNT2b,
       radial neural mobilisation]
    ar: [تحريك العصب الكعبري, تزليق عصب الساعد, تمرين النفق الكعبري, حركة البقشيش]
  steps:
    en:
      - Stand with your arm straight by your side.
      - Turn your arm inward and bend your wrist so your palm faces up behind you.
      - Gently move your arm a little back and away from your body.
      - Return slowly and relax your wrist.
    ar:
      - قف وذراعك مستقيمة بجانبك.
      - أدِر ذراعك للداخل واثنِ رسغك حتى تتجه راحة يدك للأعلى خلفك.
      - حرّك ذراعك برفق قليلًا للخلف وبعيدًا عن جسمك.
      - عُد ببطء وأرخِ رسغك.

- id: armchair-push-up
  name: { en: Armchair push-up, ar: رفع الجسم بالذراعين عن الكرسي }
  position: sitting
  equipment: [chair]
  aliases:
    en: [chair push-up, seated press-up, armchair dip, seated triceps dip]
    ar: [الضغط على مسندي الكرسي, تمرين الترايسبس على الكرسي]
  steps:
    en:
      - Sit in a sturdy armchair with your feet flat and your hands on the armrests.
      - Push down and straighten your elbows to lift your bottom off the seat.
      - Bend your elbows to sit down slowly.
    ar:
      - اجلس على كرسي ثابت وقدماك على الأرض ويداك على مسندي الذراعين.
      - ادفع إلى الأسفل وافرد مرفقيك لترفع جسمك عن المقعد.
      - اثنِ مرفقيك لتجلس ببطء.
