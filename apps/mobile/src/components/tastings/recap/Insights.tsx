import type { PaidPlan } from "@corkwell/domain/plans";
import type { ScoreTrend } from "@corkwell/domain/tastings/insights";
import { formatScore } from "@corkwell/domain/tastings/scores";
import type { PalateAgreement, RecapWine, TastingInsights } from "@corkwell/schemas/tasting-recaps";
import type { ReactNode } from "react";
import { Notice } from "@/components/ui/Notice";
import { Skeleton } from "@/components/ui/Skeleton";
import { useInsights } from "@/hooks/use-tastings";
import { hasErrorCode } from "@/lib/api/api-error";
import { formatCount } from "@/lib/format-count";
import { describeAgreement } from "@/lib/tastings/tasting-text";
import { getScorePercentage } from "./ChartMarks";
import { HistoryCard } from "./HistoryCard";
import { InsightsPreview } from "./InsightsPreview";
import { RankingCard, type RankingRow } from "./RankingCard";
import { ScoreSpreadCard } from "./ScoreSpreadCard";

function createAgreementRow(agreement: PalateAgreement): RankingRow {
  const { person, agreedWineCount, sharedWineCount } = agreement;
  const percentage = `${Math.round((agreedWineCount / sharedWineCount) * 100)}%` as const;
  return {
    key: person.id,
    name: person.displayName,
    detail: describeAgreement(agreement),
    value: percentage,
    barWidth: percentage,
  };
}

function createTrendRow({ name, averageScore, wineCount }: ScoreTrend): RankingRow {
  return {
    key: name,
    name,
    detail: formatCount(wineCount, "wine"),
    value: formatScore(averageScore),
    barWidth: getScorePercentage(averageScore),
  };
}

function InsightCards({
  wines,
  insights,
}: {
  wines: RecapWine[];
  insights: TastingInsights;
}): ReactNode {
  const { scoreSpreads, history, allTastings } = insights;
  return (
    <>
      {scoreSpreads.some(({ scores }) => scores.length > 1) && (
        <ScoreSpreadCard wines={wines} insights={insights} />
      )}
      {history.length > 1 ? (
        <HistoryCard history={history} />
      ) : (
        <Notice
          icon="chart-timeline-variant"
          message="From your second tasting on, recaps show how your scores move night by night."
        />
      )}
      {allTastings ? (
        <>
          <RankingCard
            title="Who you agree with"
            rows={allTastings.palateAgreements.map(createAgreementRow)}
          />
          <RankingCard title="Your grapes" rows={allTastings.grapeTrends.map(createTrendRow)} />
          <RankingCard title="Your regions" rows={allTastings.regionTrends.map(createTrendRow)} />
        </>
      ) : (
        <InsightsPreview plan="sommelier" />
      )}
    </>
  );
}

interface InsightsProps {
  tastingId: string;
  wines: RecapWine[];
  plan: PaidPlan;
}

export function Insights({ tastingId, wines, plan }: InsightsProps): ReactNode {
  const { data: insights, error, refetch } = useInsights(tastingId, plan);
  // The cached account can still name a plan that has expired on the server.
  if (hasErrorCode(error, "plan_required")) return <InsightsPreview plan="decanter" />;
  if (insights) return <InsightCards wines={wines} insights={insights} />;
  if (error)
    return (
      <Notice
        message="We couldn’t load your insights."
        actionLabel="Try again"
        onAction={refetch}
      />
    );
  return <Skeleton className="h-40 rounded-xl" />;
}
