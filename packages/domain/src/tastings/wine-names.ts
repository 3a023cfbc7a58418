import { formatVintage, type WineDescription } from "../wine";

/**
 * Prefixes each name that occurs twice in `flight` with the producer or the vintage, so that five
 * Barolos, or five vintages of one wine, can be told apart in a sentence or a truncated label.
 */
export function disambiguateWineNames<Wine extends WineDescription>(
  flight: readonly Wine[],
): Wine[] {
  return flight.map((wine) => {
    const namesakes = flight.filter((other) => other !== wine && other.name === wine.name);
    if (namesakes.length === 0) return wine;
    const isProducerUnique =
      wine.producer && namesakes.every(({ producer }) => producer !== wine.producer);
    const prefix = isProducerUnique ? wine.producer : formatVintage(wine.vintage);
    return { ...wine, name: `${prefix} ${wine.name}` };
  });
}
