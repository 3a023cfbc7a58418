import { createLazyGetter } from "@corkwell/domain/memoize";
import { normalizeText } from "@corkwell/domain/text";
import { PRODUCER_PREFIXES, PRODUCER_SUFFIXES } from "../knowledge/label-vocabulary";
import { PRODUCERS } from "../knowledge/producers/index";
import type { Producer } from "../knowledge/types";

const MIN_SHORT_NAME_LENGTH = 4;
const PREPOSITION_PATTERN = "(?:de la|de l|de|du|des|d|di|del|della|dei|do|da|dos|das)";

/** Longer phrases come first, so that "bodegas y vinedos" is preferred to "bodegas". */
function createAlternation(phrases: readonly string[]): string {
  const alternatives = phrases.map(normalizeText).sort((left, right) => right.length - left.length);
  return `(?:${alternatives.join("|")})`;
}

const PREFIX_PATTERN = `${createAlternation(PRODUCER_PREFIXES)}(?: ${PREPOSITION_PATTERN})?`;
const SUFFIX_PATTERN = createAlternation(PRODUCER_SUFFIXES);
const TITLES = new RegExp(`^${PREFIX_PATTERN} | ${SUFFIX_PATTERN}$`, "g");
const TRAILING_PREFIX = new RegExp(`(?:^| )${PREFIX_PATTERN}$`);
const LEADING_SUFFIX = new RegExp(`^${SUFFIX_PATTERN}(?: |$)`);

/** Returns the normalized `name` without titles: "Château d'Yquem" gives "yquem". */
export function removeProducerTitles(name: string): string {
  return normalizeText(name).replace(TITLES, "");
}

/** True if the tokens around a phrase make it a producer name, as in "Château de Meursault". */
export function hasProducerTitle(
  precedingTokens: readonly string[],
  followingTokens: readonly string[],
): boolean {
  return (
    TRAILING_PREFIX.test(precedingTokens.join(" ")) ||
    LEADING_SUFFIX.test(followingTokens.join(" "))
  );
}

const getShortNamesByProducer = createLazyGetter(() => {
  const producersByShortName = new Map<string, Set<Producer>>();
  for (const producer of PRODUCERS) {
    for (const shortName of [producer.name, ...producer.aliases].map(removeProducerTitles)) {
      const producers = producersByShortName.get(shortName) ?? new Set();
      producersByShortName.set(shortName, producers.add(producer));
    }
  }
  const shortNames = new Map<Producer, string[]>();
  for (const [shortName, [producer, otherProducer]] of producersByShortName) {
    if (producer && !otherProducer && shortName.length >= MIN_SHORT_NAME_LENGTH) {
      shortNames.set(producer, [...(shortNames.get(producer) ?? []), shortName]);
    }
  }
  return shortNames;
});

/** Returns the name, the aliases and their title-free forms that no other producer shares. */
export function listProducerPhrases(producer: Producer): string[] {
  return [producer.name, ...producer.aliases, ...(getShortNamesByProducer().get(producer) ?? [])];
}
