import type { Explanation } from "./types";

export const CLOSURES_AND_BOTTLES_EXPLANATIONS: Explanation[] = [
  {
    questions: [
      "Are screw caps worse than corks?",
      "does a screw top mean cheap wine",
      "cork vs screw cap which is better",
      "why do good wines use twist off caps",
      "is wine with a screw cap lower quality",
      "why do some wines have corks and others screw caps",
    ],
    answer:
      "A screw cap says nothing about quality. It avoids cork taint, keeps wine fresh and makes every bottle consistent, which is why most wine from Australia and New Zealand uses one, including very fine bottles. Natural cork admits a little oxygen and has tradition and a long ageing record behind it. Both work well. Screw caps are also easier to open and reseal, and the wine can still age under them. Judge by the producer rather than the closure.",
  },
  {
    questions: [
      "What are the different kinds of cork?",
      "synthetic vs natural cork",
      "are plastic corks bad",
      "what is a diam cork",
      "agglomerated cork",
      "why do some bottles have a rubber or plastic cork",
    ],
    answer:
      "Natural corks are punched whole from bark and suit long ageing. Agglomerated corks are glued granules for wines drunk within a couple of years. Technical corks such as Diam are cleaned to remove taint and can last decades. Synthetic corks, of plastic or plant polymers, can't cause cork taint, but basic ones let in air after a few years. For wine that you will drink soon, the type makes no real difference.",
  },
  {
    questions: [
      "Where does cork come from?",
      "how are corks made",
      "is there a cork shortage",
      "are trees cut down for cork",
      "why is cork used to seal wine",
    ],
    answer:
      "Cork is the bark of the cork oak, and about half of it comes from Portugal. It is stripped by hand every nine years without felling the tree, which can live for 200 years, and there is no shortage. It seals well because its air-filled cells compress and spring back against the glass while resisting liquid. Cork is renewable, biodegradable and recyclable.",
  },
  {
    questions: [
      "There is mould on top of the cork. Is the wine OK?",
      "black fuzzy stuff under the foil",
      "mouldy cork safe to drink",
      "white growth under the capsule",
      "found mould under the foil when I opened the bottle",
    ],
    answer:
      "The wine is almost certainly fine. Mould on top of the cork just means that the bottle was stored somewhere humid, or that a drop of wine was trapped under the foil. It is harmless and unrelated to cork taint. Wipe the top and the lip with a damp cloth before and after pulling the cork, then smell and taste as usual. If the wine smells clean rather than musty, go ahead and drink it.",
  },
  {
    questions: [
      "Why is the cork pushed up?",
      "cork is sticking out of the bottle",
      "bulging or raised cork",
      "cork popped out by itself",
      "the cork has risen above the rim of an unopened bottle",
    ],
    answer:
      "A raised cork usually means that the wine got hot or froze and expanded, or occasionally that it began fermenting again. The seal may have let in air, so don't age it. Open it soon and check for stewed or flat flavours. If it was sold or delivered that way, photograph it and ask for a replacement. It is safe to taste, and may be fine if it happened recently. Leaks or sticky residue make oxidation more likely.",
  },
  {
    questions: [
      "My bottle is leaking. Is the wine spoiled?",
      "wine seeping through the cork",
      "sticky residue around the capsule",
      "cork is soaked all the way through",
      "wine stain up the side of the cork",
      "the cork is wet on top",
    ],
    answer:
      "A leaking bottle isn't necessarily spoiled, but where wine gets out, air can get in, so drink it soon. Seepage comes from heat, a flawed cork or old age. A stain part of the way up the cork is normal, and even soaked corks often guard sound wine. Taste for flat, nutty oxidation, and return a recent purchase that leaks. The lower the level in the bottle, the greater the risk.",
  },
  {
    questions: [
      "What does a dry or crumbly cork mean?",
      "cork disintegrated is the wine bad",
      "cork fell apart when opening",
      "brittle dried out cork",
      "why do my corks keep crumbling",
    ],
    answer:
      "A crumbly cork is old or has dried out, often from upright storage in dry air, but the wine may well be fine. Strain out any bits through a fine sieve or coffee filter and taste. Only if the seal failed will it be oxidised: brown, flat and nutty. Use a two-pronged opener on similar bottles. Storing bottles on their sides, in moderate humidity, helps to prevent it.",
  },
  {
    questions: [
      "What does a sunken or loose cork mean?",
      "cork came out too easily",
      "cork spins in the neck",
      "cork sits below the rim",
    ],
    answer:
      "A cork a millimetre or two below the rim is just a quirk of the bottling line. One that is deeply sunken, spins or slides out with no effort has shrunk, and may have let in air. Check the level and colour, then taste for oxidation. If the wine is fresh and fruity, no harm was done.",
  },
  {
    questions: [
      "Why are Champagne corks mushroom-shaped?",
      "how do they get the champagne cork in the bottle",
      "what is the wire cage called",
      "what is a muselet",
    ],
    answer:
      "Champagne corks start as straight cylinders, much wider than the neck, and are squeezed in only halfway. The part outside stays fat, and the base flares again on opening, giving the mushroom shape. The wire cage, or muselet, holds it against the pressure and opens in six half-turns. A cork that stays narrow has spent years in the bottle.",
  },
  {
    questions: [
      "What is the foil on a bottle for?",
      "what is the capsule",
      "should I cut the foil above or below the lip",
      "why do some bottles have no foil",
      "lead foil on old bottles",
    ],
    answer:
      "The foil, or capsule, once protected corks from rodents and insects and is now mostly decoration, so many producers leave it off. Cut it below the lip so that the wine doesn't touch it, or pull it off entirely. Bottles from before the mid-1990s may have lead capsules: wipe the rim with a damp cloth before pouring. It plays no part in sealing or ageing the wine.",
  },
  {
    questions: [
      "How do I open a glass stopper?",
      "what is a vinolok",
      "bottle has a glass cork",
      "wine with a crown cap like beer",
    ],
    answer:
      "Remove the foil and push the glass stopper up from one side with your thumbs; no corkscrew is needed. A thin plastic ring makes the seal, and it clicks back in afterwards. A crown cap, common on pét-nat, comes off with an ordinary bottle opener; chill that bottle well and open it over the sink.",
  },
  {
    questions: [
      "Why do bottles have a dent in the bottom?",
      "what is the punt for",
      "does a deeper punt mean better wine",
      "indentation in the base of the bottle",
      "why is the bottom of a wine bottle concave or hollow",
      "is a deep punt a sign of quality",
    ],
    answer:
      "The dent, called a punt, is left over from glassblowing, when pushing in the base helped a bottle stand steadily. It adds strength for sparkling wine, gathers sediment and gives a grip for pouring. Its depth says nothing about quality, only that the producer paid for more glass. Many great Rieslings come in flat-bottomed bottles.",
  },
  {
    questions: [
      "Does a heavy bottle mean better wine?",
      "why are some bottles so heavy",
      "thick glass sign of quality",
      "how much does a bottle or case of wine weigh",
    ],
    answer:
      "Heavy glass is marketing and does nothing for still wine. An empty bottle weighs from 400 g to over 1 kg, so a full one is typically 1.2-1.5 kg (about 3 lb) and a case of twelve 15-18 kg. Many fine producers are moving to lighter bottles to cut emissions. Only sparkling wine needs thick glass. A deep punt is no guide either.",
  },
  {
    questions: [
      "Why do wine bottles have different shapes?",
      "bordeaux vs burgundy bottle shape",
      "why are riesling bottles tall and thin",
      "sloped or square shoulders",
      "does the shape of the bottle mean anything",
    ],
    answer:
      "The shapes are regional traditions and don't affect taste. High-shouldered Bordeaux bottles are used for Cabernet and Merlot, sloping Burgundy bottles for Pinot Noir, Chardonnay and Rhône grapes, and tall flutes for Riesling and other aromatic whites. Producers worldwide borrow them to hint at style. Sparkling bottles are thicker, to hold the pressure.",
  },
  {
    questions: [
      "What are the big bottle sizes called?",
      "how big is a magnum",
      "what is a jeroboam",
      "names of large format bottles",
      "what is a split or half bottle",
      "what size is a 1.5 or 3 litre bottle",
      "how many bottles are in a magnum",
    ],
    answer:
      "A magnum holds 1.5 litres, or two standard bottles. Then come the double magnum (3 litres, called a Jeroboam in Champagne and Burgundy), Methuselah or Imperial (6), Salmanazar (9), Balthazar (12) and Nebuchadnezzar (15). A Bordeaux Jeroboam is 5 litres. Going smaller, a half is 375 ml and a split or piccolo 187-200 ml. The largest are named after biblical kings. A standard bottle is 750 ml.",
  },
  {
    questions: [
      "Why is a wine bottle 750 ml?",
      "why not a litre",
      "origin of the standard bottle size",
      "why 75cl",
    ],
    answer:
      "The size was standardised in Europe and the United States in the 1970s, close to what was already customary. The likeliest reason is trade with Britain: a 225-litre Bordeaux barrel is about 50 imperial gallons and fills exactly 300 bottles. The tale that it matches a glassblower's lung capacity is unproven.",
  },
  {
    questions: [
      "Is boxed or canned wine any good?",
      "is box wine worse than bottled",
      "wine in cans quality",
      "is bag in box just cheap wine",
      "is wine from a box lower quality",
      "is boxed wine bad",
    ],
    answer:
      "Boxed or canned wine can be just as good as bottled wine at the same level; the package doesn't lower quality. Boxes cost less per glass, stay fresh for about a month once open and have a much smaller carbon footprint. Cans suit picnics, though the wine tastes better from a glass. Neither is for ageing, so drink them within a year. Quality has improved greatly, and good producers now use both. For a dinner, pour it into a carafe.",
  },
  {
    questions: [
      "Can corks and bottles be recycled?",
      "what to do with old corks",
      "are corks compostable",
      "recycle screw caps and empty bottles",
    ],
    answer:
      "Bottles and natural corks can both be recycled. Glass bottles recycle endlessly, and many schemes take aluminium screw caps left on the bottle. Natural corks don't belong in household recycling, but can go to shop collection points, or be chopped up for compost or mulch. Plastic corks usually go in general waste. Check your local rules, which vary.",
  },
  {
    questions: [
      "How do I remove a wine label to keep it?",
      "get a label off the bottle intact",
      "soak off labels",
      "save a label as a souvenir",
    ],
    answer:
      "Fill the empty bottle with hot water, keeping the label dry, wait ten minutes for the glue to soften, and peel slowly with a blade. That works for modern stickers. Older paper labels float off after a soak in warm, soapy water. Adhesive label-lifter sheets also work. Take a photo first in case it tears.",
  },
  {
    questions: [
      "Why do some Rioja bottles have gold wire?",
      "wire mesh net around a spanish bottle",
      "why is chianti in a straw basket",
      "what is a fiasco",
    ],
    answer:
      "The gold wire net was a nineteenth-century seal to stop fraudsters from refilling bottles of fine Rioja. Today it is decoration and guarantees nothing. Chianti's straw basket, the fiasco, was just as practical: it protected a thin, round-bottomed flask and let it stand up. Serious Chianti now comes in ordinary bottles.",
  },
  {
    questions: [
      "Does a longer cork mean better wine?",
      "why are some corks longer",
      "what do the numbers printed on a cork mean",
      "can the cork tell me about quality",
    ],
    answer:
      "A long cork shows that the producer expects the wine to be kept, but guarantees nothing. Everyday corks are 38-45 mm long, while wines for ageing get 49-54 mm ones that cost far more. Printed numbers are usually the vintage or a supplier's batch code; on Diam corks, 5, 10 or 30 is the intended life in years.",
  },
  {
    questions: [
      "Why does the foil have little holes?",
      "pinholes in the top of the capsule",
      "should the capsule spin",
      "foil is stuck to the bottle",
    ],
    answer:
      "The tiny holes let air escape when the capsule is pressed onto the neck at bottling; they have nothing to do with the wine breathing. Whether a capsule spins depends mostly on how tightly it was fitted. One that is stuck fast with sticky residue or corrosion may point to a past leak.",
  },
  {
    questions: [
      "Does wine breathe through the cork?",
      "how much oxygen gets through a cork",
      "is a cork airtight",
      "does a wax seal help ageing",
    ],
    answer:
      "Wine breathes through a cork only very slightly. A good cork admits about a milligram of oxygen a year, much of it at first from the cork's own cells. That trace influences ageing, but natural corks vary a lot, which is why old bottles differ. Wax over the top is mainly decorative, though it adds some protection against insects and a failing cork. Too much oxygen, from a dried-out or faulty cork, oxidises the wine.",
  },
  {
    questions: [
      "Why do new bottles have different fill levels?",
      "one bottle has less wine than the other",
      "why is there air in the neck",
      "bottle is filled right up to the cork",
    ],
    answer:
      "Bottles vary slightly inside, and wine expands with warmth, so a difference of a few millimetres is normal. Producers leave about 15 mm of space under a cork, and more under a screw cap, to allow for that expansion. A young bottle with a gap of over 3 cm under its cork may have leaked.",
  },
  {
    questions: [
      "What do the codes and symbols on a bottle mean?",
      "lot number on wine",
      "what is the e mark next to 75cl",
      "green stamp on top of a french capsule",
      "QR code on the label",
    ],
    answer:
      "A code starting with L is the lot number, used to trace a bottling run. The ℮ mark means that the volume meets European rules, and a QR code usually leads to ingredients and nutrition figures. The round seal with Marianne's head on French capsules shows that domestic duty was paid. None indicates quality.",
  },
  {
    questions: [
      "Are half bottles and mini bottles worth buying?",
      "is wine in small bottles the same",
      "why do half bottles cost more than half",
      "single serve wine",
    ],
    answer:
      "Small bottles hold the same wine and are ideal for one or two people, or for dessert wine. A half usually costs about 60-65% of the full price, because packaging and bottling cost nearly the same. Small bottles age faster, so drink halves within a few years, and 187 ml minis or plastic bottles within months.",
  },
  {
    questions: [
      "Why is there string on my Prosecco cork?",
      "prosecco with a normal flat cork",
      "what is a spago closure",
      "sparkling wine with a screw cap",
    ],
    answer:
      "String, or spago, marks a gently fizzy frizzante, whose lower pressure doesn't need a wire cage. Cut the string, and if the cork is flush with the rim, draw it slowly with a corkscrew, pointing away from you. Screw caps are used for the same reason. Never use a corkscrew on a caged, mushroom-shaped cork.",
  },
  {
    questions: [
      "Why is some wine sold in clear or blue glass?",
      "does bottle colour matter",
      "why is rose in clear bottles",
      "brown vs green glass",
    ],
    answer:
      "The colour is chosen for looks: clear glass shows off the colour of rosé and sweet wines, and blue stands out on a shelf. Both give little protection from light. Amber or brown glass blocks nearly all the harmful rays, and green about half. Buy clear bottles from a shaded shelf or a closed box, and keep them in the dark.",
  },
  {
    questions: [
      "Can I reuse corks and bottles?",
      "is it ok to put the cork back in upside down",
      "reuse wine bottles for water or oil",
      "how to clean empty wine bottles",
    ],
    answer:
      "A cork is fine for resealing an opened bottle for a few days, either way up if you wipe the top first, but it won't seal well enough for long storage. Bottles can be reused indefinitely: rinse them at once, wash them in hot water and drain them upside down. Never put fizzy drinks in still-wine bottles.",
  },
];
