paths:
  options:
    get:
      operationId: getSignInOptions
      summary: Says which ways to sign in the operator has configured
      security: []
      responses:
        '200':
          description: A password always works.
          content:
            application/json:
              schema:
                type: object
                required: [areCodesAvailable, providerName]
                properties:
                  areCodesAvailable: { type: boolean }
                  providerName: { type: [string, 'null'] }
        default: { $ref: './common.yaml#/responses/Error' }
  signup:
    post:
      operationId: signUp
      summary: Creates an account and a session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [email, password, role, displayName, timeZone]
              properties:
                email: { $ref: './common.yaml#/schemas/Email' }
                password: { $ref: './common.yaml#/schemas/NewPassword' }
                role: { $ref: './common.yaml#/schemas/Role' }
                displayName: { $ref: './common.yaml#/schemas/DisplayName' }
                timeZone: { $ref: './common.yaml#/schemas/TimeZone' }
                schoolId: { $ref: './common.yaml#/schemas/Uuid' }
                curriculum: { $ref: './common.yaml#/schemas/Curriculum' }
                isOnLeaderboards: { type: boolean }
      responses:
        '201': { $ref: '#/responses/Session' }
        default: { $ref: './common.yaml#/responses/Error' }
  login:
    post:
      operationId: signIn
      summary: Creates a session from an e-mail address and a password
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [email, password]
              properties:
                email: { type: string, maxLength: 254 }
                password: { $ref: '#/schemas/Password' }
      responses:
        '200': { $ref: '#/responses/Session' }
        default: { $ref: './common.yaml#/responses/Error' }
  codes:
    post:
      operationId: requestSignInCode
      summary: Mails a single-use, 15-minute sign-in code, if the address has an account
      description: 'Errors: 409 `codes_unavailable`, 429 `too_many_requests`.'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [email]
              properties:
                email: { $ref: './common.yaml#/schemas/Email' }
      responses:
        '204': { description: The same for every address. }
        default: { $ref: './common.yaml#/responses/Error' }
  redeemCode:
    post:
      operationId: redeemSignInCode
      summary: Creates a session from a sign-in code, and optionally sets a new password
      description: >-
        `newPassword` ends the other sessions. The first code that verifies an address also revokes
        the previous password, sessions and provider identities.
        Errors: 400 `invalid_sign_in_code`, 429 `too_many_requests`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [email, signInCode]
              properties:
                email: { $ref: './common.yaml#/schemas/Email' }
                signInCode: { $ref: '#/schemas/SignInCode' }
                newPassword: { $ref: './common.yaml#/schemas/NewPassword' }
      responses:
        '200': { $ref: '#/responses/Session' }
        default: { $ref: './common.yaml#/responses/Error' }
  logout:
    post:
      operationId: signOut
      summary: Ends the caller's session
      security: [{ bearerAuth: [student, teacher, parent] }]
      responses:
        '204': { description: The token is no longer valid. }
        default: { $ref: './common.yaml#/responses/Error' }
responses:
  Session:
    description: A bearer token and its user.
    content:
      application/json:
        schema: { $ref: '#/schemas/Session' }
schemas:
  Session:
    type: object
    required: [token, user]
    properties:
      token: { type: string }
      user: { $ref: './users.yaml#/schemas/User' }
  Password: { type: string, maxLength: 200 }
  SignInCode: { type: string, maxLength: 40, description: 'Ignores case, spaces and hyphens.' }
