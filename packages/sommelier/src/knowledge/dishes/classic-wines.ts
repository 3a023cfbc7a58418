/** A wine as pairing advice names it, which is usually broader than one style. */
export interface ClassicWine {
  /** Reads correctly in the middle of a sentence. */
  name: string;
  styleIds: readonly string[];
  /** Styles that are acceptable substitutes and receive partial credit, the closest first. */
  similarStyleIds: readonly string[];
}

export const CLASSIC_WINES = {
  champagne: {
    name: "Champagne",
    styleIds: [
      "champagne",
      "vintage-champagne",
      "blanc-de-blancs",
      "blanc-de-noirs",
      "english-sparkling",
      "franciacorta",
    ],
    similarStyleIds: ["cremant", "cava", "traditional-sparkling", "rose-champagne", "sparkling"],
  },
  "dry-sparkling": {
    name: "Cava",
    styleIds: ["cava", "cremant", "traditional-sparkling", "franciacorta", "sparkling"],
    similarStyleIds: [
      "champagne",
      "blanc-de-blancs",
      "english-sparkling",
      "prosecco",
      "sekt",
      "pet-nat",
      "sparkling-rose",
    ],
  },
  prosecco: {
    name: "Prosecco",
    styleIds: ["prosecco", "sekt"],
    similarStyleIds: ["sparkling", "cava", "cremant", "pet-nat"],
  },
  "sparkling-rose": {
    name: "sparkling rosé",
    styleIds: ["rose-champagne", "sparkling-rose", "blanc-de-noirs"],
    similarStyleIds: ["champagne", "provence-rose"],
  },
  lambrusco: {
    name: "Lambrusco",
    styleIds: ["lambrusco"],
    similarStyleIds: ["sparkling-shiraz", "sparkling-rose", "sweet-red"],
  },
  moscato: {
    name: "Moscato d'Asti",
    styleIds: ["moscato-d-asti", "moscato"],
    similarStyleIds: ["demi-sec-sparkling", "brachetto", "white-zinfandel"],
  },
  "demi-sec": {
    name: "demi-sec sparkling wine",
    styleIds: ["demi-sec-sparkling"],
    similarStyleIds: ["moscato-d-asti"],
  },
  brachetto: {
    name: "Brachetto",
    styleIds: ["brachetto"],
    similarStyleIds: ["moscato-d-asti", "sweet-red"],
  },
  muscadet: {
    name: "Muscadet",
    styleIds: ["muscadet"],
    similarStyleIds: ["picpoul", "aligote", "txakoli", "crisp-white", "chablis"],
  },
  picpoul: {
    name: "Picpoul",
    styleIds: ["picpoul"],
    similarStyleIds: ["muscadet", "vermentino", "crisp-white"],
  },
  chablis: {
    name: "Chablis",
    styleIds: ["chablis", "unoaked-chardonnay"],
    similarStyleIds: [
      "aligote",
      "white-burgundy",
      "pinot-blanc",
      "crisp-white",
      "white",
      "etna-bianco",
    ],
  },
  sancerre: {
    name: "Sancerre",
    styleIds: ["loire-sauvignon", "sauvignon-blanc"],
    similarStyleIds: ["marlborough-sauvignon", "white-bordeaux", "verdejo"],
  },
  "sauvignon-blanc": {
    name: "Sauvignon Blanc",
    styleIds: ["marlborough-sauvignon", "sauvignon-blanc"],
    similarStyleIds: ["loire-sauvignon", "verdejo", "white-bordeaux"],
  },
  albarino: {
    name: "Albariño",
    styleIds: ["albarino"],
    similarStyleIds: ["vinho-verde", "godello", "iberian-white", "txakoli"],
  },
  "vinho-verde": {
    name: "Vinho Verde",
    styleIds: ["vinho-verde", "txakoli"],
    similarStyleIds: ["albarino", "iberian-white", "muscadet"],
  },
  "pinot-grigio": {
    name: "Pinot Grigio",
    styleIds: ["pinot-grigio"],
    similarStyleIds: ["italian-white", "soave", "gavi", "pinot-blanc", "white"],
  },
  "italian-white": {
    name: "Soave",
    styleIds: ["soave", "gavi", "verdicchio", "italian-white"],
    similarStyleIds: ["pinot-grigio", "vermentino", "campania-white", "unoaked-chardonnay"],
  },
  vermentino: {
    name: "Vermentino",
    styleIds: ["vermentino"],
    similarStyleIds: ["verdicchio", "italian-white", "gavi", "picpoul", "pinot-grigio"],
  },
  assyrtiko: {
    name: "Assyrtiko",
    styleIds: ["assyrtiko"],
    similarStyleIds: ["etna-bianco", "dry-furmint", "retsina", "albarino"],
  },
  "gruner-veltliner": {
    name: "Grüner Veltliner",
    styleIds: ["gruner-veltliner", "rich-gruner-veltliner"],
    similarStyleIds: ["silvaner", "dry-furmint"],
  },
  "dry-riesling": {
    name: "dry Riesling",
    styleIds: ["dry-riesling", "alsace-riesling", "australian-riesling"],
    similarStyleIds: ["off-dry-riesling", "dry-furmint"],
  },
  "off-dry-riesling": {
    name: "off-dry Riesling",
    styleIds: ["off-dry-riesling", "riesling-spatlese"],
    similarStyleIds: [
      "off-dry-chenin",
      "off-dry-white",
      "off-dry-rose",
      "dry-riesling",
      "alsace-riesling",
      "australian-riesling",
    ],
  },
  gewurztraminer: {
    name: "Gewürztraminer",
    styleIds: ["gewurztraminer"],
    similarStyleIds: ["dry-muscat", "torrontes", "aromatic-white", "pinot-gris"],
  },
  "pinot-gris": {
    name: "Alsace Pinot Gris",
    styleIds: ["pinot-gris"],
    similarStyleIds: ["gewurztraminer", "off-dry-chenin", "rich-white"],
  },
  "chenin-blanc": {
    name: "dry Chenin Blanc",
    styleIds: ["chenin-blanc", "loire-chenin"],
    similarStyleIds: ["off-dry-chenin", "dry-furmint"],
  },
  "off-dry-chenin": {
    name: "off-dry Vouvray",
    styleIds: ["off-dry-chenin"],
    similarStyleIds: ["chenin-blanc", "loire-chenin", "off-dry-white"],
  },
  viognier: {
    name: "Viognier",
    styleIds: ["viognier"],
    similarStyleIds: ["white-rhone", "rich-white"],
  },
  "white-rhone": {
    name: "white Rhône",
    styleIds: ["white-rhone"],
    similarStyleIds: ["viognier", "rich-white"],
  },
  "white-burgundy": {
    name: "white Burgundy",
    styleIds: ["white-burgundy", "cote-de-beaune-white", "cool-climate-chardonnay"],
    similarStyleIds: ["chardonnay", "oaked-chardonnay", "godello", "chablis"],
  },
  "oaked-chardonnay": {
    name: "oaked Chardonnay",
    styleIds: ["oaked-chardonnay", "chardonnay", "cool-climate-chardonnay", "cote-de-beaune-white"],
    similarStyleIds: ["white-burgundy", "rich-white", "semillon"],
  },
  "white-bordeaux": {
    name: "white Bordeaux",
    styleIds: ["white-bordeaux", "pessac-leognan-white"],
    similarStyleIds: ["semillon", "sauvignon-blanc"],
  },
  semillon: {
    name: "Semillon",
    styleIds: ["hunter-semillon", "semillon"],
    similarStyleIds: ["white-bordeaux"],
  },
  "white-rioja": {
    name: "white Rioja",
    styleIds: ["white-rioja", "godello"],
    similarStyleIds: ["iberian-white"],
  },
  verdejo: {
    name: "Verdejo",
    styleIds: ["verdejo"],
    similarStyleIds: ["sauvignon-blanc", "iberian-white"],
  },
  torrontes: {
    name: "Torrontés",
    styleIds: ["torrontes", "dry-muscat"],
    similarStyleIds: ["aromatic-white"],
  },
  fiano: {
    name: "Fiano",
    styleIds: ["campania-white", "etna-bianco"],
    similarStyleIds: ["italian-white", "verdicchio", "vermentino"],
  },
  "jura-white": {
    name: "Jura white",
    styleIds: ["jura-white", "vin-jaune"],
    similarStyleIds: ["amontillado"],
  },
  "orange-wine": { name: "orange wine", styleIds: ["orange-wine"], similarStyleIds: [] },
  silvaner: {
    name: "Silvaner",
    styleIds: ["silvaner", "pinot-blanc"],
    similarStyleIds: ["gruner-veltliner", "alpine-white"],
  },
  "alpine-white": {
    name: "Savoie white",
    styleIds: ["alpine-white"],
    similarStyleIds: ["aligote", "silvaner", "jura-white"],
  },
  "dry-rose": {
    name: "dry rosé",
    styleIds: ["provence-rose", "rose"],
    similarStyleIds: ["full-rose", "rosado", "sparkling-rose"],
  },
  "full-rose": {
    name: "fruity rosé",
    styleIds: ["full-rose", "rosado"],
    similarStyleIds: ["provence-rose", "rose", "off-dry-rose"],
  },
  beaujolais: {
    name: "Beaujolais",
    styleIds: ["beaujolais-cru", "beaujolais"],
    similarStyleIds: [
      "beaujolais-nouveau",
      "light-red",
      "frappato",
      "cinsault",
      "pais",
      "jura-red",
      "zweigelt",
      "alpine-red",
    ],
  },
  "red-burgundy": {
    name: "red Burgundy",
    styleIds: ["red-burgundy", "cote-de-nuits", "cote-de-beaune"],
    similarStyleIds: [
      "pinot-noir",
      "oregon-pinot-noir",
      "spatburgunder",
      "new-zealand-pinot-noir",
      "california-pinot-noir",
      "jura-red",
    ],
  },
  "pinot-noir": {
    name: "Pinot Noir",
    styleIds: [
      "pinot-noir",
      "oregon-pinot-noir",
      "new-zealand-pinot-noir",
      "california-pinot-noir",
      "spatburgunder",
      "red-burgundy",
      "cote-de-beaune",
      "cote-de-nuits",
    ],
    similarStyleIds: ["light-red", "etna-rosso"],
  },
  "cabernet-franc": {
    name: "Loire Cabernet Franc",
    styleIds: ["loire-cabernet-franc", "cabernet-franc"],
    similarStyleIds: ["mencia"],
  },
  barbera: {
    name: "Barbera",
    styleIds: ["barbera"],
    similarStyleIds: ["dolcetto", "valpolicella"],
  },
  dolcetto: { name: "Dolcetto", styleIds: ["dolcetto"], similarStyleIds: ["barbera"] },
  valpolicella: {
    name: "Valpolicella",
    styleIds: ["valpolicella", "ripasso"],
    similarStyleIds: ["lagrein"],
  },
  chianti: {
    name: "Chianti Classico",
    styleIds: ["chianti-classico", "chianti", "sangiovese", "vino-nobile"],
    similarStyleIds: ["brunello"],
  },
  brunello: {
    name: "Brunello",
    styleIds: ["brunello", "vino-nobile"],
    similarStyleIds: ["chianti-classico", "super-tuscan", "sangiovese"],
  },
  nebbiolo: {
    name: "Barolo",
    styleIds: ["barolo", "barbaresco", "nebbiolo"],
    similarStyleIds: ["xinomavro", "etna-rosso"],
  },
  montepulciano: {
    name: "Montepulciano d'Abruzzo",
    styleIds: ["montepulciano"],
    similarStyleIds: ["negroamaro", "sangiovese", "red"],
  },
  "etna-rosso": {
    name: "Etna Rosso",
    styleIds: ["etna-rosso", "frappato"],
    similarStyleIds: ["volcanic-red"],
  },
  "nero-d-avola": {
    name: "Nero d'Avola",
    styleIds: ["nero-d-avola"],
    similarStyleIds: ["negroamaro", "primitivo"],
  },
  primitivo: {
    name: "Primitivo",
    styleIds: ["primitivo", "negroamaro"],
    similarStyleIds: ["zinfandel", "appassimento"],
  },
  aglianico: {
    name: "Aglianico",
    styleIds: ["aglianico", "sagrantino"],
    similarStyleIds: ["baga"],
  },
  amarone: { name: "Amarone", styleIds: ["amarone"], similarStyleIds: ["ripasso", "appassimento"] },
  rioja: {
    name: "Rioja",
    styleIds: ["rioja-reserva", "rioja", "rioja-gran-reserva", "tempranillo"],
    similarStyleIds: ["ribera-del-duero", "dao-red"],
  },
  "ribera-del-duero": {
    name: "Ribera del Duero",
    styleIds: ["ribera-del-duero"],
    similarStyleIds: ["rioja-reserva", "tempranillo"],
  },
  grenache: {
    name: "Garnacha",
    styleIds: ["grenache"],
    similarStyleIds: ["cotes-du-rhone", "gsm-blend", "southern-rhone-cru", "monastrell", "bobal"],
  },
  priorat: { name: "Priorat", styleIds: ["priorat"], similarStyleIds: ["monastrell", "carignan"] },
  mencia: { name: "Mencía", styleIds: ["mencia"], similarStyleIds: ["loire-cabernet-franc"] },
  "cotes-du-rhone": {
    name: "Côtes du Rhône",
    styleIds: ["cotes-du-rhone", "southern-rhone-cru", "gsm-blend"],
    similarStyleIds: [
      "grenache",
      "languedoc-red",
      "chateauneuf-du-pape",
      "mediterranean-red",
      "red",
    ],
  },
  "chateauneuf-du-pape": {
    name: "Châteauneuf-du-Pape",
    styleIds: ["chateauneuf-du-pape", "southern-rhone-cru"],
    similarStyleIds: ["gsm-blend", "cotes-du-rhone", "priorat", "bandol"],
  },
  syrah: {
    name: "northern Rhône Syrah",
    styleIds: ["northern-rhone-syrah", "syrah"],
    similarStyleIds: ["australian-shiraz", "barossa-shiraz"],
  },
  shiraz: {
    name: "Shiraz",
    styleIds: ["australian-shiraz", "barossa-shiraz", "syrah"],
    similarStyleIds: ["petite-sirah", "northern-rhone-syrah", "red-blend"],
  },
  bandol: { name: "Bandol", styleIds: ["bandol"], similarStyleIds: ["monastrell"] },
  "languedoc-red": {
    name: "Languedoc red",
    styleIds: ["languedoc-red", "carignan"],
    similarStyleIds: ["cotes-du-rhone", "gsm-blend", "south-west-red"],
  },
  "red-bordeaux": {
    name: "red Bordeaux",
    styleIds: ["left-bank-bordeaux", "red-bordeaux", "right-bank-bordeaux", "bordeaux-blend"],
    similarStyleIds: [
      "cabernet-sauvignon",
      "napa-cabernet",
      "australian-cabernet",
      "super-tuscan",
      "chilean-cabernet",
    ],
  },
  merlot: {
    name: "Merlot",
    styleIds: ["right-bank-bordeaux", "merlot", "red-bordeaux"],
    similarStyleIds: ["bordeaux-blend", "carmenere", "red-blend"],
  },
  "cabernet-sauvignon": {
    name: "Cabernet Sauvignon",
    styleIds: ["cabernet-sauvignon", "napa-cabernet", "australian-cabernet", "chilean-cabernet"],
    similarStyleIds: ["left-bank-bordeaux", "bordeaux-blend", "super-tuscan"],
  },
  malbec: { name: "Malbec", styleIds: ["malbec"], similarStyleIds: ["cahors", "carmenere"] },
  carmenere: {
    name: "Carmenère",
    styleIds: ["carmenere"],
    similarStyleIds: ["chilean-cabernet", "cabernet-franc"],
  },
  zinfandel: {
    name: "Zinfandel",
    styleIds: ["zinfandel", "primitivo"],
    similarStyleIds: ["petite-sirah", "red-blend"],
  },
  pinotage: { name: "Pinotage", styleIds: ["pinotage"], similarStyleIds: [] },
  madiran: {
    name: "Madiran",
    styleIds: ["tannat", "cahors", "south-west-red"],
    similarStyleIds: ["malbec"],
  },
  "douro-red": {
    name: "Douro red",
    styleIds: ["douro-red", "dao-red", "portuguese-red", "baga"],
    similarStyleIds: [],
  },
  blaufrankisch: {
    name: "Blaufränkisch",
    styleIds: ["blaufrankisch", "zweigelt"],
    similarStyleIds: ["spatburgunder", "lagrein"],
  },
  "greek-red": {
    name: "Xinomavro",
    styleIds: ["xinomavro", "agiorgitiko"],
    similarStyleIds: ["mediterranean-red"],
  },
  saperavi: { name: "Saperavi", styleIds: ["saperavi"], similarStyleIds: [] },
  sauternes: {
    name: "Sauternes",
    styleIds: ["sauternes", "moelleux"],
    similarStyleIds: ["dessert", "late-harvest", "tokaji-aszu", "sweet-chenin"],
  },
  tokaji: {
    name: "Tokaji Aszú",
    styleIds: ["tokaji-aszu"],
    similarStyleIds: ["sauternes", "beerenauslese", "late-harvest"],
  },
  "sweet-riesling": {
    name: "sweet Riesling",
    styleIds: ["riesling-auslese", "icewine", "beerenauslese", "late-harvest"],
    similarStyleIds: ["riesling-spatlese", "dessert"],
  },
  "sweet-chenin": {
    name: "Coteaux du Layon",
    styleIds: ["sweet-chenin"],
    similarStyleIds: ["moelleux", "late-harvest", "sauternes"],
  },
  "vin-santo": { name: "Vin Santo", styleIds: ["vin-santo"], similarStyleIds: ["passito"] },
  "sweet-muscat": {
    name: "sweet Muscat",
    styleIds: ["fortified-muscat", "passito"],
    similarStyleIds: ["late-harvest", "moscato-d-asti", "white-port"],
  },
  recioto: { name: "Recioto", styleIds: ["recioto"], similarStyleIds: ["banyuls"] },
  "fino-sherry": {
    name: "Fino Sherry",
    styleIds: ["fino-sherry"],
    similarStyleIds: ["amontillado"],
  },
  amontillado: {
    name: "Amontillado",
    styleIds: ["amontillado", "dry-madeira"],
    similarStyleIds: ["oloroso", "fino-sherry"],
  },
  oloroso: { name: "Oloroso", styleIds: ["oloroso"], similarStyleIds: ["amontillado"] },
  "pedro-ximenez": {
    name: "Pedro Ximénez",
    styleIds: ["pedro-ximenez"],
    similarStyleIds: ["cream-sherry", "rutherglen-muscat"],
  },
  "ruby-port": {
    name: "Port",
    styleIds: ["lbv-port", "ruby-port", "vintage-port"],
    similarStyleIds: ["tawny-port", "banyuls", "fortified"],
  },
  "tawny-port": {
    name: "Tawny Port",
    styleIds: ["tawny-port"],
    similarStyleIds: ["sweet-madeira", "cream-sherry", "marsala", "fortified"],
  },
  "sweet-madeira": {
    name: "sweet Madeira",
    styleIds: ["sweet-madeira"],
    similarStyleIds: ["tawny-port", "cream-sherry", "marsala"],
  },
  banyuls: {
    name: "Banyuls",
    styleIds: ["banyuls"],
    similarStyleIds: ["ruby-port", "lbv-port", "recioto"],
  },
  "rutherglen-muscat": {
    name: "Rutherglen Muscat",
    styleIds: ["rutherglen-muscat"],
    similarStyleIds: ["pedro-ximenez"],
  },
  marsala: {
    name: "sweet Marsala",
    styleIds: ["marsala"],
    similarStyleIds: ["sweet-madeira", "cream-sherry"],
  },
} satisfies Record<string, ClassicWine>;

export type ClassicWineId = keyof typeof CLASSIC_WINES;
