const templates = {
  title: "Templates",
  choose: "Choose a template",
  search: "Search templates",
  noMatches: "No template has this name.",
  empty: {
    title: "No templates yet",
    message:
      "Open any program and choose “Save as template”. Next time it takes a few taps.",
    action: "Go to patients",
  },
  sharedBy: "Shared by {{name}}",
  name: "Template name",
  save: {
    action: "Save as template",
    hint: "Keeps the exercises and dosage. The patient, dates, notes and left or right are left out.",
    done: "Template saved",
  },
  use: "Use for a patient",
  rename: { title: "Rename template", done: "Template renamed" },
  share: {
    action: "Share with clinic",
    done: "Shared with the clinic",
    exercisesTitle: "Share its private exercises too?",
    exercisesMessage:
      "Everyone in your clinic will find these in their library: {{names}}.",
    exercisesConfirm: "Share all",
  },
  unshare: { action: "Stop sharing", done: "The template is private again" },
  delete: {
    title: "Delete this template?",
    message: "Programs that started from “{{title}}” won’t change.",
    confirm: "Delete template",
    done: "Template deleted",
  },
};

export { templates };
