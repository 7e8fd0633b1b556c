import { api, type Logo } from '../../services/api';
import type { PickedFile } from '../../services/device';

/** Enough for 5 MB on a slow mobile connection. */
const UPLOAD_TIMEOUT_MS = 90_000;

// The generated uploadLogo takes a Blob, which a phone's file picker does not provide.
export const { useUploadPickedLogoMutation } = api.injectEndpoints({
  endpoints: build => ({
    uploadPickedLogo: build.mutation<Logo, PickedFile>({
      query(file) {
        const body = new FormData();
        file.appendTo(body, 'file');
        return { url: '/company/logo', method: 'PUT', body, timeout: UPLOAD_TIMEOUT_MS };
      },
      invalidatesTags: ['logo'],
    }),
  }),
});
