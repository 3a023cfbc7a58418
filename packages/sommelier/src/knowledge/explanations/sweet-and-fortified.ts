import type { Explanation } from "./types";

export const SWEET_AND_FORTIFIED_EXPLANATIONS: Explanation[] = [
  {
    questions: [
      "What is fortified wine?",
      "what makes port different from regular wine",
      "why is spirit added to wine",
      "how is port made",
      "why is port stronger and sweeter than other wine",
      "what does fortified mean",
      "how is Port different from ordinary wine",
      "why is Port so sweet and strong",
      "what is Port",
      "What does it mean for a wine to be fortified?",
      "which wines are fortified",
      "why is brandy added to some wines",
    ],
    cueWords: "brandy added spirit fortified",
    answer:
      "Fortified wine has grape spirit, a kind of brandy, added, raising it to 15-22% alcohol. For Port, the spirit goes in partway through fermentation, which stops the yeast and leaves natural sugar, so it is sweet. Sherry is fortified afterwards, so it starts out dry. Madeira, Marsala and vermouth are others. The practice began to preserve wine at sea. The extra alcohol also helps it keep for longer once opened. Serve it in small glasses.",
    detail:
      "Port comes from Portugal's Douro Valley, and the main styles are fruity ruby and nutty tawny.",
  },
  {
    questions: [
      "How are dessert wines made?",
      "what is a dessert wine",
      "what makes sweet wine sweet",
      "types of sweet wine",
      "how do they get dessert wine so sweet, is sugar added",
      "what counts as a dessert wine",
      "what makes a sweet wine sweet",
      "Why are some wines as sweet as honey?",
      "what is dessert wine",
      "how is sweet wine produced",
    ],
    cueWords: "sticky pudding methods",
    answer:
      "Dessert wines are made from grapes with more sugar than the yeast can ferment, so that plenty remains. The sugar is concentrated by late picking, noble rot (Sauternes, Tokaji), freezing (ice wine) or drying (Vin Santo). Alternatively, fermentation is stopped by adding spirit (Port) or by chilling (Moscato). The best balance their sweetness with high acidity. Serve them chilled, in small glasses.",
    detail:
      "The sweetness is the grapes' own residual sugar rather than added sugar. Noble rot is also called botrytis. All of these methods give little juice, which is why good ones are expensive.",
  },
  {
    questions: [
      "What is noble rot?",
      "what is botrytis",
      "wine made from mouldy grapes",
      "why is sauternes sweet and expensive",
      "is some wine really made from rotten grapes",
      "why is Sauternes made from mouldy grapes",
      "How can rot on grapes be a good thing?",
      "what is botrytised wine",
    ],
    cueWords: "botrytized rotten fungus",
    answer:
      "Noble rot is a fungus, Botrytis cinerea, that punctures ripe grapes and lets their water evaporate, concentrating sugar and acid and adding flavours of honey, marmalade and saffron. It needs misty mornings and dry afternoons. The shrivelled berries are picked by hand in several passes and yield very little, which is why Sauternes and Tokaji are costly. It is safe. The result is a rich, sweet dessert wine.",
    detail:
      "Sémillon, Riesling, Chenin Blanc and Furmint are the classic grapes. In persistently wet weather the same mould becomes grey rot, and ruins the crop.",
  },
  {
    questions: [
      "What is ice wine?",
      "how is eiswein made",
      "wine from frozen grapes",
      "why is icewine so expensive",
      "Is ice wine really made from frozen grapes?",
      "what makes ice wine so sweet",
    ],
    cueWords: "frozen grapes canada",
    answer:
      "Ice wine is a very sweet dessert wine made from grapes left to freeze on the vine, then picked and pressed at about -8°C (18°F). The water stays behind as ice, so only a trickle of concentrated, high-acid juice runs out. Tiny yields and the risk of losing the crop make it expensive. Canada and Germany are the main producers. It is usually made from Riesling or Vidal.",
    detail: "The grapes are usually picked by hand, at night.",
  },
  {
    questions: [
      "What does late harvest mean?",
      "what is vendange tardive",
      "late harvest vs ice wine",
      "selection de grains nobles",
      "is late harvest wine always sweet",
    ],
    cueWords: "vendange tardive",
    answer:
      "Late harvest means that the grapes were left on the vine for extra weeks to build up sugar, giving a rich, usually sweet wine. In Alsace the term is Vendange Tardive, and Sélection de Grains Nobles is a sweeter level made with noble rot. Unlike ice wine, the grapes needn't freeze, so these wines are generally cheaper. Riesling, Chenin Blanc and Gewürztraminer are common choices, with honeyed, ripe fruit flavours.",
    detail:
      "As the grapes hang, they lose water and their sugar concentrates, so some remains after fermentation. Serve it chilled, as a dessert wine.",
  },
  {
    questions: [
      "What does puttonyos mean?",
      "tokaji sweetness levels",
      "5 vs 6 puttonyos",
      "what is aszu or eszencia",
      "what do the numbers on Tokaji mean",
    ],
    cueWords: "aszu",
    answer:
      "Puttonyos shows the sweetness of Hungary's Tokaji Aszú: five means at least 120 grams of sugar a litre, and six at least 150. It once counted the baskets of nobly rotten, or aszú, berries added to each barrel. Eszencia, the syrup that seeps from those berries, has over 450 grams and hardly any alcohol.",
  },
  {
    questions: [
      "What is the difference between ruby and tawny Port?",
      "types of port",
      "ruby vs tawny",
      "port styles explained",
      "what are the styles of Port",
      "Should I buy tawny or ruby, and how do they differ?",
      "what does tawny mean on Port",
    ],
    cueWords: "kinds",
    answer:
      "Ruby Port is aged briefly in large vats, so it stays deep red and tastes of berries and chocolate. Tawny spends years in small wooden barrels, where slow oxidation turns it amber, with flavours of nuts, caramel and dried fruit. Reserve, LBV and Vintage belong to the ruby family. Serve ruby with chocolate or Stilton, and tawny cool with nutty desserts. Both are sweet and about 20% alcohol, and tawny keeps for longer once opened.",
    detail:
      "Ruby is the younger and cheaper style, while the best tawnies carry an age of 10, 20, 30 or 40 years.",
  },
  {
    questions: [
      "What is the difference between LBV and Vintage Port?",
      "what is late bottled vintage",
      "single quinta or crusted port",
      "what does Late Bottled Vintage mean",
    ],
    cueWords: "declared quinta crusted",
    answer:
      "Both come from one year. Vintage Port is the finest wine of an outstanding, declared year, bottled after two years and meant to age for decades. Late Bottled Vintage spends four to six years in wood, is ready on release and costs far less. Single quinta Port, from one estate, and crusted Port offer the Vintage style for less.",
    detail:
      "Vintage Port is unfiltered and needs decanting off its sediment, while most LBV is filtered and doesn't.",
  },
  {
    questions: [
      "What does 10 or 20 Year Old mean on tawny Port?",
      "is 20 year tawny really twenty years old",
      "what is colheita port",
      "age statement on port",
      "is a 20 year tawny really 20 years old",
      "what is Colheita",
    ],
    cueWords: "average",
    answer:
      "The age on a tawny Port indicates the style of a blend rather than an exact age: a 20 Year Old tawny mixes younger and older wines to taste about that old, as approved by a tasting panel. Older ones are nuttier and more concentrated, and many find 20 the best balance. A Colheita is a tawny from one year, aged at least seven.",
  },
  {
    questions: [
      "What are the types of Sherry?",
      "is all sherry sweet",
      "fino vs oloroso vs amontillado",
      "what is cream sherry or palo cortado",
      "manzanilla vs fino",
      "how do Fino, Amontillado and Oloroso differ",
      "I thought Sherry was a sweet drink for grannies, but this one is bone dry. Why?",
      "what is Sherry",
      "which Sherries are dry",
    ],
    cueWords: "kinds styles manzanilla cream",
    answer:
      "Most Sherry is dry. Fino and Manzanilla are pale, light and salty, aged under a yeast called flor. Amontillado starts that way and then turns nutty with air; Oloroso is aged with air throughout and is dark and rich; Palo Cortado lies between them. The sweet ones are Cream, a sweetened blend, and syrupy Pedro Ximénez. All are fortified wines from around Jerez, in southern Spain.",
    detail:
      "They are aged and blended in a system of barrels called a solera. Dry styles are made from the Palomino grape, and are best served chilled, with food.",
  },
  {
    questions: [
      "What is a solera?",
      "how is sherry aged",
      "fractional blending",
      "why does sherry have no vintage",
    ],
    cueWords: "fractional criadera",
    answer:
      "A solera is a system of blending across years. Wine for bottling is drawn from the oldest tier of barrels, which is topped up from the next oldest, and so on up to the new wine. No barrel is ever emptied, so the style stays constant and every bottle holds traces of very old wine. That is why Sherry rarely has a vintage.",
    detail:
      "This is called fractional blending, and it is also used for some Madeira, Champagne and brandy.",
  },
  {
    questions: [
      "What is flor?",
      "yeast layer on sherry",
      "what is biological ageing",
      "why does fino taste salty and yeasty",
    ],
    cueWords: "veil",
    answer:
      "Flor is a film of living yeast that grows on the surface of Sherry in partly filled barrels. It shields the wine from air, keeping it pale, and consumes glycerol, leaving it very dry with flavours of almond, bread dough and brine. It thrives at about 15% alcohol, so Oloroso is fortified to 17% or more to prevent it.",
    detail: "Fino and Manzanilla are the styles aged entirely under flor.",
  },
  {
    questions: [
      "What are the styles of Madeira?",
      "sercial verdelho bual malmsey",
      "why is madeira heated",
      "how is Madeira made",
    ],
    cueWords: "malmsey sercial estufagem",
    answer:
      "From driest to sweetest, the classic styles are Sercial, Verdelho, Bual and Malmsey, each named after its grape; Rainwater is light and medium-dry. All are deliberately heated and exposed to air, imitating old voyages through the tropics. That gives caramel and nut flavours with piercing acidity, and makes Madeira almost indestructible.",
    detail:
      "It is a fortified wine, and having already been cooked and oxidised, it keeps for months once open.",
  },
  {
    questions: [
      "What is the difference between Port, Sherry, Madeira and Marsala?",
      "port vs sherry",
      "madeira vs marsala",
      "is sherry the same as port",
      "how does Port differ from Sherry",
    ],
    cueWords: "fortified",
    answer:
      "All are fortified, but they differ in origin and style. Port, from Portugal's Douro, is usually red and sweet. Sherry, from southern Spain, is made from white grapes and is mostly dry. Madeira, from the Portuguese island, is heated, tangy and anywhere from dry to sweet. Marsala, from Sicily, is nutty and also comes dry or sweet.",
    detail:
      "Port is fortified during fermentation, which leaves sugar in it, and Sherry afterwards.",
  },
  {
    questions: [
      "What is vermouth?",
      "is vermouth a wine",
      "sweet vs dry vermouth",
      "what is aromatised wine",
      "is vermouth a wine or a spirit",
    ],
    cueWords: "aromatised botanicals",
    answer:
      "Vermouth is wine that has been fortified to 15-18% and flavoured with wormwood and other herbs and spices. Dry vermouth is pale and crisp, for a Martini; sweet red vermouth goes in a Negroni or Manhattan; bianco is pale but sweet. It is also good by itself over ice. Keep it in the fridge once opened.",
  },
  {
    questions: [
      "What is a vin doux naturel?",
      "what is banyuls or maury",
      "muscat de beaumes de venise",
      "what is pineau des charentes or mistelle",
      "what is Banyuls or Pineau",
    ],
    cueWords: "vdn",
    answer:
      "A vin doux naturel is a sweet wine from southern France whose fermentation is stopped with a little spirit, leaving 15-18% alcohol. Golden Muscats such as Beaumes-de-Venise suit fruit desserts, while Grenache-based Banyuls and Maury are superb with chocolate. A mistelle, such as Pineau des Charentes, is barely fermented grape juice mixed with brandy.",
  },
  {
    questions: [
      "What are white and rosé Port?",
      "is all port red and sweet",
      "is there a dry port",
      "how to drink white port",
      "how do I drink white Port",
    ],
    cueWords: "tonic",
    answer:
      "White Port is made from white grapes in the same way as red, and ranges from fairly dry to very sweet, called lágrima. Rosé Port is a light, fruity recent invention. Serve both cold, or over ice with two parts tonic and a slice of lemon. Wood-aged white Ports are nutty, and best sipped like tawny.",
  },
  {
    questions: [
      "What is Pedro Ximénez?",
      "what does PX mean",
      "sweetest wine in the world",
      "thick black sherry",
      "what is the sweetest wine in the world",
    ],
    cueWords: "px",
    answer:
      "Pedro Ximénez, or PX, is an intensely sweet, almost black Sherry made from white grapes dried in the sun. With 300-500 grams of sugar a litre, it is among the sweetest wines of all, and tastes of raisins, figs and molasses. Serve it cool in tiny glasses, or pour it over vanilla ice cream.",
  },
  {
    questions: [
      "Why does dessert wine come in small bottles?",
      "why is sweet wine sold in halves",
      "why are dessert wines so pricey",
      "375 or 500 ml sweet wine",
      "why is ice wine sold in half bottles",
    ],
    cueWords: "skinny",
    answer:
      "Because it is costly to make and drunk in small amounts. Shrivelled or frozen grapes give a fraction of the usual juice, and a top Sauternes estate may get only a glass from each vine. A serving is 60-75 ml, so a half bottle is enough for five or six people.",
  },
  {
    questions: [
      "Can Port be made outside Portugal?",
      "what is port style wine",
      "australian tawny or apera",
      "why is it called port or sherry",
      "can American wine be called port",
    ],
    cueWords: "name",
    answer:
      "True Port comes only from Portugal's Douro Valley and is named after the city of Porto, just as Sherry comes only from around Jerez in Spain. Similar wines are made elsewhere under other names: Tawny and Apera in Australia, and Cape Vintage in South Africa. Some older American brands may still use the word port.",
  },
  {
    questions: [
      "What is Vin Santo?",
      "italian holy wine",
      "wine for dipping biscotti",
      "what is a sticky or liqueur muscat",
      "which wine do you dip biscotti in",
    ],
    cueWords: "holy",
    answer:
      "Vin Santo is a Tuscan dessert wine made from grapes dried for months, then aged for years in small sealed barrels. It is amber and tastes of nuts, dried apricot and caramel, and is traditionally served with almond cantucci for dipping. Australia's equivalent treats, nicknamed stickies, include the darker, fortified Rutherglen Muscat.",
  },
  {
    questions: [
      "What does it mean when a Port vintage is declared?",
      "why isn't Vintage Port made every year",
    ],
    cueWords: "declaration",
    answer:
      "A Port house declares a vintage when it judges one year's wine good enough to be bottled as Vintage Port, traditionally about three times a decade. It decides in the second spring after the harvest, and the wine must be approved by the Port institute. Widely declared years include 1977, 1994, 2000, 2011, 2016 and 2017. In other years, the best grapes go into single quinta wines and LBV.",
  },
  {
    questions: [
      "When is Vintage Port ready to drink?",
      "how do I open and decant Vintage Port",
      "how long should I age Vintage Port",
    ],
    cueWords: "mature sediment crust",
    answer:
      "Vintage Port is traditionally opened at 20-40 years old, when its fierce tannins have mellowed, although some people enjoy its rich fruit in the first five. It is bottled unfiltered and throws a heavy sediment, so stand it upright for a day or two and decant it, through muslin if necessary. Give younger bottles several hours of air, and very old ones about an hour. Finish it within two or three days.",
  },
  {
    questions: [
      "What is the difference between dessert wine and fortified wine?",
      "is Port a dessert wine",
      "how do ice wine, late harvest and Sauternes differ",
      "are all dessert wines fortified",
    ],
    cueWords: "versus",
    answer:
      "Dessert wine is defined by sweetness, and fortified wine by added spirit. Sauternes, ice wine and late harvest wines are sweet but unfortified, at 7-14% alcohol; their sugar is concentrated by noble rot, freezing or extra ripening. Fortified wines have brandy added, reaching 15-22%, and may be sweet, like Port, or dry, like Fino Sherry. US law confusingly calls any wine over 14% dessert wine.",
  },
  {
    questions: ["What is Marsala?", "is Marsala only for cooking"],
    cueWords: "sicily",
    answer:
      "Marsala is a fortified wine from western Sicily, of about 17-19% alcohol, with flavours of nuts, caramel and dried fruit. It comes dry (secco), medium (semisecco) or sweet (dolce). The basic Fine grade, aged for about a year, is the one for cooking, while Superiore and the dry, long-aged Vergine are good enough to sip like Sherry or Madeira.",
  },
  {
    questions: ["What is cream Sherry?", "is there cream in Harveys Bristol Cream"],
    cueWords: "pale sweet",
    answer:
      "Cream Sherry is a sweet style made by blending dry, nutty Oloroso with syrupy Pedro Ximénez or grape concentrate. It contains no dairy; the name refers to its smooth texture. Pale cream is sweetened Fino. Serve it chilled or over ice with a slice of orange, and keep it in the fridge for a month or two once open. It is too sweet to replace dry Sherry in savoury recipes.",
  },
];
