paths:
  progress:
    get:
      operationId: getProgress
      summary: Returns the caller's energy, levels and open mistakes
      security: [{ bearerAuth: [student] }]
      responses:
        '200':
          description: The snapshot.
          content:
            application/json:
              schema: { $ref: '#/schemas/Progress' }
        default: { $ref: './common.yaml#/responses/Error' }
  mistakes:
    get:
      operationId: listMistakes
      summary: Lists the caller's open mistakes with their questions
      security: [{ bearerAuth: [student] }]
      responses:
        '200':
          description: The entries and every misconception that their questions refer to.
          content:
            application/json:
              schema:
                type: object
                required: [mistakes, misconceptions]
                properties:
                  mistakes:
                    type: array
                    items:
                      allOf:
                        - $ref: '#/schemas/MistakeEntry'
                        - type: object
                          required: [question]
                          properties:
                            question: { $ref: './content.yaml#/schemas/Question' }
                  misconceptions:
                    type: array
                    items: { $ref: './content.yaml#/schemas/Misconception' }
        default: { $ref: './common.yaml#/responses/Error' }
schemas:
  Progress:
    type: object
    additionalProperties: false
    required: [revision, serverTime, tier, tierExpiresAt, energy, concepts, mistakes]
    properties:
      revision: { type: integer }
      serverTime: { $ref: './common.yaml#/schemas/Instant' }
      tier: { $ref: './common.yaml#/schemas/Tier' }
      tierExpiresAt: { $ref: './common.yaml#/schemas/NullableInstant' }
      energy:
        type: object
        required: [balance, lastRefillDate]
        properties:
          balance: { type: integer, minimum: 0, maximum: 40 }
          lastRefillDate: { $ref: './common.yaml#/schemas/LocalDate' }
      concepts: { type: array, items: { $ref: '#/schemas/ConceptProgress' } }
      mistakes: { type: array, items: { $ref: '#/schemas/MistakeEntry' } }
  ConceptProgress:
    type: object
    required: [conceptId, level, streak, lastPracticedAt]
    properties:
      conceptId: { type: string }
      level: { type: integer, minimum: 1, maximum: 6, description: 6 is Mastered. }
      streak: { type: integer, minimum: 0, maximum: 3 }
      lastPracticedAt: { $ref: './common.yaml#/schemas/Instant' }
  MistakeEntry:
    type: object
    required: [questionId, conceptId, misconceptionId, correctRetries, lastMissedAt]
    properties:
      questionId: { $ref: './common.yaml#/schemas/Uuid' }
      conceptId: { type: string }
      misconceptionId: { type: [string, 'null'] }
      correctRetries: { type: integer, minimum: 0, maximum: 2 }
      lastMissedAt: { $ref: './common.yaml#/schemas/Instant' }
