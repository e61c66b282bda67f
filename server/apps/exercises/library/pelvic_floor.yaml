- id: lying-pelvic-floor-squeeze
  name: { en: Lying pelvic floor squeeze, ar: شد قاع الحوض أثناء الاستلقاء }
  position: supine
  equipment: [mat, pillow]
  aliases:
    en:
      [Kegels, Kegel exercise in lying, PFMT, PFME, pelvic floor muscle training, slow squeeze,
       long hold]
    ar: [تمارين كيجل, كيغل, تمرين الحبس وأنت نايم, قبض عضلات الحوض]
  steps:
    en:
      - Lie on your back with your knees bent and a little apart.
      - Squeeze and lift inside, as if holding in gas and urine.
      - Keep breathing, with your buttocks and thighs relaxed.
      - Hold, then let go fully.
    ar:
      - استلقِ على ظهرك وركبتاك مثنيتان ومتباعدتان قليلًا.
      - شُدّ العضلات الداخلية وارفعها كأنك تحبس الغازات والبول.
      - واصل التنفس وأبقِ الأرداف والفخذين مسترخية.
      - اثبت، ثم أرخِ العضلات تمامًا.

- id: seated-pelvic-floor-squeeze
  name: { en: Seated pelvic floor squeeze, ar: شد قاع الحوض جلوسًا }
  position: sitting
  equipment: [chair]
  aliases:
    en: [seated Kegels, sitting pelvic floor lift, PFMT in sitting, elevator exercise]
    ar: [كيجل على الكرسي, كيغل جالسًا, تمرين الحبس وأنت قاعد, تمرين المصعد]
  steps:
    en:
      - Sit tall with your feet flat and your knees apart.
      - Squeeze as if holding in gas and urine, lifting inside away from the seat.
      - Keep breathing, with your buttocks relaxed.
      - Hold, then let go fully.
    ar:
      - اجلس معتدلًا وقدماك على الأرض وركبتاك متباعدتان.
      - شُدّ العضلات الداخلية كأنك تحبس الغازات والبول، وارفعها بعيدًا عن المقعد.
      - واصل التنفس وأبقِ الأرداف مسترخية.
      - اثبت، ثم أرخِ العضلات تمامًا.

- id: standing-pelvic-floor-squeeze
  name: { en: Standing pelvic floor squeeze, ar: شد قاع الحوض وقوفًا }
  position: standing
  equipment: []
  aliases:
    en: [standing Kegels, PFMT in standing, upright pelvic floor lift]
    ar: [كيجل واقفًا, كيغل عالواقف, تمرين الحبس وأنت واقف]
  steps:
    en:
      - Stand tall with your feet hip-width apart.
      - Squeeze and lift inside, as if holding in gas and urine.
      - Keep breathing, with your buttocks relaxed.
      - Hold, then let go fully.
    ar:
      - قف معتدلًا وقدماك متباعدتان بعرض الحوض.
      - شُدّ العضلات الداخلية وارفعها كأنك تحبس الغازات والبول.
      - واصل التنفس وأبقِ الأرداف مسترخية.
      - اثبت، ثم أرخِ العضلات تمامًا.

- id: quick-pelvic-floor-squeeze
  name: { en: Quick pelvic floor squeeze, ar: الشد السريع لقاع الحوض }
  position: sitting
  equipment: [chair]
  aliases:
    en: [quick flicks, fast Kegels, short squeezes, fast-twitch pelvic floor contractions]
    ar: [كيجل السريع, انقباضات الحوض السريعة, شد وارخي بسرعة]
  steps:
    en:
      - Sit leaning forward with your knees apart and your hands on your thighs.
      - Squeeze and lift inside quickly and firmly, as if stopping urine.
      - Let go right away.
      - Relax fully before the next squeeze.
    ar:
      - اجلس مائلًا إلى الأمام وركبتاك متباعدتان ويداك على فخذيك.
      - شُدّ العضلات الداخلية بسرعة وقوة كأنك توقف البول.
      - أرخِها فورًا.
      - استرخِ تمامًا قبل الشدّ التالي.

- id: pelvic-floor-knack
  name: { en: Squeeze before a cough, ar: شد قاع الحوض قبل السعال }
  position: standing
  equipment: []
  aliases:
    en: [the Knack, Knack manoeuvre, Knack maneuver, pelvic floor bracing, functional Kegel]
    ar: [كيجل مع الكحة, الحبس قبل العطسة, الشد قبل السعلة, تقنية ناك]
  steps:
    en:
      - Stand tall with one hand on your lower belly.
      - Squeeze and lift inside, as if holding in urine.
      - Keep the squeeze as you cover your mouth and give a small cough.
      - Let go fully.
    ar:
      - قف معتدلًا وضع إحدى يديك على أسفل بطنك.
      - شُدّ العضلات الداخلية وارفعها كأنك تحبس البول.
      - حافظ على الشدّ وغطِّ فمك واسعل سعلة خفيفة.
      - أرخِ العضلات تمامًا.

- id: pelvic-floor-relaxation
  name: { en: Pelvic floor release, ar: إرخاء قاع الحوض }
  position: supine
  equipment: [mat, pillow]
  aliases:
    en:
      [reverse Kegel, pelvic floor drop, pelvic floor relaxation, down-training, reclined butterfly]
    ar: [كيجل العكسي, ترخية عضلات الحوض, الفراشة وأنت نايم]
  steps:
    en:
      - Lie on your back with your knees bent, feet together and hands on your belly.
      - Let your knees fall gently apart.
      - Breathe in and let your belly and the muscles between your legs soften.
      - Breathe out slowly without pushing.
    ar:
      - استلقِ على ظهرك واثنِ ركبتيك وضُمّ قدميك وضع يديك على بطنك.
      - دَع ركبتيك تتباعدان برفق.
      - خذ شهيقًا ودَع بطنك وعضلات أسفل الحوض تسترخي.
      - أخرِج الزفير ببطء دون دفع.

- id: happy-baby
  name: { en: Happy baby stretch, ar: إطالة الطفل السعيد }
  position: supine
  equipment: [mat]
  aliases:
    en: [modified happy baby pose, pelvic floor stretch, wide knees to chest, ananda balasana]
    ar: [وضعية البيبي, هابي بيبي, إطالة قاع الحوض, فتح الركب ناحية الصدر]
  steps:
    en:
      - Lie on your back and bring both knees toward you.
      - Hold your shins and draw your knees wide, toward your armpits.
      - Breathe slowly and let the muscles between your legs relax.
      - Lower one foot at a time.
    ar:
      - استلقِ على ظهرك وقرّب ركبتيك نحوك.
      - أمسك ساقيك وباعِد بين ركبتيك باتجاه الإبطين.
      - تنفّس ببطء ودَع عضلات أسفل الحوض تسترخي.
      - أنزل قدميك واحدة بعد الأخرى.
