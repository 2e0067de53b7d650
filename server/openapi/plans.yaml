paths:
  receipts:
    post:
      operationId: redeemReceipt
      summary: Grants the plan that a store receipt proves
      description: 'Error codes: `store_unavailable`, `invalid_receipt`, `receipt_in_use`, `too_many_requests`.'
      security: [{ bearerAuth: [student, teacher] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [receipt]
              properties:
                receipt: { type: string, minLength: 1, maxLength: 100000 }
      responses:
        '200': { $ref: './users.yaml#/responses/CurrentUser' }
        default: { $ref: './common.yaml#/responses/Error' }
