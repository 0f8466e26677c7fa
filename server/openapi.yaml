openapi: 3.1.0
info:
  title: Watchpost API
  version: 1.0.0
  description: Camera alerts and video uploads. docs/api.md describes the conventions.
paths:
  /account:
    get:
      operationId: getAccount
      description: Return the signed-in user.
      tags:
      - account
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: updateAccount
      description: Change the given fields and keep the others.
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAccountUpdate'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: deleteAccount
      description: Delete the account with its messages, devices, preferences, sessions
        and videos.
      tags:
      - account
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /analysis/uploads:
    get:
      operationId: listAnalysisUploads
      description: List completed uploads, most recently completed first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
      - in: query
        name: userId
        schema:
          type: string
          format: uuid
      tags:
      - analysis
      security:
      - analysisServiceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AnalysisUploadPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /analysis/uploads/{uploadId}:
    delete:
      operationId: deleteAnalysisUpload
      description: Delete the video and release its owner's quota.
      parameters:
      - in: path
        name: uploadId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - analysis
      security:
      - analysisServiceToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /analysis/uploads/{uploadId}/results:
    post:
      operationId: createAnalysisResult
      description: Send the video's owner an analysis_done message. Idempotent on
        analysisJobId.
      parameters:
      - in: path
        name: uploadId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - analysis
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AnalysisResultRequest'
        required: true
      security:
      - analysisServiceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AnalysisResult'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AnalysisResult'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /analysis/uploads/{uploadId}/video:
    get:
      operationId: downloadVideo
      description: Download a video through the downloadUrl of the upload list.
      parameters:
      - in: header
        name: Range
        schema:
          type: string
      - in: query
        name: signature
        schema:
          type: string
        required: true
      - in: path
        name: uploadId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - analysis
      security:
      - {}
      responses:
        '200':
          content:
            video/*:
              schema:
                type: string
                format: binary
          description: ''
        '206':
          content:
            video/*:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      description: Mail a password reset link. The response is the same for an unknown
        address.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/refresh:
    post:
      operationId: refreshSession
      description: Extend the session to 90 days from now. Repeating the request succeeds.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/signin:
    post:
      operationId: signIn
      description: Start a session. The access token lasts 15 minutes.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthResponse'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/signout:
    post:
      operationId: signOut
      description: Revoke both tokens, remove the session's device and close its WebSocket.
      tags:
      - auth
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/signup:
    post:
      operationId: signUp
      description: Create an account, sign it in and mail a confirmation link.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignUpRequest'
        required: true
      security:
      - {}
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthResponse'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /config:
    get:
      operationId: getConfig
      description: Return the web addresses that the app links to; null where none
        is configured.
      tags:
      - config
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AppConfig'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /devices:
    post:
      operationId: registerDevice
      description: Register this session's push token. A token belongs to its latest
        session only.
      tags:
      - devices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Device'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Device'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /devices/{deviceId}/test-push:
    post:
      operationId: sendTestPush
      description: Send a notification with an image to the device and report the
        gateway's response.
      parameters:
      - in: path
        name: deviceId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - devices
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TestPushResult'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /events:
    post:
      operationId: createEvent
      description: Report an event to the members of the source's site. A repeated
        externalId gets 200.
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EventRequest'
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/MultipartEventRequest'
        required: true
      security:
      - sourceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IngestResult'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IngestResult'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /events/heartbeat:
    post:
      operationId: createHeartbeat
      description: Report that the source is running. It is offline after 5 minutes
        without contact.
      tags:
      - events
      security:
      - sourceToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /health:
    get:
      operationId: getHealth
      description: Return 503 when the database fails, and `degraded` when only the
        broker does.
      tags:
      - health
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /hik/{token}:
    post:
      operationId: createHikvisionAlert
      description: Receive an EventNotificationAlert from a Hikvision camera or recorder.
      parameters:
      - in: path
        name: token
        schema:
          type: string
        required: true
      tags:
      - hik
      requestBody:
        content:
          application/xml:
            schema:
              type: object
              additionalProperties: {}
          application/json:
            schema:
              type: object
              additionalProperties: {}
          multipart/form-data:
            schema:
              type: object
              additionalProperties: {}
      responses:
        '200':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /images/{imageId}/{rendition}.jpg:
    get:
      operationId: getImage
      description: Return an image. Messages and pushes carry the complete, signed
        URLs.
      parameters:
      - in: query
        name: expires
        schema:
          type: integer
        required: true
      - in: path
        name: imageId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: rendition
        schema:
          type: string
          enum:
          - full
          - preview
          - thumbnail
        required: true
      - in: query
        name: signature
        schema:
          type: string
        required: true
      tags:
      - images
      security:
      - {}
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /messages:
    get:
      operationId: listMessages
      description: Return a page of messages, by `occurredAt` and then id, descending.
      parameters:
      - in: query
        name: camera
        schema:
          type: array
          items:
            type: string
            format: uuid
      - in: query
        name: cursor
        schema:
          type: string
      - in: query
        name: limit
        schema:
          type: integer
          minimum: 1
          default: 50
        description: A page has at most 100 messages.
      - in: query
        name: severity
        schema:
          type: array
          items:
            enum:
            - info
            - warning
            - critical
            type: string
      - in: query
        name: type
        schema:
          type: array
          items:
            enum:
            - person_detected
            - zone_enter
            - zone_exit
            - zone_dwell
            - unattended_object
            - running
            - person_down
            - hand_raised
            - unusual_pose
            - no_helmet
            - report_ready
            - analysis_done
            type: string
      - in: query
        name: unhandled
        schema:
          type: boolean
        description: If true, resolvable messages without a resolution only.
      - in: query
        name: unread
        schema:
          type: boolean
        description: If true, unread messages only.
      tags:
      - messages
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessagePage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /messages/{messageId}:
    get:
      operationId: getMessage
      description: Return a message without changing its read state.
      parameters:
      - in: path
        name: messageId
        schema:
          type: string
          pattern: ^[0-9]+$
        required: true
      tags:
      - messages
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /messages/{messageId}/read:
    post:
      operationId: markMessageRead
      description: Mark the message read. Idempotent.
      parameters:
      - in: path
        name: messageId
        schema:
          type: string
          pattern: ^[0-9]+$
        required: true
      tags:
      - messages
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /messages/{messageId}/resolution:
    post:
      operationId: resolveMessage
      description: Mark the event handled for the whole site; 409 `already_handled`
        if a colleague did.
      parameters:
      - in: path
        name: messageId
        schema:
          type: string
          pattern: ^[0-9]+$
        required: true
      tags:
      - messages
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ResolutionRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: reopenMessage
      description: Reopen the event for the whole site.
      parameters:
      - in: path
        name: messageId
        schema:
          type: string
          pattern: ^[0-9]+$
        required: true
      tags:
      - messages
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /messages/{messageId}/unread:
    post:
      operationId: markMessageUnread
      description: Mark the message unread. Idempotent.
      parameters:
      - in: path
        name: messageId
        schema:
          type: string
          pattern: ^[0-9]+$
        required: true
      tags:
      - messages
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /messages/read-all:
    post:
      operationId: markAllRead
      description: Mark the messages that match the filter read.
      tags:
      - messages
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReadAllRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReadAllResult'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /messages/summary:
    get:
      operationId: getMessageSummary
      description: Count the unread messages that match the filter.
      parameters:
      - in: query
        name: camera
        schema:
          type: array
          items:
            type: string
            format: uuid
      - in: query
        name: severity
        schema:
          type: array
          items:
            enum:
            - info
            - warning
            - critical
            type: string
      - in: query
        name: type
        schema:
          type: array
          items:
            enum:
            - person_detected
            - zone_enter
            - zone_exit
            - zone_dwell
            - unattended_object
            - running
            - person_down
            - hand_raised
            - unusual_pose
            - no_helmet
            - report_ready
            - analysis_done
            type: string
      - in: query
        name: unhandled
        schema:
          type: boolean
        description: If true, resolvable messages without a resolution only.
      - in: query
        name: unread
        schema:
          type: boolean
        description: If true, unread messages only.
      tags:
      - messages
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessageSummary'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /preferences:
    get:
      operationId: getPreferences
      description: Return the master switch and one switch per event type.
      tags:
      - preferences
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Preferences'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    put:
      operationId: updatePreferences
      description: Choose which events are pushed. Every event still reaches the inbox.
      tags:
      - preferences
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Preferences'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Preferences'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sites:
    get:
      operationId: listSites
      description: |-
        List the user's sites with their cameras and offline sources.

        A source is offline when it has ever sent a heartbeat and has been silent for 5 minutes.
      tags:
      - sites
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Site'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /snoozes:
    get:
      operationId: listSnoozes
      description: Return the user's active snoozes, by end time.
      tags:
      - snoozes
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Snooze'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /snoozes/{cameraId}:
    put:
      operationId: snoozeCamera
      description: Push only the camera's critical events to this user for the given
        duration.
      parameters:
      - in: path
        name: cameraId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - snoozes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SnoozeRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Snooze'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: endSnooze
      description: End the camera's snooze, if it has one.
      parameters:
      - in: path
        name: cameraId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - snoozes
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /uploads:
    post:
      operationId: createUpload
      description: Create a multipart upload. Idempotent on clientUploadId.
      tags:
      - uploads
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UploadRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CreatedUpload'
          description: ''
        '507':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /uploads/{uploadId}:
    get:
      operationId: getUpload
      description: Return the stored parts and a new upload token.
      parameters:
      - in: path
        name: uploadId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - uploads
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RemoteUpload'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: deleteUpload
      description: Abort the upload, or delete its completed video, and release its
        quota.
      parameters:
      - in: path
        name: uploadId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - uploads
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /uploads/{uploadId}/complete:
    post:
      operationId: completeUpload
      description: Assemble the video. Idempotent; 409 while parts are missing.
      parameters:
      - in: path
        name: uploadId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - uploads
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CompletedUpload'
          description: ''
        '507':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /uploads/{uploadId}/parts/{partNumber}:
    put:
      operationId: putUploadPart
      description: Store one part. Parts are numbered from 1; the last to arrive completes
        the upload.
      parameters:
      - in: header
        name: X-Checksum-SHA256
        schema:
          type: string
        description: SHA-256 of the body, in hex.
      - in: path
        name: partNumber
        schema:
          type: integer
        required: true
      - in: path
        name: uploadId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - uploads
      requestBody:
        content:
          application/octet-stream:
            schema:
              type: string
              format: binary
      security:
      - uploadToken: []
      - accessToken: []
      responses:
        '200':
          headers:
            ETag:
              schema:
                type: string
              description: The part's quoted SHA-256.
          description: No response body
        '507':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
components:
  schemas:
    AnalysisResult:
      type: object
      properties:
        id:
          type: string
      required:
      - id
    AnalysisResultRequest:
      type: object
      properties:
        analysisJobId:
          type: string
          maxLength: 200
        webUrl:
          type: string
          maxLength: 2000
      required:
      - analysisJobId
      - webUrl
    AnalysisUpload:
      type: object
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        fileName:
          type: string
        sizeBytes:
          type: integer
        mimeType:
          type: string
        durationSec:
          type:
          - number
          - 'null'
          format: double
        completedAt:
          type: string
          format: date-time
        downloadUrl:
          type: string
          readOnly: true
          description: Signed, valid for 24 hours; needs no header and supports Range.
      required:
      - completedAt
      - downloadUrl
      - durationSec
      - fileName
      - id
      - mimeType
      - sizeBytes
      - userId
    AnalysisUploadPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AnalysisUpload'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - nextCursor
      - results
    ApnsEnvironment:
      enum:
      - production
      - development
      type: string
    AppConfig:
      type: object
      properties:
        websiteUrl:
          type:
          - string
          - 'null'
          format: uri
        termsUrl:
          type:
          - string
          - 'null'
          format: uri
        privacyUrl:
          type:
          - string
          - 'null'
          format: uri
      required:
      - privacyUrl
      - termsUrl
      - websiteUrl
    AuthResponse:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - accessToken
      - refreshToken
      - user
    AuthenticateFrame:
      type: object
      properties:
        type:
          type: string
          const: authenticate
        accessToken:
          type: string
        language:
          $ref: '#/components/schemas/Language'
      required:
      - accessToken
      - type
    Box:
      type: object
      description: Coordinates run from 0 to 1, from the top left of the upright image.
      properties:
        x:
          type: number
          format: double
        y:
          type: number
          format: double
        width:
          type: number
          format: double
        height:
          type: number
          format: double
      required:
      - height
      - width
      - x
      - y
    BoxRequest:
      type: object
      description: Matches keys regardless of case and separators, and treats null
        and blank as absent.
      properties:
        x:
          type: number
          format: double
        y:
          type: number
          format: double
        width:
          type: number
          format: double
        height:
          type: number
          format: double
      required:
      - height
      - width
      - x
      - y
    Camera:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
      required:
      - id
      - name
    ClientFrame:
      oneOf:
      - $ref: '#/components/schemas/AuthenticateFrame'
      - $ref: '#/components/schemas/PingFrame'
    CompletedUpload:
      type: object
      properties:
        state:
          $ref: '#/components/schemas/RemoteUploadState'
      required:
      - state
    CreatedUpload:
      type: object
      properties:
        uploadToken:
          type: string
          readOnly: true
          description: Bearer token for this upload's parts, valid for 7 days.
        remoteUploadId:
          type: string
          format: uuid
        partSize:
          type: integer
        partCount:
          type: integer
      required:
      - partCount
      - partSize
      - remoteUploadId
      - uploadToken
    Detection:
      type: object
      properties:
        label:
          type: string
        confidence:
          type:
          - number
          - 'null'
          format: double
        box:
          $ref: '#/components/schemas/Box'
      required:
      - box
      - confidence
      - label
    DetectionRequest:
      type: object
      description: Matches keys regardless of case and separators, and treats null
        and blank as absent.
      properties:
        label:
          type: string
          maxLength: 100
        confidence:
          type: number
          format: double
          maximum: 1
          minimum: 0
        box:
          $ref: '#/components/schemas/BoxRequest'
      required:
      - box
      - label
    Device:
      type: object
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        pushToken:
          type: string
        platform:
          $ref: '#/components/schemas/DevicePlatform'
        language:
          $ref: '#/components/schemas/Language'
        lastSeen:
          type: string
          format: date-time
      required:
      - id
      - language
      - lastSeen
      - platform
      - pushToken
      - userId
    DevicePlatform:
      enum:
      - ios
      - android
      type: string
    DeviceRequest:
      type: object
      properties:
        pushToken:
          type: string
          maxLength: 1024
          pattern: ^[!-~]+$
        platform:
          $ref: '#/components/schemas/DevicePlatform'
        language:
          allOf:
          - $ref: '#/components/schemas/Language'
          description: Defaults to the account's language.
        apnsEnvironment:
          allOf:
          - $ref: '#/components/schemas/ApnsEnvironment'
          description: iOS only. Defaults to production.
      required:
      - platform
      - pushToken
    ErrorDetail:
      type: object
      properties:
        code:
          type: string
          description: Stable identifier for programs.
        detail:
          type: string
          description: Explanation for developers.
        attr:
          type:
          - string
          - 'null'
          description: The invalid request field, if any.
      required:
      - attr
      - code
      - detail
    ErrorResponse:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/ErrorType'
        errors:
          type: array
          items:
            $ref: '#/components/schemas/ErrorDetail'
      required:
      - errors
      - type
    ErrorType:
      enum:
      - validation_error
      - client_error
      - server_error
      type: string
    EventRequest:
      type: object
      description: Matches keys regardless of case and separators, and treats null
        and blank as absent.
      properties:
        type:
          $ref: '#/components/schemas/EventType'
        severity:
          $ref: '#/components/schemas/Severity'
        externalId:
          type: string
          maxLength: 255
        occurredAt:
          oneOf:
          - type: string
            format: date-time
          - type: number
        cameraName:
          type: string
          maxLength: 200
        zoneName:
          type: string
          maxLength: 200
        title:
          type: string
          maxLength: 255
        body:
          type: string
          maxLength: 10000
        reportKind:
          $ref: '#/components/schemas/ReportKind'
        webUrl:
          type: string
          maxLength: 2048
        dwellSeconds:
          type: number
          format: double
          maximum: 31536000
          minimum: 0
        images:
          type: array
          items:
            $ref: '#/components/schemas/ImageRequest'
      required:
      - type
    EventType:
      enum:
      - person_detected
      - zone_enter
      - zone_exit
      - zone_dwell
      - unattended_object
      - running
      - person_down
      - hand_raised
      - unusual_pose
      - no_helmet
      - report_ready
      - analysis_done
      type: string
    Health:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/HealthStatus'
      required:
      - status
    HealthStatus:
      enum:
      - ok
      - degraded
      - unavailable
      type: string
    ImageRequest:
      type: object
      description: Matches keys regardless of case and separators, and treats null
        and blank as absent.
      properties:
        base64Data:
          type: string
          format: byte
        detections:
          type: array
          items:
            $ref: '#/components/schemas/DetectionRequest'
        zonePolygon:
          type: array
          items:
            $ref: '#/components/schemas/PointRequest'
    IngestResult:
      type: object
      properties:
        id:
          type: string
          format: uuid
        recipientCount:
          type: integer
        warnings:
          type: array
          items:
            type: string
      required:
      - id
      - recipientCount
      - warnings
    Language:
      enum:
      - en
      - hu
      - de
      type: string
    Message:
      type: object
      properties:
        id:
          type: string
          pattern: ^[0-9]+$
        userId:
          type: string
          format: uuid
        read:
          type: boolean
        readAt:
          type:
          - string
          - 'null'
          format: date-time
        type:
          $ref: '#/components/schemas/EventType'
        severity:
          $ref: '#/components/schemas/Severity'
        title:
          type: string
          readOnly: true
        body:
          type: string
          readOnly: true
        siteName:
          type:
          - string
          - 'null'
        sourceName:
          type:
          - string
          - 'null'
          description: For analysis_done, the video's file name.
        cameraId:
          type:
          - string
          - 'null'
          format: uuid
        cameraName:
          type:
          - string
          - 'null'
        zoneName:
          type:
          - string
          - 'null'
        occurredAt:
          type: string
          format: date-time
        receivedAt:
          type: string
          format: date-time
        dwellSeconds:
          type:
          - integer
          - 'null'
        images:
          type: array
          items:
            $ref: '#/components/schemas/MessageImage'
        reportKind:
          oneOf:
          - $ref: '#/components/schemas/ReportKind'
          - $ref: '#/components/schemas/Null'
        analysisJobId:
          type:
          - string
          - 'null'
        webUrl:
          type:
          - string
          - 'null'
        resolvable:
          type: boolean
        resolution:
          oneOf:
          - $ref: '#/components/schemas/Resolution'
          - type: 'null'
      required:
      - analysisJobId
      - body
      - cameraId
      - cameraName
      - dwellSeconds
      - id
      - images
      - occurredAt
      - read
      - readAt
      - receivedAt
      - reportKind
      - resolution
      - resolvable
      - severity
      - siteName
      - sourceName
      - title
      - type
      - userId
      - webUrl
      - zoneName
    MessageCreatedFrame:
      type: object
      properties:
        type:
          type: string
          const: message.created
        message:
          $ref: '#/components/schemas/Message'
      required:
      - message
      - type
    MessageImage:
      type: object
      properties:
        id:
          type: string
          format: uuid
        messageId:
          type: string
          pattern: ^[0-9]+$
          readOnly: true
        url:
          type: string
          format: uri
          description: No overlay; width and height describe it.
        previewUrl:
          type: string
          format: uri
          description: 960 px, with the subject outlined.
        thumbUrl:
          type: string
          format: uri
          description: 360 x 240 px, around the subject.
        width:
          type: integer
        height:
          type: integer
        detections:
          type: array
          items:
            $ref: '#/components/schemas/Detection'
          description: The first detection is the subject.
        zonePolygon:
          type: array
          items:
            $ref: '#/components/schemas/Point'
      required:
      - detections
      - height
      - id
      - messageId
      - previewUrl
      - thumbUrl
      - url
      - width
      - zonePolygon
    MessagePage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - nextCursor
      - results
    MessageSummary:
      type: object
      properties:
        unreadCount:
          type: integer
        unreadBySeverity:
          $ref: '#/components/schemas/SeverityCounts'
        latestMessageId:
          type:
          - string
          - 'null'
          pattern: ^[0-9]+$
          description: The user's greatest message id, whatever the filter.
      required:
      - latestMessageId
      - unreadBySeverity
      - unreadCount
    MessageUpdatedFrame:
      type: object
      properties:
        type:
          type: string
          const: message.updated
        message:
          $ref: '#/components/schemas/Message'
      required:
      - message
      - type
    MessagesChangedFrame:
      type: object
      properties:
        type:
          type: string
          const: messages.changed
      required:
      - type
    MultipartEventRequest:
      type: object
      description: The multipart form of an event, with its image files.
      properties:
        event:
          $ref: '#/components/schemas/EventRequest'
        images:
          type: array
          items:
            type: string
            format: binary
      required:
      - event
    'Null':
      type: 'null'
    OfflineSource:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        lastSeenAt:
          type: string
          format: date-time
      required:
      - id
      - lastSeenAt
      - name
    PasswordResetRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
      required:
      - email
    PatchedAccountUpdate:
      type: object
      properties:
        name:
          type: string
          maxLength: 150
        locale:
          allOf:
          - $ref: '#/components/schemas/UserLocale'
          title: Language
        theme:
          allOf:
          - $ref: '#/components/schemas/UserTheme'
          title: Appearance
    PingFrame:
      type: object
      properties:
        type:
          type: string
          const: ping
      required:
      - type
    Point:
      type: object
      description: Coordinates run from 0 to 1, from the top left of the upright image.
      properties:
        x:
          type: number
          format: double
        y:
          type: number
          format: double
      required:
      - x
      - y
    PointRequest:
      type: object
      description: Matches keys regardless of case and separators, and treats null
        and blank as absent.
      properties:
        x:
          type: number
          format: double
          maximum: 2
          minimum: -1
        y:
          type: number
          format: double
          maximum: 2
          minimum: -1
      required:
      - x
      - y
    PongFrame:
      type: object
      properties:
        type:
          type: string
          const: pong
      required:
      - type
    Preferences:
      type: object
      properties:
        pushEnabled:
          type: boolean
        types:
          type: array
          items:
            $ref: '#/components/schemas/TypePreference'
          description: A response has every type. A type that a request omits is unchanged.
      required:
      - pushEnabled
      - types
    PushPayload:
      type: object
      description: The data of a notification. A test and a session expiry warning
        have no message or type.
      properties:
        messageId:
          type:
          - string
          - 'null'
        type:
          oneOf:
          - $ref: '#/components/schemas/EventType'
          - $ref: '#/components/schemas/Null'
        severity:
          $ref: '#/components/schemas/Severity'
        imageUrls:
          type: array
          items:
            type: string
            format: uri
      required:
      - imageUrls
      - messageId
      - severity
      - type
    ReadAllRequest:
      type: object
      properties:
        severity:
          type: array
          items:
            $ref: '#/components/schemas/Severity'
        type:
          type: array
          items:
            $ref: '#/components/schemas/EventType'
        camera:
          type: array
          items:
            type: string
            format: uuid
        unread:
          type: boolean
          description: If true, unread messages only.
        unhandled:
          type: boolean
          description: If true, resolvable messages without a resolution only.
        maxMessageId:
          type:
          - string
          - 'null'
          pattern: ^[0-9]+$
          description: Messages with a greater id stay unread.
    ReadAllResult:
      type: object
      properties:
        updatedCount:
          type: integer
      required:
      - updatedCount
    ReadyFrame:
      type: object
      properties:
        type:
          type: string
          const: ready
      required:
      - type
    RefreshRequest:
      type: object
      properties:
        refreshToken:
          type: string
      required:
      - refreshToken
    RemoteUpload:
      type: object
      properties:
        uploadToken:
          type: string
          readOnly: true
          description: Bearer token for this upload's parts, valid for 7 days.
        state:
          $ref: '#/components/schemas/RemoteUploadState'
        partSize:
          type: integer
        partsDone:
          type: array
          items:
            type: integer
          description: The numbers of the stored parts, ascending.
      required:
      - partSize
      - partsDone
      - state
      - uploadToken
    RemoteUploadState:
      enum:
      - uploading
      - completed
      type: string
    ReportKind:
      enum:
      - heatmap
      - tracks
      - traffic
      type: string
    Resolution:
      type: object
      properties:
        outcome:
          $ref: '#/components/schemas/ResolutionOutcome'
        note:
          type:
          - string
          - 'null'
        userName:
          type:
          - string
          - 'null'
          description: Null once the account is deleted.
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - note
      - outcome
      - userName
    ResolutionOutcome:
      enum:
      - resolved
      - false_alarm
      type: string
    ResolutionRequest:
      type: object
      properties:
        outcome:
          $ref: '#/components/schemas/ResolutionOutcome'
        note:
          type:
          - string
          - 'null'
          maxLength: 500
      required:
      - outcome
    ServerFrame:
      oneOf:
      - $ref: '#/components/schemas/ReadyFrame'
      - $ref: '#/components/schemas/PongFrame'
      - $ref: '#/components/schemas/MessageCreatedFrame'
      - $ref: '#/components/schemas/MessageUpdatedFrame'
      - $ref: '#/components/schemas/MessagesChangedFrame'
    Severity:
      enum:
      - info
      - warning
      - critical
      type: string
    SeverityCounts:
      type: object
      properties:
        info:
          type: integer
        warning:
          type: integer
        critical:
          type: integer
      required:
      - critical
      - info
      - warning
    SignInRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
        password:
          type: string
          maxLength: 1024
      required:
      - email
      - password
    SignUpRequest:
      type: object
      properties:
        name:
          type: string
          maxLength: 150
        email:
          type: string
          format: email
          maxLength: 254
        password:
          type: string
          maxLength: 1024
        acceptedTerms:
          type: boolean
      required:
      - acceptedTerms
      - email
      - name
      - password
    Site:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        cameras:
          type: array
          items:
            $ref: '#/components/schemas/Camera'
        offlineSources:
          type: array
          items:
            $ref: '#/components/schemas/OfflineSource'
      required:
      - cameras
      - id
      - name
      - offlineSources
    Snooze:
      type: object
      properties:
        cameraId:
          type: string
          format: uuid
        cameraName:
          type: string
        endsAt:
          type: string
          format: date-time
      required:
      - cameraId
      - cameraName
      - endsAt
    SnoozeDuration:
      enum:
      - 30
      - 120
      - 480
      type: integer
    SnoozeRequest:
      type: object
      properties:
        durationMinutes:
          $ref: '#/components/schemas/SnoozeDuration'
      required:
      - durationMinutes
    TestPushResult:
      type: object
      properties:
        delivered:
          type: boolean
          readOnly: true
          description: Whether the gateway accepted it.
        reason:
          type:
          - string
          - 'null'
          readOnly: true
          description: The cause of a failure, in English.
      required:
      - delivered
      - reason
    TokenPair:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
      required:
      - accessToken
      - refreshToken
    TypePreference:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/EventType'
        enabled:
          type: boolean
      required:
      - enabled
      - type
    UploadRequest:
      type: object
      properties:
        fileName:
          type: string
          maxLength: 255
        sizeBytes:
          type: integer
          minimum: 1
          description: At most 5368709120.
        durationSec:
          type:
          - number
          - 'null'
          format: double
          minimum: 0
          description: At most 86400; null when unknown.
        mimeType:
          type: string
          description: A video/* type.
          maxLength: 127
        clientUploadId:
          type: string
          description: Idempotency key.
          maxLength: 128
      required:
      - fileName
      - mimeType
      - sizeBytes
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        email:
          type: string
          format: email
          readOnly: true
          title: E-mail address
        name:
          type: string
          readOnly: true
        locale:
          allOf:
          - $ref: '#/components/schemas/UserLocale'
          readOnly: true
          title: Language
        theme:
          allOf:
          - $ref: '#/components/schemas/UserTheme'
          readOnly: true
          title: Appearance
        createdAt:
          type: string
          format: date-time
          readOnly: true
          title: Created
      required:
      - createdAt
      - email
      - id
      - locale
      - name
      - theme
    UserLocale:
      enum:
      - en
      - hu
      - de
      - system
      type: string
    UserTheme:
      enum:
      - system
      - light
      - dark
      type: string
  securitySchemes:
    accessToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
    analysisServiceToken:
      type: http
      scheme: bearer
    sourceToken:
      type: http
      scheme: bearer
    uploadToken:
      type: http
      scheme: bearer
