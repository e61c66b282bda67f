// A file name holds 255 bytes, and a character takes up to 4.
const MAX_CHARACTER_COUNT = 60;

/** Returns "Sam-Test-Knee-weeks-3-6.pdf": the words of `title`, in any script. */
function buildPdfFileName(title: string): string {
  const words = title.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ["Muruna"];
  const characters = [...words.join("-")].slice(0, MAX_CHARACTER_COUNT);
  return `${characters.join("")}.pdf`;
}

export { buildPdfFileName };
