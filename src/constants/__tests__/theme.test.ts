import { darkColors, lightColors } from "@/constants/theme";

/** The relative luminance of WCAG 2. */
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((channel) => parseInt(channel, 16) / 255)
    .map((value) =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ["light", lightColors],
  ["dark", darkColors],
])("the %s theme", (_name, colors) => {
  it.each([
    ["text", "raised"],
    ["text", "infoFill"],
    ["textMuted", "field"],
    ["onAccent", "accent"],
    ["accentText", "field"],
    ["accentText", "accentSubtle"],
    ["accentInverse", "text"],
    ["info", "infoSubtle"],
    ["success", "successSubtle"],
    ["danger", "dangerSubtle"],
  ])("keeps %s readable on %s", (foreground, background) => {
    expect(
      computeContrast(colors[foreground], colors[background])
    ).toBeGreaterThanOrEqual(4.5);
  });
});
