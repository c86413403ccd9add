openapi: 3.1.0
info:
  title: Student Part Time Job
  version: 1.0.0
  description: |
    Every JSON response in the API tests is checked against this file.

    Lists take `cursor` and `limit`; `nextCursor` is null on the last page. A list parameter is repeated, with
    or without `[]`. What belongs to someone else answers 404. `domain/problem.ts` has each error code's status.

    Messages are sent over Socket.IO, on the same port; `realtime.md` has its events.
security: [{ bearer: [] }]
paths:
  /health:
    get:
      summary: Answers once the database and the search are ready
      security: []
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /auth/about:
    get:
      summary: The operator's settings that screens show
      security: []
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ServiceFacts' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /auth/register:
    post:
      summary: Create an account
      security: []
      requestBody:
        content: { application/json: { schema: { $ref: '#/components/schemas/Credentials' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/SignedIn' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /auth/login:
    post:
      summary: Sign in with email and password, or with code and codeVerifier
      security: []
      requestBody:
        content: { application/json: { schema: { $ref: '#/components/schemas/SignIn' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/SignedIn' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /auth/refresh:
    post:
      summary: Exchange a refresh token for new tokens
      security: []
      requestBody:
        content: { application/json: { schema: { $ref: '#/components/schemas/RefreshToken' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/SignedIn' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /auth/logout:
    post:
      summary: End a session
      security: []
      requestBody:
        content: { application/json: { schema: { $ref: '#/components/schemas/RefreshToken' } } }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Refusal' }
  /auth/delete-account:
    post:
      summary: Delete an account without signing in, which a suspended user can't do
      description: Wrong passwords count together with those of `/auth/login`.
      security: []
      requestBody:
        content: { application/json: { schema: { $ref: '#/components/schemas/Credentials' } } }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Refusal' }
  /auth/authorize:
    get:
      summary: The sign-in page of the redirect flow (PKCE with S256)
      security: []
      parameters:
        - { name: redirect_uri, in: query, required: true, schema: { type: string } }
        - { name: code_challenge, in: query, required: true, schema: { type: string } }
        - { name: code_challenge_method, in: query, required: true, schema: { enum: [S256] } }
        - { name: state, in: query, schema: { type: string } }
        - {
            name: prompt,
            in: query,
            description: '`create` opens the sign-up form',
            schema: { type: string },
          }
      responses:
        '200': { description: OK, content: { text/html: {} } }
        default: { description: A page that says what is wrong, content: { text/html: {} } }
    post:
      summary: That page's form, which returns to the app with a single-use code
      security: []
      responses:
        '303': { description: Redirect }
        default: { description: A page that says what is wrong, content: { text/html: {} } }
  /auth/reset:
    parameters: [{ name: code, in: query, required: true, schema: { type: string } }]
    get:
      summary: The page behind an operator's password link
      security: []
      responses:
        '200': { description: OK, content: { text/html: {} } }
        default: { description: A page that says what is wrong, content: { text/html: {} } }
    post:
      summary: That page's form
      security: []
      responses:
        '200': { description: OK, content: { text/html: {} } }
        default: { description: A page that says what is wrong, content: { text/html: {} } }
  /me:
    get:
      summary: The caller's account and profile
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Me' } } }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      summary: Delete the account
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [password]
              properties:
                password: { type: string }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Refusal' }
  /me/role:
    post:
      summary: Choose a role, once
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [role]
              properties:
                role: { enum: [student, business] }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Me' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /me/student:
    put:
      summary: Save the student profile
      requestBody:
        content: { application/json: { schema: { $ref: '#/components/schemas/StudentForm' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Student' } } }
        default: { $ref: '#/components/responses/Refusal' }
    patch:
      summary: Change part of the student profile
      description: Resubmits a rejected profile, unless the body holds only `availability`.
      requestBody:
        content: { application/json: { schema: { $ref: '#/components/schemas/StudentEdit' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Student' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /me/business:
    put:
      summary: Save the business
      requestBody:
        content: { application/json: { schema: { $ref: '#/components/schemas/BusinessForm' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Business' } } }
        default: { $ref: '#/components/responses/Refusal' }
    patch:
      summary: Change part of the business
      description: Resubmits a rejected business. A new address without a `location` clears the old point.
      requestBody:
        content: { application/json: { schema: { $ref: '#/components/schemas/BusinessEdit' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Business' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /me/password:
    put:
      summary: Change the password. Every session ends, and the answer starts a new one
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [password, newPassword]
              properties:
                password: { type: string }
                newPassword: { type: string }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/SignedIn' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /me/push-token:
    put:
      summary: Store or clear the device's push token
      requestBody:
        content: { application/json: { schema: { $ref: '#/components/schemas/PushToken' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/PushToken' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /me/badges:
    get:
      summary: Unread counts for the tabs
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Badges' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /me/adverts:
    get:
      summary: The business's own adverts, newest first
      parameters:
        - name: sort
          in: query
          description: Drafts, then live adverts, then closed ones
          schema: { enum: [state] }
        - {
            name: state,
            in: query,
            schema: { type: array, items: { $ref: '#/components/schemas/AdvertState' } },
          }
        - $ref: '#/components/parameters/cursor'
        - $ref: '#/components/parameters/limit'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/OwnAdvertPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /files:
    post:
      summary: Upload a file
      requestBody:
        content:
          multipart/form-data:
            schema:
              type: object
              required: [kind, file]
              properties:
                kind: { enum: [cv, studyProof, idDoc, photo] }
                file: { type: string, format: binary }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/UploadedFile' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /files/{key}:
    parameters: [{ name: key, in: path, required: true, schema: { type: string } }]
    get:
      summary: Download a file that the caller may read
      responses:
        '200': { description: OK, content: { '*/*': {} } }
        default: { $ref: '#/components/responses/Refusal' }
  /adverts:
    get:
      summary: Search live adverts. A neighbourhood is n01-n73, or d01-d10 for a whole district
      parameters:
        - { name: day, in: query, schema: { type: array, items: { $ref: '#/components/schemas/Day' } } }
        - { name: neighbourhood, in: query, schema: { type: array, items: { type: string } } }
        - { name: type, in: query, schema: { type: array, items: { $ref: '#/components/schemas/JobType' } } }
        - { name: startFrom, in: query, schema: { $ref: '#/components/schemas/Clock' } }
        - { name: startTo, in: query, schema: { $ref: '#/components/schemas/Clock' } }
        - { name: fitsMe, in: query, schema: { type: boolean } }
        - { name: sort, in: query, schema: { enum: [fit, pay, newest] } }
        - $ref: '#/components/parameters/cursor'
        - $ref: '#/components/parameters/limit'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/JobPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
    post:
      summary: Create a draft or a live advert
      description: >
        With a `clientId` that this business has sent before, the body replaces the content of the advert made
        then, and that advert is the answer. Such a retry can publish a draft, and changes no other state.
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AdvertForm'
              properties:
                state: { enum: [draft, live], default: draft }
                clientId: { type: string, maxLength: 200 }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Advert' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /adverts/{id}:
    parameters: [{ name: id, in: path, required: true, schema: { type: string } }]
    get:
      summary: One advert. Only its owner gets drafts and applicant counts
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Advert' } } }
        default: { $ref: '#/components/responses/Refusal' }
    patch:
      summary: Edit, publish, close or reopen an advert
      requestBody:
        content: { application/json: { schema: { $ref: '#/components/schemas/AdvertForm' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Advert' } } }
        default: { $ref: '#/components/responses/Refusal' }
    delete:
      summary: Delete a draft
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Refusal' }
  /applications:
    post:
      summary: Apply. The questions are those that the student saw
      description: >
        Refusals rank `not_verified`, `not_found`, `already_applied`, `advert_closed`, `advert_changed`, then
        the answers.
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [advertId]
              properties:
                advertId: { type: string }
                answers: { type: array, items: { type: string } }
                questions: { type: array, items: { type: string } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Application' } } }
        default: { $ref: '#/components/responses/Refusal' }
    get:
      summary: The caller's applications, newest first. Those on hold are left out
      parameters:
        - name: sort
          in: query
          description: Grouped as trial, interview, shortlisted, applied, hired, rejected, withdrawn
          schema: { enum: [status] }
        - name: advertId
          in: query
          description: A business gets 404 for an advert that is not its own
          schema: { type: string }
        - { name: status, in: query, schema: { type: array, items: { $ref: '#/components/schemas/Status' } } }
        - $ref: '#/components/parameters/cursor'
        - $ref: '#/components/parameters/limit'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ApplicationPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /applications/{id}:
    parameters: [{ name: id, in: path, required: true, schema: { type: string } }]
    get:
      summary: One application
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Application' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /applications/{id}/status:
    parameters: [{ name: id, in: path, required: true, schema: { type: string } }]
    post:
      summary: Move an application
      description: Interview and trial need an `appointment`. Repeating the current status changes nothing.
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [status]
              properties:
                status: { $ref: '#/components/schemas/Status' }
                appointment: { $ref: '#/components/schemas/Slot' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Application' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /applications/{id}/appointment:
    parameters: [{ name: id, in: path, required: true, schema: { type: string } }]
    put:
      summary: Reschedule an interview or trial
      requestBody:
        content: { application/json: { schema: { $ref: '#/components/schemas/Slot' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Application' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /threads:
    get:
      summary: Chats, latest activity first
      description: >
        `hidden=true` lists those under a block instead. `closed` keeps, or with false leaves out, those of
        rejected and withdrawn applications.
      parameters:
        - { name: hidden, in: query, schema: { type: boolean } }
        - { name: closed, in: query, schema: { type: boolean } }
        - $ref: '#/components/parameters/cursor'
        - $ref: '#/components/parameters/limit'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ThreadPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /threads/{id}:
    parameters: [{ name: id, in: path, required: true, schema: { type: string } }]
    get:
      summary: One chat
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Thread' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /threads/{id}/messages:
    parameters: [{ name: id, in: path, required: true, schema: { type: string } }]
    get:
      summary: Messages in rising seq. The latest, or those just before or just after a seq
      parameters:
        - { name: before, in: query, schema: { type: integer } }
        - { name: after, in: query, schema: { type: integer } }
        - $ref: '#/components/parameters/limit'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/MessagePage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /notifications:
    get:
      summary: Notifications, newest first
      parameters:
        - { name: unread, in: query, schema: { type: boolean } }
        - $ref: '#/components/parameters/cursor'
        - $ref: '#/components/parameters/limit'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/NotificationPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /notifications/read:
    post:
      summary: Mark notifications as read, by id or by application
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                ids: { type: array, items: { type: string } }
                applicationId: { type: string }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Refusal' }
  /blocks:
    post:
      summary: Block a user
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [blockedId]
              properties:
                blockedId: { type: string }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Block' } } }
        default: { $ref: '#/components/responses/Refusal' }
    get:
      summary: The users that the caller has blocked
      parameters:
        - $ref: '#/components/parameters/cursor'
        - $ref: '#/components/parameters/limit'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/BlockPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /blocks/{blockedId}:
    parameters: [{ name: blockedId, in: path, required: true, schema: { type: string } }]
    delete:
      summary: Lift a block
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Refusal' }
  /reports:
    post:
      summary: Report a user, with a copy of an advert or chat
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [targetUserId, reason]
              properties:
                targetUserId: { type: string }
                advertId: { type: string }
                threadId: { type: string }
                reason: { $ref: '#/components/schemas/ReportReason' }
                note: { type: [string, 'null'] }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Report' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /review/students:
    get:
      summary: Students by verification, oldest first
      parameters:
        - { name: verification, in: query, schema: { $ref: '#/components/schemas/Verification' } }
        - $ref: '#/components/parameters/cursor'
        - $ref: '#/components/parameters/limit'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/StudentQueue' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /review/students/{userId}:
    parameters: [{ name: userId, in: path, required: true, schema: { type: string } }]
    post:
      summary: Decide on a student
      requestBody:
        content: { application/json: { schema: { $ref: '#/components/schemas/Decision' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/StudentCase' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /review/businesses:
    get:
      summary: Businesses by verification, oldest first
      parameters:
        - { name: verification, in: query, schema: { $ref: '#/components/schemas/Verification' } }
        - $ref: '#/components/parameters/cursor'
        - $ref: '#/components/parameters/limit'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/BusinessQueue' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /review/businesses/{id}:
    parameters: [{ name: id, in: path, required: true, schema: { type: string } }]
    post:
      summary: Decide on a business
      requestBody:
        content: { application/json: { schema: { $ref: '#/components/schemas/Decision' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/BusinessCase' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /review/reports:
    get:
      summary: Reports by state, oldest first
      parameters:
        - { name: state, in: query, schema: { $ref: '#/components/schemas/ReportState' } }
        - $ref: '#/components/parameters/cursor'
        - $ref: '#/components/parameters/limit'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ReportQueue' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /review/reports/{id}:
    parameters: [{ name: id, in: path, required: true, schema: { type: string } }]
    post:
      summary: Resolve a report
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [state]
              properties:
                state: { enum: [actioned, dismissed] }
                action: { anyOf: [{ $ref: '#/components/schemas/ReportAction' }, { type: 'null' }] }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ReportCase' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /review/users:
    get:
      summary: Find an account
      parameters:
        - { name: q, in: query, required: true, schema: { type: string } }
        - $ref: '#/components/parameters/cursor'
        - $ref: '#/components/parameters/limit'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/AccountPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /review/users/{id}:
    parameters: [{ name: id, in: path, required: true, schema: { type: string } }]
    post:
      summary: Suspend or restore an account
      requestBody:
        content:
          application/json:
            schema:
              type: object
              required: [suspended]
              properties:
                suspended: { type: boolean }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Account' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /review/reviewers:
    get:
      summary: The reviewers
      parameters:
        - $ref: '#/components/parameters/cursor'
        - $ref: '#/components/parameters/limit'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ReviewerPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
    post:
      summary: Add a reviewer
      requestBody:
        content: { application/json: { schema: { $ref: '#/components/schemas/Credentials' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Reviewer' } } }
        default: { $ref: '#/components/responses/Refusal' }
  /review/reviewers/{id}:
    parameters: [{ name: id, in: path, required: true, schema: { type: string } }]
    delete:
      summary: Remove a reviewer
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Refusal' }
  /review/audit:
    get:
      summary: The audit log, newest first
      parameters:
        - $ref: '#/components/parameters/cursor'
        - $ref: '#/components/parameters/limit'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/AuditPage' } } }
        default: { $ref: '#/components/responses/Refusal' }
components:
  securitySchemes:
    bearer: { type: http, scheme: bearer }
  parameters:
    cursor: { name: cursor, in: query, schema: { type: string } }
    limit: { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 100, default: 20 } }
  responses:
    Refusal:
      description: An error. `field` is a path such as `shifts[0].end`.
      content: { application/json: { schema: { $ref: '#/components/schemas/Problem' } } }
  schemas:
    Instant: { type: string, format: date-time }
    Clock: { type: string, pattern: '^\d\d:\d\d$', description: Barcelona wall time }
    Day: { type: integer, minimum: 0, maximum: 6, description: 0 is Monday }
    Counts: { type: object, additionalProperties: { type: integer } }
    TypedPay: { type: [number, string, 'null'], description: 'Euros, as a number or as typed: "9,50"' }
    JobType: { enum: [cafe, bar_restaurant, shop, hostel, event, tutoring, childcare, other] }
    AdvertState: { enum: [draft, live, closed] }
    Verification: { enum: [pending, verified, rejected] }
    Status: { enum: [applied, shortlisted, interview, trial, hired, rejected, withdrawn] }
    Role: { enum: [student, business, reviewer] }
    ReportReason: { enum: [spam, harassment, fake, unsafe, other] }
    ReportState: { enum: [open, actioned, dismissed] }
    ReportAction: { enum: [take_down, suspend] }
    Problem:
      type: object
      additionalProperties: false
      required: [code, message]
      properties:
        code: { type: string }
        field: { type: string }
        message: { type: string }
        params: { type: object }
    WeekRange:
      type: object
      additionalProperties: false
      required: [day, start, end]
      properties:
        day: { $ref: '#/components/schemas/Day' }
        start: { $ref: '#/components/schemas/Clock' }
        end: { $ref: '#/components/schemas/Clock' }
    Point:
      type: object
      additionalProperties: false
      required: [lat, lon]
      properties:
        lat: { type: number }
        lon: { type: number }
    Health:
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status: { type: string }
    ServiceFacts:
      type: object
      additionalProperties: false
      required: [operatorContact, referencePayPerHour, documentRetentionDays]
      properties:
        operatorContact: { type: [string, 'null'] }
        referencePayPerHour: { type: number }
        documentRetentionDays: { type: integer }
    User:
      type: object
      additionalProperties: false
      required: [id, email, role]
      properties:
        id: { type: string }
        email: { type: string }
        role: { anyOf: [{ $ref: '#/components/schemas/Role' }, { type: 'null' }] }
    SignedIn:
      type: object
      additionalProperties: false
      required: [accessToken, refreshToken, user]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
        user: { $ref: '#/components/schemas/User' }
    Student:
      type: object
      additionalProperties: false
      required:
        [
          userId,
          name,
          university,
          course,
          neighbourhood,
          availability,
          cvKey,
          cvName,
          documentsOnFile,
          verification,
          rejectReason,
        ]
      properties:
        userId: { type: string }
        name: { type: string }
        university: { type: string }
        course: { type: string }
        neighbourhood: { type: string }
        availability: { type: array, items: { $ref: '#/components/schemas/WeekRange' } }
        cvKey: { type: string }
        cvName: { type: string }
        documentsOnFile: { type: boolean }
        verification: { $ref: '#/components/schemas/Verification' }
        rejectReason: { type: [string, 'null'] }
    Business:
      type: object
      additionalProperties: false
      required:
        [
          id,
          ownerUserId,
          name,
          taxId,
          type,
          neighbourhood,
          address,
          contactRole,
          location,
          photoKey,
          verification,
          rejectReason,
        ]
      properties:
        id: { type: string }
        ownerUserId: { type: string }
        name: { type: string }
        taxId: { type: string }
        type: { $ref: '#/components/schemas/JobType' }
        neighbourhood: { type: string }
        address: { type: string }
        contactRole: { type: string }
        location: { anyOf: [{ $ref: '#/components/schemas/Point' }, { type: 'null' }] }
        photoKey: { type: [string, 'null'] }
        verification: { $ref: '#/components/schemas/Verification' }
        rejectReason: { type: [string, 'null'] }
    Me:
      type: object
      additionalProperties: false
      required: [user, student, business]
      properties:
        user: { $ref: '#/components/schemas/User' }
        student: { anyOf: [{ $ref: '#/components/schemas/Student' }, { type: 'null' }] }
        business: { anyOf: [{ $ref: '#/components/schemas/Business' }, { type: 'null' }] }
    PushToken:
      type: object
      additionalProperties: false
      required: [pushToken]
      properties:
        pushToken: { type: [string, 'null'] }
    UploadedFile:
      type: object
      additionalProperties: false
      required: [key, name, size]
      properties:
        key: { type: string }
        name: { type: string }
        size: { type: integer }
    Employer:
      type: object
      additionalProperties: false
      required: [id, ownerUserId, name]
      properties:
        id: { type: string }
        ownerUserId: { type: [string, 'null'] }
        name: { type: [string, 'null'] }
    Job:
      type: object
      additionalProperties: false
      required:
        [id, title, type, neighbourhood, payPerHour, shifts, publishedAt, overlapPct, applied, business]
      properties:
        id: { type: string }
        title: { type: string }
        type: { $ref: '#/components/schemas/JobType' }
        neighbourhood: { type: string }
        payPerHour: { type: number }
        shifts: { type: array, items: { $ref: '#/components/schemas/WeekRange' } }
        publishedAt: { $ref: '#/components/schemas/Instant' }
        overlapPct: { type: [integer, 'null'] }
        applied: { type: boolean }
        business: { $ref: '#/components/schemas/Employer' }
    Facets:
      type: object
      additionalProperties: false
      required: [day, type, neighbourhood, start, fitsMe, without]
      properties:
        day: { $ref: '#/components/schemas/Counts' }
        type: { $ref: '#/components/schemas/Counts' }
        neighbourhood: { $ref: '#/components/schemas/Counts' }
        start: { $ref: '#/components/schemas/Counts' }
        fitsMe: { type: integer }
        without: { $ref: '#/components/schemas/Counts' }
    JobPage:
      type: object
      additionalProperties: false
      required: [items, nextCursor, total]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Job' } }
        nextCursor: { type: [string, 'null'] }
        total: { type: integer }
        facets: { $ref: '#/components/schemas/Facets' }
    Workplace:
      type: object
      additionalProperties: false
      required: [id, ownerUserId, name, address, neighbourhood, location, photoKey]
      properties:
        id: { type: string }
        ownerUserId: { type: string }
        name: { type: string }
        address: { type: string }
        neighbourhood: { type: string }
        location: { anyOf: [{ $ref: '#/components/schemas/Point' }, { type: 'null' }] }
        photoKey: { type: [string, 'null'] }
    Advert:
      type: object
      additionalProperties: false
      required:
        [
          id,
          title,
          type,
          description,
          payPerHour,
          neighbourhood,
          shifts,
          questions,
          state,
          publishedAt,
          overlapPct,
          applied,
          applicationId,
          business,
        ]
      properties:
        id: { type: string }
        title: { type: [string, 'null'] }
        type: { anyOf: [{ $ref: '#/components/schemas/JobType' }, { type: 'null' }] }
        description: { type: [string, 'null'] }
        payPerHour: { type: [number, 'null'] }
        neighbourhood: { type: [string, 'null'] }
        shifts: { type: array, items: { $ref: '#/components/schemas/WeekRange' } }
        questions: { type: array, items: { type: string } }
        state: { $ref: '#/components/schemas/AdvertState' }
        publishedAt: { anyOf: [{ $ref: '#/components/schemas/Instant' }, { type: 'null' }] }
        overlapPct: { type: [integer, 'null'] }
        applied: { type: boolean }
        applicationId: { type: [string, 'null'] }
        business: { $ref: '#/components/schemas/Workplace' }
        createdAt: { $ref: '#/components/schemas/Instant' }
        takenDown: { type: boolean }
        applicantCount: { type: integer }
        newApplicantCount: { type: integer }
    OwnAdvert:
      type: object
      additionalProperties: false
      required:
        [
          id,
          title,
          type,
          description,
          payPerHour,
          neighbourhood,
          shifts,
          questions,
          state,
          publishedAt,
          createdAt,
          takenDown,
          applicantCount,
          newApplicantCount,
        ]
      properties:
        id: { type: string }
        title: { type: [string, 'null'] }
        type: { anyOf: [{ $ref: '#/components/schemas/JobType' }, { type: 'null' }] }
        description: { type: [string, 'null'] }
        payPerHour: { type: [number, 'null'] }
        neighbourhood: { type: [string, 'null'] }
        shifts: { type: array, items: { $ref: '#/components/schemas/WeekRange' } }
        questions: { type: array, items: { type: string } }
        state: { $ref: '#/components/schemas/AdvertState' }
        publishedAt: { anyOf: [{ $ref: '#/components/schemas/Instant' }, { type: 'null' }] }
        createdAt: { $ref: '#/components/schemas/Instant' }
        takenDown: { type: boolean }
        applicantCount: { type: integer }
        newApplicantCount: { type: integer }
    OwnAdvertPage:
      type: object
      additionalProperties: false
      required: [items, nextCursor, counts]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/OwnAdvert' } }
        nextCursor: { type: [string, 'null'] }
        counts: { $ref: '#/components/schemas/Counts' }
    Appointment:
      type: object
      additionalProperties: false
      required: [kind, at, place]
      properties:
        kind: { enum: [interview, trial] }
        at: { $ref: '#/components/schemas/Instant' }
        place: { type: string }
    Slot:
      type: object
      additionalProperties: false
      required: [at, place]
      properties:
        at: { $ref: '#/components/schemas/Instant' }
        place: { type: string }
    StatusChange:
      type: object
      additionalProperties: false
      required: [status, at]
      properties:
        status: { $ref: '#/components/schemas/Status' }
        at: { $ref: '#/components/schemas/Instant' }
    Applicant:
      type: object
      additionalProperties: false
      required: [name, university, course, neighbourhood, availability, cvKey]
      properties:
        name: { type: string }
        university: { type: string }
        course: { type: [string, 'null'] }
        neighbourhood: { type: [string, 'null'] }
        availability:
          { anyOf: [{ type: array, items: { $ref: '#/components/schemas/WeekRange' } }, { type: 'null' }] }
        cvKey: { type: [string, 'null'] }
    AppliedAdvert:
      type: object
      additionalProperties: false
      required: [id, title, type, neighbourhood, payPerHour, shifts, state, business]
      properties:
        id: { type: string }
        title: { type: string }
        type: { $ref: '#/components/schemas/JobType' }
        neighbourhood: { type: string }
        payPerHour: { type: number }
        shifts: { type: array, items: { $ref: '#/components/schemas/WeekRange' } }
        state: { $ref: '#/components/schemas/AdvertState' }
        business: { $ref: '#/components/schemas/Employer' }
    Application:
      type: object
      additionalProperties: false
      required:
        [
          id,
          advertId,
          studentId,
          status,
          questions,
          answers,
          history,
          appointment,
          overlapPct,
          threadId,
          onHold,
          advert,
        ]
      properties:
        id: { type: string }
        advertId: { type: string }
        studentId: { type: [string, 'null'] }
        status: { $ref: '#/components/schemas/Status' }
        questions: { type: array, items: { type: string } }
        answers: { type: array, items: { type: string } }
        history: { type: array, items: { $ref: '#/components/schemas/StatusChange' } }
        appointment: { anyOf: [{ $ref: '#/components/schemas/Appointment' }, { type: 'null' }] }
        overlapPct: { type: integer }
        threadId: { type: [string, 'null'] }
        onHold: { type: boolean, description: 'Under a block, or while the student is suspended' }
        advert: { $ref: '#/components/schemas/AppliedAdvert' }
        student: { anyOf: [{ $ref: '#/components/schemas/Applicant' }, { type: 'null' }] }
    ApplicationPage:
      type: object
      additionalProperties: false
      required: [items, nextCursor, counts]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Application' } }
        nextCursor: { type: [string, 'null'] }
        counts: { $ref: '#/components/schemas/Counts' }
    Message:
      type: object
      additionalProperties: false
      required: [id, threadId, seq, senderId, text, sentAt, clientId]
      properties:
        id: { type: string }
        threadId: { type: string }
        seq: { type: integer }
        senderId: { type: [string, 'null'] }
        text: { type: string }
        sentAt: { $ref: '#/components/schemas/Instant' }
        clientId: { type: [string, 'null'] }
    MessagePage:
      type: object
      additionalProperties: false
      required: [items, hasMore]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }
        hasMore: { type: boolean }
    Peer:
      type: object
      additionalProperties: false
      required: [userId, name]
      properties:
        userId: { type: [string, 'null'] }
        name: { type: [string, 'null'] }
    Thread:
      type: object
      additionalProperties: false
      required:
        [
          id,
          applicationId,
          channelName,
          lastMessageAt,
          lastMessage,
          unread,
          readOnly,
          hidden,
          readSeq,
          peerReadSeq,
          peer,
          advertId,
          advertTitle,
          status,
          appointment,
        ]
      properties:
        id: { type: string }
        applicationId: { type: string }
        channelName: { type: string }
        lastMessageAt: { $ref: '#/components/schemas/Instant' }
        lastMessage: { anyOf: [{ $ref: '#/components/schemas/Message' }, { type: 'null' }] }
        unread: { type: integer }
        readOnly: { type: boolean }
        hidden: { type: boolean }
        readSeq: { type: integer }
        peerReadSeq: { type: integer }
        peer: { $ref: '#/components/schemas/Peer' }
        advertId: { type: string }
        advertTitle: { type: string }
        status: { $ref: '#/components/schemas/Status' }
        appointment: { anyOf: [{ $ref: '#/components/schemas/Appointment' }, { type: 'null' }] }
    ThreadPage:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Thread' } }
        nextCursor: { type: [string, 'null'] }
    Notification:
      type: object
      additionalProperties: false
      required: [id, kind, createdAt, readAt]
      properties:
        id: { type: string }
        kind: { enum: [status, appointment, application, message, verification] }
        applicationId: { type: string }
        threadId: { type: string }
        status: { $ref: '#/components/schemas/Status' }
        verification: { $ref: '#/components/schemas/Verification' }
        cancelled: { type: boolean }
        advertTitle: { type: string }
        peerName: { type: [string, 'null'] }
        createdAt: { $ref: '#/components/schemas/Instant' }
        readAt: { anyOf: [{ $ref: '#/components/schemas/Instant' }, { type: 'null' }] }
    NotificationPage:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextCursor: { type: [string, 'null'] }
    Badges:
      type: object
      additionalProperties: false
      required: [messages, applications, verification]
      properties:
        messages: { type: integer }
        applications: { type: integer }
        verification: { type: integer }
    Block:
      type: object
      additionalProperties: false
      required: [blockedId, name, createdAt]
      properties:
        blockedId: { type: string }
        name: { type: [string, 'null'] }
        createdAt: { $ref: '#/components/schemas/Instant' }
    BlockPage:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Block' } }
        nextCursor: { type: [string, 'null'] }
    Report:
      type: object
      additionalProperties: false
      required: [id, reporterId, targetUserId, advertId, reason, note, state, createdAt]
      properties:
        id: { type: string }
        reporterId: { type: [string, 'null'] }
        targetUserId: { type: [string, 'null'] }
        advertId: { type: [string, 'null'] }
        reason: { $ref: '#/components/schemas/ReportReason' }
        note: { type: [string, 'null'] }
        state: { $ref: '#/components/schemas/ReportState' }
        createdAt: { $ref: '#/components/schemas/Instant' }
    StudentCase:
      type: object
      additionalProperties: false
      required:
        [
          userId,
          university,
          course,
          studyProofKey,
          idDocKey,
          name,
          email,
          neighbourhood,
          verification,
          rejectReason,
          revision,
          submittedAt,
        ]
      properties:
        userId: { type: string }
        university: { type: string }
        course: { type: string }
        studyProofKey: { type: [string, 'null'] }
        idDocKey: { type: [string, 'null'] }
        name: { type: string }
        email: { type: string }
        neighbourhood: { type: string }
        verification: { $ref: '#/components/schemas/Verification' }
        rejectReason: { type: [string, 'null'] }
        revision: { type: integer }
        submittedAt: { $ref: '#/components/schemas/Instant' }
    StudentQueue:
      type: object
      additionalProperties: false
      required: [items, nextCursor, total]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StudentCase' } }
        nextCursor: { type: [string, 'null'] }
        total: { type: integer }
    BusinessCase:
      type: object
      additionalProperties: false
      required:
        [
          id,
          ownerUserId,
          taxId,
          type,
          address,
          contactRole,
          photoKey,
          name,
          email,
          neighbourhood,
          verification,
          rejectReason,
          revision,
          submittedAt,
        ]
      properties:
        id: { type: string }
        ownerUserId: { type: string }
        taxId: { type: string }
        type: { $ref: '#/components/schemas/JobType' }
        address: { type: string }
        contactRole: { type: string }
        photoKey: { type: [string, 'null'] }
        name: { type: string }
        email: { type: string }
        neighbourhood: { type: string }
        verification: { $ref: '#/components/schemas/Verification' }
        rejectReason: { type: [string, 'null'] }
        revision: { type: integer }
        submittedAt: { $ref: '#/components/schemas/Instant' }
    BusinessQueue:
      type: object
      additionalProperties: false
      required: [items, nextCursor, total]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/BusinessCase' } }
        nextCursor: { type: [string, 'null'] }
        total: { type: integer }
    AdvertCopy:
      type: object
      additionalProperties: false
      required: [title, description, payPerHour, neighbourhood, shifts, questions]
      properties:
        title: { type: [string, 'null'] }
        description: { type: [string, 'null'] }
        payPerHour: { type: [number, 'null'] }
        neighbourhood: { type: [string, 'null'] }
        shifts: { type: array, items: { $ref: '#/components/schemas/WeekRange' } }
        questions: { type: array, items: { type: string } }
    MessageCopy:
      type: object
      additionalProperties: false
      required: [from, text, sentAt]
      properties:
        from: { enum: [reporter, target] }
        text: { type: string }
        sentAt: { $ref: '#/components/schemas/Instant' }
    Evidence:
      type: object
      additionalProperties: false
      required: [advert, messages]
      properties:
        advert: { anyOf: [{ $ref: '#/components/schemas/AdvertCopy' }, { type: 'null' }] }
        messages:
          { anyOf: [{ type: array, items: { $ref: '#/components/schemas/MessageCopy' } }, { type: 'null' }] }
    ReportCase:
      type: object
      additionalProperties: false
      required: [id, targetUserId, advertId, reason, note, state, createdAt, targetName, evidence, action]
      properties:
        id: { type: string }
        targetUserId: { type: [string, 'null'] }
        advertId: { type: [string, 'null'] }
        reason: { $ref: '#/components/schemas/ReportReason' }
        note: { type: [string, 'null'] }
        state: { $ref: '#/components/schemas/ReportState' }
        createdAt: { $ref: '#/components/schemas/Instant' }
        targetName: { type: [string, 'null'] }
        evidence: { $ref: '#/components/schemas/Evidence' }
        action: { anyOf: [{ $ref: '#/components/schemas/ReportAction' }, { type: 'null' }] }
    ReportQueue:
      type: object
      additionalProperties: false
      required: [items, nextCursor, total]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ReportCase' } }
        nextCursor: { type: [string, 'null'] }
        total: { type: integer }
    Account:
      type: object
      additionalProperties: false
      required: [id, email, role, suspended, student, business]
      properties:
        id: { type: string }
        email: { type: string }
        role: { anyOf: [{ $ref: '#/components/schemas/Role' }, { type: 'null' }] }
        suspended: { type: boolean }
        student: { anyOf: [{ $ref: '#/components/schemas/StudentCase' }, { type: 'null' }] }
        business: { anyOf: [{ $ref: '#/components/schemas/BusinessCase' }, { type: 'null' }] }
    AccountPage:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Account' } }
        nextCursor: { type: [string, 'null'] }
    Reviewer:
      type: object
      additionalProperties: false
      required: [id, email, createdAt]
      properties:
        id: { type: string }
        email: { type: string }
        createdAt: { $ref: '#/components/schemas/Instant' }
    ReviewerPage:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Reviewer' } }
        nextCursor: { type: [string, 'null'] }
    AuditEntry:
      type: object
      additionalProperties: false
      required: [id, action, actorEmail, subjectEmail, details, createdAt]
      properties:
        id: { type: string }
        action: { type: string }
        actorEmail: { type: [string, 'null'] }
        subjectEmail: { type: [string, 'null'] }
        details: { type: object }
        createdAt: { $ref: '#/components/schemas/Instant' }
    AuditPage:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AuditEntry' } }
        nextCursor: { type: [string, 'null'] }
    Credentials:
      type: object
      required: [email, password]
      properties:
        email: { type: string }
        password: { type: string }
    SignIn:
      type: object
      properties:
        email: { type: string }
        password: { type: string }
        code: { type: string }
        codeVerifier: { type: string }
    RefreshToken:
      type: object
      required: [refreshToken]
      properties:
        refreshToken: { type: string }
    StudentForm:
      type: object
      required: [name, university, course, neighbourhood, availability, cvKey, studyProofKey, idDocKey]
      properties:
        name: { type: string }
        university: { type: string }
        course: { type: string }
        neighbourhood: { type: string }
        availability: { type: array, items: { $ref: '#/components/schemas/WeekRange' } }
        cvKey: { type: string }
        studyProofKey: { type: string }
        idDocKey: { type: string }
    StudentEdit:
      type: object
      properties:
        name: { type: string }
        university: { type: string }
        course: { type: string }
        neighbourhood: { type: string }
        availability: { type: array, items: { $ref: '#/components/schemas/WeekRange' } }
        cvKey: { type: string }
        studyProofKey: { type: string }
        idDocKey: { type: string }
    BusinessForm:
      type: object
      required: [name, taxId, type, neighbourhood, address, contactRole]
      properties:
        name: { type: string }
        taxId: { type: string }
        type: { $ref: '#/components/schemas/JobType' }
        neighbourhood: { type: string }
        address: { type: string }
        contactRole: { type: string }
        location: { anyOf: [{ $ref: '#/components/schemas/Point' }, { type: 'null' }] }
        photoKey: { type: [string, 'null'] }
    BusinessEdit:
      type: object
      properties:
        name: { type: string }
        taxId: { type: string }
        type: { $ref: '#/components/schemas/JobType' }
        neighbourhood: { type: string }
        address: { type: string }
        contactRole: { type: string }
        location: { anyOf: [{ $ref: '#/components/schemas/Point' }, { type: 'null' }] }
        photoKey: { type: [string, 'null'] }
    AdvertForm:
      type: object
      properties:
        title: { type: [string, 'null'] }
        type: { anyOf: [{ $ref: '#/components/schemas/JobType' }, { type: 'null' }] }
        description: { type: [string, 'null'] }
        payPerHour: { $ref: '#/components/schemas/TypedPay' }
        neighbourhood: { type: [string, 'null'] }
        shifts: { type: array, items: { $ref: '#/components/schemas/WeekRange' } }
        questions: { type: array, items: { type: string } }
        state: { $ref: '#/components/schemas/AdvertState' }
    Decision:
      type: object
      required: [verification, revision]
      properties:
        verification: { enum: [verified, rejected] }
        rejectReason: { type: [string, 'null'] }
        revision: { type: integer }
