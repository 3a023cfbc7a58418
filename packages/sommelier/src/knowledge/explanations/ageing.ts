import type { Explanation } from "./types";

export const AGEING_EXPLANATIONS: Explanation[] = [
  {
    questions: [
      "Does all wine get better with age?",
      "is older wine always better",
      "should I age cheap supermarket wine",
      "will an inexpensive bottle improve if I keep it",
      "is most wine meant to be drunk young",
      "does every wine improve the longer you keep it",
      "will an ordinary cheap bottle be better in ten years",
      "should I age a cheap supermarket bottle",
      "are most wines meant to be drunk right away",
      "which wines improve with keeping and which don't",
      "is it worth holding on to an ordinary bottle",
      "If I tuck a few ordinary bottles away for a decade, will they turn into something special?",
      "My dad believes every wine improves the longer you leave it. Does it?",
      "does every wine benefit from ageing",
      "will this bottle get better if I hold on to it",
      "what percentage of wines are meant to age",
      "should I drink it now or wait",
      "does wine just keep getting better forever",
      "do I need to age wine before drinking it",
    ],
    cueWords:
      "older myth improve inexpensive everyday hold wait years ten dollar benefit always necessarily decade longer",
    answer:
      "Most wine, perhaps 90% or more, is made to be drunk young, within one to three years. Kept longer, it just loses its fruit. Only wines with plenty of acidity, tannin or sugar, plus concentrated flavour, improve: good Bordeaux, Barolo, Rioja, Riesling and Vintage Port, for example. Cheap bottles rarely gain anything from waiting. With time those wines soften and develop savoury complexity, provided that they are stored somewhere cool and dark. If in doubt, drink it sooner.",
    detail:
      "Age changes a wine rather than simply improving it, and every wine eventually peaks and declines. Whether you prefer fresh fruit or mature flavours is personal taste.",
  },
  {
    questions: [
      "How can I tell if a wine will age well?",
      "what makes a wine age worthy",
      "how do I know which bottles to cellar and which to drink now",
      "signs of ageing potential",
      "why do some wines age better than others",
      "is this bottle worth cellaring",
      "should I drink it now or keep it",
      "how do I know whether to drink a bottle now or put it away",
      "why can some wines age while others can't",
      "how can you predict whether a wine will last",
      "is this wine meant for ageing",
      "What qualities should I look for in a wine that I want to keep for fifteen years?",
      "How can anyone taste a young wine and predict that it will last?",
      "what gives a wine the ability to age",
      "how do I pick wines for the cellar",
      "what lets some wines last for decades",
      "can you tell from the label whether a wine will keep",
      "do tannins and acid help wine age",
      "does an expensive wine keep longer than a cheap one",
      "what is ageing potential",
      "do more tannic wines age for longer",
    ],
    cueWords:
      "cellar candidate potential hold keeper structure longevity worth qualities characteristics clues signs determine suitable",
    answer:
      "Look for high acidity, firm tannin or plenty of sugar, together with concentrated fruit and a long finish. The first three preserve the wine, and the fruit must be deep enough to outlast them. Balance matters, because age won't fix a thin or hot wine. A producer's track record is the best guide; otherwise buy three and open one now. Price is a rough clue, as most inexpensive wine is made to drink young. The vintage and your storage conditions matter too.",
    detail:
      "Together these are called structure, and they act as natural preservatives. Critics' drinking windows and the winery's own advice help too.",
  },
  {
    questions: [
      "Which wines age best?",
      "best wines to cellar for ten or twenty years",
      "what should I lay down long term",
      "longest lived wines",
      "which grapes are good for ageing",
      "what kinds of wine are suitable for long ageing",
      "what should I buy to keep for twenty years",
      "which grapes are best for cellaring",
      "what are the longest lived wines",
      "Which kinds of wine are worth laying down for the long haul?",
      "which reds get better with age",
      "what types of wine can be kept for decades",
      "what are good wines for long term cellaring",
    ],
    cueWords: "long lived decades longest keepers haul lay",
    answer:
      "The classic keepers are Bordeaux and other top Cabernet, Barolo, Brunello, Rioja Gran Reserva, northern Rhône Syrah and fine Burgundy, at 10-30 years. Among whites, choose Riesling, Chenin Blanc, Hunter Semillon or vintage Champagne. Sauternes, Tokaji, Vintage Port and Madeira last longest, often over 50 years. All need a good producer and cool storage. What they share is structure: plenty of tannin, acidity or sugar, with concentrated fruit.",
    detail:
      "Those act as natural preservatives, while the fruit slowly develops savoury complexity. A good vintage helps, and most other wine is best within a few years.",
  },
  {
    questions: [
      "What happens to wine as it ages?",
      "why does wine improve with age",
      "how does the taste change over time in bottle",
      "what does aged wine taste like",
      "chemistry of bottle ageing",
      "what changes in a wine as it gets older",
      "why do people age wine",
      "how does the taste change over the years",
      "what is the chemistry of bottle ageing",
      "why do people age wine at all",
      "what does ageing do to red wine",
      "What is actually changing inside a sealed bottle over the years?",
      "How would a twenty year old red taste compared with the same wine young?",
      "how does wine change over time in the bottle",
      "why does aged wine taste different",
      "what chemical reactions happen as wine matures",
      "what flavours develop with age",
      "why is aged wine considered better",
    ],
    cueWords:
      "evolve develop science mellow tertiary polymerise inside bottle older point benefit transform change time mature",
    answer:
      "Fresh fruit slowly gives way to dried fruit and savoury flavours such as leather, tobacco, mushroom, honey and nuts. Tannins link up with pigments and feel softer, some falling out as sediment. Reds fade towards brick, and whites deepen to gold. Slow reactions between acids, alcohol and traces of oxygen drive this, until eventually the fruit fades altogether. Only a few wines have the structure to gain from this; most are best young.",
    detail:
      "The linking of tannins is called polymerisation, and the new aromas are called tertiary. The result is a smoother, mellower and more complex wine. Cool, steady storage keeps the process slow and even.",
  },
  {
    questions: [
      "How long does unopened wine last?",
      "does wine expire",
      "does a sealed bottle go bad",
      "shelf life of unopened wine",
      "is there a best before date on wine",
      "unopened bottle in the cupboard for a few years",
      "how long can I keep an ordinary bottle before opening it",
      "does wine have an expiration date",
      "does sealed wine go bad",
      "I found a bottle at the back of the cupboard, is it still good",
      "how long can I keep an ordinary bottle before opening",
      "can unopened wine spoil",
      "is a five year old bottle of white still OK",
      "There's no use-by date on this bottle. How long will it stay good if I don't open it?",
      "Found a sealed Pinot Grigio from four years back in the pantry. Still drinkable?",
      "how long is wine good for if it is never opened",
      "what is the shelf life of a sealed bottle",
      "I have a ten year old bottle of ordinary red, is it still drinkable",
      "can wine be too old to drink",
      "we got a bottle as a gift years ago and never opened it",
      "how long can wine sit before it turns",
    ],
    cueWords:
      "shelf life sealed forgotten years ago supermarket hang downhill pantry cupboard expiry fine safe",
    answer:
      "Everyday whites and rosés last 1-2 years unopened and everyday reds 2-5, while fine wines can keep for decades. Wine has no real expiry date and doesn't become unsafe; it just fades and oxidises. Cool, dark storage makes the biggest difference. If a bottle is older than that, open it, smell it and taste before giving up. Keep cork-sealed bottles on their sides, away from heat. A brown colour or a smell of vinegar or Sherry means that it has gone too far.",
    detail:
      "Most wine is made to be drunk young. Tannin, acidity and sugar are what let the exceptions last.",
  },
  {
    questions: [
      "What is a drinking window?",
      "what does drink by or drink from mean",
      "how are drinking windows decided",
      "how accurate are drink dates",
      "review says drink now through a certain year",
      "what does drink or hold mean",
      "how do critics know when a wine will be ready",
      "what does drink now through 2035 mean in a review",
      "how do critics decide when a wine will be best",
      "The review says to drink it by 2025. Does it go bad after that?",
      "how are drink by dates in reviews worked out",
      "what does drink now mean",
      "should I trust the suggested drinking dates",
      "what does hold mean in a review",
    ],
    cueWords: "range dates recommendation hold until best from predict",
    answer:
      "A drinking window is the span of years in which a wine is expected to taste its best. It is an estimate, based on the grape, region, vintage and the producer's record, and it assumes cool storage. Nothing sudden happens at either end. Open early if you like fresh fruit or store warm, and later if you like savoury, mellow flavours. It is a guide rather than an expiry date, and critics often disagree.",
    detail:
      "Critics judge it by tasting for tannin, acidity and concentration, and from their experience of how earlier vintages developed. It is an educated guess.",
  },
  {
    questions: [
      "How do I know when a wine is at its peak?",
      "when is a wine ready to drink",
      "how to tell the right time to open an aged bottle",
      "can I tell if it is mature without opening",
      "how long should I wait before opening a good bottle",
      "when is the right time to open a bottle I've been cellaring",
      "how can I tell if it is ready to drink",
      "when should I drink this wine",
      "how do I know when a cellared wine is mature",
      "I have one bottle of a nice red and no idea when to open it. How do people know when it's at its best?",
      "at what age does a wine stop improving",
      "how long should I wait before opening this bottle",
      "is there a way to know when a wine has peaked",
      "what does it mean for a wine to peak",
      "how do I avoid opening a wine too early or too late",
    ],
    cueWords: "ready maturity optimal moment wait longer ideal time prime",
    answer:
      "You can't be certain without tasting, so start from a published drinking window, the producer's advice and recent tasting notes for that vintage. At its peak a wine has soft tannins and savoury complexity but still some fruit. If you own several bottles, open one every year or two. When in doubt, too early beats too late. The peak is a plateau that lasts for years, and its timing depends on the grape, vintage, storage and your own taste.",
    detail:
      "Community notes on sites such as CellarTracker show how other people's bottles are drinking now.",
  },
  {
    questions: [
      "How can I tell if a wine is past its best?",
      "what does over the hill mean",
      "wine is past its drinking window",
      "did I keep it too long",
      "signs a wine is too old",
      "what does a wine that is too old taste like",
      "have I kept this wine too long",
      "it is past its drinking window, is it ruined",
      "What does a wine taste like once it's been kept too long?",
      "how do I know if a wine is too old",
      "what happens after a wine passes its prime",
      "signs that a cellared wine has gone downhill",
    ],
    cueWords: "too old missed decline dead faded",
    answer:
      "A wine past its peak has lost its fruit and tastes thin, sharp or nutty, with a brown tinge and a short, drying finish. It is still safe. Drinking windows are cautious, so a well-stored bottle a few years over is often lovely. Open it soon, skip the long decant and have a backup ready. Oxidation brings smells of Sherry, bruised apple or vinegar, and whites turn deep amber.",
    detail:
      "Nothing can bring it back, but if it is only tired you can still cook with it. Tasters call such a wine over the hill.",
  },
  {
    questions: [
      "Can white wine age?",
      "which white wines can be cellared",
      "how long can I keep chardonnay or sauvignon blanc",
      "is a ten year old white still good",
      "do whites improve with age",
      "how long does unopened white wine keep",
      "are any whites worth cellaring",
      "how long can I keep a Chardonnay or Sauvignon Blanc unopened",
      "why do reds age longer than whites",
      "Is it only reds that can be aged, or do some whites get better too?",
      "does white wine improve with age",
      "can I cellar Riesling or Chardonnay",
      "is a ten year old white wine any good",
      "which whites have ageing potential",
    ],
    cueWords: "white years old put away",
    answer:
      "Some whites age beautifully, though most are best within two or three years. High acidity is the key: Riesling, Chenin Blanc and Semillon can go 10-20 years or more, and fine Chardonnay such as white Burgundy 5-15. They turn golden, honeyed and nutty. Drink Pinot Grigio and most Sauvignon Blanc young. Sweet wines such as Sauternes last longer still, because sugar is a preservative too. Lacking tannin, whites need especially cool storage.",
    detail:
      "Reds generally outlast whites because the tannin from their skins slows oxidation. Oak ageing and concentrated fruit help too, and the producer's track record is the best guide.",
  },
  {
    questions: [
      "Can rosé age?",
      "how long does unopened rose keep",
      "is last year's rose still good",
      "should rose be drunk young",
      "is a three year old rosé still good",
      "I've some rosé left from two summers ago. Has it had it?",
      "how long does rosé keep unopened",
      "is rosé from a couple of years ago still drinkable",
      "can pink wine be cellared",
      "what happens to rosé as it gets older",
    ],
    cueWords: "pink last summer vintage keep",
    answer:
      "Most rosé is best within one or two years of the vintage, while its fruit is fresh, and last year's is usually fine. A few structured ones, such as Bandol, Tavel and traditional Rioja rosado, improve for five years or more. Clear bottles make rosé vulnerable to light, so store it in the dark. It has little tannin to protect it, so with time it fades and turns orange.",
    detail:
      "Buy the most recent vintage and drink it young. An older bottle is safe, so chill it and taste before giving up.",
  },
  {
    questions: [
      "How long does unopened Champagne keep?",
      "does champagne go bad or expire",
      "can champagne be aged",
      "old bottle of champagne from our wedding still good",
      "does sparkling wine improve with age",
      "is a ten year old bottle of champagne still drinkable",
      "has my unopened champagne expired",
      "does Champagne go bad or improve with age",
      "we kept a bottle of Champagne from our wedding years ago, can we drink it",
      "does sparkling wine go flat in an unopened bottle",
      "We were given Champagne for our engagement eight years ago and never opened it. Will it still be good?",
      "Should I be ageing my bubbly or drinking it?",
      "what is the shelf life of Champagne",
      "is a 20 year old bottle of Champagne still drinkable",
      "can non vintage Champagne be aged",
      "does sparkling wine expire",
      "how long can I save a bottle of Dom Pérignon",
    ],
    cueWords: "old bubbly expire moet veuve anniversary gift sealed years saved shelf life",
    answer:
      "Non-vintage Champagne keeps for about 3-5 years after purchase, and vintage Champagne for 10 years or much longer, if stored cool and dark. With age it loses bubbles, turns golden and tastes of toast, honey and nuts. An older bottle is safe, so chill it and try. Most Cava and other inexpensive sparkling wine is best within two years. Non-vintage is ready when sold, so there is no need to wait.",
    detail:
      "Heat and light shorten its life. If the cork has dried and shrunk, the wine will be flat and oxidised, dark and Sherry-like, so have a backup ready.",
  },
  {
    questions: [
      "Does Prosecco keep?",
      "how long does unopened prosecco last",
      "can you age prosecco or moscato",
      "does prosecco go off",
      "is an old bottle of Prosecco still OK",
    ],
    cueWords: "expire unopened years age",
    answer:
      "Not for long: drink Prosecco within a year of buying it, or two at most. Its charm is fresh pear and blossom, which fade rather than develop, and the bubbles soften too. The same goes for Moscato d'Asti and Asti. An older bottle is safe and can still make a decent spritz or mimosa. It is made in tanks to capture that freshness, and loses it fastest in warmth and light.",
    detail: "Store it somewhere cool and dark, and chill it just before opening.",
  },
  {
    questions: [
      "How long can red wine age?",
      "how many years can I keep a cabernet",
      "how long to cellar pinot noir or merlot",
      "how long should I age a red",
      "how long does an unopened red wine keep",
      "how long can I cellar a bordeaux or barolo",
      "how many years can I cellar a Cabernet",
      "how long will a Pinot Noir or Merlot keep unopened",
      "what is the ageing potential of different reds",
      "Roughly how many years should I sit on a good Napa Cab?",
      "how long will a good Bordeaux keep",
      "how long should I age a Malbec or Shiraz",
      "how many years does red wine last in the cellar",
    ],
    cueWords: "red lifespan hold napa zinfandel syrah malbec chianti",
    answer:
      "Everyday reds keep for 2-5 years, and good ones for much longer. As a guide, allow 5-10 years for quality Pinot Noir, Merlot, Malbec and Chianti Classico, 8-20 for serious Cabernet Sauvignon and Syrah, and 10-30 for top Bordeaux and Barolo. Tannin, acidity, producer and cool storage decide where a bottle falls. It varies with the vintage too, so if you have several bottles, open one every few years to check.",
    detail:
      "Most are enjoyable on release, so ageing is a matter of preference: you trade fresh fruit for softer, earthier flavours.",
  },
  {
    questions: [
      "How long does unopened Port keep?",
      "does port improve in the bottle",
      "does tawny port age",
      "found an old sealed bottle of port or sherry",
      "how long does vintage port last",
      "is a very old bottle of port still drinkable",
      "I found a decades old bottle of Port",
    ],
    cueWords: "sealed old tawny vintage sherry",
    answer:
      "Only Vintage Port, crusted Port and unfiltered LBV improve in bottle, and Vintage can last 50 years or more. Tawny, ruby and most Sherry are bottled ready to drink; they hold for several years but gain nothing, and Fino fades within two. A stopper cork with a plastic top usually means drink now, while a long driven cork means keep. Alcohol and sugar preserve all of them, so an old bottle is always worth trying.",
    detail: "Store Vintage Port on its side and the others upright, somewhere cool and dark.",
  },
  {
    questions: [
      "What is a dumb phase?",
      "wine is closed or shut down",
      "why does a good wine taste of nothing in middle age",
      "why has my cellared wine shut down",
      "A wine that was delicious on release now tastes of nothing three years on. Will it come back?",
      "why do wines go through an awkward stage",
      "can a wine go to sleep and wake up again",
    ],
    cueWords: "shut asleep muted awkward adolescent dormant reticent",
    answer:
      "A dumb or closed phase is a spell when an age-worthy wine has lost its youthful fruit but not yet gained mature flavours, so it seems muted and hard. It is common in Bordeaux, Burgundy and Rhône wines at about 3-10 years old. Decant a tight bottle for a couple of hours, and leave the others a few years. It is temporary and unpredictable, and nobody knows exactly what causes it.",
    detail:
      "Tight is also used for any young wine whose aromas and flavours are hidden behind tannin and acidity. Air or time opens it up.",
  },
  {
    questions: [
      "Do magnums age better?",
      "does bottle size affect ageing",
      "do half bottles age faster",
      "why are large formats prized",
      "is wine better from a magnum",
      "why does a magnum cost more than two bottles",
      "does bottle size affect how wine ages",
      "does wine mature faster in half bottles",
      "Why do collectors like big bottles so much?",
      "Will a half bottle mature at the same speed as a full one?",
      "are large format bottles better for cellaring",
      "does wine taste better from a magnum",
      "is a 1.5 litre bottle slower to mature",
      "why are big bottles so expensive",
    ],
    cueWords: "large format bigger ratio collectors premium double size speed rate slower",
    answer:
      "Magnums age more slowly, and many think more gracefully, because twice the wine shares about the same amount of oxygen under the cork. Add a few years to the drinking window. Half bottles mature faster, so drink them sooner. Large formats usually cost more per litre, since the glass is expensive and few are filled. The larger volume also changes temperature more slowly, which helps in a long stay in the cellar.",
    detail:
      "What counts is the ratio of air to wine. Rarity and demand from collectors add to the premium.",
  },
  {
    questions: [
      "Can screw-cap wines age?",
      "will wine under screw cap improve in the cellar",
      "how long do screw top wines keep",
      "does wine need a cork to age",
      "will wine mature under a twist off like under cork",
      "can I cellar a wine with a screw top",
      "I bought a case of good Shiraz with screw tops. Can I still cellar it for ten years?",
      "do wines need a cork to age",
      "how long will wine keep under a screw cap",
      "are screw tops only for wines to drink young",
    ],
    cueWords: "stelvin develop long term evolve",
    answer:
      "Screw-cap wines age well, usually a little more slowly and far more consistently than under cork. Most ageing reactions need very little oxygen, and cap liners can be chosen to admit a measured trace. Australian Rieslings and Shirazes have thrived for over 20 years this way. The wine's quality decides, not the closure. They tend to keep their fresh fruit for longer, and there is no risk of cork taint.",
    detail:
      "Storage matters just as much as with cork, so keep them cool and dark, upright or lying down. The tight seal can leave a slight struck-match smell, called reduction, which decanting clears.",
  },
  {
    questions: [
      "Can I speed up ageing?",
      "how to age wine faster",
      "do magnets or ageing gadgets work",
      "make a young wine taste older",
      "is there a device that ages wine instantly",
    ],
    cueWords: "accelerate magnet gadget faster artificially ultrasonic",
    answer:
      "Ageing can't really be hurried. Warmth speeds the wrong reactions and gives stewed flavours, and there is no good evidence for magnets or similar gadgets. Decanting for an hour or two softens a young wine's edges but can't create mature complexity. For aged flavour now, buy wine that is released mature, such as Rioja Gran Reserva or tawny Port.",
    detail:
      "Real ageing is a set of slow chemical reactions between tannins, acids and oxygen, which only time in a cool cellar provides.",
  },
  {
    questions: [
      "Why does wine change colour with age?",
      "red wine turned brick orange at the rim",
      "white wine has gone dark gold",
      "why is my wine brown",
      "my white wine looks deep yellow or amber",
      "red wine looks brownish or rusty",
      "why is my old red orange at the edge",
      "my white wine has turned dark yellow or brown",
      "is brownish wine spoiled",
      "I poured an older Chardonnay and it was nearly amber. Does that mean it's spoiled?",
      "Why do reds get paler and whites darker as they get old?",
      "why has my red wine turned brown",
      "my white is a deep golden colour, has it gone off",
      "what does a brick coloured rim mean",
    ],
    cueWords: "browning bricking tawny rim golden amber darker rusty copper tint",
    answer:
      "Oxygen slowly changes the pigments, so reds fade from purple through garnet to brick, and whites darken from lemon to gold and amber. That is normal in an old bottle. In a wine only a few years old, brown points to oxidation from a failed cork or heat. Smell it: bruised apple or Sherry notes confirm that. A brown wine is safe, but usually tastes flat and nutty.",
    detail:
      "In reds, pigments called anthocyanins bind to tannins and drop out as sediment, so the wine grows paler. Whites brown as a cut apple does.",
  },
  {
    questions: [
      "What is bottle shock?",
      "should wine rest after shipping",
      "travel shock how long to wait",
      "can I drink wine right after it is delivered",
      "bottle sickness",
      "let wine settle after delivery or travel",
      "should I let wine rest after it is delivered",
      "does wine get travel sickness",
      "my shipment just arrived, can I open it right away",
      "how long should wine settle after travel or bottling",
      "Is it true wine needs a few weeks to recover after a long trip?",
      "The winery told me to hold off opening it because it was just bottled. Why?",
      "does travel upset wine",
      "how long should I wait to drink wine after flying with it",
      "is bottle sickness real",
      "does shipping change how wine tastes",
      "do bottles need to settle after a move",
    ],
    cueWords:
      "shipping settle wait journey flight transport sickness jostled recover rest trip moved newly bottled arrived",
    answer:
      "Bottle shock is a temporary dullness in wine that has just been bottled or shaken in transit. The evidence for the travel kind is mostly anecdotal, and young everyday wines can be opened at once. Give fine bottles one or two weeks to rest, and old reds up to a month so that the sediment settles. The wine seems muted or disjointed rather than spoiled, and recovers by itself somewhere cool and dark.",
    detail:
      "It is also called bottle sickness or travel shock. A few days is enough for most wines, and no permanent harm is done.",
  },
  {
    questions: [
      "Why do two bottles of the same wine taste different?",
      "what is bottle variation",
      "same wine same year not as good this time",
      "one bottle from the case was different",
      "the wine I loved last time tasted different tonight",
      "why was one bottle from the case worse than the others",
      "We opened two bottles from the same case and one was far better. How can that be?",
      "why does the same wine taste different each time I buy it",
      "can bottles of the same vintage vary",
      "the first bottle was great and the second was not",
    ],
    cueWords: "inconsistent same case variation disappointing identical differ batch",
    answer:
      "This is bottle variation, and natural corks are the main cause, since each admits a different amount of oxygen and a few carry faint taint. Storage and separate bottling batches add to it, and the gap widens with age. You vary too: temperature, glass, food and mood all change how a wine tastes. Check that the vintage is the same.",
    detail:
      "Mild cork taint, caused by TCA, is easy to miss, because it only dulls the fruit. Wines from different shops may also have met heat in shipping. The differences are usually small in young wines and under screw caps.",
  },
  {
    questions: [
      "What is premox?",
      "premature oxidation in white burgundy",
      "young white burgundy tastes like sherry",
      "why is my meursault oxidised early",
      "why is my white Burgundy oxidised so young",
    ],
    cueWords: "premature",
    answer:
      "Premox is premature oxidation: a white that should age for many years turns dark, nutty and flat within a few. It has hit white Burgundy unpredictably since the mid-1990s vintages, probably through a mix of variable corks, lower sulphur and changes in pressing. Better closures have helped. Check the colour through the glass, and start drinking at about five years. Affected bottles are safe, but can't be rescued.",
    detail: "It strikes at random, so bottles from the same case can differ.",
  },
  {
    questions: [
      "Which affordable wines age well?",
      "cheap wines worth cellaring",
      "budget bottles to lay down",
      "inexpensive age worthy wine",
      "what cheap wines are worth cellaring",
    ],
    cueWords: "budget inexpensive under keep",
    answer:
      "Try German or Australian Riesling, Loire Chenin Blanc, Hunter Semillon, Rioja Reserva, Chianti Classico, cru Beaujolais, Cru Bourgeois Bordeaux and Portuguese reds from the Dão or Douro. Many cost £15-25 or $20-35 and improve for 5-15 years. Buy at least three of each so that you can follow their progress. Acidity, tannin and balance make them last, not price.",
    detail: "They still need cool, dark, steady storage.",
  },
  {
    questions: [
      "What wine should I lay down for a birth year?",
      "wine to keep for a newborn's 21st birthday",
      "bottle to save for 18 years",
      "wine to open on our 25th anniversary",
      "wedding time capsule wine",
      "what wine will last 21 years",
      "what can I put away for my baby's 21st birthday",
      "which wine will last until my child is grown up",
      "My son was born this year and I'd like to buy something for him to open when he's an adult.",
      "what wine will last 18 or 21 years",
      "which bottle should I save for my grandchild",
      "what can we buy now to open on our 25th anniversary",
    ],
    cueWords: "newborn daughter son grandchild godchild christening eighteen born",
    answer:
      "Vintage Port is the safest choice for 20 years or more, followed by Sauternes, classed Bordeaux, Barolo, Rioja Gran Reserva and sweet German Riesling. These are released two to six years after the harvest, so there is no hurry. Buy several bottles or a magnum from a good producer, and store them at about 12°C (54°F). These have the tannin, acidity or sugar to last.",
    detail:
      "Wait for reports on the vintage, and choose a region that did well that year. Without a cool, dark cellar, pay for professional storage.",
  },
  {
    questions: [
      "How do I start a wine collection?",
      "beginner cellar advice",
      "how many bottles should I collect",
      "building a collection on a budget",
      "I want to begin collecting wine",
      "I want to build a small cellar on a budget, where do I begin",
      "I'd like to begin collecting but I'm not rich. Any pointers?",
      "how do I begin a wine cellar",
      "what should a new collector buy first",
      "tips for starting to collect wine",
    ],
    cueWords: "collecting collector starter beginner",
    answer:
      "Start by tasting widely, then buy what you already enjoy in threes or sixes. Sort out cool, dark storage first. A useful mix is half for drinking now, a third for the next five years and the rest for longer; 50-100 bottles is plenty. Leave room for your taste to change, and don't forget whites and sparkling. Track what you own and when to drink it, so that nothing slips past its peak.",
    detail:
      "Set a budget, and ask an independent merchant for age-worthy wines within it. Aim for variety in region and vintage, so that everything doesn't mature at once.",
  },
  {
    questions: [
      "Is a very old bottle still drinkable?",
      "found a bottle from 1985 in my grandparents basement can I drink it",
      "is 30 year old wine safe",
      "is a twenty year old bottle still good",
      "discovered decades old wine in the attic",
      "found an old bottle in the cupboard is it still good to drink",
      "can you drink wine that is decades old",
      "is a bottle from the 1970s safe to drink",
      "can I drink a 30 year old wine I found",
      "will ancient wine from my grandparents' house be any good",
      "is 50 year old wine still good to drink",
      "We came across a 1982 red in my grandmother's cupboard. Would it be dangerous to try it?",
      "we discovered some very old bottles in the basement, are they OK",
      "is a 1995 bottle still any good",
      "what will a 25 year old cheap wine taste like",
      "could hundred year old wine be drunk",
      "my parents saved a bottle from the year they married, can it still be drunk",
    ],
    cueWords:
      "decades found attic discovered dusty forty fifty sixties seventies eighties grandparent",
    answer:
      "A very old bottle is almost certainly safe to taste, but whether it is enjoyable depends on the wine and its storage. Fine reds, sweet and fortified wines kept cool can last decades; ordinary bottles will have oxidised. A high fill level, a sound cork and no leaks are good signs. Stand it up for two days, open it gently and try it. Check the colour and smell first: brown, vinegary or flat wine is past it. Pour it off any sediment and drink it promptly.",
    detail:
      "Most wine is made to be drunk young, so expect little and keep a backup. It won't make you sick, and opening it is the only way to know.",
  },
  {
    questions: [
      "How do I find out what a bottle is worth?",
      "is my old wine valuable",
      "how to get wine appraised",
      "value of an old bottle I found",
      "how much could I get for this vintage bottle",
      "is this old bottle worth money",
      "what is my wine worth",
      "is my old bottle valuable",
      "where can I get wine appraised",
      "what is my 1980s bottle worth",
      "I have an old bottle of French wine and wonder whether it could be worth something. How do I check?",
      "how do I get my wine valued",
      "how much could I get for this bottle",
      "is old wine worth a lot of money",
      "who can appraise a wine collection",
      "how do I look up the market price of a rare wine",
    ],
    cueWords: "price resale collector money rare estimate valuation sell",
    answer:
      "Look up the exact producer, wine and vintage on Wine-Searcher and in recent auction results, or ask an auction house for a free appraisal. Expect to receive well below the retail price. Value depends on a sought-after name, the fill level, label condition and proof of good storage. Age alone adds nothing: most old bottles are worth very little. Only a small group of collectable wines, such as top Bordeaux and Burgundy, has a resale market.",
    detail: "That storage history is called provenance, and buyers are wary without it.",
  },
  {
    questions: [
      "I inherited a wine collection. What should I do?",
      "my father died and left me his cellar",
      "inherited lots of bottles where to start",
      "sorting a relative's wine estate",
      "we found dozens of old bottles clearing out my late father's cellar",
      "my parents left me their wine cellar",
      "what do I do with a relative's old wine",
    ],
    cueWords: "estate died relative deceased house clearance",
    answer:
      "Keep the bottles cool and still, then list each one's producer, vintage, size and fill level, with photos. Don't clean the labels, and keep any receipts and wooden cases. Check prices online, and send the list to an auction house or merchant for a free valuation. Sell or keep the valuable few, and open the rest soon. Most ordinary wine will be past its best, and how it was stored matters as much as the name.",
    detail:
      "Value depends on the producer, vintage, condition and provenance. Wine-Searcher shows current prices, and a sale must normally go through a licensed business.",
  },
  {
    questions: [
      "How can I sell my wine?",
      "where to sell a wine collection",
      "can I sell bottles on ebay",
      "selling wine privately or at auction",
      "who buys old bottles of wine",
      "can a private person legally sell a few bottles",
      "who would buy my collection",
      "I have more wine than I'll ever drink. What's the best way to turn some into cash?",
      "where can I sell old wine",
      "can I sell wine online without a licence",
      "how do I consign bottles to an auction",
      "can I sell my wine to a shop or restaurant",
    ],
    cueWords: "ebay craigslist consign resell offload license",
    answer:
      "Sell through a licensed auction house, broker or merchant, because selling alcohol privately is restricted in most places and general marketplaces usually ban it. Send a list with photos and storage history, and compare two or three offers. Commission is typically 10-20%. Buyers mostly want well-known wines, ideally in original cases from professional storage. Provenance and condition decide the price, and local laws vary, so check them first.",
    detail:
      "In the US, some states let a licensed retailer buy from a collector or sell on consignment. Check Wine-Searcher first for a realistic value.",
  },
  {
    questions: [
      "What is ullage?",
      "fill level is low in an old bottle",
      "what does high shoulder mean",
      "wine evaporated from a sealed bottle",
      "gap between cork and wine",
      "the level in my old bottle is low",
      "what does high shoulder fill mean",
      "some of the wine has disappeared from a sealed bottle",
      "One of my older bottles looks like it's missing an inch or two. Should I worry?",
      "why is there a bigger gap under the cork in old bottles",
      "the wine is down to the shoulder, is it spoiled",
      "does wine evaporate from a sealed bottle",
      "what fill level is normal for an old wine",
    ],
    cueWords: "headspace fill level evaporated gap neck missing inch lower space",
    answer:
      "Ullage is the air gap between the cork and the wine, which grows as a bottle ages. A level in the neck is ideal; top shoulder is normal after 15-20 years; mid-shoulder or lower signals a real risk of oxidation and cuts the value. In sloping Burgundy bottles, up to about 4 cm is reasonable at 20 years. The wine slowly evaporates or seeps through the cork, faster in warm, dry storage.",
    detail:
      "The more air in the bottle, the faster the wine oxidises. A low level isn't proof of spoilage and the wine is safe, so open it soon and taste.",
  },
  {
    questions: [
      "How do I open and serve a very old wine?",
      "should I decant an old fragile bottle",
      "how to handle a 40 year old red",
      "does old wine need to breathe",
      "how to get the cork out of an old bottle",
      "should I decant a 40 year old bottle",
      "how do I handle a fragile mature wine",
      "I'm opening a thirty year old Bordeaux on Saturday. How should I prepare it?",
      "how should I prepare an old bottle for drinking",
      "does very old wine need to breathe",
      "should I stand an old bottle up before opening",
    ],
    cueWords: "aged delicate decades crumbly",
    answer:
      "Stand the bottle upright for at least a day so that the sediment settles, then ease the cork out with a two-pronged Ah-So or a Durand. Decant gently just before serving, and only to remove sediment, since fragile wine can fade within an hour. Serve at 16-18°C (61-64°F). A little mustiness often clears in ten minutes.",
    detail:
      "Expect the cork to be soft or crumbly, keep a strainer handy, and have a backup bottle. Taste it as soon as it is open, and let it develop in the glass, rather than giving it a lot of air.",
  },
  {
    questions: [
      "What does provenance mean?",
      "why does storage history matter",
      "what is ex chateau or ex cellar",
      "what does OWC mean",
      "why does storage history matter to buyers",
    ],
    cueWords: "owc ex cellar ownership",
    answer:
      "Provenance is a bottle's history of ownership and storage. It matters because heat damage and fakes can't always be seen, so buyers pay more for a documented past. Ex-château means direct from the producer's cellar, and OWC means original wooden case. Keep receipts and storage records for anything you might sell. A bottle that has stayed in one cool cellar is the safest buy.",
    detail:
      "Good provenance can add a large premium at auction, and poor provenance can make a wine unsaleable.",
  },
  {
    questions: [
      "How do I spot a fake wine?",
      "counterfeit bottles",
      "is my expensive bottle genuine",
      "wine fraud authentication",
      "how do I know an expensive bottle is genuine",
      "how can I tell if a bottle is counterfeit",
      "A guy is offering me some Lafite cheap. How can I be sure it's the real thing?",
    ],
    cueWords: "authentic authenticate real verify thing legit suspicious",
    answer:
      "Compare the label, capsule, cork and glass with verified photos of the same vintage, looking for poor printing, spelling errors or an old wine that looks too new. A bargain price and a vague history are the biggest warnings. Fakes cluster around famous names, so buy from established merchants and have costly bottles checked by an authenticator or the producer.",
    detail:
      "Ask for proof of provenance, meaning receipts that trace the bottle back to its source. Check that the fill level and sediment suit its age, that the cork is branded with the same vintage, and that the producer really made that year and size.",
  },
  {
    questions: [
      "Is wine a good investment?",
      "how to invest in fine wine",
      "will my wine go up in value",
      "which wines appreciate",
      "can you make money buying and reselling wine",
      "can I make money buying and reselling wine",
      "will my bottles go up in value",
      "Is buying fine wine to sell later a smart way to make money?",
      "which wines appreciate in value",
      "how do I start investing in wine",
    ],
    cueWords: "invest profit returns appreciate portfolio asset",
    answer:
      "Wine can make money, but it is risky, largely unregulated and slow to sell. Only a tiny group of wines, mostly top Bordeaux, Burgundy, Champagne and Italian names, has a resale market, and prices fall as well as rise. Storage, insurance and 10-20% selling costs eat into gains. Never buy from cold callers, and get independent financial advice.",
    detail:
      "Provenance is essential: buyers want original cases kept in professional, temperature-controlled storage. Returns are never guaranteed and take five to ten years or more, so buy only what you would be happy to drink.",
  },
  {
    questions: [
      "Where can I buy old vintages?",
      "how to find a wine from my birth year",
      "buying mature wine",
      "how do I find a bottle from the year someone was born",
      "where do I get a 1985 for a 40th birthday",
    ],
    cueWords: "specific year anniversary older source locate",
    answer:
      "Try specialist fine wine merchants, online auctions and wineries, which sometimes sell library releases from their own cellars. A price search site will show who stocks a given year. Ask about storage and for a photo of the fill level. Beyond 30 years, Port, Madeira, Sauternes, Rivesaltes and Rioja are the most dependable. Check the reputation of that vintage in each region, since a poor year in Bordeaux may be fine elsewhere.",
    detail:
      "Expect to pay a premium, and check the provenance, since an old bottle is only as good as its storage.",
  },
  {
    questions: [
      "Should old bottles be recorked?",
      "how long does a cork last",
      "recorking clinic",
      "do I need to replace corks in my cellar",
      "how long does a cork last before it needs replacing",
    ],
    cueWords: "recorking clinic lifespan",
    answer:
      "Old bottles rarely need recorking. A good cork lasts 25-40 years in a humid cellar, and often longer. Recorking exposes the wine to air and can raise doubts about authenticity, so leave it to the producer; a few, such as Penfolds, run clinics. If a bottle is seeping or its level is dropping, the best remedy is to drink it. Storing bottles on their sides helps their corks last.",
    detail:
      "At a clinic, the wine is tasted, topped up with the same or a newer vintage, resealed and certified.",
  },
  {
    questions: [
      "When should I open a special bottle?",
      "saving a bottle for the right occasion",
      "afraid to open my best wine",
      "keep waiting to drink an expensive gift",
      "what am I saving this bottle for",
      "I keep saving my best bottle for the right occasion",
    ],
    cueWords: "treasured prized saving",
    answer:
      "Open a special bottle sooner than you think: far more special bottles die of waiting than are opened too young. Check that it is in its drinking window, then pick a date and let the wine be the occasion. Share it with two to four people who will enjoy it, with simple food, early in the evening. Keep a backup in case it is faulty.",
    detail: "Wine doesn't improve for ever, so a little early is safer than too late.",
  },
  {
    questions: [
      "Is it bad to open a wine too young?",
      "can I drink a young barolo or bordeaux now",
      "what happens if I open before the drinking window",
      "wine is not ready yet",
      "is it a waste to drink it now",
      "what happens if I drink a Barolo before it is ready",
      "can a wine be too young to drink",
    ],
    cueWords: "early infanticide before window",
    answer:
      "Opening a wine too young does no harm, but you will get more tannin and oak and less complexity than the wine will later offer. Many modern reds are enjoyable in their first fruity couple of years. Decant it for two or three hours, use big glasses and serve it with red meat or hard cheese. Save a glass to try the next day. Air opens it up, but it is no substitute for time in the cellar.",
    detail:
      "Such wines often taste tight or closed. Most wine, though, is ready as soon as it is sold.",
  },
  {
    questions: [
      "Do sweet wines age well?",
      "how long does unopened sauternes keep",
      "can ice wine be cellared",
      "dessert wine has turned amber",
      "how long can I keep an unopened dessert wine",
      "how long can I cellar Sauternes or ice wine",
    ],
    cueWords: "dessert unopened darker",
    answer:
      "Good sweet wines age superbly, because sugar and acidity both preserve them. Sauternes, Tokaji and sweet Riesling or Chenin Blanc can last 20-50 years, turning amber with flavours of marmalade and caramel; that darkening is normal. Ice wine is best within about ten years. Light Moscato and cheap sweet wines should be drunk at once.",
    detail:
      "Store them cool, dark and on their sides. They taste less sweet and more complex as they mature.",
  },
  {
    questions: [
      "Can natural wine age?",
      "do organic wines keep as long",
      "how long does no added sulfite wine last",
      "cellaring low intervention wine",
      "do wines with no added sulfites keep",
    ],
    cueWords: "organic cellar",
    answer:
      "Some natural wines can age, but it is riskier. With little or no sulphur to protect them, natural wines are more prone to oxidation and refermentation, and most are made for drinking within two or three years. Keep them below 14°C (57°F). Organic and biodynamic wines made with normal sulphur levels age just like any others.",
    detail:
      "Sulphites (sulfites) are the usual preservative, so without them a wine depends on its acidity and tannin.",
  },
  {
    questions: [
      "Do high-alcohol wines age well?",
      "can zinfandel be cellared",
      "do big ripe reds keep",
      "does more oak mean longer life",
      "can a 15 percent Zinfandel be cellared",
    ],
    cueWords: "ripe big",
    answer:
      "High-alcohol wines sometimes age well, but alcohol and oak don't make a table wine last; acidity, tannin and balance do. As the fruit fades, very ripe wines can taste hot and pruney, so most Zinfandel and similar reds are best within 5-8 years. Amarone and the best Barossa Shiraz and Châteauneuf-du-Pape are exceptions, and can go for 20.",
    detail:
      "Fortified wines are different: at about 20%, their alcohol does act as a preservative.",
  },
  {
    questions: [
      "Will I like aged wine?",
      "old wine tasted disappointing",
      "I prefer young wine to mature",
      "is aged wine an acquired taste",
      "what does mature wine taste like compared with young",
    ],
    cueWords: "old prefer disappointing",
    answer:
      "Not everyone likes aged wine. Mature wine trades bold, fresh fruit for quieter flavours of dried fruit, earth and leather, which can seem faded if you love rich young reds. Before cellaring cases, buy a 10-15-year-old Rioja Gran Reserva or Bordeaux and compare it with a young one. If you prefer youth, open bottles early in their windows. The tannins soften, and the colour fades towards brick.",
    detail: "Those mature flavours are called tertiary, and they are an acquired taste.",
  },
  {
    questions: [
      "Why don't wineries age wine before selling it?",
      "why is wine sold before it is ready",
      "is wine ready to drink on release",
      "which wines are released mature",
      "why are wines released before they are ready",
    ],
    cueWords: "release early hold back",
    answer:
      "Wineries sell young for reasons of cash and space: holding several harvests for a decade is very expensive, so that job passes to the buyer. The great majority of wine is ready on release anyway. If you want the ageing done for you, look for Rioja Gran Reserva, Brunello Riserva, vintage Champagne, aged Hunter Semillon or tawny Port.",
    detail: "Many drinkers also prefer the fresh fruit of young wine.",
  },
  {
    questions: [
      "What is the difference between barrel ageing and bottle ageing?",
      "does wine keep ageing in the bottle",
      "does wine age like whisky",
      "is age counted from the vintage or bottling",
      "what does aged 12 months mean on a label",
      "does wine keep ageing in the bottle the way it does in the barrel",
    ],
    cueWords: "cask whisky continue",
    answer:
      "Barrel ageing happens at the winery, for months or a few years, and exposes wine to oak and a little oxygen, which soften and flavour it. Bottle ageing is nearly airless and much slower, and develops savoury complexity. Unlike whisky, wine keeps changing in the bottle. Its age is always counted from the vintage year.",
    detail: "A barrel adds vanilla, spice and tannin, while glass is inert and adds nothing.",
  },
  {
    questions: [
      "How many bottles of one wine should I buy?",
      "should I buy a case or single bottles to cellar",
      "how big should my cellar be",
      "I have more wine than I can drink",
      "should I buy a whole case to cellar",
    ],
    cueWords: "multiples how big",
    answer:
      "Three is a good minimum for a wine that you mean to age: one to try early, one at maturity and one to spare. Buy six or twelve only of proven favourites. To size a cellar, multiply the mature bottles you drink each year by the years you keep them; one a week for eight years needs about 400.",
    detail:
      "Opening one every year or two shows you how the wine is developing, and protects you against a single corked bottle.",
  },
  {
    questions: [
      "Which recent vintages are best?",
      "best years for bordeaux",
      "good vintages in burgundy or barolo",
      "great napa years",
      "what was a good year for wine",
      "what were the good years for Bordeaux or Napa",
    ],
    cueWords: "great year chart",
    answer:
      "The best vintages vary by region. Widely admired years include 2005, 2009, 2010, 2016 and 2019 in Bordeaux; 2010, 2015 and 2019 for red Burgundy; 2010, 2016 and 2019 in Barolo and Tuscany; 2013, 2016 and 2018 in Napa; and 2008 and 2012 in Champagne. A good producer matters more than a famous year. Vintage charts and merchants' reports give detail for other regions.",
  },
  {
    questions: [
      "Is old Champagne worth anything?",
      "value of an old dom perignon",
      "is a commemorative or royal wedding bottle valuable",
      "does a signed bottle add value",
      "is my old Dom Perignon valuable",
    ],
    cueWords: "signed autograph commemorative",
    answer:
      "Prestige cuvées such as Dom Pérignon, Krug and Cristal can be worth a good deal if they were stored cool and the level is high, especially in their boxes. Old non-vintage Champagne and most commemorative bottles are worth little. A winemaker's signature rarely adds much. Check auction results for the exact vintage.",
    detail:
      "Provenance and condition decide the price, and it must normally be sold through a licensed auction house or merchant.",
  },
  {
    questions: [
      "What can I do with empty bottles or undrinkable old wine?",
      "are empty bottles of famous wine worth money",
      "how to dispose of old wine",
      "can I pour wine down the drain",
      "how do I dispose of old wine",
    ],
    cueWords: "drain pour away garden compost",
    answer:
      "Household amounts of wine can go down the sink with running water, or in small doses on a compost heap, and the glass can be recycled. Check the value of old bottles before opening them. Empties of famous wines do sell, but often to counterfeiters, so keep them as souvenirs or deface the label first.",
  },
  {
    questions: [
      "How do I identify a bottle with no label?",
      "label fell off what wine is it",
      "mystery bottle",
      "vintage is unreadable",
      "the label fell off, how do I know what it is",
    ],
    cueWords: "mystery unlabelled missing unreadable",
    answer:
      "Look at the capsule and the cork, which often carry the producer and vintage; cut the foil and shine a torch through the neck to read it. The bottle shape gives a clue to the region, and a lot code can help the producer to identify it. Without a label it has little resale value, so enjoy it as a blind tasting.",
    detail: "The colour and any sediment, seen against a light, hint at its style and age.",
  },
  {
    questions: [
      "Can I check a wine without opening it?",
      "how to tell if an unopened bottle is still good",
      "inspect an old bottle before buying",
      "signs of poor storage on a sealed bottle",
      "can you tell if a bottle is spoiled while it is still sealed",
    ],
    cueWords: "before opening outside inspect signs",
    answer:
      "You can judge a sealed bottle only roughly. A good bottle has a high fill level, a cork flush with the rim, no sticky seepage and, against a light, a clear colour that isn't brown. Those signs reveal heat damage and oxidation, but cork taint is invisible. The only sure test is to taste, so keep a backup for important occasions.",
    detail:
      "Knowing how it was stored tells you the most. A Coravin lets you draw a sample through the cork.",
  },
  {
    questions: [
      "Can I age wine in a small barrel at home?",
      "add oak chips to store bought wine",
      "mini barrel for cheap wine",
      "how to oak homemade wine",
      "can I add oak chips to shop bought wine",
    ],
    cueWords: "mini barrel cubes spiral",
    answer:
      "Home barrel ageing rarely ends well for bought wine: a tiny barrel over-oaks and oxidises it within weeks, and oak can't add the concentration that cheap wine lacks. For homemade wine, toasted oak cubes are easier to control. Use about 2 grams a litre in a full, airlocked vessel, and taste weekly for one to two months.",
  },
  {
    questions: [
      "Why is older wine more expensive?",
      "why do old vintages cost more",
      "does wine gain value with age",
      "is an older year on the shelf better",
      "why do old vintages cost so much more",
    ],
    cueWords: "aged price scarcity",
    answer:
      "Mature fine wine costs more because someone has paid to store it, and because it gets scarcer as bottles are drunk. That applies only to wines that improve and have a following. An ordinary wine loses both flavour and value with age, so an older vintage of an everyday bottle is usually just old stock.",
    detail: "Rarity, a great vintage and proven provenance raise the price most.",
  },
  {
    questions: [
      "Does a great vintage age longer?",
      "do wines from weak years mature sooner",
      "which vintage should I drink first",
      "do hot years keep as well",
      "should I drink weaker vintages first",
    ],
    cueWords: "off year order",
    answer:
      "Great vintages usually age longer. Great years give more concentration, tannin and acidity, so the wines need longer and last longer, while lighter or rainy years are ready sooner. Very hot years can be lush early but short of acidity. So open by readiness rather than by date: a younger wine from a soft vintage often comes before an older one from a firm year.",
  },
  {
    questions: [
      "What is a library wine?",
      "what does library or museum release mean",
      "why do wineries sell older vintages",
    ],
    cueWords: "back vintage cellar release",
    answer:
      "A library wine is an older vintage that the winery has held back in its own cellar and releases years later. The term isn't regulated, and Australians say museum release. You pay more, because of the storage and scarcity, but you get a mature wine with perfect provenance. Wineries also keep such bottles as a reference, to see how their wines age. Most are ready to drink when sold.",
  },
  {
    questions: [
      "Does the age of a wine count from the vintage or from when I bought it?",
      "when a review says age five years, from what date",
      "does time in barrel count towards its age",
      "when do you start counting a wine's age",
    ],
    cueWords: "release bottling start clock",
    answer:
      'A wine\'s age is counted from the vintage, the year in which the grapes were harvested, so time in barrel is included. Advice such as "best within five years" usually runs from the vintage too, while "cellar for five more years" in a review runs from the date it was published. When you bought it makes no difference. Either way it is an estimate, which is why many critics give actual years.',
  },
  {
    questions: [
      "Does cheap wine improve if I keep it?",
      "what happens if I cellar a ten dollar bottle for ten years",
      "is there any point in ageing inexpensive wine",
      "will a cheap bottle be amazing in ten years",
    ],
    cueWords: "inexpensive supermarket experiment",
    answer:
      "Inexpensive wine almost never improves with keeping. It is made to be drunk young, for its fresh fruit, and lacks the tannin, acidity and concentration that ageing needs. After two or three years the fruit fades, and nothing more interesting takes its place; it won't gain in value either. A few modest wines are exceptions, such as Riesling, Rioja and cru Beaujolais, if they are stored somewhere cool and dark.",
  },
  {
    questions: [
      "Do tannins or acidity fade with age?",
      "does wine get less acidic or sweeter as it gets older",
      "why do old wines taste smoother",
      "will a harsh tannic red mellow with time",
      "what happens to tannins as wine ages",
    ],
    cueWords: "soften mellow",
    answer:
      "Tannins really do soften with age, but acidity and sugar hardly change. Tannin molecules react with each other and with pigments, a process called polymerisation, and some fall out as sediment, so the wine feels smoother and looks paler. Acidity stays almost constant, and may stand out more as the fruit fades. Sweet wines tend to taste drier over time, although the sugar is still there.",
  },
  {
    questions: [
      "How long does fruit wine or mead keep?",
      "is my old plum or strawberry wine still good",
    ],
    cueWords: "country homemade honey",
    answer:
      "Most fruit wines are best within one to three years, because they have little tannin and depend on fresh flavour. Elderberry, blackberry and strong, sweet meads can improve for five years or more. Store them somewhere cool and dark, and refrigerate them for up to a week once open. An older bottle is safe to taste, but brown colour and a Sherry-like or vinegary smell mean that it has oxidised.",
  },
  {
    questions: [
      "Does a damaged label lower a wine's value?",
      "does a signed bottle sell for more",
      "does a peeling or water damaged label matter",
    ],
    cueWords: "torn stained scuffed autograph condition",
    answer:
      "A torn or stained label typically cuts the auction price by 10% or more, although it has no effect on the wine. Buyers care most about provenance, the fill level and a sound cork and capsule, and damp staining can even suggest a good cellar. A winemaker's signature adds sentimental value, but rarely money. If you plan to drink it, a scruffy bottle can be a bargain.",
  },
  {
    questions: [
      "Can I donate wine to a charity auction?",
      "how do I give away a collection I don't want",
    ],
    cueWords: "donation fundraiser",
    answer:
      "Many charities welcome wine for fundraising auctions, but they usually need a permit to sell alcohol, so ask first. List each bottle with its vintage, condition and storage history. In the US a donation may be tax deductible, with a qualified appraisal for large gifts, so keep receipts and consult a tax adviser. Ordinary bottles are more simply given to friends of legal drinking age.",
  },
  {
    questions: [
      "Does sparkling wine age differently on its lees than under cork?",
      "is Champagne already aged when I buy it",
      "does Champagne get better if I cellar it",
      "should I age Champagne after buying it",
    ],
    cueWords: "post disgorgement",
    answer:
      "Champagne is aged before release, for at least 15 months or three years for vintage wine, so it is ready when sold. In the producer's cellar the lees, or spent yeast, protect it from oxygen and add bready flavours. After disgorgement it develops faster, turning golden, nutty and honeyed as the bubbles soften. Good non-vintage gains from a year or two at home, and vintage Champagne from ten or more.",
  },
  {
    questions: [
      "Why does an old wine fade so quickly after opening?",
      "my mature bottle was lovely for twenty minutes and then died",
      "how long does an old wine last once it is open",
    ],
    cueWords: "collapse fragile",
    answer:
      "Old wine has used up its defences. The tannins and sulphites that absorb oxygen in a young wine have been spent over decades, so its delicate aromas oxidise within an hour or even minutes. Open it just before serving, decant only to remove sediment, and avoid aerators and hard swirling. Taste it straight away, and plan to finish the bottle that evening.",
  },
  {
    questions: ["What is a vintage chart?", "how reliable are vintage ratings"],
    cueWords: "guide table years",
    answer:
      "A vintage chart rates each year in each region, based on the weather and on tastings, and usually says whether to drink or hold the wines. It is handy for choosing between years on a list, or for timing bottles in a cellar. It is only a generalisation: good producers make fine wine in poor years, and charts say little about everyday bottles. Wine magazines and merchants publish them free.",
  },
];
