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
    ],
    answer:
      "Most wine, perhaps 90% or more, is made to be drunk young, within one to three years. Kept longer, it just loses its fruit. Only wines with plenty of acidity, tannin or sugar, plus concentrated flavour, improve: good Bordeaux, Barolo, Rioja, Riesling and Vintage Port, for example. Cheap bottles rarely gain anything from waiting. With time those wines soften and develop savoury complexity, provided that they are stored somewhere cool and dark. If in doubt, drink it sooner.",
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
    ],
    answer:
      "Look for high acidity, firm tannin or plenty of sugar, together with concentrated fruit and a long finish. The first three preserve the wine, and the fruit must be deep enough to outlast them. Balance matters, because age won't fix a thin or hot wine. A producer's track record is the best guide; otherwise buy three and open one now. Price is a rough clue, as most inexpensive wine is made to drink young. The vintage and your storage conditions matter too.",
  },
  {
    questions: [
      "Which wines age best?",
      "best wines to cellar for ten or twenty years",
      "what should I lay down long term",
      "longest lived wines",
      "which grapes are good for ageing",
      "what kinds of wine are suitable for long ageing",
    ],
    answer:
      "The classic keepers are Bordeaux and other top Cabernet, Barolo, Brunello, Rioja Gran Reserva, northern Rhône Syrah and fine Burgundy, at 10-30 years. Among whites, choose Riesling, Chenin Blanc, Hunter Semillon or vintage Champagne. Sauternes, Tokaji, Vintage Port and Madeira last longest, often over 50 years. All need a good producer and cool storage. What they share is structure: plenty of tannin, acidity or sugar, with concentrated fruit.",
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
    ],
    answer:
      "Fresh fruit slowly gives way to dried fruit and savoury flavours such as leather, tobacco, mushroom, honey and nuts. Tannins link up with pigments and feel softer, some falling out as sediment. Reds fade towards brick, and whites deepen to gold. Slow reactions between acids, alcohol and traces of oxygen drive this, until eventually the fruit fades altogether. Only a few wines have the structure to gain from this; most are best young.",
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
    ],
    answer:
      "Everyday whites and rosés last 1-2 years unopened and everyday reds 2-5, while fine wines can keep for decades. Wine has no real expiry date and doesn't become unsafe; it just fades and oxidises. Cool, dark storage makes the biggest difference. If a bottle is older than that, open it, smell it and taste before giving up. Keep cork-sealed bottles on their sides, away from heat. A brown colour or a smell of vinegar or Sherry means that it has gone too far.",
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
    ],
    answer:
      "A drinking window is the span of years in which a wine is expected to taste its best. It is an estimate, based on the grape, region, vintage and the producer's record, and it assumes cool storage. Nothing sudden happens at either end. Open early if you like fresh fruit or store warm, and later if you like savoury, mellow flavours. It is a guide rather than an expiry date, and critics often disagree.",
  },
  {
    questions: [
      "How do I know when a wine is at its peak?",
      "when is a wine ready to drink",
      "how to tell the right time to open an aged bottle",
      "can I tell if it is mature without opening",
      "how long should I wait before opening a good bottle",
    ],
    answer:
      "You can't be certain without tasting, so start from a published drinking window, the producer's advice and recent tasting notes for that vintage. At its peak a wine has soft tannins and savoury complexity but still some fruit. If you own several bottles, open one every year or two. When in doubt, too early beats too late. The peak is a plateau that lasts for years, and its timing depends on the grape, vintage, storage and your own taste.",
  },
  {
    questions: [
      "How can I tell if a wine is past its best?",
      "what does over the hill mean",
      "wine is past its drinking window",
      "did I keep it too long",
      "signs a wine is too old",
      "what does a wine that is too old taste like",
    ],
    answer:
      "A wine past its peak has lost its fruit and tastes thin, sharp or nutty, with a brown tinge and a short, drying finish. It is still safe. Drinking windows are cautious, so a well-stored bottle a few years over is often lovely. Open it soon, skip the long decant and have a backup ready. Oxidation brings smells of Sherry, bruised apple or vinegar, and whites turn deep amber.",
  },
  {
    questions: [
      "Can white wine age?",
      "which white wines can be cellared",
      "how long can I keep chardonnay or sauvignon blanc",
      "is a ten year old white still good",
      "do whites improve with age",
      "how long does unopened white wine keep",
    ],
    answer:
      "Some whites age beautifully, though most are best within two or three years. High acidity is the key: Riesling, Chenin Blanc and Semillon can go 10-20 years or more, and fine Chardonnay such as white Burgundy 5-15. They turn golden, honeyed and nutty. Drink Pinot Grigio and most Sauvignon Blanc young. Sweet wines such as Sauternes last longer still, because sugar is a preservative too. Lacking tannin, whites need especially cool storage.",
  },
  {
    questions: [
      "Can rosé age?",
      "how long does unopened rose keep",
      "is last year's rose still good",
      "should rose be drunk young",
    ],
    answer:
      "Most rosé is best within one or two years of the vintage, while its fruit is fresh, and last year's is usually fine. A few structured ones, such as Bandol, Tavel and traditional Rioja rosado, improve for five years or more. Clear bottles make rosé vulnerable to light, so store it in the dark. It has little tannin to protect it, so with time it fades and turns orange.",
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
    ],
    answer:
      "Non-vintage Champagne keeps for about 3-5 years after purchase, and vintage Champagne for 10 years or much longer, if stored cool and dark. With age it loses bubbles, turns golden and tastes of toast, honey and nuts. An older bottle is safe, so chill it and try. Most Cava and other inexpensive sparkling wine is best within two years. Non-vintage is ready when sold, so there is no need to wait.",
  },
  {
    questions: [
      "Does Prosecco keep?",
      "how long does unopened prosecco last",
      "can you age prosecco or moscato",
      "does prosecco go off",
    ],
    answer:
      "Not for long: drink Prosecco within a year of buying it, or two at most. Its charm is fresh pear and blossom, which fade rather than develop, and the bubbles soften too. The same goes for Moscato d'Asti and Asti. An older bottle is safe and can still make a decent spritz or mimosa. It is made in tanks to capture that freshness, and loses it fastest in warmth and light.",
  },
  {
    questions: [
      "How long can red wine age?",
      "how many years can I keep a cabernet",
      "how long to cellar pinot noir or merlot",
      "how long should I age a red",
      "how long does an unopened red wine keep",
      "how long can I cellar a bordeaux or barolo",
    ],
    answer:
      "Everyday reds keep for 2-5 years, and good ones for much longer. As a guide, allow 5-10 years for quality Pinot Noir, Merlot, Malbec and Chianti Classico, 8-20 for serious Cabernet Sauvignon and Syrah, and 10-30 for top Bordeaux and Barolo. Tannin, acidity, producer and cool storage decide where a bottle falls. It varies with the vintage too, so if you have several bottles, open one every few years to check.",
  },
  {
    questions: [
      "How long does unopened Port keep?",
      "does port improve in the bottle",
      "does tawny port age",
      "found an old sealed bottle of port or sherry",
      "how long does vintage port last",
      "is a very old bottle of port still drinkable",
    ],
    answer:
      "Only Vintage Port, crusted Port and unfiltered LBV improve in bottle, and Vintage can last 50 years or more. Tawny, ruby and most Sherry are bottled ready to drink; they hold for several years but gain nothing, and Fino fades within two. A stopper cork with a plastic top usually means drink now, while a long driven cork means keep. Alcohol and sugar preserve all of them, so an old bottle is always worth trying.",
  },
  {
    questions: [
      "What is a dumb phase?",
      "wine is closed or shut down",
      "what does tight mean",
      "why does a good wine taste of nothing in middle age",
    ],
    answer:
      "A dumb or closed phase is a spell when an age-worthy wine has lost its youthful fruit but not yet gained mature flavours, so it seems muted and hard. It is common in Bordeaux, Burgundy and Rhône wines at about 3-10 years old. Decant a tight bottle for a couple of hours, and leave the others a few years. It is temporary and unpredictable, and nobody knows exactly what causes it.",
  },
  {
    questions: [
      "Do magnums age better?",
      "does bottle size affect ageing",
      "do half bottles age faster",
      "why are large formats prized",
      "is wine better from a magnum",
    ],
    answer:
      "Magnums age more slowly, and many think more gracefully, because twice the wine shares about the same amount of oxygen under the cork. Add a few years to the drinking window. Half bottles mature faster, so drink them sooner. Large formats usually cost more per litre, since the glass is expensive and few are filled. The larger volume also changes temperature more slowly, which helps in a long stay in the cellar.",
  },
  {
    questions: [
      "Can screw-cap wines age?",
      "will wine under screw cap improve in the cellar",
      "how long do screw top wines keep",
      "does wine need a cork to age",
    ],
    answer:
      "Screw-cap wines age well, usually a little more slowly and far more consistently than under cork. Most ageing reactions need very little oxygen, and cap liners can be chosen to admit a measured trace. Australian Rieslings and Shirazes have thrived for over 20 years this way. The wine's quality decides, not the closure. They tend to keep their fresh fruit for longer, and there is no risk of cork taint.",
  },
  {
    questions: [
      "Can I speed up ageing?",
      "how to age wine faster",
      "do magnets or ageing gadgets work",
      "make a young wine taste older",
    ],
    answer:
      "Ageing can't really be hurried. Warmth speeds the wrong reactions and gives stewed flavours, and there is no good evidence for magnets or similar gadgets. Decanting for an hour or two softens a young wine's edges but can't create mature complexity. For aged flavour now, buy wine that is released mature, such as Rioja Gran Reserva or tawny Port.",
  },
  {
    questions: [
      "Why does wine change colour with age?",
      "red wine turned brick orange at the rim",
      "white wine has gone dark gold",
      "why is my wine brown",
      "my white wine looks deep yellow or amber",
      "red wine looks brownish or rusty",
    ],
    answer:
      "Oxygen slowly changes the pigments, so reds fade from purple through garnet to brick, and whites darken from lemon to gold and amber. That is normal in an old bottle. In a wine only a few years old, brown points to oxidation from a failed cork or heat. Smell it: bruised apple or Sherry notes confirm that. A brown wine is safe, but usually tastes flat and nutty.",
  },
  {
    questions: [
      "What is bottle shock?",
      "should wine rest after shipping",
      "travel shock how long to wait",
      "can I drink wine right after it is delivered",
      "bottle sickness",
      "let wine settle after delivery or travel",
    ],
    answer:
      "Bottle shock is a temporary dullness in wine that has just been bottled or shaken in transit. The evidence for the travel kind is mostly anecdotal, and young everyday wines can be opened at once. Give fine bottles one or two weeks to rest, and old reds up to a month so that the sediment settles. The wine seems muted or disjointed rather than spoiled, and recovers by itself somewhere cool and dark.",
  },
  {
    questions: [
      "Why do two bottles of the same wine taste different?",
      "what is bottle variation",
      "same wine same year not as good this time",
      "one bottle from the case was different",
    ],
    answer:
      "This is bottle variation, and natural corks are the main cause, since each admits a different amount of oxygen and a few carry faint taint. Storage and separate bottling batches add to it, and the gap widens with age. You vary too: temperature, glass, food and mood all change how a wine tastes. Check that the vintage is the same.",
  },
  {
    questions: [
      "What is premox?",
      "premature oxidation in white burgundy",
      "young white burgundy tastes like sherry",
      "why is my meursault oxidised early",
    ],
    answer:
      "Premox is premature oxidation: a white that should age for many years turns dark, nutty and flat within a few. It has hit white Burgundy unpredictably since the mid-1990s vintages, probably through a mix of variable corks, lower sulphur and changes in pressing. Better closures have helped. Check the colour through the glass, and start drinking at about five years. Affected bottles are safe, but can't be rescued.",
  },
  {
    questions: [
      "Which affordable wines age well?",
      "cheap wines worth cellaring",
      "budget bottles to lay down",
      "inexpensive age worthy wine",
    ],
    answer:
      "Try German or Australian Riesling, Loire Chenin Blanc, Hunter Semillon, Rioja Reserva, Chianti Classico, cru Beaujolais, Cru Bourgeois Bordeaux and Portuguese reds from the Dão or Douro. Many cost £15-25 or $20-35 and improve for 5-15 years. Buy at least three of each so that you can follow their progress. Acidity, tannin and balance make them last, not price.",
  },
  {
    questions: [
      "What wine should I lay down for a birth year?",
      "wine to keep for a newborn's 21st birthday",
      "bottle to save for 18 years",
      "wine to open on our 25th anniversary",
      "wedding time capsule wine",
      "what wine will last 21 years",
    ],
    answer:
      "Vintage Port is the safest choice for 20 years or more, followed by Sauternes, classed Bordeaux, Barolo, Rioja Gran Reserva and sweet German Riesling. These are released two to six years after the harvest, so there is no hurry. Buy several bottles or a magnum from a good producer, and store them at about 12°C (54°F). These have the tannin, acidity or sugar to last.",
  },
  {
    questions: [
      "How do I start a wine collection?",
      "beginner cellar advice",
      "how many bottles should I collect",
      "building a collection on a budget",
      "I want to begin collecting wine",
    ],
    answer:
      "Start by tasting widely, then buy what you already enjoy in threes or sixes. Sort out cool, dark storage first. A useful mix is half for drinking now, a third for the next five years and the rest for longer; 50-100 bottles is plenty. Leave room for your taste to change, and don't forget whites and sparkling. Track what you own and when to drink it, so that nothing slips past its peak.",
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
    ],
    answer:
      "A very old bottle is almost certainly safe to taste, but whether it is enjoyable depends on the wine and its storage. Fine reds, sweet and fortified wines kept cool can last decades; ordinary bottles will have oxidised. A high fill level, a sound cork and no leaks are good signs. Stand it up for two days, open it gently and try it. Check the colour and smell first: brown, vinegary or flat wine is past it. Pour it off any sediment and drink it promptly.",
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
    ],
    answer:
      "Look up the exact producer, wine and vintage on Wine-Searcher and in recent auction results, or ask an auction house for a free appraisal. Expect to receive well below the retail price. Value depends on a sought-after name, the fill level, label condition and proof of good storage. Age alone adds nothing: most old bottles are worth very little. Only a small group of collectable wines, such as top Bordeaux and Burgundy, has a resale market.",
  },
  {
    questions: [
      "I inherited a wine collection. What should I do?",
      "my father died and left me his cellar",
      "inherited lots of bottles where to start",
      "sorting a relative's wine estate",
    ],
    answer:
      "Keep the bottles cool and still, then list each one's producer, vintage, size and fill level, with photos. Don't clean the labels, and keep any receipts and wooden cases. Check prices online, and send the list to an auction house or merchant for a free valuation. Sell or keep the valuable few, and open the rest soon. Most ordinary wine will be past its best, and how it was stored matters as much as the name.",
  },
  {
    questions: [
      "How can I sell my wine?",
      "where to sell a wine collection",
      "can I sell bottles on ebay",
      "selling wine privately or at auction",
      "who buys old bottles of wine",
    ],
    answer:
      "Sell through a licensed auction house, broker or merchant, because selling alcohol privately is restricted in most places and general marketplaces usually ban it. Send a list with photos and storage history, and compare two or three offers. Commission is typically 10-20%. Buyers mostly want well-known wines, ideally in original cases from professional storage. Provenance and condition decide the price, and local laws vary, so check them first.",
  },
  {
    questions: [
      "What is ullage?",
      "fill level is low in an old bottle",
      "what does high shoulder mean",
      "wine evaporated from a sealed bottle",
      "gap between cork and wine",
    ],
    answer:
      "Ullage is the air gap between the cork and the wine, which grows as a bottle ages. A level in the neck is ideal; top shoulder is normal after 15-20 years; mid-shoulder or lower signals a real risk of oxidation and cuts the value. In sloping Burgundy bottles, up to about 4 cm is reasonable at 20 years. The wine slowly evaporates or seeps through the cork, faster in warm, dry storage.",
  },
  {
    questions: [
      "How do I open and serve a very old wine?",
      "should I decant an old fragile bottle",
      "how to handle a 40 year old red",
      "does old wine need to breathe",
      "how to get the cork out of an old bottle",
    ],
    answer:
      "Stand the bottle upright for at least a day so that the sediment settles, then ease the cork out with a two-pronged Ah-So or a Durand. Decant gently just before serving, and only to remove sediment, since fragile wine can fade within an hour. Serve at 16-18°C (61-64°F). A little mustiness often clears in ten minutes.",
  },
  {
    questions: [
      "What does provenance mean?",
      "why does storage history matter",
      "what is ex chateau or ex cellar",
      "what does OWC mean",
    ],
    answer:
      "Provenance is a bottle's history of ownership and storage. It matters because heat damage and fakes can't always be seen, so buyers pay more for a documented past. Ex-château means direct from the producer's cellar, and OWC means original wooden case. Keep receipts and storage records for anything you might sell. A bottle that has stayed in one cool cellar is the safest buy.",
  },
  {
    questions: [
      "How do I spot a fake wine?",
      "counterfeit bottles",
      "is my expensive bottle genuine",
      "wine fraud authentication",
    ],
    answer:
      "Compare the label, capsule, cork and glass with verified photos of the same vintage, looking for poor printing, spelling errors or an old wine that looks too new. A bargain price and a vague history are the biggest warnings. Fakes cluster around famous names, so buy from established merchants and have costly bottles checked by an authenticator or the producer.",
  },
  {
    questions: [
      "Is wine a good investment?",
      "how to invest in fine wine",
      "will my wine go up in value",
      "which wines appreciate",
      "can you make money buying and reselling wine",
    ],
    answer:
      "Wine can make money, but it is risky, largely unregulated and slow to sell. Only a tiny group of wines, mostly top Bordeaux, Burgundy, Champagne and Italian names, has a resale market, and prices fall as well as rise. Storage, insurance and 10-20% selling costs eat into gains. Never buy from cold callers, and get independent financial advice.",
  },
  {
    questions: [
      "Where can I buy old vintages?",
      "how to find a wine from my birth year",
      "buying mature wine",
      "what is a library release",
    ],
    answer:
      "Try specialist fine wine merchants, online auctions and wineries, which sometimes sell library releases from their own cellars. A price search site will show who stocks a given year. Ask about storage and for a photo of the fill level. Beyond 30 years, Port, Madeira, Sauternes, Rivesaltes and Rioja are the most dependable. Check the reputation of that vintage in each region, since a poor year in Bordeaux may be fine elsewhere.",
  },
  {
    questions: [
      "Should old bottles be recorked?",
      "how long does a cork last",
      "recorking clinic",
      "do I need to replace corks in my cellar",
    ],
    answer:
      "Old bottles rarely need recorking. A good cork lasts 25-40 years in a humid cellar, and often longer. Recorking exposes the wine to air and can raise doubts about authenticity, so leave it to the producer; a few, such as Penfolds, run clinics. If a bottle is seeping or its level is dropping, the best remedy is to drink it. Storing bottles on their sides helps their corks last.",
  },
  {
    questions: [
      "When should I open a special bottle?",
      "saving a bottle for the right occasion",
      "afraid to open my best wine",
      "keep waiting to drink an expensive gift",
      "what am I saving this bottle for",
    ],
    answer:
      "Open a special bottle sooner than you think: far more special bottles die of waiting than are opened too young. Check that it is in its drinking window, then pick a date and let the wine be the occasion. Share it with two to four people who will enjoy it, with simple food, early in the evening. Keep a backup in case it is faulty.",
  },
  {
    questions: [
      "Is it bad to open a wine too young?",
      "can I drink a young barolo or bordeaux now",
      "what happens if I open before the drinking window",
      "wine is not ready yet",
      "is it a waste to drink it now",
    ],
    answer:
      "Opening a wine too young does no harm, but you will get more tannin and oak and less complexity than the wine will later offer. Many modern reds are enjoyable in their first fruity couple of years. Decant it for two or three hours, use big glasses and serve it with red meat or hard cheese. Save a glass to try the next day. Air opens it up, but it is no substitute for time in the cellar.",
  },
  {
    questions: [
      "Do sweet wines age well?",
      "how long does unopened sauternes keep",
      "can ice wine be cellared",
      "dessert wine has turned amber",
      "how long can I keep an unopened dessert wine",
    ],
    answer:
      "Good sweet wines age superbly, because sugar and acidity both preserve them. Sauternes, Tokaji and sweet Riesling or Chenin Blanc can last 20-50 years, turning amber with flavours of marmalade and caramel; that darkening is normal. Ice wine is best within about ten years. Light Moscato and cheap sweet wines should be drunk at once.",
  },
  {
    questions: [
      "Can natural wine age?",
      "do organic wines keep as long",
      "how long does no added sulfite wine last",
      "cellaring low intervention wine",
    ],
    answer:
      "Some natural wines can age, but it is riskier. With little or no sulphur to protect them, natural wines are more prone to oxidation and refermentation, and most are made for drinking within two or three years. Keep them below 14°C (57°F). Organic and biodynamic wines made with normal sulphur levels age just like any others.",
  },
  {
    questions: [
      "Do high-alcohol wines age well?",
      "can zinfandel be cellared",
      "do big ripe reds keep",
      "does more oak mean longer life",
    ],
    answer:
      "High-alcohol wines sometimes age well, but alcohol and oak don't make a table wine last; acidity, tannin and balance do. As the fruit fades, very ripe wines can taste hot and pruney, so most Zinfandel and similar reds are best within 5-8 years. Amarone and the best Barossa Shiraz and Châteauneuf-du-Pape are exceptions, and can go for 20.",
  },
  {
    questions: [
      "Will I like aged wine?",
      "old wine tasted disappointing",
      "I prefer young wine to mature",
      "is aged wine an acquired taste",
    ],
    answer:
      "Not everyone likes aged wine. Mature wine trades bold, fresh fruit for quieter flavours of dried fruit, earth and leather, which can seem faded if you love rich young reds. Before cellaring cases, buy a 10-15-year-old Rioja Gran Reserva or Bordeaux and compare it with a young one. If you prefer youth, open bottles early in their windows. The tannins soften, and the colour fades towards brick.",
  },
  {
    questions: [
      "Why don't wineries age wine before selling it?",
      "why is wine sold before it is ready",
      "is wine ready to drink on release",
      "which wines are released mature",
    ],
    answer:
      "Wineries sell young for reasons of cash and space: holding several harvests for a decade is very expensive, so that job passes to the buyer. The great majority of wine is ready on release anyway. If you want the ageing done for you, look for Rioja Gran Reserva, Brunello Riserva, vintage Champagne, aged Hunter Semillon or tawny Port.",
  },
  {
    questions: [
      "What is the difference between barrel ageing and bottle ageing?",
      "does wine keep ageing in the bottle",
      "does wine age like whisky",
      "is age counted from the vintage or bottling",
      "what does aged 12 months mean on a label",
    ],
    answer:
      "Barrel ageing happens at the winery, for months or a few years, and exposes wine to oak and a little oxygen, which soften and flavour it. Bottle ageing is nearly airless and much slower, and develops savoury complexity. Unlike whisky, wine keeps changing in the bottle. Its age is always counted from the vintage year.",
  },
  {
    questions: [
      "How many bottles of one wine should I buy?",
      "should I buy a case or single bottles to cellar",
      "how big should my cellar be",
      "I have more wine than I can drink",
    ],
    answer:
      "Three is a good minimum for a wine that you mean to age: one to try early, one at maturity and one to spare. Buy six or twelve only of proven favourites. To size a cellar, multiply the mature bottles you drink each year by the years you keep them; one a week for eight years needs about 400.",
  },
  {
    questions: [
      "Which recent vintages are best?",
      "best years for bordeaux",
      "good vintages in burgundy or barolo",
      "great napa years",
      "what was a good year for wine",
    ],
    answer:
      "The best vintages vary by region. Widely admired years include 2005, 2009, 2010, 2016 and 2019 in Bordeaux; 2010, 2015 and 2019 for red Burgundy; 2010, 2016 and 2019 in Barolo and Tuscany; 2013, 2016 and 2018 in Napa; and 2008 and 2012 in Champagne. A good producer matters more than a famous year. Vintage charts and merchants' reports give detail for other regions.",
  },
  {
    questions: [
      "Is old Champagne worth anything?",
      "value of an old dom perignon",
      "is a commemorative or royal wedding bottle valuable",
      "does a signed bottle add value",
    ],
    answer:
      "Prestige cuvées such as Dom Pérignon, Krug and Cristal can be worth a good deal if they were stored cool and the level is high, especially in their boxes. Old non-vintage Champagne and most commemorative bottles are worth little. A winemaker's signature rarely adds much. Check auction results for the exact vintage.",
  },
  {
    questions: [
      "What can I do with empty bottles or undrinkable old wine?",
      "are empty bottles of famous wine worth money",
      "how to dispose of old wine",
      "can I pour wine down the drain",
    ],
    answer:
      "Household amounts of wine can go down the sink with running water, or in small doses on a compost heap, and the glass can be recycled. Check the value of old bottles before opening them. Empties of famous wines do sell, but often to counterfeiters, so keep them as souvenirs or deface the label first.",
  },
  {
    questions: [
      "How do I identify a bottle with no label?",
      "label fell off what wine is it",
      "mystery bottle",
      "vintage is unreadable",
    ],
    answer:
      "Look at the capsule and the cork, which often carry the producer and vintage; cut the foil and shine a torch through the neck to read it. The bottle shape gives a clue to the region, and a lot code can help the producer to identify it. Without a label it has little resale value, so enjoy it as a blind tasting.",
  },
  {
    questions: [
      "Can I check a wine without opening it?",
      "how to tell if an unopened bottle is still good",
      "inspect an old bottle before buying",
      "signs of poor storage on a sealed bottle",
    ],
    answer:
      "You can judge a sealed bottle only roughly. A good bottle has a high fill level, a cork flush with the rim, no sticky seepage and, against a light, a clear colour that isn't brown. Those signs reveal heat damage and oxidation, but cork taint is invisible. The only sure test is to taste, so keep a backup for important occasions.",
  },
  {
    questions: [
      "Can I age wine in a small barrel at home?",
      "add oak chips to store bought wine",
      "mini barrel for cheap wine",
      "how to oak homemade wine",
    ],
    answer:
      "Home barrel ageing rarely ends well for bought wine: a tiny barrel over-oaks and oxidises it within weeks, and oak can't add the concentration that cheap wine lacks. For homemade wine, toasted oak cubes are easier to control. Use about 2 grams a litre in a full, airlocked vessel, and taste weekly for one to two months.",
  },
  {
    questions: [
      "Can wine be aged after opening?",
      "will an opened bottle keep improving",
      "can I cellar a recorked bottle",
      "is leaving wine open like ageing it",
    ],
    answer:
      "An opened wine can't be aged. Once the cork is out, the wine takes in far more oxygen than it would in decades of cellaring, and it oxidises within days instead of maturing. A young red may taste softer on the second day, but it won't develop aged flavours. Only a needle system such as Coravin lets you sample a bottle and keep it.",
  },
  {
    questions: [
      "Why is older wine more expensive?",
      "why do old vintages cost more",
      "does wine gain value with age",
      "is an older year on the shelf better",
    ],
    answer:
      "Mature fine wine costs more because someone has paid to store it, and because it gets scarcer as bottles are drunk. That applies only to wines that improve and have a following. An ordinary wine loses both flavour and value with age, so an older vintage of an everyday bottle is usually just old stock.",
  },
  {
    questions: [
      "Does a great vintage age longer?",
      "do wines from weak years mature sooner",
      "which vintage should I drink first",
      "do hot years keep as well",
    ],
    answer:
      "Great vintages usually age longer. Great years give more concentration, tannin and acidity, so the wines need longer and last longer, while lighter or rainy years are ready sooner. Very hot years can be lush early but short of acidity. So open by readiness rather than by date: a younger wine from a soft vintage often comes before an older one from a firm year.",
  },
];
