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
      "does a twist off mean the wine is cheap",
      "why are so many good wineries switching to screw tops",
      "which is the better closure, cork or screw cap",
      "are screw top wines lower quality",
      "I always assumed a metal cap meant bad wine. Is that out of date?",
      "Is there any advantage to cork over a screw top?",
      "are screw caps as good as corks",
      "why do Australian and New Zealand wines have screw caps",
      "can a quality wine have a twist top",
      "does the closure affect the taste",
    ],
    cueWords: "inferior plonk quality metal cap pros cons assume stigma sign downmarket",
    answer:
      "A screw cap says nothing about quality. It avoids cork taint, keeps wine fresh and makes every bottle consistent, which is why most wine from Australia and New Zealand uses one, including very fine bottles. Natural cork admits a little oxygen and has tradition and a long ageing record behind it. Both work well. Screw caps are also easier to open and reseal, and the wine can still age under them. Judge by the producer rather than the closure.",
    detail:
      "Producers switched mainly to escape TCA, the compound behind corked wine, and the random oxidation of imperfect corks.",
  },
  {
    questions: [
      "What are the different kinds of cork?",
      "synthetic vs natural cork",
      "are plastic corks bad",
      "what is a diam cork",
      "agglomerated cork",
      "why do some bottles have a rubber or plastic cork",
      "are plastic corks worse than real ones",
      "why do some wineries use synthetic corks",
      "can I age wine with a rubber cork",
      "does the kind of cork matter",
      "Some of my bottles have a rubbery fake cork. Does that affect the wine?",
      "what are agglomerated or composite corks",
      "is a synthetic cork a sign of cheap wine",
      "pros and cons of plastic corks",
    ],
    cueWords: "artificial fake composite diam nomacorc closure material natural versus",
    answer:
      "Natural corks are punched whole from bark and suit long ageing. Agglomerated corks are glued granules for wines drunk within a couple of years. Technical corks such as Diam are cleaned to remove taint and can last decades. Synthetic corks, of plastic or plant polymers, can't cause cork taint, but basic ones let in air after a few years. For wine that you will drink soon, the type makes no real difference.",
    detail:
      "Synthetics are also cheaper, don't dry out or crumble, and can be stored upright. Natural cork remains the traditional choice for fine wine.",
  },
  {
    questions: [
      "Where does cork come from?",
      "how are corks made",
      "is there a cork shortage",
      "are trees cut down for cork",
      "why is cork used to seal wine",
      "is the world running out of cork",
      "are trees cut down for corks",
      "I heard wineries are dropping cork because the trees are endangered. Right?",
    ],
    cueWords: "shortage endangered tree harvest",
    answer:
      "Cork is the bark of the cork oak, and about half of it comes from Portugal. It is stripped by hand every nine years without felling the tree, which can live for 200 years, and there is no shortage. It seals well because its air-filled cells compress and spring back against the glass while resisting liquid. Cork is renewable, biodegradable and recyclable.",
    detail:
      "The bark grows back, and the forests are a valuable habitat, so using cork helps to protect them. Producers who move to screw caps do so to avoid cork taint.",
  },
  {
    questions: [
      "There is mould on top of the cork. Is the wine OK?",
      "black fuzzy stuff under the foil",
      "mouldy cork safe to drink",
      "white growth under the capsule",
      "found mould under the foil when I opened the bottle",
      "there is black fuzzy stuff under the foil",
      "white or green growth on the cork when I removed the capsule",
      "is mould on a cork dangerous",
      "Peeled back the foil and the top of the cork is green and furry. Can we still drink it?",
      "the cork is mouldy, should I throw the wine away",
      "why does mould grow under the capsule",
    ],
    cueWords: "fungus crud powder under capsule furry green blue",
    answer:
      "The wine is almost certainly fine. Mould on top of the cork just means that the bottle was stored somewhere humid, or that a drop of wine was trapped under the foil. It is harmless and unrelated to cork taint. Wipe the top and the lip with a damp cloth before and after pulling the cork, then smell and taste as usual. If the wine smells clean rather than musty, go ahead and drink it.",
    detail:
      "Worry only if the cork is also leaking or the mould runs down its whole length, which suggests a failed seal and oxidation.",
  },
  {
    questions: [
      "Why is the cork pushed up?",
      "cork is sticking out of the bottle",
      "bulging or raised cork",
      "cork popped out by itself",
      "the cork has risen above the rim of an unopened bottle",
      "the cork is sticking out above the rim",
      "why is the foil bulging",
      "I noticed the cork on one bottle has risen a few millimetres. What caused that?",
      "why is the cork protruding from the bottle",
      "is a wine with a bulging cork safe",
    ],
    cueWords: "lifted raised popping itself",
    answer:
      "A raised cork usually means that the wine got hot or froze and expanded, or occasionally that it began fermenting again. The seal may have let in air, so don't age it. Open it soon and check for stewed or flat flavours. If it was sold or delivered that way, photograph it and ask for a replacement. It is safe to taste, and may be fine if it happened recently. Leaks or sticky residue make oxidation more likely.",
    detail: "Wine expands as it warms or turns to ice, and the pressure moves the cork.",
  },
  {
    questions: [
      "My bottle is leaking. Is the wine spoiled?",
      "wine seeping through the cork",
      "sticky residue around the capsule",
      "cork is soaked all the way through",
      "wine stain up the side of the cork",
      "the cork is wet on top",
      "wine has soaked all the way up the cork",
      "there is sticky residue under the capsule",
      "wine has seeped out around the cork of an unopened bottle",
      "There's dried wine around the neck of a bottle that I've never opened. Is it ruined?",
      "The cork was red from end to end when I pulled it. Bad sign?",
      "why is wine seeping through the cork",
      "is a saturated cork a problem",
      "the cork is stained right to the top",
      "my stored bottle has been dripping",
    ],
    cueWords: "saturated streak crept halfway side stained drip dried crusty neck through soaked",
    answer:
      "A leaking bottle isn't necessarily spoiled, but where wine gets out, air can get in, so drink it soon. Seepage comes from heat, a flawed cork or old age. A stain part of the way up the cork is normal, and even soaked corks often guard sound wine. Taste for flat, nutty oxidation, and return a recent purchase that leaks. The lower the level in the bottle, the greater the risk.",
    detail:
      "Heat makes wine expand and forces it past the cork, so check for cooked flavours too. It is safe to taste.",
  },
  {
    questions: [
      "What does a dry or crumbly cork mean?",
      "cork disintegrated is the wine bad",
      "cork fell apart when opening",
      "brittle dried out cork",
      "why do my corks keep crumbling",
      "the cork fell apart when I opened it, is the wine bad",
      "Why do corks sometimes crumble to bits as you pull them?",
      "why did my cork disintegrate",
      "does a dried out cork mean the wine is ruined",
      "why do my corks keep breaking",
    ],
    cueWords: "brittle dust dried disintegrated",
    answer:
      "A crumbly cork is old or has dried out, often from upright storage in dry air, but the wine may well be fine. Strain out any bits through a fine sieve or coffee filter and taste. Only if the seal failed will it be oxidised: brown, flat and nutty. Use a two-pronged opener on similar bottles. Storing bottles on their sides, in moderate humidity, helps to prevent it.",
    detail:
      "Crumbs of cork are harmless, and have nothing to do with cork taint. A blunt or off-centre corkscrew can tear even a sound cork.",
  },
  {
    questions: [
      "What does a sunken or loose cork mean?",
      "cork came out too easily",
      "cork spins in the neck",
      "cork sits below the rim",
      "the cork came out too easily",
    ],
    cueWords: "depressed recessed slid",
    answer:
      "A cork a millimetre or two below the rim is just a quirk of the bottling line. One that is deeply sunken, spins or slides out with no effort has shrunk, and may have let in air. Check the level and colour, then taste for oxidation. If the wine is fresh and fruity, no harm was done.",
    detail: "Corks shrink when they dry out or grow old, and temperature changes can draw them in.",
  },
  {
    questions: [
      "Why are Champagne corks mushroom-shaped?",
      "how do they get the champagne cork in the bottle",
      "what is the wire cage called",
      "what is a muselet",
      "how do they get that fat cork into a Champagne bottle",
      "what is the wire cage on sparkling wine called",
      "How does a Champagne cork end up that shape?",
    ],
    cueWords: "muselet hood shape compress",
    answer:
      "Champagne corks start as straight cylinders, much wider than the neck, and are squeezed in only halfway. The part outside stays fat, and the base flares again on opening, giving the mushroom shape. The wire cage, or muselet, holds it against the pressure and opens in six half-turns. A cork that stays narrow has spent years in the bottle.",
    detail:
      "The cork is compressed to about half its width by machine, and it is that springiness which holds the gas in. The head is agglomerated cork, with discs of natural cork at the wine end.",
  },
  {
    questions: [
      "What is the foil on a bottle for?",
      "what is the capsule",
      "should I cut the foil above or below the lip",
      "why do some bottles have no foil",
      "lead foil on old bottles",
      "should I remove the whole foil or just cut the top",
      "why is there a metal wrapper over the cork",
      "are old capsules made of lead",
      "Does the foil round the neck serve any function?",
      "why do wine bottles have foil on the neck",
      "where should I cut the foil",
    ],
    cueWords: "sleeve wrapping covering cutter seal",
    answer:
      "The foil, or capsule, once protected corks from rodents and insects and is now mostly decoration, so many producers leave it off. Cut it below the lip so that the wine doesn't touch it, or pull it off entirely. Bottles from before the mid-1990s may have lead capsules: wipe the rim with a damp cloth before pouring. It plays no part in sealing or ageing the wine.",
    detail:
      "Modern capsules are tin, aluminium or plastic, and keep the top of the cork clean. At home, how you remove it is up to you.",
  },
  {
    questions: [
      "How do I open a glass stopper?",
      "what is a vinolok",
      "bottle has a glass cork",
      "wine with a crown cap like beer",
      "my wine has a beer cap",
    ],
    cueWords: "glass cork crown closure",
    answer:
      "Remove the foil and push the glass stopper up from one side with your thumbs; no corkscrew is needed. A thin plastic ring makes the seal, and it clicks back in afterwards. A crown cap, common on pét-nat, comes off with an ordinary bottle opener; chill that bottle well and open it over the sink.",
    detail:
      "The glass stopper, sold as Vinolok, is inert and can't cause cork taint, but costs more than most closures.",
  },
  {
    questions: [
      "Why do bottles have a dent in the bottom?",
      "what is the punt for",
      "does a deeper punt mean better wine",
      "indentation in the base of the bottle",
      "why is the bottom of a wine bottle concave or hollow",
      "is a deep punt a sign of quality",
      "does a deeper hollow underneath mean better wine",
      "why is there an indentation in the base of wine bottles",
      "Why isn't the bottom of a wine bottle flat?",
      "I was told the deeper the dimple, the better the wine. Is it?",
      "what is the reason for the hollow in the bottom of the bottle",
      "does punt depth indicate quality",
      "why do some bottles have a flat base",
    ],
    cueWords: "concave base hole bottom thumb underside kick flat bump divot",
    answer:
      "The dent, called a punt, is left over from glassblowing, when pushing in the base helped a bottle stand steadily. It adds strength for sparkling wine, gathers sediment and gives a grip for pouring. Its depth says nothing about quality, only that the producer paid for more glass. Many great Rieslings come in flat-bottomed bottles.",
    detail:
      "It also makes a bottle look bigger, and spreads the pressure inside a Champagne bottle. For still wine today, it is mostly tradition. Waiters put a thumb in it to pour, and it helps bottles stack neck to base.",
  },
  {
    questions: [
      "Does a heavy bottle mean better wine?",
      "why are some bottles so heavy",
      "thick glass sign of quality",
      "how much does a bottle or case of wine weigh",
      "why are some bottles so thick and heavy",
      "how much does a bottle or case weigh",
      "Some bottles weigh twice as much as others. Is the wine in them better?",
    ],
    cueWords: "weight ton",
    answer:
      "Heavy glass is marketing and does nothing for still wine. An empty bottle weighs from 400 g to over 1 kg, so a full one is typically 1.2-1.5 kg (about 3 lb) and a case of twelve 15-18 kg. Many fine producers are moving to lighter bottles to cut emissions. Only sparkling wine needs thick glass. A deep punt is no guide either.",
    detail:
      "Producers use thick glass because shoppers perceive weight as quality, although it costs more to make and ship.",
  },
  {
    questions: [
      "Why do wine bottles have different shapes?",
      "bordeaux vs burgundy bottle shape",
      "why are riesling bottles tall and thin",
      "sloped or square shoulders",
      "does the shape of the bottle mean anything",
      "why do some bottles have shoulders and others slope",
      "does bottle shape tell you anything",
      "what do the different bottle shapes mean",
      "Why does Pinot come in a different shaped bottle from Cabernet?",
      "why do Bordeaux and Burgundy use different bottles",
    ],
    cueWords: "tall skinny slender shape style",
    answer:
      "The shapes are regional traditions and don't affect taste. High-shouldered Bordeaux bottles are used for Cabernet and Merlot, sloping Burgundy bottles for Pinot Noir, Chardonnay and Rhône grapes, and tall flutes for Riesling and other aromatic whites. Producers worldwide borrow them to hint at style. Sparkling bottles are thicker, to hold the pressure.",
    detail:
      "The Bordeaux shoulder is often said to catch sediment as you pour. Nothing in law ties a grape to a shape, so it is only a clue. The Burgundy shape is the oldest, and was the easiest to blow.",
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
      "how much does a magnum or Jeroboam hold",
      "what is the largest bottle size",
      "What do you call a bottle that holds the same as four regular ones?",
      "what sizes does wine come in",
      "what is a 3 litre bottle called",
      "what is a split",
    ],
    cueWords: "format names giant litres biblical",
    answer:
      "A magnum holds 1.5 litres, or two standard bottles. Then come the double magnum (3 litres, called a Jeroboam in Champagne and Burgundy), Methuselah or Imperial (6), Salmanazar (9), Balthazar (12) and Nebuchadnezzar (15). A Bordeaux Jeroboam is 5 litres. Going smaller, a half is 375 ml and a split or piccolo 187-200 ml. The largest are named after biblical kings. A standard bottle is 750 ml.",
    detail:
      "A magnum pours about ten glasses. Wine ages more slowly in large formats, because there is less oxygen in proportion to the volume, and they usually cost more per litre.",
  },
  {
    questions: [
      "Why is a wine bottle 750 ml?",
      "why not a litre",
      "origin of the standard bottle size",
      "why 75cl",
      "who decided the standard bottle size",
      "why isn't wine sold by the litre",
    ],
    cueWords: "75cl ounces volume fifth",
    answer:
      "The size was standardised in Europe and the United States in the 1970s, close to what was already customary. The likeliest reason is trade with Britain: a 225-litre Bordeaux barrel is about 50 imperial gallons and fills exactly 300 bottles. The tale that it matches a glassblower's lung capacity is unproven.",
    detail:
      "That is 25.4 US fluid ounces, or about five glasses, and close to the old American fifth of a gallon.",
  },
  {
    questions: [
      "Is boxed or canned wine any good?",
      "is box wine worse than bottled",
      "wine in cans quality",
      "is bag in box just cheap wine",
      "is wine from a box lower quality",
      "is boxed wine bad",
      "is wine in a box lower quality",
      "does wine in cans taste metallic",
      "Is there any shame in serving wine from a box these days?",
      "can you get good wine in a can",
      "is bag in box wine the same as bottled",
      "what are the advantages of box wine",
    ],
    cueWords: "bag in box cask carton tetra tin franzia",
    answer:
      "Boxed or canned wine can be just as good as bottled wine at the same level; the package doesn't lower quality. Boxes cost less per glass, stay fresh for about a month once open and have a much smaller carbon footprint. Cans suit picnics, though the wine tastes better from a glass. Neither is for ageing, so drink them within a year. Quality has improved greatly, and good producers now use both. For a dinner, pour it into a carafe.",
    detail:
      "Cans are lined, so the wine never touches metal, and a box's bag collapses to keep oxygen out. Once open, keep a box in the fridge.",
  },
  {
    questions: [
      "Can corks and bottles be recycled?",
      "what to do with old corks",
      "are corks compostable",
      "recycle screw caps and empty bottles",
      "what can I do with old corks",
    ],
    cueWords: "recycling compost craft",
    answer:
      "Bottles and natural corks can both be recycled. Glass bottles recycle endlessly, and many schemes take aluminium screw caps left on the bottle. Natural corks don't belong in household recycling, but can go to shop collection points, or be chopped up for compost or mulch. Plastic corks usually go in general waste. Check your local rules, which vary.",
    detail:
      "Programmes such as ReCORK and Cork ReHarvest grind them into shoes, flooring and insulation.",
  },
  {
    questions: [
      "How do I remove a wine label to keep it?",
      "get a label off the bottle intact",
      "soak off labels",
      "save a label as a souvenir",
      "how do I peel a label off in one piece",
      "I'd love to keep the label from our wedding wine. How do I get it off without ripping?",
      "what is the easiest way to remove wine labels",
      "how can I save labels for an album",
    ],
    cueWords: "scrapbook souvenir save soak glue",
    answer:
      "Fill the empty bottle with hot water, keeping the label dry, wait ten minutes for the glue to soften, and peel slowly with a blade. That works for modern stickers. Older paper labels float off after a soak in warm, soapy water. Adhesive label-lifter sheets also work. Take a photo first in case it tears.",
    detail:
      "Ten minutes in a low oven, at about 120°C (250°F), softens stubborn adhesive too; use oven gloves. Glues vary, so test a corner first, and try a hair dryer. Dry the label flat, sticky side up.",
  },
  {
    questions: [
      "Why do some Rioja bottles have gold wire?",
      "wire mesh net around a spanish bottle",
      "why is chianti in a straw basket",
      "what is a fiasco",
      "what is the netting on Spanish wine for",
      "why did Chianti come in a straw basket",
    ],
    cueWords: "mesh wicker fiasco",
    answer:
      "The gold wire net was a nineteenth-century seal to stop fraudsters from refilling bottles of fine Rioja. Today it is decoration and guarantees nothing. Chianti's straw basket, the fiasco, was just as practical: it protected a thin, round-bottomed flask and let it stand up. Serious Chianti now comes in ordinary bottles.",
  },
  {
    questions: [
      "Does a longer cork mean better wine?",
      "why are some corks longer",
      "what do the numbers printed on a cork mean",
      "can the cork tell me about quality",
      "what are the numbers printed on a cork",
    ],
    cueWords: "length short stamp",
    answer:
      "A long cork shows that the producer expects the wine to be kept, but guarantees nothing. Everyday corks are 38-45 mm long, while wines for ageing get 49-54 mm ones that cost far more. Printed numbers are usually the vintage or a supplier's batch code; on Diam corks, 5, 10 or 30 is the intended life in years.",
    detail:
      "A longer cork gives a longer seal against oxygen, but its density and quality matter more than its length.",
  },
  {
    questions: [
      "Why does the foil have little holes?",
      "pinholes in the top of the capsule",
      "should the capsule spin",
      "foil is stuck to the bottle",
      "what are the pinholes in the foil",
    ],
    cueWords: "turn twist perforations",
    answer:
      "The tiny holes let air escape when the capsule is pressed onto the neck at bottling; they have nothing to do with the wine breathing. Whether a capsule spins depends mostly on how tightly it was fitted. One that is stuck fast with sticky residue or corrosion may point to a past leak.",
    detail: "Neither tells you anything about the wine's quality, or whether it is corked.",
  },
  {
    questions: [
      "Does wine breathe through the cork?",
      "how much oxygen gets through a cork",
      "is a cork airtight",
      "does a wax seal help ageing",
      "does air get in through the cork",
      "Does a wine need air coming through the cork in order to mature?",
    ],
    cueWords: "oxygen porous permeable wax",
    answer:
      "Wine breathes through a cork only very slightly. A good cork admits about a milligram of oxygen a year, much of it at first from the cork's own cells. That trace influences ageing, but natural corks vary a lot, which is why old bottles differ. Wax over the top is mainly decorative, though it adds some protection against insects and a failing cork. Too much oxygen, from a dried-out or faulty cork, oxidises the wine.",
  },
  {
    questions: [
      "Why do new bottles have different fill levels?",
      "one bottle has less wine than the other",
      "why is there air in the neck",
      "bottle is filled right up to the cork",
      "one bottle is filled lower than the other",
    ],
    cueWords: "uneven headspace",
    answer:
      "Bottles vary slightly inside, and wine expands with warmth, so a difference of a few millimetres is normal. Producers leave about 15 mm of space under a cork, and more under a screw cap, to allow for that expansion. A young bottle with a gap of over 3 cm under its cork may have leaked.",
    detail: "That gap is called ullage, or headspace.",
  },
  {
    questions: [
      "What do the codes and symbols on a bottle mean?",
      "lot number on wine",
      "what is the e mark next to 75cl",
      "green stamp on top of a french capsule",
      "QR code on the label",
      "what is the e mark or lot number",
    ],
    cueWords: "qr stamp",
    answer:
      "A code starting with L is the lot number, used to trace a bottling run. The ℮ mark means that the volume meets European rules, and a QR code usually leads to ingredients and nutrition figures. The round seal with Marianne's head on French capsules shows that domestic duty was paid. None indicates quality.",
  },
  {
    questions: [
      "Are half bottles and mini bottles worth buying?",
      "is wine in small bottles the same",
      "why do half bottles cost more than half",
      "single serve wine",
      "does wine in small bottles taste the same",
      "why aren't half bottles half the price",
    ],
    cueWords: "split single serve 375",
    answer:
      "Small bottles hold the same wine and are ideal for one or two people, or for dessert wine. A half usually costs about 60-65% of the full price, because packaging and bottling cost nearly the same. Small bottles age faster, so drink halves within a few years, and 187 ml minis or plastic bottles within months.",
    detail:
      "They hold more oxygen in proportion to the wine, which is what speeds up their ageing.",
  },
  {
    questions: [
      "Why is there string on my Prosecco cork?",
      "prosecco with a normal flat cork",
      "what is a spago closure",
      "sparkling wine with a screw cap",
      "my Prosecco has an ordinary cork",
    ],
    cueWords: "twine spago",
    answer:
      "String, or spago, marks a gently fizzy frizzante, whose lower pressure doesn't need a wire cage. Cut the string, and if the cork is flush with the rim, draw it slowly with a corkscrew, pointing away from you. Screw caps are used for the same reason. Never use a corkscrew on a caged, mushroom-shaped cork.",
  },
  {
    questions: [
      "Why is some wine sold in clear or blue glass?",
      "does bottle colour matter",
      "why is rose in clear bottles",
      "brown vs green glass",
      "why are wine bottles green",
      "why are reds in dark bottles and whites in clear ones",
      "Is there a reason wine comes in coloured glass?",
      "does the colour of the bottle matter",
      "what is the purpose of dark glass",
      "why is rosé sold in clear bottles",
    ],
    cueWords: "coloured tinted brown glass",
    answer:
      "The colour is chosen for looks: clear glass shows off the colour of rosé and sweet wines, and blue stands out on a shelf. Both give little protection from light. Amber or brown glass blocks nearly all the harmful rays, and green about half. Buy clear bottles from a shaded shelf or a closed box, and keep them in the dark.",
    detail:
      "Dark glass filters the ultraviolet (UV) light that spoils wine, so it is used for bottles meant to age. Green is also tradition, from iron impurities in early glass.",
  },
  {
    questions: [
      "Can I reuse corks and bottles?",
      "is it ok to put the cork back in upside down",
      "reuse wine bottles for water or oil",
      "how to clean empty wine bottles",
      "can I refill empty wine bottles",
    ],
    cueWords: "reusing",
    answer:
      "A cork is fine for resealing an opened bottle for a few days, either way up if you wipe the top first, but it won't seal well enough for long storage. Bottles can be reused indefinitely: rinse them at once, wash them in hot water and drain them upside down. Never put fizzy drinks in still-wine bottles.",
  },
  {
    questions: [
      "What does the stain on a cork tell me?",
      "should the cork be wet or dry when I pull it",
      "why is the bottom of the cork purple or not stained at all",
      "does a dry cork mean the wine is bad",
      "what should a good cork look like",
    ],
    cueWords: "colour end mark",
    answer:
      "A cork that is wet and stained at the wine end only is normal, and shows that the bottle lay on its side. A clean, dry one means a young wine or upright storage, and a darker stain just reflects a deeply coloured grape or more time. Wine that has run the whole length suggests heat or a poor seal, with a risk of oxidation. None of this proves anything, so smell and taste the wine.",
  },
  {
    questions: [
      "Why are some bottles sealed with wax?",
      "does a wax top help wine age",
      "what is the point of wax on a wine bottle",
    ],
    cueWords: "dipped purpose",
    answer:
      "Wax is mostly decorative, and signals a handmade, small-production wine. The cork underneath does the sealing, although wax adds a little protection against insects, mould and evaporation. It isn't a sign of quality, and the wine ages in much the same way. To open it, drive the corkscrew straight through the wax and brush away the flakes before the cork comes out.",
  },
  {
    questions: [
      "Why do wineries still use corks?",
      "if screw caps work so well why doesn't everyone switch",
      "what are the advantages of natural cork",
    ],
    cueWords: "tradition advantage natural",
    answer:
      "Wineries keep to cork mainly because of tradition and customers' expectations: many people, especially in Europe, the US and China, still link screw caps with cheap wine and enjoy the ritual of opening. Cork also has centuries of proof for long ageing, admits a trace of oxygen and is renewable, and a few appellations require it. Its drawbacks are cork taint, caused by TCA, and variation between bottles.",
  },
  {
    questions: [
      "Why did the cork pop or hiss on a still wine?",
      "the cork shot back out of a bottle I had resealed",
      "my red made a hissing sound when I opened it",
    ],
    cueWords: "pressure gas pushes itself",
    answer:
      "A small pop is just the pressure changing as the cork leaves, or a little dissolved carbon dioxide. A reinserted cork can creep out because pushing it in compresses the air, which expands further as a cold bottle warms. If a new bottle opens with force and the wine is fizzy, cloudy or sour, it has refermented. That is harmless, but it is a fault, so return it.",
  },
  {
    questions: [
      "What is the mist when Champagne is opened?",
      "why does smoke come out of the bottle",
      "why does Champagne pop",
    ],
    cueWords: "fog vapour",
    answer:
      "The mist is condensation. A bottle holds carbon dioxide at five to six times atmospheric pressure, and when the cork comes out, the gas expands so suddenly that it makes a pop and cools far below freezing. Water and alcohol vapour in the neck condense into a brief fog. Easing the cork out slowly from a well-chilled bottle gives only a sigh, and wastes less wine.",
  },
  {
    questions: [
      "Is wine in plastic bottles or cartons OK?",
      "why is wine sold in glass",
      "what is wine on tap",
      "does wine keep in plastic",
    ],
    cueWords: "pet paper keg draft",
    answer:
      "Plastic bottles, cartons and kegs are all fine for wine that is drunk young, and are much lighter to ship. Plastic slowly lets oxygen through, so the wine keeps for only six to twelve months. Glass remains the standard because it is inert and airtight, which ageing requires. Wine on tap is pushed from the keg by inert gas, so each glass is fresh for weeks.",
  },
  {
    questions: [
      "Are lead capsules on old bottles dangerous?",
      "there is white powder or corrosion under the foil of an old wine",
      "can lead foil contaminate wine",
    ],
    cueWords: "toxic crust",
    answer:
      "Lead capsules are a small risk that is easy to remove. They were used until the 1990s, and although the lead doesn't pass through the cork, it can leave a deposit on the rim that the wine picks up as you pour. Take off the whole capsule, and wipe the lip thoroughly with a damp cloth before and after pulling the cork. Modern capsules are tin, aluminium or plastic.",
  },
  {
    questions: [
      "Why are big bottles named after biblical kings?",
      "where do the names Jeroboam and Nebuchadnezzar come from",
    ],
    cueWords: "methuselah origin",
    answer:
      "Nobody knows for certain. Jeroboam was in use for a large bottle by the early 1800s, probably because the Bible calls that king a mighty man, and Champagne houses later extended the theme with Methuselah, Salmanazar, Balthazar and Nebuchadnezzar, names that suggest grandeur and great age. They hold 3, 6, 9, 12 and 15 litres. Magnum is simply Latin for great.",
  },
  {
    questions: [
      "Can I use a Coravin on screw caps or synthetic corks?",
      "does Coravin work on plastic corks or Champagne",
    ],
    cueWords: "needle closure",
    answer:
      "A Coravin needle needs natural cork, which is elastic enough to reseal. Synthetic corks keep the hole, so the wine leaks and oxidises, and glass stoppers can't be pierced. For screw caps, the company sells replacement caps with a self-sealing silicone centre, good for up to about three months. Never use the needle on sparkling wine, because of the pressure; a separate model exists for that.",
  },
];
