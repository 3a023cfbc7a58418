/** A line of recognized text. Lengths and positions are fractions of the image's longer side. */
export interface TextLine {
  text: string;
  /** Mean probability of the characters, from 0 to 1. */
  confidence: number;
  /** The probability of each character of `text`. */
  characterConfidences: number[];
  /** Offset of the line's centre from the image's centre; positive is right. */
  centerX: number;
  /** Offset of the line's centre from the image's centre; positive is down. */
  centerY: number;
  /** Extent along the reading direction. */
  width: number;
  /** Extent across the reading direction. */
  height: number;
  /** Reading direction in radians, clockwise from horizontal. */
  angle: number;
}
