openapi: 3.0.3
info:
  title: Muruna API
  version: 1.0.0
paths:
  /auth/password-reset:
    post:
      operationId: auth_password_reset_create
      description: Email a reset code. The response is the same for an unknown address.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/password-reset/confirm:
    post:
      operationId: auth_password_reset_confirm_create
      description: 'Revoke all tokens and return new ones. Errors: 400 `code_invalid`.'
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetConfirmationRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/refresh:
    post:
      operationId: auth_refresh_create
      description: 'A refresh token is valid until its successor is used. Errors:
        401 `token_invalid`.'
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/signin:
    post:
      operationId: auth_signin_create
      description: 'Errors: 401 `invalid_credentials`, 429 `too_many_attempts`.'
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/signout:
    post:
      operationId: auth_signout_create
      description: Revoke this device's tokens and close its sockets.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/signup:
    post:
      operationId: auth_signup_create
      description: Create a therapist account and email a confirmation code.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignUpRequest'
        required: true
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /clinic:
    get:
      operationId: clinic_retrieve
      description: 'Errors: 404 `not_found` for a therapist without a clinic.'
      tags:
      - clinic
      security:
      - activeAccount: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Clinic'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: clinic_create
      description: 'Create a clinic with the caller as admin. Errors: 409 `already_in_clinic`.'
      tags:
      - clinic
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClinicRequest'
        required: true
      security:
      - activeAccount: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Clinic'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: clinic_partial_update
      tags:
      - clinic
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedClinicRequest'
      security:
      - activeAccount: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Clinic'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /clinic/invites:
    post:
      operationId: clinic_invites_create
      description: Issue a single-use code for a colleague.
      tags:
      - clinic
      security:
      - activeAccount: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClinicInvite'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /clinic/join:
    post:
      operationId: clinic_join_create
      description: 'Errors: 400 `invite_invalid`, 409 `already_in_clinic`.'
      tags:
      - clinic
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeRequest'
        required: true
      security:
      - activeAccount: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Clinic'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /clinic/leave:
    post:
      operationId: clinic_leave_create
      description: Repeating the call changes nothing.
      tags:
      - clinic
      security:
      - activeAccount: []
      responses:
        '204':
          description: No response body
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /clinic/therapists/{id}:
    patch:
      operationId: clinic_therapists_partial_update
      description: 'Promote or demote a therapist. Errors: 409 `last_admin`.'
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clinic
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedClinicTherapistRequest'
      security:
      - activeAccount: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClinicTherapist'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: clinic_therapists_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clinic
      security:
      - activeAccount: []
      responses:
        '204':
          description: No response body
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /exercise-catalog:
    get:
      operationId: exercise_catalog_list
      description: The therapist's whole library with each exercise's search words,
        for offline use.
      parameters:
      - in: header
        name: If-None-Match
        schema:
          type: string
        description: A page's `ETag`, which changes whenever any page of the catalog
          does.
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - exercise-catalog
      security:
      - activeAccount: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCatalogExerciseList'
          description: ''
        '304':
          description: No response body
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /exercises:
    get:
      operationId: exercises_list
      description: 'The therapist''s library: by name, or best match first with `q`.'
      parameters:
      - in: query
        name: bodyRegion
        schema:
          type: array
          items:
            type: string
            enum:
            - ankle_foot
            - chest
            - core
            - elbow
            - hip
            - knee
            - lower_back
            - neck
            - pelvic_floor
            - shoulder
            - upper_back
            - whole_body
            - wrist_hand
        explode: true
        style: form
      - in: query
        name: equipment
        schema:
          type: array
          items:
            type: string
            enum:
            - ankle_weight
            - balance_pad
            - bed
            - chair
            - doorway
            - dumbbell
            - exercise_ball
            - foam_roller
            - mat
            - pillow
            - putty
            - resistance_band
            - rubber_band
            - small_ball
            - step
            - stick
            - strap
            - table
            - towel
            - walking_aid
            - wall
        explode: true
        style: form
      - in: query
        name: favorite
        schema:
          type: boolean
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - name: offset
        required: false
        in: query
        description: The initial index from which to return the results.
        schema:
          type: integer
      - in: query
        name: q
        schema:
          type: string
      - in: query
        name: source
        schema:
          type: string
          enum:
          - builtin
          - clinic
          - mine
      tags:
      - exercises
      security:
      - activeAccount: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedExerciseList'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: exercises_create
      description: Create a custom exercise.
      tags:
      - exercises
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ExerciseCreateRequest'
        required: true
      security:
      - activeAccount: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Exercise'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /exercises/{id}:
    get:
      operationId: exercises_retrieve
      description: A patient can read only the exercises of programs that were assigned
        to them.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - exercises
      security:
      - activeAccount: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Exercise'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: exercises_partial_update
      description: Edit an own exercise. Each active program that uses it emits `program:updated`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - exercises
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedExerciseUpdateRequest'
      security:
      - activeAccount: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Exercise'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: exercises_destroy
      description: Remove an own exercise from the library. Programs and templates
        keep it.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - exercises
      security:
      - activeAccount: []
      responses:
        '204':
          description: No response body
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /exercises/{id}/favorite:
    put:
      operationId: exercises_favorite_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - exercises
      security:
      - activeAccount: []
      responses:
        '204':
          description: No response body
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: exercises_favorite_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - exercises
      security:
      - activeAccount: []
      responses:
        '204':
          description: No response body
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /exercises/{id}/share:
    put:
      operationId: exercises_share_update
      description: Show a custom exercise to every therapist of the clinic.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - exercises
      security:
      - activeAccount: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Exercise'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: exercises_share_destroy
      description: Remove an exercise from the colleagues' libraries. Their programs
        keep it.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - exercises
      security:
      - activeAccount: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Exercise'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /exercises/{id}/usage:
    get:
      operationId: exercises_usage_retrieve
      description: Count active programs. Colleagues' programs count only for the
        exercise's owner.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - exercises
      security:
      - activeAccount: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExerciseUsage'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /favorite-exercises:
    get:
      operationId: favorite_exercises_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - favorite-exercises
      security:
      - activeAccount: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedFavoriteExerciseList'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /feedback:
    post:
      operationId: feedback_create
      description: 'Respond with the stored entry for `date`: the one with the latest
        `submittedAt`.'
      tags:
      - feedback
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FeedbackCreateRequest'
        required: true
      security:
      - anyAccount: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Feedback'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health:
    get:
      operationId: health_retrieve
      description: Respond with 200 when the database answers.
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
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /invites/redeem:
    post:
      operationId: invites_redeem_create
      description: 'Create or recover the patient''s account. 400: `invite_invalid`.'
      tags:
      - invites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InviteRedemptionRequest'
        required: true
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me:
    get:
      operationId: me_retrieve
      tags:
      - me
      security:
      - anyAccount: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: me_partial_update
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMeUpdateRequest'
      security:
      - anyAccount: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: me_destroy
      description: 'Delete the account and its data. Errors: 403 `recent_sign_in_required`.'
      tags:
      - me
      security:
      - anyAccount: []
      responses:
        '204':
          description: No response body
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/deletion-summary:
    get:
      operationId: me_deletion_summary_retrieve
      description: Count the patients, archived ones included, who are deleted with
        this account.
      tags:
      - me
      security:
      - anyAccount: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletionSummary'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/email:
    put:
      operationId: me_email_update
      description: 'Set the address and email a confirmation code. Errors: 400 `password_incorrect`.'
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailChangeRequest'
        required: true
      security:
      - anyAccount: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/email/confirm:
    post:
      operationId: me_email_confirm_create
      description: 'Errors: 400 `code_invalid`.'
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeRequest'
        required: true
      security:
      - anyAccount: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/email/resend:
    post:
      operationId: me_email_resend_create
      description: Email a new confirmation code, which replaces the previous one.
      tags:
      - me
      security:
      - anyAccount: []
      responses:
        '204':
          description: No response body
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/export:
    get:
      operationId: me_export_retrieve
      description: Export the caller's data. Media files are linked with URLs that
        expire.
      tags:
      - me
      security:
      - anyAccount: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DataExport'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/password:
    post:
      operationId: me_password_create
      description: 'Revoke all tokens and return new ones. Errors: 400 `password_incorrect`.'
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChangeRequest'
        required: true
      security:
      - anyAccount: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/profile:
    put:
      operationId: me_profile_update
      description: 'Errors: 400 `invite_invalid` for the clinic code.'
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProfileUpdateRequest'
        required: true
      security:
      - activeAccount: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /media:
    post:
      operationId: media_create
      description: |-
        Store an image or a video, and return the key that attaches it.

        The error codes of `file` are `empty`, `file_type_unsupported`, `file_corrupt`,
        `image_too_large`, `too_many_pixels`, `video_too_large` and `video_too_long`.
        A body above the video limit gets 413 before it is read.
      tags:
      - media
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/MediaUploadRequest'
        required: true
      security:
      - activeAccount: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MediaUpload'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /patient-summaries:
    get:
      operationId: patient_summaries_list
      description: 'List the therapist''s patients: those to review first, each group
        by name.'
      parameters:
      - in: query
        name: limit
        schema:
          type: integer
      - in: query
        name: needsReview
        schema:
          type: boolean
          nullable: true
      - in: query
        name: offset
        schema:
          type: integer
      - in: query
        name: q
        schema:
          type: string
          maxLength: 100
        description: Parts of the name. Case, accents and Arabic spelling variants
          are ignored.
      - in: query
        name: status
        schema:
          enum:
          - invited
          - active
          - archived
          type: string
          minLength: 1
        description: If absent, all but archived patients.
      tags:
      - patient-summaries
      security:
      - activeAccount: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PatientSummaryPage'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /patients:
    post:
      operationId: patients_create
      description: Create a patient with an invite, which is emailed if `email` is
        given.
      tags:
      - patients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatientCreateRequest'
        required: true
      security:
      - activeAccount: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Patient'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /patients/{id}:
    get:
      operationId: patients_retrieve
      description: Return the patient. `invite` is the latest one, and null for the
        patient's own view.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      security:
      - activeAccount: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Patient'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: patients_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedPatientUpdateRequest'
      security:
      - activeAccount: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Patient'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /patients/{id}/adherence:
    get:
      operationId: patients_adherence_retrieve
      description: Report adherence, pain and completion per exercise for the last
        `days` days.
      parameters:
      - in: query
        name: days
        schema:
          enum:
          - 7
          - 30
          - 90
          type: integer
          default: 30
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      security:
      - activeAccount: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Adherence'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /patients/{id}/archive:
    post:
      operationId: patients_archive_create
      description: End the patient's access, archive their program and revoke their
        pending code.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      security:
      - activeAccount: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Patient'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /patients/{id}/feedback:
    get:
      operationId: patients_feedback_list
      description: The patient's feedback, newest first.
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
          format: uuid
        required: true
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - patients
      security:
      - activeAccount: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedFeedbackList'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /patients/{id}/feedback/review:
    post:
      operationId: patients_feedback_review_create
      description: Mark entries as opened by the therapist, which clears their pain
        flags.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FeedbackReviewRequest'
        required: true
      security:
      - activeAccount: []
      responses:
        '204':
          description: No response body
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /patients/{id}/invite:
    post:
      operationId: patients_invite_create
      description: 'Revoke the pending code and issue a new one. 409: `patient_archived`.'
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      security:
      - activeAccount: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invite'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: patients_invite_destroy
      description: Revoke the pending code, if there is one.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      security:
      - activeAccount: []
      responses:
        '204':
          description: No response body
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /patients/{id}/invite/resend:
    post:
      operationId: patients_invite_resend_create
      description: 'Email the pending code again. 409: `invite_not_pending`, `patient_email_missing`.'
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      security:
      - activeAccount: []
      responses:
        '204':
          description: No response body
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /patients/{id}/messages:
    get:
      operationId: patients_messages_list
      description: The messages of the patient's thread, newest first.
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
          format: uuid
        required: true
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - patients
      security:
      - activeAccount: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMessageList'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: patients_messages_create
      description: Send a message. A retry with the same `id` responds with the stored
        message.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MessageCreateRequest'
        required: true
      security:
      - activeAccount: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /patients/{id}/messages/read:
    post:
      operationId: patients_messages_read_create
      description: Mark the other side's messages as read, up to and including `lastMessageId`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReadReceiptRequest'
        required: true
      security:
      - activeAccount: []
      responses:
        '204':
          description: No response body
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /patients/{id}/restore:
    post:
      operationId: patients_restore_create
      description: Return the patient to `active`, or to `invited` if they never joined.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      security:
      - activeAccount: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Patient'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /programs:
    get:
      operationId: programs_list
      parameters:
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - name: offset
        required: false
        in: query
        description: The initial index from which to return the results.
        schema:
          type: integer
      - in: query
        name: patient
        schema:
          type: string
          format: uuid
      - in: query
        name: status
        schema:
          type: string
          enum:
          - active
          - archived
          - draft
      tags:
      - programs
      security:
      - activeAccount: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedProgramList'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: programs_create
      description: |-
        Create a draft, or replace the content of the draft with the same `id`.

        409: `patient_archived`, or `version_conflict` if that draft has been assigned.
      tags:
      - programs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProgramCreateRequest'
        required: true
      security:
      - activeAccount: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Program'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /programs/{id}:
    get:
      operationId: programs_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - programs
      security:
      - activeAccount: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Program'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: programs_update
      description: 'Replace the content. 409: `version_conflict`, `program_archived`,
        `patient_archived`.'
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - programs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProgramUpdateRequest'
        required: true
      security:
      - activeAccount: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Program'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: programs_destroy
      description: 'Delete a draft. 409: `program_not_draft`.'
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - programs
      security:
      - activeAccount: []
      responses:
        '204':
          description: No response body
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /programs/{id}/assign:
    post:
      operationId: programs_assign_create
      description: |-
        Activate a draft and archive the previous program. Repeating the call changes nothing.

        409: `program_archived`, `patient_archived`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - programs
      security:
      - activeAccount: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Program'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /programs/{id}/revisions:
    get:
      operationId: programs_revisions_list
      description: The versions of a program, newest first.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - name: offset
        required: false
        in: query
        description: The initial index from which to return the results.
        schema:
          type: integer
      tags:
      - programs
      security:
      - activeAccount: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedProgramRevisionList'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /providers/{providerId}:
    get:
      operationId: providers_retrieve
      parameters:
      - in: path
        name: providerId
        schema:
          type: string
        required: true
      tags:
      - providers
      security:
      - activeAccount: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Provider'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /recent-dosages:
    get:
      operationId: recent_dosages_list
      description: The dosage that the therapist last entered for each exercise, latest
        first.
      parameters:
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - name: offset
        required: false
        in: query
        description: The initial index from which to return the results.
        schema:
          type: integer
      tags:
      - recent-dosages
      security:
      - activeAccount: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedExerciseDosageList'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /templates:
    get:
      operationId: templates_list
      description: The therapist's own templates and those shared with their clinic,
        by title.
      parameters:
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - name: offset
        required: false
        in: query
        description: The initial index from which to return the results.
        schema:
          type: integer
      tags:
      - templates
      security:
      - activeAccount: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTemplateList'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: templates_create
      description: Create a template. A retry with the same `id` creates no duplicate.
      tags:
      - templates
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TemplateCreateRequest'
        required: true
      security:
      - activeAccount: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Template'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /templates/{id}:
    patch:
      operationId: templates_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - templates
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedTemplateUpdateRequest'
      security:
      - activeAccount: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Template'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: templates_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - templates
      security:
      - activeAccount: []
      responses:
        '204':
          description: No response body
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /templates/{id}/share:
    put:
      operationId: templates_share_update
      description: |-
        Share the template with the admin's clinic.

        409: `template_has_private_exercises`, `template_has_unshareable_exercises`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - templates
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TemplateShareRequest'
        required: true
      security:
      - activeAccount: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Template'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: templates_share_destroy
      description: Make the template private. Its exercises stay shared.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - templates
      security:
      - activeAccount: []
      responses:
        '204':
          description: No response body
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /threads:
    get:
      operationId: threads_list
      description: The therapist's threads that have a message, latest message first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - threads
      security:
      - activeAccount: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedThreadList'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /unread-count:
    get:
      operationId: unread_count_retrieve
      description: Count the caller's unread messages in all threads.
      tags:
      - unread-count
      security:
      - activeAccount: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadCount'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    ActiveProgram:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
          nullable: true
      required:
      - endDate
      - id
      - startDate
      - title
    Adherence:
      type: object
      description: '`days` ends today. The other fields end today once it has feedback,
        else yesterday.'
      properties:
        sevenDayAdherence:
          type: integer
          nullable: true
        periodAdherence:
          type: integer
          nullable: true
        leadingDay:
          allOf:
          - $ref: '#/components/schemas/AdherenceDay'
          nullable: true
          description: The day before `days`, on which a period that ends yesterday
            starts.
        days:
          type: array
          items:
            $ref: '#/components/schemas/AdherenceDay'
        exercises:
          type: array
          items:
            $ref: '#/components/schemas/ExerciseCompletion'
      required:
      - days
      - exercises
      - leadingDay
      - periodAdherence
      - sevenDayAdherence
    AdherenceDay:
      type: object
      properties:
        date:
          type: string
          format: date
        scheduledCount:
          type: integer
        completedCount:
          type: integer
        hasFeedback:
          type: boolean
        percent:
          type: integer
          nullable: true
          description: Null for an excluded day, and for today without feedback.
        pain:
          type: integer
          nullable: true
        difficulty:
          type: integer
          nullable: true
        hasProgramChange:
          type: boolean
          description: Whether a program was assigned or edited on this date.
      required:
      - completedCount
      - date
      - difficulty
      - hasFeedback
      - hasProgramChange
      - pain
      - percent
      - scheduledCount
    BodyRegion:
      enum:
      - neck
      - shoulder
      - elbow
      - wrist_hand
      - chest
      - upper_back
      - lower_back
      - core
      - pelvic_floor
      - hip
      - knee
      - ankle_foot
      - whole_body
      type: string
    CatalogExercise:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        source:
          allOf:
          - $ref: '#/components/schemas/ExerciseSource'
          readOnly: true
        ownerId:
          type: string
          format: uuid
          nullable: true
          readOnly: true
        clinicShared:
          type: boolean
          readOnly: true
        isHidden:
          type: boolean
          readOnly: true
        nameEn:
          type: string
          readOnly: true
        nameAr:
          type: string
          readOnly: true
          nullable: true
        instructionsEn:
          type: string
          readOnly: true
        instructionsAr:
          type: string
          readOnly: true
          nullable: true
        bodyRegion:
          allOf:
          - $ref: '#/components/schemas/BodyRegion'
          readOnly: true
        equipment:
          type: array
          items:
            $ref: '#/components/schemas/Equipment'
          readOnly: true
        startingPosition:
          allOf:
          - $ref: '#/components/schemas/StartingPosition'
          readOnly: true
          nullable: true
        mediaKeys:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        mediaType:
          allOf:
          - $ref: '#/components/schemas/MediaType'
          readOnly: true
        thumbnailUrl:
          type: string
          nullable: true
          readOnly: true
        imageUrls:
          type: array
          items:
            type: string
          description: The images in display order, or two stills of the video.
          readOnly: true
        videoUrl:
          type: string
          nullable: true
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        searchText:
          type: string
          readOnly: true
      required:
      - bodyRegion
      - clinicShared
      - equipment
      - id
      - imageUrls
      - instructionsAr
      - instructionsEn
      - isHidden
      - mediaKeys
      - mediaType
      - nameAr
      - nameEn
      - ownerId
      - searchText
      - source
      - startingPosition
      - thumbnailUrl
      - updatedAt
      - videoUrl
    Clinic:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 120
        therapists:
          type: array
          items:
            $ref: '#/components/schemas/ClinicTherapist'
          readOnly: true
      required:
      - id
      - name
      - therapists
    ClinicInvite:
      type: object
      properties:
        code:
          type: string
        expiresAt:
          type: string
          format: date-time
      required:
      - code
      - expiresAt
    ClinicRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
      required:
      - name
    ClinicSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 120
      required:
      - id
      - name
    ClinicTherapist:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        displayName:
          type: string
          readOnly: true
        profession:
          type: string
          readOnly: true
        isClinicAdmin:
          type: boolean
        joinedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - displayName
      - id
      - isClinicAdmin
      - joinedAt
      - profession
    ClinicTherapistRequest:
      type: object
      properties:
        isClinicAdmin:
          type: boolean
      required:
      - isClinicAdmin
    CodeRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 120
      required:
      - code
    DataExport:
      type: object
      properties:
        exportedAt:
          type: string
          format: date-time
        account:
          $ref: '#/components/schemas/ExportedAccount'
        patients:
          type: array
          items:
            $ref: '#/components/schemas/ExportedPatient'
        programs:
          type: array
          items:
            $ref: '#/components/schemas/ExportedProgram'
        feedback:
          type: array
          items:
            $ref: '#/components/schemas/Feedback'
        messages:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        customExercises:
          type: array
          items:
            $ref: '#/components/schemas/Exercise'
        favoriteExerciseIds:
          type: array
          items:
            type: string
            format: uuid
        templates:
          type: array
          items:
            $ref: '#/components/schemas/Template'
        recentDosages:
          type: array
          items:
            $ref: '#/components/schemas/ExerciseDosage'
      required:
      - account
      - customExercises
      - exportedAt
      - favoriteExerciseIds
      - feedback
      - messages
      - patients
      - programs
      - recentDosages
      - templates
    DeletionSummary:
      type: object
      properties:
        patientCount:
          type: integer
      required:
      - patientCount
    EmailChangeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - email
      - password
    Equipment:
      enum:
      - mat
      - bed
      - chair
      - table
      - wall
      - doorway
      - step
      - towel
      - pillow
      - strap
      - stick
      - resistance_band
      - dumbbell
      - ankle_weight
      - small_ball
      - exercise_ball
      - foam_roller
      - balance_pad
      - putty
      - rubber_band
      - walking_aid
      type: string
    Error:
      type: object
      required:
      - code
      - message
      properties:
        code:
          type: string
          description: A stable code that the app translates.
        message:
          type: string
          description: A technical description in English.
        fields:
          type: object
          description: Error codes by field path, such as `email` or `items.0.sets`.
          additionalProperties:
            type: array
            items:
              type: string
    Exercise:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        source:
          allOf:
          - $ref: '#/components/schemas/ExerciseSource'
          readOnly: true
        ownerId:
          type: string
          format: uuid
          nullable: true
          readOnly: true
        clinicShared:
          type: boolean
          readOnly: true
        isHidden:
          type: boolean
          readOnly: true
        nameEn:
          type: string
          readOnly: true
        nameAr:
          type: string
          readOnly: true
          nullable: true
        instructionsEn:
          type: string
          readOnly: true
        instructionsAr:
          type: string
          readOnly: true
          nullable: true
        bodyRegion:
          allOf:
          - $ref: '#/components/schemas/BodyRegion'
          readOnly: true
        equipment:
          type: array
          items:
            $ref: '#/components/schemas/Equipment'
          readOnly: true
        startingPosition:
          allOf:
          - $ref: '#/components/schemas/StartingPosition'
          readOnly: true
          nullable: true
        mediaKeys:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        mediaType:
          allOf:
          - $ref: '#/components/schemas/MediaType'
          readOnly: true
        thumbnailUrl:
          type: string
          nullable: true
          readOnly: true
        imageUrls:
          type: array
          items:
            type: string
          description: The images in display order, or two stills of the video.
          readOnly: true
        videoUrl:
          type: string
          nullable: true
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - bodyRegion
      - clinicShared
      - equipment
      - id
      - imageUrls
      - instructionsAr
      - instructionsEn
      - isHidden
      - mediaKeys
      - mediaType
      - nameAr
      - nameEn
      - ownerId
      - source
      - startingPosition
      - thumbnailUrl
      - updatedAt
      - videoUrl
    ExerciseCompletion:
      type: object
      properties:
        exerciseId:
          type: string
          format: uuid
        nameEn:
          type: string
        nameAr:
          type: string
          nullable: true
        scheduledCount:
          type: integer
        completedCount:
          type: integer
      required:
      - completedCount
      - exerciseId
      - nameAr
      - nameEn
      - scheduledCount
    ExerciseCreateRequest:
      type: object
      properties:
        nameEn:
          type: string
          minLength: 1
          maxLength: 120
        nameAr:
          type: string
          nullable: true
          maxLength: 120
        instructionsEn:
          type: string
          maxLength: 4000
        instructionsAr:
          type: string
          nullable: true
          maxLength: 4000
        bodyRegion:
          $ref: '#/components/schemas/BodyRegion'
        equipment:
          type: array
          items:
            $ref: '#/components/schemas/Equipment'
          maxItems: 21
        mediaKeys:
          type: array
          items:
            type: string
            format: uuid
          description: 'One video or up to four images: own uploads, or keys of a
            visible exercise.'
          maxItems: 4
        clinicShared:
          type: boolean
        id:
          type: string
          format: uuid
          description: A repeated id returns the stored exercise unchanged.
      required:
      - bodyRegion
      - nameEn
    ExerciseDosage:
      type: object
      properties:
        exerciseId:
          type: string
          format: uuid
        sets:
          type: integer
          maximum: 20
          minimum: 1
        reps:
          type: integer
          maximum: 100
          minimum: 1
        holdSec:
          type: integer
          maximum: 300
          minimum: 0
        perDay:
          type: integer
          maximum: 6
          minimum: 1
        daysOfWeek:
          type: array
          items:
            type: integer
            maximum: 6
            minimum: 0
          description: 0 is Sunday.
          maxItems: 7
          minItems: 1
      required:
      - daysOfWeek
      - exerciseId
      - holdSec
      - perDay
      - reps
      - sets
    ExerciseSource:
      enum:
      - builtin
      - custom
      type: string
    ExerciseUsage:
      type: object
      properties:
        activeProgramCount:
          type: integer
      required:
      - activeProgramCount
    ExportedAccount:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        role:
          $ref: '#/components/schemas/Role'
        displayName:
          type: string
          maxLength: 120
        email:
          nullable: true
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        isEmailConfirmed:
          type: boolean
        username:
          type: string
          nullable: true
          maxLength: 16
        language:
          $ref: '#/components/schemas/Language'
        timeZone:
          type: string
          maxLength: 64
        messageEmailsEnabled:
          type: boolean
        createdAt:
          type: string
          format: date-time
        profile:
          allOf:
          - $ref: '#/components/schemas/ExportedProfile'
          nullable: true
      required:
      - createdAt
      - displayName
      - email
      - id
      - isEmailConfirmed
      - language
      - messageEmailsEnabled
      - profile
      - role
      - timeZone
      - username
    ExportedPatient:
      type: object
      description: A patient without their pending invite code, which is a credential.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 120
        dob:
          type: string
          format: date
        email:
          nullable: true
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        phone:
          type: string
          nullable: true
          maxLength: 16
        status:
          $ref: '#/components/schemas/PatientStatus'
        joinedOn:
          type: string
          format: date
          nullable: true
        archivedOn:
          type: string
          format: date
          nullable: true
        createdAt:
          type: string
          format: date-time
      required:
      - archivedOn
      - createdAt
      - dob
      - email
      - id
      - joinedOn
      - name
      - phone
      - status
    ExportedProfile:
      type: object
      properties:
        profession:
          type: string
          maxLength: 120
        providerId:
          type: string
          nullable: true
          maxLength: 120
        providerVerified:
          type: boolean
        clinicName:
          type: string
          nullable: true
        isClinicAdmin:
          type: boolean
        painThreshold:
          type: integer
          maximum: 32767
          minimum: 0
        missedDaysThreshold:
          type: integer
          maximum: 32767
          minimum: 0
      required:
      - clinicName
      - isClinicAdmin
      - missedDaysThreshold
      - painThreshold
      - profession
      - providerId
      - providerVerified
    ExportedProgram:
      type: object
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        therapistId:
          type: string
          format: uuid
        title:
          type: string
        notes:
          type: string
          nullable: true
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
          nullable: true
        status:
          $ref: '#/components/schemas/ProgramStatus'
        version:
          type: integer
        assignedOn:
          type: string
          format: date
          nullable: true
        archivedOn:
          type: string
          format: date
          nullable: true
        updatedAt:
          type: string
          format: date-time
        items:
          type: array
          items:
            $ref: '#/components/schemas/ProgramItem'
        revisions:
          type: array
          items:
            $ref: '#/components/schemas/ProgramRevision'
      required:
      - archivedOn
      - assignedOn
      - endDate
      - id
      - items
      - notes
      - patientId
      - revisions
      - startDate
      - status
      - therapistId
      - title
      - updatedAt
      - version
    FavoriteExercise:
      type: object
      properties:
        exerciseId:
          type: string
          format: uuid
      required:
      - exerciseId
    Feedback:
      type: object
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        programId:
          type: string
          format: uuid
        programVersion:
          type: integer
        date:
          type: string
          format: date
        completedItemIds:
          type: array
          items:
            type: string
            format: uuid
        scheduledCount:
          type: integer
        completedCount:
          type: integer
        pain:
          type: integer
        difficulty:
          type: integer
        comment:
          type: string
          nullable: true
        submittedAt:
          type: string
          format: date-time
        reviewedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - comment
      - completedCount
      - completedItemIds
      - date
      - difficulty
      - id
      - pain
      - patientId
      - programId
      - programVersion
      - reviewedAt
      - scheduledCount
      - submittedAt
    FeedbackCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        programId:
          type: string
          format: uuid
        programVersion:
          type: integer
          minimum: 1
        date:
          type: string
          format: date
        completedItemIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 50
        pain:
          type: integer
          maximum: 10
          minimum: 0
        difficulty:
          type: integer
          maximum: 5
          minimum: 1
        comment:
          type: string
          nullable: true
          maxLength: 4000
        submittedAt:
          type: string
          format: date-time
          description: The device's time, with its UTC offset.
      required:
      - completedItemIds
      - date
      - difficulty
      - id
      - pain
      - programId
      - programVersion
      - submittedAt
    FeedbackReviewRequest:
      type: object
      properties:
        feedbackIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 200
      required:
      - feedbackIds
    FeedbackSubmittedEvent:
      type: object
      properties:
        patientId:
          type: string
          format: uuid
        date:
          type: string
          format: date
      required:
      - date
      - patientId
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    HighPain:
      type: object
      description: The latest unreviewed feedback with pain at or above the therapist's
        threshold.
      properties:
        pain:
          type: integer
        date:
          type: string
          format: date
      required:
      - date
      - pain
    Invite:
      type: object
      properties:
        code:
          type: string
        patientId:
          type: string
          format: uuid
        expiresAt:
          type: string
          format: date-time
        status:
          $ref: '#/components/schemas/InviteStatus'
      required:
      - code
      - expiresAt
      - patientId
      - status
    InviteRedemptionRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 120
        password:
          type: string
          minLength: 1
          maxLength: 128
        email:
          nullable: true
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        language:
          $ref: '#/components/schemas/Language'
        timeZone:
          type: string
          minLength: 1
      required:
      - code
      - password
    InviteStatus:
      enum:
      - pending
      - accepted
      - revoked
      - expired
      type: string
    Language:
      enum:
      - en
      - ar
      type: string
    Me:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        role:
          $ref: '#/components/schemas/Role'
        displayName:
          type: string
          maxLength: 120
        email:
          nullable: true
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        isEmailConfirmed:
          type: boolean
        username:
          type: string
          nullable: true
          maxLength: 16
        language:
          $ref: '#/components/schemas/Language'
        timeZone:
          type: string
          maxLength: 64
        messageEmailsEnabled:
          type: boolean
        isProviderLookupAvailable:
          type: boolean
          readOnly: true
        patientId:
          type: string
          format: uuid
          nullable: true
        patientStatus:
          allOf:
          - $ref: '#/components/schemas/PatientStatus'
          nullable: true
        therapist:
          allOf:
          - $ref: '#/components/schemas/TherapistSummary'
          nullable: true
        profile:
          allOf:
          - $ref: '#/components/schemas/TherapistProfile'
          nullable: true
      required:
      - displayName
      - email
      - id
      - isEmailConfirmed
      - isProviderLookupAvailable
      - language
      - messageEmailsEnabled
      - patientId
      - patientStatus
      - profile
      - role
      - therapist
      - timeZone
      - username
    MediaType:
      enum:
      - video
      - images
      type: string
    MediaUpload:
      type: object
      properties:
        key:
          type: string
          format: uuid
          readOnly: true
      required:
      - key
    MediaUploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
          writeOnly: true
      required:
      - file
    Message:
      type: object
      properties:
        id:
          type: string
          format: uuid
        threadPatientId:
          type: string
          format: uuid
        senderId:
          type: string
          format: uuid
        body:
          type: string
        attachmentKey:
          type: string
          format: uuid
          nullable: true
        attachmentUrl:
          type: string
          nullable: true
          readOnly: true
        attachmentWidth:
          type: integer
          nullable: true
          readOnly: true
        attachmentHeight:
          type: integer
          nullable: true
          readOnly: true
        sentAt:
          type: string
          format: date-time
        readAt:
          type: string
          format: date-time
          nullable: true
      required:
      - attachmentHeight
      - attachmentKey
      - attachmentUrl
      - attachmentWidth
      - body
      - id
      - readAt
      - senderId
      - sentAt
      - threadPatientId
    MessageCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        body:
          type: string
          maxLength: 4000
        attachmentKey:
          type: string
          format: uuid
          nullable: true
      required:
      - body
      - id
    MessageNewEvent:
      type: object
      properties:
        patientId:
          type: string
          format: uuid
        message:
          $ref: '#/components/schemas/Message'
      required:
      - message
      - patientId
    MessageReadEvent:
      type: object
      description: '`readerId` has read the other side''s messages up to and including
        `lastMessageId`.'
      properties:
        patientId:
          type: string
          format: uuid
        readerId:
          type: string
          format: uuid
        lastMessageId:
          type: string
          format: uuid
        readAt:
          type: string
          format: date-time
      required:
      - lastMessageId
      - patientId
      - readAt
      - readerId
    PaginatedCatalogExerciseList:
      type: object
      required:
      - next
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/CatalogExercise'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedExerciseDosageList:
      type: object
      required:
      - next
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ExerciseDosage'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedExerciseList:
      type: object
      required:
      - next
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Exercise'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedFavoriteExerciseList:
      type: object
      required:
      - next
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/FavoriteExercise'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedFeedbackList:
      type: object
      required:
      - next
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Feedback'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedMessageList:
      type: object
      required:
      - next
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedProgramList:
      type: object
      required:
      - next
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Program'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedProgramRevisionList:
      type: object
      required:
      - next
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ProgramRevision'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedTemplateList:
      type: object
      required:
      - next
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Template'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedThreadList:
      type: object
      required:
      - next
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Thread'
        next:
          type: string
          format: uri
          nullable: true
    PasswordChangeRequest:
      type: object
      properties:
        currentPassword:
          type: string
          minLength: 1
          maxLength: 128
        newPassword:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - currentPassword
      - newPassword
    PasswordResetConfirmationRequest:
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
          maxLength: 120
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - code
      - email
      - password
    PasswordResetRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    PatchedClinicRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
    PatchedClinicTherapistRequest:
      type: object
      properties:
        isClinicAdmin:
          type: boolean
    PatchedExerciseUpdateRequest:
      type: object
      properties:
        nameEn:
          type: string
          minLength: 1
          maxLength: 120
        nameAr:
          type: string
          nullable: true
          maxLength: 120
        instructionsEn:
          type: string
          maxLength: 4000
        instructionsAr:
          type: string
          nullable: true
          maxLength: 4000
        bodyRegion:
          $ref: '#/components/schemas/BodyRegion'
        equipment:
          type: array
          items:
            $ref: '#/components/schemas/Equipment'
          maxItems: 21
        mediaKeys:
          type: array
          items:
            type: string
            format: uuid
          description: 'One video or up to four images: own uploads, or keys of a
            visible exercise.'
          maxItems: 4
        clinicShared:
          type: boolean
    PatchedMeUpdateRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 120
        language:
          $ref: '#/components/schemas/Language'
        timeZone:
          type: string
          minLength: 1
        messageEmailsEnabled:
          type: boolean
        painThreshold:
          type: integer
          maximum: 10
          minimum: 1
        missedDaysThreshold:
          type: integer
          maximum: 14
          minimum: 1
    PatchedPatientUpdateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        dob:
          type: string
          format: date
        email:
          nullable: true
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        phone:
          type: string
          nullable: true
        language:
          allOf:
          - $ref: '#/components/schemas/Language'
          description: Applies until the patient joins. The default is the therapist's
            language.
    PatchedTemplateUpdateRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 120
    Patient:
      type: object
      properties:
        id:
          type: string
          format: uuid
        therapistId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
          nullable: true
        name:
          type: string
        dob:
          type: string
          format: date
        email:
          type: string
          nullable: true
        phone:
          type: string
          nullable: true
        status:
          $ref: '#/components/schemas/PatientStatus'
        language:
          $ref: '#/components/schemas/Language'
        signInId:
          type: string
          nullable: true
        today:
          type: string
          format: date
        joinedOn:
          type: string
          format: date
          nullable: true
        archivedOn:
          type: string
          format: date
          nullable: true
        createdAt:
          type: string
          format: date-time
        invite:
          allOf:
          - $ref: '#/components/schemas/Invite'
          nullable: true
          readOnly: true
      required:
      - archivedOn
      - createdAt
      - dob
      - email
      - id
      - invite
      - joinedOn
      - language
      - name
      - phone
      - signInId
      - status
      - therapistId
      - today
      - userId
    PatientCounts:
      type: object
      description: Totals that ignore the query's filters. `all` leaves out archived
        patients.
      properties:
        all:
          type: integer
        toReview:
          type: integer
        invited:
          type: integer
        archived:
          type: integer
      required:
      - all
      - archived
      - invited
      - toReview
    PatientCreateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        dob:
          type: string
          format: date
        email:
          nullable: true
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        phone:
          type: string
          nullable: true
        language:
          allOf:
          - $ref: '#/components/schemas/Language'
          description: Applies until the patient joins. The default is the therapist's
            language.
        id:
          type: string
          format: uuid
      required:
      - dob
      - name
    PatientStatus:
      enum:
      - invited
      - active
      - archived
      type: string
    PatientSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        status:
          $ref: '#/components/schemas/PatientStatus'
        today:
          type: string
          format: date
          description: The current date in the patient's time zone.
        activeProgram:
          allOf:
          - $ref: '#/components/schemas/ActiveProgram'
          nullable: true
        sevenDayAdherence:
          type: integer
          nullable: true
        unreadCount:
          type: integer
        needsReview:
          type: boolean
        highPain:
          allOf:
          - $ref: '#/components/schemas/HighPain'
          nullable: true
        missedDayCount:
          type: integer
          nullable: true
          description: Scheduled days since the last feedback; null below the therapist's
            threshold.
        programEndsOn:
          type: string
          format: date
          nullable: true
          description: The active program's end date, if it is within 3 days.
      required:
      - activeProgram
      - highPain
      - id
      - missedDayCount
      - name
      - needsReview
      - programEndsOn
      - sevenDayAdherence
      - status
      - today
      - unreadCount
    PatientSummaryPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PatientSummary'
        next:
          type: string
          format: uri
          nullable: true
        counts:
          $ref: '#/components/schemas/PatientCounts'
      required:
      - counts
      - next
      - results
    PatientUpdatedEvent:
      type: object
      description: The patient was created, edited, archived, restored or deleted,
        or their invite changed.
      properties:
        patientId:
          type: string
          format: uuid
      required:
      - patientId
    ProfileUpdateRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 120
        profession:
          type: string
          minLength: 1
          maxLength: 120
        language:
          $ref: '#/components/schemas/Language'
        clinicName:
          type: string
          nullable: true
          description: Creates a clinic, or renames the one that the therapist is
            admin of.
          maxLength: 120
        clinicCode:
          type: string
          nullable: true
          description: Joins a clinic. Takes precedence over clinicName.
          maxLength: 120
        providerId:
          type: string
          nullable: true
          description: Absent keeps the current value; null removes it.
          maxLength: 120
      required:
      - displayName
      - language
      - profession
    Program:
      type: object
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        therapistId:
          type: string
          format: uuid
        title:
          type: string
        notes:
          type: string
          nullable: true
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
          nullable: true
        status:
          $ref: '#/components/schemas/ProgramStatus'
        version:
          type: integer
        assignedOn:
          type: string
          format: date
          nullable: true
        archivedOn:
          type: string
          format: date
          nullable: true
        updatedAt:
          type: string
          format: date-time
        items:
          type: array
          items:
            $ref: '#/components/schemas/ProgramItem'
      required:
      - archivedOn
      - assignedOn
      - endDate
      - id
      - items
      - notes
      - patientId
      - startDate
      - status
      - therapistId
      - title
      - updatedAt
      - version
    ProgramCreateRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 120
        notes:
          type: string
          nullable: true
          maxLength: 4000
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
          nullable: true
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        items:
          type: array
          items:
            $ref: '#/components/schemas/ProgramItemCreateRequest'
      required:
      - items
      - patientId
      - startDate
      - title
    ProgramItem:
      type: object
      properties:
        exerciseId:
          type: string
          format: uuid
        sets:
          type: integer
          maximum: 20
          minimum: 1
        reps:
          type: integer
          maximum: 100
          minimum: 1
        holdSec:
          type: integer
          maximum: 300
          minimum: 0
        perDay:
          type: integer
          maximum: 6
          minimum: 1
        daysOfWeek:
          type: array
          items:
            type: integer
            maximum: 6
            minimum: 0
          description: 0 is Sunday.
          maxItems: 7
          minItems: 1
        id:
          type: string
          format: uuid
        programId:
          type: string
          format: uuid
        position:
          type: integer
        side:
          $ref: '#/components/schemas/Side'
        note:
          type: string
          nullable: true
        exercise:
          $ref: '#/components/schemas/Exercise'
      required:
      - daysOfWeek
      - exercise
      - exerciseId
      - holdSec
      - id
      - note
      - perDay
      - position
      - programId
      - reps
      - sets
      - side
    ProgramItemCreateRequest:
      type: object
      properties:
        exerciseId:
          type: string
          format: uuid
        sets:
          type: integer
          maximum: 20
          minimum: 1
        reps:
          type: integer
          maximum: 100
          minimum: 1
        holdSec:
          type: integer
          maximum: 300
          minimum: 0
        perDay:
          type: integer
          maximum: 6
          minimum: 1
        daysOfWeek:
          type: array
          items:
            type: integer
            maximum: 6
            minimum: 0
          description: 0 is Sunday.
          maxItems: 7
          minItems: 1
        side:
          $ref: '#/components/schemas/Side'
        note:
          type: string
          nullable: true
          maxLength: 4000
      required:
      - daysOfWeek
      - exerciseId
      - holdSec
      - perDay
      - reps
      - sets
      - side
    ProgramItemUpdateRequest:
      type: object
      properties:
        exerciseId:
          type: string
          format: uuid
        sets:
          type: integer
          maximum: 20
          minimum: 1
        reps:
          type: integer
          maximum: 100
          minimum: 1
        holdSec:
          type: integer
          maximum: 300
          minimum: 0
        perDay:
          type: integer
          maximum: 6
          minimum: 1
        daysOfWeek:
          type: array
          items:
            type: integer
            maximum: 6
            minimum: 0
          description: 0 is Sunday.
          maxItems: 7
          minItems: 1
        side:
          $ref: '#/components/schemas/Side'
        note:
          type: string
          nullable: true
          maxLength: 4000
        id:
          type: string
          format: uuid
          description: Absent for a new item.
      required:
      - daysOfWeek
      - exerciseId
      - holdSec
      - perDay
      - reps
      - sets
      - side
    ProgramRevision:
      type: object
      properties:
        version:
          type: integer
        effectiveOn:
          type: string
          format: date
        createdAt:
          type: string
          format: date-time
        title:
          type: string
        notes:
          type: string
          nullable: true
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
          nullable: true
        items:
          type: array
          items:
            $ref: '#/components/schemas/RevisionItem'
          readOnly: true
      required:
      - createdAt
      - effectiveOn
      - endDate
      - items
      - notes
      - startDate
      - title
      - version
    ProgramStatus:
      enum:
      - draft
      - active
      - archived
      type: string
    ProgramUpdateRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 120
        notes:
          type: string
          nullable: true
          maxLength: 4000
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
          nullable: true
        patientId:
          type: string
          format: uuid
          description: Cannot be changed.
        version:
          type: integer
          minimum: 0
        items:
          type: array
          items:
            $ref: '#/components/schemas/ProgramItemUpdateRequest'
      required:
      - items
      - startDate
      - title
      - version
    ProgramUpdatedEvent:
      type: object
      properties:
        patientId:
          type: string
          format: uuid
        programId:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/ProgramStatus'
        version:
          type: integer
      required:
      - patientId
      - programId
      - status
      - version
    Provider:
      type: object
      properties:
        name:
          type: string
        specialty:
          type: string
      required:
      - name
      - specialty
    ReadReceiptRequest:
      type: object
      properties:
        lastMessageId:
          type: string
          format: uuid
      required:
      - lastMessageId
    RefreshTokenRequest:
      type: object
      properties:
        refresh:
          type: string
          minLength: 1
      required:
      - refresh
    RevisionItem:
      type: object
      properties:
        exerciseId:
          type: string
          format: uuid
        sets:
          type: integer
          maximum: 20
          minimum: 1
        reps:
          type: integer
          maximum: 100
          minimum: 1
        holdSec:
          type: integer
          maximum: 300
          minimum: 0
        perDay:
          type: integer
          maximum: 6
          minimum: 1
        daysOfWeek:
          type: array
          items:
            type: integer
            maximum: 6
            minimum: 0
          description: 0 is Sunday.
          maxItems: 7
          minItems: 1
        id:
          type: string
          format: uuid
        side:
          $ref: '#/components/schemas/Side'
        note:
          type: string
          nullable: true
        nameEn:
          type: string
        nameAr:
          type: string
          nullable: true
      required:
      - daysOfWeek
      - exerciseId
      - holdSec
      - id
      - nameAr
      - nameEn
      - note
      - perDay
      - reps
      - sets
      - side
    Role:
      enum:
      - therapist
      - patient
      type: string
    Side:
      enum:
      - left
      - right
      - both
      - none
      type: string
    SignInRequest:
      type: object
      description: Takes either `email` or `username`.
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        username:
          type: string
          minLength: 1
          maxLength: 120
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - password
    SignUpRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
        language:
          $ref: '#/components/schemas/Language'
        timeZone:
          type: string
          minLength: 1
      required:
      - email
      - password
    StartingPosition:
      enum:
      - standing
      - sitting
      - long_sitting
      - supine
      - prone
      - side_lying
      - quadruped
      - kneeling
      - half_kneeling
      type: string
    Template:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        ownerId:
          type: string
          format: uuid
        ownerName:
          type: string
        clinicShared:
          type: boolean
        updatedAt:
          type: string
          format: date-time
        items:
          type: array
          items:
            $ref: '#/components/schemas/TemplateItem'
      required:
      - clinicShared
      - id
      - items
      - ownerId
      - ownerName
      - title
      - updatedAt
    TemplateCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 120
        items:
          type: array
          items:
            $ref: '#/components/schemas/TemplateItemCreateRequest'
      required:
      - items
      - title
    TemplateItem:
      type: object
      properties:
        exerciseId:
          type: string
          format: uuid
        sets:
          type: integer
          maximum: 20
          minimum: 1
        reps:
          type: integer
          maximum: 100
          minimum: 1
        holdSec:
          type: integer
          maximum: 300
          minimum: 0
        perDay:
          type: integer
          maximum: 6
          minimum: 1
        daysOfWeek:
          type: array
          items:
            type: integer
            maximum: 6
            minimum: 0
          description: 0 is Sunday.
          maxItems: 7
          minItems: 1
        side:
          $ref: '#/components/schemas/TemplateSide'
        id:
          type: string
          format: uuid
        exercise:
          $ref: '#/components/schemas/Exercise'
      required:
      - daysOfWeek
      - exercise
      - exerciseId
      - holdSec
      - id
      - perDay
      - reps
      - sets
      - side
    TemplateItemCreateRequest:
      type: object
      properties:
        exerciseId:
          type: string
          format: uuid
        sets:
          type: integer
          maximum: 20
          minimum: 1
        reps:
          type: integer
          maximum: 100
          minimum: 1
        holdSec:
          type: integer
          maximum: 300
          minimum: 0
        perDay:
          type: integer
          maximum: 6
          minimum: 1
        daysOfWeek:
          type: array
          items:
            type: integer
            maximum: 6
            minimum: 0
          description: 0 is Sunday.
          maxItems: 7
          minItems: 1
        side:
          $ref: '#/components/schemas/TemplateSide'
      required:
      - daysOfWeek
      - exerciseId
      - holdSec
      - perDay
      - reps
      - sets
      - side
    TemplateShareRequest:
      type: object
      properties:
        shareExercises:
          type: boolean
      required:
      - shareExercises
    TemplateSide:
      enum:
      - one_side
      - both
      - none
      type: string
    TherapistProfile:
      type: object
      properties:
        profession:
          type: string
          maxLength: 120
        providerId:
          type: string
          nullable: true
          maxLength: 120
        providerVerified:
          type: boolean
        clinic:
          allOf:
          - $ref: '#/components/schemas/ClinicSummary'
          nullable: true
        isClinicAdmin:
          type: boolean
        painThreshold:
          type: integer
          maximum: 32767
          minimum: 0
        missedDaysThreshold:
          type: integer
          maximum: 32767
          minimum: 0
      required:
      - clinic
      - isClinicAdmin
      - missedDaysThreshold
      - painThreshold
      - profession
      - providerId
      - providerVerified
    TherapistSummary:
      type: object
      description: What a patient sees of their therapist.
      properties:
        displayName:
          type: string
        profession:
          type: string
          readOnly: true
        clinicName:
          type: string
          nullable: true
      required:
      - clinicName
      - displayName
      - profession
    Thread:
      type: object
      properties:
        patientId:
          type: string
          format: uuid
        patientName:
          type: string
        patientStatus:
          $ref: '#/components/schemas/PatientStatus'
        lastMessage:
          $ref: '#/components/schemas/Message'
        unreadCount:
          type: integer
      required:
      - lastMessage
      - patientId
      - patientName
      - patientStatus
      - unreadCount
    TokenPair:
      type: object
      properties:
        access:
          type: string
        refresh:
          type: string
      required:
      - access
      - refresh
    UnreadCount:
      type: object
      properties:
        unreadCount:
          type: integer
      required:
      - unreadCount
  securitySchemes:
    activeAccount:
      type: http
      scheme: bearer
      bearerFormat: JWT
    anyAccount:
      type: http
      scheme: bearer
      bearerFormat: JWT
x-events:
  program:updated:
    $ref: '#/components/schemas/ProgramUpdatedEvent'
  message:new:
    $ref: '#/components/schemas/MessageNewEvent'
  message:read:
    $ref: '#/components/schemas/MessageReadEvent'
  feedback:submitted:
    $ref: '#/components/schemas/FeedbackSubmittedEvent'
  patient:updated:
    $ref: '#/components/schemas/PatientUpdatedEvent'
