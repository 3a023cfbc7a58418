import type { Explanation } from "./types";

export const BUYING_EXPLANATIONS: Explanation[] = [
  {
    questions: [
      "Is expensive wine really better?",
      "does price reflect quality",
      "can people tell cheap from expensive wine",
      "is a 100 dollar bottle worth it",
      "difference between cheap and pricey wine",
      "is a higher price a sign of better wine",
      "does cheap wine taste worse than expensive wine",
      "can you taste the difference between a cheap and a pricey bottle",
      "is a hundred dollar bottle better than a twenty dollar one",
      "is there a link between price and taste",
      "Am I missing out by never spending more than fifteen dollars a bottle?",
      "Do pricier bottles actually taste better or is it in our heads?",
      "are costly wines worth it",
      "can cheap wine be as good as expensive wine",
      "do you get what you pay for with wine",
      "do people prefer expensive wine in blind tests",
    ],
    cueWords:
      "cost worth money splurge noticeable fifty ten diminishing returns pay more pricier higher priced value",
    answer:
      "Expensive wine is better only up to a point. Quality climbs quickly from the cheapest bottles to about £25 or $35, as more money goes into grapes and winemaking. Beyond that you increasingly pay for scarcity and reputation. In blind tastings, casual drinkers don't on average prefer the dearer wine, and knowing the price changes enjoyment. Your own taste is the better guide. Dearer wines often have more complexity and ageing potential, thanks to better vineyards, lower yields and oak barrels, but a high price is no guarantee.",
    detail:
      "Economists call this diminishing returns. Marketing, supply and demand set prices too.",
  },
  {
    questions: [
      "How much should I spend on a bottle?",
      "price sweet spot for wine",
      "what does a decent wine cost",
      "how much of the price is the wine itself",
      "what is a reasonable price for a good bottle",
      "what is the sweet spot for price and quality",
      "how much do I need to pay for decent wine",
    ],
    cueWords: "budget decent minimum pay",
    answer:
      "The best value usually lies at about £10-20, $15-30 or €8-18. Tax, packaging and transport cost much the same for every bottle, so in the cheapest only pennies go on the wine, and a little more buys a lot more quality. Famous regions such as Burgundy, Champagne and Napa start at about double that.",
    detail:
      "Above roughly £30 or $40 the returns diminish, and you pay more for rarity and reputation. Lesser-known regions, such as Portugal, Spain and Chile, stretch a budget furthest.",
  },
  {
    questions: [
      "Why are some wines so expensive?",
      "what determines the price of wine",
      "why does burgundy or napa cost so much",
      "what is the most expensive wine",
      "why does one bottle cost ten times more than another",
      "what makes a bottle cost thousands",
      "what determines the price of a wine",
      "why do wine prices vary so much",
      "why is one Cabernet ten times the price of another",
      "Two Cabernets sit side by side, one is $12 and the other $200. What explains the gap?",
      "what am I paying for in an expensive bottle",
      "why does Pétrus or Romanée-Conti cost so much",
      "how do wineries set their prices",
      "how much does it cost to produce a bottle",
    ],
    cueWords:
      "thousand hundreds factors luxury justify most expensive ever gap range explains drives",
    answer:
      "High prices reflect scarcity and demand more than cost. Prime land, low yields, hand work, new barrels and years of ageing add up, but rarely to more than £50 or so a bottle. The rest is reputation. Burgundy's Romanée-Conti makes only about 5,000 bottles a year for the whole world, and one from 1945 fetched $558,000 in 2018. Critics' scores, collectors and investors push prices further, so the very top isn't proportionally better to drink.",
    detail:
      "In short, limited supply meets high demand. Production costs such as oak, labour and land explain the step from cheap to good, but not from good to famous.",
  },
  {
    questions: [
      "How can some wine be so cheap?",
      "is supermarket own label wine any good",
      "what is bulk or private label wine",
      "is aldi costco or trader joe's wine ok",
      "is cheap wine bad",
      "how is Two Buck Chuck so cheap",
      "are Costco Kirkland, Aldi or Trader Joe's own label wines any good",
      "How can a store sell a bottle for three dollars and still profit?",
    ],
    cueWords: "lidl store brand private bulk charles shaw five dollar",
    answer:
      "Very cheap wine relies on high-yielding vineyards in warm, flat regions, machine harvesting, huge tanks, oak chips and shipping in bulk. It is safe and usually sound, if simple. Retailers' own labels can be very good value, especially their premium ranges, which are often made by respected producers. Buy the youngest vintage and drink it soon. Economies of scale and cheap land do the rest.",
    detail:
      "Such wines are often blended from surplus grapes or bulk wine, and sold on thin margins in enormous volume. Expect ripe, slightly sweet fruit rather than complexity.",
  },
  {
    questions: [
      "How do I choose a good wine in a shop?",
      "overwhelmed in the wine aisle",
      "how to pick a bottle at the supermarket",
      "tips for buying wine when I know nothing",
      "what to say to wine shop staff",
      "how can I pick a decent wine without tasting it",
      "I feel lost in the wine aisle",
      "how do I pick a decent bottle without knowing anything",
      "how do I pick a good bottle at the supermarket",
      "I just pick by the label picture. Is there a smarter way to choose?",
      "how can I tell if a wine is good before buying it",
      "what should I look for when shopping for wine",
    ],
    cueWords: "overwhelmed shelf shopping choose tips",
    answer:
      "Decide on your budget and what you will eat, then tell the staff both, along with one wine you have enjoyed. On your own, pick a specific region over a vague one, a recent vintage for whites and rosé, and lesser-known areas such as Portugal or southern Italy for value. Ignore heavy bottles, pretty labels and dramatic discounts. Independent shops often run free tastings. Photograph the labels that you like, so that you can ask for something similar.",
    detail:
      "Critics' scores and the back label give further clues, but your own taste matters most.",
  },
  {
    questions: [
      "Which regions offer the best value?",
      "best bang for the buck wines",
      "underrated wine regions",
      "good cheap wine countries",
      "how to find good wine on a budget",
      "where do I get the most bang for my buck",
    ],
    cueWords: "bargain underrated cheap good budget",
    answer:
      "Portugal, Spain, southern Italy, southern France, Chile, Argentina, South Africa and Greece give the most for the money. For reds, try Douro, Dão, old-vine Garnacha, Montepulciano d'Abruzzo and Côtes du Rhône. For whites, try Muscadet, Soave, Vinho Verde and South African Chenin Blanc. Sherry and Cava are underpriced for the work that they take. Lesser-known grapes and regions cost less because you aren't paying for a famous name.",
    detail: "Second labels and the basic wines of top producers are good buys too.",
  },
  {
    questions: [
      "Which wines are best for beginners?",
      "I am new to wine where do I start",
      "easy wine for someone who doesn't like wine",
      "good starter wines",
      "first wine to try",
      "I have never had wine what should I try",
      "I've never drunk wine, what should I try first",
      "what is an easy wine for someone who doesn't like wine",
      "I've just turned 21 and want to try wine. Where's a good place to begin?",
      "what is a good first wine",
      "I am new to wine, where should I start",
      "which wines are easiest to like",
    ],
    cueWords: "starter entry newcomer getting into",
    answer:
      "Start with fruity, smooth wines that are low in tannin. Among whites, try Pinot Grigio, Sauvignon Blanc or an off-dry Riesling, or Moscato and Prosecco if you like some sweetness. Among reds, try Pinot Noir, Beaujolais or Merlot. Taste two side by side, with food, and note which you prefer; there is no right answer. Leave very dry, tannic or heavily oaked wines until later, and don't spend much while you are exploring.",
    detail: "A wine shop's free tastings are a cheap way to find out what you like.",
  },
  {
    questions: [
      "How can I learn to like red wine?",
      "I only drink white which red should I try",
      "moving from sweet wine to dry",
      "is wine an acquired taste",
      "I only like sweet wine, how do I get into reds",
      "how do I move from white to red",
      "how do I acquire a taste for dry wine",
      "Every red I try tastes too harsh. How can I ease myself in?",
    ],
    cueWords: "transition gateway hate dislike branch",
    answer:
      "Move in small steps, and drink with food. Start with soft, fruity, low-tannin reds, lightly chilled: Lambrusco, Beaujolais or Pinot Noir, then Grenache, Merlot or Zinfandel. Coming from sweet wine, go by way of off-dry Riesling and fruity rosé. Tolerance for tannin and dryness grows with familiarity, but you aren't obliged to like anything.",
    detail:
      "Tannin is what makes reds feel bitter and drying, so leave Cabernet and Barolo until later. Food with some fat or salt, such as cheese or steak, makes any red taste smoother.",
  },
  {
    questions: [
      "How do I work out what wine I like?",
      "find my wine preferences",
      "how to find similar wines to one I enjoyed",
      "discover my taste",
      "how do I figure out my taste in wine",
    ],
    cueWords: "preferences discover style",
    answer:
      "Compare contrasting pairs: Sauvignon Blanc against oaked Chardonnay, Pinot Noir against Cabernet, dry Riesling against off-dry. Each tells you whether you lean towards crisp or rich, light or bold, dry or sweet. Rate what you open and note the grape and region. After a dozen bottles, your Corkwell taste profile will begin to show the pattern. A good wine shop can then suggest similar styles.",
    detail: "Keeping notes, or just photos of labels, makes the pattern easier to see.",
  },
  {
    questions: [
      "What wine suits a beer or whisky drinker?",
      "wine for someone who likes IPA",
      "I usually drink bourbon or cocktails",
      "wine for a cider lover",
      "what wine would a craft beer fan enjoy",
    ],
    cueWords: "ipa bourbon scotch convert",
    answer:
      "Match the flavours that they already like. Lager drinkers tend to enjoy Cava or Grüner Veltliner, IPA fans Sauvignon Blanc, stout lovers Shiraz, and sour beer or cider fans pét-nat and Chenin Blanc. For whisky drinkers, try Oloroso Sherry, Madeira or oaky Rioja, and for gin and tonic drinkers dry Riesling.",
    detail: "Acidity and bubbles feel familiar to beer drinkers, and oak to whisky drinkers.",
  },
  {
    questions: [
      "Is it cheaper to buy by the case?",
      "how many bottles in a case",
      "case discount",
      "are half price wine offers real",
      "when is the best time to buy wine on sale",
      "how many bottles come in a box or crate",
      "how many bottles are in a case",
      "do you get a discount for buying twelve bottles",
    ],
    cueWords: "discount dozen bulk mixed",
    answer:
      "Buying by the case is usually cheaper: many shops take 10-25% off six or twelve bottles, and often let you mix them. A standard case is twelve 750 ml bottles, or nine litres, though fine wine often comes in sixes. Taste one before committing. Be wary of half-price offers, since some wines are priced high only to be discounted; compare prices online first.",
    detail:
      "A case weighs about 15-18 kg (35-40 lb) and pours around 60 glasses. Buying a case also lets you follow one wine as it ages.",
  },
  {
    questions: [
      "Are wine clubs worth it?",
      "should I join a wine subscription",
      "winery membership pros and cons",
      "is a monthly wine subscription good value",
      "are wine of the month deals good value",
      "what are the drawbacks of a wine club",
    ],
    cueWords: "membership monthly naked laithwaites mailing list allocation",
    answer:
      "Wine clubs can be worth it for discovery or for access to a winery that you love, but they are seldom the cheapest way to buy. Many big subscriptions send private-label bulk wine at inflated list prices. Prefer clubs that name real producers, count the shipping and check how to cancel. An allocation list offers scarce wines to regular buyers first.",
    detail: "Winery clubs usually add discounts, free tastings and members-only bottlings.",
  },
  {
    questions: [
      "Where is the best place to buy wine?",
      "is it safe to buy wine online",
      "is wine cheaper at the winery",
      "independent shop vs supermarket",
      "how to track down a specific wine",
      "is it better to buy from the winery, a shop or online",
    ],
    cueWords: "direct cheaper website",
    answer:
      "An independent merchant is best for advice and interesting bottles, a supermarket for low prices, and online shops for range. To find a particular wine, use a price search site or ask the importer named on the back label. Wineries rarely undercut shops but offer exclusives. When ordering online, avoid very hot weeks and expect an adult signature.",
    detail:
      "Whichever you use, favour a seller who stores wine somewhere cool and takes back faulty bottles.",
  },
  {
    questions: [
      "What is en primeur?",
      "how do wine futures work",
      "buying bordeaux before it is bottled",
      "what does in bond mean",
      "My merchant is selling Bordeaux that won't be delivered for two years. How does that work?",
    ],
    cueWords: "pre arrival bonded prepay",
    answer:
      "En primeur, or futures, means paying for wine while it is still in barrel, about two years before delivery. It secures scarce wines and perfect provenance, but many recent vintages were later available for the same or less. Prices are usually quoted in bond, meaning before duty and VAT, which fall due on delivery. Use only long-established merchants. You also risk the merchant failing before the wine arrives.",
    detail:
      "The system belongs above all to Bordeaux, where each vintage is offered in the spring after the harvest, on the strength of barrel samples.",
  },
  {
    questions: [
      "How do I buy wine at auction?",
      "wine auction tips",
      "what is a buyer's premium",
      "bidding on wine online",
      "are wine auctions a good deal",
    ],
    cueWords: "bid bidding hammer lot",
    answer:
      "Set a limit that includes the buyer's premium, usually 20-25%, plus tax and delivery, and compare it with retail prices. Read the condition notes for fill level, seepage and storage history, since lots are sold as seen and faulty bottles are rarely refunded. Mixed lots and unfashionable mature wines are where the bargains are.",
    detail:
      "Provenance, the record of who owned and stored the wine, matters most, so stick to reputable houses.",
  },
  {
    questions: [
      "Can I return a bad bottle?",
      "will the shop refund corked wine",
      "take faulty wine back to the store",
      "return wine I didn't like",
      "can I get my money back for a spoiled bottle",
      "will the store give my money back for a spoiled wine",
      "can I take an opened corked bottle back to the shop",
      "what should I do with a faulty bottle I bought",
      "The bottle I bought yesterday is clearly off. Will the shop do anything about it?",
      "can I get a refund on corked wine",
      "will a retailer exchange wine that has gone bad",
      "can I return wine after opening it",
    ],
    cueWords: "exchange refund complaint retailer off store back",
    answer:
      "You can return a bottle if it is faulty: most shops will replace or refund a corked, oxidised or cooked bottle. Pour the wine back in, recork it and return it within a few days with the receipt. Simply not liking it isn't grounds, though some merchants are generous. For bottles bought years ago, try the producer. Rules on alcohol returns vary locally. Don't pour it away first, as the shop may want to check it or claim from its supplier.",
    detail: "Explain what you noticed, such as a musty or vinegary smell.",
  },
  {
    questions: [
      "What wine makes a good gift?",
      "what bottle to give when I don't know their taste",
      "wine present for my boss or a client",
      "how much to spend on a wine gift",
      "safe housewarming bottle",
      "what bottle should I get my boss when I don't know their taste",
      "I need a bottle as a thank you for someone whose taste I don't know.",
      "what is a safe wine to give as a present",
      "how much should I spend on a gift bottle",
    ],
    cueWords: "present client thank you housewarming",
    answer:
      "Champagne or another good sparkling wine is the safest gift, since it feels festive and suits most tastes. For a red, choose Rioja Reserva, Chianti Classico or Pinot Noir. Around £15-30 or $20-40 is right for most occasions. Add a note saying why you chose it, and check first that the person drinks alcohol. A local wine shop can suggest something less obvious within your budget.",
    detail:
      "If you know a grape, region or place that they love, start there, since a personal link counts for more than the price. Avoid very tannic, sweet or funky wines unless you know that they like them.",
  },
  {
    questions: [
      "What should I give a wine lover?",
      "gift for a wine snob who has everything",
      "present for a serious collector",
      "wine gift ideas other than a bottle",
      "what do I get someone who already knows a lot about wine",
    ],
    cueWords: "connoisseur collector enthusiast snob present",
    answer:
      "Give something that they wouldn't buy for themselves rather than competing with their cellar: grower Champagne, old Madeira, a half bottle of Sauternes or a magnum of something modest. An independent merchant can suggest a bottle with a story. Beyond wine, a pair of fine glasses, The World Atlas of Wine or a tasting beats novelty gadgets.",
  },
  {
    questions: [
      "What wine should I bring to a dinner party?",
      "bottle to take when I don't know the menu",
      "safe crowd pleaser wine",
      "most versatile food friendly wine",
      "one wine that goes with everything",
      "invited to dinner what bottle do I bring the host",
      "what is a safe bottle to take when I don't know what's being cooked",
    ],
    cueWords: "invited host crowd pleaser versatile",
    answer:
      "When you don't know the menu, bring dry sparkling wine, Pinot Noir or a crisp unoaked white. Their fresh acidity and low tannin go with nearly any food and please most people; dry rosé and Côtes du Rhône are equally safe. About £12-20 or $15-25 is plenty. Bring it chilled if it is meant for that evening. It is a gift, so the host may choose to keep it for later.",
    detail: "A screw cap or sparkling wine also saves your host from hunting for a corkscrew.",
  },
  {
    questions: [
      "Can I trust crowd ratings?",
      "are vivino ratings reliable",
      "is 4.0 a good app rating",
      "user reviews vs critics",
      "are Vivino scores reliable",
    ],
    cueWords: "app stars cellartracker user reviews",
    answer:
      "Crowd ratings are a useful rough filter, especially with hundreds of ratings: about 3.6 out of 5 is average, and 4.0 or more is well liked. But crowds favour rich, smooth, slightly sweet reds and expensive labels, and underrate crisp whites and lighter styles. Compare scores within one style, and read a few recent notes.",
    detail: "They are subjective averages from amateurs, who can see the label and the price.",
  },
  {
    questions: [
      "Can I take wine on a plane?",
      "how to pack wine in a suitcase",
      "will wine explode in checked luggage",
      "flying home with bottles",
      "wine in carry on",
      "how do I travel with wine in my luggage without it breaking",
      "how do I pack bottles in my suitcase",
      "will wine explode in the cargo hold",
      "can I bring wine home on a flight",
      "what is the best way to travel with wine by air",
      "Is it safe to put a couple of bottles in checked baggage, or will the pressure pop them?",
      "can wine go in checked luggage",
      "does flying damage wine",
      "can I take wine in my hand luggage",
      "how do I stop bottles breaking in my bag",
      "will Champagne burst on an aeroplane",
    ],
    cueWords: "flying carry on tsa travel break pack airport checked protect",
    answer:
      "You can fly with wine in checked luggage; cabin liquid limits generally rule out bottles unless bought after security. Holds are pressurised, so even sparkling wine won't burst. Seal each bottle in a plastic bag or padded sleeve, wrap it in clothes and pack it in the middle of a full case. Each weighs about 1.3 kg (3 lb). Check your customs allowance. For several bottles, check in a polystyrene shipper or a wine suitcase, and watch the airline's weight limit.",
    detail: "The flight won't harm the wine, though older bottles like a week's rest afterwards.",
  },
  {
    questions: [
      "How much wine can I bring through customs?",
      "duty free wine allowance",
      "bringing wine back from france or italy",
      "do I have to declare wine",
      "do I pay duty on wine I bring back from abroad",
      "can I bring a case of wine back from Europe",
    ],
    cueWords: "allowance import border limit declare",
    answer:
      "Your allowance depends on where you arrive. Great Britain allows 18 litres of still wine duty-free, the EU 4 litres from outside it, Australia 2.25 litres, Canada 1.5 and the US 1 litre, although US duty on extra bottles for personal use is small. Declare anything over the limit, and check the official customs site, as rules change.",
    detail:
      "The wine must be for personal use and travel in checked luggage, and you must be of legal drinking age. State limits may apply too.",
  },
  {
    questions: [
      "Can I send wine by post?",
      "how to ship wine to a friend",
      "mail a bottle",
      "ship wine home from a winery abroad",
      "is it legal to ship wine to another state",
      "can I ship a bottle to a friend in another state",
      "how do I ship wine home from a winery abroad",
      "Can I just box up a bottle and mail it to my brother for his birthday?",
      "is it legal to mail wine",
      "will FedEx or UPS accept wine from a private person",
      "how do I send wine as a gift",
    ],
    cueWords: "ups fedex usps courier parcel legal",
    answer:
      "You often can't post wine yourself. In the US, the postal service bans alcohol and couriers accept it only from licensed shippers, so order through a retailer or winery that can deliver to that state. In the UK and much of Europe, some carriers take well-packed bottles domestically. Across borders, use a specialist wine shipper, who will handle duty and paperwork. An adult must normally sign for it, and disguising the contents can be illegal.",
    detail:
      "Laws differ from state to state, so check the destination first. That includes USPS, UPS and FedEx.",
  },
  {
    questions: [
      "Is it safe to ship wine in summer or winter?",
      "wine delivery in hot weather",
      "my shipment arrived warm",
      "what is a weather hold",
      "will my order be damaged on a hot delivery truck",
      "I want to order wine online but it's August. Should I wait for cooler weather?",
      "is it too hot to have wine shipped",
      "when is the safest season for wine delivery",
    ],
    cueWords: "shipment transit weather heat ice pack",
    answer:
      "Shipping wine is risky above about 27°C (80°F) or well below freezing, because vans and depots aren't temperature-controlled. Ask the seller for a weather hold until spring or autumn, or pay for overnight or refrigerated delivery early in the week. If a box arrives hot, check for raised corks and leaks, take photos and taste one bottle soon. Heat cooks wine, while freezing expands it and can break the seal.",
    detail:
      "Insulated packaging with ice packs helps for a day or two. Have it sent to an address where someone can sign on the first attempt.",
  },
  {
    questions: [
      "How do I move a wine collection?",
      "moving house with wine",
      "transporting wine on a long road trip",
      "how to carry bottles in the car",
      "how do I transport my bottles when moving house",
      "we are moving to another state, how do I take my cases of wine",
    ],
    cueWords: "relocate movers cross country removal",
    answer:
      "Pack bottles in divided wine cartons and carry them in the air-conditioned cabin rather than the boot or a removal van. Never leave them in a parked car in warm or freezing weather, and take them indoors overnight. For large or valuable collections, hire a refrigerated, insured specialist. Let older wines rest for a few weeks afterwards.",
    detail:
      "Temperature is the main risk, so spring and autumn are the best seasons. Make an inventory, and check alcohol rules if you cross a border.",
  },
  {
    questions: [
      "How do I plan a winery visit?",
      "first time wine tasting trip tips",
      "how many wineries in a day",
      "tasting room etiquette",
      "what to wear to a wine tasting",
      "what to expect when visiting a winery for the first time",
      "what should I know before my first tasting room visit",
      "what is the etiquette at a winery",
      "We're doing our first day of wine tasting. What are the dos and don'ts?",
      "how do I behave at a wine tasting",
      "what should I wear to a vineyard",
      "how many wineries can we visit in a day",
      "what should I expect at a cellar door",
    ],
    cueWords: "napa tour trip embarrass wear dress first time",
    answer:
      "Book ahead, limit yourself to three wineries a day and arrange a driver. Eat first, drink water and use the spittoon freely. Wear dark, comfortable clothes and flat shoes, and skip perfume, which masks aromas for everyone. No expertise is expected, so ask questions. Bring a cool box so that purchases don't cook in the car. Taste from light whites to heavier reds, and don't feel that you must finish each pour.",
    detail:
      "Spitting or dumping is normal and never rude. Most places charge a tasting fee, often waived if you buy.",
  },
  {
    questions: [
      "Do I have to buy or tip at a tasting room?",
      "is it rude to leave a winery without buying",
      "are tasting fees waived",
      "how much to tip at a winery",
      "should I tip the person pouring at a winery",
      "is it rude to leave a tasting without buying",
      "At a tasting room, am I expected to leave a tip or buy something?",
      "how much do you tip for a wine tasting",
      "do I have to purchase a bottle after a tasting",
    ],
    cueWords: "gratuity obliged obligated cellar door",
    answer:
      "No purchase is required if you paid a tasting fee, and the fee is often waived when you buy a few bottles. If the tasting was free, especially at a small family estate, buying one or two is polite. In the US, a tip of $5-10 a person is common, more for private tastings. Elsewhere tipping isn't expected.",
    detail: "Tips are appreciated but always optional.",
  },
  {
    questions: [
      "What is a cheaper alternative to famous wines?",
      "affordable substitute for barolo or burgundy",
      "wines like chateauneuf or sancerre for less",
      "budget version of napa cabernet",
      "what tastes like Barolo or Châteauneuf for less",
    ],
    cueWords: "dupe similar budget lookalike",
    answer:
      "Look next door, or at the same grape elsewhere. Try Langhe Nebbiolo for Barolo, Rosso di Montalcino for Brunello, Lirac or Côtes du Rhône Villages for Châteauneuf-du-Pape, Touraine for Sancerre, Mâcon for white Burgundy, German Pinot Noir for red, and Chilean or Washington Cabernet for Napa. Most cost a third to a half as much.",
  },
  {
    questions: [
      "Which bottles should I always keep at home?",
      "starter mixed case",
      "wines to have on hand for guests",
      "how to stock a small wine rack",
      "what should I stock for unexpected guests",
    ],
    cueWords: "essentials staples on hand",
    answer:
      "A useful dozen is two sparkling wines, three crisp whites, one richer white, one rosé, two light reds, two fuller reds and one sweet or fortified wine. That covers almost any meal or surprise guest. Keep one sparkling and one white in the fridge, and replace whatever you find yourself finishing first.",
  },
  {
    questions: [
      "Why does the same wine vary in price between shops?",
      "why is wine cheaper in europe",
      "how do I know if I am overpaying",
      "how much tax is on wine",
      "why is wine so much cheaper in Europe",
    ],
    cueWords: "tax markup store",
    answer:
      "Shops differ in buying power and margin, and some sell famous brands near cost to draw customers. Between countries, tax and distribution explain most of it: many European producers pay almost no wine duty, while the UK charges around £3 a bottle plus VAT, and US wine passes through several middlemen. A price comparison site shows the going rate.",
    detail:
      "Importer, distributor and retailer each add a markup, as do shipping and exchange rates.",
  },
  {
    questions: [
      "Is duty-free wine a good deal?",
      "buying wine at the airport",
      "can I take wine on a cruise",
      "can I drink my own wine on a flight or train",
      "can I bring wine on a cruise",
    ],
    cueWords: "airport ship train",
    answer:
      "Duty-free is seldom a bargain: airport wine often costs as much as it does in town, and it may be confiscated at a connecting security check unless it is in a sealed bag. Airlines don't let you drink your own. Many cruise lines allow one or two bottles at boarding, with corkage in the restaurants. Train rules vary, so check with the operator.",
  },
  {
    questions: [
      "Are celebrity wines any good?",
      "do famous people really make their wine",
      "can I judge wine by the label design",
      "are animal labels bad wine",
      "does a pretty label mean anything",
    ],
    cueWords: "famous singer actor artwork",
    answer:
      "Some celebrity wines are good, but the name or artwork tells you nothing about the wine, and you often pay a premium for it. Most celebrity wines are made by an established producer, so look on the back label for who that is and where the grapes grew. A specific region and a named estate are better signs.",
  },
  {
    questions: [
      "How do I avoid wine scams?",
      "cold call selling investment wine",
      "is this online wine seller legitimate",
      "merchant went bust before delivering",
      "someone phoned offering me a wine investment",
    ],
    cueWords: "con cold call",
    answer:
      "Never buy from a cold call, and distrust guaranteed returns, pressure to act now and prices far from the market rate. Check how long the company has traded and that it has a real address. Pay by credit card. For stored wine, insist on an account in your own name, and confirm it directly with the warehouse.",
  },
  {
    questions: [
      "Do I pay tax when I sell or inherit wine?",
      "capital gains on wine",
      "is wine part of an estate for probate",
      "donating wine to a charity auction",
      "is there capital gains tax on wine",
    ],
    cueWords: "irs hmrc",
    answer:
      "Selling or inheriting wine may be taxed, so ask a tax adviser. In the US, profits on wine are generally taxed as gains on collectibles. In the UK, wine with a life under 50 years is usually free of capital gains tax, but long-lived fine and fortified wines may not be. A collection counts towards an estate at market value, so keep receipts and valuations.",
  },
  {
    questions: [
      "What wine should I give for a wedding or anniversary?",
      "bottle for newlyweds to keep",
      "wine gift for a milestone birthday",
      "retirement wine present",
      "what bottle can a couple keep for their tenth anniversary",
    ],
    cueWords: "newlyweds present engagement",
    answer:
      "Give either something to open now, such as a magnum of Champagne, or something to keep, with a note saying when to drink it. Vintage Champagne, Bordeaux, Barolo and Vintage Port will all see a tenth anniversary. For milestones, a 20, 30 or 40 Year Old tawny Port is more reliable than an old table wine.",
  },
  {
    questions: [
      "Is it OK to regift wine?",
      "someone gave me wine I don't like",
      "should I tell a friend their gift was corked",
      "passing on a gifted bottle",
      "can I pass on a bottle someone gave me",
    ],
    cueWords: "regifting",
    answer:
      "Regifting wine is fine, provided that it has been stored properly, isn't past its best and won't go back to the giver or their circle. Check for personal notes first. If a gift turns out to be corked, simply thank them; only a close, wine-loving friend would want to know, so that they can claim a replacement.",
  },
  {
    questions: [
      "My favourite wine has disappeared. How do I find it?",
      "can't find a wine I had on holiday",
      "wine from a restaurant is not in shops",
      "wine was discontinued",
      "how do I track down a wine I had on vacation",
      "where can I buy the wine I had at a restaurant",
    ],
    cueWords: "locate discontinued source stockist importer",
    answer:
      "Search for the exact name on a price comparison site, then email the producer to ask who imports or stocks it. Some labels are made only for restaurants or one supermarket, and many small estates never export. An independent merchant can often order it, or suggest something with the same grape, region and style if you show a photo.",
    detail:
      "Wine-Searcher is the best-known search site, and the local distributor can tell you which retailers carry it.",
  },
  {
    questions: [
      "When is the best time to visit wine country?",
      "should I visit vineyards during harvest",
      "which wine region is best for a first trip",
      "do I need appointments at european wineries",
      "which month is best for a vineyard trip",
    ],
    cueWords: "season travel",
    answer:
      "Late spring and early autumn give the best weather and scenery. Harvest is exciting but busy, and small producers may have no time for visitors; winter is quiet and personal. Alsace, Rioja, Porto, Stellenbosch, Sonoma and Mendoza are especially easy for a first trip. In most of Europe, book by email a few weeks ahead.",
  },
  {
    questions: [
      "How do I get the most from a wine fair?",
      "tips for a big walk around tasting",
      "first wine festival",
      "what questions to ask a winemaker",
      "how do I survive a big walk around tasting",
    ],
    cueWords: "festival expo event",
    answer:
      "Eat first, arrive early and pick 20-30 wines from the list, moving from sparkling and whites to reds and sweet wines. Spit, drink water and photograph the labels that you like. Step aside once you have been served. Good questions are what makes this site different, how the year went and what they eat with it.",
  },
  {
    questions: [
      "What should I do if my delivery arrives damaged?",
      "bottle broken in shipping",
      "wrong wine was delivered",
      "wine order is missing bottles",
      "a bottle broke in the shipment",
    ],
    cueWords: "smashed courier wrong order",
    answer:
      "Photograph the box, packing and bottles before moving anything, and contact the seller the same day; the seller, rather than the courier, normally has to put it right. Keep the packaging until they reply. Wine-stained but intact bottles are fine to drink once wiped free of glass. Don't open a wrong bottle if you want it exchanged.",
  },
  {
    questions: [
      "How do I find wine at a good price in a bad year?",
      "are lesser vintages good value",
      "producer or vintage which matters more",
      "should I buy a top estate's basic wine",
      "should I avoid wines from a poor vintage",
    ],
    cueWords: "off year weak",
    answer:
      "Follow the producer rather than the year. Good estates select strictly in difficult vintages, and those wines are often 20-40% cheaper and ready sooner. The reverse works too: in great years, even modest estates excel. A top grower's basic bottling is usually a better buy than a mediocre grower's grandest one.",
  },
  {
    questions: [
      "Why do wineries make wines at such different prices?",
      "difference between a producer's cheap and top wine",
      "is the premium bottling worth the extra",
      "why does one winery have a cheap and an expensive Cabernet",
    ],
    cueWords: "tier flagship range",
    answer:
      "The top wine gets the best vineyard plots, older vines, lower yields, stricter selection and more time in new barrels, and there is little of it. The basic one often uses bought-in grapes and is made for drinking young. The flagship is usually more concentrated and longer-lived, but may need years; the middle of the range is often the best value.",
  },
  {
    questions: [
      "Do I need to stick to well-known brands?",
      "are big brand wines bad",
      "why do enthusiasts dislike mass market wine",
      "is barefoot yellow tail or apothic good wine",
      "why do wine people look down on Barefoot, Yellow Tail or Apothic",
    ],
    cueWords: "mass market commercial meiomi caymus",
    answer:
      "There is nothing wrong with enjoying big brands, but no need to stick to them. They are consistent and made to be easy, often with ripe fruit, oak flavouring and some residual sugar, which enthusiasts can find sweet and samey. Part of the price pays for advertising. For the same money, a lesser-known region often gives more character.",
    detail: "The best wine is still the one that you enjoy.",
  },
  {
    questions: [
      "What is a cult wine?",
      "why is Screaming Eagle so hard to get",
      "what are California cult Cabernets",
    ],
    cueWords: "harlan trophy",
    answer:
      "A cult wine is made in tiny quantities, wins very high critics' scores and is in such demand that it sells for hundreds or thousands a bottle. The term is informal, and is mostly used of Napa Cabernets that emerged in the 1990s, such as Screaming Eagle and Harlan Estate. They are sold by allocation to a mailing list, often after years of waiting, and resold at auction for more.",
  },
  {
    questions: [
      "What does allocated mean?",
      "how do winery mailing lists work",
      "how do I get on a winery's allocation list",
    ],
    cueWords: "allocation waitlist offer",
    answer:
      "An allocated wine is one whose demand exceeds supply, so the winery rations it among chosen customers, shops and restaurants. You join a mailing list, often after a wait, and are offered a set number of bottles once or twice a year. Unlike a club, nothing ships automatically, but skipping offers can shrink your allocation or lose you your place. Regular buyers get the rarest wines.",
  },
  {
    questions: [
      "Why is wine dearer at the winery than in shops?",
      "shouldn't it be cheaper to buy direct",
      "is wine cheaper at the vineyard",
    ],
    cueWords: "cellar door price retail",
    answer:
      "Wineries usually charge the full list price so as not to undercut the retailers and distributors who sell most of their wine, while shops buy at wholesale and are free to discount. Tasting rooms are also costly to run. Buying direct does get you perfect storage, small-production wines sold nowhere else and often a waived tasting fee or club discount. In much of Europe, cellar-door prices really are lower.",
  },
  {
    questions: [
      "What is a private label wine?",
      "who makes supermarket own brand wine",
      "are store brand wines made by real wineries",
    ],
    cueWords: "white label exclusive",
    answer:
      "A private label wine is made by an outside winery and sold under a retailer's, restaurant's or club's own brand. Some is blended from bulk wine, and some comes from respected producers with a surplus. Without marketing costs and middlemen it can be very good value, but exclusive names also make prices hard to compare. The small print after \"bottled by\" often shows the source.",
  },
  {
    questions: [
      "Why can't wineries ship to my state?",
      "why are US wine shipping laws so complicated",
      "why won't this winery deliver to me",
    ],
    cueWords: "direct interstate legal dtc",
    answer:
      "Since Prohibition ended, the 21st Amendment has let each state write its own alcohol laws. Most now allow direct shipping from wineries that hold a permit, often with volume limits, but far fewer allow it from out-of-state retailers, and a handful ban it almost entirely. Small wineries may not buy a licence for every state. Ask the winery, or have a local shop order through its distributor. An adult must sign on delivery.",
  },
  {
    questions: [
      "Is discounted or bin-end wine any good?",
      "why is this wine on clearance",
      "is a half price bottle a real bargain",
      "is there something wrong with wine on sale",
    ],
    cueWords: "sale closeout offer",
    answer:
      "Discounted wine is often perfectly good: shops clear shelves for a new vintage, a changed label or a dropped supplier. Check the year, since everyday whites and rosés fade after two or three years, and look for leaks, raised corks or a dark colour. Permanent half-price offers usually mean that the full price was inflated. Buy one bottle and taste it before going back for a case.",
  },
  {
    questions: [
      "Will a winery replace a corked bottle that I bought years ago?",
      "who do I contact about a faulty wine from my cellar",
    ],
    cueWords: "producer refund complaint",
    answer:
      "Many wineries will replace a corked bottle even years later, usually with the current vintage, although they aren't obliged to. Try the retailer first if you have the receipt, then email the producer or importer with a photo and a description. Keep the wine and the cork, as they may want to test them. Oxidation and heat damage are harder to claim, since your own storage could be the cause, and auction purchases are rarely covered.",
  },
  {
    questions: [
      "How are wines tasted and scored by critics?",
      "do reviewers know what they are tasting or what it costs",
      "how do critics taste so many wines",
      "do wine critics taste blind",
    ],
    cueWords: "magazine panel samples",
    answer:
      "Many publications taste blind, in flights of wines from the same region, grape and vintage, with the producer and price hidden to prevent bias. Others taste at the winery with the label in view. Critics spit, and judge balance, complexity, length, typicity and ageing potential, often for dozens of wines a day. Suspect bottles are retasted. A score is still one person's opinion on one day, so read the note too.",
  },
  {
    questions: [
      "Does a wine's score change as it ages?",
      "does a rating apply to other vintages of the same wine",
      "is the score on the shelf for the same vintage",
    ],
    cueWords: "rerated points year",
    answer:
      "A score applies to one vintage of one wine, tasted at one moment, and usually reflects how good the critic expects it to be at its peak. It doesn't rise automatically with age, although critics sometimes retaste and revise. Other vintages can be better or worse because of the weather, so check that the year on a shelf tag matches the bottle. A run of good scores does indicate a reliable producer.",
  },
  {
    questions: [
      "Why is red wine often dearer than white?",
      "why do reds get higher scores than whites",
      "are red wines better than white wines",
    ],
    cueWords: "cost price",
    answer:
      "Red wine often costs more to make, since it commonly spends a year or two in expensive oak barrels, while most whites are bottled from steel tanks within months. Demand matters as well: collectors and critics prize complexity and ageing potential, which they associate with reds. That isn't a difference in quality. Top white Burgundy is among the world's dearest wines, and great Riesling is a bargain.",
  },
  {
    questions: [
      "Why is Napa Cabernet so expensive?",
      "why does California wine cost more than imports",
    ],
    cueWords: "price",
    answer:
      "Napa Valley is small, producing about 4% of California's wine, and demand for its name is high. Its vineyard land is the dearest in America, so its Cabernet grapes cost many times the state average, before labour, new French oak barrels and two years of ageing are added. Prestige does the rest. For a similar style at a lower price, try Paso Robles, Washington State or Chile.",
  },
  {
    questions: [
      "How do I find wines similar to one I like?",
      "I loved a bottle, how do I get more like it",
    ],
    cueWords: "recommend same style",
    answer:
      "Note the wine's grape, region and alcohol level, and whether it was oaked or sweet, since those predict the style. Then try other producers from the same region, followed by the same grape from a similar climate. A photo of the label is all that a good wine shop or sommelier needs. You can also name the wine here and ask me for something similar.",
  },
  {
    questions: [
      "What does a wine distributor or importer do?",
      "how does wine get from the winery to the shop",
    ],
    cueWords: "wholesaler broker middleman",
    answer:
      "An importer buys wine abroad and handles shipping, duty and labelling, and a distributor, or wholesaler, warehouses it and sells it to shops and restaurants. In the US this three-tier system of producer, distributor and retailer is largely required by law. Each step adds a margin, so the shelf price is often two to three times what the winery received. A broker arranges sales without owning the wine.",
  },
  {
    questions: [
      "Why do tasting rooms charge a fee?",
      "how much does a winery tasting cost",
      "can two people share a tasting",
    ],
    cueWords: "free waived",
    answer:
      "The fee pays for the wine, staff and glassware, and discourages people who only want free drinks. Expect about $15-40 in most US regions, considerably more in Napa, and from nothing to €25 in much of Europe. It is often waived if you buy a few bottles or join the club. Many wineries let two people share a flight, but ask when you book.",
  },
];
