/** Ends its thread on an image that is one pixel wide, and finds no text in any other. */
export function detectBands({ imageWidth }) {
  if (imageWidth === 1) process.exit(1);
  return [];
}
