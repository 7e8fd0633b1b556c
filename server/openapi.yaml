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
    patch:
      operationId: updateProfile
      summary: Changes the signed-in user's preferences
      tags: [users]
      x-access: member
      requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/ProfilePatch'}}}}
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/Profile'}}}}
        default: {$ref: '#/components/responses/Error'}
  /me/password:
    post:
      operationId: changePassword
      summary: Changes the password and revokes the user's other sessions
      tags: [sessions]
      x-access: member
      requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/PasswordChangeInput'}}}}
      responses:
        '204': {description: No content}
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
  /company/logo:
    get:
      operationId: getLogo
      summary: The logo printed on invoices
      tags: [logo]
      x-access: admin
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/Logo'}}}}
        default: {$ref: '#/components/responses/Error'}
    put:
      operationId: uploadLogo
      summary: Replaces the logo with a PNG or JPEG of at most 5 MB and 25 megapixels
      tags: [logo]
      x-access: admin
      requestBody: {required: true, content: {multipart/form-data: {schema: {type: object, required: [file], properties: {file: {type: string, format: binary}}}}}}
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/Logo'}}}}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteLogo
      summary: Removes the logo
      tags: [logo]
      x-access: admin
      responses:
        '204': {description: No content}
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
    post:
      operationId: inviteUser
      summary: Adds a user and e-mails an invitation
      tags: [users, assignments]
      x-access: admin
      requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/UserInput'}}}}
      responses:
        '201': {description: Created, content: {application/json: {schema: {$ref: '#/components/schemas/User'}}}}
        default: {$ref: '#/components/responses/Error'}
  /users/{userId}:
    parameters: [{name: userId, in: path, required: true, schema: {type: string, format: uuid}}]
    get:
      operationId: getUser
      summary: One user
      tags: [users]
      x-access: admin
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/User'}}}}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updateUser
      summary: Changes a user; 409 has code last_admin
      tags: [users, assignments]
      x-access: admin
      requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/UserPatch'}}}}
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/User'}}}}
        default: {$ref: '#/components/responses/Error'}
  /users/{userId}/open-work:
    parameters: [{name: userId, in: path, required: true, schema: {type: string, format: uuid}}]
    get:
      operationId: getOpenWork
      summary: The work that a successor would take over
      tags: [users, assignments, series]
      x-access: admin
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/OpenWork'}}}}
        default: {$ref: '#/components/responses/Error'}
  /users/{userId}/invitation:
    parameters: [{name: userId, in: path, required: true, schema: {type: string, format: uuid}}]
    post:
      operationId: resendInvitation
      summary: E-mails a new invitation, which replaces the previous one
      tags: [users]
      x-access: admin
      responses:
        '204': {description: No content}
        default: {$ref: '#/components/responses/Error'}
  /users/{userId}/deactivate:
    parameters: [{name: userId, in: path, required: true, schema: {type: string, format: uuid}}]
    post:
      operationId: deactivateUser
      summary: Revokes a user's access and reassigns the open work; 409 has code last_admin
      tags: [users, assignments, series]
      x-access: admin
      requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/DeactivationInput'}}}}
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/User'}}}}
        default: {$ref: '#/components/responses/Error'}
  /users/{userId}/reactivate:
    parameters: [{name: userId, in: path, required: true, schema: {type: string, format: uuid}}]
    post:
      operationId: reactivateUser
      summary: Restores a user's access
      tags: [users, assignments]
      x-access: admin
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/User'}}}}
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
    post:
      operationId: createCategory
      summary: Adds a work category
      tags: [categories]
      x-access: admin
      requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/CategoryInput'}}}}
      responses:
        '201': {description: Created, content: {application/json: {schema: {$ref: '#/components/schemas/Category'}}}}
        default: {$ref: '#/components/responses/Error'}
  /categories/{categoryId}:
    parameters: [{name: categoryId, in: path, required: true, schema: {type: string, format: uuid}}]
    get:
      operationId: getCategory
      summary: One work category
      tags: [categories]
      x-access: admin
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/Category'}}}}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: renameCategory
      summary: Renames a work category
      tags: [categories, relations, invoices]
      x-access: admin
      requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/CategoryInput'}}}}
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/Category'}}}}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteCategory
      summary: Takes a category off its orders and deletes it, or archives it when finished work refers to it
      tags: [categories, relations, assignments]
      x-access: admin
      responses:
        '200': {description: The entity as it was before the deletion, content: {application/json: {schema: {$ref: '#/components/schemas/Category'}}}}
        default: {$ref: '#/components/responses/Error'}

  # Relations, objects and orders
  /relations:
    get:
      operationId: listRelations
      summary: Relations by name; the active ones unless status says otherwise
      tags: [relations]
      x-access: admin
      parameters:
        - {name: search, in: query, schema: {type: string, maxLength: 200}}
        - {name: kind, in: query, schema: {$ref: '#/components/schemas/RelationKind'}}
        - {name: status, in: query, schema: {$ref: '#/components/schemas/RelationStatus'}}
        - {name: parentClientId, in: query, schema: {type: string, format: uuid}}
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
  /relations/counts:
    get:
      operationId: countRelations
      summary: The number of relations behind each list filter
      tags: [relations]
      x-access: admin
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/RelationCounts'}}}}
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
      summary: Changes, deactivates or reactivates a relation
      tags: [relations, assignments, invoices]
      x-access: admin
      requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/RelationPatch'}}}}
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/Relation'}}}}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteRelation
      summary: Deletes a relation with its work, or deactivates it when an invoice refers to it
      tags: [relations, assignments, invoices]
      x-access: admin
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/Relation'}}}}
        default: {$ref: '#/components/responses/Error'}
  /relations/{relationId}/summary:
    parameters: [{name: relationId, in: path, required: true, schema: {type: string, format: uuid}}]
    get:
      operationId: getRelationSummary
      summary: A relation's balances, and what deleting it would remove
      tags: [relations]
      x-access: admin
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/RelationSummary'}}}}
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
    delete:
      operationId: deleteObject
      summary: Deletes an object with its unfinished work; archives it when it has finished work
      tags: [relations, assignments]
      x-access: admin
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/WorkObject'}}}}
        default: {$ref: '#/components/responses/Error'}
  /objects/{objectId}/visits:
    parameters: [{name: objectId, in: path, required: true, schema: {type: string, format: uuid}}]
    get:
      operationId: listObjectVisits
      summary: An object's past assignments, latest first
      tags: [assignments]
      x-access: admin
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/ObjectVisitList'}}}}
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
    delete:
      operationId: deleteOrder
      summary: Removes an order from series and unfinished work; archives it when finished work uses it
      tags: [relations, assignments]
      x-access: admin
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/Order'}}}}
        default: {$ref: '#/components/responses/Error'}

  # Import and export
  /imports:
    get:
      operationId: listImports
      summary: Past imports, latest first
      tags: [imports]
      x-access: admin
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/ImportList'}}}}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createImport
      summary: Imports an XLSX or CSV file; a dry run writes nothing
      tags: [imports, relations, assignments, categories]
      x-access: admin
      parameters:
        - {name: dryRun, in: query, schema: {type: boolean}}
        - {name: charset, in: query, description: Of a CSV file without a byte-order mark., schema: {$ref: '#/components/schemas/Charset'}}
        - {name: pricesIncludeVat, in: query, description: Applies to the rows that do not say., schema: {type: boolean}}
        - {name: language, in: query, description: Defaults to the company's., schema: {$ref: '#/components/schemas/Language'}}
      requestBody: {required: true, content: {multipart/form-data: {schema: {type: object, required: [file], properties: {file: {type: string, format: binary}}}}}}
      responses:
        '200': {description: Dry run, content: {application/json: {schema: {$ref: '#/components/schemas/ImportJob'}}}}
        '201': {description: Created, content: {application/json: {schema: {$ref: '#/components/schemas/ImportJob'}}}}
        default: {$ref: '#/components/responses/Error'}
  /imports/template:
    get:
      operationId: downloadImportTemplate
      summary: The empty import workbook
      tags: [imports]
      x-access: admin
      parameters:
        - {name: language, in: query, description: Defaults to the company's., schema: {$ref: '#/components/schemas/Language'}}
      responses:
        '200': {description: OK, content: {application/vnd.openxmlformats-officedocument.spreadsheetml.sheet: {schema: {type: string, format: binary}}}}
        default: {$ref: '#/components/responses/Error'}
  /imports/export:
    get:
      operationId: downloadRelationExport
      summary: All relations, objects, orders and running series in the template's columns
      tags: [relations]
      x-access: admin
      parameters:
        - {name: language, in: query, description: Defaults to the company's., schema: {$ref: '#/components/schemas/Language'}}
      responses:
        '200': {description: OK, content: {application/vnd.openxmlformats-officedocument.spreadsheetml.sheet: {schema: {type: string, format: binary}}}}
        default: {$ref: '#/components/responses/Error'}
  /imports/help:
    post:
      operationId: requestImportHelp
      summary: E-mails a file to the provider's support address
      tags: [imports]
      x-access: admin
      requestBody: {required: true, content: {multipart/form-data: {schema: {type: object, required: [file], properties: {file: {type: string, format: binary}}}}}}
      responses:
        '204': {description: No content}
        default: {$ref: '#/components/responses/Error'}
  /imports/{importId}:
    parameters: [{name: importId, in: path, required: true, schema: {type: string, format: uuid}}]
    get:
      operationId: getImport
      summary: A past import with its errors
      tags: [imports]
      x-access: admin
      parameters:
        - {name: language, in: query, description: Defaults to the company's., schema: {$ref: '#/components/schemas/Language'}}
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/ImportJob'}}}}
        default: {$ref: '#/components/responses/Error'}
  /imports/{importId}/rejected-rows:
    parameters: [{name: importId, in: path, required: true, schema: {type: string, format: uuid}}]
    get:
      operationId: downloadRejectedRows
      summary: The rejected rows with their reasons, to correct and import again
      tags: [imports]
      x-access: admin
      parameters:
        - {name: language, in: query, description: Defaults to the company's., schema: {$ref: '#/components/schemas/Language'}}
      responses:
        '200': {description: OK, content: {application/vnd.openxmlformats-officedocument.spreadsheetml.sheet: {schema: {type: string, format: binary}}}}
        default: {$ref: '#/components/responses/Error'}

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
        '200': {description: The entity as it was before the deletion, content: {application/json: {schema: {$ref: '#/components/schemas/Series'}}}}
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
        '200': {description: The entity as it was before the deletion, content: {application/json: {schema: {$ref: '#/components/schemas/Assignment'}}}}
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
        '200': {description: The entity as it was before the deletion, content: {application/json: {schema: {$ref: '#/components/schemas/Absence'}}}}
        default: {$ref: '#/components/responses/Error'}
  /planning-status:
    get:
      operationId: getPlanningStatus
      summary: The sizes of the overdue and replan lists, and which first steps the company has taken
      tags: [company, relations, assignments]
      x-access: admin
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/PlanningStatus'}}}}
        default: {$ref: '#/components/responses/Error'}

  # Work list and live updates
  # GET /events is a WebSocket, which OpenAPI cannot describe: see docs/rules/offline.md.
  /work-list:
    get:
      operationId: listOwnWork
      summary: The caller's work of this week and next, their overdue work, and older work that they closed today
      tags: [assignments]
      x-access: member
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/AssignmentList'}}}}
        default: {$ref: '#/components/responses/Error'}
  /overdue-counts:
    get:
      operationId: listOverdueCounts
      summary: The overdue count at each of the next seven 08:00 reminders, if no more work is finished
      tags: [assignments]
      x-access: admin
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/OverdueCountList'}}}}
        default: {$ref: '#/components/responses/Error'}
  /refused-work:
    get:
      operationId: listRefusedWork
      summary: Refused Done reports that await a decision, oldest first
      tags: [refusedWork, assignments]
      x-access: admin
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/RefusedWorkList'}}}}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: reportRefusedWork
      summary: Keeps a refused Done for an assignment that is or was the caller's
      tags: [refusedWork]
      x-access: member
      requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/RefusedWorkInput'}}}}
      responses:
        '204': {description: No content}
        default: {$ref: '#/components/responses/Error'}
  /refused-work/{refusedWorkId}:
    parameters: [{name: refusedWorkId, in: path, required: true, schema: {type: string, format: uuid}}]
    delete:
      operationId: dismissRefusedWork
      summary: Discards the report and leaves the planning as it is
      tags: [refusedWork]
      x-access: admin
      responses:
        '204': {description: No content}
        default: {$ref: '#/components/responses/Error'}
  /refused-work/{refusedWorkId}/accept:
    parameters: [{name: refusedWorkId, in: path, required: true, schema: {type: string, format: uuid}}]
    post:
      operationId: acceptRefusedWork
      summary: Records the work as done, recreating a deleted assignment
      tags: [refusedWork, assignments, relations, invoices]
      x-access: admin
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/Assignment'}}}}
        default: {$ref: '#/components/responses/Error'}

  # Announcements
  /message-settings:
    get:
      operationId: getMessageSettings
      summary: Channels, lead days and templates
      tags: [company]
      x-access: admin
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/MessageSettings'}}}}
        default: {$ref: '#/components/responses/Error'}
    put:
      operationId: updateMessageSettings
      summary: Replaces the channels, lead days and templates
      tags: [company]
      x-access: admin
      requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/MessageSettingsInput'}}}}
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/MessageSettings'}}}}
        default: {$ref: '#/components/responses/Error'}
  /message-settings/preview:
    post:
      operationId: previewMessage
      summary: Fills templates with example values and counts the SMS parts
      tags: [messagePreview]
      x-access: admin
      requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/MessageTexts'}}}}
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/MessagePreview'}}}}
        default: {$ref: '#/components/responses/Error'}
  /message-settings/test:
    post:
      operationId: sendTestMessage
      summary: Sends the preview to the caller's e-mail address, or to phone
      tags: [announcements]
      x-access: admin
      requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/TestMessageInput'}}}}
      responses:
        '204': {description: No content}
        default: {$ref: '#/components/responses/Error'}
  /announcements:
    get:
      operationId: listAnnouncements
      summary: The message log, newest first
      tags: [announcements, assignments]
      x-access: admin
      parameters:
        - {name: assignmentId, in: query, schema: {type: string, format: uuid}}
        - {name: relationId, in: query, schema: {type: string, format: uuid}}
        - {name: status, in: query, schema: {$ref: '#/components/schemas/AnnouncementStatus'}}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/AnnouncementList'}}}}
        default: {$ref: '#/components/responses/Error'}
  /announcements/{announcementId}/retry:
    parameters: [{name: announcementId, in: path, required: true, schema: {type: string, format: uuid}}]
    post:
      operationId: retryAnnouncement
      summary: Queues a failed message again, with the current template and contact details
      tags: [announcements, assignments]
      x-access: admin
      responses:
        '204': {description: No content}
        default: {$ref: '#/components/responses/Error'}

  # Invoices
  /uninvoiced-relations:
    get:
      operationId: listUninvoicedRelations
      summary: Customers with finished, uninvoiced work, and the clients that pay for them
      tags: [invoices, assignments]
      x-access: admin
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/UninvoicedRelationList'}}}}
        default: {$ref: '#/components/responses/Error'}
  /uninvoiced-work:
    get:
      operationId: listUninvoicedWork
      summary: Finished, uninvoiced work of a relation and of the customers it pays for
      tags: [invoices, assignments]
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
        - {name: search, in: query, description: Matches the number and reference and both relations., schema: {type: string, maxLength: 200}}
        - {name: unpaid, in: query, description: Only invoices with an amount left to pay., schema: {type: boolean}}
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
      tags: [invoiceTotals, assignments, relations, company]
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
    patch:
      operationId: updateInvoice
      summary: Changes a draft; an issued invoice answers 409
      tags: [invoices]
      x-access: admin
      requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/InvoicePatch'}}}}
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/Invoice'}}}}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteInvoice
      summary: Deletes a draft and returns its assignments to done
      tags: [invoices, assignments, relations]
      x-access: admin
      responses:
        '200': {description: The entity as it was before the deletion, content: {application/json: {schema: {$ref: '#/components/schemas/Invoice'}}}}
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
  /invoices/{invoiceId}/email:
    parameters: [{name: invoiceId, in: path, required: true, schema: {type: string, format: uuid}}]
    get:
      operationId: getInvoiceEmail
      summary: The default subject and message for sending an invoice
      tags: [invoices]
      x-access: admin
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/InvoiceEmail'}}}}
        default: {$ref: '#/components/responses/Error'}
  /invoices/{invoiceId}/retry-delivery:
    parameters: [{name: invoiceId, in: path, required: true, schema: {type: string, format: uuid}}]
    post:
      operationId: retryInvoiceDelivery
      summary: Queues the invoice's failing e-mail again, to the recipient's current address
      tags: [invoices]
      x-access: admin
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/Invoice'}}}}
        default: {$ref: '#/components/responses/Error'}
  /invoice-summary:
    get:
      operationId: getInvoiceSummary
      summary: Balances and uninvoiced work of the company or of one relation
      tags: [invoices, assignments]
      x-access: admin
      parameters:
        - {name: relationId, in: query, schema: {type: string, format: uuid}}
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/InvoiceSummary'}}}}
        default: {$ref: '#/components/responses/Error'}
  /invoice-proposals:
    get:
      operationId: listInvoiceProposals
      summary: The invoices that a batch would create from the finished work in a period
      tags: [invoices, assignments, relations, company]
      x-access: admin
      parameters:
        - {name: from, in: query, schema: {type: string, format: date}}
        - {name: to, in: query, schema: {type: string, format: date}}
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/InvoiceProposalList'}}}}
        default: {$ref: '#/components/responses/Error'}
  /invoice-batches:
    post:
      operationId: createInvoiceBatch
      summary: Starts issuing and sending the proposals for the assignments in the background
      tags: [invoices]
      x-access: admin
      requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/InvoiceBatchInput'}}}}
      responses:
        '202': {description: Accepted, content: {application/json: {schema: {$ref: '#/components/schemas/InvoiceBatch'}}}}
        default: {$ref: '#/components/responses/Error'}
  /invoice-batches/{batchId}:
    parameters: [{name: batchId, in: path, required: true, schema: {type: string, format: uuid}}]
    get:
      operationId: getInvoiceBatch
      summary: The progress of a batch and its result per recipient
      tags: [invoices]
      x-access: admin
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/InvoiceBatch'}}}}
        default: {$ref: '#/components/responses/Error'}
  /invoice-batches/{batchId}/pdf:
    parameters: [{name: batchId, in: path, required: true, schema: {type: string, format: uuid}}]
    get:
      operationId: downloadInvoiceBatchPdf
      summary: One PDF with the batch's invoices to recipients without an e-mail address
      tags: [invoices]
      x-access: admin
      responses:
        '200': {description: OK, content: {application/pdf: {schema: {type: string, format: binary}}}}
        default: {$ref: '#/components/responses/Error'}

  # Statistics
  /stats:
    get:
      operationId: getStatistics
      summary: Realized and expected turnover, excluding VAT, of the period that holds date
      tags: [assignments, invoices, categories]
      x-access: admin
      parameters:
        - {name: period, in: query, required: true, schema: {$ref: '#/components/schemas/StatisticsPeriod'}}
        - {name: date, in: query, required: true, schema: {type: string, format: date}}
        - {name: basis, in: query, description: Dates realized turnover; defaults to invoiceDate., schema: {$ref: '#/components/schemas/TurnoverBasis'}}
        - {name: relationId, in: query, schema: {type: string, format: uuid}}
        - {name: relationLimit, in: query, description: The number of relations to name; defaults to 20., schema: {type: integer, minimum: 1, maximum: 20000}}
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/Statistics'}}}}
        default: {$ref: '#/components/responses/Error'}

  # Accounting and e-invoices
  /invoices/{invoiceId}/ubl:
    parameters: [{name: invoiceId, in: path, required: true, schema: {type: string, format: uuid}}]
    get:
      operationId: downloadInvoiceUbl
      summary: An issued invoice as Peppol BIS Billing 3, or as SI-UBL with a G-account
      tags: [invoices]
      x-access: admin
      responses:
        '200': {description: OK, content: {application/xml: {schema: {type: string, format: binary}}}}
        default: {$ref: '#/components/responses/Error'}
  /accounting/summary:
    get:
      operationId: getAccountingSummary
      summary: What the exports of a period hold
      tags: [invoices]
      x-access: admin
      parameters:
        - {name: from, in: query, required: true, schema: {type: string, format: date}}
        - {name: to, in: query, required: true, schema: {type: string, format: date}}
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/AccountingSummary'}}}}
        default: {$ref: '#/components/responses/Error'}
  /accounting/journal:
    get:
      operationId: downloadJournal
      summary: Invoices, credits and payments as balanced entries; refused while accountingLink is off
      tags: [invoices]
      x-access: admin
      parameters:
        - {name: from, in: query, required: true, schema: {type: string, format: date}}
        - {name: to, in: query, required: true, schema: {type: string, format: date}}
      responses:
        '200': {description: OK, content: {text/csv: {schema: {type: string, format: binary}}}}
        default: {$ref: '#/components/responses/Error'}
  /accounting/archive:
    get:
      operationId: downloadInvoiceArchive
      summary: The PDF and UBL files of the invoices dated in a period
      tags: [invoices]
      x-access: admin
      parameters:
        - {name: from, in: query, required: true, schema: {type: string, format: date}}
        - {name: to, in: query, required: true, schema: {type: string, format: date}}
      responses:
        '200': {description: OK, content: {application/zip: {schema: {type: string, format: binary}}}}
        default: {$ref: '#/components/responses/Error'}
  /accounting/ledger-codes:
    get:
      operationId: getLedgerCodes
      summary: The journal's code for each account
      tags: [ledgerCodes, company]
      x-access: admin
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/LedgerCodes'}}}}
        default: {$ref: '#/components/responses/Error'}
    put:
      operationId: saveLedgerCodes
      summary: Stores the ledger codes
      tags: [ledgerCodes]
      x-access: admin
      requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/LedgerCodes'}}}}
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/LedgerCodes'}}}}
        default: {$ref: '#/components/responses/Error'}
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
    get:
      operationId: listPayments
      summary: Payments and refunds, newest first
      tags: [invoices]
      x-access: admin
      parameters:
        - {name: relationId, in: query, schema: {type: string, format: uuid}}
        - {name: invoiceId, in: query, schema: {type: string, format: uuid}}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/PaymentList'}}}}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createPayment
      summary: Records a payment on an issued invoice
      tags: [invoices, relations]
      x-access: admin
      requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/PaymentInput'}}}}
      responses:
        '201': {description: Created, content: {application/json: {schema: {$ref: '#/components/schemas/Payment'}}}}
        default: {$ref: '#/components/responses/Error'}
  /payments/{paymentId}:
    parameters: [{name: paymentId, in: path, required: true, schema: {type: string, format: uuid}}]
    get:
      operationId: getPayment
      summary: One payment
      tags: [invoices]
      x-access: admin
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/Payment'}}}}
        default: {$ref: '#/components/responses/Error'}
    patch:
      operationId: updatePayment
      summary: Corrects a payment; a refund or a balance transfer answers 409
      tags: [invoices, relations]
      x-access: admin
      requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/PaymentPatch'}}}}
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/Payment'}}}}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deletePayment
      summary: Deletes a payment, or both sides of a balance transfer
      tags: [invoices, relations]
      x-access: admin
      responses:
        '200': {description: The entity as it was before the deletion, content: {application/json: {schema: {$ref: '#/components/schemas/Payment'}}}}
        default: {$ref: '#/components/responses/Error'}
  /invoices/mark-paid:
    post:
      operationId: markInvoicesPaid
      summary: Records a payment of the remaining balance of each invoice that has one
      tags: [invoices, relations]
      x-access: admin
      requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/MarkPaidInput'}}}}
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/PaymentList'}}}}
        default: {$ref: '#/components/responses/Error'}
  /invoices/{invoiceId}/refund:
    parameters: [{name: invoiceId, in: path, required: true, schema: {type: string, format: uuid}}]
    post:
      operationId: refundInvoice
      summary: Records that an invoice's credit balance was paid back
      tags: [invoices, relations]
      x-access: admin
      requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/RefundInput'}}}}
      responses:
        '201': {description: Created, content: {application/json: {schema: {$ref: '#/components/schemas/Payment'}}}}
        default: {$ref: '#/components/responses/Error'}
  /invoices/{invoiceId}/transfer-balance:
    parameters: [{name: invoiceId, in: path, required: true, schema: {type: string, format: uuid}}]
    post:
      operationId: transferInvoiceBalance
      summary: Moves an invoice's credit balance to an unpaid invoice of the same relation
      tags: [invoices, relations]
      x-access: admin
      requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/BalanceTransferInput'}}}}
      responses:
        '201': {description: Created, content: {application/json: {schema: {$ref: '#/components/schemas/Payment'}}}}
        default: {$ref: '#/components/responses/Error'}
  /payment-reminders:
    post:
      operationId: sendPaymentReminders
      summary: E-mails a reminder for each overdue invoice, at most once a day
      tags: [invoices]
      x-access: admin
      requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/PaymentReminderInput'}}}}
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/PaymentReminderResult'}}}}
        default: {$ref: '#/components/responses/Error'}
  /payment-reminder-template:
    get:
      operationId: getPaymentReminderTemplate
      summary: The company's reminder text, or the default
      tags: [paymentReminderTemplate, company]
      x-access: admin
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/PaymentReminderTemplate'}}}}
        default: {$ref: '#/components/responses/Error'}
    put:
      operationId: savePaymentReminderTemplate
      summary: Stores the reminder text
      tags: [paymentReminderTemplate]
      x-access: admin
      requestBody: {required: true, content: {application/json: {schema: {$ref: '#/components/schemas/PaymentReminderTemplateInput'}}}}
      responses:
        '200': {description: OK, content: {application/json: {schema: {$ref: '#/components/schemas/PaymentReminderTemplate'}}}}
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
      required: [id, companyId, role, name, email, language, overdueEmail, companyName, country]
      properties:
        id: {type: string, format: uuid}
        companyId: {type: string, format: uuid}
        role: {$ref: '#/components/schemas/Role'}
        name: {type: string}
        email: {type: string}
        language: {$ref: '#/components/schemas/Language'}
        overdueEmail: {type: boolean}
        companyName: {type: string}
        country: {$ref: '#/components/schemas/Country'}
    ProfilePatch:
      type: object
      properties:
        language: {$ref: '#/components/schemas/Language'}
        overdueEmail: {type: boolean}
    PasswordChangeInput:
      type: object
      required: [currentPassword, password]
      properties:
        currentPassword: {type: string, minLength: 1, maxLength: 1000}
        password: {type: string, minLength: 1, maxLength: 1000}

    # Company, users and categories
    InvoiceLayout: {type: string, enum: [windowCleaning, cleaningCompany]}
    Company:
      type: object
      required: [id, name, country, language, street, postcode, city, phone, replyToEmail, legalFooter, vatNumber, cocNumber, iban, gAccountIban, invoicePrefix, invoicePrefixInUse, nextInvoiceNo, paymentTermDays, layout, accountingLink, announceEmail, announceSms]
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
        invoicePrefixInUse: {type: boolean, description: An issued invoice has this prefix; nextInvoiceNo then changes only with the prefix.}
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
        invoicePrefix: {type: string, maxLength: 12}
        nextInvoiceNo: {type: integer, minimum: 1, maximum: 99999999}
    Logo:
      type: object
      required: [jpeg]
      properties:
        jpeg: {type: string, format: byte, nullable: true}
    User:
      type: object
      required: [id, role, name, email, active, invitationPending, capacityMinutes]
      properties:
        id: {type: string, format: uuid}
        role: {$ref: '#/components/schemas/Role'}
        name: {type: string}
        email: {type: string}
        active: {type: boolean}
        invitationPending: {type: boolean}
        capacityMinutes: {type: array, description: Monday to Sunday., items: {type: integer}}
    UserInput:
      type: object
      required: [name, email, role]
      properties:
        name: {type: string, minLength: 1, maxLength: 200}
        email: {type: string, minLength: 1, maxLength: 254}
        role: {$ref: '#/components/schemas/Role'}
        capacityMinutes: {type: array, minItems: 7, maxItems: 7, description: Monday to Sunday., items: {type: integer, minimum: 0, maximum: 1440}}
    UserPatch:
      type: object
      properties:
        name: {type: string, minLength: 1, maxLength: 200}
        email: {type: string, minLength: 1, maxLength: 254, description: Changes only while the invitation is pending; the new address is invited.}
        role: {$ref: '#/components/schemas/Role'}
        capacityMinutes: {type: array, minItems: 7, maxItems: 7, description: Monday to Sunday., items: {type: integer, minimum: 0, maximum: 1440}}
    OpenWork:
      type: object
      required: [assignmentCount, seriesCount]
      properties:
        assignmentCount: {type: integer}
        seriesCount: {type: integer}
    DeactivationInput:
      type: object
      properties:
        successorId: {type: string, format: uuid, description: Required when the user has open work.}
    UserList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/User'}}
        nextCursor: {type: string, nullable: true}
    Category:
      type: object
      required: [id, name, orderCount]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        orderCount: {type: integer}
    CategoryInput:
      type: object
      required: [name]
      properties:
        name: {type: string, minLength: 1, maxLength: 100}
    CategoryList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Category'}}
        nextCursor: {type: string, nullable: true}

    # Relations, objects and orders
    RelationKind: {type: string, enum: [client, customer]}
    RelationStatus: {type: string, enum: [active, inactive, nothingPlanned, paymentOverdue]}
    Relation:
      type: object
      required: [id, kind, name, contactPerson, street, postcode, city, country, email, phone, vatNumber, cocNumber, announceEmail, announceSms, leadDays, parentClientId, parentClientName, paysOnSite, invoicePerCustomer, active, createdAt, nextVisitDate, nothingPlanned, overdueCents, customerCount]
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
        nextVisitDate: {type: string, format: date, nullable: true}
        nothingPlanned: {type: boolean, description: The relation is active and has orders but no future work.}
        overdueCents: {type: integer, format: int64}
        customerCount: {type: integer, description: The number of active customers that this client pays for.}
    RelationCounts:
      type: object
      required: [customerCount, clientCount, inactiveCount, nothingPlannedCount, paymentOverdueCount]
      properties:
        customerCount: {type: integer}
        clientCount: {type: integer}
        inactiveCount: {type: integer}
        nothingPlannedCount: {type: integer}
        paymentOverdueCount: {type: integer}
    RelationSummary:
      type: object
      required: [toInvoiceCents, outstandingCents, creditCents, hasInvoices, objectCount, unfinishedCount, uninvoicedCount]
      properties:
        toInvoiceCents: {type: integer, format: int64, description: Net amount of finished work; a client's includes that of its customers.}
        outstandingCents: {type: integer, format: int64}
        creditCents: {type: integer, format: int64, description: The credit balances that outstandingCents deducts.}
        hasInvoices: {type: boolean}
        objectCount: {type: integer}
        unfinishedCount: {type: integer}
        uninvoicedCount: {type: integer}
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
        withObject: {type: boolean, description: Also creates an object at the relation's address.}
        amountCents: {type: integer, format: int64, minimum: 0, maximum: 100000000, nullable: true, description: Also creates that object with one order at this price.}
        priceIncludesVat: {type: boolean}
    RelationPatch:
      type: object
      properties:
        active: {type: boolean}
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
        amountCents: {type: integer, format: int64, minimum: 0, maximum: 100000000, nullable: true, description: Also creates one order at this price.}
        priceIncludesVat: {type: boolean}
    ObjectPatch:
      type: object
      properties:
        label: {type: string, minLength: 1, maxLength: 200}
        address: {type: string, minLength: 1, maxLength: 400}
        notes: {type: string, maxLength: 2000, nullable: true}
    ObjectVisit:
      type: object
      required: [assignmentId, date, status, employeeName, netCents, remark]
      properties:
        assignmentId: {type: string, format: uuid}
        date: {type: string, format: date}
        status: {$ref: '#/components/schemas/AssignmentStatus'}
        employeeName: {type: string}
        netCents: {type: integer, format: int64}
        remark: {type: string, nullable: true, description: The skip reason or the completion note.}
    ObjectVisitList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/ObjectVisit'}}
        nextCursor: {type: string, nullable: true}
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
    Charset: {type: string, enum: [utf-8, windows-1252]}
    ImportJob:
      type: object
      description: rows and rejected count rows; created counts relations. id is null in a dry run.
      required: [id, fileName, rows, created, rejected, errors, createdAt]
      properties:
        id: {type: string, format: uuid, nullable: true}
        fileName: {type: string}
        rows: {type: integer}
        created: {type: integer}
        rejected: {type: integer}
        errors: {type: array, items: {$ref: '#/components/schemas/ImportError'}}
        createdAt: {type: string, format: date-time}
        contents: {$ref: '#/components/schemas/ImportContents'}
    ImportError:
      type: object
      required: [row, field, reason, sheet, name, detail, message]
      properties:
        row: {type: integer}
        field: {type: string}
        reason: {type: string}
        sheet: {type: string, description: Empty for a CSV file.}
        name: {type: string}
        detail: {type: string, description: 'The cell''s text, or the row or relation that it conflicts with.'}
        message: {type: string, description: The reason in the requested language.}
    ImportContents:
      type: object
      description: What the accepted rows hold. Only the response to an upload has it.
      required: [objectCount, orderCount, seriesCount, visitCount, dependsOnVatChoice, unrecognizedColumns, notices, sampleRows]
      properties:
        objectCount: {type: integer}
        orderCount: {type: integer}
        seriesCount: {type: integer}
        visitCount: {type: integer}
        dependsOnVatChoice: {type: boolean, description: A price depends on pricesIncludeVat.}
        unrecognizedColumns: {type: array, items: {type: string}}
        notices: {type: array, items: {$ref: '#/components/schemas/ImportNotice'}}
        sampleRows: {type: array, items: {$ref: '#/components/schemas/ImportSampleRow'}}
    ImportNoticeCode: {type: string, enum: [ignoredSheet, dayFirst, noPrice, noFirstDate, pastDate, unknownEmployee, newCategory]}
    ImportNotice:
      type: object
      required: [code, count, examples]
      properties:
        code: {$ref: '#/components/schemas/ImportNoticeCode'}
        count: {type: integer}
        examples: {type: array, items: {type: string}}
    ImportSampleRow:
      type: object
      required: [row, name, street]
      properties:
        row: {type: integer}
        name: {type: string}
        street: {type: string}
        amountCents: {type: integer, format: int64}
        rule: {$ref: '#/components/schemas/RecurrenceRule'}
    ImportSummary:
      type: object
      required: [id, fileName, rows, created, rejected, createdAt]
      properties:
        id: {type: string, format: uuid}
        fileName: {type: string}
        rows: {type: integer}
        created: {type: integer}
        rejected: {type: integer}
        createdAt: {type: string, format: date-time}
    ImportList:
      type: object
      required: [items, nextCursor, isHelpAvailable]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/ImportSummary'}}
        nextCursor: {type: string, nullable: true}
        isHelpAvailable: {type: boolean, description: The provider has a support address.}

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
        onSitePaymentMethod: {$ref: '#/components/schemas/OnSitePaymentMethod'}
        amountToCollectCents: {type: integer, format: int64, description: 'Including VAT. Only for a relation that pays on site, in the work list and in a single assignment.'}
        updatedAt: {type: string, format: date-time}
        failedChannels: {type: array, description: Present for admins when a message about the assignment can be retried., items: {$ref: '#/components/schemas/Channel'}}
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
        amountToCollectCents: {type: integer, format: int64, description: The line's share of the assignment's amount if it is performed.}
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
        unperformedOrderIds: {type: array, maxItems: 100, items: {type: string, format: uuid}, example: [], description: The unticked lines; all others are performed. Ids that are not on the assignment are ignored.}
        onSitePaymentMethod: {$ref: '#/components/schemas/OnSitePaymentMethod'}
        onSitePaymentCents: {type: integer, format: int64, minimum: 0, maximum: 12100000000, description: What was received with onSitePaymentMethod. Defaults to the current amount to collect.}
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
    PlanningStatus:
      type: object
      required: [overdueCount, replanCount, hasCompanyDetails, hasRelations, hasAssignments]
      properties:
        overdueCount: {type: integer}
        replanCount: {type: integer}
        hasCompanyDetails: {type: boolean}
        hasRelations: {type: boolean}
        hasAssignments: {type: boolean}

    # Work list and live updates
    OverdueCount:
      type: object
      required: [remindAt, count]
      properties:
        remindAt: {type: string, format: date-time}
        count: {type: integer}
    OverdueCountList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/OverdueCount'}}
        nextCursor: {type: string, nullable: true}
    OnSitePaymentMethod: {type: string, enum: [cash, card]}
    RefusedWorkInput:
      type: object
      description: relationName and address identify the work if its relation has been deleted.
      required: [assignmentId, relationName, address, doneAt]
      properties:
        assignmentId: {type: string, format: uuid}
        relationName: {type: string, minLength: 1, maxLength: 200}
        address: {type: string, minLength: 1, maxLength: 400}
        doneAt: {type: string, format: date-time}
        completionNote: {type: string, maxLength: 2000, nullable: true}
        unperformedOrderIds: {type: array, maxItems: 100, items: {type: string, format: uuid}, example: []}
        onSitePaymentMethod: {$ref: '#/components/schemas/OnSitePaymentMethod'}
        onSitePaymentCents: {type: integer, format: int64, minimum: 0, maximum: 12100000000, description: What was received with onSitePaymentMethod. Defaults to the current amount to collect.}
    RefusedWork:
      type: object
      required: [id, employeeName, relationName, address, doneAt, completionNote, assignmentState]
      properties:
        id: {type: string, format: uuid}
        employeeName: {type: string}
        relationName: {type: string}
        address: {type: string}
        doneAt: {type: string, format: date-time}
        completionNote: {type: string, nullable: true}
        onSitePaymentMethod: {$ref: '#/components/schemas/OnSitePaymentMethod'}
        assignmentState: {type: string, enum: [open, done, invoiced, deleted, ordersDeleted]}
    RefusedWorkList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/RefusedWork'}}
        nextCursor: {type: string, nullable: true}

    # Announcements
    AnnouncementKind: {type: string, enum: [announcement, moved, cancelled]}
    AnnouncementStatus: {type: string, enum: [queued, sent, failed, skipped, cancelled]}
    MessageTexts:
      type: object
      description: The placeholders are {relation}, {date}, {week} and {object}.
      required: [emailSubject, emailBody, smsBody]
      properties:
        emailSubject: {type: string, maxLength: 300}
        emailBody: {type: string, maxLength: 5000}
        smsBody: {type: string, maxLength: 600}
    MessageTemplates:
      type: object
      required: [announcement, moved, cancelled]
      properties:
        announcement: {$ref: '#/components/schemas/MessageTexts'}
        moved: {$ref: '#/components/schemas/MessageTexts'}
        cancelled: {$ref: '#/components/schemas/MessageTexts'}
    MessageSettings:
      type: object
      required: [announceEmail, announceSms, leadDays, templates, defaultTemplates, smsConfigured]
      properties:
        announceEmail: {type: boolean}
        announceSms: {type: boolean}
        leadDays: {type: integer}
        templates: {$ref: '#/components/schemas/MessageTemplates'}
        defaultTemplates: {$ref: '#/components/schemas/MessageTemplates'}
        smsConfigured: {type: boolean}
    MessageSettingsInput:
      type: object
      required: [announceEmail, announceSms, leadDays, templates]
      properties:
        announceEmail: {type: boolean}
        announceSms: {type: boolean}
        leadDays: {type: integer, minimum: 1, maximum: 14}
        templates: {$ref: '#/components/schemas/MessageTemplates'}
    MessagePreview:
      type: object
      description: smsUnicodeCharacters are the characters outside GSM-7, which shorten each part.
      required: [texts, unknownPlaceholders, smsLength, smsPartCount, smsUnicodeCharacters]
      properties:
        texts: {$ref: '#/components/schemas/MessageTexts'}
        unknownPlaceholders: {type: array, items: {type: string}}
        smsLength: {type: integer}
        smsPartCount: {type: integer}
        smsUnicodeCharacters: {type: array, items: {type: string}}
    TestMessageInput:
      type: object
      required: [channel, texts]
      properties:
        channel: {$ref: '#/components/schemas/Channel'}
        texts: {$ref: '#/components/schemas/MessageTexts'}
        phone: {type: string, maxLength: 40}
    Announcement:
      type: object
      description: date is the date that the message names. error is a reason code or the text of a failed attempt.
      required: [id, assignmentId, relationId, relationName, objectLabel, date, kind, channel, to, subject, body, status, error, attemptCount, retryable, sentAt, createdAt]
      properties:
        id: {type: string, format: uuid}
        assignmentId: {type: string, format: uuid, nullable: true}
        relationId: {type: string, format: uuid}
        relationName: {type: string}
        objectLabel: {type: string}
        date: {type: string, format: date}
        kind: {$ref: '#/components/schemas/AnnouncementKind'}
        channel: {$ref: '#/components/schemas/Channel'}
        to: {type: string, nullable: true}
        subject: {type: string, nullable: true}
        body: {type: string, nullable: true}
        status: {$ref: '#/components/schemas/AnnouncementStatus'}
        error: {type: string, nullable: true}
        attemptCount: {type: integer}
        retryable: {type: boolean}
        sentAt: {type: string, format: date-time, nullable: true}
        createdAt: {type: string, format: date-time}
    AnnouncementList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Announcement'}}
        nextCursor: {type: string, nullable: true}

    # Invoices
    InvoiceStatus: {type: string, enum: [draft, sent, paid, overdue, credited]}
    UninvoicedRelation:
      type: object
      required: [relationId, relationName, assignmentCount, netCents, kind, parentClientName, customerCount]
      properties:
        relationId: {type: string, format: uuid}
        relationName: {type: string}
        assignmentCount: {type: integer}
        netCents: {type: integer, format: int64}
        kind: {$ref: '#/components/schemas/RelationKind'}
        parentClientName: {type: string, nullable: true}
        customerCount: {type: integer}
    UninvoicedRelationList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/UninvoicedRelation'}}
        nextCursor: {type: string, nullable: true}
    UninvoicedWork:
      type: object
      required: [assignmentId, date, relationName, objectId, objectLabel, employeeName, description, netCents, relationId, completionNote, omittedDescription, vatModes, isPaidOnSite]
      properties:
        assignmentId: {type: string, format: uuid}
        date: {type: string, format: date}
        relationName: {type: string}
        objectId: {type: string, format: uuid}
        objectLabel: {type: string}
        employeeName: {type: string}
        description: {type: string}
        netCents: {type: integer, format: int64}
        relationId: {type: string, format: uuid}
        completionNote: {type: string, nullable: true}
        omittedDescription: {type: string, nullable: true, description: The lines that were unticked or waived.}
        vatModes: {type: array, items: {$ref: '#/components/schemas/VatMode'}}
        isPaidOnSite: {type: boolean}
    UninvoicedWorkList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/UninvoicedWork'}}
        nextCursor: {type: string, nullable: true}
    InvoiceInput:
      type: object
      description: relationId defaults to the paying client or the customer; vatMode and gAccountPercent default from the orders.
      properties:
        relationId: {type: string, format: uuid}
        vatMode: {$ref: '#/components/schemas/VatMode'}
        reference: {type: string, maxLength: 100, nullable: true}
        assignmentIds: {type: array, maxItems: 5000, uniqueItems: true, items: {type: string, format: uuid}}
        manualLines: {type: array, maxItems: 200, items: {$ref: '#/components/schemas/ManualLineInput'}}
        gAccountPercent: {type: integer, minimum: 1, maximum: 100, nullable: true}
    InvoicePatch:
      type: object
      description: To change a draft's recipient, work or VAT mode, delete it and create another.
      properties:
        reference: {type: string, maxLength: 100, nullable: true}
    InvoiceTotals:
      type: object
      required: [relationId, netCents, vatCents, gAccountCents, totalCents, rates, vatMode, gAccountPercent, spansMultipleMonths, missingFields]
      properties:
        relationId: {type: string, format: uuid}
        netCents: {type: integer, format: int64}
        vatCents: {type: integer, format: int64}
        gAccountCents: {type: integer, format: int64}
        totalCents: {type: integer, format: int64}
        rates: {type: array, items: {$ref: '#/components/schemas/VatRateTotal'}}
        vatMode: {$ref: '#/components/schemas/VatMode'}
        gAccountPercent: {type: integer, nullable: true}
        spansMultipleMonths: {type: boolean}
        missingFields: {type: array, description: What must be filled in before issuing., items: {$ref: '#/components/schemas/FieldError'}}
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
      required: [id, number, relationId, relationName, relationEmail, customerRelationId, date, dueDate, status, vatMode, gAccountPercent, reference, netCents, vatCents, gAccountCents, totalCents, paidCents, outstandingCents, creditedInvoiceId, pdfKey, sentAt, deliveryStatus, creditedInvoiceNumber, creditInvoiceId, creditInvoiceNumber, lastPaymentDate, lastReminderDate, deliveryError]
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
        creditedInvoiceNumber: {type: string, nullable: true}
        creditInvoiceId: {type: string, format: uuid, nullable: true}
        creditInvoiceNumber: {type: string, nullable: true}
        lastPaymentDate: {type: string, format: date, nullable: true}
        lastReminderDate: {type: string, format: date, nullable: true}
        deliveryError: {type: string, nullable: true, description: Set while the latest e-mail is failing.}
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
      description: Both default to a text in the company's language. In subject, {number} becomes the invoice number.
      properties:
        subject: {type: string, minLength: 1, maxLength: 200}
        message: {type: string, minLength: 1, maxLength: 5000}
    CreditInvoiceInput:
      type: object
      description: rebill returns the work to done; otherwise it is waived.
      properties:
        rebill: {type: boolean}
    ManualLineInput:
      type: object
      description: qty has at most three decimals. A negative unitCents is a discount.
      required: [description, qty, unitCents, vatRate]
      properties:
        description: {type: string, minLength: 1, maxLength: 200}
        qty: {type: number, format: double, minimum: 0, maximum: 100000}
        unitCents: {type: integer, format: int64, minimum: -100000000, maximum: 100000000}
        vatRate: {type: integer, example: 21}
        priceIncludesVat: {type: boolean}
        categoryId: {type: string, format: uuid, nullable: true}
    InvoiceEmail:
      type: object
      required: [subject, message, requiresEInvoice]
      properties:
        subject: {type: string}
        message: {type: string}
        requiresEInvoice: {type: boolean, description: Belgian law requires delivery of the UBL file over Peppol.}
    InvoiceSummary:
      type: object
      description: outstandingCents is signed. uninvoicedMonths starts with the oldest.
      required: [outstandingCents, creditCents, overdueCents, overdueCount, uninvoicedMonths, latestBatchId]
      properties:
        outstandingCents: {type: integer, format: int64}
        creditCents: {type: integer, format: int64, description: The credit balances that outstandingCents deducts.}
        overdueCents: {type: integer, format: int64}
        overdueCount: {type: integer}
        uninvoicedMonths: {type: array, items: {$ref: '#/components/schemas/UninvoicedMonth'}}
        latestBatchId: {type: string, format: uuid, nullable: true}
    UninvoicedMonth:
      type: object
      required: [firstDate, customerCount, netCents]
      properties:
        firstDate: {type: string, format: date}
        customerCount: {type: integer}
        netCents: {type: integer, format: int64}
    InvoiceProposal:
      type: object
      description: customerName is set when the work is that of one customer other than the recipient.
      required: [relationId, relationName, customerName, hasEmail, firstDate, vatMode, gAccountPercent, totalCents, assignmentIds, blockingFields, requiresEInvoice]
      properties:
        requiresEInvoice: {type: boolean, description: Belgian law requires delivery of the UBL file over Peppol.}
        relationId: {type: string, format: uuid}
        relationName: {type: string}
        customerName: {type: string, nullable: true}
        hasEmail: {type: boolean}
        firstDate: {type: string, format: date}
        vatMode: {$ref: '#/components/schemas/VatMode'}
        gAccountPercent: {type: integer, nullable: true}
        totalCents: {type: integer, format: int64}
        assignmentIds: {type: array, items: {type: string, format: uuid}}
        blockingFields: {type: array, items: {$ref: '#/components/schemas/FieldError'}}
    InvoiceProposalList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/InvoiceProposal'}}
        nextCursor: {type: string, nullable: true}
    InvoiceBatchInput:
      type: object
      description: Assignments that are no longer done are passed over.
      required: [assignmentIds]
      properties:
        assignmentIds: {type: array, minItems: 1, maxItems: 20000, uniqueItems: true, items: {type: string, format: uuid}}
    InvoiceBatch:
      type: object
      required: [id, createdAt, items]
      properties:
        id: {type: string, format: uuid}
        createdAt: {type: string, format: date-time}
        items: {type: array, items: {$ref: '#/components/schemas/InvoiceBatchItem'}}
    BatchItemStatus: {type: string, enum: [pending, emailed, printable, rejected]}
    InvoiceBatchItem:
      type: object
      description: reason is the error code or field reason of a rejected item.
      required: [id, relationName, status, reason, invoiceId, number, totalCents, deliveryError]
      properties:
        id: {type: string, format: uuid}
        relationName: {type: string}
        status: {$ref: '#/components/schemas/BatchItemStatus'}
        reason: {type: string, nullable: true}
        invoiceId: {type: string, format: uuid, nullable: true}
        number: {type: string, nullable: true}
        totalCents: {type: integer, format: int64, nullable: true}
        deliveryError: {type: string, nullable: true}

    # Statistics
    StatisticsPeriod: {type: string, enum: [year, month, week, day]}
    TurnoverBasis: {type: string, enum: [invoiceDate, workDate]}
    Statistics:
      type: object
      description: intervals, relations and categories each sum to the totals. relationCount counts the relations with turnover.
      required: [from, to, realizedCents, expectedCents, lastYearRealizedCents, intervals, relations, relationCount, categories]
      properties:
        from: {type: string, format: date}
        to: {type: string, format: date}
        realizedCents: {type: integer, format: int64}
        expectedCents: {type: integer, format: int64}
        lastYearRealizedCents: {type: integer, format: int64}
        intervals: {type: array, items: {$ref: '#/components/schemas/TurnoverInterval'}}
        relations: {type: array, items: {$ref: '#/components/schemas/TurnoverGroup'}}
        relationCount: {type: integer}
        categories: {type: array, items: {$ref: '#/components/schemas/TurnoverGroup'}}
    TurnoverInterval:
      type: object
      description: A month of a year, or else a day.
      required: [from, realizedCents, expectedCents, lastYearRealizedCents]
      properties:
        from: {type: string, format: date}
        realizedCents: {type: integer, format: int64}
        expectedCents: {type: integer, format: int64}
        lastYearRealizedCents: {type: integer, format: int64}
    TurnoverGroup:
      type: object
      description: id and name are null for the relations beyond relationLimit, and for lines without a category.
      required: [id, name, realizedCents, expectedCents]
      properties:
        id: {type: string, format: uuid, nullable: true}
        name: {type: string, nullable: true}
        realizedCents: {type: integer, format: int64}
        expectedCents: {type: integer, format: int64}

    # Accounting and e-invoices
    AccountingSummary:
      type: object
      description: Credit invoices and refunds count as negative amounts.
      required: [invoiceCount, paymentCount, netCents, vatCents, paidCents]
      properties:
        invoiceCount: {type: integer}
        paymentCount: {type: integer}
        netCents: {type: integer, format: int64}
        vatCents: {type: integer, format: int64}
        paidCents: {type: integer, format: int64}
    LedgerCodes:
      type: object
      required: [receivables, revenue, revenueReverseCharge, vatPayable, bank, cash, card, gAccount, withholding, creditBalance]
      properties:
        receivables: {type: string, minLength: 1, maxLength: 20}
        revenue: {type: string, minLength: 1, maxLength: 20}
        revenueReverseCharge: {type: string, minLength: 1, maxLength: 20}
        vatPayable: {type: string, minLength: 1, maxLength: 20}
        bank: {type: string, minLength: 1, maxLength: 20}
        cash: {type: string, minLength: 1, maxLength: 20}
        card: {type: string, minLength: 1, maxLength: 20}
        gAccount: {type: string, minLength: 1, maxLength: 20}
        withholding: {type: string, minLength: 1, maxLength: 20}
        creditBalance: {type: string, minLength: 1, maxLength: 20}

    # Payments
    Payment:
      type: object
      required: [id, invoiceId, relationId, date, amountCents, method, invoiceNumber]
      properties:
        id: {type: string, format: uuid}
        invoiceId: {type: string, format: uuid}
        relationId: {type: string, format: uuid}
        date: {type: string, format: date}
        amountCents: {type: integer, format: int64}
        method: {type: string}
        invoiceNumber: {type: string}
    PaymentInput:
      type: object
      description: date defaults to today and method to bankTransfer.
      required: [invoiceId, amountCents]
      properties:
        invoiceId: {type: string, format: uuid}
        date: {type: string, format: date}
        method: {type: string, minLength: 1, maxLength: 40}
        amountCents: {type: integer, format: int64, minimum: 1, maximum: 100000000000}
    PaymentPatch:
      type: object
      properties:
        date: {type: string, format: date}
        method: {type: string, minLength: 1, maxLength: 40}
        amountCents: {type: integer, format: int64, minimum: 1, maximum: 100000000000}
    PaymentList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Payment'}}
        nextCursor: {type: string, nullable: true}
    MarkPaidInput:
      type: object
      required: [invoiceIds]
      properties:
        invoiceIds: {type: array, minItems: 1, maxItems: 1000, uniqueItems: true, items: {type: string, format: uuid}}
        date: {type: string, format: date}
        method: {type: string, minLength: 1, maxLength: 40}
    RefundInput:
      type: object
      description: amountCents defaults to the whole credit balance.
      properties:
        amountCents: {type: integer, format: int64, minimum: 1, maximum: 100000000000}
        date: {type: string, format: date}
        method: {type: string, minLength: 1, maxLength: 40}
    BalanceTransferInput:
      type: object
      required: [targetInvoiceId]
      properties:
        targetInvoiceId: {type: string, format: uuid}
    PaymentReminderInput:
      type: object
      required: [invoiceIds]
      properties:
        invoiceIds: {type: array, minItems: 1, maxItems: 1000, uniqueItems: true, items: {type: string, format: uuid}}
    PaymentReminderResult:
      type: object
      required: [queuedCount, skipped]
      properties:
        queuedCount: {type: integer}
        skipped: {type: array, items: {$ref: '#/components/schemas/SkippedReminder'}}
    ReminderSkipReason: {type: string, enum: [notOverdue, noEmailAddress, remindedToday]}
    SkippedReminder:
      type: object
      required: [invoiceId, relationName, reason]
      properties:
        invoiceId: {type: string, format: uuid}
        relationName: {type: string}
        reason: {$ref: '#/components/schemas/ReminderSkipReason'}
    PaymentReminderTemplateInput:
      type: object
      required: [subject, body]
      properties:
        subject: {type: string, minLength: 1, maxLength: 200}
        body: {type: string, minLength: 1, maxLength: 5000}
    PaymentReminderTemplate:
      type: object
      description: statutoryText follows the body of every reminder and cannot be edited.
      required: [subject, body, defaultSubject, defaultBody, statutoryText, placeholders]
      properties:
        subject: {type: string}
        body: {type: string}
        defaultSubject: {type: string}
        defaultBody: {type: string}
        statutoryText: {type: string}
        placeholders: {type: array, items: {type: string}}
