import type { RegionGroup } from "./types";

export const SOUTH_AMERICA_REGIONS: readonly RegionGroup[] = [
  {
    country: "AR",
    regions: [
      {
        name: "Mendoza",
        defaultColour: "red",
        wines: {
          red: { styleId: "malbec", oneOf: ["Malbec", "Cabernet Sauvignon", "Bonarda"] },
          white: { styleId: "chardonnay", oneOf: ["Chardonnay", "Torrontés"] },
          rose: { styleId: "rose", oneOf: ["Malbec"] },
          sparkling: { styleId: "traditional-sparkling", oneOf: ["Chardonnay", "Pinot Noir"] },
        },
        description:
          "High desert vineyards watered by Andean snow make most of Argentina's wine, above all Malbec.",
        subregions: [
          {
            name: "Luján de Cuyo",
            description:
              "The traditional heart of Malbec has old vines that give plush, rounded wines.",
            subregions: ["Agrelo", "Las Compuertas", "Vistalba", "Perdriel"],
          },
          {
            name: "Uco Valley",
            aliases: ["Valle de Uco", "Uco"],
            description: "Vineyards at 900 metres and far above give fresher, more floral Malbec.",
            subregions: [
              { name: "Tupungato", subregions: [{ name: "Gualtallary", qualityLevel: "premium" }] },
              { name: "Paraje Altamira", aliases: ["Altamira"], qualityLevel: "premium" },
              "La Consulta",
              "Vista Flores",
              "Los Chacayes",
              "Tunuyán",
            ],
          },
          "Maipú",
          "San Rafael",
        ],
      },
      {
        name: "Salta",
        wines: {
          white: { styleId: "torrontes", oneOf: ["Torrontés"] },
          red: { styleId: "malbec", oneOf: ["Malbec", "Cabernet Sauvignon", "Tannat"] },
        },
        description:
          "Some of the world's highest vineyards give floral Torrontés and intense Malbec.",
        subregions: [
          {
            name: "Calchaquí Valley",
            aliases: ["Valles Calchaquíes", "Valle Calchaquí"],
            subregions: ["Cafayate"],
          },
        ],
      },
      {
        name: "Patagonia",
        defaultColour: "red",
        wines: {
          red: { styleId: "malbec", oneOf: ["Malbec", "Pinot Noir"] },
          white: { styleId: "semillon", oneOf: ["Sémillon", "Chardonnay"] },
        },
        description: "Argentina's windy south makes fresher Malbec and good Pinot Noir.",
        subregions: ["Río Negro", "Neuquén", "Chubut"],
      },
      {
        name: "San Juan",
        defaultColour: "red",
        wines: {
          red: { styleId: "syrah", oneOf: ["Syrah", "Malbec"] },
          white: { styleId: "torrontes", oneOf: ["Torrontés"] },
        },
        subregions: [{ name: "Pedernal Valley", aliases: ["Valle de Pedernal"] }],
      },
      {
        name: "Famatina Valley",
        aliases: ["Famatina", "La Rioja Argentina"],
        wines: {
          white: { styleId: "torrontes", oneOf: ["Torrontés"] },
          red: { styleId: "malbec", oneOf: ["Malbec", "Bonarda"] },
        },
      },
    ],
  },
  {
    country: "CL",
    regions: [
      {
        name: "Central Valley",
        aliases: ["Valle Central"],
        wines: {
          red: {
            styleId: "chilean-cabernet",
            oneOf: ["Cabernet Sauvignon", "Merlot", "Carmenère"],
          },
          white: { styleId: "sauvignon-blanc", oneOf: ["Sauvignon Blanc", "Chardonnay"] },
          rose: { styleId: "rose", oneOf: ["Cabernet Sauvignon"] },
        },
        description: "The sunny plain south of Santiago grows most of Chile's everyday wine.",
        subregions: [
          {
            name: "Maipo Valley",
            aliases: ["Maipo", "Valle del Maipo"],
            colours: ["red", "white"],
            defaultColour: "red",
            description:
              "The valley around Santiago is Chile's classic source of minty Cabernet Sauvignon.",
            subregions: [
              { name: "Puente Alto", qualityLevel: "premium" },
              { name: "Alto Maipo", aliases: ["Maipo Alto", "Maipo Andes"] },
            ],
          },
          {
            name: "Rapel Valley",
            aliases: ["Rapel", "Valle del Rapel"],
            colours: ["red", "white"],
            defaultColour: "red",
            wines: {
              red: { styleId: "carmenere", oneOf: ["Carmenère", "Cabernet Sauvignon", "Merlot"] },
            },
            subregions: [
              {
                name: "Colchagua Valley",
                aliases: ["Colchagua", "Valle de Colchagua"],
                description: "This warm valley makes rich Carmenère, Cabernet and Syrah.",
                subregions: [{ name: "Apalta", qualityLevel: "premium" }, "Marchigüe"],
              },
              {
                name: "Cachapoal Valley",
                aliases: ["Cachapoal", "Valle del Cachapoal"],
                subregions: ["Peumo"],
              },
            ],
          },
          { name: "Curicó Valley", aliases: ["Curicó", "Valle de Curicó"] },
          {
            name: "Maule Valley",
            aliases: ["Maule", "Valle del Maule"],
            colours: ["red", "white"],
            defaultColour: "red",
            wines: {
              red: {
                styleId: "chilean-cabernet",
                oneOf: ["Cabernet Sauvignon", "Carignan", "País"],
              },
            },
            description:
              "One of Chile's oldest wine areas is prized for dry-farmed old Carignan and País.",
          },
        ],
      },
      {
        name: "Aconcagua Valley",
        aliases: ["Aconcagua", "Valle de Aconcagua"],
        wines: {
          red: { styleId: "chilean-cabernet", oneOf: ["Cabernet Sauvignon", "Syrah", "Carmenère"] },
          white: { styleId: "sauvignon-blanc", oneOf: ["Sauvignon Blanc", "Chardonnay"] },
        },
        description: "This valley runs from warm Andean foothills to a cool coast.",
        subregions: [
          {
            name: "Aconcagua Costa",
            colours: ["white", "red"],
            wines: { red: { styleId: "pinot-noir", oneOf: ["Pinot Noir", "Syrah"] } },
          },
          {
            name: "Casablanca Valley",
            aliases: ["Casablanca", "Valle de Casablanca"],
            colours: ["white", "red"],
            wines: { red: { styleId: "pinot-noir", oneOf: ["Pinot Noir", "Syrah"] } },
            description:
              "Pacific fog makes this Chile's best-known valley for Sauvignon Blanc, Chardonnay and Pinot Noir.",
          },
          {
            name: "San Antonio Valley",
            aliases: ["Valle de San Antonio"],
            colours: ["white", "red"],
            wines: { red: { styleId: "pinot-noir", oneOf: ["Pinot Noir", "Syrah"] } },
            subregions: [
              {
                name: "Leyda Valley",
                aliases: ["Leyda", "Valle de Leyda"],
                description:
                  "Hills a few kilometres from the cold Pacific give zesty Sauvignon Blanc and Pinot Noir.",
              },
            ],
          },
        ],
      },
      {
        name: "Coquimbo",
        wines: {
          white: { styleId: "cool-climate-chardonnay", oneOf: ["Chardonnay", "Sauvignon Blanc"] },
          red: { styleId: "syrah", oneOf: ["Syrah", "Pinot Noir"] },
        },
        subregions: [
          {
            name: "Limarí Valley",
            aliases: ["Limarí", "Valle del Limarí"],
            description:
              "Limestone and sea mist on the desert's edge give Chile's most mineral Chardonnay.",
          },
          { name: "Elqui Valley", aliases: ["Elqui", "Valle del Elqui"] },
          { name: "Choapa Valley", aliases: ["Choapa", "Valle del Choapa"] },
        ],
      },
      {
        name: "Itata Valley",
        aliases: ["Itata", "Valle del Itata"],
        wines: {
          red: { styleId: "cinsault", oneOf: ["Cinsault", "País"] },
          white: { styleId: "dry-muscat", oneOf: ["Muscat of Alexandria"] },
        },
        description: "Ancient bush vines in Chile's south give light Cinsault, País and Muscat.",
      },
      {
        name: "Bío Bío Valley",
        aliases: ["Bío Bío", "Valle del Bío Bío"],
        wines: {
          red: { styleId: "pinot-noir", oneOf: ["Pinot Noir", "País"] },
          white: { styleId: "dry-riesling", oneOf: ["Riesling", "Chardonnay"] },
        },
      },
      {
        name: "Malleco Valley",
        aliases: ["Malleco", "Valle del Malleco"],
        wines: {
          white: { styleId: "cool-climate-chardonnay", oneOf: ["Chardonnay"] },
          red: { styleId: "pinot-noir", oneOf: ["Pinot Noir"] },
        },
      },
    ],
  },
  {
    country: "UY",
    regions: [
      {
        name: "Canelones",
        defaultColour: "red",
        wines: {
          red: { styleId: "tannat", oneOf: ["Tannat"] },
          white: { styleId: "albarino", oneOf: ["Albariño", "Sauvignon Blanc"] },
        },
        description: "Clay soils near Montevideo grow most of Uruguay's Tannat.",
      },
      {
        name: "Maldonado",
        wines: {
          red: { styleId: "tannat", oneOf: ["Tannat"] },
          white: { styleId: "albarino", oneOf: ["Albariño"] },
        },
      },
    ],
  },
  {
    country: "BR",
    regions: [
      {
        name: "Serra Gaúcha",
        wines: {
          sparkling: { styleId: "traditional-sparkling", oneOf: ["Chardonnay", "Pinot Noir"] },
          red: { styleId: "merlot", oneOf: ["Merlot", "Cabernet Sauvignon"] },
          white: { styleId: "chardonnay", oneOf: ["Chardonnay"] },
        },
        description: "Brazil's main wine region, settled by Italians, is best at sparkling wine.",
        subregions: ["Vale dos Vinhedos"],
      },
      {
        name: "Campanha Gaúcha",
        wines: { red: { styleId: "tannat", oneOf: ["Tannat", "Cabernet Sauvignon"] } },
      },
    ],
  },
  {
    country: "BO",
    regions: [
      {
        name: "Tarija",
        wines: {
          red: { styleId: "tannat", oneOf: ["Tannat", "Syrah"] },
          white: { styleId: "dry-muscat", oneOf: ["Muscat of Alexandria"] },
        },
      },
    ],
  },
];
