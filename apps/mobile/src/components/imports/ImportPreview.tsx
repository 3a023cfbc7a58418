import type { ImportResult, RowIssue } from "@corkwell/schemas/imports";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { WineSummaryRow } from "@/components/cellar/WineSummaryRow";
import { Chip, ChipRow } from "@/components/ui/Chip";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Text } from "@/components/ui/Text";
import type { ImportRequest } from "@/lib/api/imports";
import { COLOUR_LABELS, joinDetails } from "@/lib/cellar/wine-text";
import { ColumnMapping } from "./ColumnMapping";
import { ImportSummary } from "./ImportSummary";

const TABS = [
  { value: "wines", label: "Wines" },
  { value: "columns", label: "Columns" },
  { value: "skipped", label: "Skipped" },
];

interface ImportPreviewProps {
  request: ImportRequest;
  result: ImportResult;
  onChange(request: ImportRequest): void;
}

function describeRemainder(totalCount: number, listedCount: number): string | undefined {
  return totalCount > listedCount
    ? `And ${(totalCount - listedCount).toLocaleString("en")} more.`
    : undefined;
}

function WineList({ result }: { result: ImportResult }): ReactNode {
  return (
    <ListGroup
      footer={describeRemainder(result.wineCount + result.updatedCount, result.bottles.length)}
    >
      {result.bottles.length === 0 && (
        <ListRow
          title="Nothing to add or change"
          description="Look at the skipped rows and the columns to see why."
        />
      )}
      {result.bottles.map((bottle) => (
        <View key={bottle.id} className="px-4 py-2.5">
          <WineSummaryRow
            wine={bottle}
            bottleId={bottle.id}
            detail={joinDetails(
              bottle.producer,
              bottle.colour ? COLOUR_LABELS[bottle.colour] : "Colour to check",
              bottle.placeName,
            )}
            trailing={<Text variant="strong">×{bottle.quantity}</Text>}
          />
        </View>
      ))}
    </ListGroup>
  );
}

function renderIssue({ rowNumber, reason }: RowIssue): ReactNode {
  return <ListRow key={`${rowNumber} ${reason}`} title={`Row ${rowNumber}`} description={reason} />;
}

function IssueLists({ result }: { result: ImportResult }): ReactNode {
  return (
    <>
      <ListGroup footer={describeRemainder(result.skippedRowCount, result.skippedRows.length)}>
        {result.skippedRowCount === 0 && (
          <ListRow icon="check-circle-outline" title="No rows are skipped" />
        )}
        {result.skippedRows.map(renderIssue)}
      </ListGroup>
      {result.unreadValues.length > 0 && (
        <ListGroup title="Kept as notes">{result.unreadValues.map(renderIssue)}</ListGroup>
      )}
    </>
  );
}

export function ImportPreview({ request, result, onChange }: ImportPreviewProps): ReactNode {
  const [tab, setTab] = useState("wines");
  return (
    <>
      <ImportSummary fileName={request.file.name} result={result} />
      {result.sheetNames.length > 1 && (
        <ChipRow>
          {result.sheetNames.map((sheetName) => (
            <Chip
              key={sheetName}
              role="radio"
              label={sheetName}
              selected={sheetName === result.sheetName}
              onPress={() => onChange({ ...request, sheetName, columns: undefined })}
            />
          ))}
        </ChipRow>
      )}
      <SegmentedControl options={TABS} value={tab} onChange={setTab} />
      {tab === "wines" && <WineList result={result} />}
      {tab === "columns" && (
        <ColumnMapping
          columns={result.columns}
          chosenFields={request.columns}
          onChange={(columns) => onChange({ ...request, columns })}
        />
      )}
      {tab === "skipped" && <IssueLists result={result} />}
    </>
  );
}
