import { isDrinkSoon } from "@corkwell/domain/cellar-filter";
import { countBottles } from "@corkwell/domain/cellar-stock";
import { groupItems } from "@corkwell/domain/collections";
import { formatMoney, sumPricesByCurrency } from "@corkwell/domain/money";
import { getWindowStatus, type WindowStatus } from "@corkwell/domain/window-status";
import { takeDistinct } from "../../pairing/take-distinct";
import { createPattern } from "../parsing/patterns";
import type { CellarWine, ChatContext, Paragraph } from "../types";
import { formatColour } from "../wine-criteria";
import {
  describeLocation,
  describeRating,
  formatBoldName,
  formatList,
  formatLocation,
  joinSentences,
} from "../wording";
import { formatBottleCount } from "./bottle-descriptions";

const MAX_LISTED_COUNT = 5;

/** The part of the cellar that a question is about. */
export interface CellarScope {
  wines: readonly CellarWine[];
  /** Follows "bottles", as in " of red wine in the basement". Empty for the whole cellar. */
  qualifier: string;
  context: ChatContext;
}

export interface CellarReport {
  /** Matches the message template. */
  pattern: RegExp;
  createParagraph: (scope: CellarScope) => Paragraph;
}

function listWines(
  heading: string,
  wines: readonly CellarWine[],
  getDetail: (wine: CellarWine) => string,
): Paragraph {
  const listedWines = takeDistinct(
    wines,
    ({ wineKey, bottle }) => `${wineKey} ${bottle.vintage}`,
    MAX_LISTED_COUNT,
  );
  const lines = listedWines.map(
    (wine) => `- ${[formatBoldName(wine.bottle), getDetail(wine)].filter(Boolean).join(": ")}`,
  );
  const isPartial = wines.length > listedWines.length;
  return {
    text: [`${heading}${isPartial ? ", starting with" : ""}:`, ...lines].join("\n"),
    bottles: listedWines.map((wine) => ({ wine })),
  };
}

function sortByYear(wines: readonly CellarWine[], bound: "windowFrom" | "windowTo"): CellarWine[] {
  const getYear = ({ window }: CellarWine): number => window[bound] ?? Number.MAX_SAFE_INTEGER;
  return wines.toSorted((left, right) => getYear(left) - getYear(right));
}

function formatWindow({ window }: CellarWine, currentYear: number): string {
  const details: Record<WindowStatus, string> = {
    too_young: `wait until ${window.windowFrom}`,
    past: `was best by ${window.windowTo}`,
    ready: window.windowTo ? `drink by ${window.windowTo}` : "",
    unknown: "",
  };
  return details[getWindowStatus(window, currentYear)];
}

function reportDrinkSoon({ wines, qualifier, context: { currentYear } }: CellarScope): Paragraph {
  const datedWines = sortByYear(
    wines.filter(({ window }) => window.windowTo !== null),
    "windowTo",
  );
  const urgentWines = [
    ...datedWines.filter(({ window }) => isDrinkSoon(window, currentYear)),
    ...datedWines.filter(({ window }) => getWindowStatus(window, currentYear) === "past").reverse(),
  ];
  const getDetail = (wine: CellarWine): string => formatWindow(wine, currentYear);
  if (urgentWines.length > 0) {
    return listWines(
      `You have ${formatBottleCount(urgentWines)}${qualifier} to drink soon`,
      urgentWines,
      getDetail,
    );
  }
  if (datedWines.length === 0)
    return { text: `None of your bottles${qualifier} has a drink-by year.` };
  return listWines("Nothing is urgent. Next in line", datedWines.slice(0, 3), getDetail);
}

function createWindowReport(
  status: WindowStatus,
  description: string,
): CellarReport["createParagraph"] {
  return ({ wines, qualifier, context: { currentYear } }) => {
    const matches = wines.filter(({ window }) => getWindowStatus(window, currentYear) === status);
    if (matches.length === 0)
      return { text: `None of your bottles${qualifier} is ${description}.` };
    return listWines(
      `You have ${formatBottleCount(matches)}${qualifier} ${description}`,
      sortByYear(matches, status === "too_young" ? "windowFrom" : "windowTo"),
      (wine) => formatWindow(wine, currentYear),
    );
  };
}

/** Reports the wine with the highest value. `fieldName` names what is missing if none has one. */
function createRecordReport(
  superlative: string,
  fieldName: string,
  getValue: (wine: CellarWine, context: ChatContext) => number | null | undefined,
): CellarReport["createParagraph"] {
  return ({ wines, qualifier, context }) => {
    const [record] = wines
      .flatMap((wine) => {
        const value = getValue(wine, context);
        return typeof value === "number" ? { wine, value } : [];
      })
      .sort((left, right) => right.value - left.value);
    if (!record) return { text: `None of your bottles${qualifier} has a ${fieldName} yet.` };
    const { wine } = record;
    const { pricePaid, currency } = wine.bottle;

    const text = joinSentences(
      `Your ${superlative} bottle${qualifier} is the ${formatBoldName(wine.bottle)}.`,
      fieldName === "price" && `You paid ${formatMoney(pricePaid ?? 0, currency)}.`,
      describeRating(wine, context),
      describeLocation(wine, context),
    );
    return { text, bottles: [{ wine }] };
  };
}

function reportValue({ wines, qualifier }: CellarScope): Paragraph {
  const totals = sumPricesByCurrency(wines.map(({ bottle }) => bottle));
  if (totals.length === 0) return { text: `None of your bottles${qualifier} has a price yet.` };
  const amounts = formatList(totals.map(({ amount, currency }) => formatMoney(amount, currency)));
  const pricedWines = wines.filter(({ bottle }) => bottle.pricePaid !== null);
  return {
    text: `You paid **${amounts}** for the ${formatBottleCount(pricedWines)}${qualifier} with a price. I do not have current market values.`,
  };
}

function reportStock({ wines, qualifier, context }: CellarScope): Paragraph {
  const heading = `You have **${formatBottleCount(wines)}**${qualifier}`;
  if (qualifier) {
    return listWines(heading, wines, (wine) => {
      const location = formatLocation(wine, context);
      return formatBottleCount([wine]) + (qualifier.endsWith(location) ? "" : ` ${location}`);
    });
  }
  const colourCounts = [
    ...groupItems(
      wines.map(({ bottle }) => bottle),
      ({ colour }) => colour,
    ),
  ]
    .map(([colour, bottles]) => ({
      name: colour ? formatColour(colour) : "other",
      count: countBottles(bottles),
    }))
    .sort((left, right) => right.count - left.count);
  return {
    text: `${heading}: ${formatList(colourCounts.map(({ name, count }) => `${count.toLocaleString("en")} ${name}`))}.`,
  };
}

/** In priority order: the first report that matches applies. */
export const CELLAR_REPORTS: readonly CellarReport[] = [
  {
    pattern: createPattern(
      "(drink|open|drunk|opened|drinking|use) (soon|first|next|up|this year)|needs? (drinking|to be drunk)|urgent\\w*|expir\\w+( soon)?|running out of time",
    ),
    createParagraph: reportDrinkSoon,
  },
  {
    pattern: createPattern(
      "past (its|their|the) (best|peak|prime|window)|over the hill|too old|overdue",
    ),
    createParagraph: createWindowReport("past", "past the drinking window"),
  },
  {
    pattern: createPattern(
      "too young( to (drink|open))?|not (yet )?ready( yet)?|needs? more time|should (i|we) (keep|hold|save|age)$",
    ),
    createParagraph: createWindowReport("too_young", "too young to open"),
  },
  {
    pattern: createPattern("ready( to (drink|open))?|at (its|their) (peak|best)|drinking well"),
    createParagraph: createWindowReport("ready", "ready to drink"),
  },
  {
    pattern: createPattern("oldest( vintage)?"),
    createParagraph: createRecordReport(
      "oldest",
      "vintage",
      ({ bottle }) => bottle.vintage && -bottle.vintage,
    ),
  },
  {
    pattern: createPattern("(youngest|newest)( vintage)?"),
    createParagraph: createRecordReport("youngest", "vintage", ({ bottle }) => bottle.vintage),
  },
  {
    pattern: createPattern(
      "(best|top|highest) (rated|scor\\w+)|rated? (the )?(highest|best)|favou?rites?|(?<=my )best|best(?= (wine|bottle|WINE) (in (my|our|the) cellar|(i|we) (have|own)))",
    ),
    createParagraph: createRecordReport(
      "best-rated",
      "rating",
      ({ wineKey }, context) => context.ratingsByWineKey.get(wineKey)?.score,
    ),
  },
  {
    pattern: createPattern("most (expensive|valuable)|priciest|dearest"),
    createParagraph: createRecordReport(
      "most expensive",
      "price",
      ({ bottle, priceEur }) => bottle.pricePaid && priceEur,
    ),
  },
  {
    pattern: createPattern("cheapest|least expensive"),
    createParagraph: createRecordReport(
      "cheapest",
      "price",
      ({ bottle, priceEur }) => bottle.pricePaid && -priceEur,
    ),
  },
  { pattern: createPattern("worth|(total )?value|spent"), createParagraph: reportValue },
  {
    pattern: createPattern(
      "how (many|much)|count|do (i|we) (still )?(have|own)|(have (i|we) )?got|show|list|what is in|where (is|are)|summar\\w+|overview|any( \\w+)? left|anything(?= from)",
    ),
    createParagraph: reportStock,
  },
];
