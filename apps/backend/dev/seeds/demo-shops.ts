// prettier-ignore
type DemoShop = [name: string, address: string, lat: number, lng: number, featured: string[]];

export const DEMO_HOURS = [
  "Mon–Fri 10:00–20:00; Sat 10:00–18:00; Sun closed",
  "Tue–Sat 11:00–21:00; Sun 12:00–18:00",
  "Every day 12:00–22:00",
];

/** The shops and their addresses are invented. */
// prettier-ignore
export const DEMO_SHOPS: DemoShop[] = [
  // Lisbon
  ["Adega do Largo", "Largo das Pipas 4", 38.7161, -9.1384, ["Benanti Etna Rosso 2021", "Vietti Barbera d’Asti Tre Vigne 2021", "Niepoort Redoma Tinto 2020", "Soalheiro Alvarinho 2024", "Quinta do Crasto Douro Reserva 2019"]],
  ["Casa da Rolha", "Rua do Sobreiro Velho 27", 38.7178, -9.1532, ["Luís Pato Vinhas Velhas Baga 2019", "Quinta dos Roques Dão Encruzado 2022", "Esporão Reserva Tinto 2020", "Blandy’s Bual Madeira"]],
  ["Garrafeira da Colina", "Calçada da Vindima 12", 38.7108, -9.1312, ["Taylor’s 20 Year Old Tawny Port", "Anselmo Mendes Loureiro 2023", "Muga Rioja Reserva 2019"]],
  ["Bago a Bago", "Travessa do Mosto 9", 38.7094, -9.1478, ["Marcel Lapierre Morgon 2022", "Arianna Occhipinti Frappato 2021", "Raventós i Blanc Brut Nature", "Domaine Huet Vouvray Sec 2021"]],
  ["O Decantador", "Avenida das Castas 88", 38.7252, -9.1449, ["Produttori del Barbaresco Langhe Nebbiolo 2022", "Bollinger Special Cuvée Champagne", "Guigal Côtes du Rhône Rouge 2020"]],
  ["Talha & Tonel", "Rua da Ânfora 51", 38.7236, -9.1298, ["Herdade do Rocim Alentejo Tinto 2021", "Dönnhoff Riesling Trocken 2022"]],
  ["Cave do Cais", "Doca das Barricas 2", 38.7032, -9.1741, []],
  // Porto
  ["Armazém do Rabelo", "Cais dos Tanoeiros 15", 41.1421, -8.6128, ["Graham’s LBV Port 2018", "Quinta do Vallado Douro Tinto 2021", "Soalheiro Alvarinho 2024"]],
  // London
  ["Punt & Capsule", "14 Corkcutter Lane", 51.5136, -0.1312, ["Nyetimber Classic Cuvée", "Château Musar Red 2017", "William Fèvre Chablis 2022", "Benanti Etna Rosso 2021"]],
  ["The Ullage Room", "3 Demijohn Yard", 51.5051, -0.0921, ["Felton Road Pinot Noir 2021", "Tio Pepe Fino Sherry", "Kanonkop Pinotage 2020"]],
  ["Thirlby’s Cellar", "61 Hogshead Street", 51.5263, -0.1084, ["Château Batailley Pauillac 2016", "Domaine Tempier Bandol Rosé 2023", "Royal Tokaji Aszú 2017"]],
  // New York
  ["Ninth Barrel", "212 Stave Street", 40.7223, -73.9987, ["Ridge Lytton Springs 2021", "Hermann J. Wiemer Dry Riesling 2022", "Vietti Barolo Castiglione 2019"]],
  ["Riddle & Rack", "48 Vintner Place", 40.7338, -74.0041, ["Schramsberg Blanc de Blancs 2020", "Pol Roger Brut Réserve", "Cristom Pinot Noir 2021"]],
  ["Stoop Wine Company", "907 Trellis Avenue", 40.6952, -73.9921, ["Catena Malbec 2021", "Cloudy Bay Sauvignon Blanc 2023", "Rombauer Chardonnay 2022"]],
  // Paris, Berlin, San Francisco, Melbourne
  ["La Cave du Passage", "7 passage des Sarments", 48.8571, 2.3584, ["Jean Foillard Morgon Côte du Py 2022", "Domaine Vacheron Sancerre 2023", "Château Suduiraut Sauternes 2016"]],
  ["Kork & Kiesel", "Küferhof 22", 52.5298, 13.4052, ["Dr. Loosen Riesling Kabinett 2022", "Meyer-Näkel Spätburgunder 2021", "Moric Blaufränkisch 2020"]],
  ["Fogline Bottle Room", "530 Budbreak Street", 37.7764, -122.4241, ["Ridge Geyserville 2021", "Au Bon Climat Chardonnay 2022", "Frog’s Leap Cabernet Sauvignon 2020"]],
  ["Laneway Lees", "18 Bunghole Lane", -37.8121, 144.9668, ["Penfolds Bin 28 Shiraz 2021", "Grosset Polish Hill Riesling 2023", "Tyrrell’s Hunter Semillon 2022"]],
];
