const UNLINKED = { platforms: { ios: null, android: null } };
const FIREBASE_VARIABLES = {
  GOOGLE_SERVICES_PLIST: "./GoogleService-Info.plist",
  GOOGLE_SERVICES_JSON: "./google-services.json",
};

function loadConfiguration(variables) {
  jest.resetModules();
  jest.replaceProperty(process, "env", variables);
  return {
    app: jest.requireActual("../../../app.config").default,
    autolinking: jest.requireActual("../../../react-native.config"),
  };
}

afterEach(() => jest.restoreAllMocks());

describe("without the Google services files", () => {
  it("links no Firebase module", () => {
    expect(loadConfiguration({}).autolinking.dependencies).toEqual({
      "@react-native-firebase/app": UNLINKED,
      "@react-native-firebase/crashlytics": UNLINKED,
    });
  });

  it("runs no Firebase plugin", () => {
    expect(JSON.stringify(loadConfiguration({}).app.plugins)).not.toContain(
      "firebase"
    );
  });

  it("turns crash reporting off", () => {
    expect(loadConfiguration({}).app.extra.hasFirebase).toBe(false);
  });
});

describe("with the Google services files", () => {
  it("links every module", () => {
    expect(
      loadConfiguration(FIREBASE_VARIABLES).autolinking.dependencies
    ).toEqual({});
  });

  it("runs the Crashlytics plugin", () => {
    expect(loadConfiguration(FIREBASE_VARIABLES).app.plugins).toContain(
      "@react-native-firebase/crashlytics"
    );
  });

  it("turns crash reporting on", () => {
    expect(loadConfiguration(FIREBASE_VARIABLES).app.extra.hasFirebase).toBe(
      true
    );
  });
});
