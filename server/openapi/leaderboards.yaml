paths:
  leaderboard:
    get:
      operationId: getLeaderboard
      summary: Returns a page of this UTC week's ranking
      security: [{ bearerAuth: [student] }]
      parameters:
        - name: scope
          in: query
          description: "`school` ranks the students of the caller's school, and `inter` ranks schools."
          schema: { type: string, enum: [school, inter], default: school }
        - name: cursor
          in: query
          description: The previous page's `nextCursor`.
          schema: { type: integer, minimum: 0, maximum: 1000000, default: 0 }
        - {
            name: limit,
            in: query,
            schema: { type: integer, minimum: 1, maximum: 100, default: 50 },
          }
      responses:
        '200':
          description: The page. Without a school, the `school` scope has no rows.
          content:
            application/json:
              schema: { $ref: '#/schemas/Leaderboard' }
        default: { $ref: './common.yaml#/responses/Error' }
schemas:
  Leaderboard:
    type: object
    additionalProperties: false
    required: [resetsAt, rows, nextCursor, currentUserRow, honourBoard]
    properties:
      resetsAt: { $ref: './common.yaml#/schemas/Instant' }
      rows: { type: array, items: { $ref: '#/schemas/LeaderboardRow' } }
      nextCursor: { type: [integer, 'null'] }
      currentUserRow:
        description: The row of the caller or their school, on any page. Null when unranked.
        oneOf: [{ $ref: '#/schemas/LeaderboardRow' }, { type: 'null' }]
      honourBoard:
        description: Last week's top three ranks, in at most 10 rows.
        type: array
        items: { $ref: '#/schemas/LeaderboardRow' }
  LeaderboardRow:
    type: object
    additionalProperties: false
    required: [id, rank, name, points, isCurrentUser]
    properties:
      id: { type: string, description: Identifies the row across pages. It is not a user id. }
      rank: { type: integer, minimum: 1, description: Equal points share a rank. }
      name: { type: string, description: A display name or a school's name. }
      points: { type: number, description: 'For a school, the average to one decimal place.' }
      isCurrentUser: { type: boolean, description: Whether this is the caller or their school. }
      country: { type: string, description: Schools only. }
      studentCount:
        { type: integer, description: Schools only. Students with an attempt that week. }
