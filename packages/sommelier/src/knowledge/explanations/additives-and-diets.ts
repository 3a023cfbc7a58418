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
      "should I be worried about sulfites",
      "why do winemakers add sulfur",
      "what do sulfites do",
      "are sulfites natural or added",
      "Every bottle I pick up has a sulfite warning on the back. What are they for and are they harmful?",
      "Why would a winery put sulfur dioxide into perfectly good wine?",
      "do all wines contain sulfites",
      "what is the preservative in wine",
      "are sulfites in wine bad",
      "why do people blame sulfites",
      "what does preservative 220 on the label mean",
      "how much sulfur is put in wine",
    ],
    cueWords:
      "warning preservative chemical added antioxidant antimicrobial harmful avoid sensitive purpose function role necessary",
    answer:
      "Sulphites (sulfites, or sulphur dioxide) are a preservative that protects wine from oxidation and bacteria. Fermentation makes a little naturally, and most winemakers add more; above 10 mg a litre the label must say so. They are harmless to most people, and dried fruit has far more. A small number, mainly people with asthma, are sensitive and should ask a doctor. They have been used for centuries to keep wine fresh and stable. Despite their reputation, they are unlikely to be behind red wine headaches, since whites usually contain more.",
    detail:
      "As an antioxidant and antimicrobial they stop browning, spoilage and refermentation, which lets wine travel and age. A typical bottle holds 50-150 parts per million, and roughly 1% of people react to them.",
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
      "does red or white have more sulfites",
      "can I buy wine with no sulfites at all",
      "is there such a thing as sulfite free wine",
      "My aunt wants a wine with zero sulfites. Does such a thing exist?",
      "Is it true that whites carry more sulfites than reds?",
      "do sweet wines have more sulfites than dry ones",
      "how do I find wine with no added sulfites",
      "does red wine have the most sulfites",
      "can wine be made without sulfur",
      "which wine has the fewest preservatives",
    ],
    cueWords: "none free avoid zero least preservative unsulphured nsa fewer reduce",
    answer:
      "No wine is entirely free of sulphites, because yeast produces some, but bottles labelled no added sulphites come close, as does US-certified organic wine. Dry reds generally have the least, with an EU limit of 150 mg a litre, against 200 for whites and up to 400 for sweet wines. Keep low-sulphite wines cool and drink them young. Without that preservative, they spoil and oxidise more easily.",
    detail:
      "Reds need less because their tannin is a natural antioxidant, while sweet whites need most to stop the sugar refermenting. The traces left by fermentation occur naturally, usually at 5-20 parts per million.",
  },
  {
    questions: [
      "Does European wine have fewer sulphites?",
      "do american wines have more sulfites than french",
      "is exported wine different",
      "is wine in italy additive free",
      "why does wine in europe feel different from wine at home",
      "why can I drink wine in Italy or France and feel fine but not at home",
      "do they add extra sulfites to wine exported to America",
      "People keep telling me wine in Europe has no sulfites, unlike ours. Any truth in that?",
      "are French and Italian wines free of sulfites",
      "is the wine sold in Europe different from the same wine sold here",
      "does American wine have more preservatives",
    ],
    cueWords: "europe imported abroad vacation export preservatives usa",
    answer:
      "Sulphite levels are much the same in European and American wine, and producers don't normally make a separate version for export. Both require a warning above 10 mg a litre. If wine feels gentler on holiday, the likelier reasons are lower alcohol, drinking slowly with meals and being relaxed. Legal maximums are higher in the US, but few wines come near them.",
    detail:
      "The myth grew because US labels carried the warning from 1987, nearly twenty years before European ones did. Almost every winery in the world adds some, and fermentation produces a little naturally.",
  },
  {
    questions: [
      "Do wine wands and sulphite-removing drops work?",
      "can I remove sulfites from wine",
      "wine purifier filter",
      "does decanting remove sulfites",
      "do wine purifiers do anything",
      "can I filter the sulfites out of my glass",
      "do sulfite removers work",
    ],
    cueWords: "purewine ullo purifier wand drops filter remove gadget",
    answer:
      "Drops based on hydrogen peroxide do neutralise some sulphites, but they can dull the wine, and independent evidence that wands or filters prevent symptoms is thin. Decanting removes almost none. None of them touches the alcohol, which is the main cause of feeling unwell. Don't rely on them if you have a diagnosed sensitivity. Drinking less, with food and water, is a surer remedy.",
    detail:
      "Sulphites (sulfites) are rarely the cause of trouble in the first place, and removing them makes the wine oxidise faster.",
  },
  {
    questions: [
      "Is wine vegan?",
      "why is some wine not vegetarian",
      "are animal products used in wine",
      "can vegetarians drink any wine",
      "is it true wine has fish bladder or gelatin in it",
      "why would wine not be suitable for vegetarians",
      "are fish bladders or eggs used in making wine",
      "what animal products are in wine",
      "what makes a wine vegan or not",
      "I'm cooking for a vegan friend and she asked me to check the wine. How could it not be vegan?",
      "What do egg whites and gelatin have to do with wine?",
      "does wine have animal ingredients",
      "why does this bottle have a vegan symbol, isn't all wine plant based",
      "what is isinglass doing in wine",
      "can strict vegetarians have wine",
    ],
    cueWords:
      "plant based animal gelatine isinglass bladder milk egg fining clarify derived byproduct suitable",
    answer:
      "Not all wine is vegan. Some wine is clarified, or fined, with animal products: egg white, casein from milk, gelatin, or isinglass from fish. They are removed before bottling, but their use makes the wine unsuitable for vegans. Many producers use bentonite clay or pea protein instead. Look for a vegan logo or the word unfined; organic doesn't mean vegan. Labels don't always have to mention fining agents, so check the producer's website if you are unsure. Wines fined only with egg or milk suit vegetarians.",
    detail:
      "Fining agents bind to haze and harsh tannin and sink, so they are processing aids rather than ingredients. Directories such as Barnivore list vegan producers.",
  },
  {
    questions: [
      "Is wine gluten-free?",
      "can coeliacs drink wine",
      "does wine contain wheat",
      "gluten in wine barrels",
      "is there gluten in wine",
      "can a celiac drink wine",
      "is there wheat in wine",
      "is wine safe on a gluten free diet",
      "do oak barrels put gluten in wine",
    ],
    cueWords: "flour paste barrel intolerance grain",
    answer:
      "Wine is made from grapes and is naturally gluten-free. Wheat paste is occasionally used to seal barrels, but tests find any residue to be far below the 20 parts per million limit for gluten-free food. Flavoured wine drinks and coolers may contain barley malt, so read those labels. If you have coeliac disease and react, ask your doctor.",
    detail:
      "Gluten is also permitted as a fining agent, but is almost never used. Wines made in stainless steel avoid the question altogether. Sparkling and fortified wines are gluten-free too.",
  },
  {
    questions: [
      "Does wine contain dairy, nuts or yeast?",
      "is wine lactose free",
      "allergens in wine",
      "is there yeast left in wine",
      "why does the label say contains milk or eggs",
    ],
    cueWords: "allergen casein albumin fish traces peanut",
    answer:
      "Wine contains no lactose or nuts; creamy and nutty are only descriptions, and lactic acid isn't dairy. Milk or egg proteins are sometimes used for fining, and EU, UK and Australian labels must declare detectable traces. Filtered wine has very little yeast left. Vermouth and flavoured wines may contain other ingredients. With a serious allergy, check with the producer and your doctor.",
    detail:
      "Those proteins clarify the wine by binding to particles, and are then racked or filtered out, so little or none remains.",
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
      "does red or white have fewer calories",
      "best wine when on a diet",
      "how many calories in a bottle",
      "I'm watching my weight. Roughly how much does a glass of red add?",
      "how many calories does a glass of wine have",
      "which wine is lowest in calories",
      "does Prosecco have fewer calories than wine",
      "where do the calories in wine come from",
    ],
    cueWords: "weight slimming lose diet energy skinny kilojoules waistline count",
    answer:
      "A 150 ml (5 oz) glass of dry wine has about 120-125 calories, and a bottle about 600-650. Most come from alcohol, at 7 calories a gram, so strength matters more than colour. A 125 ml glass of Brut sparkling has around 90, while a 15% red has 140 or more for 150 ml. Smaller pours save the most. Sweet and fortified wines add sugar on top: a small 75 ml glass of Port has about 115.",
    detail:
      "For the fewest, choose a dry wine that is low in alcohol, such as Brut sparkling, Vinho Verde or Muscadet.",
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
      "which wines have the least sugar",
      "what wine can I have on keto",
      "I'm cutting carbs. Is there much sugar in a dry red?",
      "is wine high in sugar",
      "how many carbs are in a glass",
      "does red or white have less sugar",
      "how can I find out the sugar content of a bottle",
    ],
    cueWords: "carbs low carb diet grams residual",
    answer:
      "Dry wine has very little: usually under 1 gram of sugar and about 3-4 grams of carbohydrate in a 150 ml glass. Off-dry wines have 2-5 grams of sugar, and Moscato or dessert wines 10-20. The lowest are Brut Nature sparkling and bone-dry wines such as Muscadet, Chablis, Sauvignon Blanc and Chianti. Inexpensive smooth red blends often have more. What sugar there is comes from the grapes, left over after fermentation, and dry reds and dry whites differ very little.",
    detail:
      "That leftover is called residual sugar. Labels rarely state it, but the producer's technical sheet usually does.",
  },
  {
    questions: [
      "Which wines are low in alcohol?",
      "lighter wine under 11 percent",
      "naturally low alcohol wine",
      "weakest wine",
      "I want a wine that is not too strong",
      "which red has the lowest alcohol",
      "what are some lighter wines for daytime drinking",
      "I want something weaker than 12 percent",
      "which reds or whites have the lowest ABV",
      "what is the lowest alcohol wine",
      "why is Moscato so low in alcohol",
    ],
    cueWords: "weak weakest lunch session abv gentle mild",
    answer:
      "Moscato d'Asti (about 5.5%), German Riesling Kabinett (7.5-10%), Vinho Verde (9-11%), Hunter Valley Semillon and Txakoli (around 11%) are all naturally light. For reds, try Lambrusco at about 11%, or Beaujolais and Loire reds at 12-12.5%. The very lowest are usually sweet, since some sugar is left unfermented. A spritzer halves the strength. Cool climates help, because less ripe grapes have less sugar to ferment.",
    detail:
      "Check the ABV on the label: under 12.5% counts as low. Dealcoholised and reduced-alcohol wines go lower still, although they lose some body.",
  },
  {
    questions: [
      "How many units are in wine?",
      "standard drinks in a bottle",
      "how does wine compare with beer or a shot",
      "how to calculate alcohol units",
      "is a glass of wine the same as a beer",
      "how does a glass of wine compare with a beer or a shot",
      "how many standard drinks in a bottle",
      "how many drinks are in a bottle of wine",
    ],
    cueWords: "equivalent pint spirits measure",
    answer:
      "A 750 ml bottle at 13.5% holds about 10 UK units, or nearly six US standard drinks. A 175 ml glass is about 2.4 units. For units, multiply the millilitres by the percentage and divide by 1,000. A 5 oz glass of 12% wine has the same alcohol as a 12 oz beer or a 1.5 oz shot.",
    detail:
      "A US standard drink contains 14 grams of pure alcohol, and a UK unit 8. Large pours and wines of 14-15% add up quickly.",
  },
  {
    questions: [
      "What is organic wine?",
      "is organic wine better",
      "organic wine vs made with organic grapes",
      "are there pesticides in wine",
      "what does organic mean on a wine label",
      "how is organic wine different from regular wine",
      "does organic wine contain sulfites",
      "what does made with organic grapes mean",
      "What does a winery have to do to put organic on the label?",
      "Is paying extra for organic wine getting me anything?",
      "what is the difference between organic wine and wine from organic grapes",
      "is organic wine sulfite free",
      "does organic wine taste different",
      "what are the rules for organic certification",
    ],
    cueWords: "certified usda pesticide chemical spray farming eco bio",
    answer:
      "Organic wine comes from grapes grown without synthetic pesticides, herbicides or fertilisers. In the EU it may contain added sulphites at reduced limits; in the US it may not, so many bottles say made with organic grapes instead. It tends to have lower residues, but has the same alcohol and doesn't automatically taste better. Many good growers farm organically without certification. Certification is about farming and the environment rather than your health.",
    detail:
      "Even with none added, fermentation leaves a trace of natural sulphites (sulfites). Biodynamic farming goes further, adding compost preparations and a lunar calendar, while natural wine is an unregulated term for minimal intervention in the cellar.",
  },
  {
    questions: [
      "What is biodynamic wine?",
      "biodynamic vs organic",
      "what is demeter certification",
      "cow horns and moon farming",
      "what does biodynamic mean on a label",
      "is biodynamic wine nonsense or does it taste better",
      "how is biodynamic different from organic",
      "why do growers bury cow horns and follow the moon",
      "A winery we toured said it farms by the phases of the moon. What's that about?",
      "is biodynamics scientific",
      "is biodynamic wine better than conventional",
      "what is Demeter certified",
    ],
    cueWords: "moon phases astrology cosmic holistic horn manure steiner demeter",
    answer:
      "Biodynamic wine comes from organic farming with added practices from Rudolf Steiner's 1920s teaching: treating the farm as one organism, using herbal and manure preparations, and timing work by the lunar calendar. Demeter and Biodyvin certify it. There is little evidence that it beats ordinary organic farming, but it demands close attention, and many outstanding estates use it. The rules also limit additives and sulphites in the cellar.",
    detail:
      "Like organic growers, they use no synthetic pesticides or chemical fertilisers. The approach is holistic: the vineyard is run as a self-sustaining ecosystem with compost, animals and cover crops.",
  },
  {
    questions: [
      "What is natural wine?",
      "natural vs organic wine",
      "what does low intervention mean",
      "difference between natural organic and biodynamic",
      "raw wine",
      "what makes a wine count as natural",
      "isn't all wine natural",
      "how do organic, biodynamic and natural wines differ",
      "is natural wine the same as organic",
      "The trendy bar near me only pours natural wine. What makes it different from the usual stuff?",
      "what counts as a natural wine",
      "why does natural wine taste so different",
      "is there an official definition of natural wine",
      "what is minimal intervention winemaking",
    ],
    cueWords: "natty raw minimal intervention hipster zero trend additives definition",
    answer:
      "Natural wine is made with minimal intervention: organically or biodynamically grown grapes, wild yeast, no additives, little or no added sulphite and usually no filtering. Organic and biodynamic are certified and mostly concern farming, while natural has no legal definition in most countries and concerns the cellar too. It ranges from pure and juicy to cloudy and funky. Store it cool. It contains just as much alcohol as other wine, and there is no good evidence that it is healthier.",
    detail:
      "Organic means no synthetic pesticides or other farm chemicals, and biodynamic adds Rudolf Steiner's preparations and lunar calendar.",
  },
  {
    questions: [
      "What additives are allowed in wine?",
      "is cheap wine full of chemicals",
      "what is mega purple",
      "why is there no ingredients list",
      "what is clean wine",
      "what ingredients go into wine besides grapes",
      "what else is in wine besides grapes",
      "why is there no ingredient list on wine",
      "do wineries add chemicals or flavourings",
      "Food has to list its ingredients, so why doesn't wine?",
      "What are producers allowed to add to wine?",
      "what ingredients go into wine",
      "why don't wine labels show nutrition facts",
      "is mass market wine full of additives",
      "what gets added during winemaking",
    ],
    cueWords:
      "chemicals nutrition label ingredients added manipulated cheap allowed permitted legal put",
    answer:
      "Common additions are sulphites, yeast, tartaric acid, tannin, enzymes and fining agents, all regulated. Some mass-market reds also use grape concentrate, such as Mega Purple, for colour and sweetness. EU wines made since December 2023 must list ingredients, often by QR code; most other countries don't require it. Clean wine is a marketing phrase with no definition. Cheap wine isn't unsafe; it is simply more likely to have been adjusted for consistency.",
    detail:
      "In the US, wine labels are regulated by the alcohol tax bureau, the TTB, rather than by the FDA, and more than 60 additives and processing aids are permitted. Most are filtered out or occur in grapes anyway.",
  },
  {
    questions: [
      "Which wine is most sustainable?",
      "eco friendly wine",
      "carbon footprint of wine",
      "what does certified sustainable or regenerative mean",
      "what does sustainable mean on a wine label",
      "what is the most eco friendly wine",
    ],
    cueWords: "environment green planet carbon footprint ethical",
    answer:
      "Packaging is the easiest thing to judge: glass makes up around a third or more of wine's carbon footprint, so boxes, cans and light bottles help most. Shipping by sea adds fairly little. Sustainable certifications cover water, energy and workers but allow some synthetic sprays, while regenerative ones focus on soil health. Fairtrade addresses pay and conditions.",
    detail:
      "Organic and biodynamic seals cover how the grapes were farmed, and buying local wine or wine shipped in bulk cuts transport emissions.",
  },
  {
    questions: [
      "What makes a wine kosher?",
      "what is mevushal",
      "is kosher wine always sweet",
      "kosher for passover wine",
      "how is kosher wine different from regular wine",
      "is kosher wine boiled or blessed",
      "what does mevushal mean",
      "what wine can be served at Passover",
      "is all kosher wine sweet",
    ],
    cueWords: "jewish passover seder rabbi pasteurised manischewitz",
    answer:
      "Kosher wine is handled only by Sabbath-observant Jews from crushing to bottling and uses only kosher ingredients. Mevushal wine has been flash-heated, so that it stays kosher whoever pours it. Passover wine must also avoid any contact with leavened grain. It needn't be sweet: there are fine dry examples from Israel, France and California. Look for the certification mark. The grapes and methods are otherwise the same, under a rabbi's supervision.",
    detail:
      "No blessing is involved. Modern flash pasteurisation takes seconds and affects the flavour far less than the old practice of boiling.",
  },
  {
    questions: [
      "Is any wine halal?",
      "can muslims have alcohol free wine",
      "is food cooked with wine halal",
      "halal alternative to wine",
      "can Muslims eat food cooked with wine",
    ],
    cueWords: "islam muslim haram religious",
    answer:
      "Ordinary wine isn't halal, and most scholars also rule out food cooked with it, since some alcohol always remains. Opinions differ on dealcoholised wine, although some 0.0% drinks carry halal certification. For guests, the safe course is sparkling juice or tea, and stock with lemon in the cooking. If in doubt, ask them.",
  },
  {
    questions: [
      "Does wine contain caffeine, fat or vitamins?",
      "nutritional value of wine",
      "is there iron or potassium in wine",
      "does wine count as fruit",
      "does wine have any nutritional value",
    ],
    cueWords: "nutrients protein iron minerals",
    answer:
      "Wine has no caffeine or fat, and almost no protein, fibre or vitamins. A glass provides a little potassium and a trace of iron, but nothing that makes it a useful source of nutrients, and it doesn't count as fruit. Its calories come from alcohol and any sugar. A few tonic wines do have caffeine added.",
  },
  {
    questions: [
      "Is there arsenic or glyphosate in wine?",
      "heavy metals in wine",
      "pesticide residue levels",
      "should I worry about toxins in cheap wine",
      "are there pesticides or heavy metals in wine",
    ],
    cueWords: "roundup toxins contamination weedkiller",
    answer:
      "Traces of both can be detected in many wines, as in many foods, but surveys generally find them well below legal limits for wine. Scare stories often apply drinking-water limits, which assume litres a day. Organic wines tend to have lower pesticide residues. By far the most significant risk in any wine is the alcohol.",
  },
  {
    questions: [
      "Are light or zero-sugar wines different?",
      "what is skinny or diet wine",
      "is sugar free wine a gimmick",
      "no added sugar wine",
      "is skinny or fit wine a con",
    ],
    cueWords: "diet clean marketing better for",
    answer:
      "Zero-sugar claims are mostly marketing, since nearly all dry wine has under a gram of sugar a glass, and almost none has sugar added for sweetness. Wines sold as light do save calories, typically 80-90 a glass instead of 120, because some alcohol has been removed. A smaller pour or a spritzer does the same.",
  },
  {
    questions: [
      "Is red wine dyed?",
      "is colouring added to wine",
      "why did wine turn my tongue black",
      "why does wine turn blue when I rinse the glass",
      "why does my glass turn blue when I rinse it",
    ],
    cueWords: "colouring dye artificial tongue sink",
    answer:
      "Artificial dyes are illegal in wine, although some inexpensive reds are deepened with grape concentrate. Thick-skinned grapes such as Malbec naturally have enough pigment to stain your tongue. Those pigments change colour with acidity, which is why the dregs turn blue-grey in tap water. It is harmless chemistry.",
    detail:
      "A red wine's colour comes naturally from pigments in the grape skins, called anthocyanins.",
  },
  {
    questions: [
      "How long does alcohol-free wine keep?",
      "does non alcoholic wine expire",
      "can I cook with alcohol free wine",
      "can dealcoholised wine age",
      "does non alcoholic wine go off",
    ],
    cueWords: "expiry opened",
    answer:
      "Alcohol-free wine doesn't keep as long as ordinary wine, since it lacks alcohol as a preservative. Follow the best-before date, usually one to two years, and don't try to age it. Once open, refrigerate it and finish it within three days. It works in cooking, but is often sweeter than dry wine, so add a squeeze of lemon.",
    detail: "Store unopened bottles somewhere cool and dark.",
  },
  {
    questions: [
      "Does wine contain methanol or other harmful alcohols?",
      "is cheap wine less safe than expensive wine",
    ],
    cueWords: "poison",
    answer:
      "All wine contains a trace of methanol, formed from the pectin in grape skins, at levels similar to fruit juice and well within legal limits. Cheap wine from a legitimate shop meets the same safety rules as expensive wine. Poisonings come from illegally distilled or deliberately adulterated drinks. The significant risk in any wine is its ordinary alcohol, ethanol.",
  },
  {
    questions: [
      "How can I tell if a wine is vegan?",
      "which wines are vegan friendly",
      "how do I know if a bottle is suitable for vegans",
    ],
    cueWords: "label find",
    answer:
      "Look for a vegan logo, or for the words unfined and unfiltered, which mean that no fining agent was used. Kosher wines avoid gelatin and isinglass, though some use egg white. Labels needn't mention animal-derived fining agents, apart from detectable egg or milk in some countries, so check the producer's website or the Barnivore directory. Organic and biodynamic wines aren't necessarily vegan.",
  },
  {
    questions: [
      "Does alcohol-free wine taste like real wine?",
      "is non alcoholic wine any good",
      "does alcohol free wine contain any alcohol",
    ],
    cueWords: "zero",
    answer:
      "Alcohol-free wine resembles wine, but tastes thinner and often sweeter, because alcohol supplies body and carries aroma, and sugar is added to replace it. Sparkling styles and aromatic whites are the most convincing, and reds the least. Serve it well chilled. It may contain up to 0.5% alcohol, so choose one labelled 0.0% if you need to avoid it entirely.",
  },
];
