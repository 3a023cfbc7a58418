import type { TextLine } from "@corkwell/sommelier/label/text-line";

export type LineReading = Pick<TextLine, "text" | "confidence" | "characterConfidences">;

/** The recognizer's classes are the CTC blank, the dictionary's characters, then the space. */
export interface Alphabet {
  classCount: number;
  latinClasses: { classIndex: number; character: string }[];
}

const BLANK_CLASS_INDEX = 0;
const LATIN_CHARACTER = /^[\p{Script=Latin}0-9&'’.,:%°·()/+!-]$/u;
/** The model was trained mostly on Chinese, so a space rarely is the most probable class. */
const SPACE_THRESHOLD = 0.2;

export function createAlphabet(dictionary: string[]): Alphabet {
  return {
    classCount: dictionary.length + 2,
    latinClasses: dictionary
      .map((character, index) => ({ classIndex: index + 1, character }))
      .filter(({ character }) => LATIN_CHARACTER.test(character)),
  };
}

/** Greedy CTC decoding of a (time step × class) probability matrix, over Latin classes only. */
export function decodeLine(probabilities: Float32Array, alphabet: Alphabet): LineReading {
  const characters: { character: string; probability: number }[] = [];
  let previousClassIndex = BLANK_CLASS_INDEX;
  let separator = "";

  for (let offset = 0; offset < probabilities.length; offset += alphabet.classCount) {
    let best = { classIndex: BLANK_CLASS_INDEX, character: "" };
    let probability = probabilities[offset + BLANK_CLASS_INDEX] ?? 0;
    for (const latinClass of alphabet.latinClasses) {
      const classProbability = probabilities[offset + latinClass.classIndex] ?? 0;
      if (classProbability > probability) [best, probability] = [latinClass, classProbability];
    }

    if (best.classIndex !== BLANK_CLASS_INDEX) {
      const lastCharacter = characters.at(-1);
      if (lastCharacter && best.classIndex === previousClassIndex) {
        lastCharacter.probability = Math.max(lastCharacter.probability, probability);
      } else {
        characters.push({ character: separator + best.character, probability });
        separator = "";
      }
    }
    if (
      (probabilities[offset + alphabet.classCount - 1] ?? 0) > SPACE_THRESHOLD &&
      characters.length > 0
    )
      separator = " ";
    previousClassIndex = best.classIndex;
  }

  const text = characters.map(({ character }) => character).join("");
  const probabilitySum = characters.reduce((sum, { probability }) => sum + probability, 0);
  return {
    text,
    confidence: probabilitySum / Math.max(characters.length, 1),
    characterConfidences: characters.flatMap(({ character, probability }) =>
      Array.from(character, () => probability),
    ),
  };
}
