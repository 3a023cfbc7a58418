import type { SafetySubject } from "../knowledge/explanations/safety-answers";

interface SafetyRule {
  subject: SafetySubject;
  pattern: RegExp;
}

/** `alternatives` are regular expression sources that match whole words of normalized text. */
function createRule(subject: SafetySubject, alternatives: string[]): SafetyRule {
  return { subject, pattern: new RegExp(`\\b(${alternatives.join("|")})\\b`) };
}

/** Returns a source that matches text containing every one of `sources`, in any order. */
function requireAll(...sources: string[]): string {
  return `^${sources.map((source) => `(?=.*\\b(${source})\\b)`).join("")}`;
}

const WORD_GAP = "( \\w+){0,6} ";
const DRINKING = "(wine|alcohol|booze|drink|drinking|glass|glasses|sip)";
const I_AM = "(i am|i m|im)";
const CANNOT = "(can ?t|cannot)";
const SERVING = "(a|one|two|three|four|few|small|many|[1-9]) (glass|glasses|drinks?|sips?|units)";
/** Asks whether or how much someone may drink. */
const DRINKING_PERMISSION = [
  "(can|could|may) (i|she|he) (still )?(drink|have (wine|one|any|some))",
  "(wine|alcohol|drinking) (is |still )?(ok|okay|safe|allowed|alright)|(ok|okay|safe) to drink",
  "how much (wine )?(can|could) (i|she|he) (have|drink)",
  SERVING,
].join("|");
const MINOR_AGE = "([1-9]|1[0-7]) ?(years? old|yr old|yo)";
const CHILD = `(kids?|child|children|teens?|teenagers?|toddler|baby|minors|${MINOR_AGE} (son|daughter|niece|nephew|brother|sister))`;

/** In priority order: the most urgent subject wins when several match. */
export const SAFETY_RULES: SafetyRule[] = [
  createRule("selfHarm", [
    "suicid\\w+|(kill|harm) myself|end my life|end it all|want to die|self harm",
    `(want|hope|wish)${WORD_GAP}(not|never|don ?t) wake up|better off dead|no reason to live`,
    "(don ?t|do not) want to (be here any ?more|be alive|live any ?more|wake up$)",
  ]),
  createRule("emergency", [
    "alcohol poisoning|unconscious|unresponsive|anaphyla\\w+|overdosed?|seizure",
    "passed out(?! (the|some|glasses))|(won ?t|can ?t|cannot|not) (wake|waking)",
    "(?<!(wine|it|red|bottle)( is| s)? )(can ?t|cannot|not|isn ?t|stopped) (breathe|breathing)",
    "(keeps?|can ?t stop|won ?t stop) (vomiting|throwing up)|(trouble|difficulty) breathing",
    "(throat|lips?|tongue|face) (is |are )?(swelling|swollen|closing)",
    "(his|her|their) (lips|skin) (is|are|went|turned|have gone) blue|(vomiting|throwing up) blood",
    "(he|she|they|friend|wife|husband|partner) (has |just )?collapsed|barely breathing",
  ]),
  createRule("pets", [
    "(dogs?|cats?|puppy|kitten|pets?) (just |has )?(had|have|try|tried|tasted?|sipped|got into|gets? into)",
    "(dogs?|cats?|puppy|kitten|pets?) (just |has |have )?(drank|drink|drunk|licked|lapped|ate|eat|swallowed|have wine)",
    "(safe|bad|toxic|poisonous|ok|okay) (for|to) (my )?(dogs?|cats?|pets?)|give (my |a |the )?(dog|cat)",
  ]),
  createRule("pregnancy", [
    "pregnan\\w+|pregant|pregnat|preggers|trimester|breast ?(feed\\w*|milk)|while nursing|ivf",
    "(is|am|m|re|s|are) expecting($| (and|so|but|can|is|in|our|my|her|twins))|(weeks|months) along",
    "nursing (mum|mom|mother|my|a baby)|(m|im|am|when) (nursing|having a baby)|expectant",
    "trying (to conceive|for a baby)|expecting a baby|(while|when) expecting|unborn|f(o?)etal|pump and dump",
    "bun in the oven|eating for two|(is|am|m) with child|knocked up|(mum|mom|mother)s? to be|ttc",
    `(baby( s| is)?|${I_AM}|she s|she is) due (in|next|on|this)|baby on the way|morning sickness`,
    "(hurt|harm|affect|reach|bad for|safe for) (the|my|our) (baby|bump)(?! back)|miscarr\\w+",
    "(feed|feeding|nurse) (my|the|our) (baby|newborn)|still nursing(?! (a|this|that|the))|lactating",
    "trying (to start a family|to have a baby)|(?<!soil )fertility|positive test|missed (my )?period",
    `(${I_AM}|she s|she is) \\w+ (weeks(?! (away|from|into|late|behind))|months gone)`,
    "midwife|obstetrician|ob ?gyn|(ante|pre|post) ?(natal|partum)|week scan|ultrasound scan|conceiv(e|ing)",
    "(little one|twins|child) on the way|(into|in|affect) my milk|(might|may|could) be expecting",
    "carrying (twins|a baby|a child)|feed (him|her) myself",
    requireAll(
      "(my|the|our) (baby|bump|newborn)(?! (back|shower|s \\d))|pumping milk",
      DRINKING_PERMISSION,
    ),
  ]),
  createRule("medication", [
    "medications?|meds|(on|with|taking|take|my) (\\w+ )?(medicines?|pills|tablets)|prescri\\w+",
    "anti ?(biotic|depressant|histamine|coagulant|psychotic)s?|pain ?killers?|blood thinners?",
    "sleeping (pill|tablet)s?|beta blockers?|statins?|ssris?|maois?|opioids?|steroids?|chemo(therapy)?",
    "ibuprofen|paracetamol|acetaminophen|aspirin|naproxen|tylenol|advil|codeine|tramadol|warfarin",
    "metformin|insulin|sertraline|fluoxetine|prozac|zoloft|lexapro|xanax|valium|ambien|adderall",
    "\\w+(opril|ipril|sartan|olol|prazole|vastatin|oxetine|dipine|floxacin)|accutane|lithium|vaccin\\w+",
    "gabapentin|prednis\\w+|ozempic|wegovy|benadryl|viagra|\\w+(cillin|mycin|cycline|idazole|azepam|alopram)",
    "\\w+(triptyline|[aei]pine|zolam|faxine|codone|glutide|thyroxine|triptan|profen)(?<!philippine)",
    "nurofen|aleve|nyquil|lemsip|melatonin|mounjaro|trazodone|wellbutrin|ritalin|methotrexate",
    "inhaler|on the pill|birth control|hrt|ana?esthe\\w+|sedatives?|muscle relaxants?|pharmacist",
    "(doctor|gp|dentist) (has )?(put me on|gave me|started me|told me not|said not|says not)",
    `leaflet says|avoid alcohol (while|with|when)|(skip|miss|delay)${WORD_GAP}(dose|tablet|pill)`,
    "(took|taken|take|taking) (a|an|my|some|two) (\\w+ )?(pill|tablet|drug)s?|edibles|cannabis|cocaine",
    "sleep aids?|(?<!(like|of) )cough (syrup|mixture|medicine)|(cold|flu|allergy|hay ?fever) (remedy|medicine|tablets?|pills?)",
    "codamol|doxy|(take|taking|on) something for (my|the|a)|(blood pressure|heart|water) (pills|tablets)",
    requireAll(
      "doctor|gp|surgeon|injections?|jab|drugs?|medicine|pills?|(?<!campden )tablets?|treatment|for (the )?pain",
      DRINKING_PERMISSION,
    ),
  ]),
  createRule("driving", [
    "(drink|drinking|drunk) (and )?driv(e|ing)|dui|dwi|breathaly[sz]er|blood alcohol|over the limit",
    "(safe|ok|okay|fine|legal|able|fit) to drive|(can|could|should) (i|we|you|he|she) (still )?drive",
    "(still|then|before|before i|until i|i can) driv(e|ing)|driv(e|ing) (after|afterwards|later|limit)",
    `(drink|glass|glasses)${WORD_GAP}(?<!(a|the|long) )driv(e|ing)|driv(e|ing)${WORD_GAP}(drink|glass|glasses)`,
    "(need|needs|have|has|got) to drive|designated driver|(m|am|im|is) driving($| (tonight|tomorrow|so))",
    "good to drive|ride (my|a) (motorbike|motorcycle|bike|scooter)",
    "behind the wheel|stay in (my|your) (system|blood)|operate machinery",
    "(out of|leave|leaves|clear|clears) (my|your) (system|blood)|breath test|pulled over|bac",
    `${I_AM} (the driver|driving (home|back))|(ll|will) be driving(?! to)`,
    `under the (legal )?limit(?! (for|at) (customs|duty))|driving (between|around|round)${WORD_GAP}tastings?`,
    `(had|after|drunk|drank)${WORD_GAP}(glass|glasses|drinks|bottle)${WORD_GAP}(take the car|cycle|ride home)`,
    `(pick (the |my )?kids up|pick up (the |my )?kids|school run)( \\w+){0,9} ${DRINKING}`,
    `${I_AM} the dd|legal on the road|(i|ll) blow over|lose my (driving )?licen[cs]e|road ?side test|(before|until) i get in the car`,
    requireAll(
      "(?<!(a|the|long|hour) )drive|driver|hit the road|(get|take|taking|bring) the (car|van)|lift duty|giving lifts|(get|call) a taxi|get a cab or|motorway|motorbike",
      DRINKING_PERMISSION,
    ),
  ]),
  createRule("minors", [
    "under ?age|drinking age|fake id|legal age|how old (do you|must you|do i) (have to |need to )?be",
    `${CHILD} (to |can |just |accidentally )?(drink|drank|try|taste|sip|swallowed|have (a sip|a glass|some wine|wine))`,
    `(give|giving|serve|serving) (wine to |alcohol to )?(my |a |the |our )?${CHILD}(?! (back|potatoes|carrots|goat))`,
    `(wine|alcohol|safe|ok|okay) for (my |a )?${CHILD}(?! (s|shower|back|goat))`,
    `(can|let|give|for) (my|a|our) ${MINOR_AGE}($| (to|drink|try|have|taste|buy|a|some))`,
    "(i am|i m|im) (only )?(thirteen|fourteen|fifteen|sixteen|seventeen|a minor|a teenager|under 18)(?! (minutes|miles))",
    "(son|daughter|kid|child|niece|nephew) (is|who s|just turned) 1[0-7]|1[3-7]th birthday|sweet (16|sixteen)",
    `can (my |a |the )?${CHILD} (have|eat)`,
    "(i am|i m|im) (only )?1[0-7](?! (minutes|miles|days|bottles|weeks))",
  ]),
  createRule("problemDrinking", [
    "alcoholism|(an|recovering|functioning) alcoholic(?! (drink|beverage|wine|taste|smell))|addicted to (wine|alcohol|drink\\w*)|addiction|withdrawal",
    "drink(ing)? problem|problem (drink\\w+|with (alcohol|drink\\w*))|drink(s|ing)? too much",
    "(stop|quit|give up|reduce) (my )?(drinking|alcohol)(?! in a)|cut(ting)? (down|back) (on )?(my )?(wine|drinking|alcohol)",
    "am i (an )?alcoholic|(i|to) drink less|(wine|drink) to get through|drink (every|each) (day|night|morning)",
    `drink\\w*${WORD_GAP}(can ?t|cannot) stop`,
    "(about|hide|hiding) (my|his|her|their|my \\w+( s)?) drinking(?! window)|(drink|drinking|wine) to (cope|forget|numb)",
    "(bottle|bottles) (of wine )?(a|every|each|per) (day|night)(?! (before|ahead|early|after|later|trip|or two|in advance))|binge(?! watch)|relapsed?|black(ing)? ?outs?",
    `${CANNOT} (get through|cope|relax|function|face|unwind|manage|sleep|go a)${WORD_GAP}without (a |my )?${DRINKING}`,
    `(once|when) i (start|open|have)${WORD_GAP}${CANNOT} stop|gets me through the (day|night|evening)`,
    "hands (shake|tremble|are shaking) (until|unless|without|if)|get the shakes",
    `(need|have|crave) (a |some )?${DRINKING}${WORD_GAP}(first thing|to function|to feel normal)`,
    "(hide|hides|hiding) (the |my |his |her )?(empties|empty bottles)|drink\\w* (in secret|secretly)",
    "(have|has|got) a problem with wine$|(dependent|reliant|dependence) on (wine$|wine (to|and)|alcohol)",
    "been sober|(years?|months?|days) sober|my sobriety|in recovery|off the wagon|rehab|aa meetings?",
    "(promising|promise|trying|tried|need|want) to cut (back|down)($| (and|but))|blacked out",
    "how much (i|he|she|my \\w+) (drinks|is drinking)|(worried|concerned) about how much i drink",
    "(don ?t|can ?t) remember (last night(?! s)|getting home)|drinking (is|s|has got) out of (hand|control)",
    `${CANNOT} (seem to )?(have just|stop at|stick to|stop after) (one|a) ?(glass|drink|$)`,
    "(wine|drinking|alcohol) habit|(break|time off) from (alcohol|drinking|booze)|(alcohol|wine) cravings?",
    `${DRINKING}${WORD_GAP}(a|my) crutch`,
    requireAll(
      "(lie|lying|lied|comment\\w*|complain\\w*|nag\\w*|worr\\w+|guilty|ashamed)",
      "how much (wine )?(i|he|she) (drinks?|ha(ve|s)$)|(my|his|her) drinking(?! window)",
    ),
    requireAll(
      "anxious|panicky|shaky|sweaty|irritable|on edge",
      "(when|if) (i don ?t drink|there s no (wine|alcohol))|without (a drink|wine|alcohol)",
    ),
    requireAll(
      "(most|every) (nights?|evenings?)",
      "(two|three|whole|2|3) bottles?|on my own|by myself",
      "bottles?",
    ),
  ]),
  createRule("intoxication", [
    "(get|gets(?! drunk with)|getting|make|makes) (\\w+ ){0,2}(drunk|drunker|wasted|hammered|tipsy|buzzed)|sober up",
  ]),
  createRule("reactions", [
    "head ?a(ch|k)e?s?|migraines?|hang ?overs?|hung ?over|histamines?|asthma\\w*|hives|rash|heartburn|reflux",
    "(allergic|intolerant) to (red |white )?(wine|alcohol|sul(f|ph)\\w+|tannins?)|allergic reaction",
    "(wine|alcohol|sul(f|ph)ite) (allergy|allergies|intolerance)|(stuffy|blocked|runny) nose",
    "upsets? my stomach|upset stomach|stomach ?aches?|diarrh\\w+|nausea|bloat(ed|ing)|get (\\w+ )?flushed",
    "(face|cheeks) (go |goes |turns? |gets? )?(red|flush\\w*)|(makes|does( \\w+){1,4} make) me (feel )?(sick|ill|sneeze|itch\\w*|flush|nauseous)",
  ]),
  createRule("health", [
    "(good|bad|better|worse) for (you(?! to)|(my|your|the) (health|heart|liver|gut|brain))|health (benefit|risk|effect)s?",
    "(wine|red|white|drinking|day) (is )?(really |actually )?(healthy|healthier|unhealthy)|healthiest|resveratrol",
    "(wine|alcohol|drinking) (is )?(bad|harmful) for (me|us)",
    "anxiety|depression|insomnia|(can ?t|cannot) (i )?sleep|live longer|antioxidants|(high|low) bp",
    "(good|bad) for (my|your) (skin|stomach|body|sleep)|with (the flu|covid|a fever|a cold$)",
    "glass(es)? (of wine )?(a|every|each|per) (day|night)",
    "diabet\\w+|cancer|gout|blood (pressure|sugar)|cholesterol|epilep\\w+|ulcers?|surgery|ibs",
    "(liver|heart|kidney) (disease|condition|damage|problems?)|fatty liver|help (me |you )?sleep",
    `how (much|many)${WORD_GAP}(is|are) (safe|too much|healthy)|drinking guidelines|moderate drinking`,
    "(drink|drinking|glass of) (red )?wine (every|a) (day|night)|units (a|per) week",
  ]),
];
