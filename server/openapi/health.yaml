paths:
  health:
    get:
      operationId: getHealth
      summary: Answers once the database does
      security: []
      responses:
        '200':
          description: The server and its database are up.
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status: { type: string, enum: [ok] }
        default: { $ref: './common.yaml#/responses/Error' }
