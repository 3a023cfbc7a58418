import type { QuizStyle, WineColour } from "@corkwell/domain/wine";

// prettier-ignore
export type DemoWine = [producer: string, name: string, vintage: number | null, region: string, country: string, colour: WineColour, opening?: [ageInHours: number, score: number | null]];

export interface DemoMember {
  /** The local part of the email address. A user that the other seeds have created is reused. */
  mailbox: string;
  displayName: string;
  cityName: string;
  styles?: QuizStyle[];
  followedMailboxes: string[];
  followedShopNames: string[];
  wines: DemoWine[];
}

/** The discoverable demo users. */
// prettier-ignore
export const DEMO_MEMBERS: DemoMember[] = [
  {
    mailbox: "priya", displayName: "Priya", cityName: "Lisbon",
    followedMailboxes: ["amara", "ines"], followedShopNames: ["Casa da Rolha"],
    wines: [
      ["Luís Pato", "Vinhas Velhas Baga", 2018, "Bairrada", "PT", "red", [190, 4.5]],
      ["Dönnhoff", "Oberhäuser Leistenberg Kabinett", 2021, "Nahe", "DE", "white", [27, 5]],
      ["Zind-Humbrecht", "Gewurztraminer", 2020, "Alsace", "FR", "white"],
      ["Billecart-Salmon", "Brut Rosé", null, "Champagne", "FR", "sparkling"],
    ],
  },
  {
    mailbox: "ines", displayName: "Inès", cityName: "Lisbon",
    followedMailboxes: ["amara", "priya"], followedShopNames: ["Casa da Rolha"],
    wines: [
      ["López de Heredia", "Viña Tondonia Reserva", 2011, "Rioja", "ES", "red", [52, 4.5]],
      ["Domaine Leflaive", "Mâcon-Verzé", 2021, "Mâcon", "FR", "white", [300, 4]],
    ],
  },
  {
    mailbox: "rui", displayName: "Rui", cityName: "Lisbon", styles: ["bold-red", "light-red", "sparkling"],
    followedMailboxes: ["ines", "amara", "kenji"], followedShopNames: ["Adega do Largo"],
    wines: [
      ["G.D. Vajra", "Barolo Albe", 2018, "Barolo", "IT", "red", [3, 4.5]],
      ["Quinta do Vale Meão", "Meandro", 2020, "Douro", "PT", "red", [120, 4]],
      ["Filipa Pato", "3B Rosé", null, "Bairrada", "PT", "sparkling", [410, 3.5]],
      ["Fontodi", "Chianti Classico", 2020, "Chianti Classico", "IT", "red"],
      ["Barbeito", "Verdelho 10 Years", null, "Madeira", "PT", "fortified"],
      ["Alain Graillot", "Crozes-Hermitage", 2021, "Crozes-Hermitage", "FR", "red"],
      ["Anselmo Mendes", "Contacto", 2023, "Vinho Verde", "PT", "white"],
    ],
  },
  {
    mailbox: "amara", displayName: "Amara Okafor", cityName: "London", styles: ["sparkling", "crisp-white"],
    followedMailboxes: ["priya", "ines", "rui"], followedShopNames: ["Punt & Capsule"],
    wines: [
      ["Nyetimber", "Classic Cuvée", null, "Sussex", "GB", "sparkling", [9, 4]],
      ["Domaine Vacheron", "Sancerre", 2022, "Sancerre", "FR", "white", [230, 4.5]],
    ],
  },
  {
    mailbox: "kenji", displayName: "Kenji", cityName: "New York City", styles: ["light-red", "bold-red"],
    followedMailboxes: ["rui"], followedShopNames: ["Ninth Barrel"],
    wines: [
      ["Cristom", "Mt. Jefferson Pinot Noir", 2021, "Willamette Valley", "US", "red", [75, null]],
      ["Château Thivin", "Côte de Brouilly", 2022, "Côte de Brouilly", "FR", "red", [340, 4]],
    ],
  },
  {
    mailbox: "leonor", displayName: "Leonor Vaz", cityName: "Lisbon", styles: ["rose", "crisp-white"],
    followedMailboxes: ["rui", "priya"], followedShopNames: ["Bago a Bago"],
    wines: [["Clos Cibonne", "Tibouren Rosé", 2022, "Côtes de Provence", "FR", "rose", [98, 4]]],
  },
];
