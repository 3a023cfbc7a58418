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
    ],
    answer:
      "Expensive wine is better only up to a point. Quality climbs quickly from the cheapest bottles to about £25 or $35, as more money goes into grapes and winemaking. Beyond that you increasingly pay for scarcity and reputation. In blind tastings, casual drinkers don't on average prefer the dearer wine, and knowing the price changes enjoyment. Your own taste is the better guide. Dearer wines often have more complexity and ageing potential, thanks to better vineyards, lower yields and oak barrels, but a high price is no guarantee.",
  },
  {
    questions: [
      "How much should I spend on a bottle?",
      "price sweet spot for wine",
      "what does a decent wine cost",
      "how much of the price is the wine itself",
      "what is a reasonable price for a good bottle",
    ],
    answer:
      "The best value usually lies at about £10-20, $15-30 or €8-18. Tax, packaging and transport cost much the same for every bottle, so in the cheapest only pennies go on the wine, and a little more buys a lot more quality. Famous regions such as Burgundy, Champagne and Napa start at about double that.",
  },
  {
    questions: [
      "Why are some wines so expensive?",
      "what determines the price of wine",
      "why does burgundy or napa cost so much",
      "what is the most expensive wine",
      "why does one bottle cost ten times more than another",
    ],
    answer:
      "High prices reflect scarcity and demand more than cost. Prime land, low yields, hand work, new barrels and years of ageing add up, but rarely to more than £50 or so a bottle. The rest is reputation. Burgundy's Romanée-Conti makes only about 5,000 bottles a year for the whole world, and one from 1945 fetched $558,000 in 2018. Critics' scores, collectors and investors push prices further, so the very top isn't proportionally better to drink.",
  },
  {
    questions: [
      "How can some wine be so cheap?",
      "is supermarket own label wine any good",
      "what is bulk or private label wine",
      "is aldi costco or trader joe's wine ok",
      "is cheap wine bad",
    ],
    answer:
      "Very cheap wine relies on high-yielding vineyards in warm, flat regions, machine harvesting, huge tanks, oak chips and shipping in bulk. It is safe and usually sound, if simple. Retailers' own labels can be very good value, especially their premium ranges, which are often made by respected producers. Buy the youngest vintage and drink it soon. Economies of scale and cheap land do the rest.",
  },
  {
    questions: [
      "How do I choose a good wine in a shop?",
      "overwhelmed in the wine aisle",
      "how to pick a bottle at the supermarket",
      "tips for buying wine when I know nothing",
      "what to say to wine shop staff",
      "how can I pick a decent wine without tasting it",
    ],
    answer:
      "Decide on your budget and what you will eat, then tell the staff both, along with one wine you have enjoyed. On your own, pick a specific region over a vague one, a recent vintage for whites and rosé, and lesser-known areas such as Portugal or southern Italy for value. Ignore heavy bottles, pretty labels and dramatic discounts. Independent shops often run free tastings. Photograph the labels that you like, so that you can ask for something similar.",
  },
  {
    questions: [
      "Which regions offer the best value?",
      "best bang for the buck wines",
      "underrated wine regions",
      "good cheap wine countries",
      "how to find good wine on a budget",
    ],
    answer:
      "Portugal, Spain, southern Italy, southern France, Chile, Argentina, South Africa and Greece give the most for the money. For reds, try Douro, Dão, old-vine Garnacha, Montepulciano d'Abruzzo and Côtes du Rhône. For whites, try Muscadet, Soave, Vinho Verde and South African Chenin Blanc. Sherry and Cava are underpriced for the work that they take. Lesser-known grapes and regions cost less because you aren't paying for a famous name.",
  },
  {
    questions: [
      "Which wines are best for beginners?",
      "I am new to wine where do I start",
      "easy wine for someone who doesn't like wine",
      "good starter wines",
      "first wine to try",
      "I have never had wine what should I try",
    ],
    answer:
      "Start with fruity, smooth wines that are low in tannin. Among whites, try Pinot Grigio, Sauvignon Blanc or an off-dry Riesling, or Moscato and Prosecco if you like some sweetness. Among reds, try Pinot Noir, Beaujolais or Merlot. Taste two side by side, with food, and note which you prefer; there is no right answer. Leave very dry, tannic or heavily oaked wines until later, and don't spend much while you are exploring.",
  },
  {
    questions: [
      "How can I learn to like red wine?",
      "I only drink white which red should I try",
      "moving from sweet wine to dry",
      "is wine an acquired taste",
    ],
    answer:
      "Move in small steps, and drink with food. Start with soft, fruity, low-tannin reds, lightly chilled: Lambrusco, Beaujolais or Pinot Noir, then Grenache, Merlot or Zinfandel. Coming from sweet wine, go by way of off-dry Riesling and fruity rosé. Tolerance for tannin and dryness grows with familiarity, but you aren't obliged to like anything.",
  },
  {
    questions: [
      "How do I work out what wine I like?",
      "find my wine preferences",
      "how to find similar wines to one I enjoyed",
      "discover my taste",
    ],
    answer:
      "Compare contrasting pairs: Sauvignon Blanc against oaked Chardonnay, Pinot Noir against Cabernet, dry Riesling against off-dry. Each tells you whether you lean towards crisp or rich, light or bold, dry or sweet. Rate what you open and note the grape and region. After a dozen bottles, your Corkwell taste profile will begin to show the pattern. A good wine shop can then suggest similar styles.",
  },
  {
    questions: [
      "What wine suits a beer or whisky drinker?",
      "wine for someone who likes IPA",
      "I usually drink bourbon or cocktails",
      "wine for a cider lover",
    ],
    answer:
      "Match the flavours that they already like. Lager drinkers tend to enjoy Cava or Grüner Veltliner, IPA fans Sauvignon Blanc, stout lovers Shiraz, and sour beer or cider fans pét-nat and Chenin Blanc. For whisky drinkers, try Oloroso Sherry, Madeira or oaky Rioja, and for gin and tonic drinkers dry Riesling.",
  },
  {
    questions: [
      "Is it cheaper to buy by the case?",
      "how many bottles in a case",
      "case discount",
      "are half price wine offers real",
      "when is the best time to buy wine on sale",
      "how many bottles come in a box or crate",
    ],
    answer:
      "Buying by the case is usually cheaper: many shops take 10-25% off six or twelve bottles, and often let you mix them. A standard case is twelve 750 ml bottles, or nine litres, though fine wine often comes in sixes. Taste one before committing. Be wary of half-price offers, since some wines are priced high only to be discounted; compare prices online first.",
  },
  {
    questions: [
      "Are wine clubs worth it?",
      "should I join a wine subscription",
      "winery membership pros and cons",
      "what is an allocation or mailing list",
      "is a monthly wine subscription good value",
    ],
    answer:
      "Wine clubs can be worth it for discovery or for access to a winery that you love, but they are seldom the cheapest way to buy. Many big subscriptions send private-label bulk wine at inflated list prices. Prefer clubs that name real producers, count the shipping and check how to cancel. An allocation list offers scarce wines to regular buyers first.",
  },
  {
    questions: [
      "Where is the best place to buy wine?",
      "is it safe to buy wine online",
      "is wine cheaper at the winery",
      "independent shop vs supermarket",
      "how to track down a specific wine",
    ],
    answer:
      "An independent merchant is best for advice and interesting bottles, a supermarket for low prices, and online shops for range. To find a particular wine, use a price search site or ask the importer named on the back label. Wineries rarely undercut shops but offer exclusives. When ordering online, avoid very hot weeks and expect an adult signature.",
  },
  {
    questions: [
      "What is en primeur?",
      "how do wine futures work",
      "buying bordeaux before it is bottled",
      "what does in bond mean",
    ],
    answer:
      "En primeur, or futures, means paying for wine while it is still in barrel, about two years before delivery. It secures scarce wines and perfect provenance, but many recent vintages were later available for the same or less. Prices are usually quoted in bond, meaning before duty and VAT, which fall due on delivery. Use only long-established merchants. You also risk the merchant failing before the wine arrives.",
  },
  {
    questions: [
      "How do I buy wine at auction?",
      "wine auction tips",
      "what is a buyer's premium",
      "bidding on wine online",
    ],
    answer:
      "Set a limit that includes the buyer's premium, usually 20-25%, plus tax and delivery, and compare it with retail prices. Read the condition notes for fill level, seepage and storage history, since lots are sold as seen and faulty bottles are rarely refunded. Mixed lots and unfashionable mature wines are where the bargains are.",
  },
  {
    questions: [
      "Can I return a bad bottle?",
      "will the shop refund corked wine",
      "take faulty wine back to the store",
      "return wine I didn't like",
      "can I get my money back for a spoiled bottle",
    ],
    answer:
      "You can return a bottle if it is faulty: most shops will replace or refund a corked, oxidised or cooked bottle. Pour the wine back in, recork it and return it within a few days with the receipt. Simply not liking it isn't grounds, though some merchants are generous. For bottles bought years ago, try the producer. Rules on alcohol returns vary locally. Don't pour it away first, as the shop may want to check it or claim from its supplier.",
  },
  {
    questions: [
      "What wine makes a good gift?",
      "what bottle to give when I don't know their taste",
      "wine present for my boss or a client",
      "how much to spend on a wine gift",
      "safe housewarming bottle",
    ],
    answer:
      "Champagne or another good sparkling wine is the safest gift, since it feels festive and suits most tastes. For a red, choose Rioja Reserva, Chianti Classico or Pinot Noir. Around £15-30 or $20-40 is right for most occasions. Add a note saying why you chose it, and check first that the person drinks alcohol. A local wine shop can suggest something less obvious within your budget.",
  },
  {
    questions: [
      "What should I give a wine lover?",
      "gift for a wine snob who has everything",
      "present for a serious collector",
      "wine gift ideas other than a bottle",
    ],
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
    ],
    answer:
      "When you don't know the menu, bring dry sparkling wine, Pinot Noir or a crisp unoaked white. Their fresh acidity and low tannin go with nearly any food and please most people; dry rosé and Côtes du Rhône are equally safe. About £12-20 or $15-25 is plenty. Bring it chilled if it is meant for that evening. It is a gift, so the host may choose to keep it for later.",
  },
  {
    questions: [
      "Can I trust crowd ratings?",
      "are vivino ratings reliable",
      "is 4.0 a good app rating",
      "user reviews vs critics",
    ],
    answer:
      "Crowd ratings are a useful rough filter, especially with hundreds of ratings: about 3.6 out of 5 is average, and 4.0 or more is well liked. But crowds favour rich, smooth, slightly sweet reds and expensive labels, and underrate crisp whites and lighter styles. Compare scores within one style, and read a few recent notes.",
  },
  {
    questions: [
      "Can I take wine on a plane?",
      "how to pack wine in a suitcase",
      "will wine explode in checked luggage",
      "flying home with bottles",
      "wine in carry on",
      "how do I travel with wine in my luggage without it breaking",
    ],
    answer:
      "You can fly with wine in checked luggage; cabin liquid limits generally rule out bottles unless bought after security. Holds are pressurised, so even sparkling wine won't burst. Seal each bottle in a plastic bag or padded sleeve, wrap it in clothes and pack it in the middle of a full case. Each weighs about 1.3 kg (3 lb). Check your customs allowance. For several bottles, check in a polystyrene shipper or a wine suitcase, and watch the airline's weight limit.",
  },
  {
    questions: [
      "How much wine can I bring through customs?",
      "duty free wine allowance",
      "bringing wine back from france or italy",
      "do I have to declare wine",
    ],
    answer:
      "Your allowance depends on where you arrive. Great Britain allows 18 litres of still wine duty-free, the EU 4 litres from outside it, Australia 2.25 litres, Canada 1.5 and the US 1 litre, although US duty on extra bottles for personal use is small. Declare anything over the limit, and check the official customs site, as rules change.",
  },
  {
    questions: [
      "Can I send wine by post?",
      "how to ship wine to a friend",
      "mail a bottle",
      "ship wine home from a winery abroad",
      "is it legal to ship wine to another state",
    ],
    answer:
      "You often can't post wine yourself. In the US, the postal service bans alcohol and couriers accept it only from licensed shippers, so order through a retailer or winery that can deliver to that state. In the UK and much of Europe, some carriers take well-packed bottles domestically. Across borders, use a specialist wine shipper, who will handle duty and paperwork. An adult must normally sign for it, and disguising the contents can be illegal.",
  },
  {
    questions: [
      "Is it safe to ship wine in summer or winter?",
      "wine delivery in hot weather",
      "my shipment arrived warm",
      "what is a weather hold",
    ],
    answer:
      "Shipping wine is risky above about 27°C (80°F) or well below freezing, because vans and depots aren't temperature-controlled. Ask the seller for a weather hold until spring or autumn, or pay for overnight or refrigerated delivery early in the week. If a box arrives hot, check for raised corks and leaks, take photos and taste one bottle soon. Heat cooks wine, while freezing expands it and can break the seal.",
  },
  {
    questions: [
      "How do I move a wine collection?",
      "moving house with wine",
      "transporting wine on a long road trip",
      "how to carry bottles in the car",
    ],
    answer:
      "Pack bottles in divided wine cartons and carry them in the air-conditioned cabin rather than the boot or a removal van. Never leave them in a parked car in warm or freezing weather, and take them indoors overnight. For large or valuable collections, hire a refrigerated, insured specialist. Let older wines rest for a few weeks afterwards.",
  },
  {
    questions: [
      "How do I plan a winery visit?",
      "first time wine tasting trip tips",
      "how many wineries in a day",
      "tasting room etiquette",
      "what to wear to a wine tasting",
      "what to expect when visiting a winery for the first time",
    ],
    answer:
      "Book ahead, limit yourself to three wineries a day and arrange a driver. Eat first, drink water and use the spittoon freely. Wear dark, comfortable clothes and flat shoes, and skip perfume, which masks aromas for everyone. No expertise is expected, so ask questions. Bring a cool box so that purchases don't cook in the car. Taste from light whites to heavier reds, and don't feel that you must finish each pour.",
  },
  {
    questions: [
      "Do I have to buy or tip at a tasting room?",
      "is it rude to leave a winery without buying",
      "are tasting fees waived",
      "how much to tip at a winery",
    ],
    answer:
      "No purchase is required if you paid a tasting fee, and the fee is often waived when you buy a few bottles. If the tasting was free, especially at a small family estate, buying one or two is polite. In the US, a tip of $5-10 a person is common, more for private tastings. Elsewhere tipping isn't expected.",
  },
  {
    questions: [
      "What is a cheaper alternative to famous wines?",
      "affordable substitute for barolo or burgundy",
      "wines like chateauneuf or sancerre for less",
      "budget version of napa cabernet",
    ],
    answer:
      "Look next door, or at the same grape elsewhere. Try Langhe Nebbiolo for Barolo, Rosso di Montalcino for Brunello, Lirac or Côtes du Rhône Villages for Châteauneuf-du-Pape, Touraine for Sancerre, Mâcon for white Burgundy, German Pinot Noir for red, and Chilean or Washington Cabernet for Napa. Most cost a third to a half as much.",
  },
  {
    questions: [
      "Which bottles should I always keep at home?",
      "starter mixed case",
      "wines to have on hand for guests",
      "how to stock a small wine rack",
    ],
    answer:
      "A useful dozen is two sparkling wines, three crisp whites, one richer white, one rosé, two light reds, two fuller reds and one sweet or fortified wine. That covers almost any meal or surprise guest. Keep one sparkling and one white in the fridge, and replace whatever you find yourself finishing first.",
  },
  {
    questions: [
      "Why does the same wine vary in price between shops?",
      "why is wine cheaper in europe",
      "how do I know if I am overpaying",
      "how much tax is on wine",
    ],
    answer:
      "Shops differ in buying power and margin, and some sell famous brands near cost to draw customers. Between countries, tax and distribution explain most of it: many European producers pay almost no wine duty, while the UK charges around £3 a bottle plus VAT, and US wine passes through several middlemen. A price comparison site shows the going rate.",
  },
  {
    questions: [
      "Is duty-free wine a good deal?",
      "buying wine at the airport",
      "can I take wine on a cruise",
      "can I drink my own wine on a flight or train",
    ],
    answer:
      "Duty-free is seldom a bargain: airport wine often costs as much as it does in town, and it may be confiscated at a connecting security check unless it is in a sealed bag. Airlines don't let you drink your own. Many cruise lines allow one or two bottles at boarding, with corkage in the restaurants. Train rules vary, so check with the operator.",
  },
  {
    questions: [
      "Are celebrity wines any good?",
      "do famous people really make their wine",
      "can I judge wine by the label design",
      "are animal labels bad wine",
    ],
    answer:
      "Some celebrity wines are good, but the name or artwork tells you nothing about the wine, and you often pay a premium for it. Most celebrity wines are made by an established producer, so look on the back label for who that is and where the grapes grew. A specific region and a named estate are better signs.",
  },
  {
    questions: [
      "How do I avoid wine scams?",
      "cold call selling investment wine",
      "is this online wine seller legitimate",
      "merchant went bust before delivering",
    ],
    answer:
      "Never buy from a cold call, and distrust guaranteed returns, pressure to act now and prices far from the market rate. Check how long the company has traded and that it has a real address. Pay by credit card. For stored wine, insist on an account in your own name, and confirm it directly with the warehouse.",
  },
  {
    questions: [
      "Do I pay tax when I sell or inherit wine?",
      "capital gains on wine",
      "is wine part of an estate for probate",
      "donating wine to a charity auction",
    ],
    answer:
      "Selling or inheriting wine may be taxed, so ask a tax adviser. In the US, profits on wine are generally taxed as gains on collectibles. In the UK, wine with a life under 50 years is usually free of capital gains tax, but long-lived fine and fortified wines may not be. A collection counts towards an estate at market value, so keep receipts and valuations.",
  },
  {
    questions: [
      "What wine should I give for a wedding or anniversary?",
      "bottle for newlyweds to keep",
      "wine gift for a milestone birthday",
      "retirement wine present",
    ],
    answer:
      "Give either something to open now, such as a magnum of Champagne, or something to keep, with a note saying when to drink it. Vintage Champagne, Bordeaux, Barolo and Vintage Port will all see a tenth anniversary. For milestones, a 20, 30 or 40 Year Old tawny Port is more reliable than an old table wine.",
  },
  {
    questions: [
      "Is it OK to regift wine?",
      "someone gave me wine I don't like",
      "should I tell a friend their gift was corked",
      "passing on a gifted bottle",
    ],
    answer:
      "Regifting wine is fine, provided that it has been stored properly, isn't past its best and won't go back to the giver or their circle. Check for personal notes first. If a gift turns out to be corked, simply thank them; only a close, wine-loving friend would want to know, so that they can claim a replacement.",
  },
  {
    questions: [
      "My favourite wine has disappeared. How do I find it?",
      "can't find a wine I had on holiday",
      "wine from a restaurant is not in shops",
      "wine was discontinued",
    ],
    answer:
      "Search for the exact name on a price comparison site, then email the producer to ask who imports or stocks it. Some labels are made only for restaurants or one supermarket, and many small estates never export. An independent merchant can often order it, or suggest something with the same grape, region and style if you show a photo.",
  },
  {
    questions: [
      "When is the best time to visit wine country?",
      "should I visit vineyards during harvest",
      "which wine region is best for a first trip",
      "do I need appointments at european wineries",
    ],
    answer:
      "Late spring and early autumn give the best weather and scenery. Harvest is exciting but busy, and small producers may have no time for visitors; winter is quiet and personal. Alsace, Rioja, Porto, Stellenbosch, Sonoma and Mendoza are especially easy for a first trip. In most of Europe, book by email a few weeks ahead.",
  },
  {
    questions: [
      "How do I get the most from a wine fair?",
      "tips for a big walk around tasting",
      "first wine festival",
      "what questions to ask a winemaker",
    ],
    answer:
      "Eat first, arrive early and pick 20-30 wines from the list, moving from sparkling and whites to reds and sweet wines. Spit, drink water and photograph the labels that you like. Step aside once you have been served. Good questions are what makes this site different, how the year went and what they eat with it.",
  },
  {
    questions: [
      "What should I do if my delivery arrives damaged?",
      "bottle broken in shipping",
      "wrong wine was delivered",
      "wine order is missing bottles",
    ],
    answer:
      "Photograph the box, packing and bottles before moving anything, and contact the seller the same day; the seller, rather than the courier, normally has to put it right. Keep the packaging until they reply. Wine-stained but intact bottles are fine to drink once wiped free of glass. Don't open a wrong bottle if you want it exchanged.",
  },
  {
    questions: [
      "How do I find wine at a good price in a bad year?",
      "are lesser vintages good value",
      "producer or vintage which matters more",
      "should I buy a top estate's basic wine",
    ],
    answer:
      "Follow the producer rather than the year. Good estates select strictly in difficult vintages, and those wines are often 20-40% cheaper and ready sooner. The reverse works too: in great years, even modest estates excel. A top grower's basic bottling is usually a better buy than a mediocre grower's grandest one.",
  },
  {
    questions: [
      "Why do wineries make wines at such different prices?",
      "difference between a producer's cheap and top wine",
      "what is a flagship or icon wine",
      "is the premium bottling worth the extra",
    ],
    answer:
      "The top wine gets the best vineyard plots, older vines, lower yields, stricter selection and more time in new barrels, and there is little of it. The basic one often uses bought-in grapes and is made for drinking young. The flagship is usually more concentrated and longer-lived, but may need years; the middle of the range is often the best value.",
  },
  {
    questions: [
      "Do I need to stick to well-known brands?",
      "are big brand wines bad",
      "why do enthusiasts dislike mass market wine",
      "is barefoot yellow tail or apothic good wine",
    ],
    answer:
      "There is nothing wrong with enjoying big brands, but no need to stick to them. They are consistent and made to be easy, often with ripe fruit, oak flavouring and some residual sugar, which enthusiasts can find sweet and samey. Part of the price pays for advertising. For the same money, a lesser-known region often gives more character.",
  },
];
