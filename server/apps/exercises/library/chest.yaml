- id: diaphragmatic-breathing
  name: { en: Belly breathing, ar: التنفس البطني }
  position: supine
  equipment: [mat, pillow]
  aliases:
    en:
      [diaphragmatic breathing, abdominal breathing, breathing control, deep breathing,
       relaxed breathing, tummy breathing, DBE]
    ar: [تنفس الحجاب الحاجز, النفس من البطن, التنفس العميق, تنفس الاسترخاء]
  steps:
    en:
      - Lie on your back with your knees bent, one hand on your chest and one on your belly.
      - Breathe in slowly through your nose and let your belly rise.
      - Breathe out gently and let it sink.
      - Keep your chest and shoulders relaxed.
    ar:
      - استلقِ على ظهرك وركبتاك مثنيتان، وضع يدًا على صدرك والأخرى على بطنك.
      - خذ شهيقًا بطيئًا من أنفك ودَع بطنك يرتفع.
      - أخرِج الزفير بهدوء ودَع بطنك ينخفض.
      - أبقِ صدرك وكتفيك في استرخاء.

- id: pursed-lip-breathing
  name: { en: Pursed-lip breathing, ar: التنفس بضم الشفتين }
  position: sitting
  equipment: [chair]
  aliases:
    en:
      [PLB, pursed lips, forward lean sitting, tripod position, blow out the candle, COPD breathing,
       pulmonary rehab, position of ease]
    ar: [التنفس بزم الشفاه, نفخ الشمعة, النفس بضم الشفايف, تأهيل رئوي]
  steps:
    en:
      - Sit leaning slightly forward with your hands on your thighs.
      - Breathe in gently through your nose.
      - Pucker your lips as if to whistle.
      - Breathe out slowly through your lips, for longer than you breathed in.
    ar:
      - اجلس مائلًا قليلًا للأمام ويداك على فخذيك.
      - خذ شهيقًا هادئًا من أنفك.
      - ضُمّ شفتيك كأنك تصفّر.
      - أخرِج الزفير ببطء من بين شفتيك واجعله أطول من الشهيق.

- id: rib-expansion-breathing
  name: { en: Rib expansion breathing, ar: التنفس مع توسيع الأضلاع }
  position: sitting
  equipment: [chair]
  aliases:
    en:
      [thoracic expansion exercise, TEE, lateral costal breathing, basal expansion,
       segmental breathing, ACBT, deep breaths]
    ar: [توسيع القفص الصدري, التنفس الضلعي, نفخ الضلوع, توسيع الرئة]
  steps:
    en:
      - Sit tall with your hands on the sides of your lower ribs.
      - Breathe in deeply through your nose and feel your ribs widen into your hands.
      - Breathe out gently and let your ribs sink back.
    ar:
      - اجلس معتدلًا ويداك على جانبي أضلاعك السفلية.
      - خذ شهيقًا عميقًا من أنفك واشعر بأضلاعك تتسع تحت يديك.
      - أخرِج الزفير بهدوء ودَع أضلاعك تعود.

- id: huff-breathing
  name: { en: Huff, ar: الزفير القوي بفم مفتوح }
  position: sitting
  equipment: [chair]
  aliases:
    en:
      [huffing, huff cough, forced expiration technique, FET, ACBT, active cycle of breathing,
       airway clearance, chest physio]
    ar: [تقنية الزفير القسري, إخراج البلغم, الكحة الخفيفة, النفخ على المراية, دورة التنفس النشطة]
  steps:
    en:
      - Sit tall with one hand on your belly and breathe in.
      - Hold your other hand in front of your open mouth.
      - Breathe out quickly, as if steaming up a mirror.
      - Return to gentle breathing.
    ar:
      - اجلس معتدلًا وضع يدًا على بطنك وخذ شهيقًا.
      - ضع يدك الأخرى أمام فمك المفتوح.
      - أخرِج الزفير بسرعة كأنك تنفخ على مرآة ليتكثّف عليها البخار.
      - عُد إلى التنفس الهادئ.

- id: supported-cough
  name: { en: Supported cough, ar: السعال مع الدعم بوسادة }
  position: sitting
  equipment: [chair, pillow]
  aliases:
    en: [splinted cough, cough with pillow, wound support, airway clearance]
    ar: [الكحة بالمخدة, سند الجرح مع الكحة, السعال المدعوم]
  steps:
    en:
      - Sit and hold a pillow firmly against your chest or stomach.
      - Breathe in slowly and deeply.
      - Lean forward a little and cough, keeping the pillow pressed in.
      - Return to gentle breathing.
    ar:
      - اجلس وضُمّ وسادة بإحكام إلى صدرك أو بطنك.
      - خذ شهيقًا بطيئًا وعميقًا.
      - مِل للأمام قليلًا واسعل مع مواصلة الضغط على الوسادة.
      - عُد إلى التنفس الهادئ.

- id: breathing-with-arm-raise
  name: { en: Deep breath with arm raise, ar: التنفس العميق مع رفع الذراعين }
  position: sitting
  equipment: [chair]
  aliases:
    en:
      [chest expansion with arms, overhead breathing, chest mobility,
       thoracic mobilisation with breathing, pulmonary rehab]
    ar: [توسيع الصدر, شهيق مع رفع الإيدين, نفس عميق مع رفع الدراعات, تمارين الرئة]
  steps:
    en:
      - Sit tall with your arms by your sides.
      - Breathe in through your nose as you lift your arms out and up.
      - Breathe out through your mouth as you lower them slowly.
    ar:
      - اجلس معتدلًا وذراعاك بجانبيك.
      - خذ شهيقًا من أنفك وأنت ترفع ذراعيك إلى الجانبين وللأعلى.
      - أخرِج الزفير من فمك وأنت تنزلهما ببطء.

- id: doorway-chest-stretch
  name: { en: Doorway chest stretch, ar: إطالة الصدر عند الباب }
  position: standing
  equipment: [doorway]
  aliases:
    en:
      [pec stretch, pectoralis major stretch, pec minor stretch, corner stretch, door frame stretch]
    ar: [إطالة العضلة الصدرية, استرتش الصدر على الباب, فتح الصدر, تمديد الصدر بالزاوية]
  steps:
    en:
      - Stand in a doorway with one foot ahead and your forearms on the frame.
      - Shift your weight forward until you feel a stretch across your chest.
      - Hold without arching your back.
      - Ease back slowly.
    ar:
      - قف عند الباب وإحدى قدميك للأمام وساعداك على الإطار.
      - انقل وزنك للأمام حتى تشعر بشدّ في صدرك.
      - اثبت دون تقويس ظهرك.
      - عُد ببطء.

- id: seated-chest-opener
  name: { en: Seated chest stretch, ar: إطالة الصدر جلوسًا }
  position: sitting
  equipment: [chair]
  aliases:
    en: [chest opener, seated pec stretch, arms wide stretch, chair chest stretch, posture stretch]
    ar: [فتح الصدر على الكرسي, استرتش الصدر وانت قاعد, فرد الدراعات لورا, تمديد الصدر]
  steps:
    en:
      - Sit tall, away from the back of the chair, with your arms out in front.
      - Open your arms wide and draw your shoulders back.
      - Lift your chest gently and hold.
      - Bring your arms forward again.
    ar:
      - اجلس معتدلًا بعيدًا عن ظهر الكرسي وذراعاك ممدودتان أمامك.
      - افتح ذراعيك واسعًا واسحب كتفيك للخلف.
      - ارفع صدرك برفق واثبت.
      - أعِد ذراعيك للأمام.

- id: wall-push-up
  name: { en: Wall push-up, ar: تمرين الضغط على الحائط }
  position: standing
  equipment: [wall]
  aliases:
    en: [wall press-up, standing push-up, wall press, push-up plus, wall pushup]
    ar: [ضغط على الحيطة, بوش أب على الجدار, شناو على الطوفة, دفش الحيط, ضغط على الجدار]
  steps:
    en:
      - Face a wall with your hands on it at shoulder height and your arms straight.
      - Bend your elbows to bring your chest toward the wall.
      - Keep your body in a straight line.
      - Push back until your arms are straight.
    ar:
      - قف مواجهًا الحائط ويداك عليه بمستوى الكتفين وذراعاك مستقيمتان.
      - اثنِ مرفقيك لتقرّب صدرك من الحائط.
      - أبقِ جسمك في خط مستقيم.
      - ادفع الحائط حتى تستقيم ذراعاك.

- id: knee-push-up
  name: { en: Knee push-up, ar: تمرين الضغط على الركبتين }
  position: quadruped
  equipment: [mat]
  aliases:
    en: [kneeling press-up, modified push-up, half press-up, three-quarter press-up, knee pushup]
    ar: [ضغط على الركب, بوش أب معدل, شناو على الركب, تقوية الصدر]
  steps:
    en:
      - Kneel with your hands under your shoulders and your body straight from head to knees.
      - Bend your elbows to lower your chest toward the mat.
      - Push back up without letting your hips sag.
    ar:
      - ارتكز على ركبتيك ويداك تحت كتفيك وجسمك مستقيم من الرأس إلى الركبتين.
      - اثنِ مرفقيك لتنزل صدرك نحو البساط.
      - ادفع للأعلى دون أن يهبط حوضك.

- id: band-chest-press
  name: { en: Chest press with band, ar: دفع الصدر بشريط المقاومة }
  position: standing
  equipment: [resistance_band]
  aliases:
    en:
      [theraband chest press, banded forward punch, standing press, resisted push,
       pec strengthening]
    ar: [ضغط الصدر بالمطاط, دفع الأستك لقدام, تشست برس, بنش بالثيراباند]
  steps:
    en:
      - Pass a band behind your back and under your arms, and hold an end in each hand.
      - Push your hands forward until your arms are straight.
      - Let your elbows bend again slowly.
    ar:
      - مرّر الشريط خلف ظهرك وتحت ذراعيك وأمسك طرفيه بيديك.
      - ادفع يديك للأمام حتى تستقيم ذراعاك.
      - دَع مرفقيك ينثنيان ببطء.

- id: dumbbell-floor-press
  name: { en: Lying chest press with weights, ar: دفع الأثقال أثناء الاستلقاء }
  position: supine
  equipment: [mat, dumbbell]
  aliases:
    en: [floor press, dumbbell bench press, supine press, supine chest press, pec strengthening]
    ar: [بنش بالدمبل, ضغط الصدر على الأرض, رفع الوزن وانت نايم, تقوية عضلات الصدر]
  steps:
    en:
      - Lie on your back with your knees bent, elbows on the mat and a weight in each hand.
      - Push the weights toward the ceiling until your arms are straight.
      - Lower them slowly until your elbows touch the mat.
    ar:
      - استلقِ على ظهرك وركبتاك مثنيتان ومرفقاك على البساط وفي كل يد ثقل.
      - ادفع الثقلين نحو السقف حتى تستقيم ذراعاك.
      - أنزلهما ببطء حتى يلمس مرفقاك البساط.
