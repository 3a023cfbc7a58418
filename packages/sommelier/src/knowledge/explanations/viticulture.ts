import type { Explanation } from "./types";

export const VITICULTURE_EXPLANATIONS: Explanation[] = [
  {
    questions: [
      "What is terroir?",
      "what does terroir mean",
      "why does the same grape taste different in different places",
      "is terroir real",
      "does it matter where the grapes are grown",
    ],
    answer:
      "Terroir is the combination of soil, climate, slope and local tradition that makes wine from one place taste different from another's, even with the same grape. The effects of temperature, sunlight and water supply are well proven; the idea that you taste the rocks themselves is not. Compare a Chablis with a Californian Chardonnay to get the idea. The word is French, and is often translated as a sense of place.",
  },
  {
    questions: [
      "How does climate affect wine?",
      "cool climate vs warm climate",
      "why are wines from hot countries stronger",
      "what does cool climate mean",
      "does hot weather where grapes grow change the wine",
    ],
    answer:
      "Warm climates ripen grapes further, giving more sugar and so more alcohol, fuller body, softer acidity and riper fruit flavours. Cool climates give lighter, crisper wines with tart fruit and herbal notes. Compare peppery northern Rhône Syrah with rich Barossa Shiraz. Altitude, fog and sea breezes can make cool pockets in hot countries. So the same grape can taste very different from one region to another.",
  },
  {
    questions: [
      "How does soil affect wine?",
      "best soil for vines",
      "why do vines like poor soil",
      "limestone clay or gravel",
      "what is volcanic wine",
    ],
    answer:
      "Soil matters mainly by controlling water, warmth and vigour. Poor, well-drained ground makes vines put their energy into small, concentrated grapes rather than leaves. Warm gravel suits Cabernet, cool clay suits Merlot, and limestone gives fresh Chardonnay and Pinot Noir. Volcanic soils, as on Etna and Santorini, are associated with savoury, salty wines. It is one part of terroir, along with climate and slope.",
  },
  {
    questions: [
      "Why do altitude and slope matter?",
      "high altitude wine",
      "why are vineyards on hills",
      "what is diurnal range",
    ],
    answer:
      "Higher vineyards are cooler, by about 0.6°C for every 100 metres, with strong sun and cold nights. That day-to-night swing, the diurnal range, lets grapes ripen while keeping acidity and aroma, as in Mendoza. Slopes add drainage, shed frost and, when they face the sun, catch extra warmth in cool regions such as the Mosel.",
  },
  {
    questions: [
      "Are wine grapes different from table grapes?",
      "can you eat wine grapes",
      "can I make wine from supermarket grapes",
      "what is vitis vinifera",
      "can ordinary eating grapes from the shop be made into wine",
    ],
    answer:
      "Wine grapes are small, thick-skinned, full of seeds and much sweeter, at about 24% sugar against 17% or so. Table grapes are bred to be big, crisp and seedless. You can eat wine grapes, and ferment table grapes, but the wine will be thin. Nearly all classic wine varieties belong to one species, Vitis vinifera. Their skins give colour, tannin and flavour, and their higher acidity keeps the wine fresh.",
  },
  {
    questions: [
      "When are grapes harvested?",
      "what month is harvest",
      "how do growers decide when to pick",
      "why harvest at night",
    ],
    answer:
      "Harvest runs from August to October in the northern hemisphere and February to April in the southern. Growers pick when sugar, acidity, flavour and tannin are in balance, watching the forecast for rain. Grapes for sparkling wine come first and those for sweet wine last. Picking at night keeps the fruit cool and fresh. As grapes ripen, sugar rises and acidity falls.",
  },
  {
    questions: [
      "Is hand-picking better than machine harvesting?",
      "what does hand harvested mean",
      "mechanical harvest quality",
      "do bugs end up in wine",
    ],
    answer:
      "Hand-picking is gentler and allows selection, and it is essential for steep slopes, whole bunches and most fine sparkling and sweet wines. Modern machines are fast, cheaper and can work on cool nights, with very good results. Leaves and the odd insect come in either way, and are removed by sorting, settling and filtering.",
  },
  {
    questions: [
      "What is veraison?",
      "yearly cycle of a grapevine",
      "when is bud break and flowering",
      "when do grapes change colour",
    ],
    answer:
      "Veraison is the moment in midsummer when grapes soften, change colour and begin to build sugar. It comes in a yearly cycle: winter pruning, bud break in spring, flowering and fruit set in early summer, then veraison, with harvest about six weeks later. From flowering to picking takes roughly 100 days.",
  },
  {
    questions: [
      "What is Brix?",
      "how is grape ripeness measured",
      "what is phenolic ripeness or hang time",
      "oechsle and baume",
    ],
    answer:
      "Brix measures the sugar in grape juice: one degree is about 1% by weight. Wine grapes are usually picked at 21-26 Brix, and multiplying by about 0.58 gives the likely alcohol. Baumé and Oechsle are equivalent scales. Phenolic ripeness is different, meaning that skins and seeds no longer taste green, which can take extra hang time.",
  },
  {
    questions: [
      "Do low yields make better wine?",
      "what is green harvesting",
      "why do vines need to struggle",
      "why prune vines",
    ],
    answer:
      "Low yields often make better wine, up to a point. A vine with fewer bunches ripens them more fully, so growers prune hard in winter and may cut off unripe bunches in summer, called green harvesting. Fine wine typically comes from 30-50 hectolitres a hectare, and bulk wine from over 100. Balance matters most, since severe stress stops ripening altogether. Fewer grapes also mean higher prices.",
  },
  {
    questions: [
      "What is phylloxera?",
      "why are vines grafted",
      "what is rootstock",
      "what does ungrafted or own rooted mean",
      "the insect pest that killed the vines of europe",
    ],
    answer:
      "Phylloxera is a tiny root-feeding insect from North America that destroyed most of Europe's vineyards in the late 1800s. The cure was to graft European vines onto resistant American rootstocks, as nearly all still are. The grapes keep their own character. Ungrafted vines survive in Chile, South Australia and some sandy or volcanic soils. There is still no practical way to eradicate the pest.",
  },
  {
    questions: [
      "How many grape varieties are there?",
      "what are the noble grapes",
      "most planted wine grape",
      "main types of grapes to know",
      "most popular varieties",
    ],
    answer:
      "About 10,000 varieties exist, and some 1,400 make commercial wine, but a few dozen dominate. Cabernet Sauvignon is the most planted wine grape. Start with the so-called noble or international ones: Cabernet Sauvignon, Merlot, Pinot Noir and Syrah for reds, and Chardonnay, Sauvignon Blanc and Riesling for whites.",
  },
  {
    questions: [
      "What are clones, crossings and hybrids?",
      "what is a pinot noir clone",
      "what are piwi grapes",
      "how are new grape varieties created",
    ],
    answer:
      "A clone is a line of cuttings from one vine, chosen for some useful trait within a variety. A crossing is a new variety bred from two European parents, such as Pinotage. A hybrid has American or Asian vine ancestry too, for resistance to cold or disease; Vidal and modern PIWI grapes such as Solaris are examples.",
  },
  {
    questions: [
      "What is dry farming?",
      "are vineyards irrigated",
      "is unirrigated wine better",
      "how much water do vines need",
    ],
    answer:
      "Dry farming means growing vines on rainfall alone. It encourages deep roots and smaller crops, and saves water, but it generally needs about 400-500 mm of rain a year and soil that holds it. It is traditional in much of Europe. Careful drip irrigation also makes excellent wine, and deserts such as Mendoza depend on it.",
  },
  {
    questions: [
      "How is climate change affecting wine?",
      "global warming and vineyards",
      "why is england making wine now",
      "will wine regions move",
    ],
    answer:
      "Harvests now come two to three weeks earlier than in the 1980s in many regions, giving riper wines with more alcohol and less acidity. Drought, wildfire and frost after early budding are growing risks. Cool places such as England have gained. Growers are adapting with higher sites, more shade and heat-tolerant grape varieties.",
  },
  {
    questions: [
      "How do frost, hail and rain affect a vintage?",
      "why is rain at harvest bad",
      "why light candles in vineyards",
      "what diseases do vines get",
      "mildew on grapes",
    ],
    answer:
      "Spring frost kills young buds and hail strips vines, so both cut the quantity more than the quality; growers fight frost with candles, fans and sprinklers. Rain near harvest swells the grapes, dilutes flavour and spreads grey rot. Damp summers bring mildew, which is controlled with sulphur, copper or other sprays and by keeping the leaves airy.",
  },
  {
    questions: [
      "Why are roses planted in vineyards?",
      "rose bushes at the end of vine rows",
      "why is grass grown between vines",
      "what are cover crops",
    ],
    answer:
      "Roses were traditionally said to give early warning of mildew, though today they are mostly decoration. The plants between the rows do more work: cover crops such as grass, clover and mustard prevent erosion, feed the soil, shelter useful insects and compete with the vines just enough to restrain their growth.",
  },
  {
    questions: [
      "Can I grow wine grapes at home?",
      "planting vines in my backyard",
      "how long until a vine produces grapes",
      "how long do grapevines live",
    ],
    answer:
      "You can grow wine grapes at home, given a sunny, well-drained spot, a trellis and hard pruning each winter. Expect a first real crop in the third year, and a vine can live for 50-100. Buy young plants suited to your climate, as seeds don't grow true; disease-resistant hybrids are easiest. Ten to twenty vines can yield about 30 bottles.",
  },
  {
    questions: [
      "Where does wine grow?",
      "which country produces the most wine",
      "biggest wine producing countries",
      "who drinks the most wine",
      "what is the wine belt",
    ],
    answer:
      "Wine grapes grow mostly between 30 and 50 degrees of latitude in both hemispheres. Italy and France take turns as the largest producer, followed by Spain and the United States; the first three make about half the world's wine. The US drinks the most in total, while Portugal is usually top per person.",
  },
  {
    questions: [
      "Why are vines grown on wires?",
      "what is a bush vine",
      "vine training and trellising",
      "what is canopy management",
    ],
    answer:
      "Vines are climbers, so wires hold the shoots up to the light, keep air moving around the bunches and allow machines through. Arranging and trimming the leaves, called canopy management, controls ripening and rot. In hot, dry regions, free-standing bush vines shade their own fruit and need less water, but must be picked by hand.",
  },
  {
    questions: [
      "Why are so many vineyards near water?",
      "how do rivers and oceans affect grapes",
      "maritime vs continental climate",
      "what is a microclimate",
      "why does fog matter",
    ],
    answer:
      "Water evens out temperature. Oceans and fog cool hot regions such as California and Chile, while rivers and lakes store warmth and reduce frost in cold ones. A maritime climate, like Bordeaux's, is mild and damp; a continental one, like Burgundy's, has greater extremes. Microclimate loosely means the conditions of one particular site.",
  },
  {
    questions: [
      "Why is Pinot Noir so hard to grow?",
      "what is the heartbreak grape",
      "why is good pinot noir expensive",
      "why is cheap pinot disappointing",
    ],
    answer:
      "Pinot Noir has thin skins and tight bunches that rot easily, buds early enough to be caught by frost, and loses its perfume in heat or at high yields. There is little colour or tannin to hide mistakes, so good examples cost more. For value, try Chile, Germany, Romania or New Zealand's Marlborough.",
  },
  {
    questions: [
      "What are indigenous grapes?",
      "native vs international varieties",
      "unusual grapes worth trying",
      "what does autochthonous mean",
    ],
    answer:
      "Indigenous, or autochthonous, grapes are varieties long tied to one area, as opposed to international ones such as Chardonnay. Italy alone grows several hundred. They are often well suited to their climate and good value. Try Assyrtiko and Xinomavro from Greece, Fiano and Nerello Mascalese from Italy, Mencía from Spain or Furmint from Hungary.",
  },
  {
    questions: [
      "Do nearby plants flavour the grapes?",
      "does lavender next to a vineyard change the wine",
      "can vines absorb flavours from the soil",
      "eucalyptus trees near vines",
    ],
    answer:
      "Nearby plants can flavour grapes through the air, but not through the roots. Aromatic oils can settle on the waxy grape skins, and this is well proven for eucalyptus, whose leaves also end up in the harvest. Smoke gets in by a similar route. Cherry or lemon notes, though, have nothing to do with orchards nearby.",
  },
  {
    questions: [
      "Can wine be made in very cold or tropical places?",
      "do vines survive winter",
      "cold hardy grapes",
      "wine from india thailand or scandinavia",
    ],
    answer:
      "Wine can be made in extreme climates, with effort. European vines are damaged below about -20°C (-4°F), so growers in Quebec and northern China bury them in winter or plant hardy hybrids such as Marquette. In the tropics, vines never go dormant, so producers in India, Thailand and Brazil prune twice a year and time the harvest for the dry season.",
  },
  {
    questions: [
      "How do I prune a grapevine?",
      "when to cut back vines",
      "my vine has leaves but no grapes",
      "cane vs spur pruning",
    ],
    answer:
      "Prune in midwinter, while the vine is dormant, removing about 80-90% of last year's growth. Grapes form only on shoots from one-year-old wood, so keep either one or two canes of 8-10 buds, or short two-bud spurs along a permanent arm. Lots of leaf and no fruit usually means too little pruning, too much shade or too much fertiliser.",
  },
  {
    questions: [
      "Are white grapes really white?",
      "what colour are wine grapes",
      "why are red grapes called black",
      "does grape size or skin thickness matter",
    ],
    answer:
      "White grapes are green or golden, and red ones are purple to nearly black, which is why growers call them black. A few, such as Pinot Gris, are pink. Small berries and thick skins give more colour, tannin and flavour for the amount of juice, which is why Cabernet is so much darker than Pinot Noir.",
  },
  {
    questions: [
      "Why are southern hemisphere vintages earlier?",
      "how can this year's wine already be on sale",
      "when is harvest in australia or chile",
      "southern hemisphere seasons and vintage",
    ],
    answer:
      "Because the seasons are reversed. Australia, New Zealand, South Africa, Chile and Argentina harvest from February to April, about six months before Europe and North America. Their fresh whites can therefore be in shops by the middle of the year on the label, and are half a year older than northern wines of the same vintage.",
  },
];
