// PLACEHOLDER
function PatientsScreen(): null {
  return null;
}

export { PatientsScreen };
