# Needs a team whose latest run has at least two full laps.
appId: app.kerbline
---
- runFlow: sign-in.yaml
- tapOn: Latest run.*
- scrollUntilVisible:
    element: Lap 2,.*
    centerElement: true
- tapOn: Lap 1,.*
- tapOn: Lap 2,.*
- tapOn: Compare laps
- assertVisible: .*Lap \d ends at \+.*
