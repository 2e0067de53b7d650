# The student's side of assignments. Work that is not published to the caller gives 404 `not_found`.
# Answers go to POST /attempts, with `source: assignment` and the `assignmentId`.
paths:
  studentAssignments:
    get:
      operationId: listStudentAssignments
      summary: Lists the student's open work by due date, then closed work, latest first
      description: At most 200 assignments.
      security: [{ bearerAuth: [student] }]
      responses:
        '200':
          description: The assignments.
          content:
            application/json:
              schema:
                type: object
                required: [assignments, serverTime]
                properties:
                  assignments: { type: array, items: { $ref: '#/schemas/StudentAssignment' } }
                  serverTime: { $ref: './common.yaml#/schemas/Instant' }
        default: { $ref: './common.yaml#/responses/Error' }
  studentAssignment:
    parameters: [{ $ref: '#/parameters/assignmentId' }]
    get:
      operationId: getStudentAssignment
      summary: Returns the work to download, resume or review, without starting it
      security: [{ bearerAuth: [student] }]
      responses:
        '200': { $ref: '#/responses/StudentWork' }
        default: { $ref: './common.yaml#/responses/Error' }
  start:
    parameters: [{ $ref: '#/parameters/assignmentId' }]
    post:
      operationId: startAssignment
      summary: Starts the work, and an exam's timer. Starting again resumes it
      description: >-
        Homework and check-ins need not call this, since their first answer starts them.
        Errors: 409 `exam_closed`, when the student's `dueAt` has passed and they never started.
      security: [{ bearerAuth: [student] }]
      responses:
        '200': { $ref: '#/responses/StudentWork' }
        default: { $ref: './common.yaml#/responses/Error' }
  submit:
    parameters: [{ $ref: '#/parameters/assignmentId' }]
    post:
      operationId: submitExam
      summary: Submits an exam. Submitting again, or after the deadline, changes nothing
      description: >-
        Send queued answers first, because later ones are not scored. Homework and check-ins are
        submitted by their last answer. Errors: 409 `exam_not_started`, 409 `not_an_exam`.
      security: [{ bearerAuth: [student] }]
      responses:
        '200': { $ref: '#/responses/StudentWork' }
        default: { $ref: './common.yaml#/responses/Error' }
parameters:
  assignmentId:
    {
      name: assignmentId,
      in: path,
      required: true,
      schema: { $ref: './common.yaml#/schemas/Uuid' },
    }
responses:
  StudentWork:
    description: The work.
    content:
      application/json:
        schema: { $ref: '#/schemas/StudentWork' }
schemas:
  StudentAssignment:
    additionalProperties: false
    type: object
    required:
      [
        id,
        classId,
        className,
        teacherName,
        type,
        title,
        state,
        isFollowUp,
        questionCount,
        dueAt,
        closesAt,
        timeLimitMin,
        extraTimePercent,
        submission,
      ]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      classId: { $ref: './common.yaml#/schemas/Uuid' }
      className: { type: string }
      teacherName: { type: string }
      type: { $ref: './assignments.yaml#/schemas/AssignmentType' }
      title: { type: string }
      state: { type: string, enum: [published, closed] }
      isFollowUp: { type: boolean }
      questionCount: { type: integer, description: Without dropped and voided questions. }
      dueAt: { type: string, format: date-time, description: With the student's extra time. }
      closesAt: { type: string, format: date-time, description: When an exam's review opens. }
      timeLimitMin: { type: [number, 'null'], description: With the student's extra time. }
      extraTimePercent: { type: integer }
      submission: { $ref: '#/schemas/Submission' }
  Submission:
    additionalProperties: false
    type: object
    required: [state, answered, correct, lateCount, startedAt, deadlineAt, submittedAt]
    properties:
      state: { $ref: './assignments.yaml#/schemas/SubmissionState' }
      answered: { type: integer, description: 'Late answers count for homework, not for exams.' }
      correct:
        { type: [integer, 'null'], description: Scored answers only. Null until an exam closes. }
      lateCount: { type: integer, description: Questions with a late answer. }
      startedAt: { $ref: './common.yaml#/schemas/NullableInstant' }
      deadlineAt: { $ref: './common.yaml#/schemas/NullableInstant' }
      submittedAt: { $ref: './common.yaml#/schemas/NullableInstant' }
  StudentWork:
    description: >-
      Homework, check-ins and closed exams have full questions. An open exam has ExamQuestions while
      the student's submission is `in_progress`, and none before or after. An exam's option order is
      the student's own and is stable. Dropped and voided questions are left out.
    additionalProperties: false
    type: object
    required:
      [
        assignment,
        questions,
        answers,
        concepts,
        misconceptions,
        hiddenQuestionCount,
        deadlineAt,
        serverTime,
      ]
    properties:
      assignment: { $ref: '#/schemas/StudentAssignment' }
      questions:
        {
          type: array,
          items:
            {
              anyOf:
                [{ $ref: './content.yaml#/schemas/Question' }, { $ref: '#/schemas/ExamQuestion' }],
            },
        }
      answers:
        {
          type: array,
          description: The saved answers to `questions`.,
          items: { $ref: '#/schemas/SavedAnswer' },
        }
      concepts: { type: array, items: { $ref: './assignments.yaml#/schemas/ConceptTitle' } }
      misconceptions: { type: array, items: { $ref: './content.yaml#/schemas/Misconception' } }
      hiddenQuestionCount:
        type: integer
        description: Questions left out of a review because they are in the student's open exam.
      deadlineAt: { $ref: './common.yaml#/schemas/NullableInstant' }
      serverTime: { $ref: './common.yaml#/schemas/Instant' }
  SavedAnswer:
    description: The first answer, or in an exam the last one in time.
    additionalProperties: false
    type: object
    required: [questionId, answer, isLate, correct, misconceptionId]
    properties:
      questionId: { $ref: './common.yaml#/schemas/Uuid' }
      answer: { $ref: './content.yaml#/schemas/Answer' }
      isLate: { type: boolean }
      correct: { type: [boolean, 'null'], description: Null until an exam closes. }
      misconceptionId: { type: [string, 'null'] }
  ExamQuestion:
    description: A question without its correct answer, solution and misconceptions.
    additionalProperties: false
    type: object
    required: [id, conceptId, level, kind, stem, params, options]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      conceptId: { type: string }
      level: { $ref: './assignments.yaml#/schemas/Level' }
      kind: { type: string }
      stem: { type: string }
      params: { type: object, additionalProperties: true }
      options:
        type: array
        items:
          additionalProperties: false
          type: object
          required: [id, text]
          properties:
            id: { $ref: './common.yaml#/schemas/Uuid' }
            text: { type: string }
