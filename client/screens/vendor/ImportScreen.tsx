import { useEffect, useState, type ReactElement } from "react";
import { ImportReview } from "@/components/import/ImportReview";
import { ImportSource } from "@/components/import/ImportSource";
import { LeaveGuard } from "@/components/LeaveGuard";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import type { Spreadsheet } from "@/platform/spreadsheets";

export function ImportScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [pasted, setPasted] = useState("");
  const [file, setFile] = useState<Spreadsheet>();
  const [hasFixes, setHasFixes] = useState(false);
  const [done, setDone] = useState(false);

  // Only once the guard has let go.
  useEffect(() => {
    if (done) navigation.navigate("Requests");
  }, [done, navigation]);

  return (
    <>
      {file ? (
        <ImportReview
          file={file}
          onFixed={() => setHasFixes(true)}
          onClose={() => {
            setFile(undefined);
            setHasFixes(false);
          }}
          onDone={() => setDone(true)}
        />
      ) : (
        <ImportSource pasted={pasted} onPaste={setPasted} onFile={setFile} />
      )}
      <LeaveGuard when={!done && (hasFixes || pasted !== "")} title="Discard this import?" />
    </>
  );
}
