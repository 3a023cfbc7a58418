import { FRANCE_BORDEAUX_PRODUCERS } from "./france-bordeaux";
import type { Producer, ProducerGroup } from "./types";

function expandProducerGroup({ country, region, producers }: ProducerGroup): Producer[] {
  return producers.map((entry) => {
    const [name, ...aliases] = typeof entry === "string" ? ([entry] as const) : entry;
    return { name, aliases, country, region };
  });
}

export const PRODUCERS: readonly Producer[] = [...FRANCE_BORDEAUX_PRODUCERS].flatMap(
  expandProducerGroup,
);
