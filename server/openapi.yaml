openapi: 3.1.0
info:
  title: Secantly API
  version: 1.0.0
  description: >-
    The API behind the Secantly app. An operation's `security` lists the roles that may call it.
    Instants are ISO 8601 in UTC. A request body holds at most 256 kB.
servers:
  - url: /
paths:
  /health: { $ref: './openapi/health.yaml#/paths/health' }

  /schools: { $ref: './openapi/schools.yaml#/paths/schools' }

  /auth/options: { $ref: './openapi/auth.yaml#/paths/options' }
  /auth/signup: { $ref: './openapi/auth.yaml#/paths/signup' }
  /auth/login: { $ref: './openapi/auth.yaml#/paths/login' }
  /auth/codes: { $ref: './openapi/auth.yaml#/paths/codes' }
  /auth/codes/redeem: { $ref: './openapi/auth.yaml#/paths/redeemCode' }
  /auth/logout: { $ref: './openapi/auth.yaml#/paths/logout' }
  /auth/provider/start: { $ref: './openapi/provider.yaml#/paths/start' }
  /auth/provider/callback: { $ref: './openapi/provider.yaml#/paths/callback' }
  /auth/provider/login: { $ref: './openapi/provider.yaml#/paths/login' }
  /auth/provider/signup: { $ref: './openapi/provider.yaml#/paths/signup' }
  /auth/provider/link: { $ref: './openapi/provider.yaml#/paths/link' }

  /me: { $ref: './openapi/users.yaml#/paths/me' }
  /me/export: { $ref: './openapi/users.yaml#/paths/export' }
  /me/password: { $ref: './openapi/users.yaml#/paths/password' }

  /receipts: { $ref: './openapi/plans.yaml#/paths/receipts' }

  /concepts: { $ref: './openapi/content.yaml#/paths/concepts' }
  /questions: { $ref: './openapi/content.yaml#/paths/questions' }
  /question-reports: { $ref: './openapi/reports.yaml#/paths/questionReports' }

  /attempts: { $ref: './openapi/attempts.yaml#/paths/attempts' }

  /classes: { $ref: './openapi/classes.yaml#/paths/classes' }
  /classes/join: { $ref: './openapi/classes.yaml#/paths/join' }
  /classes/{classId}: { $ref: './openapi/classes.yaml#/paths/class' }
  /classes/{classId}/join-code: { $ref: './openapi/classes.yaml#/paths/joinCode' }
  /classes/{classId}/questions: { $ref: './openapi/classes.yaml#/paths/classQuestions' }
  /classes/{classId}/students/{studentId}: { $ref: './openapi/classes.yaml#/paths/classStudent' }
  /me/classes: { $ref: './openapi/classes.yaml#/paths/joinedClasses' }
  /me/classes/{classId}: { $ref: './openapi/classes.yaml#/paths/joinedClass' }

  /assignments: { $ref: './openapi/assignments.yaml#/paths/assignments' }
  /assignments/{assignmentId}: { $ref: './openapi/assignments.yaml#/paths/assignment' }
  /assignments/{assignmentId}/publish: { $ref: './openapi/assignments.yaml#/paths/publish' }
  /assignments/{assignmentId}/copy: { $ref: './openapi/assignments.yaml#/paths/copy' }
  /assignments/{assignmentId}/extend: { $ref: './openapi/assignments.yaml#/paths/extend' }
  /assignments/{assignmentId}/close: { $ref: './openapi/assignments.yaml#/paths/close' }
  /assignments/{assignmentId}/questions/{questionId}:
    { $ref: './openapi/assignments.yaml#/paths/assignmentQuestion' }

  /me/assignments: { $ref: './openapi/submissions.yaml#/paths/studentAssignments' }
  /me/assignments/{assignmentId}: { $ref: './openapi/submissions.yaml#/paths/studentAssignment' }
  /assignments/{assignmentId}/start: { $ref: './openapi/submissions.yaml#/paths/start' }
  /assignments/{assignmentId}/submit: { $ref: './openapi/submissions.yaml#/paths/submit' }

  /insights/{assignmentId}: { $ref: './openapi/insights.yaml#/paths/insights' }
  /insights/{assignmentId}/cell: { $ref: './openapi/insights.yaml#/paths/cell' }
  /insights/{assignmentId}/students/{studentId}:
    { $ref: './openapi/insights.yaml#/paths/studentResults' }
  /insights/{assignmentId}/follow-ups: { $ref: './openapi/insights.yaml#/paths/followUps' }
  /insights/{assignmentId}/export: { $ref: './openapi/insights.yaml#/paths/export' }

  /progress: { $ref: './openapi/progress.yaml#/paths/progress' }
  /mistakes: { $ref: './openapi/progress.yaml#/paths/mistakes' }

  /leaderboard: { $ref: './openapi/leaderboards.yaml#/paths/leaderboard' }

  /parent-links: { $ref: './openapi/parents.yaml#/paths/parentLinks' }
  /parent-links/redeem: { $ref: './openapi/parents.yaml#/paths/redeem' }
  /parents/{parentId}: { $ref: './openapi/parents.yaml#/paths/parent' }
  /children: { $ref: './openapi/parents.yaml#/paths/children' }
  /children/{studentId}: { $ref: './openapi/parents.yaml#/paths/child' }
  /children/{studentId}/progress: { $ref: './openapi/parents.yaml#/paths/childProgress' }
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
