/** `alternatives` are regular expression sources that match whole words of normalized text. */
export function createPattern(...alternatives: string[]): RegExp {
  return new RegExp(`\\b(?:${alternatives.join("|")})\\b`);
}

/** `lines` hold words separated by spaces. */
export function createWordSet(...lines: string[]): ReadonlySet<string> {
  return new Set(lines.join(" ").split(" "));
}

/** Words that never change what a message asks for. */
export const FILLER_WORDS = createWordSet(
  "a an the this that these those it its they them their there here one ones some any s",
  "i me my mine we us our you your he she him her his am is are was were be been being",
  "do does did have has had got get will would should could can shall may might must",
  "what which how when where who and or but so if then than as of in on at to for from with about by",
  "wine wines bottle bottles please pls thanks thank hi hey hello ok okay oh um hmm well yes yeah lol",
  "just really actually quite very pretty bit little maybe perhaps also too still again now",
  "tonight today tomorrow tmrw evening later night nite saturday sunday friday weekend",
  "good great nice lovely decent best right ideal perfect usually typically generally exactly",
  "like want need fancy think know tell let say wondering going something anything kind sort type",
  "even ever anyway huh honestly basically roughly mostly normally curious remind quick question",
  "yo mate dude though btw tbh haha omg ugh thing stuff",
  "not no nah instead rather either both only all up out",
);
