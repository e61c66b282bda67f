- id: glute-squeeze
  name: { en: Buttock squeeze, ar: شد عضلات الأرداف }
  position: supine
  equipment: [mat]
  aliases:
    en:
      [glute sets, gluteal sets, static glutes, isometric gluteal contraction, bottom squeeze,
       butt squeeze, buttock clenches]
    ar: [انقباض الألوية الثابت, شد المقعدة, عصر المؤخرة, قبض عضلات المقعدة]
  steps:
    en:
      - Lie on your back with your legs straight.
      - Squeeze your buttocks together, breathing normally.
      - Hold, then relax.
    ar:
      - استلقِ على ظهرك وساقاك ممدودتان.
      - شُدّ عضلات الأرداف معًا وتنفّس بشكل طبيعي.
      - اثبت، ثم استرخِ.

- id: supine-hip-abduction
  name: { en: Leg slide to the side, ar: تحريك الساق جانبًا أثناء الاستلقاء }
  position: supine
  equipment: [mat]
  aliases:
    en:
      [supine hip abduction, hip abduction slides, lying hip abduction, snow angel legs, hip abd,
       abduction exercise, hip abduction in bed]
    ar: [تبعيد الورك مستلقيًا, فتح الرجل على الجنب في السرير, سحب الرجل لبره, فتح الإجر لبرا]
  steps:
    en:
      - Lie on your back with your legs straight.
      - Slide one leg out to the side, keeping your toes pointing up.
      - Slide it back without crossing the middle of your body.
    ar:
      - استلقِ على ظهرك وساقاك ممدودتان.
      - حرّك إحدى ساقيك إلى الجانب دون رفعها، وأصابع القدم متجهة للأعلى.
      - أعِدها دون أن تتجاوز منتصف جسمك.

- id: supine-hip-rotation
  name: { en: Leg roll in and out, ar: تدوير الساق للداخل والخارج }
  position: supine
  equipment: [mat]
  aliases:
    en: [supine hip rotation, leg rolls, hip IR ER, hip internal and external rotation in lying]
    ar: [دوران الورك مستلقيًا, لف الرجل لجوه ولبره, برم الإجر, تدوير مفصل الفخذ]
  steps:
    en:
      - Lie on your back with your legs straight and a little apart.
      - Roll one whole leg inward so your knee and toes turn in.
      - Roll it outward so your knee and toes turn out.
    ar:
      - استلقِ على ظهرك وساقاك ممدودتان ومتباعدتان قليلًا.
      - أدِر إحدى ساقيك كاملة لتتجه الركبة والأصابع إلى الداخل.
      - أدِرها لتتجه الركبة والأصابع إلى الخارج.

- id: bent-knee-fallout
  name: { en: Bent-knee fallout, ar: إنزال الركبة المثنية جانبًا }
  position: supine
  equipment: [mat]
  aliases:
    en: [BKFO, knee drop out, hip twist, crook lying hip external rotation, hook-lying knee fallout]
    ar: [فتح الركبة للجنب, تنزيل الركبة لبره, ميل الركبة لبرا, دوران الورك الخارجي مستلقيًا]
  steps:
    en:
      - Lie on your back with your knees bent and feet flat.
      - Let one knee lower slowly out to the side.
      - Keep your pelvis and your other knee still.
      - Bring the knee back up.
    ar:
      - استلقِ على ظهرك واثنِ ركبتيك وقدماك على الأرض.
      - أنزل إحدى ركبتيك ببطء إلى الجانب.
      - أبقِ حوضك وركبتك الأخرى ثابتين.
      - أعِد الركبة إلى مكانها.

- id: glute-bridge
  name: { en: Glute bridge, ar: تمرين الجسر }
  position: supine
  equipment: [mat]
  aliases:
    en: [bridging, bridge, hip lift, pelvic lift, bottom lift, shoulder bridge, double-leg bridge]
    ar: [رفع الحوض, تمرين الكوبري, رفع الوسط, بريدج, رفع المقعدة]
  steps:
    en:
      - Lie on your back with your knees bent and feet flat.
      - Squeeze your buttocks and lift your hips.
      - Stop when your body is in line from shoulders to knees.
      - Lower slowly.
    ar:
      - استلقِ على ظهرك واثنِ ركبتيك وقدماك على الأرض.
      - شُدّ عضلات الأرداف وارفع حوضك.
      - توقف عندما يستقيم جسمك من الكتفين إلى الركبتين.
      - انزل ببطء.

- id: single-leg-bridge
  name: { en: Single-leg bridge, ar: الجسر على ساق واحدة }
  position: supine
  equipment: [mat]
  aliases:
    en: [one-leg bridge, unilateral bridge, SL bridge, single-leg hip lift]
    ar: [كوبري برجل واحدة, رفع الحوض على رجل وحدة, جسر على إجر وحدة]
  steps:
    en:
      - Lie on your back with your knees bent and feet flat.
      - Straighten one leg, keeping your thighs side by side.
      - Push through the other foot and lift your hips, keeping them level.
      - Lower slowly.
    ar:
      - استلقِ على ظهرك واثنِ ركبتيك وقدماك على الأرض.
      - افرد إحدى ساقيك مع إبقاء الفخذين متجاورتين.
      - ادفع بالقدم الأخرى وارفع حوضك دون أن يميل.
      - انزل ببطء.

- id: band-bridge
  name: { en: Bridge with band, ar: الجسر بشريط المقاومة }
  position: supine
  equipment: [mat, resistance_band]
  aliases:
    en: [banded glute bridge, bridge with hip abduction, Theraband bridge, resisted bridge]
    ar: [كوبري بالأستك, رفع الحوض بالمطاط, جسر بالمغيطة]
  steps:
    en:
      - Lie on your back with your knees bent and a band around your thighs, just above the knees.
      - Press your knees gently out against the band.
      - Lift your hips, keeping the band taut.
      - Lower slowly.
    ar:
      - استلقِ على ظهرك واثنِ ركبتيك، والشريط حول فخذيك فوق الركبتين.
      - ادفع ركبتيك برفق إلى الخارج ضد الشريط.
      - ارفع حوضك مع إبقاء الشريط مشدودًا.
      - انزل ببطء.

- id: hip-adduction-squeeze
  name: { en: Ball squeeze between knees, ar: ضغط الكرة بين الركبتين }
  position: supine
  equipment: [mat, small_ball]
  aliases:
    en:
      [isometric hip adduction, adductor squeeze, groin squeeze, pillow squeeze, static adductors,
       inner thigh squeeze]
    ar:
      [تقريب الورك الثابت, عصر الكورة بين الركب, كبس الطابة بين الركبتين, تقوية الضامة,
       ضغط المخدة بين الركب]
  steps:
    en:
      - Lie on your back with your knees bent and a soft ball between them.
      - Squeeze the ball with your knees, breathing normally.
      - Hold, then relax.
    ar:
      - استلقِ على ظهرك واثنِ ركبتيك وضع بينهما كرة لينة.
      - اضغط الكرة بركبتيك وتنفّس بشكل طبيعي.
      - اثبت، ثم استرخِ.

- id: supine-band-hip-abduction
  name: { en: Lying knee opening with band, ar: فتح الركبتين بالشريط أثناء الاستلقاء }
  position: supine
  equipment: [mat, resistance_band]
  aliases:
    en:
      [supine clamshell, hook-lying hip abduction, crook lying abduction with Theraband,
       supine clam]
    ar: [فتح الركب بالأستك وأنت نايم, تبعيد الوركين بالمطاط, فتح الركب بالمغيطة]
  steps:
    en:
      - Lie on your back with your knees bent and a band just above your knees.
      - Keep your feet in place and press your knees apart.
      - Bring them back slowly.
    ar:
      - استلقِ على ظهرك واثنِ ركبتيك، والشريط فوق الركبتين مباشرة.
      - أبقِ قدميك في مكانهما وباعِد بين ركبتيك.
      - أعِدهما ببطء.

- id: clamshell
  name: { en: Clamshell, ar: تمرين الصدفة }
  position: side_lying
  equipment: [mat, pillow]
  aliases:
    en: [clam, clams, side-lying hip external rotation, gluteus medius exercise, glute med, oyster]
    ar: [تمرين المحارة, فتح الركبة على الجنب, كلام شيل, تقوية الألوية الوسطى]
  steps:
    en:
      - Lie on your side with your hips and knees bent.
      - Keep your feet together and lift your top knee.
      - Do not let your pelvis roll backward.
      - Lower slowly.
    ar:
      - استلقِ على جنبك واثنِ وركيك وركبتيك.
      - أبقِ قدميك متلاصقتين وارفع الركبة العليا.
      - لا تدع حوضك يميل إلى الخلف.
      - أنزل ركبتك ببطء.

- id: band-clamshell
  name: { en: Clamshell with band, ar: الصدفة بشريط المقاومة }
  position: side_lying
  equipment: [mat, pillow, resistance_band]
  aliases:
    en: [resisted clam, banded clamshell, Theraband clams, resisted hip external rotation]
    ar: [المحارة بالمطاط, فتح الركبة بالأستك على الجنب, الصدفة بالمغيطة]
  steps:
    en:
      - Lie on your side with your knees bent and a band just above them.
      - Keep your feet together and lift your top knee against the band.
      - Keep your pelvis still.
      - Lower slowly.
    ar:
      - استلقِ على جنبك واثنِ ركبتيك، والشريط فوقهما مباشرة.
      - أبقِ قدميك متلاصقتين وارفع الركبة العليا ضد الشريط.
      - أبقِ حوضك ثابتًا.
      - أنزل ركبتك ببطء.

- id: reverse-clamshell
  name: { en: Reverse clamshell, ar: الصدفة العكسية }
  position: side_lying
  equipment: [mat, pillow]
  aliases:
    en: [reverse clam, side-lying hip internal rotation, side-lying hip IR]
    ar: [المحارة العكسية, رفع القدم والركب لازقة, دوران الورك الداخلي على الجنب]
  steps:
    en:
      - Lie on your side with your hips and knees bent.
      - Keep your knees together and lift your top foot.
      - Lower it slowly.
    ar:
      - استلقِ على جنبك واثنِ وركيك وركبتيك.
      - أبقِ ركبتيك متلاصقتين وارفع القدم العليا.
      - أنزلها ببطء.

- id: side-lying-hip-abduction
  name: { en: Side-lying leg lift, ar: رفع الساق أثناء الاستلقاء على الجنب }
  position: side_lying
  equipment: [mat, pillow]
  aliases:
    en: [side-lying hip abduction, side leg raise, lateral leg raise, abduction SLR, glute med lift]
    ar:
      [تبعيد الورك على الجنب, رفع الرجل وأنت نايم على جنبك, رفع الإجر عالجنب, رفع الرجل وأنت منسدح]
  steps:
    en:
      - Lie on your side with your bottom knee bent and your top leg straight.
      - Lift your top leg, keeping it in line with your body.
      - Keep your toes pointing forward.
      - Lower slowly.
    ar:
      - استلقِ على جنبك واثنِ الركبة السفلى وافرد الساق العليا.
      - ارفع الساق العليا على استقامة جسمك.
      - أبقِ أصابع قدمك متجهة إلى الأمام.
      - أنزل ساقك ببطء.

- id: side-lying-hip-adduction
  name: { en: Inner thigh lift, ar: رفع الساق السفلى }
  position: side_lying
  equipment: [mat, pillow]
  aliases:
    en: [side-lying hip adduction, bottom leg lift, adductor leg raise, adduction SLR]
    ar: [تقريب الورك على الجنب, تقوية العضلة الضامة, رفع الرجل اللي تحت, رفع الإجر التحتانية]
  steps:
    en:
      - Lie on your side with your bottom leg straight.
      - Bend your top leg and place that foot on the mat in front of you.
      - Lift your bottom leg, keeping the knee straight.
      - Lower slowly.
    ar:
      - استلقِ على جنبك وافرد الساق السفلى.
      - اثنِ الساق العليا وضع قدمها على البساط أمامك.
      - ارفع الساق السفلى مع إبقاء ركبتها مستقيمة.
      - أنزلها ببطء.

- id: prone-hip-extension
  name: { en: Face-down leg lift, ar: رفع الساق أثناء الانبطاح }
  position: prone
  equipment: [mat]
  aliases:
    en: [prone hip extension, prone straight leg raise, prone SLR, prone leg raise]
    ar: [بسط الورك على البطن, رفع الرجل لورا وأنت نايم على بطنك, رفع الإجر عالبطن, مد الورك منبطحًا]
  steps:
    en:
      - Lie face down with your forehead on your hands.
      - Squeeze your buttock and lift one leg a little, keeping the knee straight.
      - Keep your hips on the mat.
      - Lower slowly.
    ar:
      - استلقِ على بطنك وضع جبهتك على يديك.
      - شُدّ عضلات الأرداف وارفع إحدى ساقيك قليلًا وركبتها مستقيمة.
      - أبقِ حوضك ملامسًا للبساط.
      - أنزل ساقك ببطء.

- id: prone-bent-knee-hip-extension
  name: { en: Face-down bent-knee lift, ar: رفع الفخذ مع ثني الركبة أثناء الانبطاح }
  position: prone
  equipment: [mat]
  aliases:
    en:
      [prone hip extension with knee bent, prone glute lift, gluteus maximus lift,
       prone heel to ceiling]
    ar: [بسط الورك مع ثني الركبة, رفع الفخذ لورا والركبة متنية, تقوية الألوية الكبرى]
  steps:
    en:
      - Lie face down and bend one knee so your sole faces the ceiling.
      - Lift that thigh just off the mat without arching your back.
      - Lower slowly.
    ar:
      - استلقِ على بطنك واثنِ إحدى ركبتيك ليتجه باطن القدم نحو السقف.
      - ارفع فخذك قليلًا عن البساط دون تقويس ظهرك.
      - أنزلها ببطء.

- id: prone-hip-rotation
  name: { en: Face-down hip rotation, ar: تدوير الورك أثناء الانبطاح }
  position: prone
  equipment: [mat]
  aliases:
    en:
      [prone hip internal rotation, prone hip external rotation, prone hip IR ER,
       prone windshield wipers, prone windscreen wipers]
    ar: [دوران الورك منبطحًا, تمرين المساحات على البطن, برم الورك لجوا ولبرا]
  steps:
    en:
      - Lie face down and bend one knee so your sole faces the ceiling.
      - Let your foot move inward, over your other leg.
      - Move it outward, away from your other leg.
      - Keep both hips on the mat.
    ar:
      - استلقِ على بطنك واثنِ إحدى ركبتيك ليتجه باطن القدم نحو السقف.
      - أمِل قدمك إلى الداخل فوق الساق الأخرى.
      - أمِلها إلى الخارج بعيدًا عن الساق الأخرى.
      - أبقِ حوضك ملامسًا للبساط.

- id: quadruped-rock-back
  name: { en: Rock back on hands and knees, ar: إرجاع الحوض نحو الكعبين }
  position: quadruped
  equipment: [mat]
  aliases:
    en:
      [quadruped rock back, quadruped rocking, four-point kneeling hip flexion, heel sits,
       backward rocking]
    ar: [الرجوع لورا من وضع الحبو, التأرجح على أربع, ثني الورك على أربع]
  steps:
    en:
      - Kneel on your hands and knees with your back flat.
      - Move your hips back toward your heels.
      - Stop before your back starts to round.
      - Return slowly.
    ar:
      - ارتكز على يديك وركبتيك وظهرك مستوٍ.
      - أرجِع حوضك نحو كعبيك.
      - توقف قبل أن يبدأ ظهرك بالتحدّب.
      - عُد ببطء.

- id: donkey-kick
  name: { en: Donkey kick, ar: الركلة الخلفية على اليدين والركبتين }
  position: quadruped
  equipment: [mat]
  aliases:
    en:
      [quadruped hip extension, glute kickback, four-point kneeling hip extension,
       all fours bent-knee lift]
    ar: [دونكي كيك, الرفسة الخلفية, رفع الرجل لورا من وضع الحبو, بسط الورك على أربع]
  steps:
    en:
      - Kneel on your hands and knees.
      - Keep one knee bent and lift that foot toward the ceiling.
      - Stop when your thigh is level with your body, without arching your back.
      - Lower slowly.
    ar:
      - ارتكز على يديك وركبتيك.
      - أبقِ إحدى ركبتيك مثنية وارفع قدمها نحو السقف.
      - توقف عندما تصبح فخذك بمستوى جسمك دون تقويس ظهرك.
      - أنزل ساقك ببطء.

- id: fire-hydrant
  name: { en: Fire hydrant, ar: رفع الركبة جانبًا على اليدين والركبتين }
  position: quadruped
  equipment: [mat]
  aliases:
    en: [quadruped hip abduction, four-point kneeling side leg lift, all fours knee out]
    ar: [فاير هايدرنت, فتح الرجل للجنب من وضع الحبو, تبعيد الورك على أربع]
  steps:
    en:
      - Kneel on your hands and knees.
      - Keep one knee bent and lift it out to the side.
      - Keep your back and pelvis level.
      - Lower slowly.
    ar:
      - ارتكز على يديك وركبتيك.
      - ارفع إحدى ركبتيك إلى الجانب وهي مثنية.
      - أبقِ ظهرك وحوضك مستويين.
      - أنزل ركبتك ببطء.

- id: seated-march
  name: { en: Seated march, ar: رفع الركبتين بالتناوب جلوسًا }
  position: sitting
  equipment: [chair]
  aliases:
    en: [seated hip flexion, hip marching, chair marching, sitting knee lifts]
    ar: [المشي على الكرسي, رفع الركبة وأنت قاعد, ثني الورك جالسًا, مارش على الكرسي]
  steps:
    en:
      - Sit tall and hold the sides of the chair.
      - Lift one knee without leaning back.
      - Lower it slowly.
      - Lift the other knee.
    ar:
      - اجلس معتدلًا وأمسك بجانبي الكرسي.
      - ارفع إحدى ركبتيك دون أن تميل إلى الخلف.
      - أنزلها ببطء.
      - ارفع الركبة الأخرى.

- id: seated-hip-internal-rotation
  name: { en: Seated inward hip turn, ar: تدوير الورك للداخل جلوسًا }
  position: sitting
  equipment: [chair]
  aliases:
    en: [seated hip internal rotation, sitting hip IR, hip medial rotation]
    ar: [الدوران الداخلي للورك جالسًا, لف الفخذ لجوه وأنت قاعد, برم الورك لجوا عالكرسي]
  steps:
    en:
      - Sit tall and lift one foot just off the floor.
      - Keep your knee in place and swing your foot out to the side.
      - Bring it back slowly.
    ar:
      - اجلس معتدلًا وارفع إحدى قدميك قليلًا عن الأرض.
      - أبقِ ركبتك في مكانها وحرّك قدمك إلى الخارج.
      - أعِدها ببطء.

- id: seated-hip-external-rotation
  name: { en: Seated outward hip turn, ar: تدوير الورك للخارج جلوسًا }
  position: sitting
  equipment: [chair]
  aliases:
    en: [seated hip external rotation, sitting hip ER, hip lateral rotation]
    ar: [الدوران الخارجي للورك جالسًا, لف الفخذ لبره وأنت قاعد, برم الورك لبرا عالكرسي]
  steps:
    en:
      - Sit tall and lift one foot just off the floor.
      - Keep your knee in place and swing your foot inward, in front of your other shin.
      - Bring it back slowly.
    ar:
      - اجلس معتدلًا وارفع إحدى قدميك قليلًا عن الأرض.
      - أبقِ ركبتك في مكانها وحرّك قدمك إلى الداخل أمام الساق الأخرى.
      - أعِدها ببطء.

- id: seated-band-hip-abduction
  name: { en: Seated knee opening with band, ar: فتح الركبتين بالشريط جلوسًا }
  position: sitting
  equipment: [chair, resistance_band]
  aliases:
    en:
      [seated hip abduction, seated clamshell, sitting Theraband abduction,
       seated band pull-apart for hips]
    ar: [فتح الركب بالأستك وأنت قاعد, تبعيد الورك بالمطاط جالسًا, فتح الركب بالمغيطة عالكرسي]
  steps:
    en:
      - Sit with a band around your thighs, just above your knees.
      - Keep your feet on the floor and press your knees apart.
      - Bring them back slowly.
    ar:
      - اجلس والشريط حول فخذيك فوق الركبتين مباشرة.
      - أبقِ قدميك على الأرض وباعِد بين ركبتيك.
      - أعِدهما ببطء.

- id: standing-hip-abduction
  name: { en: Standing hip abduction, ar: رفع الساق جانبًا وقوفًا }
  position: standing
  equipment: [chair]
  aliases:
    en:
      [standing side leg raise, sideways leg lift, Otago side hip strengthening, hip abd, side kick]
    ar: [تبعيد الورك واقفًا, فتح الرجل للجنب وأنت واقف, رفع الإجر عالجنب, إبعاد الفخذ]
  steps:
    en:
      - Stand tall beside a chair and hold its back.
      - Lift your outer leg to the side, with your toes pointing forward.
      - Keep your body upright.
      - Lower slowly.
    ar:
      - قف معتدلًا بجانب كرسي وأمسك بظهره.
      - ارفع الساق البعيدة عن الكرسي إلى الجانب وأصابعها متجهة إلى الأمام.
      - أبقِ جذعك مستقيمًا.
      - أنزل ساقك ببطء.

- id: standing-hip-extension
  name: { en: Standing hip extension, ar: رفع الساق للخلف وقوفًا }
  position: standing
  equipment: [chair]
  aliases:
    en: [backward leg lift, back leg raise, standing kickback, hip ext]
    ar: [بسط الورك واقفًا, ترجيع الرجل لورا, رفع الإجر لورا, مد الفخذ للخلف]
  steps:
    en:
      - Stand behind a chair and hold its back.
      - Move one leg backward, keeping the knee straight.
      - Keep your body upright without arching your back.
      - Return slowly.
    ar:
      - قف خلف كرسي وأمسك بظهره.
      - حرّك إحدى ساقيك إلى الخلف وركبتها مستقيمة.
      - أبقِ جذعك معتدلًا دون تقويس ظهرك.
      - أعِد ساقك ببطء.

- id: standing-hip-flexion
  name: { en: Standing knee lift, ar: رفع الركبة وقوفًا }
  position: standing
  equipment: [wall]
  aliases:
    en: [standing hip flexion, standing knee raise, hip and knee bend, hip flex]
    ar: [ثني الورك واقفًا, رفع الركبة لقدام, رفع الركبة لفوق وأنت واقف, تني الفخذ]
  steps:
    en:
      - Stand tall beside a wall with one hand on it.
      - Lift one knee in front of you, no higher than your hip.
      - Lower it slowly.
    ar:
      - قف معتدلًا بجانب حائط وضع يدك عليه.
      - ارفع إحدى ركبتيك أمامك دون أن تتجاوز مستوى الورك.
      - أنزلها ببطء.

- id: band-hip-abduction
  name: { en: Hip abduction with band, ar: رفع الساق جانبًا بشريط المقاومة }
  position: standing
  equipment: [chair, resistance_band]
  aliases:
    en: [resisted hip abduction, banded side leg raise, Theraband hip abduction, four-way hip]
    ar: [تبعيد الورك بالمقاومة, فتح الرجل للجنب بالأستك, فتح الإجر بالمغيطة]
  steps:
    en:
      - Stand with a band around your ankles and hold the back of a chair.
      - Move one leg out to the side against the band.
      - Keep your body upright and your toes pointing forward.
      - Return slowly.
    ar:
      - قف والشريط حول كاحليك وأمسك بظهر كرسي.
      - حرّك إحدى ساقيك إلى الجانب ضد الشريط.
      - أبقِ جذعك معتدلًا وأصابع قدمك إلى الأمام.
      - أعِد ساقك ببطء.

- id: band-hip-extension
  name: { en: Hip extension with band, ar: رفع الساق للخلف بشريط المقاومة }
  position: standing
  equipment: [chair, resistance_band]
  aliases:
    en: [resisted hip extension, banded kickback, Theraband hip extension, four-way hip]
    ar: [بسط الورك بالمقاومة, ترجيع الرجل لورا بالأستك, رفع الإجر لورا بالمغيطة]
  steps:
    en:
      - Stand with a band around your ankles and hold the back of a chair.
      - Move one leg backward against the band, keeping the knee straight.
      - Keep your body upright.
      - Return slowly.
    ar:
      - قف والشريط حول كاحليك وأمسك بظهر كرسي.
      - حرّك إحدى ساقيك إلى الخلف ضد الشريط وركبتها مستقيمة.
      - أبقِ جذعك معتدلًا.
      - أعِد ساقك ببطء.

- id: band-hip-flexion
  name: { en: Hip flexion with band, ar: رفع الساق للأمام بشريط المقاومة }
  position: standing
  equipment: [chair, resistance_band]
  aliases:
    en: [resisted hip flexion, banded front kick, standing SLR with Theraband, four-way hip]
    ar: [ثني الورك بالمقاومة, رفع الرجل لقدام بالأستك, رفع الإجر لقدام بالمغيطة]
  steps:
    en:
      - Stand beside a chair with a band around your ankles and hold the chair's back.
      - Move one leg forward against the band, keeping the knee straight.
      - Do not lean back.
      - Return slowly.
    ar:
      - قف بجانب كرسي وأمسك بظهره، والشريط حول كاحليك.
      - حرّك إحدى ساقيك إلى الأمام ضد الشريط وركبتها مستقيمة.
      - لا تمِل بجذعك إلى الخلف.
      - أعِد ساقك ببطء.

- id: band-hip-adduction
  name: { en: Hip adduction with band, ar: ضم الساق بشريط المقاومة }
  position: standing
  equipment: [chair, resistance_band]
  aliases:
    en: [resisted hip adduction, standing adductor pull, Theraband hip adduction, four-way hip]
    ar: [تقريب الورك بالمقاومة, ضم الرجل لجوه بالأستك, تقوية الضامة بالمطاط]
  steps:
    en:
      - Fix a band low down at your side and loop it around the nearer ankle.
      - Hold a chair and start with that leg out to the side.
      - Pull the leg in until it is just in front of your other foot.
      - Return slowly.
    ar:
      - ثبّت الشريط في نقطة منخفضة بجانبك ولُفّه حول الكاحل الأقرب.
      - أمسك بكرسي وابدأ وساقك مفتوحة إلى الجانب.
      - اسحب ساقك إلى الداخل حتى تصبح أمام القدم الأخرى.
      - أعِدها ببطء.

- id: lateral-band-walk
  name: { en: Side steps with band, ar: المشي الجانبي بشريط المقاومة }
  position: standing
  equipment: [resistance_band]
  aliases:
    en: [lateral band walk, crab walk, monster walk, resisted side stepping, banded sidestep]
    ar: [مشية السلطعون, المشي بالجنب بالأستك, مشية الكابوريا, مشية القبقب, خطوات جانبية بالمطاط]
  steps:
    en:
      - Stand with a band just above your knees.
      - Bend your hips and knees a little.
      - Step to the side, then follow with the other foot, keeping the band taut.
      - Step back the other way.
    ar:
      - قف والشريط فوق ركبتيك مباشرة.
      - اثنِ وركيك وركبتيك قليلًا.
      - اخطُ بإحدى قدميك إلى الجانب ثم أتبِعها بالقدم الأخرى مع إبقاء الشريط مشدودًا.
      - عُد في الاتجاه المعاكس.

- id: hip-hike
  name: { en: Hip hitch on a step, ar: رفع جانب الحوض على الدرجة }
  position: standing
  equipment: [step, wall]
  aliases:
    en: [hip hike, pelvic drop, hip hitching, pelvic lift on step, Trendelenburg exercise]
    ar: [إنزال الحوض ورفعه, رفع الحوض على السلمة, رفع الورك عالدرجة]
  steps:
    en:
      - Stand sideways on a step with one foot hanging over the edge and a hand on the wall.
      - Keep both knees straight and let the free side of your pelvis drop.
      - Lift that side of your pelvis up toward your ribs.
    ar:
      - قف جانبيًا على درجة وإحدى قدميك خارج حافتها، ويدك على الحائط.
      - أبقِ ركبتيك مستقيمتين ودَع حوضك ينخفض من جهة الساق الحرة.
      - ارفع ذلك الجانب من الحوض نحو أضلاعك.

- id: single-leg-deadlift
  name: { en: Single-leg deadlift, ar: الانحناء للأمام على ساق واحدة }
  position: standing
  equipment: []
  aliases:
    en:
      [single-leg RDL, SLDL, single-leg Romanian deadlift, arabesque, golfer's lift,
       single-leg hip hinge]
    ar: [ديدلفت برجل واحدة, الرفعة الرومانية على رجل وحدة, تمرين الميزان]
  steps:
    en:
      - Stand on one leg with the knee slightly bent.
      - Tip forward from your hip as your other leg lifts behind you.
      - Keep your back straight and your hips level.
      - Return to standing.
    ar:
      - قف على ساق واحدة وركبتها مثنية قليلًا.
      - مِل إلى الأمام من الورك وارفع الساق الأخرى خلفك.
      - أبقِ ظهرك مستقيمًا وحوضك مستويًا.
      - عُد إلى الوقوف.

- id: kneeling-hip-flexor-stretch
  name: { en: Kneeling hip flexor stretch, ar: إطالة مقدمة الورك بالارتكاز على الركبة }
  position: half_kneeling
  equipment: [mat]
  aliases:
    en:
      [iliopsoas stretch, psoas stretch, half-kneeling lunge stretch, low lunge,
       front of hip stretch]
    ar:
      [إطالة العضلة الحرقفية القطنية, إطالة قابضات الورك, استرتش الحوض من قدام, تمديد ثانيات الورك]
  steps:
    en:
      - Kneel on one knee with your other foot flat in front.
      - Tuck your tailbone under and keep your body upright.
      - Shift forward until you feel a stretch at the front of the kneeling hip.
      - Hold, then ease back.
    ar:
      - ارتكز على ركبة واحدة وضع القدم الأخرى أمامك.
      - أدخِل حوضك تحتك وأبقِ جذعك معتدلًا.
      - تقدّم بجسمك حتى تشعر بشدّ في مقدمة ورك الساق الخلفية.
      - اثبت، ثم عُد ببطء.

- id: bed-edge-hip-flexor-stretch
  name: { en: Hip stretch over bed edge, ar: إطالة الورك على حافة السرير }
  position: supine
  equipment: [bed, pillow]
  aliases:
    en: [Thomas stretch, modified Thomas stretch, supine hip flexor stretch, leg dangle stretch]
    ar: [إطالة توماس, تدلية الرجل من السرير, تنزيل الإجر عن التخت, دلدلة الرجل من السرير]
  steps:
    en:
      - Lie on your back with your buttocks at the end of a firm bed and both knees bent up.
      - Hold one knee toward your chest.
      - Let the other leg lower over the edge.
      - Hold, then lift it back up.
    ar:
      - استلقِ على ظهرك وحوضك عند طرف سرير ثابت، وركبتاك مثنيتان للأعلى.
      - ضُمّ إحدى ركبتيك نحو صدرك.
      - دَع الساق الأخرى تتدلى من الحافة.
      - اثبت، ثم ارفعها.

- id: figure-four-stretch
  name: { en: Figure-four stretch, ar: إطالة الأرداف بوضع الكاحل على الركبة }
  position: supine
  equipment: [mat]
  aliases:
    en:
      [figure 4 stretch, supine glute stretch, FABER stretch, reclined pigeon,
       supine piriformis stretch]
    ar: [إطالة رقم أربعة, إطالة الألوية, استرتش المقعدة, رجل على رجل وأنت نايم]
  steps:
    en:
      - Lie on your back with your knees bent.
      - Rest one ankle on your other thigh, just above the knee.
      - Clasp your hands behind the lower thigh and draw it toward you.
      - Hold, then lower slowly.
    ar:
      - استلقِ على ظهرك واثنِ ركبتيك.
      - ضع أحد كاحليك على الفخذ الأخرى فوق الركبة.
      - أمسك الفخذ السفلى من الخلف بيديك واسحبها نحوك.
      - اثبت، ثم انزل ببطء.

- id: seated-figure-four-stretch
  name: { en: Seated figure-four stretch, ar: إطالة الأرداف جلوسًا }
  position: sitting
  equipment: [chair]
  aliases:
    en: [seated piriformis stretch, seated figure 4, chair pigeon, sitting glute stretch]
    ar: [إطالة الكمثرية على الكرسي, رجل على رجل وأنت قاعد, استرتش المقعدة عالكرسي]
  steps:
    en:
      - Sit tall and rest one ankle on your other thigh.
      - Let the raised knee relax out to the side.
      - Lean forward from your hips with your back straight.
      - Hold, then sit up.
    ar:
      - اجلس معتدلًا وضع أحد كاحليك على الفخذ الأخرى.
      - دَع الركبة المرفوعة تسترخي إلى الجانب.
      - مِل إلى الأمام من الوركين وظهرك مستقيم.
      - اثبت، ثم اعتدل.

- id: piriformis-stretch
  name: { en: Knee to opposite shoulder, ar: سحب الركبة نحو الكتف المقابلة }
  position: supine
  equipment: [mat]
  aliases:
    en: [piriformis stretch, cross-body glute stretch, buttock stretch, knee across chest]
    ar: [إطالة العضلة الكمثرية, شد الركبة للكتف التاني, استرتش الكمثرية, بيريفورمس]
  steps:
    en:
      - Lie on your back and hold one knee with both hands.
      - Draw it up and across toward your opposite shoulder.
      - Keep your pelvis on the mat.
      - Hold, then release.
    ar:
      - استلقِ على ظهرك وأمسك إحدى ركبتيك بيديك.
      - اسحبها نحو الكتف المقابلة.
      - أبقِ حوضك ملامسًا للبساط.
      - اثبت، ثم أرخِها.

- id: butterfly-stretch
  name: { en: Butterfly stretch, ar: إطالة الفراشة }
  position: sitting
  equipment: [mat]
  aliases:
    en: [seated groin stretch, short adductor stretch, tailor stretch, cobbler's pose]
    ar: [تمرين الفراشة, إطالة الضامة جالسًا, فتح الحوض, استرتش الفخذ من جوه]
  steps:
    en:
      - Sit on the floor with your knees bent and the soles of your feet together.
      - Rest your hands on the floor behind you.
      - Let your knees lower out to the sides.
      - Hold, then bring them up.
    ar:
      - اجلس على الأرض واثنِ ركبتيك وألصق باطني قدميك.
      - استند بيديك إلى الأرض خلفك.
      - دَع ركبتيك تنخفضان إلى الجانبين.
      - اثبت، ثم ارفعهما.

- id: standing-adductor-stretch
  name: { en: Standing inner thigh stretch, ar: إطالة باطن الفخذ وقوفًا }
  position: standing
  equipment: []
  aliases:
    en:
      [standing adductor stretch, standing groin stretch, long adductor stretch, side lunge stretch]
    ar: [إطالة العضلات المقربة, إطالة الضامة واقفًا, استرتش الضامة, تمديد الفخذ من جوا]
  steps:
    en:
      - Stand with your feet wide apart and your hands on your hips.
      - Bend one knee and shift your weight over it.
      - Keep the other leg straight until you feel a stretch in its inner thigh.
      - Hold, then return to the middle.
    ar:
      - قف وباعِد بين قدميك كثيرًا ويداك على خصرك.
      - اثنِ إحدى ركبتيك وانقل وزنك نحوها.
      - أبقِ الساق الأخرى مستقيمة حتى تشعر بشدّ في باطن فخذها.
      - اثبت، ثم عُد إلى المنتصف.

- id: standing-iliotibial-band-stretch
  name: { en: Standing outer hip stretch, ar: إطالة جانب الورك وقوفًا }
  position: standing
  equipment: [wall]
  aliases:
    en:
      [ITB stretch, IT band stretch, iliotibial band stretch, TFL stretch,
       tensor fasciae latae stretch]
    ar: [إطالة الشريط الحرقفي الظنبوبي, إطالة السبيل الحرقفي, استرتش الفخذ من بره, تمديد جنب الفخذ]
  steps:
    en:
      - Stand side-on to a wall with one hand on it.
      - Cross the leg nearer the wall behind your other leg.
      - Push your hip toward the wall as your upper body leans away.
      - Hold, then straighten up.
    ar:
      - قف وجانبك إلى الحائط وضع يدك عليه.
      - ضع الساق القريبة من الحائط خلف الساق الأخرى بشكل متقاطع.
      - ادفع وركك نحو الحائط ومِل بجذعك بعيدًا عنه.
      - اثبت، ثم اعتدل.
