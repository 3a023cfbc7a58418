import { tokenizeText } from "@corkwell/domain/text";

/** Parses one group per line, with commas between its words or phrases. */
function parseGroups(table: string): string[][] {
  return table
    .trim()
    .split("\n")
    .map((line) => line.split(",").map((phrase) => phrase.trim()));
}

/** Function words and conversational filler, which are not indexed. */
export const STOP_WORDS = tokenizeText(`
  a an the and or but if so as of to for at by with from about into onto in than then that this
  these those there here it its is are was were be been am do does did doing done have has had
  having i im ive id me my mine we us our you u your he him his she her they them their s t d m re
  ve ll can could should would will shall may might must whats thats theres hes shes just really
  actually very quite pretty rather also even ever some any something anything someone anyone
  somebody everyone thing things stuff please pls thanks thank hi hello hey help wondering wonder
  curious question silly stupid sorry maybe perhaps basically literally honestly seriously exactly
  totally absolutely apparently supposed meant heard told said says say saying think thought guess
  idea advice suggestions tips deal got getting went going gonna want wanted trying recently
  yesterday today tonight weekend lol um oh well yes though although because since while whether
  either both each such lot lots loads kinda sort couple few seems seem noticed saw seen husband
  wife partner boyfriend girlfriend mum mom dad brother sister uncle aunt neighbour neighbor
  colleague coworker guy mate mates insists reckons swears claims understand explain now again
  don dont doesn doesnt didn didnt isn isnt aren arent wasn wasnt haven havent hasn wouldn shouldn
  definitely probably usually normally generally typically often sometimes currently else
  three four five six seven eight nine ten dozen monday tuesday wednesday thursday friday saturday
  sunday ago afternoon ones whenever obviously mostly roughly accidentally completely assumed
  imagining mention talk clue confused weird wheres hows anyway purpose letters posh
  fifteen twenty thirty forty fifty myself yourself itself ours theirs another
  huh wait dumb fuss anybody everybody panic cringe bet argument debate ugh btw tbh idk omg
`);

/** Phrases that frame a question without being its subject. They are not indexed. */
export const FRAMING_PHRASES = parseGroups(`
  ok so, okay so, right so, quick question, quick one, quick q, long story short
  is it true, any truth, is that true, is that right, who s right, is that normal
  best way, right way, proper way, correct way, any way, a way, good way
  keep seeing, keep hearing, keep reading, keep telling, keep calling, all the time
  in simple terms, plain english, layman s terms, a bit, a little bit, at all, at least, of course
  came across, turned out, turned up, work out, figure out, end up, i d like, would like
  no idea, no clue, don t know, i know, i read, ve read, make sense, go on about
  sommelier said, sommelier told, sommelier described, sommelier called, waiter said, waiter told
  waiter described, friend said, friend says, friend told, people say, people talk
`).flat();

/** Words that occur in questions on any subject, so a match on one is weak evidence. */
export const GENERIC_WORDS = tokenizeText(`
  wine bottle drink what how why which when where who good bad best better ok need make use get
  know tell mean way like go put take come give look find try see work people person one two no not
  on off out up down over after before all only more most much many too still always never other
  same right wrong true real normal matter problem happen nice great little bit new first time day
  friend home kind type worth between without really call have long last keep buy bought
  sure word term describe see every through around back cause reason worry check let night own pay
`);

/** Everyday words that set the scene. They weigh little in a query, matched or not. */
export const BACKGROUND_WORDS = tokenizeText(`
  accept admit agree allow appear appreciate argue arrive ask assume avoid believe bother care catch
  complain consider convince decide disagree discover doubt dump embarrass end enjoy expect fail
  feel fight figure follow hate hear hope ignore imagine insist invite joke judge laugh learn live
  love manage meet mind miss move notice offer plan prefer pretend promise prove proof reach read
  realise realize receive recommend remember roll run scare settle share show sit sleep sound speak
  spot stare stick struggle suggest suppose surprise survive teach tend throw toss chuck bin wake
  walk watch waste wish write able actual almost already amazing annoying anymore apart away
  awkward barely casual certain complete complicated crazy decent easy easier enough entire
  especially eventually exact fair fairly famous fancy far favourite favorite finally fine funny
  general glad gorgeous half happy hard hardly honest important impossible interesting kind late
  later likely lovely mad main nearly necessary nervous next nothing obvious odd ordinary overkill
  particular personal plain possible pretentious proper properly quarter random regular rest
  ridiculous serious several simple simply slightly somehow somewhat somewhere soon special
  specific strange suddenly super total truly usual useful various whole wonderful yet myth hype science trashy bang hit
  gimmick legit trick hack rule thumb opinion fact evidence benefit advantage downside issue
  family parent mother father son daughter cousin buddy roommate flatmate folks lady man woman
  adult birthday christmas xmas thanksgiving easter holiday vacation trip morning lunch tomorrow
  week town city local online internet video article website forum tv house office job dollar
  buck quid euro pound correct merely clearly achieve determine purely somebody folk supposedly
  constantly lately frequently occasionally technically genuinely essentially wise smart sensible
`);

/** Words whose stem would collide with a word of a different meaning. */
export const UNSTEMMED_WORDS = tokenizeText(`
  corked organic roses fining fined drying universal legs lees tears reserve reserva sparkly
  opener winery generally minerality futures punt stemless flight hosting one evening earth cellaring cellared
  airing standing carbonation carbonated jammed residue priming dipping stemmy oxidative
  sweeten used wedding ups canned
`);

/** Interchangeable words and phrases. Each is indexed as the first one of its line. */
export const SYNONYM_GROUPS = parseGroups(`
  wine, vino
  ok, okay, alright, acceptable, all right
  store, storage, stash
  fridge, refrigerator, refrigerate, refrigeration, frig
  winefridge, wine fridge, wine cooler, wine cabinet, wine refrigerator, wine chiller, eurocave
  temperature, temp, degrees, celsius, fahrenheit
  freeze, froze, frozen, freezer
  upright, standing up, stand up, stood up, standing, stood, vertically
  sideways, on its side, on their side, on the side, lying down, lie down, lying, laid flat, lay flat, lie flat, horizontal, horizontally
  humidity, humid, rh, moisture
  sunlight, sun, sunshine, uv, daylight
  closet, cupboard, wardrobe, pantry
  attic, loft
  car, trunk, boot, vehicle
  apartment, condo
  fluctuate, swing, fluctuation
  power, electricity
  unopened, never opened, never been opened, not opened, not been opened, still sealed, haven t opened
  open, uncork
  leftover, left over, unfinished, half finished, half drunk, half empty, partial, remainder
  reseal, recork, re cork
  overnight, all night, till morning, until morning
  spoil, gone off, go off, going off, goes off, went off, gone bad, go bad, going bad, goes bad, went bad, spoilt, spoilage
  ruin, wreck, destroy, damage
  expire, expiry, expiration, best before, use by, sell by, out of date, shelf life
  age, ageing, aging, mature, maturation, cellaring, cellared, lay down, laying down, laid down, ageworthy, age worthy, ageable
  improve, get better, gets better, getting better
  peak, prime
  duration, how long, how many days, how many weeks, how many hours, how many years, how many minutes, how soon
  quantity, how many, how much, amount
  inherit, inheritance, passed away, left me
  grandparent, grandad, granddad, grandpa, grandfather, grandma, grandmother, granny, nan
  value, valuable, valuation, appraise, appraisal, worth anything, worth money, worth any money
  fake, counterfeit, forgery, forged, fraud
  screwcap, screw cap, screw top, screwtop, twist off, twist top, twist cap, stelvin, screw on
  corkscrew, cork screw, opener, wine key, cork puller
  foil, capsule
  synthetic, plastic
  dent, dimple, indentation, indent, dip, divot
  breathe, aerate, aeration, airing
  quick, quickly, fast, faster, fastest, quickest, hurry, rapidly, asap
  smell, aroma, odour, odor, scent, stink, whiff, reek, stinky, smelly, smelt, sniff
  flavour, flavor
  colour, color, hue
  mould, mold, mouldy, moldy, fuzz, fungus, mildew
  sulphite, sulfite, so2, sulphur dioxide, sulfur dioxide, sulfate, sulphate
  sulphur, sulfur, sulphurous, sulfurous
  oxidise, oxidize, oxidation, oxidised, oxidized, oxidisation
  vinegar, vinegary, acetic
  acetone, nail polish, nail varnish
  egg, eggy
  rubber, tyre, rubbery
  barnyard, farmyard, manure, barn, horsey, poop
  bandaid, band aid, sticking plaster
  petrol, gasoline, kerosene, diesel, gas station
  cloudy, hazy, haze, murky, cloudiness, foggy
  sediment, sludge, gunk, dregs, grit, gritty, silt, residue, sludgy, muck
  leak, seep, ooze, seepage, leakage, weep
  crumble, crumbly, disintegrate, fell apart, falls apart
  break, broke, broken, snap
  stuck, jammed, budge
  bulge, sticking out, poking out, pushed up, pushed out, protrude, pushing out
  spill, spilt, knocked over
  clothes, shirt, blouse, jeans, trousers, clothing, fabric, sweater, tablecloth
  carpet, rug
  sofa, couch, upholstery
  remove, get rid, removal
  teeth, tooth
  tannin, tannic
  acid, acidity, acidic
  oak, oaky, oaked, woody
  butter, buttery
  fruit, fruity
  salt, salty
  metal, metallic, tinny
  pepper, peppery
  smoke, smoky, smokey
  spice, spicy
  dry, drier, driest, dryness, least sweet
  sweet, sweeter, sweetest, sugary
  cold, colder, coldest
  warm, warmer
  old, older, oldest
  young, younger
  heavy, heavier, heaviest
  dark, darker
  big, bigger, large, larger, huge, giant
  small, smaller, tiny
  high, higher, highest
  low, lower, lowest, least, fewest, fewer, less
  strong, stronger, strongest, strength
  alcohol, alcoholic, abv, booze, boozy
  percent, percentage
  alcoholfree, alcohol free, non alcoholic, nonalcoholic, dealcoholised, dealcoholized, zero alcohol, no alcohol
  nondrinker, teetotal, teetotaller, non drinker, don t drink, dont drink, doesn t drink
  bubble, fizz, fizzy, bubbly, carbonation, carbonated, effervescent, spritzy
  calorie, cals, kcal
  carb, carbohydrate
  coeliac, celiac
  expensive, pricey, pricy, costly, dear, cost so much, costs so much, pricier, high end
  cheap, cheaper, cheapest, inexpensive, affordable, low cost, less expensive, not expensive, not as expensive, not as pricey
  price, cost
  buy, bought, purchase
  choose, select, pick out, chose
  shop, supermarket, grocery store, liquor store, wine store, retailer, merchant, off licence
  gift, a present, as present
  waiter, server, waitress, waitstaff
  sommelier, somm
  restaurant, eating out, dining out
  byob, byo, bring my own, bring your own, bring our own
  plane, airplane, aeroplane, flying, airline
  suitcase, luggage, baggage, checked bag
  mail, post
  substitute, instead of, in place of, replace, replacement, substitution, swap, sub
  stew, casserole, pot roast
  homemade, home made, homebrew, home brew, my own wine
  difference, different, differ, diff, vs, versus, compared, distinguish
  mean, meaning, definition, define, stand for, signify, refer to, indicate
  kind, type, category
  make, made
  keep, kept
  drink, drank, drunk
  leave, left
  forget, forgot, forgotten
  find, found
  hold, held
  beginner, newbie, novice, new to wine, know nothing
  pronounce, pronunciation, how do you say, how to say
  rude, impolite, bad manners, faux pas, tacky, bad form
  sick, ill, unwell
  dangerous, harmful, unsafe, toxic
  variety, varietal
  country, nation
  litre, liter
  ounce, oz
  nonvintage, non vintage, nv
  oldworld, old world
  newworld, new world
  supertuscan, super tuscan
  petnat, pet nat
  offdry, off dry, semi sweet, semi dry, medium dry
  leftbank, left bank
  rightbank, right bank
  pinotnoir, pinot noir
  sauvignonblanc, sauvignon blanc, sauv blanc, sav blanc
  cabernet, cabernet sauvignon, cab, cab sav, cab sauv
  organise, organize
  aluminium, aluminum
  savoury, savory
  chilli, chili
  sabre, saber, sabrage
  without, don t have, dont have, do not have, doesn t have, don t own, dont own, haven t got, have no
  bring, brought
  go, goes
  year, yr, yrs
  minute, min, mins
  use, used
  light, lighter, lightest
  vegetarian, veggie
  zinfandel, zin
  chardonnay, chard
  newzealand, new zealand, nz
  oven, stove, cooker, hob
  wedding, weddings, getting married
  why, how come, any point, the point of, any reason, is there a reason, the reason
  guest, people over, friends over, friends round
  come, came
  what, what on earth
  drip, dribble
  birth, born
  bad, rubbish, horrible, awful, terrible, nasty, disgusting
  give, gave, given
  deliver, delivery
  matter, make a difference, make any difference, make much difference
  glass, glassware, stemware
  canned, in a can, from a can, of a can, in cans
  clear, crystal clear
  stock, broth
  stem, stalk
  housewine, house wine, house red, house white
  problem, red flag
  judgment, judgement
  oenophile, enophile
  oenology, enology
  chaptalisation, chaptalization
  tenderise, tenderize
  recognise, recognize
  label, labelled, labeled
  add, added
  sit, sat
  sell, sold
  grow, grew, grown
  take, took, taken
  not, wont, won t, cant, can t, cannot
`);

/** Words that are close but not interchangeable. A match within a line counts in part. */
export const RELATED_WORD_GROUPS = parseGroups(`
  sparkling, champagne, prosecco, cava, bubble, moet, cremant, veuve
  store, keep, cellar, preserve, save
  age, cellar, keep, old
  last, keep, duration, expire, stay
  chill, cold, cool, fridge, temperature
  hot, heat, warm, temperature
  fridge, winefridge, cooler
  cellar, basement, collection
  sunlight, light, window, windowsill
  spoil, ruin, bad, faulty, expire, fault
  ruin, harm, hurt, affect, bother
  safe, dangerous, sick, ok, drinkable
  decant, breathe, air, carafe
  smell, taste, flavour
  sour, tart, acid, sharp
  damp, wet, humidity, musty
  musty, mould
  bitter, harsh, rough, astringent, sandpaper
  drying, dry, astringent
  oak, barrel, wood, cask
  sediment, deposit, grainy, particle, flake, bits, piece, speck
  price, expensive, spend, money, budget
  cheap, budget, value
  value, worth
  sweet, sugar
  alcohol, strong
  cook, recipe, sauce, stew
  pair, match
  substitute, alternative, instead
  party, guest, event, crowd, reception
  clean, wash, rinse
  stain, spill
  fix, rescue, save, salvage
  return, refund, reject, refuse
  swirl, spin, twirl
  pour, fill, serve
  choose, pick, buy
  harvest, pick
  vintage, year
  screwcap, cap, lid
  stopper, cork, reseal
  ship, mail, delivery, deliver, send, transport
  score, point, rating, review
  difference, same
  heavy, weigh, weight
  climate, weather
  vegan, vegetarian
  additive, chemical, ingredient, preservative, add
  start, begin, beginner
  vine, vineyard, grapevine
  winery, vineyard, producer, winemaker
  streak, drip, droplet, legs
  day, week, month
  upright, sideways
  without, no, free
  gift, give, present
  affect, change, effect, influence, impact, matter
  recognise, identify, detect, spot
  legal, law, regulated, allowed, rule
  long, longer, longest, duration
  critic, reviewer, expert, judge
  france, french
  italy, italian
  spain, spanish
  germany, german
  europe, european
  america, american, usa, california
  australia, australian
`);

/** Wine names that count in part as the first word of their line, but not as each other. */
export const COLOUR_GROUPS = parseGroups(`
  red, cabernet, merlot, malbec, shiraz, syrah, pinotnoir, pinot, zinfandel, rioja, chianti, bordeaux, barolo, burgundy, claret, tempranillo, grenache, sangiovese, nebbiolo, brunello, beaujolais
  white, chardonnay, sauvignonblanc, sauvignon, riesling, grigio, chablis, sancerre, chenin, viognier, albarino
`);

/** With the names in COLOUR_GROUPS, the words that show a question to be about wine. */
export const WINE_CONTEXT_WORDS = tokenizeText(`
  wine bottle cork corked corkscrew screwcap winefridge cellar decant grape vine vineyard winery
  winemaker vintage nonvintage sommelier tannin sulphite champagne prosecco cava sparkling fizz rose
  port sherry madeira marsala vermouth sauternes moscato label glass magnum ferment barrel oak
  palate terroir cru brut appellation waiter coravin bouquet minerality jammy docg classico
  reserva aerator foil stopper ullage varietal winemaking corkage swirl stemless gluhwein sangria malo lbv
  taster cuvee oenophile lees brett spritz mimosa kir grower gewurztraminer muscadet amarone
  fino oloroso tawny solera botrytis biodynamic phylloxera petrus lafite perignon moet veuve tokaji
  cremant lambrusco spatlese kabinett crianza riserva napa rhone malolactic carafe spittoon housewine
`);

/** Drinks that the explanations mention only in passing. */
export const OTHER_DRINK_WORDS = tokenizeText(`
  beer lager ale cider whisky whiskey bourbon scotch vodka gin rum tequila liqueur coffee tea milk
  oil kombucha
`);
