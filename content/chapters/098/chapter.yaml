title: Britannia
topic: Historisches Präsens | Historic present
complete: true
syntax: true
drills:
  - transportare/subducere/cohortari/desilire/adoriri/subsequi/quatere/sistere pres 3
  - transportare/tardare/cohortari/desilire/subsequi/quatere pres ptcp
  - transportare/appellere/subducere/cohortari/adoriri/subsequi perf ptcp
