paths:
  parentLinks:
    get:
      operationId: getParentLinks
      summary: Returns the caller's active link code and linked parents
      security: [{ bearerAuth: [student] }]
      responses:
        '200':
          description: The code, or null when there is none to redeem, and the parents.
          content:
            application/json:
              schema: { $ref: '#/schemas/ParentLinks' }
        default: { $ref: './common.yaml#/responses/Error' }
    post:
      operationId: createLinkCode
      summary: Creates a single-use code for 24 hours, and expires the previous one
      security: [{ bearerAuth: [student] }]
      responses:
        '201':
          description: The code.
          content:
            application/json:
              schema: { $ref: '#/schemas/LinkCode' }
        default: { $ref: './common.yaml#/responses/Error' }
  redeem:
    post:
      operationId: redeemLinkCode
      summary: Links the caller to the code's student
      description: >-
        Refuses with 404 `link_code_not_found`, 409 `link_code_used` or 410 `link_code_expired`.
      security: [{ bearerAuth: [parent] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [code]
              properties:
                code:
                  {
                    type: string,
                    maxLength: 40,
                    description: 'Case, spaces and hyphens are ignored.',
                  }
      responses:
        '200':
          description: The linked student.
          content:
            application/json:
              schema:
                type: object
                required: [studentId]
                properties:
                  studentId: { $ref: './common.yaml#/schemas/Uuid' }
        default: { $ref: './common.yaml#/responses/Error' }
  parent:
    delete:
      operationId: unlinkParent
      summary: Removes a parent's access to the caller's progress
      security: [{ bearerAuth: [student] }]
      parameters:
        - {
            name: parentId,
            in: path,
            required: true,
            schema: { $ref: './common.yaml#/schemas/Uuid' },
          }
      responses:
        '204': { description: The link is removed. }
        default: { $ref: './common.yaml#/responses/Error' }
  children:
    get:
      operationId: listChildren
      summary: Lists the caller's linked students
      security: [{ bearerAuth: [parent] }]
      responses:
        '200':
          description: The students, in the order in which they were linked.
          content:
            application/json:
              schema:
                type: object
                required: [children]
                properties:
                  children: { type: array, items: { $ref: '#/schemas/LinkedUser' } }
        default: { $ref: './common.yaml#/responses/Error' }
  child:
    delete:
      operationId: unlinkChild
      summary: Removes the caller's link to a student
      security: [{ bearerAuth: [parent] }]
      parameters:
        - {
            name: studentId,
            in: path,
            required: true,
            schema: { $ref: './common.yaml#/schemas/Uuid' },
          }
      responses:
        '204': { description: The link is removed. }
        default: { $ref: './common.yaml#/responses/Error' }
  childProgress:
    get:
      operationId: getChildProgress
      summary: Returns a linked student's week, concepts, open mistakes and assignments
      security: [{ bearerAuth: [parent] }]
      parameters:
        - {
            name: studentId,
            in: path,
            required: true,
            schema: { $ref: './common.yaml#/schemas/Uuid' },
          }
      responses:
        '200':
          description: The parent's view. It reveals no result of an open exam.
          content:
            application/json:
              schema: { $ref: '#/schemas/ChildProgress' }
        default: { $ref: './common.yaml#/responses/Error' }
schemas:
  LinkCode:
    type: object
    additionalProperties: false
    required: [code, expiresAt]
    properties:
      code: { type: string, minLength: 8, maxLength: 8 }
      expiresAt: { $ref: './common.yaml#/schemas/Instant' }
  LinkedUser:
    type: object
    additionalProperties: false
    required: [id, displayName, linkedAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      displayName: { type: string }
      linkedAt: { $ref: './common.yaml#/schemas/Instant' }
  ParentLinks:
    type: object
    additionalProperties: false
    required: [activeCode, parents]
    properties:
      activeCode: { oneOf: [{ $ref: '#/schemas/LinkCode' }, { type: 'null' }] }
      parents: { type: array, items: { $ref: '#/schemas/LinkedUser' } }
  ChildProgress:
    type: object
    additionalProperties: false
    required:
      [
        displayName,
        lastPracticedAt,
        localDate,
        week,
        concepts,
        openMistakeCount,
        mistakes,
        assignments,
      ]
    properties:
      displayName: { type: string }
      lastPracticedAt: { $ref: './common.yaml#/schemas/NullableInstant' }
      localDate: { type: string, format: date, description: Today in the student's time zone. }
      week:
        description: From Monday in the student's time zone. An attempt counts for at most 5 minutes.
        type: object
        required: [minutes, levelUpCount, days]
        properties:
          minutes: { type: integer }
          levelUpCount: { type: integer }
          days:
            type: array
            minItems: 7
            maxItems: 7
            items:
              type: object
              required: [date, minutes]
              properties:
                date: { $ref: './common.yaml#/schemas/LocalDate' }
                minutes: { type: integer }
      concepts:
        description: Every practised concept, most recent first.
        type: array
        items:
          allOf:
            - $ref: './progress.yaml#/schemas/ConceptProgress'
            - { type: object, required: [title], properties: { title: { type: string } } }
      openMistakeCount: { type: integer }
      mistakes:
        description: Open entries grouped by concept and misconception, most recent first.
        type: array
        items:
          type: object
          additionalProperties: false
          required: [conceptTitle, label, questionCount, lastMissedAt]
          properties:
            conceptTitle: { type: string }
            label: { type: [string, 'null'], description: Null for a generic widget miss. }
            questionCount: { type: integer }
            lastMissedAt: { $ref: './common.yaml#/schemas/Instant' }
      assignments: { type: array, items: { $ref: './submissions.yaml#/schemas/StudentAssignment' } }
