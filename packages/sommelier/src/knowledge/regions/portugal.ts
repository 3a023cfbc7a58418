import type { RegionGroup } from "./types";

export const PORTUGAL_REGIONS: readonly RegionGroup[] = [
  {
    country: "PT",
    regions: [
      {
        name: "Douro",
        aliases: ["Douro Valley", "Duriense"],
        defaultColour: "red",
        wines: {
          red: {
            styleId: "douro-red",
            grapes: ["Touriga Nacional", "Touriga Franca", "Tempranillo"],
          },
          white: { styleId: "iberian-white", grapes: ["Viosinho", "Rabigato", "Godello"] },
          rose: { styleId: "rose", oneOf: ["Touriga Nacional"] },
          fortified: {
            styleId: "ruby-port",
            grapes: ["Touriga Nacional", "Touriga Franca", "Tempranillo"],
          },
        },
        description: "The terraced schist valley that makes Port also gives dark, floral dry reds.",
        subregions: [
          {
            name: "Port",
            aliases: ["Porto", "Vinho do Porto", "Oporto", "Portwein"],
            colours: ["fortified"],
            description:
              "Port is sweet Douro wine whose fermentation is stopped with grape spirit, then aged in cask or bottle.",
          },
          "Cima Corgo",
          "Douro Superior",
          "Baixo Corgo",
          {
            name: "Moscatel do Douro",
            wines: {
              fortified: { styleId: "aged-moscatel", grapes: ["Muscat Blanc à Petits Grains"] },
            },
          },
        ],
      },
      {
        name: "Minho",
        defaultColour: "white",
        wines: {
          white: { styleId: "vinho-verde", grapes: ["Loureiro", "Arinto", "Treixadura"] },
          rose: { styleId: "rose", grapes: ["Espadeiro"] },
          red: { styleId: "light-red", grapes: ["Sousão"] },
        },
        subregions: [
          {
            name: "Vinho Verde",
            description:
              "Portugal's rainy north-west makes light, tart whites, often with a slight fizz.",
            subregions: [
              {
                name: "Monção e Melgaço",
                wines: { white: { styleId: "albarino", grapes: ["Albariño"] } },
              },
            ],
          },
        ],
      },
      {
        name: "Dão",
        defaultColour: "red",
        wines: {
          red: { styleId: "dao-red", grapes: ["Touriga Nacional", "Alfrocheiro", "Tempranillo"] },
          white: { styleId: "mineral-white", grapes: ["Encruzado"] },
        },
        description: "A granite plateau ringed by mountains gives Portugal's most elegant reds.",
      },
      {
        name: "Bairrada",
        defaultColour: "red",
        wines: {
          red: { styleId: "baga", grapes: ["Baga"] },
          white: { styleId: "iberian-white", grapes: ["Bical", "Fernão Pires"] },
          sparkling: { styleId: "traditional-sparkling", oneOf: ["Baga", "Bical"] },
        },
        description: "This damp coastal region is known for tannic Baga and for sparkling wine.",
      },
      {
        name: "Beira Interior",
        aliases: ["Beiras"],
        wines: {
          red: { styleId: "dao-red", oneOf: ["Touriga Nacional", "Rufete"] },
          white: { styleId: "iberian-white", oneOf: ["Síria"] },
        },
      },
      {
        name: "Trás-os-Montes",
        wines: {
          red: { styleId: "douro-red", oneOf: ["Touriga Nacional", "Trincadeira"] },
          white: { styleId: "iberian-white", oneOf: ["Síria"] },
        },
      },
      {
        name: "Távora-Varosa",
        wines: {
          sparkling: {
            styleId: "traditional-sparkling",
            oneOf: ["Malvasia Fina", "Chardonnay", "Pinot Noir"],
          },
        },
      },
      {
        name: "Alentejo",
        aliases: ["Alentejano"],
        defaultColour: "red",
        wines: {
          red: {
            styleId: "portuguese-red",
            grapes: ["Tempranillo", "Trincadeira", "Alicante Bouschet"],
          },
          white: { styleId: "rich-white", grapes: ["Antão Vaz", "Arinto"] },
          rose: { styleId: "rose", oneOf: ["Tempranillo"] },
        },
        description:
          "The hot plains of the south make ripe, easy reds and much of the world's cork.",
        subregions: ["Borba", "Reguengos", "Évora", "Portalegre", "Vidigueira", "Redondo"],
      },
      {
        name: "Lisboa",
        aliases: ["Estremadura"],
        wines: {
          red: { styleId: "portuguese-red", oneOf: ["Castelão", "Touriga Nacional", "Syrah"] },
          white: { styleId: "iberian-white", oneOf: ["Arinto", "Fernão Pires"] },
          rose: { styleId: "rose", oneOf: ["Castelão"] },
        },
        description: "The breezy hills north of Lisbon make plenty of good-value blends.",
        subregions: [
          { name: "Bucelas", wines: { white: { styleId: "iberian-white", grapes: ["Arinto"] } } },
          {
            name: "Colares",
            wines: {
              red: { styleId: "tannic-red", grapes: ["Ramisco"] },
              white: { styleId: "iberian-white", grapes: ["Malvasia"] },
            },
          },
          { name: "Carcavelos", wines: { fortified: { styleId: "fortified", oneOf: ["Arinto"] } } },
          "Alenquer",
          "Óbidos",
          "Torres Vedras",
        ],
      },
      {
        name: "Tejo",
        aliases: ["Ribatejo"],
        wines: {
          red: { styleId: "portuguese-red", oneOf: ["Castelão", "Touriga Nacional"] },
          white: { styleId: "aromatic-white", oneOf: ["Fernão Pires", "Arinto"] },
        },
      },
      {
        name: "Península de Setúbal",
        aliases: ["Setúbal", "Terras do Sado"],
        wines: {
          red: { styleId: "portuguese-red", oneOf: ["Castelão", "Syrah"] },
          white: { styleId: "aromatic-white", oneOf: ["Fernão Pires"] },
          fortified: { styleId: "fortified-muscat", grapes: ["Muscat of Alexandria"] },
        },
        description:
          "The sandy peninsula south of Lisbon is known for Castelão reds and fortified Moscatel.",
        subregions: [
          { name: "Palmela", colours: ["red", "white"], defaultColour: "red" },
          {
            name: "Moscatel de Setúbal",
            wines: { fortified: { styleId: "aged-moscatel", grapes: ["Muscat of Alexandria"] } },
          },
        ],
      },
      {
        name: "Algarve",
        wines: {
          red: { styleId: "portuguese-red", oneOf: ["Castelão", "Syrah"] },
          white: { styleId: "iberian-white", oneOf: ["Arinto"] },
          rose: { styleId: "rose", oneOf: ["Castelão"] },
        },
      },
      {
        name: "Madeira",
        aliases: ["Vinho da Madeira", "Madère"],
        wines: {
          fortified: {
            styleId: "sweet-madeira",
            oneOf: ["Tinta Negra", "Malvasia", "Sercial", "Verdelho"],
          },
        },
        description:
          "This Atlantic island's fortified wine is deliberately heated and oxidised, which makes it almost immortal.",
      },
      {
        name: "Azores",
        aliases: ["Açores"],
        wines: { white: { styleId: "mineral-white", oneOf: ["Arinto", "Verdelho"] } },
        subregions: [{ name: "Pico", isAmbiguousName: true }],
      },
    ],
  },
];
