- id: quad-set
  name: { en: Thigh squeeze, ar: شد عضلة الفخذ الأمامية }
  position: long_sitting
  equipment: [mat, towel]
  aliases:
    en:
      [quad sets, static quads, static quadriceps, isometric quadriceps, SQ, QS, knee push-downs,
       towel press]
    ar:
      [انقباض الرباعية الثابت, ضغط الفوطة تحت الركبة, كبس البشكير بالركبة, تقوية العضلة الرباعية,
       تمرين الكواد]
  steps:
    en:
      - Sit with one leg straight and a small rolled towel under that knee.
      - Pull your toes up and tighten your thigh to press your knee into the towel.
      - Hold, then relax.
    ar:
      - اجلس ومُدّ إحدى ساقيك وضع تحت ركبتها منشفة صغيرة ملفوفة.
      - اسحب أصابع قدمك نحوك وشُدّ فخذك لتضغط المنشفة بركبتك.
      - اثبت، ثم استرخِ.

- id: hamstring-set
  name: { en: Heel dig, ar: ضغط الكعب لأسفل }
  position: supine
  equipment: [mat]
  aliases:
    en: [hamstring sets, static hamstrings, isometric hamstring contraction, HS sets, heel press]
    ar: [انقباض الخلفية الثابت, غرز الكعب في السرير, كبس الكعب بالتخت, شد العضلة الخلفية]
  steps:
    en:
      - Lie on your back with one knee slightly bent and your toes up.
      - Press that heel down as if pulling it toward you, without letting it move.
      - Hold, then relax.
    ar:
      - استلقِ على ظهرك واثنِ إحدى ركبتيك قليلًا وأصابع القدم للأعلى.
      - اضغط بكعبك للأسفل كأنك تسحبه نحوك دون أن يتحرك.
      - اثبت، ثم استرخِ.

- id: heel-slide
  name: { en: Heel slide, ar: سحب الكعب }
  position: supine
  equipment: [mat]
  aliases:
    en:
      [supine knee flexion, knee bends in lying, hip and knee flexion, bed-supported knee bend,
       knee AROM]
    ar:
      [انزلاق الكعب, ثني الركبة مستلقيًا, تني الركبة على السرير, زحلقة الكعب, طعج الركبة,
       عطف الركبة]
  steps:
    en:
      - Lie on your back with your legs straight.
      - Slide one heel toward your buttock, bending your knee.
      - Keep your knee pointing at the ceiling.
      - Slide back until your leg is straight.
    ar:
      - استلقِ على ظهرك وساقاك ممدودتان.
      - اسحب أحد كعبيك نحو حوضك دون أن ترفع الكعب، لتنثني الركبة.
      - أبقِ ركبتك متجهة نحو السقف.
      - أعِد كعبك حتى تستقيم ساقك.

- id: assisted-heel-slide
  name: { en: Heel slide with strap, ar: سحب الكعب بالحزام }
  position: long_sitting
  equipment: [mat, strap]
  aliases:
    en:
      [assisted heel slide, active-assisted knee flexion, AAROM knee flexion, towel heel slide,
       belt knee bend]
    ar: [ثني الركبة بمساعدة, تني الركبة بالفوطة, سحب الرجل بالقشاط, سحب الركبة بالشرشف]
  steps:
    en:
      - Sit with your legs straight and a strap looped around one foot.
      - Pull the strap to help your heel slide toward you.
      - Hold, then slowly slide back.
    ar:
      - اجلس وساقاك ممدودتان، ولُفّ حزامًا حول إحدى قدميك.
      - اسحب الحزام لتساعد كعبك على الانزلاق نحوك.
      - اثبت، ثم افرد ساقك ببطء.

- id: patellar-glide
  name: { en: Kneecap glide, ar: تحريك صابونة الركبة }
  position: long_sitting
  equipment: [mat]
  aliases:
    en: [patellar mobilisation, patellar glides, patella self-mobilization]
    ar: [تحريك الرضفة, تليين الصابونة, زحلقة الصابونة]
  steps:
    en:
      - Sit with your leg straight and your thigh relaxed.
      - Place your fingertips on the edges of your kneecap.
      - Slide it gently from side to side.
      - Slide it gently toward your foot, then toward your hip.
    ar:
      - اجلس وساقك ممدودة وفخذك مسترخية.
      - ضع أطراف أصابعك على حواف صابونة الركبة.
      - حرّكها برفق من جانب إلى آخر.
      - حرّكها برفق نحو قدمك، ثم نحو وركك.

- id: short-arc-quad
  name: { en: Knee straightening over a roll, ar: فرد الركبة فوق أسطوانة }
  position: supine
  equipment: [mat, foam_roller]
  aliases:
    en: [short arc quads, SAQ, inner range quads, IRQ, quads over fulcrum, VMO exercise]
    ar: [بسط الركبة قصير المدى, فرد الركبة على مخدة, فرد الركبة على الرول, تقوية الرباعية]
  steps:
    en:
      - Lie on your back with a foam roller or firm roll under one knee.
      - Lift your heel until your knee is straight.
      - Keep the back of your knee on the roll.
      - Lower slowly.
    ar:
      - استلقِ على ظهرك وضع أسطوانة إسفنجية أو لفافة متماسكة تحت إحدى ركبتيك.
      - ارفع كعبك حتى تستقيم الركبة.
      - أبقِ ركبتك ملامسة للأسطوانة.
      - أنزل كعبك ببطء.

- id: straight-leg-raise
  name: { en: Straight leg raise, ar: رفع الساق المستقيمة }
  position: supine
  equipment: [mat]
  aliases:
    en: [SLR, straight leg lift, active straight leg raise, ASLR, lying leg raise]
    ar: [رفع الرجل مفرودة, رفع الرجل ممدودة, رفع الإجر دغري, رفع الرجل سيدة, رفع الريل]
  steps:
    en:
      - Lie on your back with one knee bent and the other leg straight.
      - Tighten the thigh of the straight leg and pull your toes up.
      - Lift that leg as high as your other knee.
      - Lower slowly.
    ar:
      - استلقِ على ظهرك واثنِ إحدى ركبتيك وافرد الساق الأخرى.
      - شُدّ فخذ الساق المستقيمة واسحب أصابع قدمها نحوك.
      - ارفعها إلى مستوى الركبة الأخرى.
      - أنزلها ببطء.

- id: heel-prop
  name: { en: Heel prop, ar: فرد الركبة مع إسناد الكعب }
  position: supine
  equipment: [mat, foam_roller]
  aliases:
    en: [passive knee extension, knee extension stretch, heel hang, knee bridging, PKE]
    ar: [بسط الركبة السلبي, مخدة تحت الكعب, فرد الركبة بالجاذبية, تجليس الركبة]
  steps:
    en:
      - Lie on your back with one ankle on a firm roll and nothing under your knee.
      - Relax your leg and let your knee sink until it is straight.
      - Keep your toes pointing up as you rest there.
    ar:
      - استلقِ على ظهرك وضع كاحلك على لفافة متماسكة دون شيء تحت الركبة.
      - أرخِ ساقك ودَع الركبة تنخفض حتى تستقيم.
      - ابقَ على هذا الوضع وأصابع قدمك متجهة للأعلى.

- id: prone-knee-hang
  name: { en: Face-down knee hang, ar: تدلية الساق أثناء الانبطاح }
  position: prone
  equipment: [bed]
  aliases:
    en: [prone hang, prone knee extension stretch, prone leg hang, gravity knee extension]
    ar: [تعليق الركبة منبطحًا, فرد الركبة على طرف السرير, تدلية الإجر عن التخت]
  steps:
    en:
      - Lie face down with your knees just past the end of a bed.
      - Relax and let the weight of your lower leg straighten your knee.
      - Keep your hips flat as you rest there.
    ar:
      - استلقِ على بطنك وركبتاك خارج طرف السرير بقليل.
      - استرخِ ودَع وزن ساقك يفرد الركبة.
      - ابقَ على هذا الوضع وحوضك ملامس للسرير.

- id: prone-hamstring-curl
  name: { en: Face-down knee bend, ar: ثني الركبة أثناء الانبطاح }
  position: prone
  equipment: [mat]
  aliases:
    en: [prone hamstring curl, prone knee flexion, PKB, lying leg curl]
    ar: [ثني الركبة منبطحًا, تني الركبة وأنت نايم على بطنك, تقوية العضلة الخلفية, طعج الركبة عالبطن]
  steps:
    en:
      - Lie face down with your legs straight.
      - Bend one knee, bringing your heel toward your buttock.
      - Keep your hips on the mat.
      - Lower slowly.
    ar:
      - استلقِ على بطنك وساقاك ممدودتان.
      - اثنِ إحدى ركبتيك وقرّب الكعب من الأرداف.
      - أبقِ حوضك ملامسًا للبساط.
      - أنزل ساقك ببطء.

- id: wall-heel-slide
  name: { en: Heel slide down a wall, ar: انزلاق القدم على الحائط }
  position: supine
  equipment: [mat, wall]
  aliases:
    en: [supine wall slide, gravity-assisted knee flexion, wall knee bend]
    ar: [تني الركبة على الحيطة, زحلقة الرجل على الجدار, تنزيل الإجر عالحيط]
  steps:
    en:
      - Lie on your back with both feet up on a wall.
      - Let one foot slide down the wall so your knee bends.
      - Hold, then slide it back up, helping with your other foot if needed.
    ar:
      - استلقِ على ظهرك وارفع قدميك على الحائط.
      - دَع إحدى قدميك تنزلق للأسفل لتنثني الركبة.
      - اثبت، ثم أعِدها للأعلى مستعينًا بالقدم الأخرى عند الحاجة.

- id: seated-knee-extension
  name: { en: Seated knee extension, ar: فرد الركبة جلوسًا }
  position: sitting
  equipment: [chair]
  aliases:
    en: [long arc quads, LAQ, knee straightening in sitting, through range quads, seated leg kicks]
    ar: [بسط الركبة جالسًا, فرد الرجل وأنت قاعد, مد الإجر عالكرسي, مد الركبة على الكرسي]
  steps:
    en:
      - Sit well back on a chair.
      - Pull your toes up and straighten one knee, keeping your thigh on the seat.
      - Hold, then lower slowly.
    ar:
      - اجلس وأسند ظهرك إلى الكرسي.
      - اسحب أصابع قدمك نحوك وافرد ركبتك مع إبقاء الفخذ على المقعد.
      - اثبت، ثم أنزل ساقك ببطء.

- id: weighted-knee-extension
  name: { en: Knee extension with weight, ar: فرد الركبة بثقل الكاحل }
  position: sitting
  equipment: [chair, ankle_weight]
  aliases:
    en:
      [Otago front knee strengthening, weighted long arc quads, resisted LAQ,
       leg extension with cuff weight]
    ar: [بسط الركبة بالوزن, فرد الرجل بكيس الرمل, مد الركبة بالتقالة, فرد الركبة بالأثقال]
  steps:
    en:
      - Strap a weight around one ankle and sit well back on a chair.
      - Straighten that knee, keeping your thigh on the seat.
      - Lower slowly.
    ar:
      - ثبّت ثقلًا حول كاحلك واجلس مسندًا ظهرك إلى الكرسي.
      - افرد ركبتك مع إبقاء الفخذ على المقعد.
      - أنزل ساقك ببطء.

- id: band-knee-extension
  name: { en: Knee extension with band, ar: فرد الركبة بشريط المقاومة }
  position: sitting
  equipment: [chair, resistance_band]
  aliases:
    en: [resisted knee extension, Theraband quads, banded leg extension, band LAQ]
    ar: [بسط الركبة بالمقاومة, فرد الركبة بالأستك, مد الركبة بالمغيطة]
  steps:
    en:
      - Sit with a band tied to a back leg of the chair and looped around your ankle.
      - Straighten your knee against the band.
      - Bend it back slowly.
    ar:
      - اجلس والشريط مربوط في رجل الكرسي الخلفية وملفوف حول كاحلك.
      - افرد ركبتك ضد مقاومة الشريط.
      - اثنِها ببطء.

- id: seated-knee-flexion
  name: { en: Seated knee bend, ar: ثني الركبة جلوسًا }
  position: sitting
  equipment: [chair]
  aliases:
    en:
      [seated heel slide, sitting knee flexion, chair knee bend, floor slides,
       sitting unsupported knee bend]
    ar: [تني الركبة وأنت قاعد, سحب الرجل تحت الكرسي, طعج الركبة عالكرسي]
  steps:
    en:
      - Sit on a chair with one foot a little in front of you.
      - Slide that foot back under the chair as far as is comfortable.
      - Hold, then slide it forward.
    ar:
      - اجلس على كرسي وقدّم إحدى قدميك قليلًا.
      - اسحب قدمك على الأرض إلى أسفل الكرسي بالقدر المريح.
      - اثبت، ثم أعِدها إلى الأمام.

- id: assisted-seated-knee-flexion
  name: { en: Assisted seated knee bend, ar: ثني الركبة بمساعدة الساق الأخرى }
  position: sitting
  equipment: [chair]
  aliases:
    en:
      [knee flexion with overpressure, sitting supported knee bend, crossed-ankle knee bend,
       AAROM seated knee flexion]
    ar: [تني الركبة بالرجل التانية, دفش الإجر بالتانية, ثني الركبة بالرجل السليمة]
  steps:
    en:
      - Sit on a chair and cross one ankle in front of the other.
      - Use the front leg to ease the back leg under the chair.
      - Keep both hips on the seat.
      - Hold, then release.
    ar:
      - اجلس على كرسي وضع أحد كاحليك أمام الآخر.
      - ادفع الساق الخلفية برفق إلى أسفل الكرسي بالساق الأمامية.
      - أبقِ حوضك ثابتًا على المقعد.
      - اثبت، ثم استرخِ.

- id: step-knee-flexion-stretch
  name: { en: Knee bend on a step, ar: ثني الركبة على الدرجة }
  position: standing
  equipment: [step, wall]
  aliases:
    en: [knee flexion stretch on a step, stair lunge stretch, step knee rocks]
    ar: [تني الركبة على السلمة, طعج الركبة عالدرج, تليين الركبة]
  steps:
    en:
      - Place one foot on a high step, with a hand on a wall or rail.
      - Lean forward to bend that knee as far as is comfortable.
      - Keep that heel down and hold.
      - Ease back slowly.
    ar:
      - ضع إحدى قدميك على درجة مرتفعة واستند بيدك إلى حائط أو درابزين.
      - تقدّم بجسمك لتنثني تلك الركبة بالقدر المريح.
      - أبقِ الكعب على الدرجة واثبت.
      - عُد ببطء.

- id: seated-knee-extension-stretch
  name: { en: Knee straightening on a chair, ar: فرد الركبة على كرسي مقابل }
  position: sitting
  equipment: [chair]
  aliases:
    en:
      [seated passive knee extension, chair heel prop, two-chair stretch,
       stool knee extension stretch]
    ar: [فرد الرجل بين كرسيين, بسط الركبة السلبي جالسًا, مد الإجر على كرسي تاني]
  steps:
    en:
      - Sit with one heel on a second chair and nothing under your knee.
      - Relax and let your knee sink until it is straight.
      - Keep your toes pointing up as you rest there.
    ar:
      - اجلس وضع كعبك على كرسي آخر دون شيء تحت الركبة.
      - استرخِ ودَع ركبتك تنخفض حتى تستقيم.
      - ابقَ على هذا الوضع وأصابع قدمك متجهة للأعلى.

- id: standing-hamstring-curl
  name: { en: Standing knee bend, ar: ثني الركبة وقوفًا }
  position: standing
  equipment: [chair]
  aliases:
    en:
      [standing hamstring curl, standing knee flexion, Otago back knee strengthening,
       heel to bottom, butt kicks, heel flicks]
    ar: [تني الركبة لورا وأنت واقف, رفع الكعب لورا, تقوية الخلفية واقفًا]
  steps:
    en:
      - Stand behind a chair and hold its back.
      - Bend one knee, lifting your heel toward your buttock.
      - Keep your knees side by side.
      - Lower slowly.
    ar:
      - قف خلف كرسي وأمسك بظهره.
      - اثنِ إحدى ركبتيك وارفع الكعب نحو الأرداف.
      - أبقِ ركبتيك متجاورتين.
      - أنزل قدمك ببطء.

- id: band-hamstring-curl
  name: { en: Knee bend with band, ar: ثني الركبة بشريط المقاومة }
  position: sitting
  equipment: [chair, resistance_band]
  aliases:
    en: [seated hamstring curl, resisted knee flexion, Theraband hamstrings, banded leg curl]
    ar: [ثني الركبة بالمقاومة, تني الركبة بالأستك, تقوية الخلفية بالمغيطة]
  steps:
    en:
      - Sit with a band around one ankle and its other end fixed low in front of you.
      - Pull your heel back toward the chair.
      - Let your knee straighten slowly.
    ar:
      - اجلس والشريط حول كاحلك، وطرفه الآخر مثبّت في نقطة منخفضة أمامك.
      - اسحب كعبك إلى الخلف نحو الكرسي.
      - دَع ركبتك تنفرد ببطء.

- id: band-terminal-knee-extension
  name: { en: Standing knee press with band, ar: فرد الركبة وقوفًا بشريط المقاومة }
  position: standing
  equipment: [resistance_band]
  aliases:
    en: [terminal knee extension, TKE, banded knee straightening, closed chain knee extension]
    ar: [البسط النهائي للركبة, قفل الركبة بالأستك, ترجيع الركبة لورا بالمطاط]
  steps:
    en:
      - Fix a band in front of you at knee height and loop it behind one knee.
      - Start with that knee slightly bent.
      - Tighten your thigh to straighten the knee, keeping your heel down.
      - Let it bend again slowly.
    ar:
      - ثبّت الشريط أمامك بمستوى الركبة ولُفّه خلف إحدى ركبتيك.
      - ابدأ وركبتك مثنية قليلًا.
      - شُدّ فخذك لتفرد الركبة مع إبقاء الكعب على الأرض.
      - دَعها تنثني ببطء.

- id: band-leg-press
  name: { en: Leg press with band, ar: دفع الساق ضد شريط المقاومة }
  position: supine
  equipment: [mat, resistance_band]
  aliases:
    en: [supine leg press, Theraband leg press, resisted hip and knee extension]
    ar: [ليج برس بالأستك, زق الرجل بالمطاط, دفش الإجر بالمغيطة]
  steps:
    en:
      - Lie on your back with one knee bent toward you and a band around that foot.
      - Hold the ends with your elbows by your sides.
      - Push your foot away until your leg is straight.
      - Return slowly.
    ar:
      - استلقِ على ظهرك واثنِ إحدى ركبتيك نحوك، ولُفّ الشريط حول قدمها.
      - أمسك طرفي الشريط ومرفقاك بجانبيك.
      - ادفع قدمك بعيدًا حتى تستقيم ساقك.
      - عُد ببطء.

- id: mini-squat
  name: { en: Supported mini squat, ar: قرفصاء خفيفة مع الاستناد }
  position: standing
  equipment: [chair]
  aliases:
    en:
      [half squat, partial squat, quarter squat, shallow knee bends, Otago knee bends,
       counter squat, knee bends, sink squat, mini dips]
    ar: [نصف قرفصاء, نص سكوات, ميني سكوات, قرمزة خفيفة]
  steps:
    en:
      - Hold the back of a chair with your feet hip-width apart.
      - Bend your knees a little and move your hips back.
      - Keep your heels down and your knees in line with your toes.
      - Stand up tall.
    ar:
      - أمسك بظهر كرسي وقدماك متباعدتان بعرض الحوض.
      - اثنِ ركبتيك قليلًا وأرجِع حوضك إلى الخلف.
      - أبقِ كعبيك على الأرض وركبتيك باتجاه أصابع القدمين.
      - عُد إلى الوقوف معتدلًا.

- id: squat
  name: { en: Squat, ar: القرفصاء }
  position: standing
  equipment: []
  aliases:
    en: [bodyweight squat, air squat, double-leg squat, free squat]
    ar: [سكوات, اسكوات, تمرين القرفصة, القرمزة]
  steps:
    en:
      - Stand with your feet shoulder-width apart.
      - Reach forward and bend your hips and knees as if sitting down.
      - Keep your heels down and your knees in line with your toes.
      - Push back up to standing.
    ar:
      - قف وقدماك متباعدتان بعرض الكتفين.
      - مُدّ ذراعيك أمامك واثنِ وركيك وركبتيك كأنك تجلس.
      - أبقِ كعبيك على الأرض وركبتيك باتجاه أصابع القدمين.
      - ادفع بقدميك لتعود إلى الوقوف.

- id: wall-squat
  name: { en: Wall squat, ar: القرفصاء على الحائط }
  position: standing
  equipment: [wall]
  aliases:
    en: [wall sit, wall slide squat, isometric squat, ski sit]
    ar: [سكوات على الحيطة, الجلوس على الجدار, كرسي الحائط, قعدة عالحيط]
  steps:
    en:
      - Lean your back against a wall with your feet a step in front of you.
      - Slide down the wall by bending your knees.
      - Keep your knees above your ankles.
      - Hold, then slide back up.
    ar:
      - أسند ظهرك إلى الحائط وقدّم قدميك خطوة إلى الأمام.
      - انزلق للأسفل بثني ركبتيك.
      - أبقِ ركبتيك فوق كاحليك.
      - اثبت، ثم انزلق للأعلى.

- id: single-leg-squat
  name: { en: Single-leg squat, ar: القرفصاء على ساق واحدة }
  position: standing
  equipment: [chair]
  aliases:
    en: [single-leg dip, one-leg mini squat, single knee bend, SL squat, small knee bend]
    ar: [سكوات برجل واحدة, سكوات على إجر وحدة, نزول على رجل وحدة]
  steps:
    en:
      - Stand on one leg beside a chair and hold its back.
      - Bend your standing knee a little, moving your hips back.
      - Keep your knee in line with your toes and your pelvis level.
      - Straighten up.
    ar:
      - قف على ساق واحدة بجانب كرسي وأمسك بظهره.
      - اثنِ ركبة ساق الارتكاز قليلًا وأرجِع حوضك.
      - أبقِ ركبتك باتجاه أصابع القدم وحوضك مستويًا.
      - عُد إلى الاستقامة.

- id: forward-step-up
  name: { en: Step-up, ar: صعود الدرجة }
  position: standing
  equipment: [step]
  aliases:
    en: [forward step-up, front step-up, box step-up, FSU]
    ar: [طلوع السلمة, طلعة الدرجة, ستيب أب, ركوب العتبة]
  steps:
    en:
      - Face a step and place one whole foot on it.
      - Push through that foot to step up, then bring the other foot beside it.
      - Step back down slowly.
    ar:
      - قف أمام درجة وضع إحدى قدميك كاملة عليها.
      - ادفع بهذه القدم لتصعد، ثم ضع الأخرى بجانبها.
      - انزل إلى الخلف ببطء.

- id: lateral-step-up
  name: { en: Side step-up, ar: صعود الدرجة جانبيًا }
  position: standing
  equipment: [step]
  aliases:
    en: [lateral step-up, sideways step-up, LSU, lateral step-down]
    ar: [طلوع السلمة بالجنب, طلعة الدرجة عالجنب, ستيب أب جانبي]
  steps:
    en:
      - Stand beside a step and place the nearer foot on it.
      - Straighten that knee to lift your body, keeping your pelvis level.
      - Lower your other foot slowly to the floor.
    ar:
      - قف بجانب درجة وضع القدم الأقرب عليها.
      - افرد ركبتها لترفع جسمك مع إبقاء الحوض مستويًا.
      - أنزل القدم الأخرى إلى الأرض ببطء.

- id: forward-step-down
  name: { en: Step-down, ar: النزول عن الدرجة }
  position: standing
  equipment: [step]
  aliases:
    en: [forward step-down, eccentric step-down, heel taps off a step, step dips]
    ar: [نزول السلمة, نزلة الدرجة, ستيب داون, النزول من العتبة]
  steps:
    en:
      - Stand on a step and hold one foot out in front.
      - Slowly bend your standing knee until the other heel touches the floor.
      - Keep your knee in line with your toes.
      - Straighten up again.
    ar:
      - قف على درجة ومُدّ إحدى قدميك أمامك.
      - اثنِ ركبة ساق الارتكاز ببطء حتى يلمس الكعب الآخر الأرض.
      - أبقِ ركبتك باتجاه أصابع القدم.
      - عُد إلى الاستقامة.

- id: split-squat
  name: { en: Split squat, ar: الاندفاع الثابت }
  position: standing
  equipment: [chair]
  aliases:
    en: [static lunge, stationary lunge, supported lunge, split stance squat]
    ar: [لانج ثابت, سبليت سكوات, قرفصاء رجل قدام ورجل ورا]
  steps:
    en:
      - Hold a chair at your side and stand with one foot a long step ahead.
      - Bend both knees to lower straight down, with your back heel lifted.
      - Keep your body upright.
      - Push back up without moving your feet.
    ar:
      - أمسك بكرسي بجانبك وقدّم إحدى قدميك خطوة طويلة.
      - اثنِ ركبتيك لتنزل عموديًا والكعب الخلفي مرفوع.
      - أبقِ جذعك معتدلًا.
      - ارتفع دون تحريك قدميك.

- id: forward-lunge
  name: { en: Forward lunge, ar: الاندفاع الأمامي }
  position: standing
  equipment: []
  aliases:
    en: [lunges, front lunge, step lunge, anterior lunge]
    ar: [لانجز, الاندفاع للأمام, طعنات, خطوة لقدام مع نزول, الطعن الأمامي]
  steps:
    en:
      - Stand tall with your hands on your hips.
      - Take a long step forward and bend both knees.
      - Keep your front knee in line with your toes.
      - Push off the front foot to step back.
    ar:
      - قف معتدلًا ويداك على خصرك.
      - اخطُ خطوة طويلة إلى الأمام واثنِ ركبتيك.
      - أبقِ الركبة الأمامية باتجاه أصابع القدم.
      - ادفع بالقدم الأمامية لتعود إلى مكانك.

- id: side-lunge
  name: { en: Side lunge, ar: الاندفاع الجانبي }
  position: standing
  equipment: []
  aliases:
    en: [lateral lunge, sideways lunge, lateral squat]
    ar: [لانج جانبي, الاندفاع للجنب, طعنات عالجنب]
  steps:
    en:
      - Stand tall with your feet together.
      - Take a wide step to the side and bend that knee, moving your hips back.
      - Reach forward and keep your other leg straight.
      - Push back to standing.
    ar:
      - قف معتدلًا وقدماك متجاورتان.
      - اخطُ خطوة واسعة إلى الجانب واثنِ تلك الركبة مع إرجاع الحوض.
      - مُدّ ذراعيك أمامك وأبقِ الساق الأخرى مستقيمة.
      - ادفع بقدمك لتعود إلى الوقوف.

- id: single-leg-hop
  name: { en: Single-leg hop, ar: القفز على ساق واحدة }
  position: standing
  equipment: []
  aliases:
    en: [hop and stick, forward hop, hop for distance, SL hop, single-leg landing, plyometrics]
    ar: [الحجل, النط على رجل واحدة, نطة على إجر وحدة]
  steps:
    en:
      - Stand on one leg with clear space ahead, and bend your hip and knee.
      - Hop forward and land softly on the same foot.
      - Keep your knee bent and in line with your toes until you are steady.
    ar:
      - قف على ساق واحدة وأمامك مساحة خالية، واثنِ وركك وركبتك.
      - اقفز للأمام واهبط بخفة على القدم نفسها.
      - أبقِ ركبتك مثنية وباتجاه أصابع القدم حتى تثبت.

- id: ball-hamstring-curl
  name: { en: Leg curl on a ball, ar: سحب الكرة بالكعبين }
  position: supine
  equipment: [mat, exercise_ball]
  aliases:
    en:
      [Swiss ball hamstring curl, stability ball leg curl, gym ball knee flexion,
       physio ball heel roll]
    ar: [سحب الكورة بالرجلين, تمرين الخلفية على الطابة, ثني الركبتين على الكرة السويسرية]
  steps:
    en:
      - Lie on your back with your legs straight and your heels on a large ball.
      - Press your heels into the ball and bend your knees to roll it toward you.
      - Roll it away slowly.
    ar:
      - استلقِ على ظهرك وساقاك ممدودتان وكعباك على كرة كبيرة.
      - اضغط بكعبيك على الكرة واثنِ ركبتيك لتدحرجها نحوك.
      - دحرجها بعيدًا عنك ببطء.

- id: supine-hamstring-stretch
  name: { en: Hamstring stretch with strap, ar: إطالة خلف الفخذ بالحزام }
  position: supine
  equipment: [mat, strap]
  aliases:
    en: [supine hamstring stretch, lying hamstring stretch, towel hamstring stretch, HS stretch]
    ar: [إطالة أوتار المأبض, استرتش الخلفية بالفوطة, تمديد العضلة الخلفية بالقشاط, إطالة الهامسترنج]
  steps:
    en:
      - Lie on your back with a strap around one foot and the other knee bent.
      - Use the strap to lift your leg, keeping it straight.
      - Stop when you feel a stretch behind your thigh.
      - Hold, then lower slowly.
    ar:
      - استلقِ على ظهرك ولُفّ حزامًا حول إحدى قدميك واثنِ الركبة الأخرى.
      - ارفع ساقك بالحزام مع إبقائها مستقيمة.
      - توقف عندما تشعر بشدّ خلف الفخذ.
      - اثبت، ثم أنزلها ببطء.

- id: seated-hamstring-stretch
  name: { en: Seated hamstring stretch, ar: إطالة خلف الفخذ جلوسًا }
  position: sitting
  equipment: [chair]
  aliases:
    en: [chair hamstring stretch, back of thigh stretch, sitting HS stretch]
    ar: [استرتش الخلفية وأنت قاعد, تمديد العضلة الخلفية عالكرسي, إطالة المأبضية جالسًا]
  steps:
    en:
      - Sit near the front of a chair with one leg straight and its heel on the floor.
      - Lean forward from your hips, keeping your back straight.
      - Stop when you feel a stretch behind your thigh.
      - Hold, then sit up.
    ar:
      - اجلس قرب حافة الكرسي ومُدّ إحدى ساقيك وكعبها على الأرض.
      - مِل إلى الأمام من الوركين وظهرك مستقيم.
      - توقف عندما تشعر بشدّ خلف الفخذ.
      - اثبت، ثم اعتدل.

- id: standing-hamstring-stretch
  name: { en: Standing hamstring stretch, ar: إطالة خلف الفخذ وقوفًا }
  position: standing
  equipment: [step]
  aliases:
    en: [hamstring stretch on a step, foot-up hamstring stretch, stair HS stretch]
    ar: [استرتش الخلفية على السلمة, تمديد العضلة الخلفية عالدرج, إطالة المأبضية واقفًا]
  steps:
    en:
      - Place one heel on a low step with your knee straight.
      - Lean forward from your hips, keeping your back straight.
      - Stop when you feel a stretch behind your thigh.
      - Hold, then stand tall.
    ar:
      - ضع أحد كعبيك على درجة منخفضة وركبتك مستقيمة.
      - مِل إلى الأمام من الوركين وظهرك مستقيم.
      - توقف عندما تشعر بشدّ خلف الفخذ.
      - اثبت، ثم اعتدل.

- id: standing-quad-stretch
  name: { en: Standing thigh stretch, ar: إطالة مقدمة الفخذ وقوفًا }
  position: standing
  equipment: [chair]
  aliases:
    en: [standing quadriceps stretch, quad stretch, heel to buttock stretch, flamingo stretch]
    ar: [إطالة العضلة الرباعية, استرتش الأمامية, تمديد الفخذ من قدام, مسك الرجل من ورا]
  steps:
    en:
      - Hold a chair with one hand.
      - Bend one knee and take hold of that ankle behind you.
      - Draw your heel toward your buttock, keeping your knees close together.
      - Hold, then release.
    ar:
      - أمسك بكرسي بإحدى يديك.
      - اثنِ إحدى ركبتيك وأمسك كاحلها من الخلف.
      - قرّب كعبك من الأرداف مع إبقاء الركبتين متقاربتين.
      - اثبت، ثم أنزل قدمك.

- id: prone-quad-stretch
  name: { en: Face-down thigh stretch, ar: إطالة مقدمة الفخذ أثناء الانبطاح }
  position: prone
  equipment: [mat, strap]
  aliases:
    en:
      [prone quadriceps stretch with strap, rectus femoris stretch, Ely stretch,
       assisted prone knee flexion]
    ar: [إطالة الرباعية بالحزام, استرتش الأمامية وأنت نايم على بطنك, إطالة المستقيمة الفخذية]
  steps:
    en:
      - Lie face down with a strap around one ankle and its end in your hand.
      - Pull the strap to bring your heel toward your buttock.
      - Keep your hips on the mat.
      - Hold, then lower slowly.
    ar:
      - استلقِ على بطنك ولُفّ حزامًا حول كاحلك وأمسك طرفه بيدك.
      - اسحب الحزام لتقرّب كعبك من الأرداف.
      - أبقِ حوضك ملامسًا للبساط.
      - اثبت، ثم أنزل ساقك ببطء.

- id: reverse-lunge
  name: { en: Reverse lunge, ar: الاندفاع الخلفي }
  position: standing
  equipment: []
  aliases:
    en: [backward lunge, step-back lunge, rear lunge]
    ar: [لانجز خلفي, الطعن الخلفي, خطوة لورا مع نزول]
  steps:
    en:
      - Stand tall with your hands on your hips.
      - Take a long step backward and bend both knees.
      - Keep your front knee in line with your toes.
      - Push through the front foot to stand up again.
    ar:
      - قف معتدلًا ويداك على خصرك.
      - اخطُ خطوة طويلة إلى الخلف واثنِ ركبتيك.
      - أبقِ الركبة الأمامية باتجاه أصابع القدم.
      - ادفع بالقدم الأمامية لتعود إلى الوقوف.

- id: nordic-curl
  name: { en: Nordic curl, ar: تمرين نورديك لخلف الفخذ }
  position: kneeling
  equipment: [mat, strap]
  aliases:
    en: [Nordic hamstring exercise, NHE, Nordics, eccentric hamstring lower]
    ar: [نورديك, التمرين الإسكندنافي, نوردك للعضلة الخلفية]
  steps:
    en:
      - Kneel upright on a mat with your ankles held down firmly by a strap or a helper.
      - Lean forward slowly from your knees, keeping your hips and back straight.
      - Catch yourself on your hands.
      - Push off the mat to kneel upright again.
    ar:
      - اجثُ على ركبتيك فوق بساط مع تثبيت كاحليك جيدًا بحزام أو بمساعدة شخص.
      - مِل إلى الأمام ببطء من ركبتيك مع إبقاء الوركين والظهر على استقامة واحدة.
      - استقبل الأرض بيديك.
      - ادفع البساط بيديك لتعود إلى وضع البداية.
