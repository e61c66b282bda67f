- id: wrist-extension
  name: { en: Wrist extension, ar: بسط الرسغ }
  position: sitting
  equipment: [table, towel]
  aliases:
    en:
      [wrist lift, wrist dorsiflexion, wrist AROM, active wrist extension, wrist bend backwards,
       wrist up and down]
    ar: [رفع المعصم, مد الرسغ, رفع الكف لفوق, تحريك مفصل الإيد, فرد الرسغ]
  steps:
    en:
      - Rest your forearm on a table, palm down, with a rolled towel under your wrist.
      - Let your hand hang over the edge.
      - Lift the back of your hand toward the ceiling, keeping your forearm still.
      - Lower your hand slowly.
    ar:
      - أسند ساعدك إلى طاولة وراحة يدك للأسفل، وضع منشفة ملفوفة تحت رسغك.
      - دَع يدك تتدلى من الحافة.
      - ارفع ظهر يدك نحو السقف مع إبقاء الساعد ثابتًا.
      - أنزل يدك ببطء.

- id: wrist-flexion
  name: { en: Wrist flexion, ar: ثني الرسغ }
  position: sitting
  equipment: [table, towel]
  aliases:
    en: [wrist bend, palmar flexion, wrist AROM, active wrist flexion, wrist bend forwards]
    ar: [ثني المعصم, تني الرسغ, طعج المعصم, ثني مفصل الإيد]
  steps:
    en:
      - Rest your forearm on a table, palm up, with a rolled towel under your wrist.
      - Let your hand relax over the edge.
      - Bend your wrist to bring your palm up toward you.
      - Lower your hand slowly.
    ar:
      - أسند ساعدك إلى طاولة وراحة يدك للأعلى، وضع منشفة ملفوفة تحت رسغك.
      - أرخِ يدك خارج الحافة.
      - اثنِ رسغك لترفع راحة يدك نحوك.
      - أنزل يدك ببطء.

- id: wrist-side-to-side
  name: { en: Wrist side to side, ar: تحريك الرسغ إلى الجانبين }
  position: sitting
  equipment: [table]
  aliases:
    en:
      [radial and ulnar deviation, wrist deviation, wrist wave, windscreen wiper, windshield wiper,
       RD UD]
    ar: [الانحراف الكعبري والزندي, تحريك المعصم يمين ويسار, تحريك الكف يمين وشمال, حركة المساحات]
  steps:
    en:
      - Rest your forearm and hand flat on a table, palm down.
      - Slide your hand toward the thumb side, keeping your forearm still.
      - Slide it slowly toward the little finger side.
    ar:
      - ضع ساعدك ويدك على طاولة وراحة يدك للأسفل.
      - حرّك يدك نحو جهة الإبهام مع إبقاء الساعد ثابتًا.
      - حرّكها ببطء نحو جهة الخنصر.

- id: wrist-circles
  name: { en: Wrist circles, ar: تدوير الرسغ }
  position: sitting
  equipment: [table]
  aliases:
    en: [wrist circumduction, wrist rolls, wrist rotations, hand circles]
    ar: [دوائر المعصم, لف الرسغ, برم المعصم, لف الإيد دواير]
  steps:
    en:
      - Rest your elbow on a table with your hand raised.
      - Close your fingers into a loose fist.
      - Draw a slow circle with your fist, keeping your forearm still.
      - Circle the other way.
    ar:
      - أسند مرفقك إلى طاولة ويدك مرفوعة.
      - اقبض أصابعك قبضة خفيفة.
      - ارسم بقبضتك دائرة ببطء مع إبقاء الساعد ثابتًا.
      - ارسم الدائرة في الاتجاه المعاكس.

- id: wrist-flexor-stretch
  name: { en: Wrist flexor stretch, ar: إطالة عضلات ثني الرسغ }
  position: standing
  equipment: []
  aliases:
    en:
      [wrist extension stretch, forearm flexor stretch, golfer's elbow stretch,
       passive wrist extension, stop sign stretch]
    ar: [إطالة قابضات الرسغ, تمديد باطن الساعد, استرتش المعصم, إطالة مرفق لاعب الجولف, شد الكف لورا]
  steps:
    en:
      - Hold your arm out in front of you with your elbow straight.
      - Bend your wrist back so your fingers point up.
      - With your other hand, gently draw your fingers toward you.
      - Hold, then release slowly.
    ar:
      - مُدّ ذراعك أمامك والمرفق مستقيم.
      - اثنِ رسغك للخلف حتى تتجه أصابعك للأعلى.
      - اسحب أصابعك نحوك برفق باليد الأخرى.
      - اثبت، ثم أرخِ يدك ببطء.

- id: wrist-extensor-stretch
  name: { en: Wrist extensor stretch, ar: إطالة عضلات بسط الرسغ }
  position: standing
  equipment: []
  aliases:
    en:
      [wrist flexion stretch, forearm extensor stretch, tennis elbow stretch, passive wrist flexion,
       Mills stretch, ECRB stretch]
    ar: [إطالة باسطات الرسغ, تمديد ظهر الساعد, استرتش الساعد, إطالة كوع التنس, شد الكف لتحت]
  steps:
    en:
      - Hold your arm out in front of you, elbow straight and palm down.
      - Let your wrist bend so your fingers point down.
      - With your other hand, gently press the back of your hand toward you.
      - Hold, then release slowly.
    ar:
      - مُدّ ذراعك أمامك والمرفق مستقيم وراحة يدك للأسفل.
      - اثنِ رسغك حتى تتجه أصابعك للأسفل.
      - اضغط ظهر يدك نحوك برفق باليد الأخرى.
      - اثبت، ثم أرخِ يدك ببطء.

- id: prayer-stretch
  name: { en: Palms together stretch, ar: إطالة الرسغين بضم الكفين }
  position: sitting
  equipment: [chair]
  aliases:
    en: [prayer stretch, wrist prayer position, namaste stretch, palm press]
    ar: [ضم الكفين, إطالة المعصمين, كف على كف, لزق الإيدين ببعض]
  steps:
    en:
      - Put your palms together in front of your chest, fingers pointing up.
      - Lower your hands slowly and let your elbows move outward.
      - Keep your palms touching and hold.
      - Raise your hands again.
    ar:
      - ضُمّ راحتي يديك أمام صدرك والأصابع للأعلى.
      - أنزل يديك ببطء ودَع مرفقيك يتجهان للخارج.
      - أبقِ الراحتين متلاصقتين واثبت.
      - ارفع يديك من جديد.

- id: reverse-prayer-stretch
  name: { en: Backs of hands together stretch, ar: إطالة الرسغين بضم ظهري الكفين }
  position: sitting
  equipment: [chair]
  aliases:
    en: [reverse prayer stretch, Phalen position, bilateral wrist flexion stretch]
    ar: [ضم الكفين بالعكس, ضهر الإيد على ضهر الإيد]
  steps:
    en:
      - Put the backs of your hands together in front of your chest, fingers pointing down.
      - Lower your elbows slowly, keeping your hands touching.
      - Hold, then raise your elbows again.
    ar:
      - ضُمّ ظهري كفّيك أمام صدرك والأصابع للأسفل.
      - أنزل مرفقيك ببطء مع إبقاء الكفّين متلاصقتين.
      - اثبت، ثم ارفع مرفقيك من جديد.

- id: dart-throwers-motion
  name: { en: Dart thrower's motion, ar: حركة رمي السهم بالرسغ }
  position: sitting
  equipment: [table]
  aliases:
    en: [DTM, dart throwing, diagonal wrist movement, midcarpal motion, scapholunate exercise]
    ar: [رمي السهام, حركة الرسغ القطرية, حركة الدارت, رمي النيشان]
  steps:
    en:
      - Rest your elbow on a table and hold your fingers as if holding a dart.
      - Tilt your wrist back and toward the thumb side.
      - Move it slowly forward and toward the little finger side, as if throwing.
    ar:
      - أسند مرفقك إلى طاولة وضُمّ أصابعك كأنك تمسك سهمًا صغيرًا.
      - أمِل رسغك للخلف ونحو جهة الإبهام.
      - حرّكه ببطء للأمام ونحو جهة الخنصر كأنك ترمي السهم.

- id: isometric-wrist-extension
  name: { en: Wrist lift against hand, ar: رفع الرسغ ضد مقاومة اليد }
  position: sitting
  equipment: [table]
  aliases:
    en:
      [isometric wrist extension, static wrist extension, wrist isometrics, tennis elbow isometrics]
    ar: [بسط الرسغ الثابت, أيزومترك المعصم, تمرين كوع التنس الثابت]
  steps:
    en:
      - Rest your forearm on a table, palm down.
      - Place your other hand on the back of that hand.
      - Try gently to lift the lower hand while the top hand keeps it still.
      - Hold while breathing normally, then relax.
    ar:
      - أسند ساعدك إلى طاولة وراحة يدك للأسفل.
      - ضع يدك الأخرى على ظهر تلك اليد.
      - حاول رفع اليد السفلى برفق بينما تمنعها اليد العليا من الحركة.
      - اثبت وتنفّس بشكل طبيعي، ثم استرخِ.

- id: dumbbell-wrist-extension
  name: { en: Wrist extension with weight, ar: بسط الرسغ بالثقل }
  position: sitting
  equipment: [table, dumbbell]
  aliases:
    en:
      [reverse wrist curl, resisted wrist extension, wrist extensor strengthening,
       palm down wrist curl]
    ar: [تقوية باسطات الرسغ, رفع المعصم بالدمبل, رفع الرسغ بوزن, تقوية الساعد]
  steps:
    en:
      - Rest your forearm on a table, palm down, holding a weight over the edge.
      - Lift the weight by raising the back of your hand.
      - Lower it slowly, keeping your forearm on the table.
    ar:
      - أسند ساعدك إلى طاولة وراحة يدك للأسفل، وأمسك ثقلًا خارج الحافة.
      - ارفع الثقل برفع ظهر يدك.
      - أنزله ببطء مع إبقاء الساعد على الطاولة.

- id: dumbbell-wrist-flexion
  name: { en: Wrist flexion with weight, ar: ثني الرسغ بالثقل }
  position: sitting
  equipment: [table, dumbbell]
  aliases:
    en:
      [wrist curl, resisted wrist flexion, wrist flexor strengthening, palm up wrist curl,
       golfer's elbow strengthening]
    ar: [تقوية قابضات الرسغ, ثني المعصم بالدمبل, تني الرسغ بوزن, ريست كيرل]
  steps:
    en:
      - Rest your forearm on a table, palm up, holding a weight over the edge.
      - Curl your wrist to lift the weight toward you.
      - Lower it slowly, keeping your forearm on the table.
    ar:
      - أسند ساعدك إلى طاولة وراحة يدك للأعلى، وأمسك ثقلًا خارج الحافة.
      - اثنِ رسغك لترفع الثقل نحوك.
      - أنزله ببطء مع إبقاء الساعد على الطاولة.

- id: dumbbell-radial-deviation
  name: { en: Thumb-up wrist lift with weight, ar: رفع الرسغ جهة الإبهام بالثقل }
  position: sitting
  equipment: [table, dumbbell]
  aliases:
    en:
      [resisted radial deviation, wrist hammer lift, radial deviation strengthening,
       sideways wrist curl]
    ar: [الانحراف الكعبري بمقاومة, حركة المطرقة, حركة الشاكوش, رفع المعصم بالجنب بالدمبل]
  steps:
    en:
      - Rest your forearm on a table, thumb up, holding a weight over the edge.
      - Tilt your wrist up toward the ceiling.
      - Lower it slowly, keeping your forearm still.
    ar:
      - أسند ساعدك إلى طاولة والإبهام للأعلى، وأمسك ثقلًا خارج الحافة.
      - أمِل رسغك للأعلى نحو السقف.
      - أنزله ببطء مع إبقاء الساعد ثابتًا.

- id: tendon-glides
  name: { en: Finger tendon glides, ar: انزلاق أوتار الأصابع }
  position: sitting
  equipment: [table]
  aliases:
    en:
      [tendon gliding, TGE, flexor tendon glides, five hand positions, fist series,
       carpal tunnel tendon glides]
    ar: [تزليق الأوتار, زحلقة أوتار اليد, تمارين أوتار الصوابع, أوتار النفق الرسغي]
  steps:
    en:
      - Rest your elbow on a table with your wrist and fingers straight.
      - Curl your fingertips into a hook, then straighten them.
      - Bend only at the big knuckles to make a flat roof.
      - Fold your straight fingertips down onto your palm.
      - Curl into a full fist, then open your hand.
    ar:
      - أسند مرفقك إلى طاولة والرسغ والأصابع مستقيمة.
      - اثنِ أطراف أصابعك على شكل خطاف، ثم افردها.
      - اثنِ مفاصل قاعدة الأصابع وحدها لتصنع سطحًا مستويًا.
      - أنزل أطراف أصابعك مستقيمة إلى راحة يدك.
      - اقبض يدك قبضة كاملة، ثم افتحها.

- id: full-fist
  name: { en: Make a fist, ar: قبض اليد وفتحها }
  position: sitting
  equipment: [table]
  aliases:
    en:
      [full fist, composite fist, hand open and close, fist pumps, finger flexion and extension,
       grip and release]
    ar: [القبضة الكاملة, فتح وقفل الإيد, سكر وافتح إيدك, ضم الصوابع, صك اليد]
  steps:
    en:
      - Rest your elbow on a table with your fingers straight.
      - Curl all your fingers into your palm, with your thumb outside.
      - Open your hand and straighten your fingers fully.
    ar:
      - أسند مرفقك إلى طاولة وأصابعك مستقيمة.
      - اثنِ أصابعك كلها إلى راحة يدك والإبهام خارجها.
      - افتح يدك وافرد أصابعك تمامًا.

- id: hook-fist
  name: { en: Hook fist, ar: قبضة الخطاف }
  position: sitting
  equipment: [table]
  aliases:
    en: [claw fist, claw stretch, intrinsic minus, IP flexion, hook grip, intrinsic stretch]
    ar: [قبضة المخلب, ثني أطراف الأصابع, تني عقل الصوابع, طعج روس الأصابع]
  steps:
    en:
      - Rest your elbow on a table with your fingers pointing up.
      - Bend the top and middle joints of your fingers, keeping the big knuckles straight.
      - Straighten your fingers again.
    ar:
      - أسند مرفقك إلى طاولة وأصابعك للأعلى.
      - اثنِ المفاصل الطرفية والوسطى للأصابع مع إبقاء مفاصل القاعدة مستقيمة.
      - افرد أصابعك من جديد.

- id: knuckle-bend
  name: { en: Knuckle bend, ar: ثني مفاصل قاعدة الأصابع }
  position: sitting
  equipment: [table]
  aliases:
    en:
      [tabletop hand position, MCP flexion, duck hand, intrinsic plus, lumbrical exercise, roof top]
    ar: [وضع سطح الطاولة لليد, منقار البطة, ثني البراجم, ثني المفاصل السنعية السلامية]
  steps:
    en:
      - Rest your elbow on a table with your fingers pointing up.
      - Bend at the big knuckles, keeping your fingers straight like a flat roof.
      - Raise your fingers again.
    ar:
      - أسند مرفقك إلى طاولة وأصابعك للأعلى.
      - اثنِ مفاصل قاعدة الأصابع مع إبقاء الأصابع مستقيمة كسطح مستوٍ.
      - ارفع أصابعك من جديد.

- id: straight-fist
  name: { en: Straight fist, ar: القبضة المستقيمة }
  position: sitting
  equipment: [table]
  aliases:
    en: [flat fist, FDS glide, superficialis fist, sublimis fist, half fist]
    ar: [القبضة المسطحة, نص قبضة, لمس الكف بالصوابع, انزلاق الوتر السطحي]
  steps:
    en:
      - Rest your elbow on a table with your fingers pointing up.
      - Bend the big knuckles and middle joints, keeping your fingertips straight.
      - Rest your finger pads on the base of your palm.
      - Open your hand again.
    ar:
      - أسند مرفقك إلى طاولة وأصابعك للأعلى.
      - اثنِ مفاصل القاعدة والمفاصل الوسطى مع إبقاء أطراف الأصابع مستقيمة.
      - المس أسفل راحة يدك بباطن أصابعك.
      - افتح يدك من جديد.

- id: finger-spread
  name: { en: Finger spread, ar: مباعدة الأصابع وضمها }
  position: sitting
  equipment: [table]
  aliases:
    en:
      [finger abduction and adduction, finger fan, finger splay, interossei exercise,
       fingers apart and together]
    ar: [تبعيد وتقريب الأصابع, تفريق الأصابع, فتح الصوابع, مروحة الأصابع]
  steps:
    en:
      - Rest your hand flat on a table with your fingers together.
      - Spread your fingers wide apart, keeping them straight.
      - Slide them back together.
    ar:
      - ضع يدك مبسوطة على طاولة وأصابعك مضمومة.
      - باعِد بين أصابعك مع إبقائها مستقيمة.
      - ضُمّها من جديد.

- id: finger-lift
  name: { en: Finger lift, ar: رفع الأصابع عن الطاولة }
  position: sitting
  equipment: [table]
  aliases:
    en:
      [single finger extension, finger raises, finger taps, piano fingers, extensor tendon glide,
       EDC exercise]
    ar: [بسط الأصابع, رفع صباع صباع, رفع إصبع إصبع, حركة البيانو]
  steps:
    en:
      - Rest your hand flat on a table, palm down.
      - Lift one finger while the others stay down.
      - Lower it slowly, then move on to the next finger.
    ar:
      - ضع يدك مبسوطة على طاولة وراحتها للأسفل.
      - ارفع إصبعًا مع إبقاء بقية الأصابع على الطاولة.
      - أنزله ببطء، ثم انتقل إلى الإصبع التالي.

- id: fingertip-blocking
  name: { en: Blocked fingertip bend, ar: ثني طرف الإصبع مع التثبيت }
  position: sitting
  equipment: [table]
  aliases:
    en: [DIP blocking, DIPJ flexion, FDP glide, distal joint blocking, isolated fingertip flexion]
    ar: [ثني المفصل الطرفي, ثني المفصل السلامي البعيد, تني عقلة الصباع, ثني راس الإصبع]
  steps:
    en:
      - Rest your arm on a table with your fingers straight.
      - With your other hand, hold one finger just below its top joint.
      - Bend only the fingertip.
      - Straighten it again.
    ar:
      - أسند ذراعك إلى طاولة وأصابعك مستقيمة.
      - ثبّت الإصبع باليد الأخرى تحت مفصله الطرفي مباشرة.
      - اثنِ طرف الإصبع وحده.
      - افرده من جديد.

- id: middle-joint-blocking
  name: { en: Blocked middle joint bend, ar: ثني المفصل الأوسط للإصبع مع التثبيت }
  position: sitting
  equipment: [table]
  aliases:
    en:
      [PIP blocking, PIPJ flexion, proximal joint blocking, isolated FDS exercise, finger blocking]
    ar: [ثني المفصل السلامي القريب, تني العقلة الوسطانية, ثني نص الإصبع, تثبيت الصباع]
  steps:
    en:
      - Rest your arm on a table with your fingers straight.
      - With your other hand, hold one finger just below its middle joint.
      - Bend the finger at the middle joint.
      - Straighten it again.
    ar:
      - أسند ذراعك إلى طاولة وأصابعك مستقيمة.
      - ثبّت الإصبع باليد الأخرى تحت مفصله الأوسط مباشرة.
      - اثنِ الإصبع من المفصل الأوسط.
      - افرده من جديد.

- id: thumb-opposition
  name: { en: Thumb to fingertips, ar: لمس الأصابع بالإبهام }
  position: sitting
  equipment: [table]
  aliases:
    en: [thumb opposition, Kapandji, finger to thumb touch, make an O, OK sign, finger dexterity]
    ar: [مقابلة الإبهام, لمس الصوابع بالصباع الكبير, حلقة الإبهام, لمس روس الأصابع]
  steps:
    en:
      - Rest your elbow on a table with your hand open.
      - Touch your thumb to the tip of your index finger to make a ring.
      - Open your hand.
      - Touch each of the other fingertips in turn.
    ar:
      - أسند مرفقك إلى طاولة ويدك مفتوحة.
      - المس طرف السبابة بإبهامك لتصنع حلقة.
      - افتح يدك.
      - المس أطراف بقية الأصابع بالترتيب.

- id: thumb-across-palm
  name: { en: Thumb across palm, ar: ثني الإبهام نحو راحة اليد }
  position: sitting
  equipment: [table]
  aliases:
    en:
      [thumb flexion, composite thumb flexion, thumb bend, thumb to base of little finger,
       thumb AROM]
    ar: [ثني الإبهام, تني الصباع الكبير, الإبهام لقاعدة الخنصر, طعج الإصبع الكبير]
  steps:
    en:
      - Rest your elbow on a table with your hand open.
      - Bend your thumb across your palm toward the base of your little finger.
      - Move it back out to the side.
    ar:
      - أسند مرفقك إلى طاولة ويدك مفتوحة.
      - اثنِ إبهامك عبر راحة يدك نحو قاعدة الخنصر.
      - أعِده إلى الجانب.

- id: thumb-abduction
  name: { en: Thumb away from palm, ar: إبعاد الإبهام عن راحة اليد }
  position: sitting
  equipment: [table]
  aliases:
    en:
      [thumb abduction, palmar abduction, APB exercise, web space opening, thumb C shape,
       CMC exercise]
    ar: [تبعيد الإبهام, فتح الإبهام, فتح الصباع الكبير, قاعدة الإبهام]
  steps:
    en:
      - Rest your hand on a table on its little finger side.
      - Start with your thumb against your index finger.
      - Move your thumb away from your palm, as if reaching around a glass.
      - Bring it back slowly.
    ar:
      - أسند يدك إلى طاولة على جهة الخنصر.
      - ابدأ وإبهامك ملاصق للسبابة.
      - أبعد إبهامك عن راحة يدك كأنك تمسك كوبًا.
      - أعِده ببطء.

- id: thumb-tip-bend
  name: { en: Thumb tip bend, ar: ثني طرف الإبهام }
  position: sitting
  equipment: [table]
  aliases:
    en: [thumb IP flexion, thumb IPJ bend, FPL glide, thumb blocking, isolated thumb flexion]
    ar: [ثني عقلة الإبهام, تني طرف الصباع الكبير, ثني راس الإبهام, المفصل السلامي للإبهام]
  steps:
    en:
      - Rest your arm on a table with your thumb straight.
      - Bend only the tip of your thumb, keeping its base still.
      - Straighten the tip again.
    ar:
      - أسند ذراعك إلى طاولة وإبهامك مستقيم.
      - اثنِ طرف الإبهام وحده مع إبقاء قاعدته ثابتة.
      - افرد طرف الإبهام من جديد.

- id: thumb-extension
  name: { en: Thumbs up, ar: رفع الإبهام }
  position: sitting
  equipment: [table]
  aliases:
    en:
      [thumb extension, thumb lift, radial abduction, hitchhiker thumb, EPL exercise,
       De Quervain exercise]
    ar: [بسط الإبهام, فرد الصباع الكبير, حركة اللايك, تمرين دي كيرفان]
  steps:
    en:
      - Rest your hand on a table on its little finger side, in a loose fist.
      - Lift your thumb toward the ceiling, keeping your wrist still.
      - Lower it slowly.
    ar:
      - أسند يدك إلى طاولة على جهة الخنصر واقبضها قبضة خفيفة.
      - ارفع إبهامك نحو السقف مع إبقاء الرسغ ثابتًا.
      - أنزله ببطء.

- id: hand-ball-squeeze
  name: { en: Hand grip with ball, ar: عصر الكرة باليد }
  position: sitting
  equipment: [table, small_ball]
  aliases:
    en:
      [grip strengthening, stress ball squeeze, power grip, gross grasp, hand squeeze,
       sponge squeeze, putty squeeze, putty grip]
    ar: [تقوية القبضة, ضغط الكورة بالإيد, عصر الطابة, كبس الطابة, كرة الإسفنج]
  steps:
    en:
      - Rest your forearm on a table and hold a soft ball in your palm.
      - Squeeze the ball with your fingers and thumb, keeping your wrist straight.
      - Hold, then let your fingers relax.
    ar:
      - أسند ساعدك إلى طاولة وأمسك كرة لينة في راحة يدك.
      - اعصر الكرة بأصابعك وإبهامك مع إبقاء الرسغ مستقيمًا.
      - اثبت، ثم أرخِ أصابعك.

- id: towel-wring
  name: { en: Towel twist, ar: عصر المنشفة }
  position: sitting
  equipment: [chair, towel]
  aliases:
    en: [towel wring, wringing a cloth, tennis elbow twist]
    ar: [عصر الفوطة, برم البشكير, لف الفوطة بالإيدين]
  steps:
    en:
      - Sit and hold a rolled towel in front of you with both hands, palms down.
      - Twist your hands in opposite directions, as if wringing out water.
      - Twist the other way, keeping your shoulders relaxed.
    ar:
      - اجلس وأمسك منشفة ملفوفة أمامك بكلتا يديك والراحتان للأسفل.
      - لُفّ يديك في اتجاهين متعاكسين كأنك تعصر منها الماء.
      - لُفّهما في الاتجاه الآخر مع إبقاء كتفيك مسترخيتين.

- id: putty-pinch
  name: { en: Fingertip pinch with putty, ar: قرص المعجون بأطراف الأصابع }
  position: sitting
  equipment: [table, putty]
  aliases:
    en:
      [tip pinch, pincer grip, tripod pinch, pinch strengthening, theraputty pinch, three jaw chuck]
    ar: [قرص الصلصال, ضغط المعجونة, قرص الطين, تقوية مسكة الصوابع, القبضة الملقطية]
  steps:
    en:
      - Hold a small ball of putty between your thumb and fingertips.
      - Press your thumb and fingertips together, keeping them rounded.
      - Release and reshape the putty.
    ar:
      - أمسك كرة صغيرة من المعجون بين إبهامك وأطراف أصابعك.
      - اضغط بالإبهام وأطراف الأصابع معًا مع إبقائها مقوّسة.
      - أرخِ أصابعك وأعِد تشكيل المعجون.

- id: putty-key-pinch
  name: { en: Key pinch with putty, ar: مسكة المفتاح بالمعجون }
  position: sitting
  equipment: [table, putty]
  aliases:
    en: [lateral pinch, key grip, thumb press, theraputty thumb strengthening, thumb adduction]
    ar: [القرصة الجانبية, ضغط الصلصال بالإبهام, كبس المعجونة, تقوية الصباع الكبير]
  steps:
    en:
      - Curl your fingers and place putty on the side of your index finger.
      - Press your thumb down into the putty, as if holding a key.
      - Lift your thumb and reshape the putty.
    ar:
      - اثنِ أصابعك وضع المعجون على جانب السبابة.
      - اضغط المعجون بإبهامك كأنك تمسك مفتاحًا.
      - ارفع إبهامك وأعِد تشكيل المعجون.

- id: rubber-band-finger-extension
  name: { en: Finger opening with rubber band, ar: فتح الأصابع بالرباط المطاطي }
  position: sitting
  equipment: [table, rubber_band]
  aliases:
    en:
      [resisted finger extension, elastic band finger spread, finger extensor strengthening,
       finger web]
    ar: [بسط الأصابع بمقاومة, فتح الصوابع بالأستك, فتح الأصابع بالمغيطة, مطاطة الأصابع]
  steps:
    en:
      - Bring your fingertips and thumb together and loop a rubber band around them.
      - Open your fingers and thumb against the band.
      - Let them close slowly.
    ar:
      - ضُمّ أطراف أصابعك وإبهامك وضع حولها رباطًا مطاطيًا.
      - افتح أصابعك وإبهامك ضد مقاومة الرباط.
      - ضُمّها ببطء.

- id: median-nerve-glide
  name: { en: Median nerve glide, ar: انزلاق العصب المتوسط }
  position: standing
  equipment: []
  aliases:
    en:
      [median nerve flossing, median nerve slider, carpal tunnel nerve glide, CTS exercise, ULNT1,
       neural mobilisation]
    ar: [تحريك العصب الأوسط, تزليق العصب الناصف, تمرين النفق الرسغي, عصب الإيد]
  steps:
    en:
      - Stand with your arm out to the side, elbow bent and palm facing your head.
      - Slowly straighten your elbow, so your palm faces up.
      - Gently bend your wrist back so your fingers point toward the floor.
      - Relax your wrist and bend your elbow again.
    ar:
      - قف وذراعك مرفوعة إلى الجانب والمرفق مثني وراحة يدك نحو رأسك.
      - افرد مرفقك ببطء لتتجه راحة يدك للأعلى.
      - اثنِ رسغك للخلف برفق حتى تتجه أصابعك نحو الأرض.
      - أرخِ رسغك واثنِ مرفقك من جديد.
