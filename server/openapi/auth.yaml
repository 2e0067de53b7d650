paths:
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
                password: { type: string, maxLength: 200 }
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
        schema:
          type: object
          required: [token, user]
          properties:
            token: { type: string }
            user: { $ref: './users.yaml#/schemas/User' }
