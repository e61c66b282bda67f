- id: pelvic-tilt
  name: { en: Pelvic tilt, ar: إمالة الحوض }
  position: supine
  equipment: [mat]
  aliases:
    en:
      [posterior pelvic tilt, PPT, back flattening, pelvic rocking, Williams flexion,
       crook lying pelvic tilt]
    ar: [الميل الخلفي للحوض, لزق الضهر في الأرض, ضغط أسفل الظهر, تمارين ويليامز]
  steps:
    en:
      - Lie on your back with your knees bent and your feet flat.
      - Tighten your stomach and press your lower back into the mat.
      - Keep your buttocks on the mat and hold.
      - Relax slowly.
    ar:
      - استلقِ على ظهرك وركبتاك مثنيتان وقدماك على البساط.
      - شُدّ بطنك واضغط أسفل ظهرك نحو البساط.
      - اثبت دون رفع حوضك.
      - استرخِ ببطء.

- id: single-knee-to-chest
  name: { en: Knee to chest, ar: سحب الركبة إلى الصدر }
  position: supine
  equipment: [mat]
  aliases:
    en: [single knee to chest, SKTC, SKC, knee hug, Williams flexion, lumbar flexion stretch]
    ar: [ضم الركبة للصدر, حضن الركبة, شد الرجل على البطن, تمارين ويليامز]
  steps:
    en:
      - Lie on your back with your knees bent.
      - Hold one knee with both hands and draw it gently toward your chest.
      - Keep your head on the mat and hold.
      - Lower your foot slowly.
    ar:
      - استلقِ على ظهرك وركبتاك مثنيتان.
      - أمسك إحدى ركبتيك بيديك واسحبها برفق نحو صدرك.
      - أبقِ رأسك على البساط واثبت.
      - أنزل قدمك ببطء.

- id: double-knee-to-chest
  name: { en: Both knees to chest, ar: سحب الركبتين إلى الصدر }
  position: supine
  equipment: [mat]
  aliases:
    en: [double knee to chest, DKTC, DKC, double knee hug, flexion in lying, FIL, Williams flexion]
    ar: [ضم الركبتين للصدر, حضن الركب, شد الرجلين على البطن, ثني الفقرات القطنية]
  steps:
    en:
      - Lie on your back with your knees bent.
      - Lift your knees and hold them with your hands.
      - Draw them gently toward your chest and hold.
      - Lower your feet slowly.
    ar:
      - استلقِ على ظهرك وركبتاك مثنيتان.
      - ارفع ركبتيك وأمسكهما بيديك.
      - اسحبهما برفق نحو صدرك واثبت.
      - أنزل قدميك ببطء.

- id: knee-rolls
  name: { en: Knee rolls, ar: إمالة الركبتين إلى الجانبين }
  position: supine
  equipment: [mat]
  aliases:
    en:
      [lower trunk rotation, LTR, lumbar rotation, lumbar rolls, hip rolls, knees side to side,
       supine twist]
    ar: [دوران أسفل الجذع, لف الركب يمين وشمال, ميل الركب عالجنب, دوران الفقرات القطنية]
  steps:
    en:
      - Lie on your back with your knees bent and together and your arms out to the sides.
      - Roll your knees slowly to one side, keeping your shoulders down.
      - Bring them back to the middle, then roll to the other side.
    ar:
      - استلقِ على ظهرك وركبتاك مثنيتان ومتلاصقتان وذراعاك إلى الجانبين.
      - أمِل ركبتيك ببطء إلى أحد الجانبين دون رفع كتفيك.
      - أعِدهما إلى المنتصف، ثم أمِلهما إلى الجانب الآخر.

- id: cat-cow
  name: { en: Cat-cow, ar: تمرين القطة والجمل }
  position: quadruped
  equipment: [mat]
  aliases:
    en:
      [cat camel, cat and cow, cat stretch, angry cat, arch and hollow,
       quadruped spinal flexion and extension]
    ar: [القطة والبقرة, تقويس وتحديب الظهر, تمرين البسة, تمرين القطوة, تليين الضهر]
  steps:
    en:
      - Kneel with your hands under your shoulders and your knees under your hips.
      - Let your back sink gently and look slightly ahead.
      - Round your back toward the ceiling and lower your head.
      - Move slowly between the two positions.
    ar:
      - ارتكز على يديك وركبتيك، واليدان تحت الكتفين والركبتان تحت الوركين.
      - دَع ظهرك ينخفض برفق وانظر للأمام قليلًا.
      - حدّب ظهرك نحو السقف وأنزل رأسك.
      - تنقّل ببطء بين الوضعين.

- id: childs-pose
  name: { en: Child's pose, ar: وضعية الطفل }
  position: quadruped
  equipment: [mat]
  aliases:
    en:
      [bottom to heels stretch, kneeling back stretch, prayer stretch for the back, shell stretch,
       balasana, lat stretch]
    ar: [إطالة السجود, القعدة على الكعبين, استرتش الضهر, تمديد أسفل الظهر]
  steps:
    en:
      - Kneel on your hands and knees.
      - Sit back toward your heels, leaving your hands stretched out in front.
      - Lower your chest and head and hold.
      - Come back up slowly.
    ar:
      - ارتكز على يديك وركبتيك.
      - ارجع بحوضك نحو كعبيك مع إبقاء يديك ممدودتين أمامك.
      - أنزل صدرك ورأسك واثبت.
      - عُد ببطء إلى وضع البداية.

- id: tail-wag
  name: { en: Side bend on hands and knees, ar: ثني الجذع جانبًا على اليدين والركبتين }
  position: quadruped
  equipment: [mat]
  aliases:
    en:
      [tail wag, wag the tail, quadruped lateral flexion, four point kneeling side flexion,
       hip to shoulder]
    ar: [هز الذيل, ثني جانبي في وضع الحبو, تحريك الوسط يمين وشمال على أربع]
  steps:
    en:
      - Kneel on your hands and knees with your back flat.
      - Curve your body sideways, bringing your shoulder and hip toward each other.
      - Return to the middle, then curve the other way.
    ar:
      - ارتكز على يديك وركبتيك وظهرك مستوٍ.
      - اثنِ جذعك إلى الجانب لتقرّب كتفك من وركك.
      - عُد إلى المنتصف، ثم اثنِه إلى الجانب الآخر.

- id: prone-on-elbows
  name: { en: Prop on elbows, ar: الارتكاز على المرفقين }
  position: prone
  equipment: [mat]
  aliases:
    en: [prone on elbows, POE, sphinx, McKenzie lying in extension, prone prop, half cobra]
    ar: [وضعية أبو الهول, ماكنزي على الكوع, السند على الكوعين, بسط الظهر مع الانبطاح]
  steps:
    en:
      - Lie face down with your forearms on the mat beside your head.
      - Prop yourself up on your forearms, keeping your hips down.
      - Let your back relax and hold.
      - Lower yourself slowly.
    ar:
      - استلقِ على بطنك وساعداك على البساط بجانب رأسك.
      - ارفع صدرك مرتكزًا على ساعديك دون رفع حوضك.
      - أرخِ ظهرك واثبت.
      - انزل ببطء.

- id: prone-press-up
  name: { en: Back extension press-up, ar: رفع الصدر بدفع اليدين }
  position: prone
  equipment: [mat]
  aliases:
    en: [prone press-up, McKenzie extension, extension in lying, EIL, REIL, cobra, sloppy push-up]
    ar: [تمرين ماكنزي, تمرين الكوبرا, بسط الفقرات القطنية, تمرين الديسك, فرد الضهر على البطن]
  steps:
    en:
      - Lie face down with your hands beside your shoulders.
      - Push with your arms to lift your chest.
      - Keep your hips on the mat and your back relaxed.
      - Lower yourself slowly.
    ar:
      - استلقِ على بطنك ويداك بجانب كتفيك.
      - ادفع بذراعيك لترفع صدرك.
      - أبقِ حوضك على البساط وظهرك مسترخيًا.
      - انزل ببطء.

- id: standing-back-extension
  name: { en: Standing back bend, ar: إرجاع الظهر للخلف وقوفًا }
  position: standing
  equipment: []
  aliases:
    en:
      [standing lumbar extension, extension in standing, EIS, REIS, McKenzie standing extension,
       backward bend, Otago back extension]
    ar: [ماكنزي واقف, بسط الظهر وقوفًا, ميل الضهر لورا, تقويس الظهر للخلف]
  steps:
    en:
      - Stand with your feet apart and your hands on the back of your hips.
      - Lean backward slowly, keeping your knees straight.
      - Return to standing tall.
    ar:
      - قف وقدماك متباعدتان ويداك خلف حوضك.
      - مِل للخلف ببطء مع إبقاء ركبتيك مستقيمتين.
      - عُد إلى الوقوف المعتدل.

- id: standing-side-bend
  name: { en: Standing side bend, ar: إمالة الجذع جانبًا وقوفًا }
  position: standing
  equipment: []
  aliases:
    en: [lumbar side flexion, trunk lateral flexion, side bends, hand down the leg, lumbar AROM]
    ar: [الثني الجانبي للجذع, ميل الوسط عالجنب, تني الضهر للجنب, تمييل الخصر]
  steps:
    en:
      - Stand tall with your arms by your sides.
      - Slide one hand down the side of your leg without leaning forward.
      - Come back up slowly.
    ar:
      - قف معتدلًا وذراعاك بجانبيك.
      - أنزل إحدى يديك على جانب ساقك دون أن تميل للأمام.
      - اعتدل ببطء.

- id: standing-forward-bend
  name: { en: Standing forward bend, ar: الانحناء للأمام وقوفًا }
  position: standing
  equipment: []
  aliases:
    en: [flexion in standing, FIS, roll down, toe touch, standing lumbar flexion, lumbar AROM]
    ar: [ثني الظهر وقوفًا, التوطية لقدام, لمس صوابع الرجل, الدنقة للأمام]
  steps:
    en:
      - Stand with your feet apart and your hands on your thighs.
      - Lower your chin and slide your hands down your legs, letting your back curve.
      - Uncurl slowly until you are standing tall.
    ar:
      - قف وقدماك متباعدتان ويداك على فخذيك.
      - اخفض ذقنك وأنزل يديك على ساقيك ودَع ظهرك ينحني.
      - اعتدل ببطء حتى تقف مستقيمًا.

- id: seated-forward-bend
  name: { en: Seated forward bend, ar: الانحناء للأمام جلوسًا }
  position: sitting
  equipment: [chair]
  aliases:
    en:
      [seated lumbar flexion, flexion in sitting, chair low back stretch, Williams flexion,
       stenosis stretch]
    ar: [ثني الظهر على الكرسي, التوطية وانت قاعد, استرتش أسفل الضهر, تمارين ويليامز]
  steps:
    en:
      - Sit near the front of a chair with your feet flat and your knees apart.
      - Bend forward slowly and slide your hands down toward your ankles.
      - Hold, then use your hands to help you sit up.
    ar:
      - اجلس قرب حافة الكرسي وقدماك على الأرض وركبتاك متباعدتان.
      - انحنِ للأمام ببطء وأنزل يديك نحو كاحليك.
      - اثبت، ثم اعتدل مستعينًا بيديك.

- id: seated-pelvic-tilt
  name: { en: Seated pelvic tilt, ar: إمالة الحوض جلوسًا }
  position: sitting
  equipment: [chair]
  aliases:
    en:
      [slouch and correct, slouch overcorrect, anterior and posterior pelvic tilt,
       seated pelvic rock, seated cat cow, posture correction]
    ar: [تعديل الجلسة, تحريك الحوض على الكرسي, فرد وتني الضهر وانت قاعد, تصحيح القعدة]
  steps:
    en:
      - Sit near the front of a chair with your hands on your thighs.
      - Roll your pelvis back and let your lower back round.
      - Roll it forward and sit tall, with a small hollow in your lower back.
    ar:
      - اجلس قرب حافة الكرسي ويداك على فخذيك.
      - أمِل حوضك للخلف ودَع أسفل ظهرك يتحدّب.
      - أمِله للأمام واعتدل مع تقوّس خفيف في أسفل ظهرك.

- id: seated-side-stretch
  name: { en: Seated overhead side stretch, ar: إطالة الجنب جلوسًا }
  position: sitting
  equipment: [chair]
  aliases:
    en:
      [quadratus lumborum stretch, QL stretch, seated side bend, lateral trunk stretch,
       overhead side reach]
    ar: [إطالة العضلة المربعة القطنية, استرتش الجناب, تمديد الخاصرة, ميل للجنب على الكرسي]
  steps:
    en:
      - Sit tall and lift one arm above your head.
      - Reach over to the opposite side, keeping both buttocks on the seat.
      - Hold, then come back up slowly.
    ar:
      - اجلس معتدلًا وارفع إحدى ذراعيك فوق رأسك.
      - مِل بها إلى الجهة المقابلة دون رفع حوضك عن المقعد.
      - اثبت، ثم اعتدل ببطء.

- id: wall-side-glide
  name: { en: Side glide at wall, ar: إزاحة الحوض نحو الحائط }
  position: standing
  equipment: [wall]
  aliases:
    en: [McKenzie side glide, lateral shift correction, SGIS, side gliding in standing, hip shift]
    ar: [تصحيح الميل الجانبي, انزلاق ماكنزي الجانبي, زق الوسط ناحية الحيطة, دف الحوض للجدار]
  steps:
    en:
      - Stand side-on to a wall and lean your upper arm on it, with your elbow bent.
      - Keep your feet together, a short step from the wall.
      - Use your outer hand to ease your hips toward the wall.
      - Return slowly.
    ar:
      - قف والحائط إلى جانبك وأسند عضدك إليه ومرفقك مثني.
      - أبقِ قدميك متقاربتين على بُعد خطوة قصيرة من الحائط.
      - ادفع حوضك برفق نحو الحائط باليد البعيدة.
      - عُد ببطء.

- id: prone-back-lift
  name: { en: Face-down chest lift, ar: رفع الصدر بعضلات الظهر }
  position: prone
  equipment: [mat]
  aliases:
    en:
      [active prone back extension, prone trunk extension, dorsal raise, back raise,
       erector spinae strengthening, Pilates dart]
    ar: [تقوية باسطات الظهر, تمرين القطنية, رفع الصدر وانت نايم على بطنك, تقوية عضلات الضهر]
  steps:
    en:
      - Lie face down with your arms by your sides.
      - Lift your head, chest and hands a little off the mat.
      - Keep looking at the floor and keep your feet down.
      - Lower yourself slowly.
    ar:
      - استلقِ على بطنك وذراعاك بجانبيك.
      - ارفع رأسك وصدرك ويديك قليلًا عن البساط.
      - أبقِ نظرك نحو الأرض وقدميك على البساط.
      - انزل ببطء.

- id: prone-arm-and-leg-lift
  name: { en: Face-down arm and leg lift, ar: رفع الذراع والساق المعاكسة أثناء الانبطاح }
  position: prone
  equipment: [mat]
  aliases:
    en:
      [alternating superman, prone opposite arm and leg raise, swimmers, Pilates swimming,
       multifidus strengthening]
    ar: [تمرين سوبرمان, تمرين السباحة, رفع إيد ورجل عكس بعض, تقوية الظهر مع الانبطاح]
  steps:
    en:
      - Lie face down with your arms stretched above your head.
      - Lift one arm and the opposite leg a little off the mat.
      - Keep your hips down and look at the floor.
      - Lower slowly and change sides.
    ar:
      - استلقِ على بطنك وذراعاك ممدودتان فوق رأسك.
      - ارفع ذراعًا والساق المعاكسة لها قليلًا عن البساط.
      - أبقِ حوضك على البساط ونظرك نحو الأرض.
      - أنزلهما ببطء وبدّل الجهتين.

- id: hip-hinge
  name: { en: Hip hinge, ar: الانحناء من الوركين بظهر مستقيم }
  position: standing
  equipment: []
  aliases:
    en:
      [waiter's bow, good morning, neutral spine bend, lifting technique, flat back bend,
       bodyweight deadlift, RDL]
    ar: [مفصلة الورك, حركة الركوع, التوطية بضهر مفرود, هيب هينج]
  steps:
    en:
      - Stand with your feet apart, knees soft and hands on your hips.
      - Push your hips back and tip forward, keeping your back straight.
      - Squeeze your buttocks to stand tall again.
    ar:
      - قف وقدماك متباعدتان وركبتاك مثنيتان قليلًا ويداك على خصرك.
      - ادفع حوضك للخلف ومِل للأمام مع إبقاء ظهرك مستقيمًا.
      - شُدّ عضلات الأرداف لتعود إلى الوقوف.

- id: seated-sciatic-nerve-glide
  name: { en: Seated sciatic nerve glide, ar: انزلاق العصب الوركي جلوسًا }
  position: sitting
  equipment: [chair]
  aliases:
    en:
      [sciatic nerve flossing, slump slider, seated nerve floss, sciatica exercise,
       neural mobilisation]
    ar: [تمرين عرق النسا, تحريك العصب الوركي, تزليق عصب الرجل على الكرسي, السياتيكا]
  steps:
    en:
      - Sit with your hands on your thighs and your chin lowered.
      - Straighten one knee and pull your toes up as you lift your head.
      - Bend your knee again as you lower your chin.
      - Keep the movement smooth.
    ar:
      - اجلس ويداك على فخذيك وذقنك منخفض.
      - افرد إحدى ركبتيك واسحب أصابع قدمك نحوك وأنت ترفع رأسك.
      - اثنِ ركبتك من جديد وأنت تخفض ذقنك.
      - اجعل الحركة سلسة.

- id: lying-sciatic-nerve-glide
  name: { en: Lying sciatic nerve glide, ar: انزلاق العصب الوركي أثناء الاستلقاء }
  position: supine
  equipment: [mat]
  aliases:
    en:
      [supine sciatic nerve flossing, sciatic slider, supine nerve floss, sciatica exercise,
       neural mobilization]
    ar: [تمرين عرق النسا وانت نايم, تحريك العصب الوركي على الظهر, تزليق عصب الرجل وأنت منسدح]
  steps:
    en:
      - Lie on your back and hold behind one thigh with both hands.
      - Straighten that knee slowly until you feel a light pull.
      - Pull your toes toward you, then point them away.
      - Bend your knee again.
    ar:
      - استلقِ على ظهرك وأمسك خلف إحدى فخذيك بيديك.
      - افرد تلك الركبة ببطء حتى تشعر بشدّ خفيف.
      - اسحب أصابع قدمك نحوك، ثم ادفعها بعيدًا.
      - اثنِ ركبتك من جديد.

- id: standing-trunk-rotation
  name: { en: Standing trunk turn, ar: تدوير الجذع وقوفًا }
  position: standing
  equipment: []
  aliases:
    en:
      [standing trunk rotation, standing lumbar rotation, waist twist, Otago trunk movements,
       torso twist, trunk movements]
    ar: [لف الوسط وانت واقف, برم الخصر, دوران الظهر وقوفًا, تويست]
  steps:
    en:
      - Stand with your feet apart and your hands on your hips.
      - Turn your upper body slowly to one side, keeping your hips facing forward.
      - Return to the middle, then turn the other way.
    ar:
      - قف وقدماك متباعدتان ويداك على خصرك.
      - أدِر جذعك ببطء إلى أحد الجانبين مع إبقاء حوضك للأمام.
      - عُد إلى المنتصف، ثم استدر إلى الجانب الآخر.

- id: femoral-nerve-glide
  name: { en: Femoral nerve glide, ar: انزلاق العصب الفخذي }
  position: prone
  equipment: [mat]
  aliases:
    en: [femoral nerve slider, femoral nerve flossing, femoral neurodynamic mobilisation]
    ar: [تحريك العصب الفخذي, تمرين عصب الفخذ]
  steps:
    en:
      - Lie on your front, propped on your forearms, with your head lowered.
      - Bend one knee as you lift your head to look ahead.
      - Lower your foot and your head together in a smooth movement.
    ar:
      - استلقِ على بطنك مستندًا إلى ساعديك ورأسك منخفض.
      - اثنِ إحدى ركبتيك وارفع رأسك في الوقت نفسه لتنظر أمامك.
      - أنزل قدمك ورأسك معًا بحركة سلسة.
