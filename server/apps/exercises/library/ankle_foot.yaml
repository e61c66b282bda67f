- id: ankle-pumps
  name: { en: Ankle pumps, ar: تحريك الكاحل للأعلى وللأسفل }
  position: supine
  equipment: [mat]
  aliases:
    en:
      [foot pumps, calf pumps, ankle dorsiflexion and plantar flexion, DF PF, ankle AROM,
       circulation exercise, point and flex, Otago ankle movements, ankle up and down]
    ar: [مضخة الكاحل, ضخ الكاحل, تحريك القدم فوق وتحت, تمرين الدعسة, دواسة البنزين, تحريك الأنكل]
  steps:
    en:
      - Lie on your back with your legs straight.
      - Pull your feet up toward your shins.
      - Point your feet away from you, keeping your legs still.
    ar:
      - استلقِ على ظهرك وساقاك ممدودتان.
      - اسحب قدميك للأعلى نحو ساقيك.
      - ادفع قدميك بعيدًا عنك مع إبقاء ساقيك ثابتتين.

- id: ankle-circles
  name: { en: Ankle circles, ar: تدوير الكاحل }
  position: sitting
  equipment: [chair]
  aliases:
    en: [ankle rotations, foot circles, ankle circumduction, ankle rolls, ankle ROM]
    ar: [دوائر الكاحل, لف القدم, برم الكاحل, لف الأنكل, تدوير مفصل القدم]
  steps:
    en:
      - Sit on a chair and lift one foot off the floor.
      - Slowly draw a large circle with your toes, moving only your ankle.
      - Circle the other way.
    ar:
      - اجلس على كرسي وارفع إحدى قدميك عن الأرض.
      - ارسم بأصابع قدمك دائرة كبيرة ببطء، محرّكًا الكاحل وحده.
      - أدِر قدمك في الاتجاه المعاكس.

- id: ankle-alphabet
  name: { en: Ankle alphabet, ar: كتابة الحروف بالقدم }
  position: sitting
  equipment: [chair]
  aliases:
    en: [ankle ABCs, foot alphabet, alphabet writing, ankle range of motion, letter tracing]
    ar: [أبجدية الكاحل, رسم الحروف بالرجل, كتابة الأحرف بالإجر, تمرين الحروف]
  steps:
    en:
      - Sit on a chair and hold one foot out in front of you.
      - Write the letters of the alphabet in the air with your big toe.
      - Keep your leg still so the movement comes from your ankle.
    ar:
      - اجلس على كرسي ومُدّ إحدى قدميك أمامك.
      - اكتب الحروف الأبجدية في الهواء بإبهام قدمك.
      - أبقِ ساقك ثابتة لتأتي الحركة من الكاحل.

- id: ankle-inversion-eversion
  name: { en: Ankle in and out, ar: تحريك القدم للداخل والخارج }
  position: long_sitting
  equipment: [mat]
  aliases:
    en:
      [ankle inversion and eversion, active inversion, active eversion, ankle windshield wipers,
       ankle windscreen wipers, subtalar AROM]
    ar: [قلب القدم للداخل والخارج, لف الرجل لجوه ولبره, برم القدم لجوا ولبرا, مساحات الكاحل]
  steps:
    en:
      - Sit with your legs straight in front of you.
      - Turn the sole of one foot inward.
      - Turn the sole outward.
      - Keep your kneecap pointing at the ceiling.
    ar:
      - اجلس وساقاك ممدودتان أمامك.
      - أدِر باطن إحدى قدميك إلى الداخل.
      - أدِر باطن القدم إلى الخارج.
      - أبقِ ركبتك متجهة نحو السقف.

- id: towel-calf-stretch
  name: { en: Calf stretch with towel, ar: إطالة عضلة الساق بالمنشفة }
  position: long_sitting
  equipment: [mat, towel]
  aliases:
    en:
      [towel stretch, long sitting calf stretch, gastrocnemius stretch with strap,
       belt calf stretch, assisted dorsiflexion]
    ar: [إطالة السمانة بالفوطة, شد البطة بالبشكير, تمديد بطة الرجل, إطالة الربلة, سحب القدم بالفوطة]
  steps:
    en:
      - Sit with one leg straight and loop a towel around the ball of that foot.
      - Hold one end in each hand.
      - Keep your knee straight and pull until you feel a stretch in your calf.
      - Hold, then ease off.
    ar:
      - اجلس ومُدّ إحدى ساقيك، ولُفّ منشفة حول مقدمة قدمها.
      - أمسك طرفي المنشفة بيديك.
      - أبقِ ركبتك مستقيمة واسحب حتى تشعر بشدّ خلف الساق.
      - اثبت، ثم أرخِ المنشفة.

- id: wall-calf-stretch
  name: { en: Wall calf stretch, ar: إطالة عضلة الساق على الحائط }
  position: standing
  equipment: [wall]
  aliases:
    en:
      [gastrocnemius stretch, gastroc stretch, runner's stretch, heel cord stretch,
       Achilles stretch, standing calf stretch, ankle dorsiflexion stretch]
    ar:
      [إطالة السمانة على الحيطة, شد البطة على الجدار, تمديد بطة الرجل عالحيط, إطالة وتر أخيل,
       استرتش السمانة, إطالة العضلة التوأمية]
  steps:
    en:
      - Face a wall and place both hands on it.
      - Step one foot back, with your toes pointing forward.
      - Bend your front knee and lean in, keeping your back knee straight and heel down.
      - Hold, then ease back.
    ar:
      - قف مواجهًا الحائط وضع يديك عليه.
      - أرجِع إحدى قدميك إلى الخلف وأصابعها متجهة إلى الأمام.
      - اثنِ الركبة الأمامية ومِل نحو الحائط، مع إبقاء الركبة الخلفية مستقيمة والكعب على الأرض.
      - اثبت، ثم عُد ببطء.

- id: soleus-stretch
  name: { en: Bent-knee calf stretch, ar: إطالة عضلة الساق مع ثني الركبة }
  position: standing
  equipment: [wall]
  aliases:
    en: [soleus stretch, heel cord stretch with bent knee, lower calf stretch, deep calf stretch]
    ar: [إطالة العضلة النعلية, إطالة السمانة والركبة متنية, شد أسفل البطة, إطالة وتر أكيلس]
  steps:
    en:
      - Face a wall with your hands on it and one foot a short step back.
      - Bend both knees, keeping your heels on the floor.
      - Sink until you feel a stretch low in the calf of your back leg.
      - Hold, then rise.
    ar:
      - قف مواجهًا الحائط ويداك عليه، وأرجِع إحدى قدميك خطوة قصيرة.
      - اثنِ ركبتيك مع إبقاء الكعبين على الأرض.
      - انزل حتى تشعر بشدّ في أسفل الساق الخلفية.
      - اثبت، ثم ارتفع.

- id: step-calf-stretch
  name: { en: Calf stretch on a step, ar: إطالة عضلة الساق على الدرجة }
  position: standing
  equipment: [step, wall]
  aliases:
    en: [stair stretch, heel hang, heel drop stretch, Achilles stretch on stairs]
    ar: [إطالة السمانة على السلم, شد البطة على الدرج, تنزيل الكعب من العتبة]
  steps:
    en:
      - Stand with the balls of both feet on the edge of a step and your hands on a wall or rail.
      - Keep your knees straight and let your heels sink below the step.
      - Hold, then lift your heels back to level.
    ar:
      - قف بمقدمة قدميك على حافة درجة، واستند بيديك إلى حائط أو درابزين.
      - أبقِ ركبتيك مستقيمتين ودَع كعبيك ينزلان تحت مستوى الدرجة.
      - اثبت، ثم ارفع كعبيك إلى مستوى الدرجة.

- id: knee-to-wall
  name: { en: Knee to wall, ar: تقريب الركبة من الحائط }
  position: half_kneeling
  equipment: [wall, mat]
  aliases:
    en:
      [weight-bearing lunge, WBLT, KTW, ankle dorsiflexion mobilisation,
       ankle dorsiflexion mobilization, ankle rocks, dorsiflexion stretch]
    ar: [الركبة للحيطة, الركبة للجدار, تليين الكاحل, ثني الكاحل مع التحميل]
  steps:
    en:
      - Kneel on one knee facing a wall, with your front foot a little way from it.
      - Place your hands on the wall.
      - Move your front knee toward the wall, keeping that heel down.
      - Ease back.
    ar:
      - ارتكز على ركبة واحدة مواجهًا الحائط، وقدمك الأمامية على مسافة قصيرة منه.
      - ضع يديك على الحائط.
      - قرّب ركبتك الأمامية من الحائط مع إبقاء الكعب على الأرض.
      - عُد ببطء.

- id: seated-shin-stretch
  name: { en: Seated shin stretch, ar: إطالة مقدمة الساق جلوسًا }
  position: sitting
  equipment: [chair]
  aliases:
    en: [tibialis anterior stretch, plantar flexion stretch, top of foot stretch, toe drag stretch]
    ar: [إطالة العضلة الظنبوبية الأمامية, شد قصبة الرجل, إطالة وش الرجل, تمديد ظهر القدم]
  steps:
    en:
      - Sit near the front of a chair.
      - Take one foot back and rest the tops of your toes on the floor.
      - Gently press the top of your foot toward the floor.
      - Hold, then release.
    ar:
      - اجلس قرب الحافة الأمامية للكرسي.
      - أرجِع إحدى قدميك وضع ظهر أصابعها على الأرض.
      - اضغط بظهر قدمك نحو الأرض برفق.
      - اثبت، ثم استرخِ.

- id: band-ankle-plantar-flexion
  name: { en: Ankle push with band, ar: دفع القدم ضد شريط المقاومة }
  position: long_sitting
  equipment: [mat, resistance_band]
  aliases:
    en:
      [resisted plantar flexion, resisted plantarflexion, Theraband PF, four-way ankle,
       banded toe point, gas pedal]
    ar:
      [الثني الأخمصي بالمقاومة, دفع القدم بالأستك, دعس المطاط, دفش القدم بالمغيطة, ثيراباند الكاحل]
  steps:
    en:
      - Sit with one leg straight and loop a band around the ball of that foot.
      - Hold the ends so the band is taut.
      - Point your foot away from you against the band.
      - Return slowly.
    ar:
      - اجلس ومُدّ إحدى ساقيك، ولُفّ الشريط حول مقدمة قدمها.
      - أمسك طرفي الشريط ليكون مشدودًا.
      - ادفع قدمك بعيدًا عنك ضد مقاومة الشريط.
      - عُد ببطء.

- id: band-ankle-dorsiflexion
  name: { en: Ankle pull with band, ar: سحب القدم ضد شريط المقاومة }
  position: long_sitting
  equipment: [mat, resistance_band]
  aliases:
    en:
      [resisted dorsiflexion, Theraband DF, four-way ankle, tibialis anterior strengthening,
       banded toe pull]
    ar: [الثني الظهري بالمقاومة, رفع مشط القدم بالأستك, سحب القدم بالمطاط, شد القدم بالمغيطة]
  steps:
    en:
      - Sit with your legs straight and a band fixed to something firm beyond your feet.
      - Loop the band over the top of one foot.
      - Pull your foot up toward your shin.
      - Return slowly.
    ar:
      - اجلس وساقاك ممدودتان، وثبّت الشريط في شيء متين أمام قدميك.
      - لُفّ الشريط حول ظهر إحدى قدميك.
      - اسحب قدمك للأعلى نحو ساقك.
      - عُد ببطء.

- id: band-ankle-inversion
  name: { en: Ankle turn in with band, ar: تدوير القدم للداخل بشريط المقاومة }
  position: long_sitting
  equipment: [mat, resistance_band]
  aliases:
    en:
      [resisted ankle inversion, Theraband inversion, four-way ankle,
       tibialis posterior strengthening, tib post]
    ar:
      [قلب القدم للداخل بالمقاومة, لف الرجل لجوه بالأستك, برم القدم لجوا بالمغيطة,
       تقوية الظنبوبية الخلفية]
  steps:
    en:
      - Sit with your legs straight and a band around the front of one foot.
      - Fix the other end to something firm on the outer side of that foot.
      - Turn your foot inward, keeping your knee still.
      - Return slowly.
    ar:
      - اجلس وساقاك ممدودتان، ولُفّ الشريط حول مقدمة إحدى قدميك.
      - ثبّت طرفه الآخر في شيء متين من الجهة الخارجية للقدم.
      - أدِر قدمك إلى الداخل مع إبقاء الركبة ثابتة.
      - عُد ببطء.

- id: band-ankle-eversion
  name: { en: Ankle turn out with band, ar: تدوير القدم للخارج بشريط المقاومة }
  position: long_sitting
  equipment: [mat, resistance_band]
  aliases:
    en:
      [resisted ankle eversion, Theraband eversion, four-way ankle, peroneal strengthening,
       fibularis strengthening]
    ar:
      [قلب القدم للخارج بالمقاومة, لف الرجل لبره بالأستك, برم القدم لبرا بالمغيطة,
       تقوية العضلات الشظوية]
  steps:
    en:
      - Sit with your legs straight and a band looped around both feet.
      - Keep one foot still.
      - Turn the other foot outward without rolling your leg.
      - Return slowly.
    ar:
      - اجلس وساقاك ممدودتان، ولُفّ الشريط حول قدميك.
      - أبقِ إحدى القدمين ثابتة.
      - أدِر القدم الأخرى إلى الخارج دون أن تدور ساقك.
      - عُد ببطء.

- id: isometric-ankle-inversion
  name: { en: Ball squeeze between feet, ar: ضغط الكرة بين القدمين }
  position: sitting
  equipment: [chair, small_ball]
  aliases:
    en:
      [isometric ankle inversion, static inversion, static ankle push in,
       tibialis posterior isometric]
    ar:
      [قلب القدم للداخل الثابت, عصر الكورة بين الرجلين, كبس الطابة بين القدمين, انقباض ثابت للكاحل]
  steps:
    en:
      - Sit on a chair with a small ball on the floor between the fronts of your feet.
      - Keep your heels down and your knees still.
      - Press the inner edges of your feet into the ball.
      - Hold, then relax.
    ar:
      - اجلس على كرسي وضع كرة صغيرة على الأرض بين مقدمتي قدميك.
      - أبقِ كعبيك على الأرض وركبتيك ثابتتين.
      - اضغط الكرة بالحافتين الداخليتين لقدميك.
      - اثبت، ثم استرخِ.

- id: isometric-ankle-eversion
  name: { en: Outward foot press, ar: ضغط القدم للخارج على الحائط }
  position: sitting
  equipment: [chair, wall, small_ball]
  aliases:
    en: [isometric ankle eversion, static eversion, static ankle push out, peroneal isometric]
    ar: [قلب القدم للخارج الثابت, زق الحيطة بجنب الرجل, دفش الحيط بطرف القدم, دف الجدار بالقدم]
  steps:
    en:
      - Sit beside a wall with a small ball between the wall and the outer edge of your foot.
      - Keep your heel down and your knee still.
      - Press your foot outward into the ball.
      - Hold, then relax.
    ar:
      - اجلس بجانب الحائط وضع كرة صغيرة بينه وبين الحافة الخارجية لقدمك.
      - أبقِ كعبك على الأرض وركبتك ثابتة.
      - اضغط الكرة بقدمك نحو الخارج.
      - اثبت، ثم استرخِ.

- id: seated-heel-raise
  name: { en: Seated heel raise, ar: رفع الكعبين جلوسًا }
  position: sitting
  equipment: [chair]
  aliases:
    en: [seated calf raise, sitting heel lifts, soleus raise, seated plantar flexion]
    ar: [رفع الكعب وأنت قاعد, تمرين السمانة على الكرسي, تمرين البطات جالس]
  steps:
    en:
      - Sit on a chair with your feet flat on the floor.
      - Lift your heels, keeping your toes down.
      - Lower your heels slowly.
    ar:
      - اجلس على كرسي وقدماك مستويتان على الأرض.
      - ارفع كعبيك مع إبقاء الأصابع على الأرض.
      - أنزل كعبيك ببطء.

- id: seated-toe-raise
  name: { en: Seated toe raise, ar: رفع مقدمة القدمين جلوسًا }
  position: sitting
  equipment: [chair]
  aliases:
    en: [seated toe taps, sitting forefoot lifts, active dorsiflexion, foot taps]
    ar: [رفع مشط الرجل وأنت قاعد, رفع الأمشاط على الكرسي, الثني الظهري للكاحل]
  steps:
    en:
      - Sit on a chair with your feet flat on the floor.
      - Lift the fronts of your feet, keeping your heels down.
      - Lower them slowly.
    ar:
      - اجلس على كرسي وقدماك مستويتان على الأرض.
      - ارفع مقدمة قدميك مع إبقاء الكعبين على الأرض.
      - أنزلهما ببطء.

- id: standing-heel-raise
  name: { en: Standing heel raise, ar: رفع الكعبين وقوفًا }
  position: standing
  equipment: [chair]
  aliases:
    en:
      [calf raises, double-leg heel raise, bilateral heel raise, tiptoes, Otago calf raises, DLHR,
       isometric calf hold]
    ar:
      [الوقوف على أطراف الأصابع, الوقوف على طراطيف الصوابع, تمرين السمانة, تمرين البطات,
       الوقوف على روس الأصابع, الوقوف على المشط]
  steps:
    en:
      - Stand behind a chair and hold its back.
      - Rise onto the balls of your feet, keeping your knees straight.
      - Lower your heels slowly.
    ar:
      - قف خلف كرسي وأمسك بظهره.
      - ارتفع على مقدمة قدميك مع إبقاء الركبتين مستقيمتين.
      - أنزل كعبيك ببطء.

- id: single-leg-heel-raise
  name: { en: Single-leg heel raise, ar: رفع الكعب على ساق واحدة }
  position: standing
  equipment: [chair]
  aliases:
    en: [single-leg calf raise, one-leg heel raise, unilateral calf raise, SLHR, SL calf raise]
    ar: [تمرين السمانة على رجل واحدة, رفع الكعب على إجر وحدة, تمرين البطة برجل وحدة]
  steps:
    en:
      - Hold the back of a chair and stand on one leg.
      - Rise onto the ball of your foot, keeping your knee straight.
      - Lower your heel slowly.
    ar:
      - أمسك بظهر كرسي وقف على ساق واحدة.
      - ارتفع على مقدمة قدمك مع إبقاء الركبة مستقيمة.
      - أنزل كعبك ببطء.

- id: bent-knee-heel-raise
  name: { en: Bent-knee heel raise, ar: رفع الكعبين مع ثني الركبتين }
  position: standing
  equipment: [chair]
  aliases:
    en: [soleus calf raise, standing soleus raise, bent-knee calf raise]
    ar: [تقوية العضلة النعلية, تمرين السمانة والركبة متنية, رفع الكعب والركب مثنية]
  steps:
    en:
      - Hold the back of a chair and bend your knees a little.
      - Keep that bend as you lift your heels.
      - Lower your heels slowly.
    ar:
      - أمسك بظهر كرسي واثنِ ركبتيك قليلًا.
      - حافظ على ثني الركبتين وارفع كعبيك.
      - أنزل كعبيك ببطء.

- id: eccentric-heel-drop
  name: { en: Heel drop on a step, ar: إنزال الكعب عن الدرجة }
  position: standing
  equipment: [step, wall]
  aliases:
    en: [eccentric heel drop, Alfredson, eccentric calf raise, Achilles eccentrics, heel lowering]
    ar: [تمرين ألفريدسون, تمرين وتر أخيل اللامركزي, نزول الكعب من السلمة, تنزيل الكعب عن الدرج]
  steps:
    en:
      - Stand with the balls of your feet on the edge of a step and your hands on a wall or rail.
      - Rise onto your toes with both feet.
      - Lift one foot off the step.
      - Slowly lower the other heel below the step.
      - Put both feet back on the step to rise again.
    ar:
      - قف بمقدمة قدميك على حافة درجة، واستند بيديك إلى حائط أو درابزين.
      - ارتفع على أصابع القدمين معًا.
      - ارفع إحدى قدميك عن الدرجة.
      - أنزل كعب القدم الأخرى ببطء تحت مستوى الدرجة.
      - أعِد قدميك إلى الدرجة لترتفع من جديد.

- id: standing-toe-raise
  name: { en: Standing toe raise, ar: رفع مقدمة القدمين وقوفًا }
  position: standing
  equipment: [chair]
  aliases:
    en: [Otago toe raises, tibialis raise, standing dorsiflexion, heel stand, forefoot lifts]
    ar: [الوقوف على الكعبين, رفع مشط الرجل وأنت واقف, الوقوف على الكعوب]
  steps:
    en:
      - Stand tall and hold the back of a chair.
      - Lift the fronts of your feet so your weight is on your heels.
      - Keep your hips from pushing back.
      - Lower your feet slowly.
    ar:
      - قف معتدلًا وأمسك بظهر كرسي.
      - ارفع مقدمة قدميك ليصبح وزنك على الكعبين.
      - لا تدفع حوضك إلى الخلف.
      - أنزل قدميك ببطء.

- id: plantar-fascia-stretch
  name: { en: Sole of foot stretch, ar: إطالة باطن القدم }
  position: sitting
  equipment: [chair]
  aliases:
    en:
      [plantar fascia stretch, DiGiovanni stretch, arch stretch, toe extension stretch,
       big toe stretch, plantar fasciitis stretch]
    ar:
      [إطالة اللفافة الأخمصية, شد بطن الرجل, سحب صوابع الرجل, تمديد كف الإجر, الشوكة العظمية,
       مسمار الكعب]
  steps:
    en:
      - Sit and rest one ankle on your other thigh.
      - Take hold of your toes.
      - Pull them back toward your shin until you feel a stretch in your sole.
      - Hold, then release.
    ar:
      - اجلس وضع كاحلك على فخذ الساق الأخرى.
      - أمسك أصابع قدمك بيدك.
      - اسحبها نحو ساقك حتى تشعر بشدّ في باطن القدم.
      - اثبت، ثم أرخِها.

- id: foot-ball-roll
  name: { en: Foot roll on a ball, ar: دحرجة الكرة تحت القدم }
  position: sitting
  equipment: [chair, small_ball]
  aliases:
    en:
      [plantar fascia release, golf ball roll, tennis ball roll, arch massage, bottle roll,
       plantar fasciitis roll]
    ar: [تدليك باطن القدم, دحرجة الكورة تحت الرجل, الطابة تحت الإجر, مساج اللفافة الأخمصية]
  steps:
    en:
      - Sit on a chair with a small ball under one foot.
      - Press down gently.
      - Roll the ball between your heel and the ball of your foot.
    ar:
      - اجلس على كرسي وضع كرة صغيرة تحت إحدى قدميك.
      - اضغط عليها برفق.
      - دحرج الكرة بين الكعب ومقدمة القدم.

- id: towel-scrunch
  name: { en: Towel scrunch, ar: تجميع المنشفة بأصابع القدم }
  position: sitting
  equipment: [chair, towel]
  aliases:
    en: [towel curls, towel crunches, toe scrunches, towel grab, foot intrinsics]
    ar: [لم الفوطة بصوابع الرجل, سحب البشكير بالأصابع, كرمشة الفوطة, تقوية عضلات القدم]
  steps:
    en:
      - Sit with your bare foot on a towel spread on the floor.
      - Keep your heel down and curl your toes to pull the towel toward you.
      - Relax your toes and reach for more towel.
    ar:
      - اجلس وضع قدمك حافية على منشفة مفرودة على الأرض.
      - أبقِ كعبك ثابتًا واثنِ أصابعك لتسحب المنشفة نحوك.
      - أرخِ أصابعك ومُدّها لتمسك جزءًا آخر من المنشفة.

- id: marble-pickup
  name: { en: Marble pickup, ar: التقاط كرة صغيرة بأصابع القدم }
  position: sitting
  equipment: [chair, small_ball]
  aliases:
    en: [picking up marbles with toes, toe grip, pencil pick-up, foot intrinsics]
    ar: [لم البلي بصوابع الرجل, التقاط الدحل, التقاط التيل, مسك الأشياء بأصابع الإجر]
  steps:
    en:
      - Sit with a marble or a very small ball on the floor by your bare foot.
      - Curl your toes around it and lift it off the floor.
      - Put it down and relax your toes.
    ar:
      - اجلس وضع كرة زجاجية أو كرة صغيرة جدًا على الأرض قرب قدمك الحافية.
      - اقبض عليها بأصابع قدمك وارفعها عن الأرض.
      - أنزلها وأرخِ أصابعك.

- id: short-foot
  name: { en: Arch lift, ar: رفع قوس القدم }
  position: sitting
  equipment: [chair]
  aliases:
    en: [short foot exercise, foot doming, Janda short foot, arch raise, foot core]
    ar: [تمرين القدم القصيرة, تقويس القدم, رفع بطن الرجل, تمرين الفلات فوت]
  steps:
    en:
      - Sit with your bare foot flat on the floor.
      - Draw the ball of your foot toward your heel so the arch lifts.
      - Keep your toes long and on the floor.
      - Hold, then relax.
    ar:
      - اجلس وقدمك حافية ومستوية على الأرض.
      - اسحب مقدمة قدمك نحو الكعب ليرتفع قوس القدم.
      - أبقِ أصابعك ممدودة وملامسة للأرض.
      - اثبت، ثم استرخِ.

- id: big-toe-lift
  name: { en: Big toe lift, ar: رفع إبهام القدم }
  position: sitting
  equipment: [chair]
  aliases:
    en: [toe yoga, hallux extension, great toe extension, toe isolation]
    ar: [رفع الصباع الكبير, رفع إصبع الرجل الكبير, يوغا أصابع القدم]
  steps:
    en:
      - Sit with your bare foot flat on the floor.
      - Lift your big toe while the other toes stay down.
      - Lower it slowly.
    ar:
      - اجلس وقدمك حافية ومستوية على الأرض.
      - ارفع إبهام قدمك مع إبقاء بقية الأصابع على الأرض.
      - أنزله ببطء.

- id: toe-spread
  name: { en: Toe spread, ar: مباعدة أصابع القدم }
  position: sitting
  equipment: [chair]
  aliases:
    en: [toe splay, toe abduction, toe fanning, abductor hallucis exercise]
    ar: [فتح صوابع الرجل, تفريق أصابع القدم, تبعيد أصابع الإجر]
  steps:
    en:
      - Sit with your bare foot flat on the floor.
      - Spread your toes apart without curling them.
      - Hold, then relax.
    ar:
      - اجلس وقدمك حافية ومستوية على الأرض.
      - باعِد بين أصابع قدمك دون أن تثنيها.
      - اثبت، ثم استرخِ.

- id: toe-bend-and-straighten
  name: { en: Toe bend and straighten, ar: ثني أصابع القدم وفردها }
  position: long_sitting
  equipment: [mat]
  aliases:
    en: [toe curls, toe flexion and extension, toe wiggles, toe AROM]
    ar: [تحريك صوابع الرجل, تني وفرد الصوابع, طعج أصابع الإجر, قبض أصابع القدم]
  steps:
    en:
      - Sit with your legs straight and your feet bare.
      - Curl your toes down, keeping your ankle still.
      - Straighten your toes and lift them toward you.
    ar:
      - اجلس وساقاك ممدودتان وقدماك حافيتان.
      - اثنِ أصابع قدمك للأسفل مع إبقاء الكاحل ثابتًا.
      - افرد أصابعك وارفعها نحوك.
