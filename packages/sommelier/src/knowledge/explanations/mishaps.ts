import type { Explanation } from "./types";

export const MISHAPS_EXPLANATIONS: Explanation[] = [
  {
    questions: [
      "The cork broke. How do I get it out?",
      "half the cork is stuck in the neck",
      "cork snapped while opening",
      "remove a broken cork",
      "the cork split in two and part is still in the bottle",
      "what to do when a cork breaks or crumbles halfway",
      "half the cork snapped off and the rest is wedged in the neck",
      "what do I do when a cork breaks or crumbles while opening",
      "The cork split as I was pulling and now I can't reach the bottom bit.",
      "how do I remove a broken cork",
      "part of the cork is still in the bottle",
    ],
    cueWords: "broken piece halfway split remaining",
    answer:
      "Screw the corkscrew gently into the remaining piece at an angle, pressing it against the glass, and pull slowly. If it won't grip, push the piece into the bottle with a spoon handle, then pour the wine through a fine strainer or coffee filter. A broken cork doesn't mean that the wine is spoiled or corked. A two-pronged opener is the best tool for old, dry corks.",
    detail:
      "Any crumbs are harmless. Next time, centre the spiral, screw it fully in and pull straight up.",
  },
  {
    questions: [
      "There are bits of cork in my wine. Is that a problem?",
      "cork fell into the bottle",
      "pieces of cork floating in the glass",
      "swallowed some cork",
      "pushed the cork in can I still drink it",
      "cork crumbs dropped in the wine is it safe to drink",
      "I pushed the cork into the bottle, can I still drink it",
      "there are cork crumbs floating in my glass",
      "is it OK to drink wine with cork floating in it",
      "The cork went down into the wine instead of coming out. Is it ruined?",
      "how do I get pieces of cork out of wine",
      "does cork in the wine ruin it",
    ],
    cueWords: "fell inside pieces fragments dropped went down",
    answer:
      "Bits of cork are harmless and don't affect the taste, and they don't make a wine corked, which is a musty chemical taint. Fish them out with a spoon, or pour the wine through a tea strainer or coffee filter. If the whole cork is inside, hold it back with a skewer as you pour into a jug. Swallowing a crumb won't hurt you, as cork is only tree bark.",
    detail:
      "Crumbs usually come from an old or dry cork, or from driving the corkscrew right through it.",
  },
  {
    questions: [
      "The cork is stuck. What can I do?",
      "cork won't come out",
      "cork is too tight to pull",
      "plastic cork will not budge",
      "I can't get the cork out of the bottle",
      "I can't pull the cork out, it is too tight",
    ],
    cueWords: "hard stubborn",
    answer:
      "Screw the spiral fully in and use a lever-style corkscrew, with the bottle standing on a firm surface. Warming just the neck under a hot tap for 30 seconds softens the cork's coating, and a slight push downwards can break the seal. Don't heat the whole bottle or use a flame. As a last resort, push the cork in.",
    detail: "Synthetic corks grip hardest, and a two-pronged Ah-So can help.",
  },
  {
    questions: [
      "The Champagne cork won't come out. What now?",
      "prosecco cork is stuck",
      "sparkling cork broke off",
      "can I use a corkscrew on champagne",
      "my Prosecco cork won't budge",
    ],
    cueWords: "sparkling tight",
    answer:
      "Grip the cork with a towel or rubber glove and twist the bottle from its base, rocking the cork gently and pointing it away from everyone. Running warm water over the neck for 20 seconds helps, as does a nutcracker for grip. Avoid a corkscrew, since the pressure can fire it out. If the top snaps off, return the bottle.",
    detail: "Keep the bottle well chilled while you work, which lowers the pressure.",
  },
  {
    questions: [
      "The screw cap won't open. What can I do?",
      "cap just spins",
      "stuck twist off top",
      "dented screw cap",
      "can't unscrew the top",
      "the cap just spins round",
    ],
    cueWords: "dented",
    answer:
      "Grip the long lower sleeve rather than the top, and twist the bottle the other way; a rubber glove helps. If the whole thing spins, hold the sleeve still and turn the top with pliers, or snip the little metal bridges. A badly dented cap may have let in air, so check the wine for oxidation.",
  },
  {
    questions: [
      "My wine froze. Can I still drink it?",
      "forgot a bottle in the freezer overnight",
      "accidentally frozen wine ruined",
      "how to thaw frozen wine",
      "left wine in the freezer too long and it froze solid",
      "does freezing ruin wine",
      "I forgot a bottle in the freezer and it is solid",
      "is wine OK after being accidentally frozen",
      "My white turned to slush in the freezer and the cork is half out. Can I thaw and drink it?",
      "what happens to wine when it freezes",
      "can you thaw wine and drink it",
      "the cork pushed out in the freezer",
    ],
    cueWords: "block ice slush thaw defrost forgot overnight",
    answer:
      "Frozen wine is safe and usually tastes nearly the same. Thaw it slowly in the fridge, upright, and drink it within a day or two, since expanding ice may have pushed the cork and broken the seal. Harmless crystals may appear. If the glass has cracked, throw it all away, because of splinters. The flavour may be a little flatter, in which case use it for cooking or sangria.",
    detail:
      "Those crystals are tartrates. Don't hurry it with hot water or a microwave. Freezing doesn't remove the alcohol, but sparkling wine loses fizz.",
  },
  {
    questions: [
      "I left Champagne in the freezer. Is it dangerous?",
      "frozen prosecco bottle",
      "will sparkling wine explode in the freezer",
      "champagne turned to slush",
      "my Prosecco froze, will it explode",
    ],
    cueWords: "sparkling",
    answer:
      "A frozen bottle of sparkling wine can burst, so handle it with care and don't open it while frozen. Wrap it in a thick towel, keep it away from your face and let it thaw in a sink or bucket for several hours. If the glass is intact, chill it and open it slowly, expecting a gush and fewer bubbles. Discard a cracked bottle.",
    detail:
      "Wine expands as it freezes, adding to the pressure already in the bottle. Next time, use ice and water, which takes 20 minutes.",
  },
  {
    questions: [
      "How do I get red wine out of clothes?",
      "remove a red wine stain from a shirt",
      "spilled wine on my dress",
      "dried wine stain on a tablecloth",
      "best wine stain remover",
      "how do I remove red wine stains",
      "I spilled red wine on my white shirt",
      "What actually works on a red wine stain on a dress?",
      "how do you remove a red wine stain",
      "what gets dried wine out of fabric",
    ],
    cueWords: "stain dress laundry",
    answer:
      "Blot it without rubbing, and flush it with cold water from the back as soon as you can. Work in liquid detergent or dish soap, soak it in oxygen bleach, then wash. On whites, dish soap mixed with hydrogen peroxide shifts even dried stains. Don't tumble dry until it has gone, as heat sets it. Take silk and wool to a cleaner. Check the care label and test coloured fabric first.",
    detail:
      "Club soda works about as well as water, and salt or baking soda can soak up a fresh spill.",
  },
  {
    questions: [
      "How do I get red wine out of a carpet?",
      "spilled wine on the sofa or couch",
      "wine stain on a rug",
      "knocked a glass over on the mattress or upholstery",
      "I knocked red wine over the sofa",
      "Someone tipped Merlot on our beige rug last night. How do I lift it?",
    ],
    cueWords: "stain spill rug mattress cream",
    answer:
      "Blot up all you can with a white cloth, without rubbing, then add a little cold water and blot again. Next, sponge on a tablespoon each of dish soap and white vinegar in 500 ml of water, working inwards, and rinse. An oxygen cleaner or hydrogen peroxide lifts what remains; test it on a hidden spot first. Act quickly and avoid heat, which sets the stain.",
    detail:
      "Club soda works as well as water, and baking soda or salt can absorb a fresh spill until you can treat it.",
  },
  {
    questions: [
      "Does white wine or salt remove red wine stains?",
      "pour white wine on a red wine spill",
      "salt on a wine stain",
      "does club soda work on stains",
      "should I pour white wine or club soda on a red spill",
    ],
    cueWords: "remedy",
    answer:
      "These home remedies don't work very well. White wine and club soda only dilute the stain, which cold water does for free. Salt soaks up a wet spill but can set what is left and is hard to get out of carpet. Blot, rinse with cold water, then use detergent or an oxygen-based stain remover.",
    detail: "Act quickly, never rub, and avoid heat until the stain has gone.",
  },
  {
    questions: [
      "How do I get wine stains off wood, stone or walls?",
      "red wine ring on a marble countertop",
      "wine on a wooden table",
      "splashed wine on a painted wall",
      "red wine left a ring on my marble counter",
    ],
    cueWords: "granite table worktop",
    answer:
      "Wipe it at once with water and dish soap. On pale stone, leave a paste of baking soda and a little hydrogen peroxide under cling film overnight, and never use vinegar or lemon on marble. On wood or paint, rub very gently with a baking soda paste. Test on a hidden patch first.",
  },
  {
    questions: [
      "How do I stop red wine staining my teeth?",
      "purple teeth and lips",
      "wine mouth",
      "should I brush my teeth after wine",
      "why do my teeth, lips and tongue go purple",
      "How do I avoid the purple mouth I get at tastings?",
      "why does red wine stain teeth",
      "how do I get rid of wine teeth",
    ],
    cueWords: "mouth smile black",
    answer:
      "Sip water between glasses and eat as you drink, especially cheese or crunchy food. Brushing an hour beforehand helps, since pigment clings to plaque. Afterwards, rinse with water and wait at least 30 minutes before brushing, because wine's acid temporarily softens enamel. Lip balm protects lips, and paler reds such as Pinot Noir stain less. The colour comes from grape pigments, which tannin helps to stick, so dark wines such as Malbec and Shiraz are the worst.",
    detail: "The staining is temporary and harmless, and sparkling water helps to rinse it off.",
  },
  {
    questions: [
      "The bottle neck chipped. Can I drink the wine?",
      "glass broke while opening the bottle",
      "can I strain out broken glass",
      "cracked wine bottle",
      "the glass broke at the top while I was opening it",
    ],
    cueWords: "cracked shards",
    answer:
      "If any glass could have fallen inside, throw the wine away. Splinters can be too small to see, and home straining isn't a guarantee. A cracked bottle should go too, as it may break in your hand. Wrap the pieces before binning them, and send the seller a photo if the bottle was defective.",
  },
  {
    questions: [
      "I opened the wrong bottle. Can I reseal it?",
      "opened a wine too early by mistake",
      "can I recork and put it back in the cellar",
      "accidentally cracked the screw cap seal",
      "can I put the cork back and return it to the cellar",
      "Can wine be aged after opening?",
      "will an opened bottle keep improving",
      "can I cellar a recorked bottle",
      "is leaving wine open like ageing it",
    ],
    cueWords: "mistake",
    answer:
      "You can reseal it for days, but not for further ageing, because air has already got in. If nothing was poured, recork it at once and refrigerate it, and it should be good for about a week, or longer with inert gas. Otherwise treat it as luck: decant it and take notes for the remaining bottles.",
    detail:
      "Oxygen starts to oxidise wine as soon as the cork is pulled. Only a needle system such as Coravin lets you sample a bottle and go on cellaring it.",
  },
  {
    questions: [
      "How can I make a cheap wine taste better?",
      "improve bad wine",
      "rescue a disappointing bottle",
      "wine is too sweet what can I do",
      "can I add sugar to dry wine",
      "how do I rescue a bottle I don't like",
      "my wine is too sweet, can I fix it",
      "I'm stuck with six bottles of a red I don't enjoy. Any way to make it drinkable?",
    ],
    cueWords: "improve mediocre doctor",
    answer:
      "Chill it, since cold hides rough edges and sweetness, and give a harsh red some air in a jug. Salty food flatters almost anything. Beyond that, mix it: soda and lemon for a wine that is too sweet, or a little syrup, lemonade or fruit for one that is too dry. Nothing rescues a musty or vinegary bottle. Failing that, turn it into sangria or mulled wine, or cook with it.",
    detail:
      "Decanting or aerating helps most with young reds. A pinch of salt can take the edge off bitterness.",
  },
  {
    questions: [
      "How do I keep fruit flies out of wine?",
      "a fly landed in my glass",
      "gnats in the wine bottle",
      "bug in my wine",
      "a fly landed in my glass and now it tastes off",
    ],
    cueWords: "gnats insect bug",
    answer:
      "Recork the bottle between pours and cover glasses with a coaster. A fly in the glass is harmless, but a single female fruit fly can release a scent strong enough to spoil the taste, so pour a fresh one if it seems off. A saucer of vinegar with a drop of dish soap lures them away.",
    detail: "The scent is a pheromone, and people can detect tiny amounts of it.",
  },
  {
    questions: [
      "Why does wine taste awful after brushing my teeth?",
      "toothpaste and wine",
      "wine tastes strange after mint gum or coffee",
      "all wine suddenly tastes bad to me",
      "wine tastes strange since I had a cold",
    ],
    cueWords: "toothpaste mint gum",
    answer:
      "Toothpaste contains a detergent that briefly blocks sweetness and boosts bitterness, so wine tastes sour and harsh. Mint, gum and coffee interfere too. Wait 30-60 minutes, or eat some bread first. Colds and other infections dull smell and can distort wine for weeks. If the change in your taste persists, mention it to a doctor.",
    detail: "The detergent is sodium lauryl sulphate.",
  },
  {
    questions: [
      "My corkscrew broke off in the cork. What now?",
      "corkscrew is stuck in the bottle",
      "corkscrew pulled straight through the cork",
      "spiral snapped",
      "the screw pulled straight through the cork",
    ],
    cueWords: "worm",
    answer:
      "Grip the broken spiral with pliers and either pull steadily or unscrew it anticlockwise. If the corkscrew has only torn a hole, go in again at an angle through sound cork, or use a two-pronged opener. Failing that, remove the metal, push the cork in with a spoon handle and strain the wine.",
  },
  {
    questions: [
      "How do I get a cork out of an empty bottle?",
      "retrieve a cork from inside the bottle",
      "plastic bag cork trick",
      "decanter stopper is stuck",
      "my decanter stopper is stuck",
    ],
    cueWords: "retrieve",
    answer:
      "Feed a thin plastic bag or a knotted loop of string into the bottle, tip the cork against it near the neck, inflate the bag slightly and pull steadily. For a stuck decanter stopper, wrap the neck in a warm, wet cloth, add a drop of cooking oil and twist very gently. Never force glass.",
  },
  {
    questions: [
      "How do I get rid of the smell of spilled wine?",
      "bottle broke in my car",
      "wine leaked in my suitcase",
      "sour wine odour in the carpet",
      "my car smells after a bottle broke",
    ],
    cueWords: "odour",
    answer:
      "Pick up any glass, blot thoroughly, then rinse with cold water and blot again or use a wet vacuum, because the smell comes from wine left in the padding. Treat it with an enzyme cleaner, cover it with baking soda overnight and vacuum. Let it dry completely with the windows open.",
  },
  {
    questions: [
      "I spilled wine at someone's house. What should I do?",
      "broke the host's wine glass",
      "spilled red wine on another guest",
      "etiquette after a spill",
      "I broke my host's glass",
    ],
    cueWords: "apologise",
    answer:
      "Tell the host at once, apologise once, and offer to blot it with a white cloth and cold water; ask before using any product. Offer to pay for cleaning or to replace a broken glass, and follow up the next day. If it landed on a person, hand them the napkin rather than dabbing at them.",
  },
  {
    questions: [
      "How do I get wine off leather, shoes or skin?",
      "red wine on suede",
      "wine stained my hands",
      "spill on a leather bag",
      "how do I get wine stains off my hands",
    ],
    cueWords: "suede bag",
    answer:
      "Blot leather at once, wipe it with a barely damp cloth and mild soap, let it dry away from heat, then condition it. On suede, blot, cover with cornflour overnight and brush, or take it to a specialist. Avoid peroxide on either. Lemon juice and soap lift stains from your hands.",
  },
];
