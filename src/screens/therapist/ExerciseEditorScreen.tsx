// PLACEHOLDER
function ExerciseEditorScreen(): null {
  return null;
}

export { ExerciseEditorScreen };
