// PLACEHOLDER
function InvitePatientScreen(): null {
  return null;
}

export { InvitePatientScreen };
