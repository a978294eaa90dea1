import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import type { ImportKind } from '../../../server/src/domain/imports.ts';
import {
  createImportFields,
  IMPORT_REQUEST,
  type ImportChoices,
  type ImportResult,
} from '../../api/imports';
import type { LocalFile } from '../../services/deviceServices';
import { useSyncEngine } from '../../sync/SyncProvider';

export interface ImportState {
  choices: ImportChoices;
  changeChoices(changes: ImportChoices): void;
  dryRun: UseQueryResult<ImportResult>;
  commit: UseMutationResult<ImportResult, Error, void>;
  /** How much of the file the running request has sent, from 0 to 1. */
  uploadFraction: number;
}

/** Previews `file` again whenever a choice changes how it is read, and imports it on `commit`. */
export function useImport(kind: ImportKind, file: LocalFile): ImportState {
  const { http, pullChanges } = useSyncEngine();
  const [choices, setChoices] = useState<ImportChoices>({});
  const [uploadFraction, setUploadFraction] = useState(0);
  const previewFields = createImportFields({
    ...choices,
    markInvoiced: undefined,
    skipInvalidRows: undefined,
    kind,
    dryRun: true,
  });

  function uploadFile(fields: Record<string, string>): Promise<ImportResult> {
    setUploadFraction(0);
    return http.upload(IMPORT_REQUEST, file, { fields, onProgress: setUploadFraction });
  }

  const commit = useMutation({
    // Repeating an import that got no response is safe, since the server skips duplicates.
    mutationFn: () => uploadFile(createImportFields({ ...choices, kind, dryRun: false })),
    onSuccess: () => void pullChanges(),
    networkMode: 'always',
  });
  const dryRun = useQuery({
    queryKey: ['importPreview', file.uri, previewFields],
    queryFn: () => uploadFile(previewFields),
    enabled: commit.isIdle,
    placeholderData: keepPreviousData,
    networkMode: 'always',
    retry: false,
    staleTime: Infinity,
    gcTime: 0,
  });

  function changeChoices(changes: ImportChoices): void {
    if (!commit.isPending) {
      commit.reset();
      setChoices(current => ({ ...current, ...changes }));
    }
  }

  return { choices, changeChoices, dryRun, commit, uploadFraction };
}
