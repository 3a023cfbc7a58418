import type { RegionGroup } from "./types";

export const SPAIN_REGIONS: readonly RegionGroup[] = [
  {
    country: "ES",
    regions: [
      {
        name: "Rioja",
        aliases: ["La Rioja"],
        defaultColour: "red",
        wines: {
          red: { styleId: "rioja", grapes: ["Tempranillo", "Grenache"] },
          white: { styleId: "white-rioja", grapes: ["Macabeo"] },
          rose: { styleId: "rosado", grapes: ["Grenache", "Tempranillo"] },
        },
        description:
          "Spain's best-known region ages Tempranillo in oak and ranks it by time: Crianza, Reserva and Gran Reserva.",
        subregions: [
          {
            name: "Rioja Alta",
            description: "Rioja's higher, cooler west is the home of its classic long-aged wines.",
          },
          {
            name: "Rioja Alavesa",
            description: "The Basque part of Rioja grows fragrant Tempranillo on chalky slopes.",
          },
          { name: "Rioja Oriental", aliases: ["Rioja Baja"] },
        ],
      },
      {
        name: "Navarra",
        aliases: ["Navarre"],
        wines: {
          red: { styleId: "tempranillo", oneOf: ["Tempranillo", "Grenache"] },
          rose: { styleId: "rosado", grapes: ["Grenache"] },
          white: { styleId: "chardonnay", oneOf: ["Chardonnay", "Macabeo"] },
        },
        description: "Rioja's neighbour is known for Garnacha rosado and good-value reds.",
      },
      {
        name: "Castilla y León",
        aliases: ["Castile and León"],
        defaultColour: "red",
        wines: {
          red: { styleId: "tempranillo", oneOf: ["Tempranillo"] },
          white: { styleId: "verdejo", oneOf: ["Verdejo"] },
          rose: { styleId: "rosado", oneOf: ["Tempranillo"] },
        },
        description:
          "Spain's high northern plateau has hot days and cold nights that give deep reds and fresh whites.",
        subregions: [
          {
            name: "Ribera del Duero",
            aliases: ["Ribera Duero"],
            colours: ["red", "rose", "white"],
            defaultColour: "red",
            wines: {
              red: { styleId: "ribera-del-duero", grapes: ["Tempranillo"] },
              white: { styleId: "rich-white", grapes: ["Albillo"] },
            },
            description:
              "Vineyards at around 800 metres give darker, more muscular Tempranillo than Rioja.",
          },
          {
            name: "Toro",
            colours: ["red", "white"],
            defaultColour: "red",
            wines: { red: { styleId: "toro", grapes: ["Tempranillo"] } },
            description: "Old bush vines and fierce sun make Spain's most powerful Tempranillo.",
          },
          {
            name: "Rueda",
            wines: { white: { styleId: "verdejo", grapes: ["Verdejo"] } },
            description:
              "Spain's favourite white is a zesty Verdejo from the plateau south of Valladolid.",
          },
          {
            name: "Bierzo",
            defaultColour: "red",
            wines: {
              red: { styleId: "mencia", grapes: ["Mencía"] },
              white: { styleId: "godello", grapes: ["Godello"] },
            },
            description: "Old Mencía vines on slate near Galicia give fresh, floral reds.",
          },
          "Cigales",
          "Arlanza",
          "Sardón de Duero",
          { name: "Arribes", wines: { red: { styleId: "fragrant-red", oneOf: ["Juan García"] } } },
          {
            name: "Tierra de León",
            defaultColour: "red",
            wines: {
              red: { styleId: "fragrant-red", grapes: ["Prieto Picudo"] },
              rose: { styleId: "rosado", grapes: ["Prieto Picudo"] },
            },
          },
          {
            name: "Sierra de Salamanca",
            wines: { red: { styleId: "light-red", grapes: ["Rufete"] } },
          },
          { name: "Cebreros", wines: { red: { styleId: "grenache", grapes: ["Grenache"] } } },
        ],
      },
      {
        name: "Sierra de Gredos",
        aliases: ["Gredos"],
        defaultColour: "red",
        wines: {
          red: { styleId: "grenache", grapes: ["Grenache"] },
          white: { styleId: "rich-white", grapes: ["Albillo"] },
        },
      },
      {
        name: "Galicia",
        wines: {
          white: { styleId: "albarino", oneOf: ["Albariño", "Godello"] },
          red: { styleId: "mencia", oneOf: ["Mencía"] },
        },
        description:
          "Spain's green, rainy north-west makes its freshest whites and light, fragrant reds.",
        subregions: [
          {
            name: "Rías Baixas",
            wines: { white: { styleId: "albarino", grapes: ["Albariño"] } },
            description: "Galicia's Atlantic inlets are the home of peachy, salty Albariño.",
            subregions: ["Val do Salnés", "O Rosal", "Condado do Tea"],
          },
          {
            name: "Ribeira Sacra",
            defaultColour: "red",
            wines: {
              red: { styleId: "mencia", grapes: ["Mencía"] },
              white: { styleId: "godello", grapes: ["Godello"] },
            },
            description: "Dizzying river terraces give light, stony Mencía.",
          },
          {
            name: "Valdeorras",
            colours: ["white", "red"],
            wines: { white: { styleId: "godello", grapes: ["Godello"] } },
            description: "This slate valley rescued Godello and makes its best wines.",
          },
          {
            name: "Ribeiro",
            colours: ["white", "red"],
            defaultColour: "white",
            wines: { white: { styleId: "iberian-white", grapes: ["Treixadura"] } },
          },
          {
            name: "Monterrei",
            colours: ["white", "red"],
            defaultColour: "white",
            wines: { white: { styleId: "godello", grapes: ["Godello"] } },
          },
        ],
      },
      {
        name: "Basque Country",
        aliases: ["País Vasco", "Euskadi"],
        wines: {
          white: { styleId: "txakoli", oneOf: ["Hondarrabi Zuri"] },
          red: { styleId: "tempranillo", oneOf: ["Tempranillo"] },
        },
        subregions: [
          {
            name: "Txakoli",
            aliases: ["Txakolina", "Chacolí"],
            defaultColour: "white",
            wines: {
              white: { styleId: "txakoli", grapes: ["Hondarrabi Zuri"] },
              rose: { styleId: "rose", grapes: ["Hondarrabi Beltza"] },
            },
            description:
              "The Basque coast's sharp, spritzy white is traditionally poured from a height.",
            subregions: [
              { name: "Getariako Txakolina", aliases: ["Txakoli de Getaria"] },
              "Bizkaiko Txakolina",
              "Arabako Txakolina",
            ],
          },
        ],
      },
      {
        name: "Aragón",
        defaultColour: "red",
        wines: {
          red: { styleId: "grenache", oneOf: ["Grenache", "Tempranillo"] },
          white: { styleId: "iberian-white", oneOf: ["Macabeo"] },
          rose: { styleId: "rosado", grapes: ["Grenache"] },
        },
        subregions: [
          {
            name: "Campo de Borja",
            colours: ["red", "white", "rose"],
            defaultColour: "red",
            wines: { red: { styleId: "grenache", grapes: ["Grenache"] } },
            description: "Old Garnacha vines give juicy, generous reds at low prices.",
          },
          {
            name: "Calatayud",
            colours: ["red", "white", "rose"],
            defaultColour: "red",
            wines: { red: { styleId: "grenache", grapes: ["Grenache"] } },
          },
          "Cariñena",
          {
            name: "Somontano",
            colours: ["red", "white", "rose"],
            wines: {
              red: {
                styleId: "cabernet-sauvignon",
                oneOf: ["Cabernet Sauvignon", "Merlot", "Tempranillo"],
              },
              white: { styleId: "chardonnay", oneOf: ["Chardonnay", "Gewürztraminer"] },
            },
          },
        ],
      },
      {
        name: "Catalonia",
        aliases: ["Catalunya", "Cataluña"],
        wines: {
          red: { styleId: "grenache", oneOf: ["Grenache", "Tempranillo", "Carignan"] },
          white: { styleId: "iberian-white", oneOf: ["Xarel·lo", "Macabeo", "Grenache Blanc"] },
          rose: { styleId: "rosado", oneOf: ["Grenache"] },
          sparkling: { styleId: "cava", grapes: ["Macabeo", "Xarel·lo", "Parellada"] },
        },
        description:
          "The region around Barcelona makes most Cava and the powerful reds of Priorat.",
        subregions: [
          {
            name: "Priorat",
            aliases: ["Priorato"],
            defaultColour: "red",
            wines: {
              red: { styleId: "priorat", grapes: ["Grenache", "Carignan"] },
              white: { styleId: "white-rhone", grapes: ["Grenache Blanc", "Macabeo"] },
            },
            description:
              "Steep slate terraces give tiny crops of concentrated Garnacha and Cariñena.",
          },
          {
            name: "Montsant",
            defaultColour: "red",
            wines: {
              red: { styleId: "gsm-blend", grapes: ["Grenache", "Carignan"] },
              white: { styleId: "white-rhone", grapes: ["Grenache Blanc", "Macabeo"] },
            },
            description: "Montsant encircles Priorat and makes similar reds for less.",
          },
          {
            name: "Penedès",
            description:
              "The hills south-west of Barcelona are Cava's heartland and also make fresh still wines.",
          },
          {
            name: "Cava",
            colours: ["sparkling"],
            description: "Spain's bottle-fermented sparkling wine comes mostly from Catalonia.",
          },
          { name: "Corpinnat", colours: ["sparkling"], qualityLevel: "premium" },
          { name: "Clàssic Penedès", colours: ["sparkling"], qualityLevel: "premium" },
          {
            name: "Terra Alta",
            colours: ["white", "red"],
            wines: { white: { styleId: "white-rhone", grapes: ["Grenache Blanc"] } },
          },
          { name: "Empordà", aliases: ["Ampurdán"] },
          "Costers del Segre",
          "Conca de Barberà",
          "Alella",
          "Tarragona",
          "Pla de Bages",
        ],
      },
      {
        name: "Valencia",
        aliases: ["Comunidad Valenciana"],
        wines: {
          red: { styleId: "monastrell", oneOf: ["Mourvèdre", "Bobal", "Tempranillo"] },
          white: { styleId: "iberian-white", oneOf: ["Merseguera", "Macabeo"] },
          fortified: { styleId: "fortified-muscat", grapes: ["Muscat of Alexandria"] },
        },
        subregions: [
          {
            name: "Utiel-Requena",
            defaultColour: "red",
            wines: {
              red: { styleId: "bobal", grapes: ["Bobal"] },
              rose: { styleId: "rosado", grapes: ["Bobal"] },
            },
          },
          {
            name: "Alicante",
            colours: ["red", "white", "fortified"],
            defaultColour: "red",
            wines: { red: { styleId: "monastrell", grapes: ["Mourvèdre"] } },
          },
        ],
      },
      {
        name: "Murcia",
        defaultColour: "red",
        wines: {
          red: { styleId: "monastrell", grapes: ["Mourvèdre"] },
          rose: { styleId: "rosado", grapes: ["Mourvèdre"] },
          white: { styleId: "iberian-white", oneOf: ["Macabeo"] },
        },
        subregions: [
          {
            name: "Jumilla",
            description: "This arid plateau in the south-east makes dense, ripe Monastrell.",
          },
          "Yecla",
          "Bullas",
        ],
      },
      {
        name: "Castilla-La Mancha",
        aliases: ["Tierra de Castilla", "Castilla"],
        wines: {
          red: { styleId: "tempranillo", oneOf: ["Tempranillo", "Grenache", "Syrah"] },
          white: { styleId: "iberian-white", oneOf: ["Airén", "Verdejo"] },
          rose: { styleId: "rosado", oneOf: ["Tempranillo"] },
        },
        subregions: [
          {
            name: "La Mancha",
            description: "The vast plain south of Madrid is Europe's largest wine appellation.",
          },
          {
            name: "Valdepeñas",
            colours: ["red", "white"],
            defaultColour: "red",
            wines: { red: { styleId: "tempranillo", grapes: ["Tempranillo"] } },
            description:
              "This warm enclave in La Mancha is known for inexpensive oak-aged Tempranillo.",
          },
          {
            name: "Manchuela",
            colours: ["red", "white"],
            defaultColour: "red",
            wines: { red: { styleId: "bobal", oneOf: ["Bobal"] } },
          },
          {
            name: "Almansa",
            wines: { red: { styleId: "monastrell", oneOf: ["Mourvèdre", "Alicante Bouschet"] } },
          },
          { name: "Méntrida", wines: { red: { styleId: "grenache", grapes: ["Grenache"] } } },
          "Uclés",
          "Ribera del Júcar",
          "Dominio de Valdepusa",
        ],
      },
      {
        name: "Vinos de Madrid",
        defaultColour: "red",
        wines: {
          red: { styleId: "grenache", oneOf: ["Grenache", "Tempranillo"] },
          white: { styleId: "rich-white", oneOf: ["Albillo"] },
        },
      },
      {
        name: "Extremadura",
        defaultColour: "red",
        wines: {
          red: { styleId: "tempranillo", oneOf: ["Tempranillo"] },
          white: { styleId: "iberian-white", oneOf: ["Macabeo"] },
        },
        subregions: ["Ribera del Guadiana"],
      },
      {
        name: "Andalusia",
        aliases: ["Andalucía"],
        wines: {
          fortified: { styleId: "fino-sherry", oneOf: ["Palomino", "Pedro Ximénez"] },
          white: { styleId: "iberian-white", oneOf: ["Palomino", "Muscat of Alexandria"] },
          red: { styleId: "red", oneOf: ["Tempranillo", "Syrah"] },
        },
        subregions: [
          {
            name: "Jerez",
            aliases: ["Sherry", "Jerez-Xérès-Sherry", "Xérès", "Jerez de la Frontera"],
            wines: { fortified: { styleId: "sherry", grapes: ["Palomino"] } },
            description:
              "The chalky land around Jerez makes Sherry, from bone-dry Fino to syrupy Pedro Ximénez, blended across years in a solera.",
            subregions: [
              {
                name: "Sanlúcar de Barrameda",
                aliases: ["Manzanilla-Sanlúcar de Barrameda"],
                wines: { fortified: { styleId: "fino-sherry", grapes: ["Palomino"] } },
                description:
                  "Sea air in this town gives Manzanilla, the lightest and saltiest Sherry.",
              },
            ],
          },
          {
            name: "Montilla-Moriles",
            aliases: ["Montilla"],
            wines: { fortified: { styleId: "sherry", grapes: ["Pedro Ximénez"] } },
            description: "This hot area near Córdoba makes Sherry-like wines from Pedro Ximénez.",
          },
          {
            name: "Málaga",
            defaultColour: "dessert",
            wines: {
              dessert: { styleId: "passito", grapes: ["Muscat of Alexandria"] },
              fortified: {
                styleId: "pedro-ximenez",
                grapes: ["Pedro Ximénez", "Muscat of Alexandria"],
              },
            },
          },
          { name: "Sierras de Málaga", colours: ["red", "white"] },
          { name: "Cádiz", colours: ["red", "white"] },
          "Condado de Huelva",
        ],
      },
      {
        name: "Canary Islands",
        aliases: ["Islas Canarias", "Canarias"],
        wines: {
          red: { styleId: "volcanic-red", oneOf: ["Listán Negro"] },
          white: { styleId: "iberian-white", oneOf: ["Palomino", "Malvasia"] },
        },
        description: "Ungrafted vines on volcanic soil give light, smoky, distinctive wines.",
        subregions: [
          {
            name: "Tenerife",
            subregions: [
              "Valle de la Orotava",
              "Tacoronte-Acentejo",
              "Ycoden-Daute-Isora",
              "Abona",
            ],
          },
          "Lanzarote",
          "La Palma",
          "Gran Canaria",
        ],
      },
      {
        name: "Mallorca",
        aliases: ["Majorca"],
        wines: {
          red: { styleId: "grenache", oneOf: ["Manto Negro", "Callet"] },
          white: { styleId: "iberian-white", oneOf: ["Prensal"] },
        },
        subregions: ["Binissalem", "Pla i Llevant"],
      },
    ],
  },
];
