// PLACEHOLDER
function EditProfileScreen(): null {
  return null;
}

export { EditProfileScreen };
