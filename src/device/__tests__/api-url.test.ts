import { getApiUrl } from "../api-url";

afterEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
});

it.each(["https://api.muruna.test", "https://api.muruna.test/"])(
  "returns %s without a trailing slash",
  (value) => {
    process.env.EXPO_PUBLIC_API_URL = value;

    expect(getApiUrl()).toBe("https://api.muruna.test");
  }
);

it("names the variable when it is not set", () => {
  expect(getApiUrl).toThrow("EXPO_PUBLIC_API_URL");
});
