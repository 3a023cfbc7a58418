import type { Explanation } from "./types";

export const VITICULTURE_EXPLANATIONS: Explanation[] = [
  {
    questions: [
      "What is terroir?",
      "what does terroir mean",
      "why does the same grape taste different in different places",
      "is terroir real",
      "does it matter where the grapes are grown",
      "does where the grapes grow really change the taste",
      "What do the French mean by terroir?",
      "is terroir real or marketing",
      "why do wines from neighbouring vineyards taste different",
    ],
    cueWords: "land environment french concept",
    answer:
      "Terroir is the combination of soil, climate, slope and local tradition that makes wine from one place taste different from another's, even with the same grape. The effects of temperature, sunlight and water supply are well proven; the idea that you taste the rocks themselves is not. Compare a Chablis with a Californian Chardonnay to get the idea. The word is French, and is often translated as a sense of place.",
    detail:
      "It covers the whole growing environment, including altitude, topography, drainage and even local microbes, and is the reason that European wines are named after regions.",
  },
  {
    questions: [
      "How does climate affect wine?",
      "cool climate vs warm climate",
      "why are wines from hot countries stronger",
      "what does cool climate mean",
      "does hot weather where grapes grow change the wine",
      "how do cool climate and warm climate wines differ",
      "why are wines from hot places stronger",
      "How does the weather where grapes grow show up in the wine?",
      "what is a cool climate wine",
    ],
    cueWords: "weather sunny",
    answer:
      "Warm climates ripen grapes further, giving more sugar and so more alcohol, fuller body, softer acidity and riper fruit flavours. Cool climates give lighter, crisper wines with tart fruit and herbal notes. Compare peppery northern Rhône Syrah with rich Barossa Shiraz. Altitude, fog and sea breezes can make cool pockets in hot countries. So the same grape can taste very different from one region to another.",
    detail:
      "Burgundy, Germany, Oregon and New Zealand are cool regions, while Napa Valley, southern Italy and much of Australia and Spain are warm. Cool nights help to preserve acidity anywhere.",
  },
  {
    questions: [
      "How does soil affect wine?",
      "best soil for vines",
      "why do vines like poor soil",
      "limestone clay or gravel",
      "what is volcanic wine",
      "does the ground vines grow in change the wine",
      "Why do winemakers go on about their soil so much?",
      "can you taste the soil in wine",
      "what soil is best for vineyards",
    ],
    cueWords: "dirt limestone clay volcanic struggle stress drainage rocky",
    answer:
      "Soil matters mainly by controlling water, warmth and vigour. Poor, well-drained ground makes vines put their energy into small, concentrated grapes rather than leaves. Warm gravel suits Cabernet, cool clay suits Merlot, and limestone gives fresh Chardonnay and Pinot Noir. Volcanic soils, as on Etna and Santorini, are associated with savoury, salty wines. It is one part of terroir, along with climate and slope.",
    detail:
      "Drainage counts for more than chemistry: vines don't carry the taste of minerals into the grapes. Fertile soil gives big crops of dilute fruit.",
  },
  {
    questions: [
      "Why do altitude and slope matter?",
      "high altitude wine",
      "why are vineyards on hills",
      "what is diurnal range",
      "why are mountain or hillside vineyards prized",
      "what is diurnal shift",
      "why are vines planted on hillsides",
    ],
    cueWords: "elevation high steep aspect",
    answer:
      "Higher vineyards are cooler, by about 0.6°C for every 100 metres, with strong sun and cold nights. That day-to-night swing, the diurnal range, lets grapes ripen while keeping acidity and aroma, as in Mendoza. Slopes add drainage, shed frost and, when they face the sun, catch extra warmth in cool regions such as the Mosel.",
    detail:
      "Stronger UV light also thickens the skins, deepening colour and tannin. The longer, slower ripening is thought to give more complex flavours. Hillside soils are thinner too, which keeps yields low.",
  },
  {
    questions: [
      "Are wine grapes different from table grapes?",
      "can you eat wine grapes",
      "can I make wine from supermarket grapes",
      "can ordinary eating grapes from the shop be made into wine",
      "Are the grapes in wine the same ones we eat?",
      "why isn't wine made from table grapes",
      "what do wine grapes taste like",
    ],
    cueWords: "eating seedless grocery snack",
    answer:
      "Wine grapes are small, thick-skinned, full of seeds and much sweeter, at about 24% sugar against 17% or so. Table grapes are bred to be big, crisp and seedless. You can eat wine grapes, and ferment table grapes, but the wine will be thin. Nearly all classic wine varieties belong to one species, Vitis vinifera. Their skins give colour, tannin and flavour, and their higher acidity keeps the wine fresh.",
    detail:
      "Eating grapes also have thinner skins and more water. To make wine from them, you would need to add both sugar and acid.",
  },
  {
    questions: [
      "When are grapes harvested?",
      "what month is harvest",
      "how do growers decide when to pick",
      "why harvest at night",
      "How does a winemaker know that it's time to bring the grapes in?",
      "what time of year is the grape harvest",
    ],
    cueWords: "season crush month ripe",
    answer:
      "Harvest runs from August to October in the northern hemisphere and February to April in the southern. Growers pick when sugar, acidity, flavour and tannin are in balance, watching the forecast for rain. Grapes for sparkling wine come first and those for sweet wine last. Picking at night keeps the fruit cool and fresh. As grapes ripen, sugar rises and acidity falls.",
    detail:
      "Sugar is measured in degrees Brix. Cool fruit also resists oxidation and saves energy, and night work is easier on pickers.",
  },
  {
    questions: [
      "Is hand-picking better than machine harvesting?",
      "what does hand harvested mean",
      "mechanical harvest quality",
      "do bugs end up in wine",
      "does hand harvested matter",
    ],
    cueWords: "mechanical spiders washed",
    answer:
      "Hand-picking is gentler and allows selection, and it is essential for steep slopes, whole bunches and most fine sparkling and sweet wines. Modern machines are fast, cheaper and can work on cool nights, with very good results. Leaves and the odd insect come in either way, and are removed by sorting, settling and filtering.",
    detail: "Hand labour costs much more, which shows in the price.",
  },
  {
    questions: [
      "What is veraison?",
      "yearly cycle of a grapevine",
      "when is bud break and flowering",
      "when do grapes change colour",
      "what is the yearly cycle of a vine",
    ],
    cueWords: "budbreak flowering",
    answer:
      "Veraison is the moment in midsummer when grapes soften, change colour and begin to build sugar. It comes in a yearly cycle: winter pruning, bud break in spring, flowering and fruit set in early summer, then veraison, with harvest about six weeks later. From flowering to picking takes roughly 100 days.",
    detail: "It marks the start of ripening.",
  },
  {
    questions: [
      "What is Brix?",
      "how is grape ripeness measured",
      "what is phenolic ripeness or hang time",
      "oechsle and baume",
      "what is hang time",
    ],
    cueWords: "refractometer baume",
    answer:
      "Brix measures the sugar in grape juice: one degree is about 1% by weight. Wine grapes are usually picked at 21-26 Brix, and multiplying by about 0.58 gives the likely alcohol. Baumé and Oechsle are equivalent scales. Phenolic ripeness is different, meaning that skins and seeds no longer taste green, which can take extra hang time.",
    detail: "Growers measure it with a refractometer to decide when to harvest.",
  },
  {
    questions: [
      "Do low yields make better wine?",
      "what is green harvesting",
      "why do vines need to struggle",
      "why prune vines",
      "why do growers drop fruit",
      "why are fewer grapes per vine better",
      "why cut off unripe bunches",
    ],
    cueWords: "tons acre thinning crop",
    answer:
      "Low yields often make better wine, up to a point. A vine with fewer bunches ripens them more fully, so growers prune hard in winter and may cut off unripe bunches in summer, called green harvesting. Fine wine typically comes from 30-50 hectolitres a hectare, and bulk wine from over 100. Balance matters most, since severe stress stops ripening altogether. Fewer grapes also mean higher prices.",
    detail:
      "The theory is that the vine concentrates its energy and flavour in the fruit that remains. Yield is measured in hectolitres a hectare, or tons an acre.",
  },
  {
    questions: [
      "What is phylloxera?",
      "why are vines grafted",
      "what does ungrafted or own rooted mean",
      "the insect pest that killed the vines of europe",
      "why are vines grafted onto American roots",
      "what does own rooted mean",
      "What was the bug that nearly wiped out French vineyards?",
      "what destroyed Europe's vineyards in the 1800s",
    ],
    cueWords: "louse aphid blight rootstock ungrafted",
    answer:
      "Phylloxera is a tiny root-feeding insect from North America that destroyed most of Europe's vineyards in the late 1800s. The cure was to graft European vines onto resistant American rootstocks, as nearly all still are. The grapes keep their own character. Ungrafted vines survive in Chile, South Australia and some sandy or volcanic soils. There is still no practical way to eradicate the pest.",
    detail:
      "The insect is a louse related to aphids. It arrived in France in the 1860s on imported American vines, which had evolved alongside it. European vines, Vitis vinifera, have no such defence.",
  },
  {
    questions: [
      "How many grape varieties are there?",
      "what are the noble grapes",
      "most planted wine grape",
      "main types of grapes to know",
      "most popular varieties",
      "what is the most planted grape",
    ],
    cueWords: "kinds exist international",
    answer:
      "About 10,000 varieties exist, and some 1,400 make commercial wine, but a few dozen dominate. Cabernet Sauvignon is the most planted wine grape. Start with the so-called noble or international ones: Cabernet Sauvignon, Merlot, Pinot Noir and Syrah for reds, and Chardonnay, Sauvignon Blanc and Riesling for whites.",
    detail: "Nearly all belong to one species, Vitis vinifera.",
  },
  {
    questions: [
      "What are clones, crossings and hybrids?",
      "what is a pinot noir clone",
      "what are piwi grapes",
      "how are new grape varieties created",
      "what does Dijon clone mean",
      "what is a hybrid grape",
    ],
    cueWords: "piwi propagate gmo",
    answer:
      "A clone is a line of cuttings from one vine, chosen for some useful trait within a variety. A crossing is a new variety bred from two European parents, such as Pinotage. A hybrid has American or Asian vine ancestry too, for resistance to cold or disease; Vidal and modern PIWI grapes such as Solaris are examples.",
    detail:
      "Cuttings are genetically identical to the mother vine, and the differences between clones come from natural mutation.",
  },
  {
    questions: [
      "What is dry farming?",
      "are vineyards irrigated",
      "is unirrigated wine better",
      "how much water do vines need",
    ],
    cueWords: "watering drought",
    answer:
      "Dry farming means growing vines on rainfall alone. It encourages deep roots and smaller crops, and saves water, but it generally needs about 400-500 mm of rain a year and soil that holds it. It is traditional in much of Europe. Careful drip irrigation also makes excellent wine, and deserts such as Mendoza depend on it.",
    detail:
      "Without irrigation the vines are mildly stressed, which can give smaller berries and more concentrated flavour.",
  },
  {
    questions: [
      "How is climate change affecting wine?",
      "global warming and vineyards",
      "why is england making wine now",
      "will wine regions move",
      "what is global warming doing to vineyards",
    ],
    cueWords: "hotter future",
    answer:
      "Harvests now come two to three weeks earlier than in the 1980s in many regions, giving riper wines with more alcohol and less acidity. Drought, wildfire and frost after early budding are growing risks. Cool places such as England have gained. Growers are adapting with higher sites, more shade and heat-tolerant grape varieties.",
  },
  {
    questions: [
      "How do frost, hail and rain affect a vintage?",
      "why is rain at harvest bad",
      "mildew on grapes",
    ],
    cueWords: "storm freeze",
    answer:
      "Spring frost kills young buds and hail strips vines, so both cut the quantity more than the quality; growers fight frost with candles, fans and sprinklers. Rain near harvest swells the grapes, dilutes flavour and spreads grey rot. Damp summers bring mildew, which is controlled with sulphur, copper or other sprays and by keeping the leaves airy.",
    detail:
      "Growers may have to pick early, before the grapes are fully ripe, or sort out damaged fruit.",
  },
  {
    questions: [
      "Why are roses planted in vineyards?",
      "rose bushes at the end of vine rows",
      "why is grass grown between vines",
      "what are cover crops",
      "why are there rose bushes at the end of vine rows",
      "why is there grass growing between the vines",
    ],
    cueWords: "flowers mustard cover crop",
    answer:
      "Roses were traditionally said to give early warning of mildew, though today they are mostly decoration. The plants between the rows do more work: cover crops such as grass, clover and mustard prevent erosion, feed the soil, shelter useful insects and compete with the vines just enough to restrain their growth.",
    detail: "Roses catch fungal disease sooner than vines do, like a canary in a coal mine.",
  },
  {
    questions: [
      "Can I grow wine grapes at home?",
      "planting vines in my backyard",
      "how long until a vine produces grapes",
      "how long before a new vine produces wine",
    ],
    cueWords: "backyard garden plant",
    answer:
      "You can grow wine grapes at home, given a sunny, well-drained spot, a trellis and hard pruning each winter. Expect a first real crop in the third year, and a vine can live for 50-100. Buy young plants suited to your climate, as seeds don't grow true; disease-resistant hybrids are easiest. Ten to twenty vines can yield about 30 bottles.",
    detail: "Vines are usually planted as grafted cuttings.",
  },
  {
    questions: [
      "Where does wine grow?",
      "which country produces the most wine",
      "biggest wine producing countries",
      "who drinks the most wine",
      "what is the wine belt",
      "which country produces or drinks the most wine",
    ],
    cueWords: "latitude biggest",
    answer:
      "Wine grapes grow mostly between 30 and 50 degrees of latitude in both hemispheres. Italy and France take turns as the largest producer, followed by Spain and the United States; the first three make about half the world's wine. The US drinks the most in total, while Portugal is usually top per person.",
    detail: "Vines need warm summers to ripen and cool winters to rest.",
  },
  {
    questions: [
      "Why are vines grown on wires?",
      "what is a bush vine",
      "vine training and trellising",
      "what is canopy management",
      "what is a bush vine or trellis",
    ],
    cueWords: "canopy training",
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
      "what is a microclimate or maritime climate",
    ],
    cueWords: "river lake fog",
    answer:
      "Water evens out temperature. Oceans and fog cool hot regions such as California and Chile, while rivers and lakes store warmth and reduce frost in cold ones. A maritime climate, like Bordeaux's, is mild and damp; a continental one, like Burgundy's, has greater extremes. Microclimate loosely means the conditions of one particular site.",
  },
  {
    questions: [
      "Why is Pinot Noir so hard to grow?",
      "what is the heartbreak grape",
      "why is good pinot noir expensive",
      "why is cheap pinot disappointing",
      "why is good Pinot Noir so expensive",
      "why is it called the heartbreak grape",
    ],
    cueWords: "finicky difficult",
    answer:
      "Pinot Noir has thin skins and tight bunches that rot easily, buds early enough to be caught by frost, and loses its perfume in heat or at high yields. There is little colour or tannin to hide mistakes, so good examples cost more. For value, try Chile, Germany, Romania or New Zealand's Marlborough.",
    detail: "It needs a cool climate, is prone to disease and mutation, and gives low yields.",
  },
  {
    questions: [
      "What are indigenous grapes?",
      "native vs international varieties",
      "unusual grapes worth trying",
      "what does autochthonous mean",
      "what unusual grapes should I try",
    ],
    cueWords: "native obscure",
    answer:
      "Indigenous, or autochthonous, grapes are varieties long tied to one area, as opposed to international ones such as Chardonnay. Italy alone grows several hundred. They are often well suited to their climate and good value. Try Assyrtiko and Xinomavro from Greece, Fiano and Nerello Mascalese from Italy, Mencía from Spain or Furmint from Hungary.",
  },
  {
    questions: [
      "Do nearby plants flavour the grapes?",
      "does lavender next to a vineyard change the wine",
      "can vines absorb flavours from the soil",
      "eucalyptus trees near vines",
      "does eucalyptus or lavender growing next door get into the wine",
    ],
    cueWords: "trees herbs",
    answer:
      "Nearby plants can flavour grapes through the air, but not through the roots. Aromatic oils can settle on the waxy grape skins, and this is well proven for eucalyptus, whose leaves also end up in the harvest. Smoke gets in by a similar route. Cherry or lemon notes, though, have nothing to do with orchards nearby.",
  },
  {
    questions: [
      "Can wine be made in very cold or tropical places?",
      "do vines survive winter",
      "cold hardy grapes",
      "wine from india thailand or scandinavia",
      "can grapes grow in the tropics",
    ],
    cueWords: "extreme",
    answer:
      "Wine can be made in extreme climates, with effort. European vines are damaged below about -20°C (-4°F), so growers in Quebec and northern China bury them in winter or plant hardy hybrids such as Marquette. In the tropics, vines never go dormant, so producers in India, Thailand and Brazil prune twice a year and time the harvest for the dry season.",
  },
  {
    questions: [
      "How do I prune a grapevine?",
      "when to cut back vines",
      "my vine has leaves but no grapes",
      "cane vs spur pruning",
      "when should I cut back my vine",
    ],
    cueWords: "cane spur",
    answer:
      "Prune in midwinter, while the vine is dormant, removing about 80-90% of last year's growth. Grapes form only on shoots from one-year-old wood, so keep either one or two canes of 8-10 buds, or short two-bud spurs along a permanent arm. Lots of leaf and no fruit usually means too little pruning, too much shade or too much fertiliser.",
  },
  {
    questions: [
      "Are white grapes really white?",
      "what colour are wine grapes",
      "why are red grapes called black",
      "does grape size or skin thickness matter",
      "why is it called white wine when it is yellow",
    ],
    cueWords: "green black",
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
    cueWords: "hemisphere",
    answer:
      "Because the seasons are reversed. Australia, New Zealand, South Africa, Chile and Argentina harvest from February to April, about six months before Europe and North America. Their fresh whites can therefore be in shops by the middle of the year on the label, and are half a year older than northern wines of the same vintage.",
  },
  {
    questions: [
      "Can I grow a vine from a grape seed?",
      "how are grapevines propagated",
      "do grapes grow true from seed",
    ],
    cueWords: "cuttings pip",
    answer:
      "A seed will grow, but not into the same variety, because every seedling is a new genetic mix of its parents and is usually inferior. Vines are therefore propagated from cuttings, which are clones of the mother plant, and are normally grafted onto a rootstock that resists phylloxera. For a garden, buy a young grafted vine from a nursery, and expect grapes in about three years.",
  },
  {
    questions: [
      "What is grafting?",
      "can a vineyard switch grape varieties without replanting",
      "what is a rootstock",
      "why are grapevines grafted",
    ],
    cueWords: "scion bud",
    answer:
      "Grafting joins a cutting of one vine, the scion, to the roots of another, the rootstock. The scion alone decides the grape variety, while the rootstock is chosen to resist phylloxera and to suit the soil. Nearly all wine vines are grown this way. Growers can also graft a new variety onto mature trunks, which changes a vineyard over with the loss of only a crop or two.",
  },
  {
    questions: [
      "How long do grapevines live?",
      "when are vines replanted",
      "what is the oldest vine",
      "do vineyards have to be replanted",
    ],
    cueWords: "lifespan age",
    answer:
      "Grapevines can live for well over 100 years, and one in Maribor, Slovenia, has borne fruit for more than 400. They give a first crop in about the third year and full yields from around the sixth. After 20-30 years the yield declines, so commercial vineyards are often replanted then. Growers who keep old vines accept smaller crops in return for more concentrated grapes.",
  },
  {
    questions: [
      "Why do stressed vines make better wine?",
      "why must vines struggle",
      "Why do growers say that vines need to suffer?",
    ],
    cueWords: "suffer fertile",
    answer:
      "A vine with plenty of water and fertile soil grows leaves and big, watery grapes. Mild stress, from poor, well-drained soil or limited water, curbs that vigour, sends the roots deeper and turns the plant's energy to its fruit. The berries are smaller, with more skin for their juice, so the wine has more concentrated colour and flavour. Too much stress shuts the vine down and stops ripening.",
  },
  {
    questions: [
      "What pests and diseases attack vines?",
      "why are vineyards covered in nets",
      "what do growers spray",
      "why do vineyards put nets over the vines",
    ],
    cueWords: "birds deer mildew fungicide",
    answer:
      "The main diseases are fungal: powdery mildew, downy mildew and grey rot, controlled with sulphur, copper or synthetic fungicides and an airy canopy. Insect pests include phylloxera, mealybugs and the sharpshooters that spread Pierce's disease. Birds, deer and wild boar eat ripe grapes, which is why you see nets, fences and shiny ribbons near harvest. Some nets also protect against hail and sunburn.",
  },
  {
    questions: [
      "What are the big fans in vineyards for?",
      "how do growers protect vines from frost",
    ],
    cueWords: "wind machines propellers candles",
    answer:
      "The fans are wind machines, used against spring frost, which can kill young buds and destroy the year's crop. On still, clear nights cold air sinks to the ground, and the fans mix in the warmer air from above. Growers also light candles or heaters, or run sprinklers, since water releases heat as it freezes and holds the buds at 0°C (32°F).",
  },
  {
    questions: ["What happens in a vineyard in winter?", "do vines die in winter"],
    cueWords: "dormant snow",
    answer:
      "Vines go dormant in winter. They drop their leaves after harvest, live on reserves stored in the trunk and roots, and tolerate cold down to about -15°C (5°F). Growers use the time to prune, which sets the size of the next crop, and to mend trellises. Growth restarts with bud break in spring. A vine gives one harvest a year.",
  },
  {
    questions: [
      "Does drought or a heatwave hurt the vintage?",
      "what does a hot year do to wine",
      "is a hot dry summer good for wine grapes",
    ],
    cueWords: "dry summer",
    answer:
      "Moderate drought gives small berries and a smaller crop of concentrated wine, with little disease. Extreme heat or thirst makes vines shut down and grapes shrivel or burn, so sugar rises while acidity falls and the tannins stay unripe. Wines from hot years tend to be fuller, jammier and higher in alcohol, and often mature sooner. Old, deep-rooted vines and cooler sites cope best.",
  },
  {
    questions: [
      "What is Vitis vinifera?",
      "are all wine grapes one species",
      "what species of grape is wine made from",
    ],
    cueWords: "labrusca european native american",
    answer:
      "Vitis vinifera is the Eurasian grapevine, the species behind nearly all the world's wine, including Cabernet Sauvignon, Chardonnay and Pinot Noir. It has thousands of varieties. North American species, such as Vitis labrusca, the parent of Concord, are hardier but give musky, grapey flavours. They matter mostly as rootstocks, because they resist phylloxera, and as parents of hybrids.",
  },
  {
    questions: [
      "What does sustainable or regenerative farming mean in a vineyard?",
      "how is sustainable different from organic",
      "what is lutte raisonnée",
    ],
    cueWords: "certified sip",
    answer:
      "Sustainable winegrowing aims to limit environmental harm across the whole business, including water, energy, waste and workers' welfare, but it allows synthetic sprays when they are needed; the French say lutte raisonnée. Organic farming bans synthetic pesticides and fertilisers, and is legally certified. Regenerative farming concentrates on soil health, through cover crops, grazing and little ploughing. Sustainable isn't a regulated word, so look for a certification seal.",
  },
  {
    questions: ["What is the white coating on grapes?", "is the dusty film on grape skins yeast"],
    cueWords: "bloom powdery waxy",
    answer:
      "The whitish coating is called bloom, and it is a natural wax that the grape makes to hold in moisture and protect itself. It is harmless, and isn't pesticide or mould. It is often said to be yeast, but it isn't, although wild yeasts and other microbes do cling to it and can start a fermentation. A grey, furry or cobwebby growth is different: that is rot or mildew.",
  },
  {
    questions: [
      "What happens if grapes are picked too early or too late?",
      "how does ripeness affect wine",
      "what if grapes stay on the vine too long",
    ],
    cueWords: "underripe overripe",
    answer:
      "As grapes ripen, their sugar rises and their acidity falls. Picked too early, they make thin, sour wine, low in alcohol, with green flavours and harsh tannins. Left too long, they shrivel, and give heavy, jammy or raisiny wine with high alcohol and little freshness, at a growing risk from rain and rot. Sparkling wine is picked early on purpose, and sweet, late harvest wine deliberately late.",
  },
  {
    questions: [
      "Why do some grapes grow only in certain regions?",
      "can any grape be grown anywhere",
    ],
    cueWords: "suited",
    answer:
      "Each variety needs a particular amount of warmth to ripen at the right pace. Early ripeners such as Pinot Noir and Chardonnay suit cool climates, and turn flat or jammy in heat, while Cabernet Sauvignon, Grenache and Mourvèdre need a long, warm season or they taste green. Soil, rainfall and disease matter too. In Europe, appellation rules and tradition also limit what may be planted.",
  },
];
