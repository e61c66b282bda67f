// PLACEHOLDER
function EditPatientScreen(): null {
  return null;
}

export { EditPatientScreen };
