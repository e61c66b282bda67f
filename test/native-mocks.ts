jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest")
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock")
);
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
  ...jest.requireActual("./fakes/bottom-sheet"),
}));
// The real icon loads its font after mounting, which updates state outside `act`.
jest.mock("@expo/vector-icons/FontAwesome6", () => "FontAwesome6");

jest.mock("expo-crypto", () => {
  const { randomBytes, randomUUID } = jest.requireActual("node:crypto");
  return {
    randomUUID,
    getRandomBytesAsync: async (byteCount) => randomBytes(byteCount),
  };
});
jest.mock("expo-localization", () => ({
  getLocales: jest.fn(() => [{ languageCode: "en", regionCode: "GB" }]),
  getCalendars: jest.fn(() => [{ timeZone: "UTC" }]),
}));
jest.mock("expo-image", () => {
  const { Image } = jest.requireActual("react-native");
  return {
    Image: Object.assign(Image, {
      clearDiskCache: jest.fn(),
      prefetch: jest.fn(async () => true),
    }),
  };
});
jest.mock("expo-video", () => {
  const { useState } = jest.requireActual("react");
  const createPlayer = () => ({
    play: jest.fn(),
    pause: jest.fn(),
    addListener: () => ({ remove: jest.fn() }),
  });
  return {
    VideoView: "VideoView",
    useVideoPlayer: () => useState(createPlayer)[0],
  };
});
