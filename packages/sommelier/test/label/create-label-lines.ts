const SMALL_PRINT_HEIGHT = 0.025;

/**
 * Lays out OCR lines as a centred column. `description` separates lines with "|", and each leading
 * "#" makes a line one size larger.
 */
export function createLabelLines(description, overrides = {}) {
  let top = -0.3;
  return description.split("|").map((part) => {
    const text = part.replace(/^[\s#]+/, "").trim();
    const height = SMALL_PRINT_HEIGHT * part.split("#").length;
    const confidence = overrides.confidence ?? 0.995;
    top += height * 1.6;
    return {
      text,
      confidence,
      characterConfidences: new Array(text.length).fill(confidence),
      centerX: 0,
      centerY: top - height * 0.8,
      width: (text.length + 2) * height * 0.3,
      height,
      angle: 0,
      ...overrides,
    };
  });
}
