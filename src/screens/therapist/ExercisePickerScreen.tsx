// PLACEHOLDER
function ExercisePickerScreen(): null {
  return null;
}

export { ExercisePickerScreen };
