/** A wine producer or brand. */
export interface Producer {
  name: string;
  /** Other spellings that labels use. Differences of case, accent or punctuation are not listed. */
  aliases: readonly string[];
  /** English country name. Null for a brand that bottles wine from several countries. */
  country: string | null;
  /** Home region, which is not the origin of all its wines. Null if it has no single region. */
  region: string | null;
}

/** The producers that share a country and a home region. */
export interface ProducerGroup extends Pick<Producer, "country" | "region"> {
  producers: readonly (string | readonly [name: string, ...aliases: string[]])[];
}
