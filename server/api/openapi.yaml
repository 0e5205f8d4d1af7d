openapi: 3.0.3
info:
  title: Otklik API
  version: 1.0.0
  description: |
    Ids are UUIDs, instants are RFC 3339, and string lengths count Unicode code points.
    File and media URLs are paths on this server's origin.
    Every error is a `Problem` with a stable `code`. Another person's record is a 404.
    A 401 means only that the token is missing or no longer valid.
servers:
  - url: /api/v1
security:
  - bearerAuth: []

paths:
  /ping:
    get:
      operationId: pingServer
      tags: [system]
      summary: Check that the server is reachable
      security: []
      responses:
        '204':
          description: Reachable
        default: { $ref: '#/components/responses/Problem' }

  /auth/code:
    post:
      operationId: requestSignInCode
      tags: [accounts]
      summary: E-mail a six-digit sign-in code
      description: >-
        A new code replaces the previous one. A 429 carries `Retry-After`; its code is
        `code_already_sent` during the resend delay, and `rate_limited` otherwise.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeRequest' }
      responses:
        '202':
          description: The code was sent; the answer is the same for an unknown address
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInChallenge' }
        default: { $ref: '#/components/responses/Problem' }

  /auth/verify:
    post:
      operationId: verifySignInCode
      tags: [accounts]
      summary: Exchange a code for a session token
      description: >-
        A refused code is a 422: `code_incorrect`, or `code_expired` once it has timed out, been
        used or run out of attempts.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInVerification' }
      responses:
        '200':
          description: The session
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Problem' }

  /auth/session:
    delete:
      operationId: signOut
      tags: [accounts]
      summary: End this session
      responses:
        '204':
          description: Ended
        default: { $ref: '#/components/responses/Problem' }

  /me:
    get:
      operationId: getCurrentUser
      tags: [accounts]
      summary: Get the signed-in user
      responses:
        '200':
          description: The user
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateCurrentUser
      tags: [accounts]
      summary: Change the display name or the language of e-mail
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserUpdate' }
      responses:
        '200':
          description: The user
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteAccount
      tags: [privacy]
      summary: Delete the account and archive its appeals
      description: >-
        Afterwards each of its tokens gets a 401 with the code `account_deleted`.
      responses:
        '204':
          description: Deleted
        default: { $ref: '#/components/responses/Problem' }

  /me/sessions:
    delete:
      operationId: signOutEverywhere
      tags: [accounts]
      summary: End the sessions on all devices
      responses:
        '204':
          description: Ended
        default: { $ref: '#/components/responses/Problem' }

  /me/push-token:
    put:
      operationId: setPushToken
      tags: [accounts]
      summary: Store the push token
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushTokenUpdate' }
      responses:
        '204':
          description: Stored
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deletePushToken
      tags: [accounts]
      summary: Remove the push token
      responses:
        '204':
          description: Removed
        default: { $ref: '#/components/responses/Problem' }

  /me/export:
    get:
      operationId: exportAccountData
      tags: [privacy]
      summary: Download all of the account's data
      responses:
        '200':
          description: A ZIP archive
          content:
            application/zip:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }

  /me/events:
    get:
      operationId: streamEvents
      tags: [notifications]
      summary: Stream invalidation events
      description: >-
        An `invalidate` event says that something of the user's has changed. The client refetches
        on it, and on each reconnect. A comment line arrives at least every 30 seconds.
      responses:
        '200':
          description: Server-sent events
          content:
            text/event-stream:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }

  /me/notifications:
    get:
      operationId: listNotifications
      tags: [notifications]
      summary: List notifications, newest first
      parameters:
        - $ref: '#/components/parameters/Page'
        - $ref: '#/components/parameters/Size'
      responses:
        '200':
          description: One page
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPage' }
        default: { $ref: '#/components/responses/Problem' }

  /me/notifications/read:
    post:
      operationId: markNotificationsRead
      tags: [notifications]
      summary: Mark notifications as read
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NotificationSelection' }
      responses:
        '204':
          description: Marked
        default: { $ref: '#/components/responses/Problem' }

  /me/subscriptions:
    get:
      operationId: listSubscriptions
      tags: [inspections]
      summary: List the subscribed tax IDs
      responses:
        '200':
          description: The subscriptions
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SubscriptionList' }
        default: { $ref: '#/components/responses/Problem' }

  /me/subscriptions/{taxId}:
    put:
      operationId: createSubscription
      tags: [inspections]
      summary: Subscribe to a tax ID's inspections
      parameters:
        - $ref: '#/components/parameters/TaxIdInPath'
      responses:
        '204':
          description: Subscribed
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteSubscription
      tags: [inspections]
      summary: Unsubscribe from a tax ID
      parameters:
        - $ref: '#/components/parameters/TaxIdInPath'
      responses:
        '204':
          description: Unsubscribed
        default: { $ref: '#/components/responses/Problem' }

  /operator:
    get:
      operationId: getOperator
      tags: [operator]
      summary: Get the operator's name, consent text and privacy notice
      security: []
      responses:
        '200':
          description: The operator
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Operator' }
        default: { $ref: '#/components/responses/Problem' }

  /topics:
    get:
      operationId: listTopics
      tags: [operator]
      summary: List appeal topics
      security: []
      responses:
        '200':
          description: The active topics
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TopicList' }
        default: { $ref: '#/components/responses/Problem' }

  /appeals:
    get:
      operationId: listAppeals
      tags: [appeals]
      summary: List the user's appeals, newest first
      parameters:
        - $ref: '#/components/parameters/Page'
        - $ref: '#/components/parameters/Size'
        - { name: state, in: query, schema: { $ref: '#/components/schemas/AppealState' } }
      responses:
        '200':
          description: One page
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AppealPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createAppeal
      tags: [appeals]
      summary: File an appeal
      description: >-
        `id` is the idempotency key. The same id with other content is a 409
        `idempotency_conflict`. An entry of `attachmentIds` that was not uploaded is a 422
        `attachment_missing`, and nothing is stored.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AppealRequest' }
      responses:
        '200':
          description: The appeal that an identical request stored
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Appeal' }
        '201':
          description: The new appeal
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Appeal' }
        default: { $ref: '#/components/responses/Problem' }

  /appeals/{id}:
    get:
      operationId: getAppeal
      tags: [appeals]
      summary: Get an appeal
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The appeal
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Appeal' }
        default: { $ref: '#/components/responses/Problem' }

  /appeals/{id}/events:
    get:
      operationId: listAppealEvents
      tags: [appeals]
      summary: List an appeal's timeline, oldest first
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The events
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AppealEventList' }
        default: { $ref: '#/components/responses/Problem' }

  /appeals/{id}/attachments:
    post:
      operationId: uploadAttachment
      tags: [appeals]
      summary: Upload a file for an appeal
      description: >-
        The fields come in the order `id`, `fileName`, `file`. Before the appeal exists, the file
        waits 7 days for `createAppeal` to bind it. On an open appeal it is attached at once.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/AttachmentUpload' }
      responses:
        '200':
          description: The file that an identical request stored
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Attachment' }
        '201':
          description: The stored file
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Attachment' }
        default: { $ref: '#/components/responses/Problem' }

  /appeals/{id}/attachments/{attachmentId}:
    get:
      operationId: downloadAttachment
      tags: [appeals]
      summary: Download an appeal's or a reply's file
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: attachmentId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The file
          content:
            '*/*':
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }

  /appeals/{id}/messages:
    post:
      operationId: addAppealMessage
      tags: [appeals]
      summary: Add a message to an open appeal
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AppealMessageRequest' }
      responses:
        '200':
          description: The event that an identical request stored
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AppealEvent' }
        '201':
          description: The new event
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AppealEvent' }
        default: { $ref: '#/components/responses/Problem' }

  /appeals/{id}/withdrawal:
    post:
      operationId: withdrawAppeal
      tags: [appeals]
      summary: Withdraw an open appeal
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The withdrawn appeal, also on a repeat
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Appeal' }
        default: { $ref: '#/components/responses/Problem' }

  /appeals/{id}/receipt:
    get:
      operationId: downloadReceipt
      tags: [appeals]
      summary: Download the PDF receipt
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: language, in: query, schema: { $ref: '#/components/schemas/Language' } }
      responses:
        '200':
          description: The receipt
          content:
            application/pdf:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }

  /offices:
    get:
      operationId: listOffices
      tags: [offices]
      summary: List the whole office directory
      security: []
      responses:
        '200':
          description: The active offices
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OfficeList' }
        default: { $ref: '#/components/responses/Problem' }

  /offices/{id}/slots:
    get:
      operationId: listSlots
      tags: [appointments]
      summary: List an office's free slots
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: date
          in: query
          description: A day in the office's time zone; the next 30 days when absent
          schema: { type: string, format: date }
      responses:
        '200':
          description: The free slots, earliest first
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SlotList' }
        default: { $ref: '#/components/responses/Problem' }

  /appointments:
    get:
      operationId: listAppointments
      tags: [appointments]
      summary: List the user's appointments, latest slot first
      parameters:
        - $ref: '#/components/parameters/Page'
        - $ref: '#/components/parameters/Size'
      responses:
        '200':
          description: One page
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AppointmentPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: bookAppointment
      tags: [appointments]
      summary: Book a slot
      description: >-
        `id` is the idempotency key. A taken slot is a 409 `slot_taken`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AppointmentRequest' }
      responses:
        '200':
          description: The appointment that an identical request stored
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Appointment' }
        '201':
          description: The new appointment
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Appointment' }
        default: { $ref: '#/components/responses/Problem' }

  /appointments/{id}:
    get:
      operationId: getAppointment
      tags: [appointments]
      summary: Get an appointment
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The appointment
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Appointment' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: cancelAppointment
      tags: [appointments]
      summary: Cancel an appointment
      description: >-
        Less than 24 hours before the slot it is a 422 `cancellation_too_late`.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Cancelled, also on a repeat
        default: { $ref: '#/components/responses/Problem' }

  /news:
    get:
      operationId: listNews
      tags: [content]
      summary: List published news, newest first
      security: []
      parameters:
        - $ref: '#/components/parameters/Page'
        - $ref: '#/components/parameters/Size'
        - $ref: '#/components/parameters/Region'
        - name: cursor
          in: query
          description: The previous page's `nextCursor`; with it, a new publication repeats no item
          schema: { type: string, maxLength: 100 }
      responses:
        '200':
          description: One page
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NewsPage' }
        default: { $ref: '#/components/responses/Problem' }

  /news/regions:
    get:
      operationId: listNewsRegions
      tags: [content]
      summary: List the regions that have news
      security: []
      responses:
        '200':
          description: The regions
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RegionList' }
        default: { $ref: '#/components/responses/Problem' }

  /news/{id}:
    get:
      operationId: getNewsItem
      tags: [content]
      summary: Get a news item
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The item
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NewsItem' }
        default: { $ref: '#/components/responses/Problem' }

  /stories:
    get:
      operationId: listStories
      tags: [content]
      summary: List published stories, newest first
      security: []
      responses:
        '200':
          description: The stories
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StoryList' }
        default: { $ref: '#/components/responses/Problem' }

  /documents:
    get:
      operationId: listDocuments
      tags: [content]
      summary: List published documents with their category tree
      security: []
      parameters:
        - name: collection
          in: query
          description: Both collections when absent
          schema: { $ref: '#/components/schemas/DocumentCollection' }
      responses:
        '200':
          description: The documents
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DocumentList' }
        default: { $ref: '#/components/responses/Problem' }

  /documents/{id}:
    get:
      operationId: getDocument
      tags: [content]
      summary: Get a document
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The document
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Document' }
        default: { $ref: '#/components/responses/Problem' }

  /media/{id}:
    get:
      operationId: downloadMedia
      tags: [content]
      summary: Download a published photo, video or document
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The file
          content:
            '*/*':
              schema: { type: string, format: binary }
        '206':
          description: The requested range
          content:
            '*/*':
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }

  /inspections:
    get:
      operationId: searchInspections
      tags: [inspections]
      summary: Search the register
      security: []
      parameters:
        - name: year
          in: query
          description: The year of `startDate`
          schema: { $ref: '#/components/schemas/Year' }
        - $ref: '#/components/parameters/InspectionQuery'
        - $ref: '#/components/parameters/Region'
        - { name: kind, in: query, schema: { $ref: '#/components/schemas/InspectionKind' } }
        - { name: subjectType, in: query, schema: { $ref: '#/components/schemas/SubjectType' } }
        - $ref: '#/components/parameters/Page'
        - $ref: '#/components/parameters/Size'
      responses:
        '200':
          description: One page, the best-matching organisation first, its newest inspection first
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InspectionPage' }
        default: { $ref: '#/components/responses/Problem' }

  /inspections/plan:
    get:
      operationId: searchInspectionPlan
      tags: [inspections]
      summary: Search the consolidated plan
      security: []
      parameters:
        - name: year
          in: query
          description: The `planYear`; the current year when absent
          schema: { $ref: '#/components/schemas/Year' }
        - $ref: '#/components/parameters/InspectionQuery'
        - $ref: '#/components/parameters/Region'
        - { name: kind, in: query, schema: { $ref: '#/components/schemas/InspectionKind' } }
        - { name: subjectType, in: query, schema: { $ref: '#/components/schemas/SubjectType' } }
        - $ref: '#/components/parameters/Page'
        - $ref: '#/components/parameters/Size'
      responses:
        '200':
          description: One page
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InspectionPage' }
        default: { $ref: '#/components/responses/Problem' }

  /inspections/coverage:
    get:
      operationId: getRegisterCoverage
      tags: [inspections]
      summary: Get what the register holds and when it was updated
      security: []
      responses:
        '200':
          description: The coverage
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RegisterCoverage' }
        default: { $ref: '#/components/responses/Problem' }

  /inspections/{id}:
    get:
      operationId: getInspection
      tags: [inspections]
      summary: Get an inspection
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The inspection
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Inspection' }
        default: { $ref: '#/components/responses/Problem' }

  /quiz/sets:
    get:
      operationId: listQuizSets
      tags: [quiz]
      summary: List published sets, with a signed-in user's best scores
      security: [{ bearerAuth: [] }, {}]
      responses:
        '200':
          description: The sets
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QuizSetList' }
        default: { $ref: '#/components/responses/Problem' }

  /quiz/sets/{id}:
    get:
      operationId: getQuizSet
      tags: [quiz]
      summary: Get a set's questions, without the answers
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The set
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QuizSet' }
        default: { $ref: '#/components/responses/Problem' }

  /quiz/results:
    post:
      operationId: submitQuizResult
      tags: [quiz]
      summary: Score an attempt, and keep a signed-in user's best
      security: [{ bearerAuth: [] }, {}]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/QuizAttempt' }
      responses:
        '200':
          description: The score and the review
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QuizResult' }
        default: { $ref: '#/components/responses/Problem' }

  /quiz/leaderboard:
    get:
      operationId: getLeaderboard
      tags: [quiz]
      summary: Get the top 50 and the user's own rank
      security: [{ bearerAuth: [] }, {}]
      responses:
        '200':
          description: The leaderboard
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Leaderboard' }
        default: { $ref: '#/components/responses/Problem' }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    TaxIdInPath:
      { name: taxId, in: path, required: true, schema: { $ref: '#/components/schemas/TaxId' } }
    Page:
      { name: page, in: query, schema: { type: integer, minimum: 1, maximum: 100000, default: 1 } }
    Size:
      { name: size, in: query, schema: { type: integer, minimum: 1, maximum: 100, default: 20 } }
    Region: { name: region, in: query, schema: { type: string, maxLength: 200 } }
    InspectionQuery:
      name: query
      in: query
      description: A name, tax ID or registry number. A legal form alone is a 422 `query_needs_name`.
      schema: { type: string, maxLength: 1000 }

  responses:
    Problem:
      description: An error
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }

  schemas:
    Problem:
      description: RFC 9457 problem details
      type: object
      required: [title, status, code]
      properties:
        title: { type: string }
        status: { type: integer }
        code:
          description: Stable, and translated by the app
          type: string
        detail: { type: string }
        errors:
          type: array
          items: { $ref: '#/components/schemas/FieldError' }

    FieldError:
      type: object
      required: [field, code]
      properties:
        field: { type: string }
        code: { type: string }

    Language:
      type: string
      enum: [ru, en]

    LocalizedText:
      type: object
      required: [ru, en]
      properties:
        ru: { type: string }
        en: { type: string }

    TaxId:
      type: string
      pattern: '^([0-9]{10}|[0-9]{12})$'

    EmailAddress:
      description: Trimmed, lower-cased and IDNA-normalised by the server
      type: string
      minLength: 3
      maxLength: 254

    Year:
      type: integer
      minimum: 1990
      maximum: 2200

    RegionList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { type: string }

    SignInCodeRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
        language: { $ref: '#/components/schemas/Language' }

    SignInChallenge:
      type: object
      required: [expiresInSec, resendAfterSec]
      properties:
        expiresInSec: { type: integer }
        resendAfterSec: { type: integer }

    SignInVerification:
      type: object
      required: [email, code]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
        code: { type: string, pattern: '^[0-9]{6}$' }
        language: { $ref: '#/components/schemas/Language' }

    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }

    User:
      type: object
      required: [id, email, displayName, language, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        displayName:
          description: Shown on the leaderboard and generated until the user changes it
          type: string
        language: { $ref: '#/components/schemas/Language' }
        createdAt: { type: string, format: date-time }
        pushToken: { type: string }

    UserUpdate:
      type: object
      properties:
        displayName: { type: string, minLength: 2, maxLength: 30 }
        language: { $ref: '#/components/schemas/Language' }

    PushTokenUpdate:
      type: object
      required: [pushToken]
      properties:
        pushToken: { type: string, minLength: 1, maxLength: 4096 }

    Operator:
      type: object
      required: [name, consentVersion, consentText, privacyNotice]
      properties:
        name: { $ref: '#/components/schemas/LocalizedText' }
        consentVersion: { type: integer }
        consentText: { $ref: '#/components/schemas/LocalizedText' }
        privacyNotice: { $ref: '#/components/schemas/LocalizedText' }

    Topic:
      type: object
      required: [id, title]
      properties:
        id: { type: string }
        title: { $ref: '#/components/schemas/LocalizedText' }

    TopicList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Topic' }

    AppealType:
      type: string
      enum: [general, serviceFamily, minors, extremism, entrepreneur]

    AppealStatus:
      description: The statuses `draft` and `sending` exist only on the phone
      type: string
      enum: [submitted, registered, inReview, answered, redirected, rejected, withdrawn]

    AppealState:
      type: string
      enum: [open, closed]

    AppealRequest:
      type: object
      required: [id, type, topic, surname, givenName, email, postalAddress, text, consent]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/AppealType' }
        recipientOfficeId:
          description: Required except for an extremism report, which the server routes
          type: string
          format: uuid
        topic: { type: string, minLength: 1, maxLength: 50 }
        surname: { type: string, minLength: 1, maxLength: 100 }
        givenName: { type: string, minLength: 1, maxLength: 100 }
        patronymic: { type: string, maxLength: 100 }
        email: { $ref: '#/components/schemas/EmailAddress' }
        phone: { type: string, pattern: '^\+7[0-9]{10}$' }
        postalAddress: { type: string, minLength: 1, maxLength: 500 }
        companyName:
          description: Required, with `taxId`, on the entrepreneur direct line
          type: string
          maxLength: 1000
        taxId: { $ref: '#/components/schemas/TaxId' }
        inspectionRegistryNo: { type: string, pattern: '^[0-9]{20,21}$' }
        linkOrLocation:
          description: Stored as text and never fetched
          type: string
          maxLength: 2000
        text: { type: string, minLength: 30, maxLength: 4000 }
        attachmentIds:
          type: array
          maxItems: 5
          uniqueItems: true
          items: { type: string, format: uuid }
        consent: { type: boolean }
        consentVersion:
          description: The current version when absent
          type: integer
          minimum: 1
          maximum: 1000000
        escalatesAppealId:
          description: The user's answered, rejected or overdue appeal that this one complains of
          type: string
          format: uuid

    Appeal:
      type: object
      required:
        - id
        - userId
        - type
        - status
        - registrationNo
        - recipientOfficeId
        - recipientOfficeName
        - topic
        - surname
        - givenName
        - email
        - postalAddress
        - text
        - attachmentIds
        - attachments
        - remainingAttachmentCount
        - consent
        - consentVersion
        - dueDate
        - isOverdue
        - isExtended
        - createdAt
        - updatedAt
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/AppealType' }
        status: { $ref: '#/components/schemas/AppealStatus' }
        registrationNo: { type: string }
        recipientOfficeId: { type: string, format: uuid }
        recipientOfficeName: { type: string }
        topic: { type: string }
        surname: { type: string }
        givenName: { type: string }
        patronymic: { type: string }
        email: { type: string }
        phone: { type: string }
        postalAddress: { type: string }
        companyName: { type: string }
        taxId: { type: string }
        inspectionRegistryNo: { type: string }
        linkOrLocation: { type: string }
        text: { type: string }
        attachmentIds:
          type: array
          items: { type: string, format: uuid }
        attachments:
          type: array
          items: { $ref: '#/components/schemas/Attachment' }
        remainingAttachmentCount:
          description: How many more files can be added now
          type: integer
        consent: { type: boolean }
        consentVersion: { type: integer }
        dueDate:
          description: The last day for the answer, in the office's time zone
          type: string
          format: date
        isOverdue: { type: boolean }
        isExtended: { type: boolean }
        reply: { $ref: '#/components/schemas/AppealReply' }
        redirectedToAppealId: { type: string, format: uuid }
        redirectedFromAppealId: { type: string, format: uuid }
        escalatesAppealId: { type: string, format: uuid }
        escalationOfficeId:
          description: The recipient of an escalation, present while one is allowed
          type: string
          format: uuid
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }

    AppealPage:
      type: object
      required: [items, page, hasMore]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Appeal' }
        page: { type: integer }
        hasMore: { type: boolean }

    AppealReply:
      description: The answer, or the reason for a rejection or redirection
      type: object
      required: [text, officeName, authorName, at]
      properties:
        text: { type: string }
        officeName: { type: string }
        authorName: { type: string }
        at: { type: string, format: date-time }
        attachment: { $ref: '#/components/schemas/Attachment' }

    AppealEventKind:
      type: string
      enum: [statusChanged, messageAdded, attachmentAdded, extended, replyRetracted]

    AppealEvent:
      type: object
      required: [id, appealId, kind, status, isRetracted, at]
      properties:
        id: { type: string, format: uuid }
        appealId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/AppealEventKind' }
        status: { $ref: '#/components/schemas/AppealStatus' }
        note: { type: string }
        fileUrl: { type: string }
        attachment: { $ref: '#/components/schemas/Attachment' }
        dueDate:
          description: The new due date of an extension
          type: string
          format: date
        isRetracted:
          description: A retracted reply has no `note` and no file
          type: boolean
        at: { type: string, format: date-time }

    AppealEventList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/AppealEvent' }

    AppealMessageRequest:
      type: object
      required: [id, text]
      properties:
        id: { type: string, format: uuid }
        text: { type: string, minLength: 1, maxLength: 4000 }

    AttachmentUpload:
      type: object
      required: [id, fileName, file]
      properties:
        id: { type: string, format: uuid }
        fileName: { type: string, minLength: 1, maxLength: 255 }
        file:
          description: A PDF, JPEG, PNG or DOCX file, judged by its content
          type: string
          format: binary
          maxLength: 10485760

    Attachment:
      type: object
      required: [id, appealId, fileName, mime, sizeBytes, sha256, fileUrl]
      properties:
        id: { type: string, format: uuid }
        appealId: { type: string, format: uuid }
        fileName: { type: string }
        mime: { type: string }
        sizeBytes: { type: integer }
        sha256: { type: string }
        fileUrl: { type: string }

    NotificationKind:
      type: string
      enum:
        - appealStatusChanged
        - appealExtended
        - appealReplyRetracted
        - appointmentBooked
        - appointmentReminder
        - appointmentCancelled
        - inspectionsChanged

    Notification:
      type: object
      required: [id, kind, isRead, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/NotificationKind' }
        appealId: { type: string, format: uuid }
        registrationNo: { type: string }
        status: { $ref: '#/components/schemas/AppealStatus' }
        appointmentId: { type: string, format: uuid }
        slotStart: { $ref: '#/components/schemas/SlotStart' }
        taxId: { type: string }
        isRead: { type: boolean }
        createdAt: { type: string, format: date-time }

    NotificationPage:
      type: object
      required: [items, page, hasMore, unreadCount]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Notification' }
        page: { type: integer }
        hasMore: { type: boolean }
        unreadCount: { type: integer }

    NotificationSelection:
      description: Selects by id or by appeal. An empty object selects all.
      type: object
      properties:
        ids:
          type: array
          maxItems: 100
          items: { type: string, format: uuid }
        appealId: { type: string, format: uuid }

    OfficeLevel:
      type: string
      enum: [federal, regional, district]

    OfficeKind:
      type: string
      enum: [prosecutor, governmentBody]

    Office:
      type: object
      required:
        - id
        - code
        - name
        - kind
        - level
        - region
        - address
        - lat
        - lng
        - timeZone
        - phones
        - email
        - hours
        - acceptsBookings
      properties:
        id: { type: string, format: uuid }
        code: { type: string }
        parentId: { type: string, format: uuid }
        name: { type: string }
        kind: { $ref: '#/components/schemas/OfficeKind' }
        level: { $ref: '#/components/schemas/OfficeLevel' }
        region: { type: string }
        address: { type: string }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        timeZone:
          description: An IANA name
          type: string
        phones:
          type: array
          items: { type: string }
        email: { type: string }
        hours: { type: string }
        acceptsBookings: { type: boolean }

    OfficeList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Office' }

    SlotStart:
      description: An instant. The server writes it with the office's UTC offset.
      type: string
      format: date-time

    Slot:
      type: object
      required: [slotStart]
      properties:
        slotStart: { $ref: '#/components/schemas/SlotStart' }

    SlotList:
      type: object
      required: [items, firstDate, lastDate]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Slot' }
        firstDate:
          description: The first day of the booking period, in the office's time zone
          type: string
          format: date
        lastDate: { type: string, format: date }

    AppointmentStatus:
      type: string
      enum: [booked, cancelled, attended, missed]

    AppointmentRequest:
      type: object
      required: [id, officeId, slotStart, reason]
      properties:
        id: { type: string, format: uuid }
        officeId: { type: string, format: uuid }
        slotStart: { $ref: '#/components/schemas/SlotStart' }
        reason: { type: string, minLength: 1, maxLength: 1000 }
        visitorName: { type: string, maxLength: 300 }

    Appointment:
      type: object
      required:
        - id
        - userId
        - officeId
        - office
        - slotStart
        - reason
        - status
        - cancellableUntil
        - canCancel
        - createdAt
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        officeId: { type: string, format: uuid }
        office: { $ref: '#/components/schemas/Office' }
        slotStart: { $ref: '#/components/schemas/SlotStart' }
        reason: { type: string }
        visitorName: { type: string }
        status: { $ref: '#/components/schemas/AppointmentStatus' }
        cancellableUntil: { $ref: '#/components/schemas/SlotStart' }
        canCancel:
          description: Whether the user can still cancel, by the server's clock
          type: boolean
        cancellationReason:
          description: Present when the office cancelled
          type: string
        createdAt: { type: string, format: date-time }

    AppointmentPage:
      type: object
      required: [items, page, hasMore]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Appointment' }
        page: { type: integer }
        hasMore: { type: boolean }

    MediaKind:
      type: string
      enum: [photo, video]

    MediaItem:
      type: object
      required: [id, kind, mime, url, thumbUrl]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/MediaKind' }
        mime: { type: string }
        url: { type: string }
        thumbUrl: { type: string }

    NewsItem:
      type: object
      required: [id, title, body, publishedAt, coverUrl, media, shareUrl]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        body: { type: string }
        publishedAt: { type: string, format: date-time }
        region: { type: string }
        coverUrl:
          description: A thumbnail
          type: string
        media:
          type: array
          items: { $ref: '#/components/schemas/MediaItem' }
        shareUrl:
          description: The absolute address of the public page
          type: string

    NewsPage:
      type: object
      required: [items, page, hasMore]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/NewsItem' }
        page: { type: integer }
        hasMore: { type: boolean }
        nextCursor: { type: string }

    StorySlide:
      type: object
      required: [imageUrl, caption]
      properties:
        imageUrl: { type: string }
        caption: { type: string }

    Story:
      type: object
      required: [id, title, thumbUrl, slides, publishedAt]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        thumbUrl: { type: string }
        slides:
          type: array
          items: { $ref: '#/components/schemas/StorySlide' }
        publishedAt: { type: string, format: date-time }

    StoryList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Story' }

    DocumentCollection:
      type: string
      enum: [library, samples]

    DocumentCategory:
      type: object
      required: [id, collection, title]
      properties:
        id: { type: string, format: uuid }
        collection: { $ref: '#/components/schemas/DocumentCollection' }
        parentId: { type: string, format: uuid }
        title: { type: string }

    Document:
      type: object
      required:
        - id
        - collection
        - categoryId
        - category
        - title
        - fileName
        - fileUrl
        - mime
        - sizeBytes
        - updatedAt
      properties:
        id: { type: string, format: uuid }
        collection: { $ref: '#/components/schemas/DocumentCollection' }
        categoryId: { type: string, format: uuid }
        category: { type: string }
        title: { type: string }
        fileName: { type: string }
        fileUrl: { type: string }
        mime: { type: string }
        sizeBytes: { type: integer }
        appealText:
          description: The text with which a sample starts an appeal
          type: string
        updatedAt: { type: string, format: date-time }

    DocumentList:
      type: object
      required: [items, categories]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Document' }
        categories:
          type: array
          items: { $ref: '#/components/schemas/DocumentCategory' }

    InspectionKind:
      type: string
      enum: [inspection, preventive]

    SubjectType:
      type: string
      enum: [legalEntity, entrepreneur, governmentBody, official]

    Inspection:
      description: A text that the register does not publish is an empty string
      type: object
      required:
        - id
        - registryNo
        - subjectName
        - taxId
        - region
        - kind
        - supervisingBody
        - startDate
        - legalBasis
        - status
      properties:
        id: { type: string, format: uuid }
        registryNo: { type: string }
        subjectName: { type: string }
        subjectType: { $ref: '#/components/schemas/SubjectType' }
        taxId: { type: string }
        region: { type: string }
        kind: { $ref: '#/components/schemas/InspectionKind' }
        supervisingBody: { type: string }
        startDate: { type: string, format: date }
        endDate: { type: string, format: date }
        legalBasis: { type: string }
        status: { type: string }
        planYear: { type: integer }

    InspectionPage:
      type: object
      required: [items, page, hasMore]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Inspection' }
        page: { type: integer }
        hasMore: { type: boolean }

    RegisterCoverage:
      type: object
      required: [years, planYears, regions]
      properties:
        updatedAt:
          description: Absent before the first import
          type: string
          format: date-time
        years:
          type: array
          items: { type: integer }
        planYears:
          type: array
          items: { type: integer }
        regions:
          type: array
          items: { type: string }

    Subscription:
      type: object
      required: [taxId, createdAt]
      properties:
        taxId: { type: string }
        subjectName:
          description: Absent while the register has no name for the tax ID
          type: string
        createdAt: { type: string, format: date-time }

    SubscriptionList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Subscription' }

    QuizSetSummary:
      type: object
      required: [id, title, description]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        description: { type: string }
        bestScore: { type: integer }

    QuizSetList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/QuizSetSummary' }

    QuizQuestion:
      type: object
      required: [id, setId, text, options]
      properties:
        id: { type: string, format: uuid }
        setId: { type: string, format: uuid }
        text: { type: string }
        options:
          type: array
          items: { type: string }

    QuizSet:
      type: object
      required: [id, title, description, questions]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        description: { type: string }
        questions:
          type: array
          items: { $ref: '#/components/schemas/QuizQuestion' }

    QuizAnswer:
      type: object
      required: [remainingSec]
      properties:
        questionId:
          description: The question at the same index when absent
          type: string
          format: uuid
        selectedIndex:
          description: Null or absent when the time ran out
          type: integer
          nullable: true
          minimum: 0
          maximum: 5
        remainingSec: { type: integer, minimum: 0, maximum: 30 }

    QuizAttempt:
      type: object
      required: [setId, answers]
      properties:
        setId: { type: string, format: uuid }
        answers:
          type: array
          minItems: 10
          maxItems: 10
          items: { $ref: '#/components/schemas/QuizAnswer' }

    QuizReviewItem:
      type: object
      required: [questionId, correctIndex, isCorrect, explanation]
      properties:
        questionId: { type: string, format: uuid }
        correctIndex: { type: integer }
        isCorrect: { type: boolean }
        explanation: { type: string }

    QuizResult:
      type: object
      required: [setId, score, correctCount, timeBonus, durationSec, review, at]
      properties:
        setId: { type: string, format: uuid }
        score: { type: integer }
        correctCount: { type: integer }
        timeBonus: { type: integer }
        durationSec: { type: integer }
        review:
          type: array
          items: { $ref: '#/components/schemas/QuizReviewItem' }
        bestScore: { type: integer }
        rank:
          description: Absent, like `bestScore`, for a guest
          type: integer
        at: { type: string, format: date-time }

    LeaderboardEntry:
      type: object
      required: [rank, displayName, score, durationSec, isCurrentUser]
      properties:
        rank: { type: integer }
        displayName: { type: string }
        score: { type: integer }
        durationSec: { type: integer }
        isCurrentUser: { type: boolean }

    Leaderboard:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/LeaderboardEntry' }
        me: { $ref: '#/components/schemas/LeaderboardEntry' }
