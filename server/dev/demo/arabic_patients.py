from datetime import date, time

from apps.common.languages import Language
from dev.demo import items
from dev.demo.definitions import DemoEdit, DemoFeedback, DemoMessage, DemoPatient, DemoProgram

# Today's exercises are still open.
NOURA = DemoPatient(
    "نورة العتيبي",
    date(1958, 1, 26),
    "noura@muruna.test",
    language=Language.AR,
    programs=[
        DemoProgram(
            "التوازن والمشي",
            32,
            items.BALANCE_ITEMS,
            notes="خذي وقتك واستريحي بين المجموعات.",
            edit=DemoEdit(3, items.CALF_STRETCH),
        )
    ],
    feedback=[
        DemoFeedback(12, 3, 3, comment="أصبح القيام من الكرسي أسهل."),
        DemoFeedback(1, 1, 2, comment="مشيت اليوم إلى الحديقة دون توقف."),
    ],
    completion_probability=0.95,
    initial_pain=4,
    final_pain=1,
    messages=[
        DemoMessage(3, time(9, 2), "therapist", "صباح الخير نورة. أضفت تمرينًا إلى برنامجك."),
        DemoMessage(
            3, time(9, 3), "therapist", "أبقي الكعب الخلفي على الأرض.", image="wall-calf-stretch"
        ),
        DemoMessage(3, time(9, 20), "patient", "شكرًا! هل أؤديه قبل المشي أم بعده؟"),
        DemoMessage(3, time(9, 24), "therapist", "بعد المشي."),
        DemoMessage(3, time(9, 31), "patient", "تمام، سأبدأ اليوم."),
        DemoMessage(0, time(9, 15), "therapist", "أحسنتِ هذا الأسبوع يا نورة!", is_read=False),
    ],
)

AHMED = DemoPatient(
    "أحمد منصور",
    date(1986, 5, 12),
    "ahmed@muruna.test",
    language=Language.AR,
    programs=[DemoProgram("الرقبة والكتفان", 32, items.NECK_ITEMS)],
    completion_probability=0.8,
    final_pain=3,
    messages=[
        DemoMessage(8, time(14, 10), "patient", "هل يمكنني أداء التمارين في المكتب؟"),
        DemoMessage(8, time(15, 0), "therapist", "نعم، في الوقت الذي يناسبك."),
    ],
)

FATIMA = DemoPatient(
    "فاطمة الزهراني",
    date(1994, 10, 3),
    "fatima@muruna.test",
    language=Language.AR,
    programs=[DemoProgram("أسفل الظهر", 30, items.BACK_ITEMS, edit=DemoEdit(16, items.BIRD_DOG))],
    feedback=[DemoFeedback(2, 3, 4, 1, "لم أجد وقتًا لكل التمارين اليوم.")],
    completion_probability=0.8,
)

YOUSEF = DemoPatient(
    "يوسف عبد الله",
    date(1971, 8, 19),
    "yousef@muruna.test",
    language=Language.AR,
    programs=[DemoProgram("تقوية الرسغ", 32, items.WRIST_ITEMS)],
    feedback=[DemoFeedback(0, 8, 4, 1, "زاد الألم بعد حمل الحقائب.")],
)
