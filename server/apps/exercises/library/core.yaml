- id: abdominal-bracing
  name: { en: Stomach tightening, ar: شد عضلات البطن العميقة }
  position: supine
  equipment: [mat]
  aliases:
    en:
      [abdominal bracing, transversus abdominis activation, TrA, TA set, drawing-in manoeuvre, ADIM,
       abdominal hollowing, deep tummy exercise]
    ar: [تفعيل العضلة المستعرضة, شفط البطن, سحب السرة لجوه, شد الكرش]
  steps:
    en:
      - Lie on your back with your knees bent and your hands on your lower belly.
      - Breathe out and gently draw your lower belly in.
      - Hold while breathing normally, keeping your back still.
      - Relax slowly.
    ar:
      - استلقِ على ظهرك وركبتاك مثنيتان ويداك على أسفل بطنك.
      - أخرِج الزفير واسحب أسفل بطنك للداخل برفق.
      - اثبت وتنفّس بشكل طبيعي دون تحريك ظهرك.
      - استرخِ ببطء.

- id: lying-march
  name: { en: Lying march, ar: رفع الركبتين بالتناوب أثناء الاستلقاء }
  position: supine
  equipment: [mat]
  aliases:
    en:
      [supine marching, hook lying march, bent knee lift, TrA with march, Pilates knee fold,
       Sahrmann level 1, lumbar stabilization]
    ar: [المشي في المكان على الظهر, مارش وانت نايم, رفع الركبة مع شد البطن, تثبيت الجذع]
  steps:
    en:
      - Lie on your back with your knees bent and tighten your stomach.
      - Lift one foot until your knee is above your hip.
      - Lower it slowly, keeping your back still.
      - Change legs.
    ar:
      - استلقِ على ظهرك وركبتاك مثنيتان وشُدّ بطنك.
      - ارفع إحدى قدميك حتى تصبح الركبة فوق الورك.
      - أنزلها ببطء دون تحريك ظهرك.
      - بدّل الساقين.

- id: tabletop-toe-tap
  name: { en: Lying toe tap, ar: لمس الأرض بالقدم أثناء الاستلقاء }
  position: supine
  equipment: [mat]
  aliases:
    en:
      [tabletop toe taps, 90/90 heel taps, Pilates scissors, toe dips, lower abdominal exercise,
       Sahrmann level 2]
    ar: [تنزيل الرجل من وضع الطاولة, تقوية أسفل البطن, لمس الأرض بصوابع الرجل, معدة سفلي]
  steps:
    en:
      - Lie on your back with both knees bent and lifted above your hips.
      - Tighten your stomach and lower one foot to touch the mat.
      - Lift it back without arching your back.
      - Change legs.
    ar:
      - استلقِ على ظهرك وركبتاك مثنيتان ومرفوعتان فوق وركيك.
      - شُدّ بطنك وأنزل إحدى قدميك حتى تلمس البساط.
      - ارفعها من جديد دون تقويس ظهرك.
      - بدّل الساقين.

- id: dead-bug
  name: { en: Dead bug, ar: مد الذراع والساق المعاكسة أثناء الاستلقاء }
  position: supine
  equipment: [mat]
  aliases:
    en: [dying bug, deadbug, supine opposite arm and leg, lumbar stabilisation, core stability]
    ar: [الحشرة الميتة, ديد باج, تمرين الخنفسة, إيد ورجل عكس بعض وانت نايم]
  steps:
    en:
      - Lie on your back with your arms pointing up and your knees bent above your hips.
      - Lower one arm overhead as you straighten the opposite leg.
      - Keep your lower back close to the mat.
      - Return slowly and change sides.
    ar:
      - استلقِ على ظهرك وذراعاك نحو السقف وركبتاك مثنيتان فوق وركيك.
      - أنزل ذراعًا خلف رأسك وأنت تفرد الساق المعاكسة لها.
      - أبقِ أسفل ظهرك قريبًا من البساط.
      - عُد ببطء وبدّل الجهتين.

- id: hand-to-knee-press
  name: { en: Hand to knee press, ar: ضغط اليد على الركبة }
  position: supine
  equipment: [mat]
  aliases:
    en:
      [single leg abdominal press, isometric abdominals, static abdominal press,
       isometric hip flexion with brace]
    ar: [شد البطن الثابت, أيزومترك البطن, زق الركبة بالإيد, دف الركبة باليد]
  steps:
    en:
      - Lie on your back with your knees bent, then lift one knee above your hip.
      - Place your hand on that thigh, near the knee.
      - Press your hand and leg against each other without moving.
      - Hold while breathing normally, then lower your foot.
    ar:
      - استلقِ على ظهرك وركبتاك مثنيتان، ثم ارفع ركبة فوق الورك.
      - ضع يدك على تلك الفخذ قرب الركبة.
      - ادفع فخذك بيدك وقاوِم الدفع بساقك دون أي حركة.
      - اثبت وتنفّس بشكل طبيعي، ثم أنزل قدمك.

- id: curl-up
  name: { en: Curl-up, ar: رفع الرأس والكتفين }
  position: supine
  equipment: [mat]
  aliases:
    en:
      [partial sit-up, abdominal crunch, half sit-up, partial curl, trunk curl, ab curl,
       rectus abdominis strengthening]
    ar: [تمرين المعدة, كرانش, نص بطن, تقوية عضلات البطن, طحن البطن]
  steps:
    en:
      - Lie on your back with your knees bent and your hands on your thighs.
      - Tuck your chin and lift your head and shoulders, sliding your hands toward your knees.
      - Lower yourself slowly.
    ar:
      - استلقِ على ظهرك وركبتاك مثنيتان ويداك على فخذيك.
      - ضُمّ ذقنك وارفع رأسك وكتفيك وحرّك يديك نحو ركبتيك.
      - انزل ببطء.

- id: oblique-curl-up
  name: { en: Diagonal curl-up, ar: رفع الكتف نحو الركبة المعاكسة }
  position: supine
  equipment: [mat]
  aliases:
    en: [oblique crunch, oblique curl, twisting sit-up, cross crunch, rotational sit-up]
    ar: [تقوية عضلات البطن المائلة, كرانش جانبي, تمرين الخواصر, معدة بالورب]
  steps:
    en:
      - Lie on your back with your knees bent.
      - Lift your head and one shoulder, reaching that hand toward the opposite knee.
      - Lower yourself slowly.
    ar:
      - استلقِ على ظهرك وركبتاك مثنيتان.
      - ارفع رأسك وإحدى كتفيك ومُدّ يدك نحو الركبة المعاكسة.
      - انزل ببطء.

- id: quadruped-arm-raise
  name: { en: Arm raise on hands and knees, ar: رفع الذراع على اليدين والركبتين }
  position: quadruped
  equipment: [mat]
  aliases:
    en: [quadruped arm lift, four point kneeling arm raise, bird dog arms only, all fours arm reach]
    ar: [رفع الدراع في وضع الحبو, مد الإيد على أربع, تثبيت الجذع مع رفع اليد]
  steps:
    en:
      - Kneel on your hands and knees and tighten your stomach.
      - Lift one arm forward until it is level with your body.
      - Keep your back flat and your hips still.
      - Lower it slowly and change arms.
    ar:
      - ارتكز على يديك وركبتيك وشُدّ بطنك.
      - ارفع إحدى ذراعيك للأمام حتى مستوى جسمك.
      - أبقِ ظهرك مستويًا وحوضك ثابتًا.
      - أنزلها ببطء وبدّل الذراعين.

- id: bird-dog
  name: { en: Bird dog, ar: مد الذراع والساق على اليدين والركبتين }
  position: quadruped
  equipment: [mat]
  aliases:
    en:
      [quadruped opposite arm and leg, four point kneeling superman, pointer, birddog,
       McGill big three, lumbar stabilization]
    ar: [بيرد دوج, الطائر والكلب, كلب الصيد, إيد ورجل عكس بعض على أربع, وضع الحبو]
  steps:
    en:
      - Kneel on your hands and knees and tighten your stomach.
      - Reach one arm forward and the opposite leg back.
      - Keep your back flat and your hips level.
      - Lower slowly and change sides.
    ar:
      - ارتكز على يديك وركبتيك وشُدّ بطنك.
      - مُدّ ذراعًا للأمام والساق المعاكسة لها للخلف.
      - أبقِ ظهرك وحوضك مستويين.
      - أنزلهما ببطء وبدّل الجهتين.

- id: knee-hover
  name: { en: Knee hover, ar: رفع الركبتين من وضع الحبو }
  position: quadruped
  equipment: [mat]
  aliases:
    en: [bear plank, bear hold, quadruped knee lift, four point hover, beast hold]
    ar: [بلانك الدب, وضعية الدب, رفع الركب عن الأرض على أربع]
  steps:
    en:
      - Kneel on your hands and knees with your toes tucked under.
      - Tighten your stomach and lift both knees just off the mat.
      - Hold with your back flat, breathing normally.
      - Lower your knees gently.
    ar:
      - ارتكز على يديك وركبتيك وأطراف قدميك.
      - شُدّ بطنك وارفع ركبتيك قليلًا عن البساط.
      - اثبت وظهرك مستوٍ وتنفّس بشكل طبيعي.
      - أنزل ركبتيك برفق.

- id: knee-plank
  name: { en: Plank on knees, ar: البلانك على الركبتين }
  position: prone
  equipment: [mat]
  aliases:
    en: [modified plank, half plank, kneeling plank, beginner plank, short lever prone bridge]
    ar: [بلانك معدل, اللوح على الركب, نص بلانك, بلانك للمبتدئين]
  steps:
    en:
      - Lie face down, propped on your forearms with your elbows under your shoulders.
      - Lift your hips until your body is straight from head to knees.
      - Hold while breathing normally.
      - Lower your hips slowly.
    ar:
      - استلقِ على بطنك مرتكزًا على ساعديك ومرفقاك تحت كتفيك.
      - ارفع حوضك حتى يستقيم جسمك من الرأس إلى الركبتين.
      - اثبت وتنفّس بشكل طبيعي.
      - أنزل حوضك ببطء.

- id: forearm-plank
  name: { en: Plank, ar: البلانك على الساعدين }
  position: prone
  equipment: [mat]
  aliases:
    en: [forearm plank, front plank, full plank, prone bridge, elbow plank, abdominal bridge]
    ar: [تمرين اللوح, بلانك كامل, بلانك على الكوع, تمرين الثبات]
  steps:
    en:
      - Lie face down, propped on your forearms with your toes tucked under.
      - Lift your hips and knees until your body is straight from head to heels.
      - Hold while breathing normally.
      - Lower yourself slowly.
    ar:
      - استلقِ على بطنك مرتكزًا على ساعديك وأطراف قدميك.
      - ارفع حوضك وركبتيك حتى يستقيم جسمك من الرأس إلى الكعبين.
      - اثبت وتنفّس بشكل طبيعي.
      - انزل ببطء.

- id: knee-side-plank
  name: { en: Side plank on knees, ar: البلانك الجانبي على الركبتين }
  position: side_lying
  equipment: [mat]
  aliases:
    en:
      [modified side plank, half side plank, short side bridge, kneeling side plank,
       McGill big three]
    ar: [بلانك جانبي معدل, اللوح الجانبي على الركب, نص بلانك عالجنب]
  steps:
    en:
      - Lie on your side with your knees bent, propped on your forearm.
      - Lift your hips until your body is straight from head to knees.
      - Hold while breathing normally.
      - Lower your hips slowly.
    ar:
      - استلقِ على جنبك وركبتاك مثنيتان وارتكز على ساعدك.
      - ارفع حوضك حتى يستقيم جسمك من الرأس إلى الركبتين.
      - اثبت وتنفّس بشكل طبيعي.
      - أنزل حوضك ببطء.

- id: side-plank
  name: { en: Side plank, ar: البلانك الجانبي }
  position: side_lying
  equipment: [mat]
  aliases:
    en: [side bridge, full side plank, lateral plank, oblique plank, McGill big three]
    ar: [اللوح الجانبي, الجسر الجانبي, بلانك عالجنب, تقوية الخواصر]
  steps:
    en:
      - Lie on your side with your legs straight, propped on your forearm.
      - Lift your hips until your body is straight from head to feet.
      - Hold while breathing normally.
      - Lower your hips slowly.
    ar:
      - استلقِ على جنبك وساقاك مستقيمتان وارتكز على ساعدك.
      - ارفع حوضك حتى يستقيم جسمك من الرأس إلى القدمين.
      - اثبت وتنفّس بشكل طبيعي.
      - أنزل حوضك ببطء.

- id: pallof-press
  name: { en: Anti-twist press with band, ar: الدفع مع مقاومة الدوران بالشريط }
  position: standing
  equipment: [resistance_band]
  aliases:
    en: [Pallof press, anti-rotation press, theraband core press, band press-out, belly press]
    ar: [بالوف برس, مقاومة لف الجذع بالأستك, دفع المطاط مع ثبات الوسط]
  steps:
    en:
      - Fix a band firmly at chest height and stand side-on to it.
      - Hold it at your chest with both hands.
      - Push your hands straight forward without letting your body turn.
      - Bring them back slowly.
    ar:
      - ثبّت الشريط بإحكام بمستوى صدرك وقف وهو إلى جانبك.
      - أمسكه بكلتا يديك عند صدرك.
      - ادفع يديك للأمام دون أن يدور جسمك.
      - أعِدهما ببطء.

- id: band-wood-chop
  name: { en: Wood chop with band, ar: السحب المائل بشريط المقاومة }
  position: standing
  equipment: [resistance_band]
  aliases:
    en: [woodchop, diagonal chop, high to low chop, resisted trunk rotation, PNF chop]
    ar: [تمرين الحطاب, تقطيع الخشب, لف الوسط بالأستك, دوران الجذع بالمطاط]
  steps:
    en:
      - Fix a band firmly above head height and stand side-on to it.
      - Reach up and hold it with both hands.
      - Pull it down across your body toward the far hip, turning your chest.
      - Return slowly.
    ar:
      - ثبّت الشريط بإحكام أعلى من مستوى رأسك وقف وهو إلى جانبك.
      - ارفع يديك وأمسكه بهما.
      - اسحبه للأسفل أمام جسمك نحو الورك البعيد مع تدوير صدرك.
      - عُد ببطء.

- id: exercise-ball-march
  name: { en: Seated march on exercise ball, ar: رفع الركبة جلوسًا على الكرة }
  position: sitting
  equipment: [exercise_ball]
  aliases:
    en:
      [Swiss ball marching, gym ball leg lift, stability ball march, physio ball sitting balance,
       Pilates ball march]
    ar:
      [المشي على الكرة السويسرية, رفع الرجل على الكورة الطبية, توازن على الطابة, مارش على كرة الجيم]
  steps:
    en:
      - Sit tall on an exercise ball with your feet flat and your hands on your hips.
      - Tighten your stomach and lift one foot off the floor.
      - Keep the ball still.
      - Lower your foot slowly and change legs.
    ar:
      - اجلس معتدلًا على كرة التمارين وقدماك على الأرض ويداك على خصرك.
      - شُدّ بطنك وارفع إحدى قدميك عن الأرض.
      - أبقِ الكرة ثابتة.
      - أنزل قدمك ببطء وبدّل الساقين.

- id: lying-bicycle
  name: { en: Lying bicycle, ar: حركة الدراجة أثناء الاستلقاء }
  position: supine
  equipment: [mat]
  aliases:
    en:
      [supine cycling, bicycle legs, air cycling, Pilates single leg stretch,
       alternating leg extension]
    ar: [تمرين العجلة, تمرين البسكليت, تمرين السيكل, تبديل الرجلين في الهوا]
  steps:
    en:
      - Lie on your back with both knees bent and lifted above your hips.
      - Tighten your stomach and stretch one leg out above the mat.
      - Draw it back as you stretch out the other leg.
      - Keep your lower back close to the mat.
    ar:
      - استلقِ على ظهرك وركبتاك مثنيتان ومرفوعتان فوق وركيك.
      - شُدّ بطنك ومُدّ إحدى ساقيك فوق البساط.
      - اسحبها نحوك وأنت تمدّ الساق الأخرى.
      - أبقِ أسفل ظهرك قريبًا من البساط.
