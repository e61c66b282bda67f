"""Invented exercise lists for the demo programs."""

from dev.demo.definitions import EXCEPT_TUESDAY, MON_WED_FRI, SUN_TO_THU, DemoItem

EARLY_KNEE_ITEMS = [
    DemoItem("straight-leg-raise", 2, 8, days_of_week=EXCEPT_TUESDAY, side="right"),
    DemoItem("seated-knee-extension", 2, 8, days_of_week=EXCEPT_TUESDAY, side="right"),
]
KNEE_ITEMS = [
    DemoItem("straight-leg-raise", 3, 10, days_of_week=EXCEPT_TUESDAY, side="right"),
    DemoItem("glute-bridge", 2, 12, hold_sec=5),
    DemoItem(
        "seated-knee-extension",
        3,
        10,
        hold_sec=5,
        side="right",
        note="Keep your thigh on the seat and lower slowly.",
    ),
]
SHOULDER_ITEMS = [
    DemoItem("band-external-rotation", 3, 12, side="left", note="Use the yellow band."),
    DemoItem("neck-side-bend", 1, 3, hold_sec=20, side="both"),
    DemoItem("cat-cow", 2, 10),
]
BACK_ITEMS = [
    DemoItem("cat-cow", 2, 10, per_day=2),
    DemoItem("glute-bridge", 3, 10, hold_sec=3),
    DemoItem("clamshell", 2, 12, days_of_week=MON_WED_FRI, side="both"),
]
BALANCE_ITEMS = [
    DemoItem("sit-to-stand", 3, 8, note="استخدمي كرسيًا ثابتًا مسندًا إلى الحائط."),
    DemoItem("standing-hip-abduction", 2, 10, side="both"),
    DemoItem("seated-knee-extension", 2, 10, hold_sec=5, per_day=2, side="both"),
]
HIP_ITEMS = [
    DemoItem("clamshell", 3, 12, days_of_week=MON_WED_FRI, side="left"),
    DemoItem("glute-bridge", 3, 12, hold_sec=3, days_of_week=MON_WED_FRI),
    DemoItem("standing-hip-abduction", 3, 10, days_of_week=MON_WED_FRI, side="both"),
]
NECK_ITEMS = [
    DemoItem("neck-side-bend", 1, 3, hold_sec=20, days_of_week=SUN_TO_THU, side="both"),
    DemoItem("band-external-rotation", 2, 12, days_of_week=SUN_TO_THU, side="both"),
    DemoItem("cat-cow", 1, 10, days_of_week=SUN_TO_THU),
]
ANKLE_ITEMS = [
    DemoItem("wall-calf-stretch", 1, 3, hold_sec=30, per_day=2, side="left"),
    DemoItem("sit-to-stand", 3, 10),
    DemoItem("standing-hip-abduction", 2, 12, side="both"),
]
WRIST_ITEMS = [
    DemoItem("wrist-extension", 3, 12, per_day=2, side="right"),
    DemoItem("band-external-rotation", 2, 10, side="right"),
]

CALF_STRETCH = DemoItem("wall-calf-stretch", 1, 3, hold_sec=30, side="both")
BIRD_DOG = DemoItem("bird-dog", 2, 8, hold_sec=5, side="both")
