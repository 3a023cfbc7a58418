import type { Explanation } from "./types";

export const REGIONAL_QUESTIONS_EXPLANATIONS: Explanation[] = [
  {
    questions: [
      "What is the difference between the northern and southern Rhône?",
      "northern vs southern rhone",
      "is cotes du rhone syrah or grenache",
      "hermitage vs chateauneuf",
    ],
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
    answer:
      "Napa is a compact, warm valley that specialises in rich, expensive Cabernet Sauvignon. Neighbouring Sonoma is much larger and reaches the cool Pacific coast, so it is more varied, with Pinot Noir, Chardonnay and old-vine Zinfandel as well as Cabernet. Sonoma is generally cheaper and more relaxed to visit, with longer distances between wineries.",
  },
  {
    questions: [
      "What is the difference between Rioja and Ribera del Duero?",
      "rioja vs ribera",
      "which spanish red is bolder",
      "tinto fino vs rioja tempranillo",
    ],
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
    answer:
      "They are the two halves of Burgundy's Côte d'Or. The northern Côte de Nuits makes the greatest reds, in villages such as Gevrey-Chambertin and Vosne-Romanée. The Côte de Beaune makes the greatest whites, in Meursault and Puligny-Montrachet, and gentler reds. Inheritance has split the vineyards among many owners, so one name can mean dozens of different wines.",
  },
  {
    questions: [
      "Why does New Zealand Sauvignon Blanc taste so different from Sancerre?",
      "marlborough vs loire sauvignon",
      "why is kiwi sauvignon so pungent",
      "french vs new zealand sauvignon blanc",
    ],
    answer:
      "Marlborough's intense sunlight, cool nights and machine harvesting, followed by cold fermentation in steel, maximise the compounds that smell of passion fruit and cut grass. Many also keep a few grams of sugar. Sancerre, grown on limestone and flint and often aged on its lees, is drier-tasting, subtler and more citrusy and stony.",
  },
  {
    questions: [
      "How does Argentine Malbec differ from French?",
      "cahors vs mendoza",
      "is malbec originally french",
      "why is argentina known for malbec",
    ],
    answer:
      "Malbec comes from south-west France, where Cahors makes it dark, firm and earthy. It was taken to Argentina in the 1850s and thrived in Mendoza's dry, sunny, high-altitude vineyards, which give plusher wine with ripe plum and violet flavours and softer tannins. Argentina now grows about three-quarters of the world's Malbec.",
  },
  {
    questions: [
      "Is all Bordeaux red and expensive?",
      "is there white bordeaux",
      "is cheap bordeaux any good",
      "where to find value in bordeaux",
    ],
    answer:
      "No. The famous châteaux are under 5% of production, and most Bordeaux is modestly priced, Merlot-based red. About a tenth is white, from Sauvignon Blanc and Sémillon, either dry or sweet like Sauternes. For value, look to Castillon, Fronsac, Blaye, Lalande-de-Pomerol and the Médoc's Crus Bourgeois.",
  },
  {
    questions: [
      "How many grapes are allowed in Châteauneuf-du-Pape?",
      "thirteen grape varieties",
      "what does chateauneuf du pape mean",
      "why the crest on the bottle",
    ],
    answer:
      "Thirteen by tradition, or eighteen counting colour variants, though most reds are mainly Grenache with Syrah and Mourvèdre. The name means the pope's new castle, after the summer residence built when the papacy was at Avignon in the 1300s. The embossed crossed keys recall that history and mark estate-bottled wine.",
  },
  {
    questions: [
      "What are the Beaujolais crus?",
      "list the ten crus",
      "is beaujolais part of burgundy",
      "morgon vs fleurie",
    ],
    answer:
      "They are the ten best areas of Beaujolais, just south of Burgundy proper, all making red from Gamay. Chiroubles, Fleurie, Saint-Amour, Brouilly and Régnié tend to be lighter and floral. Côte de Brouilly, Juliénas, Chénas, Morgon and Moulin-à-Vent are firmer and can age for a decade. Their labels often omit the word Beaujolais.",
  },
  {
    questions: [
      "What is the difference between traditional and modern Barolo or Rioja?",
      "what were the barolo wars",
      "what does modern style mean",
      "what is international style or parkerisation",
    ],
    answer:
      "Traditional producers use long ageing in large or old barrels, giving paler, savoury wines. Modernists pick riper and use small new French oak, for darker, fruitier wines that are approachable sooner. That richer international style spread in the 1990s, encouraged by critics such as Robert Parker. Most estates now sit somewhere in between.",
  },
  {
    questions: [
      "Is Carmenère the same as Merlot?",
      "chile's lost grape",
      "why was carmenere mistaken for merlot",
      "carmenere history",
    ],
    answer:
      "No, though Chile mistook one for the other for over a century. Carmenère is an old Bordeaux grape that almost vanished from France after phylloxera, and was identified in Chilean Merlot vineyards in 1994. It ripens several weeks later than Merlot and has a distinctive note of green pepper, paprika and dark chocolate.",
  },
  {
    questions: [
      "Is Prosecco a grape or a place?",
      "what is glera",
      "why is there australian prosecco",
      "where does prosecco come from",
    ],
    answer:
      "Legally it is a place: a protected area of the Veneto and Friuli in north-east Italy. The grape was also called Prosecco until 2009, when Italy renamed it Glera so that the name could be protected. Australia had already planted it and still treats Prosecco as a grape name, which the EU disputes.",
  },
  {
    questions: [
      "Is Vouvray sweet or dry?",
      "how to tell if chenin blanc is sweet",
      "are alsace wines sweet",
      "is gewurztraminer always sweet",
    ],
    answer:
      "It can be either. On Vouvray and other Loire Chenin Blanc, sec is dry, tendre or demi-sec off-dry, and moelleux sweet; South African Chenin is usually dry. In Alsace, Riesling is generally dry, while Gewurztraminer and Pinot Gris often have some sweetness. Alsace labels have had to indicate sweetness since the 2021 vintage.",
  },
  {
    questions: [
      "Is French wine better than other wine?",
      "which country makes the best wine",
      "why is france so famous for wine",
      "is imported wine better than local",
    ],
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
    answer:
      "There is no single best, but the most revered include Domaine de la Romanée-Conti (DRC) in Burgundy; Pétrus, Lafite, Latour and Yquem in Bordeaux; Krug in Champagne; Italy's Sassicaia and Monfortino; Spain's Vega Sicilia; Australia's Penfolds Grange; and Napa's Screaming Eagle. Their prices reflect rarity and fame as much as taste.",
  },
  {
    questions: [
      "Is Tokaji the same as Tokay?",
      "tocai friulano vs tokaji",
      "is all tokaji sweet",
      "what is hock or sack",
    ],
    answer:
      "Tokay is the old English spelling of Hungary's Tokaji, which comes both sweet and dry. The name was once borrowed for unrelated wines, now called Pinot Gris in Alsace, Friulano in Italy and Topaque in Australia. Other antique English names include hock, for German Rhine wine, and sack, for Sherry.",
  },
];
