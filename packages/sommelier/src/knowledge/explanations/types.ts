/** One answer to a general wine question. */
export interface Explanation {
  /** Indexed phrasings. The first is unique and is shown to users as a near topic. */
  questions: [string, ...string[]];
  /** Space-separated words that askers use for this topic. They are indexed but never shown. */
  cueWords: string;
  /** Plain text whose first sentence answers the first phrasing. It is complete by itself. */
  answer: string;
  /** A second paragraph with background and related advice. */
  detail?: string;
}
