const library = {
  search: "Name, region or equipment",
  contentLanguage: "Exercise language",
  newExercise: "New exercise",
  filters: {
    favorites: "Favorites",
    recent: "Recently used",
    bodyRegion: "Region",
    equipment: "Equipment",
    source: "Source",
    clear: "Clear filters",
  },
  sources: { all: "All", builtin: "Built-in", mine: "Mine", clinic: "Clinic" },
  addExercise: "Add {{name}} to the program",
  favoriteExercise: "Favorite: {{name}}",
  noResults: {
    title: "No exercises found",
    message: "Try another word, or create this exercise yourself.",
    filteredMessage: "The filters may be hiding what you’re looking for.",
    create: "Create this exercise",
  },
  empty: {
    favorites: {
      title: "No favorites yet",
      message: "Tap the star on the exercises you prescribe most.",
    },
    recent: {
      title: "Nothing used yet",
      message: "Exercises appear here once you save them in a program.",
    },
    mine: {
      title: "No exercises of your own yet",
      message: "Film a short video or take a few photos.",
    },
    clinic: {
      title: "Nothing shared yet",
      message: "Exercises that a clinic admin shares appear here.",
    },
  },
  detail: {
    title: "Exercise",
    duplicate: "Duplicate & edit",
    hidden:
      "This exercise was deleted from the library. Programs that use it keep it.",
    noSteps: {
      en: "No instructions in English.",
      ar: "No instructions in Arabic.",
    },
    shared: "Shared with the clinic",
    share: "Share with clinic",
    unshare: "Stop sharing",
  },
  delete: {
    action: "Delete exercise",
    title: "Delete this exercise?",
    message:
      "It leaves the library. Programs and templates that use it keep it.",
    done: "Exercise deleted",
  },
};

export { library };
