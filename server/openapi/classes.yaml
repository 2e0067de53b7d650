# Another teacher's class, or one that the student is not in, gives 404 `not_found`.
paths:
  classes:
    get:
      operationId: listClasses
      summary: Lists the teacher's classes, unarchived ones first, with the plan's limits
      security: [{ bearerAuth: [teacher] }]
      responses:
        '200':
          description: The classes.
          content:
            application/json:
              schema:
                type: object
                required: [classes, usage]
                properties:
                  classes: { type: array, items: { $ref: '#/schemas/Class' } }
                  usage: { $ref: '#/schemas/TeacherUsage' }
        default: { $ref: './common.yaml#/responses/Error' }
    post:
      operationId: createClass
      summary: Creates a class with a random join code
      description: 'Errors: 403 `class_limit_reached`.'
      security: [{ bearerAuth: [teacher] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              additionalProperties: false
              type: object
              required: [name, curriculum]
              properties:
                name: { $ref: '#/schemas/ClassName' }
                curriculum: { $ref: './common.yaml#/schemas/Curriculum' }
      responses:
        '201': { $ref: '#/responses/Class' }
        default: { $ref: './common.yaml#/responses/Error' }
  class:
    parameters: [{ $ref: '#/parameters/classId' }]
    get:
      operationId: getClass
      summary: Returns a class with its roster and its most common misconceptions
      security: [{ bearerAuth: [teacher] }]
      responses:
        '200':
          description: The class.
          content:
            application/json:
              schema: { $ref: '#/schemas/ClassDetail' }
        default: { $ref: './common.yaml#/responses/Error' }
    patch:
      operationId: updateClass
      summary: Renames, archives or restores a class
      description: >-
        Archiving closes the class's assignments, disables its code and hides it from students. An
        archived class does not count towards the free limit.
        Errors: 403 `class_limit_reached`, when restoring.
      security: [{ bearerAuth: [teacher] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                name: { $ref: '#/schemas/ClassName' }
                isArchived: { type: boolean }
      responses:
        '200': { $ref: '#/responses/Class' }
        default: { $ref: './common.yaml#/responses/Error' }
  joinCode:
    parameters: [{ $ref: '#/parameters/classId' }]
    post:
      operationId: replaceJoinCode
      summary: Replaces the join code. The old one stops working and the roster stays
      security: [{ bearerAuth: [teacher] }]
      responses:
        '200': { $ref: '#/responses/Class' }
        default: { $ref: './common.yaml#/responses/Error' }
  classStudent:
    parameters:
      - { $ref: '#/parameters/classId' }
      - {
          name: studentId,
          in: path,
          required: true,
          schema: { $ref: './common.yaml#/schemas/Uuid' },
        }
    patch:
      operationId: updateExtraTime
      summary: Sets a student's extra time, which also applies to an exam that they are sitting
      security: [{ bearerAuth: [teacher] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              additionalProperties: false
              type: object
              required: [extraTimePercent]
              properties:
                extraTimePercent: { type: integer, minimum: 0, maximum: 100 }
      responses:
        '204': { description: Saved. }
        default: { $ref: './common.yaml#/responses/Error' }
    delete:
      operationId: removeStudent
      summary: Removes a student from the roster and from Insights. They keep their own progress
      security: [{ bearerAuth: [teacher] }]
      responses:
        '204': { description: Removed. }
        default: { $ref: './common.yaml#/responses/Error' }
  classQuestions:
    parameters: [{ $ref: '#/parameters/classId' }]
    get:
      operationId: previewQuestions
      summary: Lists, with correct answers, a concept's questions that an assignment type can use
      description: Type `exam` gives the exam pool, and the other types the practice pool.
      security: [{ bearerAuth: [teacher] }]
      parameters:
        - {
            name: conceptId,
            in: query,
            required: true,
            schema: { $ref: './common.yaml#/schemas/Slug' },
          }
        - {
            name: type,
            in: query,
            required: true,
            schema: { $ref: './assignments.yaml#/schemas/AssignmentType' },
          }
      responses:
        '200':
          description: The questions, by level.
          content:
            application/json:
              schema:
                type: object
                required: [questions, misconceptions, usedQuestionIds]
                properties:
                  questions: { type: array, items: { $ref: './content.yaml#/schemas/Question' } }
                  misconceptions:
                    { type: array, items: { $ref: './content.yaml#/schemas/Misconception' } }
                  usedQuestionIds:
                    type: array
                    description: Those that the class has already had.
                    items: { $ref: './common.yaml#/schemas/Uuid' }
        default: { $ref: './common.yaml#/responses/Error' }
  join:
    post:
      operationId: joinClass
      summary: Joins the class with this code. Joining again only updates a given rosterName
      description: >-
        The code ignores case, spaces and hyphens.
        Errors: 404 `code_not_found`, 409 `class_full`, 429 `too_many_requests`.
      security: [{ bearerAuth: [student] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [code]
              properties:
                code: { type: string, maxLength: 64 }
                rosterName: { $ref: './common.yaml#/schemas/DisplayName' }
      responses:
        '200':
          description: The class.
          content:
            application/json:
              schema: { $ref: '#/schemas/JoinedClass' }
        default: { $ref: './common.yaml#/responses/Error' }
  joinedClasses:
    get:
      operationId: listJoinedClasses
      summary: Lists the student's classes
      security: [{ bearerAuth: [student] }]
      responses:
        '200':
          description: The classes, by name.
          content:
            application/json:
              schema:
                type: object
                required: [classes]
                properties:
                  classes: { type: array, items: { $ref: '#/schemas/JoinedClass' } }
        default: { $ref: './common.yaml#/responses/Error' }
  joinedClass:
    parameters: [{ $ref: '#/parameters/classId' }]
    delete:
      operationId: leaveClass
      summary: Leaves a class. Joining it again restores the student's answers
      security: [{ bearerAuth: [student] }]
      responses:
        '204': { description: The student is no longer in the class. }
        default: { $ref: './common.yaml#/responses/Error' }
parameters:
  classId:
    { name: classId, in: path, required: true, schema: { $ref: './common.yaml#/schemas/Uuid' } }
responses:
  Class:
    description: The class.
    content:
      application/json:
        schema: { $ref: '#/schemas/Class' }
schemas:
  ClassName: { type: string, maxLength: 60, format: non-blank }
  TeacherUsage:
    description: A null limit is unlimited. A repeating check-in counts as one active assignment.
    type: object
    required: [classCount, classLimit, activeAssignmentCount, activeAssignmentLimit]
    properties:
      classCount: { type: integer }
      classLimit: { type: [integer, 'null'] }
      activeAssignmentCount: { type: integer }
      activeAssignmentLimit: { type: [integer, 'null'] }
  Class:
    type: object
    required:
      [id, name, curriculum, joinCode, isArchived, studentCount, activeAssignmentCount, createdAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      name: { type: string }
      curriculum: { $ref: './common.yaml#/schemas/Curriculum' }
      joinCode: { type: string }
      isArchived: { type: boolean }
      studentCount: { type: integer }
      activeAssignmentCount: { type: integer }
      createdAt: { $ref: './common.yaml#/schemas/Instant' }
  ClassDetail:
    allOf:
      - { $ref: '#/schemas/Class' }
      - description: The roster is by name. The misconceptions are the 10 that most students made.
        type: object
        required: [conceptCount, students, misconceptions]
        properties:
          conceptCount: { type: integer, description: The concepts in the class's course. }
          students: { type: array, items: { $ref: '#/schemas/RosterStudent' } }
          misconceptions: { type: array, items: { $ref: '#/schemas/ClassMisconception' } }
  RosterStudent:
    description: Mastery covers the concepts of the class's course.
    type: object
    required:
      [
        id,
        name,
        joinedAt,
        lastActiveAt,
        extraTimePercent,
        practicedCount,
        masteredCount,
        averageLevel,
      ]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      name: { type: string, description: The rosterName. }
      joinedAt: { $ref: './common.yaml#/schemas/Instant' }
      lastActiveAt: { $ref: './common.yaml#/schemas/NullableInstant' }
      extraTimePercent: { type: integer }
      practicedCount: { type: integer, description: Concepts practised. }
      masteredCount: { type: integer, description: Concepts mastered. }
      averageLevel: { type: [number, 'null'], description: 1 to 6 over the practised concepts. }
  ClassMisconception:
    type: object
    required: [id, label, explanation, conceptId, conceptTitle, studentCount, assignmentCount]
    properties:
      id: { type: string }
      label: { type: string }
      explanation: { type: string, description: Markdown with LaTeX. }
      conceptId: { type: string }
      conceptTitle: { type: string }
      studentCount: { type: integer }
      assignmentCount: { type: integer }
  JoinedClass:
    additionalProperties: false
    type: object
    required: [id, name, curriculum, teacherName, rosterName, extraTimePercent, joinedAt]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      name: { type: string }
      curriculum: { $ref: './common.yaml#/schemas/Curriculum' }
      teacherName: { type: string }
      rosterName:
        { type: string, description: Only the teacher sees it. Defaults to the display name. }
      extraTimePercent: { type: integer }
      joinedAt: { $ref: './common.yaml#/schemas/Instant' }
