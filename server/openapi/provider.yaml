paths:
  start:
    post:
      operationId: startProviderFlow
      summary: Starts an OpenID Connect sign-in, which lasts 30 minutes
      description: 'Errors: 404 without a configured provider, 424 `provider_failed`.'
      security: []
      responses:
        '201':
          description: The app opens `authorizationUrl` in a browser and waits for `returnUrl`.
          content:
            application/json:
              schema:
                type: object
                required: [authorizationUrl, returnUrl, flowSecret]
                properties:
                  authorizationUrl: { type: string }
                  returnUrl: { type: string }
                  flowSecret: { type: string, description: Never leaves the app in a URL. }
        default: { $ref: './common.yaml#/responses/Error' }
  callback:
    get:
      operationId: finishProviderFlow
      summary: Receives the provider's redirect and sends the browser on to the app
      security: []
      x-eov-allow-unknown-query-parameters: true
      parameters:
        - { name: state, in: query, required: true, allowReserved: true, schema: { type: string } }
      responses:
        '303':
          description: >-
            To `returnUrl`, with either `returnCode` or an `error` of `provider_denied`,
            `provider_failed` or `provider_flow_expired`.
        default: { $ref: './common.yaml#/responses/Error' }
  login:
    post:
      operationId: signInWithProvider
      summary: Creates a session for a known identity, or names the next step for a new one
      description: 'Errors: 400 `provider_flow_expired`.'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [providerProof]
              properties:
                providerProof: { $ref: '#/schemas/ProviderProof' }
      responses:
        '200':
          description: '`session` when signed in. Otherwise `email` and a suggested `displayName`.'
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status: { type: string, enum: [signed_in, sign_up_required, link_required] }
                  session: { $ref: './auth.yaml#/schemas/Session' }
                  email: { type: string }
                  displayName: { type: string }
        default: { $ref: './common.yaml#/responses/Error' }
  signup:
    post:
      operationId: signUpWithProvider
      summary: Creates an account without a password, and a session, for a new identity
      description: 'Errors: 400 `provider_flow_expired`, 409 `email_taken`.'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [providerProof, role, displayName, timeZone]
              properties:
                providerProof: { $ref: '#/schemas/ProviderProof' }
                role: { $ref: './common.yaml#/schemas/Role' }
                displayName: { $ref: './common.yaml#/schemas/DisplayName' }
                timeZone: { $ref: './common.yaml#/schemas/TimeZone' }
                schoolId: { $ref: './common.yaml#/schemas/Uuid' }
                curriculum: { $ref: './common.yaml#/schemas/Curriculum' }
                isOnLeaderboards: { type: boolean }
      responses:
        '201': { $ref: './auth.yaml#/responses/Session' }
        default: { $ref: './common.yaml#/responses/Error' }
  link:
    post:
      operationId: linkProvider
      summary: Adds a new identity to the account at its address, given its password or a code
      description: >-
        Errors: 400 `provider_flow_expired`, 403 `wrong_password`, 400 `invalid_sign_in_code`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [providerProof]
              properties:
                providerProof: { $ref: '#/schemas/ProviderProof' }
                password: { $ref: './auth.yaml#/schemas/Password' }
                signInCode: { $ref: './auth.yaml#/schemas/SignInCode' }
      responses:
        '200': { $ref: './auth.yaml#/responses/Session' }
        default: { $ref: './common.yaml#/responses/Error' }
schemas:
  ProviderProof:
    type: object
    description: Proves that the caller both started and finished a flow.
    additionalProperties: false
    required: [flowSecret, returnCode]
    properties:
      flowSecret: { type: string, maxLength: 100 }
      returnCode: { type: string, maxLength: 100 }
