openapi: 3.0.3
info:
  title: Geeran API
  version: 1.0.0
paths:
  /announcements:
    get:
      operationId: announcements_list
      description: Pinned first, then newest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - announcements
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAnnouncementList'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: announcements_create
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      tags:
      - announcements
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateAnnouncementRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Announcement'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 100
  /announcements/{id}:
    get:
      operationId: announcements_retrieve
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        required: true
      tags:
      - announcements
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Announcement'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: announcements_partial_update
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        required: true
      tags:
      - announcements
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateAnnouncementRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Announcement'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: announcements_destroy
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        required: true
      tags:
      - announcements
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /announcements/{id}/read:
    post:
      operationId: announcements_read_create
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        required: true
      tags:
      - announcements
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Announcement'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/code:
    post:
      operationId: auth_code_create
      description: Answers the same for known and unknown addresses.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendCodeRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/sign-out:
    post:
      operationId: auth_sign_out_create
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      tags:
      - auth
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/sign-out-others:
    post:
      operationId: auth_sign_out_others_create
      description: Also invalidates the owner pass's QR codes, which the other devices
        may still hold.
      tags:
      - auth
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/verify:
    post:
      operationId: auth_verify_create
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyCodeRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignIn'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /bookings:
    get:
      operationId: bookings_list
      description: Upcoming bookings are listed soonest first, confirmed before cancelled;
        any other list is latest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: date
        schema:
          type: string
          format: date
      - in: query
        name: facilityId
        schema:
          type: string
          format: uuid
      - in: query
        name: period
        schema:
          enum:
          - upcoming
          - past
          type: string
          x-spec-enum-id: c7c05d5a0e6c24a9
          minLength: 1
        description: By the end of the slot.
      - in: query
        name: slotStart
        schema:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
      - in: query
        name: status
        schema:
          enum:
          - confirmed
          - cancelled
          type: string
          x-spec-enum-id: 637f52a6968ea4d9
          minLength: 1
      - in: query
        name: unitId
        schema:
          type: string
          format: uuid
      tags:
      - bookings
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedBookingList'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: bookings_create
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      tags:
      - bookings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateBookingRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Booking'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 100
  /bookings/{id}:
    get:
      operationId: bookings_retrieve
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        required: true
      tags:
      - bookings
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Booking'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /bookings/{id}/cancel:
    post:
      operationId: bookings_cancel_create
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        required: true
      tags:
      - bookings
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Booking'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /devices:
    post:
      operationId: devices_create
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      tags:
      - devices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Device'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 100
  /emergency-contacts:
    get:
      operationId: emergency_contacts_list
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - emergency-contacts
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedEmergencyContactList'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: emergency_contacts_create
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      tags:
      - emergency-contacts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SaveEmergencyContactRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EmergencyContact'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 100
  /emergency-contacts/{id}:
    get:
      operationId: emergency_contacts_retrieve
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        required: true
      tags:
      - emergency-contacts
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EmergencyContact'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: emergency_contacts_partial_update
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        required: true
      tags:
      - emergency-contacts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedSaveEmergencyContactRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EmergencyContact'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: emergency_contacts_destroy
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        required: true
      tags:
      - emergency-contacts
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /facilities:
    get:
      operationId: facilities_list
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - facilities
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedFacilityList'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: facilities_create
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      tags:
      - facilities
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateFacilityRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Facility'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 100
  /facilities/{id}:
    get:
      operationId: facilities_retrieve
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        required: true
      tags:
      - facilities
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Facility'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: facilities_partial_update
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        required: true
      tags:
      - facilities
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateFacilityRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Facility'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /facilities/{id}/affected-bookings:
    get:
      operationId: facilities_affected_bookings_retrieve
      description: Counts the future bookings that new hours, a deactivation or a
        closure would cancel.
      parameters:
      - in: query
        name: active
        schema:
          type: boolean
      - in: query
        name: closeTime
        schema:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
      - in: query
        name: endDate
        schema:
          type: string
          format: date
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        required: true
      - in: query
        name: openTime
        schema:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
      - in: query
        name: slotMinutes
        schema:
          type: integer
          maximum: 1440
          minimum: 15
      - in: query
        name: startDate
        schema:
          type: string
          format: date
      tags:
      - facilities
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AffectedBookings'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /facilities/{id}/closures:
    post:
      operationId: facilities_closures_create
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 100
      tags:
      - facilities
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateClosureRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Facility'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /facilities/{id}/closures/{closure_id}:
    delete:
      operationId: facilities_closures_destroy
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      parameters:
      - in: path
        name: closure_id
        schema:
          type: string
        required: true
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        required: true
      tags:
      - facilities
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /facilities/{id}/slots:
    get:
      operationId: facilities_slots_retrieve
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      parameters:
      - in: query
        name: date
        schema:
          type: string
          format: date
        required: true
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        required: true
      - in: query
        name: unitId
        schema:
          type: string
          format: uuid
      tags:
      - facilities
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DaySlots'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /feedback:
    get:
      operationId: feedback_list
      description: Staff get open feedback oldest first, as a queue; any other list
        is newest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 100
      - in: query
        name: status
        schema:
          enum:
          - open
          - answered
          - closed
          type: string
          x-spec-enum-id: 8e4ba1fb1e9671f4
          minLength: 1
      tags:
      - feedback
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedFeedbackList'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: feedback_create
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      tags:
      - feedback
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateFeedbackRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Feedback'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 100
  /feedback/{id}:
    get:
      operationId: feedback_retrieve
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        required: true
      tags:
      - feedback
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Feedback'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /feedback/{id}/close:
    post:
      operationId: feedback_close_create
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        required: true
      tags:
      - feedback
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Feedback'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /feedback/{id}/replies:
    post:
      operationId: feedback_replies_create
      description: A staff reply makes the feedback answered, and an owner reply reopens
        it.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 100
      tags:
      - feedback
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateReplyRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Feedback'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /gate-events:
    get:
      operationId: gate_events_list
      description: Events of every gate, newest first. A guard sees only today's.
        `search` matches the holder's name.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: dateFrom
        schema:
          type: string
          format: date
      - in: query
        name: dateTo
        schema:
          type: string
          format: date
      - in: query
        name: direction
        schema:
          enum:
          - in
          - out
          type: string
          x-spec-enum-id: 0f24e466029e9822
          minLength: 1
      - in: query
        name: guardId
        schema:
          type: string
          format: uuid
      - in: query
        name: result
        schema:
          enum:
          - ok
          - denied
          type: string
          x-spec-enum-id: b475eaff61320763
          minLength: 1
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 100
      - in: query
        name: unitId
        schema:
          type: string
          format: uuid
      tags:
      - gate-events
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedGateLogEntryList'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: gate_events_create
      description: Records the entry of someone who has no pass, and notifies the
        unit's owners.
      tags:
      - gate-events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateManualEntryRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GateLogEntry'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 100
  /gate-events/{id}/end-visit:
    post:
      operationId: gate_events_end_visit_create
      description: Marks the holder as having left, when no guard recorded the exit.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        required: true
      tags:
      - gate-events
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GateLogEntry'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /gate-events/{id}/record-exit:
    post:
      operationId: gate_events_record_exit_create
      description: Logs the exit that follows a manual entry, and returns that entry.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        required: true
      tags:
      - gate-events
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GateLogEntry'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /gate-events/{id}/revoke-pass:
    post:
      operationId: gate_events_revoke_pass_create
      description: Revokes the visitor permit or tenant pass of the event, and notifies
        its issuer.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        required: true
      tags:
      - gate-events
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GateLogEntry'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /gate-events/export:
    get:
      operationId: gate_events_export_retrieve
      description: The filtered log as CSV, in the caller's language.
      parameters:
      - in: query
        name: dateFrom
        schema:
          type: string
          format: date
      - in: query
        name: dateTo
        schema:
          type: string
          format: date
      - in: query
        name: direction
        schema:
          enum:
          - in
          - out
          type: string
          x-spec-enum-id: 0f24e466029e9822
          minLength: 1
      - in: query
        name: guardId
        schema:
          type: string
          format: uuid
      - in: query
        name: result
        schema:
          enum:
          - ok
          - denied
          type: string
          x-spec-enum-id: b475eaff61320763
          minLength: 1
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 100
      - in: query
        name: unitId
        schema:
          type: string
          format: uuid
      tags:
      - gate-events
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /gate-events/inside:
    get:
      operationId: gate_events_inside_list
      description: The entry of each visitor who has not left, overstays first. A
        guard sees only manual entries.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - gate-events
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedGateLogEntryList'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health:
    get:
      operationId: health_retrieve
      description: 'Answers 503 while PostgreSQL is unreachable. Redis is not checked:
        requests succeed without it.'
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /listings:
    get:
      operationId: listings_list
      description: Staff's pending listings are listed oldest first, as a queue; any
        other list is newest first.
      parameters:
      - in: query
        name: bedrooms
        schema:
          type: integer
          maximum: 20
          minimum: 0
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: maxPrice
        schema:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
      - in: query
        name: minBedrooms
        schema:
          type: integer
          maximum: 20
          minimum: 0
      - in: query
        name: minPrice
        schema:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
      - in: query
        name: ownerId
        schema:
          type: string
          format: uuid
        description: The caller's own ID lists all listings of the caller's units.
      - in: query
        name: period
        schema:
          enum:
          - month
          - day
          type: string
          x-spec-enum-id: de3afb5855c274fc
          minLength: 1
        description: With a price, month by default.
      - in: query
        name: status
        schema:
          enum:
          - pending
          - live
          - paused
          - rejected
          type: string
          x-spec-enum-id: 1346c469a475be65
          minLength: 1
        description: For staff, live by default. Also filters the caller's own listings.
      tags:
      - listings
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedListingList'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: listings_create
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      tags:
      - listings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateListingRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Listing'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 100
  /listings/{id}:
    get:
      operationId: listings_retrieve
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        required: true
      tags:
      - listings
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Listing'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: listings_partial_update
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        required: true
      tags:
      - listings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateListingRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Listing'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: listings_destroy
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        required: true
      tags:
      - listings
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /listings/{id}/approve:
    post:
      operationId: listings_approve_create
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        required: true
      tags:
      - listings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ApproveListingRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Listing'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /listings/{id}/pause:
    post:
      operationId: listings_pause_create
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        required: true
      tags:
      - listings
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Listing'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /listings/{id}/reject:
    post:
      operationId: listings_reject_create
      description: Also takes down a live or paused listing.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        required: true
      tags:
      - listings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RejectionRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Listing'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /listings/{id}/resume:
    post:
      operationId: listings_resume_create
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        required: true
      tags:
      - listings
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Listing'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /maintenance-requests:
    get:
      operationId: maintenance_requests_list
      description: Staff get a queue, oldest first, unless they filter by a final
        status. Any other list is newest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 100
      - in: query
        name: status
        schema:
          enum:
          - submitted
          - assigned
          - quoted
          - approved
          - in_progress
          - completed
          - cancelled
          - rejected
          - open
          type: string
          x-spec-enum-id: 9e0ccca861aa32db
          minLength: 1
        description: open means any status that can still change.
      - in: query
        name: unitId
        schema:
          type: string
          format: uuid
      tags:
      - maintenance-requests
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMaintenanceRequestList'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: maintenance_requests_create
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      tags:
      - maintenance-requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateMaintenanceRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MaintenanceRequest'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 100
  /maintenance-requests/{id}:
    get:
      operationId: maintenance_requests_retrieve
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        required: true
      tags:
      - maintenance-requests
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MaintenanceRequest'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /maintenance-requests/{id}/accept:
    post:
      operationId: maintenance_requests_accept_create
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        required: true
      tags:
      - maintenance-requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/QuoteAcceptanceRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MaintenanceRequest'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /maintenance-requests/{id}/assign:
    post:
      operationId: maintenance_requests_assign_create
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        required: true
      tags:
      - maintenance-requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AssignmentRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MaintenanceRequest'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /maintenance-requests/{id}/cancel:
    post:
      operationId: maintenance_requests_cancel_create
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        required: true
      tags:
      - maintenance-requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MaintenanceCancellationRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MaintenanceRequest'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /maintenance-requests/{id}/complete:
    post:
      operationId: maintenance_requests_complete_create
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        required: true
      tags:
      - maintenance-requests
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MaintenanceRequest'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /maintenance-requests/{id}/notes:
    post:
      operationId: maintenance_requests_notes_create
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        required: true
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 100
      tags:
      - maintenance-requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateStaffNoteRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MaintenanceRequest'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /maintenance-requests/{id}/quote:
    post:
      operationId: maintenance_requests_quote_create
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        required: true
      tags:
      - maintenance-requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/QuoteRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MaintenanceRequest'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /maintenance-requests/{id}/reassign:
    post:
      operationId: maintenance_requests_reassign_create
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        required: true
      tags:
      - maintenance-requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AssignmentRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MaintenanceRequest'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /maintenance-requests/{id}/reject:
    post:
      operationId: maintenance_requests_reject_create
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        required: true
      tags:
      - maintenance-requests
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MaintenanceRequest'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /maintenance-requests/{id}/start:
    post:
      operationId: maintenance_requests_start_create
      description: Starting an assigned request, which has no quote, sets its cost
        to 0.00.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        required: true
      tags:
      - maintenance-requests
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MaintenanceRequest'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me:
    get:
      operationId: me_retrieve
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: me_partial_update
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateAccountRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: me_destroy
      description: Ends the caller's ownerships and erases their personal data.
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /media:
    post:
      operationId: media_create
      description: Takes a JPEG, PNG or WebP image of at most 10 MB and 16 megapixels.
      tags:
      - media
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/UploadPhotoRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Photo'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 100
  /media/{key}:
    get:
      operationId: media_retrieve
      description: Readable by its uploader and by those who can read the record that
        it is attached to.
      parameters:
      - in: path
        name: key
        schema:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        required: true
      - in: query
        name: variant
        schema:
          enum:
          - full
          - thumbnail
          type: string
          x-spec-enum-id: 2bc20af6bc64b19b
          default: full
          minLength: 1
      tags:
      - media
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notification-settings:
    get:
      operationId: notification_settings_retrieve
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      tags:
      - notification-settings
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationSettings'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: notification_settings_update
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      tags:
      - notification-settings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NotificationSettingsRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationSettings'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications:
    get:
      operationId: notifications_list
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: language
        schema:
          enum:
          - en
          - ar
          type: string
          x-spec-enum-id: ac1757d67890d125
          minLength: 1
        description: The account's language by default.
      tags:
      - notifications
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNotificationList'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications/{id}/read:
    post:
      operationId: notifications_read_create
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        required: true
      tags:
      - notifications
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Notification'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications/read-all:
    post:
      operationId: notifications_read_all_create
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      tags:
      - notifications
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /passes:
    get:
      operationId: passes_list
      description: Visitor permits, active or inside first, then newest first. Tenant
        passes come with their tenants.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: unitId
        schema:
          type: string
          format: uuid
      tags:
      - passes
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedGatePassList'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: passes_create
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      tags:
      - passes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreatePermitRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GatePass'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 100
  /passes/{id}:
    get:
      operationId: passes_retrieve
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9]{10}$
        required: true
      tags:
      - passes
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GatePass'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /passes/{id}/movements:
    get:
      operationId: passes_movements_list
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9]{10}$
        required: true
      tags:
      - passes
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMovementList'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /passes/{id}/revoke:
    post:
      operationId: passes_revoke_create
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9]{10}$
        required: true
      tags:
      - passes
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GatePass'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /passes/owner:
    get:
      operationId: passes_owner_retrieve
      description: Issues a new QR code for the caller's own pass.
      parameters:
      - in: query
        name: unitId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - passes
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnerCode'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /queue-counts:
    get:
      operationId: queue_counts_retrieve
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      tags:
      - queue-counts
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/QueueCounts'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /registrations:
    get:
      operationId: registrations_list
      description: Pending registrations are listed oldest first, as a queue; any
        other list is newest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 100
      - in: query
        name: status
        schema:
          enum:
          - pending
          - approved
          - rejected
          type: string
          x-spec-enum-id: e9436f319d54eebe
          minLength: 1
      tags:
      - registrations
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedRegistrationList'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: registrations_create
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      tags:
      - registrations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateRegistrationRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Registration'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 100
  /registrations/{id}/approve:
    post:
      operationId: registrations_approve_create
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        required: true
      tags:
      - registrations
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Registration'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /registrations/{id}/reject:
    post:
      operationId: registrations_reject_create
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        required: true
      tags:
      - registrations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RejectionRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Registration'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /scans:
    post:
      operationId: scans_create
      description: Logs the scan and returns its result. It does not consume the pass.
      tags:
      - scans
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateScanRequest'
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Scan'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 100
  /scans/{id}/record:
    post:
      operationId: scans_record_create
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        required: true
      tags:
      - scans
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecordDirectionRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GateEvent'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tenants:
    get:
      operationId: tenants_list
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: unitId
        schema:
          type: string
          format: uuid
      tags:
      - tenants
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTenantList'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: tenants_create
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      tags:
      - tenants
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateTenantRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tenant'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 100
  /tenants/{id}:
    get:
      operationId: tenants_retrieve
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        required: true
      tags:
      - tenants
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tenant'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: tenants_partial_update
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        required: true
      tags:
      - tenants
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateTenantRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tenant'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: tenants_destroy
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        required: true
      tags:
      - tenants
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /units:
    get:
      operationId: units_list
      description: By address. `search` matches the address, an owner's name or the
        imported contact's name.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 100
      tags:
      - units
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedManagedUnitList'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: units_create
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      tags:
      - units
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateUnitRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ManagedUnit'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 100
  /units/{id}/owners/{userId}:
    get:
      operationId: units_owners_retrieve
      description: Previews what ending this ownership would do.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - units
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnershipEffects'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: units_owners_destroy
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - units
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /units/{id}:
    get:
      operationId: units_retrieve
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        required: true
      tags:
      - units
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ManagedUnit'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: units_partial_update
      description: Corrects the address or the contact. An empty contactName or contactPhone
        erases it.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        required: true
      tags:
      - units
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateUnitRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ManagedUnit'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /units/import:
    post:
      operationId: units_import_create
      description: Imports all rows of an .xlsx or UTF-8 CSV file, or none. Repeating
        it changes nothing.
      tags:
      - units
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ImportUnitsRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportReport'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /users:
    get:
      operationId: users_list
      description: By name. `search` matches the name, phone and e-mail address.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: role
        schema:
          enum:
          - owner
          - guard
          - staff
          type: string
          x-spec-enum-id: 7fa1eb1e11e1fb76
          minLength: 1
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 100
      - in: query
        name: status
        schema:
          enum:
          - pending
          - approved
          - rejected
          - disabled
          type: string
          x-spec-enum-id: 1f242477de0621ee
          minLength: 1
      tags:
      - users
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPersonList'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: users_create
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      tags:
      - users
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateEmployeeRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 100
  /users/{id}/disable:
    post:
      operationId: users_disable_create
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        required: true
      tags:
      - users
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Person'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /users/{id}/enable:
    post:
      operationId: users_enable_create
      description: A view validates, calls a service and serializes. get_queryset()
        returns what the caller may see.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$
        required: true
      tags:
      - users
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Person'
          description: ''
        default:
          description: A refusal or a failure.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    Account:
      type: object
      description: The caller, with all that the app needs to choose and draw its
        first screen.
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        role:
          enum:
          - owner
          - guard
          - staff
          type: string
          x-spec-enum-id: 7fa1eb1e11e1fb76
        status:
          enum:
          - pending
          - approved
          - rejected
          - disabled
          type: string
          x-spec-enum-id: 1f242477de0621ee
        fullName:
          type: string
        phone:
          type: string
        createdAt:
          type: string
          format: date-time
        language:
          enum:
          - en
          - ar
          type: string
          x-spec-enum-id: ac1757d67890d125
        units:
          type: array
          items:
            $ref: '#/components/schemas/Unit'
          readOnly: true
        latestRegistration:
          allOf:
          - $ref: '#/components/schemas/Registration'
          nullable: true
          readOnly: true
        managementNumber:
          type: string
          nullable: true
          description: Null for an approved account, which reads it from the emergency
            contacts.
          readOnly: true
        compoundName:
          type: string
          readOnly: true
        utcOffsetMinutes:
          type: integer
          readOnly: true
      required:
      - compoundName
      - createdAt
      - email
      - fullName
      - id
      - language
      - latestRegistration
      - managementNumber
      - phone
      - role
      - status
      - units
      - utcOffsetMinutes
    AffectedBookings:
      type: object
      properties:
        count:
          type: integer
      required:
      - count
    Announcement:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - news
          - event
          - alert
          type: string
          x-spec-enum-id: 104e93b106bbbc75
        title:
          type: string
        body:
          type: string
        eventAt:
          type: string
          format: date-time
          nullable: true
        place:
          type: string
          nullable: true
        pinned:
          type: boolean
        publishedAt:
          type: string
          format: date-time
        isRead:
          type: boolean
          readOnly: true
      required:
      - body
      - eventAt
      - id
      - isRead
      - pinned
      - place
      - publishedAt
      - title
      - type
    ApproveListingRequest:
      type: object
      properties:
        version:
          type: integer
          description: The version that staff saw, 1 by default. A later one is refused.
    AssignmentRequest:
      type: object
      properties:
        assigneeName:
          type: string
          minLength: 2
          maxLength: 100
      required:
      - assigneeName
    BadRow:
      type: object
      properties:
        rowNumber:
          type: integer
        column:
          enum:
          - building
          - unitNumber
          - ownerName
          - phone
          type: string
          x-spec-enum-id: 771cd9c7a1db72d6
        cause:
          enum:
          - missing
          - too_long
          - invalid_phone
          - converted
          - unreadable
          - duplicate
          type: string
          x-spec-enum-id: f673348cfbebde97
        value:
          type: string
      required:
      - cause
      - column
      - rowNumber
      - value
    Booking:
      type: object
      properties:
        facilityId:
          type: string
          format: uuid
        unitId:
          type: string
          format: uuid
        date:
          type: string
          format: date
        slotStart:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        guests:
          type: integer
          maximum: 10000
          minimum: 1
          description: Everyone, the owner included.
        id:
          type: string
          format: uuid
        facilityName:
          type: string
        facilityKind:
          enum:
          - pool
          - court
          - pitch
          - gym
          - hall
          - garden
          - other
          type: string
          x-spec-enum-id: 33aa354a1438f4ab
        unitLabel:
          type: string
        ownerName:
          type: string
          nullable: true
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
        cancellableUntil:
          type: string
          format: date-time
        status:
          enum:
          - confirmed
          - cancelled
          type: string
          x-spec-enum-id: 637f52a6968ea4d9
        isCancelledByStaff:
          type: boolean
      required:
      - cancellableUntil
      - date
      - endsAt
      - facilityId
      - facilityKind
      - facilityName
      - guests
      - id
      - isCancelledByStaff
      - ownerName
      - slotStart
      - startsAt
      - status
      - unitId
      - unitLabel
    ClaimedUnit:
      type: object
      properties:
        id:
          type: string
          format: uuid
        contactName:
          type: string
        contactPhone:
          type: string
      required:
      - contactName
      - contactPhone
      - id
    Closure:
      type: object
      properties:
        id:
          type: string
          format: uuid
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
      required:
      - endDate
      - id
      - startDate
    CreateAnnouncementRequest:
      type: object
      description: The type is fixed, because an alert is pushed only when it is published.
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 120
        body:
          type: string
          minLength: 1
          maxLength: 4000
        eventAt:
          type: string
          format: date-time
          nullable: true
        place:
          type: string
          nullable: true
          maxLength: 120
        pinned:
          type: boolean
        type:
          enum:
          - news
          - event
          - alert
          type: string
          x-spec-enum-id: 104e93b106bbbc75
      required:
      - body
      - title
      - type
    CreateBookingRequest:
      type: object
      properties:
        facilityId:
          type: string
          format: uuid
        unitId:
          type: string
          format: uuid
        date:
          type: string
          format: date
        slotStart:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        guests:
          type: integer
          maximum: 10000
          minimum: 1
          description: Everyone, the owner included.
      required:
      - date
      - facilityId
      - guests
      - slotStart
      - unitId
    CreateClosureRequest:
      type: object
      properties:
        confirmedCancellationCount:
          type: integer
          minimum: 0
          description: How many future bookings this change may cancel; see GET /facilities/{id}/affected-bookings.
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
      required:
      - endDate
      - startDate
    CreateEmployeeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        fullName:
          type: string
          minLength: 2
          maxLength: 100
        phone:
          type: string
          minLength: 1
        role:
          enum:
          - guard
          - staff
          type: string
          x-spec-enum-id: 0187966aac82a79c
      required:
      - email
      - fullName
      - role
    CreateFacilityRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 2
          maxLength: 60
        kind:
          enum:
          - pool
          - court
          - pitch
          - gym
          - hall
          - garden
          - other
          type: string
          x-spec-enum-id: 33aa354a1438f4ab
        capacityPerSlot:
          type: integer
          maximum: 10000
          minimum: 1
        slotMinutes:
          type: integer
          maximum: 1440
          minimum: 15
        openTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        closeTime:
          type: string
          description: At or before openTime, it means the next day.
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        active:
          type: boolean
      required:
      - capacityPerSlot
      - closeTime
      - name
      - openTime
      - slotMinutes
    CreateFeedbackRequest:
      type: object
      properties:
        type:
          enum:
          - complaint
          - suggestion
          type: string
          x-spec-enum-id: 3342a042ebba521c
        subject:
          type: string
          minLength: 1
          maxLength: 120
        body:
          type: string
          minLength: 1
          maxLength: 2000
        photoKey:
          type: string
          format: uuid
          nullable: true
      required:
      - body
      - subject
      - type
    CreateListingRequest:
      type: object
      properties:
        bedrooms:
          type: integer
          maximum: 20
          minimum: 0
        price:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        period:
          enum:
          - month
          - day
          type: string
          x-spec-enum-id: de3afb5855c274fc
        description:
          type: string
          minLength: 1
          maxLength: 2000
        photoKeys:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 8
        unitId:
          type: string
          format: uuid
      required:
      - bedrooms
      - description
      - period
      - price
      - unitId
    CreateMaintenanceRequest:
      type: object
      properties:
        unitId:
          type: string
          format: uuid
        category:
          enum:
          - plumbing
          - electricity
          - cleaning
          - irrigation
          - other
          type: string
          x-spec-enum-id: c67d2bbe24870441
        description:
          type: string
          minLength: 10
          maxLength: 1000
        photoKeys:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5
        preferredDate:
          type: string
          format: date
      required:
      - category
      - description
      - preferredDate
      - unitId
    CreateManualEntryRequest:
      type: object
      properties:
        holderName:
          type: string
          minLength: 2
          maxLength: 100
        building:
          type: string
          minLength: 1
          maxLength: 20
        unitNumber:
          type: string
          minLength: 1
          maxLength: 20
        manualReason:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - building
      - holderName
      - manualReason
      - unitNumber
    CreatePermitRequest:
      type: object
      properties:
        unitId:
          type: string
          format: uuid
        holderName:
          type: string
          minLength: 2
          maxLength: 100
        relation:
          enum:
          - relative
          - guest
          type: string
          x-spec-enum-id: 44eb52fc64ae3dbb
        partySize:
          type: integer
          maximum: 10
          minimum: 1
        validFrom:
          type: string
          format: date-time
        validTo:
          type: string
          format: date-time
        multiEntry:
          type: boolean
      required:
      - holderName
      - multiEntry
      - partySize
      - relation
      - unitId
      - validFrom
      - validTo
    CreateRegistrationRequest:
      type: object
      properties:
        fullName:
          type: string
          minLength: 2
          maxLength: 100
        phone:
          type: string
          minLength: 1
        building:
          type: string
          minLength: 1
          maxLength: 20
        unitNumber:
          type: string
          minLength: 1
          maxLength: 20
      required:
      - building
      - fullName
      - phone
      - unitNumber
    CreateReplyRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - text
    CreateScanRequest:
      type: object
      properties:
        payload:
          type: string
          minLength: 1
          maxLength: 7089
        passId:
          type: string
          minLength: 1
          pattern: ^[0-9]{10}$
    CreateStaffNoteRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - text
    CreateTenantRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 2
          maxLength: 100
        phone:
          type: string
          minLength: 1
        leaseStart:
          type: string
          format: date
        leaseEnd:
          type: string
          format: date
        unitId:
          type: string
          format: uuid
      required:
      - leaseEnd
      - leaseStart
      - name
      - phone
      - unitId
    CreateUnitRequest:
      type: object
      properties:
        building:
          type: string
          minLength: 1
          maxLength: 20
        number:
          type: string
          minLength: 1
          maxLength: 20
      required:
      - building
      - number
    DaySlots:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Slot'
        weeklyBookingLimit:
          type: integer
        weeklyBookingCount:
          type: integer
          description: The bookings of unitId in the week of date; 0 without unitId.
      required:
      - results
      - weeklyBookingCount
      - weeklyBookingLimit
    Device:
      type: object
      properties:
        platform:
          enum:
          - ios
          - android
          type: string
          x-spec-enum-id: f16174730ad20249
        pushHandle:
          type: string
          maxLength: 1024
          pattern: ^[!-~]+$
      required:
      - platform
      - pushHandle
    DeviceRequest:
      type: object
      properties:
        platform:
          enum:
          - ios
          - android
          type: string
          x-spec-enum-id: f16174730ad20249
        pushHandle:
          type: string
          minLength: 1
          maxLength: 1024
          pattern: ^[!-~]+$
      required:
      - platform
      - pushHandle
    EmergencyContact:
      type: object
      properties:
        id:
          type: string
          format: uuid
        label:
          type: string
        number:
          type: string
        order:
          type: integer
        isManagement:
          type: boolean
      required:
      - id
      - isManagement
      - label
      - number
      - order
    Facility:
      type: object
      properties:
        name:
          type: string
          maxLength: 60
          minLength: 2
        kind:
          enum:
          - pool
          - court
          - pitch
          - gym
          - hall
          - garden
          - other
          type: string
          x-spec-enum-id: 33aa354a1438f4ab
        capacityPerSlot:
          type: integer
          maximum: 10000
          minimum: 1
        slotMinutes:
          type: integer
          maximum: 1440
          minimum: 15
        openTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        closeTime:
          type: string
          description: At or before openTime, it means the next day.
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        active:
          type: boolean
        id:
          type: string
          format: uuid
        closures:
          type: array
          items:
            $ref: '#/components/schemas/Closure'
          description: The closures that have not ended.
      required:
      - active
      - capacityPerSlot
      - closeTime
      - closures
      - id
      - kind
      - name
      - openTime
      - slotMinutes
    Feedback:
      type: object
      properties:
        id:
          type: string
          format: uuid
        ownerId:
          type: string
          format: uuid
        ownerName:
          type: string
        ownerPhone:
          type: string
        unitLabels:
          type: array
          items:
            type: string
          readOnly: true
        type:
          enum:
          - complaint
          - suggestion
          type: string
          x-spec-enum-id: 3342a042ebba521c
        subject:
          type: string
        body:
          type: string
        photoKey:
          type: string
          format: uuid
          nullable: true
        status:
          enum:
          - open
          - answered
          - closed
          type: string
          x-spec-enum-id: 8e4ba1fb1e9671f4
        replies:
          type: array
          items:
            $ref: '#/components/schemas/Reply'
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
      required:
      - body
      - createdAt
      - id
      - ownerId
      - ownerName
      - ownerPhone
      - photoKey
      - replies
      - status
      - subject
      - type
      - unitLabels
      - updatedAt
    GateEvent:
      type: object
      description: Has no pass ID, because a pass ID opens the gate. The holder's
        fields are null for an invalid code.
      properties:
        id:
          type: string
          format: uuid
        at:
          type: string
          format: date-time
        direction:
          enum:
          - in
          - out
          - null
          type: string
          x-spec-enum-id: 0f24e466029e9822
          nullable: true
        method:
          enum:
          - qr
          - typed
          - manual
          type: string
          x-spec-enum-id: 70a67aee710f76f2
        result:
          enum:
          - ok
          - denied
          type: string
          x-spec-enum-id: b475eaff61320763
        reason:
          enum:
          - invalid_code
          - revoked
          - already_used
          - expired
          - not_yet_valid
          - null
          type: string
          x-spec-enum-id: 48b6d9a4f8985e94
          nullable: true
        holderName:
          type: string
          nullable: true
        holderKind:
          enum:
          - owner
          - visitor
          - tenant
          - null
          type: string
          x-spec-enum-id: d945c437a4a1e053
          nullable: true
        partySize:
          type: integer
          nullable: true
        unitLabel:
          type: string
          nullable: true
      required:
      - at
      - direction
      - holderKind
      - holderName
      - id
      - method
      - partySize
      - reason
      - result
      - unitLabel
    GateLogEntry:
      type: object
      description: A gate event. Only staff receive guardName and gatePass.
      properties:
        id:
          type: string
          format: uuid
        at:
          type: string
          format: date-time
        direction:
          enum:
          - in
          - out
          - null
          type: string
          x-spec-enum-id: 0f24e466029e9822
          nullable: true
        method:
          enum:
          - qr
          - typed
          - manual
          type: string
          x-spec-enum-id: 70a67aee710f76f2
        result:
          enum:
          - ok
          - denied
          type: string
          x-spec-enum-id: b475eaff61320763
        reason:
          enum:
          - invalid_code
          - revoked
          - already_used
          - expired
          - not_yet_valid
          - null
          type: string
          x-spec-enum-id: 48b6d9a4f8985e94
          nullable: true
        holderName:
          type: string
          nullable: true
        holderKind:
          enum:
          - owner
          - visitor
          - tenant
          - null
          type: string
          x-spec-enum-id: d945c437a4a1e053
          nullable: true
        partySize:
          type: integer
          nullable: true
        unitLabel:
          type: string
          nullable: true
        manualReason:
          type: string
          nullable: true
        isInsideWithoutPass:
          type: boolean
          description: True for a manual entry that awaits its exit.
        guardName:
          type: string
        gatePass:
          allOf:
          - $ref: '#/components/schemas/PassState'
          nullable: true
      required:
      - at
      - direction
      - holderKind
      - holderName
      - id
      - method
      - partySize
      - reason
      - result
      - unitLabel
    GatePass:
      type: object
      description: A visitor permit or a tenant pass.
      properties:
        id:
          type: string
        kind:
          enum:
          - owner
          - visitor
          - tenant
          type: string
          x-spec-enum-id: d945c437a4a1e053
        unitId:
          type: string
          format: uuid
        unitLabel:
          type: string
        issuerId:
          type: string
          format: uuid
        holderName:
          type: string
        relation:
          enum:
          - relative
          - guest
          - null
          type: string
          x-spec-enum-id: 44eb52fc64ae3dbb
          nullable: true
        partySize:
          type: integer
        validFrom:
          type: string
          format: date-time
        validTo:
          type: string
          format: date-time
        multiEntry:
          type: boolean
        status:
          enum:
          - active
          - used
          - expired
          - revoked
          type: string
          x-spec-enum-id: 0dcd918ed5856b56
        lastEntryAt:
          type: string
          format: date-time
          nullable: true
        isInside:
          type: boolean
        payload:
          type: string
          readOnly: true
      required:
      - holderName
      - id
      - isInside
      - issuerId
      - kind
      - lastEntryAt
      - multiEntry
      - partySize
      - payload
      - relation
      - status
      - unitId
      - unitLabel
      - validFrom
      - validTo
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    ImportReport:
      type: object
      properties:
        newUnits:
          type: array
          items:
            $ref: '#/components/schemas/ImportedUnit'
        updatedUnits:
          type: array
          items:
            $ref: '#/components/schemas/ImportedUnit'
        unchangedCount:
          type: integer
        badRows:
          type: array
          items:
            $ref: '#/components/schemas/BadRow'
        ignoredColumns:
          type: array
          items:
            type: string
      required:
      - badRows
      - ignoredColumns
      - newUnits
      - unchangedCount
      - updatedUnits
    ImportUnitsRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
        dryRun:
          type: boolean
          default: false
      required:
      - file
    ImportedUnit:
      type: object
      properties:
        label:
          type: string
        contactName:
          type: string
        contactPhone:
          type: string
      required:
      - contactName
      - contactPhone
      - label
    Listing:
      type: object
      properties:
        id:
          type: string
          format: uuid
        unitId:
          type: string
          format: uuid
        unitLabel:
          type: string
        ownerId:
          type: string
          format: uuid
        ownerName:
          type: string
        ownerPhone:
          type: string
        bedrooms:
          type: integer
          description: 0 is a studio.
        price:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        period:
          enum:
          - month
          - day
          type: string
          x-spec-enum-id: de3afb5855c274fc
        description:
          type: string
        photoKeys:
          type: array
          items:
            type: string
            format: uuid
        status:
          enum:
          - pending
          - live
          - paused
          - rejected
          type: string
          x-spec-enum-id: 1346c469a475be65
        rejectionReason:
          type: string
        version:
          type: integer
        createdAt:
          type: string
          format: date-time
        liveListingId:
          type: string
          format: uuid
          nullable: true
          description: Another listing of the unit that is live. Only routes with
            a listing's ID look it up.
      required:
      - bedrooms
      - createdAt
      - description
      - id
      - ownerId
      - ownerName
      - ownerPhone
      - period
      - photoKeys
      - price
      - rejectionReason
      - status
      - unitId
      - unitLabel
      - version
    MaintenanceCancellationRequest:
      type: object
      properties:
        reason:
          type: string
          default: ''
          description: Required of staff.
          maxLength: 500
    MaintenanceRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        unitId:
          type: string
          format: uuid
        unitLabel:
          type: string
        ownerId:
          type: string
          format: uuid
          nullable: true
        ownerName:
          type: string
          nullable: true
          description: Staff only.
        ownerPhone:
          type: string
          nullable: true
          description: Staff only.
        category:
          enum:
          - plumbing
          - electricity
          - cleaning
          - irrigation
          - other
          type: string
          x-spec-enum-id: c67d2bbe24870441
        description:
          type: string
        photoKeys:
          type: array
          items:
            type: string
            format: uuid
        preferredDate:
          type: string
          format: date
        status:
          enum:
          - submitted
          - assigned
          - quoted
          - approved
          - in_progress
          - completed
          - cancelled
          - rejected
          type: string
          x-spec-enum-id: 1ce0e409cd6d8630
        assigneeName:
          type: string
        cost:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
          nullable: true
        currency:
          type: string
          default: EGP
        timeline:
          type: array
          items:
            $ref: '#/components/schemas/StatusChange'
        staffNotes:
          type: array
          items:
            $ref: '#/components/schemas/StaffNote'
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
      required:
      - assigneeName
      - category
      - cost
      - createdAt
      - description
      - id
      - ownerId
      - photoKeys
      - preferredDate
      - staffNotes
      - status
      - timeline
      - unitId
      - unitLabel
      - updatedAt
    ManagedUnit:
      type: object
      properties:
        id:
          type: string
          format: uuid
        building:
          type: string
        number:
          type: string
        label:
          type: string
        contactName:
          type: string
        contactPhone:
          type: string
        owners:
          type: array
          items:
            $ref: '#/components/schemas/UnitOwner'
        tenants:
          type: array
          items:
            $ref: '#/components/schemas/UnitTenant'
      required:
      - building
      - contactName
      - contactPhone
      - id
      - label
      - number
      - owners
      - tenants
    Movement:
      type: object
      description: A recorded entry or exit, as the unit's owners see it.
      properties:
        id:
          type: string
          format: uuid
        at:
          type: string
          format: date-time
        direction:
          enum:
          - in
          - out
          - null
          type: string
          x-spec-enum-id: 0f24e466029e9822
          nullable: true
      required:
      - at
      - direction
      - id
    Notification:
      type: object
      description: The title and body are in the requested language.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - registration_approved
          - registration_rejected
          - co_owner_added
          - ownership_ended
          - permit_used
          - permit_revoked
          - tenant_pass_revoked
          - manual_entry
          - maintenance_updated
          - maintenance_note_added
          - feedback_replied
          - alert_published
          - listing_approved
          - listing_rejected
          - booking_cancelled
          type: string
          x-spec-enum-id: df7a4122eacb9a9b
        recordId:
          type: string
        title:
          type: string
          readOnly: true
        body:
          type: string
          readOnly: true
        isRead:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
      - body
      - createdAt
      - id
      - isRead
      - kind
      - recordId
      - title
    NotificationSettings:
      type: object
      properties:
        mutedKinds:
          type: array
          items:
            enum:
            - registration_approved
            - registration_rejected
            - co_owner_added
            - ownership_ended
            - permit_used
            - permit_revoked
            - tenant_pass_revoked
            - manual_entry
            - maintenance_updated
            - maintenance_note_added
            - feedback_replied
            - alert_published
            - listing_approved
            - listing_rejected
            - booking_cancelled
            type: string
            x-spec-enum-id: df7a4122eacb9a9b
          maxItems: 15
      required:
      - mutedKinds
    NotificationSettingsRequest:
      type: object
      properties:
        mutedKinds:
          type: array
          items:
            enum:
            - registration_approved
            - registration_rejected
            - co_owner_added
            - ownership_ended
            - permit_used
            - permit_revoked
            - tenant_pass_revoked
            - manual_entry
            - maintenance_updated
            - maintenance_note_added
            - feedback_replied
            - alert_published
            - listing_approved
            - listing_rejected
            - booking_cancelled
            type: string
            x-spec-enum-id: df7a4122eacb9a9b
          maxItems: 15
      required:
      - mutedKinds
    OwnerCode:
      type: object
      properties:
        payload:
          type: string
        temporaryId:
          type: string
        expiresInSeconds:
          type: integer
      required:
      - expiresInSeconds
      - payload
      - temporaryId
    OwnershipEffects:
      type: object
      description: What ending an ownership would revoke, remove and cancel.
      properties:
        ownerName:
          type: string
        unitLabel:
          type: string
        successorName:
          type: string
          nullable: true
          description: The remaining owner who takes over the tenants.
        permitCount:
          type: integer
        listingCount:
          type: integer
        tenantCount:
          type: integer
        bookingCount:
          type: integer
        requestCount:
          type: integer
        hasContact:
          type: boolean
      required:
      - bookingCount
      - hasContact
      - listingCount
      - ownerName
      - permitCount
      - requestCount
      - successorName
      - tenantCount
      - unitLabel
    PaginatedAnnouncementList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          format: uri
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Announcement'
    PaginatedBookingList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          format: uri
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Booking'
    PaginatedEmergencyContactList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          format: uri
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/EmergencyContact'
    PaginatedFacilityList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          format: uri
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Facility'
    PaginatedFeedbackList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          format: uri
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Feedback'
    PaginatedGateLogEntryList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          format: uri
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/GateLogEntry'
    PaginatedGatePassList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          format: uri
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/GatePass'
    PaginatedListingList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          format: uri
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Listing'
    PaginatedMaintenanceRequestList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          format: uri
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/MaintenanceRequest'
    PaginatedManagedUnitList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          format: uri
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/ManagedUnit'
    PaginatedMovementList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          format: uri
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Movement'
    PaginatedNotificationList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          format: uri
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
    PaginatedPersonList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          format: uri
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Person'
    PaginatedRegistrationList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          format: uri
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Registration'
    PaginatedTenantList:
      type: object
      required:
      - next
      - results
      properties:
        next:
          type: string
          format: uri
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Tenant'
    PassState:
      type: object
      description: The current state of an event's pass, without its ID.
      properties:
        status:
          enum:
          - active
          - used
          - expired
          - revoked
          type: string
          x-spec-enum-id: 0dcd918ed5856b56
        validTo:
          type: string
          format: date-time
          nullable: true
        isInside:
          type: boolean
        isOverstaying:
          type: boolean
      required:
      - isInside
      - isOverstaying
      - status
      - validTo
    PatchedSaveEmergencyContactRequest:
      type: object
      properties:
        label:
          type: string
          minLength: 2
          maxLength: 60
        number:
          type: string
          minLength: 1
        order:
          type: integer
          maximum: 1000
          minimum: 0
          description: The index to move to. A new contact goes last.
        isManagement:
          type: boolean
    PatchedUpdateAccountRequest:
      type: object
      properties:
        fullName:
          type: string
          minLength: 2
          maxLength: 100
        phone:
          type: string
          minLength: 1
        language:
          enum:
          - en
          - ar
          type: string
          x-spec-enum-id: ac1757d67890d125
    PatchedUpdateAnnouncementRequest:
      type: object
      description: The type is fixed, because an alert is pushed only when it is published.
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 120
        body:
          type: string
          minLength: 1
          maxLength: 4000
        eventAt:
          type: string
          format: date-time
          nullable: true
        place:
          type: string
          nullable: true
          maxLength: 120
        pinned:
          type: boolean
    PatchedUpdateFacilityRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 2
          maxLength: 60
        kind:
          enum:
          - pool
          - court
          - pitch
          - gym
          - hall
          - garden
          - other
          type: string
          x-spec-enum-id: 33aa354a1438f4ab
        capacityPerSlot:
          type: integer
          maximum: 10000
          minimum: 1
        slotMinutes:
          type: integer
          maximum: 1440
          minimum: 15
        openTime:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        closeTime:
          type: string
          description: At or before openTime, it means the next day.
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        active:
          type: boolean
        confirmedCancellationCount:
          type: integer
          minimum: 0
          description: How many future bookings this change may cancel; see GET /facilities/{id}/affected-bookings.
    PatchedUpdateListingRequest:
      type: object
      properties:
        bedrooms:
          type: integer
          maximum: 20
          minimum: 0
        price:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        period:
          enum:
          - month
          - day
          type: string
          x-spec-enum-id: de3afb5855c274fc
        description:
          type: string
          minLength: 1
          maxLength: 2000
        photoKeys:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 8
        version:
          type: integer
          description: The version that the edit started from. A later one is not
            overwritten.
    PatchedUpdateTenantRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 2
          maxLength: 100
        phone:
          type: string
          minLength: 1
        leaseStart:
          type: string
          format: date
        leaseEnd:
          type: string
          format: date
    PatchedUpdateUnitRequest:
      type: object
      properties:
        building:
          type: string
          minLength: 1
          maxLength: 20
        number:
          type: string
          minLength: 1
          maxLength: 20
        contactName:
          type: string
          maxLength: 100
        contactPhone:
          type: string
    Person:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        role:
          enum:
          - owner
          - guard
          - staff
          type: string
          x-spec-enum-id: 7fa1eb1e11e1fb76
        status:
          enum:
          - pending
          - approved
          - rejected
          - disabled
          type: string
          x-spec-enum-id: 1f242477de0621ee
        fullName:
          type: string
        phone:
          type: string
        createdAt:
          type: string
          format: date-time
        units:
          type: array
          items:
            $ref: '#/components/schemas/Unit'
          readOnly: true
      required:
      - createdAt
      - email
      - fullName
      - id
      - phone
      - role
      - status
      - units
    Photo:
      type: object
      properties:
        key:
          type: string
          format: uuid
      required:
      - key
    QueueCounts:
      type: object
      description: How many records wait for staff in each tab of the console.
      properties:
        registrations:
          type: integer
        maintenance:
          type: integer
        feedback:
          type: integer
        rentals:
          type: integer
      required:
      - feedback
      - maintenance
      - registrations
      - rentals
    QuoteAcceptanceRequest:
      type: object
      properties:
        cost:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
          description: The cost that the owner saw.
      required:
      - cost
    QuoteRequest:
      type: object
      properties:
        cost:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        comment:
          type: string
          default: ''
          maxLength: 500
      required:
      - cost
    RecordDirectionRequest:
      type: object
      properties:
        direction:
          enum:
          - in
          - out
          type: string
          x-spec-enum-id: 0f24e466029e9822
      required:
      - direction
    Registration:
      type: object
      properties:
        id:
          type: string
          format: uuid
        fullName:
          type: string
        phone:
          type: string
        building:
          type: string
        unitNumber:
          type: string
        unitLabel:
          type: string
        status:
          enum:
          - pending
          - approved
          - rejected
          type: string
          x-spec-enum-id: e9436f319d54eebe
        rejectionReason:
          type: string
        createdAt:
          type: string
          format: date-time
        isUnitOnRecord:
          type: boolean
          description: Staff only.
        isPhoneMatching:
          type: boolean
          description: Staff only.
        unit:
          allOf:
          - $ref: '#/components/schemas/ClaimedUnit'
          nullable: true
          description: Null unless the caller is staff and the unit is on record.
        ownerNames:
          type: array
          items:
            type: string
          description: Staff only.
      required:
      - building
      - createdAt
      - fullName
      - id
      - phone
      - rejectionReason
      - status
      - unitLabel
      - unitNumber
    RejectionRequest:
      type: object
      properties:
        rejectionReason:
          type: string
          minLength: 1
          maxLength: 500
      required:
      - rejectionReason
    Reply:
      type: object
      properties:
        id:
          type: string
          format: uuid
        authorId:
          type: string
          format: uuid
          nullable: true
        authorName:
          type: string
          nullable: true
        text:
          type: string
        at:
          type: string
          format: date-time
      required:
      - at
      - authorId
      - authorName
      - id
      - text
    SaveEmergencyContactRequest:
      type: object
      properties:
        label:
          type: string
          minLength: 2
          maxLength: 60
        number:
          type: string
          minLength: 1
        order:
          type: integer
          maximum: 1000
          minimum: 0
          description: The index to move to. A new contact goes last.
        isManagement:
          type: boolean
      required:
      - label
      - number
    Scan:
      type: object
      description: Has no pass ID, because a pass ID opens the gate. The holder's
        fields are null for an invalid code.
      properties:
        id:
          type: string
          format: uuid
        at:
          type: string
          format: date-time
        direction:
          enum:
          - in
          - out
          - null
          type: string
          x-spec-enum-id: 0f24e466029e9822
          nullable: true
        method:
          enum:
          - qr
          - typed
          - manual
          type: string
          x-spec-enum-id: 70a67aee710f76f2
        result:
          enum:
          - ok
          - denied
          type: string
          x-spec-enum-id: b475eaff61320763
        reason:
          enum:
          - invalid_code
          - revoked
          - already_used
          - expired
          - not_yet_valid
          - null
          type: string
          x-spec-enum-id: 48b6d9a4f8985e94
          nullable: true
        holderName:
          type: string
          nullable: true
        holderKind:
          enum:
          - owner
          - visitor
          - tenant
          - null
          type: string
          x-spec-enum-id: d945c437a4a1e053
          nullable: true
        partySize:
          type: integer
          nullable: true
        unitLabel:
          type: string
          nullable: true
        relation:
          enum:
          - relative
          - guest
          - null
          type: string
          x-spec-enum-id: 44eb52fc64ae3dbb
          nullable: true
        validFrom:
          type: string
          format: date-time
          nullable: true
        validTo:
          type: string
          format: date-time
          nullable: true
        multiEntry:
          type: boolean
          nullable: true
        lastEntryAt:
          type: string
          format: date-time
          nullable: true
        isInside:
          type: boolean
          nullable: true
          description: True for a visitor or tenant who awaits an exit.
        canRecordEntry:
          type: boolean
        canRecordExit:
          type: boolean
      required:
      - at
      - canRecordEntry
      - canRecordExit
      - direction
      - holderKind
      - holderName
      - id
      - isInside
      - lastEntryAt
      - method
      - multiEntry
      - partySize
      - reason
      - relation
      - result
      - unitLabel
      - validFrom
      - validTo
    SendCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    SignIn:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/Account'
      required:
      - token
      - user
    Slot:
      type: object
      properties:
        slotStart:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
        cancellableUntil:
          type: string
          format: date-time
        bookedGuests:
          type: integer
        freeCapacity:
          type: integer
        availability:
          enum:
          - open
          - full
          - past
          - too_far
          - closed
          type: string
          x-spec-enum-id: 3812b3c128ae8cea
      required:
      - availability
      - bookedGuests
      - cancellableUntil
      - endsAt
      - freeCapacity
      - slotStart
      - startsAt
    StaffNote:
      type: object
      properties:
        id:
          type: string
          format: uuid
        authorId:
          type: string
          format: uuid
          nullable: true
        authorName:
          type: string
          nullable: true
        text:
          type: string
        at:
          type: string
          format: date-time
      required:
      - at
      - authorId
      - authorName
      - id
      - text
    StatusChange:
      type: object
      properties:
        status:
          enum:
          - submitted
          - assigned
          - quoted
          - approved
          - in_progress
          - completed
          - cancelled
          - rejected
          type: string
          x-spec-enum-id: 1ce0e409cd6d8630
        at:
          type: string
          format: date-time
        actorName:
          type: string
          nullable: true
        cost:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
          nullable: true
        comment:
          type: string
          description: What a quote covers, or why the request was cancelled.
      required:
      - actorName
      - at
      - comment
      - cost
      - status
    Tenant:
      type: object
      properties:
        id:
          type: string
          format: uuid
        unitId:
          type: string
          format: uuid
        name:
          type: string
        phone:
          type: string
        leaseStart:
          type: string
          format: date
        leaseEnd:
          type: string
          format: date
        passId:
          type: string
        gatePass:
          $ref: '#/components/schemas/GatePass'
      required:
      - gatePass
      - id
      - leaseEnd
      - leaseStart
      - name
      - passId
      - phone
      - unitId
    Unit:
      type: object
      properties:
        id:
          type: string
          format: uuid
        building:
          type: string
        number:
          type: string
        label:
          type: string
      required:
      - building
      - id
      - label
      - number
    UnitOwner:
      type: object
      properties:
        id:
          type: string
          format: uuid
        fullName:
          type: string
        phone:
          type: string
        status:
          enum:
          - pending
          - approved
          - rejected
          - disabled
          type: string
          x-spec-enum-id: 1f242477de0621ee
        since:
          type: string
          format: date-time
      required:
      - fullName
      - id
      - phone
      - since
      - status
    UnitTenant:
      type: object
      description: Has no pass ID, because a pass ID opens the gate.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        phone:
          type: string
        leaseStart:
          type: string
          format: date
        leaseEnd:
          type: string
          format: date
      required:
      - id
      - leaseEnd
      - leaseStart
      - name
      - phone
    UploadPhotoRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
      required:
      - file
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        role:
          enum:
          - owner
          - guard
          - staff
          type: string
          x-spec-enum-id: 7fa1eb1e11e1fb76
        status:
          enum:
          - pending
          - approved
          - rejected
          - disabled
          type: string
          x-spec-enum-id: 1f242477de0621ee
        fullName:
          type: string
        phone:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - email
      - fullName
      - id
      - phone
      - role
      - status
    VerifyCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
      required:
      - code
      - email
    Error:
      type: object
      required:
      - code
      - message
      properties:
        code:
          type: string
          enum:
          - already_owner
          - already_used
          - bookings_affected
          - cancellation_reason_required
          - cancellation_too_late
          - closure_ended
          - closure_reversed
          - dates_reversed
          - email_taken
          - email_unavailable
          - event_details_missing
          - expired
          - expired_sign_in_code
          - facility_closed
          - forbidden
          - idempotency_conflict
          - import_broken_quotes
          - import_has_bad_rows
          - import_no_header
          - import_repeated_column
          - import_several_sheets
          - import_too_large
          - import_unreadable
          - invalid_code
          - invalid_image
          - invalid_input
          - invalid_transition
          - last_staff
          - lease_ended
          - lease_reversed
          - listing_changed
          - listing_edit_conflict
          - method_not_allowed
          - no_shared_pass
          - not_found
          - not_inside
          - not_yet_valid
          - pending
          - photo_not_found
          - preferred_date_past
          - quote_changed
          - rate_limited
          - registration_pending
          - revoked
          - scan_expired
          - server_error
          - service_unavailable
          - slot_exceeds_hours
          - slot_full
          - slot_in_past
          - slot_off_grid
          - slot_too_far
          - storage_unavailable
          - too_large
          - too_many_attempts
          - too_many_contacts
          - too_many_pixels
          - too_many_registrations
          - unauthenticated
          - unit_already_listed
          - unit_exists
          - unit_not_owned
          - unknown_building
          - unknown_unit
          - weekly_limit_exceeded
          - window_ended
          - window_reversed
          - window_starts_too_early
          - window_starts_too_late
          - window_too_long
          - wrong_sign_in_code
        message:
          type: string
        fields:
          type: object
          description: The code of the first error of each request field.
          additionalProperties:
            type: string
  securitySchemes:
    sessionToken:
      type: http
      scheme: bearer
