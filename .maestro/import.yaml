# Needs a team with one driver, one kart and no logger, and a logger with new runs from today.
appId: app.kerbline
---
- runFlow: sign-in.yaml
- tapOn: Import
- tapOn: Add logger
- tapOn: Other Wi-Fi logger.*
- tapOn: Address
- eraseText
- inputText: ${MAESTRO_LOGGER_ADDRESS}
- hideKeyboard
- tapOn: Find logger
- tapOn: Save logger
- tapOn: Connect to .*
- tapOn: Import \d+ runs?
- extendedWaitUntil:
    visible: .*Ready.*
    timeout: 60000
