import type { Explanation } from "./types";

export const LABELS_EXPLANATIONS: Explanation[] = [
  {
    questions: [
      "How do I read a wine label?",
      "what should I look for on the label",
      "understanding wine labels",
      "what does the information on the bottle mean",
      "what does all the information on the bottle mean",
    ],
    cueWords: "decipher understand front",
    answer:
      "Look for five things: the producer, the region, the grape, the vintage and the alcohol level. New World labels usually lead with the grape, while European ones name the place and expect you to know its grapes. A more specific origin tends to mean better wine, and higher alcohol a fuller body. Back-label prose is mostly marketing. Words such as Reserva or Grand Cru may add information about ageing or rank, depending on the country.",
    detail: "The small print also shows who bottled it and whether it contains sulphites.",
  },
  {
    questions: [
      "What does vintage mean?",
      "what is the year on the bottle",
      "is the date when it was bottled or harvested",
      "what is a vintage wine",
      "what does the year on the label tell me",
      "is the year on the bottle when it was picked or bottled",
      "what does the date on the label refer to",
      "Does the year printed on the front mean when it went in the bottle?",
      "why do wines have a year on them",
      "is the vintage the harvest year or the release year",
    ],
    cueWords: "number harvest year printed",
    answer:
      "The vintage is the year in which the grapes were harvested, not the year of bottling. It tells you the wine's age and the weather it grew in. Usually at least 85% of the wine must come from that year. It doesn't imply quality, except in Champagne and Port, where vintage bottlings are made mainly in the best years. Because the weather differs each growing season, the same wine can taste different from one vintage to the next. A bottle with no year is a blend of several.",
    detail: "US wines from a named AVA need 95%.",
  },
  {
    questions: [
      "Does the vintage really matter?",
      "what makes a good or bad year",
      "why does the same wine vary from year to year",
      "should I avoid off vintages",
      "is one year really better than another",
      "how important is the year when buying wine",
      "why do people fuss over which year a wine is from",
      "how much difference does the year make",
      "Is a 2019 really going to taste any different from a 2020 of the same wine?",
      "why are some vintages better than others",
      "will a different year of the same wine taste the same",
      "how does weather affect a vintage",
      "should I pay attention to the year",
    ],
    cueWords: "vintage variation season important consecutive weather",
    answer:
      "The vintage matters for fine wine from changeable climates, such as Bordeaux, Burgundy and Piedmont, and very little for everyday bottles. Weather decides ripeness: a good year has no severe frost or hail, a warm summer and a dry harvest. Vintage charts are broad averages. Good producers make good wine in lesser years, often cheaper and ready sooner. Cool years give lighter, sharper wines, and hot years riper, stronger ones.",
    detail:
      "The growing season varies less in warm, dry regions such as much of California, Australia and Chile, and big brands blend for consistency. The year also tells you the wine's age.",
  },
  {
    questions: [
      "What does non-vintage mean?",
      "what is NV",
      "why is there no year on my bottle",
      "bottle doesn't have a vintage date",
      "The wine list has NV where the year should be. What's that?",
      "my Champagne doesn't show a year",
      "is non vintage wine lower quality",
      "what does NV stand for",
    ],
    cueWords: "undated missing date multi",
    answer:
      "Non-vintage (NV) wine is a blend of several years, made to taste the same in every release. Most Champagne, other sparkling wine, Sherry and Port is made this way, and it is ready to drink when sold. Vintage Champagne comes from a single good harvest, ages at least three years before release, costs more and keeps longer. Blending evens out good and poor harvests and keeps a consistent house style.",
    detail:
      "Older reserve wines are kept back for that purpose. It doesn't mean low quality. It is usually cheaper, too.",
  },
  {
    questions: [
      "What does Reserve mean on a label?",
      "is reserve wine better",
      "private reserve or winemaker's selection",
      "is grand reserve a regulated term",
      "what is the difference between reserve and regular wine",
      "is a Reserve wine actually better",
      "is the word reserve just marketing",
      "The winery's Reserve costs twice the regular one. Does the word guarantee anything?",
      "is the term reserve regulated",
      "what makes a wine a reserve",
      "what does Grand Reserve or Private Reserve mean",
    ],
    cueWords: "private special vintner's grand meaningless regulated riserva reserva guarantee",
    answer:
      "What Reserve means depends on the country. In Spain, Italy and Portugal, Reserva or Riserva is legally regulated and means extra ageing or a higher standard. In the United States, Australia and France, Reserve has almost no legal meaning: some wineries keep it for their best wine, while others use it as marketing on their cheapest. Judge by the producer. Where it is used honestly, expect a richer wine with more time in oak.",
    detail:
      "Private Reserve, Vintner's Reserve and similar phrases are equally unregulated. By contrast, a red Rioja Reserva must age for three years, at least one of them in barrel.",
  },
  {
    questions: [
      "What do Crianza, Reserva and Gran Reserva mean?",
      "rioja ageing categories",
      "difference between crianza and reserva",
      "what is joven or roble",
      "what are the Spanish ageing levels",
      "is Gran Reserva better than Crianza",
      "I see Riojas marked Crianza and others marked Reserva. How do they differ?",
    ],
    cueWords: "rioja joven roble",
    answer:
      "Crianza, Reserva and Gran Reserva tell you how long a Spanish wine was aged before release. For red Rioja, Crianza means two years with at least one in oak, Reserva three years with one in oak, and Gran Reserva five years with two in oak. Joven has little or no oak, and Roble a few months. Older categories taste mellower and more savoury. The rest of the time is spent in bottle, and producers usually save their best grapes for the longer-aged wines.",
  },
  {
    questions: [
      "What do Riserva, Classico and Superiore mean?",
      "what is riserva on italian wine",
      "meaning of superiore",
      "what does classico mean",
      "what is the difference between Chianti and Chianti Riserva",
    ],
    cueWords: "italian label",
    answer:
      "On Italian labels, Riserva means longer ageing before release, such as 24 months for Chianti Classico or 62 for Barolo. Classico means that the grapes come from the region's historic heart, usually its best hills. Superiore means slightly higher minimum alcohol and often lower yields. All three are legally defined, with details set by each zone. They generally signal a step up, though the producer matters more.",
    detail: "A Riserva is typically richer, oakier and more expensive than the regular bottling.",
  },
  {
    questions: [
      "What is an appellation?",
      "what does AOC or AOP mean",
      "appellation d'origine controlee",
      "what is PDO protected designation of origin",
      "what do the letters AOC on a french bottle stand for",
      "what does AOC or AOP stand for",
      "What does it mean when a wine comes from a particular appellation?",
      "what does appellation contrôlée mean",
      "why do wine regions have legal rules",
    ],
    cueWords: "controlee designation origin protected pdo",
    answer:
      "An appellation is a legally defined area whose name a wine may use if its grapes grew there. In Europe it also sets rules on grape varieties, yields and winemaking. France's version is AOC or AOP, Italy's DOC and Spain's DO, all forms of the EU's PDO. It guarantees origin and broad style rather than quality. The smaller the area, the stricter the rules usually are. The American equivalent is the AVA.",
    detail:
      "The system rests on terroir, the idea that a region's soil and climate give its wine a distinct character.",
  },
  {
    questions: [
      "What do DOC, DOCG and IGT mean?",
      "italian wine classification",
      "difference between DOC and DOCG",
      "is DOCG better",
      "paper strip on the neck of italian wine",
      "is DOCG better than DOC",
      "what is the paper strip on the neck of Italian wine",
    ],
    cueWords: "italy classification band",
    answer:
      "DOC, DOCG and IGT are Italy's tiers of origin. DOC wines follow rules on area, grapes and ageing. DOCG is the highest tier, controlled and guaranteed, with stricter rules, a tasting test and a numbered neck seal. IGT is looser and covers wider regions. The tier isn't a sure guide to quality: some of Tuscany's greatest wines are IGT. The letters stand for Denominazione di Origine Controllata (e Garantita) and Indicazione Geografica Tipica.",
    detail:
      "Below them all is basic table wine, labelled simply vino. Barolo, Brunello di Montalcino and Chianti Classico are all DOCG.",
  },
  {
    questions: [
      "What do IGP and Vin de France mean?",
      "what is vin de pays",
      "what is table wine",
      "french wine classification levels",
      "what does table wine mean",
    ],
    cueWords: "vin de pays vino da tavola",
    answer:
      "They are the two tiers below AOC in France. IGP, formerly Vin de Pays, covers broad regions with relaxed rules and often names the grape. Vin de France, formerly table wine, can come from anywhere in the country; most is simple, but some ambitious growers choose it for freedom. In the US, table wine just means still wine up to 14%.",
    detail:
      "In everyday speech, table wine means an ordinary, inexpensive wine for meals, neither sparkling nor fortified.",
  },
  {
    questions: [
      "What is an AVA?",
      "american viticultural area",
      "what does napa valley on the label guarantee",
      "what does california on a label mean",
      "what is the difference between a label saying Napa Valley and California",
      "do all the grapes have to come from the place on an American label",
      "what does American Viticultural Area mean",
    ],
    cueWords: "american appellation county",
    answer:
      "An AVA, or American Viticultural Area, is an officially defined US grape-growing region, such as Napa Valley. At least 85% of the grapes must come from the AVA named. Unlike European appellations, it sets no rules on varieties, yields or methods. A label that says only California can be blended from anywhere in the state.",
    detail:
      "A county name requires 75%. The more specific the place, the more distinctive and expensive the wine tends to be. The federal TTB approves each AVA's boundaries, based on distinctive geography, climate and soil.",
  },
  {
    questions: [
      "What do DO and DOCa mean?",
      "spanish wine classification",
      "denominacion de origen",
      "what is vino de pago or DOQ",
      "what are the Spanish wine classifications",
    ],
    cueWords: "denominacion pago",
    answer:
      "DO, Denominación de Origen, is Spain's main category for wines from a defined region made under its rules. DOCa (DOQ in Catalan) is a higher tier held only by Rioja and Priorat. Vino de Pago is for single estates with their own designation, and Vino de la Tierra is a looser regional category, often good value.",
  },
  {
    questions: [
      "What do Grand Cru and Premier Cru mean?",
      "what is a cru",
      "is grand cru better than 1er cru",
      "burgundy classification levels",
      "what is a village wine",
      "difference between premier cru and grand cru",
      "which is higher, Premier Cru or Grand Cru",
      "what does cru mean",
      "What's so special about a Grand Cru?",
      "how does the French cru system work",
      "what makes a vineyard Grand Cru",
      "how is it decided which vineyards are Grand Cru",
    ],
    cueWords: "1er growth hierarchy",
    answer:
      "A cru is a vineyard or estate officially ranked for quality. In Burgundy, Grand Cru is the top level, under 2% of production, followed by Premier Cru, village and regional wines. Alsace ranks vineyards too, and Champagne whole villages. Bordeaux ranks estates instead, and in the Médoc Premier Cru, or first growth, is the highest. Higher ranks mean better sites, lower yields, longer life and much higher prices.",
    detail:
      "The word translates as growth, and Premier Cru is often written 1er Cru. In Burgundy the rank belongs to the land, and was fixed in the 1930s from centuries of reputation, so it doesn't depend on the producer or the year.",
  },
  {
    questions: [
      "What is the 1855 classification?",
      "what are the first growths",
      "what does grand cru classe mean in bordeaux",
      "what is a classed growth",
      "what are the five first growths",
      "what does Grand Cru Classé mean",
    ],
    cueWords: "classified second fifth",
    answer:
      "It is a ranking of Bordeaux estates drawn up for the 1855 Paris exhibition, based on their prices. It sorts 61 red wine châteaux into five growths, with a separate list for Sauternes. The first growths are Lafite, Latour, Margaux, Haut-Brion and, since 1973, Mouton Rothschild. It has barely changed, so some estates now outperform their rank. All but Haut-Brion, in Graves, are in the Médoc, on the Left Bank.",
    detail:
      "Napoleon III requested it, and brokers drew it up from each estate's reputation and trading price.",
  },
  {
    questions: [
      "What does Saint-Émilion Grand Cru mean?",
      "saint emilion classification",
      "why is this grand cru so cheap",
      "grand cru vs grand cru classe",
      "why is some Saint-Émilion Grand Cru so cheap",
    ],
    cueWords: "st emilion",
    answer:
      "Saint-Émilion Grand Cru is an appellation with slightly stricter rules than plain Saint-Émilion, used by hundreds of estates, so it can be inexpensive. The real ranking adds the word Classé: Grand Cru Classé and, above it, Premier Grand Cru Classé. That list is revised about every ten years. Neighbouring Pomerol has no classification at all.",
  },
  {
    questions: [
      "What are Cru Bourgeois and Bordeaux Supérieur?",
      "is bordeaux superieur better",
      "meaning of cru bourgeois",
      "what is a petit chateau",
      "is Bordeaux Supérieur better than Bordeaux",
    ],
    cueWords: "petit chateau",
    answer:
      "Cru Bourgeois is a ranking of good Médoc estates below the classed growths, reviewed every five years, and often excellent value. Bordeaux Supérieur is basic Bordeaux made with slightly lower yields, riper grapes and longer ageing. Petit château is an informal term for any modest, unclassified estate. All are best bought in good vintages.",
  },
  {
    questions: [
      "What is a second wine?",
      "what does grand vin mean",
      "second label of a chateau",
      "is grand vin de bordeaux meaningful",
      "what is a second label",
    ],
    cueWords: "chateau",
    answer:
      "A second wine is made by a top estate from younger vines and lots left out of its main wine, the grand vin. It offers the house style sooner, often at a third of the price; Les Forts de Latour is an example. The phrase Grand Vin de Bordeaux on an ordinary label guarantees nothing about quality.",
    detail: "It is made by the same team, and is usually softer, with less new oak.",
  },
  {
    questions: [
      "What do Kabinett, Spätlese and Auslese mean?",
      "german pradikat levels",
      "how to read a german riesling label",
      "what is trockenbeerenauslese",
      "how do I understand German Riesling labels",
      "what is Prädikat",
      "What's the difference between a Kabinett and a Spätlese?",
      "is Spätlese or Auslese always sweet",
    ],
    cueWords: "tba qmp ripeness levels",
    answer:
      "Kabinett, Spätlese and Auslese rank German wines by the ripeness of the grapes at harvest, not by the sweetness of the wine. Kabinett is lightest, Spätlese (late harvest) riper and Auslese richer still; each is usually somewhat sweet unless the label says trocken, meaning dry. Above them, Beerenauslese, Eiswein and Trockenbeerenauslese are always intensely sweet and rare. Ripeness is measured by the sugar in the juice. Low alcohol, under about 10%, is a good sign of sweetness.",
    detail:
      "The scale is called the Prädikat system. Riper categories are fuller and dearer, rather than necessarily better.",
  },
  {
    questions: [
      "What do trocken and feinherb mean?",
      "what is halbtrocken",
      "german word for dry wine",
      "trocken on a riesling label",
      "what is the German word for dry",
    ],
    cueWords: "halbtrocken",
    answer:
      "Trocken means dry, with at most 9 grams of sugar a litre. Halbtrocken is half-dry, up to 18 grams, and feinherb is an unofficial term for a similar or slightly sweeter off-dry style. Riesling's high acidity makes all of them taste drier than the figures suggest. With none of these words and under 11% alcohol, expect sweetness.",
    detail: "The sweetness is residual sugar, left over from fermentation.",
  },
  {
    questions: [
      "What do VDP and Grosses Gewächs mean?",
      "GG on a german wine",
      "eagle logo on the capsule",
      "what is qualitatswein or grosse lage",
      "what does GG or the eagle on a German bottle mean",
    ],
    cueWords: "qualitatswein",
    answer:
      "The VDP is an association of about 200 leading German estates, marked by an eagle on the capsule. It ranks wines by site: Gutswein (estate), Ortswein (village), Erste Lage and Grosse Lage. Grosses Gewächs, or GG, is a dry wine from a top site. Qualitätswein is the broad legal category for wine from one of 13 regions.",
  },
  {
    questions: [
      "What do Smaragd, Federspiel and DAC mean?",
      "austrian wine label terms",
      "wachau categories",
      "what is steinfeder",
      "how do I read an Austrian label",
    ],
    cueWords: "wachau",
    answer:
      "They are Austrian terms. In the Wachau, dry whites are graded by weight: Steinfeder is lightest, up to 11.5% alcohol, Federspiel is medium, at 11.5-12.5%, and Smaragd is the richest and longest-lived. DAC marks a wine made in the typical style of its region, such as Grüner Veltliner from the Weinviertel.",
  },
  {
    questions: [
      "What does estate bottled mean?",
      "mis en bouteille au chateau",
      "what is estate grown",
      "produced and bottled by vs cellared by or vinted by",
      "what does estate mean on a wine label",
      "what does mis en bouteille au château mean",
      "what is the difference between produced by, vinted by and cellared by",
      "What's the significance of the word estate on a label?",
      "is estate wine better",
      "what does estate grown mean",
    ],
    cueWords: "estate grown small print",
    answer:
      "Estate bottled means that one producer grew the grapes and made and bottled the wine on its own property; the French is mis en bouteille au château or au domaine. In the US, produced by means that the winery fermented at least 75%, while cellared or vinted by suggests bought-in wine. It signals control, without guaranteeing quality.",
    detail:
      "For a US estate wine, the winery must own or control the vineyards, and both must lie in the same appellation, or AVA. The word estate by itself is used much more loosely.",
  },
  {
    questions: [
      "What do château, domaine and clos mean?",
      "difference between chateau and domaine",
      "what is a bodega quinta tenuta or weingut",
      "what is a monopole",
    ],
    cueWords: "bodega quinta tenuta weingut",
    answer:
      "Château and domaine both mean a wine estate that grows its own grapes; the first is usual in Bordeaux and needs no castle, the second in Burgundy. A clos is a walled vineyard, and a monopole a vineyard with one owner. Bodega, quinta, tenuta and Weingut are the Spanish, Portuguese, Italian and German equivalents. None is a quality rank.",
    detail: "The words aren't a guarantee of size or grandeur either.",
  },
  {
    questions: [
      "What is a négociant?",
      "negociant vs domaine",
      "what does maison mean on burgundy",
      "are cooperative wines good",
      "how does a domaine differ from a négociant or co-op",
    ],
    cueWords: "maison cooperative",
    answer:
      "A négociant is a merchant who buys grapes or wine from growers and sells it under its own name, often labelled Maison, whereas a domaine farms its own vines. A cooperative is a winery owned jointly by many growers. Both can be very good: Jadot and Drouhin are négociants, and Produttori del Barbaresco is a cooperative.",
    detail:
      "The system is most important in Burgundy, where many growers own plots too small to bottle and sell by themselves.",
  },
  {
    questions: [
      "What does old vine mean?",
      "what is vieilles vignes",
      "do old vines make better wine",
      "how old is old vine zinfandel",
      "does the age of the vines matter",
      "do older vines make better wine",
      "how old must a vine be to be called old",
      "does the age of the vine make a difference",
      "what is special about old vines",
      "Lots of Zinfandels say Old Vine on them. Is there a rule about that, and does it matter?",
      "is there a legal definition of old vine",
      "what does vieilles vignes mean",
      "why do old vines give less fruit",
    ],
    cueWords: "vieilles vignes ancient zinfandel gnarly vine age",
    answer:
      "Old vine, or vieilles vignes, has no legal definition in most countries, though 35 years is a common benchmark and some vines pass 100. Older vines tend to give lower yields of evenly ripe grapes, which can mean more concentrated wine. Because the term is unregulated, trust labels that state a planting date. Their deep roots also cope better with drought.",
    detail:
      "They bear fewer, smaller bunches, and many growers find the flavours more intense and complex, but the words are no guarantee of quality. Californian Zinfandel, Barossa Shiraz and Spanish Garnacha are famous examples.",
  },
  {
    questions: [
      "What does single vineyard mean?",
      "is single vineyard wine better",
      "vineyard designate",
      "is a vineyard designated wine better",
    ],
    cueWords: "lieu dit block",
    answer:
      "A single-vineyard wine comes from one named site, at least 95% in the US, and aims to show that place's character. The French call a named plot a lieu-dit or, in Burgundy, a climat. Such wines are scarcer and dearer, but not automatically better: blending several sites often gives a more complete wine. The idea is to express terroir.",
    detail: "They are also called vineyard-designated wines.",
  },
  {
    questions: [
      "What does cuvée mean?",
      "cuvee on a label",
      "why do so many labels say cuvée",
      "I see cuvée on all sorts of bottles. Does it signify something special?",
    ],
    cueWords: "prestige tete",
    answer:
      "Cuvée means a particular blend or batch of wine, from the French for vat. On most labels it is unregulated and says nothing about quality. In Champagne it also means the first and finest juice from the press, and a prestige cuvée, or tête de cuvée, is a house's top wine, such as Dom Pérignon or Cristal. Treat it as part of the wine's name rather than a promise.",
    detail: "It comes from cuve, meaning tank, and producers often use it for a special selection.",
  },
  {
    questions: [
      "What is the difference between a varietal and a blend?",
      "are blends worse than single grape wines",
      "what is a red blend",
      "why do winemakers blend grapes",
      "what does it mean when a wine is a blend",
      "are blends lower quality than single grape wines",
      "why do winemakers mix grapes",
      "what is the point of blending",
      "Is a wine made from one grape better than a mix of several?",
      "what is the difference between a blend and a single varietal",
      "are blended wines inferior",
    ],
    cueWords: "inferior mixture single variety",
    answer:
      "A varietal wine is made wholly or mostly from one grape variety and named after it, while a blend combines several. Neither is better. Winemakers blend for balance and consistency, for instance softening firm Cabernet with plump Merlot. Bordeaux, Champagne, Rioja and Port are blends; Burgundy and Barolo come from single grapes. A wine can be labelled as one grape with 75% of it in the US, or 85% in Europe; below that it is sold as a blend.",
    detail: "A good blend can be more complex than any of its parts.",
  },
  {
    questions: [
      "Is a wine made only from the grape on the label?",
      "what percentage must be the named grape",
      "is my cabernet 100 percent cabernet",
      "75 percent rule",
      "can a wine labelled as one grape contain others",
      "how much of a grape is needed to name it on the label",
      "if it says Cabernet is it 100 percent Cabernet",
      "can a wine labelled Merlot legally contain other grapes",
      "what percentage of a wine must be the named grape",
      "How much of my Pinot Noir actually has to be Pinot Noir?",
      "is Chardonnay always made from only Chardonnay",
      "if it says Merlot is it all Merlot",
      "what is the 75 percent rule",
    ],
    cueWords: "minimum percentage law blended in required rule pure",
    answer:
      "A wine needn't be made only from the grape on its label. A wine named after a grape must contain at least 75% of it in the United States, and 85% in the EU, Australia and New Zealand. Oregon requires 90% for Pinot Noir. The rest can be other varieties, added for balance without being declared. The producer's technical sheet usually gives the exact blend.",
    detail:
      "So a Cabernet Sauvignon may legally include Merlot for softness or Petit Verdot for colour, although many wines are 100%. Below the minimum, it must be sold as a blend.",
  },
  {
    questions: [
      "Why don't European labels name the grape?",
      "why are french wines named after places",
      "how do I know which grape is in a french or italian wine",
      "no grape listed on the bottle",
      "how do I know what grape is in a French or Italian wine",
      "Why do American wines say the grape while European ones give a place?",
      "why isn't the grape listed on French wine",
      "which grapes are in Sancerre, Chablis and Chianti",
    ],
    cueWords: "region instead variety listed",
    answer:
      "European tradition holds that place matters most, and each appellation's rules already fix the grapes. A few keys unlock most labels: red Burgundy is Pinot Noir, white Burgundy and Chablis are Chardonnay, Sancerre is Sauvignon Blanc, Bordeaux is Merlot and Cabernet, Chianti is Sangiovese, Barolo is Nebbiolo and Rioja is mostly Tempranillo. The idea behind it is terroir. The back label sometimes names the grapes too.",
    detail:
      "New World producers, without that history, label by grape variety instead. Alsace and Germany are the main European exceptions, and usually do name the grape.",
  },
  {
    questions: [
      "What is the difference between Old World and New World wine?",
      "what does old world mean",
      "which countries are new world",
      "european vs american wine style",
      "what counts as Old World",
      "what do people mean by a New World style",
      "how do Old World and New World wines differ in taste",
      "The sommelier asked if I prefer Old World or New World and I had no clue.",
    ],
    cueWords: "european versus american styles",
    answer:
      "Old World means Europe and the Near East, where winemaking began; New World means the Americas, Australia, New Zealand and South Africa. Old World wines tend to be lighter, more acidic and earthy, and labelled by region. New World wines tend to be riper, fruitier, higher in alcohol and labelled by grape. The styles now overlap a great deal. Climate explains much of this, along with Europe's stricter appellation rules and its emphasis on tradition and terroir.",
    detail: "France, Italy, Spain, Germany and Portugal are the classic Old World countries.",
  },
  {
    questions: [
      "How much alcohol is in wine?",
      "what does ABV mean",
      "typical alcohol percentage",
      "is 14.5 percent strong",
      "is red stronger than white",
      "how strong is wine on average",
      "what is the alcohol content of wine",
      "what is the typical ABV of wine",
      "what decides how strong a wine is",
      "why do some wines have more alcohol than others",
      "Why is one wine 11% and another 15%?",
      "what is the average alcohol content of wine",
      "how strong is wine",
      "what does the percentage on the label mean",
    ],
    cueWords: "content percent average level vary",
    answer:
      "Most wine has 11-14.5% alcohol by volume (ABV). Sparkling wines are around 12%, whites 11-13.5% and reds 12.5-15%. Moscato d'Asti has only about 5.5%, while fortified Port and Sherry run from 15 to 22%. Riper grapes from warm climates hold more sugar, which ferments into more alcohol. Labels may be off by 0.5-1.5 points. More alcohol gives a fuller body and a warmer finish.",
    detail:
      "The winemaker influences it by choosing when to pick, and whether to stop fermentation early and leave some sweetness. Yeast dies at about 16%, which sets the natural limit.",
  },
  {
    questions: [
      "Which wines are highest in alcohol?",
      "strongest wine",
      "maximum alcohol wine can reach",
      "why are wines getting more alcoholic",
      "what is the maximum strength fermentation can reach",
      "why have wines become more alcoholic than they used to be",
      "which wine is the strongest",
      "why can't wine ferment past 16 percent",
    ],
    cueWords: "strongest limit rising",
    answer:
      "Fortified wines are the strongest: Port, Madeira and some Sherry reach 18-22%. Among unfortified wines, Amarone, Zinfandel, Barossa Shiraz and Châteauneuf-du-Pape often hit 15-16%, about where yeast dies. Average levels have risen by a point or two since the 1980s, through warmer seasons, later picking and a fashion for ripe flavours.",
    detail:
      "Riper grapes hold more sugar, and more sugar ferments into more alcohol, so climate change plays a part. Going higher means adding spirit. Strength is no guide to quality: what matters is that the alcohol is in balance with the fruit.",
  },
  {
    questions: [
      "What does Villages mean on a French label?",
      "cotes du rhone vs cotes du rhone villages",
      "beaujolais villages meaning",
      "what does cotes mean",
      "is Côtes du Rhône Villages better than plain Côtes du Rhône",
    ],
    cueWords: "cote",
    answer:
      "Villages marks a step up from the basic regional wine: the grapes come from better-placed communes, with lower yields. You see it in Côtes du Rhône, Beaujolais and Mâcon. A named village is higher again, and the best, the crus, use their own name alone, such as Gigondas or Morgon. Côte or côtes simply means slope.",
    detail:
      "The Villages level also requires slightly riper grapes, and often costs only a little more.",
  },
  {
    questions: [
      "What is a Super Tuscan?",
      "why are super tuscans IGT",
      "what grapes are in a super tuscan",
      "super tuscan vs chianti",
      "why are Sassicaia and Tignanello not Chianti",
      "The waiter recommended a Super Tuscan. What's super about it?",
      "why are they called Super Tuscans",
    ],
    cueWords: "toscana bolgheri igt",
    answer:
      "A Super Tuscan is an ambitious Tuscan red made outside traditional appellation rules, often with Cabernet Sauvignon or Merlot, alone or blended with Sangiovese. Pioneers such as Sassicaia and Tignanello were sold as humble table wine in the 1970s. Most are now labelled Toscana IGT or Bolgheri. They are usually richer and oakier than Chianti. The term is unofficial and won't appear on the label.",
    detail:
      "At the time, Italy's DOC rules for Chianti barred those French grapes and required white ones in the blend, so these producers gave up the classification. The IGT category was created in 1992, partly in response.",
  },
  {
    questions: [
      "What are Meritage and claret?",
      "what is a bordeaux blend",
      "why do the british say claret",
      "what does meritage mean",
      "what is a Bordeaux blend from California",
    ],
    cueWords: "meritage style",
    answer:
      "Both refer to Bordeaux-style blends, made from Cabernet Sauvignon, Merlot and Cabernet Franc, sometimes with Petit Verdot and Malbec. Claret is the traditional British name for red Bordeaux. Meritage, which rhymes with heritage, is a trademarked American term for such a blend in which no single grape exceeds 90%.",
    detail:
      "Wineries must belong to the Meritage Alliance to use that name, so many simply say Bordeaux blend.",
  },
  {
    questions: [
      "What does GSM mean?",
      "what is a rhone blend",
      "grenache syrah mourvedre",
      "GSM on an australian label",
    ],
    cueWords: "grenache syrah mourvedre",
    answer:
      "GSM stands for Grenache, Syrah and Mourvèdre, the classic red blend of the southern Rhône, also popular in Australia and California. Grenache brings ripe red fruit and warmth, Syrah adds colour and pepper, and Mourvèdre gives tannin and savoury depth. Côtes du Rhône is the everyday example, and Châteauneuf-du-Pape the grand one.",
    detail:
      "The wines are medium to full-bodied, with berry fruit, herbs and spice, and the proportions vary.",
  },
  {
    questions: [
      "What do wine scores mean?",
      "is 90 points good",
      "how does the 100 point scale work",
      "should I trust critic ratings",
      "who is robert parker",
      "what do the points on a shelf tag mean",
      "how are wines rated",
      "what does 90 points tell me",
      "how does the 100 point system work",
      "Is an 88 point wine much worse than a 92, and who decides?",
      "what is a good wine rating",
      "should I buy wine by its score",
      "who gives wines their points",
      "what are the numbers on shelf cards in wine shops",
    ],
    cueWords: "rated rating shelf tag rp ws",
    answer:
      "On the 100-point scale, popularised by the critic Robert Parker, 85-89 means good, 90-94 outstanding and 95 or more exceptional; little is published below 85. A score is one taster's opinion of quality, not a prediction that you will like it, and shops quote the highest they can find. Read the note, and follow critics who share your taste. Scores don't take price into account, so an 88-point wine can be a fine buy.",
    detail:
      "Most publications taste blind, in flights of similar wines, but scoring remains subjective.",
  },
  {
    questions: [
      "Do medals on bottles mean anything?",
      "gold medal sticker",
      "are wine awards reliable",
      "are competition winners better",
      "are gold award stickers a sign of quality",
    ],
    cueWords: "competition winner silver",
    answer:
      "Medals mean a little. A medal shows that judges found the wine sound in a blind tasting, but producers pay to enter, many competitions reward most entries, and top estates rarely take part. Gold from a major contest, such as the Decanter World Wine Awards, is a fair signal. Bronze means little. Check that it was for this vintage.",
    detail:
      "Judging is subjective, and the same wine can win gold in one competition and nothing in the next.",
  },
  {
    questions: [
      "What do tinto, rosso and blanco mean?",
      "foreign words for red white and rose",
      "what is rosado or rosato",
      "what does cosecha annata or millesime mean",
      "what is the Spanish or Italian word for red wine",
    ],
    cueWords: "rouge bianco cosecha translate",
    answer:
      "They are colours. Red is rouge in French, rosso in Italian, tinto in Spanish and Portuguese, and rot in German. White is blanc, bianco, blanco, branco or weiss, and pink is rosé, rosato or rosado. The vintage appears as millésime or récolte, annata or vendemmia, cosecha, colheita or Jahrgang.",
  },
  {
    questions: [
      "What do bin numbers and small batch mean?",
      "what does bin mean on australian wine",
      "limited release or barrel select",
      "what does limited release or winemaker's selection mean",
    ],
    cueWords: "bin boutique",
    answer:
      "These terms are mostly branding. A bin was the cellar bay where a wine was stored, and Australian firms such as Penfolds turned the numbers into names; higher isn't better. Small batch, limited release, barrel select and boutique have no legal definition. Cult wine is an informal term for tiny-production bottles with waiting lists and very high prices.",
  },
  {
    questions: [
      "What do VQA, WO and GI mean?",
      "canadian VQA label",
      "wine of origin south africa",
      "what is a cape blend",
      "what does VQA mean on Canadian wine",
    ],
    cueWords: "origin",
    answer:
      "They are guarantees of origin. VQA marks wine made entirely from grapes grown in Ontario or British Columbia and tested to set standards. WO, Wine of Origin, certifies South African regions, and a Cape blend is a red that includes Pinotage. GI, Geographical Indication, is used in Australia and New Zealand and requires 85% from the named area.",
  },
  {
    questions: [
      "What is the difference between Petit Chablis and Chablis?",
      "chablis levels",
      "is premier cru chablis worth it",
      "chablis grand cru vineyards",
      "what are the levels of Chablis",
    ],
    cueWords: "premier",
    answer:
      "They are steps on one ladder, all Chardonnay. Petit Chablis comes from higher, cooler ground and is light and simple; Chablis comes from the classic fossil-rich slopes. Premier Cru sites give more depth and age for 5-10 years, often the best value, while the seven Grand Cru plots are the richest and need the most time.",
  },
  {
    questions: [
      "How do I read a Burgundy label?",
      "what does bourgogne mean",
      "why do burgundy villages have hyphenated names",
      "what is bourgogne rouge",
      "how does the Burgundy classification work",
      "why do so many Burgundies have Montrachet or Chambertin in the name",
    ],
    cueWords: "bourgogne village hierarchy hyphen",
    answer:
      "Find the place name, since it gives the rank. Bourgogne is the basic regional wine; a village name such as Meursault is a step up; village plus vineyard and Premier Cru is higher; and a Grand Cru shows the vineyard alone. Villages attached their best vineyard's name to their own, so Gevrey-Chambertin isn't Chambertin. The producer matters most of all.",
    detail:
      "Puligny-Montrachet and Chassagne-Montrachet are villages named in the same way. Reds are Pinot Noir and whites Chardonnay.",
  },
  {
    questions: [
      "What does Gran Selezione mean?",
      "chianti classico tiers",
      "annata vs riserva vs gran selezione",
      "top level of chianti",
      "what are the tiers of Chianti Classico",
    ],
    cueWords: "annata",
    answer:
      "Gran Selezione is the top tier of Chianti Classico, introduced in 2014. It must come from the estate's own grapes and age for at least 30 months. Below it are Riserva, aged for 24 months, and the standard annata, aged for 12. The annata is freshest and often the best with everyday food.",
  },
  {
    questions: [
      "What do Portuguese label terms mean?",
      "what is garrafeira",
      "what is vinho regional",
      "reserva on a portuguese or chilean wine",
    ],
    cueWords: "portugal",
    answer:
      "DOC marks a classic Portuguese region, and Vinho Regional a wider area with freer rules. Reserva means a wine of slightly higher alcohol that has passed a tasting panel, and Garrafeira a red aged for at least 30 months, 12 of them in bottle. In Chile, by contrast, Reserva means very little and appears on basic wines.",
  },
  {
    questions: [
      "How accurate is the alcohol on the label?",
      "is the stated ABV exact",
      "alcohol labelling tolerance",
      "what proof is wine",
      "can the real ABV differ from the label",
    ],
    cueWords: "tolerance leeway proof",
    answer:
      "The stated alcohol is approximate. The EU allows a difference of 0.5 percentage points, Australia 1.5, and the United States 1.5 for wines up to 14% and 1 point above that. So an American wine labelled 12.5% could be anywhere from 11 to 14%. Wine isn't labelled in proof, but US proof is simply double the percentage.",
    detail:
      "The tolerance exists because labels are often printed before the final blend is measured.",
  },
  {
    questions: [
      "Why are there two vintages on the shelf?",
      "shop sent a different year than I ordered",
      "should I buy the older or newer vintage",
      "is the new vintage the same wine",
      "the shop sent a different year from the one I ordered",
    ],
    cueWords: "newer",
    answer:
      "Shops move to the next year as stock runs out, so vintages often overlap. For everyday whites and rosés, take the younger; for reds, the older is often readier. Big brands taste much the same each year, but fine wines can differ in both style and value, so you may refuse a substituted vintage.",
    detail: "The weather differs each year, which is what changes the taste.",
  },
  {
    questions: [
      "What is a wine tech sheet?",
      "where to find the exact blend or residual sugar",
      "what do TA and pH mean on a fact sheet",
      "how to research a wine",
      "what do pH, TA and RS mean",
    ],
    cueWords: "technical data",
    answer:
      "A technical sheet is the producer's summary of a wine, usually on its website. It lists the grape blend, oak ageing, alcohol, residual sugar (RS) and acidity. Total acidity (TA) of 5-6 grams a litre is moderate and over 7 is crisp; a lower pH means a sharper wine. It often suggests a drinking window too.",
  },
  {
    questions: [
      "Does the importer's name matter?",
      "choosing wine by the back label importer",
      "what does imported by mean",
      "what is the three tier system",
    ],
    cueWords: "distributor",
    answer:
      "The importer's name can be a useful shortcut: specialist importers choose wines to a consistent taste, so if you like two or three from one, try the others. In the United States, most wine must pass from producer or importer to wholesaler to retailer. That three-tier system is why prices and availability vary so much between states.",
  },
  {
    questions: [
      "What is a wine product or wine-based drink?",
      "what is british wine vs english wine",
      "is flavoured wine real wine",
      "what is a wine cooler drink",
      "is British wine the same as English wine",
    ],
    cueWords: "flavoured",
    answer:
      "It is wine that has been diluted, sweetened or flavoured, so that it can't legally be sold as plain wine; coolers and many fruit-flavoured bottles are examples. In the UK, British wine is a cheap drink made from imported grape concentrate. It is quite different from English or Welsh wine, made from fresh grapes grown there.",
  },
  {
    questions: [
      "Why does a label name a region the winery isn't in?",
      "can grapes come from somewhere else",
      "wine bottled in a different country",
      "what does south eastern australia or american mean on a label",
      "why was my Australian wine bottled in England",
    ],
    cueWords: "bulk address",
    answer:
      "The place on the front label is where the grapes grew, and the address on the back is where the wine was bottled. Grapes are often trucked between regions, and much inexpensive wine is shipped in bulk and bottled near its market. Very broad origins, such as South Eastern Australia, signal a blend from many areas.",
  },
  {
    questions: [
      "Can I trust the description on the back label?",
      "who writes tasting notes on bottles",
      "wine doesn't taste like the label says",
      "what is a shelf talker",
      "who writes the blurb on the bottle",
    ],
    cueWords: "shelf talker",
    answer:
      "Trust the description only loosely: back labels and shelf cards are written by the seller, and often reused from year to year. Read them for clues to style. Crisp and zesty mean high acidity, smooth and luscious often mean a little sweetness, and vanilla means oak. Not finding the listed flavours doesn't mean that you are tasting wrongly.",
  },
  {
    questions: [
      "What is the difference between a grape, a region and a brand?",
      "is merlot a grape or a type of wine",
      "how are wines named",
      "is that name a grape or a place",
      "is Merlot a grape or a place",
      "how do wines get their names",
    ],
    cueWords: "named naming",
    answer:
      "Wines are named in three ways. A varietal wine is named after its grape variety, such as Merlot or Chardonnay. Many European wines are named after their region, such as Chianti or Chablis, whose rules decide the grapes. Others carry an invented brand name, such as Opus One, and are usually blends.",
    detail: "The variety is the type of grape, and the region, or appellation, is where it grew.",
  },
  {
    questions: [
      "What is the difference between variety and varietal?",
      "is it a grape variety or a varietal",
      "My friend corrects me whenever I say varietal. What's the right usage?",
      "what is a varietal wine",
    ],
    cueWords: "noun adjective word usage",
    answer:
      "A variety is the type of grape, such as Chardonnay or Merlot, while a varietal is a wine made from, and named after, one variety. Varietal is also the adjective, as in varietal character. So a vineyard is planted with varieties, and a shop sells varietals. Many people use the words interchangeably. A varietal wine must contain at least 75% of that grape in the US, and 85% in Europe.",
  },
  {
    questions: [
      "Must all the grapes come from the year on the label?",
      "can a vintage wine include other years",
      "can winemakers blend in wine from a different vintage",
    ],
    cueWords: "percentage blend",
    answer:
      "A little wine from other years is allowed. In the EU, Australia and New Zealand, at least 85% must come from the stated harvest. The US requires 95% when the label names an AVA, such as Napa Valley, and 85% for a state or county. The allowance lets winemakers top up barrels and freshen or round out a blend. Anything more mixed is sold as non-vintage.",
  },
  {
    questions: [
      "What is a proprietary blend?",
      "why does my label only say red wine",
      "what does red table wine or proprietary red mean",
    ],
    cueWords: "fantasy name",
    answer:
      "A proprietary blend is a winery's own mix of grapes, sold under an invented name, such as Opus One or Insignia. The term has no legal definition. In the US, a wine with less than 75% of any one variety can't be labelled as that grape, so it is called simply red wine or red blend. They range from cheap and sweetish to a winery's finest bottle. The producer's website usually lists the grapes.",
  },
  {
    questions: [
      "What does unoaked mean?",
      "what is naked or unwooded Chardonnay",
      "what does unoaked Chardonnay taste like",
    ],
    cueWords: "stainless inox",
    answer:
      "Unoaked wine is fermented and aged without oak barrels or chips, usually in stainless steel tanks. It tastes fresher, crisper and more purely of fruit, with none of the vanilla, toast or spice that oak gives. The word appears mostly on Chardonnay, where it signals apple and citrus rather than a rich, buttery style; such wines often skip malolactic fermentation too. Chablis is the classic model.",
  },
  {
    questions: ["What is a flagship or icon wine?", "what does signature or entry level mean"],
    cueWords: "top bottling",
    answer:
      "A flagship wine is the one that a producer is best known for or regards as its finest, usually made from its best vineyards and sold at its highest price. Icon and signature mean much the same, while entry-level is the cheapest in the range. None of these terms is regulated. A region's signature grape is the one most associated with it, such as Malbec in Argentina.",
  },
  {
    questions: [
      "Why does my wine have a Proposition 65 or government warning?",
      "what is the surgeon general text on the label",
    ],
    cueWords: "prop california notice",
    answer:
      "US law has required a government warning on every alcoholic drink since 1989, so it says nothing about that particular wine. California's Proposition 65 adds notices in shops and online, because alcohol itself carries health risks, and sometimes because of BPA in can or cap linings. The sulphite statement is separate, and is required above 10 parts per million. Ask a doctor about your own risk.",
  },
  {
    questions: ["What does sec, secco or seco mean?", "is sec dry or sweet"],
    cueWords: "doux dolce dulce",
    answer:
      "On a still wine, sec, secco and seco all mean dry, in French, Italian and Spanish or Portuguese. On sparkling wine the same words mean noticeably sweet, with 17-32 grams of sugar a litre, and the dry style is Brut. Demi-sec is medium-sweet in both cases. Doux, dolce and dulce mean fully sweet. The oddity dates from the 1800s, when Champagne was far sweeter than it is now.",
  },
  {
    questions: ["What is a lieu-dit or climat?", "what is the name in quotes on a French label"],
    cueWords: "parcel plot mga",
    answer:
      "Both are named vineyard plots. A lieu-dit is any small piece of land with a traditional name, and climat is Burgundy's word for a precisely bounded vineyard with its own terroir. On a label, the name follows the village, as in Meursault Les Narvaux. It tells you where the grapes grew, but isn't a rank unless the label also says Premier Cru or Grand Cru.",
  },
  {
    questions: ["What does Cava Reserva or Gran Reserva mean?", "how long is Cava aged"],
    cueWords: "guarda paraje",
    answer:
      "They show how long the Cava aged on its lees in the bottle. Basic Cava needs nine months, Reserva 18, Gran Reserva 30 and single-site Paraje Calificado 36. Longer ageing gives finer bubbles and more toasty, nutty flavour. All are made in Spain by the traditional method, as Champagne is, mostly from Macabeo, Xarel-lo and Parellada.",
  },
  {
    questions: [
      "What is the difference between vintage and non-vintage Champagne?",
      "is vintage Champagne worth the extra",
      "what makes a Champagne vintage",
    ],
    cueWords: "millesime year",
    answer:
      "Vintage Champagne is made from the grapes of a single year, usually only a good one, and aged for at least three years. Non-vintage is a blend of several harvests, aged for at least 15 months and designed to keep a consistent house style. Vintage bottles are richer and more complex, cost more and can age for a decade or two. Non-vintage, the great majority, is ready to drink when sold.",
  },
  {
    questions: ["What is the A.P. number on a German wine?", "what does AP Nr mean"],
    cueWords: "amtliche prufungsnummer",
    answer:
      "The A.P. number, or Amtliche Prüfungsnummer, shows that a German quality wine passed its official laboratory analysis and tasting test. The digits identify the testing centre, the village, the producer, the particular lot and, in the last two, the year of approval. Collectors use it to tell apart different bottlings that have otherwise identical labels.",
  },
  {
    questions: [
      "What does Classico mean on Italian wine?",
      "is Soave Classico or Valpolicella Classico better than the regular one",
    ],
    cueWords: "historic zone",
    answer:
      "Classico means that the grapes come from the original, historic heart of a region, before its boundaries were enlarged. In Chianti, Soave and Valpolicella that is the hills, where poorer soils and lower yields usually give more concentrated wine than the surrounding plains. It is a legal term of origin rather than of ageing, which is what Riserva indicates.",
  },
  {
    questions: [
      "What information must a wine label show?",
      "what is legally required on a wine label",
    ],
    cueWords: "mandatory ttb",
    answer:
      "Most countries require the brand or producer, the type of wine, its origin, the alcohol content, the volume, the bottler's or importer's name and a sulphite warning. The US adds a government health warning, and the EU a lot number, allergens, ingredients and nutrition, partly by QR code. Grape variety and vintage are optional, but regulated when they appear. Tasting notes and words such as old vine are usually unregulated.",
  },
  {
    questions: [
      "What does a wine labelled California or American mean?",
      "does a broad appellation mean lower quality",
    ],
    cueWords: "state generic",
    answer:
      "A broad name means that the grapes could come from anywhere in that area. California requires 100% from the state, often largely from the hot, high-yielding Central Valley, most other states require 75%, and American can be a blend of several states. Such wines are usually inexpensive and consistent. A smaller appellation, or AVA, promises more regional character, although it doesn't guarantee quality.",
  },
];
