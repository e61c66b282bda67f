// PLACEHOLDER
function PatientDetailScreen(): null {
  return null;
}

export { PatientDetailScreen };
