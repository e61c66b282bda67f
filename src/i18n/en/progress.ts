const progress = {
  lastDays_one: "Last day",
  lastDays_other: "Last {{count}} days",
  range: "Period",
  dailyAdherence: "Daily adherence",
  average: "Average {{percent}}",
  pain: "Pain",
  chartLabel:
    "Chart of daily adherence and pain. The buttons below step through its days.",
  previousDay: "Previous day",
  nextDay: "Next day",
  completed: "{{completedCount}} of {{scheduledCount}} done",
  painScore: "Pain {{pain}} of 10",
  difficultyScore: "Difficulty {{difficulty}} of 5",
  dayKinds: {
    missed: "No feedback",
    pending: "No feedback yet",
    rest: "Nothing scheduled",
  },
  reportedZero: "None done",
  programChanged: "Program changed",
  lists: { feedback: "Feedback", exercises: "By exercise" },
  noFeedback:
    "No feedback yet. Each day’s pain, difficulty and comment will appear here.",
  noExercises: "No exercise was due in this period.",
  empty: {
    title: "No progress yet",
    invited: "It appears here once your patient joins and sends feedback.",
    active: "It appears here once your patient has exercises to do.",
    archived: "This patient sent no feedback.",
    openPrograms: "Go to programs",
  },
  share: {
    title: "Share progress",
    copy: "Copy summary",
    copyHint: "Plain text for the clinic’s records",
    copied: "Summary copied",
    pdf: "Progress PDF",
    pdfHint: "One page to print or share",
  },
  summary: {
    title: "Home exercise summary: {{name}}",
    period: "Period: {{start}} to {{end}}",
    adherence: "Adherence: {{percent}}",
    feedbackDays:
      "Scheduled days with feedback: {{reportedDayCount}} of {{dueDayCount}}",
    pain: "Pain (0 to 10): average {{average}}, highest {{highest}}, latest {{latest}}",
    difficulty:
      "Difficulty (1 to 5): average {{average}}, highest {{highest}}, latest {{latest}}",
    programChanges: "Program assigned or edited: {{dates}}",
    exercise: "- {{name}}: {{completedCount}} of {{scheduledCount}} done",
    source: "As reported by the patient in Muruna.",
  },
};

export { progress };
