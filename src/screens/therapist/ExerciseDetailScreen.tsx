// PLACEHOLDER
function ExerciseDetailScreen(): null {
  return null;
}

export { ExerciseDetailScreen };
