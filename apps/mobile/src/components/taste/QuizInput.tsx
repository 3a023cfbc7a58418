import { getCurrencySymbol } from "@corkwell/domain/money";
import type { ReactNode } from "react";
import { TextField } from "@/components/ui/TextField";
import { useUser } from "@/hooks/use-account";
import { isAnswered, type QuizDraft } from "@/lib/taste/quiz-draft";
import {
  BODY_OPTIONS,
  listBudgetOptions,
  SWEETNESS_OPTIONS,
  type QuestionName,
} from "@/lib/taste/quiz-questions";
import { ScaleOptions } from "./ScaleOptions";
import { StyleGrid } from "./StyleGrid";

interface QuizInputProps {
  questionName: QuestionName;
  draft: QuizDraft;
  onChange(changes: Partial<QuizDraft>): void;
}

export function QuizInput({ questionName, draft, onChange }: QuizInputProps): ReactNode {
  const { currency } = useUser();
  const isBudgetInvalid = draft.budgetText !== "" && !isAnswered(draft, "budget");

  switch (questionName) {
    case "styles":
      return <StyleGrid value={draft.styles} onChange={(styles) => onChange({ styles })} />;
    case "sweetness":
      return (
        <ScaleOptions
          options={SWEETNESS_OPTIONS}
          icon="cube-outline"
          value={draft.sweetness}
          onChange={(sweetness) => onChange({ sweetness })}
        />
      );
    case "body":
      return (
        <ScaleOptions
          options={BODY_OPTIONS}
          icon="water"
          value={draft.body}
          onChange={(body) => onChange({ body })}
        />
      );
    case "budget":
      return (
        <>
          <ScaleOptions
            options={listBudgetOptions(currency)}
            icon="tag-outline"
            value={draft.budgetPreset}
            onChange={(budgetPreset) => onChange({ budgetPreset, budgetText: "" })}
          />
          <TextField
            label={`Or your own limit (${getCurrencySymbol(currency)})`}
            keyboardType="decimal-pad"
            value={draft.budgetText}
            error={isBudgetInvalid ? "Enter the price of one bottle, such as 25." : undefined}
            onChangeText={(budgetText) => onChange({ budgetPreset: undefined, budgetText })}
            className="mt-1"
          />
        </>
      );
  }
}
