import type { Explanation } from "./types";

export const HOME_WINEMAKING_EXPLANATIONS: Explanation[] = [
  {
    questions: [
      "How do I make wine at home?",
      "homemade wine for beginners",
      "what equipment do I need to make my own wine",
      "are wine kits any good",
      "can I make wine from grape juice",
      "can I make wine from the grapes in my garden",
      "is it hard to make your own wine",
    ],
    cueWords: "diy kit first batch",
    answer:
      "Start with a kit or preservative-free grape juice. You need a food-grade bucket, a demijohn or carboy, an airlock, a siphon, a hydrometer, sanitiser and wine yeast. Sanitise everything, ferment at 18-24°C (64-75°F) for about two weeks, siphon off the sediment, let it clear for a month or two, then bottle. Cleanliness and keeping air out matter most. Use the hydrometer to confirm that fermentation has finished before you bottle.",
    detail:
      "From fresh grapes, allow about 7 kg (15 lb) for each gallon, and ferment reds on their skins before pressing.",
  },
  {
    questions: [
      "Is homemade wine safe?",
      "can home made wine make you blind",
      "methanol in homemade wine",
      "is it legal to make wine at home",
      "can homemade wine make you go blind",
      "is it legal to make my own wine",
      "A neighbour gave me wine he made in his shed. Any risk in drinking it?",
      "is there methanol in homemade wine",
      "can home brewed wine make you ill",
    ],
    cueWords: "methanol botulism poison",
    answer:
      "Homemade wine is safe if it is made cleanly from fruit in food-grade equipment. Fermentation produces only traces of methanol; poisonings come from badly distilled or adulterated spirits. A failed batch tastes bad rather than being dangerous, but discard anything mouldy. Making wine for your own use is legal in most countries, while selling or distilling it needs a licence.",
    detail:
      "The alcohol and acidity stop dangerous bacteria from growing. Sanitise everything, and let fermentation finish before bottling. The alcohol level can be higher than you expect unless it was measured.",
  },
  {
    questions: [
      "Why has my fermentation stopped?",
      "stuck fermentation",
      "airlock is not bubbling",
      "my homemade wine won't start fermenting",
      "how to restart fermentation",
      "my airlock stopped bubbling",
      "my wine won't start fermenting",
      "My carboy has gone quiet after five days but the wine is still sweet. What now?",
    ],
    cueWords: "stuck stalled restart batch",
    answer:
      "Check with a hydrometer first: below about 0.998 it has simply finished, and a silent airlock may only mean a leaky lid. If sugar remains, the usual causes are cold, too much sugar, too few nutrients or preservatives in the juice. Warm it to 21-24°C (70-75°F), stir, add yeast nutrient and pitch a starter of a strong yeast such as EC-1118.",
    detail:
      "Foam and bubbling are just carbon dioxide, and it is normal for both to slow after the first week. One that halts early is called a stuck fermentation.",
  },
  {
    questions: [
      "How do I clear homemade wine?",
      "my homemade wine is still cloudy",
      "how to use bentonite or pectic enzyme",
      "how to degas wine",
      "my homemade batch is still cloudy",
    ],
    cueWords: "haze degas finings",
    answer:
      "Time clears most wine: keep it cool and rack it off the sediment every month or two. Trapped gas holds particles up, so degas by stirring once fermentation is over. If haze remains, use pectic enzyme for fruit wines, or a fining agent such as bentonite, and wait two weeks. Don't bottle until you can read through it.",
    detail: "The haze is usually suspended yeast, pectin or protein, and is harmless.",
  },
  {
    questions: [
      "When is homemade wine ready to bottle?",
      "how do I know fermentation is finished",
      "my homemade bottles are popping corks",
      "how long should homemade wine age",
      "why did my homemade bottles pop their corks",
      "my homemade wine has gone fizzy in the bottle",
    ],
    cueWords: "batch bombs explode blow",
    answer:
      "Bottle when the wine is clear, free of gas and has shown the same hydrometer reading, about 0.990-0.996, for a week or more. Bottling with sugar left causes popped corks and burst glass; chill any such bottles and open them carefully. Most homemade whites improve for 3-6 months and reds for 6-18, and are best within three years.",
  },
  {
    questions: [
      "How do I sweeten homemade wine?",
      "what is back sweetening",
      "what does potassium sorbate do",
      "my homemade wine is too dry or tart",
      "how do I back sweeten",
    ],
    cueWords: "batch too dry sorbate",
    answer:
      "Let it ferment dry and clear, then stabilise it with potassium sorbate and a Campden tablet, at the packet doses, before adding any sugar. Otherwise the yeast will start again in the bottle. After a day or two, add sugar syrup to taste; 10-20 grams a litre softens a tart wine. Wait a week before bottling.",
  },
  {
    questions: [
      "How do I measure the alcohol in homemade wine?",
      "how to use a hydrometer",
      "calculate ABV from specific gravity",
      "how much sugar to add for stronger homemade wine",
      "how do I use a hydrometer",
    ],
    cueWords: "specific gravity calculate",
    answer:
      "Take a hydrometer reading before and after fermentation, subtract the second from the first and multiply by 131. For example, 1.090 falling to 0.995 gives about 12.4%. To raise the strength, add roughly 17 grams of sugar a litre for each extra 1%. Starting much above 1.110 risks a stuck fermentation.",
  },
  {
    questions: [
      "Which yeast should I use for homemade wine?",
      "can I use bread yeast to make wine",
      "best wine yeast strain",
      "how much yeast per gallon",
      "can I make wine with bread yeast",
    ],
    cueWords: "baking bakers strain",
    answer:
      "Use a proper wine yeast: one 5 g sachet ferments up to 23 litres (6 US gallons). EC-1118 is a dependable all-rounder, 71B suits fruit wines, and RC212 suits reds. Bread yeast does work, but it may stall at a lower strength, clears poorly and can leave doughy flavours. Wine strains are selected for alcohol tolerance and clean flavour.",
    detail: "It is safe to use, and usually gives up at around 10-14% alcohol.",
  },
  {
    questions: [
      "What are Campden tablets for?",
      "how to sanitise winemaking equipment",
      "how much metabisulphite to add",
      "can I reuse bottles and corks for homemade wine",
      "how do I sterilise winemaking equipment",
    ],
    cueWords: "metabisulfite sanitize",
    answer:
      "Campden tablets are measured doses of sulphite that suppress wild microbes and protect wine from oxygen. Use one crushed tablet per gallon (about 4.5 litres) a day before adding yeast, and again at bottling. Clean equipment first, then treat it with a no-rinse sanitiser. Bottles can be reused that way, but always use new corks.",
  },
  {
    questions: [
      "How do I make vinegar from wine?",
      "homemade red wine vinegar",
      "what is a vinegar mother",
      "turn leftover wine into vinegar",
      "can I turn leftover wine into vinegar",
      "Can I make my own red wine vinegar from the ends of bottles?",
    ],
    cueWords: "mother crock",
    answer:
      "Mix two parts wine with one part water and one part live, unpasteurised vinegar in a wide jar. Cover it with cloth and leave it somewhere warm and dark for one to three months. A jelly-like mother will form, which is normal. Bottle it when it tastes sharp. Don't use it for preserving, as its acidity is unknown.",
    detail:
      "The work is done by acetic acid bacteria, or Acetobacter, which need air to convert the alcohol. Diluting helps because sulphites and high alcohol slow them down.",
  },
  {
    questions: [
      "Why does my homemade wine smell bad?",
      "rotten egg smell during fermentation",
      "homemade wine tastes like vinegar",
      "white film on my homemade wine",
      "my fermenting batch stinks of sulfur",
    ],
    cueWords: "must",
    answer:
      "A rotten-egg smell means stressed yeast: add nutrient if it is still fermenting, or rack it with plenty of splashing. A white film or a Sherry smell means too much air, so rack it, add a Campden tablet and top up the vessel. A strong vinegar smell can't be fixed. Harsh, yeasty flavours in young wine usually fade with time.",
  },
  {
    questions: [
      "When should I rack homemade wine?",
      "primary vs secondary fermentation",
      "how much headspace in a carboy",
      "what is an airlock for",
      "when do I move it to the secondary",
    ],
    cueWords: "siphon carboy headspace",
    answer:
      "Rack it from the bucket into an airlocked demijohn after 5-10 days, when the gravity nears 1.010, then again about a month later, and whenever a thick sediment forms. The airlock lets gas out without letting air in. Once fermentation slows, keep the vessel filled into the neck, topping up with a similar wine.",
  },
  {
    questions: [
      "How do I make wine from berries or other fruit?",
      "homemade blackberry or elderberry wine",
      "country wine recipe",
      "how much fruit per gallon",
      "how do I make blackberry, plum or elderflower wine",
    ],
    cueWords: "country strawberry",
    answer:
      "For 4.5 litres (a gallon), crush about 1.5-2 kg of fruit and add 1 kg of sugar, water, yeast nutrient, pectic enzyme and a Campden tablet. Add wine yeast a day later, stir daily for a week, then strain into a demijohn with an airlock. Rack until clear and bottle after about six months. Cook elderberries first.",
  },
  {
    questions: [
      "How do I bottle homemade wine?",
      "how to cork bottles at home",
      "what size corks do I need",
      "should I soak or boil corks",
      "how do I cork my own bottles",
    ],
    cueWords: "corker",
    answer:
      "Siphon the clear, stable wine into sanitised bottles, leaving about 2 cm below where the cork will end, and insert new corks with a hand or floor corker. Standard bottles take size 9 corks, or size 8 for hand corkers. Don't boil them. Stand the bottles upright for three days, then lay them down. A 23-litre batch fills 30.",
  },
  {
    questions: [
      "Can I make sparkling wine at home?",
      "carbonate wine in a sodastream",
      "how to make homemade wine fizzy",
      "priming sugar for sparkling wine",
      "can I carbonate wine in a SodaStream",
    ],
    cueWords: "diy",
    answer:
      "You can make sparkling wine at home, but only in proper Champagne bottles with crown caps or wired stoppers, as ordinary ones can explode. Add a measured 12-18 grams of sugar a litre and fresh yeast to fully dry, unstabilised wine, and wait three months; wear eye protection. Most soda makers are for water only, and foam violently with wine.",
    detail: "The overflow makes a mess and can void the warranty.",
  },
  {
    questions: [
      "What does a healthy fermentation look like?",
      "is the foam on my fermenting wine normal",
      "should I stir my must",
    ],
    cueWords: "froth bubbling cap",
    answer:
      "Foam, fizzing and a yeasty smell are all normal, and start within a day or two of adding yeast. They come from carbon dioxide gas, and are strongest in the first week, so leave headroom in the bucket. Skins and fruit float up as a cap, which you should push down or stir twice a day with a sanitised spoon. A falling hydrometer reading is the proof of progress. Furry mould or a vinegar smell isn't normal.",
  },
];
