/** The producers and brands that share a country and a home region. */
export interface ProducerGroup {
  /** ISO 3166 alpha-2 code. Empty for brands that bottle wine from several countries. */
  country: string;
  /** The home region, which is not the origin of every wine. Null if there is no single region. */
  region: string | null;
  /** An alias is another spelling on labels; case, accent and punctuation variants need none. */
  producers: readonly (string | readonly [name: string, ...aliases: string[]])[];
}
