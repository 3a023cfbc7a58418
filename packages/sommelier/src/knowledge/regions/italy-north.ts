import type { RegionGroup } from "./types";

export const ITALY_NORTH_REGIONS: readonly RegionGroup[] = [
  {
    country: "IT",
    regions: [
      {
        name: "Piedmont",
        aliases: ["Piemonte", "Piémont"],
        wines: {
          red: { styleId: "barbera", oneOf: ["Barbera", "Nebbiolo", "Dolcetto"] },
          white: { styleId: "italian-white", oneOf: ["Arneis", "Cortese"] },
          sparkling: {
            styleId: "sparkling",
            oneOf: ["Chardonnay", "Muscat Blanc à Petits Grains"],
          },
        },
        description:
          "The foggy hills of north-west Italy are home to Nebbiolo, Barbera and sweet Moscato.",
        subregions: [
          {
            name: "Langhe",
            defaultColour: "red",
            wines: {
              red: { styleId: "nebbiolo", oneOf: ["Nebbiolo", "Barbera", "Dolcetto"] },
              white: { styleId: "italian-white", oneOf: ["Arneis", "Chardonnay"] },
            },
            description:
              "The hills around Alba contain Barolo and Barbaresco, and lend their name to earlier-drinking wines.",
            subregions: [
              {
                name: "Langhe Nebbiolo",
                wines: { red: { styleId: "nebbiolo", grapes: ["Nebbiolo"] } },
                description:
                  "This is Nebbiolo from Barolo and Barbaresco country, made to be drunk much sooner.",
              },
              {
                name: "Barolo",
                wines: { red: { styleId: "barolo", grapes: ["Nebbiolo"] } },
                description:
                  "Eleven villages near Alba make Italy's most revered Nebbiolo, aged over three years before release.",
                subregions: [
                  "La Morra",
                  "Serralunga d'Alba",
                  "Monforte d'Alba",
                  "Castiglione Falletto",
                  { name: "Cannubi", qualityLevel: "premium" },
                  { name: "Brunate", qualityLevel: "premium" },
                  { name: "Bussia", qualityLevel: "premium" },
                  { name: "Monvigliero", qualityLevel: "premium" },
                  {
                    name: "Barolo Chinato",
                    wines: { fortified: { styleId: "vermouth", grapes: ["Nebbiolo"] } },
                  },
                ],
              },
              {
                name: "Barbaresco",
                wines: { red: { styleId: "barbaresco", grapes: ["Nebbiolo"] } },
                description:
                  "Barolo's smaller neighbour makes Nebbiolo that is a little gentler and ready sooner.",
                subregions: [
                  { name: "Rabajà", qualityLevel: "premium" },
                  { name: "Asili", qualityLevel: "premium" },
                ],
              },
              {
                name: "Alba",
                isAmbiguousName: true,
                subregions: [
                  {
                    name: "Barbera d'Alba",
                    wines: { red: { styleId: "barbera", grapes: ["Barbera"] } },
                    description:
                      "Barbera from the Barolo hills tends to be rich and is often aged in oak.",
                  },
                  {
                    name: "Dolcetto d'Alba",
                    wines: { red: { styleId: "dolcetto", grapes: ["Dolcetto"] } },
                    description: "This soft, dark, dry red is what the Langhe drinks every day.",
                  },
                  {
                    name: "Nebbiolo d'Alba",
                    wines: { red: { styleId: "nebbiolo", grapes: ["Nebbiolo"] } },
                  },
                ],
              },
              {
                name: "Dogliani",
                aliases: ["Dolcetto di Dogliani"],
                wines: { red: { styleId: "dolcetto", grapes: ["Dolcetto"] } },
              },
              {
                name: "Diano d'Alba",
                aliases: ["Dolcetto di Diano d'Alba"],
                wines: { red: { styleId: "dolcetto", grapes: ["Dolcetto"] } },
              },
              {
                name: "Verduno Pelaverga",
                wines: { red: { styleId: "fragrant-red", grapes: ["Pelaverga"] } },
              },
            ],
          },
          {
            name: "Roero",
            defaultColour: "red",
            wines: {
              red: { styleId: "nebbiolo", grapes: ["Nebbiolo"] },
              white: { styleId: "italian-white", grapes: ["Arneis"] },
            },
            description:
              "Sandy hills across the Tanaro from Barolo give fragrant Nebbiolo and white Arneis.",
            subregions: [{ name: "Roero Arneis", colours: ["white"] }],
          },
          {
            name: "Asti",
            aliases: ["Asti Spumante"],
            colours: ["sparkling", "red"],
            defaultColour: "sparkling",
            wines: {
              sparkling: { styleId: "moscato-d-asti", grapes: ["Muscat Blanc à Petits Grains"] },
            },
            description:
              "The town of Asti gives its name to a sweet, grapey sparkling wine that is low in alcohol.",
            subregions: [
              {
                name: "Moscato d'Asti",
                colours: ["sparkling"],
                description:
                  "This gently fizzy, sweet Muscat has only about five per cent alcohol.",
              },
              {
                name: "Barbera d'Asti",
                wines: { red: { styleId: "barbera", grapes: ["Barbera"] } },
                description:
                  "Barbera gets the best sites around Asti and makes bright, juicy reds.",
                subregions: [{ name: "Nizza", qualityLevel: "premium" }],
              },
              {
                name: "Grignolino d'Asti",
                wines: { red: { styleId: "savoury-red", grapes: ["Grignolino"] } },
              },
              {
                name: "Freisa d'Asti",
                wines: { red: { styleId: "savoury-red", grapes: ["Freisa"] } },
              },
              {
                name: "Dolcetto d'Asti",
                wines: { red: { styleId: "dolcetto", grapes: ["Dolcetto"] } },
              },
            ],
          },
          {
            name: "Monferrato",
            colours: ["red", "white"],
            defaultColour: "red",
            subregions: [
              {
                name: "Barbera del Monferrato",
                wines: { red: { styleId: "barbera", grapes: ["Barbera"] } },
              },
              {
                name: "Ruché di Castagnole Monferrato",
                wines: { red: { styleId: "fragrant-red", grapes: ["Ruché"] } },
              },
            ],
          },
          {
            name: "Ovada",
            aliases: ["Dolcetto di Ovada"],
            wines: { red: { styleId: "dolcetto", grapes: ["Dolcetto"] } },
          },
          {
            name: "Brachetto d'Acqui",
            wines: { sparkling: { styleId: "brachetto", grapes: ["Brachetto"] } },
          },
          {
            name: "Gavi",
            aliases: ["Gavi di Gavi", "Cortese di Gavi"],
            wines: { white: { styleId: "gavi", grapes: ["Cortese"] } },
            description: "Piedmont's best-known dry white is a crisp, lemony Cortese.",
          },
          {
            name: "Colli Tortonesi",
            aliases: ["Derthona"],
            colours: ["white", "red"],
            wines: { white: { styleId: "mineral-white", grapes: ["Timorasso"] } },
          },
          {
            name: "Alta Langa",
            wines: { sparkling: { styleId: "franciacorta", grapes: ["Pinot Noir", "Chardonnay"] } },
          },
          {
            name: "Gattinara",
            wines: { red: { styleId: "nebbiolo", grapes: ["Nebbiolo"] } },
            qualityLevel: "premium",
            description: "Volcanic soils in the Alpine foothills give a lean, long-lived Nebbiolo.",
          },
          {
            name: "Ghemme",
            wines: { red: { styleId: "nebbiolo", grapes: ["Nebbiolo"] } },
            qualityLevel: "premium",
          },
          {
            name: "Lessona",
            wines: { red: { styleId: "nebbiolo", grapes: ["Nebbiolo"] } },
            qualityLevel: "premium",
          },
          {
            name: "Bramaterra",
            wines: { red: { styleId: "nebbiolo", grapes: ["Nebbiolo"] } },
            qualityLevel: "premium",
          },
          {
            name: "Carema",
            wines: { red: { styleId: "nebbiolo", grapes: ["Nebbiolo"] } },
            qualityLevel: "premium",
          },
          {
            name: "Boca",
            wines: { red: { styleId: "nebbiolo", grapes: ["Nebbiolo", "Vespolina"] } },
            isAmbiguousName: true,
          },
          {
            name: "Fara",
            wines: { red: { styleId: "nebbiolo", grapes: ["Nebbiolo", "Vespolina"] } },
            isAmbiguousName: true,
          },
          {
            name: "Colline Novaresi",
            defaultColour: "red",
            wines: {
              red: { styleId: "nebbiolo", oneOf: ["Nebbiolo", "Vespolina"] },
              white: { styleId: "mineral-white", grapes: ["Erbaluce"] },
            },
          },
          {
            name: "Coste della Sesia",
            defaultColour: "red",
            wines: {
              red: { styleId: "nebbiolo", oneOf: ["Nebbiolo", "Vespolina"] },
              white: { styleId: "mineral-white", grapes: ["Erbaluce"] },
            },
          },
          {
            name: "Canavese",
            defaultColour: "red",
            wines: {
              red: { styleId: "nebbiolo", oneOf: ["Nebbiolo", "Vespolina"] },
              white: { styleId: "mineral-white", grapes: ["Erbaluce"] },
            },
          },
          {
            name: "Erbaluce di Caluso",
            aliases: ["Caluso"],
            wines: { white: { styleId: "mineral-white", grapes: ["Erbaluce"] } },
          },
        ],
      },
      {
        name: "Aosta Valley",
        aliases: ["Valle d'Aosta", "Vallée d'Aoste"],
        wines: {
          red: { styleId: "alpine-red", oneOf: ["Petit Rouge", "Fumin"] },
          white: { styleId: "alpine-white", oneOf: ["Prié Blanc", "Petite Arvine"] },
        },
      },
      {
        name: "Liguria",
        defaultColour: "white",
        wines: {
          white: { styleId: "vermentino", grapes: ["Vermentino"] },
          red: { styleId: "light-red", oneOf: ["Tibouren"] },
        },
        description: "The steep Italian Riviera makes small amounts of salty, herbal white wine.",
        subregions: [
          {
            name: "Cinque Terre",
            defaultColour: "white",
            wines: {
              white: { styleId: "mediterranean-white", grapes: ["Bosco", "Vermentino"] },
              dessert: { styleId: "passito", grapes: ["Bosco"] },
            },
          },
          "Colli di Luni",
          "Riviera Ligure di Ponente",
          {
            name: "Rossese di Dolceacqua",
            aliases: ["Dolceacqua"],
            wines: { red: { styleId: "light-red", grapes: ["Tibouren"] } },
          },
        ],
      },
      {
        name: "Lombardy",
        aliases: ["Lombardia"],
        wines: {
          red: { styleId: "red", oneOf: ["Croatina", "Nebbiolo", "Pinot Noir"] },
          white: { styleId: "italian-white", oneOf: ["Verdicchio", "Chardonnay"] },
          sparkling: { styleId: "franciacorta", oneOf: ["Chardonnay", "Pinot Noir"] },
        },
        description:
          "The region around Milan makes top sparkling wine, Alpine Nebbiolo and lakeside whites.",
        subregions: [
          {
            name: "Franciacorta",
            wines: { sparkling: { styleId: "franciacorta", grapes: ["Chardonnay", "Pinot Noir"] } },
            description: "Italy's answer to Champagne is bottle-fermented beside Lake Iseo.",
          },
          {
            name: "Valtellina",
            aliases: ["Rosso di Valtellina"],
            wines: { red: { styleId: "nebbiolo", grapes: ["Nebbiolo"] } },
            description:
              "Stone terraces near the Swiss border give a light, fragrant mountain Nebbiolo.",
            subregions: [
              { name: "Valtellina Superiore", qualityLevel: "premium" },
              {
                name: "Sforzato di Valtellina",
                aliases: ["Sforzato", "Sfursat"],
                wines: { red: { styleId: "amarone", grapes: ["Nebbiolo"] } },
              },
            ],
          },
          "Oltrepò Pavese",
          "Curtefranca",
          {
            name: "Valtènesi",
            defaultColour: "rose",
            wines: {
              rose: { styleId: "rose", grapes: ["Groppello"] },
              red: { styleId: "light-red", grapes: ["Groppello"] },
            },
          },
        ],
      },
      {
        name: "Veneto",
        aliases: ["Venetien", "Vénétie"],
        wines: {
          red: { styleId: "red", oneOf: ["Corvina", "Merlot"] },
          white: { styleId: "pinot-grigio", oneOf: ["Pinot Gris", "Garganega"] },
          sparkling: { styleId: "prosecco", grapes: ["Glera"] },
          rose: { styleId: "rose", oneOf: ["Corvina"] },
        },
        description:
          "Italy's most productive region is the source of Prosecco, Soave, Valpolicella and much Pinot Grigio.",
        subregions: [
          {
            name: "Lugana",
            wines: { white: { styleId: "verdicchio", grapes: ["Verdicchio"] } },
            description:
              "Clay soils south of Lake Garda, shared with Lombardy, give a rounded, fresh white.",
          },
          {
            name: "Valpolicella",
            wines: {
              red: { styleId: "valpolicella", grapes: ["Corvina", "Corvinone", "Rondinella"] },
            },
            description:
              "The hills north of Verona make light cherry-scented reds, and richer ones from dried grapes.",
            subregions: [
              "Valpolicella Classico",
              {
                name: "Valpolicella Superiore",
                aliases: ["Valpolicella Classico Superiore"],
                qualityLevel: "premium",
              },
              {
                name: "Valpolicella Ripasso",
                aliases: ["Ripasso della Valpolicella"],
                wines: {
                  red: { styleId: "ripasso", grapes: ["Corvina", "Corvinone", "Rondinella"] },
                },
                description:
                  "Refermenting Valpolicella on Amarone skins gives a richer wine at a middling price.",
              },
              {
                name: "Amarone della Valpolicella",
                aliases: ["Amarone"],
                wines: {
                  red: { styleId: "amarone", grapes: ["Corvina", "Corvinone", "Rondinella"] },
                },
                description: "Grapes dried for months make this powerful, raisiny dry red.",
              },
              {
                name: "Recioto della Valpolicella",
                wines: {
                  dessert: { styleId: "recioto", grapes: ["Corvina", "Corvinone", "Rondinella"] },
                },
              },
            ],
          },
          {
            name: "Bardolino",
            defaultColour: "red",
            wines: {
              red: { styleId: "valpolicella", grapes: ["Corvina", "Rondinella"] },
              rose: { styleId: "rose", grapes: ["Corvina", "Rondinella"] },
            },
            description:
              "The eastern shore of Lake Garda makes very light reds and pale Chiaretto rosé.",
          },
          {
            name: "Soave",
            wines: { white: { styleId: "soave", grapes: ["Garganega"] } },
            description:
              "East of Verona, Garganega makes gentle, almond-scented whites, best from the volcanic hills.",
            subregions: [
              { name: "Soave Classico", qualityLevel: "premium" },
              { name: "Soave Superiore", qualityLevel: "premium" },
              {
                name: "Recioto di Soave",
                wines: { dessert: { styleId: "passito", grapes: ["Garganega"] } },
              },
            ],
          },
          { name: "Gambellara", wines: { white: { styleId: "soave", grapes: ["Garganega"] } } },
          {
            name: "Custoza",
            aliases: ["Bianco di Custoza"],
            wines: { white: { styleId: "soave", grapes: ["Garganega", "Trebbiano"] } },
          },
          {
            name: "Prosecco",
            aliases: ["Prosecco di Treviso"],
            wines: { sparkling: { styleId: "prosecco", grapes: ["Glera"] } },
            description:
              "North-east Italy's light, fruity sparkling wine gets its bubbles in a tank and is best young.",
            subregions: [
              {
                name: "Conegliano Valdobbiadene",
                aliases: [
                  "Valdobbiadene",
                  "Prosecco di Valdobbiadene",
                  "Conegliano Valdobbiadene Prosecco",
                  "Valdobbiadene Prosecco Superiore",
                  "Conegliano",
                ],
                description:
                  "These steep hills are the historic heart of Prosecco and make its finest wines.",
                subregions: ["Cartizze"],
              },
              { name: "Asolo Prosecco", aliases: ["Asolo"] },
            ],
          },
          {
            name: "Lessini Durello",
            wines: { sparkling: { styleId: "traditional-sparkling", grapes: ["Durella"] } },
          },
          "Breganze",
          "Colli Euganei",
          "Colli Berici",
          "Piave",
          "Garda",
          "Lison-Pramaggiore",
          "Venezia",
          { name: "Verona", aliases: ["Veronese"] },
          {
            name: "Delle Venezie",
            aliases: ["Trevenezie"],
            colours: ["white", "red", "rose"],
            defaultColour: "white",
          },
        ],
      },
      {
        name: "Trentino-Alto Adige",
        aliases: ["Trentino-Südtirol"],
        wines: {
          white: {
            styleId: "pinot-grigio",
            oneOf: ["Pinot Gris", "Pinot Blanc", "Gewürztraminer", "Chardonnay"],
          },
          red: { styleId: "alpine-red", oneOf: ["Schiava", "Lagrein", "Pinot Noir"] },
          sparkling: { styleId: "franciacorta", grapes: ["Chardonnay", "Pinot Noir"] },
        },
        subregions: [
          {
            name: "Alto Adige",
            aliases: ["Südtirol", "South Tyrol", "Südtiroler"],
            description:
              "Italy's German-speaking Alpine province makes pure, precise whites and distinctive local reds.",
            subregions: [
              {
                name: "Valle Isarco",
                aliases: ["Eisacktal"],
                wines: { white: { styleId: "aromatic-white", oneOf: ["Kerner", "Silvaner"] } },
              },
              {
                name: "Terlano",
                aliases: ["Terlaner"],
                colours: ["white", "red"],
                defaultColour: "white",
                wines: {
                  white: {
                    styleId: "pinot-blanc",
                    oneOf: ["Pinot Blanc", "Chardonnay", "Sauvignon Blanc"],
                  },
                },
              },
              {
                name: "Santa Maddalena",
                aliases: ["St. Magdalener"],
                wines: { red: { styleId: "alpine-red", grapes: ["Schiava"] } },
              },
              {
                name: "Lago di Caldaro",
                aliases: ["Kalterersee"],
                wines: { red: { styleId: "alpine-red", grapes: ["Schiava"] } },
              },
            ],
          },
          {
            name: "Trentino",
            description:
              "The valley around Trento grows Pinot Grigio, Chardonnay for sparkling wine and dark Teroldego.",
            subregions: [
              {
                name: "Trento",
                aliases: ["Trentodoc"],
                colours: ["sparkling"],
                description:
                  "Mountain Chardonnay makes some of Italy's best bottle-fermented sparkling wine.",
              },
              {
                name: "Teroldego Rotaliano",
                wines: { red: { styleId: "lagrein", grapes: ["Teroldego"] } },
              },
            ],
          },
          { name: "Vigneti delle Dolomiti", aliases: ["Dolomiti"] },
        ],
      },
      {
        name: "Friuli-Venezia Giulia",
        aliases: ["Friuli", "Venezia Giulia"],
        wines: {
          white: {
            styleId: "mineral-white",
            oneOf: ["Friulano", "Pinot Gris", "Ribolla Gialla", "Sauvignon Blanc"],
          },
          red: { styleId: "lagrein", oneOf: ["Refosco", "Merlot"] },
        },
        description:
          "Italy's north-east corner is known for refined whites and for reviving orange wine.",
        subregions: [
          {
            name: "Collio",
            aliases: ["Collio Goriziano"],
            colours: ["white", "red"],
            defaultColour: "white",
            description:
              "These hills on the Slovenian border give some of Italy's fullest and finest whites.",
          },
          { name: "Friuli Colli Orientali", aliases: ["Colli Orientali del Friuli"] },
          { name: "Friuli Grave", aliases: ["Grave del Friuli"] },
          { name: "Friuli Isonzo", aliases: ["Isonzo"] },
          "Friuli Aquileia",
          "Carso",
          "Rosazzo",
          { name: "Ramandolo", wines: { dessert: { styleId: "passito", grapes: ["Verduzzo"] } } },
        ],
      },
      {
        name: "Emilia-Romagna",
        aliases: ["Emilia"],
        wines: {
          red: { styleId: "sangiovese", oneOf: ["Sangiovese", "Barbera"] },
          white: { styleId: "italian-white", oneOf: ["Trebbiano", "Albana"] },
          sparkling: { styleId: "lambrusco", oneOf: ["Lambrusco"] },
        },
        description:
          "Emilia makes frothy Lambrusco for its rich food, while Romagna grows Sangiovese.",
        subregions: [
          {
            name: "Lambrusco di Sorbara",
            wines: { sparkling: { styleId: "lambrusco", grapes: ["Lambrusco"] } },
            description:
              "The palest, sharpest and most floral Lambrusco comes from north of Modena.",
          },
          {
            name: "Lambrusco Grasparossa di Castelvetro",
            wines: { sparkling: { styleId: "lambrusco", grapes: ["Lambrusco"] } },
          },
          {
            name: "Lambrusco Salamino di Santa Croce",
            wines: { sparkling: { styleId: "lambrusco", grapes: ["Lambrusco"] } },
          },
          {
            name: "Lambrusco di Modena",
            wines: { sparkling: { styleId: "lambrusco", grapes: ["Lambrusco"] } },
          },
          {
            name: "Reggiano",
            wines: { sparkling: { styleId: "lambrusco", grapes: ["Lambrusco"] } },
            isAmbiguousName: true,
          },
          {
            name: "Romagna",
            colours: ["red", "white"],
            subregions: [
              {
                name: "Romagna Sangiovese",
                aliases: ["Sangiovese di Romagna"],
                wines: { red: { styleId: "sangiovese", grapes: ["Sangiovese"] } },
              },
              {
                name: "Romagna Albana",
                aliases: ["Albana di Romagna"],
                wines: { white: { styleId: "rich-white", grapes: ["Albana"] } },
              },
            ],
          },
          {
            name: "Colli Bolognesi",
            colours: ["white", "red"],
            wines: { white: { styleId: "italian-white", oneOf: ["Pignoletto"] } },
          },
          {
            name: "Gutturnio",
            wines: { red: { styleId: "barbera", grapes: ["Barbera", "Croatina"] } },
          },
          { name: "Colli Piacentini", colours: ["red", "white"] },
          { name: "Rubicone", colours: ["red", "white"] },
        ],
      },
    ],
  },
];
