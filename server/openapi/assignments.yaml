# The teacher's side. Another teacher's assignment or class gives 404 `not_found`.
paths:
  assignments:
    get:
      operationId: listAssignments
      summary: Lists the assignments of the teacher's unarchived classes, or of one class
      description: >-
        Drafts come first, then open work by due date, then closed work, latest first. A repeating
        check-in shows the days that have opened, and its next day (`scheduled`) while none is open.
      security: [{ bearerAuth: [teacher] }]
      parameters:
        - { name: classId, in: query, schema: { $ref: './common.yaml#/schemas/Uuid' } }
        - name: cursor
          in: query
          description: The previous page's `nextCursor`. A page holds 50 assignments.
          schema: { type: integer, minimum: 0, maximum: 1000000, default: 0 }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                type: object
                required: [assignments, nextCursor, usage]
                properties:
                  assignments: { type: array, items: { $ref: '#/schemas/AssignmentSummary' } }
                  nextCursor: { type: [integer, 'null'] }
                  usage: { $ref: './classes.yaml#/schemas/TeacherUsage' }
        default: { $ref: './common.yaml#/responses/Error' }
    post:
      operationId: createAssignment
      summary: Saves a draft, or publishes at once
      description: >-
        A refused request stores nothing. To keep the draft at the free limit, save it and then
        publish it. Errors: those of AssignmentFields, 409 `class_archived`, and when publishing
        403 `assignment_limit_reached`.
      security: [{ bearerAuth: [teacher] }]
      requestBody: { $ref: '#/requestBodies/AssignmentFields' }
      responses:
        '201': { $ref: '#/responses/Assignment' }
        default: { $ref: './common.yaml#/responses/Error' }
  assignment:
    parameters: [{ $ref: '#/parameters/assignmentId' }]
    get:
      operationId: getAssignment
      summary: Returns an assignment with its questions and their correct answers
      security: [{ bearerAuth: [teacher] }]
      responses:
        '200': { $ref: '#/responses/Assignment' }
        default: { $ref: './common.yaml#/responses/Error' }
    put:
      operationId: replaceDraft
      summary: Replaces a draft's fields, and publishes it if `state` is `published`
      description: 'Errors: those of createAssignment, and 409 `not_a_draft`.'
      security: [{ bearerAuth: [teacher] }]
      requestBody: { $ref: '#/requestBodies/AssignmentFields' }
      responses:
        '200': { $ref: '#/responses/Assignment' }
        default: { $ref: './common.yaml#/responses/Error' }
    delete:
      operationId: deleteDraft
      summary: Deletes a draft
      description: 'Errors: 409 `not_a_draft`.'
      security: [{ bearerAuth: [teacher] }]
      responses:
        '204': { description: Deleted. }
        default: { $ref: './common.yaml#/responses/Error' }
  publish:
    parameters: [{ $ref: '#/parameters/assignmentId' }]
    post:
      operationId: publishAssignment
      summary: Publishes a draft. Publishing again changes nothing
      description: >-
        A repeating check-in becomes one assignment per day, and this id is its first day.
        Errors: those of createAssignment.
      security: [{ bearerAuth: [teacher] }]
      responses:
        '200': { $ref: '#/responses/Assignment' }
        default: { $ref: './common.yaml#/responses/Error' }
  copy:
    parameters: [{ $ref: '#/parameters/assignmentId' }]
    post:
      operationId: copyAssignment
      summary: Copies an assignment, without its dropped questions, to a class as a draft
      description: >-
        A due date or repeat that has passed moves to 7 days from today, at the same time of day;
        a check-in's due date to today. Only a repeating check-in's copy keeps its `selection`.
        A follow-up's copy is homework for the whole class.
        Errors: 409 `class_archived`, 400 `no_questions` or `checkin_question_count`.
      security: [{ bearerAuth: [teacher] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              additionalProperties: false
              type: object
              required: [classId]
              properties:
                classId: { $ref: './common.yaml#/schemas/Uuid' }
      responses:
        '201': { $ref: '#/responses/Assignment' }
        default: { $ref: './common.yaml#/responses/Error' }
  extend:
    parameters: [{ $ref: '#/parameters/assignmentId' }]
    post:
      operationId: extendAssignment
      summary: Moves the due date later, which reopens closed homework and check-ins
      description: >-
        A check-in's `dueAt` moves on to the next midnight.
        Errors: 400 `due_date_in_past`, 400 `due_date_too_late`,
        400 `due_date_not_later` (for open work), 409 `exam_closed`,
        409 `not_published`, 409 `class_archived`, and when reopening 403 `assignment_limit_reached`.
      security: [{ bearerAuth: [teacher] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              additionalProperties: false
              type: object
              required: [dueAt]
              properties:
                dueAt: { $ref: './common.yaml#/schemas/Instant' }
      responses:
        '200': { $ref: '#/responses/Assignment' }
        default: { $ref: './common.yaml#/responses/Error' }
  close:
    parameters: [{ $ref: '#/parameters/assignmentId' }]
    post:
      operationId: closeAssignment
      summary: Closes an assignment now. Closing again changes nothing
      description: >-
        An exam's running submissions end, and its results and mistakes open. A repeating check-in
        stops: its open day closes and the days that have not opened are deleted.
        Errors: 409 `not_published`.
      security: [{ bearerAuth: [teacher] }]
      responses:
        '204': { description: Closed. }
        default: { $ref: './common.yaml#/responses/Error' }
  assignmentQuestion:
    parameters:
      - { $ref: '#/parameters/assignmentId' }
      - {
          name: questionId,
          in: path,
          required: true,
          schema: { $ref: './common.yaml#/schemas/Uuid' },
        }
    patch:
      operationId: updateAssignmentQuestion
      summary: Drops a question from scores and Insights, or restores it
      description: 'Errors: 409 `last_question`, 409 `not_published`.'
      security: [{ bearerAuth: [teacher] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              additionalProperties: false
              type: object
              required: [isDropped]
              properties:
                isDropped: { type: boolean }
      responses:
        '204': { description: Saved. }
        default: { $ref: './common.yaml#/responses/Error' }
parameters:
  assignmentId:
    {
      name: assignmentId,
      in: path,
      required: true,
      schema: { $ref: './common.yaml#/schemas/Uuid' },
    }
requestBodies:
  AssignmentFields:
    required: true
    content:
      application/json:
        schema: { $ref: '#/schemas/AssignmentFields' }
responses:
  Assignment:
    description: The assignment.
    content:
      application/json:
        schema: { $ref: '#/schemas/AssignmentDetail' }
schemas:
  AssignmentType: { type: string, enum: [homework, exam, checkin] }
  SubmissionState: { type: string, enum: [not_started, in_progress, submitted] }
  Level: { type: integer, minimum: 1, maximum: 5 }
  Title: { type: string, maxLength: 80, format: non-blank }
  ConceptTitle:
    type: object
    required: [id, title]
    properties:
      id: { type: string }
      title: { type: string }
  Repeat:
    type: [object, 'null']
    description: For a check-in. It runs from today, in the teacher's time zone, to `until` inclusive.
    additionalProperties: false
    required: [weekdays, until]
    properties:
      weekdays:
        type: array
        description: 1 is Monday and 7 is Sunday.
        maxItems: 7
        items: { type: integer, minimum: 1, maximum: 7 }
      until: { $ref: './common.yaml#/schemas/LocalDate' }
  AssignmentFields:
    type: object
    description: >-
      Give `questionIds`, or `conceptIds` with an optional level range and `questionCount` (default
      10, or 3 for a check-in). From concepts, the server selects the questions that the class has
      had least recently, spread over the concepts and levels; fewer if there are too few. Fields
      that the type does not use are ignored. A check-in is due at the first midnight from `dueAt`
      (default now) in the teacher's time zone, and a repeating one ignores `dueAt`.
      `listAssignmentProblems` in domain/rules/assignmentFields.js gives these 400 errors, each with
      its `field`: `no_questions`, `too_many_questions`, `checkin_question_count`,
      `invalid_level_range`, `due_date_required`, `due_date_in_past`, `due_date_too_late`,
      `invalid_time_limit`,
      `repeat_has_no_days`, `repeat_too_long`. The server adds 400 `question_unavailable` for a
      question that is unknown, retired or in the wrong pool.
    additionalProperties: false
    required: [classId, type, title]
    properties:
      classId: { $ref: './common.yaml#/schemas/Uuid' }
      type: { $ref: '#/schemas/AssignmentType' }
      title: { $ref: '#/schemas/Title' }
      state: { type: string, enum: [draft, published], default: draft }
      questionIds: { type: array, items: { $ref: './common.yaml#/schemas/Uuid' } }
      conceptIds: { type: array, maxItems: 300, items: { $ref: './common.yaml#/schemas/Slug' } }
      minLevel: { $ref: '#/schemas/Level' }
      maxLevel: { $ref: '#/schemas/Level' }
      questionCount: { type: integer, minimum: 0 }
      dueAt: { $ref: './common.yaml#/schemas/NullableInstant' }
      timeLimitMin: { type: [integer, 'null'], description: 'For an exam, 1 to 300.' }
      repeat: { $ref: '#/schemas/Repeat' }
  Completion:
    description: Counts of students. `total` is everyone enrolled and assigned.
    type: object
    required: [total, submitted, inProgress, notStarted]
    properties:
      total: { type: integer }
      submitted: { type: integer }
      inProgress: { type: integer }
      notStarted: { type: integer }
  Assignment:
    type: object
    required:
      [
        id,
        classId,
        className,
        type,
        title,
        state,
        opensAt,
        dueAt,
        closesAt,
        timeLimitMin,
        questionCount,
        seriesId,
        repeat,
        isFollowUp,
      ]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      classId: { $ref: './common.yaml#/schemas/Uuid' }
      className: { type: string }
      type: { $ref: '#/schemas/AssignmentType' }
      title: { type: string }
      state:
        type: string
        description: '`scheduled` is a day of a repeating check-in that has not opened.'
        enum: [draft, scheduled, published, closed]
      opensAt: { $ref: './common.yaml#/schemas/NullableInstant' }
      dueAt: { $ref: './common.yaml#/schemas/Instant' }
      closesAt: { $ref: './common.yaml#/schemas/NullableInstant' }
      timeLimitMin: { type: [integer, 'null'] }
      questionCount: { type: integer, description: Without dropped and voided questions. }
      seriesId: { type: [string, 'null'] }
      repeat: { $ref: '#/schemas/Repeat' }
      isFollowUp: { type: boolean }
  AssignmentSummary:
    allOf:
      - { $ref: '#/schemas/Assignment' }
      - description: The assignment in a list.
        type: object
        required: [completion]
        properties:
          completion: { $ref: '#/schemas/Completion' }
  AssignmentDetail:
    allOf:
      - { $ref: '#/schemas/Assignment' }
      - description: The assignment with what its form and preview need.
        type: object
        required:
          [
            selection,
            repeatedQuestionCount,
            questions,
            droppedQuestionIds,
            concepts,
            misconceptions,
          ]
        properties:
          selection:
            type: [object, 'null']
            description: The concept fields as saved, or null when the teacher picked the questions.
            required: [conceptIds, minLevel, maxLevel, questionCount]
            properties:
              conceptIds: { type: array, items: { type: string } }
              minLevel: { $ref: '#/schemas/Level' }
              maxLevel: { $ref: '#/schemas/Level' }
              questionCount: { type: integer }
          repeatedQuestionCount:
            type: integer
            description: How many of the questions the class had in earlier assignments.
          questions: { type: array, items: { $ref: './content.yaml#/schemas/Question' } }
          droppedQuestionIds:
            {
              type: array,
              description: Dropped or voided.,
              items: { $ref: './common.yaml#/schemas/Uuid' },
            }
          concepts: { type: array, items: { $ref: '#/schemas/ConceptTitle' } }
          misconceptions: { type: array, items: { $ref: './content.yaml#/schemas/Misconception' } }
