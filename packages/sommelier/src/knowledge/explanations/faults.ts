import type { Explanation } from "./types";

export const FAULTS_EXPLANATIONS: Explanation[] = [
  {
    questions: [
      "What does corked mean?",
      "how can I tell if a wine is corked",
      "wine smells like wet cardboard or wet dog",
      "musty damp basement smell",
      "what is cork taint or TCA",
      "smells mouldy like old newspaper",
      "wine smells like a damp cellar or dirty socks",
      "my wine smells musty like a damp basement",
      "how would I recognise a corked bottle",
      "what causes cork taint",
      "how do I know if a wine is corked",
      "what does corked wine smell and taste like",
      "The wine smells like old wet newspapers. What's wrong with it?",
      "People say a bottle is corked. Does that mean there's cork floating in it?",
      "what is TCA",
      "what is cork taint",
      "my wine tastes mouldy",
      "why does wine smell like a wet dishcloth or old socks",
      "how does a wine get corked",
    ],
    cueWords:
      "trichloroanisole tca newspaper mouldy dank wet dog cardboard detect corky identify spot signs",
    answer:
      "A corked wine is tainted by TCA, a compound that usually comes from the cork and smells musty, like wet cardboard, wet dog or a damp basement. It also flattens the fruit. It has nothing to do with bits of cork in the glass. It is harmless but won't air out, so return the bottle. Roughly 1-3% of natural corks are affected. The taint forms when moulds in cork meet chlorine compounds. You can't tell by looking at the cork, only by smelling and tasting the wine.",
    detail: "TCA is short for trichloroanisole. In a mild case the wine just seems dull and muted.",
  },
  {
    questions: [
      "Can a corked wine be fixed?",
      "plastic wrap trick for cork taint",
      "does cling film remove TCA",
      "will corked smell go away with decanting",
      "does the plastic wrap trick remove cork taint",
      "Is there any way to save a bottle that has cork taint?",
      "can you get rid of cork taint",
      "does decanting help a corked wine",
    ],
    cueWords: "saran cling film rescue",
    answer:
      "A corked wine can't really be fixed. Air makes cork taint more obvious, not less. Swirling the wine with a sheet of polyethylene cling film for 15 minutes absorbs some TCA, but it strips aroma too and rarely gives a wine worth drinking. It is better to put the cork back and return the bottle for a refund or replacement. Cooking with it is risky too, as the musty taste can carry into the dish.",
    detail: "Decanting doesn't help. The wine is harmless to drink, only unpleasant.",
  },
  {
    questions: [
      "Is corked wine safe to drink?",
      "will corked wine make me sick",
      "is TCA harmful",
      "I drank a corked bottle",
      "will I get sick from drinking a corked wine",
      "is cork taint harmful",
      "what happens if you drink corked wine",
    ],
    cueWords: "tca harmful",
    answer:
      "Corked wine is safe. TCA, the compound responsible, is present in a few parts per trillion and is harmless at those levels; it just makes the wine smell musty and taste dull. There is no reason to put up with it, though. Most shops and restaurants will replace the bottle if you bring it back mostly full. A few sips or even a whole glass won't make you ill.",
    detail:
      "Cork taint is a fault of flavour rather than a health risk. You can recognise it by a smell of wet cardboard or a damp basement.",
  },
  {
    questions: [
      "Can a screw-cap wine be corked?",
      "musty wine with no cork",
      "cork taint with a synthetic closure",
      "if one bottle is corked is the whole case",
      "if one bottle is corked is the whole case bad",
      "can wine with a plastic cork have cork taint",
      "My screw top wine smells musty. Could it be corked with no cork?",
    ],
    cueWords: "tca",
    answer:
      "A screw-cap wine can be corked, but it is rare. TCA can come from barrels, pallets or the winery itself, and then it tends to affect the whole batch, whatever the closure. Ordinary cork taint strikes single bottles at random, so one corked bottle doesn't condemn the rest of a case. A rubbery or eggy smell under screw cap is reduction instead.",
    detail:
      "The same goes for synthetic corks. The sign is a musty smell of wet cardboard. Screw caps remove the main source of taint, which is why many producers adopted them.",
  },
  {
    questions: [
      "What is oxidised wine?",
      "wine tastes like sherry or bruised apple",
      "flat nutty stale flavour",
      "what does oxidation do to wine",
      "why does air spoil wine",
      "what does it mean when a wine is oxidized",
      "what does oxidation taste like",
      "my wine tastes like Sherry",
      "how can I tell if wine is oxidised",
      "What happens to wine when it's exposed to too much air?",
      "what does oxygen do to wine",
      "my wine tastes of old apples",
      "why does open wine go flat and stale",
    ],
    cueWords: "oxygen stale nutty brown exposure signs",
    answer:
      "Oxidised wine has had too much contact with oxygen, like a cut apple going brown. It loses its fresh fruit, darkens, and tastes flat, nutty or of bruised apple and Sherry. The cause is a failed cork, too much age or being open too long. It is harmless but can't be reversed. Return a young bottle that opens that way. To slow it, reseal opened bottles and refrigerate them.",
    detail:
      "Oxygen turns some of the alcohol into acetaldehyde, which gives that smell. A little air helps a young wine, and Sherry and Madeira are oxidised on purpose.",
  },
  {
    questions: [
      "Why does my wine smell of vinegar?",
      "what is volatile acidity",
      "wine tastes sour and vinegary",
      "why does wine turn to vinegar",
      "wine has a sharp vinegar taste",
      "why does wine turn into vinegar",
      "The red I just opened has a sharp smell like salad dressing. Why?",
      "my wine tastes vinegary",
      "what causes acetic acid in wine",
      "is VA always a fault",
    ],
    cueWords: "va acetobacter sour pickle",
    answer:
      "A vinegar smell is volatile acidity, mostly acetic acid, made by bacteria that feed on alcohol when air is present. It appears in bottles left open too long or made carelessly. A trace can lift a wine's aroma, but a sharp, sour hit is a fault. It is harmless and can't be fixed, so return a newly opened bottle. Resealing and refrigerating leftovers slows the process.",
    detail:
      "The bacteria are called Acetobacter, and they need oxygen, so a well-sealed bottle rarely turns. Too much oxygen, from a failed cork or too many days open, is the root cause.",
  },
  {
    questions: [
      "Why does my wine smell of nail polish remover?",
      "acetone smell in wine",
      "smells like glue or paint thinner",
      "what is ethyl acetate",
      "my wine smells like glue or paint thinner",
      "There's a whiff of acetone coming from my glass. Is that a flaw?",
    ],
    cueWords: "solvent chemical acetone",
    answer:
      "That smell is ethyl acetate, a form of volatile acidity produced by wild yeasts and vinegar bacteria. A hint is normal in some sweet wines, Amarone and natural wines, and may fade with swirling. If it dominates, the wine is faulty. It isn't dangerous at these levels, but you can ask for a replacement. It tends to get worse the longer the bottle is open.",
    detail: "Good hygiene, sulphur dioxide and keeping oxygen away prevent it in the winery.",
  },
  {
    questions: [
      "Why does my wine smell of rotten eggs?",
      "what is reduction or a reductive wine",
      "sulphur struck match smell",
      "smells like burnt rubber cabbage or farts",
      "stinky drain smell on opening",
      "wine smells of sulphur or burnt matches",
      "smells like onion garlic or sewage",
      "what does reduced or reductive mean",
      "my wine smells of struck match, sulfur or burnt rubber just after opening",
      "why does my wine smell like sulfur",
      "Just opened a white and it reeks of sulfur, like eggs. Will it go away?",
      "what is reduction in wine",
      "how do I get rid of an eggy smell",
      "why does screw cap wine sometimes stink at first",
    ],
    cueWords: "fart sewage drains cabbage skunk stinks blow off",
    answer:
      "That is reduction: sulphur compounds such as hydrogen sulphide form when wine is made or kept with very little oxygen. It is harmless and often blows off, so decant it vigorously or swirl and wait 20 minutes. A clean copper coin can help too. If rubber, onion or cabbage smells persist after airing, return the bottle. It is most common in young wines, and isn't the same as added sulphites.",
    detail:
      "Screw caps, being so airtight, can make it more noticeable. The stubborn forms are called mercaptans.",
  },
  {
    questions: [
      "Does a copper coin fix smelly wine?",
      "penny in wine trick",
      "why drop copper in a glass",
      "silver spoon to remove sulphur smell",
      "what does the penny trick do",
    ],
    cueWords: "drop coin silver spoon",
    answer:
      "A copper coin works for one fault only. Copper reacts with the sulphur compounds that smell of rotten egg or drains, so a well-washed copper coin stirred in a glass for 30 seconds can clear them. Take it out before drinking. It does nothing for cork taint, oxidation or vinegar, and it can dull Sauvignon Blanc's aroma.",
    detail:
      "The fault is called reduction. Use a pre-1982 US penny or a piece of clean copper, or try decanting first.",
  },
  {
    questions: [
      "Why does my wine smell like a barnyard?",
      "what is brett or brettanomyces",
      "smells of horse manure or sweaty saddle",
      "band aid or sticking plaster smell",
      "funky farmyard red",
      "what is brett",
      "my red smells of horse stable or Band-Aid",
      "Why do some French reds smell like a farm, and why do people like that?",
      "what is Brettanomyces",
      "is a farmyard smell a fault",
      "what does bretty mean",
      "why does my wine smell like poo",
    ],
    cueWords: "sweaty saddle manure funk medicinal animal",
    answer:
      "That is usually brett, short for Brettanomyces, a wild yeast that gives smells of barnyard, horse, leather or sticking plaster. It is harmless. In small amounts many people enjoy it as earthy complexity, especially in traditional reds, but it is a fault when it smothers the fruit. Air won't remove it, and warm storage makes it grow. Whether to keep drinking is a matter of taste.",
    detail:
      "It lives in barrels and cellars, and winemakers control it with hygiene, sulphur dioxide and filtration. People differ widely in how sensitive they are to it.",
  },
  {
    questions: [
      "What is mousiness?",
      "mouse taint in natural wine",
      "aftertaste like a hamster cage",
      "stale popcorn or cracker aftertaste",
      "natural wine with an aftertaste like a hamster cage",
    ],
    cueWords: "mouse mousy",
    answer:
      "Mousiness is a fault that leaves a lingering aftertaste of mouse cage, stale crackers or popcorn. You can't smell it; it appears seconds after swallowing, and some people can't detect it at all. Microbes cause it, mostly in wines made with little sulphur. It is harmless but worsens with air, so drink up quickly or return the bottle.",
    detail: "It is most common in natural wines.",
  },
  {
    questions: [
      "What is cooked wine?",
      "how to tell if wine is heat damaged",
      "tastes stewed like prunes",
      "what does maderised mean",
      "what does heat do to wine",
      "what does heat damage taste like",
      "how do I know if a wine got too hot",
      "How can I tell if a bottle was ruined by heat?",
      "my wine tastes like stewed prunes",
    ],
    cueWords: "baked stewed maderized",
    answer:
      "Cooked, or maderised, wine has been damaged by heat. It tastes of stewed or jammy fruit, prunes and caramel, with a flat finish and often a brownish colour. A raised cork or a sticky neck is a warning, though damage can occur without either. It is safe but won't recover, so ask the seller for a replacement.",
    detail:
      "It can happen within hours above about 30°C (86°F), as the wine expands, pushes at the cork and oxidises. Hot cars, delivery vans and sunny windows are the usual causes, so keep wine cool on its way home.",
  },
  {
    questions: [
      "Why is my still wine fizzy?",
      "red wine has tiny bubbles",
      "slight tingle or prickle on the tongue",
      "wine is carbonated but should not be",
      "refermentation in the bottle",
      "my red wine is slightly fizzy",
      "why are there bubbles in my non sparkling white",
      "my red has a slight tingle on the tongue",
      "why are there tiny bubbles in a wine that isn't sparkling",
      "is it normal for red wine to be slightly carbonated",
      "My Cabernet is a little bubbly, which can't be right. What happened?",
      "why is there carbonation in my still wine",
      "my red wine is fizzing like soda, is it safe",
      "why does this white have a slight spritz",
      "has my wine refermented in the bottle",
    ],
    cueWords: "spritz prickly soda refermentation popped tingly fizz unexpected",
    answer:
      "Either a little carbon dioxide was left in on purpose, or the wine has refermented in the bottle. A light prickle is normal in young whites such as Vinho Verde and Riesling, and in some natural reds; swirling removes it. If the wine is also cloudy, sour or yeasty, an unwanted second fermentation has spoiled it. It is harmless, but return it. That happens when leftover sugar meets live yeast or bacteria. Decanting or a quick shake drives off trapped gas.",
    detail:
      "Lightly filtered, low-sulphite wines are the most prone to it, especially if they were stored warm.",
  },
  {
    questions: [
      "Why is my wine cloudy?",
      "is hazy wine safe",
      "murky white wine",
      "wine is not clear",
      "wine looks cloudy is it ok to drink",
      "is hazy wine safe to drink",
      "why isn't my wine clear",
      "This white isn't clear, it's kind of foggy. Is that a problem?",
      "what causes haze in wine",
      "should I drink a wine that looks murky",
    ],
    cueWords: "murky unfiltered foggy milky opaque",
    answer:
      "Cloudy wine is usually just unfiltered, or its sediment has been shaken up, and it is safe to drink. Stand the bottle upright for a day and pour gently. Natural wines and pét-nats are often hazy by design. If a normally clear wine has turned cloudy and also smells off or fizzes, yeast or bacteria have spoiled it. A haze can also come from natural proteins or from chilling.",
    detail:
      "Most wine is clear only because it was fined and filtered. Smell and taste are the real test.",
  },
  {
    questions: [
      "What are the crystals in my wine?",
      "looks like shards of glass at the bottom of the bottle",
      "sugar like crystals on the cork",
      "what are tartrates or wine diamonds",
      "clear gritty bits in white wine",
      "crystals on the underside of the cork",
      "white flakes like salt or sand in the bottle",
      "there is something like broken glass or sugar on the cork",
      "what are the white flakes in my chilled white wine",
      "are the crystals on the cork safe",
      "I found what looks like tiny bits of glass stuck to the underside of the cork. Is it safe?",
      "What are the crunchy clear grains at the bottom of my glass of white?",
      "what are wine diamonds",
      "what are tartrates",
      "there are purple crystals on the end of the cork",
      "is there glass in my wine",
      "why is there something like sugar at the bottom of my white wine",
    ],
    cueWords:
      "shards sand salt grains diamonds sparkly bottom tartrates crunchy glittery sparkling",
    answer:
      "They are tartrate crystals, sometimes called wine diamonds, and they are harmless. Tartaric acid from the grapes crystallises when wine gets cold, forming the same substance as cream of tartar. They aren't glass or sugar, or a fault; they only show that the wine wasn't heavily cold-stabilised. Pour slowly or decant to leave them behind. They collect on the cork or at the bottom, clear in whites and stained purple in reds, and don't affect the taste.",
    detail: "Chemically they are potassium bitartrate, and they are safe to swallow.",
  },
  {
    questions: [
      "What is the sediment in my wine?",
      "sludge at the bottom of the bottle",
      "gritty dark stuff in my last glass",
      "are the dregs safe to drink",
      "black flakes floating in red wine",
      "there is stuff at the bottom of my red wine",
      "does sediment mean the wine is bad",
      "what is the sludge at the bottom of my red",
      "is it safe to drink the gritty bits in the last glass",
      "why is there sediment in my wine and is it harmful",
      "The last pour was full of dark muddy stuff. Has the wine gone bad?",
      "what is the stuff at the bottom of the bottle",
      "there are dark flakes in my red wine",
      "does sediment mean the wine has gone bad",
      "how do I deal with sediment",
    ],
    cueWords: "dregs deposit particles black specks floating muddy mud dark grounds chunks crud",
    answer:
      "Sediment is a natural, harmless deposit of tannin, pigment, tartrate crystals and spent yeast. It is common in older reds, Vintage Port and unfiltered wines, and isn't a fault. It does taste gritty and bitter, so stand the bottle upright for a day and decant slowly, or pour it through a fine strainer or coffee filter. It forms as wine ages, and often shows that the wine was handled gently.",
    detail:
      "Tannins and pigments gradually bind together until they are too heavy to stay dissolved. Swallowing some is perfectly safe, and most people just leave the last half inch in the bottle.",
  },
  {
    questions: [
      "Why does Riesling smell of petrol?",
      "gasoline or kerosene aroma",
      "what is TDN",
      "diesel smell in white wine",
      "my Riesling smells like gasoline or rubber",
      "Why would anyone want their Riesling to smell like a gas station?",
    ],
    cueWords: "fuel tdn",
    answer:
      "The petrol note comes from TDN, a harmless compound that forms as Riesling ages in the bottle. It is stronger when the grapes had a lot of sun, so Australian examples often show it early. In moderation it is a prized sign of maturity rather than a fault. If you dislike it, choose young Riesling from cool regions. Nothing is added, and it has no connection with real fuel.",
    detail:
      "TDN develops from carotenoids in the grape skins, and is also described as kerosene or diesel.",
  },
  {
    questions: [
      "Why does my wine taste of green pepper?",
      "what are pyrazines",
      "vegetal or herbaceous red",
      "grassy asparagus smell",
      "what does green mean in tasting",
      "what does herbaceous, green or vegetal mean",
      "My Cabernet Franc tastes like bell peppers. Where does that come from?",
      "why does Cabernet smell like green vegetables",
      "what makes Sauvignon Blanc grassy",
    ],
    cueWords: "bell capsicum jalapeno grassy methoxypyrazine",
    answer:
      "Green pepper, grass and asparagus aromas come from pyrazines, natural compounds in Sauvignon Blanc, Cabernet Sauvignon, Cabernet Franc, Merlot and Carmenère. They diminish as grapes ripen, so they are stronger in cool regions and years. A touch adds freshness; a lot suggests underripe fruit. To avoid them, choose warmer regions or grapes such as Grenache.",
    detail:
      "The same compounds, methoxypyrazines, are found in bell peppers. It is a natural trait rather than a fault, and sunlight on the bunches reduces it. Tasters call it herbaceous or vegetal.",
  },
  {
    questions: [
      "Why does Sauvignon Blanc smell of cat pee?",
      "wine smells like a litter box",
      "what are thiols",
      "sweaty boxwood aroma",
      "is cat pee really a tasting note",
    ],
    cueWords: "urine litter box boxwood gooseberry",
    answer:
      "The smell comes from thiols, sulphur compounds released in fermentation that also give Sauvignon Blanc its passion fruit, grapefruit and blackcurrant leaf aromas. At higher concentrations they suggest cat pee or sweat. It is typical of the grape, not a fault. For less of it, try oak-aged white Bordeaux or a riper Californian version.",
    detail:
      "Nothing is added, and polite tasters call it gooseberry or boxwood. It is most pronounced in cool climates such as New Zealand and the Loire.",
  },
  {
    questions: [
      "What is smoke taint?",
      "wine tastes like an ashtray",
      "do wildfires affect wine",
      "ashy campfire aftertaste",
      "do wildfires ruin the wine from that year",
      "Should I avoid California wines from the years with big fires?",
    ],
    cueWords: "bushfire fire ashtray",
    answer:
      "Smoke taint happens when ripening grapes absorb wildfire smoke, leaving an ashy, medicinal aftertaste that can grow with time. It is harmless, and different from the sweet toastiness of oak. It varies greatly between vineyards, and careful producers test their wine and don't release affected lots, so there is no need to avoid a whole vintage.",
    detail:
      "Smoke compounds, called volatile phenols, enter through the skins and bind to sugars, then are released in fermentation. Reds suffer most, as they ferment on their skins.",
  },
  {
    questions: [
      "Why does my wine taste bitter?",
      "harsh bitter aftertaste",
      "how to make a rough red smoother",
      "wine is too tannic how do I soften it",
      "what makes wine bitter",
      "why is this red so harsh",
      "what causes bitterness in wine",
      "how can I make a tannic wine softer",
    ],
    cueWords: "aftertaste astringent rough",
    answer:
      "Bitterness usually comes from tannins in grape skins, seeds and oak, and is strongest in young reds served too cold. Decant the wine for an hour, let it reach 17°C (63°F) and drink it with salty, fatty food such as steak or hard cheese. Sweet or spicy dishes make it worse. Merlot, Grenache and Pinot Noir are gentler. A few years of ageing also softens tannins.",
    detail:
      "Underripe grapes, hard pressing and high alcohol can all add bitterness, and some people are simply more sensitive to it. It isn't normally a sign that the wine has spoiled.",
  },
  {
    questions: [
      "Why does my wine taste sour?",
      "wine is too tart or sharp",
      "how to fix an acidic wine in the glass",
      "makes me pucker like lemon",
      "why is some wine so tart",
      "why is this wine so tart",
      "all wine tastes sour to me",
    ],
    cueWords: "sharp acidic",
    answer:
      "If it smells clean and fruity, it is simply high in acidity, as cool-climate wines are. Salty, fatty or lemony food will make it seem much softer, while anything sweet beforehand makes it sharper. A dash of cassis turns a tart white into a Kir. If it smells of vinegar, it has spoiled.",
    detail:
      "For a softer taste, try warm-climate wines such as Viognier, Merlot or Grenache. Acidity is natural, coming from the grapes' tartaric and malic acids, and it seems gentler after the first few sips.",
  },
  {
    questions: [
      "Why does wine taste metallic?",
      "tinny taste with fish",
      "red wine tastes fishy with seafood",
      "blood or iron flavour",
      "why does red wine taste like tin with seafood",
    ],
    cueWords: "fishy blood iron",
    answer:
      "A metallic taste most often comes from food: traces of iron in wine, especially reds, react with fish oils to give a tinny, fishy flavour. Switch to a crisp white or add lemon. Some Syrah has a natural iron note, and brett can taste metallic too. If everything tastes that way, the cause may be you rather than the wine. Low-tannin, unoaked wines clash least.",
    detail: "Tannin adds to the effect.",
  },
  {
    questions: [
      "What are the most common wine faults?",
      "list of wine flaws",
      "is it faulty or do I just not like it",
      "difference between a flaw and a fault",
      "what can go wrong with a bottle of wine",
      "how do I know if a wine is flawed or I just don't like it",
      "what is the difference between a flaw and a fault",
      "what can go wrong with a bottle",
      "What are the main things that can go wrong with a bottle?",
    ],
    cueWords: "defects off smells identify",
    answer:
      "The main faults are cork taint (wet cardboard), oxidation (bruised apple), volatile acidity (vinegar), reduction (rotten egg), brett (barnyard) and heat damage (stewed fruit). A flaw is a mild case that doesn't spoil the wine. If it smells clean but is too dry, sharp or oaky for you, that is style. Faults justify a refund. None of them is harmful to drink.",
    detail:
      "Unexpected fizz, from refermentation, is another. If in doubt, compare it with a second bottle or ask the seller. The cause of cork taint is a compound called TCA.",
  },
  {
    questions: [
      "Why does my wine taste of nothing?",
      "wine is bland and watery",
      "no smell or flavour",
      "dull muted wine",
      "why does my wine seem flat, dull and watery",
    ],
    cueWords: "bland muted flavourless",
    answer:
      "A wine that tastes of nothing is most often too cold, so let it warm for 15 minutes and swirl it. A young wine may also be closed and need decanting. If it stays lifeless or turns faintly musty, suspect mild cork taint, which mutes fruit before you can smell it. Some inexpensive wines from high-yielding vines are simply neutral.",
    detail: "A wine that is too old, or has been open too long, fades through oxidation.",
  },
  {
    questions: [
      "Why does my wine smell of banana or bubblegum?",
      "pear drop aroma",
      "candy smell in young wine",
      "what are esters",
      "my wine smells of pear drops or candy",
    ],
    cueWords: "esters",
    answer:
      "Those aromas are esters, fruity compounds made by yeast, especially in cool fermentations and carbonic maceration. They are typical of Beaujolais Nouveau and of very young, inexpensive whites and rosés. Nothing has been added, and it isn't a fault. They fade within about a year in bottle, leaving the grape's own flavours.",
    detail: "The banana note is isoamyl acetate.",
  },
  {
    questions: [
      "Why is there a film on my wine?",
      "oily sheen on the surface",
      "white scum floating on top",
      "wine is slimy or ropey",
      "foam on red wine",
      "there is an oily slick or scum on the surface",
    ],
    cueWords: "foam froth skin floating",
    answer:
      "A faint oily sheen usually comes from the glass: detergent, lip balm or food. Brief foam on a young red is normal too. A white skin on wine left open is film yeast, and a slimy texture comes from bacteria. Neither is likely to hurt you, but that wine is spoiled, so pour it away.",
  },
  {
    questions: [
      "Why has my white wine turned pink?",
      "pinot grigio looks coppery",
      "what is pinking",
      "my rose has turned orange",
      "why is my Pinot Grigio slightly pink",
    ],
    cueWords: "pinking copper",
    answer:
      "A faint pink tinge in a young white is called pinking, a harmless reaction to a little oxygen that doesn't affect the taste. Pinot Grigio can be naturally coppery, because its skins are pink. Rosé turning orange is a sign of age, so expect less fruit. Brown, with a nutty smell, means oxidation. It is safe to drink in every case, so let the taste decide.",
    detail: "Winemakers prevent it by limiting the juice's exposure to air.",
  },
  {
    questions: [
      "Will a bad smell blow off?",
      "wine smells funny when first opened",
      "what is bottle stink",
      "smells odd but tastes fine",
      "why does my wine smell bad",
      "should I wait to see if a funky smell goes away",
    ],
    cueWords: "bottle stink dissipate",
    answer:
      "Some bad smells blow off and others don't. Struck match, egg and general stuffiness usually clear after 10-30 minutes of swirling or decanting. Wet cardboard, vinegar, bruised apple and barnyard won't, and tend to get worse. Check that the glass itself isn't the cause, give the wine half an hour, and return it if it is no better.",
    detail: "The ones that clear are sulphur compounds, from reduction, and need only some air.",
  },
  {
    questions: [
      "Why does my wine smell of geraniums, sauerkraut or sour milk?",
      "wine smells cheesy or like vomit",
      "pickle or yoghurt smell",
      "lactic spoilage",
      "my wine smells like yoghurt or cheese",
    ],
    cueWords: "rancid vomit",
    answer:
      "Those smells come from unwanted lactic acid bacteria. They can produce notes of sauerkraut, sour milk or rancid butter, and a crushed geranium smell when they break down sorbate, a preservative in some sweet and homemade wines. A light creamy note is normal, but anything stronger is a fault. It is harmless and can't be fixed.",
  },
  {
    questions: [
      "What is ladybird taint?",
      "wine tastes of rancid peanut butter",
      "ladybug taint",
      "wine smells of beetroot or geosmin",
      "my wine smells of peanuts",
    ],
    cueWords: "ladybug beetle",
    answer:
      "Ladybird taint occurs when the beetles are harvested with the grapes and release a defensive chemical that smells of rancid peanut and green pepper. Only a few in a crate are needed. A strong beetroot or wet-soil smell is a different fault, geosmin, from mouldy grapes. Both are harmless and permanent, so return the bottle.",
  },
  {
    questions: [
      "Why does my wine sting my nose?",
      "sharp acrid smell that catches the throat",
      "too much sulphur dioxide",
      "chemical smell in a young white",
      "my wine makes my nose prickle",
    ],
    cueWords: "acrid burning",
    answer:
      "A sharp, acrid prickle, like a just-lit match, is usually free sulphur dioxide, most noticeable in newly bottled and sweet whites. It fades with swirling, decanting or a few months in the bottle. A sting with a vinegar or solvent smell is volatile acidity, and a warm burn is simply high alcohol.",
  },
  {
    questions: [
      "How common are faulty bottles?",
      "what percentage of wine is corked",
      "how often is a bottle bad",
      "can expensive wine be faulty",
      "what percentage of wines are corked",
      "how often is a bottle corked",
      "what are the chances of cork taint",
    ],
    cueWords: "odds rate often",
    answer:
      "Roughly 1-3% of bottles under natural cork are noticeably tainted, down from 5% or more around 2000, thanks to better screening. Oxidation and heat damage add a few more, especially among older wines. Price is no protection. People's sensitivity varies enormously, so one guest may notice a fault that others miss. Screw caps and technical corks have cut the rate further.",
    detail:
      "The taint is caused by a compound called TCA. That is about one bottle in every three to eight cases, and mild examples often pass as merely dull wine.",
  },
  {
    questions: [
      "Is that mould floating in my wine?",
      "jelly like blob in the bottle",
      "can wine grow mould",
      "stringy stuff in an old open bottle",
      "there is a slimy blob in my bottle",
    ],
    cueWords: "jelly stringy floaters",
    answer:
      "It is probably not mould, which struggles to grow in wine. Dark flakes or crystals in a newly opened bottle are harmless sediment. A jelly-like blob or strands in one that has been open for weeks is a vinegar mother, made by bacteria. It isn't dangerous, but the wine is finished. Discard anything with a furry growth.",
  },
  {
    questions: [
      "Why is the inside of the bottle stained?",
      "dark coating stuck to the side of the glass bottle",
      "crust in an old red",
      "purple paste on the bottom of the cork",
      "there is a dark crust stuck to the side of the bottle",
    ],
    cueWords: "coating",
    answer:
      "That coating is pigment and tannin that have settled where the bottle lay, common in deeply coloured, lightly filtered reds such as Shiraz and Vintage Port. A paste on the cork means that the bottle was stored neck down. Both are harmless and no sign of a fault. Wipe the neck and decant slowly.",
  },
  {
    questions: [
      "Why does my wine taste salty?",
      "is there salt or sodium in wine",
      "briny flavour",
      "what does salinity mean",
      "what does saline mean in a tasting note",
    ],
    cueWords: "salinity briny sodium",
    answer:
      "A salty tang is a normal, prized feature of wines such as Manzanilla, Assyrtiko, Albariño and Muscadet. Wine has very little sodium, typically under 10 mg a glass, so the impression comes mostly from acids and yeast compounds, and occasionally from sea spray or salty soil. Supermarket cooking wine, however, really is salted.",
    detail: "Tasters call it salinity, and often count it as part of minerality.",
  },
  {
    questions: [
      "Why does my wine smell smoky or meaty?",
      "bacon aroma in syrah",
      "coffee or mocha taste in red wine",
      "tar tobacco or pencil shavings in a tasting note",
      "why does Syrah smell like bacon",
      "where do tobacco, leather and coffee notes come from",
    ],
    cueWords: "tar cedar mocha",
    answer:
      "Smoke, coffee and mocha usually come from toasted oak barrels, and cedar, tobacco and pencil shavings from oak and age, especially in Cabernet. Bacon and cured meat are natural to Syrah and Mourvèdre, and tar to Nebbiolo. None of these is a fault. Only a lingering taste of cold ash suggests wildfire smoke taint.",
  },
  {
    questions: [
      "My wine smells fine but the cork smells musty. Is it corked?",
      "can you tell if wine is bad from the cork",
      "the cork smells bad but the wine tastes fine",
    ],
    cueWords: "sniff",
    answer:
      "Trust the wine rather than the cork. Corks often smell woody or a little damp when the wine is perfect, and a tainted wine can have a normal-looking cork. Pour a glass, wait ten minutes and smell again, because cork taint, or TCA, grows stronger with air. If the fruit is lively and there is no wet cardboard smell, the wine is sound.",
  },
  {
    questions: [
      "What is the difference between corked and oxidised wine?",
      "how do I tell which fault my bottle has",
      "is corked the same as spoiled",
    ],
    cueWords: "versus cooked",
    answer:
      "Corked wine smells musty, of wet cardboard or a damp cellar, and looks normal; the cause is a compound called TCA, usually from the cork. Oxidised wine has had too much air, so it turns brownish and smells of bruised apple, nuts or Sherry. Cooked wine, damaged by heat, tastes of stewed fruit. All three lose their freshness, all are harmless, and none can be fixed, so return the bottle.",
  },
  {
    questions: [
      "Can bad storage make a wine corked?",
      "does cork taint develop over time or after opening",
      "can I prevent cork taint",
      "is it my fault that the wine is corked",
    ],
    cueWords: "cause my fault",
    answer:
      "Storage doesn't cause cork taint. The compound responsible, TCA, is already in the cork or the winery when the wine is bottled, formed by moulds reacting with chlorine compounds. A corked bottle is tainted from early in its life, however well you keep it, although the smell gets more obvious with air. Poor storage causes different faults, oxidation and heat damage. Screw caps and technical corks largely avoid taint.",
  },
  {
    questions: [
      "Why can't I smell cork taint when others can?",
      "my friend says it is corked and I don't notice anything",
      "are some people more sensitive to TCA",
    ],
    cueWords: "sensitivity threshold",
    answer:
      "Sensitivity to cork taint varies enormously: some people detect TCA at one or two parts per trillion, while others need many times more. It is partly genetic and partly practice. The compound also numbs your sense of smell, so the first sniff is the most reliable. To learn it, keep a corked bottle and compare it with a sound one of the same wine, looking for mustiness and muted fruit.",
  },
  {
    questions: [
      "Why does my wine smell of cabbage, garlic or onion?",
      "what are mercaptans",
      "my wine smells like canned corn",
    ],
    cueWords: "vegetable asparagus",
    answer:
      "Those smells come from sulphur compounds, such as mercaptans and disulphides, a stubborn form of the fault called reduction. They arise when yeast is short of nutrients or the wine has had too little oxygen, and light can cause them in clear bottles. They are harmless. Try decanting, or stirring with a clean copper coin; if the smell remains after half an hour, return the bottle.",
  },
  {
    questions: [
      "Why does my red wine foam when I pour it?",
      "there are soapy looking bubbles on top of my glass",
      "is foam on red wine normal",
    ],
    cueWords: "froth head",
    answer:
      "A little foam is normal. Pouring or aerating traps air, and the wine's natural proteins, tannins and pigments hold the bubbles for a while, especially in young, concentrated or unfiltered reds. It is harmless and fades in a minute or so. Bubbles that keep rising from within, with a prickle on the tongue, are carbon dioxide and may mean refermentation. A soapy taste points to detergent in the glass.",
  },
  {
    questions: [
      "Why does my wine taste soapy or of chlorine?",
      "can the glass make wine smell bad",
      "can dish soap ruin the taste of wine",
    ],
    cueWords: "detergent plastic cupboard",
    answer:
      "Suspect the glass first. Detergent, rinse aid, chlorinated water, a stale cloth and a wooden cupboard all leave odours that wine magnifies. Smell an empty glass, rinse it well with hot water or a splash of wine, and pour again. Very floral grapes, such as Gewürztraminer and Viognier, can seem soapy by nature, as can wines low in acidity. If a chemical smell persists in a clean glass, return the bottle.",
  },
  {
    questions: [
      "Is sediment a sign of good or bad wine?",
      "why does a young wine already have sediment",
      "does sediment mean a wine is high quality",
    ],
    cueWords: "quality deposit",
    answer:
      "Sediment is no guide to quality either way, and it is harmless. In an old red it is tannin and pigment that have settled with age. In a young wine it usually means that the winemaker did little fining or filtering, to preserve flavour and texture, or that cold has precipitated tartrate crystals. Stand the bottle upright for a day, then decant or pour slowly and leave the last of it behind.",
  },
  {
    questions: [
      "Will wine turn into usable vinegar if I leave it open?",
      "can I use spoiled wine as vinegar in a dressing",
      "does old wine turn into vinegar",
    ],
    cueWords: "salad",
    answer:
      "Wine left open usually becomes stale rather than good vinegar. Oxygen flattens it within days, but turning the alcohol into acetic acid takes Acetobacter bacteria, warmth and months, and sulphites hold them back. Half-turned wine is safe, but makes a poor dressing. For real vinegar, dilute the wine, add a mother or some live vinegar, and leave it under a cloth for two or three months.",
  },
  {
    questions: ["Can wine go bad under a screw cap?", "can a well stored bottle still be faulty"],
    cueWords: "spoiled sealed",
    answer:
      "Any bottle can be faulty, although screw caps fail less often than corks. A dented cap can let in air and oxidise the wine, and the tight seal can encourage reduction, an eggy or rubbery smell that usually clears with decanting. Heat, light and old age affect it like any other wine. Faults from the winery, such as brett, refermentation or TCA, are there whatever the closure or storage.",
  },
  {
    questions: ["Why does my wine taste watery?", "is a pale, see-through red watered down"],
    cueWords: "thin diluted weak",
    answer:
      "It hasn't been watered down. Thin-skinned grapes such as Pinot Noir and Gamay naturally make pale, light-bodied wine, and colour is no guide to quality. A wine that really tastes dilute usually comes from high-yielding vines or a rainy harvest. Serving it too cold, or mild cork taint, can also mute the flavour, so let it warm a little and smell it again.",
  },
  {
    questions: [
      "Why does my wine smell of yeast, beer or cider?",
      "my still wine smells like bread dough",
    ],
    cueWords: "yeasty",
    answer:
      "A gentle bready smell is normal in wines aged on their lees, the spent yeast, such as Muscadet, Chardonnay and Champagne, and in Fino Sherry. A cidery, bruised-apple smell points to oxidation, which is common in low-sulphite natural wines. If a still wine is beery and also cloudy or fizzy, it has refermented in the bottle. None of these is harmful, but the last two are grounds for a return.",
  },
  {
    questions: [
      "Why does my wine smell strongly of alcohol?",
      "my red smells like rubbing alcohol or vodka",
    ],
    cueWords: "fumes spirit",
    answer:
      "A spirity smell usually means that the wine is too warm, since alcohol evaporates faster as the temperature rises. It is most obvious in ripe wines of 14.5% or more, which tasters call hot. Chill the bottle for 20 minutes, to about 16°C (60°F), and give it some air. A sharp solvent smell, like nail polish remover, is different: that is volatile acidity, a fault.",
  },
];
