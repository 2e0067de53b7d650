# Figures cover scored answers: in time, by a student on the roster, to a question that is neither
# dropped nor voided. Another teacher's assignment gives 404 `not_found`, a draft 409 `not_published`.
paths:
  insights:
    parameters: [{ $ref: '#/parameters/assignmentId' }]
    get:
      operationId: getInsights
      summary: Returns completion, the misconception map and results per student and question
      description: Made for polling. GET /assignments/{assignmentId} has the questions' full text.
      security: [{ bearerAuth: [teacher] }]
      responses:
        '200':
          description: The figures, with an ETag.
          content:
            application/json:
              schema: { $ref: '#/schemas/Insights' }
        '304': { description: Nothing has changed since the ETag in If-None-Match. }
        default: { $ref: './common.yaml#/responses/Error' }
  cell:
    parameters: [{ $ref: '#/parameters/assignmentId' }]
    get:
      operationId: getInsightsCell
      summary: Returns a cell's students, the questions that they met and the follow-up on offer
      security: [{ bearerAuth: [teacher] }]
      parameters:
        - {
            name: conceptId,
            in: query,
            required: true,
            schema: { $ref: './common.yaml#/schemas/Slug' },
          }
        - name: misconceptionId
          in: query
          description: Omitted for the row of generic widget misses.
          schema: { $ref: './common.yaml#/schemas/Slug' }
      responses:
        '200':
          description: The cell.
          content:
            application/json:
              schema: { $ref: '#/schemas/CellDetail' }
        default: { $ref: './common.yaml#/responses/Error' }
  studentResults:
    parameters:
      - { $ref: '#/parameters/assignmentId' }
      - {
          name: studentId,
          in: path,
          required: true,
          schema: { $ref: './common.yaml#/schemas/Uuid' },
        }
    get:
      operationId: getStudentResults
      summary: Returns one student's answers, late ones included
      security: [{ bearerAuth: [teacher] }]
      responses:
        '200':
          description: The answers, in question order. An exam question can have a scored and a late one.
          content:
            application/json:
              schema:
                type: object
                required: [student, answers]
                properties:
                  student: { $ref: '#/schemas/StudentResult' }
                  answers: { type: array, items: { $ref: '#/schemas/StudentAnswer' } }
        default: { $ref: './common.yaml#/responses/Error' }
  followUps:
    parameters: [{ $ref: '#/parameters/assignmentId' }]
    post:
      operationId: createFollowUp
      summary: Publishes homework that tests a cell's misconception to the cell's students
      description: >-
        It has up to 3 practice questions, unseen ones first, and leaves out students who have an
        open follow-up from this cell. `title` and `dueAt` default to those of FollowUpOffer.
        Errors: 409 with the offer's `blocker` as its code, 400 `due_date_in_past`,
        400 `due_date_too_late`, 403 `assignment_limit_reached`.
      security: [{ bearerAuth: [teacher] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [conceptId, misconceptionId]
              properties:
                conceptId: { $ref: './common.yaml#/schemas/Slug' }
                misconceptionId: { $ref: './common.yaml#/schemas/Slug' }
                title: { $ref: './assignments.yaml#/schemas/Title' }
                dueAt: { $ref: './common.yaml#/schemas/Instant' }
      responses:
        '201':
          description: The follow-up. `completion.total` is the number of its students.
          content:
            application/json:
              schema: { $ref: './assignments.yaml#/schemas/AssignmentSummary' }
        default: { $ref: './common.yaml#/responses/Error' }
  export:
    parameters: [{ $ref: '#/parameters/assignmentId' }]
    get:
      operationId: exportResults
      summary: Returns the results as CSV, one row per student
      description: >-
        UTF-8 with a byte order mark, which Excel needs. Read the body as bytes, because text
        decoders remove the mark. A cell that could be read as a formula starts with an apostrophe.
      security: [{ bearerAuth: [teacher] }]
      responses:
        '200':
          description: The file.
          content:
            text/csv:
              schema: { type: string }
        default: { $ref: './common.yaml#/responses/Error' }
parameters:
  assignmentId:
    {
      name: assignmentId,
      in: path,
      required: true,
      schema: { $ref: './common.yaml#/schemas/Uuid' },
    }
schemas:
  Insights:
    type: object
    required:
      [
        assignment,
        completion,
        averagePercent,
        concepts,
        misconceptions,
        cells,
        students,
        questions,
        followUp,
        followUps,
      ]
    properties:
      assignment: { $ref: './assignments.yaml#/schemas/Assignment' }
      completion: { $ref: './assignments.yaml#/schemas/Completion' }
      averagePercent:
        { type: [integer, 'null'], description: The mean of the students' scorePercent. }
      concepts:
        {
          type: array,
          description: The map's columns.,
          items: { $ref: './assignments.yaml#/schemas/ConceptTitle' },
        }
      misconceptions:
        type: array
        description: The map's rows, most students first. The row of generic widget misses has a null id and label.
        items:
          type: object
          required: [id, label, studentCount]
          properties:
            id: { type: [string, 'null'] }
            label: { type: [string, 'null'] }
            studentCount: { type: integer }
      cells:
        type: array
        description: The cells that are not empty, most students first.
        items:
          type: object
          required: [conceptId, misconceptionId, studentCount]
          properties:
            conceptId: { type: string }
            misconceptionId: { type: [string, 'null'] }
            studentCount: { type: integer }
      students: { type: array, description: By name., items: { $ref: '#/schemas/StudentResult' } }
      questions:
        { type: array, description: In order., items: { $ref: '#/schemas/QuestionResult' } }
      followUp:
        type: [object, 'null']
        description: Set when this assignment is a follow-up. The counts are of students, by followUpOutcome.
        required:
          [
            sourceAssignmentId,
            conceptId,
            misconceptionId,
            label,
            resolvedCount,
            persistingCount,
            pendingCount,
          ]
        properties:
          sourceAssignmentId: { $ref: './common.yaml#/schemas/Uuid' }
          conceptId: { type: string }
          misconceptionId: { type: string }
          label: { type: string }
          resolvedCount: { type: integer }
          persistingCount: { type: integer }
          pendingCount: { type: integer }
      followUps:
        type: array
        description: The follow-ups assigned from this assignment, latest first.
        items: { $ref: '#/schemas/FollowUpSummary' }
  StudentResult:
    type: object
    required:
      [id, name, state, answered, correct, lateCount, scorePercent, submittedAt, followUpOutcome]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      name: { type: string }
      state: { $ref: './assignments.yaml#/schemas/SubmissionState' }
      answered: { type: integer, description: 'Late answers count for homework, not for exams.' }
      correct: { type: integer }
      lateCount: { type: integer, description: Questions with a late answer. }
      scorePercent:
        {
          type: [integer, 'null'],
          description: 'Null until submitted, and for homework that was all late.',
        }
      submittedAt: { $ref: './common.yaml#/schemas/NullableInstant' }
      followUpOutcome:
        type: [string, 'null']
        description: >-
          In a follow-up, `persisting` once the student makes the misconception again, `resolved`
          once they have answered every question without it, and `pending` until then.
        enum: [resolved, persisting, pending, null]
  QuestionResult:
    description: A dropped or voided question has no counts.
    type: object
    required:
      [
        id,
        number,
        conceptId,
        conceptTitle,
        level,
        isDropped,
        isVoided,
        answered,
        correct,
        misconceptions,
      ]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      number: { type: integer, description: From 1. }
      conceptId: { type: string }
      conceptTitle: { type: string }
      level: { $ref: './assignments.yaml#/schemas/Level' }
      isDropped: { type: boolean, description: By the teacher. }
      isVoided: { type: boolean, description: By a reviewer. It cannot be restored. }
      answered: { type: integer }
      correct: { type: integer }
      misconceptions:
        type: array
        description: Most students first. The labels are in Insights.misconceptions.
        items:
          type: object
          required: [id, studentCount]
          properties:
            id: { type: [string, 'null'] }
            studentCount: { type: integer }
  StudentAnswer:
    description: '`at` is when the student answered, and `receivedAt` when the answer reached the server.'
    type: object
    required:
      [
        questionId,
        questionNumber,
        conceptTitle,
        answer,
        correct,
        misconceptionId,
        misconceptionLabel,
        isLate,
        isScored,
        at,
        receivedAt,
      ]
    properties:
      questionId: { $ref: './common.yaml#/schemas/Uuid' }
      questionNumber: { type: integer }
      conceptTitle: { type: string }
      answer: { $ref: './content.yaml#/schemas/Answer' }
      correct: { type: boolean }
      misconceptionId: { type: [string, 'null'] }
      misconceptionLabel: { type: [string, 'null'] }
      isLate: { type: boolean }
      isScored: { type: boolean }
      at: { $ref: './common.yaml#/schemas/Instant' }
      receivedAt: { $ref: './common.yaml#/schemas/Instant' }
  CellDetail:
    type: object
    required:
      [concept, misconception, students, questions, misconceptions, followUpOffer, followUps]
    properties:
      concept: { $ref: './assignments.yaml#/schemas/ConceptTitle' }
      misconception:
        { oneOf: [{ $ref: './content.yaml#/schemas/Misconception' }, { type: 'null' }] }
      students:
        type: array
        description: By name, each with the answers that put them in the cell.
        items:
          type: object
          required: [id, name, answers]
          properties:
            id: { $ref: './common.yaml#/schemas/Uuid' }
            name: { type: string }
            answers:
              type: array
              items:
                type: object
                required: [questionId, questionNumber, answer]
                properties:
                  questionId: { $ref: './common.yaml#/schemas/Uuid' }
                  questionNumber: { type: integer }
                  answer: { $ref: './content.yaml#/schemas/Answer' }
      questions:
        {
          type: array,
          description: Those that the students met.,
          items: { $ref: './content.yaml#/schemas/Question' },
        }
      misconceptions:
        {
          type: array,
          description: Those of `questions`.,
          items: { $ref: './content.yaml#/schemas/Misconception' },
        }
      followUpOffer: { $ref: '#/schemas/FollowUpOffer' }
      followUps:
        {
          type: array,
          description: Assigned from this cell.,
          items: { $ref: '#/schemas/FollowUpSummary' },
        }
  FollowUpOffer:
    description: What createFollowUp would assign now.
    type: object
    required: [blocker, title, dueAt, studentCount, questionCount]
    properties:
      blocker:
        type: [string, 'null']
        description: Why it cannot be assigned. With `follow_up_exists`, all of the students have an open one.
        enum:
          [
            class_archived,
            exam_open,
            no_misconception,
            no_students,
            follow_up_exists,
            no_follow_up_questions,
            null,
          ]
      title: { type: string }
      dueAt: { $ref: './common.yaml#/schemas/Instant' }
      studentCount: { type: integer }
      questionCount: { type: integer }
  FollowUpSummary:
    type: object
    required: [id, title, state, dueAt, conceptId, misconceptionId, studentCount, resolvedCount]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      title: { type: string }
      state: { type: string, enum: [published, closed] }
      dueAt: { $ref: './common.yaml#/schemas/Instant' }
      conceptId: { type: string }
      misconceptionId: { type: string }
      studentCount: { type: integer }
      resolvedCount: { type: integer }
