executionOrder:
  flowsOrder: [sign-in, import, comparison]
