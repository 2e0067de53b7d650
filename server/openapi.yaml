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

  /auth/signup: { $ref: './openapi/auth.yaml#/paths/signup' }
  /auth/login: { $ref: './openapi/auth.yaml#/paths/login' }
  /auth/logout: { $ref: './openapi/auth.yaml#/paths/logout' }

  /me: { $ref: './openapi/users.yaml#/paths/me' }

  /concepts: { $ref: './openapi/content.yaml#/paths/concepts' }
  /questions: { $ref: './openapi/content.yaml#/paths/questions' }

  /attempts: { $ref: './openapi/attempts.yaml#/paths/attempts' }

  /progress: { $ref: './openapi/progress.yaml#/paths/progress' }
  /mistakes: { $ref: './openapi/progress.yaml#/paths/mistakes' }
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
