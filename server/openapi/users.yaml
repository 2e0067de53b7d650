paths:
  me:
    get:
      operationId: getCurrentUser
      summary: Returns the caller
      security: [{ bearerAuth: [student, teacher, parent] }]
      responses:
        '200': { $ref: '#/responses/CurrentUser' }
        default: { $ref: './common.yaml#/responses/Error' }
    patch:
      operationId: updateCurrentUser
      summary: Changes the given fields of the caller's profile
      security: [{ bearerAuth: [student, teacher, parent] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                displayName: { $ref: './common.yaml#/schemas/DisplayName' }
                timeZone: { $ref: './common.yaml#/schemas/TimeZone' }
                schoolId: { $ref: './common.yaml#/schemas/Uuid' }
                curriculum: { $ref: './common.yaml#/schemas/Curriculum' }
                isOnLeaderboards: { type: boolean }
      responses:
        '200': { $ref: '#/responses/CurrentUser' }
        default: { $ref: './common.yaml#/responses/Error' }
    delete:
      operationId: deleteCurrentUser
      summary: Deletes the caller and everything of theirs
      description: 'Errors: 403 `wrong_password`, 400 `invalid_sign_in_code`, 403 `provider_mismatch`.'
      security: [{ bearerAuth: [student, teacher, parent] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              description: One of these proves that the caller owns the account.
              additionalProperties: false
              properties:
                password: { $ref: './auth.yaml#/schemas/Password' }
                signInCode: { $ref: './auth.yaml#/schemas/SignInCode' }
                providerProof: { $ref: './provider.yaml#/schemas/ProviderProof' }
      responses:
        '204': { description: The account no longer exists. }
        default: { $ref: './common.yaml#/responses/Error' }
  export:
    get:
      operationId: exportCurrentUser
      summary: Returns everything that the database holds about the caller, except secrets
      security: [{ bearerAuth: [student, teacher, parent] }]
      responses:
        '200':
          description: The results of an open exam are left out until it closes.
          content:
            application/json:
              schema: { $ref: '#/schemas/DataExport' }
        default: { $ref: './common.yaml#/responses/Error' }
  password:
    put:
      operationId: changePassword
      summary: Sets the caller's password and ends their other sessions
      description: 'Needs the same proof as `DELETE /me`, and has the same errors.'
      security: [{ bearerAuth: [student, teacher, parent] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [newPassword]
              properties:
                newPassword: { $ref: './common.yaml#/schemas/NewPassword' }
                password: { $ref: './auth.yaml#/schemas/Password' }
                signInCode: { $ref: './auth.yaml#/schemas/SignInCode' }
                providerProof: { $ref: './provider.yaml#/schemas/ProviderProof' }
      responses:
        '200': { $ref: '#/responses/CurrentUser' }
        default: { $ref: './common.yaml#/responses/Error' }
responses:
  CurrentUser:
    description: The caller.
    content:
      application/json:
        schema: { $ref: '#/schemas/User' }
schemas:
  DataExport:
    type: object
    description: Every other property is a list of records, such as `attempts` or `classes`.
    required: [exportedAt, user]
    properties:
      exportedAt: { $ref: './common.yaml#/schemas/Instant' }
      user: { $ref: '#/schemas/User' }
    additionalProperties: { type: array, items: { type: object } }
  User:
    type: object
    additionalProperties: false
    required:
      [
        id,
        role,
        email,
        hasPassword,
        displayName,
        schoolId,
        schoolName,
        curriculum,
        tier,
        tierExpiresAt,
        timeZone,
        isOnLeaderboards,
        createdAt,
      ]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      role: { $ref: './common.yaml#/schemas/Role' }
      email: { type: string }
      hasPassword: { type: boolean }
      displayName: { type: string }
      schoolId: { type: [string, 'null'] }
      schoolName: { type: [string, 'null'] }
      curriculum: { type: [string, 'null'], enum: [AA_HL, AA_SL, BC, null] }
      tier: { $ref: './common.yaml#/schemas/Tier' }
      tierExpiresAt: { $ref: './common.yaml#/schemas/NullableInstant' }
      timeZone: { type: string }
      isOnLeaderboards: { type: boolean }
      createdAt: { $ref: './common.yaml#/schemas/Instant' }
