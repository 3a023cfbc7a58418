import type { Explanation } from "./types";

export const CONFUSIONS_EXPLANATIONS: Explanation[] = [
  {
    questions: [
      "Are Syrah and Shiraz the same?",
      "syrah vs shiraz",
      "difference between shiraz and syrah",
      "why two names for syrah",
      "what is the difference between Shiraz and Syrah",
      "why does Australia call it Shiraz",
      "is Shiraz a different grape from Syrah",
      "One label says Syrah and another Shiraz. Are those two different grapes?",
      "are Syrah and Shiraz made in different styles",
      "why does the same grape have two names, Syrah and Shiraz",
    ],
    cueWords: "two names interchangeable",
    answer:
      "Syrah and Shiraz are the same grape. It is called Syrah in France, where the northern Rhône makes savoury, peppery, firm reds, and Shiraz in Australia, where the style is typically riper, fuller and fruitier. Producers elsewhere choose whichever name signals their style. Petite Sirah, despite its name, is a different variety. The difference comes from climate and winemaking: cooler sites give more pepper, olive and acidity, and warmer ones more jammy blackberry and alcohol.",
    detail:
      "Either way, expect a dark, full-bodied, dry red. Hermitage and the Barossa Valley are the benchmarks for each style.",
  },
  {
    questions: [
      "Are Pinot Grigio and Pinot Gris the same?",
      "pinot gris vs pinot grigio",
      "difference between grigio and gris",
      "is grauburgunder pinot gris",
      "what is the difference between Pinot Gris and Grigio",
      "The list had both a Pinot Gris and a Pinot Grigio. Is there any difference?",
    ],
    cueWords: "two names",
    answer:
      "Pinot Grigio and Pinot Gris are the same grape, a pink-skinned mutation of Pinot Noir, under its Italian and French names. The name hints at the style: Pinot Grigio from Italy is light, crisp and dry, while Pinot Gris from Alsace is richer, spicier and sometimes off-dry. Oregon and New Zealand fall in between. Germans call it Grauburgunder. Expect lemon and green apple from the first, and ripe pear, honey and more body from the second.",
    detail: "Gris and grigio both mean grey, after the colour of the skins.",
  },
  {
    questions: [
      "Are Zinfandel and Primitivo the same?",
      "primitivo vs zinfandel",
      "where did zinfandel originate",
      "what is tribidrag",
      "is Primitivo just Italian Zinfandel",
      "is Zinfandel native to America",
    ],
    cueWords: "genetically identical related",
    answer:
      "DNA tests show that Zinfandel and Primitivo are the same grape, originally from Croatia, where it is called Tribidrag or Crljenak Kaštelanski. Californian Zinfandel tends to be bold, brambly and high in alcohol. Primitivo, from Puglia in southern Italy, is similarly ripe, often a little earthier, and usually cheaper. Pink, sweet White Zinfandel is made from the same variety.",
    detail:
      "The grape reached the United States in the 1820s, and the genetic match was confirmed in the 1990s.",
  },
  {
    questions: [
      "Is White Zinfandel the same grape as red Zinfandel?",
      "white zinfandel vs rose",
      "what is blush wine",
      "why is white zin pink and sweet",
      "is white zinfandel real wine",
      "why is White Zinfandel pink",
      "what is blush wine and is it the same as rosé",
      "How can Zinfandel be a big red and also a sweet pink wine?",
      "is White Zinfandel a rosé",
      "how is White Zin made",
    ],
    cueWords: "zin sweet",
    answer:
      "White Zinfandel is a rosé made from the red Zinfandel grape, with only brief skin contact. It is sweetish and low in alcohol, around 9-10%, unlike both the powerful dry red and dry European rosé. The style, also called blush, took off in 1975, when a fermentation at Sutter Home stopped early by accident. Enthusiasts tend to dismiss it as simple and mass-produced, but its popularity saved many old vineyards, and there is nothing wrong with liking it.",
    detail: "The grape is the same; only the winemaking differs.",
  },
  {
    questions: [
      "Is Petite Sirah the same as Syrah?",
      "petite sirah vs syrah",
      "is petite sirah a lighter syrah",
      "what is durif",
      "is Petite Sirah a lighter version of Syrah",
    ],
    cueWords: "durif petit",
    answer:
      "Petite Sirah is a separate grape, also called Durif, a cross of Syrah and the obscure Peloursin. Only its berries are petite: the wine is inkier and more tannic than Syrah, with blueberry, black pepper and chocolate flavours. It grows mainly in California and Australia, and suits barbecue and braised beef.",
    detail:
      "It is full-bodied, ages well and is often blended into Zinfandel for colour and structure.",
  },
  {
    questions: [
      "Is Chablis the same as Chardonnay?",
      "I hate chardonnay but love chablis",
      "what grape is white burgundy",
      "chablis vs chardonnay",
      "is white burgundy chardonnay",
      "why doesn't chablis taste like other chardonnay",
      "what grape is Chablis or white Burgundy",
      "why do I like Chablis but not Chardonnay",
    ],
    cueWords: "unoaked",
    answer:
      "Chablis is made entirely from Chardonnay; it is a place in the cool north of Burgundy. The climate and little or no new oak make it lean, citrusy and flinty, quite unlike buttery Californian versions. Nearly all other white Burgundy is Chardonnay too. American jug wine labelled chablis has no connection with it.",
    detail:
      "French wines are named after their region rather than their grape. Chablis owes its high acidity and mineral character to that cool site and its limestone soil. Both come from the same grape, so the difference is all in place and winemaking.",
  },
  {
    questions: [
      "What is the difference between Bordeaux and Burgundy?",
      "burgundy vs bordeaux",
      "is burgundy a grape",
      "is red burgundy pinot noir",
      "is bordeaux a grape or a place",
      "how do I tell Burgundy from Bordeaux",
      "which is heavier, Bordeaux or Burgundy",
    ],
    cueWords: "french regions",
    answer:
      "Both are French regions, not grapes. Red Bordeaux is a blend based on Cabernet Sauvignon and Merlot: dark, firm and tasting of blackcurrant and cedar. Red Burgundy is Pinot Noir alone: paler, silkier and more perfumed, and its whites are Chardonnay. Bordeaux ranks large estates, while Burgundy ranks small vineyards shared among many growers. Bordeaux is generally fuller-bodied and more tannic, and Burgundy lighter and higher in acidity.",
    detail:
      "Bordeaux lies near the Atlantic in the south-west, and Burgundy inland to the east. Even the bottles differ, with high shoulders for one and sloping ones for the other.",
  },
  {
    questions: [
      "What are the Left Bank and Right Bank?",
      "left bank vs right bank bordeaux",
      "which side of bordeaux is merlot",
      "medoc vs saint emilion",
      "how does Left Bank Bordeaux differ from Right Bank",
    ],
    cueWords: "medoc pomerol river",
    answer:
      "The Left and Right Banks are the two sides of Bordeaux's Gironde estuary and its rivers. The Left Bank, including the Médoc and Graves, has gravel soil and blends led by Cabernet Sauvignon, which are firm and long-lived. The Right Bank, including Saint-Émilion and Pomerol, has clay and limestone and favours Merlot, giving plusher wines that are ready sooner. Pauillac and Margaux are famous Left Bank villages.",
  },
  {
    questions: [
      "What is the difference between Pouilly-Fumé and Pouilly-Fuissé?",
      "pouilly fume vs pouilly fuisse",
      "is pouilly fuisse sauvignon blanc",
      "sancerre vs pouilly fume",
      "I always mix up the two Pouillys",
    ],
    cueWords: "fume fuisse",
    answer:
      "Pouilly-Fumé is Sauvignon Blanc from the Loire: crisp, citrusy and sometimes smoky, and very like Sancerre, its neighbour across the river. Pouilly-Fuissé is Chardonnay from the Mâconnais in southern Burgundy: rounder, peachy and often lightly oaked. They share nothing but part of a name. Remember fumé, smoke, for flinty Sauvignon.",
    detail: "Both are dry French whites, named after their villages.",
  },
  {
    questions: [
      "Is Fumé Blanc the same as Sauvignon Blanc?",
      "fume blanc vs sauvignon blanc",
      "is sancerre sauvignon blanc",
      "is sancerre a grape",
      "what grape is Fumé Blanc or Sancerre",
    ],
    cueWords: "mondavi",
    answer:
      "Fumé Blanc is simply another name for Sauvignon Blanc, coined by Robert Mondavi in California in 1968. It often, but not always, signals some oak ageing. White Sancerre and Pouilly-Fumé are also Sauvignon Blanc, named after their Loire villages, and are more restrained and stony than New Zealand versions. Expect a dry, crisp white with citrus and herbal flavours.",
  },
  {
    questions: [
      "Is Montepulciano a grape or a place?",
      "montepulciano d'abruzzo vs vino nobile di montepulciano",
      "is vino nobile made from montepulciano",
      "two montepulcianos",
      "is Vino Nobile the same as Montepulciano d'Abruzzo",
    ],
    cueWords: "town",
    answer:
      "Montepulciano is both a grape and a town, and the two are unrelated. Montepulciano d'Abruzzo is made from the Montepulciano grape on Italy's Adriatic side, and is dark, soft and usually inexpensive. Vino Nobile di Montepulciano comes from the Tuscan town of that name and is made mainly from Sangiovese, so it is firmer and more like Chianti Classico.",
    detail: "The word Nobile on the label tells you that it is the Tuscan wine.",
  },
  {
    questions: [
      "What is the difference between Barolo and Barbaresco?",
      "barolo vs barbaresco",
      "is barbera the same as barbaresco",
      "is barolo a grape",
      "how do Barolo, Barbaresco and Barbera differ",
    ],
    cueWords: "piedmont nebbiolo",
    answer:
      "Both are villages in Piedmont whose reds are made entirely from Nebbiolo. Barolo is usually more powerful and tannic and must age for 38 months before release; Barbaresco, slightly warmer and lower, needs 26 and softens sooner. Barbera is a different grape from the same region, juicy and low in tannin. Both taste of cherry, roses and tar, with high acidity.",
  },
  {
    questions: [
      "What is the difference between Chianti and Chianti Classico?",
      "what does the black rooster mean",
      "is chianti a grape",
      "chianti vs sangiovese",
      "what does the black rooster on the neck mean",
    ],
    cueWords: "gallo nero cockerel chicken",
    answer:
      "Chianti Classico is a separate appellation covering the original hills between Florence and Siena, marked by a black rooster on the bottle. It requires at least 80% Sangiovese, lower yields and longer ageing. Plain Chianti comes from a much larger part of Tuscany, needs 70% Sangiovese and is usually lighter and cheaper.",
    detail:
      "Both are DOCG zones, and the Classico area is the historic heart of the region, generally giving higher quality.",
  },
  {
    questions: [
      "What is the difference between Brunello and Rosso di Montalcino?",
      "brunello vs rosso",
      "is brunello sangiovese",
      "what is baby brunello",
      "is Rosso just a baby Brunello",
      "how long must Brunello be aged",
    ],
    cueWords: "montalcino",
    answer:
      "Both are pure Sangiovese from Montalcino in Tuscany. Brunello comes from the best grapes, is released in the fifth year after harvest with at least two in oak, and can age for decades. Rosso is released after one year, tastes fresher and costs a third to a half as much, so it is the one to drink young. Both are fuller-bodied than most Chianti, which uses the same main grape.",
  },
  {
    questions: [
      "What is the difference between Amarone, Ripasso and Valpolicella?",
      "what does ripasso mean",
      "amarone vs ripasso",
      "what is recioto",
    ],
    cueWords: "baby amarone veneto",
    answer:
      "All come from the same grapes, led by Corvina, near Verona. Valpolicella is light and cherry-fresh. Amarone is made from dried grapes and is rich, dry and 15% or more. Ripasso is Valpolicella refermented on Amarone's leftover skins, landing between them in body and price. Recioto is the sweet version of Amarone. Rondinella and Corvinone complete the blend, and the drying process is called appassimento.",
  },
  {
    questions: [
      "Are Muscadet, Muscat and Moscato the same?",
      "muscadet vs muscat",
      "is muscadet sweet",
      "moscato vs moscatel",
      "what is muscadine",
      "is Muscadet sweet like Moscato",
    ],
    cueWords: "muscadine moscatel",
    answer:
      "Muscat, Moscato and Moscatel are the same family of grapes, floral, grapey and often made sweet. Muscadet is unrelated: a bone-dry, light white from the Loire, made from Melon de Bourgogne and famous with oysters. Muscadine is different again, a native grape of the south-eastern United States, usually made into sweet wine.",
    detail:
      "If you want something sweet choose Moscato, and for something crisp and dry, Muscadet.",
  },
  {
    questions: [
      "Is all Riesling sweet?",
      "is riesling always a sweet wine",
      "does dry riesling exist",
      "are german wines all sweet",
      "why do people think riesling is sweet",
      "how do I find a dry Riesling",
      "how can I tell if a Riesling will be sweet before buying",
      "I avoid Riesling as I assume it's sugary. Is that fair?",
      "which Rieslings are dry",
    ],
    cueWords: "german label scale",
    answer:
      "Riesling ranges from bone dry to intensely sweet, and much of it is dry. Bottles from Alsace, Austria and Australia's Clare and Eden Valleys are nearly always dry, as are German ones marked trocken. Check the alcohol: 12% or more usually means dry, and under 10% noticeably sweet. High acidity keeps even the sweet ones fresh. Its sugary reputation comes from cheap exports such as Liebfraumilch.",
    detail:
      "Many back labels also carry a sweetness scale. Kabinett and Spätlese without the word trocken usually have some residual sugar.",
  },
  {
    questions: [
      "Are Cabernet Sauvignon, Cabernet Franc and Sauvignon Blanc related?",
      "parents of cabernet sauvignon",
      "why do two grapes share the name sauvignon",
      "is cabernet franc the same as cabernet sauvignon",
      "how is Cabernet Franc different from Cabernet Sauvignon",
    ],
    cueWords: "parent cross dna",
    answer:
      "Cabernet Sauvignon is the offspring of Cabernet Franc and Sauvignon Blanc, a chance crossing in south-west France some 300 years ago, revealed by DNA in 1996. All three share a leafy, green-pepper streak. Cabernet Franc is lighter, more fragrant and less tannic than its child, and ripens earlier.",
    detail:
      "It tastes of raspberry, herbs and violets, and stars in Loire reds such as Chinon, while Cabernet Sauvignon is fuller, darker and longer-lived.",
  },
  {
    questions: [
      "Are Grenache and Garnacha the same?",
      "why do grapes have different names",
      "is monastrell mourvedre",
      "is cannonau grenache",
      "grape synonyms",
      "why does one grape have several names",
    ],
    cueWords: "synonyms monastrell mourvedre",
    answer:
      "Grenache, Garnacha and Sardinia's Cannonau are one grape. Varieties picked up local names as they travelled. Likewise Mourvèdre is Monastrell and Mataro, Tempranillo is Tinta Roriz and Tinto Fino, Pinot Noir is Spätburgunder and Pinot Nero, Malbec is Côt, Albariño is Alvarinho, and Chenin Blanc is Steen.",
  },
  {
    questions: [
      "Is Rioja a grape?",
      "rioja vs tempranillo",
      "is tempranillo the same as rioja",
      "is rioja a region or a variety",
      "what is the difference between Rioja and Tempranillo",
    ],
    cueWords: "region",
    answer:
      "Rioja is a region in northern Spain. Its reds are made mainly from the Tempranillo grape, often blended with Garnacha, Graciano and Mazuelo and aged in oak. So most red Rioja is Tempranillo, but Tempranillo also grows elsewhere, notably in Ribera del Duero and Toro. White Rioja is mostly Viura. Expect cherry, vanilla and, with age, leather.",
  },
  {
    questions: [
      "What is Beaujolais Nouveau?",
      "beaujolais nouveau vs cru beaujolais",
      "when is beaujolais day",
      "can nouveau be kept",
      "should I keep Beaujolais Nouveau or drink it now",
    ],
    cueWords: "november",
    answer:
      "Beaujolais Nouveau is a light, fruity Gamay released on the third Thursday of November, only weeks after the harvest. Drink it lightly chilled within about six months. It is quite different from cru Beaujolais, from ten named areas such as Morgon and Fleurie, which is more serious and can age for five to ten years. Its bubblegum fruitiness comes from carbonic maceration.",
  },
  {
    questions: [
      "Is Vinho Verde green?",
      "what does green wine mean",
      "why is vinho verde slightly fizzy",
      "is vinho verde a grape",
    ],
    cueWords: "green wine portugal",
    answer:
      "Vinho Verde is a region in lush north-west Portugal, and the name is usually explained as young wine. Most is white, light, sharp and low in alcohol, though rosé and red exist. Its slight fizz once came from fermentation finishing in the bottle, and is now usually added. Serious Alvarinho versions are still and fuller.",
    detail: "Verde means green, in the sense of youthful, so drink it young and well chilled.",
  },
  {
    questions: [
      "Are all the Pinot grapes related?",
      "is pinotage the same as pinot noir",
      "pinot blanc vs pinot noir family",
      "what does pinot mean",
    ],
    cueWords: "mutation pinotage blanc family",
    answer:
      "Pinot Noir, Pinot Gris, Pinot Blanc and Meunier are all mutations of a single ancient variety, differing mainly in skin colour or leaf. The name probably comes from the pine-cone shape of the bunches. Pinotage is a separate South African grape, bred in 1925 from Pinot Noir and Cinsault, and makes much darker, smokier wine.",
    detail: "Noir is black-skinned and makes red wine, Gris is greyish pink, and Blanc is green.",
  },
  {
    questions: [
      "What are the main types of wine?",
      "different kinds of wine explained",
      "basic wine categories",
      "what is still wine",
      "what are the basic categories of wine",
      "what does still wine mean",
      "what kinds of wine are there",
    ],
    cueWords: "styles overview basics",
    answer:
      "The main types are red, white, rosé, sparkling, dessert and fortified. Reds ferment with their grape skins, whites without, and rosés with brief contact; orange wine is white made like a red. Sparkling wine holds trapped gas, and anything without bubbles is called still. Dessert wines keep a lot of sugar, and fortified ones have spirit added. Within each type, wines differ by grape, region, sweetness and body.",
    detail:
      "The best-known red grapes are Cabernet Sauvignon, Merlot, Pinot Noir and Syrah, and the best-known whites Chardonnay, Sauvignon Blanc, Pinot Grigio and Riesling.",
  },
  {
    questions: [
      "What is the difference between Cabernet Sauvignon and Merlot?",
      "is Merlot smoother than Cabernet",
      "how can I tell Merlot from Cabernet",
    ],
    cueWords: "versus",
    answer:
      "Cabernet Sauvignon is firmer and more tannic, with blackcurrant, cedar and sometimes mint, and it usually ages longer. Merlot is softer and rounder, with plum, black cherry and chocolate, and is easier to drink young. Cabernet has thicker skins and ripens later. Both are dry red grapes from Bordeaux, where they are usually blended, with Cabernet leading on the Left Bank and Merlot on the Right.",
  },
  {
    questions: ["Is rice wine really wine?", "is sake a wine or a beer", "is barley wine a wine"],
    cueWords: "brewed",
    answer:
      "Sake and other rice wines aren't true wines. Wine is fermented from fruit, which already contains sugar, while rice holds starch that must first be converted, by a mould called koji. That makes sake a brewed drink, closer to beer, although at about 15% alcohol and without bubbles it is served more like wine. Barley wine is simply a very strong ale.",
  },
  {
    questions: [
      "Is Burgundy a grape, a colour or a place?",
      "what grape is red Burgundy",
      "is Burgundy the same as Pinot Noir",
    ],
    cueWords: "bourgogne hearty",
    answer:
      "Burgundy, or Bourgogne, is a region in eastern France, and the colour is named after its wine. Red Burgundy is made from Pinot Noir and white Burgundy from Chardonnay, with a little Gamay and Aligoté. So nearly all red Burgundy is Pinot Noir, but Pinot Noir grown elsewhere isn't Burgundy. Cheap American jug wine labelled burgundy is a generic red blend with no link to the region.",
  },
  {
    questions: [
      "What is the difference between rosé, blush and orange wine?",
      "is orange wine a kind of rosé",
      "is orange wine the same as rosé",
    ],
    cueWords: "pink",
    answer:
      "Rosé is made from red grapes with only brief skin contact, while orange wine is made from white grapes with long skin contact. Rosé is therefore light, fresh and fruity, and orange wine is amber, savoury and a little tannic. Blush is an American marketing name for rosé, usually a sweet one such as White Zinfandel, whereas most European rosé is dry.",
  },
  {
    questions: [
      "What is the difference between sulphites, sulphides and sulphur?",
      "are sulfites what make wine smell of eggs",
      "are tannins and sulfites the same",
      "are sulfites and tannins the same thing",
    ],
    cueWords: "nitrates",
    answer:
      "Sulphites (sulfites), or sulphur dioxide, are the preservative added to wine against oxidation and bacteria; in excess they smell like a struck match. Sulphides are different compounds, made by stressed yeast, and cause the rotten-egg smell called reduction. Elemental sulphur is a vineyard spray against mildew. Tannins are unrelated to all three: they are natural compounds from grape skins that make your mouth feel dry.",
  },
  {
    questions: [
      "What is the difference between aeration and oxidation?",
      "if air ruins wine why do we let it breathe",
      "is oxygen good or bad for wine",
      "Air is supposed to spoil wine, yet we decant it. How can both be true?",
      "why is oxygen both good and bad for wine",
    ],
    cueWords: "friend enemy",
    answer:
      "The difference is one of time and amount. Aeration is brief exposure to air, for minutes or a few hours, which lets unwanted smells evaporate and aromas open up. Oxidation is what follows over days: oxygen reacts with the wine, turning it brown, flat and nutty. The tiny amounts admitted by a barrel or cork soften tannins and help it mature. Young, tannic wines tolerate the most air, and old ones the least.",
  },
];
