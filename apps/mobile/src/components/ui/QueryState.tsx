import type { ReactNode } from "react";
import type { ErrorMessages } from "@/lib/api/error-messages";
import { ErrorState } from "./ErrorState";
import { SkeletonList } from "./Skeleton";

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch(): unknown };
  skeleton?: ReactNode;
  messages?: ErrorMessages;
  children(data: Data): ReactNode;
}

/** Renders the data of `query`, also when a refetch has failed; otherwise its error or `skeleton`. */
export function QueryState<Data>({
  query,
  skeleton = <SkeletonList />,
  messages,
  children,
}: QueryStateProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error)
    return <ErrorState error={query.error} messages={messages} onRetry={query.refetch} />;
  return skeleton;
}
