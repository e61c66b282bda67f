// PLACEHOLDER
function PatientPrograms(_props: { patientId: string }): null {
  return null;
}

export { PatientPrograms };
