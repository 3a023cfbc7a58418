/** One answer to a general wine question. */
export interface Explanation {
  /** Indexed phrasings. The first is unique and is shown to users as a near topic. */
  questions: [string, ...string[]];
  /** Plain text whose first sentence answers the first phrasing. */
  answer: string;
}
