import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useId, useState } from "react";
import { routes } from "@shared/contract";
import type { Cells, ImportOptions, ImportPreview, ImportRow } from "@shared/contract/imports";
import { rowState, type RowState } from "@/domain/import-rows";
import { api, apiBytes } from "@/lib/api";
import { offerCsv } from "@/platform/files";
import type { Spreadsheet } from "@/platform/spreadsheets";
import { useDebounced } from "./useDebounced";
import { useDownload, type Download } from "./useDownload";

export interface Import {
  query: UseQueryResult<ImportPreview>;
  /** The preview is of the choices as they stand, and so is safe to post. */
  isCurrent: boolean;
  options: ImportOptions;
  choose: (changes: ImportOptions) => void;
  fix: (line: number, cells: Cells) => void;
  stateOf: (row: ImportRow) => RowState;
  want: (line: number, wanted: boolean) => void;
  /** Reads the file again, after a post or a refusal. Rows that were wanted a second time are so no longer. */
  recheck: () => void;
}

/** A file's preview, and the Vendor's choices about it. Each change sends the file again. */
export function useImport(file: Spreadsheet, defaults: Cells): Import {
  const id = useId();
  const [options, setOptions] = useState<ImportOptions>({});
  const [wanted, setWanted] = useState<Record<number, boolean>>({});
  const [round, setRound] = useState(0);
  const typedDefaults = JSON.stringify(defaults);
  const settledDefaults = useDebounced(typedDefaults);
  const sent = JSON.stringify({ ...options, defaults: JSON.parse(settledDefaults) });

  const query = useQuery({
    queryKey: [routes.previewImport.path, id, round, sent],
    queryFn: ({ signal }) => {
      const form = new FormData();
      form.append("options", sent);
      form.append("file", file.part);
      return api(routes.previewImport, { form, signal });
    },
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });

  return {
    query,
    isCurrent: query.isSuccess && !query.isPlaceholderData && settledDefaults === typedDefaults,
    options,
    choose: (changes) => {
      // Lines and columns mean other cells on another sheet.
      setOptions(changes.sheet === undefined ? { ...options, ...changes } : changes);
      if (changes.sheet !== undefined) setWanted({});
    },
    fix: (line, cells) =>
      setOptions({ ...options, fixes: { ...options.fixes, [line]: { ...options.fixes?.[line], ...cells } } }),
    stateOf: (row) => rowState(row, wanted[row.line]),
    want: (line, isWanted) => setWanted({ ...wanted, [line]: isWanted }),
    recheck: () => {
      setWanted((before) => Object.fromEntries(Object.entries(before).filter(([, isWanted]) => !isWanted)));
      setRound((before) => before + 1);
    },
  };
}

export function useImportTemplate(): Download {
  return useDownload("The template could not be fetched", async () =>
    offerCsv("requests-template", await apiBytes(routes.importTemplate)),
  );
}
