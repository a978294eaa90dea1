import Download from 'lucide-react-native/icons/download';
import { exportList, type ExportedList, type ExportFilter } from '../api/exports';
import type { ApiRequest } from '../api/request';
import { useFeedback } from '../context/feedback';
import type { Action } from '../types/action';
import { useFileActions } from './useFiles';
import { useToday } from './useToday';

/** Downloads the response to `request` as `<name>-<today>.csv` and opens the share sheet. */
function useExportAction(request: ApiRequest, name: string): Action {
  const { shareDownload } = useFileActions();
  const { showToast } = useFeedback();
  const today = useToday();

  function shareExport(): Promise<void> {
    // A menu closes on the press, so nothing else shows that the download has started.
    showToast('Preparing your file…');
    return shareDownload(request, `${name}-${today}.csv`);
  }

  return { label: 'Export CSV', icon: Download, onPress: shareExport };
}

export function useListExportAction<List extends ExportedList>(
  list: List,
  filter?: ExportFilter<List>,
): Action {
  return useExportAction(exportList(list, filter), list);
}
