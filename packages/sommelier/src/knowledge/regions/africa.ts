import type { RegionGroup } from "./types";

export const AFRICA_REGIONS: readonly RegionGroup[] = [
  {
    country: "ZA",
    regions: [
      {
        name: "Western Cape",
        aliases: ["Wes-Kaap"],
        wines: {
          red: { styleId: "red-blend", oneOf: ["Pinotage", "Cabernet Sauvignon", "Syrah"] },
          white: {
            styleId: "chenin-blanc",
            oneOf: ["Chenin Blanc", "Sauvignon Blanc", "Chardonnay"],
          },
          rose: { styleId: "rose", oneOf: ["Pinotage", "Cinsault"] },
          sparkling: { styleId: "traditional-sparkling", grapes: ["Chardonnay", "Pinot Noir"] },
        },
        description:
          "Nearly all South African wine comes from this province, and the name covers blends from across it.",
        subregions: [
          {
            name: "Coastal Region",
            subregions: [
              {
                name: "Stellenbosch",
                colours: ["red", "white", "rose", "sparkling"],
                wines: {
                  red: {
                    styleId: "bordeaux-blend",
                    oneOf: ["Cabernet Sauvignon", "Merlot", "Pinotage", "Syrah"],
                  },
                },
                description:
                  "South Africa's best-known district excels at Cabernet and Bordeaux-style blends.",
                subregions: [
                  { name: "Simonsberg-Stellenbosch", aliases: ["Simonsberg"] },
                  "Jonkershoek Valley",
                  "Banghoek",
                  "Polkadraai Hills",
                  "Bottelary",
                  "Helderberg",
                ],
              },
              {
                name: "Swartland",
                colours: ["red", "white"],
                wines: { red: { styleId: "gsm-blend", oneOf: ["Syrah", "Cinsault", "Grenache"] } },
                description:
                  "Dry-farmed old bush vines make this the centre of new-wave Chenin Blanc and Syrah.",
              },
              {
                name: "Paarl",
                description: "This warm inland district makes generous reds and Chenin Blanc.",
                subregions: ["Voor Paardeberg"],
              },
              {
                name: "Franschhoek",
                aliases: ["Franschhoek Valley"],
                description:
                  "Settled by Huguenots, this valley is known for old Sémillon vines and sparkling Cap Classique.",
              },
              {
                name: "Constantia",
                colours: ["white", "red", "dessert"],
                wines: {
                  white: { styleId: "sauvignon-blanc", oneOf: ["Sauvignon Blanc", "Sémillon"] },
                  dessert: { styleId: "late-harvest", grapes: ["Muscat Blanc à Petits Grains"] },
                },
                description:
                  "The Cape's oldest vineyards make cool Sauvignon Blanc and a historic sweet Muscat.",
              },
              "Durbanville",
              "Tulbagh",
              "Cape Town",
              { name: "Darling", isAmbiguousName: true },
              { name: "Wellington", isAmbiguousName: true },
            ],
          },
          {
            name: "Cape South Coast",
            colours: ["red", "white", "sparkling"],
            wines: {
              red: { styleId: "pinot-noir", oneOf: ["Pinot Noir", "Syrah"] },
              white: {
                styleId: "cool-climate-chardonnay",
                oneOf: ["Chardonnay", "Sauvignon Blanc"],
              },
            },
            subregions: [
              {
                name: "Walker Bay",
                description: "Cold ocean air near Hermanus suits Pinot Noir and Chardonnay.",
                subregions: [
                  {
                    name: "Hemel-en-Aarde",
                    aliases: [
                      "Hemel-en-Aarde Valley",
                      "Hemel-en-Aarde Ridge",
                      "Upper Hemel-en-Aarde Valley",
                    ],
                    description: "This cool valley makes South Africa's most Burgundian wines.",
                  },
                  "Bot River",
                ],
              },
              {
                name: "Elgin",
                description:
                  "This high, cool apple-growing basin gives taut Chardonnay and Sauvignon Blanc.",
              },
              "Elim",
              "Overberg",
              "Cape Agulhas",
            ],
          },
          {
            name: "Breede River Valley",
            subregions: [
              {
                name: "Robertson",
                description:
                  "Limestone soils in this warm valley suit Chardonnay and sparkling wine.",
              },
              "Breedekloof",
              { name: "Worcester", isAmbiguousName: true },
            ],
          },
          "Olifants River",
          "Citrusdal Mountain",
          "Piekenierskloof",
          "Cederberg",
          "Klein Karoo",
          "Calitzdorp",
          "Ceres Plateau",
        ],
      },
    ],
  },
  {
    country: "MA",
    regions: [
      {
        name: "Meknès",
        aliases: ["Guerrouane"],
        defaultColour: "red",
        wines: {
          red: { styleId: "mediterranean-red", oneOf: ["Carignan", "Syrah", "Cinsault"] },
          rose: { styleId: "rose", oneOf: ["Cinsault"] },
        },
      },
    ],
  },
];
