import type { Explanation } from "./types";

export const SERVING_EXPLANATIONS: Explanation[] = [
  {
    questions: [
      "What temperature should wine be served at?",
      "serving temperature guide",
      "how cold should different wines be",
      "ideal drinking temperature for red and white",
      "what is the right serving temperature for wine",
      "which wines should be chilled",
      "what are the right serving temperatures for red and white",
      "what is the best temperature to drink wine",
      "Is there a simple guide to how warm or cool each type of wine should be when poured?",
      "at what temperature do you serve red, white and sparkling",
    ],
    cueWords: "chart guide ideal serve proper",
    answer:
      "Serve sparkling wine at 6-8°C (43-46°F), light whites and rosé at 7-10°C (45-50°F), rich whites at 10-13°C (50-55°F), light reds at 12-15°C (54-59°F) and full reds at 16-18°C (60-65°F). An easy rule is to put reds in the fridge 20 minutes before pouring and take whites out 20 minutes before. Too cold mutes the flavour, while too warm makes the alcohol stand out.",
    detail:
      "Cold also makes tannin seem harsher, which is why reds are served warmer. Dessert wines are best chilled, at 8-10°C. These are guidelines, so adjust them to your own taste.",
  },
  {
    questions: [
      "What temperature should red wine be served at?",
      "should red wine be room temperature",
      "how warm should cabernet be served",
      "is my red too warm",
      "best temperature for drinking red wine",
      "should red wine be served warm",
      "should red really be served at room temperature",
      "what does room temperature mean for wine",
      "My house is 74 degrees. Is that too warm for pouring a Cabernet?",
      "how warm should red wine be",
      "how long before serving should I take red out of the wine cooler",
    ],
    cueWords: "warm ideal cabernet",
    answer:
      "Serve full-bodied reds at 16-18°C (60-65°F) and light ones at 12-15°C (55-60°F), cooler than most homes. The room temperature rule dates from before central heating. Above 20°C (68°F) red wine tastes soupy and alcoholic, so give it 15-20 minutes in the fridge. Too cold, and its tannins seem harsh. The bottle should feel slightly cool to the touch.",
    detail:
      "That is closer to cellar temperature than to a modern room. Pinot Noir and Beaujolais belong at the cooler end, and Cabernet and Shiraz at the warmer. From a wine fridge, let the bottle stand for about 30 minutes.",
  },
  {
    questions: [
      "How cold should white wine be?",
      "what temperature to serve white wine",
      "should rose be served chilled",
      "serving temperature for chardonnay",
      "is fridge cold too cold for white",
      "how chilled should white wine be served",
      "can white wine be too cold",
      "should rosé be chilled",
      "Is straight out of the refrigerator the right temperature for a good Chardonnay?",
      "what temperature should white wine be served at",
      "how long should white sit out of the fridge before drinking",
    ],
    cueWords: "straight from fridge",
    answer:
      "Serve crisp whites and rosé chilled to 7-10°C (45-50°F), and fuller whites such as oaked Chardonnay at 10-13°C (50-55°F). A fridge runs nearer 4°C, which mutes aroma and flavour, so take a good bottle out 15-20 minutes before pouring. Simple, inexpensive wines benefit from being served coldest. From room temperature, allow about two hours in the fridge, or 20 minutes in ice and water.",
    detail:
      "If it seems to taste of nothing, let it warm in the glass for a few minutes. Chilling is what brings out a white's crisp acidity.",
  },
  {
    questions: [
      "Can I chill red wine?",
      "which reds are good served cold",
      "is it ok to put red wine in the fridge before drinking",
      "chillable reds for summer",
      "should red wine ever be chilled",
      "can you drink red wine cold",
      "is it wrong to drink red wine cold",
      "which reds are good from the fridge",
      "should red wine be refrigerated before serving",
      "A bar served me a cold Beaujolais. Is chilling reds a thing?",
      "is it OK to chill Pinot Noir",
      "can red wine be served cold",
    ],
    cueWords: "chillable summer cold cool",
    answer:
      "Light, fruity reds with low tannin are delicious lightly chilled, at 12-14°C (54-57°F), or about 30-45 minutes in the fridge. Try Beaujolais (Gamay), Pinot Noir, Cinsault, Frappato or Loire Cabernet Franc, and serve Lambrusco colder still. Avoid a deep chill on oaky, tannic reds, because cold makes them bitter. Even full reds benefit from 15 minutes in the fridge on a warm day.",
    detail:
      "Chilling does the wine no harm. It brings out freshness and acidity, while muting aroma and emphasising tannin. If it gets too cold, just let it warm in the glass.",
  },
  {
    questions: [
      "How do I chill wine quickly?",
      "fastest way to cool a bottle",
      "guests arrive in ten minutes and the white is warm",
      "forgot to chill the champagne",
      "does a wet paper towel or salt chill wine faster",
      "need to get a warm bottle cold in a few minutes",
      "does a wet paper towel in the freezer work",
      "what is the quickest way to cool a bottle",
      "What's the fastest way to get a warm bottle cold?",
      "how can I get wine cold in a hurry",
      "does salt in the ice bucket help",
    ],
    cueWords: "fast trick emergency cool forgot minutes",
    answer:
      "Submerge the bottle in a bucket of ice and water with a few handfuls of salt, and turn it now and then: it will be cold in 10-15 minutes. Water draws heat away much faster than air. The freezer takes 30-40 minutes, so set a timer; a wet towel adds little. For one glass, drop in frozen grapes. The salt lowers the freezing point, so the water gets colder.",
    detail:
      "Make sure that the water reaches the neck, since ice alone leaves air gaps and works slowly. Pouring the wine into a sealed freezer bag first cuts the time to a few minutes.",
  },
  {
    questions: [
      "How long does wine take to chill in the fridge?",
      "how long to refrigerate white wine before serving",
      "when should I put the champagne in the fridge",
      "how long can I put a bottle in the freezer to chill",
      "how long should I put a bottle in the freezer",
    ],
    cueWords: "ahead",
    answer:
      "From room temperature, allow about two and a half hours in the fridge for white or rosé, three to four for sparkling and 20-30 minutes for red. The freezer does a white in 30-40 minutes, but set a timer, because a forgotten bottle can burst. Ice and water is faster still, at around 15 minutes.",
    detail: "Adding salt to the ice water speeds it up further.",
  },
  {
    questions: [
      "How do I warm up a red that is too cold?",
      "can I microwave wine",
      "red wine straight from the fridge",
      "bring wine to room temperature quickly",
      "quick way to warm a cold bottle of red",
      "can I microwave wine that is too chilly",
    ],
    cueWords: "warm up",
    answer:
      "Pour it into glasses and cup the bowls in your hands, or stand the bottle in lukewarm water for five minutes. A decanter rinsed with warm water also works. Left alone, a fridge-cold bottle needs 30-60 minutes. Avoid radiators and microwaves, which heat unevenly and easily overshoot, leaving the wine tasting of alcohol. Aim for about 16-18°C (60-65°F).",
    detail: "Cold mutes a red's aroma and makes its tannins seem harsh, but does no lasting harm.",
  },
  {
    questions: [
      "Is it OK to put ice in wine?",
      "ice cubes in white wine or rose",
      "is adding ice a faux pas",
      "keep my glass cold without diluting it",
      "can I put ice in red wine",
      "is it a faux pas to add ice cubes to my glass",
      "My mother puts ice in her Chardonnay. Does it hurt the wine?",
      "does ice ruin wine",
      "can I put ice cubes in red wine",
    ],
    cueWords: "sin rocks",
    answer:
      "Ice in wine is fine if you enjoy it; the only drawback is that melting ice dilutes the wine and cold mutes its aroma. It suits simple rosé, whites and spritzers on a hot day better than fine bottles. To avoid watering it down, use frozen grapes or reusable cubes, or pour small glasses from a well-chilled bottle.",
    detail:
      "It is a matter of personal preference rather than etiquette. Dilution weakens the flavour and upsets the balance, so one large cube is better than many small ones. You can also stir it briefly and take it out.",
  },
  {
    questions: [
      "How do I keep wine cool outdoors?",
      "keeping wine cold at a picnic or the beach",
      "do insulated wine sleeves work",
      "should the bottle stay in the ice bucket",
      "how do I keep a bottle cold at a picnic",
      "do marble or terracotta wine coolers work",
    ],
    cueWords: "beach table bucket",
    answer:
      "Chill it thoroughly first, then use a frozen sleeve, an insulated cooler or a bucket of ice and water, in the shade. An insulated holder keeps a cold bottle cold for an hour or two but won't chill a warm one. Pour small glasses. On hot days reds need ten minutes in the bucket too.",
  },
  {
    questions: [
      "What temperature should Champagne be served at?",
      "how cold should sparkling wine be",
      "how to serve prosecco",
      "should vintage champagne be less cold",
      "how cold should bubbly be",
    ],
    cueWords: "prosecco sparkling chill",
    answer:
      "Serve Champagne at 8-10°C (46-50°F), and Prosecco or Cava a little colder, at 6-8°C (43-46°F). That takes three hours in the fridge or 20-30 minutes in ice and water. Vintage bottles show more flavour at 10-12°C. Proper chilling also lowers the pressure, so the cork is safer and less wine foams away.",
  },
  {
    questions: [
      "What does decanting do?",
      "why decant wine",
      "what is a decanter for",
      "does decanting really make a difference",
      "what is the point of letting wine breathe",
      "why do people pour wine into a decanter",
      "what does it mean to let wine breathe",
      "why let wine breathe",
      "is a decanter just for show",
      "what is the difference between decanting and aerating",
      "does air really change the taste",
      "what is the point of decanting",
      "What is the point of pouring wine into another container before drinking it?",
      "Why does exposing wine to air make it taste better?",
      "why do people decant wine",
      "does decanting really improve wine",
      "what happens when wine is aerated",
    ],
    cueWords: "purpose point oxygen benefit container why",
    answer:
      "Decanting does two jobs: it separates an older wine from its sediment, and it exposes a young wine to air. That aeration lets sulphury smells escape and aromas open up, and makes firm tannins seem softer. The difference is clearest in young, full-bodied reds. Most everyday wines don't need it, and any clean jug will do. Allow 30 minutes to two hours for young wine, but decant old wine just before serving.",
    detail:
      "Both evaporation and a little oxidation are at work. Letting wine breathe means the same thing as aerating it.",
  },
  {
    questions: [
      "Which wines should be decanted?",
      "do I need to decant this",
      "when should I use a decanter",
      "should all red wine breathe",
      "is it worth decanting cheap wine or pinot noir",
      "how do I know if a wine needs to breathe",
      "how do I know if a bottle needs decanting",
      "do all reds need to breathe",
      "when should I decant",
      "Should I be decanting every red, or only certain ones?",
      "does cheap wine benefit from decanting",
      "do I need to decant this wine",
    ],
    cueWords: "cheap necessary when every certain types",
    answer:
      "Decant young, tannic reds such as Cabernet, Bordeaux, Barolo and Syrah to give them air, and older reds and Vintage Port to remove sediment. Any wine that smells of struck match benefits too. Light reds, most whites and everyday bottles rarely need it. Taste first: if it is already fragrant and smooth, just pour. Very old wines are fragile, so pour them at the last moment.",
    detail:
      "Decanting aerates the wine, which opens up its aromas and makes tannins seem softer. If a wine tastes tight or closed, it is worth a try.",
  },
  {
    questions: [
      "How long should wine breathe?",
      "how long to decant a red",
      "how far ahead should I open the bottle",
      "decanting time for young cabernet",
      "can you decant too long",
      "how long before dinner or serving should I open red wine",
      "how far ahead of dinner should I decant",
      "How much time does a young red need in the decanter?",
      "how long should I decant a red",
      "how long before drinking should I open the bottle",
    ],
    cueWords: "hours before time",
    answer:
      "Give most reds about 30 minutes in a decanter, and young, tannic ones such as Cabernet or Barolo one to two hours. Light reds need 15-20 minutes at most. Wines over 20 years old can fade quickly, so serve them straight after decanting. Taste as you go, since you can add air but never take it back. Just pulling the cork does little, because so small a surface meets the air.",
    detail:
      "There is no fixed rule, since it depends on the wine's age and style and on your own taste.",
  },
  {
    questions: [
      "How do I decant a wine?",
      "how to pour wine off its sediment",
      "decanting with a candle",
      "steps for using a decanter",
      "how do I keep sediment out of the glass",
      "how do I pour an old wine off its sediment",
      "why does the sommelier use a candle",
      "what is the proper way to decant",
    ],
    cueWords: "technique steps flashlight sludge",
    answer:
      "Stand the bottle upright for a day, open it gently, and pour in one slow, steady stream with a light under the neck. Stop when you see sediment reach the shoulder, leaving about 2 cm behind. For a young wine with no deposit, just splash it in vigorously, since the aim is air.",
    detail:
      "A candle or torch lets you see the deposit through the glass. Use a clean decanter or jug, and don't tip the bottle back up midway, as that stirs the deposit. The sediment is harmless but gritty. Serve old wine straight away, and give young wine 30 minutes or more.",
  },
  {
    questions: [
      "Does just pulling the cork let wine breathe?",
      "does wine breathe in the bottle",
      "is opening the bottle early enough",
      "uncorking an hour before dinner",
      "is opening the bottle an hour early any use",
      "My father uncorks the red an hour before dinner and leaves it. Does that achieve anything?",
      "does wine breathe in the bottle once it is uncorked",
    ],
    cueWords: "uncork ahead sit",
    answer:
      "Just pulling the cork does almost nothing. The neck exposes only a coin-sized patch of wine to the air, so little changes in an hour or two. To aerate it properly, pour it into a decanter or jug, or into large glasses, and swirl. Pouring out one glass also helps by lowering the level to the wider part of the bottle. Young, tannic reds gain the most.",
    detail:
      "Aeration depends on how much surface area meets oxygen. Opening early does no harm, and lets you check that the wine is sound.",
  },
  {
    questions: [
      "Do wine aerators work?",
      "aerator vs decanter",
      "is a vinturi pourer worth it",
      "what does aerating wine mean",
      "is an aerator gadget worth buying",
      "what does an aerator do",
      "are those pour through gadgets a gimmick",
      "is an aerator as good as a decanter",
      "I was given one of those things you pour wine through that gurgles. Does it make a difference?",
      "is a wine aerator worth buying",
      "should I get an aerator or a decanter",
    ],
    cueWords: "vinturi spout pourer device",
    answer:
      "Aerators help modestly by mixing air into wine as you pour, which can open up a young red much as a short decant would. It is handy for single glasses. It won't remove sediment properly or make poor wine good, and it is too rough for old, delicate bottles. Swirling the glass gets you much of the way for free. Oxygen releases aromas and makes tannins seem softer.",
    detail:
      "Try a glass with and without to judge for yourself. A decanter is slower and gentler, and also deals with sediment.",
  },
  {
    questions: [
      "How can I aerate wine without a decanter?",
      "no decanter what can I use",
      "can I use a jug or pitcher to decant",
      "let wine breathe quickly",
      "I don't have a decanter",
      "I don't own a decanter, what else can I use",
    ],
    cueWords: "quick vase",
    answer:
      "Pour it into any clean jug, pitcher or large jar; the shape hardly matters. For faster results, pour it back and forth between two containers a few times. You can also pour out a glass, recork and shake the bottle, or simply swirl in a big glass. Keep the rough methods for young wines without sediment.",
    detail:
      "The goal is simply to expose more of the wine's surface to air, so that oxygen can open up its aromas.",
  },
  {
    questions: [
      "Can I put wine in a blender?",
      "what is hyperdecanting",
      "blending wine to aerate it",
      "milk frother to aerate",
    ],
    cueWords: "blitz frother",
    answer:
      "Hyperdecanting means blitzing wine for about 30 seconds to aerate it. It may make a harsh young red seem softer, but it can also blow off aroma, and blind tests give mixed results. Try it on something inexpensive, keeping one glass back to compare. Never do it to old or sparkling wine.",
    detail: "The idea is to force in a lot of air, or oxygen, at once.",
  },
  {
    questions: [
      "What is double decanting?",
      "decant and pour back in the bottle",
      "how to decant before taking wine to a restaurant",
      "double decant method",
      "can I decant and pour it back in the bottle",
    ],
    cueWords: "funnel",
    answer:
      "Double decanting means pouring wine into a jug, rinsing the sediment out of the bottle, and pouring the wine back in. It gives two doses of air and lets you serve from the original bottle. It is ideal for taking a red to a dinner or restaurant. Do it one to three hours ahead, and replace the cork.",
    detail:
      "Use a funnel, and drain the bottle well after rinsing. It suits young, tannic reds better than fragile old ones.",
  },
  {
    questions: [
      "Should white wine or Champagne be decanted?",
      "can you decant white wine",
      "does white wine need to breathe",
      "decanting sparkling wine",
      "do whites need to breathe",
      "I saw a restaurant decant a white Burgundy. Is that normal?",
    ],
    cueWords: "aerate sparkling",
    answer:
      "Most whites don't need decanting, but some benefit from 15-30 minutes of air: young white Burgundy, dry Riesling, orange wines and any white that smells of struck match. Keep the decanter cool. Rich, young Champagne is sometimes decanted very gently to bring out its flavour, at the cost of some bubbles. Simple, aromatic whites are best straight from the bottle. Let them warm slightly too, as cold hides aroma.",
    detail:
      "Whites rarely have sediment, so the purpose is aeration, which opens up full-bodied wines and clears the sulphury smell called reduction.",
  },
  {
    questions: [
      "What is the difference between a carafe and a decanter?",
      "which decanter should I buy",
      "does decanter shape matter",
      "what is a carafe",
      "which decanter shape should I buy",
    ],
    cueWords: "wide",
    answer:
      "A carafe is a simple serving jug, while a decanter is shaped to manage air, often with a wide base or a stopper. Wide ones suit young reds, and narrow ones protect old wine. For a first purchase, choose plain, lead-free glass of about 1.5 litres that pours and cleans easily. Price makes no difference to the wine.",
    detail: "What matters is the surface area exposed to air.",
  },
  {
    questions: [
      "How do I clean a decanter?",
      "red stains inside my decanter",
      "how to dry a decanter",
      "decanter cleaning beads",
      "how do I get the purple film out of my decanter",
      "how do I dry a decanter",
      "how do I remove stains from a decanter",
    ],
    cueWords: "stain narrow reach wash",
    answer:
      "Rinse it with warm water straight after use, which prevents most stains. For dried ones, swirl white vinegar with uncooked rice or steel cleaning beads, or soak it with a denture tablet, then rinse very well. Avoid boiling water and scented soap. Dry it upside down on a stand; a last rinse with distilled water prevents spots. A flexible bottle brush reaches the curves.",
    detail:
      "Coarse salt and crushed ice, swirled together, also scrub it gently. Any soap left inside will taint the next wine, so use little or none.",
  },
  {
    questions: [
      "Does the shape of the glass matter?",
      "do I need different glasses for red and white",
      "do expensive glasses make wine taste better",
      "why are red wine glasses bigger",
      "are riedel grape specific glasses worth it",
      "why are there so many different wine glasses",
      "difference between red and white wine glasses",
      "do I need separate glasses for each grape",
      "why are red wine glasses bigger than white",
      "are Riedel varietal glasses worth it",
      "do wine glasses really make a difference",
      "Will the same wine really taste different in a differently shaped glass?",
      "why are there so many kinds of wine glass",
      "does an expensive glass make wine taste better",
      "what is the difference between red and white wine glasses",
    ],
    cueWords: "glassware stemware zalto different bowl shaped type",
    answer:
      "The shape of the glass matters, up to a point. A bowl that narrows at the rim concentrates aroma, which is most of flavour. Red wine glasses are bigger to give more air, and white ones smaller to keep the wine cool. Going from a tumbler to a decent tulip shape is a big step; a different glass for each grape adds little. One universal glass is enough. Sparkling wine keeps its bubbles longest in a narrow flute or tulip.",
    detail: "A thin rim and room to swirl matter more than the brand.",
  },
  {
    questions: [
      "Which wine glasses should I buy?",
      "best all purpose wine glass",
      "what is a universal glass",
      "only have room for one set of glasses",
      "what is a good all purpose glass",
    ],
    cueWords: "stemware set one",
    answer:
      "Buy one set of clear, thin-rimmed, tulip-shaped universal glasses holding about 450-550 ml (15-19 oz). They suit red, white and sparkling wine alike. Dishwasher-safe, lead-free crystal costs about £8-15 or $10-20 a stem. Get two more than you need to allow for breakages, and check that they fit your cupboard.",
    detail:
      "A bowl that narrows towards the rim concentrates the aromas, which matters more than the brand.",
  },
  {
    questions: [
      "What is the difference between Bordeaux and Burgundy glasses?",
      "which glass for pinot noir",
      "what glass for cabernet",
      "balloon glass vs tall glass",
      "what is the big balloon glass for",
      "why are Pinot Noir glasses so wide",
    ],
    cueWords: "pinot cabernet",
    answer:
      "A Bordeaux glass is tall with gently tapering sides and suits full, tannic reds such as Cabernet, Merlot and Syrah. A Burgundy glass has a wider, rounder bowl and a narrower rim, which gathers the delicate aromas of Pinot Noir and Nebbiolo, and flatters rich Chardonnay too. If you buy only one, the Bordeaux shape is more versatile.",
    detail:
      "The larger surface lets more aroma evaporate, and the narrow opening directs it to your nose.",
  },
  {
    questions: [
      "Flute, coupe or wine glass for Champagne?",
      "best glass for sparkling wine",
      "why is champagne served in flutes",
      "can I serve prosecco in normal wine glasses",
      "why did saucer glasses go out of fashion",
      "What's the best kind of glass for sparkling wine?",
    ],
    cueWords: "tall narrow shallow",
    answer:
      "A tulip or ordinary white wine glass is best, because it keeps the bubbles while leaving room for aroma. A narrow flute preserves fizz longest and looks festive, but shows less scent. The wide coupe loses both bubbles and aroma quickly, so keep it for cocktails. Fill any of them only half to two-thirds. A small surface area is what slows the loss of carbonation.",
    detail: "Many Champagne makers now prefer the tulip for that reason.",
  },
  {
    questions: [
      "Are stemless glasses OK?",
      "stemless vs stemmed",
      "why do wine glasses have stems",
      "can I drink wine from a tumbler mug or plastic cup",
      "does wine taste worse from a plastic cup or mug",
      "Is there any downside to glasses without stems?",
      "do stemless glasses affect the wine",
      "can I drink wine from a normal cup",
    ],
    cueWords: "tumbler paper",
    answer:
      "Stemless glasses are fine for casual drinking. A stem keeps your hand from warming the wine and smudging the bowl, and makes swirling easier, so it matters most for chilled and fine wines. Stemless glasses are harder to knock over and easier to wash. Straight-sided tumblers, mugs and plastic cups work too, but you will smell much less.",
    detail:
      "Their shape doesn't gather the aromas. To limit the warming and fingerprints, hold a stemless glass near the base, pour less and put it down between sips. With a tapered bowl, it shows aroma as well as a stemmed one.",
  },
  {
    questions: [
      "How should I hold a wine glass?",
      "hold by the stem or the bowl",
      "proper way to hold a glass",
      "why hold the stem",
      "is it wrong to hold the glass by the bowl",
      "why do people hold the glass by the stem",
      "is it wrong to grab the bowl",
      "what is the correct way to hold a glass",
      "I got told off for cupping my glass in my palm. Why does it matter?",
      "should you hold a wine glass by the bowl or the stem",
    ],
    cueWords: "grip hand etiquette palm cup",
    answer:
      "Hold it by the stem, pinched between your thumb and first two fingers near the base. That keeps your hand from warming the wine, keeps fingerprints off the bowl and makes swirling easy. The same goes for red, white and sparkling. Cupping the bowl is useful when a wine has been served too cold.",
    detail:
      "Body heat raises the temperature surprisingly fast. Holding the stem also lets you see the wine's colour, and keeps any scent of soap on your hands away from your nose. Gripping the foot is fine too, and it is a matter of practicality more than etiquette.",
  },
  {
    questions: [
      "How do I wash wine glasses?",
      "can wine glasses go in the dishwasher",
      "glasses are cloudy or streaky",
      "how to polish glasses",
      "glasses smell musty from the cupboard",
      "why are my glasses cloudy or spotty",
      "What's the right way to clean good stemware?",
      "should I use soap on wine glasses",
      "how do I clean and polish crystal glasses",
    ],
    cueWords: "polish streaks soap stemware",
    answer:
      "Wash them in hot water with a little unscented detergent, rinse well and dry with a lint-free cloth, holding the bowl rather than twisting it against the base. Most modern glasses are fine in a dishwasher. Soak cloudy ones in white vinegar; haze that remains is permanent etching. Store them upright, away from cardboard, to avoid stale smells.",
    detail:
      "Cloudiness that vinegar removes is limescale from hard water. In a dishwasher, use the top rack and a gentle cycle, and keep the glasses from touching. Polish them over steam with a microfibre cloth. Soap residue spoils aroma and bubbles.",
  },
  {
    questions: [
      "Is crystal better than glass?",
      "is lead crystal safe for wine",
      "crystal vs glass wine glasses",
      "old lead decanter",
      "is a lead crystal decanter safe",
    ],
    cueWords: "leach waterford antique",
    answer:
      "Crystal can be made thinner and brighter than ordinary glass, which feels nicer but doesn't change the wine. Most modern crystal is lead-free. Older lead crystal releases a little lead into wine, and much more over time, so use it only occasionally for the length of a meal, and never store drinks in it.",
    detail:
      "Lead leaches faster into acidic drinks, so Port or spirits left for weeks pick up a lot. Its strength comes from minerals in the glass, which allow a fine rim.",
  },
  {
    questions: [
      "How much wine should I pour in a glass?",
      "what is a standard pour",
      "how full should a wine glass be",
      "how many ounces in a serving of wine",
      "how far up should I fill the glass",
      "how full should a glass be",
      "what is a standard serving",
      "why do restaurants pour so little in a big glass",
      "Why are you only supposed to fill the glass partway?",
      "how many ounces is a glass of wine",
      "how high do you fill a wine glass",
    ],
    cueWords: "ounces size portion fill",
    answer:
      "Pour about 150 ml (5 oz), or to the widest part of the bowl, which is usually a third full. That leaves room to swirl and lets the aroma collect. UK bars serve 125, 175 or 250 ml. A tasting pour is around 50-60 ml (2 oz), and dessert or fortified wine about 75 ml. That gives about five glasses from a 750 ml bottle.",
    detail:
      "Smaller pours also keep white wine cold, and make spills less likely. Sparkling wine is the exception, as a flute can be filled to about two-thirds.",
  },
  {
    questions: [
      "How many glasses are in a bottle?",
      "servings per bottle of wine",
      "how many ml or ounces in a standard bottle",
      "how many flutes from a bottle of champagne",
      "how many people does one bottle serve",
      "how many servings do you get from one bottle",
      "how many people does a bottle serve",
    ],
    cueWords: "pours ounces",
    answer:
      "A standard 750 ml (25 oz) bottle holds five 150 ml (5 oz) glasses, or six small 125 ml ones. Large 250 ml pub measures give only three. Champagne pours six flutes, or eight for a toast. For a tasting, count on 12-15 samples a bottle, and about ten servings of Port or dessert wine.",
    detail:
      "One bottle serves two or three people at dinner. A half bottle gives two or three glasses, a magnum ten and a three-litre box twenty. Home pours tend to be generous, so plan on four or five.",
  },
  {
    questions: [
      "How do I pour without dripping?",
      "wine drips down the bottle",
      "how to pour wine properly",
      "stop drips on the tablecloth",
      "how do I stop wine running down the bottle",
    ],
    cueWords: "dribble",
    answer:
      "Give the bottle a quarter twist as you lift it at the end of the pour, which catches the last drop on the lip. Hold it by the body, pour steadily into the centre of the glass without touching the rim, and keep a napkin handy. A rolled foil pouring disc in the neck stops drips entirely.",
    detail: "Don't overfill the glass: a third is plenty.",
  },
  {
    questions: [
      "In what order should wines be served?",
      "white before red",
      "which wine to serve first at dinner",
      "sequence for tasting several wines",
      "serve the best bottle first or last",
      "which wine goes first when serving several",
      "which wine goes first at a tasting",
      "do whites come before reds",
      "We have a sparkling, two whites, a red and a dessert wine. What sequence?",
      "what is the right order for tasting wines",
      "should the best or oldest wine be served first or last",
    ],
    cueWords: "sequence lineup progression several",
    answer:
      "Go from light to full, dry to sweet: sparkling first, then crisp whites, rich whites, rosé, light reds, bold reds, and finally sweet or fortified wines. That stops one wine from overwhelming the next. Young usually comes before old, but pour your best bottle while people are still fresh enough to notice it. The food can override the order. Water and bread between wines refresh the palate.",
    detail:
      "The aim is to keep heavy tannin or sugar from tiring your palate early, so white usually comes before red.",
  },
  {
    questions: [
      "How do I use a corkscrew?",
      "how to open a bottle of wine",
      "using a waiter's friend",
      "how does a winged opener work",
      "how do I open a bottle of wine",
    ],
    cueWords: "waiters friend wing",
    answer:
      "Cut the foil below the lip, set the tip of the spiral in the centre of the cork and twist until one turn is still showing. With a waiter's friend, rest the first notch on the rim and lift the handle, then switch to the second notch. With a winged model, press both arms down. Ease out the last bit by hand.",
    detail:
      "Pull straight up rather than at an angle, so that the cork doesn't break, and wipe the lip before pouring.",
  },
  {
    questions: [
      "Which corkscrew is best?",
      "what wine opener should I buy",
      "easiest opener for weak hands or arthritis",
      "electric vs lever corkscrew",
      "what is the easiest opener for weak hands",
    ],
    cueWords: "arthritis rabbit",
    answer:
      "A double-hinged waiter's friend is the best all-rounder: cheap, compact and reliable. Look for an open spiral rather than a solid screw, which tears corks. With limited hand strength, choose an electric or lever opener. For old, fragile corks, add a two-pronged Ah-So. There is no need to spend more than about £15 or $20 on the basic tool.",
    detail: "Winged models are easy to use, but tend to shred corks.",
  },
  {
    questions: [
      "How do I open wine without a corkscrew?",
      "no opener how to get the cork out",
      "does the shoe trick work",
      "open a bottle with a key or screw",
      "stuck in a hotel with no corkscrew",
      "I don't have a corkscrew",
      "ways to remove a cork with household tools",
      "I have a bottle and nothing to open it with",
      "how can I remove a cork without an opener",
      "Is there a safe way to get a cork out with household items?",
    ],
    cueWords: "hack hotel camping key household tools",
    answer:
      "The safest way is to push the cork slowly into the bottle with the handle of a wooden spoon, over a sink. Or drive in a long screw and pull it out with pliers or a claw hammer. A key pushed in at an angle can twist it free. Avoid flames, knives and banging the bottle in a shoe, which can shatter the glass. Go slowly, point the bottle away from your face, and strain out any crumbs.",
    detail: "Once the cork is pushed in, the wine is still perfectly drinkable.",
  },
  {
    questions: [
      "How do I use a two-pronged cork puller?",
      "what is an ah so",
      "butler's thief opener",
      "what is a durand",
      "how do I get a fragile old cork out whole",
    ],
    cueWords: "butlers thief blades durand",
    answer:
      "Slide the longer prong between the cork and the glass, then the shorter one, and rock gently until both are fully down. Then twist and pull slowly. Because an Ah-So grips from the sides, it lifts fragile old corks without piercing them. The Durand adds a spiral, so that a loose cork can't be pushed in.",
    detail: "It is also called a butler's friend, as it can put the cork back undamaged.",
  },
  {
    questions: [
      "How do I open a wax-sealed bottle?",
      "wax top on wine",
      "do I need to remove the wax first",
      "bottle dipped in wax",
      "the top is dipped in hard wax",
    ],
    cueWords: "waxed coating",
    answer:
      "Ignore the wax and drive the corkscrew straight through it. Pull the cork most of the way, brush off the loose flakes, then finish, so that none falls in. If the wax is very hard and brittle, warm the top under a hot tap for 20 seconds first. Chipping at it with a knife only makes a mess.",
    detail: "Use a sturdy waiter's corkscrew, and wipe the lip before pouring.",
  },
  {
    questions: [
      "How do I open Champagne safely?",
      "how to pop a bottle of sparkling wine",
      "open prosecco without it exploding or spraying",
      "should the champagne cork pop",
      "what is the proper way to open a bottle of champagne",
      "how do I pop a bottle of bubbly without it spraying everywhere",
      "what is the proper way to open sparkling wine",
      "I'm scared of opening Champagne. What's the right method?",
      "how do you uncork Champagne",
      "should a Champagne cork pop loudly",
    ],
    cueWords: "prosecco sparkling technique cork flying method scared",
    answer:
      "Chill it well, point it away from people and keep a thumb on the cork while you loosen the cage. Tilt the bottle to 45 degrees, grip the cork and cage, with a towel if you like, and slowly twist the bottle, not the cork. Resist the pressure so that it leaves with a sigh. Never use a corkscrew. Remove the foil first, and have a glass ready.",
    detail:
      "A cold bottle has less pressure, so it is much less likely to spray. A flying cork can injure an eye, so never let go of it.",
  },
  {
    questions: [
      "How do I pour sparkling wine without it foaming over?",
      "champagne overflows the glass",
      "should I tilt the flute",
      "why did my prosecco gush everywhere",
      "why does my Prosecco overflow",
    ],
    cueWords: "gush froth",
    answer:
      "Tilt the glass and pour slowly down its side, in two stages, letting the foam settle in between. That also keeps more bubbles in the wine. Gushing means the bottle was warm or shaken, so chill it for three hours and let it rest. Holding it at 45 degrees for a few seconds after opening helps too.",
    detail:
      "The foam is dissolved carbon dioxide escaping, which cold and gentle handling both slow down.",
  },
  {
    questions: [
      "How does sabrage work?",
      "how to saber champagne",
      "opening a bottle with a sword or knife",
      "is sabering safe",
      "how do you open Champagne with a sword",
    ],
    cueWords: "knife",
    answer:
      "Sabrage snaps off the top of the neck with a blunt blade slid along the bottle's seam, and the pressure throws cork and glass collar clear. It needs a very cold, fully sparkling bottle. Bottles do shatter, so learn from someone experienced, outdoors, with eye protection and nobody in front. Check for shards, and never drink from the neck.",
    detail: "The glass breaks at its weakest point, where the seam meets the lip.",
  },
  {
    questions: [
      "How should I serve Port?",
      "should port be chilled",
      "what glass for port",
      "does port need decanting",
      "how do you drink port",
      "should Port be chilled or decanted",
    ],
    cueWords: "glass temperature drink",
    answer:
      "Serve Port in 75 ml pours in a small white wine glass: ruby and Vintage at 16-18°C (61-64°F), tawny lightly chilled at 12-14°C, and white Port cold. Only Vintage, crusted and unfiltered LBV need decanting, to remove sediment. It usually comes after the meal, with cheese, nuts or chocolate.",
    detail:
      "Too warm, it tastes mostly of alcohol, so a short spell in the fridge helps any style.",
  },
  {
    questions: [
      "How should I serve Sherry?",
      "should sherry be chilled",
      "what glass for sherry",
      "how do you drink fino",
    ],
    cueWords: "glass temperature drink",
    answer:
      "Serve Fino and Manzanilla well chilled, at 6-8°C (43-46°F), and Amontillado, Oloroso and Pedro Ximénez cool, at 12-14°C (54-57°F). Use a normal white wine glass rather than a thimble, with a pour of about 75-100 ml. Dry Sherry is best with food, such as olives, almonds and ham. Cream Sherry is good over ice.",
  },
  {
    questions: [
      "How should I serve dessert wine?",
      "should sauternes be chilled",
      "what temperature for ice wine",
      "how much sweet wine per person",
      "should Sauternes or ice wine be chilled",
    ],
    cueWords: "glass temperature",
    answer:
      "Serve dessert wine chilled, at 8-10°C (46-50°F), or a couple of degrees warmer for old, fine bottles. Pour about 60-75 ml into a white wine glass, so a half bottle serves five or six. Match it with blue cheese or a dessert less sweet than the wine, or let it replace dessert.",
  },
  {
    questions: [
      "Should I rinse my glass between wines?",
      "do I need a fresh glass for each wine",
      "same glass for red and white",
      "what is priming a glass",
      "do I need a clean glass for each wine",
      "why do sommeliers rinse glasses with wine",
      "should I rinse with water between tastings",
      "can I use the same glass when switching wines",
    ],
    cueWords: "same reuse avvinare water",
    answer:
      "There is usually no need: just empty it well, since leftover water dilutes the next wine more than a drop of wine alters it. Change or rinse when going from red back to white, from sweet to dry, or after a faulty bottle. The best rinse is a splash of the next wine, which is called priming or seasoning. Going from white to red needs no rinse at all.",
    detail:
      "Priming also removes any odour of detergent or cupboard. If you do rinse with water, shake the glass dry, since chlorine can affect the taste.",
  },
  {
    questions: [
      "Which wine accessories are worth having?",
      "essential wine tools",
      "what wine gadgets do I need",
      "basic equipment for a wine drinker",
      "what wine gadgets do I really need",
    ],
    cueWords: "tools equipment",
    answer:
      "You need only a double-hinged corkscrew, good tulip-shaped glasses, a simple decanter or jug and a clamp-on sparkling wine stopper. A freezer sleeve and a polishing cloth are useful extras, as is an empty screw-cap half bottle for leftovers. All of it costs less than one grand bottle. Spend the rest on wine.",
  },
  {
    questions: [
      "Why does serving temperature matter?",
      "how does temperature change the taste of wine",
      "why is white served cold and red warm",
      "why chill white but not red",
      "does wine taste different warm or cold",
      "Why do we refrigerate whites and not reds?",
    ],
    cueWords: "chilled but not affect taste",
    answer:
      "Cold mutes aroma and sweetness while sharpening acidity and tannin; warmth releases aroma but makes alcohol stand out. Whites rely on freshness and have almost no tannin, so they suit chilling, whereas a cold tannic red tastes bitter. Most people serve whites too cold and reds too warm. A few degrees make an obvious difference. As a guide, serve whites at 7-13°C (45-55°F) and reds at 13-18°C (55-65°F).",
    detail: "Chilling makes a white's acidity crisp and refreshing.",
  },
  {
    questions: [
      "How can I tell a wine's temperature without a thermometer?",
      "do I need a wine thermometer",
      "what does cellar temperature mean",
      "how do I know it is chilled enough",
    ],
    cueWords: "feel",
    answer:
      "Use your hand. A red should feel slightly cool to the touch, a white properly cold but not icy, and sparkling wine cold enough to mist the glass. Cellar temperature means about 12-13°C (55°F). Err on the cold side, because wine warms by a degree every few minutes once it is poured.",
    detail:
      "Twenty minutes in the fridge for a red, or twenty out of it for a white, is usually about right.",
  },
  {
    questions: [
      "Can I shake a bottle of wine?",
      "should you shake wine before opening",
      "I dropped a bottle is the wine ok",
      "champagne got shaken how long to wait",
      "does shaking hurt wine",
      "I dropped a bottle and it didn't break",
    ],
    cueWords: "shaken rolled",
    answer:
      "Shaking does no lasting harm to young still wine, but there is no reason to do it. In an older red it stirs up sediment, which needs a day or more upright to settle. A shaken or dropped sparkling bottle should rest in the fridge for a few hours. Check any dropped bottle for cracks.",
    detail: "Shaking an opened young red is a rough but effective way to aerate it.",
  },
  {
    questions: [
      "Can I filter wine through a coffee filter?",
      "strain sediment without waiting",
      "does straining wine affect the flavour",
      "no time to stand the bottle up",
      "how do I strain out sediment",
    ],
    cueWords: "cheesecloth sieve",
    answer:
      "An unbleached coffee filter, rinsed first, removes sediment and cork crumbs with little effect on flavour. It is slow and exposes the wine to a lot of air, so pour off the clear part first and filter only the last glass. Clean muslin or a fine tea strainer is quicker and gentler for fragile wine.",
    detail:
      "Standing the bottle upright for a day and decanting slowly usually makes filtering unnecessary.",
  },
  {
    questions: [
      "What is a decanting basket?",
      "wine cradle",
      "serving a bottle lying on its side",
      "what are port tongs",
    ],
    cueWords: "cradle",
    answer:
      "A decanting basket, or cradle, holds an old bottle almost horizontal, as it lay in the cellar, so that it can be opened and poured without disturbing the sediment. It is useful when there was no time to stand it up. Port tongs are another old tool: heated, they crack off the neck below a crumbling cork.",
  },
  {
    questions: [
      "How do I use an electric or lever corkscrew?",
      "rabbit opener instructions",
      "cork is stuck in the electric opener",
      "are air pump openers safe",
      "how does a Rabbit opener work",
    ],
    cueWords: "battery",
    answer:
      "Remove the foil and hold the opener straight on the bottle. With an electric one, press down until the cork is out, then reverse to eject it. With a lever model, clamp the neck and swing the handle down and up. Hard synthetic corks can jam both. Never use air-pump openers on sparkling, damaged or unusually shaped bottles.",
  },
  {
    questions: [
      "How do I serve a magnum or larger bottle?",
      "how to open and pour a large format",
      "how long to chill a magnum",
      "decanting a three litre bottle",
      "how do I chill and pour a really big bottle",
    ],
    cueWords: "jeroboam",
    answer:
      "Allow twice the usual time for everything: stand it upright for two days, and chill a magnum for five hours in the fridge or 40 minutes in ice water. A normal corkscrew works, used slowly. Pour with both hands, or into two decanters. A magnum gives ten glasses, and a three-litre bottle twenty.",
  },
  {
    questions: [
      "Where do wine glasses go on the table?",
      "table setting for wine and water glasses",
      "which glass is mine",
      "order of glasses at a formal dinner",
      "how do I set the table with glasses",
    ],
    cueWords: "place setting",
    answer:
      "Glasses go to the right of each plate, above the knives, so yours are always on your right. The water glass stands nearest the centre, with the wine glasses to its right in order of use from the outside in: sparkling or white first, then red. At home, one wine glass and one water glass is plenty.",
  },
  {
    questions: [
      "Should wine glasses be chilled?",
      "put glasses in the freezer",
      "frosted glass for white wine",
      "are insulated metal wine tumblers ok",
      "should I frost my glasses",
    ],
    cueWords: "yeti",
    answer:
      "Chill the wine rather than the glass. A frozen glass fogs up, can carry freezer smells and makes wine too cold to taste, though a few minutes in the fridge does no harm on a hot day. Insulated steel tumblers hold the temperature well outdoors, but hide the colour and some of the aroma.",
  },
  {
    questions: [
      "Should glasses be stored upside down?",
      "how to store wine glasses",
      "rim up or rim down",
      "are hanging glass racks good",
      "do I store stemware rim up or down",
    ],
    cueWords: "hang",
    answer:
      "Store them upright in a closed cupboard. The rim is the most fragile part, and a glass stood upside down traps stale air and shelf smells. Hanging racks are fine, but collect grease in a kitchen. Whichever you choose, sniff an empty glass before pouring and rinse it if it smells of cardboard or wood.",
  },
  {
    questions: [
      "How should I serve orange or natural wine?",
      "what temperature for orange wine",
      "should I shake up the sediment in pet nat",
      "does natural wine need chilling",
      "should orange wine be chilled",
    ],
    cueWords: "temperature",
    answer:
      "Serve orange wine cool rather than cold, at 12-14°C (54-57°F), because a hard chill makes its tannins bitter. Light natural reds suit the same temperature. A short decant clears any initial funk or prickle. The sediment is harmless: stand the bottle up for a clearer glass, or tip it gently for more texture.",
  },
  {
    questions: [
      "Can I drink wine through a straw?",
      "does a straw change the taste of wine",
      "drinking straight from the bottle or can",
      "lipstick marks on the glass",
      "how do I keep lipstick off the glass",
    ],
    cueWords: "straw",
    answer:
      "You can use a straw, but you will taste less, because most flavour is aroma and a straw, can or bottle neck keeps your nose away from the wine. It matters little for a spritz and a lot for a fine bottle. To limit lipstick marks, blot your lips first and sip from the same spot on the rim.",
  },
  {
    questions: [
      "How do I open a screw-cap bottle properly?",
      "how to present a screw top at the table",
      "do I need a corkscrew for a twist off",
      "what is a stelvin closure",
      "how should a waiter present a screw cap",
    ],
    cueWords: "unscrew",
    answer:
      "Hold the sleeve below the cap in one hand and twist the bottle with the other until the seal cracks, then unscrew the top. No corkscrew is needed, so check for a perforated ring before using one. Stelvin is simply the best-known brand. Keep the cap, as it is the best way to reseal leftovers.",
  },
  {
    questions: [
      "Does decanting soften tannins?",
      "does air reduce tannin or alcohol",
      "why does aerated wine seem smoother",
      "is breathing the same as ageing",
      "does air really break down tannin",
    ],
    cueWords: "science",
    answer:
      "Decanting makes tannins seem softer, though measurements show little change in the tannins over a few hours. What happens is that sulphury notes and a trace of alcohol evaporate and the fruit becomes more obvious, which shifts the balance. The wine also warms slightly. True softening takes years in the bottle.",
    detail: "So aeration changes your perception of the tannin rather than the tannin itself.",
  },
  {
    questions: [
      "Should I cover a decanter?",
      "leave the stopper on or off while wine breathes",
      "can I decant in the fridge",
      "keep decanted wine cool",
      "does a decanter need a stopper",
    ],
    cueWords: "lid",
    answer:
      "Leave it open while a young wine breathes, with a cloth over the top if there are fruit flies, and stopper it once the wine tastes right. Cover old wine straight away. Wine warms quickly in a decanter, so stand it somewhere cool, or in the fridge for ten minutes before serving.",
  },
  {
    questions: [
      "Should I decant Pinot Noir or Burgundy?",
      "do light reds need decanting",
      "does Pinot Noir need to breathe",
    ],
    cueWords: "delicate",
    answer:
      "Pinot Noir rarely needs decanting. It is low in tannin, throws little sediment and has delicate aromas that too much air can blow away, so a large, wide glass usually does the job. A young, tight or slightly sulphury bottle benefits from 30 minutes in a decanter. Pour old Burgundy straight from the bottle, or decant it gently off its sediment just before serving. Taste first, then decide.",
  },
  {
    questions: [
      "Can I decant the night before, or open wine ahead for a party?",
      "how early can I open bottles before guests arrive",
      "can I open the wine several hours before dinner",
    ],
    cueWords: "advance prepare",
    answer:
      "Still wines can be opened a few hours ahead, which also lets you check them for faults; just put the corks back loosely and keep whites in the fridge. Decanting the night before is too long for nearly everything, since the wine oxidises and loses its fruit. Allow one to three hours for young, tannic reds, and decant old ones at the last moment. Open sparkling wine only as you need it.",
  },
  {
    questions: [
      "Can wine be aerated too much?",
      "should I use an aerator on old or white wine",
      "can you let wine breathe for too long",
    ],
    cueWords: "over aerate swirl",
    answer:
      "Wine can have too much air. A little oxygen releases aromas and softens a young red, but after several hours in a decanter the fruit fades and the wine turns flat and oxidised. Old, fragile wines can decline within minutes, so keep them away from aerators, and sparkling wine simply loses its bubbles. Most whites gain little, though rich, young ones can. Taste as you go, and stopper the wine once it is right.",
  },
  {
    questions: [
      "Should I keep white wine in the ice bucket during dinner?",
      "do I put the bottle back in the fridge between glasses",
      "should white wine stay on ice",
    ],
    cueWords: "table",
    answer:
      "It depends on the wine and the room. Keep sparkling wine and light, crisp whites on ice or in the fridge, since they are best at 6-10°C (43-50°F). Richer whites, such as Chardonnay, become muted when icy, so leave them on the table and return them to the bucket for a few minutes if they warm up. Small pours help, as wine warms fastest in the glass.",
  },
  {
    questions: [
      "Does chilling wine quickly in the freezer harm it?",
      "does rapid cooling shock or bruise wine",
      "is it bad to put wine in the freezer to chill",
    ],
    cueWords: "fast damage",
    answer:
      "Rapid chilling doesn't harm wine, and the idea that it shocks or bruises it is a myth. Thirty to forty minutes in the freezer is fine. The danger is forgetting it: after an hour or two the wine begins to freeze and expand, which can push out the cork or crack the bottle, so set a timer. Ice and water is faster, and safer for sparkling wine.",
  },
  {
    questions: [
      "How should I hold the bottle when pouring?",
      "why do waiters put a thumb in the punt or wrap the bottle in a napkin",
    ],
    cueWords: "towel cloth",
    answer:
      "Hold the bottle around its lower half, with the label facing your guest, and pour without touching the glass. A thumb in the punt looks stylish, but is optional and less secure. Finish with a small twist to catch the drip. The waiter's napkin is there to wipe the lip and to dry a bottle from the ice bucket, and it shouldn't hide the label.",
  },
  {
    questions: [
      "Should I swirl sparkling wine?",
      "do you swirl white wine or Champagne too",
      "does the direction of swirling matter",
      "is it wrong to swirl Champagne",
    ],
    cueWords: "clockwise",
    answer:
      "Swirl any still wine, red, white or rosé, to release its aromas, but go gently with sparkling wine. Its bubbles already carry the aromas up, and hard swirling makes it go flat sooner; one slow turn is enough for a rich or mature Champagne. The direction makes no difference to the wine, whatever you may hear in a tasting room, so use whichever feels natural.",
  },
  {
    questions: [
      "Can I serve red wine in a white wine glass?",
      "is it OK to use the same glass for red and white",
      "do red and white need different glasses",
    ],
    cueWords: "wrong glass",
    answer:
      "Any tulip-shaped glass works for either colour. Red wine glasses have larger bowls to give the wine more air and room for aroma, and white wine glasses are smaller to keep it cool, but the difference is modest. In a small glass, pour less so that you can swirl. Rich whites are often better in the big one. A single medium-sized universal glass covers everything.",
  },
  {
    questions: [
      "Why are wine glasses clear and thin?",
      "are coloured or cut glasses bad for wine",
      "what are black tasting glasses for",
    ],
    cueWords: "rim tinted metal goblet",
    answer:
      "Clear, plain glass lets you see the wine's colour and clarity, which hint at its age and condition, and a thin rim lets it flow smoothly into the mouth. Coloured or cut glasses don't change the wine, but they hide it, and unlined metal goblets can add a metallic taste. Opaque black glasses are used in blind tastings to remove that visual bias altogether.",
  },
  {
    questions: [
      "Do I need to wash a decanter between wines?",
      "can I pour two bottles into one decanter",
    ],
    cueWords: "season combine",
    answer:
      "A quick rinse with water, or with a splash of the next wine, is enough between similar wines. Rinse more thoroughly after sediment or a faulty bottle, and when going from red to white. Two bottles of the same wine can share a decanter, but taste each one first, since a single corked bottle will spoil both.",
  },
  {
    questions: ["Can I drink wine warm or heat it up?", "is any wine served hot"],
    cueWords: "heated",
    answer:
      "Only mulled wine is meant to be served hot. Ordinary wine is safe to drink warm, but above about 20°C (68°F) the alcohol dominates and the fruit tastes soupy and flat. If a bottle has warmed up, give it 15-20 minutes in the fridge or five in ice and water. To mull wine, heat it gently with sugar, citrus and spices, without letting it boil.",
  },
  {
    questions: ["How do I serve Madeira or Marsala?", "should Madeira be chilled"],
    cueWords: "glass temperature",
    answer:
      "Serve dry Madeira, such as Sercial or Verdelho, lightly chilled at about 12°C (54°F) as an aperitif, and sweet Bual or Malmsey at 16°C (61°F) with nuts, cheese or cake. Marsala follows the same pattern. Pour about 75 ml into a white wine glass. Old Madeira improves with a day or more of air, and an opened bottle keeps for months.",
  },
  {
    questions: [
      "Should I shake a cloudy natural wine before pouring?",
      "do I mix in the sediment in pet nat or col fondo",
    ],
    cueWords: "lees roll",
    answer:
      "Either way is fine, because the sediment is harmless spent yeast, or lees. For a clearer, crisper glass, chill the bottle upright and pour gently, leaving the last inch behind. For more texture and a yeasty flavour, turn it over once slowly before opening. Never shake a sparkling one, and open it very cold over a sink, as it may gush.",
  },
];
