import { normalizeText } from "@corkwell/domain/text";
import { describe, expect, it } from "vitest";

import { PRODUCERS } from "../../src/knowledge/producers/index";
import { findCountry, findProducer, findRegion } from "../../src/wine/lookup";

describe("PRODUCERS", () => {
  it("has at least 6,600 entries", () => {
    expect(PRODUCERS.length).toBeGreaterThanOrEqual(6600);
  });

  it("has no duplicate normalized name or alias", () => {
    const sortedNames = PRODUCERS.flatMap(({ name, aliases }) => [name, ...aliases])
      .map(normalizeText)
      .sort();
    expect(sortedNames.filter((name, index) => name === sortedNames[index - 1])).toEqual([]);
  });

  it("resolves every name and alias to its own entry", () => {
    const invalidProducers = PRODUCERS.filter((producer) =>
      [producer.name, ...producer.aliases].some((name) => findProducer(name) !== producer),
    );
    expect(invalidProducers).toEqual([]);
  });

  it("uses the codes of known countries", () => {
    const countries = [...new Set(PRODUCERS.map(({ country }) => country))];
    expect(countries.filter((country) => country && findCountry(country) !== country)).toEqual([]);
  });

  it("references only regions of the producer's country", () => {
    const invalidRegions = PRODUCERS.filter(
      ({ region, country }) => region !== null && findRegion(region)?.country !== country,
    ).map(({ region }) => region);
    expect([...new Set(invalidRegions)]).toEqual([]);
  });
});
