paths:
  attempts:
    post:
      operationId: recordAttempts
      summary: Grades and records up to 200 attempts, in order and exactly once
      description: >-
        An attempt with `source: assignment` needs an `assignmentId` and costs no energy. Homework
        and check-ins score the first answer to a question, and exams the last one received in time.
        A late answer is `recorded` but not scored. The reasons for `rejected` are
        `question_not_found`, `question_not_assigned`, `exam_not_started` and `invalid_answer`.
      security: [{ bearerAuth: [student] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [attempts]
              properties:
                attempts: { type: array, maxItems: 200, items: { $ref: '#/schemas/NewAttempt' } }
                energy:
                  type: object
                  description: The device's balance. The server keeps the lower one unless this is stale.
                  additionalProperties: false
                  required: [balance, lastRefillDate]
                  properties:
                    balance: { type: integer, minimum: 0, maximum: 40 }
                    lastRefillDate: { $ref: './common.yaml#/schemas/LocalDate' }
                    revision: { type: integer, minimum: 0 }
      responses:
        '200':
          description: One result per attempt, and the new snapshot.
          content:
            application/json:
              schema:
                type: object
                required: [results, progress]
                properties:
                  results:
                    type: array
                    items:
                      type: object
                      additionalProperties: false
                      required: [id, status]
                      properties:
                        id: { $ref: './common.yaml#/schemas/Uuid' }
                        status: { type: string, enum: [recorded, duplicate, rejected] }
                        reason: { type: string, description: Why the attempt was rejected. }
                  progress: { $ref: './progress.yaml#/schemas/Progress' }
        default: { $ref: './common.yaml#/responses/Error' }
    get:
      operationId: listAttempts
      summary: Lists the caller's attempts in the order recorded
      security: [{ bearerAuth: [student] }]
      parameters:
        - name: cursor
          in: query
          description: The previous page's `nextCursor`.
          schema: { type: integer, minimum: 0, maximum: 9007199254740991, default: 0 }
        - {
            name: limit,
            in: query,
            schema: { type: integer, minimum: 1, maximum: 1000, default: 200 },
          }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                type: object
                required: [attempts, nextCursor]
                properties:
                  attempts: { type: array, items: { $ref: '#/schemas/Attempt' } }
                  nextCursor: { type: [integer, 'null'] }
        default: { $ref: './common.yaml#/responses/Error' }
schemas:
  AttemptSource: { type: string, enum: [practice, mistake, assignment] }
  NewAttempt:
    type: object
    additionalProperties: false
    required: [id, questionId, answer, source, at, durationMs]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      questionId: { $ref: './common.yaml#/schemas/Uuid' }
      answer: { $ref: './content.yaml#/schemas/Answer' }
      source: { $ref: '#/schemas/AttemptSource' }
      at: { $ref: './common.yaml#/schemas/Instant' }
      durationMs: { type: integer, minimum: 0, maximum: 86400000 }
      timeZone:
        type: string
        maxLength: 64
        description: The user's time zone applies when this is missing or unknown.
      assignmentId: { $ref: './common.yaml#/schemas/Uuid' }
  Attempt:
    type: object
    additionalProperties: false
    required:
      [id, questionId, answer, correct, misconceptionId, source, assignmentId, at, durationMs]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      questionId: { $ref: './common.yaml#/schemas/Uuid' }
      answer: { $ref: './content.yaml#/schemas/Answer' }
      correct: { type: [boolean, 'null'], description: Null while the question is in an open exam. }
      misconceptionId: { type: [string, 'null'] }
      source: { $ref: '#/schemas/AttemptSource' }
      assignmentId: { type: [string, 'null'] }
      at: { $ref: './common.yaml#/schemas/Instant' }
      durationMs: { type: integer }
