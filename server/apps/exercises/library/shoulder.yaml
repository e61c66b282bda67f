- id: shoulder-pendulum
  name: { en: Shoulder pendulum, ar: حركة البندول للكتف }
  position: standing
  equipment: [table]
  aliases:
    en: [Codman, Codman's exercise, pendular exercise, pendulum circles, arm swings, arm dangle]
    ar: [تمرين كودمان, مرجحة الدراع, أرجحة الذراع, رقاص الساعة, دوائر الكتف المتدلي]
  steps:
    en:
      - Lean forward and rest one hand on a table.
      - Let your other arm hang loosely.
      - Rock your body gently so the arm swings in small circles.
      - Let it circle the other way.
    ar:
      - انحنِ للأمام وأسند إحدى يديك إلى طاولة.
      - دَع ذراعك الأخرى تتدلى مسترخية.
      - حرّك جسمك برفق لتتأرجح الذراع في دوائر صغيرة.
      - دَعها تدور في الاتجاه المعاكس.

- id: table-slide-forward
  name: { en: Forward table slide, ar: تمرير اليد على الطاولة للأمام }
  position: sitting
  equipment: [chair, table, towel]
  aliases:
    en:
      [shoulder flexion table slide, towel slide, table top flexion, passive shoulder flexion,
       table dusting, AAROM, table polishing, table wipes]
    ar:
      [زحلقة الإيد على الترابيزة, مسح الطاولة لقدام, سحب الفوطة على الطاولة, ثني الكتف على الطاولة]
  steps:
    en:
      - Sit at a table with your hand resting on a towel.
      - Slide the towel forward, leaning your body to follow your arm.
      - Sit up slowly and let your hand slide back.
    ar:
      - اجلس إلى طاولة وضع يدك على منشفة.
      - ادفع المنشفة للأمام ومِل بجذعك مع ذراعك.
      - اعتدل ببطء ودَع يدك تنزلق عائدة.

- id: table-slide-sideways
  name: { en: Sideways table slide, ar: تمرير اليد على الطاولة إلى الجانب }
  position: sitting
  equipment: [chair, table, towel]
  aliases:
    en:
      [shoulder abduction table slide, lateral towel slide, table top abduction,
       passive shoulder abduction, AAROM]
    ar: [زحلقة الإيد للجنب على الترابيزة, مسح الطاولة عالجنب, تبعيد الكتف على الطاولة]
  steps:
    en:
      - Sit side-on to a table with your hand resting on a towel.
      - Slide the towel out to the side, leaning gently toward the table.
      - Sit up slowly and let your hand slide back.
    ar:
      - اجلس والطاولة إلى جانبك وضع يدك على منشفة.
      - ادفع المنشفة إلى الجانب ومِل برفق نحو الطاولة.
      - اعتدل ببطء ودَع يدك تنزلق عائدة.

- id: lying-assisted-arm-raise
  name: { en: Lying assisted arm raise, ar: رفع الذراع بمساعدة أثناء الاستلقاء }
  position: supine
  equipment: [mat]
  aliases:
    en:
      [supine assisted shoulder flexion, self-assisted forward elevation, clasped hands overhead,
       shoulder AAROM, shoulder PROM, frozen shoulder stretch, supine forward flexion]
    ar: [رفع الدراع بالإيد التانية, رفع اليدين وأنت منسدح, ثني الكتف بمساعدة, تمرين الكتف المتجمد]
  steps:
    en:
      - Lie on your back with your knees bent and your hands clasped.
      - Use your stronger arm to lift both arms toward the ceiling.
      - Continue over your head as far as is comfortable.
      - Lower your arms slowly.
    ar:
      - استلقِ على ظهرك وركبتاك مثنيتان ويداك متشابكتان.
      - ارفع ذراعيك نحو السقف بمساعدة الذراع الأقوى.
      - تابع إلى ما فوق رأسك بالقدر المريح.
      - أنزل ذراعيك ببطء.

- id: stick-shoulder-flexion
  name: { en: Lying arm raise with stick, ar: رفع الذراعين بالعصا أثناء الاستلقاء }
  position: supine
  equipment: [mat, stick]
  aliases:
    en:
      [supine wand flexion, cane shoulder flexion, dowel overhead, T-bar flexion, shoulder AAROM,
       broomstick raise]
    ar: [رفع العصاية فوق الراس, ثني الكتف بالعصا, رفع العكاز وانت نايم, عصاية المكنسة]
  steps:
    en:
      - Lie on your back and hold a stick across your hips with both hands.
      - Lift the stick up and over your head, keeping your elbows straight.
      - Go as far as is comfortable.
      - Bring it back slowly.
    ar:
      - استلقِ على ظهرك وأمسك عصا بكلتا يديك فوق حوضك.
      - ارفع العصا إلى ما فوق رأسك مع إبقاء المرفقين مستقيمين.
      - تابع بالقدر المريح.
      - أعِدها ببطء.

- id: stick-external-rotation
  name: { en: Outward arm turn with stick, ar: تدوير الكتف للخارج بالعصا }
  position: standing
  equipment: [stick]
  aliases:
    en:
      [wand external rotation, cane ER, passive external rotation, assisted lateral rotation,
       dowel ER, shoulder AAROM]
    ar: [الدوران الخارجي بالعصا, لف الكتف لبرا بالعصاية, برم الكتف بالعكاز, دوران خارجي بمساعدة]
  steps:
    en:
      - Hold a stick in both hands with your elbows bent at your sides.
      - Push the stick sideways so one forearm turns outward.
      - Keep that elbow tucked in at your side.
      - Return slowly to the middle.
    ar:
      - أمسك عصا بكلتا يديك ومرفقاك مثنيان بجانبيك.
      - ادفع العصا إلى الجانب ليدور أحد الساعدين للخارج.
      - أبقِ مرفق تلك الذراع ملاصقًا لجنبك.
      - عُد ببطء إلى المنتصف.

- id: stick-shoulder-abduction
  name: { en: Side arm raise with stick, ar: رفع الذراع جانبًا بالعصا }
  position: standing
  equipment: [stick]
  aliases:
    en:
      [wand abduction, cane shoulder abduction, assisted abduction, dowel abduction, shoulder AAROM]
    ar: [تبعيد الكتف بالعصا, رفع الدراع للجنب بالعصاية, دف الإيد بالعكاز عالجنب]
  steps:
    en:
      - Stand holding a stick in front of you, with one hand over its end.
      - Push with your other hand to lift that arm out to the side.
      - Keep your body upright and your shoulder relaxed.
      - Lower your arm slowly.
    ar:
      - قف وأمسك عصا أمامك وإحدى يديك على طرفها.
      - ادفع باليد الأخرى لترفع تلك الذراع إلى الجانب.
      - أبقِ جسمك معتدلًا وكتفك مسترخية.
      - أنزل ذراعك ببطء.

- id: stick-shoulder-extension
  name: { en: Backward arm lift with stick, ar: إرجاع الذراعين للخلف بالعصا }
  position: standing
  equipment: [stick]
  aliases:
    en:
      [wand extension, cane shoulder extension, assisted shoulder extension, dowel extension,
       shoulder AAROM]
    ar: [بسط الكتف بالعصا, رفع العصاية لورا, مد الكتف بالعكاز]
  steps:
    en:
      - Stand holding a stick behind you with both hands.
      - Lift the stick backward, away from your body, with your elbows straight.
      - Stay upright, then lower it slowly.
    ar:
      - قف وأمسك عصا خلفك بكلتا يديك.
      - ارفع العصا للخلف بعيدًا عن جسمك والمرفقان مستقيمان.
      - ابقَ معتدلًا، ثم أنزلها ببطء.

- id: stick-behind-back-lift
  name: { en: Stick slide up the back, ar: رفع العصا خلف الظهر }
  position: standing
  equipment: [stick]
  aliases:
    en:
      [wand internal rotation, cane IR, assisted hand behind back, assisted medial rotation,
       HBB with stick, passive internal rotation]
    ar: [الدوران الداخلي بالعصا, سحب العصاية ورا الضهر, لف الكتف لجوه بالعكاز]
  steps:
    en:
      - Stand holding a stick behind your hips with both hands.
      - Bend your elbows to slide the stick up your back.
      - Stay upright, then lower it slowly.
    ar:
      - قف وأمسك عصا خلف حوضك بكلتا يديك.
      - اثنِ مرفقيك لتنزلق العصا إلى أعلى ظهرك.
      - ابقَ معتدلًا، ثم أنزلها ببطء.

- id: shoulder-pulley
  name: { en: Shoulder pulley, ar: رفع الذراع بالبكرة }
  position: sitting
  equipment: [chair, doorway, strap]
  aliases:
    en:
      [overhead pulleys, pulley flexion, over door pulley, rope and pulley, assisted elevation,
       shoulder AAROM]
    ar: [بكرة الكتف, تمرين الحبل والبكرة, بكرة الباب, سحب الحبل للدراع]
  steps:
    en:
      - Sit under a pulley fixed to a doorway and hold one end of its strap in each hand.
      - Pull down with one hand so your other arm is lifted.
      - Keep the lifted arm relaxed.
      - Let it down slowly.
    ar:
      - اجلس تحت بكرة مثبتة في إطار الباب وأمسك طرفي حزامها بيديك.
      - اسحب للأسفل بإحدى يديك لترتفع الذراع الأخرى.
      - أبقِ الذراع المرفوعة مسترخية.
      - أنزلها ببطء.

- id: wall-climb-forward
  name: { en: Forward wall climb, ar: تسلق الحائط بالأصابع للأمام }
  position: standing
  equipment: [wall]
  aliases:
    en: [wall walk, finger walk, wall crawl, finger ladder, spider walk, shoulder flexion on wall]
    ar: [مشي الصوابع على الحيطة, تسلق الجدار, طلوع الإيد على الحيط, تسلق الطوفة, سلم الأصابع]
  steps:
    en:
      - Stand facing a wall with your hand on it at chest height.
      - Walk your fingers up the wall as far as is comfortable.
      - Keep your shoulder relaxed and your back straight.
      - Walk your fingers back down.
    ar:
      - قف مواجهًا الحائط وضع يدك عليه بمستوى صدرك.
      - اصعد بأصابعك على الحائط بالقدر المريح.
      - أبقِ كتفك مسترخية وظهرك مستقيمًا.
      - انزل بأصابعك إلى وضع البداية.

- id: wall-climb-sideways
  name: { en: Sideways wall climb, ar: تسلق الحائط بالأصابع جانبًا }
  position: standing
  equipment: [wall]
  aliases:
    en:
      [abduction wall walk, side finger walk, lateral wall crawl, finger ladder abduction,
       side wall stretch]
    ar: [مشي الصوابع على الحيطة بالجنب, تسلق الجدار الجانبي, تبعيد الكتف على الحيط]
  steps:
    en:
      - Stand side-on to a wall with your hand on it.
      - Walk your fingers up the wall as far as is comfortable.
      - Keep your body upright and facing forward.
      - Walk your fingers back down.
    ar:
      - قف والحائط إلى جانبك وضع يدك عليه.
      - اصعد بأصابعك على الحائط بالقدر المريح.
      - أبقِ جسمك معتدلًا ومتجهًا للأمام.
      - انزل بأصابعك إلى وضع البداية.

- id: forward-arm-raise
  name: { en: Forward arm raise, ar: رفع الذراع للأمام }
  position: standing
  equipment: []
  aliases:
    en: [active shoulder flexion, shoulder AROM, forward elevation, overhead reach, arm lift]
    ar: [ثني الكتف, رفع الدراع لقدام, رفع الإيد لفوق, رفع اليد فوق الراس]
  steps:
    en:
      - Stand with your arm by your side, thumb pointing forward.
      - Lift your straight arm forward and up as far as is comfortable.
      - Lower it slowly, keeping your back straight.
    ar:
      - قف وذراعك بجانبك والإبهام للأمام.
      - ارفع ذراعك مستقيمة للأمام وللأعلى بالقدر المريح.
      - أنزلها ببطء مع إبقاء ظهرك مستقيمًا.

- id: side-arm-raise
  name: { en: Side arm raise, ar: رفع الذراع إلى الجانب }
  position: standing
  equipment: []
  aliases:
    en:
      [active shoulder abduction, shoulder AROM, lateral arm lift, arm out to the side,
       shoulder ABD]
    ar: [تبعيد الكتف, رفع الدراع للجنب, فتح الإيد عالجنب, إبعاد الذراع]
  steps:
    en:
      - Stand with your arm by your side, palm facing forward.
      - Lift your straight arm out to the side and up, leading with your thumb.
      - Lower it slowly without leaning.
    ar:
      - قف وذراعك بجانبك وراحة يدك للأمام.
      - ارفع ذراعك مستقيمة إلى الجانب وللأعلى والإبهام في المقدمة.
      - أنزلها ببطء دون أن تميل بجسمك.

- id: shoulder-shrug
  name: { en: Shoulder shrug, ar: رفع الكتفين }
  position: standing
  equipment: []
  aliases:
    en: [shrugs, scapular elevation, shoulder lifts, shoulders to ears, shoulder girdle elevation]
    ar: [هز الكتفين, رفع الكتاف, رفع لوح الكتف, شراجز, رفع الجتوف]
  steps:
    en:
      - Stand tall with your arms relaxed by your sides.
      - Lift both shoulders toward your ears.
      - Lower them slowly and relax.
    ar:
      - قف معتدلًا وذراعاك مسترخيتان بجانبيك.
      - ارفع كتفيك نحو أذنيك.
      - أنزلهما ببطء واسترخِ.

- id: shoulder-rolls
  name: { en: Shoulder rolls, ar: تدوير الكتفين }
  position: sitting
  equipment: [chair]
  aliases:
    en: [shoulder circles, backward shoulder rolls, scapular circles, shoulder girdle warm-up]
    ar: [لف الكتاف, دوائر الكتفين, برم الكتاف لورا, تليين الأكتاف]
  steps:
    en:
      - Sit tall with your arms relaxed.
      - Bring your shoulders forward and up toward your ears.
      - Roll them back and down in a smooth circle.
    ar:
      - اجلس معتدلًا وذراعاك مسترخيتان.
      - حرّك كتفيك للأمام ثم للأعلى نحو أذنيك.
      - أدِرهما للخلف ثم للأسفل في دائرة سلسة.

- id: hand-behind-back-reach
  name: { en: Hand behind back, ar: مد اليد خلف الظهر }
  position: standing
  equipment: []
  aliases:
    en:
      [HBB, active internal rotation, functional IR, Apley reach, back scratch,
       medial rotation reach]
    ar: [الإيد ورا الضهر, الدوران الداخلي للكتف, لف الدراع لورا, حك الظهر]
  steps:
    en:
      - Stand tall and place the back of your hand on your buttock.
      - Slide your hand up the middle of your back as far as is comfortable.
      - Lower it slowly without leaning forward.
    ar:
      - قف معتدلًا وضع ظهر يدك خلف حوضك.
      - حرّك يدك للأعلى على منتصف ظهرك بالقدر المريح.
      - أنزلها ببطء دون أن تميل للأمام.

- id: cross-body-stretch
  name: { en: Cross-body shoulder stretch, ar: إطالة الكتف عبر الصدر }
  position: standing
  equipment: []
  aliases:
    en:
      [crossover arm stretch, posterior capsule stretch, horizontal adduction stretch,
       arm across chest, rear deltoid stretch, cross-body reach]
    ar: [إطالة المحفظة الخلفية, شد الدراع على الصدر, استرتش الكتف الخلفي, تمديد خلف الكتف]
  steps:
    en:
      - Lift one arm in front of you and hold it just above the elbow.
      - Draw it gently across your chest.
      - Keep your shoulder down and hold.
      - Release slowly.
    ar:
      - ارفع إحدى ذراعيك أمامك وأمسكها من فوق المرفق مباشرة.
      - اسحبها برفق عبر صدرك.
      - أبقِ كتفك منخفضة واثبت.
      - أرخِ ذراعك ببطء.

- id: sleeper-stretch
  name: { en: Sleeper stretch, ar: إطالة الكتف أثناء الاستلقاء على الجنب }
  position: side_lying
  equipment: [mat, pillow]
  aliases:
    en:
      [side-lying internal rotation stretch, posterior shoulder stretch, GIRD stretch,
       shoulder IR stretch, medial rotation stretch]
    ar: [إطالة النائم, سليبر استرتش, تمديد الكتف وانت نايم على جنبك, إطالة الدوران الداخلي]
  steps:
    en:
      - Lie on your side with your lower arm in front of you, elbow bent and hand pointing up.
      - With your other hand, ease that forearm down toward the mat, in the direction of your feet.
      - Hold without rolling backward.
      - Release slowly.
    ar:
      - استلقِ على جنبك وذراعك السفلى أمامك والمرفق مثني واليد للأعلى.
      - ادفع الساعد برفق باليد الأخرى نحو البساط باتجاه قدميك.
      - اثبت دون أن تميل للخلف.
      - أرخِ ذراعك ببطء.

- id: towel-shoulder-stretch
  name: { en: Towel stretch behind the back, ar: إطالة الكتف بالمنشفة خلف الظهر }
  position: standing
  equipment: [towel]
  aliases:
    en:
      [towel internal rotation stretch, shoulder IR stretch with strap, HBB stretch,
       back drying stretch, frozen shoulder towel stretch]
    ar: [تمرين الفوطة ورا الضهر, سحب البشكير, دوران داخلي بالمنشفة, تنشيف الظهر]
  steps:
    en:
      - Hold a towel behind you, with one hand behind your head and the other at your lower back.
      - Pull up gently with the top hand so the lower hand slides up your back.
      - Hold, then lower slowly.
    ar:
      - أمسك منشفة خلفك وإحدى يديك خلف رأسك والأخرى عند أسفل ظهرك.
      - اسحب برفق باليد العليا لتنزلق اليد السفلى إلى أعلى ظهرك.
      - اثبت، ثم أنزل يدك ببطء.

- id: doorway-external-rotation-stretch
  name: { en: Outward turn stretch in doorway, ar: تدوير الكتف للخارج عند الباب }
  position: standing
  equipment: [doorway]
  aliases:
    en:
      [door frame external rotation stretch, shoulder ER stretch, lateral rotation stretch,
       anterior capsule stretch]
    ar:
      [إطالة الدوران الخارجي, استرتش الكتف على حلق الباب, لف الكتف لبرا عالباب,
       إطالة المحفظة الأمامية]
  steps:
    en:
      - Stand at a doorway with your elbow bent at your side and your palm on the frame.
      - Turn your body slowly away from that hand.
      - Keep your elbow tucked in and hold.
      - Turn back slowly.
    ar:
      - قف عند الباب ومرفقك مثني بجانبك وراحة يدك على الإطار.
      - أدِر جسمك ببطء بعيدًا عن تلك اليد.
      - أبقِ مرفقك ملاصقًا لجنبك واثبت.
      - عُد ببطء.

- id: lying-elbow-opening
  name: { en: Lying elbow opening, ar: فتح المرفقين أثناء الاستلقاء }
  position: supine
  equipment: [mat]
  aliases:
    en:
      [hands behind head stretch, elbow winging, shoulder butterfly, abduction external rotation,
       ABER stretch, chicken wings]
    ar: [الإيدين ورا الراس, فراشة الكتف, فتح الكوعين, تبعيد مع دوران خارجي]
  steps:
    en:
      - Lie on your back with your hands behind your head and your elbows pointing up.
      - Let your elbows sink out to the sides as far as is comfortable.
      - Hold, then bring them up again.
    ar:
      - استلقِ على ظهرك ويداك خلف رأسك ومرفقاك للأعلى.
      - دَع مرفقيك ينزلان إلى الجانبين بالقدر المريح.
      - اثبت، ثم ارفعهما من جديد.

- id: isometric-shoulder-flexion
  name: { en: Forward fist press into wall, ar: ضغط القبضة على الحائط للأمام }
  position: standing
  equipment: [wall, towel]
  aliases:
    en:
      [isometric shoulder flexion, static shoulder flexion, shoulder isometrics,
       anterior deltoid isometric]
    ar: [ثني الكتف الثابت, أيزومترك الكتف للأمام, زق الحيطة بالقبضة, دف الجدار لقدام]
  steps:
    en:
      - Face a wall with your elbow bent and a folded towel between your fist and the wall.
      - Press your fist gently forward without moving your body.
      - Hold while breathing normally, then relax.
    ar:
      - قف مواجهًا الحائط ومرفقك مثني وبين قبضتك والحائط منشفة مطوية.
      - اضغط بقبضتك للأمام برفق دون تحريك جسمك.
      - اثبت وتنفّس بشكل طبيعي، ثم استرخِ.

- id: isometric-shoulder-extension
  name: { en: Backward elbow press into wall, ar: ضغط المرفق على الحائط للخلف }
  position: standing
  equipment: [wall, towel]
  aliases:
    en:
      [isometric shoulder extension, static shoulder extension, shoulder isometrics,
       posterior deltoid isometric]
    ar: [بسط الكتف الثابت, أيزومترك الكتف للخلف, زق الحيطة بالكوع لورا, دف الجدار بالكوع]
  steps:
    en:
      - Stand with your back to a wall and a folded towel behind your bent elbow.
      - Press your elbow gently back into the towel without moving your body.
      - Hold while breathing normally, then relax.
    ar:
      - قف وظهرك إلى الحائط وخلف مرفقك المثني منشفة مطوية.
      - اضغط المنشفة بمرفقك للخلف برفق دون تحريك جسمك.
      - اثبت وتنفّس بشكل طبيعي، ثم استرخِ.

- id: isometric-shoulder-abduction
  name: { en: Sideways elbow press into wall, ar: ضغط المرفق على الحائط جانبًا }
  position: standing
  equipment: [wall, towel]
  aliases:
    en:
      [isometric shoulder abduction, static shoulder abduction, shoulder isometrics,
       middle deltoid isometric]
    ar: [تبعيد الكتف الثابت, أيزومترك الكتف للجنب, زق الحيطة بالكوع للجنب, دفش الحيط عالجنب]
  steps:
    en:
      - Stand side-on to a wall with a folded towel between your bent elbow and the wall.
      - Press your elbow gently outward without leaning.
      - Hold while breathing normally, then relax.
    ar:
      - قف والحائط إلى جانبك وبينه وبين مرفقك المثني منشفة مطوية.
      - اضغط بمرفقك للخارج برفق دون أن تميل بجسمك.
      - اثبت وتنفّس بشكل طبيعي، ثم استرخِ.

- id: isometric-external-rotation
  name: { en: Outward wrist press into wall, ar: ضغط ظهر الرسغ على الحائط }
  position: standing
  equipment: [wall, towel]
  aliases:
    en:
      [isometric shoulder external rotation, static lateral rotation, isometric ER,
       rotator cuff isometrics, shoulder isometrics]
    ar: [الدوران الخارجي الثابت للكتف, أيزومترك الكفة المدورة, زق الحيطة بضهر الإيد, دف الجدار لبرا]
  steps:
    en:
      - Stand side-on to a wall, elbow bent, with a folded towel between your wrist and the wall.
      - Press the back of your wrist gently outward, keeping your elbow at your side.
      - Hold while breathing normally, then relax.
    ar:
      - قف والحائط إلى جانبك ومرفقك مثني وبين رسغك والحائط منشفة مطوية.
      - اضغط بظهر رسغك للخارج برفق مع إبقاء المرفق بجانبك.
      - اثبت وتنفّس بشكل طبيعي، ثم استرخِ.

- id: isometric-internal-rotation
  name: { en: Inward palm press into door frame, ar: ضغط راحة اليد على إطار الباب }
  position: standing
  equipment: [doorway]
  aliases:
    en:
      [isometric shoulder internal rotation, static medial rotation, isometric IR,
       subscapularis isometric, shoulder isometrics]
    ar: [الدوران الداخلي الثابت للكتف, أيزومترك الكتف للداخل, زق حلق الباب بالكف, دف الباب لجوه]
  steps:
    en:
      - Stand at a doorway with your elbow bent and your palm against the frame.
      - Press your palm gently inward, keeping your elbow at your side.
      - Hold while breathing normally, then relax.
    ar:
      - قف عند الباب ومرفقك مثني وراحة يدك على الإطار.
      - اضغط براحة يدك للداخل برفق مع إبقاء المرفق بجانبك.
      - اثبت وتنفّس بشكل طبيعي، ثم استرخِ.

- id: band-external-rotation
  name: { en: Two-arm outward turn with band, ar: تدوير الكتفين للخارج بشريط المقاومة }
  position: standing
  equipment: [resistance_band]
  aliases:
    en:
      [shoulder external rotation with band, bilateral ER, no money exercise,
       theraband lateral rotation, rotator cuff strengthening]
    ar: [دوران خارجي بالمطاط, فتح الأستك بالإيدين, لف الكتاف لبرا بالثيراباند, تقوية الكفة المدورة]
  steps:
    en:
      - Hold a band between your hands with your elbows bent at your sides.
      - Move your hands apart, keeping your elbows tucked in.
      - Bring your hands back slowly.
    ar:
      - أمسك الشريط بين يديك ومرفقاك مثنيان بجانبيك.
      - باعِد بين يديك مع إبقاء المرفقين ملاصقين لجنبيك.
      - أعِد يديك ببطء.

- id: anchored-band-external-rotation
  name: { en: Outward arm turn with band, ar: تدوير الكتف للخارج بشريط مثبت }
  position: standing
  equipment: [resistance_band]
  aliases:
    en:
      [single arm shoulder external rotation, theraband ER, resisted lateral rotation,
       infraspinatus strengthening, rotator cuff, RTC]
    ar: [الدوران الخارجي بمقاومة, لف الدراع لبرا بالأستك, سحب المغيطة لبرا, تقوية أوتار الكتف]
  steps:
    en:
      - Fix a band firmly at waist height and stand side-on to it.
      - Hold it in the far hand, with your elbow bent and your forearm across your stomach.
      - Turn your forearm outward, keeping your elbow at your side.
      - Return slowly.
    ar:
      - ثبّت الشريط بإحكام بمستوى خصرك وقف وهو إلى جانبك.
      - أمسكه باليد البعيدة ومرفقك مثني وساعدك أمام بطنك.
      - أدِر ساعدك للخارج مع إبقاء المرفق بجانبك.
      - عُد ببطء.

- id: band-internal-rotation
  name: { en: Inward arm turn with band, ar: تدوير الكتف للداخل بشريط مثبت }
  position: standing
  equipment: [resistance_band]
  aliases:
    en:
      [shoulder internal rotation with band, theraband IR, resisted medial rotation,
       subscapularis strengthening, rotator cuff, RTC]
    ar: [الدوران الداخلي بمقاومة, لف الدراع لجوه بالأستك, سحب المطاط للبطن, تقوية تحت الكتف]
  steps:
    en:
      - Fix a band firmly at waist height and stand side-on to it.
      - Hold it in the near hand with your elbow bent at your side.
      - Pull your hand across toward your stomach, keeping your elbow still.
      - Return slowly.
    ar:
      - ثبّت الشريط بإحكام بمستوى خصرك وقف وهو إلى جانبك.
      - أمسكه باليد القريبة ومرفقك مثني بجانبك.
      - اسحب يدك نحو بطنك مع إبقاء المرفق ثابتًا.
      - عُد ببطء.

- id: band-shoulder-extension
  name: { en: Straight arm pull-back with band, ar: سحب الذراعين للخلف بشريط المقاومة }
  position: standing
  equipment: [resistance_band]
  aliases:
    en:
      [resisted shoulder extension, theraband extension, straight arm pulldown, straight arm row,
       low row]
    ar: [بسط الكتف بمقاومة, سحب الأستك لورا, مد الكتف بالمطاط, شد الثيراباند لتحت]
  steps:
    en:
      - Fix a band firmly at chest height and face it, holding an end in each hand.
      - Pull your straight arms down and back to your sides.
      - Let them move forward again slowly.
    ar:
      - ثبّت الشريط بإحكام بمستوى صدرك وقف مواجهًا له ممسكًا بطرفيه.
      - اسحب ذراعيك مستقيمتين للأسفل وللخلف حتى جانبيك.
      - دَعهما تعودان للأمام ببطء.

- id: band-shoulder-flexion
  name: { en: Forward arm raise with band, ar: رفع الذراع للأمام بشريط المقاومة }
  position: standing
  equipment: [resistance_band]
  aliases:
    en:
      [resisted shoulder flexion, theraband front raise, banded forward elevation,
       anterior deltoid strengthening]
    ar: [ثني الكتف بمقاومة, رفرفة أمامي بالأستك, رفع الإيد لقدام بالمطاط, تقوية الدالية الأمامية]
  steps:
    en:
      - Stand on one end of a band and hold the other end by your side.
      - Lift your straight arm forward to shoulder height, thumb up.
      - Lower it slowly.
    ar:
      - قف على طرف الشريط وأمسك طرفه الآخر بجانبك.
      - ارفع ذراعك مستقيمة للأمام حتى مستوى الكتف والإبهام للأعلى.
      - أنزلها ببطء.

- id: band-shoulder-abduction
  name: { en: Side arm raise with band, ar: رفع الذراع جانبًا بشريط المقاومة }
  position: standing
  equipment: [resistance_band]
  aliases:
    en:
      [resisted shoulder abduction, theraband lateral raise, banded side raise,
       middle deltoid strengthening]
    ar: [تبعيد الكتف بمقاومة, رفرفة جانبي بالأستك, رفع الإيد عالجنب بالمطاط, تقوية العضلة الدالية]
  steps:
    en:
      - Stand on one end of a band and hold the other end by your side.
      - Lift your arm out to the side, up to shoulder height.
      - Lower it slowly without leaning.
    ar:
      - قف على طرف الشريط وأمسك طرفه الآخر بجانبك.
      - ارفع ذراعك إلى الجانب حتى مستوى الكتف.
      - أنزلها ببطء دون أن تميل بجسمك.

- id: band-shoulder-adduction
  name: { en: Arm pull to side with band, ar: ضم الذراع إلى الجنب بشريط المقاومة }
  position: standing
  equipment: [resistance_band]
  aliases:
    en: [resisted shoulder adduction, theraband adduction, side pulldown, banded shoulder ADD]
    ar: [تقريب الكتف بمقاومة, ضم الدراع بالأستك, سحب المطاط للجنب]
  steps:
    en:
      - Fix a band firmly above head height and stand side-on to it.
      - Hold it with your near arm out to the side.
      - Pull your straight arm down to your side.
      - Let it rise again slowly.
    ar:
      - ثبّت الشريط بإحكام أعلى من مستوى رأسك وقف وهو إلى جانبك.
      - أمسكه وذراعك القريبة ممدودة إلى الجانب.
      - اسحب ذراعك مستقيمة للأسفل حتى جنبك.
      - دَعها ترتفع ببطء.

- id: band-diagonal-lift
  name: { en: Diagonal arm lift with band, ar: رفع الذراع في خط مائل بشريط المقاومة }
  position: standing
  equipment: [resistance_band]
  aliases:
    en: [PNF D2 flexion, draw the sword, theraband diagonal, D2 pattern, sword pull]
    ar: [النمط القطري للكتف, حركة سحب السيف, رفع الأستك بالورب, سحب المطاط المائل]
  steps:
    en:
      - Stand on one end of a band and hold the other end in the opposite hand, across your body.
      - Lift your arm up and outward in a diagonal, as if drawing a sword.
      - Lower it slowly along the same line.
    ar:
      - قف على طرف الشريط وأمسك طرفه الآخر باليد المعاكسة أمام جسمك.
      - ارفع ذراعك للأعلى وللخارج في خط مائل كأنك تسحب سيفًا.
      - أنزلها ببطء في المسار نفسه.

- id: band-external-rotation-raised
  name: { en: Raised arm outward turn with band, ar: تدوير الذراع المرفوعة بشريط المقاومة }
  position: standing
  equipment: [resistance_band]
  aliases:
    en:
      [external rotation at 90 degrees, 90/90 ER, abducted external rotation, thrower's ten,
       overhead rotator cuff]
    ar: [دوران خارجي بزاوية 90, تمرين الرمي بالأستك, لف الكتف لفوق بالمطاط]
  steps:
    en:
      - Fix a band firmly at chest height and face it.
      - Hold it with your elbow bent and lifted out to the side at shoulder height.
      - Turn your forearm up until your hand points at the ceiling.
      - Lower your hand slowly, keeping your elbow still.
    ar:
      - ثبّت الشريط بإحكام بمستوى صدرك وقف مواجهًا له.
      - أمسكه ومرفقك مثني ومرفوع إلى الجانب بمستوى الكتف.
      - أدِر ساعدك للأعلى حتى تتجه يدك نحو السقف.
      - أنزل يدك ببطء مع إبقاء المرفق ثابتًا.

- id: side-lying-external-rotation
  name: { en: Side-lying outward arm turn, ar: تدوير الكتف للخارج على الجنب }
  position: side_lying
  equipment: [mat, pillow, dumbbell]
  aliases:
    en:
      [side-lying shoulder external rotation, sidelying ER, dumbbell lateral rotation,
       teres minor strengthening, rotator cuff, SLER]
    ar: [دوران خارجي بالدمبل, لف الدراع وانت نايم على جنبك, تقوية الكفة المدورة بوزن]
  steps:
    en:
      - Lie on your side with a weight in your top hand and that elbow bent against your waist.
      - Turn your forearm up toward the ceiling, keeping your elbow in place.
      - Lower the weight slowly.
    ar:
      - استلقِ على جنبك وأمسك ثقلًا بيدك العليا ومرفقك مثني وملاصق لخصرك.
      - أدِر ساعدك نحو السقف مع إبقاء المرفق في مكانه.
      - أنزل الثقل ببطء.

- id: dumbbell-scaption
  name: { en: Angled arm raise with weights, ar: رفع الذراعين بزاوية بالأثقال }
  position: standing
  equipment: [dumbbell]
  aliases:
    en:
      [scaption, full can, scapular plane elevation, supraspinatus strengthening, V raise,
       Jobe exercise]
    ar: [الرفع في مستوى لوح الكتف, رفرفة بالدمبل, تقوية فوق الشوكة, سكابشن]
  steps:
    en:
      - Stand with a weight in each hand, thumbs pointing forward.
      - Lift your arms forward and outward in a wide V, up to shoulder height.
      - Lower them slowly, keeping your shoulders relaxed.
    ar:
      - قف وأمسك ثقلًا في كل يد والإبهامان للأمام.
      - ارفع ذراعيك للأمام مع فتحهما بزاوية واسعة حتى مستوى الكتفين.
      - أنزلهما ببطء مع إبقاء كتفيك مسترخيتين.

- id: dumbbell-overhead-press
  name: { en: Overhead press with weights, ar: دفع الأثقال فوق الرأس }
  position: sitting
  equipment: [chair, dumbbell]
  aliases:
    en: [shoulder press, military press, seated dumbbell press, OHP, overhead lift]
    ar: [ضغط الكتف بالدمبل, شولدر برس, رفع الوزن فوق الراس, تقوية الكتاف]
  steps:
    en:
      - Sit tall and hold a weight beside each shoulder.
      - Push the weights up until your arms are straight.
      - Lower them slowly without arching your back.
    ar:
      - اجلس معتدلًا وأمسك ثقلًا بجانب كل كتف.
      - ادفع الثقلين للأعلى حتى تستقيم ذراعاك.
      - أنزلهما ببطء دون تقويس ظهرك.

- id: serratus-punch
  name: { en: Ceiling punch, ar: دفع القبضة نحو السقف }
  position: supine
  equipment: [mat, dumbbell]
  aliases:
    en:
      [serratus punch, supine scapular protraction, serratus anterior strengthening, ceiling reach,
       SA punch]
    ar: [تقوية العضلة المنشارية, لكمة السقف, دفع لوح الكتف للأمام, بوكس لفوق]
  steps:
    en:
      - Lie on your back holding a weight, with your arm pointing at the ceiling.
      - Reach higher so your shoulder blade lifts off the mat.
      - Lower your shoulder slowly, keeping your elbow straight.
    ar:
      - استلقِ على ظهرك وأمسك ثقلًا وذراعك ممدودة نحو السقف.
      - ادفع يدك أعلى حتى يرتفع لوح كتفك عن البساط.
      - أنزل كتفك ببطء مع إبقاء المرفق مستقيمًا.

- id: wall-ball-circles
  name: { en: Ball circles on wall, ar: دوائر الكرة على الحائط }
  position: standing
  equipment: [wall, small_ball]
  aliases:
    en:
      [ball on wall, shoulder stabilization, shoulder stabilisation, shoulder proprioception,
       wall alphabet, closed chain shoulder]
    ar: [لف الكورة على الحيطة, تدوير الطابة على الحيط, ثبات الكتف, الحس العميق للكتف]
  steps:
    en:
      - Face a wall and hold a ball against it at shoulder height.
      - Keep your elbow straight and press lightly.
      - Roll the ball in small circles, one way and then the other.
    ar:
      - قف مواجهًا الحائط وثبّت عليه كرة بيدك بمستوى الكتف.
      - أبقِ مرفقك مستقيمًا واضغط ضغطًا خفيفًا.
      - دحرج الكرة في دوائر صغيرة في اتجاه ثم في عكسه.

- id: lying-arm-circles
  name: { en: Lying arm circles, ar: دوائر الذراع أثناء الاستلقاء }
  position: supine
  equipment: [mat]
  aliases:
    en:
      [supine shoulder circles, anterior deltoid programme, anterior deltoid program, balance point,
       ceiling circles, Torbay exercise]
    ar: [دواير الدراع وانت نايم, رسم دوائر على السقف, التحكم في الكتف, تدوير اليد وأنت منسدح]
  steps:
    en:
      - Lie on your back with your knees bent and point one arm at the ceiling.
      - Draw small, slow circles with your hand, keeping your elbow straight.
      - Circle the other way.
    ar:
      - استلقِ على ظهرك وركبتاك مثنيتان ومُدّ إحدى ذراعيك نحو السقف.
      - ارسم بيدك دوائر صغيرة ببطء مع إبقاء المرفق مستقيمًا.
      - ارسم الدوائر في الاتجاه المعاكس.

- id: side-lying-arm-raise
  name: { en: Side-lying arm raise, ar: رفع الذراع أثناء الاستلقاء على الجنب }
  position: side_lying
  equipment: [mat, pillow]
  aliases:
    en:
      [side-lying shoulder abduction, sidelying abduction AROM, side-lying lateral raise,
       gravity-reduced elevation]
    ar: [تبعيد الكتف على الجنب, رفع الدراع وانت نايم على جنبك, رفع الإيد الفوقانية]
  steps:
    en:
      - Lie on your side with your top arm resting along your body.
      - Lift your straight arm toward the ceiling, leading with your thumb.
      - Lower it slowly.
    ar:
      - استلقِ على جنبك وذراعك العليا ممدودة على جسمك.
      - ارفع ذراعك مستقيمة نحو السقف والإبهام في المقدمة.
      - أنزلها ببطء.

- id: quadruped-shoulder-tap
  name: { en: Shoulder tap on hands and knees, ar: لمس الكتف على اليدين والركبتين }
  position: quadruped
  equipment: [mat]
  aliases:
    en:
      [quadruped shoulder taps, four point kneeling weight shift, closed chain shoulder stability,
       CKC, all fours shoulder tap]
    ar: [لمس الكتف في وضع الحبو, تحميل الوزن على الدراع, ثبات الكتف على أربع]
  steps:
    en:
      - Kneel on your hands and knees with your back flat.
      - Lift one hand and touch the opposite shoulder, keeping your body still.
      - Put your hand back down and change hands.
    ar:
      - ارتكز على يديك وركبتيك وظهرك مستوٍ.
      - ارفع إحدى يديك والمس الكتف المقابلة مع إبقاء جسمك ثابتًا.
      - أعِد يدك إلى البساط وبدّل اليدين.
