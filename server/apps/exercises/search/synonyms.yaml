# Search terms in English, Standard Arabic and Gulf, Levantine and Egyptian dialects.
# Regular plurals, -ing forms, the Arabic article and hamza variants need no entry.
# Run `load_exercises` after a change, to rebuild the index.

body_regions:
  neck: [neck, cervical spine, cspine, Cx, رقبة, عنق, فقرات عنقية]
  shoulder: [shoulder, shld, glenohumeral, upper limb, upper extremity, كتف, أكتاف, كتاف, جتف, چتف]
  elbow: [elbow, forearm, arm, upper limb, upper extremity, مرفق, كوع, أكواع, ساعد, ذراع]
  wrist_hand: [wrist, hand, upper limb, upper extremity, رسغ, معصم, يد, يدين, إيد, أيدي, كف]
  chest: [chest, thorax, rib cage, صدر, قفص صدري, أضلاع]
  upper_back:
    [upper back, mid back, middle back, thoracic spine, tspine, Tx, spinal, أعلى الظهر,
     الظهر العلوي, وسط الظهر, فوق الضهر, فقرات صدرية, عمود فقري]
  lower_back:
    [lower back, low back, lumbar spine, lspine, Lx, spinal, أسفل الظهر, الظهر السفلي,
     تحت الضهر, فقرات قطنية, عمود فقري]
  core: [core, abs, abdominal, abdomen, stomach, tummy, belly, trunk, torso, جذع, بطن, كور, معدة]
  pelvic_floor: [pelvic floor, perineum, perineal, قاع الحوض, أرضية الحوض, عجان]
  # The name of an operation or injury finds its whole region: the library recommends no exercise.
  hip:
    [hip, pelvis, leg, lower limb, lower extremity, total hip replacement, THR, THA, ورك, أوراك,
     مفصل الفخذ, حوض]
  knee:
    [knee, leg, lower limb, lower extremity, total knee replacement, TKR, TKA, ACLR, ركبة, ركب,
     الرباط الصليبي]
  ankle_foot:
    [ankle, foot, feet, lower limb, lower extremity, sprain, كاحل, قدم, أقدام, أنكل, التواء]
  whole_body: [whole body, full body, total body, general, الجسم كله, كامل الجسم]

no_equipment: [no equipment, without equipment, bodyweight, بدون أدوات, بدون معدات, بلا أدوات]

equipment:
  mat: [mat, yoga mat, floor, حصيرة, بساط, سجادة, فرشة, مات, أرض]
  bed: [bed, plinth, سرير, تخت, فراش]
  chair: [chair, seat, stool, كرسي, مقعد]
  table: [table, desk, counter, countertop, worktop, طاولة, ترابيزة, طربيزة, منضدة, مكتب, ميز]
  wall: [wall, حائط, حيط, حيطة, جدار, طوفة]
  doorway: [doorway, door frame, باب, إطار الباب]
  step: [step, stair, box, درجة, درج, سلم, سلالم, عتبة]
  towel: [towel, منشفة, فوطة, بشكير]
  pillow: [pillow, cushion, وسادة, مخدة]
  strap: [strap, belt, حزام, قشاط]
  stick: [stick, cane, wand, dowel, broomstick, pole, عصا, عصاية, عكاز]
  resistance_band:
    [resistance band, thera band, tband, elastic band, tubing, شريط مقاومة, شريط مطاطي,
     حبل مقاومة, مطاط, أستك, أستيك, مغيط, ثيراباند, ثيرا باند]
  dumbbell: [dumbbell, DB, free weight, tin, دمبل, دامبل, دنبل, دمبلز, ثقل, أثقال, وزن, أوزان]
  ankle_weight: [ankle weight, cuff weight, ثقل الكاحل, أثقال, وزن, أوزان, كيس رمل]
  small_ball: [small ball, soft ball, كرة صغيرة, كورة, طابة]
  exercise_ball:
    [exercise ball, swiss ball, gym ball, physio ball, stability ball, yoga ball, fit ball,
     big ball, كرة التمارين, كرة سويسرية, كرة كبيرة, كرة طبية, كورة, طابة]
  foam_roller: [foam roller, foam roll, أسطوانة إسفنجية, فوم رولر, رول]
  balance_pad: [balance pad, foam pad, airex, wobble cushion, وسادة التوازن, إسفنجة, مخدة التوازن]
  putty: [putty, thera putty, dough, clay, معجون, عجينة, صلصال, معجونة]
  rubber_band: [rubber band, elastic band, رباط مطاطي, مطاطة, أستك, أستيك, مغيطة]
  walking_aid: [walking aid, mobility aid, assistive device, أداة مساعدة للمشي]

starting_positions:
  standing: [standing, وقوف, واقف]
  sitting: [sitting, seated, جلوس, جالس, قاعد]
  long_sitting: [long sitting, seated, جلوس, جالس, قاعد]
  supine: [supine, lying down, crook lying, laying, استلقاء, مستلقي, نايم, منسدح, متسطح]
  prone: [prone, lying face down, laying, استلقاء, انبطاح, منبطح, نايم على البطن]
  side_lying: [side lying, laying, استلقاء جانبي, جنب, نايم]
  quadruped: [quadruped, all fours, four point kneeling, 4 point, أربع, حبو]
  kneeling: [kneeling, ركوع, جثو]
  half_kneeling: [half kneeling, نصف ركوع, جثو]

# A name or alias that has one word of a group is also found by the others.
word_groups:
  # British and American spelling
  - [mobilisation, mobilization, mobilise, mobilize, mobility, mobs]
  - [stabilisation, stabilization, stabilise, stabilize, stability]
  - [centre, center]
  - [manoeuvre, maneuver]
  - [anticlockwise, counterclockwise]
  - [aeroplane, airplane]
  # Irregular forms
  - [calf, calves]
  - [foot, feet]
  - [lying, lie, laying]
  - [sitting, seated]
  - [single, one, unilateral, "1"]
  - [double, two, both, bilateral, "2"]
  - [four, "4"]
  - [eight, "8"]
  - ["no", without]
  # Movements
  - [flexion, bend, bent]
  - [extension, extend, straighten]
  - [raise, lift, elevation]
  - [rotation, turn, twist]
  - [glide, floss, slider]
  - [isometric, static]
  - [external, outward, ER]
  - [internal, inward, IR]
  - [abduction, abductor]
  - [adduction, adductor]
  - [dorsiflexion, DF]
  - [passive, PROM]
  - [assisted, AAROM]
  - [active, AROM]
  - [resisted, resistive]
  - [squeeze, contraction, activation, tightening]
  - [lateral, side, sideways]
  - [walk, gait, ambulation]
  - [breathing, respiratory]
  - [jump, hop]
  # Anatomy
  - [quad, quadriceps]
  - [hamstring, hammy, HS]
  - [shoulder, shld, shldr]
  - [glute, gluteal, gluteus, buttock, butt, bum]
  - [scapula, scapular, scap, blade]
  - [pec, pectoral, pectoralis]
  - [trap, trapezius]
  - [gastroc, gastrocnemius]
  - [patella, patellar, kneecap]
  - [abdominal, abdominis, abs, tummy, stomach, belly]
  - [pelvis, pelvic]
  - [nerve, neural]
  - [neck, cervical, Cx]
  - [thoracic, Tx]
  - [lumbar, Lx]
  - [vestibular, vertigo, dizziness]
  # Arabic movements
  - [إطالة, تمدد, تمديد, تمطيط, استطالة, سترتش, استرتش, ستريتش, شد]
  - [ثني, تني, طي, طعج]
  - [مد, فرد, بسط]
  - [دوران, تدوير, لف, التفاف]
  - [تبعيد, إبعاد]
  - [تقريب, ضم]
  - [قرفصاء, سكوات, قرفصة]
  - [جسر, كوبري, بريدج]
  - [اندفاع, طعن, لانج, لانجز]
  - [بلانك, لوح]
  - [انزلاق, زحلقة, تزحلق]
  - [إمالة, ميل, ميلان]
  - [توازن, اتزان]
  - [تنفس, نفس]
  - [مشي, سير]
  - [قفز, نط, وثب]
  - [وقوف, واقف, قيام]
  - [جلوس, جالس, قعود, قاعد]
  - [دفع, زق, دف, دفش]
  - [ضغط, كبس, عصر]
  - [ثابت, ساكن, أيزومترك, أيزومتريك]
  # Arabic equipment
  - [وسادة, مخدة]
  - [حائط, حيط, جدار, طوفة]
  - [منشفة, فوطة, بشكير]
  - [عصا, عصاية]
  # Arabic anatomy
  - [دهليزي, دوخة, دوار]
  - [ساق, رجل, سيقان, أرجل, إجر, ريل]
  - [ذراع, دراع, أذرع]
  - [يد, يدين, إيد, أيدي]
  - [إصبع, أصابع, صباع, صوابع, أصابيع]
  - [ظهر, ضهر]
  - [فخذ, فخد, أفخاذ]
  - [ربلة, سمانة, بطة]
  - [ألية, أرداف, مؤخرة, ألوية]
  - [ذقن, دقن]
  - [رضفة, صابونة]
  - [رقبة, عنق]
  - [مرفق, كوع]
  - [رسغ, معصم]
  - [كتف, أكتاف]
  - [عين, عيون]
  - [عصب, أعصاب]
  - [وتر, أوتار]
