title: In circō
topic: Partizip Präsens | Present participle
complete: true
syntax: false
drills:
  - incitare/agitare/vexare/clamare/spectare/ridere/sedere/timere pres ptcp m/f
  - plaudere/considere/flectere/prodere/adicere/fugere/audire/venire pres ptcp m/f
  - plaudere+spectator currere+equus stare+auriga ridere+puella ardere+templum dormire+animal defendere+patronus pres ptcp
  - ire/redire/exire/capere/facere/dormire pres ptcp m/f
