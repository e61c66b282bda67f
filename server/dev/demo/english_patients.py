from datetime import date, time

from dev.demo import items
from dev.demo.definitions import DemoEdit, DemoFeedback, DemoMessage, DemoPatient, DemoProgram

# To review: high pain and unread messages. Today's exercises are still open.
LAYLA = DemoPatient(
    "Layla Haddad",
    date(1988, 6, 21),
    "layla@muruna.test",
    invited_days_ago=36,
    programs=[
        DemoProgram("Knee, weeks 1–2", 36, items.EARLY_KNEE_ITEMS),
        DemoProgram(
            "Knee, weeks 3–6",
            22,
            items.KNEE_ITEMS,
            notes="Take your time and rest between sets. Message me if anything is unclear.",
            edit=DemoEdit(14, items.CALF_STRETCH),
        ),
    ],
    feedback=[
        DemoFeedback(18, 4, 3, comment="The bridge is getting easier."),
        DemoFeedback(9, 2, 2, comment="Walked to the shop and back without a break."),
        DemoFeedback(3, 3, 2),
        DemoFeedback(2, 5, 3, skipped_count=1),
        DemoFeedback(1, 7, 4, 1, "Sore after the stairs, so I skipped one exercise."),
    ],
    messages=[
        DemoMessage(22, time(9, 10), "therapist", "Hi Layla, your next program is ready."),
        DemoMessage(22, time(12, 41), "patient", "Thank you! I’ll start tonight."),
        DemoMessage(14, time(9, 2), "therapist", "Good morning. I added one new exercise."),
        DemoMessage(
            14,
            time(9, 3),
            "therapist",
            "Keep your back heel on the floor.",
            image="wall-calf-stretch",
        ),
        DemoMessage(14, time(9, 20), "patient", "Thanks! Before or after my walk?"),
        DemoMessage(14, time(9, 24), "therapist", "After your walk."),
        DemoMessage(
            1,
            time(19, 40),
            "patient",
            "The lift at work was out, so I took the stairs all day.",
            is_read=False,
        ),
        DemoMessage(1, time(19, 41), "patient", "Should I carry on as usual?", is_read=False),
    ],
)

# To review: missed days.
OMAR = DemoPatient(
    "Omar Saleh",
    date(1975, 11, 2),
    "omar@muruna.test",
    programs=[DemoProgram("Shoulder mobility", 32, items.SHOULDER_ITEMS)],
    feedback=[DemoFeedback(5, 4, 3, 1, "Short on time today.")],
    last_feedback_days_ago=5,
    completion_probability=0.75,
    final_pain=4,
    messages=[
        DemoMessage(6, time(18, 5), "patient", "I’m travelling for work next week."),
        DemoMessage(
            2, time(10, 15), "therapist", "How is the trip? Did you pack the band?", is_read=False
        ),
    ],
)

DANIEL = DemoPatient(
    "Daniel Reyes",
    date(1992, 2, 9),
    "daniel@muruna.test",
    programs=[DemoProgram("Lower back", 32, items.BACK_ITEMS, edit=DemoEdit(10, items.BIRD_DOG))],
    feedback=[
        DemoFeedback(11, 2, 1, comment="These feel easy now."),
        DemoFeedback(0, 1, 2, comment="Done before breakfast."),
    ],
    completion_probability=1,
    final_pain=1,
    messages=[
        DemoMessage(11, time(20, 12), "patient", "Could we make it a bit harder?"),
        DemoMessage(10, time(9, 5), "therapist", "Of course. I added the bird dog."),
        DemoMessage(10, time(13, 30), "patient", "Got it, thanks."),
    ],
)

# To review: the program is about to end.
PRIYA = DemoPatient(
    "Priya Nair",
    date(1983, 9, 30),
    "priya@muruna.test",
    programs=[DemoProgram("Hip strength", 32, items.HIP_ITEMS, ends_in_days=2)],
    completion_probability=0.95,
    initial_pain=4,
    final_pain=1,
)

GRACE = DemoPatient(
    "Grace Okafor",
    date(1999, 4, 17),
    "grace@muruna.test",
    invited_days_ago=12,
    programs=[DemoProgram("Ankle, back to running", 11, items.ANKLE_ITEMS, ends_in_days=30)],
    feedback=[DemoFeedback(4, 3, 3, comment="A little stiff in the morning.")],
    last_feedback_days_ago=0,
    completion_probability=0.85,
)

SAM = DemoPatient("Sam Whitfield", date(1961, 3, 14), None, invited_days_ago=1)

TOM = DemoPatient(
    "Tom Becker",
    date(1969, 12, 5),
    "tom@muruna.test",
    invited_days_ago=40,
    archived_days_ago=6,
    programs=[DemoProgram("Wrist and forearm", 40, items.WRIST_ITEMS)],
    feedback=[DemoFeedback(7, 0, 1, comment="Played a full set of tennis.")],
    final_pain=0,
    messages=[
        DemoMessage(7, time(19, 30), "patient", "Thank you for everything, Maryam."),
        DemoMessage(7, time(20, 2), "therapist", "You did the work, Tom. Enjoy the tennis!"),
    ],
)

ELENA = DemoPatient(
    "Elena Petrova",
    date(1980, 7, 8),
    "elena@muruna.test",
    programs=[DemoProgram("Wrist strength", 32, items.WRIST_ITEMS)],
    messages=[
        DemoMessage(
            0, time(8, 45), "patient", "Can I use a water bottle as the weight?", is_read=False
        ),
    ],
)
