/** Returns the server's address, which the bundler inlines from the environment. */
function getApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) {
    throw new Error(
      "EXPO_PUBLIC_API_URL was not set when the bundle was built"
    );
  }
  return apiUrl.replace(/\/$/, "");
}

export { getApiUrl };
