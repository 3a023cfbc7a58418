import { tokenizeText } from "@corkwell/domain/text";
import { joinSplitFoodNames, moveInfixIngredient } from "../../pairing/food-lookup";
import { correctMessageWord } from "./spelling";

const NUMBER_WORDS: Record<string, number> = {
  two: 2,
  three: 3,
  four: 4,
  five: 5,
  six: 6,
  seven: 7,
  eight: 8,
  nine: 9,
  ten: 10,
  twelve: 12,
  fifteen: 15,
  "twenty five": 25,
  twenty: 20,
  thirty: 30,
  forty: 40,
  fifty: 50,
  sixty: 60,
  "a hundred": 100,
};
const NUMBER_WORD = Object.keys(NUMBER_WORDS).join("|");
/** Only amounts and head counts become digits, so that "five spice" stays a food. */
const COUNTED_NUMBER_WORD = new RegExp(
  `\\b(?:${NUMBER_WORD})(?= (?:people|guests|friends|of us|euros?|quid|pounds|dollars|bucks))` +
    `|(?<=\\b(?:for|under|below|max|budget|to) )(?:${NUMBER_WORD})\\b(?! (?:spice|cheese|cup))`,
  "g",
);

const SHORTHAND_WORDS = new Map(
  Object.entries({
    abt: "about",
    tho: "though",
    shld: "should",
    shud: "should",
    cld: "could",
    wld: "would",
    smth: "something",
    sth: "something",
    smthg: "something",
    summat: "something",
    "2nite": "tonight",
    "2night": "tonight",
    tonite: "tonight",
    plz: "please",
    u: "you",
    ur: "your",
    wiv: "with",
    wiht: "with",
    wtih: "with",
    wth: "with",
    wit: "with",
    wich: "which",
    wanna: "want to",
    gonna: "going to",
    gimme: "give me",
    dunno: "do not know",
    idk: "do not know",
    gf: "girlfriend",
    bf: "boyfriend",
    hubby: "husband",
    inlaws: "in laws",
    choc: "chocolate",
    pud: "pudding",
    rec: "recommendation",
    recs: "recommendations",
    zin: "zinfandel",
    lam: "lamb",
    champers: "champagne",
  }),
);

const ABBREVIATIONS: readonly [RegExp, string][] = [
  [/[’‘`]/g, "'"],
  [/\b(?:can'?t|cannot)\b/g, "can not"],
  [/\bwon'?t\b/g, "will not"],
  [/\b(do|does|did|is|are|was|would|should|could|have|has)n'?t\b/g, "$1 not"],
  [/\b(what|where|how|that|there|who|when|she)'?s\b|\b(it|he)'s\b/g, "$1$2 is"],
  [/\bi'?m\b/g, "i am"],
  [/\bive\b/g, "i have"],
  [/'re\b/g, " are"],
  [/'ve\b/g, " have"],
  [/'ll\b/g, " will"],
  [/\b(i|we|you|he|she)'d\b/g, "$1 would"],
  [/\bw\/o\b/g, "without"],
  [/ w[/ ]/g, " with "],
  [/ (?:'?n'?|\+) |&/g, " and "],
  [/^w[ao]t(?= )|\bwa?ht\b/g, "what"],
  [/\bid(?= (?:rather|like|prefer|love)\b)/g, "i would"],
  [/\bill(?= (?:go|take|have|open|try|do)\b)/g, "i will"],
  [/\bnot too (?:sweet\W+(?:\w+ )?not too dry|dry(?:\W+(?:\w+ )?not too sweet)?)\b/g, "off-dry"],
  [/(?<=\b(?:for|with) )stake\b/g, "steak"],
  [/(?<=\b(?:for|with) )muscles\b/g, "mussels"],
  [/(?<=\b(?:for|with) )desert\b|\bdesert(?= wine)/g, "dessert"],
  [/\b(?:cab|cabernet) sa[u]?v\b|\bcab\b(?! franc)/g, "cabernet sauvignon"],
  [/\bsau?v blanc\b/g, "sauvignon blanc"],
  [/\bpinot\b(?![ -](?:n|g|b|meunier)\w+)/g, "pinot noir"],
  [/\b(?:a )?tenner\b/g, "10 max"],
];

/** Returns `text` in lower case with contractions, shorthand and number words written out. */
export function expandAbbreviations(text: string): string {
  return ABBREVIATIONS.reduce(
    (expandedText, [pattern, replacement]) => expandedText.replace(pattern, replacement),
    text.toLowerCase().replace(/[^\S\n]+/g, " "),
  )
    .replace(/[\p{L}\d]+/gu, (word) => SHORTHAND_WORDS.get(word) ?? word)
    .replace(COUNTED_NUMBER_WORD, (word) => String(NUMBER_WORDS[word]));
}

/** Returns the normalized, spelling-corrected tokens of each clause of `text`. */
export function tokenizeClauses(text: string): (readonly string[])[] {
  return text
    .split(/[,;:!?()\n]|(?<!\b(?:st|dr|ch|vs|mt))\.(?= |$)| [-–—] /)
    .map((clause) =>
      moveInfixIngredient(joinSplitFoodNames(tokenizeText(clause)).map(correctMessageWord)),
    )
    .filter((tokens) => tokens.length > 0);
}
