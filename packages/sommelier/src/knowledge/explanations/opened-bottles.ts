import type { Explanation } from "./types";

export const OPENED_BOTTLES_EXPLANATIONS: Explanation[] = [
  {
    questions: [
      "How long does wine last once opened?",
      "how many days does an open bottle keep",
      "how long is red wine good after opening",
      "how long does opened white wine last in the fridge",
      "shelf life of open rose",
      "uncorked a bottle three days ago is it still good",
      "how long can I keep a bottle after I open it",
      "we opened a bottle a few days ago, is it still OK",
      "how many days is an open red or white good for",
      "is week old wine still drinkable",
      "how long can I keep wine after opening",
      "how soon do I need to finish an open bottle",
      "How long have I got to finish a bottle after pulling the cork?",
      "There's a Chardonnay in my fridge that we started last weekend. Is it still fine?",
      "how long does an open bottle stay good",
      "is wine opened three days ago OK",
      "when should I throw out an opened bottle",
      "how long does white wine last in the fridge after opening",
      "does red or white last longer once open",
      "how quickly does wine spoil after it is uncorked",
    ],
    cueWords:
      "half finished recorked since after opening shelf uncorked started good stay days week",
    answer:
      "Most wine keeps for 3-5 days if you reseal it and put it in the fridge, reds included. Sparkling wine lasts 1-3 days with a stopper, delicate or old reds 1-2 days, and sweet wines a week or two. After that, oxygen makes it taste flat, then sour. It doesn't become dangerous, so smell it and take a sip. Fuller, more tannic reds and high-acid whites hold up best. Fortified wines such as Port last for weeks. A vacuum pump or inert gas adds a little time.",
    detail:
      "That fading is oxidation, and cold slows it. Stand the bottle upright, and use anything that has faded for cooking.",
  },
  {
    questions: [
      "What is the best way to keep an opened bottle?",
      "how to store leftover wine",
      "how to keep open wine fresh longer",
      "can't finish the bottle how do I preserve the rest",
      "save half a bottle for later",
      "only drink one glass at a time",
      "how do I stop an opened bottle from spoiling",
      "how do I make an open bottle last longer",
      "I only drink one glass at a time, how do I stop the rest spoiling",
      "which wine preservation method works best",
      "how should I store wine after opening",
      "I live alone and never get through a bottle. What's the best way to keep the rest fresh?",
      "how can I preserve leftover wine",
      "what do I do with an unfinished bottle",
      "how do I keep opened wine from oxidising",
      "does transferring wine to a smaller bottle keep it fresher",
    ],
    cueWords: "preserve fresh leftover save alone finish system half bottle rest",
    answer:
      "Put the cork or cap back straight away and stand the bottle in the fridge, whatever its colour. Cold slows oxidation, giving you 3-5 days. For up to a week, pour what you won't drink into a small bottle or jar, filled to the top so there is little air. An inert gas spray or vacuum pump also helps. Oxygen is the enemy, so the less air in the bottle, the better. Let reds warm up for half an hour before drinking.",
    detail: "A Coravin, which pours through the cork under argon, keeps a bottle for months.",
  },
  {
    questions: [
      "Should opened red wine go in the fridge?",
      "do I refrigerate red wine after opening",
      "open red on the counter or in the fridge",
      "does wine need refrigerating once opened",
      "do I refrigerate red after opening or leave it on the counter",
      "After opening a red, should it sit on the counter or go in the refrigerator?",
      "is it OK to put leftover red in the refrigerator",
    ],
    cueWords: "leftover",
    answer:
      "Refrigerate opened red wine: cold slows oxidation, so it keeps 3-5 days instead of one or two on the counter. Recork it and stand it upright. Take it out about 30 minutes before drinking, or pour a glass and let that warm up while the bottle goes back in the fridge. The same goes for white, rosé and sparkling wine.",
    detail:
      "Oxygen is what spoils it, and the bacteria that make vinegar also work faster in the warm. Chilling does the wine no harm. A vacuum pump or a smaller bottle stretches it a little further.",
  },
  {
    questions: [
      "I left wine open overnight. Is it still good?",
      "forgot to put the cork back in last night",
      "bottle sat out uncorked all night",
      "glass of wine left out on the counter",
      "wine left without the lid on",
      "left an open bottle out all night can I still drink it",
      "I forgot to put the cork back last night",
      "We fell asleep and left the bottle uncorked on the table. Is it wasted?",
      "is wine that sat out all night safe",
      "I left a glass of wine out, can I drink it the next day",
    ],
    cueWords: "uncorked counter sat out morning",
    answer:
      "Wine left open overnight is safe to drink, though it may taste flatter from oxidation. Sturdy young reds often survive a night, and some improve; delicate whites, old wines and bubbles fade most. Check for fruit flies, then taste. If it is fine, reseal it and refrigerate it. If it is merely dull, cook with it. Next time, recork it and put it in the fridge, which gives you several days.",
    detail: "Alcohol and acidity keep harmful bacteria from growing, so it won't make you sick.",
  },
  {
    questions: [
      "Is it safe to drink wine that has gone off?",
      "can old wine make you sick",
      "bottle has been open for two weeks or a month can I drink it",
      "can spoiled wine give you food poisoning",
      "is bad wine dangerous",
      "will it hurt me if I drank wine that turned",
      "can old wine make you ill",
      "will a bottle opened a month ago hurt me",
      "can you get food poisoning from wine",
      "is it safe to drink oxidised or vinegary wine",
      "I drank some wine that had been open three weeks. Am I going to be OK?",
      "can spoiled wine make you sick",
      "what happens if you drink bad wine",
      "is it dangerous to drink wine that has been open a long time",
    ],
    cueWords: "dangerous harmful turned vinegary weeks risk hurt",
    answer:
      "Spoiled wine is unpleasant but very unlikely to make you ill. Its alcohol and acidity stop food-poisoning bacteria from growing, so a bottle that is too old or has been open for weeks just oxidises and turns towards vinegar. Smell it and taste a little. If it is sour or nutty, pour it away; if only dull, cook with it. At worst, a lot of it might upset your stomach. For enjoyment, finish open bottles within 3-5 days.",
    detail:
      "Vinegar bacteria turn the alcohol into acetic acid, which is harmless. Brown colour and a sharp smell are the signs to look for.",
  },
  {
    questions: [
      "How can I tell if wine has gone bad?",
      "signs that a wine is spoiled",
      "how do I know if a bottle is off",
      "what does bad wine taste or smell like",
      "has my wine turned",
      "how do I know if an opened wine is still good",
      "what are the signs that wine has turned",
      "how do I know if it is still good",
      "how do I tell if an open bottle is no longer good",
      "What should I look or smell for to know a bottle has spoiled?",
      "what does spoiled wine taste like",
      "how do I know when wine is off",
    ],
    cueWords: "spoiled off bad signs",
    answer:
      "Look, smell, then taste. Spoiled wine looks brown or unexpectedly cloudy and smells of vinegar, nail polish, bruised apple or wet cardboard, with sour, flat flavours and no fruit. Bubbles in a still red are another sign. Before opening, watch for a raised cork, leaks or a low level. A small sip to check won't harm you. Sediment, crystals and bits of cork are all harmless, and aren't signs of spoilage.",
    detail:
      "The usual cause is oxidation, from too much air or age. A musty smell means that it is corked, and a stewed one that it got too hot.",
  },
  {
    questions: [
      "How long does Champagne last once opened?",
      "how to keep the bubbles in an open bottle",
      "save leftover prosecco from going flat",
      "how to reseal sparkling wine",
      "recork champagne without a stopper",
      "how do I stop opened sparkling wine losing its fizz",
      "can I keep half a bottle of champagne until tomorrow",
      "how do I keep the fizz in half a bottle of Prosecco",
      "can I save opened sparkling wine until the next day",
      "We only drank half the Champagne. Will it be any good tomorrow?",
      "how do I store an opened bottle of sparkling wine",
      "will Champagne still be fizzy the day after",
      "do Champagne stoppers work",
    ],
    cueWords: "sparkle flat reseal cava leftover",
    answer:
      "Opened Champagne keeps its bubbles for 1-3 days in the fridge under a clamp-on sparkling wine stopper; Prosecco fades a little sooner. Cold matters most, since it keeps the gas dissolved. Without a stopper, use cling film and a rubber band. Don't push in an ordinary cork, which can shoot out, and never use a vacuum pump. The fuller the bottle, the longer it lasts. A spoon in the neck does nothing.",
    detail:
      "The bubbles are carbon dioxide, so an airtight seal is what counts. Once flat, it is still safe, and good for cooking.",
  },
  {
    questions: [
      "Does a spoon in the bottle keep Champagne fizzy?",
      "silver spoon trick for sparkling wine",
      "teaspoon in the neck of prosecco",
      "fork in champagne bottle myth",
      "does a fork or teaspoon in the neck stop bubbly going flat",
      "My mother hangs a teaspoon in the neck of open Prosecco. Does that do anything?",
      "does the spoon trick work",
    ],
    cueWords: "silver handle metal",
    answer:
      "The spoon trick is a myth: in tests, bottles with a spoon lost their bubbles about as fast as bottles left open. It seems to work because cold wine holds its gas for a day anyway. Use a clamp-on Champagne stopper and keep the bottle in the fridge for up to three days.",
    detail:
      "Only an airtight seal keeps the carbon dioxide in. It makes no difference whether the spoon is silver or steel. Without a stopper, keep the bottle as cold as possible, cover it tightly with cling film and finish it the next day.",
  },
  {
    questions: [
      "How long does Port last once opened?",
      "how long does open tawny port keep",
      "does port go off after opening",
      "should opened port be refrigerated",
      "ruby or vintage port open since christmas",
      "I've had a tawny open for months, is it still fine",
      "Do I have to finish Port quickly, or can it sit on the sideboard?",
      "how long can I keep Port after opening",
      "should opened Port go in the fridge",
    ],
    cueWords: "ruby lbv refrigerate",
    answer:
      "How long opened Port lasts depends on the style: tawny Port keeps for 1-2 months, ruby and filtered LBV for 2-4 weeks, and Vintage Port only 2-3 days, less if it is very old. White Port lasts about three weeks. Wines aged in wood have already met oxygen, so they fade slowly. Reseal the bottle and keep it in the fridge. Its extra alcohol and sugar also help to preserve it.",
    detail:
      "Port is fortified, but it still oxidises. An older open bottle is safe, and simply loses its fruit, so taste it and see.",
  },
  {
    questions: [
      "How long does Sherry last once opened?",
      "does sherry go off",
      "how long does open fino keep",
      "should I refrigerate sherry after opening",
      "does Sherry need refrigerating after opening",
    ],
    cueWords: "fino cream open",
    answer:
      "Fino and Manzanilla keep for up to a week in the fridge, Amontillado for 2-4 weeks, Oloroso and cream Sherry for 1-2 months, and Pedro Ximénez for several months. The darker and sweeter the style, the longer it lasts. Reseal the bottle and store it upright and cold. An older open bottle is safe, only stale.",
    detail: "Sherry is fortified, but it still oxidises, and the pale, dry styles fade fastest.",
  },
  {
    questions: [
      "How long do Madeira and Marsala last once opened?",
      "does marsala go bad",
      "how long does open madeira keep",
      "should marsala be refrigerated after opening",
      "does Marsala go bad after opening",
      "why does Madeira last forever",
    ],
    cueWords: "refrigerate",
    answer:
      "Opened Madeira keeps for many months, even years, because it has already been heated and oxidised in the making. Marsala is at its best for a month or two and fine for cooking for about six. Reseal both and stand them in a cool, dark cupboard; the fridge extends Marsala's life a little further.",
    detail: "Both are fortified, and the extra alcohol helps to preserve them.",
  },
  {
    questions: [
      "How long does vermouth last once opened?",
      "should vermouth be refrigerated",
      "does vermouth go bad",
      "old open bottle of vermouth or lillet",
      "does vermouth need to go in the fridge",
    ],
    cueWords: "martini open",
    answer:
      "Opened vermouth is best within a month and acceptable for two or three, provided it lives in the fridge. It is a fortified wine rather than a spirit, so it oxidises and loses its herbal freshness. Sweet styles outlast dry ones. Buy half bottles if you use it slowly, and cook with what remains.",
    detail: "Reseal it tightly. Old vermouth is safe, only flat and dull.",
  },
  {
    questions: [
      "How long does dessert wine last once opened?",
      "how long does open sauternes keep",
      "opened ice wine in the fridge",
      "does sweet wine keep longer after opening",
      "how long will Sauternes or ice wine keep after opening",
    ],
    cueWords: "sweet open",
    answer:
      "Most dessert wines keep for 1-3 weeks, resealed in the fridge. Their high sugar and acidity slow the fading, so Sauternes, Tokaji and ice wine last much longer than dry wine. Fortified ones such as Rutherglen Muscat keep for months. Light, fizzy Moscato is the exception: finish it within two days.",
    detail:
      "Sugar acts as a preservative against oxidation. Taste it, and if it is still fresh, it is fine.",
  },
  {
    questions: [
      "How long does boxed wine last?",
      "does box wine expire",
      "how long does bag in box keep after opening",
      "can you age boxed or canned wine",
      "does bag in box wine expire",
      "why does box wine stay fresh longer than a bottle",
      "How many weeks is a wine box good for once you start it?",
      "should an opened box of wine be refrigerated",
    ],
    cueWords: "cask carton",
    answer:
      "Boxed wine stays fresh for about 4-6 weeks after opening, because the bag collapses and keeps air out. Keep it in the fridge. Unopened, it doesn't age: the plastic slowly lets oxygen through, so drink it by the best-before date, within about a year of filling. Cans are also best within a year. The tap is what makes the difference, as no oxygen enters when you pour.",
    detail:
      "That compares with three to five days for an opened bottle. Past its date it is still safe, but tastes flat and oxidised, and is best used for cooking.",
  },
  {
    questions: [
      "Do vacuum pumps work?",
      "is a vacu vin worth it",
      "does pumping the air out preserve wine",
      "wine saver pump vs cork",
      "do wine preservers with rubber stoppers work",
      "do the rubber stoppers with a hand pump do anything",
      "Is pumping the air out of a bottle better than just sticking the cork back?",
      "are wine saver pumps effective",
      "is a pump or gas better for preserving wine",
    ],
    cueWords: "vacuvin suck air saver",
    answer:
      "A vacuum pump helps a little, buying an extra day or two. It removes only part of the air, the seal leaks slowly, and some tasters think it strips aroma. The fridge does more, so use both. Inert gas or a small, completely full bottle works better. Never pump sparkling wine, as that pulls out the bubbles.",
    detail:
      "The idea is to slow oxidation by leaving less oxygen in the bottle. Expect four or five days from a pumped, refrigerated bottle. In blind tests, results are mixed, and it often does little better than replacing the cork.",
  },
  {
    questions: [
      "What is a Coravin, and is it worth it?",
      "how does a coravin work",
      "pour wine without removing the cork",
      "how long does wine last after coravin",
      "can I pour a glass without pulling the cork",
      "How does that device that pours wine through the cork work?",
      "how long does wine last after using a Coravin",
    ],
    cueWords: "needle gadget device argon",
    answer:
      "A Coravin pushes a thin needle through the cork and replaces the wine you pour with argon gas, so the rest keeps for months. It is worth it if you often want single glasses of expensive bottles; gas costs about £1 or $1 a glass or a little less. It needs natural cork, and the standard model must never be used on sparkling wine. The cork reseals itself when the needle comes out, so no oxygen gets in.",
    detail: "Argon is an inert gas, which prevents oxidation without affecting the taste.",
  },
  {
    questions: [
      "Do inert gas sprays preserve wine?",
      "argon wine preserver",
      "how to use private preserve spray",
      "nitrogen gas for open bottles",
      "does Private Preserve or argon work",
    ],
    cueWords: "can spray nitrogen",
    answer:
      "A short burst of argon or nitrogen displaces much of the oxygen above the wine and can keep it fresh for one to two weeks. Spray for a second or two, recork immediately and stand the bottle in the fridge. The gas is tasteless and food-safe. Repeat each time you pour a glass.",
    detail:
      "Argon is heavier than air and doesn't react with wine, so it forms a blanket against oxidation.",
  },
  {
    questions: [
      "Can I freeze leftover wine?",
      "freezing wine in ice cube trays for cooking",
      "does frozen wine keep",
      "can you freeze wine to use later",
      "is it ok to freeze wine",
      "can I make wine ice cubes for cooking",
      "does wine freeze well",
      "can I freeze wine and use it later",
    ],
    cueWords: "tray later sauces",
    answer:
      "Freezing is a good way to save wine for cooking. Pour it into an ice cube tray, about two tablespoons a cube, then bag the cubes and use them within three months in sauces and stews. Alcohol keeps them slightly soft. Thawed wine is drinkable too, though it may drop crystals. Never freeze a full glass bottle.",
    detail:
      "Wine expands as it freezes, so leave room in any container. The cubes can go straight into the pan. Freezing dulls the aroma a little, so it suits the pot better than the glass.",
  },
  {
    questions: [
      "What can I do with leftover wine?",
      "uses for old wine",
      "ideas for wine I don't like",
      "how to use up flat champagne",
      "don't want to waste a bad bottle",
      "how to use up wine left after a party",
      "how can I use up half a bottle I won't drink",
      "We've several part bottles left after a party. What can I do with them?",
    ],
    cueWords: "waste ideas",
    answer:
      "Cook with it: deglaze a pan, add it to risotto, ragù or stew, or poach pears. You can freeze it in cubes for later, turn it into sangria or mulled wine, or start a jar of vinegar. Flat sparkling wine works like any dry white. Only wine that smells musty or foul needs to go down the sink. Kept sealed in the fridge, it is usable for cooking for a couple of weeks.",
    detail:
      "It also makes a good marinade, or a syrup for fruit and ice cream when boiled down with sugar.",
  },
  {
    questions: [
      "Why does wine taste better the next day?",
      "wine improved on day two",
      "tastes different the second day",
      "why did it change overnight after opening",
      "red was nicer the day after opening",
      "why was my red smoother on day two",
      "Some reds seem nicer the night after I open them. Am I imagining it?",
    ],
    cueWords: "improved overnight",
    answer:
      "Air lets sulphury notes fade and aromas come forward, so a firm young wine often seems softer and fruitier on the second day. That suggests it would benefit from decanting next time, and perhaps from more ageing. Delicate and older wines go the other way, as oxidation strips their fruit. Temperature and food change your impression too.",
    detail:
      "It is the same effect as letting wine breathe: slow exposure to oxygen. The tannins seem smoother as the fruit opens up. Reseal and refrigerate the bottle, because by the third or fourth day most wines are in decline.",
  },
  {
    questions: [
      "The cork won't go back in. What can I use?",
      "how to recork a bottle",
      "lost the cork how do I reseal",
      "threw away the cork cover the bottle",
      "I threw away the cork, how do I close the bottle",
      "which end of the cork goes back in",
    ],
    cueWords: "lost cover seal fit",
    answer:
      "Put the wine-stained end back in, tilting it so that one edge enters first, then twist and press. If it has swollen too much, wrap it in waxed paper or use the other end after wiping it. With no cork at all, use cling film and a rubber band, or pour the wine into a clean screw-top jar. Refrigerate it upright.",
    detail: "The aim is to keep air out, and the fridge slows oxidation.",
  },
  {
    questions: [
      "How long can wine stay in a decanter?",
      "can I leave wine in the decanter overnight",
      "can I pour decanted wine back into the bottle",
      "storing port in a decanter",
      "can you decant for too long",
      "is wine that has been in the decanter since yesterday still good",
    ],
    cueWords: "over decant next day",
    answer:
      "A few hours is fine for most wine, but overnight is usually too long, because the wide surface speeds oxidation. Pour leftovers back into the bottle, recork and refrigerate, and drink them within two days. Only Madeira and tawny Port last for weeks in a stoppered decanter, and none should be stored in lead crystal. A poured glass fades faster still, within a few hours.",
    detail:
      "It will still be safe, so taste it: a young, tannic red may survive, while an old one will be flat.",
  },
  {
    questions: [
      "Should an opened bottle stand upright?",
      "can I lay an open bottle on its side in the fridge",
      "recorked bottle leaking in the fridge",
      "store opened wine vertically or horizontally",
      "can I lay an open bottle down in the fridge",
    ],
    cueWords: "position",
    answer:
      "Stand an opened bottle upright. On its side, far more of the wine's surface is exposed to the air in the bottle, so it oxidises faster, and a reinserted cork may leak. If it won't fit in the fridge door, pour the wine into a smaller jar or bottle, which keeps it fresher anyway.",
    detail: "Keep it resealed and cold, and finish it within three to five days.",
  },
  {
    questions: [
      "Does screw-cap wine last longer once opened?",
      "how long does an open screw top bottle keep",
      "is a stopper better than the original cork",
      "do decorative bottle stoppers work",
      "do decorative stoppers keep wine fresh",
    ],
    cueWords: "reseal",
    answer:
      "Opened screw-cap wine keeps for the usual 3-5 days in the fridge. What spoils opened wine is the air already inside the bottle, so the type of closure makes little difference, provided that it seals. A screw cap, the original cork and a rubber stopper all do the job. Loose decorative stoppers only keep out flies.",
    detail: "Oxidation begins once the seal is broken, so refrigerate it promptly.",
  },
  {
    questions: [
      "Which wines keep longest once opened?",
      "wine that stays fresh for a week",
      "best wine for someone who lives alone",
      "do reds or whites last longer after opening",
      "what wine suits someone who drinks a bottle very slowly",
    ],
    cueWords: "longest",
    answer:
      "Madeira keeps for months, tawny Port, Oloroso Sherry and boxed wine for a month or more, and dessert wines for a couple of weeks. Among ordinary bottles, high-acid whites such as Riesling and young, tannic reds hold up best, for five days or so in the fridge. Pinot Noir, old and low-sulphite wines fade fastest.",
  },
  {
    questions: [
      "Can I keep wine in a plastic bottle or flask?",
      "putting wine in a thermos or steel water bottle",
      "store wine in a mason jar",
      "taking wine camping or hiking",
      "can I take wine hiking in a steel water bottle",
    ],
    cueWords: "thermos camping picnic mason jar",
    answer:
      "Wine is fine in a flask, jar or plastic bottle for a day or two. Stainless steel, glass jars and clean PET drinks bottles don't affect the taste, and a vacuum flask keeps wine cool as well. Fill the container to the top to limit air. Avoid unlined aluminium, copper or pewter, which react with the acid, and don't seal sparkling wine in a flask.",
    detail: "Pouring adds oxygen, so transfer it at the last moment.",
  },
  {
    questions: [
      "Can I leave opened white wine out of the fridge?",
      "recorked white sat on the counter for two days",
      "forgot to refrigerate opened wine",
      "how long can open wine sit at room temperature",
      "my open white sat on the counter all day",
    ],
    cueWords: "unrefrigerated",
    answer:
      "Opened wine survives a day or so out of the fridge. It stays safe, because wine is too acidic and alcoholic for harmful bacteria, but it oxidises about twice as fast or more in a warm room. Chill it again and taste it. If it has gone darker and tastes of bruised apple, use it for cooking.",
  },
];
