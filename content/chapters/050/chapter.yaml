title: In circō
topic: Partizip Präsens | Present participle
complete: false
syntax: false
drills:
  - verb pres ptcp
