import type { LocalFile } from '../device';
import {
  generatedApi,
  type AnnouncementList,
  type ListAnnouncementsApiArg,
  type InvoiceList,
  type ListInvoicesApiArg,
  type ListObjectVisitsApiArg,
  type ListPaymentsApiArg,
  type ListRelationsApiArg,
  type PaymentList,
  type ObjectVisitList,
  type RelationList,
} from './endpoints.gen';

export interface DownloadRequest {
  path: string;
  params?: Record<string, string | undefined>;
  fileName: string;
  /** In milliseconds; defaults to the timeout of every request. */
  timeout?: number;
}

/** An empty cursor requests the first page. */
const infiniteQueryOptions = {
  initialPageParam: '',
  getNextPageParam: (lastPage: { nextCursor: string | null }) => lastPage.nextCursor,
};

/** The generated endpoints, plus the paged and file endpoints that the generator cannot express. */
export const api = generatedApi
  .enhanceEndpoints({
    endpoints: {
      listAssignments: { extraOptions: { loadAllPages: true } },
      listOverdueAssignments: { extraOptions: { loadAllPages: true } },
      listReplanAssignments: { extraOptions: { loadAllPages: true } },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      listAnnouncementPages: build.infiniteQuery<AnnouncementList, ListAnnouncementsApiArg, string>(
        {
          infiniteQueryOptions,
          query: ({ queryArg, pageParam }) => ({
            url: '/announcements',
            params: { ...queryArg, cursor: pageParam || undefined },
          }),
          providesTags: ['announcements', 'assignments'],
        },
      ),

      listRelationPages: build.infiniteQuery<RelationList, ListRelationsApiArg, string>({
        infiniteQueryOptions,
        query: ({ queryArg, pageParam }) => ({
          url: '/relations',
          params: { ...queryArg, cursor: pageParam || undefined },
        }),
        providesTags: ['relations'],
      }),

      listObjectVisitPages: build.infiniteQuery<ObjectVisitList, ListObjectVisitsApiArg, string>({
        infiniteQueryOptions,
        query: ({ queryArg, pageParam }) => ({
          url: `/objects/${queryArg.objectId}/visits`,
          params: { cursor: pageParam || undefined },
        }),
        providesTags: ['assignments'],
      }),

      listInvoicePages: build.infiniteQuery<InvoiceList, ListInvoicesApiArg, string>({
        infiniteQueryOptions,
        query: ({ queryArg, pageParam }) => ({
          url: '/invoices',
          params: { ...queryArg, cursor: pageParam || undefined },
        }),
        providesTags: ['invoices'],
      }),

      listPaymentPages: build.infiniteQuery<PaymentList, ListPaymentsApiArg, string>({
        infiniteQueryOptions,
        query: ({ queryArg, pageParam }) => ({
          url: '/payments',
          params: { ...queryArg, cursor: pageParam || undefined },
        }),
        providesTags: ['invoices'],
      }),

      downloadFile: build.query<LocalFile, DownloadRequest>({
        keepUnusedDataFor: 0,
        query: ({ path, ...request }) => ({ url: path, ...request }),
      }),
    }),
  });

export const {
  useDownloadFileQuery,
  useLazyDownloadFileQuery,
  useListAnnouncementPagesInfiniteQuery,
  useListInvoicePagesInfiniteQuery,
  useListPaymentPagesInfiniteQuery,
  useListObjectVisitPagesInfiniteQuery,
  useListRelationPagesInfiniteQuery,
} = api;
