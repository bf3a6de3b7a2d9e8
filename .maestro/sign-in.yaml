appId: app.kerbline
---
- launchApp:
    clearState: true
    clearKeychain: true
- tapOn: E-mail
- inputText: ${MAESTRO_EMAIL}
- pressKey: Enter
- inputText: ${MAESTRO_PASSWORD}
- pressKey: Enter
- tapOn: ${MAESTRO_TEAM}.*
- assertVisible: Recent sessions
