- id: feet-together-stand
  name: { en: Feet-together stand, ar: الوقوف بقدمين مضمومتين }
  position: standing
  equipment: [chair]
  aliases:
    en: [Romberg stance, narrow base standing, narrow stance balance, static standing balance]
    ar: [وقفة رومبرغ, توازن والرجلين لازقين, الاتزان مع ضم الرجلين]
  steps:
    en:
      - Stand beside a chair and hold its back.
      - Bring your feet together and look ahead.
      - When you feel steady, lift your hand just off the chair.
      - Keep your balance, then hold the chair again.
    ar:
      - قف بجانب كرسي وأمسك بظهره.
      - ضُمّ قدميك وانظر أمامك.
      - عندما تشعر بالثبات ارفع يدك قليلًا عن الكرسي.
      - حافظ على توازنك، ثم أمسك بالكرسي من جديد.

- id: semi-tandem-stand
  name: { en: Half-step stand, ar: الوقوف بنصف خطوة }
  position: standing
  equipment: [chair]
  aliases:
    en: [semi-tandem stance, partial tandem stand, staggered stance balance]
    ar: [الوقوف شبه الترادفي, توازن نص خطوة, اتزان رجل سابقة رجل]
  steps:
    en:
      - Stand beside a chair and hold its back.
      - Move one foot forward so its heel rests beside your other big toe.
      - Look ahead and hold your balance.
      - Step back.
    ar:
      - قف بجانب كرسي وأمسك بظهره.
      - قدّم إحدى قدميك ليصبح كعبها بجانب إبهام القدم الأخرى.
      - انظر أمامك وحافظ على توازنك.
      - أعِد قدمك إلى مكانها.

- id: tandem-stand
  name: { en: Heel-to-toe stand, ar: الوقوف بقدم أمام الأخرى }
  position: standing
  equipment: [chair]
  aliases:
    en: [tandem stance, sharpened Romberg, Otago heel toe standing, tandem balance]
    ar: [الوقوف الترادفي, وقفة كعب ومشط, توازن رجل قدام رجل, إجر قدام إجر]
  steps:
    en:
      - Stand beside a chair and hold its back.
      - Place one foot directly in front of the other, heel touching toes.
      - Look ahead and hold your balance.
      - Step back.
    ar:
      - قف بجانب كرسي وأمسك بظهره.
      - ضع إحدى قدميك أمام الأخرى مباشرة ليلامس الكعب الأصابع.
      - انظر أمامك وحافظ على توازنك.
      - أعِد قدمك إلى مكانها.

- id: single-leg-stand
  name: { en: Single-leg stand, ar: الوقوف على ساق واحدة }
  position: standing
  equipment: [chair]
  aliases:
    en:
      [single-leg stance, SLS, single-leg balance, Otago one leg stand, stork stand, proprioception]
    ar: [التوازن على رجل واحدة, الوقفة على إجر وحدة, الاتزان على رجل, وقفة اللقلق]
  steps:
    en:
      - Stand beside a chair and hold its back.
      - Lift one foot off the floor.
      - Look ahead and hold your balance with your hips level.
      - Lower your foot.
    ar:
      - قف بجانب كرسي وأمسك بظهره.
      - ارفع إحدى قدميك عن الأرض.
      - انظر أمامك وحافظ على توازنك وحوضك مستوٍ.
      - أنزل قدمك.

- id: balance-pad-stand
  name: { en: Balance on a foam pad, ar: التوازن على وسادة إسفنجية }
  position: standing
  equipment: [balance_pad, wall]
  aliases:
    en:
      [single-leg stance on foam, cushion balance, Airex balance, unstable surface balance,
       wobble cushion, proprioception, standing on a pillow]
    ar: [الوقوف على المخدة, الاتزان على السفنجة, توازن على سطح طري, الحس العميق]
  steps:
    en:
      - Stand on a foam pad with one hand on a wall.
      - Lift one foot, keeping your standing knee soft.
      - Look ahead and hold your balance.
      - Lower your foot.
    ar:
      - قف على وسادة إسفنجية وضع إحدى يديك على الحائط.
      - ارفع إحدى قدميك مع ثني خفيف في ركبة ساق الارتكاز.
      - انظر أمامك وحافظ على توازنك.
      - أنزل قدمك.

- id: side-weight-shift
  name: { en: Side-to-side weight shift, ar: نقل الوزن من جانب إلى آخر }
  position: standing
  equipment: [chair]
  aliases:
    en: [lateral weight transfer, standing weight shifts, side sway, weight bearing practice]
    ar: [تحميل الوزن على الرجلين, التمايل للجنبين, نقل التقل من رجل لرجل]
  steps:
    en:
      - Hold the back of a chair with your feet wider than your hips.
      - Move your hips over one foot, keeping your body upright.
      - Move across to the other foot.
    ar:
      - أمسك بظهر كرسي وقدماك أوسع من عرض الحوض.
      - انقل حوضك فوق إحدى القدمين وجذعك معتدل.
      - انقله فوق القدم الأخرى.

- id: forward-weight-shift
  name: { en: Forward and back weight shift, ar: نقل الوزن للأمام والخلف }
  position: standing
  equipment: [chair]
  aliases:
    en: [stride stance weight transfer, anterior-posterior weight shift, AP sway, pre-gait rocking]
    ar: [التحميل لقدام ولورا, نقل التقل قدام وورا, التحضير للمشي]
  steps:
    en:
      - Hold a chair at your side and stand with one foot a step ahead.
      - Move your weight onto the front foot and let your back heel lift.
      - Move your weight onto the back foot and let your front toes lift.
    ar:
      - أمسك بكرسي بجانبك وقدّم إحدى قدميك خطوة.
      - انقل وزنك إلى القدم الأمامية ودَع الكعب الخلفي يرتفع.
      - انقل وزنك إلى القدم الخلفية ودَع أصابع القدم الأمامية ترتفع.

- id: standing-forward-reach
  name: { en: Standing forward reach, ar: مد الذراع للأمام وقوفًا }
  position: standing
  equipment: [chair]
  aliases:
    en: [functional reach, reaching balance, limits of stability, reach outside base of support]
    ar: [الوصول الوظيفي, مد الإيد لقدام وأنت واقف, توازن مع مد اليد]
  steps:
    en:
      - Stand beside a chair with one hand on it and raise your other arm in front.
      - Reach forward as far as you can with your heels down.
      - Return to upright.
    ar:
      - قف بجانب كرسي وضع يدك عليه وارفع الذراع الأخرى أمامك.
      - مُدّها إلى الأمام قدر استطاعتك دون رفع الكعبين.
      - عُد إلى الوقوف معتدلًا.

- id: star-reach
  name: { en: Star foot reach, ar: مد القدم في اتجاهات النجمة }
  position: standing
  equipment: []
  aliases:
    en: [star excursion, SEBT, Y balance, clock taps, clock reach, compass reach]
    ar: [تمرين النجمة, تمرين الساعة, توازن مع مد الرجل]
  steps:
    en:
      - Stand on one leg with the knee slightly bent and your hands on your hips.
      - Reach your free foot forward and tap the floor lightly.
      - Tap out to the side, then behind you.
      - Return to the middle after each tap.
    ar:
      - قف على ساق واحدة وركبتها مثنية قليلًا ويداك على خصرك.
      - مُدّ القدم الحرة إلى الأمام والمس الأرض بخفة.
      - المس الأرض إلى الجانب ثم إلى الخلف.
      - عُد إلى المنتصف بعد كل لمسة.

- id: step-tap
  name: { en: Step taps, ar: لمس الدرجة بالقدم }
  position: standing
  equipment: [step, wall]
  aliases:
    en: [alternate toe taps on a step, stair taps, step touch, foot placement drill]
    ar: [لمس السلمة بالرجل, دق الدرجة بالقدم, تبديل الرجلين على العتبة]
  steps:
    en:
      - Face a step with one hand on a wall beside you.
      - Lift one foot and tap it lightly on the step.
      - Put it back on the floor.
      - Tap with the other foot.
    ar:
      - قف أمام درجة وضع يدك على حائط بجانبك.
      - ارفع إحدى قدميك والمس بها الدرجة بخفة.
      - أعِدها إلى الأرض.
      - المس الدرجة بالقدم الأخرى.

- id: marching-on-the-spot
  name: { en: Marching on the spot, ar: المشي في المكان }
  position: standing
  equipment: []
  aliases:
    en: [marching in place, standing march, high knees, stepping in place]
    ar: [محلك سر, مكانك سر, مكانك راوح, المراوحة في المكان]
  steps:
    en:
      - Stand tall with a firm support within reach.
      - Lift one knee and swing the opposite arm forward.
      - Lower it and lift the other knee.
      - Keep a steady rhythm.
    ar:
      - قف معتدلًا بالقرب من شيء ثابت تستند إليه.
      - ارفع إحدى ركبتيك وحرّك الذراع المقابلة إلى الأمام.
      - أنزلها وارفع الركبة الأخرى.
      - حافظ على إيقاع منتظم.

- id: squat-jump
  name: { en: Jump and soft landing, ar: القفز والهبوط بخفة }
  position: standing
  equipment: []
  aliases:
    en: [squat jump, jump squat, countermovement jump, CMJ, plyometrics, landing drill]
    ar: [قفزة القرفصاء, سكوات مع نط, النط في المكان, بليومتريك]
  steps:
    en:
      - Stand with your feet hip-width apart and bend your hips and knees.
      - Swing your arms and jump straight up.
      - Land softly on both feet, with your knees bent and in line with your toes.
    ar:
      - قف وقدماك بعرض الحوض واثنِ وركيك وركبتيك.
      - أرجِح ذراعيك واقفز إلى أعلى.
      - اهبط بخفة على القدمين وركبتاك مثنيتان باتجاه الأصابع.

- id: heel-to-toe-walk
  name: { en: Heel-to-toe walk, ar: المشي بقدم أمام الأخرى }
  position: standing
  equipment: [wall]
  aliases:
    en: [tandem walking, tandem gait, tightrope walk, Otago heel toe walking, line walking]
    ar: [المشي الترادفي, المشي على خط, مشية كعب ومشط, مشي رجل قدام رجل]
  steps:
    en:
      - Stand beside a wall, close enough to touch it.
      - Step forward, placing your heel just in front of your other toes.
      - Look ahead and keep walking in a straight line.
    ar:
      - قف بجانب حائط بحيث يمكنك لمسه.
      - اخطُ إلى الأمام وضع كعبك أمام أصابع القدم الأخرى مباشرة.
      - انظر أمامك وواصل المشي في خط مستقيم.

- id: backward-walk
  name: { en: Backward walk, ar: المشي إلى الخلف }
  position: standing
  equipment: [wall]
  aliases:
    en: [retro walking, Otago backwards walking, reverse gait, back stepping]
    ar: [المشي لورا, المشي بالضهر, المشي العكسي, المشي ريوس]
  steps:
    en:
      - Stand beside a wall with a clear path behind you.
      - Step back onto your toes, then lower your heel.
      - Stay upright and keep walking backward.
    ar:
      - قف بجانب حائط وتأكد أن الطريق خلفك خالٍ.
      - اخطُ إلى الخلف على أصابع قدمك ثم أنزل الكعب.
      - أبقِ جذعك معتدلًا وواصل المشي إلى الخلف.

- id: sideways-walk
  name: { en: Sideways walk, ar: المشي الجانبي }
  position: standing
  equipment: [wall]
  aliases:
    en: [side stepping, lateral walking, Otago sideways walking, sidestep]
    ar: [المشي بالجنب, المشي عالجنب, خطوات على جنب]
  steps:
    en:
      - Face a wall, close enough to touch it.
      - Step to the side with your toes pointing forward.
      - Bring your other foot to join it.
      - Continue along the wall, then come back.
    ar:
      - قف مواجهًا الحائط بحيث يمكنك لمسه.
      - اخطُ إلى الجانب وأصابع قدمك متجهة إلى الأمام.
      - ضُمّ إليها القدم الأخرى.
      - واصل بمحاذاة الحائط، ثم عُد.

- id: heel-walk
  name: { en: Heel walk, ar: المشي على الكعبين }
  position: standing
  equipment: [wall]
  aliases:
    en: [Otago heel walking, walking on heels, penguin walk]
    ar: [المشي على الكعوب, مشية الكعب, مشية البطريق]
  steps:
    en:
      - Stand beside a wall, close enough to touch it.
      - Lift the fronts of your feet.
      - Walk forward on your heels with short steps, staying upright.
    ar:
      - قف بجانب حائط بحيث يمكنك لمسه.
      - ارفع مقدمة قدميك.
      - امشِ على كعبيك بخطوات قصيرة وجذعك معتدل.

- id: toe-walk
  name: { en: Tiptoe walk, ar: المشي على أطراف الأصابع }
  position: standing
  equipment: [wall]
  aliases:
    en: [Otago toe walking, walking on toes, calf walk]
    ar: [المشي على طراطيف الصوابع, المشي على روس الأصابع, المشي على الأمشاط]
  steps:
    en:
      - Stand beside a wall, close enough to touch it.
      - Rise onto the balls of your feet.
      - Walk forward with short steps, keeping your heels up.
    ar:
      - قف بجانب حائط بحيث يمكنك لمسه.
      - ارتفع على مقدمة قدميك.
      - امشِ بخطوات قصيرة مع إبقاء الكعبين مرفوعين.

- id: crossover-walk
  name: { en: Crossover walk, ar: المشي الجانبي المتقاطع }
  position: standing
  equipment: [wall]
  aliases:
    en: [grapevine, braiding, carioca, cross stepping]
    ar: [مشية المقص, مشية الضفيرة, خطوة الدبكة, المشي بتقاطع الرجلين]
  steps:
    en:
      - Face a wall, close enough to touch it.
      - Cross one foot in front of the other.
      - Step the back foot out to the side.
      - Continue along the wall, then come back.
    ar:
      - قف مواجهًا الحائط بحيث يمكنك لمسه.
      - مرّر إحدى قدميك أمام الأخرى بشكل متقاطع.
      - اخطُ بالقدم الخلفية إلى الجانب.
      - واصل بمحاذاة الحائط، ثم عُد.

- id: heel-strike-walk
  name: { en: Walking with arm swing, ar: المشي مع أرجحة الذراعين }
  position: standing
  equipment: []
  aliases:
    en:
      [gait training, gait re-education, heel-toe gait pattern, walking practice, daily walk,
       ambulation]
    ar: [تدريب المشي, تصحيح المشية, التمشية, المشي العادي]
  steps:
    en:
      - Stand tall and look ahead.
      - Step forward onto your heel, then roll through to push off your toes.
      - Swing the opposite arm with each step.
      - Keep your steps the same length.
    ar:
      - قف معتدلًا وانظر أمامك.
      - اخطُ على كعبك أولًا، ثم انقل وزنك لتدفع بأصابع قدمك.
      - أرجِح الذراع المقابلة مع كل خطوة.
      - اجعل خطواتك متساوية الطول.

- id: obstacle-step-over
  name: { en: Step over an obstacle, ar: تخطي عائق }
  position: standing
  equipment: [towel, wall]
  aliases:
    en: [hurdle step, obstacle crossing, obstacle negotiation, high stepping]
    ar: [تعدية الحاجز, الفشخ فوق حاجز, تخطي الحواجز, المشي فوق العوائق]
  steps:
    en:
      - Stand beside a wall with a rolled towel on the floor in front of you.
      - Lift one knee high and step over the towel.
      - Bring your other foot over to join it.
    ar:
      - قف بجانب حائط وضع منشفة ملفوفة على الأرض أمامك.
      - ارفع إحدى ركبتيك عاليًا وتخطَّ المنشفة.
      - أتبِعها بالقدم الأخرى.

- id: stair-climb
  name: { en: Going up stairs, ar: صعود الدرج درجة درجة }
  position: standing
  equipment: [step, wall]
  aliases:
    en:
      [stair climbing, Otago stair walking, step-to pattern, stair practice,
       stairs one step at a time]
    ar: [طلوع السلم, طلعة الدرج, ركوب الدرج, سلمة سلمة]
  steps:
    en:
      - Stand close to the stairs with a hand on the rail or wall.
      - Place one whole foot on the first step.
      - Push up and bring your other foot onto the same step.
      - Steady yourself before the next step.
    ar:
      - قف قريبًا من الدرج وضع يدك على الدرابزين أو الحائط.
      - ضع إحدى قدميك كاملة على الدرجة الأولى.
      - اصعد وضع القدم الأخرى على الدرجة نفسها.
      - تأكد من ثباتك قبل الدرجة التالية.

- id: stair-descent
  name: { en: Going down stairs, ar: نزول الدرج درجة درجة }
  position: standing
  equipment: [step, wall]
  aliases:
    en: [stair descent, descending stairs, step-to pattern, stair practice]
    ar: [نزول السلم, نزلة الدرج]
  steps:
    en:
      - Stand near the edge of the step with a hand on the rail or wall.
      - Lower one foot slowly onto the step below.
      - Bring your other foot onto the same step.
      - Steady yourself before the next step.
    ar:
      - قف قرب حافة الدرجة وضع يدك على الدرابزين أو الحائط.
      - أنزل إحدى قدميك ببطء إلى الدرجة التالية.
      - ضع القدم الأخرى على الدرجة نفسها.
      - تأكد من ثباتك قبل أن تواصل النزول.

- id: sit-to-stand
  name: { en: Sit to stand, ar: الوقوف من الجلوس }
  position: sitting
  equipment: [chair]
  aliases:
    en: [STS, chair stand, chair rise, Otago sit to stand no hands, chair squat]
    ar: [القيام من الكرسي, قوم واقعد, القيام والقعود, النهوض عن الكرسي]
  steps:
    en:
      - Sit near the front of a chair with your feet back and your arms crossed.
      - Lean forward and push through your feet to stand up tall.
      - Move your hips back and sit down slowly.
    ar:
      - اجلس قرب حافة الكرسي وأرجِع قدميك وضع ذراعيك متقاطعتين على صدرك.
      - مِل إلى الأمام وادفع بقدميك لتقف معتدلًا.
      - أرجِع حوضك واجلس ببطء.

- id: assisted-sit-to-stand
  name: { en: Sit to stand using hands, ar: الوقوف من الجلوس بمساعدة اليدين }
  position: sitting
  equipment: [chair]
  aliases:
    en: [supported sit to stand, STS with arms, chair transfer, Otago sit to stand two hands]
    ar: [القيام من الكرسي بالسند, القومة بالإيدين, النهوض مع الاستناد]
  steps:
    en:
      - Sit near the front of a chair with your feet back and your hands on the armrests.
      - Lean forward and push with your hands and feet to stand.
      - To sit, reach back for the armrests and lower slowly.
    ar:
      - اجلس قرب حافة الكرسي وأرجِع قدميك وضع يديك على مسندي الذراعين.
      - مِل إلى الأمام وادفع بيديك وقدميك لتقف.
      - للجلوس، مُدّ يديك إلى المسندين خلفك وانزل ببطء.

- id: bed-roll
  name: { en: Rolling onto your side, ar: التقلب على الجنب }
  position: supine
  equipment: [bed, pillow]
  aliases:
    en: [log roll, rolling in bed, supine to side lying, bed mobility, turning in bed]
    ar: [التقليب في السرير, القلبة عالجنب بالتخت, اللف على الجنب, الدحرجة في الفراش]
  steps:
    en:
      - Lie on your back in the middle of the bed with your knees bent.
      - Turn your head and reach one arm across your body.
      - Let your knees follow so your shoulders and hips roll together.
      - Roll back slowly.
    ar:
      - استلقِ على ظهرك في منتصف السرير واثنِ ركبتيك.
      - أدِر رأسك ومُدّ إحدى ذراعيك نحو الجهة المقابلة.
      - أتبِعها بركبتيك لتدور الكتفان والحوض معًا.
      - عُد إلى ظهرك ببطء.

- id: lying-to-sitting
  name: { en: Lying to sitting, ar: الجلوس من الاستلقاء }
  position: side_lying
  equipment: [bed, pillow]
  aliases:
    en:
      [getting out of bed, side lying to sit, supine to sit, bed transfer, lie to sit,
       sit on edge of bed]
    ar: [القيام من السرير, القومة من التخت, النهوض من الفراش, القعدة على طرف السرير]
  steps:
    en:
      - Lie on your side near the edge of the bed with your knees bent.
      - Move your feet over the edge.
      - Push up with your arms as your legs lower.
      - Sit tall until you feel steady.
    ar:
      - استلقِ على جنبك قرب حافة السرير وركبتاك مثنيتان.
      - أخرِج قدميك من الحافة.
      - ادفع بذراعيك لترفع جذعك بينما تنزل ساقاك.
      - اجلس معتدلًا حتى تشعر بالثبات.

- id: bed-scoot
  name: { en: Moving sideways in bed, ar: التحرك جانبًا في السرير }
  position: supine
  equipment: [bed]
  aliases:
    en: [bridge and shift, bed scooting, bridge and scoot, bed mobility, shuffling across the bed]
    ar: [الزحزحة في السرير, نقل الحوض عالتخت, التزحزح للجنب]
  steps:
    en:
      - Lie on your back with your knees bent and your arms by your sides.
      - Lift your hips, move them to one side and lower them.
      - Move your feet and shoulders across to line up.
    ar:
      - استلقِ على ظهرك واثنِ ركبتيك وذراعاك بجانبيك.
      - ارفع حوضك وانقله إلى أحد الجانبين ثم أنزله.
      - انقل قدميك وكتفيك ليستقيم جسمك.

- id: floor-to-stand
  name: { en: Getting up from the floor, ar: النهوض عن الأرض }
  position: kneeling
  equipment: [chair, mat]
  aliases:
    en: [floor transfer, backward chaining, floor recovery, half kneel to stand, floor rise]
    ar: [القيام من الأرض, القومة عن الأرض, القيام بعد الوقعة, القيام بعد الطيحة]
  steps:
    en:
      - Kneel facing a sturdy chair with both hands on its seat.
      - Bring one foot forward and place it flat on the floor.
      - Lean forward and push through your hands and feet to rise.
      - Bring your feet together and straighten up slowly.
    ar:
      - ارتكز على ركبتيك أمام كرسي ثابت وضع يديك على مقعده.
      - قدّم إحدى قدميك وضعها مستوية على الأرض.
      - مِل إلى الأمام وادفع بيديك وقدميك لتنهض.
      - ضُمّ قدميك واعتدل ببطء.

- id: seated-side-reach
  name: { en: Seated side reach, ar: مد الذراع جانبًا جلوسًا }
  position: sitting
  equipment: [chair]
  aliases:
    en:
      [seated weight shift, dynamic sitting balance, lateral reach in sitting, stroke trunk control]
    ar: [توازن الجلوس, نقل الوزن وأنت قاعد, مد الإيد عالجنب, تحكم الجذع بعد الجلطة]
  steps:
    en:
      - Sit tall with your feet flat and lift one arm out to the side.
      - Reach sideways, moving your weight onto that hip.
      - Keep both feet on the floor.
      - Return to the middle.
    ar:
      - اجلس معتدلًا وقدماك على الأرض وارفع إحدى ذراعيك إلى الجانب.
      - مُدّها بعيدًا وانقل وزنك إلى ذلك الورك.
      - أبقِ قدميك على الأرض.
      - عُد إلى المنتصف.

- id: seated-forward-reach
  name: { en: Seated two-hand reach, ar: مد اليدين للأمام جلوسًا }
  position: sitting
  equipment: [chair]
  aliases:
    en:
      [clasped hands forward reach, Bobath reach, seated forward weight shift,
       stroke sitting balance]
    ar: [تمرين بوباث, مد الإيدين لقدام وأنت قاعد, توازن الجلوس بعد الجلطة]
  steps:
    en:
      - Sit tall with your feet flat and hold your hands together in front of you.
      - Lean from your hips and reach forward, taking weight through both feet.
      - Sit back up slowly.
    ar:
      - اجلس معتدلًا وقدماك على الأرض وضُمّ يديك أمامك.
      - مِل من الوركين ومُدّ يديك إلى الأمام محمّلًا وزنك على القدمين.
      - اعتدل ببطء.

- id: seated-arm-weight-bearing
  name: { en: Seated lean on one hand, ar: الاتكاء على اليد جلوسًا }
  position: sitting
  equipment: [bed]
  aliases:
    en: [upper limb weight bearing, UE weight bearing in sitting, stroke arm prop, side prop]
    ar: [التحميل على الذراع, السند على الإيد, التحميل على اليد بعد الجلطة]
  steps:
    en:
      - Sit on the edge of a bed and place one hand flat beside you.
      - Lean your weight onto that hand, keeping your palm down.
      - Push through your hand to sit upright again.
    ar:
      - اجلس على حافة السرير وضع كفّك مبسوطة بجانبك.
      - مِل بوزنك على يدك مع إبقاء الكف على السرير.
      - ادفع بيدك لتعود إلى الجلوس معتدلًا.

- id: hand-to-mouth
  name: { en: Hand to mouth, ar: رفع اليد إلى الفم }
  position: sitting
  equipment: [chair, table]
  aliases:
    en: [cup to mouth, drinking practice, stroke arm task practice]
    ar: [الإيد للبق, الإيد للتم, حركة الشرب, تدريب اليد بعد الجلطة]
  steps:
    en:
      - Sit at a table and rest your hand on it, as if holding a cup.
      - Bend your elbow to bring your hand toward your mouth.
      - Keep your shoulder down and your body upright.
      - Lower your hand slowly to the table.
    ar:
      - اجلس إلى طاولة وضع يدك عليها كأنك تمسك كوبًا.
      - اثنِ مرفقك لتقرّب يدك من فمك.
      - أبقِ كتفك منخفضة وجذعك معتدلًا.
      - أنزل يدك إلى الطاولة ببطء.

- id: brandt-daroff
  name: { en: Brandt-Daroff exercise, ar: تمرين براندت داروف }
  position: sitting
  equipment: [bed, pillow]
  aliases:
    en:
      [Brandt Daroff, BD exercise, vestibular habituation, BPPV exercise, vertigo exercise,
       sit to side lying]
    ar: [تمرين الدوخة, تمرين الدوار, تمرين كريستالات الأذن, التعويد الدهليزي]
  steps:
    en:
      - Sit on the edge of a bed and turn your head halfway toward one shoulder.
      - Lie down quickly on the opposite side, so your nose points upward.
      - Stay there until you feel settled.
      - Sit up and wait until you feel steady.
      - Do the same on the other side.
    ar:
      - اجلس على حافة السرير وأدِر رأسك نصف التفاتة نحو أحد كتفيك.
      - استلقِ بسرعة على الجنب المعاكس ليتجه أنفك إلى أعلى.
      - ابقَ على هذا الوضع حتى تشعر بالاستقرار.
      - اجلس وانتظر حتى تشعر بالثبات.
      - افعل الشيء نفسه على الجنب الآخر.

- id: epley-maneuver
  name: { en: Epley maneuver, ar: مناورة إيبلي }
  position: long_sitting
  equipment: [bed, pillow]
  aliases:
    en: [home Epley manoeuvre, canalith repositioning, CRP, BPPV maneuver, vestibular repositioning]
    ar: [حركة إبلي, إرجاع كريستالات الأذن, مناورة الدوار الموضعي]
  steps:
    en:
      - Sit on a bed and turn your head halfway toward the side your therapist chose. If the pictures show the other side, mirror every move.
      - Lie back quickly with a pillow under your shoulders and your head still turned, and wait.
      - Without lifting your head, turn it halfway toward the other side, and wait.
      - Roll onto the side you now face, so your nose points toward the bed, and wait.
      - Sit up slowly on that edge of the bed and stay until you feel steady.
    ar:
      - اجلس على السرير وأدِر رأسك نصف التفاتة نحو الجهة التي حدّدها معالجك. إن أظهرت الصور الجهة الأخرى فاعكس جهة كل حركة.
      - استلقِ على ظهرك بسرعة والوسادة تحت كتفيك ورأسك ما زال ملتفتًا، وانتظر.
      - أدِر رأسك دون رفعه نصف التفاتة نحو الجهة الأخرى، وانتظر.
      - انقلب على جنبك في تلك الجهة ليتجه أنفك نحو السرير، وانتظر.
      - اجلس ببطء على حافة السرير من الجهة نفسها وابقَ حتى تشعر بالثبات.

- id: nose-to-knee
  name: { en: Nose toward knee and up, ar: الانحناء نحو الركبة والاعتدال }
  position: sitting
  equipment: [chair]
  aliases:
    en:
      [Cawthorne-Cooksey bending, vestibular habituation bend, motion sensitivity exercise,
       diagonal bend and sit up, bending to pick up an object]
    ar: [تمارين كوثورن كوكسي, التوطية والرفع للدوخة, تعويد الدوار بالانحناء]
  steps:
    en:
      - Sit tall with your hands on your thighs.
      - Bend forward, bringing your nose toward one knee.
      - Sit back up and look ahead until you feel steady.
      - Bend toward the other knee.
    ar:
      - اجلس معتدلًا ويداك على فخذيك.
      - انحنِ إلى الأمام وقرّب أنفك من إحدى ركبتيك.
      - اعتدل وانظر أمامك حتى تشعر بالثبات.
      - انحنِ نحو الركبة الأخرى.

- id: turning-on-the-spot
  name: { en: Turning on the spot, ar: الدوران في المكان }
  position: standing
  equipment: []
  aliases:
    en:
      [turning in place, half turns, step turns, Otago walk and turn, vestibular habituation turns,
       360 degree turns]
    ar: [اللف في المكان, البرم بالمحل, الاستدارة, اللفة حوالين نفسك]
  steps:
    en:
      - Stand tall with a firm support within reach.
      - Take small steps to turn around, without crossing your feet.
      - Stop and look ahead until you feel steady.
      - Turn back the other way.
    ar:
      - قف معتدلًا بالقرب من شيء ثابت تستند إليه.
      - استدر بخطوات صغيرة دون أن تتقاطع قدماك.
      - توقف وانظر أمامك حتى تشعر بالثبات.
      - استدر في الاتجاه المعاكس.

- id: walk-with-head-turns
  name: { en: Walking with head turns, ar: المشي مع تدوير الرأس }
  position: standing
  equipment: [wall]
  aliases:
    en: [gait with head turns, dynamic gait, vestibular walking, walk and scan]
    ar: [المشي مع لف الراس, المشي مع التلفت, المشي مع برم الراس]
  steps:
    en:
      - Walk forward beside a wall at a comfortable pace.
      - Turn your head to look to one side, then the other.
      - Keep walking in a straight line.
    ar:
      - امشِ بجانب حائط بسرعة مريحة.
      - أدِر رأسك لتنظر إلى أحد الجانبين ثم إلى الآخر.
      - واصل المشي في خط مستقيم.

- id: figure-of-eight-walk
  name: { en: Figure-of-eight walk, ar: المشي حول كرسيين }
  position: standing
  equipment: [chair]
  aliases:
    en: [figure 8 walking, figure eight walk, Otago walking and turning around, slalom walk]
    ar: [المشي على شكل ثمانية, المشي المتعرج, اللف حوالين الكراسي]
  steps:
    en:
      - Place two chairs a few steps apart.
      - Walk around one chair, then cross between them.
      - Walk around the other chair in the opposite direction.
    ar:
      - ضع كرسيين تفصل بينهما بضع خطوات.
      - امشِ حول أحد الكرسيين ثم اعبر بينهما.
      - امشِ حول الكرسي الآخر في الاتجاه المعاكس.

- id: backward-step
  name: { en: Backward step and return, ar: الخطوة إلى الخلف والعودة }
  position: standing
  equipment: [chair]
  aliases:
    en: [protective stepping, stepping strategy, reactive step practice, step back]
    ar: [خطوة لورا, فشخة لورا, خطوة استعادة التوازن]
  steps:
    en:
      - Stand beside a chair and hold its back.
      - Take a firm step backward and put your weight on that foot.
      - Step forward to bring your feet together again.
    ar:
      - قف بجانب كرسي وأمسك بظهره.
      - اخطُ خطوة ثابتة إلى الخلف وحمّل وزنك على تلك القدم.
      - اخطُ إلى الأمام لتضمّ قدميك من جديد.

- id: walk-with-frame
  name: { en: Walking with a frame, ar: المشي بالمشاية }
  position: standing
  equipment: [walking_aid]
  aliases:
    en: [walker, Zimmer frame, walking frame, gait training with a walker]
    ar: [ووكر, مشاية, المشي بالووكر, إطار المشي]
  steps:
    en:
      - Stand tall and hold both handles of the frame.
      - Move the frame a short way ahead and set all its legs on the floor.
      - Step toward the frame with the leg your therapist chose.
      - Press on the handles and bring your other foot level with it.
    ar:
      - قف معتدلًا وأمسك بمقبضي المشاية.
      - قدّم المشاية مسافة قصيرة وثبّت جميع قوائمها على الأرض.
      - اخطُ نحو المشاية بالساق التي حدّدها معالجك.
      - اضغط على المقبضين وقدّم القدم الأخرى إلى جانبها.

- id: walk-with-stick
  name: { en: Walking with a stick, ar: المشي بالعصا }
  position: standing
  equipment: [walking_aid]
  aliases:
    en: [walking with a cane, walking stick, single point cane, SPC, cane gait training]
    ar: [المشي بالعصاية, عكازة, عصا المشي]
  steps:
    en:
      - Hold the stick in the hand opposite the leg your therapist chose.
      - Move the stick and that leg forward together.
      - Press on the stick and step past it with your other leg.
    ar:
      - أمسك العصا باليد المعاكسة للساق التي حدّدها معالجك.
      - قدّم العصا وتلك الساق معًا.
      - استند إلى العصا وتجاوزها بخطوة بالساق الأخرى.

- id: walk-with-crutches
  name: { en: Walking with crutches, ar: المشي بالعكازين }
  position: standing
  equipment: [walking_aid]
  aliases:
    en: [elbow crutches, forearm crutches, crutch walking, step-to gait, three-point gait]
    ar: [عكازات, عكاكيز, المشي بالعكاز]
  steps:
    en:
      - Stand tall with your forearms in the cuffs and hold the handles.
      - Place both crutches a short way ahead.
      - Step between them with the leg your therapist chose, taking only the weight allowed.
      - Press on the handles and bring your other foot level with it.
    ar:
      - قف معتدلًا وساعداك داخل حلقتي العكازين وأمسك بالمقبضين.
      - قدّم العكازين معًا مسافة قصيرة.
      - اخطُ بينهما بالساق التي حدّدها معالجك، وحمّلها الوزن المسموح به فقط.
      - اضغط على المقبضين وقدّم القدم الأخرى إلى جانبها.
