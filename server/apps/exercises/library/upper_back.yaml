- id: shoulder-blade-squeeze
  name: { en: Shoulder blade squeeze, ar: ضم لوحي الكتف }
  position: standing
  equipment: []
  aliases:
    en:
      [scapular retraction, scap squeeze, scapular setting, scapula pinch, rhomboid squeeze,
       posture correction]
    ar: [تقريب لوحي الكتف, رجع كتافك لورا, ضم الألواح, تعديل القوام, فرد الضهر]
  steps:
    en:
      - Stand tall with your elbows bent at your sides.
      - Draw your shoulder blades back and together without lifting your shoulders.
      - Hold, then relax.
    ar:
      - قف معتدلًا ومرفقاك مثنيان بجانبيك.
      - اسحب لوحي كتفيك للخلف وقرّبهما دون رفع الكتفين.
      - اثبت، ثم استرخِ.

- id: band-row
  name: { en: Row with band, ar: التجديف بشريط المقاومة }
  position: standing
  equipment: [resistance_band]
  aliases:
    en: [standing row, theraband row, mid row, resisted scapular retraction, rhomboid strengthening]
    ar: [سحب الأستك للضهر, تجديف بالمطاط, روينج بالثيراباند, شد المغيطة لورا]
  steps:
    en:
      - Fix a band firmly at waist height and face it, holding an end in each hand.
      - Pull your elbows back past your sides and squeeze your shoulder blades together.
      - Straighten your arms slowly.
    ar:
      - ثبّت الشريط بإحكام بمستوى خصرك وقف مواجهًا له ممسكًا بطرفيه.
      - اسحب مرفقيك للخلف وضُمّ لوحي كتفيك.
      - افرد ذراعيك ببطء.

- id: band-pull-apart
  name: { en: Band pull-apart, ar: فتح الذراعين بشريط المقاومة }
  position: standing
  equipment: [resistance_band]
  aliases:
    en: [horizontal abduction with band, reverse fly, theraband T, rear delt fly, chest pull]
    ar: [التبعيد الأفقي للكتف, فتح الأستك قدام الصدر, رفرفة خلفي بالمطاط, شد المغيطة للجنبين]
  steps:
    en:
      - Hold a band in front of you at shoulder height with your arms straight.
      - Pull your hands apart and squeeze your shoulder blades together.
      - Bring your hands back slowly.
    ar:
      - أمسك الشريط أمامك بمستوى الكتفين وذراعاك مستقيمتان.
      - باعِد بين يديك وضُمّ لوحي كتفيك.
      - أعِد يديك ببطء.

- id: band-pull-down
  name: { en: Pull-down with band, ar: السحب للأسفل بشريط المقاومة }
  position: sitting
  equipment: [chair, resistance_band]
  aliases:
    en:
      [lat pulldown, latissimus dorsi strengthening, theraband pull down, high row,
       scapular depression]
    ar: [سحب عالي بالأستك, تقوية المجنص, تقوية العضلة الظهرية العريضة, شد المطاط من فوق]
  steps:
    en:
      - Fix a band firmly above head height and sit facing it, holding an end in each hand.
      - Pull your elbows down toward your sides.
      - Let your arms rise again slowly.
    ar:
      - ثبّت الشريط بإحكام أعلى من مستوى رأسك واجلس مواجهًا له ممسكًا بطرفيه.
      - اسحب مرفقيك للأسفل نحو جنبيك.
      - دَع ذراعيك ترتفعان ببطء.

- id: bent-over-row
  name: { en: Bent-over row with weight, ar: التجديف بالثقل مع الانحناء }
  position: standing
  equipment: [table, dumbbell]
  aliases:
    en: [single arm row, one arm dumbbell row, supported row, lawnmower row, DB row]
    ar: [تمرين المنشار, سحب الدمبل للضهر, تجديف بيد واحدة, روينج بوزن]
  steps:
    en:
      - Lean forward with one hand on a table and a weight hanging from the other.
      - Pull your elbow up past your side, keeping your back flat.
      - Lower the weight slowly.
    ar:
      - انحنِ للأمام وأسند يدًا إلى طاولة وأمسك ثقلًا باليد الأخرى المتدلية.
      - اسحب مرفقك للأعلى بمحاذاة جنبك مع إبقاء ظهرك مستويًا.
      - أنزل الثقل ببطء.

- id: prone-t-raise
  name: { en: Face-down T raise, ar: رفع الذراعين جانبًا أثناء الانبطاح }
  position: prone
  equipment: [mat, towel]
  aliases:
    en:
      [prone T, prone horizontal abduction, middle trapezius strengthening, Blackburn, Hughston,
       YTW, bent-over horizontal abduction, I Y T raises]
    ar: [حرف تي, تبعيد أفقي مع الانبطاح, تمرين الطيارة, تقوية الترابيس الوسطى]
  steps:
    en:
      - Lie face down with your forehead on a towel and your arms straight out to the sides.
      - Squeeze your shoulder blades together and lift your arms off the mat.
      - Lower them slowly, keeping your head down.
    ar:
      - استلقِ على بطنك وجبهتك على منشفة وذراعاك ممدودتان إلى الجانبين.
      - ضُمّ لوحي كتفيك وارفع ذراعيك عن البساط.
      - أنزلهما ببطء دون رفع رأسك.

- id: prone-y-raise
  name: { en: Face-down Y raise, ar: رفع الذراعين فوق الرأس أثناء الانبطاح }
  position: prone
  equipment: [mat, towel]
  aliases:
    en:
      [prone Y, lower trapezius strengthening, prone scaption, lower trap raise, Blackburn, YTW,
       I Y T raises]
    ar: [حرف واي, تقوية الترابيس السفلى, رفع الدراعات وانت نايم على بطنك, أسفل شبه المنحرفة]
  steps:
    en:
      - Lie face down with your forehead on a towel and your arms overhead in a Y shape.
      - Lift your arms off the mat with your thumbs pointing up.
      - Lower them slowly, keeping your head down.
    ar:
      - استلقِ على بطنك وجبهتك على منشفة وذراعاك ممدودتان فوق رأسك ومتباعدتان.
      - ارفع ذراعيك عن البساط والإبهامان للأعلى.
      - أنزلهما ببطء دون رفع رأسك.

- id: prone-w-raise
  name: { en: Face-down W raise, ar: رفع المرفقين المثنيين أثناء الانبطاح }
  position: prone
  equipment: [mat, towel]
  aliases:
    en: [prone W, prone scapular retraction with external rotation, goalpost lift, Blackburn, YTW]
    ar: [حرف دبليو, ضم اللوحين مع الانبطاح, رفع الكوعين وانت نايم على بطنك]
  steps:
    en:
      - Lie face down with your forehead on a towel and your elbows bent in a W shape.
      - Squeeze your shoulder blades together and lift your hands and elbows.
      - Lower them slowly, keeping your head down.
    ar:
      - استلقِ على بطنك وجبهتك على منشفة ومرفقاك مثنيان ويداك بجانب كتفيك.
      - ضُمّ لوحي كتفيك وارفع يديك ومرفقيك.
      - أنزل ذراعيك ببطء دون رفع رأسك.

- id: prone-arm-extension
  name: { en: Face-down backward arm lift, ar: رفع الذراعين للخلف أثناء الانبطاح }
  position: prone
  equipment: [mat, towel]
  aliases:
    en:
      [prone I, prone shoulder extension, prone scapular setting, prone A, Pilates dart arms,
       I Y T raises]
    ar: [حرف آي, بسط الكتف مع الانبطاح, رفع الإيدين لورا على البطن, تثبيت لوح الكتف]
  steps:
    en:
      - Lie face down with your forehead on a towel and your arms by your sides.
      - Draw your shoulder blades together and lift your straight arms.
      - Lower them slowly, keeping your head down.
    ar:
      - استلقِ على بطنك وجبهتك على منشفة وذراعاك بجانبيك.
      - ضُمّ لوحي كتفيك وارفع ذراعيك مستقيمتين.
      - أنزلهما ببطء دون رفع رأسك.

- id: wall-angel
  name: { en: Wall angel, ar: تمرير الذراعين على الحائط }
  position: standing
  equipment: [wall]
  aliases:
    en: [wall arm slides, scapular wall slide, snow angel, W to Y, back to wall shoulder slide]
    ar: [ملاك الحائط, زحلقة الدراعات على الحيطة, تمرين القوام على الجدار, رفع الإيدين عالحيط]
  steps:
    en:
      - Stand with your back against a wall and your arms on it, elbows bent and hands up.
      - Slide your arms up the wall as far as they stay in contact.
      - Slide them down slowly without arching your back.
    ar:
      - قف وظهرك وذراعاك على الحائط ومرفقاك مثنيان ويداك للأعلى.
      - حرّك ذراعيك للأعلى ما دامتا ملامستين للحائط.
      - أنزلهما ببطء دون تقويس ظهرك.

- id: seated-thoracic-extension
  name: { en: Upper back arch over chair, ar: إرجاع أعلى الظهر على الكرسي }
  position: sitting
  equipment: [chair]
  aliases:
    en:
      [seated thoracic extension, T-spine extension, chair back bend, thoracic mobilisation,
       mid back extension]
    ar: [بسط الفقرات الصدرية, فرد الضهر على الكرسي, تقويس الظهر لورا, مد أعلى الظهر]
  steps:
    en:
      - Sit well back in a chair with your hands behind your head.
      - Lift your chest and lean your upper back over the backrest.
      - Return slowly to sitting tall.
    ar:
      - اجلس وظهرك مسند إلى الكرسي ويداك خلف رأسك.
      - ارفع صدرك وأمِل أعلى ظهرك للخلف فوق المسند.
      - عُد ببطء إلى الجلوس المعتدل.

- id: seated-trunk-rotation
  name: { en: Seated upper body twist, ar: تدوير الجذع جلوسًا }
  position: sitting
  equipment: [chair]
  aliases:
    en:
      [seated thoracic rotation, seated trunk rotation, T-spine rotation, chair twist, spinal twist,
       sitting rotation stretch]
    ar: [دوران الفقرات الصدرية, لف الوسط وانت قاعد, برم الظهر على الكرسي, لف الجسم يمين وشمال]
  steps:
    en:
      - Sit tall with your feet flat and your arms crossed over your chest.
      - Turn your upper body to one side, keeping your hips still.
      - Return slowly to the middle.
    ar:
      - اجلس معتدلًا وقدماك على الأرض وذراعاك متقاطعتان على صدرك.
      - أدِر جذعك إلى أحد الجانبين مع إبقاء حوضك ثابتًا.
      - عُد ببطء إلى المنتصف.

- id: open-book
  name: { en: Open book, ar: الكتاب المفتوح }
  position: side_lying
  equipment: [mat, pillow]
  aliases:
    en:
      [side-lying thoracic rotation, book opener, arm openings, T-spine opener,
       sidelying trunk rotation]
    ar: [فتح الكتاب, دوران الصدر على الجنب, لف الضهر وانت نايم على جنبك, أوبن بوك]
  steps:
    en:
      - Lie on your side with your knees bent and both arms straight out in front.
      - Lift your top arm up and over, letting your chest and head turn with it.
      - Keep your knees together on the mat.
      - Bring your arm back slowly.
    ar:
      - استلقِ على جنبك وركبتاك مثنيتان وذراعاك ممدودتان أمامك.
      - ارفع ذراعك العليا وافتحها إلى الجهة الأخرى ودَع صدرك ورأسك يدوران معها.
      - أبقِ ركبتيك متلاصقتين على البساط.
      - أعِد ذراعك ببطء.

- id: thread-the-needle
  name: { en: Thread the needle, ar: تمرير الذراع تحت الجسم }
  position: quadruped
  equipment: [mat]
  aliases:
    en:
      [quadruped thoracic rotation, reach under, four point kneeling rotation,
       T-spine reach through, all fours twist]
    ar: [إدخال الخيط في الإبرة, لضم الإبرة, لف الظهر في وضع الحبو, دوران الصدر على أربع]
  steps:
    en:
      - Kneel on your hands and knees.
      - Reach one arm under your body to the other side, letting your chest turn.
      - Lower that shoulder toward the mat.
      - Come back slowly to the start.
    ar:
      - ارتكز على يديك وركبتيك.
      - مرّر إحدى ذراعيك تحت جسمك إلى الجهة الأخرى ودَع صدرك يدور.
      - أنزل تلك الكتف نحو البساط.
      - عُد ببطء إلى وضع البداية.

- id: upper-back-stretch
  name: { en: Upper back stretch, ar: إطالة أعلى الظهر }
  position: sitting
  equipment: [chair]
  aliases:
    en:
      [rhomboid stretch, mid back stretch, thoracic flexion stretch, scapular protraction stretch,
       hug a tree]
    ar: [إطالة ما بين اللوحين, استرتش الضهر من فوق, تمديد الأبهر, إطالة العضلة المعينية]
  steps:
    en:
      - Sit tall and clasp your hands in front of you at chest height.
      - Reach forward, rounding your upper back and lowering your chin.
      - Hold, then sit tall again.
    ar:
      - اجلس معتدلًا وشبّك يديك أمامك بمستوى الصدر.
      - مُدّ يديك للأمام مع تحديب أعلى ظهرك وخفض ذقنك.
      - اثبت، ثم اعتدل من جديد.
