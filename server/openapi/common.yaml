responses:
  Error:
    description: The request was refused or failed.
    content:
      application/json:
        schema:
          type: object
          required: [error]
          properties:
            error:
              type: object
              required: [code, message]
              properties:
                code: { type: string }
                message: { type: string }
                field: { type: string, description: The path of the field at fault. }
schemas:
  Uuid: { type: string, format: uuid }
  Slug: { type: string, minLength: 1, maxLength: 120 }
  Instant: { type: string, format: date-time }
  NullableInstant: { type: [string, 'null'], format: date-time }
  LocalDate: { type: string, format: date }
  TimeZone: { type: string, maxLength: 64, format: time-zone }
  Curriculum: { type: string, enum: [AA_HL, AA_SL, BC] }
  Role: { type: string, enum: [student, teacher, parent] }
  Tier: { type: string, enum: [free, pro, teacher_pro] }
  Email: { type: string, maxLength: 254, format: email-address }
  NewPassword: { type: string, minLength: 8, maxLength: 200 }
  DisplayName: { type: string, maxLength: 60, format: non-blank }
