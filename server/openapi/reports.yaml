paths:
  questionReports:
    post:
      operationId: reportQuestion
      summary: Reports a fault in a question to the reviewers
      description: A second report on the same question replaces the caller's first.
      security: [{ bearerAuth: [student, teacher] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/QuestionReport' }
      responses:
        '204': { description: The report is in the back office's queue. }
        default: { $ref: './common.yaml#/responses/Error' }
schemas:
  QuestionReport:
    type: object
    additionalProperties: false
    required: [questionId, reason]
    properties:
      questionId: { $ref: './common.yaml#/schemas/Uuid' }
      reason:
        type: string
        enum: [wrong_answer, unclear_question, wrong_explanation, display_problem, other]
      comment: { type: string, maxLength: 500 }
