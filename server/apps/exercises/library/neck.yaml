- id: chin-tuck
  name: { en: Chin tuck, ar: سحب الذقن للخلف }
  position: sitting
  equipment: [chair]
  aliases:
    en:
      [cervical retraction, neck retraction, McKenzie neck retraction, double chin, head retraction,
       dorsal glide, Otago neck movements]
    ar: [إرجاع الذقن, دخل الدقن لجوه, رجع راسك لورا, سحب الرقبة للخلف, ماكنزي للرقبة]
  steps:
    en:
      - Sit tall and look straight ahead.
      - Glide your head straight back, as if making a double chin.
      - Keep your eyes level and hold.
      - Relax and return to the start.
    ar:
      - اجلس معتدلًا وانظر أمامك.
      - اسحب رأسك للخلف في خط مستقيم مع إدخال ذقنك.
      - أبقِ نظرك للأمام واثبت.
      - استرخِ وعُد إلى وضع البداية.

- id: lying-chin-nod
  name: { en: Lying chin nod, ar: إيماءة الذقن أثناء الاستلقاء }
  position: supine
  equipment: [mat, towel]
  aliases:
    en: [supine chin tuck, deep neck flexor activation, DNF, craniocervical flexion, CCF, head nod]
    ar: [تقوية عضلات الرقبة العميقة, ضم الدقن وانت نايم, سحب الذقن وأنت منسدح, ثني أعلى العنق]
  steps:
    en:
      - Lie on your back with your knees bent and a folded towel under your head.
      - Nod gently to bring your chin toward your throat.
      - Hold, keeping your head on the towel.
      - Relax slowly.
    ar:
      - استلقِ على ظهرك وركبتاك مثنيتان وتحت رأسك منشفة مطوية.
      - أومئ برفق لتقرّب ذقنك من حلقك.
      - اثبت مع إبقاء رأسك على المنشفة.
      - استرخِ ببطء.

- id: neck-rotation
  name: { en: Neck turn, ar: تدوير الرقبة }
  position: sitting
  equipment: [chair]
  aliases:
    en:
      [cervical rotation, neck rotation, head turns, look over your shoulder, neck AROM,
       Otago head movements]
    ar: [دوران العنق, لف الرقبة, لف الراس يمين وشمال, برم الرقبة, الالتفات]
  steps:
    en:
      - Sit tall with your shoulders relaxed.
      - Turn your head slowly to look over your shoulder.
      - Keep your chin level and your body still.
      - Return to the middle.
    ar:
      - اجلس معتدلًا وكتفاك مسترخيتان.
      - أدِر رأسك ببطء لتنظر من فوق كتفك.
      - أبقِ ذقنك مستويًا وجسمك ثابتًا.
      - عُد إلى المنتصف.

- id: neck-side-bend
  name: { en: Neck side bend, ar: إمالة الرقبة إلى الجانب }
  position: standing
  equipment: []
  aliases:
    en: [cervical lateral flexion, cervical side flexion, ear to shoulder, head tilt, neck tilt]
    ar: [الثني الجانبي للعنق, ميل الراس عالجنب, الودن للكتف, تمييل الرقبة]
  steps:
    en:
      - Stand tall and look straight ahead.
      - Tilt your head to bring your ear toward your shoulder.
      - Keep your shoulders down and your face forward.
      - Return slowly to the middle.
    ar:
      - قف معتدلًا وانظر أمامك.
      - أمِل رأسك لتقرّب أذنك من كتفك.
      - أبقِ كتفيك منخفضتين ووجهك للأمام.
      - عُد ببطء إلى المنتصف.

- id: neck-flexion
  name: { en: Neck forward bend, ar: ثني الرقبة للأمام }
  position: sitting
  equipment: [chair]
  aliases:
    en: [cervical flexion, neck flexion, chin to chest, look down, head tilt forward]
    ar: [ثني العنق, الدقن للصدر, نزل راسك لتحت, توطية الراس, تدنيق الراس]
  steps:
    en:
      - Sit tall with your shoulders relaxed.
      - Lower your chin slowly toward your chest.
      - Raise your head until you are looking ahead again.
    ar:
      - اجلس معتدلًا وكتفاك مسترخيتان.
      - أنزل ذقنك ببطء نحو صدرك.
      - ارفع رأسك حتى تنظر أمامك من جديد.

- id: neck-extension
  name: { en: Neck backward bend, ar: إمالة الرأس للخلف }
  position: sitting
  equipment: [chair]
  aliases:
    en: [cervical extension, neck extension, look up, head tilt back, retraction with extension]
    ar: [بسط العنق, مد الرقبة, بص للسقف, رفع الراس لفوق, طالع فوق]
  steps:
    en:
      - Sit tall and draw your chin in slightly.
      - Slowly lift your chin and look up toward the ceiling.
      - Bring your head back to the start, keeping your back still.
    ar:
      - اجلس معتدلًا واسحب ذقنك للداخل قليلًا.
      - ارفع ذقنك ببطء وانظر نحو السقف.
      - أعِد رأسك إلى وضع البداية مع إبقاء ظهرك ثابتًا.

- id: lying-neck-rotation
  name: { en: Lying neck turn, ar: تدوير الرقبة أثناء الاستلقاء }
  position: supine
  equipment: [mat, pillow]
  aliases:
    en: [supine cervical rotation, head rolls in lying, neck rotation in bed, supported head turn]
    ar: [لف الرقبة وانت نايم, لف الراس على المخدة, دوران العنق وأنت منسدح, برم الراس]
  steps:
    en:
      - Lie on your back with your head on a low pillow.
      - Roll your head slowly to one side, keeping it on the pillow.
      - Roll it back to the middle.
    ar:
      - استلقِ على ظهرك ورأسك على وسادة منخفضة.
      - أدِر رأسك ببطء إلى الجانب دون رفعه عن الوسادة.
      - أعِده إلى المنتصف.

- id: upper-trapezius-stretch
  name: { en: Upper trapezius stretch, ar: إطالة أعلى العضلة شبه المنحرفة }
  position: sitting
  equipment: [chair]
  aliases:
    en:
      [upper trap stretch, UT stretch, UFT stretch, side neck stretch,
       lateral flexion with overpressure]
    ar: [إطالة جانب الرقبة, استرتش الترابيس, تمديد الرقبة عالجنب, شد الرقبة للجنب]
  steps:
    en:
      - Sit tall and hold the side of the seat with one hand.
      - Tilt your head away from that hand.
      - Rest your other hand on your head and ease it a little further.
      - Hold, then return slowly.
    ar:
      - اجلس معتدلًا وأمسك جانب المقعد بإحدى يديك.
      - أمِل رأسك بعيدًا عن تلك اليد.
      - ضع يدك الأخرى على رأسك وزد الميل قليلًا برفق.
      - اثبت، ثم عُد ببطء.

- id: levator-scapulae-stretch
  name: { en: Levator scapulae stretch, ar: إطالة العضلة الرافعة للوح الكتف }
  position: sitting
  equipment: [chair]
  aliases:
    en:
      [lev scap stretch, nose to armpit, diagonal neck stretch, look into your pocket,
       back of neck stretch]
    ar: [إطالة رافعة الكتف, النظر إلى الإبط, بص ناحية الباط, استرتش خلف الرقبة]
  steps:
    en:
      - Sit tall and hold the side of the seat with one hand.
      - Turn your head away from that hand and look down toward your armpit.
      - Rest your other hand on the back of your head and ease it down.
      - Hold, then return slowly.
    ar:
      - اجلس معتدلًا وأمسك جانب المقعد بإحدى يديك.
      - أدِر رأسك بعيدًا عن تلك اليد وانظر للأسفل نحو إبطك.
      - ضع يدك الأخرى خلف رأسك واسحبه للأسفل برفق.
      - اثبت، ثم عُد ببطء.

- id: scalene-stretch
  name: { en: Front of neck stretch, ar: إطالة مقدمة الرقبة }
  position: sitting
  equipment: [chair]
  aliases:
    en:
      [scalene stretch, SCM stretch, sternocleidomastoid stretch, anterior neck stretch,
       thoracic outlet stretch]
    ar: [إطالة العضلات الأخمعية, إطالة القصية الترقوية الخشائية, استرتش الرقبة من قدام, تمديد العنق]
  steps:
    en:
      - Sit tall and rest one hand just below the opposite collarbone.
      - Tilt your head away from that collarbone.
      - Lift your chin slightly and hold.
      - Return slowly to the middle.
    ar:
      - اجلس معتدلًا وضع يدك تحت عظمة الترقوة المقابلة مباشرة.
      - أمِل رأسك بعيدًا عن تلك الترقوة.
      - ارفع ذقنك قليلًا واثبت.
      - عُد ببطء إلى المنتصف.

- id: isometric-neck-flexion
  name: { en: Forehead press into hand, ar: ضغط الجبهة على اليد }
  position: sitting
  equipment: [chair]
  aliases:
    en: [isometric neck flexion, static neck flexion, cervical isometrics, resisted neck flexion]
    ar:
      [ثني الرقبة الثابت, تمارين الرقبة متساوية القياس, أيزومترك الرقبة للأمام, زق القورة على الإيد,
       دف الجبين]
  steps:
    en:
      - Sit tall and place your palm on your forehead.
      - Press your head gently into your hand without letting it move.
      - Hold while breathing normally, then relax.
    ar:
      - اجلس معتدلًا وضع راحة يدك على جبهتك.
      - ادفع يدك برأسك برفق دون أن يتحرك الرأس.
      - اثبت وتنفّس بشكل طبيعي، ثم استرخِ.

- id: isometric-neck-extension
  name: { en: Backward head press into hands, ar: ضغط الرأس للخلف على اليدين }
  position: sitting
  equipment: [chair]
  aliases:
    en:
      [isometric neck extension, static neck extension, cervical isometrics,
       resisted neck retraction]
    ar: [بسط الرقبة الثابت, أيزومترك الرقبة للخلف, زق الراس لورا, تقوية خلف الرقبة]
  steps:
    en:
      - Sit tall and place your hands behind your head.
      - Press your head gently back into your hands without letting it move.
      - Hold while breathing normally, then relax.
    ar:
      - اجلس معتدلًا وضع يديك خلف رأسك.
      - ادفع يديك برأسك للخلف برفق دون أن يتحرك الرأس.
      - اثبت وتنفّس بشكل طبيعي، ثم استرخِ.

- id: isometric-neck-side-bend
  name: { en: Sideways head press into hand, ar: ضغط الرأس جانبيًا على اليد }
  position: sitting
  equipment: [chair]
  aliases:
    en:
      [isometric neck side bend, isometric lateral flexion, static neck side flexion,
       cervical isometrics]
    ar: [الثني الجانبي الثابت للرقبة, أيزومترك الرقبة للجنب, زق الراس عالجنب, تقوية جانب الرقبة]
  steps:
    en:
      - Sit tall and place your palm on the side of your head, above your ear.
      - Press your head gently sideways into your hand without letting it move.
      - Hold while breathing normally, then relax.
    ar:
      - اجلس معتدلًا وضع راحة يدك على جانب رأسك فوق الأذن.
      - ادفع يدك برأسك إلى الجانب برفق دون أن يتحرك الرأس.
      - اثبت وتنفّس بشكل طبيعي، ثم استرخِ.

- id: isometric-neck-rotation
  name: { en: Head turn against hand, ar: تدوير الرأس ضد مقاومة اليد }
  position: sitting
  equipment: [chair]
  aliases:
    en: [isometric neck rotation, static neck rotation, cervical isometrics, resisted neck turn]
    ar: [دوران الرقبة الثابت, أيزومترك لف الرقبة, لف الراس ضد الإيد, مقاومة برم الرقبة]
  steps:
    en:
      - Sit tall and place your palm against your temple and cheek.
      - Try gently to turn your head while your hand keeps it still.
      - Hold while breathing normally, then relax.
    ar:
      - اجلس معتدلًا وضع راحة يدك على صدغك وخدّك.
      - حاول تدوير رأسك برفق بينما تمنعه يدك من الحركة.
      - اثبت وتنفّس بشكل طبيعي، ثم استرخِ.

- id: chin-tuck-head-lift
  name: { en: Chin tuck with head lift, ar: رفع الرأس مع ضم الذقن }
  position: supine
  equipment: [mat]
  aliases:
    en:
      [deep neck flexor endurance, DNF head lift, supine neck curl, neck flexor strengthening,
       Shaker exercise]
    ar: [تقوية قابضات الرقبة, رفع الراس وانت نايم, رفع الراس عن الأرض, تحمل عضلات العنق]
  steps:
    en:
      - Lie on your back with your knees bent.
      - Tuck your chin toward your throat.
      - Lift your head just off the mat, keeping your chin tucked.
      - Lower your head slowly, then relax your chin.
    ar:
      - استلقِ على ظهرك وركبتاك مثنيتان.
      - ضُمّ ذقنك نحو حلقك.
      - ارفع رأسك قليلًا عن البساط مع إبقاء الذقن مضمومًا.
      - أنزل رأسك ببطء، ثم أرخِ ذقنك.

- id: quadruped-neck-retraction
  name: { en: Chin tuck on hands and knees, ar: سحب الذقن على اليدين والركبتين }
  position: quadruped
  equipment: [mat]
  aliases:
    en:
      [quadruped cervical retraction, four point kneeling neck retraction,
       neck extensor strengthening, all fours head lift]
    ar: [تقوية باسطات الرقبة, سحب الرقبة في وضع الحبو, رفع الراس على أربع, إرجاع الدقن ضد الجاذبية]
  steps:
    en:
      - Kneel on your hands and knees and let your head sink a little.
      - Tuck your chin and lift the back of your head in line with your back.
      - Keep looking at the floor and hold.
      - Lower your head slowly.
    ar:
      - ارتكز على يديك وركبتيك ودَع رأسك ينخفض قليلًا.
      - ضُمّ ذقنك وارفع رأسك حتى يصبح على استقامة ظهرك.
      - أبقِ نظرك نحو الأرض واثبت.
      - أنزل رأسك ببطء.

- id: gaze-stabilization-horizontal
  name: { en: Steady gaze with head turns, ar: تثبيت النظر مع تدوير الرأس }
  position: sitting
  equipment: [chair]
  aliases:
    en:
      [VOR x1 horizontal, gaze stabilization, gaze stabilisation, vestibular adaptation,
       no-no exercise, Cawthorne-Cooksey, VRT, head shaking with eyes fixed]
    ar:
      [المنعكس الدهليزي العيني الأفقي, تأهيل دهليزي, تمارين الدوخة, تمارين الدوار,
       ثبت عينك ولف راسك]
  steps:
    en:
      - Sit and hold your thumb up at eye level, an arm's length away.
      - Fix your eyes on your thumb.
      - Turn your head from side to side, keeping your thumb still and in focus.
    ar:
      - اجلس وارفع إبهامك بمستوى عينيك على بُعد ذراع.
      - ثبّت نظرك على إبهامك.
      - أدِر رأسك من جانب إلى آخر مع إبقاء الإبهام ثابتًا وواضحًا.

- id: gaze-stabilization-vertical
  name: { en: Steady gaze with head nods, ar: تثبيت النظر مع رفع الرأس وخفضه }
  position: sitting
  equipment: [chair]
  aliases:
    en:
      [VOR x1 vertical, gaze stabilization, gaze stabilisation, vestibular adaptation,
       yes-yes exercise, Cawthorne-Cooksey, VRT]
    ar:
      [المنعكس الدهليزي العيني العمودي, تأهيل دهليزي, تمارين الدوخة, تمارين الأذن الداخلية,
       ثبت عينك وهز راسك]
  steps:
    en:
      - Sit and hold your thumb up at eye level, an arm's length away.
      - Fix your eyes on your thumb.
      - Nod your head up and down, keeping your thumb still and in focus.
    ar:
      - اجلس وارفع إبهامك بمستوى عينيك على بُعد ذراع.
      - ثبّت نظرك على إبهامك.
      - حرّك رأسك للأعلى وللأسفل مع إبقاء الإبهام ثابتًا وواضحًا.

- id: gaze-stabilization-moving-target
  name: { en: Steady gaze with moving target, ar: تثبيت النظر على هدف متحرك }
  position: sitting
  equipment: [chair]
  aliases:
    en: [VOR x2, times two viewing, gaze stabilization, vestibular adaptation, VRT]
    ar: [المنعكس الدهليزي العيني المتقدم, تأهيل دهليزي, الراس عكس الإيد]
  steps:
    en:
      - Sit and hold your thumb up at eye level, an arm's length away.
      - Move your thumb to one side as you turn your head to the other.
      - Keep moving them in opposite directions, with your eyes fixed on your thumb.
    ar:
      - اجلس وارفع إبهامك بمستوى عينيك على بُعد ذراع.
      - حرّك إبهامك إلى جانب وأدِر رأسك إلى الجانب الآخر.
      - واصل تحريكهما في اتجاهين متعاكسين ونظرك ثابت على إبهامك.

- id: smooth-pursuit
  name: { en: Eye tracking, ar: تتبع الهدف بالعينين }
  position: sitting
  equipment: [chair]
  aliases:
    en:
      [smooth pursuit, visual tracking, follow your thumb, oculomotor exercise,
       vestibular eye movements, Cawthorne-Cooksey]
    ar: [التتبع البصري, ملاحقة الإصبع بالعين, تمارين العين للدوخة, تابع صباعك بعينك, تأهيل دهليزي]
  steps:
    en:
      - Sit and hold your thumb up at eye level.
      - Move your thumb slowly from side to side.
      - Follow it with your eyes only, keeping your head still.
    ar:
      - اجلس وارفع إبهامك بمستوى عينيك.
      - حرّك إبهامك ببطء من جانب إلى آخر.
      - تابعه بعينيك فقط مع إبقاء رأسك ثابتًا.

- id: eye-saccades
  name: { en: Eye jumps between targets, ar: نقل النظر بين هدفين }
  position: sitting
  equipment: [chair]
  aliases:
    en:
      [saccades, saccadic eye movements, gaze shifting, two target exercise, oculomotor exercise,
       vestibular substitution]
    ar:
      [حركات العين الرمشية, قفزات العين, تحريك العين يمين ويسار, تمارين العين للدوار, تأهيل دهليزي]
  steps:
    en:
      - Sit and hold both thumbs up at eye level, shoulder-width apart.
      - Look at one thumb.
      - Move your eyes quickly to the other thumb, keeping your head still.
    ar:
      - اجلس وارفع إبهاميك بمستوى عينيك وبينهما مسافة بعرض الكتفين.
      - انظر إلى أحد الإبهامين.
      - انقل نظرك بسرعة إلى الإبهام الآخر مع إبقاء رأسك ثابتًا.

- id: head-and-eye-tracking
  name: { en: Head and eyes together, ar: تحريك الرأس والعينين معًا }
  position: sitting
  equipment: [chair]
  aliases:
    en:
      [VOR cancellation, VOR suppression, VORc, visual motion habituation, eye head coordination,
       vestibular exercise]
    ar: [إلغاء المنعكس الدهليزي العيني, تناسق العين والرأس, تمارين التعود للدوخة, لف راسك مع إيدك]
  steps:
    en:
      - Sit and hold your thumb up at eye level, an arm's length away.
      - Turn your arm, head and upper body together to one side.
      - Keep your eyes on your thumb as you turn to the other side.
    ar:
      - اجلس وارفع إبهامك بمستوى عينيك على بُعد ذراع.
      - أدِر ذراعك ورأسك وجذعك معًا إلى أحد الجانبين.
      - أبقِ نظرك على إبهامك وأنت تستدير إلى الجانب الآخر.

- id: eye-convergence
  name: { en: Thumb to nose focus, ar: تقريب الإبهام من الأنف مع تركيز النظر }
  position: sitting
  equipment: [chair]
  aliases:
    en:
      [convergence, pencil push-ups, near point focus, vergence exercise, Cawthorne-Cooksey,
       vestibular eye focusing]
    ar: [تقارب العينين, تمرين القلم للعين, قرب صباعك من مناخيرك, قرب إصبعك من خشمك, تأهيل دهليزي]
  steps:
    en:
      - Sit and hold your thumb up at eye level, an arm's length away.
      - Bring your thumb slowly toward your nose, keeping both eyes on it.
      - Stop just before it looks double, then move it away again.
    ar:
      - اجلس وارفع إبهامك بمستوى عينيك على بُعد ذراع.
      - قرّب إبهامك من أنفك ببطء مع تركيز عينيك عليه.
      - توقف قبل أن تراه مزدوجًا، ثم أبعده من جديد.

- id: controlled-jaw-opening
  name: { en: Controlled jaw opening, ar: فتح الفك بتحكم }
  position: sitting
  equipment: [chair]
  aliases:
    en: [TMJ exercise, temporomandibular opening, mouth opening, Rocabado, goldfish exercise]
    ar: [تمرين مفصل الفك, فتح الفم, تمرين الحنك]
  steps:
    en:
      - Sit tall and rest the tip of your tongue on the roof of your mouth.
      - Open your mouth slowly, keeping your tongue in place.
      - Keep your chin moving in a straight line, then close gently.
    ar:
      - اجلس معتدلًا وضع طرف لسانك على سقف فمك.
      - افتح فمك ببطء مع إبقاء لسانك في مكانه.
      - حرّك ذقنك في خط مستقيم، ثم أغلق فمك برفق.
