import type { Explanation } from "./types";

export const HISTORY_AND_LEARNING_EXPLANATIONS: Explanation[] = [
  {
    questions: [
      "Where was wine invented?",
      "history of wine",
      "how old is winemaking",
      "who first made wine",
      "oldest wine country",
      "who invented wine",
      "when did people start making wine",
      "who first made wine and when",
      "how long have people been making wine",
      "How far back does winemaking go, and who started it?",
      "what is the history of wine",
      "which country made wine first",
    ],
    cueWords: "origin history discovered earliest ancient",
    answer:
      "The earliest firm evidence of grape wine comes from Georgia, in the Caucasus, where residues in clay jars date to about 6000 BC, some 8,000 years ago. The oldest known winery, in Armenia, dates to about 4100 BC. Phoenicians, Greeks and Romans spread vines around the Mediterranean, and European colonists later took them worldwide.",
    detail:
      "It was probably discovered by accident, since wild yeast ferments any crushed grapes left in a jar. Iran has traces from about 5400 BC. The Egyptians recorded winemaking in tomb paintings, and medieval monks later refined it.",
  },
  {
    questions: [
      "What is the oldest bottle of wine?",
      "speyer wine bottle",
      "oldest wine ever drunk",
      "is shipwreck wine drinkable",
      "what is the oldest wine still drinkable",
    ],
    cueWords: "ever world shipwreck",
    answer:
      "The oldest known unopened bottle is the Speyer bottle, from a Roman tomb in Germany, dated to about AD 325. Liquid wine some 300 years older was found in a funeral urn in Carmona, Spain. Among drinkable wines, Madeira from the 1700s can still be superb, and Champagne from an 1840s Baltic shipwreck was tasted in 2010.",
  },
  {
    questions: [
      "What was ancient wine like?",
      "what did roman wine taste like",
      "why did greeks water their wine",
      "was wine in biblical times alcoholic",
      "what did Roman or biblical wine taste like",
      "why did the Greeks water their wine",
    ],
    cueWords: "jesus medieval diluted",
    answer:
      "Ancient wine was certainly alcoholic, but often oxidised, and flavoured with resin, honey, herbs or seawater to preserve it or hide spoilage. The most prized kinds were sweet, made from dried grapes. Greeks and Romans usually mixed it with two or three parts of water, and thought drinking it neat uncivilised. Retsina is a distant descendant.",
  },
  {
    questions: [
      "Did Dom Pérignon invent Champagne?",
      "who invented sparkling wine",
      "history of champagne",
      "why do we celebrate with champagne",
    ],
    cueWords: "monk history",
    answer:
      "Dom Pérignon didn't invent Champagne. The monk improved blending and pressing in the late 1600s, but bubbles were then seen as a fault. The English scientist Christopher Merret described adding sugar to make wine sparkle in 1662, and Limoux claims an earlier date. Champagne's link with celebration grew from royal courts and clever nineteenth-century marketing. Madame Clicquot's cellar invented riddling in 1816.",
  },
  {
    questions: [
      "What was the Judgment of Paris?",
      "1976 paris tasting",
      "when california beat france",
      "how did napa become famous",
      "what was the 1976 Judgement of Paris tasting",
    ],
    cueWords: "california beat france",
    answer:
      "The Judgment of Paris was a blind tasting organised by the merchant Steven Spurrier in 1976, in which French judges ranked Californian wines above top Bordeaux and Burgundy. The winners were Stag's Leap Wine Cellars' 1973 Cabernet and Chateau Montelena's 1973 Chardonnay. It showed that great wine could be made outside France, and made Napa's name.",
  },
  {
    questions: [
      "Why do people look down on Merlot or Chardonnay?",
      "what is the sideways effect",
      "anything but chardonnay",
      "why does merlot have a bad reputation",
      "did the movie Sideways hurt Merlot",
      "what does anything but Chardonnay mean",
    ],
    cueWords: "reputation hate abc bad rap",
    answer:
      "Both became so popular in the 1990s that a flood of bland Merlot and over-oaked Chardonnay caused a backlash, and the 2004 film Sideways made Merlot a joke. The grapes aren't to blame. Merlot makes Pétrus and most of Saint-Émilion, and Chardonnay makes white Burgundy and much Champagne. Unfashionable Merlot is often good value.",
    detail: "After the film, Merlot sales dipped slightly in the US while Pinot Noir's soared.",
  },
  {
    questions: [
      "Is sweet wine lower in quality?",
      "is it unsophisticated to like sweet wine",
      "are dry wines better than sweet",
      "is red wine better than white",
      "why do wine people look down on sweet wine",
    ],
    cueWords: "snobs embarrassed",
    answer:
      "Sweetness and colour are matters of style, not quality. Sauternes, Tokaji and German Riesling are among the world's finest and longest-lived wines. The prejudice comes from cheap bottles that use sugar to hide dull fruit. In a good sweet wine, acidity keeps the finish fresh. Drink what you enjoy.",
    detail: "Preference is personal, and many experts love sweet wines.",
  },
  {
    questions: [
      "Is wine tasting nonsense?",
      "can experts really tell wines apart",
      "white wine dyed red study",
      "are sommeliers making it up",
      "can anyone really taste the difference in a blind test",
      "can experts really tell wines apart blind",
      "are wine experts consistent",
      "I've read that even judges can't tell good wine from bad. Is it all made up?",
      "can people really taste the difference between wines",
      "is wine tasting subjective",
      "can experts tell cheap wine from expensive wine blind",
    ],
    cueWords: "bogus fake study dyed pretentious judges studies",
    answer:
      "Wine tasting isn't nonsense, but it is less precise than it sounds. Studies show that colour, price and labels sway everyone, and that judges often score the same wine differently. Yet trained tasters do identify grapes, regions and faults blind far more often than chance, and acidity, tannin and many aromas are measurable. Trust descriptions more than exact scores. Much of the skill is practice, memory and vocabulary, and enjoyment remains subjective.",
    detail:
      "Blind studies also find that most untrained people can't reliably pick the dearer wine, while experts do somewhat better.",
  },
  {
    questions: [
      "Does wine taste better on fruit days?",
      "biodynamic tasting calendar",
      "root day vs fruit day",
      "does the moon affect how wine tastes",
    ],
    cueWords: "root day calendar",
    answer:
      "There is no good evidence that it does. The biodynamic calendar divides days into fruit, flower, leaf and root according to the moon, and some merchants schedule tastings by it. A controlled blind study in New Zealand, published in 2017, found no effect. Temperature, glassware, food and mood matter much more.",
  },
  {
    questions: [
      "Does wine get stronger with age?",
      "does alcohol content increase in the bottle",
      "does open wine lose its alcohol",
      "does wine get sweeter as it ages",
      "is older wine more alcoholic",
      "does the alcohol content rise as wine ages",
      "does alcohol evaporate from an open bottle",
      "is aged wine more alcoholic",
      "Will a bottle have more alcohol in it after twenty years?",
    ],
    cueWords: "potent increase lose years older",
    answer:
      "The alcohol is fixed when fermentation ends and stays virtually the same in the bottle, however old it gets. An opened bottle loses very little over a few days, so stale wine is just as strong. Sugar doesn't increase either; in fact, old sweet wines tend to taste drier. Only aroma, colour and texture change.",
    detail:
      "Yeast makes alcohol from sugar, and there is no active yeast in a finished bottle. An old wine may seem stronger, because the alcohol stands out more once the fruit and tannin have faded.",
  },
  {
    questions: [
      "How can I learn more about wine?",
      "best wine books for beginners",
      "how to get into wine as a hobby",
      "wine podcasts or courses",
      "how do I become knowledgeable about wine",
      "what is a good wine book for a beginner",
      "how do I get into wine",
      "I'd like to understand wine better. What's the best way to teach myself?",
      "how can I become more knowledgeable about wine",
      "what should I read to learn about wine",
    ],
    cueWords: "study course class resources educate",
    answer:
      "Taste widely and comparatively, keep brief notes, and learn the main half-dozen grapes before tackling regions. Wine Folly is a friendly first book, Karen MacNeil's The Wine Bible goes deeper, and The World Atlas of Wine is the standard for maps. Shop tastings, a monthly group with friends or a WSET Level 1 or 2 course speed things up.",
    detail:
      "Practice matters most, so taste side by side, and ask questions in shops, restaurants and wineries. Maps help, since most European wines are named after places.",
  },
  {
    questions: [
      "What is a sommelier?",
      "how do I become a sommelier",
      "master sommelier vs master of wine",
      "what does a sommelier do",
      "how does a Master Sommelier differ from a Master of Wine",
      "What exactly does a sommelier do, and do they need a qualification?",
      "what training does a sommelier need",
      "what is a Master of Wine",
      "how hard is the Master Sommelier exam",
    ],
    cueWords: "certification certified qualification exam steward oenophile connoisseur",
    answer:
      "A sommelier is a wine professional who chooses, stores and serves a restaurant's wine and advises guests. Most learn on the job and take exams, such as the four levels of the Court of Master Sommeliers. Master of Wine is a separate, more academic title; only a few hundred people hold either top qualification. An amateur enthusiast is an oenophile. Their job includes pairing wine with food and finding something within your budget.",
    detail:
      "The word isn't legally protected, so no certificate is required, though WSET courses and restaurant experience are the usual route. The exams cover theory, service and blind tasting. Oenophile simply means wine lover.",
  },
  {
    questions: [
      "What is WSET?",
      "which wine certification should I take",
      "can I skip WSET level 1",
      "how hard is WSET level 2 or 3",
      "which wine qualification should I take",
    ],
    cueWords: "certificate level diploma",
    answer:
      "WSET, the Wine & Spirit Education Trust, runs the most widely recognised wine courses, in four levels. Level 1 takes a day. Level 2 covers the main grapes and regions in about 28 hours of study, and keen amateurs can start there. Level 3 is a big step up, with written answers and blind tasting, and the Diploma takes around two years.",
  },
  {
    questions: [
      "How do I pronounce common wine names?",
      "how to say pinot noir or merlot",
      "pronunciation of gewurztraminer viognier rioja",
      "how is moet or sommelier pronounced",
      "is the t in Moët silent",
      "how do you say Gewürztraminer or Viognier",
      "how do you pronounce Rioja or sommelier",
    ],
    cueWords: "pronounced",
    answer:
      "Here are the usual stumbling blocks: Pinot Noir is PEE-noh NWAHR, Merlot mer-LOH, Sauvignon Blanc SOH-vin-yon BLAHN, Viognier vee-ON-yay, Gewürztraminer guh-VURTS-trah-mee-ner, Riesling REES-ling, Rioja ree-OH-hah, Chianti kee-AHN-tee, Chablis shah-BLEE, Moët mo-WET, Veuve Clicquot vuhv klee-KOH and sommelier som-el-YAY. Pointing at the list is always acceptable too, and nobody who sells wine will mind.",
    detail:
      "Cabernet is ka-ber-NAY, Syrah see-RAH, Sangiovese san-joh-VAY-zay, Tempranillo tem-prah-NEE-yoh, Beaujolais boh-zhuh-LAY and Châteauneuf-du-Pape shah-toh-NUF doo PAHP. The t in Moët is pronounced, and Meritage rhymes with heritage.",
  },
  {
    questions: [
      "When did wine start coming in corked bottles?",
      "who invented the corkscrew",
      "how was wine stored before glass",
      "when were screw caps and wine boxes invented",
      "what was wine kept in before glass",
    ],
    cueWords: "history amphora invented",
    answer:
      "Corked bottles arrived in the 1600s, when English coal furnaces made glass strong enough; before that, wine lived in clay jars or barrels and was drunk young. Corkscrews are mentioned by 1681 and were first patented in 1795. Cylindrical bottles that could lie down made ageing possible. Wine screw caps and the Australian wine box both date from around the 1960s.",
  },
  {
    questions: [
      "How did Prohibition affect wine?",
      "american wine history",
      "how did wineries survive prohibition",
      "what were grape bricks",
    ],
    cueWords: "1920s",
    answer:
      "US Prohibition, from 1920 to 1933, closed most American wineries. A few survived by making sacramental wine, and growers sold grapes and concentrate bricks to households, which could legally ferment 200 gallons a year. Fine varieties were replaced with tough ones that shipped well, and quality took until the 1960s to recover.",
  },
  {
    questions: [
      "What kind of wine is used for communion?",
      "what is sacramental or altar wine",
      "why did monks make wine",
      "who is the god of wine",
      "what is sacramental wine",
    ],
    cueWords: "church mass monks bacchus",
    answer:
      "Altar wine is ordinary grape wine, red or white, and often sweet and lightly fortified so that it keeps; some churches use grape juice. The need for it made monasteries the great winegrowers of medieval Europe, and Cistercian monks mapped Burgundy's vineyards. Wine was sacred earlier too, to the Greek Dionysus and the Roman Bacchus.",
  },
  {
    questions: [
      "What does in vino veritas mean?",
      "where does the word wine come from",
      "how to say cheers in other languages",
      "why is it called a toast",
      "how do you say cheers in French or Italian",
    ],
    cueWords: "latin origin word",
    answer:
      'It is Latin for "in wine there is truth", meaning that drink loosens tongues. The word wine itself comes from the Latin vinum. A toast is named after the spiced toasted bread once dropped into the cup. To make one abroad, say santé in French, salute in Italian, salud in Spanish or zum Wohl in German.',
  },
  {
    questions: [
      "What were the big wine scandals?",
      "austrian antifreeze scandal",
      "who is rudy kurniawan",
      "the jefferson bottles",
      "who was Rudy Kurniawan",
    ],
    cueWords: "antifreeze fraud",
    answer:
      "In 1985 some Austrian producers were caught sweetening wine with diethylene glycol, which led to some of the world's strictest wine laws. The same year, a bottle supposedly owned by Thomas Jefferson sold for a record price and was later widely judged a fake. Rudy Kurniawan was convicted in 2013 of counterfeiting millions of dollars' worth of rare wine.",
  },
  {
    questions: [
      "What are good films about wine?",
      "wine documentaries to watch",
      "wine movies",
      "entertaining wine memoirs",
      "recommend a wine documentary",
    ],
    cueWords: "movie netflix watch",
    answer:
      "For documentaries, try Somm, about the Master Sommelier exam, Sour Grapes, about a famous fraud, and A Year in Burgundy. Sideways, Bottle Shock and the series Drops of God are good dramas. For reading, Kermit Lynch's Adventures on the Wine Route and Bianca Bosker's Cork Dork are both entertaining and informative.",
  },
  {
    questions: [
      "How do I get a job in wine?",
      "how to become a winemaker",
      "can I work a harvest",
      "how much does it cost to start a winery",
      "how do I become a winemaker or work a harvest",
    ],
    cueWords: "career industry start winery",
    answer:
      "Start in a wine shop, restaurant or tasting room, or work a harvest, which takes six to twelve weeks of hard labour and needs no experience. WSET qualifications help in the trade, and winemakers usually study oenology. Owning a vineyard takes a great deal of capital and five years or more before any income, so many begin by buying grapes.",
  },
  {
    questions: [
      "Should grape names be capitalised?",
      "how to write a wine name on a menu",
      "how to list a wine properly",
      "which part of the label is the producer",
      "how do I write a wine's name correctly",
    ],
    cueWords: "capitalize uppercase menu",
    answer:
      'Styles differ, but most wine writing capitalises both grapes and places, and places always take a capital. List a wine as producer, wine or vineyard name, grape or appellation, then vintage: for example, Ridge, Monte Bello, Santa Cruz Mountains, 2016. If you can\'t spot the producer, look for "bottled by" in the small print.',
  },
  {
    questions: [
      "Which wine critics should I follow?",
      "how do critics taste and score",
      "are wine reviews paid for",
      "why do critics disagree",
      "why do critics give the same wine different scores",
      "are reviewers paid",
    ],
    cueWords: "magazine spectator suckling trust",
    answer:
      "Follow whoever best matches your own taste: try a few bottles that each recommends and compare. Jancis Robinson, Decanter, Vinous, Wine Advocate and Wine Spectator are well established. Reputable critics don't take payment for scores, though not all taste blind. They disagree because they weigh power and elegance differently, and many good wines are never reviewed.",
    detail: "Tasting is subjective, and bottles vary too.",
  },
  {
    questions: ["What is an oenophile?", "what is the word for someone who loves wine"],
    cueWords: "enophile connoisseur enology aficionado",
    answer:
      "An oenophile, pronounced EE-no-file, is a lover of wine, from the Greek oinos, meaning wine. A connoisseur is one with expert knowledge, and neither word implies a qualification. Oenology, or enology, is the science of winemaking, and viticulture is grape growing. A sommelier is a professional who selects and serves wine in a restaurant.",
  },
  {
    questions: [
      "Why is the drink called Port, Sherry or claret?",
      "where do wine names such as Sherry come from",
    ],
    cueWords: "etymology english",
    answer:
      "Most are English versions of place names. Port is named after Porto, the city from which it was shipped, and Sherry after Jerez in Spain. Claret, the British word for red Bordeaux, comes from clairet, the pale red that the region sent to England in the Middle Ages. Hock, for Rhine wine, is from the town of Hochheim.",
  },
  {
    questions: [
      "Why do winners spray Champagne, and why are ships launched with it?",
      "why is Champagne drunk at New Year",
    ],
    cueWords: "podium christen tradition celebration",
    answer:
      "Champagne became the drink of celebration through the French court and clever nineteenth-century marketing, which tied it to luxury, weddings and New Year. Breaking a bottle on a ship's bow continues much older offerings for good luck. Spraying it from the podium is usually traced to the racing driver Dan Gurney, at Le Mans in 1967.",
  },
  {
    questions: [
      "What is the oldest winery still operating?",
      "what is the oldest wine region or appellation",
    ],
    cueWords: "first demarcated",
    answer:
      "Germany's Staffelter Hof, on the Mosel, is documented from 862, and Château de Goulaine in the Loire and Ricasoli in Tuscany also claim some 900 years or more. The earliest legally defined regions were Chianti in 1716, Tokaj in the 1730s and the Douro in 1756. Winemaking itself is far older, going back about 8,000 years in Georgia.",
  },
];
