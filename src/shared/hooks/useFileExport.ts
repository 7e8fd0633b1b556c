import { useLazyDownloadFileQuery, type DownloadRequest } from '../../services/api';
import { useDevice } from '../../services/device';
import { useAction } from './useAction';

interface FileExport {
  isExporting: boolean;
  exportFile(request: DownloadRequest): Promise<void>;
}

/** Downloads a file and offers it to other apps. A failure appears in the snackbar. */
export function useFileExport(): FileExport {
  const { files } = useDevice();
  const runAction = useAction();
  // Closing the share sheet refocuses the app, which must not download the file again.
  const [downloadFile, { isFetching }] = useLazyDownloadFileQuery({
    refetchOnFocus: false,
    refetchOnReconnect: false,
  });
  return {
    isExporting: isFetching,
    exportFile: request =>
      runAction(async () => files.shareFile(await downloadFile(request).unwrap())),
  };
}
