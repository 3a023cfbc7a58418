import type { PriceBand } from "@corkwell/domain/money";
import type { WineColour } from "@corkwell/domain/wine";

/** A widely sold wine, independent of vintage. It satisfies `WineDescription`. */
export interface CatalogWine {
  /** Stored in the database, so it must not change when another field is corrected. */
  id: string;
  /** The `name` of an entry of `PRODUCERS`. */
  producer: string;
  /** Equal to `producer` if the wine is named after its estate. */
  name: string;
  region: string;
  /** ISO 3166 alpha-2 code. */
  country: string;
  colour: WineColour;
  /** The main grapes. Minor blending grapes vary by vintage and are omitted. */
  grapes: readonly string[];
  styleId: string;
  /** Typical European retail price of the usual bottle size, in whole euros. */
  priceBandEur: PriceBand;
  /** One sentence about this wine, shown to users. */
  description: string;
}
