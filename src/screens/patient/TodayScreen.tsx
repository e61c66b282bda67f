// PLACEHOLDER
function TodayScreen(): null {
  return null;
}

export { TodayScreen };
