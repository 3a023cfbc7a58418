import type { QuizAnswers, TasteProfile } from "@corkwell/schemas/taste";
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useApi } from "@/contexts/AccountProvider";
import { getTasteProfile, saveQuizAnswers } from "@/lib/api/taste";
import { useUser } from "./use-account";

/** The key includes the currency, because the server converts `budgetMax` to it. */
function useTasteProfileQueryKey(): string[] {
  return ["taste-profile", useUser().currency];
}

export function useTasteProfile(): UseQueryResult<TasteProfile> {
  const api = useApi();
  return useQuery({
    queryKey: useTasteProfileQueryKey(),
    queryFn: () => getTasteProfile(api),
    // Any rating changes learnedVector.
    staleTime: 0,
    meta: { persist: true },
  });
}

export function useSaveQuizAnswers(): UseMutationResult<TasteProfile, Error, QuizAnswers> {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = useTasteProfileQueryKey();
  return useMutation({
    mutationFn: (answers) => saveQuizAnswers(api, answers),
    onSuccess(profile) {
      queryClient.setQueryData(queryKey, profile);
      // Responses of several features contain match scores.
      void queryClient.invalidateQueries();
    },
  });
}
