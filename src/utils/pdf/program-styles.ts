import { lightColors as colors } from "@/constants/theme";

const COMMON_STYLES = `
article, .check-grid { margin-top: 14px; padding-top: 12px; border-top: 1px solid ${colors.border}; }
.page-content > :first-child { margin-top: 0; padding-top: 0; border-top: 0; }

article { display: grid; column-gap: 20px; align-items: start; }
article h2 { grid-area: heading; display: flex; gap: 0.55em; margin-bottom: 8px; line-height: 1.5; }
article h2 + h2 { grid-area: second-heading; }
.item-number { flex: none; min-width: 1.5em; height: 1.5em; padding: 0 0.25em; border-radius: 0.4em; text-align: center; background: ${colors.accent}; color: ${colors.onAccent}; }

.images { grid-area: images; display: grid; grid-template-columns: repeat(auto-fit, var(--image-width)); gap: 6px; }
.images img { width: var(--image-width); height: calc(var(--image-width) * 0.75); border-radius: 8px; object-fit: contain; background: ${colors.mediaBackground}; }

.dosage { grid-area: dosage; padding: 0.5rem 0.8rem; border-radius: 8px; background: ${colors.accentSubtle}; }
.dosage + .dosage { grid-area: second-dosage; }
.dosage strong { font-size: max(1rem, 13.5px); }
.detail { display: inline-block; }

.instructions { display: contents; }
.steps { grid-area: steps; }
.steps + .steps { grid-area: second-steps; }
.step { position: relative; padding-inline-start: 1.9em; }
.step + .step { margin-top: 4px; }
.step-number { position: absolute; inset-inline-start: 0; font-weight: 600; white-space: nowrap; color: ${colors.accentText}; }

.note { grid-area: note; margin-top: 10px; padding: 0 12px; border-inline-start: 3px solid ${colors.info}; }
header .note { margin-top: 14px; }
.note .label { justify-content: space-between; font-weight: 600; color: ${colors.info}; }
.note p + p { margin-top: 4px; }

.continuation .images, .continuation .dosage, header.continuation > :not(.note) { display: none; }
article.continuation h2, article.continuation h2 span { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }

.check-grid > h2, .check-grid > .label { display: flex; justify-content: space-between; }
table { width: 100%; margin-top: 10px; border-collapse: collapse; table-layout: fixed; font-size: min(1rem, 18px); }
th, td { padding: 6px 2px; border: 1px solid ${colors.outline}; text-align: center; }
th:first-child { width: 44%; padding-inline: 10px; font-weight: 400; text-align: start; }
thead th { font-size: min(0.92rem, 14px); }
thead th + th, .unscheduled { background: ${colors.background}; }
.checkboxes { display: flex; flex-wrap: wrap; justify-content: center; gap: 3px; }
.checkbox { width: 1.2em; height: 1.2em; border: 1.5px solid ${colors.text}; border-radius: 4px; }
`;

const STANDARD_LAYOUT = `
article {
  --image-width: 162px;
  grid-template: "heading heading" "images instructions" "dosage instructions" 1fr / 330px 1fr;
}
.instructions { grid-area: instructions; display: block; }
article.continuation { display: block; }
.images { margin-bottom: 6px; }
`;

const STANDARD_BILINGUAL_LAYOUT = `
html { font-size: 12px; }
article {
  --image-width: 152px;
  column-gap: 16px;
  grid-template: "heading images second-heading" "dosage images second-dosage" "steps images second-steps" 1fr "note note note" / 1fr auto 1fr;
}
.dosage { align-self: stretch; margin-bottom: 8px; }
`;

const LARGE_LAYOUT = `
html { font-size: 16pt; }
article {
  --image-width: 216px;
  column-gap: 0;
  grid-template: "heading heading" "images dosage" "steps steps" "note note" / auto 1fr;
}
.images { width: 444px; margin-bottom: 12px; }
.dosage { align-self: stretch; margin-bottom: 12px; }
.images + .dosage .detail { display: block; line-height: 1.36; }
.images + .dosage .separator { display: none; }
`;

const LARGE_BILINGUAL_LAYOUT = `
html { font-size: 16pt; }
article {
  --image-width: 192px;
  grid-template: "heading second-heading" "images images" "dosage second-dosage" "steps second-steps" "note note" / 1fr 1fr;
}
h2 { font-size: 1.1rem; }
article .step p[dir], .step-number, .detail { line-height: 1.38; }
.images { justify-content: center; margin-bottom: 10px; }
.dosage { align-self: stretch; margin-bottom: 10px; }
`;

function buildProgramStyles({
  isLargePrint,
  isBilingual,
}: {
  isLargePrint: boolean;
  isBilingual: boolean;
}): string {
  if (isLargePrint) {
    return (
      COMMON_STYLES + (isBilingual ? LARGE_BILINGUAL_LAYOUT : LARGE_LAYOUT)
    );
  }
  return (
    COMMON_STYLES + (isBilingual ? STANDARD_BILINGUAL_LAYOUT : STANDARD_LAYOUT)
  );
}

export { buildProgramStyles };
