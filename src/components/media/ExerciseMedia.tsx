// PLACEHOLDER
function ExerciseMedia(_props: { exercise: object; isPaused?: boolean }): null {
  return null;
}

export { ExerciseMedia };
