extends: [recommended-strict]
rules:
  # Every operation's 4xx responses are its `default` response.
  operation-4xx-response: off
  info-license: off
