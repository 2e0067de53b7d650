paths:
  concepts:
    get:
      operationId: listConcepts
      summary: Lists a course's concepts in teaching order
      security: [{ bearerAuth: [student, teacher, parent] }]
      parameters:
        - name: curriculum
          in: query
          description: Defaults to the caller's course, or to every course for a caller without one.
          schema: { $ref: './common.yaml#/schemas/Curriculum' }
      responses:
        '200':
          description: The concepts.
          content:
            application/json:
              schema:
                type: object
                required: [concepts]
                properties:
                  concepts: { type: array, items: { $ref: '#/schemas/Concept' } }
        default: { $ref: './common.yaml#/responses/Error' }
  questions:
    get:
      operationId: listQuestions
      summary: Lists the published practice questions of a concept or a chapter
      security: [{ bearerAuth: [student, teacher] }]
      parameters:
        - { name: conceptId, in: query, schema: { $ref: './common.yaml#/schemas/Slug' } }
        - { name: chapterId, in: query, schema: { $ref: './common.yaml#/schemas/Slug' } }
        - { name: level, in: query, schema: { type: integer, minimum: 1, maximum: 5 } }
      responses:
        '200':
          description: The questions and every misconception that they refer to.
          content:
            application/json:
              schema:
                type: object
                required: [questions, misconceptions]
                properties:
                  questions: { type: array, items: { $ref: '#/schemas/Question' } }
                  misconceptions: { type: array, items: { $ref: '#/schemas/Misconception' } }
        '304': { description: Nothing has changed since the ETag in If-None-Match. }
        default: { $ref: './common.yaml#/responses/Error' }
schemas:
  Concept:
    type: object
    additionalProperties: false
    required:
      [
        id,
        curriculum,
        topic,
        chapterId,
        chapter,
        title,
        order,
        contentRevision,
        practiceQuestionCount,
      ]
    properties:
      id: { type: string }
      curriculum: { $ref: './common.yaml#/schemas/Curriculum' }
      topic: { type: string }
      chapterId: { type: string }
      chapter: { type: string }
      title: { type: string }
      order: { type: integer }
      contentRevision: { type: integer, description: Increases when its questions change. }
      practiceQuestionCount: { type: integer }
  Question:
    type: object
    additionalProperties: false
    required:
      [
        id,
        conceptId,
        level,
        kind,
        status,
        stem,
        solution,
        params,
        correctAnswer,
        tolerance,
        options,
      ]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      conceptId: { type: string }
      level: { type: integer, minimum: 1, maximum: 5 }
      kind: { type: string, enum: [mcq, unit_circle, secant, solid] }
      status: { type: string, enum: [published, retired] }
      stem: { type: string, description: Markdown with LaTeX. }
      solution: { type: string, description: Markdown with LaTeX. }
      params: { type: object, additionalProperties: true }
      correctAnswer: { $ref: '#/schemas/Answer' }
      tolerance: { type: [number, 'null'] }
      options: { type: array, items: { $ref: '#/schemas/Option' } }
  Option:
    type: object
    additionalProperties: false
    required: [id, text, isCorrect, misconceptionId]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      text: { type: string }
      isCorrect: { type: boolean }
      misconceptionId: { type: [string, 'null'] }
  Answer:
    type: object
    additionalProperties: true
    description: '`{ optionId }`, or `{ angleDegrees }` for a unit-circle question.'
  Misconception:
    type: object
    additionalProperties: false
    required: [id, conceptId, label, explanation]
    properties:
      id: { type: string }
      conceptId: { type: string }
      label: { type: string }
      explanation: { type: string }
