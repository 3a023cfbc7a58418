import type { Explanation } from "./types";

export const ADDITIVES_AND_DIETS_EXPLANATIONS: Explanation[] = [
  {
    questions: [
      "What are sulphites, and why are they in wine?",
      "why does the label say contains sulfites",
      "are sulfites harmful",
      "what does sulphur dioxide do",
      "should I worry about sulfites",
      "why do winemakers add sulfites",
      "are there preservatives in wine",
    ],
    answer:
      "Sulphites (sulfites, or sulphur dioxide) are a preservative that protects wine from oxidation and bacteria. Fermentation makes a little naturally, and most winemakers add more; above 10 mg a litre the label must say so. They are harmless to most people, and dried fruit has far more. A small number, mainly people with asthma, are sensitive and should ask a doctor. They have been used for centuries to keep wine fresh and stable. Despite their reputation, they are unlikely to be behind red wine headaches, since whites usually contain more.",
  },
  {
    questions: [
      "Is there any wine without sulphites?",
      "sulfite free wine",
      "which wines are lowest in sulfites",
      "does red have more sulfites than white",
      "no added sulphur",
      "is organic wine free of sulfites",
      "looking for preservative free wine",
    ],
    answer:
      "No wine is entirely free of sulphites, because yeast produces some, but bottles labelled no added sulphites come close, as does US-certified organic wine. Dry reds generally have the least, with an EU limit of 150 mg a litre, against 200 for whites and up to 400 for sweet wines. Keep low-sulphite wines cool and drink them young. Without that preservative, they spoil and oxidise more easily.",
  },
  {
    questions: [
      "Does European wine have fewer sulphites?",
      "do american wines have more sulfites than french",
      "is exported wine different",
      "is wine in italy additive free",
      "why does wine in europe feel different from wine at home",
    ],
    answer:
      "Sulphite levels are much the same in European and American wine, and producers don't normally make a separate version for export. Both require a warning above 10 mg a litre. If wine feels gentler on holiday, the likelier reasons are lower alcohol, drinking slowly with meals and being relaxed. Legal maximums are higher in the US, but few wines come near them.",
  },
  {
    questions: [
      "Do wine wands and sulphite-removing drops work?",
      "can I remove sulfites from wine",
      "wine purifier filter",
      "does decanting remove sulfites",
    ],
    answer:
      "Drops based on hydrogen peroxide do neutralise some sulphites, but they can dull the wine, and independent evidence that wands or filters prevent symptoms is thin. Decanting removes almost none. None of them touches the alcohol, which is the main cause of feeling unwell. Don't rely on them if you have a diagnosed sensitivity. Drinking less, with food and water, is a surer remedy.",
  },
  {
    questions: [
      "Is wine vegan?",
      "why is some wine not vegetarian",
      "are animal products used in wine",
      "why does the label say contains egg milk or fish",
      "how to find vegan wine",
      "can vegetarians drink any wine",
      "is it true wine has fish bladder or gelatin in it",
    ],
    answer:
      "Not all wine is vegan. Some wine is clarified, or fined, with animal products: egg white, casein from milk, gelatin, or isinglass from fish. They are removed before bottling, but their use makes the wine unsuitable for vegans. Many producers use bentonite clay or pea protein instead. Look for a vegan logo or the word unfined; organic doesn't mean vegan. Labels don't always have to mention fining agents, so check the producer's website if you are unsure. Wines fined only with egg or milk suit vegetarians.",
  },
  {
    questions: [
      "Is wine gluten-free?",
      "can coeliacs drink wine",
      "does wine contain wheat",
      "gluten in wine barrels",
      "is there gluten in wine",
    ],
    answer:
      "Wine is made from grapes and is naturally gluten-free. Wheat paste is occasionally used to seal barrels, but tests find any residue to be far below the 20 parts per million limit for gluten-free food. Flavoured wine drinks and coolers may contain barley malt, so read those labels. If you have coeliac disease and react, ask your doctor.",
  },
  {
    questions: [
      "Does wine contain dairy, nuts or yeast?",
      "is wine lactose free",
      "allergens in wine",
      "is there yeast left in wine",
    ],
    answer:
      "Wine contains no lactose or nuts; creamy and nutty are only descriptions, and lactic acid isn't dairy. Milk or egg proteins are sometimes used for fining, and EU, UK and Australian labels must declare detectable traces. Filtered wine has very little yeast left. Vermouth and flavoured wines may contain other ingredients. With a serious allergy, check with the producer and your doctor.",
  },
  {
    questions: [
      "How many calories are in wine?",
      "calories in a glass of red or white",
      "calories in a bottle",
      "is wine fattening",
      "lowest calorie wine",
      "does red or white have more calories",
      "how many calories in champagne or prosecco",
    ],
    answer:
      "A 150 ml (5 oz) glass of dry wine has about 120-125 calories, and a bottle about 600-650. Most come from alcohol, at 7 calories a gram, so strength matters more than colour. A 125 ml glass of Brut sparkling has around 90, while a 15% red has 140 or more for 150 ml. Smaller pours save the most. Sweet and fortified wines add sugar on top: a small 75 ml glass of Port has about 115.",
  },
  {
    questions: [
      "How much sugar is in wine?",
      "carbs in a glass of wine",
      "which wine has the least sugar",
      "is wine keto friendly",
      "low carb wine",
      "how many grams of sugar in dry red wine",
      "does red or white have more sugar",
    ],
    answer:
      "Dry wine has very little: usually under 1 gram of sugar and about 3-4 grams of carbohydrate in a 150 ml glass. Off-dry wines have 2-5 grams of sugar, and Moscato or dessert wines 10-20. The lowest are Brut Nature sparkling and bone-dry wines such as Muscadet, Chablis, Sauvignon Blanc and Chianti. Inexpensive smooth red blends often have more. What sugar there is comes from the grapes, left over after fermentation, and dry reds and dry whites differ very little.",
  },
  {
    questions: [
      "Which wines are low in alcohol?",
      "lighter wine under 11 percent",
      "naturally low alcohol wine",
      "weakest wine",
      "I want a wine that is not too strong",
      "which red has the lowest alcohol",
    ],
    answer:
      "Moscato d'Asti (about 5.5%), German Riesling Kabinett (7.5-10%), Vinho Verde (9-11%), Hunter Valley Semillon and Txakoli (around 11%) are all naturally light. For reds, try Lambrusco at about 11%, or Beaujolais and Loire reds at 12-12.5%. The very lowest are usually sweet, since some sugar is left unfermented. A spritzer halves the strength. Cool climates help, because less ripe grapes have less sugar to ferment.",
  },
  {
    questions: [
      "How many units are in wine?",
      "standard drinks in a bottle",
      "how does wine compare with beer or a shot",
      "how to calculate alcohol units",
      "is a glass of wine the same as a beer",
    ],
    answer:
      "A 750 ml bottle at 13.5% holds about 10 UK units, or nearly six US standard drinks. A 175 ml glass is about 2.4 units. For units, multiply the millilitres by the percentage and divide by 1,000. A 5 oz glass of 12% wine has the same alcohol as a 12 oz beer or a 1.5 oz shot.",
  },
  {
    questions: [
      "What is organic wine?",
      "is organic wine better",
      "organic wine vs made with organic grapes",
      "are there pesticides in wine",
      "what does organic mean on a wine label",
      "how is organic wine different from regular wine",
    ],
    answer:
      "Organic wine comes from grapes grown without synthetic pesticides, herbicides or fertilisers. In the EU it may contain added sulphites at reduced limits; in the US it may not, so many bottles say made with organic grapes instead. It tends to have lower residues, but has the same alcohol and doesn't automatically taste better. Many good growers farm organically without certification. Certification is about farming and the environment rather than your health.",
  },
  {
    questions: [
      "What is biodynamic wine?",
      "biodynamic vs organic",
      "what is demeter certification",
      "cow horns and moon farming",
      "what does biodynamic mean on a label",
      "is biodynamic wine nonsense or does it taste better",
    ],
    answer:
      "Biodynamic wine comes from organic farming with added practices from Rudolf Steiner's 1920s teaching: treating the farm as one organism, using herbal and manure preparations, and timing work by the lunar calendar. Demeter and Biodyvin certify it. There is little evidence that it beats ordinary organic farming, but it demands close attention, and many outstanding estates use it. The rules also limit additives and sulphites in the cellar.",
  },
  {
    questions: [
      "What is natural wine?",
      "natural vs organic wine",
      "what does low intervention mean",
      "difference between natural organic and biodynamic",
      "raw wine",
      "what makes a wine count as natural",
    ],
    answer:
      "Natural wine is made with minimal intervention: organically or biodynamically grown grapes, wild yeast, no additives, little or no added sulphite and usually no filtering. Organic and biodynamic are certified and mostly concern farming, while natural has no legal definition in most countries and concerns the cellar too. It ranges from pure and juicy to cloudy and funky. Store it cool. It contains just as much alcohol as other wine, and there is no good evidence that it is healthier.",
  },
  {
    questions: [
      "What additives are allowed in wine?",
      "is cheap wine full of chemicals",
      "what is mega purple",
      "why is there no ingredients list",
      "what is clean wine",
      "what ingredients go into wine besides grapes",
    ],
    answer:
      "Common additions are sulphites, yeast, tartaric acid, tannin, enzymes and fining agents, all regulated. Some mass-market reds also use grape concentrate, such as Mega Purple, for colour and sweetness. EU wines made since December 2023 must list ingredients, often by QR code; most other countries don't require it. Clean wine is a marketing phrase with no definition. Cheap wine isn't unsafe; it is simply more likely to have been adjusted for consistency.",
  },
  {
    questions: [
      "Which wine is most sustainable?",
      "eco friendly wine",
      "carbon footprint of wine",
      "what does certified sustainable or regenerative mean",
      "what does sustainable mean on a wine label",
    ],
    answer:
      "Packaging is the easiest thing to judge: glass makes up around a third or more of wine's carbon footprint, so boxes, cans and light bottles help most. Shipping by sea adds fairly little. Sustainable certifications cover water, energy and workers but allow some synthetic sprays, while regenerative ones focus on soil health. Fairtrade addresses pay and conditions.",
  },
  {
    questions: [
      "What makes a wine kosher?",
      "what is mevushal",
      "is kosher wine always sweet",
      "kosher for passover wine",
      "how is kosher wine different from regular wine",
    ],
    answer:
      "Kosher wine is handled only by Sabbath-observant Jews from crushing to bottling and uses only kosher ingredients. Mevushal wine has been flash-heated, so that it stays kosher whoever pours it. Passover wine must also avoid any contact with leavened grain. It needn't be sweet: there are fine dry examples from Israel, France and California. Look for the certification mark. The grapes and methods are otherwise the same, under a rabbi's supervision.",
  },
  {
    questions: [
      "Is any wine halal?",
      "can muslims have alcohol free wine",
      "is food cooked with wine halal",
      "halal alternative to wine",
    ],
    answer:
      "Ordinary wine isn't halal, and most scholars also rule out food cooked with it, since some alcohol always remains. Opinions differ on dealcoholised wine, although some 0.0% drinks carry halal certification. For guests, the safe course is sparkling juice or tea, and stock with lemon in the cooking. If in doubt, ask them.",
  },
  {
    questions: [
      "Does wine contain caffeine, fat or vitamins?",
      "nutritional value of wine",
      "is there iron or potassium in wine",
      "does wine count as fruit",
    ],
    answer:
      "Wine has no caffeine or fat, and almost no protein, fibre or vitamins. A glass provides a little potassium and a trace of iron, but nothing that makes it a useful source of nutrients, and it doesn't count as fruit. Its calories come from alcohol and any sugar. A few tonic wines do have caffeine added.",
  },
  {
    questions: [
      "Is there arsenic or glyphosate in wine?",
      "heavy metals in wine",
      "pesticide residue levels",
      "should I worry about toxins in cheap wine",
    ],
    answer:
      "Traces of both can be detected in many wines, as in many foods, but surveys generally find them well below legal limits for wine. Scare stories often apply drinking-water limits, which assume litres a day. Organic wines tend to have lower pesticide residues. By far the most significant risk in any wine is the alcohol.",
  },
  {
    questions: [
      "Are light or zero-sugar wines different?",
      "what is skinny or diet wine",
      "is sugar free wine a gimmick",
      "no added sugar wine",
    ],
    answer:
      "Zero-sugar claims are mostly marketing, since nearly all dry wine has under a gram of sugar a glass, and almost none has sugar added for sweetness. Wines sold as light do save calories, typically 80-90 a glass instead of 120, because some alcohol has been removed. A smaller pour or a spritzer does the same.",
  },
  {
    questions: [
      "Is red wine dyed?",
      "is colouring added to wine",
      "why did wine turn my tongue black",
      "why does wine turn blue when I rinse the glass",
    ],
    answer:
      "Artificial dyes are illegal in wine, although some inexpensive reds are deepened with grape concentrate. Thick-skinned grapes such as Malbec naturally have enough pigment to stain your tongue. Those pigments change colour with acidity, which is why the dregs turn blue-grey in tap water. It is harmless chemistry.",
  },
  {
    questions: [
      "How long does alcohol-free wine keep?",
      "does non alcoholic wine expire",
      "can I cook with alcohol free wine",
      "can dealcoholised wine age",
    ],
    answer:
      "Alcohol-free wine doesn't keep as long as ordinary wine, since it lacks alcohol as a preservative. Follow the best-before date, usually one to two years, and don't try to age it. Once open, refrigerate it and finish it within three days. It works in cooking, but is often sweeter than dry wine, so add a squeeze of lemon.",
  },
];
