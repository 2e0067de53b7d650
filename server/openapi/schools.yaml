paths:
  schools:
    get:
      operationId: searchSchools
      summary: Finds up to 30 schools, ignoring case and accents
      security: []
      parameters:
        - {
            name: query,
            in: query,
            allowEmptyValue: true,
            allowReserved: true,
            schema: { type: string, maxLength: 120 },
          }
      responses:
        '200':
          description: The schools whose name contains every word of the query.
          content:
            application/json:
              schema:
                type: object
                required: [schools]
                properties:
                  schools: { type: array, items: { $ref: '#/schemas/School' } }
        default: { $ref: './common.yaml#/responses/Error' }
    post:
      operationId: addSchool
      summary: Adds a school, or returns the one with the same name and country
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [name, country]
              properties:
                name: { type: string, maxLength: 120, format: non-blank }
                country: { type: string, pattern: '^[A-Za-z]{2}$' }
      responses:
        '200':
          description: The school.
          content:
            application/json:
              schema: { $ref: '#/schemas/School' }
        default: { $ref: './common.yaml#/responses/Error' }
schemas:
  School:
    type: object
    additionalProperties: false
    required: [id, name, country]
    properties:
      id: { $ref: './common.yaml#/schemas/Uuid' }
      name: { type: string }
      country: { type: string, description: ISO 3166-1 alpha-2. }
