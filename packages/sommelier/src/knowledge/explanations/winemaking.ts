import type { Explanation } from "./types";

export const WINEMAKING_EXPLANATIONS: Explanation[] = [
  {
    questions: [
      "How is wine made?",
      "steps of the winemaking process",
      "how do grapes become wine",
      "what is wine made of",
      "what is vinification",
      "how are grapes turned into wine",
      "what are the steps of winemaking",
      "how is wine produced",
      "In simple terms, how does a bunch of grapes end up as wine?",
    ],
    cueWords: "process basics simple",
    answer:
      "Wine is made by fermenting grape juice: yeast turns the sugar into alcohol and carbon dioxide. Ripe grapes are picked and crushed; whites are pressed first, while reds ferment with their skins for colour and tannin. After one to three weeks the new wine is matured in tank or barrel for months or years, then clarified and bottled. Nothing but grapes is essential, though most producers add cultured yeast and a little sulphur dioxide.",
    detail: "Rosé gets only brief skin contact, and sparkling wine a second fermentation.",
  },
  {
    questions: [
      "What is fermentation?",
      "where does the alcohol in wine come from",
      "what does yeast do",
      "how long does fermentation take",
      "how does grape juice become alcoholic",
      "how does sugar turn into alcohol",
    ],
    cueWords: "convert",
    answer:
      "Fermentation is the process in which yeast consumes grape sugar and produces alcohol, carbon dioxide, heat and many flavour compounds. About 17 grams of sugar a litre gives 1% alcohol. It takes one to two weeks for reds and often longer for cool-fermented whites. If it runs to the end the wine is dry; stopped early, it stays sweet. The yeast may be wild, from the grape skins and cellar, or added by the winemaker.",
  },
  {
    questions: [
      "What is the difference between red and white wine?",
      "why is red wine red",
      "where does wine get its colour",
      "how are red and white made differently",
      "what makes red wine different from white",
      "what gives red wine its colour",
      "Is red wine from red grapes and white from green, or is there more to it?",
      "why are some wines red and others white",
      "can red wine be made from green grapes",
    ],
    cueWords: "skins juice clear pigment colour",
    answer:
      "Red wine is fermented with the skins of dark grapes, and white wine from juice alone. Nearly all grape juice is clear, so the skins supply the colour, through pigments called anthocyanins, along with tannin. That makes reds fuller and more drying, with berry flavours, while whites rely on acidity and taste of citrus, orchard or tropical fruit. Reds are also more often aged in oak, and served warmer.",
    detail:
      "That soaking is called maceration. Rosé lies in between, with only a few hours of skin contact.",
  },
  {
    questions: [
      "Can white wine be made from red grapes?",
      "white pinot noir",
      "is white wine only from green grapes",
      "what is a teinturier grape",
      "can black grapes make white wine",
      "how can Champagne be white if it uses Pinot Noir",
      "what is white Pinot Noir",
      "How can a white wine come from a black grape?",
    ],
    cueWords: "black grapes teinturier",
    answer:
      "White wine can be made from red grapes. The colour is in the skins and the juice is clear, so pressing red grapes gently and removing the skins at once gives white wine. Much Champagne is made this way from Pinot Noir, and called blanc de noirs. The exceptions are a few red-fleshed teinturier grapes, such as Alicante Bouschet and Saperavi.",
    detail:
      "The reverse isn't possible, since white grapes have no red pigment. Such wines are a little fuller than most whites, and may have a faint pink tinge. With a few hours of skin contact, you get rosé instead.",
  },
  {
    questions: [
      "How is rosé made?",
      "is rose just red and white mixed",
      "why is rose pink",
      "what is saignee",
      "what is rose wine",
      "how does rose get its pink colour",
      "is rosé just red and white mixed together",
      "what makes rosé pink",
      "where does rosé get its colour",
      "How does pink wine get its colour?",
      "is rosé a blend of red and white",
      "what grapes is rosé made from",
    ],
    cueWords: "blush blend pink",
    answer:
      "Rosé is made from red grapes whose juice stays in contact with the skins only briefly, from a couple of hours to a day or two, before fermenting like a white. In the saignée method, pink juice is bled off a tank of red. Blending red and white wine is uncommon for still rosé, but normal in Champagne. The longer the skin contact, the deeper the colour.",
    detail:
      "That brief soak is called maceration, and the palest wines are pressed straight away. Grenache, Cinsault and Pinot Noir are common grapes, and most rosé is dry.",
  },
  {
    questions: [
      "Is darker rosé sweeter?",
      "is pale rose better",
      "is all rose sweet",
      "how to pick a dry rose",
      "how do I pick a dry rosé",
    ],
    cueWords: "pink colour",
    answer:
      "A rosé's colour reflects the grape and the time on the skins, not sugar or quality. Deep pink Tavel is bone dry, while some pale blush wines are sweet. Most European rosé, especially from Provence, is dry; White Zinfandel, pink Moscato and Rosé d'Anjou are sweeter. Alcohol of 12% or more usually means dry. Darker ones usually have more body and fruit.",
  },
  {
    questions: [
      "What is orange wine?",
      "is orange wine made from oranges",
      "what is skin contact white",
      "amber wine",
      "why is orange wine orange",
      "what does orange wine taste like",
      "what is skin contact or amber wine",
      "I saw orange wine on a menu. Is it made with citrus?",
      "why is it called orange wine",
    ],
    cueWords: "oranges ramato",
    answer:
      "Orange wine is made from white grapes fermented with their skins, like a red, for days to months. No oranges are involved. The skin contact gives an amber colour, some tannin and flavours of dried apricot, tea and nuts. The method is thousands of years old in Georgia. Serve it cool, at about 13°C (55°F), with boldly flavoured food.",
    detail:
      "It is also called amber or skin-contact wine, and is usually dry. Traditional versions ferment in clay vessels called qvevri, or amphorae, and many are made as natural wines. Friuli and Slovenia led the modern revival.",
  },
  {
    questions: [
      "What is malolactic fermentation?",
      "what does malo or MLF mean",
      "malic to lactic acid",
      "why block malolactic conversion",
      "what does malolactic do to the taste",
      "what is the secondary fermentation that softens wine",
      "The tasting room guy said this wine went through malo. What's that?",
      "why do some wines go through malolactic conversion",
    ],
    cueWords: "conversion ml process",
    answer:
      "Malolactic fermentation is a step in which bacteria convert sharp malic acid, as in green apples, into softer lactic acid, as in milk. It makes wine rounder and creamier and can add a buttery note. Nearly all reds and much Chardonnay go through it. It is usually blocked in Riesling and Sauvignon Blanc to keep them crisp. It usually follows the alcoholic fermentation, and the buttery compound is diacetyl.",
    detail:
      "It is also called secondary fermentation, malo or MLF. Besides lowering the acidity, it makes the wine more stable, since the conversion can't then happen in the bottle.",
  },
  {
    questions: [
      "What are lees?",
      "what does sur lie mean",
      "what is batonnage",
      "lees ageing and stirring",
      "What does leesy mean?",
      "wine smells of dough or yoghurt",
      "why does my white wine taste like beer",
      "yeasty still wine",
    ],
    cueWords: "dead yeast stirring aged on",
    answer:
      "Lees are the spent yeast cells that settle after fermentation. Leaving wine on them, sur lie in French, adds a creamy texture and bready flavour and protects it from oxygen. Stirring them up, called bâtonnage, increases the effect. Muscadet, white Burgundy and Champagne all owe much of their character to lees. The wine is drawn off them before bottling.",
    detail:
      "As the dead cells break down, a process called autolysis, they add body and a richer mouthfeel. Tasters call the result leesy. It can last from a few months to many years.",
  },
  {
    questions: [
      "What is carbonic maceration?",
      "how is beaujolais made so fruity",
      "semi carbonic",
      "fermentation inside the berry",
      "why does Beaujolais taste so fruity",
    ],
    cueWords: "whole berry semi carbonic",
    answer:
      "Carbonic maceration means sealing whole, uncrushed grapes in a tank of carbon dioxide, so that fermentation starts inside each berry. It extracts bright colour but little tannin, giving juicy reds that smell of cherry, banana and bubblegum. It is the signature of Beaujolais and many natural wines. Drink them young and lightly chilled.",
    detail:
      "The process is driven by enzymes in the absence of oxygen, and ordinary yeast fermentation finishes the job.",
  },
  {
    questions: [
      "What is whole-cluster fermentation?",
      "whole bunch pinot noir",
      "why leave the stems in",
      "what is destemming",
      "are the stalks included in fermentation",
    ],
    cueWords: "whole bunch destem",
    answer:
      "Whole-cluster fermentation uses entire bunches, stems included, instead of destemming the grapes first. Ripe stems add floral, herbal and spicy aromas and a fresh, firm texture, while lightening the colour; unripe ones taste green. It is most common with Pinot Noir, Syrah and Gamay, and winemakers often use only a proportion, such as 30%.",
    detail: "Stems also contribute tannin and structure.",
  },
  {
    questions: [
      "What is maceration?",
      "what is a cold soak",
      "punch down vs pump over",
      "what are punch downs and pump overs",
    ],
    cueWords: "cap pigeage extended extraction",
    answer:
      "Maceration is the time that juice spends with the grape skins, drawing out colour, flavour and tannin, typically one to four weeks for reds. A cold soak does this before fermentation. Because skins float, winemakers punch them down or pump juice over them. Too much working gives an over-extracted wine: dark, bitter and drying.",
    detail: "Longer maceration gives a darker, more tannic wine, while rosé gets only a few hours.",
  },
  {
    questions: [
      "What are fining and filtering?",
      "what does unfiltered or unfined mean",
      "is unfiltered wine better",
      "how is wine clarified",
      "what does it mean if a wine is unfiltered",
      "what does unfined mean",
      "The label boasts unfined and unfiltered. Why is that a selling point?",
      "how is wine made clear",
      "does filtering strip flavour",
      "why would a winemaker not filter",
    ],
    cueWords: "clarify clarification",
    answer:
      "Both make wine clear and stable. Fining adds a substance such as bentonite clay, egg white or pea protein, which binds to particles and is then removed; filtering strains out yeast and bacteria. Some producers skip both, believing that they strip texture. Unfiltered wine may be hazy or throw sediment, and is neither better nor worse in itself. Any sediment is harmless.",
    detail:
      "Supporters say that it keeps more flavour and body, at a slightly higher risk of spoilage. Egg white, gelatin, isinglass and casein are animal products, which matters to vegans.",
  },
  {
    questions: [
      "What is the difference between French and American oak?",
      "does the type of oak matter",
      "why does rioja taste of coconut or dill",
      "hungarian or slavonian oak",
      "does it matter where the oak comes from",
      "Why do winemakers care whether barrels are French or American?",
    ],
    cueWords: "hungarian slavonian",
    answer:
      "French oak gives subtle spice, cedar and toast with fine tannins, while American oak gives bolder, sweeter vanilla, coconut and dill. French barrels cost about twice as much, because the wood must be split rather than sawn. American oak is traditional for Rioja and Zinfandel. Large Slavonian oak casks, common in Italy, add very little flavour. French oak has a tighter grain, so it releases flavour more slowly.",
    detail: "American oak is richer in lactones, the compounds that smell of coconut.",
  },
  {
    questions: [
      "What do new oak and neutral oak mean?",
      "what does 30 percent new oak mean",
      "how many times can a barrel be used",
      "what is barrel toast",
      "why use old barrels rather than new ones",
      "what does 50 percent new oak mean",
    ],
    cueWords: "reuse char second fill",
    answer:
      "New oak means barrels in their first use, which give the most flavour; after three or four fills they are neutral and only soften the wine. So 30% new oak means that three barrels in ten were new. Toast is how much the inside was heated over fire: light gives spice and wood, heavy gives coffee and smoke. The more new oak, the more vanilla and spice you will taste.",
    detail:
      "Neutral barrels still let in a little oxygen, which rounds the texture without adding flavour.",
  },
  {
    questions: [
      "Are oak chips cheating?",
      "oak staves vs barrels",
      "how does cheap wine get oak flavour",
      "oak alternatives",
      "how does cheap wine get its oak flavour",
    ],
    cueWords: "staves powder",
    answer:
      "Oak chips are a legal and inexpensive way to add oak flavour, by steeping toasted chips or staves in a tank. A new barrel adds a few pounds or dollars to each bottle, and chips only pennies. The result can taste more obvious and less integrated. If a label says oaked but never mentions barrels, alternatives were probably used.",
    detail: "They give vanilla and toast, but not the slow oxygen exposure of a barrel.",
  },
  {
    questions: [
      "How many bottles are in a barrel?",
      "how big is a wine barrel",
      "what is a barrique",
      "what is a foudre or botte",
      "what is a barrique or foudre",
    ],
    cueWords: "gallons size",
    answer:
      "A standard Bordeaux barrel, or barrique, holds 225 litres (59 US gallons), which is 300 bottles or 25 cases. A Burgundy barrel holds 228 litres, a hogshead about 300 and a puncheon 500. Foudres and botti are casks of thousands of litres. The bigger the vessel, the less oak flavour it gives. Small new barriques give the most vanilla, tannin and exposure to oxygen.",
  },
  {
    questions: [
      "Why use steel, concrete or clay?",
      "stainless steel vs oak barrel",
      "what is a concrete egg",
      "what is amphora or qvevri wine",
      "why ferment in concrete eggs or amphorae",
      "how does stainless steel compare with oak",
      "What difference does it make if a wine is made in steel tanks?",
      "what is amphora wine",
      "why is some wine aged in stainless steel",
    ],
    cueWords: "tank pots cement vat terracotta",
    answer:
      "Each vessel shapes wine differently. Stainless steel is airtight and easy to cool, so it keeps fruit crisp and pure. Concrete and clay hold a steady temperature and admit a little oxygen, softening texture as oak does but without vanilla flavour. A qvevri is a large Georgian clay jar buried in the ground, a type used for 8,000 years.",
    detail:
      "Steel is neutral, adding no flavour, and the egg shape keeps the lees circulating. Tanks are also cheaper in the long run and easier to clean than barrels, and suit aromatic whites such as Sauvignon Blanc and Riesling.",
  },
  {
    questions: [
      "What does barrel fermented mean?",
      "barrel fermented vs barrel aged",
      "what is elevage",
      "how long does wine stay in barrel",
      "how does barrel fermented differ from barrel aged",
    ],
    cueWords: "elevage",
    answer:
      "Barrel fermented means that the juice turned into wine inside oak, rather than being moved there afterwards. Surprisingly, it gives subtler oak flavour and a creamier texture, and it is used mostly for fine whites. The maturing period before bottling is called élevage: typically 6-12 months for oaked whites and 12-24 for serious reds.",
    detail: "The yeast absorbs some of the oak compounds, and the wine usually stays on its lees.",
  },
  {
    questions: [
      "What is bourbon barrel-aged wine?",
      "wine aged in whiskey barrels",
      "does bourbon barrel wine contain bourbon",
      "spirit barrel cabernet",
      "does whiskey barrel wine contain whiskey",
    ],
    cueWords: "spirit",
    answer:
      "It is wine, usually a ripe Cabernet or Zinfandel, finished for a few months in charred barrels that once held whiskey. They add strong caramel, vanilla and smoke flavours. No spirit is added, but these wines tend to be rich, slightly sweet and around 15% alcohol. They suit barbecue and aren't meant for ageing.",
    detail: "They are often about marketing as much as flavour.",
  },
  {
    questions: [
      "What is wild yeast fermentation?",
      "native or indigenous yeast",
      "wild ferment on a label",
      "spontaneous vs cultured yeast",
      "does native or commercial yeast make a difference",
      "What does it mean when a wine is fermented with native yeast?",
    ],
    cueWords: "indigenous spontaneous ambient cultured",
    answer:
      "A wild, or native, fermentation relies on the yeasts already on the grapes and in the winery, instead of a selected commercial strain. It is slower and less predictable, but several species take part, which can add texture and savoury complexity. Cultured yeast gives clean, reliable results. Excellent wine is made both ways. The risk is a stuck fermentation or off flavours.",
    detail:
      "Wild yeasts are also called indigenous or ambient, and supporters feel that they express the vineyard better.",
  },
  {
    questions: [
      "What is chaptalisation?",
      "do winemakers add sugar",
      "adding sugar before fermentation",
      "what is acidification",
      "Is it legal to put sugar in wine while making it?",
      "why would sugar be added before fermentation",
    ],
    cueWords: "chaptalization enrich",
    answer:
      "Chaptalisation is adding sugar to grape juice before or during fermentation to raise the alcohol, not to sweeten the wine, since the yeast consumes it all. It is allowed within limits in cool regions such as Burgundy, and banned in California, Italy and Australia. Warm regions make the opposite correction, acidification, by adding tartaric acid. It makes up for underripe grapes, which sunny regions don't have, and critics say that it can prop up overcropped vines.",
  },
  {
    questions: [
      "What is appassimento?",
      "wine from dried grapes",
      "how is amarone made",
      "what is passito or straw wine",
    ],
    cueWords: "dried raisins",
    answer:
      "Appassimento is the Italian method of drying harvested grapes for weeks or months, so that they lose 30-40% of their weight and their sugar and flavour concentrate. Fermented to dryness, they give powerful Amarone, at 15-16% alcohol. With sugar left in, they give sweet passito or straw wines, such as Recioto and Vin Santo.",
    detail: "The grapes dry on racks or straw mats in airy lofts.",
  },
  {
    questions: [
      "What are must, free-run juice and pomace?",
      "what is press wine",
      "what happens to grape skins after pressing",
      "crushing vs pressing",
      "what happens to the skins after pressing",
    ],
    cueWords: "marc leftover",
    answer:
      "Must is crushed grapes or juice before fermentation. Crushing only splits the berries, while pressing squeezes the liquid from the skins. Free-run drains off without pressure and is the most delicate; press wine is darker and more tannic, and some is often blended back. The leftover skins and seeds, called pomace, are composted or distilled into grappa.",
    detail: "Pomace is also used for animal feed and grapeseed oil.",
  },
  {
    questions: [
      "What is racking?",
      "why is wine moved between barrels",
      "what is topping up",
      "what is the angel's share",
    ],
    cueWords: "topping evaporation",
    answer:
      "Racking is moving wine off its sediment into a clean vessel, which clarifies it and gives it a little air. It happens two to four times for a typical red. Barrels also lose 2-5% a year to evaporation, known as the angel's share, so they are topped up regularly to keep oxygen and vinegar bacteria out.",
    detail: "The sediment left behind is called the lees.",
  },
  {
    questions: [
      "What is micro-oxygenation?",
      "what is reverse osmosis in wine",
      "is wine pasteurised",
    ],
    cueWords: "microox",
    answer:
      "Micro-oxygenation bubbles tiny doses of oxygen through a tank to soften tannins, mimicking a barrel. It is one of several routine cellar techniques: reverse osmosis removes some alcohol or water, and cold stabilisation chills wine so that crystals form before bottling rather than after. Very little wine is pasteurised, as alcohol, acidity and filtering keep it stable.",
  },
  {
    questions: [
      "How many grapes go into a bottle?",
      "how much wine does one vine make",
      "pounds of grapes per bottle",
      "bottles per acre or ton",
      "how much wine does one vine or acre produce",
      "About how many grapes does it take for one bottle?",
      "how many pounds of grapes make a bottle",
    ],
    cueWords: "pounds ton clusters",
    answer:
      "A bottle takes about 1.2 kg (2.6 lb) of grapes, which is roughly 600-800 berries, or five to ten bunches. One vine gives from one to five bottles or so, depending on how it is grown. A tonne of grapes makes around 750-800 bottles, and a hectare of quality vineyard about 5,000-8,000.",
    detail:
      "It varies with the variety, the size of the berries and the yield. In American terms, a ton of grapes makes about 60 cases, or a little over two barrels, and an acre yields from two to ten tons. One glass takes roughly a bunch or two.",
  },
  {
    questions: [
      "How long does it take to make wine?",
      "time from harvest to bottle",
      "how soon is wine released",
      "when does the new vintage come out",
      "how long from harvest to the shelf",
    ],
    cueWords: "grape to bottle",
    answer:
      "Fermentation takes only one to three weeks, but most wine needs months to settle and mature. Fresh whites and rosés go on sale four to six months after harvest, and oaked reds after 18-30 months. Beaujolais Nouveau is out in about two months, while Brunello and Rioja Gran Reserva must wait five years. Time in the bottle comes on top of that.",
    detail: "A newly planted vine also needs about three years to give its first crop.",
  },
  {
    questions: [
      "Do people still tread grapes by foot?",
      "is grape stomping hygienic",
      "what is a lagar",
      "crushing grapes with feet",
      "is stomping grapes sanitary",
    ],
    cueWords: "feet barefoot stomp",
    answer:
      "A few producers still tread grapes by foot, most famously for top Port, which is trodden in shallow granite tanks called lagares. Feet extract colour quickly without breaking the bitter seeds. It is hygienic enough, as treaders wash first, and the alcohol and acidity kill human germs. Nearly all other wine is crushed by machine.",
    detail: "Elsewhere, stomping survives mostly at harvest festivals.",
  },
  {
    questions: [
      "What is a field blend?",
      "what is co fermentation",
      "why add viognier to syrah",
      "what is gemischter satz",
    ],
    cueWords: "interplanted",
    answer:
      "A field blend comes from different grape varieties grown mixed in one vineyard, then picked and fermented together. It survives in the Douro, in old Californian plots and in Vienna's Gemischter Satz. Co-fermentation is the wider term: in Côte-Rôtie, a little white Viognier is fermented with Syrah to lift its perfume and stabilise its colour.",
    detail:
      "Most blends are made the other way, by fermenting each variety separately and mixing the finished wines.",
  },
  {
    questions: [
      "What is an oxidative style?",
      "deliberately oxidised wine",
      "what is vin jaune",
      "what does sous voile or rancio mean",
    ],
    cueWords: "jura rancio",
    answer:
      "An oxidative wine is deliberately exposed to air as it matures, trading fresh fruit for flavours of nuts, dried fruit and spice, called rancio when intense. Oloroso Sherry, tawny Port and Madeira are examples. The Jura's vin jaune ages for over six years, mostly under a veil of yeast, sous voile. All keep well once opened.",
  },
  {
    questions: [
      "What does a winemaker do?",
      "what is a vintner or vigneron",
      "what is oenology",
      "difference between a winery and a vineyard",
      "how do a vintner, oenologist and viticulturist differ",
      "what is the difference between a winery and a vineyard",
    ],
    cueWords: "enologist vigneron",
    answer:
      "A winemaker decides when to pick and how to ferment, mature and blend the wine. Oenology is the science of that work, and viticulture the science of growing grapes. A vigneron does both, and a vintner makes or sells wine. The vineyard is where the grapes grow, and the winery is the building where they become wine.",
    detail: "The American spellings are enology and enologist.",
  },
  {
    questions: [
      "Can wine be made from other fruit?",
      "what is fruit wine",
      "why is wine made from grapes",
      "is mead sake or cider a wine",
      "is sake, mead or cider a wine",
      "why is wine nearly always made from grapes",
    ],
    cueWords: "rice honey berries",
    answer:
      "Plums, berries and many other fruits ferment into wine, though the label must name the fruit. Grapes dominate because they naturally have the right sugar, acid and tannin, whereas other fruit needs added sugar. Mead is made from honey and cider from apples. Sake, often called rice wine, is brewed from grain, more like beer. Most fruit wines are best drunk young.",
    detail: "Legally, wine with no other description means fermented grape juice.",
  },
  {
    questions: [
      "How are brandy and grappa related to wine?",
      "is cognac made from wine",
      "what is distilled wine",
      "what is grappa or marc",
    ],
    cueWords: "distilled",
    answer:
      "Brandy is wine that has been distilled to about 40% alcohol; Cognac and Armagnac are oak-aged French examples. Grappa and marc are distilled from the skins left after pressing. Unlike wine, they don't improve in the bottle and keep for years once opened. Store them upright, as strong spirit attacks cork.",
  },
  {
    questions: [
      "How is alcohol-free wine made?",
      "is non alcoholic wine just grape juice",
      "what is dealcoholised wine",
      "is zero alcohol wine any good",
      "does alcohol free wine contain alcohol",
      "how do they take the alcohol out",
      "How is it possible to make wine with no alcohol?",
    ],
    cueWords: "removed",
    answer:
      "Alcohol-free wine starts as real wine, and the alcohol is then removed by vacuum distillation, spinning cones or reverse osmosis. Up to 0.5% may remain unless it says 0.0%. Losing alcohol takes away body and aroma, so sugar is often added. Sparkling versions and Riesling are the most convincing. Refrigerate it once open, and drink it within three days. It is therefore less sweet and more wine-like than grape juice.",
    detail:
      "A vacuum lets the alcohol evaporate at a low temperature, so that the wine isn't cooked, and the captured aromas are blended back in.",
  },
  {
    questions: [
      "How is red wine made?",
      "red winemaking steps",
      "why ferment with the skins",
      "what is the cap in fermentation",
      "what are the steps in making a red",
    ],
    cueWords: "process",
    answer:
      "Dark grapes are crushed and fermented together with their skins, at about 25-30°C, for one to three weeks. The skins float up as a cap, which is mixed back in to extract colour and tannin. The wine is then pressed, softened by malolactic fermentation and matured in tank or barrel for a few months to two years.",
  },
  {
    questions: [
      "How is white wine made?",
      "white winemaking steps",
      "why is white fermented cold",
      "what is whole bunch pressing",
      "what are the steps in making a white",
    ],
    cueWords: "process",
    answer:
      "The grapes are pressed straight away, and the juice is settled and fermented without skins. A cool fermentation, at 12-18°C in steel, preserves fresh fruit aromas, while richer styles ferment in barrels and rest on their lees. Pressing whole bunches gives especially delicate juice. Most whites are filtered and bottled within six to twelve months.",
  },
  {
    questions: [
      "How do winemakers stop fermentation?",
      "how is sugar left in wine",
      "what is sussreserve",
      "why doesn't sweet wine keep fermenting",
      "how is sweetness left in a wine",
    ],
    cueWords: "halt arrest",
    answer:
      "Winemakers chill the tank to near freezing, add sulphur dioxide and filter out the yeast, leaving some grape sugar unfermented. Adding spirit does the same job in Port. In very sweet juice, the yeast gives up by itself. Another way is to ferment dry and then blend in sterile grape juice, called Süssreserve in Germany.",
    detail:
      "The sugar that remains is called residual sugar, and the alcohol is lower as a result.",
  },
  {
    questions: [
      "Is water added to wine?",
      "what percentage of wine is water",
      "do wineries dilute wine",
      "what is in a glass of wine chemically",
      "what is wine made up of",
    ],
    cueWords: "composition watered",
    answer:
      "Water isn't normally added. Wine is about 85% water, but it all comes from the grapes; the rest is 12-14% alcohol, with small amounts of glycerol, acids, sugar, tannin and aroma compounds. California and Australia allow limited water to be added to very sugary juice so that it can ferment fully. The EU forbids dilution.",
  },
  {
    questions: [
      "What is the difference between wine and grape juice?",
      "will grape juice turn into wine by itself",
      "is wine just old grape juice",
      "wine vs beer what is the difference",
      "will grape juice turn into wine",
    ],
    cueWords: "welchs",
    answer:
      "Wine is grape juice whose sugar has been fermented into alcohol by yeast. Fresh-pressed juice will start fermenting by itself, but shop juice is pasteurised and simply spoils once open. It is usually made from different grapes, too. Beer differs in being brewed from grain, whose starch must first be turned into sugar.",
    detail: "Bacteria and air can later turn wine into vinegar.",
  },
  {
    questions: [
      "How do big brands taste the same every year?",
      "how is mass produced wine made",
      "commercial vs small producer wine",
      "is small production better",
      "why is mass produced wine so consistent",
      "how do wineries keep a wine consistent when the weather changes each year",
    ],
    cueWords: "industrial",
    answer:
      "Big brands blend wine from many vineyards and regions to a target style, and adjust acidity, sweetness, tannin and oak to match. That gives reliability, at the cost of individuality. Small producers show more of a particular place and season, for better or worse. Size alone doesn't decide quality: Dom Pérignon is made by the million.",
  },
  {
    questions: [
      "What is reductive winemaking?",
      "protective vs oxidative handling",
      "why do some chardonnays smell of gunflint on purpose",
      "inert gas in the winery",
      "why do some Chardonnays smell of gunflint",
      "how is white wine kept from browning",
    ],
    cueWords: "matchstick",
    answer:
      "Reductive winemaking keeps oxygen away from the juice and wine, using steel tanks, cold, inert gas and sulphur, to preserve fresh fruit aromas. New Zealand Sauvignon Blanc is the classic result. Taken further, on the lees, it gives the struck-match or gunflint note that many fine Chardonnay producers seek deliberately.",
  },
  {
    questions: [
      "Why is oak used for barrels?",
      "can other woods be used for wine",
      "chestnut or acacia barrels",
      "what is a cooper",
      "how much does a barrel cost",
      "are other woods used for barrels",
      "who makes wine barrels",
    ],
    cueWords: "cooper acacia chestnut",
    answer:
      "Oak is strong, bends without breaking, holds liquid and has flavours that suit wine. Chestnut is more porous and tannic, and acacia is sometimes used for whites. A barrel maker, or cooper, seasons the wood outdoors for two or three years before shaping it over fire. A new French barrel costs around €900-1,200.",
    detail:
      "Its pores also let in a trace of oxygen, which softens the wine as it gains vanilla and spice. The main sources are France, the United States and central Europe.",
  },
  {
    questions: [
      "What is retsina?",
      "wine that tastes of pine",
      "what is blue wine",
      "what is ginger or tonic wine",
      "which Greek wine tastes of pine",
    ],
    cueWords: "resin",
    answer:
      "Retsina is a Greek white or rosé flavoured with pine resin during fermentation, an echo of the resin that sealed ancient jars. Good modern versions are subtle and excellent with meze. Other flavoured oddities include blue wine, a sweetened white coloured with dye, and ginger and tonic wines, which are sweet, fortified drinks.",
  },
  {
    questions: [
      "What does declassified wine mean?",
      "why would a producer skip a vintage",
      "what happens to wine that isn't good enough",
      "what is a cleanskin or shiner",
      "what is a cleanskin",
    ],
    cueWords: "surplus",
    answer:
      "Declassified wine is sold under a humbler name than it is entitled to, because the vines are young, the year was weak or there is too much of it. Barolo may become Langhe Nebbiolo, for instance, and can be a bargain. Surplus is also sold in bulk, or as unlabelled bottles called cleanskins or shiners.",
    detail:
      "It moves to a lower appellation or a cheaper label, which protects the reputation of the top wine.",
  },
  {
    questions: [
      "What is a garage or urban winery?",
      "what is a garagiste",
      "what is custom crush",
      "do all wineries grow their own grapes",
      "can a winery have no vineyards",
    ],
    cueWords: "garagiste custom crush",
    answer:
      "They are wineries without grand estates. Many producers buy grapes from growers, and an urban winery trucks them into town. Garagiste began as a nickname for tiny Bordeaux producers of rich, costly reds in the 1990s. At a custom crush facility, anyone can rent equipment and staff to make wine under their own label.",
  },
  {
    questions: [
      "What is a barrel tasting?",
      "what is a barrel sample",
      "why do critics give score ranges",
      "tasting unfinished wine",
      "why are some scores a range",
    ],
    cueWords: "sample thief",
    answer:
      "A barrel tasting samples wine that is still maturing, drawn out with a tube called a thief. It is often cloudy, tannic and oaky, and may not be the final blend, which is why critics give a range such as 92-94. Look for concentration and balance rather than charm, and expect the bottled wine to differ.",
  },
  {
    questions: [
      "What is glycerol?",
      "what makes wine thick or syrupy",
      "what is dry extract",
      "viscosity in wine",
    ],
    cueWords: "glycerin",
    answer:
      "Glycerol is a slightly sweet by-product of fermentation, present at about 5-10 grams a litre, and far more in wines made with noble rot. It is often credited for a rich texture, but at normal levels alcohol and sugar matter more. Dry extract is everything that would be left if the wine evaporated, and adds to its sense of substance.",
  },
  {
    questions: [
      "Which acids are in wine?",
      "tartaric malic and lactic acid",
      "is there citric acid in wine",
      "do winemakers add acid",
      "what are tartaric and malic acid",
    ],
    cueWords: "citric",
    answer:
      "Mainly tartaric acid, which is characteristic of grapes, and malic, the acid of green apples. Softer lactic acid replaces malic in most reds, and there are traces of citric, succinic and acetic. Grapes lose acid as they ripen, so winemakers in hot regions often add tartaric to keep the wine fresh and stable.",
  },
  {
    questions: [
      "What are polyphenols and anthocyanins?",
      "what are phenolics",
      "pigments in grape skins",
      "why are some reds more purple than others",
    ],
    cueWords: "pigments",
    answer:
      "Polyphenols, or phenolics, are a family of compounds from grape skins, seeds and stems that give wine colour, bitterness and grip. Tannins are one kind, and anthocyanins, the red and purple pigments, are another. Thick-skinned grapes and long maceration give more. High-acid wines look redder, and low-acid ones more purple or blue.",
  },
  {
    questions: [
      "Does wine keep fermenting in the bottle?",
      "is wine alive",
      "what is secondary fermentation",
      "is wine a probiotic",
    ],
    cueWords: "living",
    answer:
      "Wine doesn't normally keep fermenting in the bottle. Still wine is bottled after fermentation has finished, and most is filtered, so it has few living microbes; the changes that come with age are chemical. Secondary fermentation refers either to the deliberate one that makes sparkling wine or to malolactic conversion. If it happens by accident in the bottle, it is a fault.",
    detail:
      "That accident needs leftover sugar and live yeast, and leaves the wine fizzy and cloudy.",
  },
  {
    questions: [
      "How do winemakers decide on a blend?",
      "when are wines blended",
      "can wines from different years or regions be blended",
      "what does petit verdot add",
      "how are blended wines made",
      "are grapes blended before or after fermentation",
    ],
    cueWords: "proportions",
    answer:
      "Winemakers usually ferment each grape and plot separately, then taste trial blends a few months after harvest, adjusting by a few percent at a time. Each part has a job: in Bordeaux, Cabernet gives structure, Merlot flesh and Petit Verdot colour and spice. Most rules also allow up to 15% from another vintage. Less often, different grapes are fermented together, which is called co-fermentation.",
  },
  {
    questions: [
      "What is piquette?",
      "wine made from leftover grape skins",
      "what is federweisser or sturm",
      "what is vino novello",
      "what is Federweisser",
    ],
    cueWords: "novello",
    answer:
      "Piquette is a light, often fizzy drink of about 5-8% alcohol, made by adding water to pressed grape skins and fermenting them again. It was traditionally given to vineyard workers. Other harvest-time drinks include Federweisser or Sturm, which is sweet juice that is still fermenting, and vino novello, Italy's answer to Beaujolais Nouveau.",
  },
  {
    questions: [
      "Can red and white grapes be blended?",
      "is there white wine in some reds",
      "do winemakers mix red and white grapes",
      "white grapes in chianti or rioja",
      "why add Viognier to Shiraz",
    ],
    cueWords: "mix",
    answer:
      "Red and white grapes are often blended. Most Champagne blends white Chardonnay with red Pinot Noir and Meunier, and Côte-Rôtie may ferment up to 20% Viognier with its Syrah, for perfume. Chianti, Rioja and Châteauneuf-du-Pape have all traditionally included some white grapes to soften the red. Mixing finished red and white wine to make still rosé is restricted in Europe.",
    detail: "The grapes are usually fermented together, which is called co-fermentation.",
  },
  {
    questions: [
      "How is wine bottled?",
      "what happens on a bottling line",
      "how do they get the cork in",
      "why do wineries hold wine after bottling",
      "how do they get the cork into the bottle",
    ],
    cueWords: "bottling line",
    answer:
      "A bottling line rinses each bottle, flushes it with inert gas and fills it, then jaws squeeze the cork narrower than the neck and a plunger drives it in. The wine is usually filtered and given a little sulphur dioxide first. Small wineries often hire a mobile line on a truck. Bottles then rest for weeks or months to recover.",
  },
  {
    questions: [
      "Does longer in oak mean better wine?",
      "what does 18 months in barrel tell me",
      "can wine spend too long in oak",
      "is oaked wine higher quality",
      "is more time in barrel a sign of quality",
    ],
    cueWords: "months",
    answer:
      "Longer in oak doesn't mean better. More time in the barrel softens tannins and adds spice and savoury notes, but only a concentrated wine can absorb it; a light one dries out and tastes of wood. The age and size of the barrels matter as much as the months. Oak costs money, so it is commoner in dear wines, yet many great ones see none.",
    detail: "It is a choice of style, and balance is what counts.",
  },
  {
    questions: [
      "What matters more, the vineyard or the winemaker?",
      "is wine made in the vineyard",
      "can good wine be made from bad grapes",
      "how much influence does a winemaker have",
      "is great wine made in the vineyard",
    ],
    cueWords: "producer",
    answer:
      "The grapes set the ceiling, and the winemaker decides how near to it the wine gets. No technique can add the concentration and balance of healthy, ripe fruit from a good site. But choices about picking date, extraction, oak and blending shape the style so strongly that neighbours can make very different wines, which is why the producer's name is the best guide.",
  },
  {
    questions: [
      "Are grapes washed before they are made into wine?",
      "do wineries clean the grapes",
      "Does anybody rinse the bugs and dirt off the grapes first?",
      "is there dirt or pesticide on the grapes when they are crushed",
    ],
    cueWords: "rinse dirt dust",
    answer:
      "Wine grapes are almost never washed. Water would dilute the juice and rinse away the wild yeasts on the skins. Growers stop spraying some weeks before harvest, and leaves and insects are removed by sorting. Anything left settles out with the lees or is filtered, and the alcohol and acidity produced by fermentation prevent harmful microbes from surviving.",
  },
  {
    questions: [
      "Does the type of yeast change the flavour?",
      "why do winemakers choose different yeast strains",
      "what kind of yeast is used for wine",
    ],
    cueWords: "strain",
    answer:
      "Yeast does affect flavour, especially in young wine. As it turns sugar into alcohol, it makes fruity esters and releases aroma compounds that were bound up in the grapes, and strains differ in which ones they favour. Winemakers also choose them for alcohol tolerance, temperature range and reliability. The effect fades with age, and matters less than the grape variety and its ripeness.",
  },
  {
    questions: ["Why does fermentation temperature matter?", "what is cold fermentation"],
    cueWords: "cool control",
    answer:
      "Temperature decides what a fermentation keeps and extracts. Whites and rosés ferment cool, at about 12-18°C (54-64°F), which is slow and preserves delicate fruit and floral aromas. Reds ferment warmer, at 25-30°C (77-86°F), to draw colour and tannin from the skins. Fermentation makes its own heat, and above about 35°C (95°F) the yeast can die, so tanks have cooling jackets.",
  },
  {
    questions: [
      "What is cold stabilisation?",
      "why do wineries chill wine before bottling",
      "how do wineries prevent tartrate crystals",
    ],
    cueWords: "tartrate",
    answer:
      "Cold stabilisation means chilling wine to around freezing for a week or two before bottling, so that excess tartaric acid forms crystals in the tank rather than in your fridge. It is purely cosmetic, since tartrate crystals are harmless, but customers mistake them for glass. Some producers skip it, believing that it strips flavour, which is why fine whites often throw a few crystals.",
  },
  {
    questions: ["What happens to old wine barrels?", "how long does a barrel last"],
    cueWords: "retired reuse",
    answer:
      "A barrel gives most of its oak flavour in the first use, and is considered neutral after three or four vintages. Kept clean and full, it can still be used for decades to soften wine through slow contact with oxygen. Retired barrels are sold to whisky distillers and brewers, shaved and retoasted, or turned into planters and furniture.",
  },
  {
    questions: [
      "How long is wine aged in oak?",
      "are all red wines aged in barrels",
      "how many months does wine spend in barrel",
    ],
    cueWords: "months typical",
    answer:
      "Oaked whites typically spend 6-12 months in barrel and serious reds 12-24, while Gran Reserva Rioja and Brunello get two years or more. Many wines see no barrel at all: most crisp whites, rosés and inexpensive or fruity reds are kept in stainless steel. The winemaker decides by taste, since concentrated, tannic wines can absorb more oak flavour and gain more from the slow exposure to oxygen.",
  },
  {
    questions: [
      "How do winemakers control the alcohol level?",
      "can alcohol be reduced in wine",
      "what determines the alcohol content of a wine",
    ],
    cueWords: "lower adjust",
    answer:
      "Alcohol depends on the sugar in the grapes, so the main control is when to pick: riper grapes give stronger wine. Cooler sites and shadier canopies slow the build-up of sugar. In the cellar, a winemaker can stop fermentation early, leaving sweetness, blend in lighter wine, or remove alcohol by reverse osmosis or spinning cone. Where the law allows, sugar is added to raise it, or water to lower it.",
  },
  {
    questions: [
      "Why are egg whites used in winemaking?",
      "what is fining for",
      "what is a fining agent",
    ],
    cueWords: "albumen",
    answer:
      "Egg whites are a traditional fining agent for red wine. Stirred into the barrel, their protein, albumin, binds to harsh tannins and suspended particles and sinks, leaving the wine clearer and softer. Two to five whites treat a 225-litre barrel, and the wine is then racked off the deposit, so little or none remains. Such wine isn't vegan, and bentonite clay or pea protein can be used instead.",
  },
  {
    questions: [
      "What is skin contact?",
      "how long do the skins stay in the juice",
      "does more time on the skins make wine darker",
    ],
    cueWords: "soak",
    answer:
      "Skin contact is the time that grape juice spends with the skins, which hold the colour, tannin and much of the flavour; winemakers call it maceration. Most whites get none or a few hours, rosés from two hours to two days, and reds one to four weeks. On a wine list, a skin-contact wine means a white made like a red, also known as orange wine.",
  },
  {
    questions: [
      "Can wine be made without added yeast or sugar?",
      "will crushed grapes ferment by themselves",
      "do you have to add yeast to make wine",
    ],
    cueWords: "naturally spontaneous",
    answer:
      "Crushed grapes will ferment by themselves. Ripe wine grapes hold all the sugar needed, and wild yeasts live on their skins and in the winery, which is how wine was made for thousands of years. Most producers add cultured yeast because it is more predictable, and a little sulphur dioxide to prevent spoilage. No wine can be made without yeast of some kind, since yeast produces the alcohol.",
  },
  {
    questions: ["What is a consulting or flying winemaker?", "what does a cellar master do"],
    cueWords: "consultant cellar rat",
    answer:
      "A consulting winemaker advises several wineries on picking, fermentation and blending, while their own staff do the daily work. Those who travel between hemispheres, working two harvests a year, are called flying winemakers. A cellar master runs the cellar and its crew, and in Champagne the chef de cave is the head winemaker. A cellar rat is slang for a junior hand.",
  },
  {
    questions: [
      "What does crush mean?",
      "what happens at a winery during harvest",
      "what are the stages of harvest at a winery",
    ],
    cueWords: "season destem",
    answer:
      "Crush is the American term for harvest season, when grapes are picked and turned into wine, roughly August to October in the northern hemisphere. It is also one step in the process: the bunches are sorted and destemmed, and the berries gently split to release their juice. Whites are then pressed at once, while reds ferment on their skins and are pressed afterwards.",
  },
  {
    questions: ["What is a stuck fermentation?", "why would yeast stop before the wine is dry"],
    cueWords: "sluggish",
    answer:
      "A stuck fermentation is one that stops by accident before the yeast has turned all the sugar into alcohol. The usual causes are very ripe grapes, whose high alcohol kills the yeast, too few nutrients, or a temperature that is too hot or too cold. The leftover sugar leaves the wine sweet and open to spoilage. Winemakers restart it by adjusting the temperature and adding nutrients and a hardier yeast.",
  },
  {
    questions: [
      "What does pH mean in wine?",
      "how acidic is wine",
      "is wine acidic or alkaline",
      "what is the pH of wine compared with other drinks",
    ],
    cueWords: "scale",
    answer:
      "All wine is acidic, with a pH of about 3 to 4, where water is 7 and lemon juice just over 2. The lower the number, the sharper the wine: crisp whites are around 3.0-3.3 and reds 3.4-3.8. Winemakers watch pH closely, because a low one keeps the colour bright, holds back bacteria, makes sulphites more effective and helps the wine to age.",
  },
  {
    questions: ["Why are wines aged in caves?", "why are cellars underground"],
    cueWords: "tunnel",
    answer:
      "Underground cellars stay naturally cool, dark, still and humid all year, typically at 10-15°C (50-59°F), which is ideal for slow ageing and needs no energy. High humidity also cuts evaporation from barrels and keeps corks sound. The standard advice to store wine at 13°C (55°F) simply copies the conditions of European caves, such as Champagne's chalk pits.",
  },
  {
    questions: [
      "If grapes are sweet, why isn't wine?",
      "can the same grape make both sweet and dry wine",
      "where does the sugar go",
    ],
    cueWords: "juice",
    answer:
      "Wine is usually dry because yeast turns the grapes' sugar into alcohol during fermentation. If the yeast is left to finish, almost no sugar remains. To make a sweet wine, the winemaker stops the fermentation early, or starts with grapes so ripe that the yeast can't convert it all, leaving residual sugar. So any grape can make either style, and Riesling and Chenin Blanc commonly make both.",
  },
  {
    questions: ["Are the seeds and stems crushed with the grapes?", "do grape pips end up in wine"],
    cueWords: "stalks",
    answer:
      "Stems are usually removed by a destemmer before fermentation, while the seeds stay with the skins in a red wine until it is pressed. Crushers and presses are set to split the berries gently without breaking the seeds, which would release bitter tannins and oils. Whites are pressed off both at once. Some winemakers keep a share of ripe stems on purpose, for spice and structure.",
  },
  {
    questions: [
      "How soon after bottling is wine sold?",
      "why do wineries hold wine before release",
    ],
    cueWords: "released",
    answer:
      "Fresh whites and rosés are often sold within a few weeks of bottling, and most reds after three months to a year. The rest lets the wine recover from bottle shock, a temporary dullness caused by filtering, sulphur dioxide and oxygen. Some appellations require much longer: Rioja Gran Reserva must spend at least two years in bottle. Cash flow and storage space decide the remainder.",
  },
  {
    questions: [
      "Is wine from one batch the same in every bottle?",
      "are all the barrels blended before bottling",
    ],
    cueWords: "lot",
    answer:
      "Most wineries blend all the barrels of a wine in one tank before bottling, so every bottle starts out the same. Barrels do differ, and the best may be set aside for a reserve. Very large brands are bottled in several lots over the year, which can vary slightly. After that, differences between bottles come from the corks and from storage, and are called bottle variation.",
  },
];
