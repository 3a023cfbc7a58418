import type { ProducerGroup } from "./types";

export const INTERNATIONAL_BRANDS_PRODUCERS: readonly ProducerGroup[] = [
  {
    country: "",
    region: null,
    producers: [
      "Asda Extra Special",
      "Berry Bros. & Rudd",
      "Bodacious",
      "Chandon",
      "Chill Out",
      "Corney & Barrow",
      "Eisberg",
      "I Heart Wines",
      "Kirkland Signature",
      "Kylie Minogue",
      "Marks & Spencer",
      "Member's Mark",
      "Morrisons The Best",
      "Most Wanted",
      "Naked Grape",
      "Taste the Difference",
      "Tesco Finest",
      "The Wine Society",
      "Trader Joe's",
      "Tussock Jumper",
      "Waitrose",
    ],
  },
];
