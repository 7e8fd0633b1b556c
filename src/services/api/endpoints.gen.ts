import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "health",
  "sessions",
  "users",
  "company",
  "logo",
  "assignments",
  "series",
  "categories",
  "relations",
  "invoices",
  "imports",
  "absences",
  "refusedWork",
  "messagePreview",
  "announcements",
  "invoiceTotals",
  "ledgerCodes",
  "paymentReminderTemplate",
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
      updateProfile: build.mutation<
        UpdateProfileApiResponse,
        UpdateProfileApiArg
      >({
        query: (queryArg) => ({
          url: `/me`,
          method: "PATCH",
          body: queryArg.profilePatch,
        }),
        invalidatesTags: ["users"],
      }),
      changePassword: build.mutation<
        ChangePasswordApiResponse,
        ChangePasswordApiArg
      >({
        query: (queryArg) => ({
          url: `/me/password`,
          method: "POST",
          body: queryArg.passwordChangeInput,
        }),
        invalidatesTags: ["sessions"],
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
      getLogo: build.query<GetLogoApiResponse, GetLogoApiArg>({
        query: () => ({ url: `/company/logo` }),
        providesTags: ["logo"],
      }),
      uploadLogo: build.mutation<UploadLogoApiResponse, UploadLogoApiArg>({
        query: (queryArg) => ({
          url: `/company/logo`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["logo"],
      }),
      deleteLogo: build.mutation<DeleteLogoApiResponse, DeleteLogoApiArg>({
        query: () => ({ url: `/company/logo`, method: "DELETE" }),
        invalidatesTags: ["logo"],
      }),
      listUsers: build.query<ListUsersApiResponse, ListUsersApiArg>({
        query: () => ({ url: `/users` }),
        providesTags: ["users"],
      }),
      inviteUser: build.mutation<InviteUserApiResponse, InviteUserApiArg>({
        query: (queryArg) => ({
          url: `/users`,
          method: "POST",
          body: queryArg.userInput,
        }),
        invalidatesTags: ["users", "assignments"],
      }),
      getUser: build.query<GetUserApiResponse, GetUserApiArg>({
        query: (queryArg) => ({ url: `/users/${queryArg.userId}` }),
        providesTags: ["users"],
      }),
      updateUser: build.mutation<UpdateUserApiResponse, UpdateUserApiArg>({
        query: (queryArg) => ({
          url: `/users/${queryArg.userId}`,
          method: "PATCH",
          body: queryArg.userPatch,
        }),
        invalidatesTags: ["users", "assignments"],
      }),
      getOpenWork: build.query<GetOpenWorkApiResponse, GetOpenWorkApiArg>({
        query: (queryArg) => ({ url: `/users/${queryArg.userId}/open-work` }),
        providesTags: ["users", "assignments", "series"],
      }),
      resendInvitation: build.mutation<
        ResendInvitationApiResponse,
        ResendInvitationApiArg
      >({
        query: (queryArg) => ({
          url: `/users/${queryArg.userId}/invitation`,
          method: "POST",
        }),
        invalidatesTags: ["users"],
      }),
      deactivateUser: build.mutation<
        DeactivateUserApiResponse,
        DeactivateUserApiArg
      >({
        query: (queryArg) => ({
          url: `/users/${queryArg.userId}/deactivate`,
          method: "POST",
          body: queryArg.deactivationInput,
        }),
        invalidatesTags: ["users", "assignments", "series"],
      }),
      reactivateUser: build.mutation<
        ReactivateUserApiResponse,
        ReactivateUserApiArg
      >({
        query: (queryArg) => ({
          url: `/users/${queryArg.userId}/reactivate`,
          method: "POST",
        }),
        invalidatesTags: ["users", "assignments"],
      }),
      listCategories: build.query<
        ListCategoriesApiResponse,
        ListCategoriesApiArg
      >({
        query: () => ({ url: `/categories` }),
        providesTags: ["categories"],
      }),
      createCategory: build.mutation<
        CreateCategoryApiResponse,
        CreateCategoryApiArg
      >({
        query: (queryArg) => ({
          url: `/categories`,
          method: "POST",
          body: queryArg.categoryInput,
        }),
        invalidatesTags: ["categories"],
      }),
      getCategory: build.query<GetCategoryApiResponse, GetCategoryApiArg>({
        query: (queryArg) => ({ url: `/categories/${queryArg.categoryId}` }),
        providesTags: ["categories"],
      }),
      renameCategory: build.mutation<
        RenameCategoryApiResponse,
        RenameCategoryApiArg
      >({
        query: (queryArg) => ({
          url: `/categories/${queryArg.categoryId}`,
          method: "PATCH",
          body: queryArg.categoryInput,
        }),
        invalidatesTags: ["categories", "relations", "invoices"],
      }),
      deleteCategory: build.mutation<
        DeleteCategoryApiResponse,
        DeleteCategoryApiArg
      >({
        query: (queryArg) => ({
          url: `/categories/${queryArg.categoryId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["categories", "relations", "assignments"],
      }),
      listRelations: build.query<ListRelationsApiResponse, ListRelationsApiArg>(
        {
          query: (queryArg) => ({
            url: `/relations`,
            params: {
              search: queryArg.search,
              kind: queryArg.kind,
              status: queryArg.status,
              parentClientId: queryArg.parentClientId,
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
      countRelations: build.query<
        CountRelationsApiResponse,
        CountRelationsApiArg
      >({
        query: () => ({ url: `/relations/counts` }),
        providesTags: ["relations"],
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
      deleteRelation: build.mutation<
        DeleteRelationApiResponse,
        DeleteRelationApiArg
      >({
        query: (queryArg) => ({
          url: `/relations/${queryArg.relationId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["relations", "assignments", "invoices"],
      }),
      getRelationSummary: build.query<
        GetRelationSummaryApiResponse,
        GetRelationSummaryApiArg
      >({
        query: (queryArg) => ({
          url: `/relations/${queryArg.relationId}/summary`,
        }),
        providesTags: ["relations"],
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
      deleteObject: build.mutation<DeleteObjectApiResponse, DeleteObjectApiArg>(
        {
          query: (queryArg) => ({
            url: `/objects/${queryArg.objectId}`,
            method: "DELETE",
          }),
          invalidatesTags: ["relations", "assignments"],
        },
      ),
      listObjectVisits: build.query<
        ListObjectVisitsApiResponse,
        ListObjectVisitsApiArg
      >({
        query: (queryArg) => ({
          url: `/objects/${queryArg.objectId}/visits`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["assignments"],
      }),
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
      deleteOrder: build.mutation<DeleteOrderApiResponse, DeleteOrderApiArg>({
        query: (queryArg) => ({
          url: `/orders/${queryArg.orderId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["relations", "assignments"],
      }),
      listImports: build.query<ListImportsApiResponse, ListImportsApiArg>({
        query: (queryArg) => ({
          url: `/imports`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["imports"],
      }),
      createImport: build.mutation<CreateImportApiResponse, CreateImportApiArg>(
        {
          query: (queryArg) => ({
            url: `/imports`,
            method: "POST",
            body: queryArg.body,
            params: {
              dryRun: queryArg.dryRun,
              charset: queryArg.charset,
              pricesIncludeVat: queryArg.pricesIncludeVat,
              language: queryArg.language,
            },
          }),
          invalidatesTags: [
            "imports",
            "relations",
            "assignments",
            "categories",
          ],
        },
      ),
      requestImportHelp: build.mutation<
        RequestImportHelpApiResponse,
        RequestImportHelpApiArg
      >({
        query: (queryArg) => ({
          url: `/imports/help`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["imports"],
      }),
      getImport: build.query<GetImportApiResponse, GetImportApiArg>({
        query: (queryArg) => ({
          url: `/imports/${queryArg.importId}`,
          params: {
            language: queryArg.language,
          },
        }),
        providesTags: ["imports"],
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
      getPlanningStatus: build.query<
        GetPlanningStatusApiResponse,
        GetPlanningStatusApiArg
      >({
        query: () => ({ url: `/planning-status` }),
        providesTags: ["company", "relations", "assignments"],
      }),
      listOwnWork: build.query<ListOwnWorkApiResponse, ListOwnWorkApiArg>({
        query: () => ({ url: `/work-list` }),
        providesTags: ["assignments"],
      }),
      listOverdueCounts: build.query<
        ListOverdueCountsApiResponse,
        ListOverdueCountsApiArg
      >({
        query: () => ({ url: `/overdue-counts` }),
        providesTags: ["assignments"],
      }),
      listRefusedWork: build.query<
        ListRefusedWorkApiResponse,
        ListRefusedWorkApiArg
      >({
        query: () => ({ url: `/refused-work` }),
        providesTags: ["refusedWork", "assignments"],
      }),
      reportRefusedWork: build.mutation<
        ReportRefusedWorkApiResponse,
        ReportRefusedWorkApiArg
      >({
        query: (queryArg) => ({
          url: `/refused-work`,
          method: "POST",
          body: queryArg.refusedWorkInput,
        }),
        invalidatesTags: ["refusedWork"],
      }),
      dismissRefusedWork: build.mutation<
        DismissRefusedWorkApiResponse,
        DismissRefusedWorkApiArg
      >({
        query: (queryArg) => ({
          url: `/refused-work/${queryArg.refusedWorkId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["refusedWork"],
      }),
      acceptRefusedWork: build.mutation<
        AcceptRefusedWorkApiResponse,
        AcceptRefusedWorkApiArg
      >({
        query: (queryArg) => ({
          url: `/refused-work/${queryArg.refusedWorkId}/accept`,
          method: "POST",
        }),
        invalidatesTags: [
          "refusedWork",
          "assignments",
          "relations",
          "invoices",
        ],
      }),
      getMessageSettings: build.query<
        GetMessageSettingsApiResponse,
        GetMessageSettingsApiArg
      >({
        query: () => ({ url: `/message-settings` }),
        providesTags: ["company"],
      }),
      updateMessageSettings: build.mutation<
        UpdateMessageSettingsApiResponse,
        UpdateMessageSettingsApiArg
      >({
        query: (queryArg) => ({
          url: `/message-settings`,
          method: "PUT",
          body: queryArg.messageSettingsInput,
        }),
        invalidatesTags: ["company"],
      }),
      previewMessage: build.query<
        PreviewMessageApiResponse,
        PreviewMessageApiArg
      >({
        query: (queryArg) => ({
          url: `/message-settings/preview`,
          method: "POST",
          body: queryArg.messageTexts,
        }),
        providesTags: ["messagePreview"],
      }),
      sendTestMessage: build.mutation<
        SendTestMessageApiResponse,
        SendTestMessageApiArg
      >({
        query: (queryArg) => ({
          url: `/message-settings/test`,
          method: "POST",
          body: queryArg.testMessageInput,
        }),
        invalidatesTags: ["announcements"],
      }),
      listAnnouncements: build.query<
        ListAnnouncementsApiResponse,
        ListAnnouncementsApiArg
      >({
        query: (queryArg) => ({
          url: `/announcements`,
          params: {
            assignmentId: queryArg.assignmentId,
            relationId: queryArg.relationId,
            status: queryArg.status,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["announcements", "assignments"],
      }),
      retryAnnouncement: build.mutation<
        RetryAnnouncementApiResponse,
        RetryAnnouncementApiArg
      >({
        query: (queryArg) => ({
          url: `/announcements/${queryArg.announcementId}/retry`,
          method: "POST",
        }),
        invalidatesTags: ["announcements", "assignments"],
      }),
      listUninvoicedRelations: build.query<
        ListUninvoicedRelationsApiResponse,
        ListUninvoicedRelationsApiArg
      >({
        query: () => ({ url: `/uninvoiced-relations` }),
        providesTags: ["invoices", "assignments"],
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
        providesTags: ["invoices", "assignments"],
      }),
      listInvoices: build.query<ListInvoicesApiResponse, ListInvoicesApiArg>({
        query: (queryArg) => ({
          url: `/invoices`,
          params: {
            status: queryArg.status,
            search: queryArg.search,
            unpaid: queryArg.unpaid,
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
        providesTags: ["invoiceTotals", "assignments", "relations", "company"],
      }),
      getInvoice: build.query<GetInvoiceApiResponse, GetInvoiceApiArg>({
        query: (queryArg) => ({ url: `/invoices/${queryArg.invoiceId}` }),
        providesTags: ["invoices"],
      }),
      updateInvoice: build.mutation<
        UpdateInvoiceApiResponse,
        UpdateInvoiceApiArg
      >({
        query: (queryArg) => ({
          url: `/invoices/${queryArg.invoiceId}`,
          method: "PATCH",
          body: queryArg.invoicePatch,
        }),
        invalidatesTags: ["invoices"],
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
      getInvoiceEmail: build.query<
        GetInvoiceEmailApiResponse,
        GetInvoiceEmailApiArg
      >({
        query: (queryArg) => ({ url: `/invoices/${queryArg.invoiceId}/email` }),
        providesTags: ["invoices"],
      }),
      retryInvoiceDelivery: build.mutation<
        RetryInvoiceDeliveryApiResponse,
        RetryInvoiceDeliveryApiArg
      >({
        query: (queryArg) => ({
          url: `/invoices/${queryArg.invoiceId}/retry-delivery`,
          method: "POST",
        }),
        invalidatesTags: ["invoices"],
      }),
      getInvoiceSummary: build.query<
        GetInvoiceSummaryApiResponse,
        GetInvoiceSummaryApiArg
      >({
        query: (queryArg) => ({
          url: `/invoice-summary`,
          params: {
            relationId: queryArg.relationId,
          },
        }),
        providesTags: ["invoices", "assignments"],
      }),
      listInvoiceProposals: build.query<
        ListInvoiceProposalsApiResponse,
        ListInvoiceProposalsApiArg
      >({
        query: (queryArg) => ({
          url: `/invoice-proposals`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
          },
        }),
        providesTags: ["invoices", "assignments", "relations", "company"],
      }),
      createInvoiceBatch: build.mutation<
        CreateInvoiceBatchApiResponse,
        CreateInvoiceBatchApiArg
      >({
        query: (queryArg) => ({
          url: `/invoice-batches`,
          method: "POST",
          body: queryArg.invoiceBatchInput,
        }),
        invalidatesTags: ["invoices"],
      }),
      getInvoiceBatch: build.query<
        GetInvoiceBatchApiResponse,
        GetInvoiceBatchApiArg
      >({
        query: (queryArg) => ({ url: `/invoice-batches/${queryArg.batchId}` }),
        providesTags: ["invoices"],
      }),
      getStatistics: build.query<GetStatisticsApiResponse, GetStatisticsApiArg>(
        {
          query: (queryArg) => ({
            url: `/stats`,
            params: {
              period: queryArg.period,
              date: queryArg.date,
              basis: queryArg.basis,
              relationId: queryArg.relationId,
              relationLimit: queryArg.relationLimit,
            },
          }),
          providesTags: ["assignments", "invoices", "categories"],
        },
      ),
      getAccountingSummary: build.query<
        GetAccountingSummaryApiResponse,
        GetAccountingSummaryApiArg
      >({
        query: (queryArg) => ({
          url: `/accounting/summary`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
          },
        }),
        providesTags: ["invoices"],
      }),
      getLedgerCodes: build.query<
        GetLedgerCodesApiResponse,
        GetLedgerCodesApiArg
      >({
        query: () => ({ url: `/accounting/ledger-codes` }),
        providesTags: ["ledgerCodes", "company"],
      }),
      saveLedgerCodes: build.mutation<
        SaveLedgerCodesApiResponse,
        SaveLedgerCodesApiArg
      >({
        query: (queryArg) => ({
          url: `/accounting/ledger-codes`,
          method: "PUT",
          body: queryArg.ledgerCodes,
        }),
        invalidatesTags: ["ledgerCodes"],
      }),
      listPayments: build.query<ListPaymentsApiResponse, ListPaymentsApiArg>({
        query: (queryArg) => ({
          url: `/payments`,
          params: {
            relationId: queryArg.relationId,
            invoiceId: queryArg.invoiceId,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["invoices"],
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
      getPayment: build.query<GetPaymentApiResponse, GetPaymentApiArg>({
        query: (queryArg) => ({ url: `/payments/${queryArg.paymentId}` }),
        providesTags: ["invoices"],
      }),
      updatePayment: build.mutation<
        UpdatePaymentApiResponse,
        UpdatePaymentApiArg
      >({
        query: (queryArg) => ({
          url: `/payments/${queryArg.paymentId}`,
          method: "PATCH",
          body: queryArg.paymentPatch,
        }),
        invalidatesTags: ["invoices", "relations"],
      }),
      deletePayment: build.mutation<
        DeletePaymentApiResponse,
        DeletePaymentApiArg
      >({
        query: (queryArg) => ({
          url: `/payments/${queryArg.paymentId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["invoices", "relations"],
      }),
      markInvoicesPaid: build.mutation<
        MarkInvoicesPaidApiResponse,
        MarkInvoicesPaidApiArg
      >({
        query: (queryArg) => ({
          url: `/invoices/mark-paid`,
          method: "POST",
          body: queryArg.markPaidInput,
        }),
        invalidatesTags: ["invoices", "relations"],
      }),
      refundInvoice: build.mutation<
        RefundInvoiceApiResponse,
        RefundInvoiceApiArg
      >({
        query: (queryArg) => ({
          url: `/invoices/${queryArg.invoiceId}/refund`,
          method: "POST",
          body: queryArg.refundInput,
        }),
        invalidatesTags: ["invoices", "relations"],
      }),
      transferInvoiceBalance: build.mutation<
        TransferInvoiceBalanceApiResponse,
        TransferInvoiceBalanceApiArg
      >({
        query: (queryArg) => ({
          url: `/invoices/${queryArg.invoiceId}/transfer-balance`,
          method: "POST",
          body: queryArg.balanceTransferInput,
        }),
        invalidatesTags: ["invoices", "relations"],
      }),
      sendPaymentReminders: build.mutation<
        SendPaymentRemindersApiResponse,
        SendPaymentRemindersApiArg
      >({
        query: (queryArg) => ({
          url: `/payment-reminders`,
          method: "POST",
          body: queryArg.paymentReminderInput,
        }),
        invalidatesTags: ["invoices"],
      }),
      getPaymentReminderTemplate: build.query<
        GetPaymentReminderTemplateApiResponse,
        GetPaymentReminderTemplateApiArg
      >({
        query: () => ({ url: `/payment-reminder-template` }),
        providesTags: ["paymentReminderTemplate", "company"],
      }),
      savePaymentReminderTemplate: build.mutation<
        SavePaymentReminderTemplateApiResponse,
        SavePaymentReminderTemplateApiArg
      >({
        query: (queryArg) => ({
          url: `/payment-reminder-template`,
          method: "PUT",
          body: queryArg.paymentReminderTemplateInput,
        }),
        invalidatesTags: ["paymentReminderTemplate"],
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
export type UpdateProfileApiResponse = /** status 200 OK */ Profile;
export type UpdateProfileApiArg = {
  profilePatch: ProfilePatch;
};
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
  passwordChangeInput: PasswordChangeInput;
};
export type GetCompanyApiResponse = /** status 200 OK */ Company;
export type GetCompanyApiArg = void;
export type UpdateCompanyApiResponse = /** status 200 OK */ Company;
export type UpdateCompanyApiArg = {
  companyPatch: CompanyPatch;
};
export type GetLogoApiResponse = /** status 200 OK */ Logo;
export type GetLogoApiArg = void;
export type UploadLogoApiResponse = /** status 200 OK */ Logo;
export type UploadLogoApiArg = {
  body: {
    file: Blob;
  };
};
export type DeleteLogoApiResponse = unknown;
export type DeleteLogoApiArg = void;
export type ListUsersApiResponse = /** status 200 OK */ UserList;
export type ListUsersApiArg = void;
export type InviteUserApiResponse = /** status 201 Created */ User;
export type InviteUserApiArg = {
  userInput: UserInput;
};
export type GetUserApiResponse = /** status 200 OK */ User;
export type GetUserApiArg = {
  userId: string;
};
export type UpdateUserApiResponse = /** status 200 OK */ User;
export type UpdateUserApiArg = {
  userId: string;
  userPatch: UserPatch;
};
export type GetOpenWorkApiResponse = /** status 200 OK */ OpenWork;
export type GetOpenWorkApiArg = {
  userId: string;
};
export type ResendInvitationApiResponse = unknown;
export type ResendInvitationApiArg = {
  userId: string;
};
export type DeactivateUserApiResponse = /** status 200 OK */ User;
export type DeactivateUserApiArg = {
  userId: string;
  deactivationInput: DeactivationInput;
};
export type ReactivateUserApiResponse = /** status 200 OK */ User;
export type ReactivateUserApiArg = {
  userId: string;
};
export type ListCategoriesApiResponse = /** status 200 OK */ CategoryList;
export type ListCategoriesApiArg = void;
export type CreateCategoryApiResponse = /** status 201 Created */ Category;
export type CreateCategoryApiArg = {
  categoryInput: CategoryInput;
};
export type GetCategoryApiResponse = /** status 200 OK */ Category;
export type GetCategoryApiArg = {
  categoryId: string;
};
export type RenameCategoryApiResponse = /** status 200 OK */ Category;
export type RenameCategoryApiArg = {
  categoryId: string;
  categoryInput: CategoryInput;
};
export type DeleteCategoryApiResponse =
  /** status 200 The entity as it was before the deletion */ Category;
export type DeleteCategoryApiArg = {
  categoryId: string;
};
export type ListRelationsApiResponse = /** status 200 OK */ RelationList;
export type ListRelationsApiArg = {
  search?: string;
  kind?: RelationKind;
  status?: RelationStatus;
  parentClientId?: string;
  /** The nextCursor of the previous page. */
  cursor?: string;
  /** The maximum item count of a page. */
  limit?: number;
};
export type CreateRelationApiResponse = /** status 201 Created */ Relation;
export type CreateRelationApiArg = {
  relationInput: RelationInput;
};
export type CountRelationsApiResponse = /** status 200 OK */ RelationCounts;
export type CountRelationsApiArg = void;
export type GetRelationApiResponse = /** status 200 OK */ Relation;
export type GetRelationApiArg = {
  relationId: string;
};
export type UpdateRelationApiResponse = /** status 200 OK */ Relation;
export type UpdateRelationApiArg = {
  relationId: string;
  relationPatch: RelationPatch;
};
export type DeleteRelationApiResponse = /** status 200 OK */ Relation;
export type DeleteRelationApiArg = {
  relationId: string;
};
export type GetRelationSummaryApiResponse =
  /** status 200 OK */ RelationSummary;
export type GetRelationSummaryApiArg = {
  relationId: string;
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
export type DeleteObjectApiResponse = /** status 200 OK */ WorkObject;
export type DeleteObjectApiArg = {
  objectId: string;
};
export type ListObjectVisitsApiResponse = /** status 200 OK */ ObjectVisitList;
export type ListObjectVisitsApiArg = {
  objectId: string;
  /** The nextCursor of the previous page. */
  cursor?: string;
  /** The maximum item count of a page. */
  limit?: number;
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
export type DeleteOrderApiResponse = /** status 200 OK */ Order;
export type DeleteOrderApiArg = {
  orderId: string;
};
export type ListImportsApiResponse = /** status 200 OK */ ImportList;
export type ListImportsApiArg = {
  /** The nextCursor of the previous page. */
  cursor?: string;
  /** The maximum item count of a page. */
  limit?: number;
};
export type CreateImportApiResponse =
  /** status 200 Dry run */ ImportJob | /** status 201 Created */ ImportJob;
export type CreateImportApiArg = {
  dryRun?: boolean;
  /** Of a CSV file without a byte-order mark. */
  charset?: Charset;
  /** Applies to the rows that do not say. */
  pricesIncludeVat?: boolean;
  /** Defaults to the company's. */
  language?: Language;
  body: {
    file: Blob;
  };
};
export type RequestImportHelpApiResponse = unknown;
export type RequestImportHelpApiArg = {
  body: {
    file: Blob;
  };
};
export type GetImportApiResponse = /** status 200 OK */ ImportJob;
export type GetImportApiArg = {
  importId: string;
  /** Defaults to the company's. */
  language?: Language;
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
export type DeleteSeriesApiResponse =
  /** status 200 The entity as it was before the deletion */ Series;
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
export type DeleteAssignmentApiResponse =
  /** status 200 The entity as it was before the deletion */ Assignment;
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
export type DeleteAbsenceApiResponse =
  /** status 200 The entity as it was before the deletion */ Absence;
export type DeleteAbsenceApiArg = {
  absenceId: string;
};
export type GetPlanningStatusApiResponse = /** status 200 OK */ PlanningStatus;
export type GetPlanningStatusApiArg = void;
export type ListOwnWorkApiResponse = /** status 200 OK */ AssignmentList;
export type ListOwnWorkApiArg = void;
export type ListOverdueCountsApiResponse =
  /** status 200 OK */ OverdueCountList;
export type ListOverdueCountsApiArg = void;
export type ListRefusedWorkApiResponse = /** status 200 OK */ RefusedWorkList;
export type ListRefusedWorkApiArg = void;
export type ReportRefusedWorkApiResponse = unknown;
export type ReportRefusedWorkApiArg = {
  refusedWorkInput: RefusedWorkInput;
};
export type DismissRefusedWorkApiResponse = unknown;
export type DismissRefusedWorkApiArg = {
  refusedWorkId: string;
};
export type AcceptRefusedWorkApiResponse = /** status 200 OK */ Assignment;
export type AcceptRefusedWorkApiArg = {
  refusedWorkId: string;
};
export type GetMessageSettingsApiResponse =
  /** status 200 OK */ MessageSettings;
export type GetMessageSettingsApiArg = void;
export type UpdateMessageSettingsApiResponse =
  /** status 200 OK */ MessageSettings;
export type UpdateMessageSettingsApiArg = {
  messageSettingsInput: MessageSettingsInput;
};
export type PreviewMessageApiResponse = /** status 200 OK */ MessagePreview;
export type PreviewMessageApiArg = {
  messageTexts: MessageTexts;
};
export type SendTestMessageApiResponse = unknown;
export type SendTestMessageApiArg = {
  testMessageInput: TestMessageInput;
};
export type ListAnnouncementsApiResponse =
  /** status 200 OK */ AnnouncementList;
export type ListAnnouncementsApiArg = {
  assignmentId?: string;
  relationId?: string;
  status?: AnnouncementStatus;
  /** The nextCursor of the previous page. */
  cursor?: string;
  /** The maximum item count of a page. */
  limit?: number;
};
export type RetryAnnouncementApiResponse = unknown;
export type RetryAnnouncementApiArg = {
  announcementId: string;
};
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
  /** Matches the number and reference and both relations. */
  search?: string;
  /** Only invoices with an amount left to pay. */
  unpaid?: boolean;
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
export type UpdateInvoiceApiResponse = /** status 200 OK */ Invoice;
export type UpdateInvoiceApiArg = {
  invoiceId: string;
  invoicePatch: InvoicePatch;
};
export type DeleteInvoiceApiResponse =
  /** status 200 The entity as it was before the deletion */ Invoice;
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
export type GetInvoiceEmailApiResponse = /** status 200 OK */ InvoiceEmail;
export type GetInvoiceEmailApiArg = {
  invoiceId: string;
};
export type RetryInvoiceDeliveryApiResponse = /** status 200 OK */ Invoice;
export type RetryInvoiceDeliveryApiArg = {
  invoiceId: string;
};
export type GetInvoiceSummaryApiResponse = /** status 200 OK */ InvoiceSummary;
export type GetInvoiceSummaryApiArg = {
  relationId?: string;
};
export type ListInvoiceProposalsApiResponse =
  /** status 200 OK */ InvoiceProposalList;
export type ListInvoiceProposalsApiArg = {
  from?: string;
  to?: string;
};
export type CreateInvoiceBatchApiResponse =
  /** status 202 Accepted */ InvoiceBatch;
export type CreateInvoiceBatchApiArg = {
  invoiceBatchInput: InvoiceBatchInput;
};
export type GetInvoiceBatchApiResponse = /** status 200 OK */ InvoiceBatch;
export type GetInvoiceBatchApiArg = {
  batchId: string;
};
export type GetStatisticsApiResponse = /** status 200 OK */ Statistics;
export type GetStatisticsApiArg = {
  period: StatisticsPeriod;
  date: string;
  /** Dates realized turnover; defaults to invoiceDate. */
  basis?: TurnoverBasis;
  relationId?: string;
  /** The number of relations to name; defaults to 20. */
  relationLimit?: number;
};
export type GetAccountingSummaryApiResponse =
  /** status 200 OK */ AccountingSummary;
export type GetAccountingSummaryApiArg = {
  from: string;
  to: string;
};
export type GetLedgerCodesApiResponse = /** status 200 OK */ LedgerCodes;
export type GetLedgerCodesApiArg = void;
export type SaveLedgerCodesApiResponse = /** status 200 OK */ LedgerCodes;
export type SaveLedgerCodesApiArg = {
  ledgerCodes: LedgerCodes;
};
export type ListPaymentsApiResponse = /** status 200 OK */ PaymentList;
export type ListPaymentsApiArg = {
  relationId?: string;
  invoiceId?: string;
  /** The nextCursor of the previous page. */
  cursor?: string;
  /** The maximum item count of a page. */
  limit?: number;
};
export type CreatePaymentApiResponse = /** status 201 Created */ Payment;
export type CreatePaymentApiArg = {
  paymentInput: PaymentInput;
};
export type GetPaymentApiResponse = /** status 200 OK */ Payment;
export type GetPaymentApiArg = {
  paymentId: string;
};
export type UpdatePaymentApiResponse = /** status 200 OK */ Payment;
export type UpdatePaymentApiArg = {
  paymentId: string;
  paymentPatch: PaymentPatch;
};
export type DeletePaymentApiResponse =
  /** status 200 The entity as it was before the deletion */ Payment;
export type DeletePaymentApiArg = {
  paymentId: string;
};
export type MarkInvoicesPaidApiResponse = /** status 200 OK */ PaymentList;
export type MarkInvoicesPaidApiArg = {
  markPaidInput: MarkPaidInput;
};
export type RefundInvoiceApiResponse = /** status 201 Created */ Payment;
export type RefundInvoiceApiArg = {
  invoiceId: string;
  refundInput: RefundInput;
};
export type TransferInvoiceBalanceApiResponse =
  /** status 201 Created */ Payment;
export type TransferInvoiceBalanceApiArg = {
  invoiceId: string;
  balanceTransferInput: BalanceTransferInput;
};
export type SendPaymentRemindersApiResponse =
  /** status 200 OK */ PaymentReminderResult;
export type SendPaymentRemindersApiArg = {
  paymentReminderInput: PaymentReminderInput;
};
export type GetPaymentReminderTemplateApiResponse =
  /** status 200 OK */ PaymentReminderTemplate;
export type GetPaymentReminderTemplateApiArg = void;
export type SavePaymentReminderTemplateApiResponse =
  /** status 200 OK */ PaymentReminderTemplate;
export type SavePaymentReminderTemplateApiArg = {
  paymentReminderTemplateInput: PaymentReminderTemplateInput;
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
  overdueEmail: boolean;
  companyName: string;
  country: Country;
};
export type ProfilePatch = {
  language?: Language;
  overdueEmail?: boolean;
};
export type PasswordChangeInput = {
  currentPassword: string;
  password: string;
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
  /** An issued invoice has this prefix; nextInvoiceNo then changes only with the prefix. */
  invoicePrefixInUse: boolean;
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
  invoicePrefix?: string;
  nextInvoiceNo?: number;
};
export type Logo = {
  jpeg: string | null;
};
export type User = {
  id: string;
  role: Role;
  name: string;
  email: string;
  active: boolean;
  invitationPending: boolean;
  /** Monday to Sunday. */
  capacityMinutes: number[];
};
export type UserList = {
  items: User[];
  nextCursor: string | null;
};
export type UserInput = {
  name: string;
  email: string;
  role: Role;
  /** Monday to Sunday. */
  capacityMinutes?: number[];
};
export type UserPatch = {
  name?: string;
  /** Changes only while the invitation is pending; the new address is invited. */
  email?: string;
  role?: Role;
  /** Monday to Sunday. */
  capacityMinutes?: number[];
};
export type OpenWork = {
  assignmentCount: number;
  seriesCount: number;
};
export type DeactivationInput = {
  /** Required when the user has open work. */
  successorId?: string;
};
export type Category = {
  id: string;
  name: string;
  orderCount: number;
};
export type CategoryList = {
  items: Category[];
  nextCursor: string | null;
};
export type CategoryInput = {
  name: string;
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
  nextVisitDate: string | null;
  /** The relation is active and has orders but no future work. */
  nothingPlanned: boolean;
  overdueCents: number;
  /** The number of active customers that this client pays for. */
  customerCount: number;
};
export type RelationList = {
  items: Relation[];
  nextCursor: string | null;
};
export type RelationStatus =
  "active" | "inactive" | "nothingPlanned" | "paymentOverdue";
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
  /** Also creates an object at the relation's address. */
  withObject?: boolean;
  /** Also creates that object with one order at this price. */
  amountCents?: number | null;
  priceIncludesVat?: boolean;
};
export type RelationCounts = {
  customerCount: number;
  clientCount: number;
  inactiveCount: number;
  nothingPlannedCount: number;
  paymentOverdueCount: number;
};
export type RelationPatch = {
  active?: boolean;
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
export type RelationSummary = {
  /** Net amount of finished work; a client's includes that of its customers. */
  toInvoiceCents: number;
  outstandingCents: number;
  /** The credit balances that outstandingCents deducts. */
  creditCents: number;
  hasInvoices: boolean;
  objectCount: number;
  unfinishedCount: number;
  uninvoicedCount: number;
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
  /** Also creates one order at this price. */
  amountCents?: number | null;
  priceIncludesVat?: boolean;
};
export type ObjectPatch = {
  label?: string;
  address?: string;
  notes?: string | null;
};
export type AssignmentStatus =
  "planned" | "announced" | "done" | "skipped" | "invoiced";
export type ObjectVisit = {
  assignmentId: string;
  date: string;
  status: AssignmentStatus;
  employeeName: string;
  netCents: number;
  /** The skip reason or the completion note. */
  remark: string | null;
};
export type ObjectVisitList = {
  items: ObjectVisit[];
  nextCursor: string | null;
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
export type ImportSummary = {
  id: string;
  fileName: string;
  rows: number;
  created: number;
  rejected: number;
  createdAt: string;
};
export type ImportList = {
  items: ImportSummary[];
  nextCursor: string | null;
  /** The provider has a support address. */
  isHelpAvailable: boolean;
};
export type ImportError = {
  row: number;
  field: string;
  reason: string;
  /** Empty for a CSV file. */
  sheet: string;
  name: string;
  /** The cell's text, or the row or relation that it conflicts with. */
  detail: string;
  /** The reason in the requested language. */
  message: string;
};
export type ImportNoticeCode =
  | "ignoredSheet"
  | "dayFirst"
  | "noPrice"
  | "noFirstDate"
  | "pastDate"
  | "unknownEmployee"
  | "newCategory";
export type ImportNotice = {
  code: ImportNoticeCode;
  count: number;
  examples: string[];
};
export type Recurrence = "none" | "day" | "week" | "month" | "weekNumbers";
export type RecurrenceRule = {
  recurrence: Recurrence;
  startDate: string;
  endDate?: string | null;
  interval?: number;
  weekday?: number | null;
  weekNumbers?: number[] | null;
  excludedWeekdays?: number[] | null;
};
export type ImportSampleRow = {
  row: number;
  name: string;
  street: string;
  amountCents?: number;
  rule?: RecurrenceRule;
};
export type ImportContents = {
  objectCount: number;
  orderCount: number;
  seriesCount: number;
  visitCount: number;
  /** A price depends on pricesIncludeVat. */
  dependsOnVatChoice: boolean;
  unrecognizedColumns: string[];
  notices: ImportNotice[];
  sampleRows: ImportSampleRow[];
};
export type ImportJob = {
  id: string | null;
  fileName: string;
  rows: number;
  created: number;
  rejected: number;
  errors: ImportError[];
  createdAt: string;
  contents?: ImportContents;
};
export type Charset = "utf-8" | "windows-1252";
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
export type OnSitePaymentMethod = "cash" | "card";
export type Channel = "email" | "sms";
export type AssignmentLine = {
  orderId: string;
  description: string;
  /** The line's share of the assignment's amount if it is performed. */
  amountToCollectCents?: number;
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
  onSitePaymentMethod?: OnSitePaymentMethod;
  /** Including VAT. Only for a relation that pays on site, in the work list and in a single assignment. */
  amountToCollectCents?: number;
  updatedAt: string;
  /** Present for admins when a message about the assignment can be retried. */
  failedChannels?: Channel[];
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
  /** The unticked lines; all others are performed. Ids that are not on the assignment are ignored. */
  unperformedOrderIds?: string[];
  onSitePaymentMethod?: OnSitePaymentMethod;
  /** What was received with onSitePaymentMethod. Defaults to the current amount to collect. */
  onSitePaymentCents?: number;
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
export type PlanningStatus = {
  overdueCount: number;
  replanCount: number;
  hasCompanyDetails: boolean;
  hasRelations: boolean;
  hasAssignments: boolean;
};
export type OverdueCount = {
  remindAt: string;
  count: number;
};
export type OverdueCountList = {
  items: OverdueCount[];
  nextCursor: string | null;
};
export type RefusedWork = {
  id: string;
  employeeName: string;
  relationName: string;
  address: string;
  doneAt: string;
  completionNote: string | null;
  onSitePaymentMethod?: OnSitePaymentMethod;
  assignmentState: "open" | "done" | "invoiced" | "deleted" | "ordersDeleted";
};
export type RefusedWorkList = {
  items: RefusedWork[];
  nextCursor: string | null;
};
export type RefusedWorkInput = {
  assignmentId: string;
  relationName: string;
  address: string;
  doneAt: string;
  completionNote?: string | null;
  unperformedOrderIds?: string[];
  onSitePaymentMethod?: OnSitePaymentMethod;
  /** What was received with onSitePaymentMethod. Defaults to the current amount to collect. */
  onSitePaymentCents?: number;
};
export type MessageTexts = {
  emailSubject: string;
  emailBody: string;
  smsBody: string;
};
export type MessageTemplates = {
  announcement: MessageTexts;
  moved: MessageTexts;
  cancelled: MessageTexts;
};
export type MessageSettings = {
  announceEmail: boolean;
  announceSms: boolean;
  leadDays: number;
  templates: MessageTemplates;
  defaultTemplates: MessageTemplates;
  smsConfigured: boolean;
};
export type MessageSettingsInput = {
  announceEmail: boolean;
  announceSms: boolean;
  leadDays: number;
  templates: MessageTemplates;
};
export type MessagePreview = {
  texts: MessageTexts;
  unknownPlaceholders: string[];
  smsLength: number;
  smsPartCount: number;
  smsUnicodeCharacters: string[];
};
export type TestMessageInput = {
  channel: Channel;
  texts: MessageTexts;
  phone?: string;
};
export type AnnouncementKind = "announcement" | "moved" | "cancelled";
export type AnnouncementStatus =
  "queued" | "sent" | "failed" | "skipped" | "cancelled";
export type Announcement = {
  id: string;
  assignmentId: string | null;
  relationId: string;
  relationName: string;
  objectLabel: string;
  date: string;
  kind: AnnouncementKind;
  channel: Channel;
  to: string | null;
  subject: string | null;
  body: string | null;
  status: AnnouncementStatus;
  error: string | null;
  attemptCount: number;
  retryable: boolean;
  sentAt: string | null;
  createdAt: string;
};
export type AnnouncementList = {
  items: Announcement[];
  nextCursor: string | null;
};
export type UninvoicedRelation = {
  relationId: string;
  relationName: string;
  assignmentCount: number;
  netCents: number;
  kind: RelationKind;
  parentClientName: string | null;
  customerCount: number;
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
  relationId: string;
  completionNote: string | null;
  /** The lines that were unticked or waived. */
  omittedDescription: string | null;
  vatModes: VatMode[];
  isPaidOnSite: boolean;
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
  creditedInvoiceNumber: string | null;
  creditInvoiceId: string | null;
  creditInvoiceNumber: string | null;
  lastPaymentDate: string | null;
  lastReminderDate: string | null;
  /** Set while the latest e-mail is failing. */
  deliveryError: string | null;
};
export type InvoiceList = {
  items: Invoice[];
  nextCursor: string | null;
};
export type ManualLineInput = {
  description: string;
  qty: number;
  unitCents: number;
  vatRate: number;
  priceIncludesVat?: boolean;
  categoryId?: string | null;
};
export type InvoiceInput = {
  relationId?: string;
  vatMode?: VatMode;
  reference?: string | null;
  assignmentIds?: string[];
  manualLines?: ManualLineInput[];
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
  vatMode: VatMode;
  gAccountPercent: number | null;
  spansMultipleMonths: boolean;
  /** What must be filled in before issuing. */
  missingFields: FieldError[];
};
export type InvoicePatch = {
  reference?: string | null;
};
export type SendInvoiceInput = {
  subject?: string;
  message?: string;
};
export type CreditInvoiceInput = {
  rebill?: boolean;
};
export type InvoiceEmail = {
  subject: string;
  message: string;
  /** Belgian law requires delivery of the UBL file over Peppol. */
  requiresEInvoice: boolean;
};
export type UninvoicedMonth = {
  firstDate: string;
  customerCount: number;
  netCents: number;
};
export type InvoiceSummary = {
  outstandingCents: number;
  /** The credit balances that outstandingCents deducts. */
  creditCents: number;
  overdueCents: number;
  overdueCount: number;
  uninvoicedMonths: UninvoicedMonth[];
  latestBatchId: string | null;
};
export type InvoiceProposal = {
  /** Belgian law requires delivery of the UBL file over Peppol. */
  requiresEInvoice: boolean;
  relationId: string;
  relationName: string;
  customerName: string | null;
  hasEmail: boolean;
  firstDate: string;
  vatMode: VatMode;
  gAccountPercent: number | null;
  totalCents: number;
  assignmentIds: string[];
  blockingFields: FieldError[];
};
export type InvoiceProposalList = {
  items: InvoiceProposal[];
  nextCursor: string | null;
};
export type BatchItemStatus = "pending" | "emailed" | "printable" | "rejected";
export type InvoiceBatchItem = {
  id: string;
  relationName: string;
  status: BatchItemStatus;
  reason: string | null;
  invoiceId: string | null;
  number: string | null;
  totalCents: number | null;
  deliveryError: string | null;
};
export type InvoiceBatch = {
  id: string;
  createdAt: string;
  items: InvoiceBatchItem[];
};
export type InvoiceBatchInput = {
  assignmentIds: string[];
};
export type TurnoverInterval = {
  from: string;
  realizedCents: number;
  expectedCents: number;
  lastYearRealizedCents: number;
};
export type TurnoverGroup = {
  id: string | null;
  name: string | null;
  realizedCents: number;
  expectedCents: number;
};
export type Statistics = {
  from: string;
  to: string;
  realizedCents: number;
  expectedCents: number;
  lastYearRealizedCents: number;
  intervals: TurnoverInterval[];
  relations: TurnoverGroup[];
  relationCount: number;
  categories: TurnoverGroup[];
};
export type StatisticsPeriod = "year" | "month" | "week" | "day";
export type TurnoverBasis = "invoiceDate" | "workDate";
export type AccountingSummary = {
  invoiceCount: number;
  paymentCount: number;
  netCents: number;
  vatCents: number;
  paidCents: number;
};
export type LedgerCodes = {
  receivables: string;
  revenue: string;
  revenueReverseCharge: string;
  vatPayable: string;
  bank: string;
  cash: string;
  card: string;
  gAccount: string;
  withholding: string;
  creditBalance: string;
};
export type Payment = {
  id: string;
  invoiceId: string;
  relationId: string;
  date: string;
  amountCents: number;
  method: string;
  invoiceNumber: string;
};
export type PaymentList = {
  items: Payment[];
  nextCursor: string | null;
};
export type PaymentInput = {
  invoiceId: string;
  date?: string;
  method?: string;
  amountCents: number;
};
export type PaymentPatch = {
  date?: string;
  method?: string;
  amountCents?: number;
};
export type MarkPaidInput = {
  invoiceIds: string[];
  date?: string;
  method?: string;
};
export type RefundInput = {
  amountCents?: number;
  date?: string;
  method?: string;
};
export type BalanceTransferInput = {
  targetInvoiceId: string;
};
export type ReminderSkipReason =
  "notOverdue" | "noEmailAddress" | "remindedToday";
export type SkippedReminder = {
  invoiceId: string;
  relationName: string;
  reason: ReminderSkipReason;
};
export type PaymentReminderResult = {
  queuedCount: number;
  skipped: SkippedReminder[];
};
export type PaymentReminderInput = {
  invoiceIds: string[];
};
export type PaymentReminderTemplate = {
  subject: string;
  body: string;
  defaultSubject: string;
  defaultBody: string;
  statutoryText: string;
  placeholders: string[];
};
export type PaymentReminderTemplateInput = {
  subject: string;
  body: string;
};
export const {
  useGetHealthQuery,
  useLoginMutation,
  useRefreshSessionMutation,
  useLogoutMutation,
  useGetProfileQuery,
  useUpdateProfileMutation,
  useChangePasswordMutation,
  useGetCompanyQuery,
  useUpdateCompanyMutation,
  useGetLogoQuery,
  useUploadLogoMutation,
  useDeleteLogoMutation,
  useListUsersQuery,
  useInviteUserMutation,
  useGetUserQuery,
  useUpdateUserMutation,
  useGetOpenWorkQuery,
  useResendInvitationMutation,
  useDeactivateUserMutation,
  useReactivateUserMutation,
  useListCategoriesQuery,
  useCreateCategoryMutation,
  useGetCategoryQuery,
  useRenameCategoryMutation,
  useDeleteCategoryMutation,
  useListRelationsQuery,
  useCreateRelationMutation,
  useCountRelationsQuery,
  useGetRelationQuery,
  useUpdateRelationMutation,
  useDeleteRelationMutation,
  useGetRelationSummaryQuery,
  useListObjectsQuery,
  useCreateObjectMutation,
  useGetObjectQuery,
  useUpdateObjectMutation,
  useDeleteObjectMutation,
  useListObjectVisitsQuery,
  useCreateOrderMutation,
  useGetOrderQuery,
  useUpdateOrderMutation,
  useDeleteOrderMutation,
  useListImportsQuery,
  useCreateImportMutation,
  useRequestImportHelpMutation,
  useGetImportQuery,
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
  useGetPlanningStatusQuery,
  useListOwnWorkQuery,
  useListOverdueCountsQuery,
  useListRefusedWorkQuery,
  useReportRefusedWorkMutation,
  useDismissRefusedWorkMutation,
  useAcceptRefusedWorkMutation,
  useGetMessageSettingsQuery,
  useUpdateMessageSettingsMutation,
  usePreviewMessageQuery,
  useSendTestMessageMutation,
  useListAnnouncementsQuery,
  useRetryAnnouncementMutation,
  useListUninvoicedRelationsQuery,
  useListUninvoicedWorkQuery,
  useListInvoicesQuery,
  useCreateInvoiceMutation,
  usePreviewInvoiceQuery,
  useGetInvoiceQuery,
  useUpdateInvoiceMutation,
  useDeleteInvoiceMutation,
  useIssueInvoiceMutation,
  useSendInvoiceMutation,
  useCreditInvoiceMutation,
  useGetInvoiceEmailQuery,
  useRetryInvoiceDeliveryMutation,
  useGetInvoiceSummaryQuery,
  useListInvoiceProposalsQuery,
  useCreateInvoiceBatchMutation,
  useGetInvoiceBatchQuery,
  useGetStatisticsQuery,
  useGetAccountingSummaryQuery,
  useGetLedgerCodesQuery,
  useSaveLedgerCodesMutation,
  useListPaymentsQuery,
  useCreatePaymentMutation,
  useGetPaymentQuery,
  useUpdatePaymentMutation,
  useDeletePaymentMutation,
  useMarkInvoicesPaidMutation,
  useRefundInvoiceMutation,
  useTransferInvoiceBalanceMutation,
  useSendPaymentRemindersMutation,
  useGetPaymentReminderTemplateQuery,
  useSavePaymentReminderTemplateMutation,
} = injectedRtkApi;
