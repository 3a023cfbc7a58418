import type { Explanation } from "./types";

export const REGIONAL_QUESTIONS_EXPLANATIONS: Explanation[] = [
  {
    questions: [
      "What is the difference between the northern and southern Rhône?",
      "northern vs southern rhone",
      "is cotes du rhone syrah or grenache",
      "hermitage vs chateauneuf",
      "how does Hermitage differ from Châteauneuf",
    ],
    cueWords: "north south",
    answer:
      "The northern Rhône is small, steep and cooler, and makes peppery, savoury reds from Syrah alone or nearly so, such as Hermitage and Côte-Rôtie. The south is broad and hot, and makes rounder, stronger blends led by Grenache, such as Châteauneuf-du-Pape. About 95% of Rhône wine, including nearly all Côtes du Rhône, comes from the south.",
  },
  {
    questions: [
      "What is the difference between Napa and Sonoma?",
      "napa vs sonoma",
      "should I visit napa or sonoma",
      "is sonoma cheaper than napa",
    ],
    cueWords: "california",
    answer:
      "Napa is a compact, warm valley that specialises in rich, expensive Cabernet Sauvignon. Neighbouring Sonoma is much larger and reaches the cool Pacific coast, so it is more varied, with Pinot Noir, Chardonnay and old-vine Zinfandel as well as Cabernet. Sonoma is generally cheaper and more relaxed to visit, with longer distances between wineries.",
  },
  {
    questions: [
      "What is the difference between Rioja and Ribera del Duero?",
      "rioja vs ribera",
      "which spanish red is bolder",
      "tinto fino vs rioja tempranillo",
      "is Ribera bolder than Rioja",
    ],
    cueWords: "spain",
    answer:
      "Both are based on Tempranillo. Rioja is often a blend, traditionally aged in American oak, and is medium-bodied and mellow, with red fruit and vanilla. Ribera del Duero comes from a high plateau with hot days and cold nights, and is darker, fuller and more tannic. Rioja usually offers more maturity for the money.",
  },
  {
    questions: [
      "What is the difference between the Côte de Nuits and the Côte de Beaune?",
      "what is the cote d'or",
      "subregions of burgundy",
      "why is burgundy so complicated",
    ],
    cueWords: "burgundy",
    answer:
      "They are the two halves of Burgundy's Côte d'Or. The northern Côte de Nuits makes the greatest reds, in villages such as Gevrey-Chambertin and Vosne-Romanée. The Côte de Beaune makes the greatest whites, in Meursault and Puligny-Montrachet, and gentler reds. Inheritance has split the vineyards among many owners, so one name can mean dozens of different wines. Pinot Noir and Chardonnay are the grapes throughout.",
  },
  {
    questions: [
      "Why does New Zealand Sauvignon Blanc taste so different from Sancerre?",
      "marlborough vs loire sauvignon",
      "why is kiwi sauvignon so pungent",
      "french vs new zealand sauvignon blanc",
      "why is Marlborough Sauvignon so pungent",
    ],
    cueWords: "loire grapefruit",
    answer:
      "Marlborough's intense sunlight, cool nights and machine harvesting, followed by cold fermentation in steel, maximise the compounds that smell of passion fruit and cut grass. Many also keep a few grams of sugar. Sancerre, grown on limestone and flint and often aged on its lees, is drier-tasting, subtler and more citrusy and stony. The grape is the same; climate, soil and winemaking account for the difference.",
  },
  {
    questions: [
      "How does Argentine Malbec differ from French?",
      "cahors vs mendoza",
      "is malbec originally french",
      "why is argentina known for malbec",
      "where is Malbec originally from",
    ],
    cueWords: "cahors mendoza",
    answer:
      "Malbec comes from south-west France, where Cahors makes it dark, firm and earthy. It was taken to Argentina in the 1850s and thrived in Mendoza's dry, sunny, high-altitude vineyards, which give plusher wine with ripe plum and violet flavours and softer tannins. Argentina now grows about three-quarters of the world's Malbec.",
    detail: "Both are dry, deeply coloured reds that suit grilled meat.",
  },
  {
    questions: [
      "Is all Bordeaux red and expensive?",
      "is there white bordeaux",
      "is cheap bordeaux any good",
      "where to find value in bordeaux",
    ],
    cueWords: "affordable",
    answer:
      "Bordeaux is neither all red nor all expensive. The famous châteaux are under 5% of production, and most Bordeaux is modestly priced, Merlot-based red. About a tenth is white, from Sauvignon Blanc and Sémillon, either dry or sweet like Sauternes. For value, look to Castillon, Fronsac, Blaye, Lalande-de-Pomerol and the Médoc's Crus Bourgeois.",
  },
  {
    questions: [
      "How many grapes are allowed in Châteauneuf-du-Pape?",
      "thirteen grape varieties",
      "what does chateauneuf du pape mean",
      "why the crest on the bottle",
    ],
    cueWords: "pope thirteen",
    answer:
      "Châteauneuf-du-Pape allows thirteen grapes by tradition, or eighteen counting colour variants, though most reds are mainly Grenache with Syrah and Mourvèdre. The name means the pope's new castle, after the summer residence built when the papacy was at Avignon in the 1300s. The embossed crossed keys recall that history and mark estate-bottled wine.",
  },
  {
    questions: [
      "What are the Beaujolais crus?",
      "list the ten crus",
      "is beaujolais part of burgundy",
      "morgon vs fleurie",
      "what is cru Beaujolais",
    ],
    cueWords: "morgon fleurie",
    answer:
      "They are the ten best areas of Beaujolais, just south of Burgundy proper, all making red from Gamay. Chiroubles, Fleurie, Saint-Amour, Brouilly and Régnié tend to be lighter and floral. Côte de Brouilly, Juliénas, Chénas, Morgon and Moulin-à-Vent are firmer and can age for a decade. Their labels often omit the word Beaujolais.",
  },
  {
    questions: [
      "What is the difference between traditional and modern Barolo or Rioja?",
      "what were the barolo wars",
      "what does modern style mean",
      "what is international style or parkerisation",
      "what is Parkerisation or the international style",
    ],
    cueWords: "modernist traditionalist",
    answer:
      "Traditional producers use long ageing in large or old barrels, giving paler, savoury wines. Modernists pick riper and use small new French oak, for darker, fruitier wines that are approachable sooner. That richer international style spread in the 1990s, encouraged by critics such as Robert Parker. Most estates now sit somewhere in between.",
  },
  {
    questions: [
      "Is Carmenère the same as Merlot?",
      "chile's lost grape",
      "why was carmenere mistaken for merlot",
      "carmenere history",
      "why is Carmenère called the lost grape",
    ],
    cueWords: "chile",
    answer:
      "Carmenère and Merlot are different grapes, though Chile mistook one for the other for over a century. Carmenère is an old Bordeaux grape that almost vanished from France after phylloxera, and was identified in Chilean Merlot vineyards in 1994. It ripens several weeks later than Merlot and has a distinctive note of green pepper, paprika and dark chocolate.",
  },
  {
    questions: [
      "Is Prosecco a grape or a place?",
      "what is glera",
      "why is there australian prosecco",
      "where does prosecco come from",
    ],
    cueWords: "australian",
    answer:
      "Legally, Prosecco is a place: a protected area of the Veneto and Friuli in north-east Italy. The grape was also called Prosecco until 2009, when Italy renamed it Glera so that the name could be protected. Australia had already planted it and still treats Prosecco as a grape name, which the EU disputes.",
  },
  {
    questions: [
      "Is Vouvray sweet or dry?",
      "how to tell if chenin blanc is sweet",
      "are alsace wines sweet",
      "is gewurztraminer always sweet",
      "how do I know if Chenin Blanc or Gewürztraminer is sweet",
    ],
    cueWords: "alsace",
    answer:
      "These wines can be dry or sweet. On Vouvray and other Loire Chenin Blanc, sec is dry, tendre or demi-sec off-dry, and moelleux sweet; South African Chenin is usually dry. In Alsace, Riesling is generally dry, while Gewurztraminer and Pinot Gris often have some sweetness. Alsace labels have had to indicate sweetness since the 2021 vintage.",
  },
  {
    questions: [
      "Is French wine better than other wine?",
      "which country makes the best wine",
      "why is france so famous for wine",
      "is imported wine better than local",
    ],
    cueWords: "france superior",
    answer:
      "No country is best. France earned its fame through centuries of matching grapes to sites, and its varieties and methods became the world's models, but it makes dull wine too. Italy, Spain, Germany, the Americas, Australia, New Zealand and South Africa all make great bottles. The producer and your own taste matter more than the flag.",
  },
  {
    questions: [
      "What are the most famous wines in the world?",
      "what is the best wine in the world",
      "iconic bucket list bottles",
      "what is DRC or petrus",
    ],
    cueWords: "iconic legendary drc petrus",
    answer:
      "There is no single best, but the most revered include Domaine de la Romanée-Conti (DRC) in Burgundy; Pétrus, Lafite, Latour and Yquem in Bordeaux; Krug in Champagne; Italy's Sassicaia and Monfortino; Spain's Vega Sicilia; Australia's Penfolds Grange; and Napa's Screaming Eagle. Their prices reflect rarity and fame as much as taste.",
  },
  {
    questions: [
      "Is Tokaji the same as Tokay?",
      "tocai friulano vs tokaji",
      "is all tokaji sweet",
      "what is hock or sack",
      "what are hock and sack",
    ],
    cueWords: "hungary",
    answer:
      "Tokay is the old English spelling of Hungary's Tokaji, which comes both sweet and dry. The name was once borrowed for unrelated wines, now called Pinot Gris in Alsace, Friulano in Italy and Topaque in Australia. Other antique English names include hock, for German Rhine wine, and sack, for Sherry.",
  },
  {
    questions: [
      "Why is Barolo so pale yet so tannic?",
      "why does nebbiolo look light but taste strong",
      "why does barolo need so long",
      "why is barolo called the king of wines",
    ],
    cueWords: "nebbiolo",
    answer:
      "Barolo's grape, Nebbiolo, has a great deal of tannin and acidity but unstable pigments, so the wine turns pale garnet within a few years while staying very firm. That structure is why Barolo traditionally needs a decade of ageing, and why it lasts so long. Its royal nickname comes from its popularity with the House of Savoy. Decant it, and drink it with rich food.",
  },
  {
    questions: [
      "Why is Burgundy so expensive?",
      "why have burgundy prices gone up so much",
      "is there any affordable burgundy",
      "where to find value in burgundy",
      "why does good red Burgundy cost a fortune",
    ],
    cueWords: "price scarcity",
    answer:
      "Supply is tiny and demand is worldwide. The best vineyards are only a few hectares each, split among many growers, and Pinot Noir gives small, unreliable crops that frost and hail often cut further. For value, try a good producer's Bourgogne, or villages in the Côte Chalonnaise and Mâconnais, such as Mercurey, Givry and Saint-Véran.",
    detail: "Its prestige attracts collectors and investors, and the land can't be expanded.",
  },
  {
    questions: [
      "Why does Californian wine taste different from French?",
      "napa cabernet vs bordeaux",
      "why is american wine fruitier and sweeter",
      "california vs france style",
      "how does Napa Cabernet compare with Bordeaux",
    ],
    cueWords: "american",
    answer:
      "Mostly because of climate. California is warmer and sunnier, so the grapes get riper, giving fuller, fruitier wines with more alcohol and softer acidity, often with more new oak. French wines tend to be lighter, earthier and firmer, and made with meals in mind. Some big American brands also leave in a little sugar. Cool coastal sites narrow the gap.",
    detail: "It is the classic contrast between New World and Old World styles.",
  },
  {
    questions: [
      "How does Oregon Pinot Noir differ from Californian and Burgundy?",
      "oregon vs california pinot",
      "new world pinot noir vs burgundy",
      "where does the best pinot noir come from",
      "how does Willamette Pinot compare with Burgundy",
    ],
    cueWords: "oregon",
    answer:
      "Burgundy, with its cool climate, is the most savoury, earthy and high in acidity. California is warmer, so its Pinot Noir is generally riper, fuller and sweeter-fruited, with more alcohol. Oregon's Willamette Valley sits between them, combining bright red fruit with some earthiness. New Zealand and Germany are other excellent sources.",
  },
  {
    questions: [
      "Why does Italian wine taste so sharp?",
      "why is chianti so acidic and dry",
      "italian reds seem sour on their own",
      "why do european reds taste thin",
      "why are Italian reds so acidic",
    ],
    cueWords: "sour",
    answer:
      "Italy's main red grapes, including Sangiovese, Barbera and Nebbiolo, are naturally high in acidity, and often in tannin, and the wines are made to go with food. Tomato, olive oil, cheese and salt make them taste rounder and fruitier. For a softer style, look south, to Primitivo, Nero d'Avola or Montepulciano d'Abruzzo.",
  },
  {
    questions: [
      "Which Italian wines are made from Sangiovese?",
      "tuscan reds explained",
      "what grape is in tuscan wine",
      "other names for sangiovese",
      "are Chianti and Brunello the same grape",
    ],
    cueWords: "tuscany",
    answer:
      "Most of Tuscany's classic reds: Chianti, Chianti Classico, Brunello and Rosso di Montalcino, Vino Nobile di Montepulciano and Morellino di Scansano. Montalcino's wines must be pure Sangiovese, while the others may include some other grapes. All share sour cherry fruit, firm tannin and high acidity, and differ through site and length of ageing.",
  },
  {
    questions: [
      "Why does German wine have a sugary reputation?",
      "what is liebfraumilch",
      "what happened to blue nun",
      "does germany make red wine",
      "is all German wine sweet",
    ],
    cueWords: "blue nun liebfraumilch",
    answer:
      "Because in the 1970s and 80s Germany exported huge amounts of cheap, sweetish Liebfraumilch, made mostly from Müller-Thurgau rather than Riesling. Today about two-thirds of German wine is dry or off-dry. Roughly a third of the vineyards grow red grapes, and the country is the world's third-largest grower of Pinot Noir, called Spätburgunder.",
  },
  {
    questions: [
      "Is all Australian wine big and jammy?",
      "why is australian shiraz so strong",
      "does australia make elegant wine",
      "is australian wine just cheap brands",
    ],
    cueWords: "aussie",
    answer:
      "Australian wine isn't all big and jammy. The image comes from warm regions such as the Barossa Valley, where Shiraz gets very ripe, and from inexpensive export brands. Australia also has many cool areas: try Pinot Noir and Chardonnay from Tasmania or the Yarra Valley, dry Riesling from Clare and Eden Valleys, or Cabernet from Margaret River.",
  },
  {
    questions: [
      "Why do sommeliers love Riesling?",
      "why is riesling underrated",
      "what is so special about riesling",
      "why do wine geeks like high acid wines",
      "why are wine geeks obsessed with Riesling",
    ],
    cueWords: "experts",
    answer:
      "Because it is extraordinarily versatile. Riesling's high acidity makes it refreshing and good with almost any food, including spicy dishes, and lets it age for decades. It ranges from bone dry to lusciously sweet, is rarely oaked and shows its vineyard clearly. Since many people wrongly assume that it is always sweet, it also stays good value.",
    detail: "Its alcohol is often low as well.",
  },
  {
    questions: [
      "Why is Cabernet Sauvignon so popular?",
      "why is cabernet called the king of grapes",
      "why is cabernet blended with merlot",
      "why is cabernet grown everywhere",
    ],
    cueWords: "popular",
    answer:
      "Cabernet Sauvignon is easy to grow in any warm climate, and tastes recognisably of blackcurrant wherever it is planted. Its thick skins give deep colour and firm tannin, so it takes well to oak and ages for decades, and Bordeaux and Napa lend it prestige. It is often blended with Merlot, which ripens earlier and fills out its middle with softer fruit.",
  },
  {
    questions: [
      "Why does Pinotage divide opinion?",
      "why does pinotage taste of coffee or burnt rubber",
      "is pinotage any good",
      "south african reds taste smoky",
      "why does Pinotage taste of burnt rubber or coffee",
    ],
    cueWords: "south africa",
    answer:
      "Carelessly made Pinotage can smell of acetone or burnt rubber, which earned it a bad name, and a popular modern style gets a strong coffee flavour from heavily toasted oak. Well-made examples are quite different, with ripe plum and berry fruit and gentle smoke. Try one from a Stellenbosch specialist before making up your mind.",
  },
  {
    questions: [
      "Why is Provence rosé so pale?",
      "what makes provence rose special",
      "why is some rose so expensive",
      "what grapes are in rose",
      "is paler rosé better",
    ],
    cueWords: "whispering angel",
    answer:
      "The grapes, mainly Grenache, Cinsault and Syrah, are picked cool and pressed straight away, so the juice has almost no contact with the skins. That gives a dry, delicate, very pale wine. Rosé can be made from any red grape, and colour is no guide to quality. Fashion and packaging account for much of the price of famous brands.",
  },
  {
    questions: [
      "Why is Sherry so cheap and unfashionable?",
      "is sherry only for grandmothers",
      "why is spanish or portuguese wine such good value",
      "why is chilean wine so cheap",
      "why is Spanish or Chilean wine so inexpensive",
    ],
    cueWords: "portuguese",
    answer:
      "Price follows demand more than quality. Sherry's image was fixed by sweet blends in the 1970s, and sales have fallen since, so long-aged dry styles are bargains. More generally, Spain, Portugal and Chile have plentiful vineyards, dependable sunshine and lower land and labour costs, and lack the prestige that lets Burgundy or Napa charge more.",
  },
  {
    questions: [
      "Why is Amarone so expensive and strong?",
      "why does amarone cost so much",
      "is amarone sweet or dry",
      "why is brunello so pricey",
    ],
    cueWords: "dried",
    answer:
      "Amarone's grapes are dried for about three months, losing a third or more of their weight, so each bottle needs far more fruit, and the concentrated sugar ferments to 15-16% alcohol. It tastes rich and raisiny but is essentially dry. Like Brunello, it must also be aged for years before sale, which adds to the cost.",
  },
  {
    questions: [
      "What makes Georgian wine different?",
      "why is georgia called the cradle of wine",
      "wine made in buried clay pots",
      "are georgian wines sweet",
      "what is qvevri wine",
    ],
    cueWords: "georgia kvevri",
    answer:
      "Georgia has made wine for about 8,000 years and has over 500 native grapes, led by red Saperavi and white Rkatsiteli. Its traditional wines ferment with their skins in buried clay jars called qvevri, which makes the whites amber and tannic. Most are dry, although semi-sweet reds are a popular speciality too.",
  },
  {
    questions: [
      "Is wine made in every US state?",
      "is there good american wine outside california",
      "best wine states",
      "is new york or virginia wine any good",
      "which states besides California make good wine",
    ],
    cueWords: "america",
    answer:
      "All 50 states have wineries, although California makes about 80% of the total. Washington is excellent for Cabernet and Syrah, Oregon for Pinot Noir, and New York's Finger Lakes for Riesling. Virginia, Texas and Michigan are improving quickly. States with harsh winters or humid summers often rely on hybrid grapes.",
  },
  {
    questions: [
      "Why is Alsace wine labelled like German wine?",
      "is alsace french or german",
      "alsace vs german riesling",
      "why does alsace name the grape",
    ],
    cueWords: "flute",
    answer:
      "Alsace is in France, but it borders Germany and has changed hands several times, so it shares Germany's grapes, tall bottles and habit of naming the variety. Its sunny, dry climate gives fuller wines. Alsace Riesling is usually dry and around 13% alcohol, while German Riesling, especially from the Mosel, is often lighter and may be sweeter.",
  },
  {
    questions: [
      "Which grapes go into Bordeaux?",
      "what are the five bordeaux varieties",
      "what is red bordeaux made from",
      "what grapes are in white bordeaux",
    ],
    cueWords: "permitted",
    answer:
      "Red Bordeaux is usually a blend of Merlot, the most planted grape, with Cabernet Sauvignon and Cabernet Franc, and sometimes a little Petit Verdot, Malbec or Carmenère. Whites, both dry and sweet, use Sauvignon Blanc, Sémillon and Muscadelle. Blending grapes that ripen at different times is insurance against the region's changeable weather.",
  },
  {
    questions: [
      "Which grapes go into Port and Sherry?",
      "what is port made from",
      "what is sherry made from",
      "is port made from red wine",
    ],
    cueWords: "palomino touriga",
    answer:
      "Port is a blend of native Douro grapes, chiefly Touriga Nacional, Touriga Franca, Tinta Roriz, Tinta Barroca and Tinto Cão, fortified with grape spirit during fermentation. Sherry is made from white grapes: Palomino for all the dry styles, and sun-dried Pedro Ximénez or Moscatel for the sweet ones. Its dark colours come from ageing.",
  },
  {
    questions: [
      "What is the difference between Côtes du Rhône and Châteauneuf-du-Pape?",
      "is chateauneuf a cotes du rhone",
      "gigondas vs chateauneuf",
      "rhone quality levels",
      "is Châteauneuf just a fancy Côtes du Rhône",
    ],
    cueWords: "gigondas",
    answer:
      "Both are southern Rhône blends led by Grenache, with Syrah and Mourvèdre. Côtes du Rhône is the broad regional appellation: juicy, inexpensive and best young. Châteauneuf-du-Pape is a top cru within the region, with lower yields and riper grapes, so it is richer, longer-lived and several times the price. Gigondas and Vacqueyras are similar crus for less.",
  },
];
