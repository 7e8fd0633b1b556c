import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "health",
  "sessions",
  "users",
  "company",
  "categories",
  "relations",
  "assignments",
  "invoices",
  "absences",
  "invoiceTotals",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/healthz` }),
        providesTags: ["health"],
      }),
      login: build.mutation<LoginApiResponse, LoginApiArg>({
        query: (queryArg) => ({
          url: `/auth/login`,
          method: "POST",
          body: queryArg.loginInput,
        }),
        invalidatesTags: ["sessions"],
      }),
      refreshSession: build.mutation<
        RefreshSessionApiResponse,
        RefreshSessionApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/refresh`,
          method: "POST",
          body: queryArg.refreshInput,
        }),
        invalidatesTags: ["sessions"],
      }),
      logout: build.mutation<LogoutApiResponse, LogoutApiArg>({
        query: () => ({ url: `/auth/logout`, method: "POST" }),
        invalidatesTags: ["sessions"],
      }),
      getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ["users", "company"],
      }),
      getCompany: build.query<GetCompanyApiResponse, GetCompanyApiArg>({
        query: () => ({ url: `/company` }),
        providesTags: ["company"],
      }),
      updateCompany: build.mutation<
        UpdateCompanyApiResponse,
        UpdateCompanyApiArg
      >({
        query: (queryArg) => ({
          url: `/company`,
          method: "PATCH",
          body: queryArg.companyPatch,
        }),
        invalidatesTags: ["company"],
      }),
      listUsers: build.query<ListUsersApiResponse, ListUsersApiArg>({
        query: () => ({ url: `/users` }),
        providesTags: ["users"],
      }),
      listCategories: build.query<
        ListCategoriesApiResponse,
        ListCategoriesApiArg
      >({
        query: () => ({ url: `/categories` }),
        providesTags: ["categories"],
      }),
      listRelations: build.query<ListRelationsApiResponse, ListRelationsApiArg>(
        {
          query: (queryArg) => ({
            url: `/relations`,
            params: {
              search: queryArg.search,
              kind: queryArg.kind,
              cursor: queryArg.cursor,
              limit: queryArg.limit,
            },
          }),
          providesTags: ["relations"],
        },
      ),
      createRelation: build.mutation<
        CreateRelationApiResponse,
        CreateRelationApiArg
      >({
        query: (queryArg) => ({
          url: `/relations`,
          method: "POST",
          body: queryArg.relationInput,
        }),
        invalidatesTags: ["relations"],
      }),
      getRelation: build.query<GetRelationApiResponse, GetRelationApiArg>({
        query: (queryArg) => ({ url: `/relations/${queryArg.relationId}` }),
        providesTags: ["relations"],
      }),
      updateRelation: build.mutation<
        UpdateRelationApiResponse,
        UpdateRelationApiArg
      >({
        query: (queryArg) => ({
          url: `/relations/${queryArg.relationId}`,
          method: "PATCH",
          body: queryArg.relationPatch,
        }),
        invalidatesTags: ["relations", "assignments", "invoices"],
      }),
      listObjects: build.query<ListObjectsApiResponse, ListObjectsApiArg>({
        query: (queryArg) => ({
          url: `/objects`,
          params: {
            relationId: queryArg.relationId,
          },
        }),
        providesTags: ["relations"],
      }),
      createObject: build.mutation<CreateObjectApiResponse, CreateObjectApiArg>(
        {
          query: (queryArg) => ({
            url: `/objects`,
            method: "POST",
            body: queryArg.objectInput,
          }),
          invalidatesTags: ["relations"],
        },
      ),
      getObject: build.query<GetObjectApiResponse, GetObjectApiArg>({
        query: (queryArg) => ({ url: `/objects/${queryArg.objectId}` }),
        providesTags: ["relations"],
      }),
      updateObject: build.mutation<UpdateObjectApiResponse, UpdateObjectApiArg>(
        {
          query: (queryArg) => ({
            url: `/objects/${queryArg.objectId}`,
            method: "PATCH",
            body: queryArg.objectPatch,
          }),
          invalidatesTags: ["relations", "assignments"],
        },
      ),
      createOrder: build.mutation<CreateOrderApiResponse, CreateOrderApiArg>({
        query: (queryArg) => ({
          url: `/orders`,
          method: "POST",
          body: queryArg.orderInput,
        }),
        invalidatesTags: ["relations"],
      }),
      getOrder: build.query<GetOrderApiResponse, GetOrderApiArg>({
        query: (queryArg) => ({ url: `/orders/${queryArg.orderId}` }),
        providesTags: ["relations"],
      }),
      updateOrder: build.mutation<UpdateOrderApiResponse, UpdateOrderApiArg>({
        query: (queryArg) => ({
          url: `/orders/${queryArg.orderId}`,
          method: "PATCH",
          body: queryArg.orderPatch,
        }),
        invalidatesTags: ["relations", "assignments"],
      }),
      listSeries: build.query<ListSeriesApiResponse, ListSeriesApiArg>({
        query: (queryArg) => ({
          url: `/series`,
          params: {
            relationId: queryArg.relationId,
          },
        }),
        providesTags: ["assignments"],
      }),
      createSeries: build.mutation<CreateSeriesApiResponse, CreateSeriesApiArg>(
        {
          query: (queryArg) => ({
            url: `/series`,
            method: "POST",
            body: queryArg.seriesInput,
          }),
          invalidatesTags: ["assignments", "relations"],
        },
      ),
      previewSeries: build.query<PreviewSeriesApiResponse, PreviewSeriesApiArg>(
        {
          query: (queryArg) => ({
            url: `/series/preview`,
            method: "POST",
            body: queryArg.recurrenceRule,
          }),
          providesTags: ["assignments"],
        },
      ),
      getSeries: build.query<GetSeriesApiResponse, GetSeriesApiArg>({
        query: (queryArg) => ({ url: `/series/${queryArg.seriesId}` }),
        providesTags: ["assignments"],
      }),
      updateSeries: build.mutation<UpdateSeriesApiResponse, UpdateSeriesApiArg>(
        {
          query: (queryArg) => ({
            url: `/series/${queryArg.seriesId}`,
            method: "PATCH",
            body: queryArg.seriesPatch,
          }),
          invalidatesTags: ["assignments", "relations"],
        },
      ),
      deleteSeries: build.mutation<DeleteSeriesApiResponse, DeleteSeriesApiArg>(
        {
          query: (queryArg) => ({
            url: `/series/${queryArg.seriesId}`,
            method: "DELETE",
            params: {
              notifyCustomer: queryArg.notifyCustomer,
            },
          }),
          invalidatesTags: ["assignments", "relations"],
        },
      ),
      previewSeriesUpdate: build.query<
        PreviewSeriesUpdateApiResponse,
        PreviewSeriesUpdateApiArg
      >({
        query: (queryArg) => ({
          url: `/series/${queryArg.seriesId}/preview`,
          method: "POST",
          body: queryArg.seriesPatch,
        }),
        providesTags: ["assignments"],
      }),
      listAssignments: build.query<
        ListAssignmentsApiResponse,
        ListAssignmentsApiArg
      >({
        query: (queryArg) => ({
          url: `/assignments`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
            employeeId: queryArg.employeeId,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["assignments"],
      }),
      updateAssignmentLine: build.mutation<
        UpdateAssignmentLineApiResponse,
        UpdateAssignmentLineApiArg
      >({
        query: (queryArg) => ({
          url: `/assignments/${queryArg.assignmentId}/lines/${queryArg.orderId}`,
          method: "PATCH",
          body: queryArg.assignmentLinePatch,
        }),
        invalidatesTags: ["assignments", "relations", "invoices"],
      }),
      getAssignment: build.query<GetAssignmentApiResponse, GetAssignmentApiArg>(
        {
          query: (queryArg) => ({
            url: `/assignments/${queryArg.assignmentId}`,
          }),
          providesTags: ["assignments"],
        },
      ),
      deleteAssignment: build.mutation<
        DeleteAssignmentApiResponse,
        DeleteAssignmentApiArg
      >({
        query: (queryArg) => ({
          url: `/assignments/${queryArg.assignmentId}`,
          method: "DELETE",
          params: {
            scope: queryArg.scope,
            notifyCustomer: queryArg.notifyCustomer,
          },
        }),
        invalidatesTags: ["assignments", "relations"],
      }),
      updateAssignment: build.mutation<
        UpdateAssignmentApiResponse,
        UpdateAssignmentApiArg
      >({
        query: (queryArg) => ({
          url: `/assignments/${queryArg.assignmentId}`,
          method: "PATCH",
          body: queryArg.assignmentPatch,
        }),
        invalidatesTags: ["assignments", "relations", "invoices"],
      }),
      getOccupancy: build.query<GetOccupancyApiResponse, GetOccupancyApiArg>({
        query: (queryArg) => ({
          url: `/occupancy`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
            employeeId: queryArg.employeeId,
            perEmployee: queryArg.perEmployee,
          },
        }),
        providesTags: ["assignments", "users", "absences"],
      }),
      listOverdueAssignments: build.query<
        ListOverdueAssignmentsApiResponse,
        ListOverdueAssignmentsApiArg
      >({
        query: (queryArg) => ({
          url: `/overdue-assignments`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["assignments"],
      }),
      listReplanAssignments: build.query<
        ListReplanAssignmentsApiResponse,
        ListReplanAssignmentsApiArg
      >({
        query: (queryArg) => ({
          url: `/replan-assignments`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["assignments"],
      }),
      dismissReplanAssignments: build.mutation<
        DismissReplanAssignmentsApiResponse,
        DismissReplanAssignmentsApiArg
      >({
        query: (queryArg) => ({
          url: `/replan-assignments/dismiss`,
          method: "POST",
          body: queryArg.replanDismissal,
        }),
        invalidatesTags: ["assignments"],
      }),
      rescheduleAssignments: build.mutation<
        RescheduleAssignmentsApiResponse,
        RescheduleAssignmentsApiArg
      >({
        query: (queryArg) => ({
          url: `/reschedules`,
          method: "POST",
          body: queryArg.rescheduleInput,
        }),
        invalidatesTags: ["assignments", "relations"],
      }),
      previewReschedule: build.query<
        PreviewRescheduleApiResponse,
        PreviewRescheduleApiArg
      >({
        query: (queryArg) => ({
          url: `/reschedules/preview`,
          method: "POST",
          body: queryArg.rescheduleInput,
        }),
        providesTags: ["assignments", "users", "absences"],
      }),
      undoReschedule: build.mutation<
        UndoRescheduleApiResponse,
        UndoRescheduleApiArg
      >({
        query: (queryArg) => ({
          url: `/reschedules/undo`,
          method: "POST",
          body: queryArg.reschedule,
        }),
        invalidatesTags: ["assignments", "relations"],
      }),
      reorderRoute: build.mutation<ReorderRouteApiResponse, ReorderRouteApiArg>(
        {
          query: (queryArg) => ({
            url: `/route-order`,
            method: "POST",
            body: queryArg.routeOrder,
          }),
          invalidatesTags: ["assignments"],
        },
      ),
      listAbsences: build.query<ListAbsencesApiResponse, ListAbsencesApiArg>({
        query: (queryArg) => ({
          url: `/absences`,
          params: {
            employeeId: queryArg.employeeId,
          },
        }),
        providesTags: ["absences", "assignments"],
      }),
      createAbsence: build.mutation<
        CreateAbsenceApiResponse,
        CreateAbsenceApiArg
      >({
        query: (queryArg) => ({
          url: `/absences`,
          method: "POST",
          body: queryArg.absenceInput,
        }),
        invalidatesTags: ["absences"],
      }),
      getAbsence: build.query<GetAbsenceApiResponse, GetAbsenceApiArg>({
        query: (queryArg) => ({ url: `/absences/${queryArg.absenceId}` }),
        providesTags: ["absences", "assignments"],
      }),
      updateAbsence: build.mutation<
        UpdateAbsenceApiResponse,
        UpdateAbsenceApiArg
      >({
        query: (queryArg) => ({
          url: `/absences/${queryArg.absenceId}`,
          method: "PATCH",
          body: queryArg.absencePatch,
        }),
        invalidatesTags: ["absences"],
      }),
      deleteAbsence: build.mutation<
        DeleteAbsenceApiResponse,
        DeleteAbsenceApiArg
      >({
        query: (queryArg) => ({
          url: `/absences/${queryArg.absenceId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["absences"],
      }),
      getSetupProgress: build.query<
        GetSetupProgressApiResponse,
        GetSetupProgressApiArg
      >({
        query: () => ({ url: `/setup-progress` }),
        providesTags: ["company", "relations", "assignments"],
      }),
      listUninvoicedRelations: build.query<
        ListUninvoicedRelationsApiResponse,
        ListUninvoicedRelationsApiArg
      >({
        query: () => ({ url: `/uninvoiced-relations` }),
        providesTags: ["invoices"],
      }),
      listUninvoicedWork: build.query<
        ListUninvoicedWorkApiResponse,
        ListUninvoicedWorkApiArg
      >({
        query: (queryArg) => ({
          url: `/uninvoiced-work`,
          params: {
            relationId: queryArg.relationId,
          },
        }),
        providesTags: ["invoices"],
      }),
      listInvoices: build.query<ListInvoicesApiResponse, ListInvoicesApiArg>({
        query: (queryArg) => ({
          url: `/invoices`,
          params: {
            status: queryArg.status,
            relationId: queryArg.relationId,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["invoices"],
      }),
      createInvoice: build.mutation<
        CreateInvoiceApiResponse,
        CreateInvoiceApiArg
      >({
        query: (queryArg) => ({
          url: `/invoices`,
          method: "POST",
          body: queryArg.invoiceInput,
        }),
        invalidatesTags: ["invoices", "assignments", "relations"],
      }),
      previewInvoice: build.query<
        PreviewInvoiceApiResponse,
        PreviewInvoiceApiArg
      >({
        query: (queryArg) => ({
          url: `/invoices/preview`,
          method: "POST",
          body: queryArg.invoiceInput,
        }),
        providesTags: ["invoiceTotals"],
      }),
      getInvoice: build.query<GetInvoiceApiResponse, GetInvoiceApiArg>({
        query: (queryArg) => ({ url: `/invoices/${queryArg.invoiceId}` }),
        providesTags: ["invoices"],
      }),
      deleteInvoice: build.mutation<
        DeleteInvoiceApiResponse,
        DeleteInvoiceApiArg
      >({
        query: (queryArg) => ({
          url: `/invoices/${queryArg.invoiceId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["invoices", "assignments", "relations"],
      }),
      issueInvoice: build.mutation<IssueInvoiceApiResponse, IssueInvoiceApiArg>(
        {
          query: (queryArg) => ({
            url: `/invoices/${queryArg.invoiceId}/issue`,
            method: "POST",
          }),
          invalidatesTags: ["invoices", "relations", "company"],
        },
      ),
      sendInvoice: build.mutation<SendInvoiceApiResponse, SendInvoiceApiArg>({
        query: (queryArg) => ({
          url: `/invoices/${queryArg.invoiceId}/send`,
          method: "POST",
          body: queryArg.sendInvoiceInput,
        }),
        invalidatesTags: ["invoices", "relations", "company"],
      }),
      creditInvoice: build.mutation<
        CreditInvoiceApiResponse,
        CreditInvoiceApiArg
      >({
        query: (queryArg) => ({
          url: `/invoices/${queryArg.invoiceId}/credit`,
          method: "POST",
          body: queryArg.creditInvoiceInput,
        }),
        invalidatesTags: ["invoices", "assignments", "relations", "company"],
      }),
      createPayment: build.mutation<
        CreatePaymentApiResponse,
        CreatePaymentApiArg
      >({
        query: (queryArg) => ({
          url: `/payments`,
          method: "POST",
          body: queryArg.paymentInput,
        }),
        invalidatesTags: ["invoices", "relations"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as generatedApi };
export type GetHealthApiResponse = /** status 200 OK */ Health;
export type GetHealthApiArg = void;
export type LoginApiResponse = /** status 200 OK */ TokenPair;
export type LoginApiArg = {
  loginInput: LoginInput;
};
export type RefreshSessionApiResponse = /** status 200 OK */ TokenPair;
export type RefreshSessionApiArg = {
  refreshInput: RefreshInput;
};
export type LogoutApiResponse = unknown;
export type LogoutApiArg = void;
export type GetProfileApiResponse = /** status 200 OK */ Profile;
export type GetProfileApiArg = void;
export type GetCompanyApiResponse = /** status 200 OK */ Company;
export type GetCompanyApiArg = void;
export type UpdateCompanyApiResponse = /** status 200 OK */ Company;
export type UpdateCompanyApiArg = {
  companyPatch: CompanyPatch;
};
export type ListUsersApiResponse = /** status 200 OK */ UserList;
export type ListUsersApiArg = void;
export type ListCategoriesApiResponse = /** status 200 OK */ CategoryList;
export type ListCategoriesApiArg = void;
export type ListRelationsApiResponse = /** status 200 OK */ RelationList;
export type ListRelationsApiArg = {
  search?: string;
  kind?: RelationKind;
  /** The nextCursor of the previous page. */
  cursor?: string;
  /** The maximum item count of a page. */
  limit?: number;
};
export type CreateRelationApiResponse = /** status 201 Created */ Relation;
export type CreateRelationApiArg = {
  relationInput: RelationInput;
};
export type GetRelationApiResponse = /** status 200 OK */ Relation;
export type GetRelationApiArg = {
  relationId: string;
};
export type UpdateRelationApiResponse = /** status 200 OK */ Relation;
export type UpdateRelationApiArg = {
  relationId: string;
  relationPatch: RelationPatch;
};
export type ListObjectsApiResponse = /** status 200 OK */ ObjectList;
export type ListObjectsApiArg = {
  relationId: string;
};
export type CreateObjectApiResponse = /** status 201 Created */ WorkObject;
export type CreateObjectApiArg = {
  objectInput: ObjectInput;
};
export type GetObjectApiResponse = /** status 200 OK */ WorkObject;
export type GetObjectApiArg = {
  objectId: string;
};
export type UpdateObjectApiResponse = /** status 200 OK */ WorkObject;
export type UpdateObjectApiArg = {
  objectId: string;
  objectPatch: ObjectPatch;
};
export type CreateOrderApiResponse = /** status 201 Created */ Order;
export type CreateOrderApiArg = {
  orderInput: OrderInput;
};
export type GetOrderApiResponse = /** status 200 OK */ Order;
export type GetOrderApiArg = {
  orderId: string;
};
export type UpdateOrderApiResponse = /** status 200 OK */ Order;
export type UpdateOrderApiArg = {
  orderId: string;
  orderPatch: OrderPatch;
};
export type ListSeriesApiResponse = /** status 200 OK */ SeriesList;
export type ListSeriesApiArg = {
  relationId: string;
};
export type CreateSeriesApiResponse = /** status 201 Created */ Series;
export type CreateSeriesApiArg = {
  seriesInput: SeriesInput;
};
export type PreviewSeriesApiResponse = /** status 200 OK */ SeriesPreview;
export type PreviewSeriesApiArg = {
  recurrenceRule: RecurrenceRule;
};
export type GetSeriesApiResponse = /** status 200 OK */ Series;
export type GetSeriesApiArg = {
  seriesId: string;
};
export type UpdateSeriesApiResponse = /** status 200 OK */ Series;
export type UpdateSeriesApiArg = {
  seriesId: string;
  seriesPatch: SeriesPatch;
};
export type DeleteSeriesApiResponse = unknown;
export type DeleteSeriesApiArg = {
  seriesId: string;
  /** False suppresses the cancellation of announced work. Defaults to true. */
  notifyCustomer?: boolean;
};
export type PreviewSeriesUpdateApiResponse = /** status 200 OK */ SeriesPreview;
export type PreviewSeriesUpdateApiArg = {
  seriesId: string;
  seriesPatch: SeriesPatch;
};
export type ListAssignmentsApiResponse = /** status 200 OK */ AssignmentList;
export type ListAssignmentsApiArg = {
  from: string;
  to: string;
  employeeId?: string;
  /** The nextCursor of the previous page. */
  cursor?: string;
  /** The maximum item count of a page. */
  limit?: number;
};
export type UpdateAssignmentLineApiResponse = /** status 200 OK */ Assignment;
export type UpdateAssignmentLineApiArg = {
  assignmentId: string;
  orderId: string;
  assignmentLinePatch: AssignmentLinePatch;
};
export type GetAssignmentApiResponse = /** status 200 OK */ Assignment;
export type GetAssignmentApiArg = {
  assignmentId: string;
};
export type DeleteAssignmentApiResponse = unknown;
export type DeleteAssignmentApiArg = {
  assignmentId: string;
  /** Defaults to occurrence. */
  scope?: DeletionScope;
  /** False suppresses the cancellation of announced work. Defaults to true. */
  notifyCustomer?: boolean;
};
export type UpdateAssignmentApiResponse = /** status 200 OK */ Assignment;
export type UpdateAssignmentApiArg = {
  assignmentId: string;
  assignmentPatch: AssignmentPatch;
};
export type GetOccupancyApiResponse = /** status 200 OK */ Occupancy;
export type GetOccupancyApiArg = {
  from: string;
  to: string;
  employeeId?: string;
  /** Fills the employees of each day. */
  perEmployee?: boolean;
};
export type ListOverdueAssignmentsApiResponse =
  /** status 200 OK */ CountedAssignmentList;
export type ListOverdueAssignmentsApiArg = {
  /** The nextCursor of the previous page. */
  cursor?: string;
  /** The maximum item count of a page. */
  limit?: number;
};
export type ListReplanAssignmentsApiResponse =
  /** status 200 OK */ CountedAssignmentList;
export type ListReplanAssignmentsApiArg = {
  /** The nextCursor of the previous page. */
  cursor?: string;
  /** The maximum item count of a page. */
  limit?: number;
};
export type DismissReplanAssignmentsApiResponse = unknown;
export type DismissReplanAssignmentsApiArg = {
  replanDismissal: ReplanDismissal;
};
export type RescheduleAssignmentsApiResponse = /** status 200 OK */ Reschedule;
export type RescheduleAssignmentsApiArg = {
  rescheduleInput: RescheduleInput;
};
export type PreviewRescheduleApiResponse =
  /** status 200 OK */ ReschedulePreview;
export type PreviewRescheduleApiArg = {
  rescheduleInput: RescheduleInput;
};
export type UndoRescheduleApiResponse = unknown;
export type UndoRescheduleApiArg = {
  reschedule: Reschedule;
};
export type ReorderRouteApiResponse = unknown;
export type ReorderRouteApiArg = {
  routeOrder: RouteOrder;
};
export type ListAbsencesApiResponse = /** status 200 OK */ AbsenceList;
export type ListAbsencesApiArg = {
  employeeId?: string;
};
export type CreateAbsenceApiResponse = /** status 201 Created */ Absence;
export type CreateAbsenceApiArg = {
  absenceInput: AbsenceInput;
};
export type GetAbsenceApiResponse = /** status 200 OK */ Absence;
export type GetAbsenceApiArg = {
  absenceId: string;
};
export type UpdateAbsenceApiResponse = /** status 200 OK */ Absence;
export type UpdateAbsenceApiArg = {
  absenceId: string;
  absencePatch: AbsencePatch;
};
export type DeleteAbsenceApiResponse = unknown;
export type DeleteAbsenceApiArg = {
  absenceId: string;
};
export type GetSetupProgressApiResponse = /** status 200 OK */ SetupProgress;
export type GetSetupProgressApiArg = void;
export type ListUninvoicedRelationsApiResponse =
  /** status 200 OK */ UninvoicedRelationList;
export type ListUninvoicedRelationsApiArg = void;
export type ListUninvoicedWorkApiResponse =
  /** status 200 OK */ UninvoicedWorkList;
export type ListUninvoicedWorkApiArg = {
  relationId: string;
};
export type ListInvoicesApiResponse = /** status 200 OK */ InvoiceList;
export type ListInvoicesApiArg = {
  status?: InvoiceStatus;
  relationId?: string;
  /** The nextCursor of the previous page. */
  cursor?: string;
  /** The maximum item count of a page. */
  limit?: number;
};
export type CreateInvoiceApiResponse = /** status 201 Created */ Invoice;
export type CreateInvoiceApiArg = {
  invoiceInput: InvoiceInput;
};
export type PreviewInvoiceApiResponse = /** status 200 OK */ InvoiceTotals;
export type PreviewInvoiceApiArg = {
  invoiceInput: InvoiceInput;
};
export type GetInvoiceApiResponse = /** status 200 OK */ Invoice;
export type GetInvoiceApiArg = {
  invoiceId: string;
};
export type DeleteInvoiceApiResponse = unknown;
export type DeleteInvoiceApiArg = {
  invoiceId: string;
};
export type IssueInvoiceApiResponse = /** status 200 OK */ Invoice;
export type IssueInvoiceApiArg = {
  invoiceId: string;
};
export type SendInvoiceApiResponse = /** status 200 OK */ Invoice;
export type SendInvoiceApiArg = {
  invoiceId: string;
  sendInvoiceInput: SendInvoiceInput;
};
export type CreditInvoiceApiResponse = /** status 201 Created */ Invoice;
export type CreditInvoiceApiArg = {
  invoiceId: string;
  creditInvoiceInput: CreditInvoiceInput;
};
export type CreatePaymentApiResponse = /** status 201 Created */ Payment;
export type CreatePaymentApiArg = {
  paymentInput: PaymentInput;
};
export type Health = {
  status: string;
};
export type FieldError = {
  field: string;
  reason: string;
};
export type ErrorResponse = {
  code: string;
  message: string;
  fields: FieldError[];
};
export type TokenPair = {
  accessToken: string;
  refreshToken: string;
};
export type LoginInput = {
  email: string;
  password: string;
};
export type RefreshInput = {
  refreshToken: string;
};
export type Role = "admin" | "employee";
export type Language = "nl" | "en";
export type Country = "NL" | "BE";
export type Profile = {
  id: string;
  companyId: string;
  role: Role;
  name: string;
  email: string;
  language: Language;
  companyName: string;
  country: Country;
};
export type InvoiceLayout = "windowCleaning" | "cleaningCompany";
export type Company = {
  id: string;
  name: string;
  country: Country;
  language: Language;
  street: string;
  postcode: string;
  city: string;
  phone: string | null;
  replyToEmail: string | null;
  legalFooter: string | null;
  vatNumber: string;
  cocNumber: string;
  iban: string;
  gAccountIban: string | null;
  invoicePrefix: string;
  nextInvoiceNo: number;
  paymentTermDays: number;
  layout: InvoiceLayout;
  accountingLink: boolean;
  announceEmail: boolean;
  announceSms: boolean;
};
export type CompanyPatch = {
  name?: string;
  language?: Language;
  street?: string;
  postcode?: string;
  city?: string;
  phone?: string | null;
  replyToEmail?: string | null;
  legalFooter?: string | null;
  vatNumber?: string;
  cocNumber?: string;
  iban?: string;
  gAccountIban?: string | null;
  layout?: InvoiceLayout;
  accountingLink?: boolean;
  announceEmail?: boolean;
  announceSms?: boolean;
  paymentTermDays?: number;
};
export type User = {
  id: string;
  role: Role;
  name: string;
  email: string;
  active: boolean;
};
export type UserList = {
  items: User[];
  nextCursor: string | null;
};
export type Category = {
  id: string;
  name: string;
};
export type CategoryList = {
  items: Category[];
  nextCursor: string | null;
};
export type RelationKind = "client" | "customer";
export type Relation = {
  id: string;
  kind: RelationKind;
  name: string;
  contactPerson: string | null;
  street: string;
  postcode: string;
  city: string;
  country: string;
  email: string | null;
  phone: string | null;
  vatNumber: string | null;
  cocNumber: string | null;
  announceEmail: boolean;
  announceSms: boolean;
  leadDays: number | null;
  parentClientId: string | null;
  parentClientName: string | null;
  paysOnSite: boolean;
  invoicePerCustomer: boolean;
  active: boolean;
  createdAt: string;
};
export type RelationList = {
  items: Relation[];
  nextCursor: string | null;
};
export type RelationInput = {
  kind?: RelationKind;
  name: string;
  contactPerson?: string | null;
  street: string;
  postcode: string;
  city: string;
  country?: string;
  email?: string | null;
  phone?: string | null;
  vatNumber?: string | null;
  cocNumber?: string | null;
  announceEmail?: boolean;
  announceSms?: boolean;
  parentClientId?: string | null;
  paysOnSite?: boolean;
  invoicePerCustomer?: boolean;
  leadDays?: number | null;
};
export type RelationPatch = {
  kind?: RelationKind;
  name?: string;
  contactPerson?: string | null;
  street?: string;
  postcode?: string;
  city?: string;
  country?: string;
  email?: string | null;
  phone?: string | null;
  vatNumber?: string | null;
  cocNumber?: string | null;
  announceEmail?: boolean;
  announceSms?: boolean;
  parentClientId?: string | null;
  paysOnSite?: boolean;
  invoicePerCustomer?: boolean;
  leadDays?: number | null;
};
export type VatMode = "normal" | "reverseCharge" | "gAccount";
export type Order = {
  id: string;
  objectId: string;
  categoryId: string | null;
  description: string;
  amountCents: number;
  priceIncludesVat: boolean;
  vatRate: number;
  vatMode: VatMode;
  gAccountPercent: number | null;
};
export type WorkObject = {
  id: string;
  relationId: string;
  label: string;
  address: string;
  notes: string | null;
  orders: Order[];
};
export type ObjectList = {
  items: WorkObject[];
  nextCursor: string | null;
};
export type ObjectInput = {
  relationId: string;
  label: string;
  address?: string;
  notes?: string | null;
};
export type ObjectPatch = {
  label?: string;
  address?: string;
  notes?: string | null;
};
export type OrderInput = {
  objectId: string;
  categoryId?: string | null;
  description: string;
  priceIncludesVat?: boolean;
  vatMode?: VatMode;
  amountCents: number;
  vatRate?: number;
  gAccountPercent?: number | null;
};
export type OrderPatch = {
  categoryId?: string | null;
  description?: string;
  priceIncludesVat?: boolean;
  vatMode?: VatMode;
  amountCents?: number;
  vatRate?: number;
  gAccountPercent?: number | null;
};
export type Recurrence = "none" | "day" | "week" | "month" | "weekNumbers";
export type Series = {
  id: string;
  relationId: string;
  employeeName: string;
  /** The first unfinished occurrence from today onward. */
  nextDate: string | null;
  updatedAt: string;
  /** In the response to a change only. The occurrences from today onward that it left as they were. */
  retainedCount?: number;
  objectId: string;
  employeeId: string;
  orderIds: string[];
  recurrence: Recurrence;
  interval: number;
  weekday: number | null;
  weekNumbers: number[];
  excludedWeekdays: number[];
  startDate: string;
  endDate: string | null;
  minutes: number;
  note: string | null;
};
export type SeriesList = {
  items: Series[];
  nextCursor: string | null;
};
export type SeriesInput = {
  objectId: string;
  employeeId: string;
  orderIds: string[];
  minutes: number;
  note?: string | null;
  recurrence: Recurrence;
  startDate: string;
  endDate?: string | null;
  interval?: number;
  weekday?: number | null;
  weekNumbers?: number[] | null;
  excludedWeekdays?: number[] | null;
};
export type SeriesPreview = {
  dates: string[];
  /** The occurrences from today onward that a change would leave as they are. */
  retainedCount: number;
  /** The rule's next date in week 53 when that is too far away to be generated. */
  deferredWeek53Date: string | null;
};
export type RecurrenceRule = {
  recurrence: Recurrence;
  startDate: string;
  endDate?: string | null;
  interval?: number;
  weekday?: number | null;
  weekNumbers?: number[] | null;
  excludedWeekdays?: number[] | null;
};
export type SeriesPatch = {
  /** The answer is 409 when the series' updatedAt differs. */
  expectedUpdatedAt?: string;
  employeeId?: string;
  orderIds?: string[];
  minutes?: number;
  note?: string | null;
  recurrence?: Recurrence;
  startDate?: string;
  endDate?: string | null;
  interval?: number;
  weekday?: number | null;
  weekNumbers?: number[] | null;
  excludedWeekdays?: number[] | null;
};
export type AssignmentStatus =
  "planned" | "announced" | "done" | "skipped" | "invoiced";
export type AssignmentLine = {
  orderId: string;
  description: string;
  performed: boolean;
  waived?: boolean;
  amountCents?: number;
  netCents?: number;
};
export type Assignment = {
  id: string;
  seriesId: string;
  date: string;
  originalDate: string;
  employeeId: string;
  employeeName: string;
  relationId: string;
  relationName: string;
  phone: string | null;
  objectId: string;
  objectLabel: string;
  address: string;
  objectNotes: string | null;
  minutes: number;
  status: AssignmentStatus;
  note: string | null;
  completionNote: string | null;
  skipReason: string | null;
  doneAt: string | null;
  updatedAt: string;
  lines: AssignmentLine[];
  invoiceId?: string;
};
export type AssignmentList = {
  items: Assignment[];
  nextCursor: string | null;
};
export type AssignmentLinePatch = {
  description?: string;
  /** Includes VAT when the order's price does. */
  amountCents?: number;
  performed?: boolean;
  waived?: boolean;
};
export type DeletionScope = "occurrence" | "following";
export type AssignmentPatch = {
  /** The answer is 409 when the assignment's updatedAt differs. */
  expectedUpdatedAt?: string;
  date?: string;
  /** False suppresses the message about a new date for announced work. Defaults to true. */
  notifyCustomer?: boolean;
  employeeId?: string;
  minutes?: number;
  note?: string | null;
  orderIds?: string[];
  doneAt?: string;
  skipReason?: string | null;
  completionNote?: string | null;
  status?: "planned" | "done" | "skipped";
};
export type EmployeeOccupancy = {
  employeeId: string;
  employeeName: string;
  plannedMinutes: number;
  capacityMinutes: number;
  absent: boolean;
};
export type DayOccupancy = {
  date: string;
  plannedMinutes: number;
  capacityMinutes: number;
  assignmentCount: number;
  doneCount: number;
  netCents: number;
  employees: EmployeeOccupancy[];
};
export type Occupancy = {
  days: DayOccupancy[];
};
export type CountedAssignmentList = {
  items: Assignment[];
  nextCursor: string | null;
  totalCount: number;
};
export type ReplanDismissal = {
  assignmentIds: string[];
  dismissed: boolean;
};
export type AssignmentSchedule = {
  date: string;
  employeeId: string;
  skipped: boolean;
  skipReason: string | null;
  editedIndividually: boolean;
  replanDismissed: boolean;
};
export type RescheduleChange = {
  assignmentId: string;
  date: string;
  employeeId: string;
  previous: AssignmentSchedule;
};
export type Reschedule = {
  changes: RescheduleChange[];
};
export type RescheduleInput = {
  assignmentIds: string[];
  date?: string;
  employeeId?: string;
  spread?: boolean;
  notifyCustomer?: boolean;
};
export type ReschedulePreview = {
  movedCount: number;
  announcedCustomerCount: number;
  capacityMinutes: number;
  plannedMinutesBefore: number;
  plannedMinutesAfter: number;
  overbookedEmployeeNames: string[];
  unplacedRelationNames: string[];
};
export type RouteOrder = {
  objectIds: string[];
};
export type Absence = {
  id: string;
  employeeId: string | null;
  employeeName: string | null;
  startDate: string;
  endDate: string;
  reason: string | null;
  unfinishedCount: number;
};
export type AbsenceList = {
  items: Absence[];
  nextCursor: string | null;
};
export type AbsenceInput = {
  employeeId?: string | null;
  startDate: string;
  endDate: string;
  reason?: string | null;
};
export type AbsencePatch = {
  employeeId?: string | null;
  startDate?: string;
  endDate?: string;
  reason?: string | null;
};
export type SetupProgress = {
  hasCompanyDetails: boolean;
  hasRelations: boolean;
  hasAssignments: boolean;
};
export type UninvoicedRelation = {
  relationId: string;
  relationName: string;
  assignmentCount: number;
  netCents: number;
};
export type UninvoicedRelationList = {
  items: UninvoicedRelation[];
  nextCursor: string | null;
};
export type UninvoicedWork = {
  assignmentId: string;
  date: string;
  relationName: string;
  objectId: string;
  objectLabel: string;
  employeeName: string;
  description: string;
  netCents: number;
};
export type UninvoicedWorkList = {
  items: UninvoicedWork[];
  nextCursor: string | null;
};
export type InvoiceStatus = "draft" | "sent" | "paid" | "overdue" | "credited";
export type DeliveryStatus = "queued" | "sent" | "failed" | "cancelled";
export type InvoiceLine = {
  id: string;
  assignmentId: string | null;
  workDate: string | null;
  customerName: string;
  objectLabel: string;
  description: string;
  unitCents: number;
  vatRate: number;
  vatMode: VatMode;
  netCents: number;
  vatCents: number;
  qty: number;
};
export type Invoice = {
  id: string;
  number: string | null;
  relationId: string;
  relationName: string;
  relationEmail: string | null;
  customerRelationId: string | null;
  date: string;
  dueDate: string;
  status: InvoiceStatus;
  vatMode: VatMode;
  gAccountPercent: number | null;
  reference: string | null;
  netCents: number;
  vatCents: number;
  gAccountCents: number;
  totalCents: number;
  paidCents: number;
  outstandingCents: number;
  creditedInvoiceId: string | null;
  pdfKey: string | null;
  sentAt: string | null;
  deliveryStatus: DeliveryStatus | null;
  lines?: InvoiceLine[];
};
export type InvoiceList = {
  items: Invoice[];
  nextCursor: string | null;
};
export type InvoiceInput = {
  relationId?: string;
  vatMode?: VatMode;
  reference?: string | null;
  assignmentIds: string[];
  gAccountPercent?: number | null;
};
export type VatRateTotal = {
  vatRate: number;
  netCents: number;
  vatCents: number;
};
export type InvoiceTotals = {
  relationId: string;
  netCents: number;
  vatCents: number;
  gAccountCents: number;
  totalCents: number;
  rates: VatRateTotal[];
};
export type SendInvoiceInput = {
  subject?: string;
  message?: string;
};
export type CreditInvoiceInput = {
  rebill?: boolean;
};
export type Payment = {
  id: string;
  invoiceId: string;
  relationId: string;
  date: string;
  amountCents: number;
  method: string;
};
export type PaymentInput = {
  invoiceId: string;
  date?: string;
  method?: string;
  amountCents: number;
};
export const {
  useGetHealthQuery,
  useLoginMutation,
  useRefreshSessionMutation,
  useLogoutMutation,
  useGetProfileQuery,
  useGetCompanyQuery,
  useUpdateCompanyMutation,
  useListUsersQuery,
  useListCategoriesQuery,
  useListRelationsQuery,
  useCreateRelationMutation,
  useGetRelationQuery,
  useUpdateRelationMutation,
  useListObjectsQuery,
  useCreateObjectMutation,
  useGetObjectQuery,
  useUpdateObjectMutation,
  useCreateOrderMutation,
  useGetOrderQuery,
  useUpdateOrderMutation,
  useListSeriesQuery,
  useCreateSeriesMutation,
  usePreviewSeriesQuery,
  useGetSeriesQuery,
  useUpdateSeriesMutation,
  useDeleteSeriesMutation,
  usePreviewSeriesUpdateQuery,
  useListAssignmentsQuery,
  useUpdateAssignmentLineMutation,
  useGetAssignmentQuery,
  useDeleteAssignmentMutation,
  useUpdateAssignmentMutation,
  useGetOccupancyQuery,
  useListOverdueAssignmentsQuery,
  useListReplanAssignmentsQuery,
  useDismissReplanAssignmentsMutation,
  useRescheduleAssignmentsMutation,
  usePreviewRescheduleQuery,
  useUndoRescheduleMutation,
  useReorderRouteMutation,
  useListAbsencesQuery,
  useCreateAbsenceMutation,
  useGetAbsenceQuery,
  useUpdateAbsenceMutation,
  useDeleteAbsenceMutation,
  useGetSetupProgressQuery,
  useListUninvoicedRelationsQuery,
  useListUninvoicedWorkQuery,
  useListInvoicesQuery,
  useCreateInvoiceMutation,
  usePreviewInvoiceQuery,
  useGetInvoiceQuery,
  useDeleteInvoiceMutation,
  useIssueInvoiceMutation,
  useSendInvoiceMutation,
  useCreditInvoiceMutation,
  useCreatePaymentMutation,
} = injectedRtkApi;
