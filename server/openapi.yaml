openapi: 3.0.3
info:
  title: Zeemplan API
  version: 1.0.0
  description: |
    Every request is scoped to the caller's company: another company's id gives 404.
    A forbidden role gives 403, a state conflict 409 and invalid input 422.

    `x-access` names who may call an operation: `public`, `member` (any signed-in user) or `admin`.
    An operation's tags are the resources that it reads or changes; the app uses them as cache tags.

    Any authenticated write accepts an `Idempotency-Key` header. Repeating a key returns the first
    successful response and changes nothing.

    A browser sends `X-Token-Transport: cookie`. The session operations then keep the refresh token
    in an HttpOnly cookie, and `refreshToken` holds the word `cookie`.
security:
  - bearerAuth: []

paths:
  # Health
  /healthz:
    get:
      operationId: getHealth
      summary: Answers 200 when the database answers
      tags: [health]
      x-access: public
      security: []
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/Health'}}}}
        default: {$ref: '#/components/responses/Error'}

  # Sessions
  /auth/login:
    post:
      operationId: login
      summary: Signs in; 401 has code unknown_account or bad_credentials
      tags: [sessions]
      x-access: public
      security: []
      requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/LoginInput'}}}}
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/TokenPair'}}}}
        default: {$ref: '#/components/responses/Error'}
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Issues a new access token; the refresh token does not rotate
      tags: [sessions]
      x-access: public
      security: []
      requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/RefreshInput'}}}}
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/TokenPair'}}}}
        default: {$ref: '#/components/responses/Error'}
  /auth/logout:
    post:
      operationId: logout
      summary: Revokes the current session
      tags: [sessions]
      x-access: member
      responses:
        '204': {description: No content}
        default: {$ref: '#/components/responses/Error'}
  /me:
    get:
      operationId: getProfile
      summary: The signed-in user
      tags: [users, company]
      x-access: member
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/Profile'}}}}
        default: {$ref: '#/components/responses/Error'}

  # Company, users and categories
  /company:
    get:
      operationId: getCompany
      summary: Company settings
      tags: [company]
      x-access: admin
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/Company'}}}}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateCompany
      summary: Changes company settings
      tags: [company]
      x-access: admin
      requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/CompanyPatch'}}}}
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/Company'}}}}
        default: {$ref: '#/components/responses/Error'}
  /users:
    get:
      operationId: listUsers
      summary: Admins and employees, by name
      tags: [users]
      x-access: admin
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/UserList'}}}}
        default: {$ref: '#/components/responses/Error'}
  /categories:
    get:
      operationId: listCategories
      summary: Work categories, by name
      tags: [categories]
      x-access: admin
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/CategoryList'}}}}
        default: {$ref: '#/components/responses/Error'}

  # Relations, objects and orders
  /relations:
    get:
      operationId: listRelations
      summary: Active relations, by name
      tags: [relations]
      x-access: admin
      parameters:
        - {name: search, in: query, schema: {type: string, maxLength: 200}}
        - {name: kind, in: query, schema: {$ref: '#/components/schemas/RelationKind'}}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/RelationList'}}}}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createRelation
      summary: Adds a relation
      tags: [relations]
      x-access: admin
      requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/RelationInput'}}}}
      responses:
        '201': {description: Created, content: {application/json: {schema: {$ref: '#/components/schemas/Relation'}}}}
        default: {$ref: '#/components/responses/Error'}
  /relations/{relationId}:
    parameters: [{name: relationId, in: path, required: true, schema: {type: string, format: uuid}}]
    get:
      operationId: getRelation
      summary: One relation
      tags: [relations]
      x-access: admin
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/Relation'}}}}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateRelation
      summary: Changes a relation
      tags: [relations, assignments, invoices]
      x-access: admin
      requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/RelationPatch'}}}}
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/Relation'}}}}
        default: {$ref: '#/components/responses/Error'}
  /objects:
    get:
      operationId: listObjects
      summary: A relation's objects with their orders
      tags: [relations]
      x-access: admin
      parameters:
        - {name: relationId, in: query, required: true, schema: {type: string, format: uuid}}
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/ObjectList'}}}}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createObject
      summary: Adds an object to a relation
      tags: [relations]
      x-access: admin
      requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/ObjectInput'}}}}
      responses:
        '201': {description: Created, content: {application/json: {schema: {$ref: '#/components/schemas/WorkObject'}}}}
        default: {$ref: '#/components/responses/Error'}
  /objects/{objectId}:
    parameters: [{name: objectId, in: path, required: true, schema: {type: string, format: uuid}}]
    get:
      operationId: getObject
      summary: One object with its orders
      tags: [relations]
      x-access: admin
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/WorkObject'}}}}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateObject
      summary: Changes an object
      tags: [relations, assignments]
      x-access: admin
      requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/ObjectPatch'}}}}
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/WorkObject'}}}}
        default: {$ref: '#/components/responses/Error'}
  /orders:
    post:
      operationId: createOrder
      summary: Adds an order to an object
      tags: [relations]
      x-access: admin
      requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/OrderInput'}}}}
      responses:
        '201': {description: Created, content: {application/json: {schema: {$ref: '#/components/schemas/Order'}}}}
        default: {$ref: '#/components/responses/Error'}
  /orders/{orderId}:
    parameters: [{name: orderId, in: path, required: true, schema: {type: string, format: uuid}}]
    get:
      operationId: getOrder
      summary: One order
      tags: [relations]
      x-access: admin
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/Order'}}}}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateOrder
      summary: Changes an order and the unfinished work that uses it
      tags: [relations, assignments]
      x-access: admin
      requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/OrderPatch'}}}}
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/Order'}}}}
        default: {$ref: '#/components/responses/Error'}

  # Import and export

  # Series
  /series:
    get:
      operationId: listSeries
      summary: A relation's series that still repeat or have unfinished work, by next date
      tags: [assignments]
      x-access: admin
      parameters:
        - {name: relationId, in: query, required: true, schema: {type: string, format: uuid}}
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/SeriesList'}}}}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createSeries
      summary: Creates a series and 12 months of occurrences
      tags: [assignments, relations]
      x-access: admin
      requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/SeriesInput'}}}}
      responses:
        '201': {description: Created, content: {application/json: {schema: {$ref: '#/components/schemas/Series'}}}}
        default: {$ref: '#/components/responses/Error'}
  /series/preview:
    post:
      operationId: previewSeries
      summary: The dates that a recurrence rule would generate
      tags: [assignments]
      x-access: admin
      requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/RecurrenceRule'}}}}
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/SeriesPreview'}}}}
        default: {$ref: '#/components/responses/Error'}
  /series/{seriesId}:
    parameters: [{name: seriesId, in: path, required: true, schema: {type: string, format: uuid}}]
    get:
      operationId: getSeries
      summary: One series
      tags: [assignments]
      x-access: admin
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/Series'}}}}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateSeries
      summary: Changes a series and its future planned occurrences that were not edited individually
      tags: [assignments, relations]
      x-access: admin
      requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/SeriesPatch'}}}}
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/Series'}}}}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteSeries
      summary: Deletes a series' unfinished occurrences; a series with finished work is ended, any other is removed
      tags: [assignments, relations]
      x-access: admin
      parameters:
        - {name: notifyCustomer, in: query, description: False suppresses the cancellation of announced work. Defaults to true., schema: {type: boolean}}
      responses:
        '204': {description: Deleted}
        default: {$ref: '#/components/responses/Error'}
  /series/{seriesId}/preview:
    parameters: [{name: seriesId, in: path, required: true, schema: {type: string, format: uuid}}]
    post:
      operationId: previewSeriesUpdate
      summary: The dates from today onward that would follow the series after a change
      tags: [assignments]
      x-access: admin
      requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/SeriesPatch'}}}}
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/SeriesPreview'}}}}
        default: {$ref: '#/components/responses/Error'}

  # Assignments
  /assignments:
    get:
      operationId: listAssignments
      summary: Assignments by date and route order; employees receive only their own
      tags: [assignments]
      x-access: member
      parameters:
        - {name: from, in: query, required: true, schema: {type: string, format: date}}
        - {name: to, in: query, required: true, schema: {type: string, format: date}}
        - {name: employeeId, in: query, schema: {type: string, format: uuid}}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/AssignmentList'}}}}
        default: {$ref: '#/components/responses/Error'}
  /assignments/{assignmentId}/lines/{orderId}:
    parameters:
      - {name: assignmentId, in: path, required: true, schema: {type: string, format: uuid}}
      - {name: orderId, in: path, required: true, schema: {type: string, format: uuid}}
    patch:
      operationId: updateAssignmentLine
      summary: Corrects or waives a line of finished, uninvoiced work
      tags: [assignments, relations, invoices]
      x-access: admin
      requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/AssignmentLinePatch'}}}}
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/Assignment'}}}}
        default: {$ref: '#/components/responses/Error'}
  /assignments/{assignmentId}:
    parameters: [{name: assignmentId, in: path, required: true, schema: {type: string, format: uuid}}]
    get:
      operationId: getAssignment
      summary: One assignment
      tags: [assignments]
      x-access: member
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/Assignment'}}}}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteAssignment
      summary: Deletes an unfinished occurrence; scope following also deletes the later ones and ends the series
      tags: [assignments, relations]
      x-access: admin
      parameters:
        - {name: scope, in: query, description: Defaults to occurrence., schema: {$ref: '#/components/schemas/DeletionScope'}}
        - {name: notifyCustomer, in: query, description: False suppresses the cancellation of announced work. Defaults to true., schema: {type: boolean}}
      responses:
        '204': {description: Deleted}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateAssignment
      summary: Changes one occurrence
      tags: [assignments, relations, invoices]
      x-access: member
      requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/AssignmentPatch'}}}}
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/Assignment'}}}}
        default: {$ref: '#/components/responses/Error'}

  # Occupancy, rescheduling and absences
  /occupancy:
    get:
      operationId: getOccupancy
      summary: Planned work and capacity for each day of a range of at most 400 days
      tags: [assignments, users, absences]
      x-access: admin
      parameters:
        - {name: from, in: query, required: true, schema: {type: string, format: date}}
        - {name: to, in: query, required: true, schema: {type: string, format: date}}
        - {name: employeeId, in: query, schema: {type: string, format: uuid}}
        - {name: perEmployee, in: query, description: Fills the employees of each day., schema: {type: boolean}}
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/Occupancy'}}}}
        default: {$ref: '#/components/responses/Error'}
  /overdue-assignments:
    get:
      operationId: listOverdueAssignments
      summary: Unfinished assignments dated before today, oldest first; employees receive only their own
      tags: [assignments]
      x-access: member
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/CountedAssignmentList'}}}}
        default: {$ref: '#/components/responses/Error'}
  /replan-assignments:
    get:
      operationId: listReplanAssignments
      summary: Skipped assignments that were neither rescheduled nor dismissed, oldest first
      tags: [assignments]
      x-access: admin
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/CountedAssignmentList'}}}}
        default: {$ref: '#/components/responses/Error'}
  /replan-assignments/dismiss:
    post:
      operationId: dismissReplanAssignments
      summary: Takes skipped assignments off the replan list, or puts them back
      tags: [assignments]
      x-access: admin
      requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/ReplanDismissal'}}}}
      responses:
        '204': {description: No content}
        default: {$ref: '#/components/responses/Error'}
  /reschedules:
    post:
      operationId: rescheduleAssignments
      summary: Moves or reassigns assignments in one transaction; finished ones stay
      tags: [assignments, relations]
      x-access: admin
      requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/RescheduleInput'}}}}
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/Reschedule'}}}}
        default: {$ref: '#/components/responses/Error'}
  /reschedules/preview:
    post:
      operationId: previewReschedule
      summary: The outcome of a reschedule, without applying it
      tags: [assignments, users, absences]
      x-access: admin
      requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/RescheduleInput'}}}}
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/ReschedulePreview'}}}}
        default: {$ref: '#/components/responses/Error'}
  /reschedules/undo:
    post:
      operationId: undoReschedule
      summary: Reverts a reschedule; 409 when one of its assignments has changed since
      tags: [assignments, relations]
      x-access: admin
      requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/Reschedule'}}}}
      responses:
        '204': {description: No content}
        default: {$ref: '#/components/responses/Error'}
  /route-order:
    post:
      operationId: reorderRoute
      summary: Puts objects in this route order, on every day that they share
      tags: [assignments]
      x-access: admin
      requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/RouteOrder'}}}}
      responses:
        '204': {description: No content}
        default: {$ref: '#/components/responses/Error'}
  /absences:
    get:
      operationId: listAbsences
      summary: Current and future absences by start date; employeeId keeps the closures too
      tags: [absences, assignments]
      x-access: admin
      parameters:
        - {name: employeeId, in: query, schema: {type: string, format: uuid}}
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/AbsenceList'}}}}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createAbsence
      summary: Adds an absence, or a closure of the whole company
      tags: [absences]
      x-access: admin
      requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/AbsenceInput'}}}}
      responses:
        '201': {description: Created, content: {application/json: {schema: {$ref: '#/components/schemas/Absence'}}}}
        default: {$ref: '#/components/responses/Error'}
  /absences/{absenceId}:
    parameters: [{name: absenceId, in: path, required: true, schema: {type: string, format: uuid}}]
    get:
      operationId: getAbsence
      summary: One absence
      tags: [absences, assignments]
      x-access: admin
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/Absence'}}}}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateAbsence
      summary: Changes an absence
      tags: [absences]
      x-access: admin
      requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/AbsencePatch'}}}}
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/Absence'}}}}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteAbsence
      summary: Deletes an absence
      tags: [absences]
      x-access: admin
      responses:
        '204': {description: No content}
        default: {$ref: '#/components/responses/Error'}
  /setup-progress:
    get:
      operationId: getSetupProgress
      summary: Which first steps the company has taken
      tags: [company, relations, assignments]
      x-access: admin
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/SetupProgress'}}}}
        default: {$ref: '#/components/responses/Error'}

  # Work list and live updates

  # Announcements

  # Invoices
  /uninvoiced-relations:
    get:
      operationId: listUninvoicedRelations
      summary: Customers with finished work that is not on an invoice
      tags: [invoices]
      x-access: admin
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/UninvoicedRelationList'}}}}
        default: {$ref: '#/components/responses/Error'}
  /uninvoiced-work:
    get:
      operationId: listUninvoicedWork
      summary: Finished, uninvoiced work of a relation and of the customers it pays for
      tags: [invoices]
      x-access: admin
      parameters:
        - {name: relationId, in: query, required: true, schema: {type: string, format: uuid}}
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/UninvoicedWorkList'}}}}
        default: {$ref: '#/components/responses/Error'}
  /invoices:
    get:
      operationId: listInvoices
      summary: Invoices, newest first
      tags: [invoices]
      x-access: admin
      parameters:
        - {name: status, in: query, schema: {$ref: '#/components/schemas/InvoiceStatus'}}
        - {name: relationId, in: query, schema: {type: string, format: uuid}}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/InvoiceList'}}}}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createInvoice
      summary: Builds a draft and moves its assignments to invoiced
      tags: [invoices, assignments, relations]
      x-access: admin
      requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/InvoiceInput'}}}}
      responses:
        '201': {description: Created, content: {application/json: {schema: {$ref: '#/components/schemas/Invoice'}}}}
        default: {$ref: '#/components/responses/Error'}
  /invoices/preview:
    post:
      operationId: previewInvoice
      summary: The totals that a draft would have
      tags: [invoiceTotals]
      x-access: admin
      requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/InvoiceInput'}}}}
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/InvoiceTotals'}}}}
        default: {$ref: '#/components/responses/Error'}
  /invoices/{invoiceId}:
    parameters: [{name: invoiceId, in: path, required: true, schema: {type: string, format: uuid}}]
    get:
      operationId: getInvoice
      summary: One invoice with its lines
      tags: [invoices]
      x-access: admin
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/Invoice'}}}}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteInvoice
      summary: Deletes a draft and returns its assignments to done
      tags: [invoices, assignments, relations]
      x-access: admin
      responses:
        '204': {description: No content}
        default: {$ref: '#/components/responses/Error'}
  /invoices/{invoiceId}/pdf:
    parameters: [{name: invoiceId, in: path, required: true, schema: {type: string, format: uuid}}]
    get:
      operationId: downloadInvoicePdf
      summary: The stored PDF, or a watermarked rendering of a draft
      tags: [invoices]
      x-access: admin
      responses:
        '200': {description: OK, content: {application/pdf: {schema: {type: string, format: binary}}}}
        default: {$ref: '#/components/responses/Error'}
  /invoices/{invoiceId}/issue:
    parameters: [{name: invoiceId, in: path, required: true, schema: {type: string, format: uuid}}]
    post:
      operationId: issueInvoice
      summary: Assigns the number and stores the PDF; repeating it changes nothing
      tags: [invoices, relations, company]
      x-access: admin
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/Invoice'}}}}
        default: {$ref: '#/components/responses/Error'}
  /invoices/{invoiceId}/send:
    parameters: [{name: invoiceId, in: path, required: true, schema: {type: string, format: uuid}}]
    post:
      operationId: sendInvoice
      summary: Issues a draft and e-mails the invoice
      tags: [invoices, relations, company]
      x-access: admin
      requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/SendInvoiceInput'}}}}
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/Invoice'}}}}
        default: {$ref: '#/components/responses/Error'}
  /invoices/{invoiceId}/credit:
    parameters: [{name: invoiceId, in: path, required: true, schema: {type: string, format: uuid}}]
    post:
      operationId: creditInvoice
      summary: Issues the negative of an invoice
      tags: [invoices, assignments, relations, company]
      x-access: admin
      requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/CreditInvoiceInput'}}}}
      responses:
        '201': {description: Created, content: {application/json: {schema: {$ref: '#/components/schemas/Invoice'}}}}
        default: {$ref: '#/components/responses/Error'}

  # Statistics

  # Accounting and e-invoices
  /company/sample-invoice:
    get:
      operationId: downloadSampleInvoice
      summary: A watermarked example with the company's own details and logo
      tags: [company]
      x-access: admin
      parameters: [{name: layout, in: query, description: Defaults to the company's layout., schema: {$ref: '#/components/schemas/InvoiceLayout'}}]
      responses:
        '200': {description: OK, content: {application/pdf: {schema: {type: string, format: binary}}}}
        default: {$ref: '#/components/responses/Error'}

  # Payments
  /payments:
    post:
      operationId: createPayment
      summary: Records a payment on an issued invoice
      tags: [invoices, relations]
      x-access: admin
      requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/PaymentInput'}}}}
      responses:
        '201': {description: Created, content: {application/json: {schema: {$ref: '#/components/schemas/Payment'}}}}
        default: {$ref: '#/components/responses/Error'}

components:
  securitySchemes:
    bearerAuth: {type: http, scheme: bearer, bearerFormat: JWT}
  parameters:
    Cursor: {name: cursor, in: query, description: The nextCursor of the previous page., schema: {type: string, maxLength: 4000}}
    Limit: {name: limit, in: query, description: The maximum item count of a page., schema: {type: integer, minimum: 1, maximum: 5000}}
  responses:
    Error: {description: Error, content: {application/json: {schema: {$ref: '#/components/schemas/ErrorResponse'}}}}
  schemas:
    # Common
    ErrorResponse:
      type: object
      required: [code, message, fields]
      properties:
        code: {type: string}
        message: {type: string}
        fields: {type: array, items: {$ref: '#/components/schemas/FieldError'}}
    FieldError:
      type: object
      required: [field, reason]
      properties:
        field: {type: string}
        reason: {type: string}
    Health:
      type: object
      required: [status]
      properties:
        status: {type: string}
    Country: {type: string, enum: [NL, BE]}
    Language: {type: string, enum: [nl, en]}
    Role: {type: string, enum: [admin, employee]}
    Channel: {type: string, enum: [email, sms]}
    VatMode: {type: string, enum: [normal, reverseCharge, gAccount]}
    DeliveryStatus: {type: string, enum: [queued, sent, failed, cancelled]}

    # Sessions
    LoginInput:
      type: object
      required: [email, password]
      properties:
        email: {type: string, minLength: 1, maxLength: 254}
        password: {type: string, minLength: 1, maxLength: 1000}
    RefreshInput:
      type: object
      required: [refreshToken]
      properties:
        refreshToken: {type: string, minLength: 1, maxLength: 200}
    TokenPair:
      type: object
      required: [accessToken, refreshToken]
      properties:
        accessToken: {type: string}
        refreshToken: {type: string}
    Profile:
      type: object
      required: [id, companyId, role, name, email, language, companyName, country]
      properties:
        id: {type: string, format: uuid}
        companyId: {type: string, format: uuid}
        role: {$ref: '#/components/schemas/Role'}
        name: {type: string}
        email: {type: string}
        language: {$ref: '#/components/schemas/Language'}
        companyName: {type: string}
        country: {$ref: '#/components/schemas/Country'}

    # Company, users and categories
    InvoiceLayout: {type: string, enum: [windowCleaning, cleaningCompany]}
    Company:
      type: object
      required: [id, name, country, language, street, postcode, city, phone, replyToEmail, legalFooter, vatNumber, cocNumber, iban, gAccountIban, invoicePrefix, nextInvoiceNo, paymentTermDays, layout, accountingLink, announceEmail, announceSms]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        country: {$ref: '#/components/schemas/Country'}
        language: {$ref: '#/components/schemas/Language'}
        street: {type: string}
        postcode: {type: string}
        city: {type: string}
        phone: {type: string, nullable: true}
        replyToEmail: {type: string, nullable: true}
        legalFooter: {type: string, nullable: true}
        vatNumber: {type: string}
        cocNumber: {type: string}
        iban: {type: string}
        gAccountIban: {type: string, nullable: true}
        invoicePrefix: {type: string}
        nextInvoiceNo: {type: integer}
        paymentTermDays: {type: integer}
        layout: {$ref: '#/components/schemas/InvoiceLayout'}
        accountingLink: {type: boolean}
        announceEmail: {type: boolean}
        announceSms: {type: boolean}
    CompanyPatch:
      type: object
      properties:
        name: {type: string, minLength: 1, maxLength: 200}
        language: {$ref: '#/components/schemas/Language'}
        street: {type: string, maxLength: 200}
        postcode: {type: string, maxLength: 20}
        city: {type: string, maxLength: 100}
        phone: {type: string, maxLength: 40, nullable: true}
        replyToEmail: {type: string, maxLength: 254, nullable: true}
        legalFooter: {type: string, maxLength: 300, nullable: true}
        vatNumber: {type: string, maxLength: 40}
        cocNumber: {type: string, maxLength: 40}
        iban: {type: string, maxLength: 60}
        gAccountIban: {type: string, maxLength: 60, nullable: true}
        layout: {$ref: '#/components/schemas/InvoiceLayout'}
        accountingLink: {type: boolean}
        announceEmail: {type: boolean}
        announceSms: {type: boolean}
        paymentTermDays: {type: integer, minimum: 0, maximum: 365}
    User:
      type: object
      required: [id, role, name, email, active]
      properties:
        id: {type: string, format: uuid}
        role: {$ref: '#/components/schemas/Role'}
        name: {type: string}
        email: {type: string}
        active: {type: boolean}
    UserList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/User'}}
        nextCursor: {type: string, nullable: true}
    Category:
      type: object
      required: [id, name]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
    CategoryList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Category'}}
        nextCursor: {type: string, nullable: true}

    # Relations, objects and orders
    RelationKind: {type: string, enum: [client, customer]}
    Relation:
      type: object
      required: [id, kind, name, contactPerson, street, postcode, city, country, email, phone, vatNumber, cocNumber, announceEmail, announceSms, leadDays, parentClientId, parentClientName, paysOnSite, invoicePerCustomer, active, createdAt]
      properties:
        id: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/RelationKind'}
        name: {type: string}
        contactPerson: {type: string, nullable: true}
        street: {type: string}
        postcode: {type: string}
        city: {type: string}
        country: {type: string}
        email: {type: string, nullable: true}
        phone: {type: string, nullable: true}
        vatNumber: {type: string, nullable: true}
        cocNumber: {type: string, nullable: true}
        announceEmail: {type: boolean}
        announceSms: {type: boolean}
        leadDays: {type: integer, nullable: true}
        parentClientId: {type: string, format: uuid, nullable: true}
        parentClientName: {type: string, nullable: true}
        paysOnSite: {type: boolean}
        invoicePerCustomer: {type: boolean}
        active: {type: boolean}
        createdAt: {type: string, format: date-time}
    RelationList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Relation'}}
        nextCursor: {type: string, nullable: true}
    RelationInput:
      type: object
      description: kind defaults to customer, country to the company's, announceEmail to true.
      required: [name, street, postcode, city]
      properties:
        kind: {$ref: '#/components/schemas/RelationKind'}
        name: {type: string, minLength: 1, maxLength: 200}
        contactPerson: {type: string, maxLength: 200, nullable: true}
        street: {type: string, minLength: 1, maxLength: 200}
        postcode: {type: string, minLength: 1, maxLength: 20, example: 8011 AB}
        city: {type: string, minLength: 1, maxLength: 100}
        country: {type: string, minLength: 1, maxLength: 2}
        email: {type: string, maxLength: 254, nullable: true}
        phone: {type: string, maxLength: 40, nullable: true}
        vatNumber: {type: string, maxLength: 40, nullable: true}
        cocNumber: {type: string, maxLength: 40, nullable: true}
        announceEmail: {type: boolean}
        announceSms: {type: boolean}
        parentClientId: {type: string, format: uuid, nullable: true}
        paysOnSite: {type: boolean}
        invoicePerCustomer: {type: boolean}
        leadDays: {type: integer, minimum: 1, maximum: 14, nullable: true}
    RelationPatch:
      type: object
      properties:
        kind: {$ref: '#/components/schemas/RelationKind'}
        name: {type: string, minLength: 1, maxLength: 200}
        contactPerson: {type: string, maxLength: 200, nullable: true}
        street: {type: string, minLength: 1, maxLength: 200}
        postcode: {type: string, minLength: 1, maxLength: 20, example: 8011 AB}
        city: {type: string, minLength: 1, maxLength: 100}
        country: {type: string, minLength: 1, maxLength: 2}
        email: {type: string, maxLength: 254, nullable: true}
        phone: {type: string, maxLength: 40, nullable: true}
        vatNumber: {type: string, maxLength: 40, nullable: true}
        cocNumber: {type: string, maxLength: 40, nullable: true}
        announceEmail: {type: boolean}
        announceSms: {type: boolean}
        parentClientId: {type: string, format: uuid, nullable: true}
        paysOnSite: {type: boolean}
        invoicePerCustomer: {type: boolean}
        leadDays: {type: integer, minimum: 1, maximum: 14, nullable: true}
    WorkObject:
      type: object
      required: [id, relationId, label, address, notes, orders]
      properties:
        id: {type: string, format: uuid}
        relationId: {type: string, format: uuid}
        label: {type: string}
        address: {type: string}
        notes: {type: string, nullable: true}
        orders: {type: array, items: {$ref: '#/components/schemas/Order'}}
    ObjectList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/WorkObject'}}
        nextCursor: {type: string, nullable: true}
    ObjectInput:
      type: object
      description: address defaults to the relation's address.
      required: [relationId, label]
      properties:
        relationId: {type: string, format: uuid}
        label: {type: string, minLength: 1, maxLength: 200}
        address: {type: string, maxLength: 400}
        notes: {type: string, maxLength: 2000, nullable: true}
    ObjectPatch:
      type: object
      properties:
        label: {type: string, minLength: 1, maxLength: 200}
        address: {type: string, minLength: 1, maxLength: 400}
        notes: {type: string, maxLength: 2000, nullable: true}
    Order:
      type: object
      required: [id, objectId, categoryId, description, amountCents, priceIncludesVat, vatRate, vatMode, gAccountPercent]
      properties:
        id: {type: string, format: uuid}
        objectId: {type: string, format: uuid}
        categoryId: {type: string, format: uuid, nullable: true}
        description: {type: string}
        amountCents: {type: integer, format: int64}
        priceIncludesVat: {type: boolean}
        vatRate: {type: integer}
        vatMode: {$ref: '#/components/schemas/VatMode'}
        gAccountPercent: {type: integer, nullable: true}
    OrderInput:
      type: object
      description: vatRate defaults to 21 and vatMode to normal.
      required: [objectId, description, amountCents]
      properties:
        objectId: {type: string, format: uuid}
        categoryId: {type: string, format: uuid, nullable: true}
        description: {type: string, minLength: 1, maxLength: 300}
        priceIncludesVat: {type: boolean}
        vatMode: {$ref: '#/components/schemas/VatMode'}
        amountCents: {type: integer, format: int64, minimum: 0, maximum: 100000000}
        vatRate: {type: integer, minimum: 0, maximum: 21}
        gAccountPercent: {type: integer, minimum: 1, maximum: 100, nullable: true}
    OrderPatch:
      type: object
      properties:
        categoryId: {type: string, format: uuid, nullable: true}
        description: {type: string, minLength: 1, maxLength: 300}
        priceIncludesVat: {type: boolean}
        vatMode: {$ref: '#/components/schemas/VatMode'}
        amountCents: {type: integer, format: int64, minimum: 0, maximum: 100000000}
        vatRate: {type: integer, minimum: 0, maximum: 21}
        gAccountPercent: {type: integer, minimum: 1, maximum: 100, nullable: true}

    # Import and export

    # Series
    Recurrence: {type: string, enum: [none, day, week, month, weekNumbers]}
    RecurrenceRule:
      type: object
      description: interval defaults to 1. weekday is 1 (Monday) to 7 and defaults to that of startDate.
      required: [recurrence, startDate]
      properties:
        recurrence: {$ref: '#/components/schemas/Recurrence'}
        startDate: {type: string, format: date}
        endDate: {type: string, format: date, nullable: true}
        interval: {type: integer, minimum: 1, maximum: 365}
        weekday: {type: integer, minimum: 1, maximum: 7, nullable: true}
        weekNumbers: {type: array, maxItems: 53, items: {type: integer, minimum: 1, maximum: 53}, nullable: true}
        excludedWeekdays: {type: array, maxItems: 6, items: {type: integer, minimum: 1, maximum: 7}, nullable: true}
    SeriesInput:
      type: object
      required: [objectId, employeeId, orderIds, recurrence, startDate, minutes]
      properties:
        objectId: {type: string, format: uuid}
        employeeId: {type: string, format: uuid}
        orderIds: {type: array, minItems: 1, maxItems: 100, uniqueItems: true, items: {type: string, format: uuid}}
        minutes: {type: integer, minimum: 1, maximum: 1440}
        note: {type: string, maxLength: 2000, nullable: true}
        recurrence: {$ref: '#/components/schemas/Recurrence'}
        startDate: {type: string, format: date}
        endDate: {type: string, format: date, nullable: true}
        interval: {type: integer, minimum: 1, maximum: 365}
        weekday: {type: integer, minimum: 1, maximum: 7, nullable: true}
        weekNumbers: {type: array, maxItems: 53, items: {type: integer, minimum: 1, maximum: 53}, nullable: true}
        excludedWeekdays: {type: array, maxItems: 6, items: {type: integer, minimum: 1, maximum: 7}, nullable: true}
    SeriesPatch:
      type: object
      properties:
        expectedUpdatedAt: {type: string, format: date-time, description: The answer is 409 when the series' updatedAt differs.}
        employeeId: {type: string, format: uuid}
        orderIds: {type: array, minItems: 1, maxItems: 100, uniqueItems: true, items: {type: string, format: uuid}}
        minutes: {type: integer, minimum: 1, maximum: 1440}
        note: {type: string, maxLength: 2000, nullable: true}
        recurrence: {$ref: '#/components/schemas/Recurrence'}
        startDate: {type: string, format: date}
        endDate: {type: string, format: date, nullable: true}
        interval: {type: integer, minimum: 1, maximum: 365}
        weekday: {type: integer, minimum: 1, maximum: 7, nullable: true}
        weekNumbers: {type: array, maxItems: 53, items: {type: integer, minimum: 1, maximum: 53}, nullable: true}
        excludedWeekdays: {type: array, maxItems: 6, items: {type: integer, minimum: 1, maximum: 7}, nullable: true}
    SeriesList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Series'}}
        nextCursor: {type: string, nullable: true}
    Series:
      type: object
      required: [id, relationId, objectId, employeeId, employeeName, orderIds, recurrence, interval, weekday, weekNumbers, excludedWeekdays, startDate, endDate, minutes, note, nextDate, updatedAt]
      properties:
        id: {type: string, format: uuid}
        relationId: {type: string, format: uuid}
        employeeName: {type: string}
        nextDate: {type: string, format: date, nullable: true, description: The first unfinished occurrence from today onward.}
        updatedAt: {type: string, format: date-time}
        retainedCount: {type: integer, description: In the response to a change only. The occurrences from today onward that it left as they were.}
        objectId: {type: string, format: uuid}
        employeeId: {type: string, format: uuid}
        orderIds: {type: array, items: {type: string, format: uuid}}
        recurrence: {$ref: '#/components/schemas/Recurrence'}
        interval: {type: integer}
        weekday: {type: integer, nullable: true}
        weekNumbers: {type: array, items: {type: integer}}
        excludedWeekdays: {type: array, items: {type: integer}}
        startDate: {type: string, format: date}
        endDate: {type: string, format: date, nullable: true}
        minutes: {type: integer}
        note: {type: string, nullable: true}
    SeriesPreview:
      type: object
      required: [dates, retainedCount, deferredWeek53Date]
      properties:
        dates: {type: array, items: {type: string, format: date}}
        retainedCount: {type: integer, description: The occurrences from today onward that a change would leave as they are.}
        deferredWeek53Date: {type: string, format: date, nullable: true, description: The rule's next date in week 53 when that is too far away to be generated.}

    # Assignments
    AssignmentStatus: {type: string, enum: [planned, announced, done, skipped, invoiced]}
    Assignment:
      type: object
      description: invoiceId is present for admins only.
      required: [id, seriesId, date, originalDate, employeeId, employeeName, relationId, relationName, phone, objectId, objectLabel, address, objectNotes, minutes, status, note, completionNote, skipReason, doneAt, updatedAt, lines]
      properties:
        id: {type: string, format: uuid}
        seriesId: {type: string, format: uuid}
        date: {type: string, format: date}
        originalDate: {type: string, format: date}
        employeeId: {type: string, format: uuid}
        employeeName: {type: string}
        relationId: {type: string, format: uuid}
        relationName: {type: string}
        phone: {type: string, nullable: true}
        objectId: {type: string, format: uuid}
        objectLabel: {type: string}
        address: {type: string}
        objectNotes: {type: string, nullable: true}
        minutes: {type: integer}
        status: {$ref: '#/components/schemas/AssignmentStatus'}
        note: {type: string, nullable: true}
        completionNote: {type: string, nullable: true}
        skipReason: {type: string, nullable: true}
        doneAt: {type: string, format: date-time, nullable: true}
        updatedAt: {type: string, format: date-time}
        lines: {type: array, items: {$ref: '#/components/schemas/AssignmentLine'}}
        invoiceId: {type: string, format: uuid}
    AssignmentList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Assignment'}}
        nextCursor: {type: string, nullable: true}
    AssignmentLine:
      type: object
      description: waived and the amounts are present for admins only.
      required: [orderId, description, performed]
      properties:
        orderId: {type: string, format: uuid}
        description: {type: string}
        performed: {type: boolean}
        waived: {type: boolean}
        amountCents: {type: integer, format: int64}
        netCents: {type: integer, format: int64}
    AssignmentLinePatch:
      type: object
      properties:
        description: {type: string, minLength: 1, maxLength: 300}
        amountCents: {type: integer, format: int64, minimum: 0, maximum: 100000000, description: Includes VAT when the order's price does.}
        performed: {type: boolean}
        waived: {type: boolean}
    DeletionScope: {type: string, enum: [occurrence, following]}
    AssignmentPatch:
      type: object
      description: date, employeeId, minutes, note and orderIds are for admins only.
      properties:
        expectedUpdatedAt: {type: string, format: date-time, description: The answer is 409 when the assignment's updatedAt differs.}
        date: {type: string, format: date}
        notifyCustomer: {type: boolean, description: False suppresses the message about a new date for announced work. Defaults to true.}
        employeeId: {type: string, format: uuid}
        minutes: {type: integer, minimum: 1, maximum: 1440}
        note: {type: string, maxLength: 2000, nullable: true}
        orderIds: {type: array, minItems: 1, maxItems: 100, uniqueItems: true, items: {type: string, format: uuid}}
        doneAt: {type: string, format: date-time}
        skipReason: {type: string, maxLength: 500, nullable: true}
        completionNote: {type: string, maxLength: 2000, nullable: true}
        status: {type: string, enum: [planned, done, skipped]}

    # Occupancy, rescheduling and absences
    Occupancy:
      type: object
      required: [days]
      properties:
        days: {type: array, items: {$ref: '#/components/schemas/DayOccupancy'}}
    DayOccupancy:
      type: object
      description: Skipped assignments count nowhere. employees is empty without perEmployee.
      required: [date, plannedMinutes, capacityMinutes, assignmentCount, doneCount, netCents, employees]
      properties:
        date: {type: string, format: date}
        plannedMinutes: {type: integer}
        capacityMinutes: {type: integer}
        assignmentCount: {type: integer}
        doneCount: {type: integer}
        netCents: {type: integer, format: int64}
        employees: {type: array, items: {$ref: '#/components/schemas/EmployeeOccupancy'}}
    EmployeeOccupancy:
      type: object
      required: [employeeId, employeeName, plannedMinutes, capacityMinutes, absent]
      properties:
        employeeId: {type: string, format: uuid}
        employeeName: {type: string}
        plannedMinutes: {type: integer}
        capacityMinutes: {type: integer}
        absent: {type: boolean}
    CountedAssignmentList:
      type: object
      required: [items, nextCursor, totalCount]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Assignment'}}
        nextCursor: {type: string, nullable: true}
        totalCount: {type: integer, format: int64}
    ReplanDismissal:
      type: object
      required: [assignmentIds, dismissed]
      properties:
        assignmentIds: {type: array, minItems: 1, maxItems: 2000, uniqueItems: true, items: {type: string, format: uuid}}
        dismissed: {type: boolean}
    RescheduleInput:
      type: object
      description: Needs date, employeeId or both. With spread, the work fills the free capacity from date to the end of its week. notifyCustomer defaults to true.
      required: [assignmentIds]
      properties:
        assignmentIds: {type: array, minItems: 1, maxItems: 2000, uniqueItems: true, items: {type: string, format: uuid}}
        date: {type: string, format: date}
        employeeId: {type: string, format: uuid}
        spread: {type: boolean}
        notifyCustomer: {type: boolean}
    ReschedulePreview:
      type: object
      description: The minutes are summed over the employees and days that receive work.
      required: [movedCount, announcedCustomerCount, capacityMinutes, plannedMinutesBefore, plannedMinutesAfter, overbookedEmployeeNames, unplacedRelationNames]
      properties:
        movedCount: {type: integer}
        announcedCustomerCount: {type: integer}
        capacityMinutes: {type: integer}
        plannedMinutesBefore: {type: integer}
        plannedMinutesAfter: {type: integer}
        overbookedEmployeeNames: {type: array, items: {type: string}}
        unplacedRelationNames: {type: array, items: {type: string}}
    Reschedule:
      type: object
      required: [changes]
      properties:
        changes: {type: array, maxItems: 2000, items: {$ref: '#/components/schemas/RescheduleChange'}}
    RescheduleChange:
      type: object
      required: [assignmentId, date, employeeId, previous]
      properties:
        assignmentId: {type: string, format: uuid}
        date: {type: string, format: date}
        employeeId: {type: string, format: uuid}
        previous: {$ref: '#/components/schemas/AssignmentSchedule'}
    AssignmentSchedule:
      type: object
      required: [date, employeeId, skipped, skipReason, editedIndividually, replanDismissed]
      properties:
        date: {type: string, format: date}
        employeeId: {type: string, format: uuid}
        skipped: {type: boolean}
        skipReason: {type: string, maxLength: 500, nullable: true}
        editedIndividually: {type: boolean}
        replanDismissed: {type: boolean}
    RouteOrder:
      type: object
      required: [objectIds]
      properties:
        objectIds: {type: array, minItems: 1, maxItems: 2000, uniqueItems: true, items: {type: string, format: uuid}}
    Absence:
      type: object
      description: Without an employee the whole company is closed. unfinishedCount is the work that is still planned in the period.
      required: [id, employeeId, employeeName, startDate, endDate, reason, unfinishedCount]
      properties:
        id: {type: string, format: uuid}
        employeeId: {type: string, format: uuid, nullable: true}
        employeeName: {type: string, nullable: true}
        startDate: {type: string, format: date}
        endDate: {type: string, format: date}
        reason: {type: string, nullable: true}
        unfinishedCount: {type: integer}
    AbsenceList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Absence'}}
        nextCursor: {type: string, nullable: true}
    AbsenceInput:
      type: object
      required: [startDate, endDate]
      properties:
        employeeId: {type: string, format: uuid, nullable: true}
        startDate: {type: string, format: date}
        endDate: {type: string, format: date}
        reason: {type: string, maxLength: 100, nullable: true}
    AbsencePatch:
      type: object
      properties:
        employeeId: {type: string, format: uuid, nullable: true}
        startDate: {type: string, format: date}
        endDate: {type: string, format: date}
        reason: {type: string, maxLength: 100, nullable: true}
    SetupProgress:
      type: object
      required: [hasCompanyDetails, hasRelations, hasAssignments]
      properties:
        hasCompanyDetails: {type: boolean}
        hasRelations: {type: boolean}
        hasAssignments: {type: boolean}

    # Work list and live updates

    # Announcements

    # Invoices
    InvoiceStatus: {type: string, enum: [draft, sent, paid, overdue, credited]}
    UninvoicedRelation:
      type: object
      required: [relationId, relationName, assignmentCount, netCents]
      properties:
        relationId: {type: string, format: uuid}
        relationName: {type: string}
        assignmentCount: {type: integer}
        netCents: {type: integer, format: int64}
    UninvoicedRelationList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/UninvoicedRelation'}}
        nextCursor: {type: string, nullable: true}
    UninvoicedWork:
      type: object
      required: [assignmentId, date, relationName, objectId, objectLabel, employeeName, description, netCents]
      properties:
        assignmentId: {type: string, format: uuid}
        date: {type: string, format: date}
        relationName: {type: string}
        objectId: {type: string, format: uuid}
        objectLabel: {type: string}
        employeeName: {type: string}
        description: {type: string}
        netCents: {type: integer, format: int64}
    UninvoicedWorkList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/UninvoicedWork'}}
        nextCursor: {type: string, nullable: true}
    InvoiceInput:
      type: object
      description: relationId defaults to the paying client or the customer; vatMode and gAccountPercent default from the orders.
      required: [assignmentIds]
      properties:
        relationId: {type: string, format: uuid}
        vatMode: {$ref: '#/components/schemas/VatMode'}
        reference: {type: string, maxLength: 100, nullable: true}
        assignmentIds: {type: array, minItems: 1, maxItems: 5000, uniqueItems: true, items: {type: string, format: uuid}}
        gAccountPercent: {type: integer, minimum: 1, maximum: 100, nullable: true}
    InvoiceTotals:
      type: object
      required: [relationId, netCents, vatCents, gAccountCents, totalCents, rates]
      properties:
        relationId: {type: string, format: uuid}
        netCents: {type: integer, format: int64}
        vatCents: {type: integer, format: int64}
        gAccountCents: {type: integer, format: int64}
        totalCents: {type: integer, format: int64}
        rates: {type: array, items: {$ref: '#/components/schemas/VatRateTotal'}}
    VatRateTotal:
      type: object
      required: [vatRate, netCents, vatCents]
      properties:
        vatRate: {type: integer}
        netCents: {type: integer, format: int64}
        vatCents: {type: integer, format: int64}
    Invoice:
      type: object
      description: lines is absent in lists. deliveryStatus is that of the latest e-mail.
      required: [id, number, relationId, relationName, relationEmail, customerRelationId, date, dueDate, status, vatMode, gAccountPercent, reference, netCents, vatCents, gAccountCents, totalCents, paidCents, outstandingCents, creditedInvoiceId, pdfKey, sentAt, deliveryStatus]
      properties:
        id: {type: string, format: uuid}
        number: {type: string, nullable: true}
        relationId: {type: string, format: uuid}
        relationName: {type: string}
        relationEmail: {type: string, nullable: true}
        customerRelationId: {type: string, format: uuid, nullable: true}
        date: {type: string, format: date}
        dueDate: {type: string, format: date}
        status: {$ref: '#/components/schemas/InvoiceStatus'}
        vatMode: {$ref: '#/components/schemas/VatMode'}
        gAccountPercent: {type: integer, nullable: true}
        reference: {type: string, nullable: true}
        netCents: {type: integer, format: int64}
        vatCents: {type: integer, format: int64}
        gAccountCents: {type: integer, format: int64}
        totalCents: {type: integer, format: int64}
        paidCents: {type: integer, format: int64}
        outstandingCents: {type: integer, format: int64}
        creditedInvoiceId: {type: string, format: uuid, nullable: true}
        pdfKey: {type: string, nullable: true}
        sentAt: {type: string, format: date-time, nullable: true}
        deliveryStatus: {allOf: [{$ref: '#/components/schemas/DeliveryStatus'}], nullable: true}
        lines: {type: array, items: {$ref: '#/components/schemas/InvoiceLine'}}
    InvoiceList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Invoice'}}
        nextCursor: {type: string, nullable: true}
    InvoiceLine:
      type: object
      required: [id, assignmentId, workDate, customerName, objectLabel, description, unitCents, vatRate, vatMode, netCents, vatCents, qty]
      properties:
        id: {type: string, format: uuid}
        assignmentId: {type: string, format: uuid, nullable: true}
        workDate: {type: string, format: date, nullable: true}
        customerName: {type: string}
        objectLabel: {type: string}
        description: {type: string}
        unitCents: {type: integer, format: int64}
        vatRate: {type: integer}
        vatMode: {$ref: '#/components/schemas/VatMode'}
        netCents: {type: integer, format: int64}
        vatCents: {type: integer, format: int64}
        qty: {type: number, format: double}
    SendInvoiceInput:
      type: object
      description: Both default to a text in the company's language.
      properties:
        subject: {type: string, minLength: 1, maxLength: 200}
        message: {type: string, minLength: 1, maxLength: 5000}
    CreditInvoiceInput:
      type: object
      description: rebill returns the work to done; otherwise it is waived.
      properties:
        rebill: {type: boolean}

    # Statistics

    # Accounting and e-invoices

    # Payments
    Payment:
      type: object
      required: [id, invoiceId, relationId, date, amountCents, method]
      properties:
        id: {type: string, format: uuid}
        invoiceId: {type: string, format: uuid}
        relationId: {type: string, format: uuid}
        date: {type: string, format: date}
        amountCents: {type: integer, format: int64}
        method: {type: string}
    PaymentInput:
      type: object
      description: date defaults to today and method to bankTransfer.
      required: [invoiceId, amountCents]
      properties:
        invoiceId: {type: string, format: uuid}
        date: {type: string, format: date}
        method: {type: string, minLength: 1, maxLength: 40}
        amountCents: {type: integer, format: int64, minimum: 1, maximum: 100000000000}
