import { randomUUID } from "expo-crypto";
import { useState, type ReactNode } from "react";
import { ImportReview } from "@/components/imports/ImportReview";
import { ImportStart } from "@/components/imports/ImportStart";
import { useServices } from "@/contexts/ServicesProvider";
import { useSnackbar } from "@/contexts/SnackbarProvider";
import type { ImportRequest } from "@/lib/api/imports";

export default function ImportScreen(): ReactNode {
  const { documents } = useServices();
  const showSnackbar = useSnackbar();
  const [request, setRequest] = useState<ImportRequest | null>(null);

  async function chooseFile(): Promise<void> {
    try {
      const file = await documents.pickDocument();
      if (file) setRequest({ importId: randomUUID(), file });
    } catch {
      showSnackbar({ message: "We couldn’t open that file. Save it to your phone and try again." });
    }
  }

  if (!request) return <ImportStart onChooseFile={chooseFile} />;
  return (
    <ImportReview
      key={request.importId}
      request={request}
      onChange={setRequest}
      onChooseFile={chooseFile}
      onClose={() => setRequest(null)}
    />
  );
}
