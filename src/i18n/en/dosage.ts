const dosage = {
  labels: {
    sets: "Sets",
    reps: "Reps",
    holdSec: "Hold (s)",
    perDay: "Per day",
    days: "Days",
    side: "Side",
  },
  sets_one: "{{count}} set",
  sets_other: "{{count}} sets",
  repsPerSet_one: "{{count}}",
  repsPerSet_other: "{{count}}",
  times_one: "Once",
  times_other: "{{count}} times",
  perDay_one: "once a day",
  perDay_other: "{{count}} times a day",
  written: {
    setsOfReps: "{{sets}} of {{reps}}",
    hold_one: "hold {{count}} s",
    hold_other: "hold {{count}} s",
    separator: " · ",
  },
  spoken: {
    setsOfReps: "{{sets}} of {{reps}}",
    hold_one: "hold for {{count}} second",
    hold_other: "hold for {{count}} seconds",
    separator: ", ",
  },
  duration_one: "About {{count}} minute",
  duration_other: "About {{count}} minutes",
  side: {
    left: "Left side",
    right: "Right side",
    both: "Each side",
    none: "No side",
    one_side: "One side",
  },
  everyDay: "Every day",
  dayRange: "{{first}} to {{last}}",
};

export { dosage };
