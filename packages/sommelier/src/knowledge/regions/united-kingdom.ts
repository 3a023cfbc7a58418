import type { RegionGroup } from "./types";

export const UNITED_KINGDOM_REGIONS: readonly RegionGroup[] = [
  {
    country: "GB",
    regions: [
      {
        name: "England",
        aliases: ["English"],
        wines: {
          sparkling: {
            styleId: "english-sparkling",
            grapes: ["Chardonnay", "Pinot Noir", "Pinot Meunier"],
          },
          white: { styleId: "aromatic-white", oneOf: ["Bacchus", "Chardonnay"] },
          red: { styleId: "pinot-noir", oneOf: ["Pinot Noir"] },
          rose: { styleId: "rose", oneOf: ["Pinot Noir"] },
        },
        description:
          "Chalk soils and a cool climate make southern England a source of fine sparkling wine.",
        subregions: [
          {
            name: "Sussex",
            aliases: ["West Sussex", "East Sussex"],
            colours: ["sparkling", "white", "red", "rose"],
            defaultColour: "sparkling",
            description:
              "The South Downs are home to many of England's leading sparkling wine estates.",
          },
          {
            name: "Kent",
            colours: ["sparkling", "white", "red", "rose"],
            defaultColour: "sparkling",
            description: "England's sunny south-east corner has more vines than any other county.",
          },
          {
            name: "Hampshire",
            colours: ["sparkling", "white", "red", "rose"],
            defaultColour: "sparkling",
          },
          {
            name: "Surrey",
            colours: ["sparkling", "white", "red", "rose"],
            defaultColour: "sparkling",
          },
          {
            name: "Dorset",
            colours: ["sparkling", "white", "red", "rose"],
            defaultColour: "sparkling",
          },
          "Essex",
          "Cornwall",
          "Devon",
        ],
      },
      {
        name: "Wales",
        wines: {
          sparkling: { styleId: "english-sparkling", oneOf: ["Seyval Blanc", "Chardonnay"] },
          white: { styleId: "aromatic-white", oneOf: ["Solaris", "Bacchus"] },
        },
      },
    ],
  },
];
