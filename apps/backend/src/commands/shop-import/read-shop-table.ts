import { normalizeText } from "@corkwell/domain/text";
import { readTable } from "@corkwell/spreadsheets/read-table";
import { validateShopEntry, type ShopEntry, type ShopFieldName } from "./shop-entries";

const MAX_ROW_COUNT = 500_000;
const REQUIRED_FIELD_NAMES = ["name", "lat", "lng"] as const;
const FEATURED_SEPARATOR = /[|;\n]/;

/** Headers are compared in lower case, without spaces and punctuation. */
const FIELD_HEADERS: [ShopFieldName, string[]][] = [
  ["externalId", ["id", "externalid", "shopid"]],
  ["name", ["name", "shopname"]],
  ["lat", ["lat", "latitude"]],
  ["lng", ["lng", "lon", "long", "longitude"]],
  ["address", ["address", "streetaddress"]],
  ["hoursText", ["hours", "hourstext", "openinghours"]],
  ["featured", ["featured", "featuredwines", "wines"]],
];

export interface ShopFile {
  entries: ShopEntry[];
  ignoredHeaders: string[];
}

function findFieldName(header: string): ShopFieldName | undefined {
  const headerKey = normalizeText(header).replaceAll(" ", "");
  return FIELD_HEADERS.find(([, headerKeys]) => headerKeys.includes(headerKey))?.[0];
}

function getColumnIndexes(headers: string[]): Map<ShopFieldName, number> {
  const columnIndexes = new Map<ShopFieldName, number>();
  headers.map(findFieldName).forEach((fieldName, index) => {
    if (!fieldName) return;
    if (columnIndexes.has(fieldName)) throw new Error(`The header has two ${fieldName} columns`);
    columnIndexes.set(fieldName, index);
  });
  const missingNames = REQUIRED_FIELD_NAMES.filter((fieldName) => !columnIndexes.has(fieldName));
  if (missingNames.length > 0) {
    throw new Error(`The header lacks ${missingNames.join(", ")}. It has: ${headers.join(", ")}`);
  }
  return columnIndexes;
}

export async function readShopTable(bytes: Uint8Array): Promise<ShopFile> {
  const { headers, rows } = await readTable(bytes, {
    isKnownHeader: (header) => findFieldName(header) !== undefined,
    maxRowCount: MAX_ROW_COUNT,
  });
  const columnIndexes = getColumnIndexes(headers);
  const entries = rows.map(({ rowNumber, cells }): ShopEntry => {
    const source = `Row ${rowNumber}`;
    if (cells.slice(headers.length).some(Boolean)) {
      const error = `${cells.length} cells exceed ${headers.length} columns. Quote values that contain the delimiter`;
      return { source, error };
    }
    const input = Object.fromEntries(
      [...columnIndexes].map(([fieldName, index]) => [fieldName, cells[index] ?? ""]),
    );
    const featured = input.featured?.split(FEATURED_SEPARATOR).filter((title) => title.trim());
    return validateShopEntry(source, { ...input, featured });
  });
  return { entries, ignoredHeaders: headers.filter((header) => header && !findFieldName(header)) };
}
