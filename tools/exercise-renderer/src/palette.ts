import type { Vector } from "./geometry/vector";

/** [red, green, blue], each from 0 to 1. */
type Color = Vector;
type ColorName = keyof typeof HEX_COLORS;

const HEX_COLORS = {
  background: "#F3EFE9",
  shirt: "#2F7299",
  shirtTrim: "#275F81",
  trousers: "#33363B",
  amber: "#E09A2B",
  air: "#4FA3D1",
  skin: "#D3A07C",
  lips: "#B4725E",
  hair: "#352822",
  eyeWhite: "#F4ECE4",
  shoe: "#93A3AF",
  white: "#FBFAF7",
  sock: "#EDEBE6",
  mat: "#B7C9C3",
  mattress: "#D3DCE2",
  wood: "#C7A87E",
  darkWood: "#A67F4E",
  cushion: "#D6CDBD",
  wall: "#DDD5C8",
  green: "#3E9E7C",
  coral: "#D9735B",
  towel: "#A9C3D6",
  pillow: "#ECEBE7",
  foam: "#7FB0CC",
  metal: "#7C858C",
};

function parseColor(hex: string): Color {
  const value = parseInt(hex.slice(1), 16);
  return [(value >> 16) / 255, ((value >> 8) & 255) / 255, (value & 255) / 255];
}

const COLORS = Object.fromEntries(
  Object.entries(HEX_COLORS).map(([name, hex]) => [name, parseColor(hex)])
) as Record<ColorName, Color>;

export { COLORS, type Color, type ColorName, HEX_COLORS };
