// PLACEHOLDER
function ClinicScreen(): null {
  return null;
}

export { ClinicScreen };
