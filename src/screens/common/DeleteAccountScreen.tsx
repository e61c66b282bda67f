// PLACEHOLDER
function DeleteAccountScreen(): null {
  return null;
}

export { DeleteAccountScreen };
