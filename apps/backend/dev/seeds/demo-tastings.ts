import type { DemoUsers } from "./users.seed";

/** `scores` and `notes` are in the order of the tasting's `members`. */
// prettier-ignore
type DemoWine = [producer: string, name: string, vintage: number | null, scores?: (number | null)[], notes?: string[]];

export interface DemoTasting {
  name: string;
  /** Negative for a past tasting, 0 for the live one and positive for an upcoming one. */
  dayOffset: number;
  host: keyof DemoUsers;
  members: (keyof DemoUsers)[];
  invitees?: (keyof DemoUsers)[];
  blind?: boolean;
  wines: DemoWine[];
}

// prettier-ignore
export const DEMO_TASTINGS: DemoTasting[] = [
  {
    name: "Riesling, dry to sweet", dayOffset: -96, host: "priya", members: ["maria", "priya", "tom"],
    wines: [
      ["Trimbach", "Alsace Riesling", 2021, [3.5, 4, 3]],
      ["Grosset", "Polish Hill Riesling", 2022, [3, 3.5, 4]],
      ["Dönnhoff", "Nahe Riesling Spätlese", 2020, [4, 4.5, 4], ["Peach and slate, never heavy."]],
    ],
  },
  {
    name: "Iberian reds", dayOffset: -54, host: "ines", members: ["maria", "jonas", "priya", "ines"],
    wines: [
      ["Niepoort", "Douro Redoma Tinto", 2019, [4, 4, 3.5, 4.5]],
      ["López de Heredia", "Viña Tondonia Reserva", 2011, [5, 4, 4.5, 4.5], ["Dried cherry, cedar, orange peel."]],
      ["Descendientes de J. Palacios", "Bierzo Pétalos", 2021, [4, 3, 3.5, 3.5]],
    ],
  },
  {
    name: "Piedmont night", dayOffset: -20, host: "maria", members: ["maria", "jonas", "priya", "tom", "ines"],
    wines: [
      ["La Scolca", "Gavi", 2023, [3, 3.5, 3.5, 4, 3.5], ["Lemon and almond. Clean, a little quiet."]],
      ["G.D. Vajra", "Barbera d’Alba", 2021, [4, 3.5, 3.5, 2.5, 3.5]],
      ["Produttori del Barbaresco", "Barbaresco", 2019, [4.5, 4, 4.5, 3.5, 4.5], ["Cherry and dried roses, long finish"]],
      ["Vietti", "Barolo Castiglione", 2016, [5, 4.5, 5, 4, 4.5], ["Tar, roses and truffle. It kept opening up all night."]],
      ["Saracco", "Moscato d’Asti", 2023, [2.5, 3.5, 3.5, 5, 4.5]],
    ],
  },
  {
    name: "Pinot around the world", dayOffset: 0, host: "maria", members: ["maria", "jonas", "priya", "tom", "ines"],
    wines: [
      ["Meyer-Näkel", "Ahr Spätburgunder", 2021, [3.5, 3, 4, 3, 3.5], ["Cranberry, smoke", "", "Light and pretty."]],
      ["Felton Road", "Bannockburn Pinot Noir", 2022, [4, 4.5, 4, 5, 4], ["Dark cherry, thyme", "", "", "My kind of Pinot."]],
      ["Michel Lafarge", "Volnay", 2019, [4.5, 4, 4.5, null, 5], ["Red cherry and dried roses, long finish", "Silky. Needs the duck.", "Smells like a forest after rain.", "", "I could drink this forever."]],
      ["Cristom", "Willamette Valley Pinot Noir", 2021],
      ["Hamilton Russell", "Pinot Noir", 2021],
    ],
  },
  {
    name: "Champagne or not?", dayOffset: 8, host: "maria", members: ["maria", "jonas", "priya"], invitees: ["tom"], blind: true,
    wines: [
      ["Gramona", "Imperial Brut", 2018],
      ["Pol Roger", "Brut Réserve", null],
      ["Nyetimber", "Classic Cuvée Brut", null],
      ["Ca’ del Bosco", "Franciacorta Cuvée Prestige", null],
    ],
  },
  {
    name: "Atlantic whites", dayOffset: 15, host: "ines", members: ["ines", "priya"], invitees: ["maria"],
    wines: [
      ["Soalheiro", "Alvarinho", 2024],
      ["Pazo Señorans", "Albariño", 2023],
      ["Domaine de la Pépière", "Muscadet", 2023],
    ],
  },
];
